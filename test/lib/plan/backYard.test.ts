import * as fc from 'fast-check';

import { addPoints, rotatePoint } from '@/lib/geometry/point';
import { isPointInRing, listRingEdges } from '@/lib/geometry/polygon';
import { getDistanceBetweenSegments } from '@/lib/geometry/proximity';
import { intersectSegments } from '@/lib/geometry/segment';
import { listYardProposals } from '@/lib/plan/backYard';
import { computeTotals, sumDisplayedLengths } from '@/lib/plan/layout';
import { listSegments } from '@/lib/plan/segments';
import { addStructure } from '@/lib/plan/structureEdits';
import {
  createLot,
  createRectangle,
  createRun,
  createSite,
  EMPTY_PLAN,
} from '@/test/fixtures/plans';

import {
  createFrontHeightLimit,
  createRectangularStructure,
  formatPoints,
  formatRuns,
  parseCoordinates,
  parsePlan,
  parsePoints,
  proposeYard,
  unwrapPlan,
} from './support';

const OFFSET_FT = 2;
const createSitePlan = (overrides = {}) => ({ ...EMPTY_PLAN, site: createSite(overrides) });
const proposeFence = (plan) => proposeYard(plan, { getOffset: () => OFFSET_FT });
const createHouse = (ring) => ({ id: 'house', kind: 'house', source: 'recorded', ring });

test('runs from the rear corners of the house around the lot lines', () => {
  expect(formatRuns(proposeFence(createSitePlan()))).toEqual([
    '16,54 2,54 2,118 58,118 58,54 44,54',
  ]);
});

test('uses the offset of each role', () => {
  const lot = createLot(['front', 'street_side', 'alley', 'side_rear']);
  const offsets = { front: 20, street_side: 11, alley: 4, side_rear: 0 };
  const result = proposeYard(createSitePlan({ lot }), { getOffset: (role) => offsets[role] });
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
  const result = proposeYard(createSitePlan({ lot }), {
    getOffset: (role) => (role === 'alley' ? 4 : 1),
  });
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
  ['no_room', createSitePlan({ structures: [createHouse(createRectangle(1, 1, 59, 119))] })],
  [
    'pool_in_way',
    addStructure(
      createSitePlan({ structures: [createHouse(createRectangle(0, 0, 60, 54))] }),
      createRectangularStructure('pool', 45, 70, 65, 100),
    ),
  ],
])('declines with the reason %s', (reason, plan) => {
  expect(proposeFence(plan)).toEqual({ reason, message: expect.any(String) });
});

const listKinds = (plan, listHeightLimits = () => []) =>
  listYardProposals(plan, { getOffset: () => OFFSET_FT, listHeightLimits }).map(({ kind }) => kind);
const listGates = (result) =>
  unwrapPlan(result).gates.map(
    ({ widthFt, lastCenter }) => `${widthFt} ft at ${formatPoints([lastCenter])}`,
  );

test('offers the front corners of the house', () => {
  expect(formatRuns(proposeYard(createSitePlan(), {}, 'front_corners'))).toEqual([
    '16,25 2,25 2,118 58,118 58,25 44,25',
  ]);
});

test('lowers the whole lot’s fence in the front yard', () => {
  const result = proposeYard(
    createSitePlan(),
    { listHeightLimits: createFrontHeightLimit(createSite(), 4) },
    'whole_lot',
  );
  const lowSegments = listSegments(unwrapPlan(result)).filter(({ heightFt }) => heightFt === 4);
  expect(sumDisplayedLengths(lowSegments)).toBeCloseTo(23 + 56 + 23, 0);
});

test('omits the whole lot where no front fence is allowed', () => {
  expect(listKinds(createSitePlan(), createFrontHeightLimit(createSite(), 0))).toEqual([
    'rear_corners',
    'front_corners',
  ]);
});

test('offers only the whole lot when no side is the front', () => {
  const lot = createLot(['unknown', 'unknown', 'unknown', 'unknown']);
  expect(listKinds(createSitePlan({ lot }))).toEqual(['whole_lot']);
});

test('puts a walk gate in a return', () => {
  expect(listGates(proposeFence(createSitePlan()))).toEqual(['4 ft at 9,54']);
});

test('puts a drive gate across a driveway', () => {
  const plan = addStructure(
    createSitePlan(),
    createRectangularStructure('driveway', 46, 0, 56, 90),
  );
  expect(listGates(proposeFence(plan))).toEqual(['10 ft at 51,54', '4 ft at 9,54']);
});

test('ties into a garage that leaves no passage along the lot line', () => {
  const plan = addStructure(
    createSitePlan(),
    createRectangularStructure('garage', 35.5, 75, 55.5, 95),
  );
  expect(formatRuns(proposeFence(plan)).sort()).toEqual([
    '16,54 2,54 2,118 58,118 58,95 55.5,95',
    '55.5,75 58,75 58,54 44,54',
  ]);
});

test('meets the corner of a garage instead of adding a 1 ft tie', () => {
  const plan = addStructure(createSitePlan(), createRectangularStructure('garage', 37, 75, 57, 95));
  expect(formatRuns(proposeFence(plan)).sort()).toEqual([
    '16,54 2,54 2,118 58,118 57,95',
    '57,75 58,54 44,54',
  ]);
});

test('fences the yard beside a rear wing, not the strip behind it', () => {
  const structures = [createHouse(parsePoints('1,25 40,25 40,70 25,70 25,114 1,114'))];
  expect(formatRuns(proposeFence(createSitePlan({ structures })))).toEqual([
    '25,114 25,118 58,118 58,70 40,70',
  ]);
});

test('encloses a pool beside the house', () => {
  const plan = addStructure(createSitePlan(), createRectangularStructure('pool', 47, 45, 55, 70));
  expect(formatRuns(proposeFence(plan))).toEqual(['16,54 2,54 2,118 58,118 58,41 44,41']);
});

test('passes between the lot line and a pool near it', () => {
  const plan = addStructure(
    createSitePlan(),
    createRectangularStructure('pool', 40, 70, 58.5, 100),
  );
  expect(formatRuns(proposeFence(plan))).toEqual(['16,54 2,54 2,118 59,118 59,54 44,54']);
});

test('ties into a neighbor’s fence on the lot line', () => {
  const runs = [createRun(parseCoordinates('60,0 60,120'), { constructionStatus: 'neighbor' })];
  expect(
    formatRuns(proposeFence({ ...createSitePlan(), runs }))
      .slice(1)
      .sort(),
  ).toEqual(['16,54 2,54 2,118 60,118', '60,54 44,54']);
});

test('lies on fence that is to be removed', () => {
  const runs = [createRun(parseCoordinates('2,118 58,118'), { constructionStatus: 'to_remove' })];
  expect(computeTotals(unwrapPlan(proposeFence({ ...createSitePlan(), runs }))).lengthFt).toBe(212);
});

test('does not offer the fence that is already drawn', () => {
  expect(listKinds(unwrapPlan(proposeFence(createSitePlan())))).toEqual([
    'front_corners',
    'whole_lot',
  ]);
});

test('replaces an earlier proposal instead of doubling it', () => {
  const [proposal] = listYardProposals(unwrapPlan(proposeFence(createSitePlan())), {
    getOffset: () => 0,
    listHeightLimits: () => [],
  });
  expect(proposal.replacedLengthFt).toBe(212);
  expect(formatRuns(proposal.plan)).toEqual(['16,54 0,54 0,120 60,120 60,54 44,54']);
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

const createDrivewayPlan = (...bounds: [number, number, number, number]) =>
  addStructure(createSitePlan(), createRectangularStructure('driveway', ...bounds));
const listDriveGateWidths = (result) =>
  unwrapPlan(result)
    .gates.filter(({ kind }) => kind === 'double')
    .map(({ widthFt }) => widthFt);

test('a driveway that is partly on the next lot gets a gate that fits a car', () => {
  expect(listDriveGateWidths(proposeYard(createDrivewayPlan(53, 0, 64, 90)))).toEqual([8]);
});

test('a fence along a strip of driveway gets no drive gate', () => {
  expect(listDriveGateWidths(proposeYard(createDrivewayPlan(45, 52, 58, 56)))).toEqual([]);
});

test('a driveway that is over 30 ft wide gets a drive gate', () => {
  const lot = createLot(undefined, createRectangle(0, 0, 90, 120));
  const plan = addStructure(
    { ...createSitePlan(), site: createSite({ lot }) },
    createRectangularStructure('driveway', 46, 0, 84, 90),
  );
  expect(listDriveGateWidths(proposeYard(plan))).toEqual([16]);
});

test('a larger yard is not offered if it closes a driveway that no drive gate fits', () => {
  const lot = createLot(undefined, createRectangle(0, 0, 51.5, 120));
  const plan = addStructure(
    { ...createSitePlan(), site: createSite({ lot }) },
    createRectangularStructure('driveway', 43, 0, 56, 40),
  );
  expect(listKinds(plan)).toEqual(['rear_corners', 'whole_lot']);
});

test('a wide parking apron at the front gets a drive gate', () => {
  const result = proposeYard(createDrivewayPlan(10, 0, 50, 20), {}, 'whole_lot');
  expect(listDriveGateWidths(result)).toHaveLength(1);
});

test('a yard with drive gates gets no walk gate onto a neighbor’s land', () => {
  const { gates } = unwrapPlan(proposeYard(createDrivewayPlan(0, 0, 60, 70)));
  expect(gates.map(({ kind }) => kind)).toEqual(['double', 'double']);
});

test('closes a gap of under 2 ft between a garage and a neighbor’s fence', () => {
  const { runs } = parsePlan('60,0 60,120');
  runs[0].posts[0].segmentSettings = { constructionStatus: 'neighbor' };
  const garage = createRectangularStructure('garage', 38, 75, 58.2, 95);
  const result = proposeYard(addStructure({ ...createSitePlan(), runs }, garage), {
    getOffset: () => 1,
  });
  expect(formatRuns(result).join(' ')).toMatch(/58.2,(75|95) 60,|60,(75|95) 58.2,/);
});
