import {
  describeEstimate,
  type Estimate,
  type LineCost,
  priceTakeoff,
} from '@/lib/materials/pricing';
import { calculateTakeoff, describeOverride } from '@/lib/materials/takeoff';
import { getPlan } from '@/lib/model/job';
import { formatLength, formatNumber } from '@/lib/text/format';
import { html, type Html } from '@/lib/text/html';

import { renderPage } from '../styles/page';
import { describeWork, getSubtitle, type PacketContent } from './content';

const STYLE = html`<style>
  .takeoff-row {
    align-items: baseline;
  }
  .takeoff-row .number {
    flex: 0 0 58pt;
    white-space: nowrap;
  }
  .takeoff-heading {
    margin-top: 10pt;
    border-bottom-color: var(--ink);
  }
</style>`;

/** Always with cents, so that a column of amounts lines up. */
function formatAmount(amount: number): string {
  return `$${formatNumber(amount, 2)}`;
}

function listCostCells(cost: LineCost | undefined): string[] {
  return cost ? [formatAmount(cost.unitPrice), formatAmount(cost.amount)] : ['', 'No price'];
}

function renderRow(name: string, detail: string, [quantity, ...costs]: string[]): Html {
  return html`<div class="row takeoff-row">
    <p style="flex: 1.1">${name}</p>
    <p class="small muted">${detail}</p>
    <b class="number">${quantity}</b>
    ${costs.map((cost) => html`<p class="number">${cost}</p>`)}
  </div>`;
}

/** Keeps the heading with the first row, since WebKit ignores `break-after: avoid`. */
function renderGroup(title: string, columnTitles: string[], [firstRow, ...rows]: Html[]): Html {
  const headings = columnTitles.map((text) => html`<p class="number label">${text}</p>`);
  return html`<div class="unbroken">
      <div class="row takeoff-row takeoff-heading"><b>${title}</b>${headings}</div>
      ${firstRow}
    </div>
    ${rows}`;
}

function renderTotals(estimate: Estimate): Html {
  const { labor, materialsAmount, totalAmount } = estimate;
  const { label, note } = describeEstimate(estimate);
  const subtotalRows = labor && [
    renderRow('Materials', 'The items above', ['', '', formatAmount(materialsAmount)]),
    renderRow('Labor', 'Per foot, gates included', [
      formatLength(labor.lengthFt),
      ...listCostCells({ ...labor, unitPrice: labor.pricePerFt }),
    ]),
  ];
  return html`<div class="unbroken">
    ${subtotalRows && renderGroup('Estimate', [], subtotalRows)}
    <div class="note columns">
      <p><b>${label}</b> <span class="small muted">· ${note}</span></p>
      <b style="flex: none">${formatAmount(totalAmount)}</b>
    </div>
  </div>`;
}

export function renderMaterials({ job, prices }: PacketContent): Html {
  const takeoff = calculateTakeoff(getPlan(job), job.fence.takeoffInputs);
  const estimate = priceTakeoff(takeoff, prices);
  const showsPrices = job.documents.includesPrices && estimate.hasPrices;
  const columnTitles = showsPrices ? ['Quantity', 'Each', 'Amount'] : ['Quantity'];
  const groups = takeoff.groups.map(({ title, lines }) => {
    const rows = lines.map((line) =>
      renderRow(line.name, [line.detail, describeOverride(line)].filter(Boolean).join(' · '), [
        formatNumber(line.quantity, 0),
        ...(showsPrices ? listCostCells(estimate.costByLineId[line.id]) : []),
      ]),
    );
    return renderGroup(title, columnTitles, rows);
  });
  const body = html`${STYLE}
    <p><b>${describeWork(job)}: ${takeoff.summaryText}</b></p>
    <p class="muted">Estimated from the plan. Measure on site before you order.</p>
    ${groups} ${showsPrices && renderTotals(estimate)}`;
  return renderPage({ title: 'Materials list', subtitle: getSubtitle(job), body });
}
