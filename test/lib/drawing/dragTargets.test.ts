import { isOnDragTarget } from '@/lib/drawing/dragTargets';
import { createRectangle } from '@/test/fixtures/plans';

const square = createRectangle(0, 0, 20, 20);

test.each([
  ['near a point', { path: [{ x: 0, y: 0 }] }, [3, 3], true],
  ['beyond a point’s radius', { path: [{ x: 0, y: 0 }] }, [4, 4], false],
  ['beside a path', { path: square }, [10, -4], true],
  ['on the missing edge of an open path', { path: square }, [0, 10], false],
  ['inside an open path', { path: square }, [10, 10], false],
  ['inside an area', { path: square, isArea: true }, [10, 10], true],
  ['outside an area', { path: square, isArea: true }, [-10, 10], false],
])('a touch %s', (_, target, [x, y], expected) => {
  expect(isOnDragTarget([{ ...target, radiusFt: 5 }], { x, y })).toBe(expected);
});
