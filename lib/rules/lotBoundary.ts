import {
  buildEdgeTree,
  type EdgeTree,
  getDistanceToEdges,
  listNearbyEdges,
} from '@/lib/geometry/edgeTree';
import type { Point } from '@/lib/geometry/point';
import { listPathEdges, listRingEdges } from '@/lib/geometry/polygon';
import { splitByProximity } from '@/lib/geometry/proximity';
import { getPointAtFraction, getSegmentLength, type Segment } from '@/lib/geometry/segment';
import type { LotLineKind } from '@/lib/model/clause';
import type { Lot, LotLineRole } from '@/lib/model/site';
import { getLotLinePath, isPointInLot } from '@/lib/site/lotLines';
import { getLotSide } from '@/lib/site/sideNames';
import { BOUNDARY_TOLERANCE_FT } from '@/lib/site/yards/yardClipping';
import type { Zone } from '@/lib/site/yardZones';
import { concatArrays } from '@/lib/utils/concatArrays';
import { groupValues } from '@/lib/utils/groupValues';
import { memoizeByReference, memoizeLatestCall } from '@/lib/utils/memoize';

/** All of a lot's edges of one kind. The lot is on the left of each edge. */
export type Boundary = {
  role: LotLineRole;
  /** Several when the plan does not tell which of them it is. */
  kinds: readonly LotLineKind[];
  /** Into `lot.lotLines`. Empty for a hole or a detached part. */
  lotLineIndexes: number[];
  edges: Segment[];
  tree: EdgeTree;
};

/** The distance from a point to the nearest lot line, and that line's role. */
type Depth = { role: LotLineRole; depthFt: number };

/** A part outside the lot, with the greatest depth among its ends and its midpoint. */
export type OutsidePart = Segment & Depth;

/** An unsigned distance, capped at the `rangeFt` within which it was searched for. */
type CappedDistance = { distanceFt: number; rangeFt: number };

type Clearance = {
  segment: Segment;
  boundaries: Boundary[];
  /** One for each of `boundaries`. A search with a longer range replaces its entry. */
  distances: CappedDistance[];
  outsideParts: OutsidePart[];
};

/** Mapped lot lines are inexact, so a distance passes only when it clears a limit by this much. */
export const LOT_LINE_MARGIN_FT = 1;

/** Enough to find the lot lines that a segment touches. A farther one is measured on demand. */
const CLEARANCE_RANGE_FT = 2 * BOUNDARY_TOLERANCE_FT;
/** Most fence that is over a lot line is less than this outside it. */
const NEAR_DEPTH_FT = 20;
const DEPTH_SAMPLE_FRACTIONS = [0, 0.5, 1];
/** Less is floating-point noise. So a tie at a lot corner goes to the earlier role. */
const ROUNDING_TOLERANCE_FT = 1e-6;

const NEIGHBOR_KINDS: LotLineKind[] = ['left', 'right', 'rear'];

export const ZONE_LINE_KINDS: Record<Zone | 'any', readonly LotLineKind[]> = {
  front: ['front'],
  street_side: ['street_side', 'rear_street'],
  side_rear: ['alley', ...NEIGHBOR_KINDS],
  any: ['front', 'street_side', 'rear_street', 'alley', ...NEIGHBOR_KINDS],
};

const ROLE_KINDS: Record<LotLineRole, readonly LotLineKind[]> = {
  front: ZONE_LINE_KINDS.front,
  street_side: ZONE_LINE_KINDS.street_side,
  alley: ['alley'],
  side_rear: NEIGHBOR_KINDS,
  unknown: ZONE_LINE_KINDS.any,
};

const ROLE_ORDER = Object.keys(ROLE_KINDS);

/** Every kind that the lot line may be. Until a front is marked, any line may be the front. */
export function listLotLineKinds(lot: Lot, lotLineIndex: number): readonly LotLineKind[] {
  const { role } = lot.lotLines[lotLineIndex];
  if (role === 'unknown' || role === 'front') return ROLE_KINDS[role];
  if (!lot.lotLines.some((line) => line.role === 'front')) return ['front', ...ROLE_KINDS[role]];
  if (role === 'alley') return ROLE_KINDS.alley;
  const side = getLotSide(lot, lotLineIndex);
  if (role === 'street_side') return [side === 'Rear' ? 'rear_street' : 'street_side'];
  return [side === 'Rear' ? 'rear' : side === 'Left' ? 'left' : 'right'];
}

/** A hole's edges count as a neighbor's. A detached part's edges have no known role. */
export const listBoundaries = memoizeByReference((lot: Lot): Boundary[] => {
  const lines = [
    ...lot.lotLines.map((lotLine, index) => ({
      role: lotLine.role,
      kinds: listLotLineKinds(lot, index),
      lotLineIndexes: [index],
      edges: listPathEdges(getLotLinePath(lot, lotLine)),
    })),
    ...lot.holes.map((ring) => ({
      role: 'side_rear' as const,
      kinds: NEIGHBOR_KINDS,
      lotLineIndexes: [],
      edges: listRingEdges([...ring].reverse()),
    })),
    ...lot.otherParts.map((ring) => ({
      role: 'unknown' as const,
      kinds: ROLE_KINDS.unknown,
      lotLineIndexes: [],
      edges: listRingEdges(ring),
    })),
  ].sort((a, b) => ROLE_ORDER.indexOf(a.role) - ROLE_ORDER.indexOf(b.role));
  return groupValues(lines, ({ kinds }) => kinds.join()).map((group) => {
    const edges = concatArrays(group.map((line) => line.edges));
    const lotLineIndexes = group.flatMap((line) => line.lotLineIndexes);
    return { ...group[0], lotLineIndexes, edges, tree: buildEdgeTree(edges) };
  });
});

/** It searches nearby first, since the distance to a far lot line is slow to find. */
function findNearestBoundary(
  boundaries: readonly Boundary[],
  point: Point,
  rangeFt = NEAR_DEPTH_FT,
): Depth {
  const probe = { start: point, end: point };
  let nearest: Depth = { role: 'unknown', depthFt: rangeFt };
  for (const { role, tree } of boundaries) {
    const depthFt = getDistanceToEdges(tree, probe, nearest.depthFt);
    if (depthFt < nearest.depthFt - ROUNDING_TOLERANCE_FT) nearest = { role, depthFt };
  }
  const isFound = nearest.depthFt < rangeFt || rangeFt === Infinity;
  return isFound ? nearest : findNearestBoundary(boundaries, point, Infinity);
}

function measureOutsidePart(boundaries: readonly Boundary[], part: Segment): OutsidePart {
  const { role, depthFt } = DEPTH_SAMPLE_FRACTIONS.map((fraction) =>
    findNearestBoundary(boundaries, getPointAtFraction(part, fraction)),
  ).reduce((deepest, sample) =>
    sample.depthFt > deepest.depthFt + ROUNDING_TOLERANCE_FT ? sample : deepest,
  );
  return { start: part.start, end: part.end, role, depthFt };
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
    .far.filter(
      (part) =>
        getSegmentLength(part) > ROUNDING_TOLERANCE_FT &&
        !isPointInLot(lot, getPointAtFraction(part, 0.5)),
    )
    .map((part) => measureOutsidePart(boundaries, part));
  return { segment, boundaries, distances, outsideParts };
}

const getClearance = memoizeLatestCall((start: Point, end: Point, lot: Lot) =>
  computeClearance({ start, end }, lot),
);

/** Cached by the ends' references, so an edit measures only the segments that moved. */
export function measureClearance({ start, end }: Segment, lot: Lot): Clearance {
  return getClearance(start, end, lot);
}

/** The distance to `boundaries[boundaryIndex]`, or `upperBoundFt` if that is smaller. */
export function measureBoundaryDistance(
  { segment, boundaries, distances }: Clearance,
  boundaryIndex: number,
  upperBoundFt: number,
): number {
  const { distanceFt, rangeFt } = distances[boundaryIndex];
  if (distanceFt >= upperBoundFt) return upperBoundFt;
  if (distanceFt < rangeFt) return distanceFt;
  distances[boundaryIndex] = measureCappedDistance(
    boundaries[boundaryIndex],
    segment,
    upperBoundFt,
  );
  return distances[boundaryIndex].distanceFt;
}

export function measurePartDistance({ tree }: Boundary, part: Segment): number {
  return getDistanceToEdges(tree, part);
}
