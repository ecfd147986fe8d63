import { buildEdgeTree, listNearbyEdges } from '@/lib/geometry/edgeTree';
import { type FaceEdge, traceFace } from '@/lib/geometry/faceTracing';
import { fromFrame, getSegmentFrame } from '@/lib/geometry/frame';
import { getClosestPathPoint } from '@/lib/geometry/path';
import { getDistance, type Point, translatePoint } from '@/lib/geometry/point';
import { getSignedArea, isPointInRing, listRingEdges } from '@/lib/geometry/polygon';
import {
  getPointAtFraction,
  getSegmentLength,
  intersectSegments,
  type Segment,
} from '@/lib/geometry/segment';
import { INCHES_PER_FOOT } from '@/lib/geometry/units';
import type { Plan, Run } from '@/lib/model/plan';
import { isBuilding, listWalls } from '@/lib/site/structures';
import { findMinimum } from '@/lib/utils/findMinimum';
import { memoizeByReference } from '@/lib/utils/memoize';

import { computeLayout, type GateOpening } from '../layout';
import { findOverlap } from '../overlaps';
import { listStandingSegments, type PlanSegment } from '../segments';

/** Open ground is on its left. `segment` is null for a wall. */
type BarrierEdge = Segment & { segment: PlanSegment | null };

/** Ground that fence and walls close in. */
export type Enclosure = {
  ring: Point[];
  /** The fence on its boundary, and the side of the segment on which the enclosure lies. */
  sides: (Segment & { segment: PlanSegment; side: 'left' | 'right' })[];
};

/** Each fence is widened by this on all sides, so a gap under 4 in between two is closed. */
const FENCE_MARGIN_FT = 2 / INCHES_PER_FOOT;
/** A shorter edge of a widened fence is one of its ends, or lies at a joint. */
const MIN_SIDE_LENGTH_FT = 3 * FENCE_MARGIN_FT;
/** Two barriers that are farther apart than this do not touch, even at their widened corners. */
const TOUCHING_DISTANCE_FT = 3 * FENCE_MARGIN_FT;
/** Oblique, so that the ray misses the corners of a plan that is drawn on the grid. */
const RAY_DIRECTION = { x: Math.cos(0.1), y: Math.sin(0.1) };
const RAY_LENGTH_FT = 1e5;
const RAY_STEP_FT = 1e-3;

/** A clockwise rectangle around `segment`: its left side, its end, its right side and its start. */
const listOutlineEdges = memoizeByReference((segment: PlanSegment): BarrierEdge[] => {
  const [min, maxX, maxY] = [-FENCE_MARGIN_FT, segment.lengthFt + FENCE_MARGIN_FT, FENCE_MARGIN_FT];
  const corners = [
    { x: min, y: maxY },
    { x: maxX, y: maxY },
    { x: maxX, y: min },
    { x: min, y: min },
  ].map((corner) => fromFrame(getSegmentFrame(segment), corner));
  return listRingEdges(corners).map(({ start, end }) => ({ start, end, segment }));
});

const getBarriers = memoizeByReference((plan: Plan) => {
  const segments = listStandingSegments(plan);
  const walls = listWalls(plan.site).map(({ start, end }): BarrierEdge => ({
    start: end,
    end: start,
    segment: null,
  }));
  const outlines = new Map<Segment, BarrierEdge[]>([
    ...segments.map((segment) => [segment, listOutlineEdges(segment)] as const),
    ...walls.map((wall): [Segment, BarrierEdge[]] => [wall, [wall]]),
  ]);
  const tree = buildEdgeTree([...outlines.keys()]);
  const listNeighbors = memoizeByReference((barrier: Segment): BarrierEdge[] =>
    listNearbyEdges(tree, barrier, TOUCHING_DISTANCE_FT).flatMap(
      (other) => outlines.get(other) ?? [],
    ),
  );
  return { edges: [...outlines.values()].flat(), listNeighbors };
});

/** The boundary of the open ground on the left of `edge` at `point`. `plan` must have fence. */
function traceGround(plan: Plan, edge: BarrierEdge, point: Point): FaceEdge<BarrierEdge>[] | null {
  const { edges, listNeighbors } = getBarriers(plan);
  return traceFace(edges, edge, point, (other) => listNeighbors(other.segment ?? other));
}

function createEnclosure(boundary: FaceEdge<BarrierEdge>[] | null): Enclosure | null {
  const ring = boundary?.map(({ start }) => start) ?? [];
  if (!boundary || getSignedArea(ring) <= 0) return null;
  const sides = boundary.flatMap(({ start, end, edge }) => {
    const { segment } = edge;
    if (!segment || getDistance(start, end) < MIN_SIDE_LENGTH_FT) return [];
    const side = edge === listOutlineEdges(segment)[0] ? ('left' as const) : ('right' as const);
    return [{ start, end, segment, side }];
  });
  return { ring, sides };
}

function listRayHits<Edge extends Segment>(
  ray: Segment,
  edges: readonly Edge[],
): { edge: Edge; fraction: number }[] {
  return edges.flatMap((edge) => {
    const crossing = intersectSegments(ray, edge);
    return crossing ? [{ edge, fraction: crossing.fractionA }] : [];
  });
}

/** The innermost enclosure around `point`, which must be on open ground. Null if there is none. */
export function findEnclosure(plan: Plan, point: Point): Enclosure | null {
  const { edges } = getBarriers(plan);
  let ray = { start: point, end: translatePoint(point, RAY_DIRECTION, RAY_LENGTH_FT) };
  // A ray can meet an island first, such as a shed. It then continues from beyond that island.
  for (let stepIndex = 0; stepIndex < edges.length; stepIndex++) {
    const hit = findMinimum(listRayHits(ray, edges), ({ fraction }) => fraction);
    const boundary = hit && traceGround(plan, hit.edge, getPointAtFraction(ray, hit.fraction));
    if (!boundary) return null;
    const enclosure = createEnclosure(boundary);
    if (enclosure) return isPointInRing(enclosure.ring, point) ? enclosure : null;
    const fractions = [hit, ...listRayHits(ray, boundary)].map(({ fraction }) => fraction);
    const exit = getPointAtFraction(ray, Math.max(...fractions));
    ray = { ...ray, start: translatePoint(exit, RAY_DIRECTION, RAY_STEP_FT) };
  }
  return null;
}

/** The enclosures on the two sides of the middle of `segment`. */
export function listAdjacentEnclosures(plan: Plan, segment: PlanSegment): Enclosure[] {
  const [left, , right] = listOutlineEdges(segment);
  return [left, right].flatMap((edge) => {
    const boundary = traceGround(plan, edge, getPointAtFraction(edge, 0.5));
    return createEnclosure(boundary) ?? [];
  });
}

/** False if an end of `run` stands free, so that the run cannot close a yard along its length. */
export function isRunTiedIn(plan: Plan, { id, posts, isClosed }: Run): boolean {
  if (isClosed) return true;
  const segments = listStandingSegments(plan);
  const buildings = plan.site.structures.filter(isBuilding);
  const touchedEnds = [posts[0], posts[posts.length - 1]].map((post) => {
    const others = segments.filter(({ start, end }) => start !== post && end !== post);
    const contact = getClosestPathPoint<Segment & { runId?: string }>(
      [...others, ...listWalls(plan.site)],
      post,
      2 * FENCE_MARGIN_FT,
    );
    const isInBuilding = buildings.some(({ ring }) => isPointInRing(ring, post));
    return { isTied: contact !== null || isInBuilding, isLoop: contact?.edge.runId === id };
  });
  return touchedEnds.every(({ isTied }) => isTied) || touchedEnds.some(({ isLoop }) => isLoop);
}

/** The gates in the boundary of `enclosure`, each with the side on which the enclosure lies. */
export function listEnclosureGates(
  plan: Plan,
  { sides }: Enclosure,
): (GateOpening & Pick<Enclosure['sides'][number], 'segment' | 'side'>)[] {
  return computeLayout(plan).segmentLayouts.flatMap(({ segment, openings }) =>
    openings.flatMap((opening) => {
      const [first, ...others] = sides.filter(
        (part) => part.segment === segment && findOverlap(opening, part, MIN_SIDE_LENGTH_FT),
      );
      // A gate with the enclosure on both sides is in a dead-end fence, and leads nowhere.
      const isExit = first && others.every(({ side }) => side === first.side);
      return isExit ? [{ ...opening, segment, side: first.side }] : [];
    }),
  );
}

/** The segments that separate `enclosure` from other ground. A dead-end fence inside it does not. */
export function listEnclosingSegments({ sides }: Enclosure): PlanSegment[] {
  const balancesFt = new Map<PlanSegment, number>();
  for (const part of sides) {
    const lengthFt = getSegmentLength(part) * (part.side === 'left' ? 1 : -1);
    balancesFt.set(part.segment, (balancesFt.get(part.segment) ?? 0) + lengthFt);
  }
  const isDeadEnd = (segment: PlanSegment, balanceFt: number): boolean =>
    Math.abs(balanceFt) < Math.min(2 * MIN_SIDE_LENGTH_FT, segment.lengthFt / 2);
  return [...balancesFt].filter((entry) => !isDeadEnd(...entry)).map(([segment]) => segment);
}
