import type { Plan, Run } from '@/lib/model/plan';

import type { EditResult } from './editResult';
import { refitGates } from './gateRefitting';
import { isDoublingFence } from './junctions';
import { validateRuns } from './limits';

/** Replaces the run `runId` with any number of runs. It checks nothing; see `finishEdit`. */
export function replaceRun(plan: Plan, runId: string, ...replacements: Run[]): Plan {
  return { ...plan, runs: plan.runs.flatMap((run) => (run.id === runId ? replacements : run)) };
}

/**
 * The last step of an edit that adds or moves posts. It applies the limits and, against the plan
 * before the edit, refuses new fence on top of new fence and keeps the gates that have room.
 */
export function finishEdit(plan: Plan, oldPlan = plan): EditResult {
  const message = validateRuns(plan);
  if (message) return { message };
  if (isDoublingFence(oldPlan, plan)) return { message: 'There’s already a new fence along here.' };
  return refitGates(oldPlan, plan);
}
