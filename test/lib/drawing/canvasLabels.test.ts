import * as fc from 'fast-check';

import { findLabelAt, layOutCanvasLabels } from '@/lib/drawing/canvasLabels';
import { getCanvasBounds } from '@/lib/drawing/viewport';
import { createBox, doBoundsOverlap } from '@/lib/geometry/bounds';
import { CITIES } from '@/test/fixtures/cities';
import { createCoveredJob } from '@/test/fixtures/jobs';
import {
  createBackYardPlan,
  createLot,
  createPlan,
  createRectangle,
  createSite,
} from '@/test/fixtures/plans';

const FITTED_VIEWPORT = { centerX: 30, centerY: 60, scale: 3.3 };

function layOutLabels(plan, viewport = FITTED_VIEWPORT, { reservedBoxes, ...jobFields } = {}) {
  const bounds = getCanvasBounds(viewport, { width: 390, height: 500 });
  const options = { scale: viewport.scale, bounds, fontScale: 1, reservedBoxes };
  return layOutCanvasLabels(createCoveredJob({ plan, ...jobFields }), options);
}

const listTexts = (labels) => labels.map((label) => label.text).sort();

test('a fitted back yard has every length, the house, the front yard and the street', () => {
  expect(listTexts(layOutLabels(createBackYardPlan()))).toEqual([
    '14.0 ft',
    '14.0 ft',
    '56.0 ft',
    '64.0 ft',
    '64.0 ft',
    'Front yard · up to 4 ft',
    'House',
    'SAMPLE ST',
  ]);
});

test('a narrow front yard keeps its limit', () => {
  const labels = layOutLabels(createBackYardPlan(), { centerX: 30, centerY: 60, scale: 1.6 });

  expect(listTexts(labels)).toContain('Up to 4 ft');
});

test('a segment whose middle is out of view is labeled on its visible part', () => {
  const labels = layOutLabels(createBackYardPlan(), { centerX: 58, centerY: 118, scale: 30 });

  expect(listTexts(labels)).toEqual(['56.0 ft', '64.0 ft']);
});

test('the name of a side street is vertical', () => {
  const lot = createLot(['front', 'street_side', 'side_rear', 'side_rear']);

  const labels = layOutLabels(createBackYardPlan({ site: createSite({ lot }) }));

  expect(labels.find((label) => label.text === 'EXAMPLE AVE')).toMatchObject({ isVertical: true });
});

test('a street-side yard shows its height limit', () => {
  const site = createSite({ lot: createLot(['front', 'street_side', 'side_rear', 'side_rear']) });
  const city = CITIES.find(({ name }) => name === 'Raleigh');

  const labels = layOutLabels(createBackYardPlan({ site }), FITTED_VIEWPORT, { city });

  expect(listTexts(labels)).toContain('Up to 4 ft');
});

test('a structure that is narrower than its name is labeled outside', () => {
  const structures = [{ id: 'garage', kind: 'garage', ring: createRectangle(20, 80, 32, 100) }];

  const labels = layOutLabels(createBackYardPlan({ site: createSite({ structures }) }));

  expect(listTexts(labels)).toContain('Garage');
});

test('a street name moves off a reserved box', () => {
  const reservedBox = { minX: 0, minY: 0, maxX: 96, maxY: 50 };

  const labels = layOutLabels(createBackYardPlan(), FITTED_VIEWPORT, {
    reservedBoxes: [reservedBox],
  });

  const { x, width } = labels.find(({ kind }) => kind === 'street');
  expect(x - width / 2).toBeGreaterThanOrEqual(reservedBox.maxX);
});

test('a length has a touch target 44 points high', () => {
  const labels = layOutLabels(createBackYardPlan());
  const label = labels.find(({ text }) => text === '56.0 ft');

  expect(findLabelAt(labels, { x: label.x, y: label.y - 21 }, 44)).toBe(label);
  expect(findLabelAt(labels, { x: label.x, y: label.y - 23 }, 44)).toBeUndefined();
});

test('no two labels overlap', () => {
  const position = fc.tuple(fc.integer({ min: -10, max: 70 }), fc.integer({ min: -10, max: 130 }));
  const positions = fc.uniqueArray(position, { minLength: 2, maxLength: 20, selector: String });
  fc.assert(
    fc.property(positions, fc.integer({ min: 1, max: 12 }), (coordinates, scale) => {
      const plan = createPlan(coordinates, { site: createSite() });
      const boxes = layOutLabels(plan, { centerX: 30, centerY: 60, scale }).map((label) =>
        createBox(label, label.width, label.height),
      );
      return boxes.every((a) => boxes.every((b) => a === b || !doBoundsOverlap(a, b)));
    }),
    { seed: 4, numRuns: 100 },
  );
});
