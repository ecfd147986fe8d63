import { getSegmentFrame, toFrame } from '@/lib/geometry/frame';
import { TOLERANCE_FT } from '@/lib/geometry/point';
import { getPointAtOffset, getSegmentLength, type Segment } from '@/lib/geometry/segment';

/** Offsets along a segment, from its start. */
export type Interval = { startFt: number; endFt: number };

/** Two parallel fences that are closer than this stand on one line. */
export const SAME_LINE_DISTANCE_FT = 0.5;
/** The sine of 10 degrees. */
const MAX_PARALLEL_SINE = 0.174;

/** Within 10 degrees, in either direction. It runs for every nearby pair, so it uses scalars. */
export function areParallel(a: Segment, b: Segment): boolean {
  const ax = a.end.x - a.start.x;
  const ay = a.end.y - a.start.y;
  const bx = b.end.x - b.start.x;
  const by = b.end.y - b.start.y;
  const crossProduct = ax * by - ay * bx;
  return crossProduct ** 2 < MAX_PARALLEL_SINE ** 2 * (ax * ax + ay * ay) * (bx * bx + by * by);
}

function isLeftOf(a: Segment, b: Segment, gapFt: number): boolean {
  const minX = (b.start.x < b.end.x ? b.start.x : b.end.x) - gapFt;
  return a.start.x < minX && a.end.x < minX;
}

/** The part of `segment` that `other` runs beside, all of it within `maxDistanceFt`; or null. */
export function findOverlap(
  segment: Segment,
  other: Segment,
  maxDistanceFt: number,
): Interval | null {
  if (
    isLeftOf(segment, other, maxDistanceFt) ||
    isLeftOf(other, segment, maxDistanceFt) ||
    !areParallel(segment, other)
  )
    return null;
  const frame = getSegmentFrame(segment);
  const a = toFrame(frame, other.start);
  const b = toFrame(frame, other.end);
  const startFt = Math.max(0, Math.min(a.x, b.x));
  const endFt = Math.min(getSegmentLength(segment), Math.max(a.x, b.x));
  if (endFt - startFt <= TOLERANCE_FT) return null;
  const isNear = (x: number): boolean =>
    Math.abs(a.y + ((b.y - a.y) * (x - a.x)) / (b.x - a.x)) < maxDistanceFt;
  return isNear(startFt) && isNear(endFt) ? { startFt, endFt } : null;
}

export function getSegmentPart(segment: Segment, { startFt, endFt }: Interval): Segment {
  return { start: getPointAtOffset(segment, startFt), end: getPointAtOffset(segment, endFt) };
}

/** The parts of `segment` along which none of `fences` runs within `getMaxDistance` of it. */
export function listUnfencedParts<Fence extends Segment>(
  segment: Segment,
  fences: readonly Fence[],
  getMaxDistance: (fence: Fence) => number,
): Segment[] {
  const lengthFt = getSegmentLength(segment);
  const overlaps = fences
    .flatMap((fence) => findOverlap(segment, fence, getMaxDistance(fence)) ?? [])
    .sort((a, b) => a.startFt - b.startFt);
  const parts: Segment[] = [];
  let cursorFt = 0;
  for (const { startFt, endFt } of [...overlaps, { startFt: lengthFt, endFt: lengthFt }]) {
    if (startFt > cursorFt + TOLERANCE_FT) {
      parts.push(getSegmentPart(segment, { startFt: cursorFt, endFt: startFt }));
    }
    cursorFt = Math.max(cursorFt, endFt);
  }
  return parts;
}
