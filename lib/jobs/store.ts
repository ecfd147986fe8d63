import { create } from 'zustand';

import type { Plan } from '@/lib/plan/schema';

import type { Job } from './schema';
import { type UnreadableJob, writeJob } from './storage';

export type PlanHistory = { undoStack: Plan[]; redoStack: Plan[] };

type JobState = {
  /** Mutated in place, so that saving one job does not copy the others. Jobs are immutable. */
  jobsById: Map<string, Job>;
  /** Incremented after each change to `jobsById`. */
  revision: number;
  unreadableJobs: UnreadableJob[];
  /** False while stored jobs are still being read. */
  isLoaded: boolean;
  /** Kept in memory only. */
  historyByJobId: Partial<Record<string, PlanHistory>>;
};

export const useJobStore = create<JobState>(() => ({
  jobsById: new Map(),
  revision: 0,
  unreadableJobs: [],
  isLoaded: false,
  historyByJobId: {},
}));

export function mutateJobs(mutate: (jobsById: Map<string, Job>) => void): void {
  const { jobsById, revision } = useJobStore.getState();
  mutate(jobsById);
  useJobStore.setState({ revision: revision + 1 });
}

/** All loaded jobs, most recently edited first. */
export function useSortedJobs(): Job[] {
  const { jobsById } = useJobStore();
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
  mutateJobs((jobsById) => jobsById.set(job.id, job));
}

/** Saves the fields that `getChanges` returns. For an undoable change to the plan use `editPlan`. */
export function updateJob(jobId: string, getChanges: (job: Job) => Partial<Job>): void {
  const job = getJob(jobId);
  if (job) saveJob({ ...job, ...getChanges(job), updatedAt: new Date().toISOString() });
}
