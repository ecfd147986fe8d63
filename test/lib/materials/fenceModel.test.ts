import type { Run } from '@/lib/model/plan';
import { createGate, createRun, EMPTY_PLAN } from '@/test/fixtures/plans';
import { parseCoordinates } from '@/test/lib/plan/support';

import {
  calculateForPlan,
  countAllBays,
  countPostsByRole,
  createCornerPlan,
  createStraightPlan,
} from './support';

function parseRun(path: string, overrides: Partial<Run> = {}) {
  return createRun(parseCoordinates(path), overrides);
}

function countRunPosts(...runs: Run[]) {
  return countPostsByRole({ ...EMPTY_PLAN, runs });
}

test('a length of 32.2 − 8.2 ft is three 8 ft bays', () => {
  expect(countAllBays(calculateForPlan({ ...EMPTY_PLAN, runs: [parseRun('8.2,0 32.2,0')] }))).toBe(
    3,
  );
});

test('a closed run has no end post', () => {
  expect(countRunPosts(parseRun('0,0 8,0 8,8 0,8', { isClosed: true }))).toEqual({ corner: 4 });
});

test('a run that returns to its first post shares that post', () => {
  expect(countRunPosts(parseRun('0,0 8,0 8,8 0,8 0,0'))).toEqual({ corner: 4 });
});

test.each([
  ['at an angle share a corner post', '8,0 8,8', { corner: 1, end: 2 }],
  ['in a straight line share a line post', '16,0 8,0', { line: 1, end: 2 }],
  ['with a gap keep their end posts', '8.5,0 16,0', { end: 4 }],
])('two runs that meet %s', (_, path, expectedCounts) => {
  expect(countRunPosts(parseRun('0,0 8,0'), parseRun(path, { id: 'b' }))).toEqual(expectedCounts);
});

test.each([
  ['at a tapped post', '0,0 10,0 20,0'],
  ['in the middle of a segment', '0,0 20,0'],
])('a tee %s has one junction post', (_, path) => {
  const counts = countRunPosts(parseRun(path), parseRun('10,0 10,8', { id: 'b' }));
  expect(counts).toEqual({ line: 2, junction: 1, end: 3 });
});

test.each([
  ['8°', '0,0 7,0 14,1', { line: 1, end: 2 }],
  ['16°', '0,0 7,0 14,2', { corner: 1, end: 2 }],
])('classifies the post at a bend of %s', (_, path, expectedCounts) => {
  expect(countRunPosts(parseRun(path))).toEqual(expectedCounts);
});

test('a change of height in a straight fence takes a transition post', () => {
  const run = parseRun('0,0 8,0 16,0');
  run.posts[0].segmentSettings = { heightFt: 4 };
  expect(countRunPosts(run)).toEqual({ transition: 1, end: 2 });
});

test('a new fence has its own end post where it meets an existing fence', () => {
  const existingRun = parseRun('8,0 8,40', { id: 'b', constructionStatus: 'existing' });
  expect(countRunPosts(parseRun('0,0 8,0'), existingRun)).toEqual({ end: 2 });
});

test('a gate at a corner makes the corner post a gate post', () => {
  const plan = createCornerPlan({ gates: [createGate({ offsetFt: 26 })] });
  expect(countPostsByRole(plan)).toEqual({ line: 7, end: 2, gate: 2 });
});

test('gates on both sides of a corner share its post', () => {
  const secondGate = createGate({ id: 'gate2', startPostId: 'a1', endPostId: 'a2', offsetFt: 0 });
  const plan = createCornerPlan({ gates: [createGate({ offsetFt: 26 }), secondGate] });
  expect(countPostsByRole(plan)).toEqual({ line: 7, end: 2, gate: 3 });
});

test('adjacent gates share a post', () => {
  const gates = [createGate(), createGate({ id: 'gate2', offsetFt: 9 })];
  expect(countPostsByRole(createStraightPlan(20, { gates }))).toEqual({ end: 2, gate: 3 });
});

test('an invalid gate is counted as fence', () => {
  const plan = createStraightPlan(8, { gates: [createGate({ offsetFt: 5 })] });
  expect(countPostsByRole(plan)).toEqual({ end: 2 });
});

test.each([
  ['a corner on another run', '0,3 4,0 8,3'],
  ['a crossing of two runs', '4,-3 4,3'],
])('%s is one junction post', (_, path) => {
  const runs = [parseRun('0,0 8,0'), parseRun(path, { id: 'b' })];
  expect(countRunPosts(...runs)).toEqual({ junction: 1, end: 4 });
});
