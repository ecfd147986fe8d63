import { findMinimum } from '@/lib/utils/findMinimum';

import { expandBounds, getBounds } from './bounds';
import { getCrossProduct, getDistance, getDotProduct, type Point, TOLERANCE_FT } from './point';
import {
  getDirection,
  getDistanceToSegment,
  getPointAtFraction,
  intersectSegments,
  type Segment,
} from './segment';

/** The part of `edge` that lies on a face's boundary. */
export type FaceEdge<Edge> = Segment & { edge: Edge };

const CONTACT_TOLERANCE_FT = 1e-5;
const ANGLE_TOLERANCE_RAD = 1e-6;

/** The edges whose bounds touch those of `edge`. It runs for every edge of a face, on scalars. */
function listNearbyEdges<Edge extends Segment>(edges: readonly Edge[], edge: Segment): Edge[] {
  const { minX, minY, maxX, maxY } = expandBounds(getBounds([edge.start, edge.end]), TOLERANCE_FT);
  return edges.filter(
    ({ start, end }) =>
      (start.x >= minX || end.x >= minX) &&
      (start.x <= maxX || end.x <= maxX) &&
      (start.y >= minY || end.y >= minY) &&
      (start.y <= maxY || end.y <= maxY),
  );
}

/** The nearest point after `start` at which `edge` meets another edge or ends. */
function findNextVertex(edges: readonly Segment[], edge: Segment, start: Point): Point {
  const remainder = { start, end: edge.end };
  const vertices = edges
    .flatMap((other) =>
      other === edge ? [] : (intersectSegments(remainder, other)?.fractionA ?? []),
    )
    .map((fraction) => getPointAtFraction(remainder, fraction))
    .filter((vertex) => getDistance(start, vertex) > CONTACT_TOLERANCE_FT);
  return findMinimum(vertices, (vertex) => getDistance(start, vertex)) ?? edge.end;
}

/** The edge that leaves `vertex` with the sharpest left turn. Of collinear edges, the first wins. */
function findLeftmostEdge<Edge extends Segment>(
  edges: readonly Edge[],
  incoming: Edge,
  vertex: Point,
): Edge | null {
  const heading = getDirection(incoming);
  let leftmostEdge: Edge | null = null;
  let maxTurnRad = -Math.PI;
  for (const edge of edges) {
    const isLeaving =
      getDistanceToSegment(edge, vertex) <= CONTACT_TOLERANCE_FT &&
      getDistance(vertex, edge.end) > CONTACT_TOLERANCE_FT;
    if (!isLeaving) continue;
    const direction = getDirection(edge);
    const turnRad = Math.atan2(
      getCrossProduct(heading, direction),
      getDotProduct(heading, direction),
    );
    if (turnRad > maxTurnRad + ANGLE_TOLERANCE_RAD && turnRad < Math.PI - ANGLE_TOLERANCE_RAD) {
      leftmostEdge = edge;
      maxTurnRad = turnRad;
    }
  }
  return leftmostEdge;
}

/**
 * The counterclockwise boundary of the region on the left of `firstEdge` at `firstPoint`. The edges
 * are directed, with the region on their left, and may cross. Null if the boundary does not close.
 * `listCandidates` narrows `edges` to those that may touch one, for a caller with a spatial index.
 */
export function traceFace<Edge extends Segment>(
  edges: readonly Edge[],
  firstEdge: Edge,
  firstPoint: Point,
  listCandidates: (edge: Edge) => readonly Edge[] = () => edges,
): FaceEdge<Edge>[] | null {
  const boundary: FaceEdge<Edge>[] = [];
  const visitedEdges = new Set<Edge>();
  const firstEdges = listCandidates(firstEdge);
  let start = findNextVertex(firstEdges, firstEdge, firstPoint);
  let edge = findLeftmostEdge(firstEdges, firstEdge, start);
  while (edge) {
    const repeatedIndex = visitedEdges.has(edge)
      ? boundary.findIndex(
          (part) => part.edge === edge && getDistance(part.start, start) <= CONTACT_TOLERANCE_FT,
        )
      : -1;
    if (repeatedIndex >= 0) return repeatedIndex === 0 ? boundary : null;
    visitedEdges.add(edge);
    const nearbyEdges: Edge[] = listNearbyEdges(listCandidates(edge), edge);
    const end = findNextVertex(nearbyEdges, edge, start);
    boundary.push({ start, end, edge });
    edge = findLeftmostEdge(nearbyEdges, edge, end);
    start = end;
  }
  return null;
}
