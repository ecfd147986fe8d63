import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import type { Job } from '@/lib/model/job';
import { migrateJob } from '@/lib/model/migrateJob';
import { parseJson } from '@/lib/storage/json';
import { getPreference, type Preference, setPreference } from '@/lib/storage/preferences';
import { enqueueWrite, hasPendingWrite } from '@/lib/storage/writeQueue';

/** A stored record that this version cannot open. It stays in storage until the user deletes it. */
export type UnreadableJob = { id: string; reason: 'read_failed' | 'corrupt' | 'newer_version' };

const KEY_PREFIX = 'job:';

/** At least one screenful of the job list, on a tablet too. */
export const RECENT_JOB_COUNT = 18;

/** Lets the list load its first screenful without reading every job. Its size is bounded. */
const RECENT_JOB_IDS: Preference<string[]> = {
  name: 'recentJobIds',
  schema: z.array(z.string()),
  defaultValue: [],
};

/** The ids of all stored jobs, starting with the most recently saved. */
export async function listJobIds(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  const ids = new Set(
    keys.filter((key) => key.startsWith(KEY_PREFIX)).map((key) => key.slice(KEY_PREFIX.length)),
  );
  const recentIds = getPreference(RECENT_JOB_IDS).filter((id) => ids.has(id));
  return [...new Set([...recentIds, ...ids])];
}

export async function readJob(id: string): Promise<Job | UnreadableJob> {
  const text = await AsyncStorage.getItem(KEY_PREFIX + id).catch(() => null);
  if (text === null) return { id, reason: 'read_failed' };
  const result = migrateJob(parseJson(text));
  return 'job' in result ? result.job : { id, reason: result.status };
}

/** True only if storage answers that it has no record for `id`. */
export function isJobRecordAbsent(id: string): Promise<boolean> {
  return AsyncStorage.getItem(KEY_PREFIX + id).then(
    (text) => text === null,
    () => false,
  );
}

export function isJobWritePending(id: string): boolean {
  return hasPendingWrite(KEY_PREFIX + id);
}

export function writeJob(job: Job): void {
  void enqueueWrite(KEY_PREFIX + job.id, JSON.stringify(job));
  const recentIds = getPreference(RECENT_JOB_IDS);
  if (recentIds[0] === job.id) return;
  setPreference(RECENT_JOB_IDS, [...new Set([job.id, ...recentIds])].slice(0, RECENT_JOB_COUNT));
}

/** Stores records whose ids are not in use. A failure is not retried, and leaves none of them. */
export async function writeNewJobs(jobs: Job[]): Promise<void> {
  if (jobs.length === 0) return;
  try {
    await AsyncStorage.multiSet(jobs.map((job) => [KEY_PREFIX + job.id, JSON.stringify(job)]));
  } catch (error) {
    // On iOS the records are written one by one, so some may have been stored.
    await AsyncStorage.multiRemove(jobs.map(({ id }) => KEY_PREFIX + id));
    throw error;
  }
}

/** Resolves to whether the record was removed. */
export function removeJob(id: string): Promise<boolean> {
  return enqueueWrite(KEY_PREFIX + id, null);
}
