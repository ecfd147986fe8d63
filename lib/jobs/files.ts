// A file is written before the record that names it, and is deleted only by this module: after the
// record that no longer names it is stored, and no undo step can bring it back.
import { listRememberedFormNames, REMEMBERED_FORMS_DIRECTORY } from '@/lib/formFill/rememberedForm';
import type { Job } from '@/lib/model/job';
import {
  getJobDirectory,
  getJobFilePath,
  JOBS_DIRECTORY,
  listJobFileNames,
} from '@/lib/model/jobFiles';
import type { FileService } from '@/lib/services/types';
import { hasLoadedStoredKeys } from '@/lib/storage/preferences';
import { flushWrites } from '@/lib/storage/writeQueue';

import { COMPANY_DIRECTORY, listCompanyFileNames } from './company';
import { listRestorableJobs } from './history';
import { isJobRecordAbsent, isJobWritePending } from './storage';
import { getJob } from './store';

/** Returns the entries of a directory that are in use, or null while that is not known. */
type ListUsedNames = () => string[] | null;

/** The directories whose files belong to preferences rather than to a job. */
const SHARED_DIRECTORIES: Record<string, ListUsedNames> = {
  [REMEMBERED_FORMS_DIRECTORY]: listRememberedFormNames,
  [COMPANY_DIRECTORY]: listCompanyFileNames,
};

/** While it is positive, a file that no record names may be about to get one. */
let activeImportCount = 0;

function listUsedJobNames(jobId: string): string[] | null {
  const job = getJob(jobId);
  if (!job || isJobWritePending(jobId)) return null;
  return [job, ...listRestorableJobs(job)].flatMap(listJobFileNames);
}

async function deleteUnusedEntries(
  files: FileService,
  directory: string,
  listUsedNames: ListUsedNames,
): Promise<void> {
  for (const name of await files.listNames(directory)) {
    if (activeImportCount > 0 || listUsedNames()?.includes(name) !== false) continue;
    const path = `${directory}/${name}`;
    await (files.hasFile(path) ? files.deleteFile(path) : files.deleteDirectory(path));
  }
}

async function deleteUnusedJobFiles(jobId: string, files: FileService): Promise<void> {
  const directory = getJobDirectory(jobId);
  if (getJob(jobId)) return deleteUnusedEntries(files, directory, () => listUsedJobNames(jobId));
  const isOrphaned = (await isJobRecordAbsent(jobId)) && !getJob(jobId);
  if (isOrphaned && activeImportCount === 0) await files.deleteDirectory(directory);
}

async function deleteUnusedSharedFiles(files: FileService): Promise<void> {
  if (!hasLoadedStoredKeys()) return;
  for (const [directory, listUsedNames] of Object.entries(SHARED_DIRECTORIES)) {
    await deleteUnusedEntries(files, directory, listUsedNames);
  }
}

/** Deletes what removals, deletions and interrupted imports left behind. Runs at each start. */
export async function deleteUnusedFiles(files: FileService): Promise<void> {
  await flushWrites();
  if (!hasLoadedStoredKeys()) return;
  for (const jobId of await files.listNames(JOBS_DIRECTORY))
    await deleteUnusedJobFiles(jobId, files);
  await deleteUnusedSharedFiles(files);
}

export function isSharedDirectory(name: string): boolean {
  return Object.keys(SHARED_DIRECTORIES).includes(name);
}

/** The files and directories that preferences use. While that is not known, any of them may be. */
export async function listSharedPaths(files: FileService): Promise<string[]> {
  const paths: string[] = [];
  for (const [directory, listUsedNames] of Object.entries(SHARED_DIRECTORIES)) {
    const names = listUsedNames() ?? (await files.listNames(directory));
    paths.push(...names.map((name) => `${directory}/${name}`));
  }
  return paths;
}

/**
 * Runs `writeAndRecord`, which writes files and then saves the jobs or preferences that name them.
 * If it fails, or a job has gone, the files that it wrote are deleted.
 */
export async function importJobsFiles<Result>(
  jobIds: string[],
  files: FileService,
  writeAndRecord: () => Promise<Result>,
): Promise<Result> {
  activeImportCount++;
  try {
    return await writeAndRecord();
  } finally {
    activeImportCount--;
    await flushWrites();
    // A failed cleanup is repeated at the next start.
    await Promise.allSettled([
      ...jobIds.map((jobId) => deleteUnusedJobFiles(jobId, files)),
      deleteUnusedSharedFiles(files),
    ]);
  }
}

/** `importJobsFiles` for one job. */
export function importFiles<Result>(
  jobId: string,
  files: FileService,
  writeAndRecord: () => Promise<Result>,
): Promise<Result> {
  return importJobsFiles([jobId], files, writeAndRecord);
}

/** Copies the files that `job` refers to from the job with `sourceJobId`. Missing ones are skipped. */
export async function copyJobFiles(
  sourceJobId: string,
  job: Job,
  files: FileService,
): Promise<void> {
  for (const name of listJobFileNames(job)) {
    const sourcePath = getJobFilePath(sourceJobId, name);
    const path = getJobFilePath(job.id, name);
    if (files.hasFile(sourcePath)) await files.writeBytes(path, await files.readBytes(sourcePath));
    else await files.copyDirectory(sourcePath, path);
  }
}
