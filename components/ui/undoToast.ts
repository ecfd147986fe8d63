import { editPlan, undoPlanEdit } from '@/lib/jobs/history';
import { getJob, updateJob } from '@/lib/jobs/store';
import { getPlan, type Job } from '@/lib/model/job';
import type { Plan } from '@/lib/model/plan';

import { showToast } from './Toast';

const STALE_UNDO_MESSAGE = 'That can’t be undone here, because the job has changed since.';

/** Says what was removed or replaced, and offers `onUndo`. */
export function showUndoToast(message: string, onUndo: () => void): void {
  showToast(message, { label: 'Undo', accessibilityLabel: `Undo: ${message}`, onPress: onUndo });
}

/** Saves `plan` as one step of the plan's history, and offers to undo that step. */
export function savePlanWithUndo(jobId: string, plan: Plan, message: string): void {
  const getSavedPlan = (): Plan | undefined => {
    const job = getJob(jobId);
    return job && getPlan(job);
  };
  const previousPlan = getSavedPlan();
  editPlan(jobId, () => plan);
  const savedPlan = getSavedPlan();
  if (savedPlan === previousPlan) return;
  // The toast outlives the screen, so a later edit may be on top of the undo stack.
  showUndoToast(message, () =>
    getSavedPlan() === savedPlan ? undoPlanEdit(jobId) : showToast(STALE_UNDO_MESSAGE),
  );
}

/** Runs `mutate`, which saves the job, and offers to restore the parts that it changed. */
export function changeJobWithUndo(jobId: string, message: string, mutate: () => void): void {
  const before = getJob(jobId);
  mutate();
  const after = getJob(jobId);
  if (!before || !after) return;
  const changedKeys = (Object.keys(after) as (keyof Job)[]).filter(
    (key) => key !== 'updatedAt' && after[key] !== before[key],
  );
  showUndoToast(message, () => {
    if (changedKeys.some((key) => getJob(jobId)?.[key] !== after[key])) {
      showToast(STALE_UNDO_MESSAGE);
    } else {
      updateJob(jobId, () => Object.fromEntries(changedKeys.map((key) => [key, before[key]])));
    }
  });
}
