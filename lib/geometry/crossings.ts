import {
  type Bounds,
  doBoundsOverlap,
  expandBounds,
  getBounds,
  isSegmentNearBounds,
} from './bounds';
import { getDistance, type Point, TOLERANCE_FT } from './point';
import { listPathEdges } from './polygon';
import { getPointAtFraction, intersectSegments, type Segment } from './segment';

function listEdgesNear(path: Point[], bounds: Bounds): Segment[] {
  return listPathEdges(path).filter((edge) => isSegmentNearBounds(edge, bounds));
}

function doEdgesCross(edges: Segment[], otherEdges: Segment[], joints: Point[]): boolean {
  return edges.some((edge) =>
    otherEdges.some((otherEdge) => {
      const crossing = intersectSegments(edge, otherEdge);
      if (!crossing) return false;
      const point = getPointAtFraction(edge, crossing.fractionA);
      return joints.every((joint) => getDistance(joint, point) > TOLERANCE_FT);
    }),
  );
}

/** The indexes of the first two paths of a closed chain that meet other than at a shared end. */
export function findCrossingPaths(paths: readonly Point[][]): [number, number] | null {
  const bounds = paths.map((path) => expandBounds(getBounds(path), TOLERANCE_FT));
  for (let first = 0; first < paths.length; first++) {
    for (let second = first + 1; second < paths.length; second++) {
      if (!doBoundsOverlap(bounds[first], bounds[second])) continue;
      const joints = [
        ...(second === first + 1 ? [paths[second][0]] : []),
        ...(first === 0 && second === paths.length - 1 ? [paths[0][0]] : []),
      ];
      const edges = listEdgesNear(paths[first], bounds[second]);
      const otherEdges = listEdgesNear(paths[second], bounds[first]);
      if (doEdgesCross(edges, otherEdges, joints)) return [first, second];
    }
  }
  return null;
}
