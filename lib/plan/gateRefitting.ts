import { type Point, TOLERANCE_FT } from '@/lib/geometry/point';
import { getClosestFraction, getDistanceToSegment } from '@/lib/geometry/segment';
import type { Gate, Plan } from '@/lib/model/plan';
import { clampNumber, sumNumbers } from '@/lib/utils/numbers';

import { findGateSegment, placeGate, refreshGateCenters, validateGate } from './gates';
import { computeLayout, isGateOnSegment } from './layout';
import { areParallel } from './overlaps';
import { listRunSegments, type PlanSegment } from './segments';

/** `gate` on `segment`, centered at the point nearest to `center`. It checks nothing. */
export function projectGate(gate: Gate, segment: PlanSegment, center: Point): Gate {
  const offsetFt = getClosestFraction(segment, center) * segment.lengthFt - gate.widthFt / 2;
  return { ...gate, startPostId: segment.start.id, endPostId: segment.end.id, offsetFt };
}

function replaceGates(plan: Plan, gates: Gate[]): Plan {
  return {
    ...plan,
    gates: plan.gates.map((gate) => gates.find(({ id }) => id === gate.id) ?? gate),
  };
}

/** Pushes `gates` along `segment`, in their order, until all are within it. */
function packGates(segment: PlanSegment, gates: Gate[]): Gate[] {
  let minOffsetFt = 0;
  let maxOffsetFt = segment.lengthFt - sumNumbers(gates.map(({ widthFt }) => widthFt));
  if (maxOffsetFt < -TOLERANCE_FT) return gates;
  return [...gates]
    .sort((a, b) => a.offsetFt - b.offsetFt)
    .map((gate) => {
      const offsetFt = Math.max(0, clampNumber(gate.offsetFt, minOffsetFt, maxOffsetFt));
      minOffsetFt = offsetFt + gate.widthFt;
      maxOffsetFt += gate.widthFt;
      return { ...gate, offsetFt };
    });
}

/** `plan` with `gate` at the nearest position that has room; unchanged if there is none. */
function refitGate(plan: Plan, gateId: string, keptIds: Set<string>): Plan {
  const gate = computeLayout(plan).invalidGates.find(({ id }) => id === gateId);
  const segment = gate && findGateSegment(plan, gate);
  if (!gate || !segment) return plan;
  const placeOn = (target: PlanSegment): Plan =>
    replaceGates(plan, [placeGate(plan, gate, target, gate.lastCenter)]);
  const siblings = plan.gates.filter(
    (other) => keptIds.has(other.id) && isGateOnSegment(other, segment),
  );
  // A post that was inserted into the opening may leave room only in the other half.
  const otherHalves = listRunSegments(plan, segment.runId).filter(
    (other) =>
      other !== segment &&
      areParallel(other, segment) &&
      getDistanceToSegment(other, gate.lastCenter) <= gate.widthFt / 2,
  );
  const candidates = [
    placeOn(segment),
    replaceGates(plan, packGates(segment, siblings)),
    ...otherHalves.map(placeOn),
  ];
  const invalidCount = computeLayout(plan).invalidGates.length;
  const refittedPlan = candidates.find(
    (candidate) => computeLayout(candidate).invalidGates.length < invalidCount,
  );
  return refittedPlan ? refreshGateCenters(refittedPlan) : plan;
}

/** Slides each gate that the edit from `oldPlan` displaced to where its segment still has room. */
export function refitGates(oldPlan: Plan, editedPlan: Plan): Plan {
  const plan = refreshGateCenters(editedPlan);
  if (plan.gates.length === 0) return plan;
  const { invalidGates } = computeLayout(plan);
  if (invalidGates.length === 0) return plan;
  const keptIds = new Set(
    oldPlan.gates.filter((gate) => !validateGate(oldPlan, gate)).map(({ id }) => id),
  );
  return invalidGates
    .filter(({ id }) => keptIds.has(id))
    .reduce((nextPlan, { id }) => refitGate(nextPlan, id, keptIds), plan);
}
