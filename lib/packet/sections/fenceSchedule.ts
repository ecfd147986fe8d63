import { describeGate } from '@/lib/drawing/plotPlan/sidebar';
import type { Job } from '@/lib/jobs/schema';
import { listGateSummaries } from '@/lib/plan/gateSummaries';
import { computeTotals } from '@/lib/plan/layout';
import { listNewSegments, type PlanSegment } from '@/lib/plan/segments';
import { formatFeet, formatLength } from '@/lib/text/format';
import { splitIntoChunks } from '@/lib/utils/splitIntoChunks';

import { html, type Html } from '../html';
import { renderPage } from '../styles/page';
import { describeWork, getSubtitle } from './content';

const COLUMN_COUNT = 3;
/** What fits on one page. WebKit does not paginate CSS columns, so the columns are made here. */
const MAX_ROW_COUNT = 24;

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

function renderList(title: string, items: (Html | string)[]): Html | null {
  if (items.length === 0) return null;
  return html`<div class="unbroken">
    <h2>${title}</h2>
    ${items.map((item) => html`<div class="row"><p>${item}</p></div>`)}
  </div>`;
}

/** The segments, gates and label `omissions` that are too many for the plot plan's sidebar. */
export function renderFenceSchedule(job: Job, omissions: string[]): Html {
  const { plan } = job;
  const tables = splitIntoChunks(listNewSegments(plan), COLUMN_COUNT * MAX_ROW_COUNT).map(
    (segments) => {
      const columns = splitIntoChunks(segments, Math.ceil(segments.length / COLUMN_COUNT));
      return html`<div class="columns unbroken" style="gap: 40pt">
        ${columns.map(renderColumn)}
      </div>`;
    },
  );
  const gateItems = listGateSummaries(plan).map(
    (summary) =>
      html`<b>${summary.label}</b>: ${describeGate(summary)}, in segment ${summary.segment.label}`,
  );
  const body = html`<p style="margin-bottom: 6pt">
      ${describeWork(job)}. <b>Total ${formatLength(computeTotals(plan).lengthFt)}</b>, gates
      included.
    </p>
    ${tables} ${renderList('Gates', gateItems)}
    ${renderList('No room to label on the plot plan', omissions)}`;
  return renderPage({ title: 'Fence schedule', subtitle: getSubtitle(job), body });
}
