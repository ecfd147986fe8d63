// Opens an archive and validates all but the bytes of its files. Nothing here writes.
import { strFromU8 } from 'fflate';

import { getPlan, type Job } from '@/lib/model/job';
import { JOBS_DIRECTORY, listJobFileNames } from '@/lib/model/jobFiles';
import { migrateJob } from '@/lib/model/migrateJob';
import { computeTotals } from '@/lib/plan/layout';
import { validatePlanSize } from '@/lib/plan/limits';
import { evaluateRules } from '@/lib/rules/evaluateRules';
import type { FileReader, FileService } from '@/lib/services/types';
import { parseJson } from '@/lib/storage/json';

import { isSharedDirectory } from '../files';
import {
  ARCHIVE_VERSION,
  ArchiveLimitError,
  ArchiveRefusal,
  getFileEntryName,
  getRecordEntryName,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  manifestSchema,
  sumSizes,
  validateLimits,
  validateName,
  versionSchema,
} from './format';
import { type AdvanceProgress, type TaskOptions, trackProgress } from './progress';
import { parseSettings, type Setting } from './settings';
import { listZipEntries, readFirstEntryName, streamZipEntry, type ZipEntry } from './zip';

type ArchivedFile = {
  /** Null for a file that belongs to a setting. */
  jobId: string | null;
  /** Relative to the job's directory, or else to the document directory. */
  path: string;
  entry: ZipEntry;
};

export type Archive = {
  /** In the cache. */
  path: string;
  createdAt: string;
  jobs: Job[];
  settings: Setting[];
  files: ArchivedFile[];
};

const ESCAPING_NAME_PATTERN = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i;

function listEntries(reader: FileReader, fileSizeBytes: number): Map<string, ZipEntry> {
  const startsWithManifest = readFirstEntryName(reader) === MANIFEST_ENTRY_NAME;
  const entries = listZipEntries(reader, fileSizeBytes);
  if (!entries) {
    const isTruncated = startsWithManifest || fileSizeBytes === 0;
    throw new ArchiveRefusal(
      isTruncated ? 'truncated' : 'foreign',
      'The file has no central directory.',
    );
  }
  const escapingEntry = entries.find(({ name }) => ESCAPING_NAME_PATTERN.test(name));
  if (escapingEntry) {
    throw new ArchiveRefusal(
      'unsafe_name',
      `Entry "${escapingEntry.name}" leaves the archive's root.`,
    );
  }
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  if (!entriesByName.get(MANIFEST_ENTRY_NAME)?.isStored) {
    const isRepacked = entries.some(({ name }) => name.split('/').pop() === MANIFEST_ENTRY_NAME);
    throw new ArchiveRefusal(
      isRepacked ? 'repacked' : startsWithManifest ? 'corrupt' : 'foreign',
      `The archive has no uncompressed "${MANIFEST_ENTRY_NAME}" at its root.`,
    );
  }
  return entriesByName;
}

async function readJson(
  reader: FileReader,
  entry: ZipEntry,
  advanceProgress: AdvanceProgress,
): Promise<unknown> {
  const bytes = new Uint8Array(entry.sizeBytes);
  let offset = 0;
  const appendChunk = (chunk: Uint8Array): void => {
    bytes.set(chunk, offset);
    offset += chunk.length;
  };
  await streamZipEntry(reader, entry, appendChunk, advanceProgress);
  return parseJson(strFromU8(bytes));
}

function parseManifest(json: unknown): Manifest {
  const version = versionSchema.safeParse(json).data?.version;
  if (!version) throw new ArchiveRefusal('foreign', 'The manifest names no format and version.');
  if (version > ARCHIVE_VERSION)
    throw new ArchiveRefusal('newer_version', `The archive has version ${version}.`);
  const manifest = manifestSchema.safeParse(json).data;
  if (!manifest) throw new ArchiveRefusal('corrupt', 'The manifest does not match its schema.');
  for (const names of [manifest.jobIds, manifest.filePaths]) {
    if (new Set(names).size < names.length)
      throw new ArchiveRefusal('corrupt', 'The manifest repeats a name.');
  }
  manifest.jobIds.forEach(validateName);
  for (const path of manifest.filePaths) path.split('/').forEach(validateName);
  return manifest;
}

/** The job list computes these for every job, so a job that fails here would make the list fail. */
function validatePlan(job: Job): void {
  try {
    const limitMessage = validatePlanSize(getPlan(job));
    if (limitMessage) throw new ArchiveLimitError(limitMessage);
    computeTotals(getPlan(job));
    evaluateRules(job);
  } catch (error) {
    if (error instanceof ArchiveLimitError) throw error;
    throw new ArchiveRefusal(
      'corrupt',
      `The plan of job "${job.id}" cannot be evaluated: ${error}`,
    );
  }
}

function parseJob(jobId: string, record: unknown): Job {
  const result = migrateJob(record);
  if (!('job' in result))
    throw new ArchiveRefusal(result.status, `The record of job "${jobId}" is unreadable.`);
  if (result.job.id !== jobId) {
    throw new ArchiveRefusal(
      'corrupt',
      `The record of job "${jobId}" has the id "${result.job.id}".`,
    );
  }
  listJobFileNames(result.job).forEach(validateName);
  validatePlan(result.job);
  return result.job;
}

/** Refuses a `path` that is neither in the directory of one of `jobIds` nor in a shared directory. */
function locateFile(path: string, jobIds: Set<string>): Omit<ArchivedFile, 'entry'> {
  const [directory, name, ...innerNames] = path.split('/');
  if (directory === JOBS_DIRECTORY && jobIds.has(name) && innerNames.length > 0) {
    return { jobId: name, path: innerNames.join('/') };
  }
  if (isSharedDirectory(directory) && name) return { jobId: null, path };
  throw new ArchiveRefusal('unsafe_name', `File "${path}" is outside the archive's directories.`);
}

async function readContents(
  reader: FileReader,
  fileSizeBytes: number,
  options: TaskOptions,
): Promise<Omit<Archive, 'path'>> {
  const entriesByName = listEntries(reader, fileSizeBytes);
  const getEntry = (name: string): ZipEntry => {
    const entry = entriesByName.get(name);
    if (!entry) throw new ArchiveRefusal('corrupt', `Entry "${name}" is missing.`);
    if (!entry.isStored)
      throw new ArchiveRefusal('repacked', `Entry "${name}" is compressed or encrypted.`);
    return entry;
  };

  // The version comes before the other limits, which a newer version may have raised.
  const manifestEntry = getEntry(MANIFEST_ENTRY_NAME);
  validateLimits([manifestEntry]);
  const manifest = parseManifest(await readJson(reader, manifestEntry, async () => {}));
  validateLimits([...entriesByName.values()]);

  const settings = parseSettings(manifest.preferences);
  const jobIds = new Set(manifest.jobIds);
  const files = manifest.filePaths.map((path) => ({
    ...locateFile(path, jobIds),
    entry: getEntry(getFileEntryName(path)),
  }));
  const recordEntries = manifest.jobIds.map((jobId) => getEntry(getRecordEntryName(jobId)));
  const contentBytes = sumSizes([...recordEntries, ...files.map(({ entry }) => entry)]);
  if (contentBytes > fileSizeBytes) {
    throw new ArchiveRefusal(
      'corrupt',
      `The entries declare ${contentBytes} bytes in a file of ${fileSizeBytes}.`,
    );
  }

  const advanceProgress = trackProgress(sumSizes(recordEntries), options);
  const jobs: Job[] = [];
  for (const [index, jobId] of manifest.jobIds.entries()) {
    jobs.push(parseJob(jobId, await readJson(reader, recordEntries[index], advanceProgress)));
  }
  return { createdAt: manifest.createdAt, jobs, settings, files };
}

/** Rejects with `ArchiveRefusal` or `ArchiveLimitError` for a file at `path` that cannot be imported. */
export async function readArchive(
  path: string,
  cache: FileService,
  options: TaskOptions,
): Promise<Archive> {
  const reader = cache.openReader(path);
  return {
    path,
    ...(await readContents(reader, cache.getSize(path), options).finally(reader.close)),
  };
}
