import { isSamePoint, type Point } from './point';
import { isPointInRing, listPathEdges, listRingEdges } from './polygon';
import { getPointAtFraction, intersectSegments, type Segment } from './segment';

/** Cuts `segment` where it crosses `ring`. A part along the boundary may be in either list. */
export function splitSegmentByRing(
  segment: Segment,
  ring: readonly Point[],
): { inside: Segment[]; outside: Segment[] } {
  const crossings = listRingEdges(ring)
    .flatMap((edge) => intersectSegments(segment, edge)?.fractionA ?? [])
    .sort((a, b) => a - b)
    .map((fraction) => getPointAtFraction(segment, fraction));
  const inside: Segment[] = [];
  const outside: Segment[] = [];
  for (const part of listPathEdges([segment.start, ...crossings, segment.end])) {
    if (isSamePoint(part.start, part.end)) continue;
    (isPointInRing(ring, getPointAtFraction(part, 0.5)) ? inside : outside).push(part);
  }
  return { inside, outside };
}
