import {
  convertViewToPlan,
  fitViewport,
  getEdgeDisplacement,
  getViewTransform,
  panViewport,
  zoomViewport,
} from '@/lib/drawing/viewport';
import { formatGridPaths, getScaleBarLengthFt } from '@/lib/drawing/viewportGrid';

const SIZE = { width: 400, height: 800 };
const VIEWPORT = { centerX: 10, centerY: 20, scale: 4 };
const INSETS = { top: 100, right: 20, bottom: 300, left: 20 };

test('view y increases downward and plan y upward', () => {
  expect(convertViewToPlan(VIEWPORT, SIZE, { x: 240, y: 480 })).toEqual({ x: 20, y: 0 });
});

test('a pan keeps the plan position under the finger', () => {
  const panned = panViewport(VIEWPORT, 40, -80);

  expect(convertViewToPlan(panned, SIZE, { x: 240, y: 320 })).toEqual({ x: 10, y: 20 });
});

test.each([0.0001, 0.5, 2, 1000])('a zoom by %d keeps the plan position at the focus', (factor) => {
  const focus = { x: 240, y: 480 };

  const position = convertViewToPlan(zoomViewport(VIEWPORT, SIZE, focus, factor), SIZE, focus);

  expect(position).toEqual({ x: expect.closeTo(20), y: expect.closeTo(0) });
});

test('fitted bounds fill the view between the insets', () => {
  const viewport = fitViewport({ minX: 0, minY: 0, maxX: 60, maxY: 100 }, SIZE, INSETS);

  expect(convertViewToPlan(viewport, SIZE, { x: 200, y: 100 })).toEqual({ x: 30, y: 100 });
  expect(convertViewToPlan(viewport, SIZE, { x: 200, y: 500 })).toEqual({ x: 30, y: 0 });
});

test('fitting a single point gives a finite scale', () => {
  expect(fitViewport({ minX: 5, minY: 5, maxX: 5, maxY: 5 }, SIZE, INSETS).scale).toBe(10);
});

test('the view transform repeats a zoom and a pan', () => {
  const target = panViewport({ ...VIEWPORT, scale: 8 }, 40, -80);

  expect(getViewTransform(VIEWPORT, target)).toEqual([
    { translateX: 40 },
    { translateY: -80 },
    { scale: 2 },
  ]);
});

test('halving the scale moves the far edge by a quarter of the view', () => {
  expect(getEdgeDisplacement(VIEWPORT, { ...VIEWPORT, scale: 2 }, SIZE)).toBe(200);
});

test.each([0.02, 0.3, 1, 4, 12, 48])('the grid has 8 to 37 columns at scale %d', (scale) => {
  const { minor } = formatGridPaths(scale, { minX: 0, minY: 0, maxX: 400, maxY: 800 });

  const columnCount = minor.split('V').length - 1;
  expect(columnCount).toBeGreaterThanOrEqual(8);
  expect(columnCount).toBeLessThanOrEqual(37);
});

test.each([
  [48, 1],
  [3, 20],
  [0.5, 100],
])('at scale %d the scale bar is %d ft long', (scale, expectedFt) => {
  expect(getScaleBarLengthFt(scale)).toBe(expectedFt);
});
