import { createJob, getJobTitle, type Job } from '@/lib/model/job';
import { getJobDirectory, JOBS_DIRECTORY } from '@/lib/model/jobFiles';
import type { FileService } from '@/lib/services/types';

import { listJobIds, readJob, RECENT_JOB_COUNT, removeJob } from './storage';
import { getJob, saveJob, useJobStore } from './store';

const LOAD_BATCH_SIZE = 50;

async function loadBatch(jobIds: string[]): Promise<void> {
  const records = await Promise.all(jobIds.map(readJob));
  const jobs = records.filter((record) => 'fence' in record);
  useJobStore.setState((state) => ({
    jobsById: new Map([...jobs.map((job) => [job.id, job] as const), ...state.jobsById]),
    unreadableJobs: [...state.unreadableJobs, ...records.filter((record) => 'reason' in record)],
  }));
}

/** Reads all stored jobs, publishing the most recent first. A job already in memory is kept. */
export async function loadJobs(): Promise<void> {
  useJobStore.setState({ unreadableJobs: [] });
  const jobIds = await listJobIds();
  await loadBatch(jobIds.slice(0, RECENT_JOB_COUNT));
  for (let index = RECENT_JOB_COUNT; index < jobIds.length; index += LOAD_BATCH_SIZE) {
    await loadBatch(jobIds.slice(index, index + LOAD_BATCH_SIZE));
  }
  useJobStore.setState({ isLoaded: true });
}

/** Removes the record before the files, so an interruption never leaves a job without its files. */
export async function deleteJob(jobId: string, files: FileService): Promise<void> {
  useJobStore.setState((state) => ({
    jobsById: new Map([...state.jobsById].filter(([id]) => id !== jobId)),
    unreadableJobs: state.unreadableJobs.filter(({ id }) => id !== jobId),
  }));
  if (await removeJob(jobId)) await files.deleteDirectory(getJobDirectory(jobId));
}

/** Deletes the directories that an interrupted deletion or duplication left without a record. */
export async function deleteOrphanedFiles(files: FileService): Promise<void> {
  const directoryNames = await files.listNames(JOBS_DIRECTORY);
  const jobIds = new Set(await listJobIds());
  for (const name of directoryNames) {
    // A job whose first write is pending or has failed exists only in memory.
    if (!jobIds.has(name) && !getJob(name)) await files.deleteDirectory(getJobDirectory(name));
  }
}

export async function duplicateJob(job: Job, files: FileService): Promise<void> {
  const { id, createdAt, updatedAt } = createJob();
  await files.copyDirectory(getJobDirectory(job.id), getJobDirectory(id));
  saveJob({ ...job, id, createdAt, updatedAt, name: `${getJobTitle(job)} copy` });
}
