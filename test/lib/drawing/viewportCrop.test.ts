import { getCropBounds } from '@/lib/drawing/viewportCrop';
import { getBounds } from '@/lib/geometry/bounds';

const VIEW_BOUNDS = { minX: -100, minY: -400, maxX: 300, maxY: 400 };

test('a crop surrounds its content, a whole number of steps from the view’s corner', () => {
  const crop = getCropBounds({ minX: 0, minY: 10, maxX: 30, maxY: 10 }, 2, VIEW_BOUNDS);

  expect(crop).toEqual({ minX: -36, minY: -48, maxX: 92, maxY: 16 });
});

test('a crop never exceeds the view', () => {
  const crop = getCropBounds({ minX: -500, minY: -500, maxX: 500, maxY: 500 }, 48, VIEW_BOUNDS);

  expect(crop).toEqual(VIEW_BOUNDS);
});

test.each([
  ['empty', []],
  ['out of view', [{ x: 900, y: 0 }]],
])('content that is %s has no crop', (_, points) => {
  expect(getCropBounds(getBounds(points), 2, VIEW_BOUNDS)).toBeNull();
});
