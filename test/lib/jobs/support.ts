import AsyncStorage from '@react-native-async-storage/async-storage';

import { loadJobs } from '@/lib/jobs/lifecycle';
import { loadPreferences } from '@/lib/storage/preferences';
import { flushWrites } from '@/lib/storage/writeQueue';
import { resetJobStore } from '@/test/fixtures/resetJobStore';

export const storage = jest.mocked(AsyncStorage);

/** Discards everything in memory without flushing, and reads storage again. */
export async function reloadStore() {
  resetJobStore();
  await loadPreferences();
  await loadJobs();
}

export async function clearStorage() {
  await flushWrites();
  await storage.clear();
  await reloadStore();
}

export function runWithFullStorage(task: () => Promise<unknown>) {
  return storage.setItem.withImplementation(
    () => Promise.reject(new Error('database or disk is full')),
    task,
  );
}
