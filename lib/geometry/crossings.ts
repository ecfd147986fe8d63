import { doBoundsOverlap, expandBounds, getBounds } from './bounds';
import { getDistance, type Point, TOLERANCE_FT } from './point';
import { listPathEdges } from './polygon';
import { getPointAtFraction, intersectSegments } from './segment';

function doPathsCross(a: Point[], b: Point[], joints: Point[]): boolean {
  const otherEdges = listPathEdges(b);
  return listPathEdges(a).some((edge) =>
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
      if (doPathsCross(paths[first], paths[second], joints)) return [first, second];
    }
  }
  return null;
}
