import { splitSegmentByRing } from '@/lib/geometry/clip';
import { getClosestPathPoint } from '@/lib/geometry/path';
import { type Point, TOLERANCE_FT, translatePoint } from '@/lib/geometry/point';
import { getInteriorPoint, listRingEdges } from '@/lib/geometry/polygon';
import {
  getClosestPoint,
  getDistanceToSegment,
  getLeftNormal,
  getPointAtFraction,
  getPointAtOffset,
  getSegmentLength,
  type Segment,
} from '@/lib/geometry/segment';
import type { Gate, Plan } from '@/lib/model/plan';
import { isBuilding } from '@/lib/site/structures';
import { sumNumbers } from '@/lib/utils/numbers';

import { isRefusal } from '../editResult';
import { proposeGate, saveGate } from '../gates';
import { MAX_GATE_WIDTH_FT, MIN_DRIVE_GATE_WIDTH_FT } from '../limits';
import { findOverlap } from '../overlaps';
import type { PlanSegment } from '../segments';
import { getOppositeSide } from '../yardSide';
import type { Ground } from './ground';
import type { House } from './returns';

export const MIN_WALK_GATE_WIDTH_FT = 3;
const WALK_GATE_WIDTHS_FT = [4, MIN_WALK_GATE_WIDTH_FT];
/** A gate is this wide where there is room, also if the lot holds only a strip of the driveway. */
const CAR_GATE_WIDTH_FT = 8;
const CAR_LENGTH_FT = 15;
/** A shorter crossing only clips the driveway's corner. */
const MIN_CROSSING_FT = 3;
/** A gate needs this much of the user's own land outside it. */
const MIN_APPROACH_FT = 4;

/** What a gate in `segment` would open onto. */
function classifyOutside(
  { lot, insetEdges }: Ground,
  segment: Segment,
): 'own_land' | 'front' | 'street' | 'neighbor' {
  const lotEdge = insetEdges.find((edge) => findOverlap(segment, edge, MIN_APPROACH_FT));
  if (!lotEdge) return 'own_land';
  const { role } = lot.lotLines[lotEdge.lotLineIndex];
  if (role === 'front') return 'front';
  return role === 'side_rear' ? 'neighbor' : 'street';
}

function isSwingClear({ site }: Plan, segment: PlanSegment, gate: Gate): boolean {
  const reachFt =
    (gate.kind === 'double' ? gate.widthFt / 2 : gate.widthFt) *
    (gate.swingSide === 'left' ? 1 : -1);
  return [0.1, 0.5, 0.9].every((fraction) => {
    const start = getPointAtOffset(segment, gate.offsetFt + fraction * gate.widthFt);
    const leaf = { start, end: translatePoint(start, getLeftNormal(segment), reachFt) };
    return site.structures
      .filter(isBuilding)
      .every(({ ring }) => splitSegmentByRing(leaf, ring).inside.length === 0);
  });
}

/** `plan` with `gate`, swinging the other way if only that misses the buildings; null with no room. */
function addGate(plan: Plan, segment: PlanSegment, gate: Gate): Plan | null {
  const flipped = { ...gate, swingSide: getOppositeSide(gate.swingSide) };
  // A pool's gate must keep its outward swing.
  const options = gate.isSelfClosing ? [gate] : [gate, flipped];
  const result = saveGate(
    plan,
    options.find((option) => isSwingClear(plan, segment, option)) ?? gate,
  );
  return isRefusal(result) ? null : result;
}

/** False if `part` runs along the driveway, which then leaves a car little depth across it. */
function isAcrossDriveway(part: Segment, ring: Point[]): boolean {
  const lengthFt = getSegmentLength(part);
  if (lengthFt < MIN_CROSSING_FT) return false;
  const [start, end] = [-lengthFt, lengthFt].map((offsetFt) =>
    translatePoint(getPointAtFraction(part, 0.5), getLeftNormal(part), offsetFt),
  );
  const { inside } = splitSegmentByRing({ start, end }, ring);
  return sumNumbers(inside.map(getSegmentLength)) >= Math.min(lengthFt / 2, CAR_LENGTH_FT);
}

function addDriveGates(ground: Ground, firstPlan: Plan, segments: PlanSegment[]): Plan {
  const driveways = ground.site.structures.filter(({ kind }) => kind === 'driveway');
  let plan = firstPlan;
  for (const segment of segments) {
    const crossings = driveways.flatMap(({ ring }) =>
      splitSegmentByRing(segment, ring).inside.filter((part) => isAcrossDriveway(part, ring)),
    );
    for (const crossing of crossings) {
      if (classifyOutside(ground, crossing) === 'neighbor') continue;
      const widthFt = Math.min(
        Math.max(Math.round(getSegmentLength(crossing)), CAR_GATE_WIDTH_FT),
        Math.floor(segment.lengthFt + TOLERANCE_FT),
        MAX_GATE_WIDTH_FT,
      );
      if (widthFt < MIN_DRIVE_GATE_WIDTH_FT) continue;
      const gate = proposeGate(plan, segment, getPointAtFraction(crossing, 0.5), widthFt);
      plan = addGate(plan, segment, { ...gate, kind: 'double' }) ?? plan;
    }
  }
  return plan;
}

/** Tries the front, the returns, other own land, a street or alley, and last a neighbor's side. */
function addWalkGate(ground: Ground, house: House, plan: Plan, segments: PlanSegment[]): Plan {
  const walls = listRingEdges(house.ring);
  const center = getInteriorPoint(house.ring);
  const isAtHouse = (post: Point): boolean => getClosestPathPoint(walls, post, 0.1) !== null;
  const options = segments.map((segment) => {
    const outside = classifyOutside(ground, segment);
    const isReturn = outside === 'own_land' && (isAtHouse(segment.start) || isAtHouse(segment.end));
    const rank = isReturn ? 1 : { front: 0, own_land: 2, street: 3, neighbor: 4 }[outside];
    const order = isReturn ? -segment.lengthFt : getDistanceToSegment(segment, center);
    const point = isReturn ? getPointAtFraction(segment, 0.5) : getClosestPoint(segment, center);
    return { segment, rank, order, point };
  });
  for (const { segment, point } of options.sort((a, b) => a.rank - b.rank || a.order - b.order)) {
    for (const widthFt of WALK_GATE_WIDTHS_FT) {
      const nextPlan = addGate(plan, segment, proposeGate(plan, segment, point, widthFt));
      if (nextPlan) return nextPlan;
    }
  }
  return plan;
}

/**
 * Adds a drive gate wherever one yard's `segments` cross a driveway, and one walk gate. A yard with
 * a drive gate gets no walk gate onto a neighbor's land.
 */
export function addYardGates(
  ground: Ground,
  house: House,
  plan: Plan,
  segments: PlanSegment[],
): Plan {
  const nextPlan = addDriveGates(ground, plan, segments);
  const walkSegments = segments.filter(
    (segment) => nextPlan === plan || classifyOutside(ground, segment) !== 'neighbor',
  );
  return addWalkGate(ground, house, nextPlan, walkSegments);
}
