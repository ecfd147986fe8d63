import * as fc from 'fast-check';

import { getPercentOfCents, multiplyCents } from '@/lib/materials/money';
import {
  changeQuotePrices,
  createQuote,
  listNewerPrices,
  listQuotePriceEntries,
  saveOption,
  updateQuotePlan,
} from '@/lib/materials/quote/pricing';
import {
  applySubstitution,
  findUnappliedOption,
  getOptionJob,
  hasPlanChanged,
  listFailedRules,
} from '@/lib/materials/quote/snapshot';
import { getDisplayedStatus, setStatus } from '@/lib/materials/quote/status';
import {
  calculateTotals,
  describeQuotedTotal,
  findQuoteProblem,
} from '@/lib/materials/quote/totals';
import { getPlan, jobSchema, replacePlan } from '@/lib/model/job';
import { INITIAL_QUOTE_DEFAULTS } from '@/lib/model/quote';
import { changeSegments } from '@/lib/plan/segmentEdits';
import { listSegments } from '@/lib/plan/segments';
import { changeMaterial, selectMaterial } from '@/lib/plan/styleEdits';
import { sumNumbers } from '@/lib/utils/numbers';
import { createCornerYardPlan } from '@/test/fixtures/cornerYard';
import {
  changeJob,
  createChainLinkBan,
  createCity,
  createCoveredJob,
  createGridJob,
} from '@/test/fixtures/jobs';
import { createBackYardPlan, createGate, createPlan } from '@/test/fixtures/plans';
import { addQuote, TERMS } from '@/test/fixtures/quotes';

const NO_RATES = { prices: {}, markupPercent: 0 };
const CORNER_PRICES = {
  'vinyl:installed:6': 4250,
  'vinyl:gate:single:4:6:installed': 38_500,
  'aluminum:installed:4': 3875,
  'aluminum:gate:double:10:4:installed': 115_000,
  tear_out: 425,
};
const cornerJob = createGridJob({ plan: createCornerYardPlan() });

function createCornerQuote(changes = {}, prices = CORNER_PRICES) {
  return { ...createQuote(cornerJob, prices, INITIAL_QUOTE_DEFAULTS), ...changes };
}

function getTotals(quote, index = 0) {
  return calculateTotals(quote, quote.options[index]);
}

function listAmounts(rows) {
  return rows.map(({ label, amountCents }) => [label, amountCents]);
}

function createStraightJob(lengthFt, overrides = {}) {
  return createGridJob({
    plan: createPlan(
      [
        [0, 0],
        [lengthFt, 0],
      ],
      overrides,
    ),
  });
}

describe('money', () => {
  test('rounds half a cent up, where floating point would round down', () => {
    expect(multiplyCents(1005, 8.1)).toBe(8141);
    expect(getPercentOfCents(11_000, 1.15)).toBe(127);
  });

  test('is exact when the product exceeds 2^53', () => {
    expect(getPercentOfCents(999_999_999_999_999, 8.875)).toBe(88_750_000_000_000);
  });
});

describe('totals', () => {
  test('per foot match a worked example', () => {
    const totals = getTotals(
      createCornerQuote({
        extraLines: [{ id: 'brush', description: 'Clear brush', amountCents: 17_550 }],
        discount: { kind: 'percent', percent: 5 },
        permitFee: { amountCents: 4500 },
        terms: TERMS,
      }),
    );

    expect(listAmounts([...totals.rows, ...totals.taxRows])).toEqual([
      ['Fence', 280_500], // 66 ft × $42.50
      ['Gates', 38_500],
      ['Fence', 263_500], // 68 ft × $38.75
      ['Gates', 115_000],
      ['Tear-out', 51_000], // 120 ft × $4.25
      ['Clear brush', 17_550],
      ['Discount, 5%', -38_303], // 5% of $7,660.50 is $383.025
      ['Permit fee', 4500],
      ['Subtotal', 732_247],
      ['Tax, 6%', 43_665], // 6% of $7,277.47 is $436.6482
    ]);
    expect(totals).toMatchObject({ totalCents: 775_912, depositCents: 387_956 });
  });

  test('from costs put a gate’s leaf, hardware and labor on its own line', () => {
    const gates = [createGate({ offsetFt: 8 })];
    const job = createStraightJob(20, { materialId: 'vinyl', gates });
    const prices = { 'Single gate': 20_000, Hinges: 1500, Latches: 2000, Labor: 1250 };
    const getPrice = ({ label }) =>
      Object.entries(prices).find(([name]) => label.startsWith(name))?.[1] ?? 0;
    const defaults = { pricingMethod: 'materials', markupPercent: 22.5 };

    const { quote } = addQuote(job, { getPrice, defaults }).documents;

    expect(listAmounts(getTotals(quote).rows)).toEqual([
      ['Fence', 24_500], // 16 ft × $12.50 × 1.225
      ['Gates', 36_750], // ($200 + 2 × $15 + $20 + 4 ft × $12.50) × 1.225
    ]);
  });

  test('are the sum of the printed rows, in whole cents', () => {
    const cents = fc.integer({ min: 0, max: 100_000_000 });
    const createPercents = (max) =>
      fc.integer({ min: 0, max: max * 1000 }).map((value) => value / 1000);
    fc.assert(
      fc.property(
        cents,
        cents,
        createPercents(100),
        createPercents(25),
        (unitCents, feeCents, discount, taxPercent) => {
          const { rows, taxRows, totalCents } = getTotals(
            createCornerQuote(
              {
                discount: { kind: 'percent', percent: discount },
                permitFee: { amountCents: feeCents },
                terms: { ...TERMS, taxPercent },
              },
              { ...CORNER_PRICES, tear_out: unitCents },
            ),
          );
          const amounts = [...rows, ...taxRows.slice(1)].map(({ amountCents }) => amountCents);
          expect(amounts.every(Number.isSafeInteger)).toBe(true);
          expect(sumNumbers(amounts)).toBe(totalCents);
        },
      ),
      { seed: 21, numRuns: 50 },
    );
  });

  test.each([
    ['No price for “Tear-out per foot”', {}, { ...CORNER_PRICES, tear_out: undefined }],
    ['No price for “Permit fee”', { permitFee: { amountCents: null } }, CORNER_PRICES],
    [
      'No price for “Stump”',
      { extraLines: [{ id: 'a', description: 'Stump', amountCents: null }] },
      CORNER_PRICES,
    ],
    [
      'The discount is more than the price of the work',
      { discount: { kind: 'amount', amountCents: 748_501 } },
      CORNER_PRICES,
    ],
  ])('are blocked with “%s”', (problem, changes, prices) => {
    const quote = createCornerQuote(changes, prices);

    expect(getTotals(quote).totalCents).toBeNull();
    expect(findQuoteProblem(quote)).toBe(problem);
  });

  test('in the job list are the lowest option’s until one is accepted', () => {
    const getPrice = ({ productId }) => (productId.startsWith('vinyl') ? 5000 : 3000);
    const { quote } = addQuote(createStraightJob(100), {
      materialIds: ['vinyl'],
      getPrice,
    }).documents;

    expect(describeQuotedTotal(quote)).toBe('From $3,000.00');
    expect(describeQuotedTotal(setStatus(quote, 'accepted', new Date(), 'vinyl'))).toBe(
      '$5,000.00',
    );
  });
});

describe('prices', () => {
  const raisedRates = { ...NO_RATES, prices: { ...CORNER_PRICES, tear_out: 500 } };

  test('are listed with the missing ones first, then by effect', () => {
    const quote = createCornerQuote({}, { 'aluminum:installed:4': 3875 });

    expect(listQuotePriceEntries(cornerJob, quote, NO_RATES)).toMatchObject([
      { styleName: '', label: '6 ft white vinyl, per foot' },
      { styleName: '', label: 'Tear-out per foot' },
      { styleName: 'White vinyl', label: 'Single gate, 6 ft high × 4 ft' },
      { styleName: 'Black aluminum', label: 'Double gate, 4 ft high × 10 ft' },
      { styleName: '', label: '4 ft black aluminum, per foot' },
    ]);
  });

  test('stay when the list changes and the plan is updated', () => {
    const quote = createCornerQuote();

    expect(updateQuotePlan(cornerJob, quote, raisedRates).options).toEqual(quote.options);
  });

  test('follow the list on request', () => {
    const quote = createCornerQuote();
    const prices = listNewerPrices(cornerJob, quote, raisedRates);

    const repriced = changeQuotePrices(cornerJob, quote, { prices }, raisedRates);

    expect(prices).toEqual({ tear_out: 500 });
    expect(getTotals(repriced).totalCents - getTotals(quote).totalCents).toBe(120 * 75);
  });

  test('of the other options stay when one is added to a quote without costs', () => {
    const quote = createCornerQuote({ costs: null });
    const style = changeMaterial(getPlan(cornerJob).styles[0], 'wood_privacy');

    const { options } = saveOption(
      cornerJob,
      quote,
      { id: 'b', substitution: { style, heightFt: null } },
      raisedRates,
    );

    expect(options[0]).toBe(quote.options[0]);
  });
});

describe('the plan', () => {
  const job = addQuote(createCoveredJob(), { materialIds: ['vinyl'] });
  const { quote } = job.documents;
  const loweredJob = replacePlan(job, changeSegments(getPlan(job), ['a2'], { heightFt: 4 }));

  test('is unchanged after a reload', () => {
    const reloaded = jobSchema.parse(JSON.parse(JSON.stringify(job)));

    expect(hasPlanChanged(reloaded, quote)).toBe(false);
  });

  test('is unchanged after another material was tried', () => {
    const plan = selectMaterial(selectMaterial(getPlan(job), 'aluminum'), 'wood_privacy');

    expect(hasPlanChanged(replacePlan(job, plan), quote)).toBe(false);
  });

  test('has changed after an edit, and the quote still shows the old one', () => {
    expect(hasPlanChanged(loweredJob, quote)).toBe(true);
    expect(getOptionJob(loweredJob, quote, null).fence).toBe(job.fence);
  });

  test('after an update names the price that it now needs', () => {
    const updated = updateQuotePlan(loweredJob, quote, NO_RATES);

    expect(hasPlanChanged(loweredJob, updated)).toBe(false);
    expect(findQuoteProblem(updated)).toBe('No price for “4 ft wood privacy, per foot”');
  });

  test('differs from the accepted option until it takes that option’s fence', () => {
    const acceptedJob = changeJob(job, {
      quote: setStatus(quote, 'accepted', new Date(), 'vinyl'),
    });
    const vinylJob = replacePlan(acceptedJob, selectMaterial(getPlan(job), 'vinyl'));

    expect(findUnappliedOption(acceptedJob)).toBe(quote.options[1]);
    expect(findUnappliedOption(vinylJob)).toBeUndefined();
    expect(hasPlanChanged(vinylJob, quote)).toBe(false);
  });

  test('that has become an option merges with it on an update', () => {
    const vinylJob = replacePlan(job, selectMaterial(getPlan(loweredJob), 'vinyl'));

    expect(updateQuotePlan(vinylJob, quote, NO_RATES).options).toHaveLength(1);
  });
});

describe('an option', () => {
  test.each([
    [8, [4, 8, 8, 8, 8]],
    [3, [3, 3, 3, 3, 3]],
  ])('at %d ft never raises a lower segment', (heightFt, expectedHeights) => {
    const plan = changeSegments(createBackYardPlan(), ['a0'], { heightFt: 4 });

    const segments = listSegments(applySubstitution(plan, { style: plan.styles[0], heightFt }));

    expect(segments.map((segment) => segment.heightFt)).toEqual(expectedHeights);
  });

  test('has its own failed rules', () => {
    const city = createCity({ rules: [createChainLinkBan()] });
    const job = addQuote(createCoveredJob({ city }), { materialIds: ['chain_link'] });
    const { quote } = job.documents;

    expect(quote.options.map((option) => listFailedRules(job, quote, option).length)).toEqual([
      0, 1,
    ]);
  });
});

test('a sent quote is valid through its last day', () => {
  const quote = setStatus(createCornerQuote(), 'sent', new Date(2027, 0, 9, 23));

  expect(getDisplayedStatus(quote, new Date(2027, 1, 8, 23, 59))).toBe('sent');
  expect(getDisplayedStatus(quote, new Date(2027, 1, 9))).toBe('expired');
});
