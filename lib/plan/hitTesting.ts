import { getClosestPathPoint } from '@/lib/geometry/path';
import { getDistance, type Point } from '@/lib/geometry/point';
import { getSignedArea, isPointInRing, listRingEdges } from '@/lib/geometry/polygon';
import { getDistanceToSegment, getPointAtFraction } from '@/lib/geometry/segment';
import type { Gate, Plan, Post, Run } from '@/lib/model/plan';
import type { Structure } from '@/lib/model/site';
import { listLotEdges } from '@/lib/site/lotLines';
import { findMinimum } from '@/lib/utils/findMinimum';

import { computeLayout, type GateOpening } from './layout';
import { listSegments, type PlanSegment } from './segments';

type FenceHit =
  | { kind: 'post'; post: Post; run: Run }
  | { kind: 'gate'; gate: Gate }
  | { kind: 'segment'; segment: PlanSegment };

/** Half of a 44-point touch target. */
const HIT_RADIUS_POINTS = 22;

export function hitTestSegment(
  plan: Plan,
  point: Point,
  pointsPerFoot: number,
): PlanSegment | null {
  return (
    getClosestPathPoint(listSegments(plan), point, HIT_RADIUS_POINTS / pointsPerFoot)?.edge ?? null
  );
}

/** An invalid gate is a zero-length opening at its marker. */
function listGateTargets(plan: Plan): GateOpening[] {
  const { segmentLayouts, invalidGates } = computeLayout(plan);
  return [
    ...invalidGates.map((gate) => ({ gate, start: gate.lastCenter, end: gate.lastCenter })),
    ...segmentLayouts.flatMap(({ openings }) => openings),
  ];
}

/** The nearer of a post and a gate under `point`, else the segment. */
export function hitTestFence(plan: Plan, point: Point, pointsPerFoot: number): FenceHit | null {
  const radiusFt = HIT_RADIUS_POINTS / pointsPerFoot;
  const posts = plan.runs.flatMap((run) => run.posts.map((post) => ({ post, run })));
  const postHit = findMinimum(posts, ({ post }) => getDistance(post, point), radiusFt);

  const getCenterDistance = (opening: GateOpening): number =>
    getDistance(getPointAtFraction(opening, 0.5), point);
  const openings = listGateTargets(plan).filter(
    (opening) =>
      getDistanceToSegment(opening, point) < radiusFt &&
      getCenterDistance(opening) < Math.max(radiusFt, opening.gate.widthFt / 2),
  );
  const gateHit = findMinimum(
    openings,
    getCenterDistance,
    postHit && getDistance(postHit.post, point),
  );
  if (gateHit) return { kind: 'gate', gate: gateHit.gate };
  if (postHit) return { kind: 'post', ...postHit };
  const segment = hitTestSegment(plan, point, pointsPerFoot);
  return segment && { kind: 'segment', segment };
}

/** The index of the lot line under `point`. */
export function hitTestLotLine({ site }: Plan, point: Point, pointsPerFoot: number): number | null {
  const edges = site.lot ? listLotEdges(site.lot) : [];
  return (
    getClosestPathPoint(edges, point, HIT_RADIUS_POINTS / pointsPerFoot)?.edge.lotLineIndex ?? null
  );
}

/** The smallest structure that contains `point`, else one whose outline is near it. */
export function hitTestStructure(
  { site }: Plan,
  point: Point,
  pointsPerFoot: number,
): Structure | null {
  const containing = site.structures.filter(({ ring }) => isPointInRing(ring, point));
  const smallest = findMinimum(containing, ({ ring }) => getSignedArea(ring));
  if (smallest) return smallest;
  // Half the radius leaves a nearby lot line reachable.
  const marginFt = HIT_RADIUS_POINTS / 2 / pointsPerFoot;
  return (
    site.structures.find(({ ring }) => getClosestPathPoint(listRingEdges(ring), point, marginFt)) ??
    null
  );
}
