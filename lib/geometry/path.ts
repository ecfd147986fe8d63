import { getDistance, type Point, type Space } from './point';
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
  let remainingFt = getPathLength(path) / 2;
  let index = 0;
  for (; index < path.length - 2; index++) {
    const lengthFt = getDistance(path[index], path[index + 1]);
    if (remainingFt <= lengthFt) break;
    remainingFt -= lengthFt;
  }
  const edge = { start: path[index], end: path[index + 1] };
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

/**
 * The index of the vertex farthest from the chord between `startIndex` and `endIndex`; -1 if none
 * is beyond `toleranceFt`. It inlines `getDistanceToSegment`, since a drag simplifies whole lots.
 */
function findFarthestIndex<S extends Space>(
  path: readonly Point<S>[],
  startIndex: number,
  endIndex: number,
  toleranceFt: number,
): number {
  const { x: startX, y: startY } = path[startIndex];
  const vectorX = path[endIndex].x - startX;
  const vectorY = path[endIndex].y - startY;
  const squaredLength = vectorX * vectorX + vectorY * vectorY;
  let maxSquaredDistance = toleranceFt * toleranceFt;
  let farthestIndex = -1;
  for (let index = startIndex + 1; index < endIndex; index++) {
    const dx = path[index].x - startX;
    const dy = path[index].y - startY;
    const projection = dx * vectorX + dy * vectorY;
    let squaredDistance: number;
    if (projection > 0 && projection < squaredLength) {
      const crossProduct = dx * vectorY - dy * vectorX;
      squaredDistance = (crossProduct * crossProduct) / squaredLength;
    } else {
      squaredDistance = getDistance(path[index], path[projection > 0 ? endIndex : startIndex]) ** 2;
    }
    if (squaredDistance > maxSquaredDistance) {
      maxSquaredDistance = squaredDistance;
      farthestIndex = index;
    }
  }
  return farthestIndex;
}

/** Ramer-Douglas-Peucker. The result is a subsequence of `path` that includes both ends. */
export function simplifyPath<S extends Space = 'plane'>(
  path: readonly Point<S>[],
  toleranceFt: number,
): Point<S>[] {
  if (path.length <= 2) return [...path];
  const simplifiedPath = [path[0]];
  const appendRange = (startIndex: number, endIndex: number): void => {
    const splitIndex = findFarthestIndex(path, startIndex, endIndex, toleranceFt);
    if (splitIndex < 0) {
      simplifiedPath.push(path[endIndex]);
    } else {
      appendRange(startIndex, splitIndex);
      appendRange(splitIndex, endIndex);
    }
  };
  appendRange(0, path.length - 1);
  return simplifiedPath;
}
