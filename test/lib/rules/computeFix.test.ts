import { computeLayout } from '@/lib/plan/layout';
import { listSegments } from '@/lib/plan/segments';
import { computeFix } from '@/lib/rules/fixes/computeFix';
import { roundNumber } from '@/lib/utils/numbers';
import { createGate, createRun } from '@/test/fixtures/plans';

import {
  CORNER_SITE,
  createFenceJob,
  createHeightRule,
  createSetbackRule,
  findCheck,
  NOTCHED_SITE,
  parseCoordinates,
} from './ruleJobs';

function fixPlan(job, title) {
  return computeFix(job, findCheck(job, title))?.plan ?? null;
}

function formatPosts(plan, runIndex = 0) {
  return plan.runs[runIndex].posts
    .map(({ x, y }) => `${roundNumber(x, 2)},${roundNumber(y, 2)}`)
    .join(' ');
}

function listHeights(plan) {
  return listSegments(plan).map(({ heightFt }) => heightFt);
}

function listOpenings(plan) {
  return computeLayout(plan).segmentLayouts.flatMap(({ openings }) => openings);
}

describe('lowering', () => {
  const lowerFront = (posts, overrides = {}) =>
    fixPlan(createFenceJob(posts, overrides), 'Front yard height');

  test('adds a post at the front yard line and lowers only the part ahead of it', () => {
    const plan = lowerFront('5,70 5,10 55,10 55,70');
    expect(formatPosts(plan)).toBe('5,70 5,25 5,10 55,10 55,25 55,70');
    expect(listHeights(plan)).toEqual([6, 4, 4, 4, 6]);
  });

  test('puts the new post past a gate that straddles the line', () => {
    const plan = lowerFront('5,10 5,70', { gates: [createGate({ offsetFt: 13 })] });
    expect(formatPosts(plan)).toBe('5,10 5,27 5,70');
    expect(listOpenings(plan)).toMatchObject([{ start: { y: 23 }, end: { y: 27 } }]);
  });

  test('leaves no sliver of taller fence', () => {
    expect(listHeights(lowerFront('5,10 5,25.5 5,70'))).toEqual([4, 6]);
  });

  test('changes the plan’s height when the whole fence is lowered', () => {
    const plan = lowerFront('5,10 55,10');
    expect(plan.heightFt).toBe(4);
    expect(plan.runs[0].posts[0].segmentSettings).toBeUndefined();
  });

  test('is not offered where no fence is allowed', () => {
    expect(lowerFront('5,10 55,10', { rules: [createHeightRule('front', 0)] })).toBeNull();
  });
});

describe('moving', () => {
  const rules = [createSetbackRule('any', 3)];
  const moveFence = (posts, overrides = {}) =>
    fixPlan(createFenceJob(posts, { rules, ...overrides }), 'Setback');

  test('moves posts on and over the line to where the row passes', () => {
    expect(formatPosts(moveFence('16,54 0,54 0,120 63,124 58,54 44,54'))).toBe(
      '16,54 4,54 4,116 56,116 56,54 44,54',
    );
  });

  test('moves a fence that follows a notch clear of its corners', () => {
    expect(formatPosts(moveFence('25,110 25,100 35,100 35,110', { site: NOTCHED_SITE }))).toBe(
      '21,110 21,96 39,96 39,110',
    );
  });

  test('brings a fence back onto the lot with no setback on file', () => {
    expect(formatPosts(moveFence('10,80 -3,80', { rules: [] }))).toBe('10,80 1,80');
  });

  test('moves a fence only from the lot lines of the row’s zone', () => {
    const job = createFenceJob('60,60 60,120 0,120', {
      site: CORNER_SITE,
      rules: [createSetbackRule('street_side', 3)],
    });
    expect(formatPosts(fixPlan(job, 'Street-side setback'))).toBe('56,60 56,120 0,120');
  });

  test('keeps one gate in position and slides another that would lose its room', () => {
    const gates = [createGate({ offsetFt: 1 }), createGate({ id: 'gate2', offsetFt: 20 })];
    expect(listOpenings(moveFence('0,80 40,80', { gates }))).toMatchObject([
      { start: { x: 4 } },
      { start: { x: 20 } },
    ]);
  });

  test('leaves an existing fence where it is', () => {
    const runs = [
      createRun(parseCoordinates('0,80 40,80')),
      createRun(parseCoordinates('0,60 0,120'), { id: 'b', constructionStatus: 'existing' }),
    ];
    expect(formatPosts(moveFence('0,0', { runs }), 1)).toBe('0,60 0,120');
  });

  test.each([
    ['a gate would no longer fit', '0,80 7,80', { gates: [createGate({ offsetFt: 1 })] }],
    ['the fence would still cross a notch', '10,110 50,110', { site: NOTCHED_SITE }],
    [
      'the fence would pass through the house',
      '2,22 2,80',
      { rules: [createSetbackRule('any', 18)] },
    ],
  ])('is not offered when %s', (_, posts, overrides) => {
    expect(moveFence(posts, overrides)).toBeNull();
  });
});
