import * as fc from 'fast-check';

import { addPoints, rotatePoint } from '@/lib/geometry/point';
import { isPointInRing, listRingEdges } from '@/lib/geometry/polygon';
import { getDistanceBetweenSegments } from '@/lib/geometry/proximity';
import { intersectSegments } from '@/lib/geometry/segment';
import { EMPTY_PLAN } from '@/lib/model/plan';
import { proposeBackYardFence } from '@/lib/plan/backYard';
import { listSegments } from '@/lib/plan/segments';
import { addStructure } from '@/lib/plan/structureEdits';
import { createLot, createRectangle, createRun, createSite } from '@/test/fixtures/plans';

import {
  createRectangularStructure,
  formatRuns,
  parseCoordinates,
  parsePoints,
  unwrapPlan,
} from './support';

const OFFSET_FT = 2;
const createSitePlan = (overrides = {}) => ({ ...EMPTY_PLAN, site: createSite(overrides) });
const proposeFence = (plan) => proposeBackYardFence(plan, () => OFFSET_FT);
const createHouse = (ring) => ({ id: 'house', kind: 'house', source: 'recorded', ring });

test('runs from the rear corners of the house around the lot lines', () => {
  expect(formatRuns(proposeFence(createSitePlan()))).toEqual([
    '16,54 2,54 2,118 58,118 58,54 44,54',
  ]);
});

test('uses the offset of each role', () => {
  const lot = createLot(['front', 'street_side', 'alley', 'side_rear']);
  const offsets = { front: 20, street_side: 11, alley: 4, side_rear: 0 };
  const result = proposeBackYardFence(createSitePlan({ lot }), (role) => offsets[role]);
  expect(formatRuns(result)).toEqual(['16,54 0,54 0,116 49,116 49,54 44,54']);
});

test('finds the back yard when the front is at the top', () => {
  const lot = createLot(['side_rear', 'side_rear', 'front', 'side_rear']);
  expect(formatRuns(proposeFence(createSitePlan({ lot })))).toEqual([
    '44,25 58,25 58,2 2,2 2,25 16,25',
  ]);
});

test('ends at the rear wall of a house that stands on the lot line', () => {
  const structures = [createHouse(createRectangle(0, 25, 44, 54))];
  expect(formatRuns(proposeFence(createSitePlan({ structures })))).toEqual([
    '2,54 2,118 58,118 58,54 44,54',
  ]);
});

test('starts from the outer rear corners of an L-shaped house', () => {
  const structures = [createHouse(parsePoints('10,25 50,25 50,50 22,50 22,62 10,62'))];
  expect(formatRuns(proposeFence(createSitePlan({ structures })))).toEqual([
    '10,62 2,62 2,118 58,118 58,50 50,50',
  ]);
});

test('stops at both sides of a garage in the corner', () => {
  const plan = addStructure(
    createSitePlan(),
    createRectangularStructure('garage', 39, 97, 59, 119),
  );
  expect(formatRuns(proposeFence(plan)).sort()).toEqual([
    '16,54 2,54 2,118 39,118',
    '58,97 58,54 44,54',
  ]);
});

test('starts from a garage attached to the house', () => {
  const plan = addStructure(createSitePlan(), createRectangularStructure('garage', 44, 30, 55, 54));
  expect(formatRuns(proposeFence(plan))).toEqual(['16,54 2,54 2,118 58,118 58,54 55,54']);
});

test('keeps the larger of two offsets from a reflex corner', () => {
  const lot = createLot(
    ['front', 'side_rear', 'alley', 'side_rear', 'side_rear', 'side_rear'],
    parsePoints('0,0 60,0 60,100 40,100 40,120 0,120'),
  );
  const result = proposeBackYardFence(createSitePlan({ lot }), (role) =>
    role === 'alley' ? 4 : 1,
  );
  expect(formatRuns(result)).toEqual(['16,54 1,54 1,119 36,119 36,96 59,96 59,54 44,54']);
});

test('skips a side that has an existing fence', () => {
  const runs = [createRun(parseCoordinates('2,118 58,118'), { constructionStatus: 'existing' })];
  expect(formatRuns(proposeFence({ ...createSitePlan(), runs })).sort()).toEqual([
    '16,54 2,54 2,118',
    '2,118 58,118',
    '58,118 58,54 44,54',
  ]);
});

test.each([
  ['no_lot', createSitePlan({ lot: null })],
  ['no_house', createSitePlan({ structures: [] })],
  ['no_front', createSitePlan({ lot: createLot(['unknown', 'unknown', 'unknown', 'unknown']) })],
  ['no_room', createSitePlan({ structures: [createHouse(createRectangle(16, 90, 44, 119))] })],
  ['already_fenced', unwrapPlan(proposeFence(createSitePlan()))],
])('declines with the reason %s', (reason, plan) => {
  expect(proposeFence(plan)).toEqual({ reason, message: expect.any(String) });
});

describe('on irregular lots at any rotation', () => {
  const irregularPlans = fc
    .tuple(
      fc.array(fc.integer({ min: 50, max: 120 }), { minLength: 5, maxLength: 14 }),
      fc.nat(628),
    )
    .map(([radii, hundredthsRad]) => {
      const transformPoint = (point) =>
        addPoints(rotatePoint(point, hundredthsRad / 100), { x: 7, y: -3 });
      const ring = radii.map((x, index) =>
        rotatePoint({ x, y: 0 }, (2 * Math.PI * index) / radii.length),
      );
      const lot = createLot(
        radii.map((_, index) => (index === 0 ? 'front' : 'side_rear')),
        ring.map(transformPoint),
      );
      const structures = [createHouse(createRectangle(-14, -12, 14, 12).map(transformPoint))];
      return createSitePlan({ lot, structures });
    });
  const assertForEachFence = (predicate) =>
    fc.assert(
      fc.property(irregularPlans, (plan) =>
        predicate(listSegments(unwrapPlan(proposeFence(plan))), plan.site.lot.ring),
      ),
      { seed: 2859, numRuns: 150 },
    );

  test('the fence is inside the lot and clear of its lines', () => {
    assertForEachFence((segments, ring) =>
      segments.every(
        (segment) =>
          isPointInRing(ring, segment.start) &&
          listRingEdges(ring).every(
            (edge) => getDistanceBetweenSegments(segment, edge) > OFFSET_FT - 0.04,
          ),
      ),
    );
  });

  test('the fence never crosses itself', () => {
    assertForEachFence((segments) =>
      segments.every((segment, index) =>
        segments.slice(index + 2).every((other) => !intersectSegments(segment, other)),
      ),
    );
  });
});
