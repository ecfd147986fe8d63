import { create } from 'zustand';

import type { Plan } from '@/lib/plan/schema';

import type { Job } from './schema';
import { type UnreadableJob, writeJob } from './storage';

export type PlanHistory = { undoStack: Plan[]; redoStack: Plan[] };

type JobState = {
  jobsById: Record<string, Job>;
  unreadableJobs: UnreadableJob[];
  /** False while stored jobs are still being read. */
  isLoaded: boolean;
  /** Kept in memory only. */
  historyByJobId: Partial<Record<string, PlanHistory>>;
};

export const useJobStore = create<JobState>(() => ({
  jobsById: {},
  unreadableJobs: [],
  isLoaded: false,
  historyByJobId: {},
}));

function findJob({ jobsById }: JobState, jobId: string): Job | undefined {
  // jobId can come from a link, so inherited keys such as "constructor" must not match.
  return Object.hasOwn(jobsById, jobId) ? jobsById[jobId] : undefined;
}

export function useJob(jobId: string): Job | undefined {
  return useJobStore((state) => findJob(state, jobId));
}

export function getJob(jobId: string): Job | undefined {
  return findJob(useJobStore.getState(), jobId);
}

/** Adds or replaces a job and writes it to storage. */
export function saveJob(job: Job): void {
  writeJob(job);
  useJobStore.setState((state) => ({ jobsById: { ...state.jobsById, [job.id]: job } }));
}

/** Saves the fields that `getChanges` returns. For an undoable change to the plan use `editPlan`. */
export function updateJob(jobId: string, getChanges: (job: Job) => Partial<Job>): void {
  const job = getJob(jobId);
  if (job) saveJob({ ...job, ...getChanges(job), updatedAt: new Date().toISOString() });
}
