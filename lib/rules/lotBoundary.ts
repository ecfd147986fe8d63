import {
  buildEdgeTree,
  type EdgeTree,
  getDistanceToEdges,
  listNearbyEdges,
} from '@/lib/geometry/edgeTree';
import type { Point } from '@/lib/geometry/point';
import { listPathEdges, listRingEdges } from '@/lib/geometry/polygon';
import { splitByProximity } from '@/lib/geometry/proximity';
import { getPointAtFraction, type Segment } from '@/lib/geometry/segment';
import type { Lot, LotLineRole } from '@/lib/model/site';
import { getLotLinePath, isPointInLot } from '@/lib/site/lotLines';
import { BOUNDARY_TOLERANCE_FT } from '@/lib/site/yards/yardClipping';
import { type Zone, ZONES } from '@/lib/site/yardZones';
import { memoizeByReference, memoizeLatestCall } from '@/lib/utils/memoize';

export type BoundaryZone = Zone | 'unknown';

/** All of a lot's edges in one zone. The lot is on the left of each edge. */
type Boundary = { zone: BoundaryZone; edges: Segment[]; tree: EdgeTree };

/** The distance from a point to the nearest lot line, and that line's zone. */
type Depth = { zone: BoundaryZone; depthFt: number };

/** A part outside the lot, with the greatest depth among its ends and its midpoint. */
export type OutsidePart = Segment & Depth;

/** An unsigned distance, capped at the `rangeFt` within which it was searched for. */
type CappedDistance = { distanceFt: number; rangeFt: number };

type Clearance = {
  /** One for each of `listBoundaries(lot)`. A search with a longer range replaces its entry. */
  distances: CappedDistance[];
  outsideParts: OutsidePart[];
};

/** Covers usual setbacks. A farther lot line is measured only on demand. */
const CLEARANCE_RANGE_FT = 15;
const DEPTH_SAMPLE_FRACTIONS = [0, 0.5, 1];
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

function findNearestBoundary(boundaries: readonly Boundary[], point: Point): Depth {
  const probe = { start: point, end: point };
  let nearest: Depth = { zone: 'unknown', depthFt: Infinity };
  for (const { zone, tree } of boundaries) {
    const depthFt = getDistanceToEdges(tree, probe, nearest.depthFt);
    if (depthFt < nearest.depthFt - TIE_TOLERANCE_FT) nearest = { zone, depthFt };
  }
  return nearest;
}

function measureOutsidePart(boundaries: readonly Boundary[], part: Segment): OutsidePart {
  const { zone, depthFt } = DEPTH_SAMPLE_FRACTIONS.map((fraction) =>
    findNearestBoundary(boundaries, getPointAtFraction(part, fraction)),
  ).reduce((deepest, sample) =>
    sample.depthFt > deepest.depthFt + TIE_TOLERANCE_FT ? sample : deepest,
  );
  return { start: part.start, end: part.end, zone, depthFt };
}

function measureCappedDistance(
  { tree }: Boundary,
  segment: Segment,
  rangeFt: number,
): CappedDistance {
  return { distanceFt: getDistanceToEdges(tree, segment, rangeFt), rangeFt };
}

function computeClearance(segment: Segment, lot: Lot): Clearance {
  const boundaries = listBoundaries(lot);
  const distances = boundaries.map((boundary) =>
    measureCappedDistance(boundary, segment, CLEARANCE_RANGE_FT),
  );
  const touchedEdges = boundaries.flatMap(({ tree }, index) =>
    distances[index].distanceFt > BOUNDARY_TOLERANCE_FT
      ? []
      : listNearbyEdges(tree, segment, BOUNDARY_TOLERANCE_FT),
  );
  // A part that touches no lot line is wholly inside or wholly outside, so one point decides it.
  const outsideParts = splitByProximity(segment, touchedEdges, BOUNDARY_TOLERANCE_FT)
    .far.filter((part) => !isPointInLot(lot, getPointAtFraction(part, 0.5)))
    .map((part) => measureOutsidePart(boundaries, part));
  return { distances, outsideParts };
}

/** Cached by reference, so a drag measures only the segments that moved. */
export const measureClearance = memoizeLatestCall(computeClearance);

/** The distance to `listBoundaries(lot)[boundaryIndex]`, or `upperBoundFt` if that is smaller. */
export function measureBoundaryDistance(
  lot: Lot,
  boundaryIndex: number,
  segment: Segment,
  upperBoundFt: number,
): number {
  const { distances } = measureClearance(segment, lot);
  const { distanceFt, rangeFt } = distances[boundaryIndex];
  if (distanceFt < rangeFt || upperBoundFt <= rangeFt) return Math.min(distanceFt, upperBoundFt);
  const boundary = listBoundaries(lot)[boundaryIndex];
  distances[boundaryIndex] = measureCappedDistance(boundary, segment, upperBoundFt);
  return distances[boundaryIndex].distanceFt;
}
