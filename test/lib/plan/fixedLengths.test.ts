import { addSegment } from '@/lib/plan/directions';
import { describeChangedLengths } from '@/lib/plan/fixedLengths';
import { movePost } from '@/lib/plan/postEdits';
import { closeRun } from '@/lib/plan/runEdits';
import { setSegmentLength } from '@/lib/plan/segmentEdits';
import { listSegments } from '@/lib/plan/segments';
import { createBackYardPlan } from '@/test/fixtures/plans';

import { formatPoints, parsePlan, unwrapPlan } from './support';

const typeLengths = (plan, lengthsFt) =>
  lengthsFt.reduce(
    (typedPlan, lengthFt, index) => unwrapPlan(setSegmentLength(typedPlan, `a${index}`, lengthFt)),
    plan,
  );

describe('after every side of a back yard is typed from a tape', () => {
  const lengthsFt = [14, 60, 58.5, 60, 16];
  const plan = typeLengths(createBackYardPlan(), lengthsFt);

  test('each has its typed length', () => {
    expect(listSegments(plan).map(({ lengthFt }) => lengthFt)).toEqual(
      lengthsFt.map((lengthFt) => expect.closeTo(lengthFt)),
    );
  });

  test('both ends are still at the house', () => {
    const { posts } = plan.runs[0];
    expect(formatPoints([posts[0], posts.at(-1)])).toBe('16,54 44,54');
  });
});

test('lengths that cannot all hold name the one that would change', () => {
  const triangle = typeLengths(
    unwrapPlan(closeRun(parsePlan('0,0 30,0 30,40'), 'a')),
    [30, 40, 50],
  );
  expect(describeChangedLengths(triangle, unwrapPlan(setSegmentLength(triangle, 'a0', 120)))).toBe(
    'This changes a length that you typed: B from 40.0 ft to 98.5 ft.',
  );
});

test('dragging a post names the typed length that it changes', () => {
  const plan = typeLengths(parsePlan('0,0 30,0 30,40'), [30]);
  expect(describeChangedLengths(plan, unwrapPlan(movePost(plan, 'a1', { x: 35, y: 0 })))).toContain(
    'A from 30.0 ft to 35.0 ft',
  );
});

test('typing a length again needs no message', () => {
  const plan = typeLengths(parsePlan('0,0 30,0'), [30]);
  expect(describeChangedLengths(plan, typeLengths(plan, [35]))).toBeNull();
});

test('a side typed back over the last one is refused', () => {
  expect(addSegment(parsePlan('0,0 0,30'), 'a1', { lengthFt: 20, bearingDeg: 180 })).toEqual({
    message: 'There’s already a new fence along here.',
  });
});
