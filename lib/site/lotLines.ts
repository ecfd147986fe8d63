import { type Frame, getSegmentFrame } from '@/lib/geometry/frame';
import { offsetPath } from '@/lib/geometry/offset';
import { simplifyPath } from '@/lib/geometry/path';
import { getDistance, type Point } from '@/lib/geometry/point';
import { isPointInRing, listPathEdges } from '@/lib/geometry/polygon';
import {
  getPointAtFraction,
  getPointAtOffset,
  getSegmentLength,
  intersectSegments,
  type Segment,
} from '@/lib/geometry/segment';
import type { Lot, LotLine } from '@/lib/model/site';
import { findMinimum } from '@/lib/utils/findMinimum';
import { memoizeByReference } from '@/lib/utils/memoize';

/** The vertices of one side in ring order, so the lot lies on the left of the path. */
export function getLotLinePath({ ring }: Pick<Lot, 'ring'>, lotLine: LotLine): Point[] {
  // A side that ends at its own start index is the whole ring.
  const edgeCount =
    (lotLine.endIndex - lotLine.startIndex + ring.length) % ring.length || ring.length;
  const endIndex = lotLine.startIndex + edgeCount + 1;
  const wrappedVertices = ring.slice(0, Math.max(0, endIndex - ring.length));
  return ring.slice(lotLine.startIndex, endIndex).concat(wrappedVertices);
}

export type LotEdge = Segment & { lotLineIndex: number };

export const listLotEdges = memoizeByReference((lot: Lot): LotEdge[] =>
  lot.lotLines.flatMap((lotLine, lotLineIndex) =>
    listPathEdges(getLotLinePath(lot, lotLine)).map((edge) => ({ ...edge, lotLineIndex })),
  ),
);

/** x runs along the chord of the longest front lot line and y into the lot. Null with no front. */
export function getFrontFrame({ ring, lotLines }: Lot): Frame | null {
  const chords = lotLines
    .filter(({ role }) => role === 'front')
    .map(({ startIndex, endIndex }) => ({ start: ring[startIndex], end: ring[endIndex] }));
  const longestChord = findMinimum(chords, (chord) => -getSegmentLength(chord));
  return longestChord ? getSegmentFrame(longestChord) : null;
}

/** Slides `start` along the line toward `end` to the nearest crossing of `path` within `rangeFt`. */
function slideToPath(edge: Segment, path: Point[], rangeFt: number): Point {
  const range = { start: getPointAtOffset(edge, -rangeFt), end: getPointAtOffset(edge, rangeFt) };
  const crossings = listPathEdges(path)
    .flatMap((pathEdge) => intersectSegments(range, pathEdge)?.fractionA ?? [])
    .map((fraction) => getPointAtFraction(range, fraction));
  return findMinimum(crossings, (point) => getDistance(point, edge.start)) ?? edge.start;
}

const STRIP_TOLERANCE_FT = 0.25;

/** The area within `widthFt` of one side. `innerPath` is its edge inside the lot. */
export function getLotLineStrip(
  lot: Lot,
  lotLineIndex: number,
  widthFt: number,
): { ring: Point[]; innerPath: Point[] } {
  const { lotLines } = lot;
  const [previousPath, outerPath, nextPath] = [-1, 0, 1].map((step) =>
    getLotLinePath(lot, lotLines[(lotLineIndex + step + lotLines.length) % lotLines.length]),
  );
  const path = offsetPath(simplifyPath(outerPath, STRIP_TOLERANCE_FT), widthFt);
  const lastIndex = path.length - 1;
  const innerPath = [
    slideToPath({ start: path[0], end: path[1] }, previousPath, 2 * widthFt),
    ...path.slice(1, -1),
    slideToPath({ start: path[lastIndex], end: path[lastIndex - 1] }, nextPath, 2 * widthFt),
  ];
  return { ring: [...outerPath, ...[...innerPath].reverse()], innerPath };
}

export function isPointInLot({ ring, otherParts, holes }: Lot, point: Point): boolean {
  const containsPoint = (part: Point[]): boolean => isPointInRing(part, point);
  return (containsPoint(ring) || otherParts.some(containsPoint)) && !holes.some(containsPoint);
}
