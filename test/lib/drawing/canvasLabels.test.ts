import * as fc from 'fast-check';

import { findLabelAt, layOutCanvasLabels } from '@/lib/drawing/canvasLabels';
import { getCanvasBounds } from '@/lib/drawing/viewport';
import { getDistanceToSegment, intersectSegments } from '@/lib/geometry/segment';
import { CITIES } from '@/test/fixtures/cities';
import { createCoveredJob } from '@/test/fixtures/jobs';
import { createMixedPlan } from '@/test/fixtures/mixedPlan';
import {
  createBackYardPlan,
  createLot,
  createPlan,
  createRectangle,
  createRun,
  createSite,
} from '@/test/fixtures/plans';
import { parseCoordinates } from '@/test/lib/plan/support';

const FITTED_VIEWPORT = { centerX: 30, centerY: 60, scale: 3.3 };

function layOutLabels(plan, viewport = FITTED_VIEWPORT, { reservedBoxes, ...jobFields } = {}) {
  const bounds = getCanvasBounds(viewport, { width: 390, height: 500 });
  const options = { scale: viewport.scale, bounds, fontScale: 1, reservedBoxes };
  return layOutCanvasLabels(createCoveredJob({ plan, ...jobFields }), options);
}

const listTexts = (labels) => labels.map((label) => label.text).sort();
const findLabel = (labels, prefix) => labels.find(({ text }) => text.startsWith(prefix));

test('a fitted back yard has every length, the house, the front yard and the street', () => {
  expect(listTexts(layOutLabels(createBackYardPlan()))).toEqual([
    'A 14.0',
    'B 64.0 ft · 6 ft wood privacy',
    'C 56.0 ft',
    'D 64.0 ft',
    'E 14.0',
    'Front yard · up to 4 ft',
    'House',
    'SAMPLE ST · 60.0 ft',
  ]);
});

test('new fence is labeled before the longer old fence that it replaces', () => {
  const oldRun = createRun(parseCoordinates('0,60 60,60'), { constructionStatus: 'to_remove' });
  const newRun = createRun(parseCoordinates('20,60 40,60'), { id: 'b' });
  const labels = layOutLabels(createPlan([], { runs: [oldRun, newRun] }));

  expect(labels[0].text).toMatch(/^A 20\.0/);
});

test('a front yard with no depth has no caption', () => {
  const structures = [{ id: 'house', kind: 'house', ring: createRectangle(16, 0, 44, 54) }];

  const labels = layOutLabels(createBackYardPlan({ site: createSite({ structures }) }));

  expect(labels.filter(({ kind }) => kind === 'zone')).toEqual([]);
});

test('a narrow front yard keeps its limit', () => {
  const labels = layOutLabels(createBackYardPlan(), { centerX: 30, centerY: 60, scale: 1.6 });

  expect(listTexts(labels)).toContain('Up to 4 ft');
});

test('a segment whose middle is out of view is labeled on its visible part', () => {
  const labels = layOutLabels(createBackYardPlan(), { centerX: 58, centerY: 118, scale: 30 });

  expect(listTexts(labels)).toEqual(['C 56.0 ft', 'D 64.0 ft']);
});

test('the name of a side street is vertical', () => {
  const lot = createLot(['front', 'street_side', 'side_rear', 'side_rear']);

  const labels = layOutLabels(createBackYardPlan({ site: createSite({ lot }) }));

  expect(findLabel(labels, 'EXAMPLE AVE').rotationRad).toBe(-Math.PI / 2);
});

test('a street-side yard shows its height limit', () => {
  const site = createSite({ lot: createLot(['front', 'street_side', 'side_rear', 'side_rear']) });
  const city = CITIES.find(({ name }) => name === 'Raleigh');

  const labels = layOutLabels(createBackYardPlan({ site }), FITTED_VIEWPORT, { city });

  expect(listTexts(labels)).toContain('Up to 4 ft');
});

test('a structure that is narrower than its name is labeled outside', () => {
  const structures = [{ id: 'garage', kind: 'garage', ring: createRectangle(20, 80, 30, 90) }];

  const labels = layOutLabels(createBackYardPlan({ site: createSite({ structures }) }));

  expect(listTexts(labels)).toContain('Garage');
});

test('a street name moves off a reserved box', () => {
  const reservedBox = { minX: 0, minY: 0, maxX: 60, maxY: 50 };

  const labels = layOutLabels(createBackYardPlan(), FITTED_VIEWPORT, {
    reservedBoxes: [reservedBox],
  });

  const { x, width } = labels.find(({ kind }) => kind === 'street');
  expect(x - width / 2).toBeGreaterThanOrEqual(reservedBox.maxX);
});

test('a length has a touch target 44 points high', () => {
  const labels = layOutLabels(createBackYardPlan());
  const label = findLabel(labels, 'C ');

  expect(findLabelAt(labels, { x: label.x, y: label.y - 21 }, 44)).toBe(label);
  expect(findLabelAt(labels, { x: label.x, y: label.y - 23 }, 44)).toBeUndefined();
});

test('a side’s label lies along it, beyond the lot line', () => {
  const label = findLabel(layOutLabels(createBackYardPlan()), 'D ');

  expect(label.rotationRad).toBe(-Math.PI / 2);
  expect(label.x - label.height / 2 - 60 * FITTED_VIEWPORT.scale).toBeCloseTo(5.4);
});

test('a rotated label is hit along its length', () => {
  const labels = layOutLabels(createBackYardPlan());
  const label = findLabel(labels, 'B ');

  expect(findLabelAt(labels, { x: label.x, y: label.y + 60 }, 0)).toBe(label);
  expect(findLabelAt(labels, { x: label.x + 60, y: label.y }, 0)).toBeUndefined();
});

test('a narrow driveway’s name lies along it', () => {
  const label = findLabel(layOutLabels(createMixedPlan()), 'Driveway');

  expect(label.rotationRad).toBe(-Math.PI / 2);
  expect(label.x / FITTED_VIEWPORT.scale).toBeCloseTo(52);
});

test('fence that is not new is labeled with its status', () => {
  expect(listTexts(layOutLabels(createMixedPlan()))).toEqual(
    expect.arrayContaining(['Neighbor’s 64.0 ft', 'To remove 42.0 ft']),
  );
});

test('a segment with no room beside it has its letter on a leader', () => {
  const plan = createPlan(parseCoordinates('0,60 28,60 28,62 30,62 30,64 60,64'));

  const labels = layOutLabels(plan);

  expect(listTexts(labels).map((text) => text[0])).toEqual([...'ABCDE']);
  expect(labels.some(({ leaderEnd }) => leaderEnd)).toBe(true);
});

test('the front of a landlocked lot is not labeled as a street', () => {
  const lot = createLot();
  lot.lotLines[0] = { ...lot.lotLines[0], streetName: null, adjoiningAddresses: ['98 Sample St'] };

  const labels = layOutLabels(createBackYardPlan({ site: createSite({ lot }) }));

  expect(listTexts(labels)).toContain('FRONT · 60.0 ft');
});

/** A label is a capsule: every point within half its height of this line. */
function getSpine({ x, y, width, height, rotationRad }) {
  const reach = Math.max(0, width - height) / 2;
  const [dx, dy] = [reach * Math.cos(rotationRad), reach * Math.sin(rotationRad)];
  return { start: { x: x - dx, y: y - dy }, end: { x: x + dx, y: y + dy } };
}

function getClearance(label, point) {
  return getDistanceToSegment(getSpine(label), point) - label.height / 2;
}

function checkRandomPlans(predicate) {
  const position = fc.tuple(fc.integer({ min: -10, max: 70 }), fc.integer({ min: -10, max: 130 }));
  const positions = fc.uniqueArray(position, { minLength: 2, maxLength: 20, selector: String });
  fc.assert(
    fc.property(positions, fc.integer({ min: 1, max: 12 }), (coordinates, scale) => {
      const plan = createPlan(coordinates, { site: createSite() });
      const handles = coordinates.map(([x, y]) => ({ x: x * scale, y: -y * scale }));
      return predicate(layOutLabels(plan, { centerX: 30, centerY: 60, scale }), handles);
    }),
    { seed: 4, numRuns: 100 },
  );
}

test('no two labels overlap', () => {
  const isClear = (a, b) =>
    !intersectSegments(getSpine(a), getSpine(b)) &&
    Object.values(getSpine(b)).every((point) => getClearance(a, point) >= b.height / 2);

  checkRandomPlans((labels) => labels.every((a) => labels.every((b) => a === b || isClear(a, b))));
});

test('no label covers a handle', () => {
  const handleRadius = 7.25;

  checkRandomPlans((labels, handles) =>
    labels.every((label) => handles.every((point) => getClearance(label, point) >= handleRadius)),
  );
});
