import { compareMaterials, separateSharedFails } from '@/lib/materials/comparison';
import { formatComparisonText, formatListText } from '@/lib/materials/listText';
import { overrideQuantity } from '@/lib/materials/overrides';
import {
  describeEstimate,
  getLaborProductId,
  listPriceEntries,
  priceTakeoff,
} from '@/lib/materials/pricing';
import { calculateTakeoff, type Takeoff } from '@/lib/materials/takeoff';
import { MATERIALS } from '@/lib/model/catalog';
import { DEFAULT_STYLE } from '@/lib/model/fenceStyle';
import { DEFAULT_TAKEOFF_INPUTS } from '@/lib/model/takeoffInputs';
import { selectMaterial } from '@/lib/plan/styleEdits';
import { BLACK_ALUMINUM, createCornerYardPlan } from '@/test/fixtures/cornerYard';
import {
  createChainLinkBan,
  createCity,
  createClause,
  createCoveredJob,
  createGridJob,
  createRule,
} from '@/test/fixtures/jobs';
import { createPlan, createSite } from '@/test/fixtures/plans';

import {
  calculateForMaterial,
  calculateForPlan,
  createCornerPlan,
  createYardPlan,
  findLine,
} from './support';

const takeoff = calculateForMaterial(createCornerPlan(), 'wood_privacy');
const concreteLine = findLine(takeoff, 'Concrete');
const concretePrices = { [concreteLine.productId]: 635 };

function createFlatPrices({ lines }: Takeoff, unitCents: number) {
  return Object.fromEntries(lines.map(({ productId }) => [productId, unitCents]));
}

describe('priceTakeoff', () => {
  test('has no total while a line has no price', () => {
    const estimate = priceTakeoff(takeoff, concretePrices);
    expect(estimate).toMatchObject({ materialsCents: null, totalCents: null });
    expect(describeEstimate(estimate)).toBe('5 prices to go');
  });

  test('counts a price of zero as a price', () => {
    const prices = { ...createFlatPrices(takeoff, 0), ...concretePrices };
    expect(priceTakeoff(takeoff, prices).totalCents).toBe(26 * 635);
  });

  test('prices the overridden quantity', () => {
    const inputs = overrideQuantity(DEFAULT_TAKEOFF_INPUTS, concreteLine, 100);
    const { costByLineId } = priceTakeoff(
      calculateForPlan(createCornerPlan(), inputs),
      concretePrices,
    );
    expect(costByLineId[concreteLine.id]).toEqual({ unitCents: 635, amountCents: 63500 });
  });

  test('charges labor on the length including gates', () => {
    const vinylTakeoff = calculateForMaterial(createYardPlan(), 'vinyl');
    const { laborCosts } = priceTakeoff(vinylTakeoff, { [getLaborProductId('vinyl')]: 1250 });
    expect(laborCosts).toMatchObject([{ lengthFt: 208, amountCents: 260000 }]);
  });

  test('has no total while only one of two styles has a labor rate', () => {
    const mixedTakeoff = calculateForPlan(createCornerYardPlan());
    const prices = { ...createFlatPrices(mixedTakeoff, 0), [getLaborProductId('vinyl')]: 1250 };
    expect(priceTakeoff(mixedTakeoff, prices)).toMatchObject({
      materialsCents: 0,
      totalCents: null,
      missingPriceCount: 1,
    });
  });
});

describe('listPriceEntries', () => {
  const entries = listPriceEntries(calculateForPlan(createCornerYardPlan()));

  test('starts with the largest costs', () => {
    expect(entries.slice(0, 2)).toMatchObject([
      { styleName: 'Black aluminum', label: 'Panels, 4 ft high × 6 ft' },
      { styleName: 'White vinyl', label: 'Panels, 6 ft high × 8 ft' },
    ]);
  });

  test('asks once for a product that two styles use', () => {
    expect(entries.filter(({ label }) => label.includes('Concrete'))).toMatchObject([
      { styleName: '', label: 'Concrete, 80 lb bags' },
    ]);
  });
});

describe('compareMaterials', () => {
  const compareDefaultStyle = (job, prices = {}) => compareMaterials(job, prices, DEFAULT_STYLE.id);
  const listMaterialIdsWithVerdict = (job, expectedVerdict) =>
    compareDefaultStyle(job)
      .filter(({ ruleChecks }) => ruleChecks.some(({ verdict }) => verdict === expectedVerdict))
      .map(({ style }) => style.materialId);

  test('gives posts, infill and concrete for every material', () => {
    const rows = compareDefaultStyle(createGridJob()).map(
      ({ style, postCount, infillText, bagCount }) => [
        style.materialId,
        postCount,
        infillText,
        bagCount,
      ],
    );
    expect(rows).toEqual([
      ['wood_privacy', 10, '161 pickets', 26],
      ['wood_picket', 10, '126 pickets', 26],
      ['wood_panel', 10, '9 panels', 26],
      ['vinyl', 10, '9 panels', 23],
      ['aluminum', 13, '12 panels', 9],
      ['chain_link', 8, '2 rolls', 7],
      ['split_rail', 8, '21 rails', 8],
    ]);
  });

  test('gives a total only for the material whose every line has a price', () => {
    const comparisons = compareDefaultStyle(createGridJob(), createFlatPrices(takeoff, 100));
    const totaled = comparisons.filter(({ estimate }) => estimate.materialsCents !== null);
    expect(totaled.map(({ style }) => style.materialId)).toEqual(['wood_privacy']);
  });

  test('shows the same figures after another material is chosen', () => {
    const plan = createCornerPlan({ postSpacingFt: 6 });
    const listCounts = (other) =>
      compareDefaultStyle(createGridJob({ plan: other })).map(({ postCount }) => postCount);
    expect(listCounts(selectMaterial(plan, 'vinyl'))).toEqual(listCounts(plan));
  });

  test('gives for one style of two what choosing each material gives', () => {
    const plan = createCornerYardPlan();
    const prices = { 'concrete:80': 635, 'vinyl_post:end:8:6': 100, 'wood_post:3.5:6': 100 };
    const comparisons = compareMaterials(createGridJob({ plan }), prices, BLACK_ALUMINUM.id);
    expect(comparisons.map(({ estimate }) => estimate)).toEqual(
      MATERIALS.map(({ id }) =>
        priceTakeoff(calculateForPlan(selectMaterial(plan, id, BLACK_ALUMINUM.id)), prices),
      ),
    );
  });

  test('fails only the prohibited material', () => {
    const rules = [createChainLinkBan()];
    const job = createCoveredJob({ city: createCity({ rules }) });
    expect(listMaterialIdsWithVerdict(job, 'fail')).toEqual(['chain_link']);
  });

  test('separates a fail in every material from one material’s own', () => {
    const rules = [
      createChainLinkBan(),
      createRule({ limitValue: 4, category: 'height_side_rear', zone: 'side_rear' }),
    ];
    const job = createCoveredJob({ city: createCity({ rules }) });
    const listCategories = (checks) => checks.map(({ category }) => category);

    const { sharedFails, comparisons } = separateSharedFails(compareDefaultStyle(job));

    expect(listCategories(sharedFails)).toEqual(['height_side_rear']);
    expect(listCategories(comparisons.flatMap(({ ruleChecks }) => ruleChecks))).toEqual([
      'material',
    ]);
  });

  test('flags the solid materials where the front yard requires an open fence', () => {
    const rules = [
      createRule({
        category: 'height_front',
        zone: 'front',
        limitValue: 4,
        clauses: [
          createClause({ openPercentBelow: 50 }, { limitValue: 4, outcome: 'requires_review' }),
        ],
      }),
    ];
    const plan = createPlan(
      [
        [5, 5],
        [55, 5],
      ],
      { heightFt: 4, site: createSite() },
    );
    const job = createCoveredJob({ plan, city: createCity({ rules }) });
    expect(listMaterialIdsWithVerdict(job, 'check')).toEqual([
      'wood_privacy',
      'wood_panel',
      'vinyl',
    ]);
  });
});

describe('the shared text', () => {
  const job = createGridJob({ name: 'Back yard', plan: createCornerYardPlan() });

  test('of the list has each line under its style, and the tear-out', () => {
    expect(formatListText(job)).toMatch(
      /^Fence materials\nBack yard\n\n6 FT WHITE VINYL\n[^]*• Panels, 6 ft high × 8 ft: 9\n[^]*4 FT BLACK ALUMINUM\n[^]*• Drop rods: 1\n[^]*take out: 120\.0 ft/,
    );
  });

  test('of a comparison has every material', () => {
    const text = formatComparisonText(job, calculateTakeoff(job).styles[0]);
    expect(text.match(/ sections\n\d+ posts, /g)).toHaveLength(MATERIALS.length);
  });
});
