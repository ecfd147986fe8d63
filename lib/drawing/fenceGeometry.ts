import { type Bounds, getBounds } from '@/lib/geometry/bounds';
import type { Point } from '@/lib/geometry/point';
import { getDistanceToSegment } from '@/lib/geometry/segment';
import type { Plan, Post } from '@/lib/model/plan';
import { buildGateGeometry, type GateGeometry } from '@/lib/plan/gateSwing';
import { computeLayout, listLinePosts, type SegmentLayout, type Span } from '@/lib/plan/layout';
import { listPosts, type PlanSegment } from '@/lib/plan/segments';
import { memoizeByReference } from '@/lib/utils/memoize';

export type SegmentGeometry = {
  segment: PlanSegment;
  spans: Span[];
  linePosts: Point[];
  gates: GateGeometry[];
};

const buildSegmentGeometry = memoizeByReference(
  ({ segment, spans, openings }: SegmentLayout): SegmentGeometry => {
    const linePosts = spans.flatMap(listLinePosts);
    return { segment, spans, linePosts, gates: openings.map(buildGateGeometry) };
  },
);

/** The fence in feet, existing fence included. An unchanged segment's entry keeps its identity. */
export const buildFenceGeometry = memoizeByReference((plan: Plan): SegmentGeometry[] =>
  computeLayout(plan).segmentLayouts.map(buildSegmentGeometry),
);

type Handle = { radiusFt: number; isNew: boolean };

/** For each end post, the largest radius at which its handle hides neither a gate nor a neighbor. */
export function getHandleRadii(segments: readonly SegmentGeometry[]): Map<Post, Handle> {
  const handles = new Map<Post, Handle>();
  for (const { segment, gates } of segments) {
    for (const post of [segment.start, segment.end]) {
      const { radiusFt = Infinity, isNew = false } = handles.get(post) ?? {};
      const gateDistancesFt = gates.map((gate) => getDistanceToSegment(gate, post));
      handles.set(post, {
        radiusFt: Math.min(radiusFt, segment.lengthFt / 3, ...gateDistancesFt),
        isNew: isNew || segment.isNew,
      });
    }
  }
  return handles;
}

/** The extent of the fence, its gates, the lot and the structures; null for an empty plan. */
export function getPlanBounds(plan: Plan): Bounds | null {
  const gates = buildFenceGeometry(plan).flatMap((geometry) => geometry.gates);
  const points = [
    ...listPosts(plan),
    ...gates.flatMap(({ leaves }) => leaves.map((leaf) => leaf.end)),
    ...computeLayout(plan).invalidGates.map((gate) => gate.lastCenter),
    ...(plan.site.lot?.ring ?? []),
    ...plan.site.structures.flatMap((structure) => structure.ring),
    ...[...plan.site.trees, ...plan.site.notes].map(({ point }) => point),
  ];
  return points.length > 0 ? getBounds(points) : null;
}
