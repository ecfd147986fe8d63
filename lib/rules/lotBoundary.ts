import {
  buildEdgeTree,
  type EdgeTree,
  getDistanceToEdges,
  listNearbyEdges,
} from '@/lib/geometry/edgeTree';
import type { Point } from '@/lib/geometry/point';
import { isPointInRing, listPathEdges, listRingEdges } from '@/lib/geometry/polygon';
import { splitByProximity } from '@/lib/geometry/proximity';
import { getPointAtFraction, type Segment } from '@/lib/geometry/segment';
import { getLotLinePath } from '@/lib/site/lotLines';
import type { Lot, LotLineRole } from '@/lib/site/schema';
import { BOUNDARY_TOLERANCE_FT } from '@/lib/site/yards/yardClipping';
import { type Zone, ZONES } from '@/lib/site/yardZones';
import { memoizeByReference } from '@/lib/utils/memoize';

export type BoundaryZone = Zone | 'unknown';

/** All of a lot's edges in one zone. The lot is on the left of each edge. */
export type Boundary = { zone: BoundaryZone; edges: Segment[]; tree: EdgeTree };

/** `zone` is that of the lot line nearest to the part's deepest point. */
export type OutsidePart = Segment & { zone: BoundaryZone; depthFt: number };

export type Clearance = {
  /** Unsigned distances, one for each of `listBoundaries(lot)`. */
  distancesFt: number[];
  outsideParts: OutsidePart[];
};

const DEPTH_SAMPLE_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];
/** Distances that differ by less are equal, so a tie at a lot corner goes to the earlier zone. */
const TIE_TOLERANCE_FT = 1e-6;

export function getBoundaryZone(role: LotLineRole): BoundaryZone {
  return role === 'alley' ? 'side_rear' : role;
}

function listZoneEdges(lot: Lot, zone: BoundaryZone): Segment[] {
  const edges = lot.lotLines
    .filter(({ role }) => getBoundaryZone(role) === zone)
    .flatMap((lotLine) => listPathEdges(getLotLinePath(lot, lotLine)));
  if (zone === 'side_rear') {
    return edges.concat(lot.holes.flatMap((ring) => listRingEdges([...ring].reverse())));
  }
  return zone === 'unknown' ? edges.concat(lot.otherParts.flatMap(listRingEdges)) : edges;
}

/** A hole's edges count as side and rear. A detached part's edges have no known role. */
export const listBoundaries = memoizeByReference((lot: Lot): Boundary[] =>
  [...ZONES, 'unknown' as const].flatMap((zone) => {
    const edges = listZoneEdges(lot, zone);
    return edges.length > 0 ? [{ zone, edges, tree: buildEdgeTree(edges) }] : [];
  }),
);

export function isPointInLot({ ring, otherParts, holes }: Lot, point: Point): boolean {
  const containsPoint = (part: Point[]): boolean => isPointInRing(part, point);
  return (containsPoint(ring) || otherParts.some(containsPoint)) && !holes.some(containsPoint);
}

function measureOutsidePart(boundaries: readonly Boundary[], part: Segment): OutsidePart {
  let deepest = { zone: boundaries[0].zone, depthFt: 0 };
  for (const fraction of DEPTH_SAMPLE_FRACTIONS) {
    const point = getPointAtFraction(part, fraction);
    const distancesFt = boundaries.map(({ tree }) =>
      getDistanceToEdges(tree, { start: point, end: point }),
    );
    const depthFt = Math.min(...distancesFt);
    if (depthFt < deepest.depthFt + TIE_TOLERANCE_FT) continue;
    const index = distancesFt.findIndex((distanceFt) => distanceFt < depthFt + TIE_TOLERANCE_FT);
    deepest = { zone: boundaries[index].zone, depthFt };
  }
  return { ...part, ...deepest };
}

function computeClearance(lot: Lot, segment: Segment): Clearance {
  const boundaries = listBoundaries(lot);
  const distancesFt = boundaries.map(({ tree }) => getDistanceToEdges(tree, segment));
  const touchedEdges = boundaries.flatMap(({ tree }, index) =>
    distancesFt[index] > BOUNDARY_TOLERANCE_FT
      ? []
      : listNearbyEdges(tree, segment, BOUNDARY_TOLERANCE_FT),
  );
  // A part that touches no lot line is wholly inside or wholly outside, so one point decides it.
  const outsideParts = splitByProximity(segment, touchedEdges, BOUNDARY_TOLERANCE_FT)
    .far.filter((part) => !isPointInLot(lot, getPointAtFraction(part, 0.5)))
    .map((part) => measureOutsidePart(boundaries, part));
  return { distancesFt, outsideParts };
}

const getClearanceCache = memoizeByReference((lot: Lot) =>
  memoizeByReference((segment: Segment) => computeClearance(lot, segment)),
);

/** Cached by reference, so a drag measures only the segments that moved. */
export function measureClearance(lot: Lot, segment: Segment): Clearance {
  return getClearanceCache(lot)(segment);
}
