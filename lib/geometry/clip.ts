import { expandBounds, getBounds } from './bounds';
import { isSamePoint, type Point, type Space, TOLERANCE_FT } from './point';
import { isPointInRing, listPathEdges, listRingSections } from './polygon';
import { getPointAtFraction, intersectSegments, type Segment } from './segment';

/** The points at which `segment` crosses or touches `ring`, in order from its start. */
function listRingCrossings<S extends Space = 'plane'>(
  segment: Segment<S>,
  ring: readonly Point<S>[],
): Point<S>[] {
  const { minX, minY, maxX, maxY } = expandBounds(
    getBounds([segment.start, segment.end]),
    TOLERANCE_FT,
  );
  const fractions: number[] = [];
  for (const { startIndex, endIndex } of listRingSections(ring, minY, maxY)) {
    let start = ring[(startIndex || ring.length) - 1];
    for (let index = startIndex; index < endIndex; index++) {
      const end = ring[index];
      const isOutOfRange =
        (start.x < minX && end.x < minX) ||
        (start.x > maxX && end.x > maxX) ||
        (start.y < minY && end.y < minY) ||
        (start.y > maxY && end.y > maxY);
      const crossing = !isOutOfRange && intersectSegments(segment, { start, end });
      if (crossing) fractions.push(crossing.fractionA);
      start = end;
    }
  }
  return fractions.sort((a, b) => a - b).map((fraction) => getPointAtFraction(segment, fraction));
}

/** Cuts `segment` where it crosses `ring`. A part along the boundary may be in either list. */
export function splitSegmentByRing<S extends Space = 'plane'>(
  segment: Segment<S>,
  ring: readonly Point<S>[],
): { inside: Segment<S>[]; outside: Segment<S>[] } {
  const crossings = listRingCrossings(segment, ring);
  const inside: Segment<S>[] = [];
  const outside: Segment<S>[] = [];
  for (const part of listPathEdges([segment.start, ...crossings, segment.end])) {
    if (isSamePoint(part.start, part.end)) continue;
    (isPointInRing(ring, getPointAtFraction(part, 0.5)) ? inside : outside).push(part);
  }
  return { inside, outside };
}
