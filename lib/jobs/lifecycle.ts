import type { Job } from '@/lib/model/job';
import { getJobDirectory } from '@/lib/model/jobFiles';
import type { FileService, Services } from '@/lib/services/types';
import { cleanText } from '@/lib/text/cleanText';

import { copyJobFiles, importFiles } from './files';
import { listJobIds, readJob, RECENT_JOB_COUNT, removeJob } from './storage';
import { getJob, saveJob, updateJob, useJobStore } from './store';

const LOAD_BATCH_SIZE = 50;

async function loadBatch(jobIds: string[]): Promise<void> {
  const records = await Promise.all(jobIds.map(readJob));
  const jobs = records.filter((record) => 'fence' in record);
  useJobStore.setState((state) => ({
    jobsById: new Map([...jobs.map((job) => [job.id, job] as const), ...state.jobsById]),
    unreadableJobs: [
      ...state.unreadableJobs.filter(({ id }) => !jobIds.includes(id)),
      ...records.filter((record) => 'reason' in record),
    ],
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

/** Reads an unreadable job again. Resolves to whether it opened. */
export async function reloadJob(jobId: string): Promise<boolean> {
  await loadBatch([jobId]);
  return getJob(jobId) !== undefined;
}

/** Removes the record before the files, so an interruption never leaves a job without its files. */
export async function deleteJob(
  jobId: string,
  { files, cache }: Pick<Services, 'files' | 'cache'>,
): Promise<void> {
  useJobStore.setState((state) => ({
    jobsById: new Map([...state.jobsById].filter(([id]) => id !== jobId)),
    unreadableJobs: state.unreadableJobs.filter(({ id }) => id !== jobId),
  }));
  if (!(await removeJob(jobId))) return;
  await files.deleteDirectory(getJobDirectory(jobId));
  await cache.deleteDirectory(getJobDirectory(jobId));
}

/** Saves `copy` with its own copy of each file that it shares with the job `sourceJobId`. */
export function saveCopy(sourceJobId: string, copy: Job, files: FileService): Promise<void> {
  return importFiles(copy.id, files, async () => {
    await copyJobFiles(sourceJobId, copy, files);
    saveJob(copy);
  });
}

/** An empty name returns the job to its derived title. */
export function renameJob(jobId: string, text: string): void {
  const name = cleanText(text);
  if (name !== getJob(jobId)?.name) updateJob(jobId, () => ({ name }));
}
