import { type Elevation, listElevations, PRINT_ELEVATION_PALETTE } from '@/lib/drawing/elevation';
import { hasFinishedSide } from '@/lib/model/catalog';
import type { Job } from '@/lib/model/job';
import { html, type Html } from '@/lib/text/html';

import { renderPage } from '../styles/page';
import { renderSvg } from '../svg';
import { getSubtitle, type PacketContent } from './content';

/** By the number of elevations on a page, so that any number fills it. */
const DRAWING_SIZES = [
  { width: 470, maxHeight: 340 },
  { width: 340, maxHeight: 270 },
  { width: 340, maxHeight: 188 },
];

const STYLE = html`<style>
  .elevation {
    border: 0.7pt solid var(--ink);
    break-inside: avoid;
  }
  .elevation + .elevation {
    margin-top: 8pt;
  }
  .elevation h2 {
    margin: 0;
    padding: 4pt 10pt;
    border-bottom: 0.5pt solid var(--rule);
    background: var(--tint);
  }
  .elevation-body {
    display: flex;
    align-items: center;
    gap: 8pt;
    padding: 4pt 10pt;
    font-size: 8.5pt;
    line-height: 1.25;
  }
  .elevation figure {
    flex: 0 0 54%;
  }
  .elevation-details {
    flex: 1;
  }
  .elevation .row {
    align-items: baseline;
    gap: 4pt;
    padding: 2pt 0;
    border: 0;
  }
  .elevation .label {
    flex: 0 0 58pt;
  }
  .elevation-page-2 .elevation-body {
    padding: 12pt 10pt;
    font-size: 9.5pt;
  }
  .elevation-page-2 .row {
    padding: 4pt 0;
  }
  .elevation-page-1 .elevation-body {
    display: block;
    padding: 16pt 24pt;
    font-size: 10.5pt;
  }
  .elevation-page-1 figure {
    margin-bottom: 14pt;
  }
  .elevation-page-1 .row {
    padding: 5pt 0;
    border-top: 0.5pt solid var(--rule);
  }
  .elevation-page-1 .label {
    flex-basis: 90pt;
  }
</style>`;

function describeFinishedSide(job: Job, { style }: Elevation): string {
  if (!hasFinishedSide(style)) return 'Both sides are alike';
  return job.fence.isFinishedSideOut ? 'Faces the neighbors and the street' : 'Faces the yard';
}

/** Replaces the space between a number and its unit with a non-breaking one. */
function attachUnits(text: string): string {
  return text.replace(/([\d¼-¾⅛-⅞]) (ft|in)\b/g, '$1\u00a0$2');
}

function renderElevation(job: Job, elevation: Elevation, countOnPage: number): Html {
  const size = DRAWING_SIZES[countOnPage - 1];
  const rows = [
    { label: 'On the plan', value: elevation.locationText },
    ...elevation.details,
    { label: 'Finished side', value: describeFinishedSide(job, elevation) },
  ].map(
    ({ label, value }) =>
      html`<div class="row">
        <p class="label">${label}</p>
        <p>${attachUnits(value)}</p>
      </div>`,
  );
  return html`<div class="elevation">
    <h2>${elevation.title}</h2>
    <div class="elevation-body">
      <figure>${renderSvg(elevation.draw({ ...size, palette: PRINT_ELEVATION_PALETTE }))}</figure>
      <div class="elevation-details">${rows}</div>
    </div>
  </div>`;
}

/** The elevations are spread evenly over the fewest pages, so four make two pages of two. */
export function renderElevations({ job }: PacketContent): Html[] {
  const elevations = listElevations(job);
  const pageCount = Math.ceil(elevations.length / DRAWING_SIZES.length);
  const getStartIndex = (pageIndex: number): number =>
    Math.ceil((pageIndex * elevations.length) / pageCount);
  return Array.from({ length: pageCount }, (_, pageIndex) => {
    const page = elevations.slice(getStartIndex(pageIndex), getStartIndex(pageIndex + 1));
    const body = html`${STYLE}
      <div class="elevation-page-${page.length}">
        ${page.map((elevation) => renderElevation(job, elevation, page.length))}
      </div>`;
    return renderPage({ title: 'Elevation summary', subtitle: getSubtitle(job), body });
  });
}
