import type { Plan, Run } from '@/lib/model/plan';

import type { EditResult } from './editResult';
import { refreshGateCenters } from './gates';
import { validateRuns } from './limits';

/** Replaces the run `runId` with any number of runs. It checks nothing; see `finishEdit`. */
export function replaceRun(plan: Plan, runId: string, ...replacements: Run[]): Plan {
  return { ...plan, runs: plan.runs.flatMap((run) => (run.id === runId ? replacements : run)) };
}

/** The last step of an edit that adds or moves posts: applies the limits and updates the gates. */
export function finishEdit(plan: Plan): EditResult {
  const message = validateRuns(plan);
  return message ? { message } : refreshGateCenters(plan);
}
