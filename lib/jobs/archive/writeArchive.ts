import { strToU8 } from 'fflate';

import type { Job } from '@/lib/model/job';
import { getJobFilePath, listJobFileNames } from '@/lib/model/jobFiles';
import { getDocumentFileName } from '@/lib/packet/fileName';
import type { FileService, Services } from '@/lib/services/types';
import { formatIsoDate } from '@/lib/text/dates';

import { removeCosts } from '../copies';
import { listSharedPaths } from '../files';
import { useJobStore } from '../store';
import {
  ARCHIVE_EXTENSION,
  ARCHIVE_FORMAT,
  ARCHIVE_VERSION,
  ARCHIVES_DIRECTORY,
  getFileEntryName,
  getRecordEntryName,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  sumSizes,
  validateLimits,
} from './format';
import { type TaskOptions, trackProgress } from './progress';
import { listSettings, serializeSettings, type Setting } from './settings';
import { writeZip, type ZipSource } from './zip';

export type ArchiveContents = {
  /** Where the archive is written, in the cache. */
  path: string;
  jobs: Job[];
  settings: Setting[];
  /** Files and directories in the document directory. */
  sourcePaths: string[];
};

export type WrittenArchive = {
  path: string;
  sizeBytes: number;
  /** Files that a record names, and that are no longer on the device. */
  missingFileCount: number;
};

function listJobPaths(job: Job): string[] {
  return listJobFileNames(job).map((name) => getJobFilePath(job.id, name));
}

/** "Send job". It holds no setting, so neither the price list nor the default markup. */
export function getJobContents(
  job: Job,
  { includesCosts }: { includesCosts: boolean },
): ArchiveContents {
  return {
    path: `${ARCHIVES_DIRECTORY}/${job.id}/${getDocumentFileName(job, 'Job', ARCHIVE_EXTENSION)}`,
    jobs: [includesCosts ? job : removeCosts(job)],
    settings: [],
    sourcePaths: listJobPaths(job),
  };
}

/** "Back up everything". */
export async function getBackupContents(files: FileService): Promise<ArchiveContents> {
  const jobs = [...useJobStore.getState().jobsById.values()];
  return {
    path: `${ARCHIVES_DIRECTORY}/Backup-${formatIsoDate(new Date())}.${ARCHIVE_EXTENSION}`,
    jobs,
    settings: listSettings(),
    sourcePaths: [...jobs.flatMap(listJobPaths), ...(await listSharedPaths(files))],
  };
}

async function listFilePaths(path: string, files: FileService): Promise<string[]> {
  if (files.hasFile(path)) return [path];
  const names = await files.listNames(path);
  return (await Promise.all(names.map((name) => listFilePaths(`${path}/${name}`, files)))).flat();
}

function createJsonSource(name: string, value: unknown): ZipSource {
  const bytes = strToU8(JSON.stringify(value));
  return {
    name,
    sizeBytes: bytes.length,
    openReader: () => ({
      readBytes: (offset, length) => bytes.slice(offset, offset + length),
      close: () => undefined,
    }),
  };
}

/** Writes `contents` to the cache. A failure or an abort leaves no file. */
export async function writeArchive(
  { path, jobs, settings, sourcePaths }: ArchiveContents,
  { files, cache }: Pick<Services, 'files' | 'cache'>,
  options: TaskOptions,
): Promise<WrittenArchive> {
  const pathGroups = await Promise.all(
    [...new Set(sourcePaths)].map((sourcePath) => listFilePaths(sourcePath, files)),
  );
  const manifest: Manifest = {
    format: ARCHIVE_FORMAT,
    version: ARCHIVE_VERSION,
    createdAt: new Date().toISOString(),
    jobIds: jobs.map(({ id }) => id),
    filePaths: pathGroups.flat(),
    preferences: serializeSettings(settings),
  };
  const sources = [
    createJsonSource(MANIFEST_ENTRY_NAME, manifest),
    ...jobs.map((job) => createJsonSource(getRecordEntryName(job.id), job)),
    ...manifest.filePaths.map((filePath) => ({
      name: getFileEntryName(filePath),
      sizeBytes: files.getSize(filePath),
      openReader: () => files.openReader(filePath),
    })),
  ];
  validateLimits(sources);

  try {
    const writer = cache.openWriter(path);
    await writeZip(sources, writer, trackProgress(sumSizes(sources), options)).finally(
      writer.close,
    );
  } catch (error) {
    await cache.deleteFile(path);
    throw error;
  }
  const missingFileCount = pathGroups.filter((group) => group.length === 0).length;
  return { path, sizeBytes: cache.getSize(path), missingFileCount };
}
