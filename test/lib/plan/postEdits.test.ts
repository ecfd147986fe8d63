import { computeLayout } from '@/lib/plan/layout';
import {
  createPost,
  deletePost,
  extendRun,
  insertPost,
  isRunEnd,
  movePost,
  startRun,
} from '@/lib/plan/postEdits';
import { closeRun, deleteRun, moveRun } from '@/lib/plan/runEdits';
import { changeSegments, setRunStatus } from '@/lib/plan/segmentEdits';
import { listNewSegments } from '@/lib/plan/segments';
import { createGate, createPlan, createRun, EMPTY_PLAN } from '@/test/fixtures/plans';

import { formatRuns, listHeights, parseCoordinates, parsePlan, unwrapPlan } from './support';

const plan = parsePlan('0,0 30,0 30,40');
const createPostAt = (x, y) => createPost({ x, y });

describe('adding posts', () => {
  test('starts a separate run', () => {
    expect(formatRuns(startRun(plan, createPostAt(5, 5)))).toEqual(['0,0 30,0 30,40', '5,5']);
  });

  test.each([
    ['a2', '0,0 30,0 30,40 0,40'],
    ['a0', '0,40 0,0 30,0 30,40'],
  ])('continues a run from its end %s', (postId, expected) => {
    expect(formatRuns(extendRun(plan, postId, createPostAt(0, 40)))).toEqual([expected]);
  });

  test('only the first and last posts are ends', () => {
    expect(['a0', 'a1', 'a2'].map((id) => isRunEnd(plan, id))).toEqual([true, false, true]);
  });

  test('a post on the other end closes the loop', () => {
    expect(formatRuns(extendRun(plan, 'a2', createPostAt(0, 0)))).toEqual(['0,0 30,0 30,40 Z']);
  });

  test('refuses a zero-length segment', () => {
    expect(extendRun(plan, 'a2', createPostAt(30, 40))).toEqual({
      message: 'There’s already a post here.',
    });
  });

  test('refuses a position that is not a number', () => {
    expect(startRun(plan, createPostAt(NaN, 0))).toHaveProperty('message');
  });

  test('both halves of a split segment keep its height', () => {
    const lowPlan = unwrapPlan(changeSegments(plan, ['a0'], { heightFt: 4 }));
    expect(listHeights(insertPost(lowPlan, 'a0', createPostAt(10, 0)))).toEqual([4, 4, 6]);
  });
});

describe('limits', () => {
  const createPlanWithPosts = (postCount) =>
    createPlan(Array.from({ length: postCount }, (_, index) => [index, 0]));

  test('accepts the 500th post', () => {
    const result = extendRun(createPlanWithPosts(499), 'a0', createPostAt(0, 5));
    expect(unwrapPlan(result).runs[0].posts).toHaveLength(500);
  });

  test('refuses the 501st post', () => {
    const result = extendRun(createPlanWithPosts(500), 'a0', createPostAt(0, 5));
    expect(result).toEqual({ message: expect.stringContaining('up to 500 posts') });
  });

  test('accepts 20,000 ft of fence', () => {
    expect(formatRuns(movePost(plan, 'a2', { x: 30, y: 19970 }))).toEqual(['0,0 30,0 30,19970']);
  });

  test('refuses more than 20,000 ft of fence', () => {
    expect(movePost(plan, 'a2', { x: 30, y: 19971 })).toEqual({
      message: expect.stringContaining('up to 20,000 ft'),
    });
  });
});

describe('moving and deleting posts', () => {
  test('a move to the same position returns the same plan', () => {
    expect(movePost(plan, 'a1', { x: 30, y: 0 })).toBe(plan);
  });

  test('an end moved onto the other end closes the loop', () => {
    const result = movePost(parsePlan('0,0 30,0 30,40 2,2'), 'a3', { x: 0, y: 0 });
    expect(formatRuns(result)).toEqual(['0,0 30,0 30,40 Z']);
  });

  test('deleting a post connects its neighbors', () => {
    expect(formatRuns(deletePost(plan, 'a1'))).toEqual(['0,0 30,40']);
  });

  test('deleting a post merges neighbors that coincide', () => {
    expect(formatRuns(deletePost(parsePlan('0,0 9,0 9,9 9,0 20,0'), 'a2'))).toEqual([
      '0,0 9,0 20,0',
    ]);
  });

  test('deleting a post of a triangle opens it', () => {
    expect(formatRuns(deletePost(unwrapPlan(closeRun(plan, 'a')), 'a2'))).toEqual(['0,0 30,0']);
  });

  test('deleting the only post removes the run', () => {
    expect(deletePost(parsePlan('0,0'), 'a0').runs).toEqual([]);
  });
});

describe('joining a run that points the other way', () => {
  const runs = [
    createRun(parseCoordinates('0,0 28,0')),
    createRun(parseCoordinates('60,40 30,40 30,0'), { id: 'b' }),
  ];
  const gates = [createGate({ startPostId: 'b1', endPostId: 'b2' })];
  const separatePlan = unwrapPlan(
    changeSegments({ ...EMPTY_PLAN, runs, gates }, ['b1'], { heightFt: 4 }),
  );
  const joinedPlan = unwrapPlan(movePost(separatePlan, 'a1', { x: 30, y: 0 }));

  test('gives one run', () => {
    expect(formatRuns(joinedPlan)).toEqual(['0,0 30,0 30,40 60,40']);
  });

  test('keeps each height on its segment', () => {
    expect(listHeights(joinedPlan)).toEqual([6, 4, 6]);
  });

  test('keeps the position, hinge and swing of a gate', () => {
    expect(computeLayout(joinedPlan).segmentLayouts[1].openings).toMatchObject([
      {
        start: { x: 30, y: 31 },
        end: { x: 30, y: 35 },
        gate: { hingeEdge: 'end', swingSide: 'left' },
      },
    ]);
  });
});

describe('runs', () => {
  test('moves every post', () => {
    expect(formatRuns(moveRun(plan, 'a', { x: 1, y: -2 }))).toEqual(['1,-2 31,-2 31,38']);
  });

  test('deleting a run deletes its gates', () => {
    expect(deleteRun({ ...plan, gates: [createGate()] }, 'a')).toEqual(EMPTY_PLAN);
  });

  test('an existing run has no new segments', () => {
    expect(listNewSegments(unwrapPlan(setRunStatus(plan, 'a', 'existing')))).toEqual([]);
  });

  test('refuses to close a run of two posts', () => {
    expect(closeRun(parsePlan('0,0 9,0'), 'a')).toEqual({
      message: 'A loop needs at least 3 posts.',
    });
  });
});
