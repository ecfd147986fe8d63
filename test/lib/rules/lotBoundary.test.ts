import * as fc from 'fast-check';

import { getDistanceBetweenSegments } from '@/lib/geometry/proximity';
import { listBoundaries, measureBoundaryDistance, measureClearance } from '@/lib/rules/lotBoundary';
import { createLot } from '@/test/fixtures/plans';

const points = fc.record({
  x: fc.integer({ min: -20, max: 80 }),
  y: fc.integer({ min: -20, max: 140 }),
});
const segments = fc.record({ start: points, end: points });
const upperBounds = fc.oneof(fc.integer({ min: 0, max: 120 }), fc.constant(Infinity));

test('a boundary distance does not depend on the upper bounds of earlier calls', () => {
  const lot = createLot();
  fc.assert(
    fc.property(segments, fc.array(upperBounds, { minLength: 3 }), (segment, upperBoundsFt) => {
      listBoundaries(lot).forEach(({ edges }, boundaryIndex) => {
        const distancesFt = edges.map((edge) => getDistanceBetweenSegments(segment, edge));
        for (const upperBoundFt of upperBoundsFt) {
          const actualFt = measureBoundaryDistance(
            measureClearance(segment, lot),
            boundaryIndex,
            upperBoundFt,
          );
          expect(actualFt).toBeCloseTo(Math.min(upperBoundFt, ...distancesFt), 9);
        }
      });
    }),
    { seed: 1 },
  );
});
