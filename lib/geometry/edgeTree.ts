import { getClosestPathPoint } from './path';
import { getDistance, type Point, TOLERANCE_FT } from './point';
import { getDistanceBetweenSegments } from './proximity';
import { getDistanceToSegment, type Segment } from './segment';

/** A hierarchy of bounding circles, which prunes distance queries over many edges. */
export type EdgeTree<Edge extends Segment = Segment> = { center: Point; radiusFt: number } & (
  { edge: Edge; children: null } | { edge: null; children: [EdgeTree<Edge>, EdgeTree<Edge>] }
);

function buildSubtree<Edge extends Segment>(
  edges: readonly Edge[],
  startIndex: number,
  endIndex: number,
): EdgeTree<Edge> {
  if (endIndex - startIndex === 1) {
    const edge = edges[startIndex];
    const { start, end } = edge;
    const center = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
    return { center, radiusFt: getDistance(start, end) / 2, edge, children: null };
  }
  const middleIndex = (startIndex + endIndex) >> 1;
  const left = buildSubtree(edges, startIndex, middleIndex);
  const right = buildSubtree(edges, middleIndex, endIndex);
  const { center: a, radiusFt: leftRadiusFt } = left;
  const { center: b, radiusFt: rightRadiusFt } = right;
  return {
    center: { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 },
    radiusFt: getDistance(a, b) / 2 + Math.max(leftRadiusFt, rightRadiusFt),
    edge: null,
    children: [left, right],
  };
}

/** `edges` must not be empty. Pruning is effective when consecutive edges are adjacent. */
export function buildEdgeTree<Edge extends Segment>(edges: readonly Edge[]): EdgeTree<Edge> {
  return buildSubtree(edges, 0, edges.length);
}

/** Negative when `segment` enters the bounding circle. */
function getLowerBound(tree: EdgeTree, segment: Segment): number {
  return getDistanceToSegment(segment, tree.center) - tree.radiusFt;
}

/** Visits the nearer child first, since its result usually prunes the other. */
function searchDistance(tree: EdgeTree, segment: Segment, upperBoundFt: number): number {
  if (tree.edge) return Math.min(upperBoundFt, getDistanceBetweenSegments(segment, tree.edge));
  const left = tree.children[0];
  const right = tree.children[1];
  const leftBoundFt = getDistanceToSegment(segment, left.center) - left.radiusFt;
  const rightBoundFt = getDistanceToSegment(segment, right.center) - right.radiusFt;
  const isLeftNearer = leftBoundFt <= rightBoundFt;
  if ((isLeftNearer ? leftBoundFt : rightBoundFt) >= upperBoundFt) return upperBoundFt;
  const distanceFt = searchDistance(isLeftNearer ? left : right, segment, upperBoundFt);
  if (distanceFt === 0 || (isLeftNearer ? rightBoundFt : leftBoundFt) >= distanceFt)
    return distanceFt;
  return searchDistance(isLeftNearer ? right : left, segment, distanceFt);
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
