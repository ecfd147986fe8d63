import { getBounds, getBoundsCenter } from '@/lib/geometry/bounds';
import { getClosestPathPoint } from '@/lib/geometry/path';
import { addPoints, type Point, subtractPoints, TOLERANCE_FT } from '@/lib/geometry/point';
import { getInteriorPoint, isPointInRing, listRingEdges } from '@/lib/geometry/polygon';
import { getDistanceToSegment } from '@/lib/geometry/segment';
import type { Lot } from '@/lib/model/site';
import { formatLength } from '@/lib/text/format';
import { findMinimum } from '@/lib/utils/findMinimum';

import { isPointInLot, listLotEdges } from './lotLines';
import { getLotSide, getSideName, type LotSide } from './sideNames';

export type SideDistance = { side: LotSide; distanceFt: number };

/**
 * The least distance from `ring` to one side of the lot, negative where it is over that side.
 * Null when the lot has no such side. A ring of one point is a tree or a note.
 */
export function measureToSide(lot: Lot, ring: readonly Point[], side: LotSide): number | null {
  const edges = listLotEdges(lot).filter(
    ({ lotLineIndex }) => getLotSide(lot, lotLineIndex) === side,
  );
  if (edges.length === 0) return null;
  let leastFt = Infinity;
  for (const point of ring) {
    const closest = getClosestPathPoint(edges, point);
    if (!closest) continue;
    const { start, end } = closest.edge;
    const isOnRight =
      (end.x - start.x) * (point.y - start.y) < (end.y - start.y) * (point.x - start.x);
    const isOver = isOnRight && !isPointInLot(lot, point);
    leastFt = Math.min(leastFt, isOver ? -closest.distanceFt : closest.distanceFt);
  }
  // A side that bows into the lot can be nearest to the middle of a wall.
  const walls = listRingEdges(ring);
  for (const { start } of edges.slice(1)) {
    const distanceFt = Math.min(...walls.map((wall) => getDistanceToSegment(wall, start)));
    leastFt = Math.min(leastFt, isPointInRing(ring, start) ? -distanceFt : distanceFt);
  }
  return leastFt;
}

export const OPPOSITE_SIDES: LotSide[][] = [
  ['Front', 'Rear'],
  ['Left', 'Right'],
];

/** The distance from `ring` to the nearer side of each pair of `OPPOSITE_SIDES` that the lot has. */
export function listNearestSides(lot: Lot, ring: readonly Point[]): SideDistance[] {
  return OPPOSITE_SIDES.flatMap((sides) => {
    const distances = sides.flatMap((side) => {
      const distanceFt = measureToSide(lot, ring, side);
      return distanceFt === null ? [] : [{ side, distanceFt }];
    });
    return findMinimum(distances, ({ distanceFt }) => distanceFt) ?? [];
  });
}

/** "Front 25.0 ft · Left 16.0 ft". */
export function describeSideDistances(lot: Lot, ring: readonly Point[]): string {
  return listNearestSides(lot, ring)
    .map(({ side, distanceFt }) => `${getSideName(lot, side)} ${formatLength(distanceFt)}`)
    .join(' · ');
}

const NEWTON = { iterationCount: 40, stepFt: 0.01, toleranceFt: 0.001, minDeterminant: 0.01 };

/** The translation that gives `ring` both distances, by Newton's method; null if it finds none. */
function solveTranslation(
  lot: Lot,
  ring: readonly Point[],
  targets: [SideDistance, SideDistance],
  initialOffset: Point,
): Point | null {
  const getResiduals = (offset: Point): number[] => {
    const movedRing = ring.map((point) => addPoints(point, offset));
    return targets.map(
      ({ side, distanceFt }) => (measureToSide(lot, movedRing, side) ?? NaN) - distanceFt,
    );
  };
  const { iterationCount, stepFt, toleranceFt, minDeterminant } = NEWTON;
  let offset = initialOffset;
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    const residuals = getResiduals(offset);
    const [a, b] = residuals;
    if (Math.hypot(a, b) < toleranceFt) return offset;
    const getSlopes = (step: Point): number[] =>
      getResiduals(addPoints(offset, step)).map(
        (value, index) => (value - residuals[index]) / stepFt,
      );
    const [ax, bx] = getSlopes({ x: stepFt, y: 0 });
    const [ay, by] = getSlopes({ x: 0, y: stepFt });
    const determinant = ax * by - ay * bx;
    if (!(Math.abs(determinant) > minDeterminant)) return null;
    offset = addPoints(offset, {
      x: (ay * b - by * a) / determinant,
      y: (bx * a - ax * b) / determinant,
    });
  }
  return null;
}

/** The translation that puts `ring` at both distances and on the lot; null if there is none. */
export function findPlacement(
  lot: Lot,
  ring: readonly Point[],
  targets: [SideDistance, SideDistance],
): Point | null {
  const center = getBoundsCenter(getBounds(ring));
  // A ring that starts over a lot corner gives no usable slopes, so the lot's middle is tried too.
  const initialOffsets = [{ x: 0, y: 0 }, subtractPoints(getInteriorPoint(lot.ring), center)];
  const isOnLot = (point: Point): boolean =>
    isPointInLot(lot, point) ||
    getClosestPathPoint(listLotEdges(lot), point, TOLERANCE_FT) !== null;
  for (const initialOffset of initialOffsets) {
    const offset = solveTranslation(lot, ring, targets, initialOffset);
    if (offset && isOnLot(addPoints(center, offset))) return offset;
  }
  return null;
}
