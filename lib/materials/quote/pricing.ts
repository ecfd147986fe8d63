// Creates and reprices quotes. A price that the quote has kept comes before the price list's.
import type { Job } from '@/lib/model/job';
import type {
  Quote,
  QuoteCosts,
  QuoteDefaults,
  QuoteLine,
  QuoteOption,
  Substitution,
} from '@/lib/model/quote';
import { getPermitFee } from '@/lib/rules/checks/consentAndFees';
import { getPermitRequirement } from '@/lib/rules/permit';
import { formatCount } from '@/lib/text/format';
import { createId } from '@/lib/utils/createId';
import { groupValues } from '@/lib/utils/groupValues';
import { memoizeByReference } from '@/lib/utils/memoize';
import { roundNumber, sumNumbers } from '@/lib/utils/numbers';

import { getPercentOfCents, multiplyCents } from '../money';
import type { Prices } from '../pricing';
import { calculateTakeoff, type Takeoff } from '../takeoff';
import { type Charge, listUnpricedLines, type UnpricedLine } from './charges';
import { createSnapshot, getOptionJob, isSameFence } from './snapshot';

/** The user's price list, and the markup for a quote that has none of its own. */
export type Rates = { prices: Prices; markupPercent: number };

export type QuotePriceEntry = Pick<Charge, 'productId' | 'label' | 'styleName' | 'unit'> & {
  unitCents: number | undefined;
};

type OptionRequest = Pick<QuoteOption, 'id' | 'substitution'>;

export const getOptionTakeoff = memoizeByReference((optionJob: Job) => calculateTakeoff(optionJob));

/** The rates that `quote` is priced with: its own, and `rates` for whatever it lacks. */
export function getQuoteRates({ costs }: Quote, rates: Rates): Rates {
  return costs ? { ...costs, prices: { ...rates.prices, ...costs.prices } } : rates;
}

function priceLine({ charges, isMarkedUp, ...line }: UnpricedLine, rates: Rates): QuoteLine {
  const { prices, markupPercent } = rates;
  const missingPriceLabels = charges
    .filter(({ productId }) => prices[productId] === undefined)
    .map(({ label }) => label);
  if (missingPriceLabels.length > 0) return { ...line, amountCents: null, missingPriceLabels };
  const baseCents = sumNumbers(
    charges.map(({ productId, quantity }) => multiplyCents(prices[productId] ?? 0, quantity)),
  );
  const markupCents = isMarkedUp ? getPercentOfCents(baseCents, markupPercent) : 0;
  return { ...line, amountCents: baseCents + markupCents, missingPriceLabels };
}

/** Names the substituted style first, since that is what tells the options apart. */
function getOptionTitle({ styles }: Takeoff, substitution: Substitution | null): string {
  const main = styles.find(({ style }) => style.id === substitution?.style.id) ?? styles[0];
  if (styles.length > 2)
    return `${main.title} and ${formatCount(styles.length - 1, 'other style')}`;
  return [main, ...styles.filter((other) => other !== main)]
    .map(({ title }) => title)
    .join(' and ');
}

function getCityFeeCents(optionJob: Job): number | null {
  if (!optionJob.property.city) return null;
  if (getPermitRequirement(optionJob)?.status === 'not_required') return 0;
  const fee = getPermitFee(optionJob);
  return fee === null ? null : roundNumber(fee * 100, 0);
}

/** Prices `requests` on the quote's snapshot. `costs` gains the prices that they use. */
function priceOptions(
  job: Job,
  quote: Quote,
  requests: OptionRequest[],
  listRates: Rates,
): { options: QuoteOption[]; costs: QuoteCosts } {
  const rates = getQuoteRates(quote, listRates);
  const prices = { ...quote.costs?.prices };
  const options = requests.map(({ id, substitution }): QuoteOption => {
    const optionJob = getOptionJob(job, quote, substitution);
    const takeoff = getOptionTakeoff(optionJob);
    const lines = listUnpricedLines(takeoff, quote.pricingMethod);
    for (const { productId } of lines.flatMap(({ charges }) => charges)) {
      const unitCents = rates.prices[productId];
      if (unitCents !== undefined) prices[productId] = unitCents;
    }
    return {
      id,
      substitution,
      title: getOptionTitle(takeoff, substitution),
      lines: lines.map((line) => priceLine(line, rates)),
      cityFeeCents: getCityFeeCents(optionJob),
    };
  });
  return { options, costs: { prices, markupPercent: rates.markupPercent } };
}

export function repriceQuote(job: Job, quote: Quote, rates: Rates): Quote {
  return { ...quote, ...priceOptions(job, quote, quote.options, rates) };
}

/** A draft for the fence as drawn. `job` has new fence. */
export function createQuote(job: Job, prices: Prices, defaults: QuoteDefaults): Quote {
  const { pricingMethod, markupPercent, terms } = defaults;
  const isFeeKnown = getPermitRequirement(job)?.status === 'required' && getPermitFee(job) !== null;
  const quote: Quote = {
    status: 'draft',
    issueDate: null,
    acceptedOptionId: null,
    snapshot: createSnapshot(job),
    pricingMethod,
    costs: null,
    options: [],
    permitFee: isFeeKnown ? { amountCents: null } : null,
    extraLines: [],
    discount: null,
    terms,
  };
  const request = { id: createId(), substitution: null };
  return { ...quote, ...priceOptions(job, quote, [request], { prices, markupPercent }) };
}

/** Adds an option, or replaces the one with the id of `request`. The others are not repriced. */
export function saveOption(job: Job, quote: Quote, request: OptionRequest, rates: Rates): Quote {
  const { options, costs } = priceOptions(job, quote, [request], rates);
  const index = quote.options.findIndex(({ id }) => id === request.id);
  const allOptions = [...quote.options];
  allOptions[index < 0 ? allOptions.length : index] = options[0];
  return { ...quote, costs, options: allOptions };
}

/** The index of the first option that builds the same fence as `substitution`, or -1. */
export function findSameOptionIndex(
  job: Job,
  quote: Quote,
  substitution: Substitution | null,
): number {
  const optionJob = getOptionJob(job, quote, substitution);
  return quote.options.findIndex((option) =>
    isSameFence(optionJob, getOptionJob(job, quote, option.substitution)),
  );
}

/** Reprices the job's current plan at the quote's prices. Options that have become equal merge. */
export function updateQuotePlan(job: Job, oldQuote: Quote, rates: Rates): Quote {
  const quote = { ...oldQuote, snapshot: createSnapshot(job) };
  const options = quote.options.filter(
    ({ substitution }, index) => findSameOptionIndex(job, quote, substitution) === index,
  );
  return repriceQuote(job, { ...quote, options }, rates);
}

/** Reprices with `changes`, in which null removes a price. `rates` must not hold a removed price. */
export function changeQuotePrices(
  job: Job,
  quote: Quote,
  changes: { prices: Partial<Record<string, number | null>>; markupPercent?: number },
  rates: Rates,
): Quote {
  const prices = { ...quote.costs?.prices };
  for (const [productId, unitCents] of Object.entries(changes.prices)) {
    if (typeof unitCents === 'number') prices[productId] = unitCents;
    else delete prices[productId];
  }
  const markupPercent = changes.markupPercent ?? getQuoteRates(quote, rates).markupPercent;
  return repriceQuote(job, { ...quote, costs: { prices, markupPercent } }, rates);
}

/** Each price of all options once: the missing ones first, then by their likely share of a total. */
export function listQuotePriceEntries(job: Job, quote: Quote, rates: Rates): QuotePriceEntry[] {
  const { prices } = getQuoteRates(quote, rates);
  const takeoffs = quote.options.map(({ substitution }) =>
    getOptionTakeoff(getOptionJob(job, quote, substitution)),
  );
  const hasSeveralStyles = takeoffs.flatMap(({ styles }) => styles).length > 1;
  const charges = takeoffs
    .flatMap((takeoff) => listUnpricedLines(takeoff, quote.pricingMethod))
    .flatMap((line) => line.charges);
  return groupValues(charges, ({ productId }) => productId)
    .map((group) => {
      const { productId, label, styleName, unit } = group[0];
      const isOfOneStyle = group.every((other) => other.styleName === styleName);
      return {
        productId,
        label,
        styleName: hasSeveralStyles && isOfOneStyle ? styleName : '',
        unit,
        unitCents: prices[productId],
        relativeCost: sumNumbers(group.map(({ relativeCost }) => relativeCost)),
      };
    })
    .sort(
      (a, b) =>
        Number(a.unitCents !== undefined) - Number(b.unitCents !== undefined) ||
        b.relativeCost - a.relativeCost,
    );
}

/** The price list's entries that differ from those that the quote uses, or that it lacked. */
export function listNewerPrices(job: Job, quote: Quote, rates: Rates): Prices {
  const { costs } = quote;
  if (!costs) return {};
  const entries = listQuotePriceEntries(job, quote, rates)
    .map(({ productId }) => [productId, rates.prices[productId]] as const)
    .filter(
      ([productId, unitCents]) => unitCents !== undefined && unitCents !== costs.prices[productId],
    );
  return Object.fromEntries(entries);
}
