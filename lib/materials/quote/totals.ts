// The rows that the client reads. They use only stored amounts, and never the quote's costs.
import type { Quote, QuoteLine, QuoteOption } from '@/lib/model/quote';
import { formatCents, formatCount, formatList, formatPercent } from '@/lib/text/format';
import { sumNumbers } from '@/lib/utils/numbers';

import { getPercentOfCents } from '../money';

export type QuoteRow = {
  /** The same for corresponding rows of all options. An extra line's is its id. */
  key: string;
  kind: QuoteLine['kind'] | 'extra' | 'permit' | 'discount' | 'subtotal' | 'tax';
  label: string;
  description: string;
  /** Empty unless the row is a fence or its gates. */
  styleName: string;
  /** Negative for a discount. Null when it cannot be computed. */
  amountCents: number | null;
};

export type OptionTotals = {
  /** They add up to the subtotal. */
  rows: QuoteRow[];
  /** The subtotal and the tax. Empty without tax. */
  taxRows: QuoteRow[];
  totalCents: number | null;
  /** Null without a deposit or a total. */
  depositCents: number | null;
  /** Why `totalCents` is null, in the user's words. */
  problem: string | null;
};

const LINE_LABELS = { fence: 'Fence', gates: 'Gates', tear_out: 'Tear-out' };
const MAX_NAMED_PRICE_COUNT = 3;

/** "Option A". */
export function getOptionName(index: number): string {
  return `Option ${'ABC'[index]}`;
}

function createRow(
  kind: QuoteRow['kind'],
  label: string,
  amountCents: number | null,
  description = '',
): QuoteRow {
  return { key: kind, kind, label, description, styleName: '', amountCents };
}

function sumRows(rows: QuoteRow[]): number | null {
  const amounts = rows.map(({ amountCents }) => amountCents);
  return amounts.every((amount) => amount !== null) ? sumNumbers(amounts) : null;
}

function listWorkRows({ extraLines }: Quote, { lines }: QuoteOption): QuoteRow[] {
  return [
    ...lines.map(({ kind, styleId, styleName, description, amountCents }) => ({
      ...createRow(kind, LINE_LABELS[kind], amountCents, description),
      styleName,
      key: `${kind}:${styleId}`,
    })),
    ...extraLines.map(({ id, description, amountCents }) => ({
      ...createRow('extra', description, amountCents),
      key: id,
    })),
  ];
}

function listDiscountRows({ discount }: Quote, workCents: number | null): QuoteRow[] {
  if (!discount) return [];
  if (discount.kind === 'amount')
    return [createRow('discount', 'Discount', 0 - discount.amountCents)];
  const amountCents = workCents && 0 - getPercentOfCents(workCents, discount.percent);
  return [createRow('discount', `Discount, ${formatPercent(discount.percent)}`, amountCents)];
}

function describeMissingPrices({ lines }: QuoteOption, rows: QuoteRow[]): string | null {
  const labels = [
    ...new Set([
      ...lines.flatMap(({ missingPriceLabels }) => missingPriceLabels),
      ...rows
        .filter(
          ({ kind, amountCents }) => amountCents === null && ['extra', 'permit'].includes(kind),
        )
        .map(({ label }) => label),
    ]),
  ].map((label) => `“${label}”`);
  if (labels.length === 0) return null;
  const otherCount = labels.length - MAX_NAMED_PRICE_COUNT;
  const names = labels.slice(0, MAX_NAMED_PRICE_COUNT);
  if (otherCount > 0) names.push(formatCount(otherCount, 'other'));
  return `No price for ${formatList(names)}`;
}

/** The permit fee is passed on as it is: neither the discount nor the tax applies to it. */
export function calculateTotals(quote: Quote, option: QuoteOption): OptionTotals {
  const { permitFee, terms } = quote;
  const workRows = listWorkRows(quote, option);
  const discountRows = listDiscountRows(quote, sumRows(workRows));
  const permitRows = permitFee
    ? [createRow('permit', 'Permit fee', permitFee.amountCents ?? option.cityFeeCents)]
    : [];
  const rows = [...workRows, ...discountRows, ...permitRows];
  const netCents = sumRows([...workRows, ...discountRows]);
  const problem =
    describeMissingPrices(option, rows) ??
    (netCents !== null && netCents < 0 ? 'The discount is more than the price of the work' : null);

  const taxableCents = problem === null ? netCents : null;
  const subtotal = createRow('subtotal', 'Subtotal', problem === null ? sumRows(rows) : null);
  const tax = createRow(
    'tax',
    `Tax, ${formatPercent(terms.taxPercent)}`,
    taxableCents && getPercentOfCents(taxableCents, terms.taxPercent),
    permitFee ? 'Not on the permit fee' : '',
  );
  const totalCents = sumRows([subtotal, tax]);
  const hasDeposit = totalCents !== null && terms.depositPercent > 0;
  return {
    rows,
    taxRows: terms.taxPercent > 0 ? [subtotal, tax] : [],
    totalCents,
    depositCents: hasDeposit ? getPercentOfCents(totalCents, terms.depositPercent) : null,
    problem,
  };
}

/** Why the first option without a total has none. Null when all have one. */
export function findQuoteProblem(quote: Quote): string | null {
  return quote.options.flatMap((option) => calculateTotals(quote, option).problem ?? [])[0] ?? null;
}

/** "66.0 ft, 6 ft white vinyl". */
export function describeRow({
  description,
  styleName,
}: Pick<QuoteRow, 'description' | 'styleName'>): string {
  return [description, styleName].filter(Boolean).join(', ');
}

/** True for a row that waits for a price of its own, and not for the other rows' prices. */
export function lacksPrice({ kind, amountCents }: QuoteRow): boolean {
  return amountCents === null && !['discount', 'subtotal', 'tax'].includes(kind);
}

/** "$1,200.00", "−$50.00", "Included" for a free extra line, or "No price". */
export function formatRowAmount(row: QuoteRow): string {
  const { kind, amountCents } = row;
  if (amountCents === null) return lacksPrice(row) ? 'No price' : '–';
  if (amountCents === 0 && kind === 'extra') return 'Included';
  return amountCents < 0 ? `−${formatCents(-amountCents)}` : formatCents(amountCents);
}

/** The accepted or only option's total, or "From" the lowest. Null while a total is missing. */
export function describeQuotedTotal(quote: Quote): string | null {
  const accepted = quote.options.filter(({ id }) => id === quote.acceptedOptionId);
  const totals = (accepted.length > 0 ? accepted : quote.options).map(
    (option) => calculateTotals(quote, option).totalCents,
  );
  if (!totals.every((total) => total !== null)) return null;
  return `${totals.length > 1 ? 'From ' : ''}${formatCents(Math.min(...totals))}`;
}
