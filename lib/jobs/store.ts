import { create } from 'zustand';

import type { Job, JobPartName } from '@/lib/model/job';
import type { Plan } from '@/lib/model/plan';

import { type UnreadableJob, writeJob } from './storage';

export type PlanHistory = { undoStack: Plan[]; redoStack: Plan[] };

type JobState = {
  jobsById: ReadonlyMap<string, Job>;
  unreadableJobs: UnreadableJob[];
  /** False while stored jobs are still being read. */
  isLoaded: boolean;
  /** Kept in memory only. */
  historyByJobId: Partial<Record<string, PlanHistory>>;
};

export const useJobStore = create<JobState>(() => ({
  jobsById: new Map(),
  unreadableJobs: [],
  isLoaded: false,
  historyByJobId: {},
}));

/** All loaded jobs, most recently edited first. */
export function useSortedJobs(): Job[] {
  const jobsById = useJobStore((state) => state.jobsById);
  return [...jobsById.values()].sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1));
}

export function useJob(jobId: string): Job | undefined {
  return useJobStore((state) => state.jobsById.get(jobId));
}

export function getJob(jobId: string): Job | undefined {
  return useJobStore.getState().jobsById.get(jobId);
}

/** Adds or replaces a job and writes it to storage. */
export function saveJob(job: Job): void {
  writeJob(job);
  useJobStore.setState(({ jobsById }) => ({ jobsById: new Map(jobsById).set(job.id, job) }));
}

/** Saves the fields that `getChanges` returns. For an undoable change to the plan use `editPlan`. */
export function updateJob(jobId: string, getChanges: (job: Job) => Partial<Job>): void {
  const job = getJob(jobId);
  if (job) saveJob({ ...job, ...getChanges(job), updatedAt: new Date().toISOString() });
}

/** Saves the fields of one part that `getChanges` returns. */
export function updateJobPart<Name extends JobPartName>(
  jobId: string,
  partName: Name,
  getChanges: (part: Job[Name]) => Partial<Job[Name]>,
): void {
  updateJob(jobId, (job) => ({ [partName]: { ...job[partName], ...getChanges(job[partName]) } }));
}
