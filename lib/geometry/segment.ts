import { getDistance, type Point, type Space, translatePoint } from './point';

export type Segment<S extends Space = 'plane'> = { start: Point<S>; end: Point<S> };

export function getSegmentLength<S extends Space = 'plane'>({ start, end }: Segment<S>): number {
  return getDistance(start, end);
}

/** The unit vector from start to end; (1, 0) for a zero-length segment. */
export function getDirection<S extends Space = 'plane'>({ start, end }: Segment<S>): Point<S> {
  const length = getDistance(start, end);
  if (length === 0) return { x: 1, y: 0 };
  return { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
}

/** The unit normal on the left of the segment. It points into a counterclockwise ring. */
export function getLeftNormal<S extends Space = 'plane'>(segment: Segment<S>): Point<S> {
  const direction = getDirection(segment);
  return { x: -direction.y, y: direction.x };
}

export function getPointAtFraction<S extends Space = 'plane'>(
  { start, end }: Segment<S>,
  fraction: number,
): Point<S> {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function getPointAtOffset<S extends Space = 'plane'>(
  segment: Segment<S>,
  offsetFt: number,
): Point<S> {
  return translatePoint(segment.start, getDirection(segment), offsetFt);
}

/** The fraction, from 0 to 1, at which `segment` is closest to `point`. */
export function getClosestFraction<S extends Space = 'plane'>(
  { start, end }: Segment<S>,
  point: Point<S>,
): number {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const squaredLength = dx * dx + dy * dy;
  const projection = (point.x - start.x) * dx + (point.y - start.y) * dy;
  if (projection <= 0) return 0;
  return projection >= squaredLength ? 1 : projection / squaredLength;
}

export function getClosestPoint<S extends Space = 'plane'>(
  segment: Segment<S>,
  point: Point<S>,
): Point<S> {
  return getPointAtFraction(segment, getClosestFraction(segment, point));
}

// This and the intersection functions run thousands of times in a drag frame, so they use scalars.
export function getDistanceToSegment<S extends Space = 'plane'>(
  { start, end }: Segment<S>,
  { x, y }: Point<S>,
): number {
  const { x: startX, y: startY } = start;
  const vectorX = end.x - startX;
  const vectorY = end.y - startY;
  const projection = (x - startX) * vectorX + (y - startY) * vectorY;
  // `getClosestFraction`, inlined because the call costs as much as the arithmetic.
  let fraction = 0;
  if (projection > 0) {
    const squaredLength = vectorX * vectorX + vectorY * vectorY;
    fraction = projection >= squaredLength ? 1 : projection / squaredLength;
  }
  const dx = startX + vectorX * fraction - x;
  const dy = startY + vectorY * fraction - y;
  return Math.sqrt(dx * dx + dy * dy);
}

const PARALLEL_TOLERANCE = 1e-9;
const FRACTION_TOLERANCE = 1e-9;

/** Where the infinite lines through `a` and `b` meet, as a fraction of each; null if parallel. */
export function intersectLines<S extends Space = 'plane'>(
  a: Segment<S>,
  b: Segment<S>,
): { fractionA: number; fractionB: number } | null {
  const ax = a.end.x - a.start.x;
  const ay = a.end.y - a.start.y;
  const bx = b.end.x - b.start.x;
  const by = b.end.y - b.start.y;
  const determinant = ax * by - ay * bx;
  if (Math.abs(determinant) < PARALLEL_TOLERANCE) return null;
  const dx = b.start.x - a.start.x;
  const dy = b.start.y - a.start.y;
  return {
    fractionA: (dx * by - dy * bx) / determinant,
    fractionB: (dx * ay - dy * ax) / determinant,
  };
}

/** Where `a` and `b` cross or touch, as a fraction of each; null if they are apart or parallel. */
export function intersectSegments<S extends Space = 'plane'>(
  a: Segment<S>,
  b: Segment<S>,
): ReturnType<typeof intersectLines> {
  const crossing = intersectLines(a, b);
  if (!crossing) return null;
  const { fractionA, fractionB } = crossing;
  const isWithinBoth =
    Math.min(fractionA, fractionB) >= -FRACTION_TOLERANCE &&
    Math.max(fractionA, fractionB) <= 1 + FRACTION_TOLERANCE;
  return isWithinBoth ? crossing : null;
}
