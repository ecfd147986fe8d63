import { getSegmentLength } from '@/lib/geometry/segment';
import type { Fence } from '@/lib/model/fence';
import { getPlan, type Job } from '@/lib/model/job';
import type { Plan } from '@/lib/model/plan';
import { listYardProposals } from '@/lib/plan/backYard';
import { computeLayout } from '@/lib/plan/layout';
import { MIN_HEIGHT_FT } from '@/lib/plan/limits';
import { listNewSegments } from '@/lib/plan/segments';
import { checkCrossedStructures } from '@/lib/plan/siteChecks/obstacles';
import { formatLength } from '@/lib/text/format';
import { memoizeByReference, memoizeLatestCall } from '@/lib/utils/memoize';
import { sumNumbers } from '@/lib/utils/numbers';

import { checkHeights } from '../checks/height';
import { checkOutcomeRules, listOutcomeLimits } from '../checks/outcomeRules';
import { listQuestionIds } from '../clauses/conditions';
import { createRuleContext, getAnswerKey } from '../context';
import { checkRules, checkStyleRules, evaluateRules } from '../evaluateRules';
import { getProposalLimits } from '../proposalLimits';
import type { Limit } from '../ruleLimits';
import type { FixRequest, RuleCheck } from '../types';
import { VERDICT_SEVERITY } from '../verdicts';
import { formatStatedSize, YARD_NAMES } from '../wording';
import { type Candidate, createCandidate } from './candidate';
import { lowerParts } from './changeParts';
import { removeParts } from './cutParts';
import { listMoveCandidates } from './moveCandidates';
import { listSideEffects, type SideEffects } from './sideEffects';
import { listStyleCandidates } from './styleCandidates';

export type FixKind = 'lower' | 'move' | 'style' | 'redraw' | 'remove';

/** A verified edit. `label` offers it, and `message` reports it. */
export type Fix = SideEffects & { kind: FixKind; label: string; message: string; fence: Fence };

/** `reason` says why a failing part cannot be lowered, moved or restyled, and is otherwise null. */
export type FixOptions = { fixes: Fix[]; reason: string | null };

const CROSSING_TOLERANCE_FT = 0.1;
const NOT_ENOUGH_OBJECTION = 'would not be enough';
const NO_OPTION_REASON = 'Changing its height or style won’t fix it.';
const NO_FIX_ADVICE = 'Redraw it on the plan, or ask the city about a variance.';
const ACTIONS: Record<FixKind, string> = {
  lower: 'Lowering it',
  move: 'Moving it',
  style: 'Another style',
  redraw: 'Redrawing it',
  remove: 'Removing that part',
};

/** A fence no taller than the nearer neighbor's house is far from the line meets that clause anywhere. */
function requestNeighborHeight({ property }: Job, check: RuleCheck): FixRequest | null {
  const { city, answers } = property;
  if (!city || !check.clause?.when.isTallerThanNeighborDistance) return null;
  const distancesFt = listQuestionIds(check.clause.when)
    .map((id) => answers[getAnswerKey(city, id)])
    .filter((answer) => typeof answer === 'number');
  if (distancesFt.length === 0) return null;
  return {
    kind: 'lower',
    zone: 'any',
    heightFt: Math.min(...distancesFt),
    parts: check.highlights,
  };
}

function listLowerCandidates(job: Job, check: RuleCheck): Candidate[] {
  const fix = check.fix ?? requestNeighborHeight(job, check);
  if (fix?.kind !== 'lower' || fix.heightFt < MIN_HEIGHT_FT) return [];
  const rule = job.property.city?.rules.find(({ id }) => id === check.id) ?? null;
  const heightText = formatStatedSize(fix.heightFt, rule);
  const scope = fix.zone === 'any' ? '' : ` in the ${YARD_NAMES[fix.zone]}`;
  const texts = { label: `Lower to ${heightText}`, message: `Lowered to ${heightText}${scope}` };
  return [createCandidate(job, lowerParts(getPlan(job), fix.parts, fix.heightFt), texts)];
}

/** The back yard as it is proposed under the city's clauses, in place of the drawn one. The larger first. */
const listRedrawCandidates = memoizeByReference((job: Job): Candidate[] => {
  const proposals = listYardProposals(getPlan(job), getProposalLimits(job));
  return (Array.isArray(proposals) ? proposals : [])
    .filter(({ kind, replacedLengthFt }) => kind !== 'whole_lot' && replacedLengthFt > 0)
    .reverse()
    .map(({ plan, replacedLengthFt }) =>
      createCandidate(job, plan, {
        label: 'Redraw as a back yard',
        message: 'Redrew the fence around the back yard',
        warning: `This replaces the ${formatLength(replacedLengthFt)} you drew.`,
      }),
    );
});

function listRemoveCandidates(job: Job, { highlights }: RuleCheck): Candidate[] {
  if (highlights.length === 0) return [];
  const texts = { label: 'Remove that part', message: 'Removed the part that fails' };
  return [createCandidate(job, removeParts(getPlan(job), highlights), texts)];
}

function measureCrossedLength(plan: Plan): number {
  const parts = checkCrossedStructures(plan).flatMap(({ highlights }) => highlights);
  return sumNumbers(parts.map(getSegmentLength));
}

/** Why `fixedPlan` cannot be built, completing "Moving it …". Null if it can. */
function findObstacle(plan: Plan, fixedPlan: Plan): string | null {
  if (listNewSegments(fixedPlan).length === 0) return 'would leave no fence';
  if (computeLayout(fixedPlan).invalidGates.length > computeLayout(plan).invalidGates.length) {
    return 'would leave no room for a gate';
  }
  const addedFt = measureCrossedLength(fixedPlan) - measureCrossedLength(plan);
  return addedFt > CROSSING_TOLERANCE_FT ? 'would run it through a building or the pool' : null;
}

function listFailingIds(job: Job): string[] {
  return evaluateRules(job).flatMap(({ id, verdict }) => (verdict === 'fail' ? id : []));
}

function isImproved(check: RuleCheck, fixedChecks: RuleCheck[]): boolean {
  const { verdict = 'pass' } = fixedChecks.find(({ id }) => id === check.id) ?? {};
  return VERDICT_SEVERITY[verdict] < VERDICT_SEVERITY[check.verdict];
}

/** The row of `check` in `fixedJob`, if it is a height or outcome row. Otherwise empty. */
function evaluateOwnRule(fixedJob: Job, check: RuleCheck): RuleCheck[] {
  const { city } = fixedJob.property;
  if (!city || check.category === 'setback') return [];
  const context = createRuleContext(fixedJob, city);
  const isOwn = ({ id }: Limit): boolean => id === check.id;
  return [
    ...checkHeights(context, isOwn),
    ...checkOutcomeRules(context, listOutcomeLimits(fixedJob).filter(isOwn)),
  ];
}

/** Why `fixedChecks` show no fix for `check`, completing "Moving it …". Null if they show one. */
function findObjection(job: Job, check: RuleCheck, fixedChecks: RuleCheck[]): string | null {
  if (!isImproved(check, fixedChecks)) return NOT_ENOUGH_OBJECTION;
  const failingIds = listFailingIds(job);
  const addedFail = fixedChecks.find(
    (other) => other.verdict === 'fail' && !failingIds.includes(other.id),
  );
  return addedFail ? `would fail the ${addedFail.title.toLowerCase()} rule` : null;
}

/**
 * The row of `check`, and those that a fix of `kind` can have made worse. A row that already fails
 * cannot get worse, and costs the most to evaluate.
 */
function evaluateAffectedRules(
  job: Job,
  fixedJob: Job,
  check: RuleCheck,
  kind: FixKind,
): RuleCheck[] {
  const { city } = fixedJob.property;
  if (!city) return [];
  const context = createRuleContext(fixedJob, city);
  const failingIds = listFailingIds(job);
  const isIncluded = ({ id }: Limit): boolean => id === check.id || !failingIds.includes(id);
  if (kind === 'lower' && check.category.startsWith('height'))
    return checkHeights(context, isIncluded);
  return kind === 'lower' || kind === 'style'
    ? checkStyleRules(context, isIncluded)
    : checkRules(context, isIncluded);
}

/** The fix that `candidate` is, or else a sentence that says why it is none. */
function verifyCandidate(
  job: Job,
  check: RuleCheck,
  kind: FixKind,
  { label, message, warning, result }: Candidate,
): Fix | string {
  if ('message' in result) return `${ACTIONS[kind]} isn’t possible: there’s no room.`;
  const obstacle = findObstacle(getPlan(job), getPlan(result));
  if (obstacle) return `${ACTIONS[kind]} ${obstacle}.`;
  // A move is only a guess at clearing a clause, and every other row would measure it anew.
  if (kind === 'move' && !isImproved(check, evaluateOwnRule(result, check))) {
    return `${ACTIONS[kind]} ${NOT_ENOUGH_OBJECTION}.`;
  }
  const checks = evaluateAffectedRules(job, result, check, kind);
  const objection = findObjection(job, check, checks);
  if (objection) return `${ACTIONS[kind]} ${objection}.`;
  const { warnings, notes } = listSideEffects(job, result, checks);
  const { fence } = result;
  return {
    kind,
    label,
    message,
    fence,
    notes,
    warnings: warning ? [warning, ...warnings] : warnings,
  };
}

/** The first of `candidates` that is a fix, or else why the first is none. */
function selectFix(
  job: Job,
  check: RuleCheck,
  kind: FixKind,
  candidates: Iterable<Candidate>,
): { fix?: Fix; reason?: string } {
  let reason: string | undefined;
  for (const candidate of candidates) {
    const outcome = verifyCandidate(job, check, kind, candidate);
    if (typeof outcome !== 'string') return { fix: outcome };
    reason ??= outcome;
  }
  return { reason };
}

function computeFixes(check: RuleCheck, job: Job): FixOptions {
  if (check.verdict === 'pass') return { fixes: [], reason: null };
  const results = [
    selectFix(job, check, 'lower', listLowerCandidates(job, check)),
    selectFix(job, check, 'move', listMoveCandidates(job, check)),
    selectFix(job, check, 'style', listStyleCandidates(job, check)),
  ];
  const fixes = results.flatMap(({ fix }) => fix ?? []);
  if (fixes.length > 0 || check.verdict !== 'fail') return { fixes, reason: null };
  const cause = results.find(({ reason }) => reason)?.reason ?? NO_OPTION_REASON;
  const fallbacks = [
    selectFix(job, check, 'redraw', listRedrawCandidates(job)),
    selectFix(job, check, 'remove', listRemoveCandidates(job, check)),
  ].flatMap(({ fix }) => fix ?? []);
  return { fixes: fallbacks, reason: fallbacks.length > 0 ? cause : `${cause} ${NO_FIX_ADVICE}` };
}

const getFixes = memoizeLatestCall(computeFixes);

/**
 * At most one way each to lower, move or restyle the fence, or else to redraw it or remove the
 * failing part.
 * Each improves the verdict of `check`, fails no other row and keeps room for the gates.
 */
export function listFixes(job: Job, check: RuleCheck): FixOptions {
  return getFixes(check, job);
}
