import { getSignedArea } from '@/lib/geometry/polygon';
import { EMPTY_SITE } from '@/lib/model/site';
import { computeYardZones, getFrontYardDepthAt, splitByZone } from '@/lib/site/yardZones';
import { createLot, createRectangle, createSite } from '@/test/fixtures/plans';
import { CORNER_SITE, createShapedLot, createSiteWithRoles } from '@/test/lib/rules/ruleJobs';

const THREE_FRONT_EDGES = { 0: 'front', 1: 'front', 2: 'front' };
const CONVEX_SITE = createSite({
  lot: createShapedLot('-20,15 10,0 50,0 80,15 80,120 -20,120', THREE_FRONT_EDGES),
});

function createStructure(kind, ring) {
  return { id: kind, kind, source: 'user', ring };
}

function getZonesAt(site, x, y) {
  return splitByZone(site, { start: { x, y }, end: { x: x + 0.1, y } })[0].zones;
}

describe('computeYardZones', () => {
  test('the front yard spans the lot up to the house’s front wall', () => {
    const [yard] = computeYardZones(createSite()).frontYards;
    expect(yard).toMatchObject({
      depthFt: 25,
      line: [
        { x: 0, y: 25 },
        { x: 60, y: 25 },
      ],
    });
    expect(getSignedArea(yard.area)).toBeCloseTo(60 * 25);
  });

  test('the user’s depth overrides the house', () => {
    expect(computeYardZones(createSite({ frontYardDepthFt: 32 })).frontYards[0].line[0].y).toBe(32);
  });

  test('a street-side yard runs from the street to the house, behind the front yard', () => {
    expect(getSignedArea(computeYardZones(CORNER_SITE).streetSideYards[0].area)).toBeCloseTo(
      16 * 95,
    );
  });

  test.each([
    ['no lot', EMPTY_SITE],
    [
      'only a garage',
      createSite({ structures: [createStructure('garage', createRectangle(5, 5, 25, 25))] }),
    ],
    [
      'a house off the lot',
      createSite({ structures: [createStructure('house', createRectangle(70, 5, 99, 30))] }),
    ],
  ])('a site with %s has no known yards', (_, site) => {
    expect(computeYardZones(site)).toEqual({ frontYards: [], streetSideYards: [] });
  });

  test('each point of a curved front yard line measures the yard’s depth', () => {
    const [{ line, depthFt }] = computeYardZones(CONVEX_SITE).frontYards;
    expect(line.map((point) => getFrontYardDepthAt(CONVEX_SITE, point))).toEqual(
      line.map(() => expect.closeTo(depthFt)),
    );
  });
});

describe('splitByZone', () => {
  test('the front yard follows a street that curves around the lot', () => {
    expect(getZonesAt(CONVEX_SITE, 78, 38)).toEqual(['front']);
    expect(getZonesAt(CONVEX_SITE, 78, 45)).toEqual(['side_rear']);
  });

  test('a segment that ends on the front yard line is not split', () => {
    expect(
      splitByZone(createSite(), { start: { x: 5, y: 5 }, end: { x: 5, y: 25.01 } }),
    ).toMatchObject([{ zones: ['front'] }]);
  });

  test('the front yard of a cul-de-sac lot reaches its flared side lines', () => {
    const site = createSite({
      lot: createShapedLot('15,0 25,3 35,3 45,0 200,100 -140,100', THREE_FRONT_EDGES),
    });
    expect(getZonesAt(site, 78, 24)).toEqual(['front']);
    expect(getZonesAt(site, 78, 26)).toEqual(['side_rear']);
  });

  test('on a flag lot, all land ahead of an off-center house is front yard', () => {
    const site = createSite({
      lot: createShapedLot('0,0 20,0 20,100 120,100 120,200 0,200'),
      structures: [createStructure('house', createRectangle(70, 130, 110, 160))],
    });
    expect([getZonesAt(site, 10, 50), getZonesAt(site, 118, 129)]).toEqual([['front'], ['front']]);
    expect(getZonesAt(site, 10, 131)).toEqual(['side_rear']);
  });

  test('a rounded street corner does not push the front yard down the side street', () => {
    const lot = createShapedLot('0,0 45,0 52.5,2 58,7.5 60,15 60,120 0,120', {
      ...THREE_FRONT_EDGES,
      3: 'front',
      4: 'street_side',
    });
    expect(getZonesAt(createSite({ lot }), 58, 26)).toEqual(['street_side']);
  });

  test('a jog in the front lot line does not turn a side yard into front yard', () => {
    const lot = createShapedLot('0,0 50,0 50,5 60,5 60,120 0,120', THREE_FRONT_EDGES);
    expect(getZonesAt(createSite({ lot }), 55, 80)).toEqual(['side_rear']);
  });

  test.each(['side_rear', 'alley', 'street_side'])(
    'a street across the rear of an 18 ft corner lot has its own yard, with %s on the far side',
    (role) => {
      const rolesByIndex = { 0: 'front', 1: 'street_side', 2: 'street_side', 3: role };
      const site = createSite({
        lot: createShapedLot('0,0 18,0 18,120 0,120', rolesByIndex),
        structures: [createStructure('house', createRectangle(2, 25, 15, 60))],
      });
      expect([50, 100].map((y) => getZonesAt(site, 8, y))).toEqual([
        ['side_rear'],
        ['street_side'],
      ]);
    },
  );

  test('a street side that faces away from the house has a yard along it', () => {
    const rolesByIndex = { 0: 'front', 3: 'street_side' };
    const lot = createShapedLot(
      '-100,0 60,0 60,80 90,80 120,80 300,80 300,200 -100,200',
      rolesByIndex,
    );
    expect(getZonesAt(createSite({ lot }), 105, 85)).toEqual(['street_side']);
  });

  test('a lot with two fronts has a front yard on each', () => {
    const site = createSiteWithRoles({ 2: 'front' });
    expect([10, 40, 60].map((y) => getZonesAt(site, 5, y))).toEqual([
      ['front'],
      ['side_rear'],
      ['front'],
    ]);
  });

  test('without a house the depth of a street-side yard is unknown', () => {
    const site = { ...CORNER_SITE, structures: [], frontYardDepthFt: 25 };
    expect(getZonesAt(site, 5, 80)).toEqual(['street_side', 'side_rear']);
  });

  test('a detached part of the lot may be in any zone', () => {
    const lot = { ...createLot(), otherParts: [createRectangle(0, 140, 60, 180)] };
    expect(getZonesAt(createSite({ lot }), 30, 160)).toHaveLength(3);
  });
});
