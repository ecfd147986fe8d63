import { compareMaterials } from '@/lib/materials/comparison';
import { formatListText } from '@/lib/materials/listText';
import { describeEstimate, getLaborProductId, priceTakeoff } from '@/lib/materials/pricing';
import { overrideQuantity } from '@/lib/materials/takeoff';
import { DEFAULT_TAKEOFF_INPUTS } from '@/lib/model/takeoffInputs';
import { createCity, createCoveredJob, createGridJob, createRule } from '@/test/fixtures/jobs';
import { createPlan, createSite } from '@/test/fixtures/plans';

import { calculateForMaterial, createCornerPlan, createYardPlan, findLine } from './support';

const takeoff = calculateForMaterial(createCornerPlan(), 'wood_privacy');
const concreteLine = findLine(takeoff, 'Concrete');
const concretePrices = { [concreteLine.productId]: 6.35 };

describe('priceTakeoff', () => {
  test('has no total without prices', () => {
    expect(priceTakeoff(takeoff, {}).hasPrices).toBe(false);
  });

  test('gives a partial total while a line has no price', () => {
    const estimate = priceTakeoff(takeoff, concretePrices);
    expect(estimate.totalAmount).toBe(165.1);
    expect(describeEstimate(estimate)).toEqual({
      label: 'Partial total',
      note: '5 items have no price. Before labor and tax',
    });
  });

  test('counts a price of zero as a price', () => {
    const prices = Object.fromEntries(takeoff.lines.map(({ productId }) => [productId, 0]));
    expect(describeEstimate(priceTakeoff(takeoff, prices)).label).toBe('Total');
  });

  test('prices the overridden quantity', () => {
    const inputs = overrideQuantity(DEFAULT_TAKEOFF_INPUTS, concreteLine, 100);
    const overriddenTakeoff = calculateForMaterial(createCornerPlan(), 'wood_privacy', inputs);
    expect(priceTakeoff(overriddenTakeoff, concretePrices).totalAmount).toBe(635);
  });

  test('charges labor on the length including gates', () => {
    const vinylTakeoff = calculateForMaterial(createYardPlan(), 'vinyl');
    const { labor } = priceTakeoff(vinylTakeoff, { [getLaborProductId('vinyl')]: 12.5 });
    expect(labor).toEqual({ pricePerFt: 12.5, lengthFt: 208, amount: 2600 });
  });
});

describe('compareMaterials', () => {
  const listMaterialIdsWithVerdict = (job, expectedVerdict) =>
    compareMaterials(job, {})
      .filter(({ ruleChecks }) => ruleChecks.some(({ verdict }) => verdict === expectedVerdict))
      .map(({ material }) => material.id);

  test('gives posts, infill and concrete for every material', () => {
    const rows = compareMaterials(createGridJob(), {}).map(
      ({ material, postCount, infillText, bagCount }) => [
        material.id,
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

  test('applies the price of a common product to every material', () => {
    const comparisons = compareMaterials(createGridJob(), concretePrices);
    expect(comparisons.filter(({ estimate }) => !estimate.hasPrices)).toEqual([]);
  });

  test('fails only the prohibited material', () => {
    const rules = [createRule({ category: 'material', prohibitedMaterials: ['chain_link'] })];
    const job = createCoveredJob({ city: createCity({ rules }) });
    expect(listMaterialIdsWithVerdict(job, 'fail')).toEqual(['chain_link']);
  });

  test('flags the solid materials where the front yard requires an open fence', () => {
    const rules = [
      createRule({ category: 'height_front', zone: 'front', limitValue: 4, requiresOpen: true }),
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

describe('formatListText', () => {
  test('lists every line with its arithmetic, and no amount without prices', () => {
    const text = formatListText(createGridJob({ name: 'Back yard' }), {});
    expect(text).toContain('Materials for 6 ft wood privacy fence\nBack yard\n70.0 ft of fence\n');
    for (const { quantity, name, detail } of takeoff.lines) {
      expect(text).toContain(`${name}: ${quantity}\n    ${detail}`);
    }
    expect(text).not.toContain('$');
  });

  test('marks a partial total', () => {
    const text = formatListText(createGridJob(), concretePrices);
    expect(text).toContain('Partial total: $165.10\n5 items have no price.');
  });
});
