import { listStyleNotes } from '@/lib/materials/notes';
import { describeOverride } from '@/lib/materials/overrides';
import { describeDepthSource, getPostDepth } from '@/lib/materials/postDepth';
import {
  describeEstimate,
  type Estimate,
  type LineCost,
  priceTakeoff,
} from '@/lib/materials/pricing';
import {
  calculateTakeoff,
  getTallestHeight,
  type StyleTakeoff,
  type Takeoff,
} from '@/lib/materials/takeoff';
import { describeStyle } from '@/lib/model/catalog';
import { formatCents, formatLength, formatNumber } from '@/lib/text/format';
import { html, type Html } from '@/lib/text/html';
import { formatInches } from '@/lib/text/sizes';

import { renderPage } from '../styles/page';
import { getSubtitle, type PacketContent } from './content';
import { type Block, estimateTextHeight, joinBlocks, splitEvenly } from './pagination';

/** In CSS points. */
const HEIGHTS = { page: 610, rowPadding: 7.5, heading: 32, total: 42 };
/** A list up to this height is set in larger type, at about 2.3 times the height, to fill its page. */
const MAX_SPACIOUS_HEIGHT = 262;
const WIDTHS = { page: 500, number: 68 };

const STYLE = html`<style>
  .takeoff-row {
    align-items: baseline;
    padding: 3.5pt 0;
  }
  .takeoff-row .number {
    flex: 0 0 58pt;
    white-space: nowrap;
  }
  .takeoff-heading {
    margin-top: 10pt;
    border-bottom-color: var(--ink);
  }
  .takeoff-item {
    display: flex;
    align-items: baseline;
    gap: 10pt;
  }
  .takeoff-item > * {
    flex: 1;
  }
  .takeoff-spacious .takeoff-row {
    padding: 9pt 0;
    font-size: 12pt;
  }
  .takeoff-spacious .takeoff-item {
    display: block;
  }
  .takeoff-spacious .small {
    font-size: 9.5pt;
  }
  .takeoff-spacious .number {
    flex-basis: 72pt;
  }
  .takeoff-spacious .number.label {
    font-size: 7pt;
  }
</style>`;

function listCostCells(cost: LineCost | undefined): string[] {
  return cost ? [formatCents(cost.unitCents), formatCents(cost.amountCents)] : ['', 'No price'];
}

function createRow(name: string, detail: string, cells: string[]): Block {
  const [quantity, ...costs] = cells;
  const width = (WIDTHS.page - cells.length * WIDTHS.number) / 2;
  const textHeight = Math.max(
    estimateTextHeight(name, { width, fontSize: 9.5 }),
    estimateTextHeight(detail, { width: width - 10, fontSize: 8 }),
  );
  const body = html`<div class="row takeoff-row">
    <div class="takeoff-item">
      <p style="flex: 1.1">${name}</p>
      <p class="small muted">${detail}</p>
    </div>
    <b class="number">${quantity}</b>
    ${costs.map((cost) => html`<p class="number">${cost}</p>`)}
  </div>`;
  return { body, height: textHeight + HEIGHTS.rowPadding };
}

function createParagraph(text: string): Block {
  const height = estimateTextHeight(text, { width: WIDTHS.page, fontSize: 9.5 }) + 4;
  return { body: html`<p style="margin-top: 4pt">${text}</p>`, height };
}

function createGroup(title: Html, columnTitles: string[], rows: Block[]): Block {
  const body = html`<div class="row takeoff-row takeoff-heading">
    <p>${title}</p>
    ${columnTitles.map((text) => html`<p class="number label">${text}</p>`)}
  </div>`;
  return joinBlocks([{ body, height: HEIGHTS.heading }, ...rows]);
}

/** One block, or several with the same heading for a style that is longer than a page. */
function listStyleBlocks(
  { settings }: Takeoff,
  { title, summaryText, lines, model }: StyleTakeoff,
  estimate: Estimate | null,
  reservedHeight: number,
): Block[] {
  const rows = lines.map((line) =>
    createRow(line.name, [line.detail, describeOverride(line)].filter(Boolean).join(' · '), [
      formatNumber(line.quantity, 0),
      ...(estimate ? listCostCells(estimate.costByLineId[line.id]) : []),
    ]),
  );
  const heading = html`<b>${title}</b> <span class="muted">· ${summaryText}</span>`;
  const columnTitles = estimate ? ['Quantity', 'Each', 'Amount'] : ['Quantity'];
  const notes = listStyleNotes(model, settings).map(createParagraph);
  const maxHeight = HEIGHTS.page - HEIGHTS.heading - reservedHeight;
  return splitEvenly([...rows, ...notes], maxHeight).map((part) =>
    createGroup(heading, columnTitles, part),
  );
}

function listTotalBlocks(estimate: Estimate): Block[] {
  const { laborCosts, totalCents } = estimate;
  const laborRows = laborCosts.map((cost) =>
    createRow(describeStyle(cost.style), 'Per foot, gates included', [
      formatLength(cost.lengthFt),
      ...listCostCells(cost),
    ]),
  );
  const body = html`<div class="note columns">
    <p>
      <b>${totalCents === null ? 'No total yet' : 'Total'}</b>
      <span class="small muted">· ${describeEstimate(estimate)}</span>
    </p>
    <b style="flex: none">${totalCents !== null && formatCents(totalCents)}</b>
  </div>`;
  return [
    ...(laborRows.length > 0 ? [createGroup(html`<b>Labor</b>`, [], laborRows)] : []),
    { body, height: HEIGHTS.total },
  ];
}

function describeSiteWork(takeoff: Takeoff): string {
  const { settings, tearOutFt } = takeoff;
  const heightFt = getTallestHeight(takeoff);
  return [
    `Post holes: ${formatInches(getPostDepth(settings, heightFt))} deep`,
    describeDepthSource(settings, heightFt),
    tearOutFt > 0 && `Old fence to take out: ${formatLength(tearOutFt)}`,
    'Measure on site before you order.',
  ]
    .filter(Boolean)
    .join('. ');
}

/** Each page holds whole styles where they fit, so that every row is under its style's name. */
export function renderMaterials({ job, prices }: PacketContent): Html[] {
  const takeoff = calculateTakeoff(job);
  const estimate = priceTakeoff(takeoff, prices);
  const showsPrices = job.documents.includesPrices && estimate.hasPrices;
  const intro = createParagraph(describeSiteWork(takeoff));
  const totals = joinBlocks(showsPrices ? listTotalBlocks(estimate) : []);
  const groups = takeoff.styles.flatMap((style) =>
    listStyleBlocks(takeoff, style, showsPrices ? estimate : null, intro.height + totals.height),
  );
  const blocks = groups.map((group, index) =>
    joinBlocks([
      ...(index === 0 ? [intro] : []),
      group,
      ...(index === groups.length - 1 ? [totals] : []),
    ]),
  );
  const className = joinBlocks(blocks).height <= MAX_SPACIOUS_HEIGHT ? 'takeoff-spacious' : '';
  return splitEvenly(blocks, HEIGHTS.page).map((page) =>
    renderPage({
      title: 'Materials list',
      subtitle: getSubtitle(job),
      body: html`${STYLE}
        <div class="${className}">${joinBlocks(page).body}</div>`,
    }),
  );
}
