import { TOLERANCE_FT } from '@/lib/geometry/point';
import { isPointInRing } from '@/lib/geometry/polygon';
import { splitByProximity } from '@/lib/geometry/proximity';
import { getPointAtFraction, getSegmentLength } from '@/lib/geometry/segment';
import { getPlan, type Job, replacePlan } from '@/lib/model/job';
import type { Plan } from '@/lib/model/plan';
import { type EditResult, isRefusal } from '@/lib/plan/editResult';
import { computeLayout } from '@/lib/plan/layout';
import { listNewSegments } from '@/lib/plan/segments';
import { isBuilding, listWalls } from '@/lib/site/structures';
import { BOUNDARY_TOLERANCE_FT } from '@/lib/site/yards/yardClipping';
import { formatFeet } from '@/lib/text/format';
import { sumNumbers } from '@/lib/utils/numbers';

import { evaluateRules } from '../evaluateRules';
import { getLotLineOffset } from '../limits';
import { LOT_LINE_MARGIN_FT, ZONE_LINE_KINDS } from '../lotBoundary';
import type { FixRequest, RuleCheck } from '../types';
import { VERDICT_SEVERITY } from '../verdicts';
import { YARD_NAMES } from '../wording';
import { lowerParts } from './lowerParts';
import { moveInside } from './moveInside';

/** `label` offers the fix, and `message` reports it. */
export type Fix = { label: string; message: string; plan: Plan };

function editForRequest(job: Job, request: FixRequest): EditResult {
  const plan = getPlan(job);
  if (request.kind === 'lower') return lowerParts(plan, request.parts, request.heightFt);
  if (!plan.site.lot) return plan;
  // A post may stay near another zone's lot line, but must not move nearer to it.
  return moveInside(plan, plan.site.lot, ({ kinds, lotLineIndexes }, distanceFt) => {
    const offsetsFt = lotLineIndexes.map((index) => getLotLineOffset(job, index));
    const offsetFt = Math.max(LOT_LINE_MARGIN_FT, ...offsetsFt);
    return kinds.every((kind) => ZONE_LINE_KINDS[request.zone].includes(kind))
      ? offsetFt
      : Math.min(offsetFt, distanceFt);
  });
}

function describeRequest(request: FixRequest): Omit<Fix, 'plan'> {
  if (request.kind === 'move') {
    return { label: 'Move fence in', message: 'Moved the fence in from the lot line' };
  }
  const heightText = formatFeet(request.heightFt);
  return {
    label: `Lower to ${heightText}`,
    message: `Lowered to ${heightText}${request.zone === 'any' ? '' : ` in the ${YARD_NAMES[request.zone]}`}`,
  };
}

function measureLengthInBuildings(plan: Plan): number {
  const buildings = plan.site.structures.filter(isBuilding);
  const parts = listNewSegments(plan)
    .flatMap((segment) => splitByProximity(segment, listWalls(plan.site), TOLERANCE_FT).far)
    .filter((part) =>
      buildings.some(({ ring }) => isPointInRing(ring, getPointAtFraction(part, 0.5))),
    );
  return sumNumbers(parts.map(getSegmentLength));
}

function isBuildable(plan: Plan, fixedPlan: Plan): boolean {
  return (
    computeLayout(fixedPlan).invalidGates.length <= computeLayout(plan).invalidGates.length &&
    measureLengthInBuildings(fixedPlan) < measureLengthInBuildings(plan) + BOUNDARY_TOLERANCE_FT
  );
}

function improvesVerdict(job: Job, check: RuleCheck, fixedPlan: Plan): boolean {
  const failingIds = evaluateRules(job).flatMap(({ id, verdict }) =>
    verdict === 'fail' ? id : [],
  );
  return evaluateRules(replacePlan(job, fixedPlan)).every(({ id, category, verdict }) => {
    if (id === check.id) return VERDICT_SEVERITY[verdict] < VERDICT_SEVERITY[check.verdict];
    // Lowering moves nothing, though a new post can reassign an off-lot part to another setback row.
    if (category === 'setback' && check.fix?.kind === 'lower') return true;
    return verdict !== 'fail' || failingIds.includes(id);
  });
}

/**
 * Null unless the edit improves the verdict of `check`, makes no other row fail, keeps every gate
 * and puts no fence through a building.
 */
export function computeFix(job: Job, check: RuleCheck): Fix | null {
  if (!check.fix) return null;
  const plan = editForRequest(job, check.fix);
  if (isRefusal(plan) || !isBuildable(getPlan(job), plan) || !improvesVerdict(job, check, plan))
    return null;
  return { ...describeRequest(check.fix), plan };
}
