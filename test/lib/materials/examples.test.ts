import { sumQuantities } from '@/lib/materials/takeoff';
import { selectMaterial } from '@/lib/plan/styleEdits';
import { createGate } from '@/test/fixtures/plans';

import {
  calculateForMaterial,
  calculateForPlan,
  changeStyle,
  countAllBays,
  countPostsByRole,
  createCornerPlan,
  createStraightPlan,
  createYardPlan,
  findLine,
  getQuantities,
} from './support';

describe('published examples', () => {
  test('Aluminum Fences Direct: 10 ft, a 4 ft gate and 9 ft in 6 ft panels', () => {
    const plan = createStraightPlan(23, { gates: [createGate({ offsetFt: 10 })] });
    expect(getQuantities(calculateForMaterial(plan, 'aluminum'))).toMatchObject({
      'Panels, 6 ft high × 6 ft': 4,
      'Line posts, 2 in, 8 ft': 2,
      'Heavy gate posts, 2½ in, 8 ft': 2,
    });
  });

  test.each([
    ['centered', 73, 4],
    ['at the start', 0, 3],
    ['at the end', 146, 3],
  ])('fencefarm.com: terminal posts of 150 ft with a gate %s', (_, offsetFt, expectedCount) => {
    const plan = createStraightPlan(150, { gates: [createGate({ offsetFt })] });
    const takeoff = calculateForMaterial(plan, 'chain_link');
    expect(findLine(takeoff, 'Terminal posts').quantity).toBe(expectedCount);
  });

  test('Hoover Fence: 75 ft at 8 ft has 10 bays and 9 line posts', () => {
    const takeoff = calculateForMaterial(createStraightPlan(75), 'vinyl');
    expect(countAllBays(takeoff)).toBe(10);
    expect(findLine(takeoff, 'Line posts').quantity).toBe(9);
  });

  test('tingotools.com: 100 ft of 3.5 in pickets without a gap', () => {
    const takeoff = calculateForMaterial(createStraightPlan(100), 'wood_privacy', {
      wastePercent: 0,
      picketLayouts: { wood_privacy: { widthIn: 3.5, gapIn: 0 } },
    });
    expect(countAllBays(takeoff)).toBe(13);
    expect(getQuantities(takeoff)).toMatchObject({
      '4×4 posts, 8 ft': 14,
      '2×4 rails, 8 ft': 39,
      'Pickets, 3½ in × 6 ft': 343,
    });
  });

  test('theprimecalculator.com: the same 100 ft on two rails', () => {
    const takeoff = calculateForMaterial(createStraightPlan(100), 'wood_privacy', {
      picketLayouts: { wood_privacy: { widthIn: 3.5, gapIn: 0, railCount: 2 } },
    });
    expect(findLine(takeoff, '2×4 rails').quantity).toBe(26);
  });

  test('calculatorlib.com: 100 ft of 5½ in boards at a 1 in overlap is 267 boards', () => {
    const plan = changeStyle(createStraightPlan(100), { variantId: 'board_on_board' });
    expect(findLine(calculateForPlan(plan, { wastePercent: 0 }), 'Pickets').quantity).toBe(267);
  });

  test('calculatorsir.com: 100 ft of shadowbox with 3 in gaps is 284 pickets', () => {
    const plan = changeStyle(createStraightPlan(100), { variantId: 'shadowbox' });
    const picketLayouts = { shadowbox: { widthIn: 5.5, gapIn: 3 } };
    const takeoff = calculateForPlan(plan, { wastePercent: 0, picketLayouts });
    expect(findLine(takeoff, 'Pickets').quantity).toBe(284);
  });

  test('homesteady.com: 84 ft of chain link has 8 line posts', () => {
    const takeoff = calculateForMaterial(createStraightPlan(84), 'chain_link');
    expect(findLine(takeoff, 'Line posts').quantity).toBe(8);
  });
});

describe('a yard with two gates', () => {
  test('has 28 bays and 31 posts at 8 ft', () => {
    const takeoff = calculateForMaterial(createYardPlan(), 'wood_privacy');
    expect(countAllBays(takeoff)).toBe(28);
    expect(findLine(takeoff, '4×4 posts')).toMatchObject({
      quantity: 31,
      detail: '21 line · 4 corner · 2 end · 4 gate',
    });
  });

  test('takes 25 posts, 4 rolls, 10 top rails and 14 tension bars in chain link', () => {
    const takeoff = calculateForMaterial(createYardPlan(), 'chain_link');
    expect(sumQuantities(takeoff, 'post')).toBe(25);
    expect(getQuantities(takeoff)).toMatchObject({
      'Fabric, 6 ft × 50 ft rolls': 4,
      'Top rails, 1⅜ in × 21 ft': 10,
      'Tension bars, 6 ft': 14,
    });
  });

  test('differs only in line posts between spacings', () => {
    const plan = selectMaterial(createYardPlan(), 'chain_link');
    expect(countPostsByRole(plan)).toEqual({ line: 15, corner: 4, end: 2, gate: 4 });
  });
});

describe('a gate in 70 ft of fence', () => {
  const createGatedPlan = (widthFt: number) =>
    createCornerPlan({ gates: [createGate({ widthFt, offsetFt: (30 - widthFt) / 2 })] });

  test('of 4 ft lowers the picket count', () => {
    const countPickets = (plan) =>
      findLine(calculateForMaterial(plan, 'wood_privacy'), 'Pickets').quantity;
    expect([createCornerPlan(), createGatedPlan(4)].map(countPickets)).toEqual([161, 152]);
  });

  test('of 4 ft lowers the panels needed from 8.75 to 8.25, and 9 are still bought', () => {
    const getPanelLine = (plan) => findLine(calculateForMaterial(plan, 'wood_panel'), 'Panels');
    expect([createCornerPlan(), createGatedPlan(4)].map(getPanelLine)).toMatchObject([
      { detail: '70.0 ft ÷ 8 ft = 8.75 needed', quantity: 9 },
      { detail: '66.0 ft ÷ 8 ft = 8.25 needed', quantity: 9 },
    ]);
  });

  test('of 8 ft saves a panel', () => {
    const takeoff = calculateForMaterial(createGatedPlan(8), 'wood_panel');
    expect(findLine(takeoff, 'Panels').quantity).toBe(8);
  });
});
