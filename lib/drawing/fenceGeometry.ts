import { type Bounds, getBounds } from '@/lib/geometry/bounds';
import { getDistance, type Point, translatePoint } from '@/lib/geometry/point';
import {
  getDistanceToSegment,
  getLeftNormal,
  getPointAtFraction,
  type Segment,
} from '@/lib/geometry/segment';
import type { Plan, Post } from '@/lib/model/plan';
import {
  computeLayout,
  type GateOpening,
  listLinePosts,
  type SegmentLayout,
  type Span,
} from '@/lib/plan/layout';
import { listPosts, type PlanSegment } from '@/lib/plan/segments';
import { memoizeByReference } from '@/lib/utils/memoize';

type GateGeometry = GateOpening & {
  center: Point;
  /** The unit vector toward the side that the gate opens to. */
  swingNormal: Point;
  /** Each leaf fully open, from its hinge to its tip. */
  leaves: Segment[];
  /** The path of each leaf's tip, from closed to open. */
  arcs: Point[][];
};

export type SegmentGeometry = {
  segment: PlanSegment;
  spans: Span[];
  linePosts: Point[];
  gates: GateGeometry[];
};

const ARC_STEP_COUNT = 10;

function buildSwingArc(hinge: Point, latch: Point, swingNormal: Point): Point[] {
  const radiusFt = getDistance(hinge, latch);
  return Array.from({ length: ARC_STEP_COUNT + 1 }, (_, step) => {
    const angleRad = (step / ARC_STEP_COUNT) * (Math.PI / 2);
    const base = getPointAtFraction({ start: hinge, end: latch }, Math.cos(angleRad));
    return translatePoint(base, swingNormal, radiusFt * Math.sin(angleRad));
  });
}

function buildGateGeometry(opening: GateOpening): GateGeometry {
  const { gate, start, end } = opening;
  const center = getPointAtFraction(opening, 0.5);
  const swingNormal = getLeftNormal(
    gate.swingSide === 'left' ? opening : { start: end, end: start },
  );
  const isDouble = gate.kind === 'double';
  const hinges = isDouble ? [start, end] : [opening[gate.hingeEdge]];
  const latchEdge = gate.hingeEdge === 'start' ? end : start;
  const arcs = hinges.map((hinge) =>
    buildSwingArc(hinge, isDouble ? center : latchEdge, swingNormal),
  );
  const leaves = hinges.map((hinge, index) => ({ start: hinge, end: arcs[index][ARC_STEP_COUNT] }));
  return { ...opening, center, swingNormal, leaves, arcs };
}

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
