import { splitSegmentByRing } from '@/lib/geometry/clip';
import { buildEdgeTree, getDistanceToEdges } from '@/lib/geometry/edgeTree';
import { getClosestPathPoint } from '@/lib/geometry/path';
import { type Point, TOLERANCE_FT } from '@/lib/geometry/point';
import { listPathEdges, listRingEdges } from '@/lib/geometry/polygon';
import { getPointAtFraction, type Segment } from '@/lib/geometry/segment';
import type { Lot, Site } from '@/lib/model/site';
import { type GetLotLineOffset, listInsetEdges } from '@/lib/site/lotInset';
import { getLotLinePath, type LotEdge } from '@/lib/site/lotLines';
import { isBuilding } from '@/lib/site/structures';
import { groupValues } from '@/lib/utils/groupValues';

/** Where a proposed fence can stand on one site. */
export type Ground = {
  site: Site;
  lot: Lot;
  /** The lot lines, each moved inward by its offset. */
  insetEdges: LotEdge[];
  /** Inside the lot, and through no building, pool or hole. */
  isUnobstructed: (segment: Segment) => boolean;
  /** At least its offset from every lot line. */
  isClear: (segment: Segment) => boolean;
};

const CONTACT_DISTANCE_FT = 2 * TOLERANCE_FT;
const POOL_CLEARANCE_FT = 0.5;

/** True if one of `parts` does more than run along the boundary of `ring`. */
function isOffBoundary(parts: Segment[], ring: Point[]): boolean {
  return parts.some(
    (part) =>
      !getClosestPathPoint(listRingEdges(ring), getPointAtFraction(part, 0.5), CONTACT_DISTANCE_FT),
  );
}

/** The proposals share most of their boundary, so the same segments are tested many times. */
export function memoizeBySegment<Result>(
  compute: (segment: Segment) => Result,
): (segment: Segment) => Result {
  const results = new Map<string, Result>();
  return (segment) => {
    const key = [segment.start.x, segment.start.y, segment.end.x, segment.end.y]
      .map((ft) => Math.round(ft * 1e4))
      .join();
    const result = results.get(key) ?? compute(segment);
    results.set(key, result);
    return result;
  };
}

export function createGround(site: Site, lot: Lot, getOffset: GetLotLineOffset): Ground {
  const pools = site.structures.filter(({ kind }) => kind === 'pool');
  const poolEdges = pools.flatMap(({ ring }) => listRingEdges(ring));
  const poolTree = poolEdges.length > 0 && buildEdgeTree(poolEdges);
  const obstacles = [...site.structures.filter(isBuilding), ...pools].map(({ ring }) => ring);
  const sides = lot.lotLines.map((lotLine, index) => {
    const edges = listPathEdges(getLotLinePath(lot, lotLine));
    // A pool within the offset pushes the fence toward the lot line, and the rules report that.
    const roomsFt = poolTree
      ? edges.map((edge) => getDistanceToEdges(poolTree, edge) - POOL_CLEARANCE_FT)
      : [];
    return { edges, offsetFt: Math.max(0, Math.min(getOffset(lotLine.role, index), ...roomsFt)) };
  });
  const limits = groupValues(sides, ({ offsetFt }) => String(offsetFt)).map((group) => ({
    offsetFt: group[0].offsetFt,
    tree: buildEdgeTree(group.flatMap(({ edges }) => edges)),
  }));
  return {
    site,
    lot,
    insetEdges: listInsetEdges(lot, (_, index) => sides[index].offsetFt),
    isUnobstructed: memoizeBySegment(
      (segment) =>
        [...obstacles, ...lot.holes].every(
          (ring) => !isOffBoundary(splitSegmentByRing(segment, ring).inside, ring),
        ) && !isOffBoundary(splitSegmentByRing(segment, lot.ring).outside, lot.ring),
    ),
    isClear: memoizeBySegment((segment) =>
      limits.every(
        ({ tree, offsetFt }) =>
          getDistanceToEdges(tree, segment, offsetFt) >= offsetFt - CONTACT_DISTANCE_FT,
      ),
    ),
  };
}
