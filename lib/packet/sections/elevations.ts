import {
  drawFenceElevation,
  drawGateElevation,
  PRINT_ELEVATION_PALETTE,
} from '@/lib/drawing/elevation';
import type { Drawing } from '@/lib/drawing/shapes';
import { describeConstruction } from '@/lib/materials/construction';
import { getPostSpecification } from '@/lib/materials/posts';
import { getMaterial } from '@/lib/model/catalog';
import { getPlan, type Job } from '@/lib/model/job';
import { getDefaultStyle } from '@/lib/model/plan';
import { listFenceHeights } from '@/lib/plan/fenceSummary';
import { type GateSummary, listGateSummaries } from '@/lib/plan/gateSummaries';
import { listNewSegments } from '@/lib/plan/segments';
import { formatCount, formatFeet, formatLength, formatList } from '@/lib/text/format';
import { html, type Html } from '@/lib/text/html';
import { formatInches } from '@/lib/text/sizes';
import { sumNumbers } from '@/lib/utils/numbers';
import { splitIntoChunks } from '@/lib/utils/splitIntoChunks';

import { renderPage } from '../styles/page';
import { renderSvg } from '../svg';
import { getSubtitle, type PacketContent } from './content';

const DRAWING_OPTIONS = { width: 420, maxHeight: 290, palette: PRINT_ELEVATION_PALETTE };
const MAX_LISTED_SEGMENT_COUNT = 12;
const ELEVATIONS_PER_PAGE = 2;

const STYLE = html`<style>
  .elevation {
    display: flex;
    border: 0.7pt solid var(--ink);
    break-inside: avoid;
  }
  .elevation + .elevation {
    margin-top: 14pt;
  }
  .elevation figure {
    display: flex;
    flex: none;
    flex-direction: column;
    width: 66%;
    padding: 12pt;
    border-right: 0.5pt solid var(--rule);
  }
  .elevation h2 {
    margin: 0 0 8pt;
    font-size: 12pt;
  }
  .elevation svg {
    margin: auto;
  }
  .elevation dl {
    padding: 4pt 12pt 12pt;
    font-size: 9pt;
  }
  .elevation dt {
    margin-top: 8pt;
  }
</style>`;

function renderElevation(
  title: string,
  drawing: Drawing,
  details: { label: string; value: string }[],
): Html {
  return html`<div class="elevation">
    <figure>
      <h2>${title}</h2>
      ${renderSvg(drawing)}
    </figure>
    <dl>
      ${details.map(
        ({ label, value }) =>
          html`<dt class="label">${label}</dt>
            <dd>${value}</dd>`,
      )}
    </dl>
  </div>`;
}

function describeFinishedSide(job: Job): string {
  const plan = getPlan(job);
  if (!getMaterial(getDefaultStyle(plan).materialId).hasFinishedSide) return 'Both sides are alike';
  return job.fence.isFinishedSideOut
    ? 'Faces out, toward the neighbors and the street'
    : 'Faces in, toward the yard';
}

function renderHeight(job: Job, heightFt: number): Html {
  const plan = getPlan(job);
  const { takeoffInputs } = job.fence;
  const heightText = formatFeet(heightFt);
  const segments = listNewSegments(plan).filter(
    (segment) => formatFeet(segment.heightFt) === heightText,
  );
  const segmentsText =
    segments.length > MAX_LISTED_SEGMENT_COUNT
      ? formatCount(segments.length, 'segment')
      : formatList(segments.map(({ label }) => label));
  const lengthText = formatLength(sumNumbers(segments.map(({ lengthFt }) => lengthFt)));
  return renderElevation(
    `${heightText} ${getMaterial(getDefaultStyle(plan).materialId).name.toLowerCase()} fence`,
    drawFenceElevation(plan, takeoffInputs, heightFt, DRAWING_OPTIONS),
    [
      { label: 'On the plot plan', value: `${segmentsText}: ${lengthText}` },
      ...describeConstruction(plan, takeoffInputs, heightFt),
      { label: 'Finished side', value: describeFinishedSide(job) },
    ],
  );
}

function renderGate(job: Job, { gate, label, segment, swingText }: GateSummary): Html {
  const plan = getPlan(job);
  const { takeoffInputs } = job.fence;
  const { heightFt } = segment;
  const post = getPostSpecification(getDefaultStyle(plan), takeoffInputs, heightFt, 'gate');
  return renderElevation(
    `Gate ${label}: ${formatFeet(gate.widthFt)} ${gate.kind}`,
    drawGateElevation(plan, takeoffInputs, { gate, heightFt }, DRAWING_OPTIONS),
    [
      { label: 'On the plot plan', value: `In segment ${segment.label}, ${swingText}` },
      { label: 'Opening', value: `${formatFeet(gate.widthFt)} wide, ${formatFeet(heightFt)} high` },
      { label: 'Posts', value: `${post.sizeText}, ${formatFeet(post.lengthFt)} long` },
      {
        label: 'Footing',
        value: `Concrete, ${formatInches(post.depthIn)} deep, ${formatInches(post.holeDiameterIn)} wide`,
      },
      { label: 'Finished side', value: describeFinishedSide(job) },
    ],
  );
}

export function renderElevations({ job }: PacketContent): Html[] {
  const heights = listFenceHeights(getPlan(job)).map((heightFt) => renderHeight(job, heightFt));
  const gates = listGateSummaries(getPlan(job)).map((summary) => renderGate(job, summary));
  return splitIntoChunks([...heights, ...gates], ELEVATIONS_PER_PAGE).map((elevations) =>
    renderPage({
      title: 'Elevation summary',
      subtitle: getSubtitle(job),
      body: html`${STYLE}${elevations}`,
    }),
  );
}
