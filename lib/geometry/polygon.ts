import { sumNumbers } from '@/lib/utils/numbers';

import { getCrossProduct, type Point } from './point';
import type { Segment } from './segment';

/** The edges of an open polyline. */
export function listPathEdges(path: readonly Point[]): Segment[] {
  return path.slice(1).map((end, index) => ({ start: path[index], end }));
}

/** The edges of a ring, whose first point is not repeated at its end. */
export function listRingEdges(ring: readonly Point[]): Segment[] {
  return ring.map((start, index) => ({ start, end: ring[(index + 1) % ring.length] }));
}

/** Positive for a counterclockwise ring. */
export function getSignedArea(ring: readonly Point[]): number {
  return sumNumbers(listRingEdges(ring).map(({ start, end }) => getCrossProduct(start, end))) / 2;
}

/** Even-odd test. The result for a point on the boundary is unspecified. */
export function isPointInRing(ring: readonly Point[], point: Point): boolean {
  let isInside = false;
  let start = ring[ring.length - 1];
  for (const end of ring) {
    if (start.y > point.y !== end.y > point.y) {
      const crossingX = start.x + ((point.y - start.y) * (end.x - start.x)) / (end.y - start.y);
      if (point.x < crossingX) isInside = !isInside;
    }
    start = end;
  }
  return isInside;
}
