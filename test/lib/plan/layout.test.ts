import { listGateSummaries } from '@/lib/plan/gateSummaries';
import { computeLayout, computeTotals } from '@/lib/plan/layout';
import { movePost } from '@/lib/plan/postEdits';
import { changeSegments, setSegmentLength } from '@/lib/plan/segmentEdits';
import { listSegments } from '@/lib/plan/segments';
import { createGate, createPlan, createRun, EMPTY_PLAN } from '@/test/fixtures/plans';

import { parseCoordinates, parsePlan, unwrapPlan } from './support';

const listSpanLengths = (plan) =>
  computeLayout(plan).segmentLayouts[0].spans.map((span) => span.lengthFt);

function createTwoRunPlan(secondPath: string, isExisting = false) {
  const runs = [
    createRun(parseCoordinates('0,0 30,0')),
    createRun(parseCoordinates(secondPath), {
      id: 'b',
      constructionStatus: isExisting ? 'existing' : undefined,
    }),
  ];
  return { ...EMPTY_PLAN, runs };
}

test('the total includes gates', () => {
  const plan = parsePlan('0,0 30,0 30,40', { gates: [createGate()] });
  expect(computeTotals(plan)).toEqual({ lengthFt: 70, segmentCount: 2, gateCount: 1 });
});

test('the total excludes existing fence', () => {
  expect(computeTotals(createTwoRunPlan('0,9 50,9', true))).toMatchObject({
    lengthFt: 30,
    segmentCount: 1,
  });
});

test('a closed run has a segment back to its first post', () => {
  const runs = [createRun(parseCoordinates('0,0 30,0 30,40'), { isClosed: true })];
  expect(computeTotals({ ...EMPTY_PLAN, runs }).lengthFt).toBe(120);
});

test('segment labels continue from Z to AA', () => {
  const plan = createPlan(Array.from({ length: 29 }, (_, index) => [index, 0]));
  expect(
    listSegments(plan)
      .slice(25)
      .map(({ label }) => label),
  ).toEqual(['Z', 'AA', 'AB']);
});

test('a gate splits its segment into spans', () => {
  expect(listSpanLengths(parsePlan('0,0 30,0', { gates: [createGate()] }))).toEqual([5, 21]);
});

test('a gate at a post leaves no empty span', () => {
  expect(listSpanLengths(parsePlan('0,0 30,0', { gates: [createGate({ offsetFt: 0 })] }))).toEqual([
    26,
  ]);
});

test.each([
  ['ends on', '10,0 10,20'],
  ['has a corner on', '0,20 10,0 20,20'],
  ['crosses', '10,-5 10,20'],
])('a run that %s a segment splits its span', (_, path) => {
  expect(listSpanLengths(createTwoRunPlan(path))).toEqual([10, 20]);
});

test('an existing fence that ends on a new segment does not split it', () => {
  expect(listSpanLengths(createTwoRunPlan('10,0 10,20', true))).toEqual([30]);
});

test('floating-point noise adds no bay', () => {
  const [layout] = computeLayout(parsePlan('0,0 24.000000001,0')).segmentLayouts;
  expect(layout.spans[0].bayCount).toBe(3);
});

test('the later of two overlapping gates is invalid', () => {
  const gates = [createGate({ id: 'later', offsetFt: 7 }), createGate()];
  expect(computeLayout(parsePlan('0,0 30,0', { gates })).invalidGates).toEqual([gates[0]]);
});

test('moving a post replaces only the layouts of its own segments', () => {
  const plan = parsePlan('0,0 30,0 30,40 0,40', {
    gates: [createGate({ lastCenter: { x: 7, y: 0 } })],
  });
  const before = computeLayout(plan).segmentLayouts;
  const after = computeLayout(unwrapPlan(movePost(plan, 'a3', { x: 1, y: 40 }))).segmentLayouts;
  expect(after.map((layout, index) => layout === before[index])).toEqual([true, true, false]);
});

describe('bays', () => {
  const getSpan = (plan) => computeLayout(unwrapPlan(plan)).segmentLayouts[0].spans[0];

  test.each([
    [8.011, 1],
    [8.049, 1],
    [8.05, 2],
  ])('a side of %d ft has %d', (lengthFt, expectedCount) => {
    expect(getSpan(parsePlan(`0,0 ${lengthFt},0`)).bayCount).toBe(expectedCount);
  });

  test('a last panel under 1 ft shares its length with the one before', () => {
    const plan = parsePlan(`0,0 ${48 + 1 / 12},0`, { materialId: 'vinyl' });
    expect(getSpan(plan).bayLengthsFt).toEqual([8, 8, 8, 8, 8, 4.05, 4.05]);
  });

  test('a last panel of 1 ft is cut alone', () => {
    expect(getSpan(parsePlan('0,0 17,0', { materialId: 'vinyl' })).bayLengthsFt).toEqual([8, 8, 1]);
  });

  test('a side typed as three 72¾ in panels has three', () => {
    const postSpacingFt = 72.75 / 12;
    const plan = parsePlan('0,0 20,0', { materialId: 'aluminum', postSpacingFt });
    expect(getSpan(setSegmentLength(plan, 'a0', 3 * postSpacingFt)).bayCount).toBe(3);
  });

  test.each([
    ['follow_ground', 40.4, 6],
    ['stepped', 40, 5],
  ] as const)(
    '40 ft with a 6 ft drop, %s, covers %d ft in %d',
    (slopeMethod, groundLengthFt, bayCount) => {
      const plan = changeSegments(parsePlan('0,0 40,0'), ['a0'], {
        elevationChangeFt: -6,
        slopeMethod,
      });
      expect(getSpan(plan)).toMatchObject({ lengthFt: 40, groundLengthFt, bayCount });
    },
  );
});

test('the total is the sum of the displayed lengths', () => {
  expect(computeTotals(parsePlan('0,0 10.04,0 10.04,10.04 20.08,10.04')).lengthFt).toBe(30);
});

test.each([
  ['existing', false, 1],
  ['existing', true, 0],
  ['to_remove', false, 0],
] as const)(
  'a gate in %s fence with isExisting %s is listed %d times',
  (constructionStatus, isExisting, expectedCount) => {
    const runs = [createRun(parseCoordinates('0,0 30,0'), { constructionStatus })];
    const plan = { ...EMPTY_PLAN, runs, gates: [createGate({ isExisting })] };
    expect(listGateSummaries(plan)).toHaveLength(expectedCount);
  },
);
