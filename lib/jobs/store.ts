import { create } from 'zustand';

import { type Job, type JobPartName, jobSchema } from '@/lib/model/job';

import { type UnreadableJob, writeJob, writeNewJobs } from './storage';

/** The fields that one undo or redo step restores. */
export type JobPatch = { [Name in JobPartName]: Partial<Job[Name]> } & { name?: string };
export type JobHistory = { undoStack: JobPatch[]; redoStack: JobPatch[] };

type JobState = {
  jobsById: ReadonlyMap<string, Job>;
  unreadableJobs: UnreadableJob[];
  /** False while stored jobs are still being read. */
  isLoaded: boolean;
  /** Kept in memory only. */
  historyByJobId: Partial<Record<string, JobHistory>>;
  /** Counts the changes that were refused because they would have made a job invalid. */
  refusedChangeCount: number;
};

export const useJobStore = create<JobState>(() => ({
  jobsById: new Map(),
  unreadableJobs: [],
  isLoaded: false,
  historyByJobId: {},
  refusedChangeCount: 0,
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

/** Adds or replaces a job and writes it to storage. Returns false for an invalid one, which is dropped. */
export function saveJob(job: Job): boolean {
  const invalidPath = jobSchema.safeParse(job).error?.issues[0].path;
  if (invalidPath) {
    console.error(`Job "${job.id}" was not saved: "${invalidPath.join('.')}" is invalid.`);
    useJobStore.setState((state) => ({ refusedChangeCount: state.refusedChangeCount + 1 }));
    return false;
  }
  writeJob(job);
  useJobStore.setState(({ jobsById }) => ({ jobsById: new Map(jobsById).set(job.id, job) }));
  return true;
}

/** Adds valid jobs whose ids are not in use, once all are stored. Rejects if they cannot be. */
export async function addJobs(jobs: Job[]): Promise<void> {
  await writeNewJobs(jobs);
  useJobStore.setState(({ jobsById, historyByJobId }) => ({
    jobsById: new Map([...jobsById, ...jobs.map((job) => [job.id, job] as const)]),
    // A deleted job with the same id may have left its undo steps.
    historyByJobId: {
      ...historyByJobId,
      ...Object.fromEntries(jobs.map(({ id }) => [id, undefined])),
    },
  }));
}

/** Saves the fields that `getChanges` returns, with no undo step. Returns whether it did. */
export function updateJob(jobId: string, getChanges: (job: Job) => Partial<Job>): boolean {
  const job = getJob(jobId);
  if (!job) return false;
  return saveJob({ ...job, ...getChanges(job), updatedAt: new Date().toISOString() });
}

/** Saves the fields of one part that `getChanges` returns. */
export function updateJobPart<Name extends JobPartName>(
  jobId: string,
  partName: Name,
  getChanges: (part: Job[Name]) => Partial<Job[Name]>,
): void {
  updateJob(jobId, (job) => ({ [partName]: { ...job[partName], ...getChanges(job[partName]) } }));
}
