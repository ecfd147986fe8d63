import { describeScheduledGate } from '@/lib/drawing/plotPlan/fenceText';
import { getPlan, type Job } from '@/lib/model/job';
import { listGateSummaries } from '@/lib/plan/gateSummaries';
import { computeTotals } from '@/lib/plan/layout';
import { listNewSegments, type PlanSegment } from '@/lib/plan/segments';
import { formatFeet, formatLength } from '@/lib/text/format';
import { html, type Html } from '@/lib/text/html';
import { sumNumbers } from '@/lib/utils/numbers';
import { splitIntoChunks } from '@/lib/utils/splitIntoChunks';

import { renderPage } from '../styles/page';
import { describeWork, getSubtitle } from './content';
import { type Block, estimateTextHeight, paginateBlocks } from './pagination';

const COLUMN_COUNT = 3;
/** What fits on one page. WebKit does not paginate CSS columns, so the columns are made here. */
const MAX_ROW_COUNT = 24;
/** In CSS points. */
const HEIGHTS = { page: 610, tableHeading: 40, listHeading: 34, row: 23, rowPadding: 10 };
const LIST_TEXT = { width: 500, fontSize: 9.5 };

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

function createListBlock(title: string, items: string[]): Block[] {
  if (items.length === 0) return [];
  const body = html`<h2>${title}</h2>
    ${items.map((item) => html`<div class="row"><p>${item}</p></div>`)}`;
  const rowHeights = items.map((item) => HEIGHTS.rowPadding + estimateTextHeight(item, LIST_TEXT));
  return [{ body, height: HEIGHTS.listHeading + sumNumbers(rowHeights) }];
}

function createTableBlock(job: Job, segments: PlanSegment[]): Block {
  const { lengthFt, gateCount } = computeTotals(getPlan(job));
  const rowCount = Math.ceil(segments.length / COLUMN_COUNT);
  const totalText = `Total ${formatLength(lengthFt)}${gateCount > 0 ? ', gates included' : ''}.`;
  const body = html`<p style="margin-bottom: 6pt">${describeWork(job)}. <b>${totalText}</b></p>
    <div class="columns unbroken" style="gap: 40pt">
      ${splitIntoChunks(segments, rowCount).map(renderColumn)}
    </div>`;
  return { body, height: HEIGHTS.tableHeading + rowCount * HEIGHTS.row };
}

/** The segments, gates and label `omissions` that are too many for the plot plan's sidebar. */
export function renderFenceSchedule(job: Job, omissions: string[]): Html[] {
  const tables = splitIntoChunks(listNewSegments(getPlan(job)), COLUMN_COUNT * MAX_ROW_COUNT);
  const gateItems = listGateSummaries(getPlan(job)).map((summary) =>
    describeScheduledGate(getPlan(job), summary),
  );
  const blocks = [
    ...tables.map((segments) => createTableBlock(job, segments)),
    ...createListBlock('Gates', gateItems),
    ...createListBlock('No room to label on the plot plan', omissions),
  ];
  return paginateBlocks(blocks, HEIGHTS.page).map((parts) =>
    renderPage({ title: 'Fence schedule', subtitle: getSubtitle(job), body: html`${parts}` }),
  );
}
