import { getClosestPathPoint } from './path';
import { getDistance, type Point, TOLERANCE_FT } from './point';
import { getDistanceBetweenSegments } from './proximity';
import { getDistanceToSegment, getPointAtFraction, type Segment } from './segment';

/** A hierarchy of bounding circles, which prunes distance queries over many edges. */
export type EdgeTree<Edge extends Segment = Segment> = { center: Point; radiusFt: number } & (
  { edge: Edge; children: null } | { edge: null; children: [EdgeTree<Edge>, EdgeTree<Edge>] }
);

/** `edges` must not be empty. Pruning is effective when consecutive edges are adjacent. */
export function buildEdgeTree<Edge extends Segment>(edges: readonly Edge[]): EdgeTree<Edge> {
  if (edges.length === 1) {
    const [edge] = edges;
    const radiusFt = getDistance(edge.start, edge.end) / 2;
    return { center: getPointAtFraction(edge, 0.5), radiusFt, edge, children: null };
  }
  const middleIndex = Math.floor(edges.length / 2);
  const left = buildEdgeTree(edges.slice(0, middleIndex));
  const right = buildEdgeTree(edges.slice(middleIndex));
  return {
    center: getPointAtFraction({ start: left.center, end: right.center }, 0.5),
    radiusFt: getDistance(left.center, right.center) / 2 + Math.max(left.radiusFt, right.radiusFt),
    edge: null,
    children: [left, right],
  };
}

/** Negative when `segment` enters the bounding circle. */
function getLowerBound(tree: EdgeTree, segment: Segment): number {
  return getDistanceToSegment(segment, tree.center) - tree.radiusFt;
}

/** Visits the nearer child first, since its result usually prunes the other. */
function searchDistance(tree: EdgeTree, segment: Segment, upperBoundFt: number): number {
  if (tree.edge) return Math.min(upperBoundFt, getDistanceBetweenSegments(segment, tree.edge));
  const lowerBoundsFt = [
    getLowerBound(tree.children[0], segment),
    getLowerBound(tree.children[1], segment),
  ];
  const nearIndex = lowerBoundsFt[0] <= lowerBoundsFt[1] ? 0 : 1;
  if (lowerBoundsFt[nearIndex] >= upperBoundFt) return upperBoundFt;
  const distanceFt = searchDistance(tree.children[nearIndex], segment, upperBoundFt);
  if (distanceFt === 0 || lowerBoundsFt[1 - nearIndex] >= distanceFt) return distanceFt;
  return searchDistance(tree.children[1 - nearIndex], segment, distanceFt);
}

/** The distance from `segment` to the nearest edge, or `upperBoundFt` if that is smaller. */
export function getDistanceToEdges(
  tree: EdgeTree,
  segment: Segment,
  upperBoundFt = Infinity,
): number {
  const isInRange = getLowerBound(tree, segment) < upperBoundFt;
  return isInRange ? searchDistance(tree, segment, upperBoundFt) : upperBoundFt;
}

/** A superset of the edges within `distanceFt` of `segment`. */
export function listNearbyEdges<Edge extends Segment>(
  tree: EdgeTree<Edge>,
  segment: Segment,
  distanceFt: number,
): Edge[] {
  const edges: Edge[] = [];
  const visitNode = (node: EdgeTree<Edge>): void => {
    if (getLowerBound(node, segment) > distanceFt) return;
    if (node.children) node.children.forEach(visitNode);
    else edges.push(node.edge);
  };
  visitNode(tree);
  return edges;
}

/** `getClosestPathPoint` for the edges of `tree`. */
export function getClosestTreePoint<Edge extends Segment>(
  tree: EdgeTree<Edge>,
  point: Point,
  maxDistanceFt = Infinity,
): ReturnType<typeof getClosestPathPoint<Edge>> {
  const probe = { start: point, end: point };
  const distanceFt = getDistanceToEdges(tree, probe, maxDistanceFt);
  if (distanceFt >= maxDistanceFt) return null;
  return getClosestPathPoint(listNearbyEdges(tree, probe, distanceFt + TOLERANCE_FT), point);
}
