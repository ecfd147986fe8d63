import * as fc from 'fast-check';

import { buildEdgeTree, getDistanceToEdges, listNearbyEdges } from '@/lib/geometry/edgeTree';
import { listPathEdges } from '@/lib/geometry/polygon';
import { getDistanceBetweenSegments, splitByProximity } from '@/lib/geometry/proximity';
import { getDistanceToSegment, getPointAtFraction, getSegmentLength } from '@/lib/geometry/segment';
import { sumNumbers } from '@/lib/utils/numbers';

const DISTANCE_FT = 7.3;
const point = fc.record({
  x: fc.integer({ min: 0, max: 100 }),
  y: fc.integer({ min: 0, max: 100 }),
});

function assertForSegmentsAndEdges(assertProperty) {
  const edges = fc.array(point, { minLength: 2, maxLength: 12 }).map(listPathEdges);
  fc.assert(fc.property(fc.record({ start: point, end: point }), edges, assertProperty), {
    seed: 1,
  });
}

test('the edge tree gives the same distance as a scan of every edge', () => {
  assertForSegmentsAndEdges((segment, edges) => {
    const expected = Math.min(...edges.map((edge) => getDistanceBetweenSegments(segment, edge)));
    expect(getDistanceToEdges(buildEdgeTree(edges), segment)).toBeCloseTo(expected, 9);
  });
});

test('the edge tree lists every edge within the distance', () => {
  assertForSegmentsAndEdges((segment, edges) => {
    const expected = edges.filter(
      (edge) => getDistanceBetweenSegments(segment, edge) < DISTANCE_FT,
    );
    expect(listNearbyEdges(buildEdgeTree(edges), segment, DISTANCE_FT)).toEqual(
      expect.arrayContaining(expected),
    );
  });
});

test('splitByProximity partitions a segment by its distance to the edges', () => {
  assertForSegmentsAndEdges((segment, edges) => {
    const { near, far } = splitByProximity(segment, edges, DISTANCE_FT);
    const isNear = (part) =>
      edges.some(
        (edge) => getDistanceToSegment(edge, getPointAtFraction(part, 0.5)) <= DISTANCE_FT,
      );
    expect([...near, ...far].filter(isNear)).toEqual(near);
    expect(sumNumbers([...near, ...far].map(getSegmentLength))).toBeCloseTo(
      getSegmentLength(segment),
    );
  });
});
