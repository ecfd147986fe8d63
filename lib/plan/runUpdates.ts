import type { Plan, Run } from '@/lib/model/plan';

import { type EditResult, isRefusal } from './editResult';
import { refitGates } from './gateRefitting';
import { isDoublingFence } from './junctions';
import { validateRuns } from './limits';

/** Replaces the run `runId` with any number of runs. It checks nothing; see `finishEdit`. */
export function replaceRun(plan: Plan, runId: string, ...replacements: Run[]): Plan {
  return { ...plan, runs: plan.runs.flatMap((run) => (run.id === runId ? replacements : run)) };
}

/**
 * The last step of an edit that only splits or removes fence. It applies the limits, and keeps the
 * gates of `oldPlan` that have room.
 */
export function finishSplit(plan: Plan, oldPlan: Plan): EditResult {
  const message = validateRuns(plan);
  return message ? { message } : refitGates(oldPlan, plan);
}

/** `finishSplit` for an edit that adds or moves fence. It also refuses new fence on new fence. */
export function finishEdit(plan: Plan, oldPlan = plan): EditResult {
  const result = finishSplit(plan, oldPlan);
  const isDoubling = !isRefusal(result) && isDoublingFence(oldPlan, plan);
  return isDoubling ? { message: 'There’s already a new fence along here.' } : result;
}
