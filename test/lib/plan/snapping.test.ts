import * as fc from 'fast-check';

import { computeTotals } from '@/lib/plan/layout';
import { createPost, extendRun, startRun } from '@/lib/plan/postEdits';
import { snapPoint, snapToSegment } from '@/lib/plan/snapping';
import { createBackYardPlan, createSite, EMPTY_PLAN } from '@/test/fixtures/plans';

import { formatPoints, parsePlan, parsePoints, unwrapPlan } from './support';

const site = createSite();
const sitePlan = { ...EMPTY_PLAN, site };

function describeSnap(plan, x, y, options = {}) {
  const { kind, point } = snapPoint(plan, { x, y }, { pointsPerFoot: 6, ...options });
  return `${kind} ${formatPoints([point])}`;
}

function tapPosts(points, pointsPerFoot) {
  let plan = EMPTY_PLAN;
  let fromPostId;
  for (const point of points) {
    const post = createPost(snapPoint(plan, point, { pointsPerFoot, fromPostId }).point);
    plan = unwrapPlan(fromPostId ? extendRun(plan, fromPostId, post) : startRun(plan, post));
    fromPostId = post.id;
  }
  return plan;
}

test('taps near (0,0), (30,0) and (30,40) total exactly 70 ft', () => {
  const errorFt = fc.integer({ min: -75, max: 75 }).map((hundredths) => hundredths / 100);
  const tapErrors = fc.array(fc.record({ x: errorFt, y: errorFt }), { minLength: 3, maxLength: 3 });
  fc.assert(
    fc.property(tapErrors, fc.integer({ min: 2, max: 7 }), (errors, pointsPerFoot) => {
      const taps = parsePoints('0,0 30,0 30,40').map(({ x, y }, index) => ({
        x: x + errors[index].x,
        y: y + errors[index].y,
      }));
      expect(computeTotals(tapPosts(taps, pointsPerFoot)).lengthFt).toBe(70);
    }),
    { seed: 7040 },
  );
});

test('a whole foot next to a multiple of five stays reachable', () => {
  expect(describeSnap(EMPTY_PLAN, 29, 31, { pointsPerFoot: 2 })).toBe('whole_foot 29,31');
});

test.each([
  ['a lot corner', 59, 119, 'corner 60,120'],
  ['a house corner', 15, 55, 'corner 16,54'],
  ['a lot line', 1.5, 82.3, 'lot_line 0,82'],
  ['a house wall', 45, 37.2, 'wall 44,37'],
  ['whole feet in the open', 22.4, 87.6, 'whole_foot 22,88'],
])('snaps to %s', (_, x, y, expected) => {
  expect(describeSnap(sitePlan, x, y)).toBe(expected);
});

test.each([1, 2, 3])('a post can stand %d ft inside a lot line when zoomed in', (x) => {
  expect(describeSnap(sitePlan, x + 0.1, 82, { pointsPerFoot: 16 })).toBe(`whole_foot ${x},82`);
});

test('a post takes priority over a nearer lot line', () => {
  expect(describeSnap(parsePlan('1,80 20,80', { site }), 0.1, 80)).toBe('post 1,80');
});

test('a new run snaps to the side of another', () => {
  expect(describeSnap(parsePlan('0,0 30,0'), 12.2, 1)).toBe('fence 12,0');
});

test('a dragged post does not snap to itself', () => {
  expect(describeSnap(parsePlan('0,0 32,0'), 33.1, 0.2, { movingPostId: 'a1' })).toBe(
    'right_angle 33,0',
  );
});

test('a new segment is square to a slanted previous one, at a whole length', () => {
  expect(describeSnap(parsePlan('0,0 30,40'), 14.3, 52.4, { fromPostId: 'a1' })).toBe(
    'right_angle 14,52',
  );
});

test('a segment at a free angle gets a whole length', () => {
  expect(describeSnap(parsePlan('0,0'), 13.38, 17.84, { fromPostId: 'a0' })).toBe(
    'whole_foot 13.2,17.6',
  );
});

test('a dragged corner is square to both neighbors', () => {
  expect(describeSnap(parsePlan('0,0 25,5 30.5,40'), 29.5, 1, { movingPostId: 'a1' })).toBe(
    'right_angle 30.5,0',
  );
});

test.each([
  [58.2, 100.3, '58,100'],
  [58.2, 118.3, '58,118'],
])('a corner dragged to (%d, %d) keeps its offset from the lot line', (x, y, expected) => {
  const options = { pointsPerFoot: 3.3, movingPostId: 'a3' };
  expect(describeSnap(createBackYardPlan(), x, y, options)).toBe(`right_angle ${expected}`);
});

test('the fourth corner of a rectangle aligns with the first', () => {
  expect(describeSnap(parsePlan('0,0 30.5,0 30.5,40'), 1.4, 41, { fromPostId: 'a2' })).toBe(
    'right_angle 0,40',
  );
});

test('a right angle meets a lot line, with a guide for each', () => {
  const snap = snapPoint(
    parsePlan('16,40.5', { site }),
    { x: 1, y: 42 },
    { pointsPerFoot: 6, fromPostId: 'a0' },
  );
  expect(snap.guides.map(({ start, end }) => formatPoints([start, end]))).toEqual([
    '0,120 0,0',
    '16,40.5 0,40.5',
  ]);
});

test.each([
  [12.4, '12,0'],
  [-3, '1,0'],
  [30, '29,0'],
])('the insertion point for x = %d is %s', (x, expected) => {
  const [start, end] = parsePoints('0,0 30,0');
  expect(formatPoints([snapToSegment({ start, end }, { x, y: 2 })])).toBe(expected);
});
