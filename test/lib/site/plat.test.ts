import * as fc from 'fast-check';

import { getPathLength } from '@/lib/geometry/path';
import { getSignedArea, listRingEdges } from '@/lib/geometry/polygon';
import { getSegmentLength } from '@/lib/geometry/segment';
import { getRing } from '@/lib/site/outline';
import { formatBearing, parseCall } from '@/lib/site/plat/parseCall';
import { solvePlat } from '@/lib/site/plat/solvePlat';
import { createPlat, PIE_CALLS } from '@/test/fixtures/plats';

const solveCalls = (texts, variantIndex = 0) => solvePlat({ ...createPlat(texts), variantIndex });
const getArea = ({ sides }) => Math.abs(getSignedArea(getRing(sides)));

describe('a straight call', () => {
  test.each([
    [`N 42°15'30" E 118.40`, 42.25833, 118.4],
    [`N42°15′30″E 118.40'`, 42.25833, 118.4],
    [`N 42º 15’ 30” E, 118.40 ft`, 42.25833, 118.4],
    [`n 42 15 30 e 118.4`, 42.25833, 118.4],
    [`N. 42-15-30 E. - 118.40' (M)`, 42.25833, 118.4],
    [`N42d15m30sE118.40`, 42.25833, 118.4],
    [`N42.15.30E 118.40`, 42.25833, 118.4],
    [`N421530E 118.40`, 42.25833, 118.4],
    [`118.40' N 42°15'30'' E`, 42.25833, 118.4],
    [`L3 N 42*15'30" E 118.40`, 42.25833, 118.4],
    [
      'thence North 42 degrees 15 minutes 30 seconds East, a distance of 1,118.40 feet;',
      42.25833,
      1118.4,
    ],
    ['S42-15W 80', 222.25, 80],
    [`S 05°00'00" E 60' 6"`, 175, 60.5],
    ['N 42.5° W 80', 317.5, 80],
    ['due west 60 ft', 270, 60],
    ['N 120', 0, 120],
  ])('%s is read', (text, azimuthDeg, lengthFt) => {
    expect(parseCall(text)).toEqual({
      azimuthDeg: expect.closeTo(azimuthDeg, 4),
      lengthFt,
      radiusFt: null,
    });
  });
});

describe('a curve', () => {
  test.each([
    [`R=50.00' L=52.36'`, null],
    ['r 50 l 52.36', null],
    ['R50 A52.36', null],
    [`Δ=60°00'00" R=50'`, null],
    [`Δ = 60° - 00' - 00" R = 50' T = 28.87 L = 52.36'`, null],
    [`R=50 CH=50.00`, null],
    [`C4 R=50.00' L=52.36' CB=N 10°00'00" E CH=50.00'`, 10],
    [`L=52.36' R=50.00' CH=S10°E 50.00'`, 170],
    ['a curve having a radius of 50 feet, an arc distance of 52.36 feet', null],
  ])('%s is read', (text, azimuthDeg) => {
    expect(parseCall(text)).toEqual({ azimuthDeg, lengthFt: expect.closeTo(52.36), radiusFt: 50 });
  });
});

test.each([
  ['N 95 E 100', 'up to 90°'],
  ['N 42 75 E 100', 'up to 59'],
  ['N 42 15 E', 'Add the distance'],
  ['N 42 15 100', 'Start with the bearing'],
  ['118.40', 'Start with the bearing'],
  ['N 42 E 118.40 (M) 118.00 (P)', 'one distance'],
  ['N 42 E 36.1 m', 'in feet'],
  ['N 42 E 6000', '5,000 ft'],
  ['R=50', 'curve’s length'],
  ['R=5 L=48', 'full circle'],
  ['R=50 L=48 CH=30', 'one curve'],
])('%s is refused with its cause', (text, cause) => {
  expect(parseCall(text)).toEqual({ message: expect.stringContaining(cause) });
});

describe('a plat', () => {
  test('closes a pie-shaped lot whose curve has no bearing and whose sides are printed alike', () => {
    const solution = solveCalls(PIE_CALLS);
    expect(solution.closureErrorFt).toBeLessThan(0.02);
    expect(solution.sides.map(({ path }) => getPathLength(path))).toEqual(
      [52.36, 110, 165.23, 120].map((lengthFt) => expect.closeTo(lengthFt, 1)),
    );
    // A 160 by 170 ft triangle at 60 degrees, less the cul-de-sac's sector.
    expect(getArea(solution)).toBeCloseTo(11777.9 - 1309, -1);
  });

  test('offers the lot on the other side of the street', () => {
    const getFrontY = (variantIndex) => {
      const { sides } = solveCalls(PIE_CALLS, variantIndex);
      return Math.sign(sides[0].path[0].y - sides[2].path[0].y);
    };
    expect(getFrontY(1)).toBe(-getFrontY(0));
  });

  test.each([
    [PIE_CALLS, false],
    [['W 60', 'N 120', 'E 60', 'S 120'], true],
  ])('%j closes as typed: %p', (texts, isClosedAsTyped) => {
    expect(solveCalls(texts)).toMatchObject({
      isClosedAsTyped,
      streetDirections: ['South', 'North'],
    });
  });

  test('takes a deed that runs counterclockwise as written', () => {
    const { sides } = solveCalls(['E 60', 'N 120', 'W 60', 'S 120']);
    expect(sides[2].path[0]).toEqual({ x: expect.closeTo(60), y: expect.closeTo(120) });
  });

  test('closes a corner lot with two curves that have no bearings', () => {
    const plat = createPlat(['W 60', 'R=20 L=31.42', 'N 80', 'R=20 L=31.42', 'E 60', 'S 120']);
    const solution = solvePlat({ ...plat, rows: plat.rows.map((row) => ({ ...row, bow: 'out' })) });
    expect(getArea(solution)).toBeCloseTo(80 * 120 - 800 + 200 * Math.PI, -1);
  });

  test('closes any convex lot, whichever way each bearing is printed', () => {
    const cornerArbitrary = fc.record({
      jitter: fc.double({ min: 0, max: 0.6, noNaN: true }),
      isReversed: fc.boolean(),
    });
    fc.assert(
      fc.property(fc.array(cornerArbitrary, { minLength: 3, maxLength: 6 }), (corners) => {
        const ring = corners.map(({ jitter }, index) => {
          const angleRad = (2 * Math.PI * (index + jitter)) / corners.length;
          return { x: 130 * Math.sin(angleRad), y: 80 * Math.cos(angleRad) };
        });
        const texts = listRingEdges(ring).map((edge, index) => {
          const { start, end } = edge;
          const azimuthDeg = (Math.atan2(end.x - start.x, end.y - start.y) * 180) / Math.PI;
          const bearing = formatBearing(azimuthDeg + (corners[index].isReversed ? 180 : 0));
          return `${bearing} ${getSegmentLength(edge).toFixed(2)}`;
        });
        expect(getArea(solveCalls(texts)) / -getSignedArea(ring)).toBeCloseTo(1, 2);
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  test.each([
    [['N 80 E 70', 'S 5 E 110', 'S 70 W 60', 'N 10 38 W 150'], 'the length of side 4', [3]],
    [['N 80 E 70', 'S 5 E 110', 'S 50 W 60', 'N 10 38 W 120'], 'the bearing of side 3', [2]],
    [['E 60', 'N 120', 'W 66', 'S 120'], 'the length of side 1 and the length of side 3', [0, 2]],
    [['E 60', 'N 120', 'W 60'], 'Side 3 doesn’t end where side 1 starts', [2]],
    [['R=50 L=42', ...PIE_CALLS.slice(1)], 'The curve on side 1', [0]],
    [['E 60', '', 'N 120 20', 'W 60'], 'Side 3: Start with the bearing', [2]],
    [['E 100', 'N 45 W 141.42', 'E 100', 'S 45 W 141.42'], 'side 2 meets side 4', [1, 3]],
  ])('%j is refused with the side that causes it', (texts, cause, rowIndexes) => {
    expect(solveCalls(texts).problem).toEqual({
      message: expect.stringContaining(cause),
      rowIndexes,
    });
  });

  test('draws the sides typed so far', () => {
    expect(solveCalls(['E 60', '', 'N 120']).paths.map(({ rowIndex }) => rowIndex)).toEqual([0, 2]);
  });

  test('asks which way a curve bows', () => {
    const rows = PIE_CALLS.map((text) => ({ text, bow: null }));
    expect(solvePlat({ rows, variantIndex: 0 }).problem.message).toContain('which way it bows');
  });
});
