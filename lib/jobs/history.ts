import { getPlan, type Job, JOB_PART_NAMES, type JobPartName, replacePlan } from '@/lib/model/job';
import type { Plan } from '@/lib/model/plan';

import { getJob, type JobHistory, type JobPatch, updateJob, useJobStore } from './store';

/** Reverts one edit. Returns false, and changes nothing, if its fields have changed since. */
export type UndoEdit = () => boolean;

const MAX_UNDO_COUNT = 200;
const EMPTY_HISTORY: JobHistory = { undoStack: [], redoStack: [] };

function getHistory(jobId: string): JobHistory {
  return useJobStore.getState().historyByJobId[jobId] ?? EMPTY_HISTORY;
}

function setHistory(jobId: string, history: JobHistory): void {
  useJobStore.setState((state) => ({
    historyByJobId: { ...state.historyByJobId, [jobId]: history },
  }));
}

function getFields(job: Job, partName: JobPartName): Record<string, unknown> {
  return job[partName];
}

/** The fields of `job` for which `isIncluded` holds. */
function createPatch(
  job: Job,
  isIncluded: (partName: JobPartName, fieldName: string) => boolean,
): JobPatch {
  const entries = JOB_PART_NAMES.map((partName) => [
    partName,
    Object.fromEntries(
      Object.entries(job[partName]).filter(([name]) => isIncluded(partName, name)),
    ),
  ]);
  return Object.fromEntries(entries);
}

function hasSameFields(a: Job, b: Job, patch: JobPatch): boolean {
  return JOB_PART_NAMES.every((partName) =>
    Object.keys(patch[partName]).every(
      (name) => getFields(a, partName)[name] === getFields(b, partName)[name],
    ),
  );
}

/** A part with no field in `patch` keeps its identity. */
function applyPatch(job: Job, patch: JobPatch): Job {
  const parts = JOB_PART_NAMES.filter((name) => Object.keys(patch[name]).length > 0).map((name) => [
    name,
    { ...job[name], ...patch[name] },
  ]);
  return { ...job, ...Object.fromEntries(parts), name: patch.name ?? job.name };
}

/** Saves `job` with `patch` applied, and returns the patch that reverts it. */
function savePatch(job: Job, patch: JobPatch): JobPatch {
  updateJob(job.id, () => applyPatch(job, patch));
  const inversePatch = createPatch(job, (partName, name) => name in patch[partName]);
  return 'name' in patch ? { ...inversePatch, name: job.name } : inversePatch;
}

function isPlanPatch({ fence, property }: JobPatch): boolean {
  return 'design' in fence || 'site' in property;
}

function undoPatch(job: Job, patch: JobPatch): void {
  const { undoStack, redoStack } = getHistory(job.id);
  const redoPatch = savePatch(job, patch);
  setHistory(job.id, {
    undoStack: undoStack.filter((other) => other !== patch),
    redoStack: isPlanPatch(patch) ? [redoPatch, ...redoStack] : redoStack,
  });
}

/**
 * Runs `mutate`, which saves the job, as one undo step. The step holds only the changed fields, so
 * undoing it keeps what was typed into other fields in the meantime.
 */
export function recordEdit(jobId: string, mutate: () => void): UndoEdit {
  const job = getJob(jobId);
  const { undoStack, redoStack } = getHistory(jobId);
  mutate();
  const editedJob = getJob(jobId);
  if (!job || !editedJob || editedJob === job) return () => false;

  const isChanged = (partName: JobPartName, name: string): boolean =>
    getFields(job, partName)[name] !== getFields(editedJob, partName)[name];
  // No fact about one address or client may stay with another, so that step holds whole parts.
  const isNewAddress = isChanged('property', 'addressText');
  const isReplaced = (partName: JobPartName): boolean =>
    isNewAddress && partName !== 'fence' && job[partName] !== editedJob[partName];
  const patch = createPatch(
    job,
    (partName, name) => isReplaced(partName) || isChanged(partName, name),
  );
  if (editedJob.name !== job.name) patch.name = job.name;
  setHistory(jobId, {
    undoStack: [patch, ...undoStack].slice(0, MAX_UNDO_COUNT),
    redoStack: isPlanPatch(patch) ? [] : redoStack,
  });

  return () => {
    const currentJob = getJob(jobId);
    if (!currentJob || !getHistory(jobId).undoStack.includes(patch)) return false;
    if (!hasSameFields(currentJob, editedJob, createPatch(job, isChanged))) return false;
    undoPatch(currentJob, patch);
    return true;
  };
}

/** Applies `edit` to any of the job's parts, as one undo step and one write. */
export function editJob(jobId: string, edit: (job: Job) => Job): UndoEdit {
  return recordEdit(jobId, () => {
    const job = getJob(jobId);
    const editedJob = job && edit(job);
    if (editedJob && editedJob !== job) updateJob(jobId, () => editedJob);
  });
}

/** As `editJob`, for the fence on its site. Returning the same plan changes nothing. */
export function editPlan(jobId: string, edit: (plan: Plan) => Plan): void {
  editJob(jobId, (job) => {
    const plan = edit(getPlan(job));
    return plan === getPlan(job) ? job : replacePlan(job, plan);
  });
}

/** Reverts the latest edit that changed the plan, with whatever else that edit changed. */
export function undoPlanEdit(jobId: string): void {
  const job = getJob(jobId);
  const patch = getHistory(jobId).undoStack.find(isPlanPatch);
  if (job && patch) undoPatch(job, patch);
}

export function redoPlanEdit(jobId: string): void {
  const { undoStack, redoStack } = getHistory(jobId);
  const job = getJob(jobId);
  if (!job || redoStack.length === 0) return;
  const patch = savePatch(job, redoStack[0]);
  setHistory(jobId, { undoStack: [patch, ...undoStack], redoStack: redoStack.slice(1) });
}

/** `job` as each of its undo and redo steps would leave it. */
export function listRestorableJobs(job: Job): Job[] {
  const { undoStack, redoStack } = getHistory(job.id);
  return [...undoStack, ...redoStack].map((patch) => applyPatch(job, patch));
}

export function usePlanHistory(jobId: string): { canUndo: boolean; canRedo: boolean } {
  const history = useJobStore((state) => state.historyByJobId[jobId] ?? EMPTY_HISTORY);
  return { canUndo: history.undoStack.some(isPlanPatch), canRedo: history.redoStack.length > 0 };
}
