import { getPlan, replacePlan } from '@/lib/model/job';
import type { Plan } from '@/lib/model/plan';

import { getJob, type PlanHistory, updateJob, useJobStore } from './store';

const MAX_UNDO_COUNT = 200;
const EMPTY_HISTORY: PlanHistory = { undoStack: [], redoStack: [] };

function getHistory(jobId: string): PlanHistory {
  return useJobStore.getState().historyByJobId[jobId] ?? EMPTY_HISTORY;
}

function setHistory(jobId: string, history: PlanHistory): void {
  useJobStore.setState((state) => ({
    historyByJobId: { ...state.historyByJobId, [jobId]: history },
  }));
}

/** Applies `edit` as one undo step and one write. Returning the same plan changes nothing. */
export function editPlan(jobId: string, edit: (plan: Plan) => Plan): void {
  const job = getJob(jobId);
  if (!job) return;
  const plan = edit(getPlan(job));
  if (plan === getPlan(job)) return;
  const undoStack = [getPlan(job), ...getHistory(jobId).undoStack].slice(0, MAX_UNDO_COUNT);
  setHistory(jobId, { undoStack, redoStack: [] });
  updateJob(jobId, () => replacePlan(job, plan));
}

export function undoPlanEdit(jobId: string): void {
  const { undoStack, redoStack } = getHistory(jobId);
  const job = getJob(jobId);
  if (!job || undoStack.length === 0) return;
  setHistory(jobId, { undoStack: undoStack.slice(1), redoStack: [getPlan(job), ...redoStack] });
  updateJob(jobId, () => replacePlan(job, undoStack[0]));
}

export function redoPlanEdit(jobId: string): void {
  const { undoStack, redoStack } = getHistory(jobId);
  const job = getJob(jobId);
  if (!job || redoStack.length === 0) return;
  setHistory(jobId, { undoStack: [getPlan(job), ...undoStack], redoStack: redoStack.slice(1) });
  updateJob(jobId, () => replacePlan(job, redoStack[0]));
}

/** Required when the job's origin changes, since earlier plans are in the previous plane. */
export function clearPlanHistory(jobId: string): void {
  setHistory(jobId, EMPTY_HISTORY);
}

export function usePlanHistory(jobId: string): { canUndo: boolean; canRedo: boolean } {
  const history = useJobStore((state) => state.historyByJobId[jobId] ?? EMPTY_HISTORY);
  return { canUndo: history.undoStack.length > 0, canRedo: history.redoStack.length > 0 };
}
