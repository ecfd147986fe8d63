import type { Bounds } from './bounds';
import { getClosestPathPoint } from './path';
import { type Point, TOLERANCE_FT } from './point';
import { getDistanceBetweenSegments } from './proximity';
import type { Segment } from './segment';

type Leaf<Edge> = Bounds & { edge: Edge; left: null; right: null };

/** A hierarchy of bounding boxes, which prunes distance queries over many edges. */
export type EdgeTree<Edge extends Segment = Segment> =
  Leaf<Edge> | (Bounds & { edge: null; left: EdgeTree<Edge>; right: EdgeTree<Edge> });

// Without a JIT, a call to `Math.min` costs several times as much as a comparison.
export function createEdgeBounds<Edge extends Segment>(edge: Edge): Leaf<Edge> {
  const { x: startX, y: startY } = edge.start;
  const { x: endX, y: endY } = edge.end;
  return {
    minX: startX < endX ? startX : endX,
    minY: startY < endY ? startY : endY,
    maxX: startX < endX ? endX : startX,
    maxY: startY < endY ? endY : startY,
    edge,
    left: null,
    right: null,
  };
}

function buildSubtree<Edge extends Segment>(
  edges: readonly Edge[],
  startIndex: number,
  endIndex: number,
): EdgeTree<Edge> {
  if (endIndex - startIndex === 1) return createEdgeBounds(edges[startIndex]);
  const middleIndex = (startIndex + endIndex) >> 1;
  const left = buildSubtree(edges, startIndex, middleIndex);
  const right = buildSubtree(edges, middleIndex, endIndex);
  return {
    minX: left.minX < right.minX ? left.minX : right.minX,
    minY: left.minY < right.minY ? left.minY : right.minY,
    maxX: left.maxX > right.maxX ? left.maxX : right.maxX,
    maxY: left.maxY > right.maxY ? left.maxY : right.maxY,
    edge: null,
    left,
    right,
  };
}

/** `edges` must not be empty. Pruning is effective when consecutive edges are adjacent. */
export function buildEdgeTree<Edge extends Segment>(edges: readonly Edge[]): EdgeTree<Edge> {
  return buildSubtree(edges, 0, edges.length);
}

/** A lower bound on the squared distance from `segment` to `box`. */
function getSquaredGap({ minX, minY, maxX, maxY }: Bounds, { start, end }: Segment): number {
  const { x: startX, y: startY } = start;
  const { x: endX, y: endY } = end;
  let gapX = 0;
  let gapY = 0;
  if (startX < minX && endX < minX) gapX = minX - (startX < endX ? endX : startX);
  else if (startX > maxX && endX > maxX) gapX = (startX < endX ? startX : endX) - maxX;
  if (startY < minY && endY < minY) gapY = minY - (startY < endY ? endY : startY);
  else if (startY > maxY && endY > maxY) gapY = (startY < endY ? startY : endY) - maxY;
  if (gapX > 0 || gapY > 0) return gapX * gapX + gapY * gapY;
  if (start === end) return 0;
  // The boxes overlap, but all of `box` may still be on one side of a diagonal segment.
  const dx = endX - startX;
  const dy = endY - startY;
  // The cross products for the corners that are farthest to the right and to the left of it.
  const minCross = dx * ((dx > 0 ? minY : maxY) - startY) - dy * ((dy > 0 ? maxX : minX) - startX);
  if (minCross > 0) return (minCross * minCross) / (dx * dx + dy * dy);
  const maxCross = dx * ((dx > 0 ? maxY : minY) - startY) - dy * ((dy > 0 ? minX : maxX) - startX);
  return maxCross < 0 ? (maxCross * maxCross) / (dx * dx + dy * dy) : 0;
}

/** Visits the nearer child first, since its result usually prunes the other. */
function searchDistance(tree: EdgeTree, segment: Segment, upperBoundFt: number): number {
  if (tree.edge) {
    const distanceFt = getDistanceBetweenSegments(segment, tree.edge);
    return distanceFt < upperBoundFt ? distanceFt : upperBoundFt;
  }
  const { left, right } = tree;
  const leftGap = getSquaredGap(left, segment);
  const rightGap = getSquaredGap(right, segment);
  const isLeftNearer = leftGap <= rightGap;
  if ((isLeftNearer ? leftGap : rightGap) >= upperBoundFt * upperBoundFt) return upperBoundFt;
  const distanceFt = searchDistance(isLeftNearer ? left : right, segment, upperBoundFt);
  if ((isLeftNearer ? rightGap : leftGap) >= distanceFt * distanceFt) return distanceFt;
  return searchDistance(isLeftNearer ? right : left, segment, distanceFt);
}

/** False only if every edge is at least `distanceFt` from `segment`. It tests one box. */
export function mayBeWithin(tree: EdgeTree, segment: Segment, distanceFt: number): boolean {
  return distanceFt > 0 && getSquaredGap(tree, segment) < distanceFt * distanceFt;
}

/** The distance from `segment` to the nearest edge, or `upperBoundFt` if that is smaller. */
export function getDistanceToEdges(
  tree: EdgeTree,
  segment: Segment,
  upperBoundFt = Infinity,
): number {
  const isInRange = mayBeWithin(tree, segment, upperBoundFt);
  return isInRange ? searchDistance(tree, segment, upperBoundFt) : upperBoundFt;
}

/** A superset of the edges within `distanceFt` of `segment`. */
export function listNearbyEdges<Edge extends Segment>(
  tree: EdgeTree<Edge>,
  segment: Segment,
  distanceFt: number,
): Edge[] {
  const edges: Edge[] = [];
  const maxSquaredGap = distanceFt * distanceFt;
  const visitNode = (node: EdgeTree<Edge>): void => {
    if (getSquaredGap(node, segment) > maxSquaredGap) return;
    if (node.left) {
      visitNode(node.left);
      visitNode(node.right);
    } else {
      edges.push(node.edge);
    }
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
