// The archive is a released format: docs/jobs.md describes it, and every version must stay readable.
import { z } from 'zod';

import type { FileType } from '@/lib/services/types';
import { BYTES_PER_MEGABYTE } from '@/lib/text/fileSize';
import { formatNumber } from '@/lib/text/format';
import { sumNumbers } from '@/lib/utils/numbers';

export const ARCHIVE_FORMAT = 'cornerpost-archive';
export const ARCHIVE_VERSION = 1;
export const ARCHIVE_EXTENSION = 'cornerpost.zip';
export const ARCHIVE_FILE_TYPE: FileType = {
  mimeType: 'application/zip',
  uti: 'public.zip-archive',
};

/** In the cache. It is emptied at each start. */
export const ARCHIVES_DIRECTORY = 'archives';

export const MANIFEST_ENTRY_NAME = 'cornerpost.json';
const RECORDS_PREFIX = 'records/';

export function getRecordEntryName(jobId: string): string {
  return `${RECORDS_PREFIX}${jobId}.json`;
}

/** `path` is relative to the document directory. */
export function getFileEntryName(path: string): string {
  return `files/${path}`;
}

/** The part of the manifest that no version changes. */
export const versionSchema = z.object({
  format: z.literal(ARCHIVE_FORMAT),
  version: z.int().positive(),
});

export const manifestSchema = versionSchema.extend({
  createdAt: z.iso.datetime(),
  jobIds: z.array(z.string()),
  filePaths: z.array(z.string()),
  /** By name, each in the versioned envelope in which it is stored. */
  preferences: z.record(z.string(), z.unknown()),
});

export type Manifest = z.infer<typeof manifestSchema>;

export type RefusalReason =
  'foreign' | 'truncated' | 'corrupt' | 'repacked' | 'newer_version' | 'unsafe_name';

/** An archive that cannot be imported. `message` is for developers. */
export class ArchiveRefusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    message: string,
  ) {
    super(message);
  }
}

/** An archive past a limit. `message` names the limit, and is shown as it is. */
export class ArchiveLimitError extends Error {}

/** With the headers of `MAX_ENTRY_COUNT` entries, this stays below the 4 GiB that need ZIP64. */
const MAX_CONTENT_MEGABYTES = 4000;
const MAX_ENTRY_COUNT = 60_000;
const MAX_JOB_COUNT = 2000;
const MAX_FILE_MEGABYTES = 100;
/** The manifest and the records are parsed in memory. */
const MAX_JSON_MEGABYTES = 8;
const MAX_TOTAL_JSON_MEGABYTES = 100;

export function validateEntryCount(entryCount: number): void {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new ArchiveLimitError(`The limit is ${formatNumber(MAX_ENTRY_COUNT, 0)} files.`);
  }
}

function validateSize(sizeBytes: number, maxMegabytes: number, scope: string): void {
  if (sizeBytes > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new ArchiveLimitError(`The limit is ${formatNumber(maxMegabytes, 0)} MB ${scope}.`);
  }
}

export type EntrySize = { name: string; sizeBytes: number };

/** Writing and reading share these limits, so the app never writes an archive that it would refuse. */
export function validateLimits(entries: EntrySize[]): void {
  validateEntryCount(entries.length);
  const isRecord = ({ name }: EntrySize): boolean => name.startsWith(RECORDS_PREFIX);
  const isJson = (entry: EntrySize): boolean =>
    isRecord(entry) || entry.name === MANIFEST_ENTRY_NAME;
  if (entries.filter(isRecord).length > MAX_JOB_COUNT) {
    throw new ArchiveLimitError(`The limit is ${formatNumber(MAX_JOB_COUNT, 0)} jobs.`);
  }
  validateSize(sumSizes(entries), MAX_CONTENT_MEGABYTES, 'in all');
  validateSize(sumSizes(entries.filter(isJson)), MAX_TOTAL_JSON_MEGABYTES, 'of plans');
  for (const entry of entries) {
    if (isJson(entry)) validateSize(entry.sizeBytes, MAX_JSON_MEGABYTES, 'for one plan');
    else validateSize(entry.sizeBytes, MAX_FILE_MEGABYTES, 'for one photo or PDF');
  }
}

export function sumSizes(entries: { sizeBytes: number }[]): number {
  return sumNumbers(entries.map(({ sizeBytes }) => sizeBytes));
}

/** No separator, escape or leading dot. Lowercase, since a file system may ignore case. */
const SAFE_NAME_PATTERN = /^[a-z0-9][a-z0-9._-]{0,99}$/;

/** Refuses a job id or file name that is not a single, plain path segment. */
export function validateName(name: string): void {
  if (!SAFE_NAME_PATTERN.test(name)) {
    throw new ArchiveRefusal('unsafe_name', `The name "${name}" is not a plain path segment.`);
  }
}
