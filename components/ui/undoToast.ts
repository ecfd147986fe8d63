import { editPlan, recordEdit } from '@/lib/jobs/history';
import { getJob } from '@/lib/jobs/store';
import type { Plan } from '@/lib/model/plan';

import { showToast } from './Toast';

const STALE_UNDO_MESSAGE = 'That can’t be undone here, because the job has changed since.';

/** Says what was removed or replaced, and offers `onUndo`. */
export function showUndoToast(message: string, onUndo: () => void): void {
  showToast(message, { label: 'Undo', accessibilityLabel: `Undo: ${message}`, onPress: onUndo });
}

/** Runs `mutate`, which saves the job, as one undo step, and offers to undo that step. */
export function changeJobWithUndo(jobId: string, message: string, mutate: () => void): void {
  const previousJob = getJob(jobId);
  const undoEdit = recordEdit(jobId, mutate);
  if (getJob(jobId) === previousJob) return;
  showUndoToast(message, () => undoEdit() || showToast(STALE_UNDO_MESSAGE));
}

export function savePlanWithUndo(jobId: string, plan: Plan, message: string): void {
  changeJobWithUndo(jobId, message, () => editPlan(jobId, () => plan));
}
