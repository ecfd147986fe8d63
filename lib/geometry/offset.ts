import {
  getCrossProduct,
  getDistance,
  getDotProduct,
  isSamePoint,
  type Point,
  type Space,
  translatePoint,
} from './point';
import { listPathEdges } from './polygon';
import {
  getDirection,
  getLeftNormal,
  getPointAtFraction,
  getSegmentLength,
  intersectLines,
  type Segment,
} from './segment';

/** An edge and the distance by which it moves to its left. */
export type OffsetEdge<S extends Space = 'plane'> = Segment<S> & { offsetFt: number };

/** The longest miter of a reflex corner, as a multiple of the offset. */
const MITER_LIMIT = 3;

function shiftEdge<S extends Space = 'plane'>(edge: OffsetEdge<S>): Segment<S> {
  const normal = getLeftNormal(edge);
  return {
    start: translatePoint(edge.start, normal, edge.offsetFt),
    end: translatePoint(edge.end, normal, edge.offsetFt),
  };
}

function getMaxMiterLength<S extends Space = 'plane'>(
  incoming: Segment<S>,
  outgoing: Segment<S>,
  offsetFt: number,
): number {
  const [a, b] = [getDirection(incoming), getDirection(outgoing)];
  if (getDotProduct(a, b) < 0) return getCrossProduct(a, b) > 0 ? Infinity : MITER_LIMIT * offsetFt;
  const shorterEdgeFt = Math.min(getSegmentLength(incoming), getSegmentLength(outgoing));
  return Math.max(MITER_LIMIT * offsetFt, shorterEdgeFt / 2);
}

/** The corner between two consecutive edges after offsetting: a miter, or else a two-point step. */
export function joinOffsetEdges<S extends Space = 'plane'>(
  incoming: OffsetEdge<S>,
  outgoing: OffsetEdge<S>,
): Point<S>[] {
  const [a, b] = [shiftEdge(incoming), shiftEdge(outgoing)];
  if (isSamePoint(a.end, b.start)) return [a.end];
  const offsetFt = Math.max(Math.abs(incoming.offsetFt), Math.abs(outgoing.offsetFt));
  const crossing = intersectLines(a, b);
  const miter = crossing && getPointAtFraction(a, crossing.fractionA);
  if (miter && getDistance(miter, incoming.end) <= getMaxMiterLength(a, b, offsetFt))
    return [miter];

  // The step stays `offsetFt` from the corner: beyond a spike, or along the edge with less offset.
  const isSpike = getDotProduct(getDirection(a), getDirection(b)) < 0;
  const shiftFt = isSpike || incoming.offsetFt > outgoing.offsetFt ? offsetFt : -offsetFt;
  return [
    translatePoint(a.end, getDirection(a), shiftFt),
    translatePoint(b.start, getDirection(b), isSpike ? -shiftFt : shiftFt),
  ];
}

/** Moves `path` to its left, with mitered corners. Loops at tight curves are not removed. */
export function offsetPath<S extends Space = 'plane'>(
  path: readonly Point<S>[],
  offsetFt: number,
): Point<S>[] {
  const edges = listPathEdges(path).map((edge) => ({ ...edge, offsetFt }));
  return [
    shiftEdge(edges[0]).start,
    ...edges.slice(1).flatMap((edge, index) => joinOffsetEdges(edges[index], edge)),
    shiftEdge(edges[edges.length - 1]).end,
  ];
}
