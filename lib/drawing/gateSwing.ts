import type { Point } from '@/lib/geometry/point';
import { isPointInRing } from '@/lib/geometry/polygon';
import type { Site, Structure } from '@/lib/model/site';
import { isBuilding } from '@/lib/site/structures';

/** The building that a gate's swing `arcs` enter. The ends of an arc may touch a wall. */
export function findSwingObstacle(site: Site, arcs: Point[][]): Structure | undefined {
  const points = arcs.flatMap((arc) => arc.slice(1, -1));
  return site.structures
    .filter(isBuilding)
    .find(({ ring }) => points.some((point) => isPointInRing(ring, point)));
}
