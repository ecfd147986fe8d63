import type { Point } from '@/lib/geometry/point';

import type { Lot, LotLine } from './schema';

/** The vertices of one side in ring order, so the lot lies on the left of the path. */
export function getLotLinePath({ ring }: Pick<Lot, 'ring'>, lotLine: LotLine): Point[] {
  // A side that ends at its own start index is the whole ring.
  const edgeCount =
    (lotLine.endIndex - lotLine.startIndex + ring.length) % ring.length || ring.length;
  return Array.from(
    { length: edgeCount + 1 },
    (_, offset) => ring[(lotLine.startIndex + offset) % ring.length],
  );
}
