import { getCrossProduct, getDistance, getDotProduct, type Point, subtractPoints } from './point';
import {
  getDirection,
  getDistanceToSegment,
  getPointAtOffset,
  intersectSegments,
  type Segment,
} from './segment';

/** Offsets in feet along a line. The interval is empty when `start` exceeds `end`. */
type Interval = { start: number; end: number };

const EMPTY_INTERVAL: Interval = { start: Infinity, end: -Infinity };
const UNBOUNDED_INTERVAL: Interval = { start: -Infinity, end: Infinity };

export function getDistanceBetweenSegments(a: Segment, b: Segment): number {
  if (a.start === a.end) return getDistanceToSegment(b, a.start);
  if (intersectSegments(a, b)) return 0;
  return Math.min(
    getDistanceToSegment(a, b.start),
    getDistanceToSegment(a, b.end),
    getDistanceToSegment(b, a.start),
    getDistanceToSegment(b, a.end),
  );
}

/** The offsets at which `intercept + slope * offset` is from `minimum` to `maximum`. */
function solveRange(intercept: number, slope: number, minimum: number, maximum: number): Interval {
  if (slope === 0) {
    return intercept >= minimum && intercept <= maximum ? UNBOUNDED_INTERVAL : EMPTY_INTERVAL;
  }
  const first = (minimum - intercept) / slope;
  const second = (maximum - intercept) / slope;
  return { start: Math.min(first, second), end: Math.max(first, second) };
}

function intersectCircle(origin: Point, direction: Point, center: Point, radius: number): Interval {
  const toCenter = subtractPoints(center, origin);
  const squaredHalfChord = radius ** 2 - getCrossProduct(direction, toCenter) ** 2;
  if (squaredHalfChord < 0) return EMPTY_INTERVAL;
  const middle = getDotProduct(direction, toCenter);
  const halfChord = Math.sqrt(squaredHalfChord);
  return { start: middle - halfChord, end: middle + halfChord };
}

/** Intersects a line with the points within `radius` of `edge`: a rectangle and two circles. */
function intersectCapsule(
  origin: Point,
  direction: Point,
  edge: Segment,
  radius: number,
): Interval {
  const axis = getDirection(edge);
  const offset = subtractPoints(origin, edge.start);
  const length = getDistance(edge.start, edge.end);
  const along = solveRange(getDotProduct(axis, offset), getDotProduct(axis, direction), 0, length);
  const across = solveRange(
    getCrossProduct(axis, offset),
    getCrossProduct(axis, direction),
    -radius,
    radius,
  );
  const overlap = {
    start: Math.max(along.start, across.start),
    end: Math.min(along.end, across.end),
  };
  const rectangle = overlap.start <= overlap.end ? overlap : EMPTY_INTERVAL;
  const startCap = intersectCircle(origin, direction, edge.start, radius);
  const endCap = intersectCircle(origin, direction, edge.end, radius);
  return {
    start: Math.min(rectangle.start, startCap.start, endCap.start),
    end: Math.max(rectangle.end, startCap.end, endCap.end),
  };
}

/** Splits `segment` into its parts within `distanceFt` of any of `edges`, and the remainder. */
export function splitByProximity(
  segment: Segment,
  edges: readonly Segment[],
  distanceFt: number,
): { near: Segment[]; far: Segment[] } {
  if (edges.length === 0) return { near: [], far: [{ start: segment.start, end: segment.end }] };
  const direction = getDirection(segment);
  const lengthFt = getDistance(segment.start, segment.end);
  const intervals = edges
    .map((edge) => intersectCapsule(segment.start, direction, edge, distanceFt))
    .filter(({ start, end }) => start <= lengthFt && end >= 0)
    .sort((a, b) => a.start - b.start);

  const near: Interval[] = [];
  const far: Interval[] = [];
  let cursorFt = 0;
  for (const { start, end } of intervals) {
    if (start > cursorFt) far.push({ start: cursorFt, end: start });
    if (start > cursorFt || near.length === 0) near.push({ start: Math.max(start, 0), end });
    cursorFt = Math.min(Math.max(cursorFt, end), lengthFt);
    near[near.length - 1].end = cursorFt;
  }
  if (cursorFt < lengthFt || near.length === 0) far.push({ start: cursorFt, end: lengthFt });

  const getPart = ({ start, end }: Interval): Segment => ({
    start: getPointAtOffset(segment, start),
    end: getPointAtOffset(segment, end),
  });
  return { near: near.map(getPart), far: far.map(getPart) };
}
