// The client's document. It reads the quote's stored lines, and never its costs or the price list.
import { encodeToBase64 } from '@cantoo/pdf-lib';

import { drawPlanThumbnail } from '@/lib/drawing/thumbnail';
import { drawYardView } from '@/lib/drawing/yardView';
import { describeFinish } from '@/lib/materials/notes';
import { getPostSpecification } from '@/lib/materials/posts';
import { getOptionTakeoff } from '@/lib/materials/quote/pricing';
import {
  describeFailedRule,
  getOptionJob,
  hasPropertyChanged,
  listFailedRules,
} from '@/lib/materials/quote/snapshot';
import { getExpiryDate, getIssueDate } from '@/lib/materials/quote/status';
import {
  calculateTotals,
  describeRow,
  findQuoteProblem,
  formatRowAmount,
  getOptionName,
  type QuoteRow,
} from '@/lib/materials/quote/totals';
import { getPlan, type Job } from '@/lib/model/job';
import type { Quote } from '@/lib/model/quote';
import { DocumentError } from '@/lib/pdf/documentError';
import { formatContact, getClient } from '@/lib/permit/contacts';
import { getPermitRequirement } from '@/lib/rules/permit';
import type { RuleCheck } from '@/lib/rules/types';
import { listAddressLines } from '@/lib/text/address';
import { cleanText } from '@/lib/text/cleanText';
import { formatLongDate } from '@/lib/text/dates';
import { formatCents, formatPercent } from '@/lib/text/format';
import { html, type Html } from '@/lib/text/html';
import { joinUnits } from '@/lib/text/joinUnits';
import { formatInches } from '@/lib/text/sizes';
import { LIGHT_COLORS } from '@/lib/theme/colors';
import { groupValues } from '@/lib/utils/groupValues';

import { QUOTE_STYLE } from '../styles/quoteStyle';
import { renderSvg } from '../svg';
import { renderLines } from './fragments';
import type { SectionContext } from './section';

/** By the number of options, in drawing units. A single option has its plan beside it. */
const PICTURE_SIZES = [
  { width: 560, height: 275 },
  { width: 400, height: 195 },
  { width: 330, height: 220 },
];
const PLAN_SIZE = { width: 220, height: 275 };

async function renderHeader({ job, files, logoPath, addWarning }: SectionContext): Promise<Html> {
  const { contractor } = job.people;
  const { name, address, phone, email } = formatContact(contractor, contractor.address);
  const license = cleanText(contractor.licenseNumber);
  const hasLogo = logoPath !== undefined && files.hasFile(logoPath);
  if (logoPath && !hasLogo)
    addWarning({ message: 'Your logo is missing from this device', screenName: 'quote' });
  const logoBase64 = hasLogo && encodeToBase64(await files.readBytes(logoPath));
  return html`<header class="quote-header">
    ${logoBase64 && html`<img src="data:image/jpeg;base64,${logoBase64}" alt="" />`}
    <div class="quote-company">
      <b>${name}</b>
      <div class="small muted">
        ${renderLines([address, [phone, email].filter(Boolean).join(' · '), license && `License ${license}`])}
      </div>
    </div>
    <h1>Quote</h1>
  </header>`;
}

function renderFacts(job: Job, quote: Quote, date: Date): Html {
  const renderFact = (label: string, lines: string[], className = ''): Html | false => {
    const [firstLine, ...otherLines] = lines.filter(Boolean);
    return (
      firstLine !== undefined &&
      html`<div class="${className}">
        <p class="label">${label}</p>
        <b>${firstLine}</b>${renderLines(otherLines)}
      </div>`
    );
  };
  const { name, phone, email } = getClient(job);
  const [streetLine = '', ...placeLines] = listAddressLines(job.property.addressText);
  return html`<div class="columns quote-facts">
    ${renderFact('Prepared for', [name, [phone, email].filter(Boolean).join(' · ')], 'quote-client')}
    ${renderFact('Job site', [streetLine, placeLines.join(', ')])}
    ${renderFact('Date', [formatLongDate(getIssueDate(quote, date))], 'quote-date')}
    ${renderFact('Valid through', [formatLongDate(getExpiryDate(quote, date))], 'quote-date')}
  </div>`;
}

/** How the fence is built, in a few sentences. */
function describeConstruction(optionJob: Job): string {
  const { styles, settings, summaryText } = getOptionTakeoff(optionJob);
  const posts = styles
    .flatMap(({ model }) => model.postSets)
    .map((set) => getPostSpecification(set, settings));
  const depthText = formatInches(Math.min(...posts.map(({ depthIn }) => depthIn)));
  const footingText = posts.every(({ hasFooting }) => hasFooting) ? ' in concrete' : '';
  const finishes = new Set(styles.flatMap(({ style }) => describeFinish(style) ?? []));
  return [`${summaryText}.`, `Posts set ${depthText} deep${footingText}.`, ...finishes].join(' ');
}

function renderFailure(check: RuleCheck): Html {
  return html`<p class="small quote-failure">
    <b>Fails a city rule</b> ${describeFailedRule(check)}
  </p>`;
}

function renderOption(job: Job, quote: Quote, index: number): Html {
  const option = quote.options[index];
  const optionJob = getOptionJob(job, quote, option.substitution);
  const isOnlyOption = quote.options.length === 1;
  const size = PICTURE_SIZES[quote.options.length - 1];
  const palette = { ...LIGHT_COLORS, gridMinor: undefined };
  const drawings = [
    drawYardView(optionJob, { ...size, scheme: 'light' }),
    ...(isOnlyOption ? [drawPlanThumbnail(getPlan(optionJob), { ...PLAN_SIZE, palette })] : []),
  ];
  const { totalCents } = calculateTotals(quote, option);
  return html`<div class="quote-option">
    <div class="quote-pictures">
      ${drawings.map((drawing) => html`<div style="flex: ${drawing.width}">${renderSvg(drawing)}</div>`)}
    </div>
    <div class="quote-summary">
      ${!isOnlyOption && html`<p class="label quote-name">${getOptionName(index)}</p>`}
      <h2>${option.title}</h2>
      <p class="small muted">${joinUnits(describeConstruction(optionJob))}</p>
      ${listFailedRules(job, quote, option).map(renderFailure)}
    </div>
    ${!isOnlyOption && totalCents !== null && html`<b class="quote-price">${formatCents(totalCents)}</b>`}
  </div>`;
}

function renderTableRow(label: Html | string, cells: (Html | string)[], className = ''): Html {
  return html`<div class="row quote-row ${className}">
    <p>${label}</p>
    ${cells.map((cell) => html`<p class="number">${cell}</p>`)}
  </div>`;
}

/** One row for each key. A fence with one style leaves its name to the options' titles. */
function renderRows(rowsByOption: QuoteRow[][]): Html[] {
  const hasSeveralStyles = rowsByOption[0].filter(({ kind }) => kind === 'fence').length > 1;
  return groupValues(rowsByOption.flat(), ({ key }) => key).map((group) => {
    const [firstRow] = group;
    const isShared = (field: keyof QuoteRow): boolean =>
      group.every((row) => row[field] === firstRow[field]);
    const cells = rowsByOption.map((rows) => {
      const row = rows.find(({ key }) => key === firstRow.key);
      if (!row) return '–';
      const note = describeRow({
        description: isShared('description') ? '' : row.description,
        styleName: isShared('styleName') || !hasSeveralStyles ? '' : row.styleName,
      });
      return html`${formatRowAmount(row)}${note && html`<span class="quote-note muted">${note}</span>`}`;
    });
    const detail = describeRow({
      description: isShared('description') ? firstRow.description : '',
      styleName: isShared('styleName') ? firstRow.styleName : '',
    });
    return renderTableRow(
      html`${firstRow.label}${detail && html` <span class="muted">· ${detail}</span>`}`,
      cells,
    );
  });
}

function renderTable(quote: Quote): Html {
  const { options, terms } = quote;
  const totals = options.map((option) => calculateTotals(quote, option));
  // The total can be on a later page than the headings.
  const totalTexts = totals.map(
    ({ totalCents }, index) =>
      html`${formatCents(totalCents ?? 0)}${options.length > 1 && html`<span class="quote-note muted">${getOptionName(index)}</span>`}`,
  );
  const depositTexts = totals.map(({ depositCents }) => formatCents(depositCents ?? 0));
  const headings = options.map((_, index) =>
    options.length > 1 ? getOptionName(index) : 'Amount',
  );
  return html`<div class="quote-table">
    ${renderTableRow('Supplied and installed', headings, 'label')}
    ${renderRows(totals.map(({ rows }) => rows))}
    <div class="unbroken">
      ${renderRows(totals.map(({ taxRows }) => taxRows))}
      ${renderTableRow('Total', totalTexts, 'quote-total')}
      ${terms.depositPercent > 0 && renderTableRow(`Deposit, ${formatPercent(terms.depositPercent)}`, depositTexts)}
    </div>
  </div>`;
}

/** It names the quote and the amounts, because it can be alone on a second page. */
function renderAcceptance(job: Job, quote: Quote, date: Date): Html {
  const { options, terms, permitFee } = quote;
  const mayNeedPermit = options.some(
    ({ substitution }) =>
      getPermitRequirement(getOptionJob(job, quote, substitution))?.status !== 'not_required',
  );
  const totalTexts = options.map((option) =>
    formatCents(calculateTotals(quote, option).totalCents ?? 0),
  );
  const choices = totalTexts.map(
    (text, index) =>
      html`<p><span class="quote-box"></span><b>${getOptionName(index)}</b><br />${text}</p>`,
  );
  const dateText = formatLongDate(getIssueDate(quote, date));
  const endText = options.length > 1 ? ':' : ` ${totalTexts[0]}.`;
  return html`<div class="columns quote-closing unbroken">
    <div>
      <h2>${terms.text ? 'Terms' : 'Notes'}</h2>
      <p class="small verbatim">${terms.text}</p>
      <p class="small muted">
        ${!permitFee && mayNeedPermit && 'No permit fee is included.'} Pictures are illustrations.
      </p>
    </div>
    <div class="quote-acceptance">
      <h2>Acceptance</h2>
      <p class="small">I accept this quote of ${dateText}, for${endText}</p>
      ${options.length > 1 && html`<div class="quote-choices small">${choices}</div>`}
      <div class="quote-signature label">
        <p style="flex: 2.5">Client’s signature</p>
        <p style="flex: 1">Date</p>
      </div>
    </div>
  </div>`;
}

export async function renderQuote(context: SectionContext): Promise<Html> {
  const { job, date } = context;
  const { quote } = job.documents;
  if (!quote) throw new DocumentError('This job has no quote yet.');
  if (hasPropertyChanged(job, quote))
    throw new DocumentError('The address or lot has changed. Update the quote first.');
  const problem = findQuoteProblem(quote);
  if (problem) throw new DocumentError(`The quote has no total. ${problem}.`);
  return html`${QUOTE_STYLE}
    <section class="page quote">
      ${await renderHeader(context)} ${renderFacts(job, quote, date)}
      <div class="quote-options">
        ${quote.options.map((_, index) => renderOption(job, quote, index))}
      </div>
      ${renderTable(quote)} ${renderAcceptance(job, quote, date)}
    </section>`;
}
