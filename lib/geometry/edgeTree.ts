import { getDistance, type Point } from './point';
import { getDistanceBetweenSegments } from './proximity';
import { getDistanceToSegment, getPointAtFraction, type Segment } from './segment';

/** A hierarchy of bounding circles, which prunes distance queries over many edges. */
export type EdgeTree = { center: Point; radiusFt: number } & (
  { edge: Segment; children: null } | { edge: null; children: [EdgeTree, EdgeTree] }
);

/** `edges` must not be empty. Pruning is effective when consecutive edges are adjacent. */
export function buildEdgeTree(edges: readonly Segment[]): EdgeTree {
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
export function listNearbyEdges(tree: EdgeTree, segment: Segment, distanceFt: number): Segment[] {
  const edges: Segment[] = [];
  const visitNode = (node: EdgeTree): void => {
    if (getLowerBound(node, segment) > distanceFt) return;
    if (node.edge) edges.push(node.edge);
    else node.children.forEach(visitNode);
  };
  visitNode(tree);
  return edges;
}
