// Files go to paths that no record names yet, and the records follow once every checksum is right.
// So an import that stops at any point leaves only unused files, which the next start deletes.
import { type Job, jobSchema } from '@/lib/model/job';
import { getJobFilePath } from '@/lib/model/jobFiles';
import type { Services } from '@/lib/services/types';
import { flushWrites } from '@/lib/storage/writeQueue';
import { createId } from '@/lib/utils/createId';
import { groupValues } from '@/lib/utils/groupValues';

import { importJobsFiles, listSharedPaths } from '../files';
import { isJobRecordAbsent, isJobWritePending } from '../storage';
import { addJobs, getJob, useJobStore } from '../store';
import { sumSizes } from './format';
import { type TaskOptions, trackProgress } from './progress';
import type { Archive } from './readArchive';
import { mergeSettings } from './settings';
import { streamZipEntry, type ZipEntry } from './zip';

/** An archive's jobs, by what this device has of them. */
export type JobGroups = Record<'new' | 'different' | 'identical', Job[]>;

/** An unreadable record, or one whose removal is pending, also holds its id. */
async function isJobIdFree(jobId: string): Promise<boolean> {
  return (await isJobRecordAbsent(jobId)) && !getJob(jobId) && !isJobWritePending(jobId);
}

/** Leaves out what changes with no edit: the identity of an imported copy, and the cached rules. */
function serializeWork(job: Job): string {
  const { id, createdAt, property, ...work } = jobSchema.parse(job);
  return JSON.stringify({ ...work, property: { ...property, city: property.city?.id } });
}

export async function groupJobs({ jobs }: Archive): Promise<JobGroups> {
  const localJobs = [...useJobStore.getState().jobsById.values()];
  const localJobsByTime = new Map(
    groupValues(localJobs, ({ updatedAt }) => updatedAt).map((group) => [
      group[0].updatedAt,
      group,
    ]),
  );
  const groups: JobGroups = { new: [], different: [], identical: [] };
  for (const job of jobs) {
    const candidates = localJobsByTime.get(job.updatedAt) ?? [];
    const isIdentical = candidates.some(
      (candidate) => serializeWork(candidate) === serializeWork(job),
    );
    groups[isIdentical ? 'identical' : (await isJobIdFree(job.id)) ? 'new' : 'different'].push(job);
  }
  return groups;
}

/** A job that is already here becomes a copy, which the list shows as that job's next option. */
async function assignIdentity(job: Job): Promise<Job> {
  if (await isJobIdFree(job.id)) return job;
  return { ...job, id: createId(), createdAt: new Date().toISOString() };
}

type Extraction = { entry: ZipEntry; path: string };

async function extractFiles(
  archive: Archive,
  extractions: Extraction[],
  { files, cache }: Pick<Services, 'files' | 'cache'>,
  options: TaskOptions,
): Promise<void> {
  const advanceProgress = trackProgress(sumSizes(extractions.map(({ entry }) => entry)), options);
  const reader = cache.openReader(archive.path);
  try {
    for (const { entry, path } of extractions) {
      const writer = files.openWriter(path);
      await streamZipEntry(reader, entry, writer.appendBytes, advanceProgress).finally(
        writer.close,
      );
    }
    await advanceProgress(0);
  } finally {
    reader.close();
  }
}

/**
 * Adds `selectedJobs` of `archive`, and the settings that this device lacks. It replaces nothing, and
 * after a rejection it has added nothing. Resolves to the jobs as they were saved.
 */
export async function importArchive(
  archive: Archive,
  selectedJobs: Job[],
  services: Pick<Services, 'files' | 'cache'>,
  options: TaskOptions,
): Promise<Job[]> {
  await flushWrites();
  const jobs = await Promise.all(selectedJobs.map(assignIdentity));
  const savedIdsByArchivedId = new Map(selectedJobs.map(({ id }, index) => [id, jobs[index].id]));
  const usedSharedPaths = await listSharedPaths(services.files);
  const sharedExtractions = archive.files.filter(
    ({ jobId, path }) =>
      jobId === null && !usedSharedPaths.some((used) => `${path}/`.startsWith(`${used}/`)),
  );
  const jobExtractions = archive.files.flatMap(({ jobId, path, entry }) => {
    const savedId = jobId && savedIdsByArchivedId.get(jobId);
    return savedId ? { entry, path: getJobFilePath(savedId, path) } : [];
  });

  await importJobsFiles([...savedIdsByArchivedId.values()], services.files, async () => {
    await extractFiles(archive, [...jobExtractions, ...sharedExtractions], services, options);
    await addJobs(jobs);
    mergeSettings(archive.settings);
  });
  return jobs;
}
