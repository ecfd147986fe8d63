import { listStyleNotes } from '@/lib/materials/notes';
import { calculateTakeoff, sumQuantities } from '@/lib/materials/takeoff';
import { getOpenPercent } from '@/lib/model/catalog';
import { DEFAULT_STYLE, type FenceStyle } from '@/lib/model/fenceStyle';
import type { Plan, SegmentSettings } from '@/lib/model/plan';
import { DEFAULT_TAKEOFF_INPUTS } from '@/lib/model/takeoffInputs';
import { findFormValue } from '@/lib/permit/values';
import { BLACK_ALUMINUM, createCornerYardPlan, WHITE_VINYL } from '@/test/fixtures/cornerYard';
import { createCoveredJob } from '@/test/fixtures/jobs';
import { createGate, createRun } from '@/test/fixtures/plans';

import {
  calculateForPlan,
  changeStyle,
  createCornerPlan,
  createStraightPlan,
  findLine,
  getQuantities,
} from './support';

const CHAIN_LINK: FenceStyle = { ...DEFAULT_STYLE, id: 'mesh', materialId: 'chain_link' };

function createSide(lengthFt: number, style: Partial<FenceStyle>, settings: SegmentSettings = {}) {
  const plan = changeStyle(createStraightPlan(lengthFt), style);
  plan.runs[0].posts[0].segmentSettings = settings;
  return plan;
}

function listNotes(plan: Plan) {
  const { styles, settings } = calculateForPlan(plan);
  return listStyleNotes(styles[0].model, settings);
}

describe('a corner yard in Michigan with two styles, old fence and a neighbor’s fence', () => {
  const job = createCoveredJob({ plan: createCornerYardPlan() });
  const takeoff = calculateTakeoff(job);

  // A is 5 + gate + 5: 2 bays, 2 gate posts and 2 ends. B is 7 bays: 6 line posts and 2 ends, one
  // of which also carries C. A hole of 12 × 42 in takes 3.93 bags, and 12 of them take 47.2.
  test('lists the vinyl of a tape count', () => {
    expect(getQuantities(takeoff.styles[0])).toEqual({
      'Line posts, 5×5, 10 ft': 6,
      'End posts, 5×5, 10 ft': 4,
      'Gate posts, 5×5, 10 ft': 2,
      'Concrete, 80 lb bags': 48,
      'Post caps, 5×5': 12,
      'Gate post inserts, 5×5': 2,
      'Panels, 6 ft high × 8 ft': 9,
      'Single gate, 6 ft high × 4 ft': 1,
      Hinges: 2,
      Latches: 1,
    });
  });

  // C is 10 whole bays and one of 4 ft. D is 2 + gate + 2, both cut from one panel.
  // 12 holes of 6 in take 1.09 bags each and 2 of 8 in take 1.97, which makes 17.02.
  test('lists the aluminum of a tape count', () => {
    expect(getQuantities(takeoff.styles[1])).toEqual({
      'Line posts, 2 in, 8 ft': 10,
      'Corner posts, 2 in, 8 ft': 1,
      'End posts, 2 in, 8 ft': 1,
      'Heavy gate posts, 2½ in, 8 ft': 2,
      'Concrete, 80 lb bags': 18,
      'Post caps, 2 in': 12,
      'Post caps, 2½ in': 2,
      'Panels, 4 ft high × 6 ft': 12,
      'Double gate, 4 ft high × 10 ft': 1,
      Hinges: 4,
      Latches: 1,
      'Drop rods': 1,
      'Rail mounting brackets': 3,
    });
  });

  test('orders nothing for the old fence, and gives its length', () => {
    expect(takeoff.styles.map(({ title }) => title)).toEqual([
      '6 ft white vinyl',
      '4 ft black aluminum',
    ]);
    expect(takeoff.tearOutFt).toBe(120);
  });

  test.each([
    ['fence_material', 'White vinyl and black aluminum'],
    ['fence_height', '4 and 6 ft'],
    ['post_size', '5×5, 2 in and 2½ in'],
    ['post_depth', '42 in'],
    ['post_spacing', 'Up to 8 ft'],
    ['material_vinyl', true],
    ['material_aluminum', true],
    ['material_chain_link', false],
  ])('gives a form %s as %j', (valueKey, expected) => {
    expect(findFormValue(valueKey)?.getValue(job)).toBe(expected);
  });
});

describe('where two styles meet', () => {
  function countPostsByStyle(first: FenceStyle, second: FenceStyle) {
    const plan = { ...createCornerPlan(), styles: [first, second] };
    plan.runs[0].posts[1].segmentSettings = { styleId: second.id };
    return calculateForPlan(plan).styles.map((takeoff) => sumQuantities(takeoff, 'post'));
  }

  test('the style with the wider post supplies the shared one, whichever comes first', () => {
    expect(countPostsByStyle(BLACK_ALUMINUM, WHITE_VINYL)).toEqual([5, 6]);
  });

  test('chain link keeps a terminal post of its own', () => {
    expect(countPostsByStyle(WHITE_VINYL, CHAIN_LINK)).toEqual([5, 6]);
  });
});

describe('a gate', () => {
  function calculateWithGate(fenceStyle: FenceStyle, gateStyle: FenceStyle) {
    const gates = [createGate({ offsetFt: 6, styleId: gateStyle.id })];
    return calculateForPlan(createStraightPlan(16, { gates, styles: [fenceStyle, gateStyle] }))
      .styles;
  }

  test('of aluminum hangs on the posts of a vinyl fence', () => {
    const [vinyl, aluminum] = calculateWithGate(WHITE_VINYL, BLACK_ALUMINUM);
    expect(findLine(vinyl, 'Gate posts').quantity).toBe(2);
    expect(getQuantities(aluminum)).toEqual({
      'Single gate, 6 ft high × 4 ft': 1,
      Hinges: 2,
      Latches: 1,
    });
  });

  test('of wood brings its own posts to an aluminum fence, which is mounted on them', () => {
    const [aluminum, wood] = calculateWithGate(BLACK_ALUMINUM, DEFAULT_STYLE);
    expect(findLine(wood, '4×4 posts').quantity).toBe(2);
    expect(findLine(aluminum, 'Rail mounting brackets').quantity).toBe(6);
  });

  test.each([
    [false, 2],
    [true, 0],
  ])('in existing fence with isExisting %s takes %d posts', (isExisting, expectedCount) => {
    const runs = [
      createRun(
        [
          [0, 0],
          [40, 0],
        ],
        { constructionStatus: 'existing' },
      ),
    ];
    const plan = createStraightPlan(40, { runs, gates: [createGate({ isExisting })] });
    expect(sumQuantities(calculateForPlan(plan), 'post')).toBe(expectedCount);
  });

  test('that closes and latches by itself takes that hardware', () => {
    const gates = [createGate({ isSelfClosing: true, isSelfLatching: true })];
    const quantities = getQuantities(calculateForPlan(createStraightPlan(20, { gates })));
    expect(quantities).toMatchObject({ 'Self-closing hinges': 2, 'Self-latching latches': 1 });
    expect(quantities.Hinges).toBeUndefined();
  });
});

describe('variants and colors', () => {
  test('40 ft of horizontal wood is 5 bays of 13 rows, each with an upright', () => {
    const takeoff = calculateForPlan(createSide(40, { variantId: 'horizontal' }), {
      wastePercent: 0,
    });
    expect(getQuantities(takeoff)).toMatchObject({
      'Boards, 5½ in × 8 ft': 65,
      '2×4 uprights, 6 ft': 5,
    });
  });

  test.each([
    [{}, 'vinyl:panel:6:8'],
    [{ colorId: 'white' }, 'vinyl:panel:6:8'],
    [{ colorId: 'tan' }, 'vinyl:panel:6:8:tan'],
    [{ variantId: 'picket' }, 'vinyl:panel:6:8:picket'],
  ] as const)('a vinyl panel with %j is priced as %s', (changes, productId) => {
    const takeoff = calculateForPlan(createSide(40, { materialId: 'vinyl', ...changes }));
    expect(findLine(takeoff, 'Panels').productId).toBe(productId);
  });

  test('a stain is named as an extra', () => {
    expect(listNotes(createSide(40, { colorId: 'cedar' }))).toEqual([
      'Cedar-tone stain or paint is extra.',
    ]);
  });

  test.each([
    [3.5, 0],
    [16.5, 50],
  ])('a shadowbox with %d in gaps is %d percent open', (gapIn, expectedPercent) => {
    const inputs = {
      ...DEFAULT_TAKEOFF_INPUTS,
      picketLayouts: { shadowbox: { widthIn: 5.5, gapIn } },
    };
    expect(getOpenPercent({ ...DEFAULT_STYLE, variantId: 'shadowbox' }, inputs)).toBe(
      expectedPercent,
    );
  });
});

test.each([
  [48, 91.5 / 12, 'Panels, 6 ft high × 91½ in', 7],
  [48, 72.75 / 12, 'Panels, 6 ft high × 72¾ in', 8],
  [8.011, 8, 'Panels, 6 ft high × 8 ft', 1],
  [48 + 1 / 12, 8, 'Panels, 6 ft high × 8 ft', 7],
])('%d ft of vinyl at %d ft takes "%s" %d times', (lengthFt, postSpacingFt, name, quantity) => {
  const takeoff = calculateForPlan(createSide(lengthFt, { materialId: 'vinyl', postSpacingFt }));
  expect(findLine(takeoff, 'Panels')).toMatchObject({ name, quantity });
});

describe('a drop of 3 ft over 48 ft', () => {
  const createSlope = (materialId, slopeMethod) =>
    createSide(48, { materialId }, { elevationChangeFt: -3, slopeMethod });

  test('stepped, lengthens every post but the top one', () => {
    expect(getQuantities(calculateForPlan(createSlope('vinyl', 'stepped')))).toMatchObject({
      'Line posts, 5×5, 9 ft, stepped': 5,
      'End posts, 5×5, 9 ft': 1,
      'End posts, 5×5, 8 ft': 1,
      'Panels, 6 ft high × 8 ft': 6,
    });
  });

  test('stepped, names the gap below', () => {
    expect(listNotes(createSlope('vinyl', 'stepped'))).toEqual([
      'Sections step down by up to 6 in, and leave that gap below.',
    ]);
  });

  test('stepped, ends chain link fabric at every post', () => {
    const quantities = getQuantities(calculateForPlan(createSlope('chain_link', 'stepped')));
    expect(quantities['Tension bars, 6 ft']).toBe(12);
  });

  test('following the ground is 48.1 ft long, which takes a seventh panel', () => {
    expect(getQuantities(calculateForPlan(createSlope('vinyl', 'follow_ground')))).toMatchObject({
      'Line posts, 5×5, 8 ft': 6,
      'Panels, 6 ft high × 8 ft': 7,
    });
  });

  test('lengthens the downhill post of a gate', () => {
    const plan = { ...createSlope('wood_privacy', 'follow_ground'), gates: [createGate()] };
    expect(findLine(calculateForPlan(plan), '4×4 posts, 10 ft').detail).toBe('1 gate');
  });
});

test.each([
  [{}, 6, []],
  [{ groundGapIn: 2 }, 6, ['Trim 2 in off the 6 ft pickets to stay within 6 ft.']],
  [{}, 5, ['Trim 12 in off the 6 ft pickets to stay within 5 ft.']],
  [{ variantId: 'horizontal' }, 6, ['Rip 2½ in off the bottom boards to stay within 6 ft.']],
  [{ materialId: 'vinyl', groundGapIn: 2 }, 6, ['The gap below raises the top by 2 in.']],
] as const)('the style %j at %d ft has the notes %j', (style, heightFt, expectedNotes) => {
  expect(listNotes(createSide(40, style, { heightFt }))).toEqual(expectedNotes);
});
