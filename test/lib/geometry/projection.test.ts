import * as fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';

import { getDistance } from '@/lib/geometry/point';
import { projectToLatLon, projectToPlane } from '@/lib/geometry/projection';

const METERS_PER_FOOT = 0.3048;
const PARAMETERS = { seed: 1984, numRuns: 1000 };

/** From Hawaii to northern Alaska. */
const origins = fc.record({
  lat: fc.integer({ min: 1900, max: 7100 }).map((hundredths) => hundredths / 100),
  lon: fc.integer({ min: -16000, max: -6700 }).map((hundredths) => hundredths / 100),
  headingDeg: fc.nat(359),
});
const displacements = fc.record({
  bearingDeg: fc.nat(359),
  distanceFt: fc.oneof(fc.nat(500), fc.constant(500)),
});

function getDestination({ lat, lon }, { bearingDeg, distanceFt }) {
  const { lat2, lon2 } = Geodesic.WGS84.Direct(lat, lon, bearingDeg, distanceFt * METERS_PER_FOOT);
  return [lat2, lon2] as const;
}

test('lengths within 500 ft of the origin agree with the WGS84 geodesic to 0.05 ft', () => {
  fc.assert(
    fc.property(origins, displacements, displacements, (origin, first, second) => {
      const [start, end] = [getDestination(origin, first), getDestination(origin, second)];
      const geodesicFt = Geodesic.WGS84.Inverse(...start, ...end).s12 / METERS_PER_FOOT;
      const planeFt = getDistance(projectToPlane(origin, start), projectToPlane(origin, end));
      return Math.abs(planeFt - geodesicFt) <= 0.05;
    }),
    PARAMETERS,
  );
});

test('projectToLatLon inverts projectToPlane', () => {
  fc.assert(
    fc.property(origins, displacements, (origin, displacement) => {
      const position = getDestination(origin, displacement);
      const [lat, lon] = projectToLatLon(origin, projectToPlane(origin, position));
      return Math.hypot(lat - position[0], lon - position[1]) < 1e-10;
    }),
    PARAMETERS,
  );
});

test('the +y axis points along the heading', () => {
  const origin = { lat: 42.38, lon: -82.93, headingDeg: 70 };
  const point = projectToPlane(origin, getDestination(origin, { bearingDeg: 70, distanceFt: 100 }));
  expect(point).toEqual({ x: expect.closeTo(0, 2), y: expect.closeTo(100, 2) });
});
