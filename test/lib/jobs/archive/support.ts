import { createMemoryFiles } from '@/dev/memoryFiles';
import { groupJobs, importArchive } from '@/lib/jobs/archive/importArchive';
import { readArchive } from '@/lib/jobs/archive/readArchive';
import { getBackupContents, writeArchive } from '@/lib/jobs/archive/writeArchive';
import { saveJob, useJobStore } from '@/lib/jobs/store';
import { flushWrites } from '@/lib/storage/writeQueue';
import { createSeededBytes, listJobPaths, TASK_OPTIONS } from '@/test/fixtures/archives';

import { clearStorage, reloadStore, storage } from '../support';

/** An app with empty storage. `bytesByPath` is its document directory. */
export async function createDevice() {
  await clearStorage();
  const bytesByPath = new Map<string, Uint8Array>();
  return { bytesByPath, files: createMemoryFiles({ bytesByPath }), cache: createMemoryFiles() };
}

export async function createDeviceWithJobs(jobs, fileBytes = 50) {
  const device = await createDevice();
  jobs.forEach(saveJob);
  for (const [index, path] of jobs.flatMap(listJobPaths).entries()) {
    device.bytesByPath.set(path, createSeededBytes(1000 + index, fileBytes));
  }
  await flushWrites();
  await reloadStore();
  return device;
}

export function listJobs() {
  return [...useJobStore.getState().jobsById.values()].sort((a, b) => a.id.localeCompare(b.id));
}

/** Everything that the device has stored. */
export async function readState({ bytesByPath }) {
  const entries = await storage.multiGet(await storage.getAllKeys());
  return { records: Object.fromEntries(entries), files: Object.fromEntries(bytesByPath) };
}

export async function exportBytes(device, contents?) {
  const { path } = await writeArchive(
    contents ?? (await getBackupContents(device.files)),
    device,
    TASK_OPTIONS,
  );
  return device.cache.readBytes(path);
}

export async function openBytes(device, bytes: Uint8Array) {
  await device.cache.writeBytes('picked.zip', bytes);
  return readArchive('picked.zip', device.cache, TASK_OPTIONS);
}

/** Imports as the screen does by default: identical jobs are skipped, and different ones kept both. */
export async function importBytes(device, bytes: Uint8Array, options = TASK_OPTIONS) {
  const archive = await openBytes(device, bytes);
  const groups = await groupJobs(archive);
  return importArchive(archive, [...groups.new, ...groups.different], device, options);
}
