import { getSegmentFrame, toFrame } from './frame';
import { getDistance, type Point, translatePoint } from './point';
import { getDistanceToSegment, intersectSegments, type Segment } from './segment';

/** Offsets in feet along a line. The interval is empty when `start` exceeds `end`. */
type Interval = { start: number; end: number };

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

/** Intersects the x axis with the points within `radius` of the edge from `a` to `b`. */
function intersectCapsule(a: Point, b: Point, radius: number): Interval {
  let start = Infinity;
  let end = -Infinity;
  if ((a.y > radius && b.y > radius) || (a.y < -radius && b.y < -radius)) return { start, end };
  const addCrossing = (x: number): void => {
    if (x < start) start = x;
    if (x > end) end = x;
  };
  const addCap = ({ x, y }: Point): void => {
    const squaredHalfChord = radius * radius - y * y;
    if (squaredHalfChord < 0) return;
    const halfChord = Math.sqrt(squaredHalfChord);
    addCrossing(x - halfChord);
    addCrossing(x + halfChord);
  };
  addCap(a);
  addCap(b);
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  if (dy === 0) return { start, end };
  const addSide = (scale: number): void => {
    const fraction = -(a.y + dx * scale) / dy;
    if (fraction >= 0 && fraction <= 1) addCrossing(a.x - dy * scale + dx * fraction);
  };
  const normalScale = radius / getDistance(a, b);
  addSide(normalScale);
  addSide(-normalScale);
  return { start, end };
}

/** Splits `segment` into its parts within `distanceFt` of any of `edges`, and the remainder. */
export function splitByProximity(
  segment: Segment,
  edges: readonly Segment[],
  distanceFt: number,
): { near: Segment[]; far: Segment[] } {
  if (edges.length === 0) return { near: [], far: [{ start: segment.start, end: segment.end }] };
  const frame = getSegmentFrame(segment);
  const lengthFt = getDistance(segment.start, segment.end);
  const intervals = edges
    .map((edge) =>
      intersectCapsule(toFrame(frame, edge.start), toFrame(frame, edge.end), distanceFt),
    )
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
    start: translatePoint(frame.origin, frame.xAxis, start),
    end: translatePoint(frame.origin, frame.xAxis, end),
  });
  return { near: near.map(getPart), far: far.map(getPart) };
}
