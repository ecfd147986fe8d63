import { drawSwatch } from '@/lib/drawing/swatch';
import { describeOmittedGates } from '@/lib/materials/listText';
import { listOrderGroups, type OrderGroup } from '@/lib/materials/order';
import { getJobTitle, getPlan } from '@/lib/model/job';
import { getApplicant, getContractor, hasContractor } from '@/lib/permit/contacts';
import { formatLongDate } from '@/lib/text/dates';
import { formatNumber } from '@/lib/text/format';
import { html, type Html } from '@/lib/text/html';

import { renderPage } from '../styles/page';
import { renderSvg } from '../svg';
import type { PacketContent } from './content';
import { renderLines } from './fragments';

const STYLE = html`<style>
  .order-group {
    margin-top: 16pt;
  }
  .order-heading {
    display: flex;
    align-items: center;
    gap: 10pt;
    padding-bottom: 6pt;
    border-bottom: 1pt solid var(--ink);
    break-after: avoid;
  }
  .order-heading h2 {
    margin: 0;
    font-size: 12pt;
  }
  .order-swatch {
    flex: 0 0 32pt;
    overflow: hidden;
    border-radius: 5pt;
  }
  .order-row {
    align-items: center;
    padding: 3.5pt 0;
    font-size: 10pt;
  }
  .order-row > .number {
    flex: 0 0 32pt;
    white-space: nowrap;
  }
  .order-row > .order-box {
    flex: 0 0 9pt;
    height: 9pt;
    border: 0.75pt solid var(--muted);
  }
</style>`;

function renderGroup({ style, title, summaryText, colorText, lines, notes }: OrderGroup): Html {
  return html`<div class="order-group unbroken">
    <div class="order-heading">
      <div class="order-swatch">${renderSvg(drawSwatch(style))}</div>
      <div style="flex: 1">
        <h2>${title}</h2>
        <p class="muted">${summaryText}</p>
      </div>
      ${colorText && html`<p class="number"><span class="label">Color</span><br /><b>${colorText}</b></p>`}
    </div>
    ${lines.map(
      ({ name, quantity }) =>
        html`<div class="row order-row">
          <b class="number">${formatNumber(quantity, 0)}</b>
          <p>${name}</p>
          <span class="order-box"></span>
        </div>`,
    )}
    ${notes.map((note) => html`<p class="muted" style="margin-top: 4pt">${note}</p>`)}
  </div>`;
}

export function renderOrder({ job, date }: PacketContent): Html {
  const buyer = hasContractor(job) ? getContractor(job) : getApplicant(job);
  const [firstLine = getJobTitle(job), ...otherLines] = [
    job.name.trim(),
    job.property.addressText,
  ].filter(Boolean);
  const buyerLines = [buyer.name && html`<b>${buyer.name}</b>`, buyer.phone, buyer.email];
  const omittedGatesText = describeOmittedGates(getPlan(job));
  const body = html`${STYLE}
    <div class="columns">
      <div>
        <p class="label">Job</p>
        ${renderLines([html`<b>${firstLine}</b>`, ...otherLines])}
      </div>
      ${
        buyerLines.some(Boolean) &&
        html`<div>
          <p class="label">Ordered by</p>
          ${renderLines(buyerLines)}
        </div>`
      }
    </div>
    ${omittedGatesText && html`<p class="note"><b>${omittedGatesText}.</b></p>`}
    ${listOrderGroups(job).map(renderGroup)}`;
  return renderPage({ title: 'Supplier order', subtitle: formatLongDate(date), body });
}
