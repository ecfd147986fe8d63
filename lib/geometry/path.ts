import { getDistance, type Point, type Space } from './point';
import { listPathEdges } from './polygon';
import {
  getClosestPoint,
  getDistanceToSegment,
  getLeftNormal,
  getPointAtOffset,
  getSegmentLength,
  type Segment,
} from './segment';

export function sumLengths(segments: readonly Segment[]): number {
  return segments.reduce((sum, segment) => sum + getSegmentLength(segment), 0);
}

export function getPathLength<S extends Space = 'plane'>(path: readonly Point<S>[]): number {
  let length = 0;
  for (let index = 1; index < path.length; index++) {
    length += getDistance(path[index - 1], path[index]);
  }
  return length;
}

/** The point halfway along `path`, which must have at least two points. */
export function getPathMidpoint<S extends Space = 'plane'>(
  path: readonly Point<S>[],
): { point: Point<S>; leftNormal: Point<S> } {
  const edges = listPathEdges(path);
  let remainingFt = getPathLength(path) / 2;
  let index = 0;
  while (index < edges.length - 1 && remainingFt > getSegmentLength(edges[index])) {
    remainingFt -= getSegmentLength(edges[index++]);
  }
  const edge = edges[index];
  return { point: getPointAtOffset(edge, remainingFt), leftNormal: getLeftNormal(edge) };
}

type ClosestPathPoint<Edge> = { edge: Edge; point: Point; distanceFt: number };

/** The closest point on `edges`; null if none is closer than `maxDistanceFt`. */
export function getClosestPathPoint<Edge extends Segment>(
  edges: readonly Edge[],
  point: Point,
  maxDistanceFt = Infinity,
): ClosestPathPoint<Edge> | null {
  const { x, y } = point;
  let closestEdge: Edge | null = null;
  let distanceFt = maxDistanceFt;
  for (const edge of edges) {
    const { start, end } = edge;
    const isOutOfRange =
      (start.x - x > distanceFt && end.x - x > distanceFt) ||
      (x - start.x > distanceFt && x - end.x > distanceFt) ||
      (start.y - y > distanceFt && end.y - y > distanceFt) ||
      (y - start.y > distanceFt && y - end.y > distanceFt);
    if (isOutOfRange) continue;
    const edgeDistanceFt = getDistanceToSegment(edge, point);
    if (edgeDistanceFt < distanceFt) {
      closestEdge = edge;
      distanceFt = edgeDistanceFt;
    }
  }
  return (
    closestEdge && { edge: closestEdge, point: getClosestPoint(closestEdge, point), distanceFt }
  );
}

/** Ramer-Douglas-Peucker. The result is a subsequence of `path` that includes both ends. */
export function simplifyPath<S extends Space = 'plane'>(
  path: readonly Point<S>[],
  toleranceFt: number,
): Point<S>[] {
  if (path.length <= 2) return [...path];
  const chord = { start: path[0], end: path[path.length - 1] };
  const deviations = path.map((point) => getDistanceToSegment(chord, point));
  const maxDeviationFt = Math.max(...deviations);
  if (maxDeviationFt <= toleranceFt) return [chord.start, chord.end];
  const splitIndex = deviations.indexOf(maxDeviationFt);
  return [
    ...simplifyPath(path.slice(0, splitIndex + 1), toleranceFt),
    ...simplifyPath(path.slice(splitIndex), toleranceFt).slice(1),
  ];
}
