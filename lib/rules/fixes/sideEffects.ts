import { getPlan, type Job } from '@/lib/model/job';
import type { Plan } from '@/lib/model/plan';
import { describeChangedLengths } from '@/lib/plan/fixedLengths';
import { computeTotals } from '@/lib/plan/layout';
import { listPosts } from '@/lib/plan/segments';
import { isRunTiedIn } from '@/lib/plan/siteChecks/enclosures';
import { listSiteChecks } from '@/lib/plan/siteChecks/listSiteChecks';
import type { SiteCheck } from '@/lib/plan/siteChecks/siteCheck';
import { formatCount, formatLength } from '@/lib/text/format';

import { evaluateRules } from '../evaluateRules';
import type { RuleCheck } from '../types';

/** Whole sentences. A warning is shown before the fix is chosen, and a note after it. */
export type SideEffects = { warnings: string[]; notes: string[] };

const MIN_NOTED_LENGTH_FT = 0.5;
/** Testing a run visits every segment. */
const MAX_TESTED_RUN_COUNT = 12;

/** The site checks of `plan` that `oldPlan` does not have. */
function listAddedSiteChecks(oldPlan: Plan, plan: Plan): SiteCheck[] {
  const oldIds = new Set(listSiteChecks(oldPlan).map(({ id }) => id));
  return listSiteChecks(plan).filter(({ id }) => !oldIds.has(id));
}

function countOpenRuns(plan: Plan): number {
  return plan.runs.slice(0, MAX_TESTED_RUN_COUNT).filter((run) => !isRunTiedIn(plan, run)).length;
}

function listWarnings(oldJob: Job, job: Job, checks: readonly RuleCheck[]): string[] {
  const [oldPlan, plan] = [getPlan(oldJob), getPlan(job)];
  const lostGateCount = computeTotals(oldPlan).gateCount - computeTotals(plan).gateCount;
  const passingIds = evaluateRules(oldJob).flatMap(({ id, verdict }) =>
    verdict === 'pass' ? id : [],
  );
  return [
    ...(countOpenRuns(plan) > countOpenRuns(oldPlan) ? ['This leaves a gap in the fence.'] : []),
    ...(lostGateCount > 0 ? [`This deletes ${formatCount(lostGateCount, 'gate')}.`] : []),
    ...listAddedSiteChecks(oldPlan, plan).map(({ message }) => `${message}.`),
    ...checks
      .filter(({ id, verdict }) => verdict !== 'pass' && passingIds.includes(id))
      .map(({ title }) => `${title} becomes a check.`),
    ...[describeChangedLengths(oldPlan, plan)].filter((text) => text !== null),
  ];
}

function listNotes(oldPlan: Plan, plan: Plan): string[] {
  const addedPostCount = listPosts(plan).length - listPosts(oldPlan).length;
  const addedFt = computeTotals(plan).lengthFt - computeTotals(oldPlan).lengthFt;
  const lengthNote = `The fence is ${formatLength(Math.abs(addedFt))} ${addedFt > 0 ? 'longer' : 'shorter'}.`;
  return [
    ...(addedPostCount > 0 ? [`Added ${formatCount(addedPostCount, 'post')}.`] : []),
    ...(Math.abs(addedFt) >= MIN_NOTED_LENGTH_FT ? [lengthNote] : []),
  ];
}

/** `checks` are the rows of `job` that the edit can have changed. */
export function listSideEffects(oldJob: Job, job: Job, checks: readonly RuleCheck[]): SideEffects {
  return {
    warnings: listWarnings(oldJob, job, checks),
    notes: listNotes(getPlan(oldJob), getPlan(job)),
  };
}
