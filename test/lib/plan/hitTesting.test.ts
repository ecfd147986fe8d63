import { hitTestFence, hitTestLotLine, hitTestStructure } from '@/lib/plan/hitTesting';
import { deletePost } from '@/lib/plan/postEdits';
import { addStructure } from '@/lib/plan/structureEdits';
import { createBackYardPlan } from '@/test/fixtures/plans';

import { createRectangularStructure } from './support';

const POINTS_PER_FOOT = 4;
const plan = createBackYardPlan();

test.each([
  ['a post before its segment', 3, 115, { kind: 'post', post: { id: 'a2' } }],
  ['a gate nearer than a post', 7, 54, { kind: 'gate' }],
  ['a post nearer than a gate', 5, 54, { kind: 'post', post: { id: 'a1' } }],
  ['a segment', 5, 90, { kind: 'segment', segment: { label: 'B' } }],
])('hits %s', (_, x, y, expected) => {
  expect(hitTestFence(plan, { x, y }, POINTS_PER_FOOT)).toMatchObject(expected);
});

test('the hit radius in feet shrinks as the zoom grows', () => {
  expect(hitTestFence(plan, { x: 5, y: 90 }, 10)).toBeNull();
});

test('hits an invalid gate at its marker', () => {
  expect(hitTestFence(deletePost(plan, 'a0'), { x: 10, y: 55 }, POINTS_PER_FOOT)).toMatchObject({
    kind: 'gate',
  });
});

test('hits the nearest lot line', () => {
  expect(hitTestLotLine(plan, { x: 57, y: 119 }, POINTS_PER_FOOT)).toBe(2);
});

test('hits the smaller of two overlapping structures', () => {
  const shedPlan = addStructure(plan, createRectangularStructure('shed', 20, 30, 28, 38));
  expect(hitTestStructure(shedPlan, { x: 24, y: 34 }, POINTS_PER_FOOT)?.kind).toBe('shed');
});

test('hits a structure from just outside it', () => {
  expect(hitTestStructure(plan, { x: 15, y: 40 }, POINTS_PER_FOOT)?.kind).toBe('house');
});
