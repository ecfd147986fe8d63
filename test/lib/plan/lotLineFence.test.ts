import { listRingEdges } from '@/lib/geometry/polygon';
import { getDistanceBetweenSegments } from '@/lib/geometry/proximity';
import type { Plan } from '@/lib/model/plan';
import { proposeGate, saveGate } from '@/lib/plan/gates';
import { computeTotals } from '@/lib/plan/layout';
import { addLotLineFence } from '@/lib/plan/lotLineFence';
import { listSegments } from '@/lib/plan/segments';
import { addStructure } from '@/lib/plan/structureEdits';
import {
  createBackYardPlan,
  createGate,
  createLot,
  createSite,
  EMPTY_PLAN,
} from '@/test/fixtures/plans';

import {
  createRectangularStructure,
  formatRuns,
  parsePlan,
  parsePoints,
  unwrapPlan,
} from './support';

const sitePlan: Plan = { ...EMPTY_PLAN, site: createSite() };
const fenceSides = (indexes: number[]) =>
  indexes.reduce((plan, index) => unwrapPlan(addLotLineFence(plan, index, 2)), sitePlan);

test('keeps the offset from the side and from both adjoining sides', () => {
  expect(formatRuns(fenceSides([1]))).toEqual(['58,2 58,118']);
});

test('an offset of zero follows the lot line', () => {
  expect(formatRuns(addLotLineFence(sitePlan, 2, 0))).toEqual(['60,120 0,120']);
});

test('a side between two fenced sides joins them into one run', () => {
  expect(formatRuns(fenceSides([1, 3, 2]))).toEqual(['58,2 58,118 2,118 2,2']);
});

test('the last side closes the loop', () => {
  const plan = fenceSides([0, 2, 1, 3]);
  expect(plan.runs).toMatchObject([{ isClosed: true }]);
  expect(computeTotals(plan)).toMatchObject({ lengthFt: 344, segmentCount: 4 });
});

test.each([
  [10, '58,2 58,110 10,110'],
  [0, '58,2 58,120 0,120'],
])('a side at %d ft meets a side at 2 ft in one corner', (offsetFt, expected) => {
  expect(formatRuns(addLotLineFence(fenceSides([1]), 2, offsetFt))).toEqual([expected]);
});

test('a gate keeps its position when its run is trimmed to a corner', () => {
  const plan = fenceSides([3]);
  const gatedPlan = unwrapPlan(
    saveGate(plan, proposeGate(plan, listSegments(plan)[0], { x: 2, y: 60 })),
  );
  expect(unwrapPlan(addLotLineFence(gatedPlan, 2, 10)).gates[0].lastCenter).toEqual({
    x: 2,
    y: 60,
  });
});

test('adds only the part of a side that has no fence yet', () => {
  expect(formatRuns(addLotLineFence(createBackYardPlan(), 1, 2)).slice(1)).toEqual(['58,2 58,54']);
});

test('skips a shed that stands on the line', () => {
  const plan = addStructure(sitePlan, createRectangularStructure('shed', 50, 90, 59, 100));
  expect(formatRuns(addLotLineFence(plan, 1, 2))).toEqual(['58,2 58,90', '58,100 58,118']);
});

describe.each([
  ['outward', 15],
  ['inward', -15],
])('along a side that curves %s', (_, bulgeFt) => {
  const curve = Array.from({ length: 41 }, (_, index) => ({
    x: 60 - 1.5 * index,
    y: 120 + bulgeFt * Math.sin((Math.PI * index) / 40),
  }));
  const ring = [...parsePoints('0,0 60,0'), ...curve];
  const [front, right, rear, left] = createLot().lotLines;
  const lot = {
    ...createLot(),
    ring,
    lotLines: [front, right, { ...rear, endIndex: 42 }, { ...left, startIndex: 42 }],
  };
  const segments = listSegments(
    unwrapPlan(addLotLineFence({ ...EMPTY_PLAN, site: createSite({ lot }) }, 2, 2)),
  );

  test('the fence has a few segments', () => {
    expect(segments.length).toBeGreaterThanOrEqual(3);
    expect(segments.length).toBeLessThanOrEqual(6);
  });

  test('the fence keeps the whole offset', () => {
    const distances = segments.flatMap((segment) =>
      listRingEdges(ring).map((edge) => getDistanceBetweenSegments(segment, edge)),
    );
    expect(Math.min(...distances)).toBeCloseTo(2, 1);
  });
});

test.each([
  ['already a fence', fenceSides([1]), 2],
  ['isn’t room', sitePlan, 31],
  ['from 0 to 200 ft', sitePlan, -1],
  ['Add your lot', EMPTY_PLAN, 2],
])('refuses with "%s"', (expectedText, plan, offsetFt) => {
  expect(addLotLineFence(plan, 1, offsetFt)).toEqual({
    message: expect.stringContaining(expectedText),
  });
});

test.each([
  [0, '16,54 2,54 2,120 58,120 58,54 44,54'],
  [10, '16,54 2,54 2,110 58,110 58,54 44,54'],
])('a fenced rear side moves to %d ft', (offsetFt, expected) => {
  expect(formatRuns(addLotLineFence(createBackYardPlan(), 2, offsetFt))).toEqual([expected]);
});

test('a gate keeps its position when the side beside it moves', () => {
  const plan = createBackYardPlan({ gates: [createGate({ startPostId: 'a4', endPostId: 'a5' })] });
  expect(unwrapPlan(addLotLineFence(plan, 1, 0)).gates[0].lastCenter.x).toBeCloseTo(51);
});

test('fencing the front leaves the returns at the house', () => {
  expect(formatRuns(addLotLineFence(createBackYardPlan(), 0, 2))).toEqual([
    ...formatRuns(createBackYardPlan()),
    '2,2 58,2',
  ]);
});

test.each([0.9, -0.9])('the offset is true along a side that bends by %d ft', (bendFt) => {
  const ring = parsePoints(`0,0 60,0 ${60 + bendFt},60 60,120 0,120`);
  const [front, right, rear, left] = createLot().lotLines;
  const lotLines = [
    front,
    { ...right, endIndex: 3 },
    { ...rear, startIndex: 3, endIndex: 4 },
    { ...left, startIndex: 4 },
  ];
  const site = createSite({ lot: { ...createLot(), ring, lotLines } });
  const [, bend] = unwrapPlan(addLotLineFence({ ...EMPTY_PLAN, site }, 1, 2)).runs[0].posts;
  expect(bend.x).toBeCloseTo(58 + bendFt, 2);
});

test.each([
  [0, '16,54 2,54 2,120 39,120 39,119'],
  [5, '16,54 2,54 2,115 39,115'],
])('a side that ends at a garage stays tied to it when moved to %d ft', (offsetFt, expected) => {
  const garage = createRectangularStructure('garage', 39, 97, 59, 119);
  const plan = addStructure(parsePlan('16,54 2,54 2,118 39,118', { site: createSite() }), garage);
  expect(formatRuns(addLotLineFence(plan, 2, offsetFt))[0]).toBe(expected);
});

const createGaragePlan = (text: string, ...bounds: [number, number, number, number]) =>
  addStructure(
    parsePlan(text, { site: createSite() }),
    createRectangularStructure('garage', ...bounds),
  );

test('a short tie from the rear fence to a garage is not taken for the side beyond it', () => {
  const plan = createGaragePlan('2,118 39,118 39,115', 39, 95, 57, 115);
  expect(formatRuns(addLotLineFence(plan, 1, 0))).toEqual(['2,118 39,118 39,115', '60,0 60,120']);
});

test('a side that moves into a building stops at its walls', () => {
  const plan = createGaragePlan('2,100 2,118 58,118 58,100', 20, 100, 40, 116);
  expect(formatRuns(addLotLineFence(plan, 2, 5))).toEqual([
    '2,100 2,115 20,115',
    '40,115 58,115 58,100',
  ]);
});

test('a side that moves onto the post of a tie replaces the tie', () => {
  const plan = createGaragePlan('2,100 2,118 39,118 39,115.2', 39, 95, 60, 115.2);
  expect(formatRuns(addLotLineFence(plan, 2, 5))).toEqual(['2,100 2,115 39,115']);
});

test('a side with a jog moves onto the line as one straight fence', () => {
  const plan = parsePlan('2,60 2,110 30,110 30,114 58,114 58,60', { site: createSite() });
  expect(formatRuns(addLotLineFence(plan, 2, 2))).toEqual(['2,60 2,118 30,118 58,118 58,60']);
});
