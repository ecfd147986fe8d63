import { describeOverride, overrideQuantity } from '@/lib/materials/overrides';
import { getOpenPercent, MATERIALS } from '@/lib/model/catalog';
import { getDefaultStyle } from '@/lib/model/plan';
import { DEFAULT_TAKEOFF_INPUTS } from '@/lib/model/takeoffInputs';
import { describeFence } from '@/lib/plan/fenceSummary';
import { createStyle, selectMaterial } from '@/lib/plan/styleEdits';
import { createGate, EMPTY_PLAN } from '@/test/fixtures/plans';

import {
  calculateForMaterial,
  createCornerPlan,
  createMixedHeightPlan,
  createStraightPlan,
  createYardPlan,
  findLine,
  getQuantities,
} from './support';

describe('the parts of a yard with two gates', () => {
  test.each([
    [
      'wood_privacy',
      {
        '2×4 rails, 8 ft': 84,
        'Pickets, 5½ in × 6 ft': 445,
        'Picket screws, packs of 500': 6,
        'Rail screws, packs of 100': 4,
      },
    ],
    ['wood_picket', { 'Pickets, 3½ in × 6 ft': 350 }],
    ['wood_panel', { 'Panels, 6 ft high × 8 ft': 27, 'Panel brackets': 112 }],
    [
      'vinyl',
      {
        'Line posts, 5×5, 8 ft': 21,
        'Corner posts, 5×5, 8 ft': 4,
        'End posts, 5×5, 8 ft': 2,
        'Gate posts, 5×5, 8 ft': 4,
        'Post caps, 5×5': 31,
        'Gate post inserts, 5×5': 4,
      },
    ],
    ['aluminum', { 'Post caps, 2 in': 33, 'Post caps, 2½ in': 4 }],
    [
      'chain_link',
      {
        'Tension bands, 2⅜ in': 84,
        'Brace bands, 2⅜ in': 14,
        'Carriage bolts with nuts': 98,
        'Rail ends, 1⅜ in': 14,
        'Loop caps, 1⅝ in': 15,
        'Post caps, 2⅜ in': 10,
        'Tie wires, packs of 100': 2,
      },
    ],
    ['split_rail', { 'Split rails, 10 ft': 66 }],
  ] as const)('in %s', (materialId, expectedQuantities) => {
    const takeoff = calculateForMaterial(createYardPlan(), materialId);
    expect(getQuantities(takeoff)).toMatchObject(expectedQuantities);
  });

  test.each(MATERIALS)('include the gate hardware in $id', ({ id }) => {
    const quantities = getQuantities(calculateForMaterial(createYardPlan(), id));
    expect(quantities).toMatchObject({ Hinges: 6, Latches: 2, 'Drop rods': 1 });
  });
});

test.each(MATERIALS)('an empty plan has no lines in $id', ({ id }) => {
  expect(calculateForMaterial(EMPTY_PLAN, id).lines).toEqual([]);
});

test('a gate without a fence has no infill', () => {
  const plan = createStraightPlan(4, { gates: [createGate({ offsetFt: 0 })] });
  const takeoff = calculateForMaterial(plan, 'vinyl');
  expect(takeoff.lines.map(({ kind }) => kind)).not.toContain('panel');
  expect(getQuantities(takeoff)).toMatchObject({ 'Gate posts, 5×5, 8 ft, blank': 2 });
});

test('three 5 ft spans take three 8 ft panels, although two would cover their length', () => {
  const gates = [createGate(), createGate({ id: 'gate2', offsetFt: 14 })];
  const takeoff = calculateForMaterial(createStraightPlan(23, { gates }), 'vinyl');
  expect(findLine(takeoff, 'Panels')).toMatchObject({
    quantity: 3,
    detail: '15.0 ft ÷ 8 ft = 1.88 needed + offcuts',
  });
});

test('two 1 ft spans beside a gate take three pickets each', () => {
  const plan = createStraightPlan(6, { gates: [createGate({ offsetFt: 1 })] });
  expect(findLine(calculateForMaterial(plan, 'wood_privacy'), 'Pickets')).toMatchObject({
    quantity: 6,
    detail: '2.0 ft ÷ 5½ in, rounded up for each stretch',
  });
});

describe('heights', () => {
  test('each has its own sizes, and the shared post is the taller one', () => {
    const takeoff = calculateForMaterial(createMixedHeightPlan(), 'wood_privacy');
    expect(getQuantities(takeoff)).toMatchObject({
      '4×4 posts, 8 ft': 6,
      '4×4 posts, 6 ft': 4,
      'Pickets, 5½ in × 6 ft': 92,
      'Pickets, 5½ in × 4 ft': 69,
    });
    expect(takeoff.lines.filter(({ kind }) => kind === 'rail')).toMatchObject([
      {
        quantity: 23,
        detail: '6 ft fence: 5 sections × 3 rails; 4 ft fence: 4 sections × 2 rails',
      },
    ]);
  });

  test('a routed post between two heights is its own product', () => {
    const quantities = getQuantities(calculateForMaterial(createMixedHeightPlan(), 'vinyl'));
    expect(quantities).toMatchObject({ 'Corner posts, 5×5, 8 ft, for 4 and 6 ft fence': 1 });
  });

  test.each([
    ['wood_privacy', 5, 24, 'Pickets, 5½ in × 6 ft'],
    ['wood_privacy', 6, 42, '4×4 posts, 10 ft'],
    ['wood_privacy', 9.5, 24, 'Pickets, 5½ in × 10 ft (special order)'],
    ['wood_privacy', 12, 54, '6×6 posts, 17 ft (special order)'],
    ['vinyl', 5.5, 24, 'Panels, 5.5 ft high × 8 ft (special order)'],
    ['chain_link', 8, 30, 'Terminal posts, 2⅞ in × 10.5 ft'],
  ] as const)('%s at %d ft, %d in deep, lists "%s"', (materialId, heightFt, postDepthIn, name) => {
    const takeoff = calculateForMaterial(createCornerPlan({ heightFt }), materialId, {
      postDepthIn,
    });
    expect(takeoff.lines.map((line) => line.name)).toContain(name);
  });
});

describe('concrete', () => {
  // A hole of 12 x 24 in, less a 3.5 in square post, holds 1.4007 cu ft.
  test.each([
    [{}, '10 posts × 2.57 bags', 26],
    [{ bagSizeLb: 60 }, '10 posts × 3.43 bags', 35],
    [{ bagSizeLb: 50, concreteWastePercent: 0 }, '10 posts × 3.74 bags', 38],
    [{ holeDiameterIn: 10, postDepthIn: 36 }, '10 posts × 2.54 bags', 26],
    [{ holeDiameterIn: 4 }, '10 posts × 0.67 bags', 7],
  ] as const)('with the settings %j is %s', (inputs, detail, quantity) => {
    const takeoff = calculateForMaterial(createCornerPlan(), 'wood_privacy', inputs);
    expect(findLine(takeoff, 'Concrete')).toMatchObject({ detail, quantity });
  });

  test.each([
    [false, '3 posts × 2.58 bags; line posts are tamped'],
    [true, '8 posts × 2.58 bags'],
  ])('for split rail with hasSplitRailFootings %s is %s', (hasSplitRailFootings, detail) => {
    const takeoff = calculateForMaterial(createCornerPlan(), 'split_rail', {
      hasSplitRailFootings,
    });
    expect(findLine(takeoff, 'Concrete').detail).toBe(detail);
  });
});

describe('an override', () => {
  const getConcreteLine = (...args: Parameters<typeof calculateForMaterial>) =>
    findLine(calculateForMaterial(...args), 'Concrete');
  const computedLine = getConcreteLine(createCornerPlan(), 'wood_privacy');
  const inputs = overrideQuantity(DEFAULT_TAKEOFF_INPUTS, computedLine, 30);

  test('replaces the quantity and names the computed one', () => {
    const line = getConcreteLine(createCornerPlan(), 'wood_privacy', inputs);
    expect([line.quantity, describeOverride(line)]).toEqual([30, 'Changed from 26']);
  });

  test('reports a later change of the plan', () => {
    const line = getConcreteLine(createStraightPlan(100), 'wood_privacy', inputs);
    expect(describeOverride(line)).toBe('Changed from 26, but the plan now needs 36');
  });

  test.each(['4×4 posts', '2×4 rails', 'Pickets'])(
    'of %s survives a change from 6 to 5 ft',
    (name) => {
      const line = findLine(calculateForMaterial(createCornerPlan(), 'wood_privacy'), name);
      const lineInputs = overrideQuantity(DEFAULT_TAKEOFF_INPUTS, line, 500);
      const takeoff = calculateForMaterial(
        createCornerPlan({ heightFt: 5 }),
        'wood_privacy',
        lineInputs,
      );
      expect(findLine(takeoff, name).quantity).toBe(500);
    },
  );

  test('does not apply to the same product in another material', () => {
    expect(getConcreteLine(createCornerPlan(), 'wood_picket', inputs).override).toBeNull();
  });

  test('does not apply to another size of the product', () => {
    const line = getConcreteLine(createCornerPlan(), 'wood_privacy', { ...inputs, bagSizeLb: 50 });
    expect(line.override).toBeNull();
  });

  test('of zero keeps its line on the list', () => {
    const zeroInputs = overrideQuantity(inputs, computedLine, 0);
    expect(getConcreteLine(createCornerPlan(), 'wood_privacy', zeroInputs).quantity).toBe(0);
  });

  test('is removed by the computed quantity', () => {
    expect(overrideQuantity(inputs, computedLine, 26).overrides).toEqual({});
  });
});

describe('the catalog', () => {
  test.each(MATERIALS)('selects a valid spacing for $id', ({ id, spacingOptionsFt }) => {
    const plan = selectMaterial(selectMaterial(EMPTY_PLAN, 'chain_link'), id);
    expect(spacingOptionsFt).toContain(getDefaultStyle(plan).postSpacingFt);
  });

  test('describes a fence with mixed heights', () => {
    expect(describeFence(createMixedHeightPlan())).toBe('4 and 6 ft wood privacy');
  });

  test('derives openness from the picket layout', () => {
    const picketLayouts = { wood_picket: { widthIn: 3.5, gapIn: 1.5 } };
    expect(
      getOpenPercent(createStyle('wood_picket'), { ...DEFAULT_TAKEOFF_INPUTS, picketLayouts }),
    ).toBe(30);
  });
});

test.each([
  ['wood_privacy', 4, 2],
  ['wood_privacy', 6, 3],
  ['wood_picket', 6, 2],
  ['wood_picket', 8, 4],
  ['split_rail', 3, 2],
  ['split_rail', 4, 3],
] as const)('one bay of %s at %s ft has %s rails', (materialId, heightFt, expectedCount) => {
  const { lines } = calculateForMaterial(createStraightPlan(8, { heightFt }), materialId);
  expect(lines.find(({ kind }) => kind === 'rail')?.quantity).toBe(expectedCount);
});
