import { getSegmentFrame, toFrame } from '@/lib/geometry/frame';
import { getClosestPathPoint } from '@/lib/geometry/path';
import { isSamePoint, type Point, TOLERANCE_FT } from '@/lib/geometry/point';
import { isPointInRing, listRingEdges } from '@/lib/geometry/polygon';
import { getClosestFraction, getPointAtOffset } from '@/lib/geometry/segment';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import { findStyle, type Gate, type Plan } from '@/lib/model/plan';
import { formatFeet, formatLength } from '@/lib/text/format';
import { createId } from '@/lib/utils/createId';
import { findMinimum } from '@/lib/utils/findMinimum';
import { clampNumber } from '@/lib/utils/numbers';

import type { EditResult } from './editResult';
import { findJunctions, splitAtJunctions } from './junctions';
import { computeLayout, getGateInterval, isGateOnSegment } from './layout';
import { MAX_GATE_WIDTH_FT, MIN_GATE_WIDTH_FT } from './limits';
import type { Interval } from './overlaps';
import { findPost, findSegment, type PlanSegment } from './segments';
import { getOppositeSide, getYardSide } from './yardSide';

const DEFAULT_GATE_WIDTH_FT = 4;

const MIN_DOUBLE_GATE_WIDTH_FT = 8;
const POOL_DISTANCE_FT = 100;
const OFFSET_STEP_FT = 0.5;
/** A gate closer than this to a post or another gate shares that post. */
const MIN_SPAN_FT = 1;

export function findGateSegment(plan: Plan, gate: Gate): PlanSegment | undefined {
  const segment = findSegment(plan, gate.startPostId);
  return segment && isGateOnSegment(gate, segment) ? segment : undefined;
}

export function getGateStyle(plan: Plan, gate: Gate, segment: PlanSegment): FenceStyle {
  return findStyle(plan, gate.styleId) ?? segment.style;
}

function refreshGateCenter(gate: Gate, segment: PlanSegment | undefined): Gate {
  if (!segment) return gate;
  const centerFt = clampNumber(gate.offsetFt + gate.widthFt / 2, 0, segment.lengthFt);
  const lastCenter = getPointAtOffset(segment, centerFt);
  return isSamePoint(lastCenter, gate.lastCenter) ? gate : { ...gate, lastCenter };
}

export function getGateCenter(plan: Plan, gate: Gate): Point {
  return refreshGateCenter(gate, findGateSegment(plan, gate)).lastCenter;
}

/** Updates `lastCenter` of each gate whose segment exists. */
export function refreshGateCenters(plan: Plan): Plan {
  const gates = plan.gates.map((gate) => refreshGateCenter(gate, findGateSegment(plan, gate)));
  return gates.every((gate, index) => gate === plan.gates[index]) ? plan : { ...plan, gates };
}

/** The parts of `segment` that no valid gate other than `gateId` occupies. */
function listFreeIntervals(plan: Plan, segment: PlanSegment, gateId: string): Interval[] {
  const layout = computeLayout(plan).segmentLayouts.find(
    (entry) => entry.segment.id === segment.id,
  );
  const intervals: Interval[] = [];
  let startFt = 0;
  for (const { gate } of layout?.openings ?? []) {
    if (gate.id === gateId) continue;
    intervals.push({ startFt, endFt: gate.offsetFt });
    startFt = gate.offsetFt + gate.widthFt;
  }
  return [...intervals, { startFt, endFt: segment.lengthFt }];
}

function fitOffset(offsetFt: number, widthFt: number, { startFt, endFt }: Interval): number {
  const gapBeforeFt = offsetFt - startFt;
  const gapAfterFt = endFt - widthFt - offsetFt;
  if (Math.min(gapBeforeFt, gapAfterFt) >= MIN_SPAN_FT) return offsetFt;
  return gapBeforeFt <= gapAfterFt ? startFt : Math.max(startFt, endFt - widthFt);
}

/**
 * `gate` on `segment`, centered as near to `point` as it fits. If it fits nowhere, it stays at
 * `point` and `validateGate` gives the reason.
 */
export function placeGate(plan: Plan, gate: Gate, segment: PlanSegment, point: Point): Gate {
  const { widthFt } = gate;
  const centerFt = getClosestFraction(segment, point) * segment.lengthFt;
  const requestedFt = Math.round((centerFt - widthFt / 2) / OFFSET_STEP_FT) * OFFSET_STEP_FT + 0;
  const offsets = listFreeIntervals(plan, segment, gate.id)
    .flatMap((interval) => splitAtJunctions(interval, findJunctions(plan).get(segment.id)))
    .filter(({ startFt, endFt }) => endFt - startFt >= widthFt - TOLERANCE_FT)
    .map((interval) => fitOffset(requestedFt, widthFt, interval));
  const offsetFt = findMinimum(offsets, (offset) => Math.abs(offset - requestedFt)) ?? requestedFt;
  return refreshGateCenter(
    { ...gate, startPostId: segment.start.id, endPostId: segment.end.id, offsetFt },
    segment,
  );
}

/** The side of `segment` on which a pool within `POOL_DISTANCE_FT` of `point` lies, or null. */
function findPoolSide(plan: Plan, segment: PlanSegment, point: Point): Gate['swingSide'] | null {
  const pools = plan.site.structures.filter(({ kind }) => kind === 'pool');
  const edges = pools.flatMap(({ ring }) => listRingEdges(ring));
  const poolPoint = getClosestPathPoint(edges, point, POOL_DISTANCE_FT)?.point;
  if (!poolPoint) return null;
  // Around a corner of the fence, an enclosed pool can be on either side of the segment's line.
  const posts = findPost(plan, segment.id)?.run.posts ?? [];
  if (posts.length > 2 && isPointInRing(posts, poolPoint)) return getYardSide(plan, segment);
  return toFrame(getSegmentFrame(segment), poolPoint).y > 0 ? 'left' : 'right';
}

/**
 * A new gate near `point`, which joins the plan through `saveGate`. It swings into the yard or,
 * near a pool, away from the pool, and then closes and latches itself.
 */
export function proposeGate(
  plan: Plan,
  segment: PlanSegment,
  point: Point,
  widthFt = DEFAULT_GATE_WIDTH_FT,
): Gate {
  const poolSide = findPoolSide(plan, segment, point);
  const gate: Gate = {
    id: createId(),
    startPostId: segment.start.id,
    endPostId: segment.end.id,
    offsetFt: 0,
    widthFt,
    kind: widthFt >= MIN_DOUBLE_GATE_WIDTH_FT ? 'double' : 'single',
    swingSide: poolSide ? getOppositeSide(poolSide) : getYardSide(plan, segment),
    hingeEdge: getClosestFraction(segment, point) <= 0.5 ? 'start' : 'end',
    styleId: null,
    isSelfClosing: poolSide !== null,
    isSelfLatching: poolSide !== null,
    isExisting: false,
    lastCenter: { x: point.x, y: point.y },
  };
  return placeGate(plan, gate, segment, point);
}

/** `gate` with a new width, as near to its old center as it fits. */
export function resizeGate(plan: Plan, gate: Gate, widthFt: number): Gate {
  if (widthFt === gate.widthFt && !validateGate(plan, gate)) return gate;
  const segment = findGateSegment(plan, gate);
  if (!segment) return { ...gate, widthFt };
  return placeGate(
    plan,
    { ...gate, widthFt },
    segment,
    refreshGateCenter(gate, segment).lastCenter,
  );
}

/** The reason why `gate` cannot be built in `plan`, or null. `gate` need not be in the plan. */
export function validateGate(plan: Plan, gate: Gate): string | null {
  const { offsetFt, widthFt } = gate;
  if (!(widthFt >= MIN_GATE_WIDTH_FT && widthFt <= MAX_GATE_WIDTH_FT)) {
    return `A gate must be ${MIN_GATE_WIDTH_FT} to ${MAX_GATE_WIDTH_FT} ft wide.`;
  }
  const segment = findGateSegment(plan, gate);
  if (!segment) return 'The fence here has changed. Move this gate to a segment or delete it.';
  if (widthFt > segment.lengthFt + TOLERANCE_FT) {
    // Rounding down keeps a 3.97 ft segment from reading as wide enough for a 4 ft gate.
    const lengthFt = Math.floor((segment.lengthFt + TOLERANCE_FT) * 10) / 10;
    return `This ${formatFeet(widthFt)} gate doesn’t fit. The segment is only ${formatLength(lengthFt)} long.`;
  }
  const containsGate = ({ startFt, endFt }: Interval): boolean =>
    offsetFt >= startFt - TOLERANCE_FT && offsetFt + widthFt <= endFt + TOLERANCE_FT;
  if (!containsGate({ startFt: 0, endFt: segment.lengthFt })) {
    return 'This gate runs past the end of its segment. Move it or make it narrower.';
  }
  if (!listFreeIntervals(plan, segment, gate.id).some(containsGate)) {
    return 'This gate overlaps another gate. Move it or make it narrower.';
  }
  if (splitAtJunctions(getGateInterval(gate), findJunctions(plan).get(segment.id)).length > 1) {
    return 'Another fence runs into this gate. Move the gate or make it narrower.';
  }
  return null;
}

function isSameGate(a: Gate, b: Gate): boolean {
  return (Object.keys(a) as (keyof Gate)[]).every(
    (key) => key === 'lastCenter' || a[key] === b[key],
  );
}

/** Adds `gate`, or replaces the gate with its id. */
export function saveGate(plan: Plan, gate: Gate): EditResult {
  const message = validateGate(plan, gate);
  if (message) return { message };
  const oldGate = plan.gates.find(({ id }) => id === gate.id);
  if (oldGate && isSameGate(oldGate, gate)) return plan;
  const gates = oldGate
    ? plan.gates.map((other) => (other === oldGate ? gate : other))
    : [...plan.gates, gate];
  return refreshGateCenters({ ...plan, gates });
}

/** Slides a gate along its segment, as near to `point` as it fits. */
export function moveGate(plan: Plan, gateId: string, point: Point): EditResult {
  const gate = plan.gates.find(({ id }) => id === gateId);
  if (!gate) return plan;
  const segment = findGateSegment(plan, gate);
  return saveGate(plan, segment ? placeGate(plan, gate, segment, point) : gate);
}

export function deleteGate(plan: Plan, gateId: string): Plan {
  const gates = plan.gates.filter(({ id }) => id !== gateId);
  return gates.length === plan.gates.length ? plan : { ...plan, gates };
}
