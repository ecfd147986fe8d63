import { describeScheduledGate } from '@/lib/drawing/plotPlan/fenceText';
import { describeHeight } from '@/lib/materials/construction';
import { isStepped } from '@/lib/materials/slope';
import { describeStyle } from '@/lib/model/catalog';
import { getPlan, type Job } from '@/lib/model/job';
import type { ConstructionStatus, Plan } from '@/lib/model/plan';
import { listGateSummaries } from '@/lib/plan/gateSummaries';
import { computeTotals, sumDisplayedLengths } from '@/lib/plan/layout';
import {
  listNewSegments,
  listNewStyles,
  listSegments,
  type PlanSegment,
} from '@/lib/plan/segments';
import { formatFeet, formatLength } from '@/lib/text/format';
import { html, type Html } from '@/lib/text/html';
import { splitIntoChunks } from '@/lib/utils/splitIntoChunks';

import { renderPage } from '../styles/page';
import { getSubtitle } from './content';
import { type Block, estimateTextHeight, joinBlocks, splitEvenly } from './pagination';

const COLUMN_COUNT = 3;
/** What fits on one page. WebKit does not paginate CSS columns, so the columns are made here. */
const MAX_ROW_COUNT = 22;
/** In CSS points. */
const HEIGHTS = { page: 585, heading: 34, row: 23, rowPadding: 10 };
const LIST_TEXT = { width: 500, fontSize: 9.5 };

const OTHER_FENCE_LABELS: [ConstructionStatus, string][] = [
  ['existing', 'Existing, to stay'],
  ['neighbor', 'A neighbor’s'],
  ['to_remove', 'To be removed'],
];

function renderColumn(segments: PlanSegment[]): Html {
  const rows = segments.map(
    ({ label, lengthFt, heightFt }) =>
      html`<div class="row">
        <b>${label}</b>
        <p class="number">${formatLength(lengthFt)}</p>
        <p class="number">${formatFeet(heightFt)}</p>
      </div>`,
  );
  return html`<div>
    <div class="row label">
      <p>Segment</p>
      <p class="number">Length</p>
      <p class="number">Height</p>
    </div>
    ${rows}
  </div>`;
}

function createTitledBlock(title: string, blocks: Block[]): Block {
  return joinBlocks([{ body: html`<h2>${title}</h2>`, height: HEIGHTS.heading }, ...blocks]);
}

/** A list that is longer than a page repeats its title. */
function createListBlocks(title: string, items: string[]): Block[] {
  const rows = items.map((item) => ({
    body: html`<div class="row"><p>${item}</p></div>`,
    height: HEIGHTS.rowPadding + estimateTextHeight(item, LIST_TEXT),
  }));
  return splitEvenly(rows, HEIGHTS.page - HEIGHTS.heading).map((part) =>
    createTitledBlock(title, part),
  );
}

function createTable(segments: PlanSegment[]): Block {
  const rowCount = Math.ceil(segments.length / COLUMN_COUNT);
  const columns = splitIntoChunks(segments, rowCount).map(renderColumn);
  const fillers = Array.from({ length: COLUMN_COUNT - columns.length }, () => html`<div></div>`);
  const body = html`<div class="columns unbroken" style="gap: 40pt">${columns}${fillers}</div>`;
  return { body, height: (rowCount + 1) * HEIGHTS.row };
}

function listStyleBlocks(plan: Plan): Block[] {
  return listNewStyles(plan).flatMap((style) => {
    const segments = listNewSegments(plan).filter((segment) => segment.style === style);
    const title = `${describeStyle(style)}: ${formatLength(sumDisplayedLengths(segments))}`;
    const tableCount = Math.ceil(segments.length / (COLUMN_COUNT * MAX_ROW_COUNT));
    return splitIntoChunks(segments, Math.ceil(segments.length / tableCount)).map((chunk) =>
      createTitledBlock(title, [createTable(chunk)]),
    );
  });
}

function listSlopeItems(plan: Plan): string[] {
  return listNewSegments(plan)
    .filter(({ elevationChangeFt }) => elevationChangeFt !== 0)
    .map((segment) => {
      const { label, elevationChangeFt, heightFt, testedHeightFt } = segment;
      const methodText = isStepped(segment) ? 'stepped' : 'following the ground';
      const dropText = formatFeet(Math.abs(elevationChangeFt));
      return `${label}: ${dropText} drop, ${methodText}, height ${describeHeight([heightFt], testedHeightFt)}`;
    });
}

function describeTotals(plan: Plan): string {
  const { lengthFt, gateCount } = computeTotals(plan);
  const otherTexts = OTHER_FENCE_LABELS.flatMap(([status, label]) => {
    const segments = listSegments(plan).filter((segment) => segment.constructionStatus === status);
    return segments.length > 0 ? [`${label}: ${formatLength(sumDisplayedLengths(segments))}.`] : [];
  });
  const totalText = `Total ${formatLength(lengthFt)}${gateCount > 0 ? ', gates included' : ''}.`;
  return [totalText, ...otherTexts].join(' ');
}

/** The segments, gates and label `omissions` that are too many for the plot plan's sidebar. */
export function renderFenceSchedule(job: Job, omissions: string[]): Html[] {
  const plan = getPlan(job);
  const blocks = [
    ...listStyleBlocks(plan),
    ...createListBlocks('Slopes', listSlopeItems(plan)),
    ...createListBlocks(
      'Gates',
      listGateSummaries(plan).map((summary) => describeScheduledGate(plan, summary)),
    ),
    ...createListBlocks('No room to label on the plot plan', omissions),
  ];
  return splitEvenly(blocks, HEIGHTS.page).map((page) =>
    renderPage({
      title: 'Fence schedule',
      subtitle: getSubtitle(job),
      body: html`<p><b>${describeTotals(plan)}</b></p>
        ${joinBlocks(page).body}`,
    }),
  );
}
