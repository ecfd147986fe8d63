import { getClosestPathPoint } from '@/lib/geometry/path';
import { getDistance, type Point } from '@/lib/geometry/point';
import { getSignedArea, isPointInRing, listRingEdges } from '@/lib/geometry/polygon';
import { getDistanceToSegment, getPointAtFraction } from '@/lib/geometry/segment';
import type { Gate, Plan, Post, Run } from '@/lib/model/plan';
import type { Structure } from '@/lib/model/site';
import { listLotEdges } from '@/lib/site/lotLines';
import { findMinimum } from '@/lib/utils/findMinimum';

import { computeLayout, type GateOpening } from './layout';
import { SAME_LINE_DISTANCE_FT } from './overlaps';
import { isNewPost, listNewSegments, listSegments, type PlanSegment } from './segments';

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
  const hit = getClosestPathPoint(listSegments(plan), point, HIT_RADIUS_POINTS / pointsPerFoot);
  if (hit?.edge.constructionStatus !== 'to_remove') return hit?.edge ?? null;
  // New fence hides the old fence that it replaces.
  const maxDistanceFt = hit.distanceFt + SAME_LINE_DISTANCE_FT;
  return (getClosestPathPoint(listNewSegments(plan), point, maxDistanceFt) ?? hit).edge;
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
  const locations = plan.runs.flatMap((run) =>
    run.posts.map((post, index) => ({ post, run, index })),
  );
  // Of two posts at one position, the first wins.
  const posts = [...locations.filter(isNewPost), ...locations];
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
  if (postHit) return { kind: 'post', post: postHit.post, run: postHit.run };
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
