import AsyncStorage from '@react-native-async-storage/async-storage';

import { createMemoryFiles } from '@/dev/memoryFiles';
import { editPlan } from '@/lib/jobs/history';
import { deleteJob, deleteOrphanedFiles, duplicateJob, loadJobs } from '@/lib/jobs/lifecycle';
import { RECENT_JOB_COUNT } from '@/lib/jobs/storage';
import { getJob, saveJob, updateJob, useJobStore } from '@/lib/jobs/store';
import { getPlan } from '@/lib/model/job';
import { getJobFilePath } from '@/lib/model/jobFiles';
import { loadPreferences } from '@/lib/storage/preferences';
import { flushWrites, useWriteStatus } from '@/lib/storage/writeQueue';
import { createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { resetJobStore } from '@/test/fixtures/resetJobStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const storage = jest.mocked(AsyncStorage);

/** Discards everything in memory without flushing, and reads storage again. */
async function reloadStore() {
  resetJobStore();
  await loadPreferences();
  await loadJobs();
}

async function saveJobWithFile() {
  const job = createGridJob();
  const files = createMemoryFiles();
  const path = getJobFilePath(job.id, 'photo.jpg');
  saveJob(job);
  await Promise.all([flushWrites(), files.writeBytes(path, Uint8Array.of(1))]);
  return { job, files, path };
}

beforeEach(async () => {
  await flushWrites();
  await AsyncStorage.clear();
  await reloadStore();
});

describe('saving', () => {
  test('an edit is stored before the next turn of the event loop, so a kill loses nothing', async () => {
    const job = createCoveredJob();
    saveJob(job);

    editPlan(job.id, (plan) => ({ ...plan, heightFt: 4 }));
    await new Promise(setImmediate);
    await reloadStore();

    expect(getPlan(getJob(job.id))).toEqual({ ...getPlan(job), heightFt: 4 });
  });

  test('a slow write does not overwrite a later one', async () => {
    const { job } = await saveJobWithFile();
    storage.setItem.mockImplementationOnce(async (key, value) => {
      await new Promise((resolve) => setTimeout(resolve, 20));
      await AsyncStorage.multiSet([[key, value]]);
    });

    updateJob(job.id, () => ({ name: 'first' }));
    await new Promise(setImmediate);
    updateJob(job.id, () => ({ name: 'second' }));
    await new Promise((resolve) => setTimeout(resolve, 40));
    await reloadStore();

    expect(getJob(job.id)?.name).toBe('second');
  });

  test('a failed write is reported', async () => {
    const { job } = await saveJobWithFile();
    storage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

    updateJob(job.id, () => ({ name: 'edited' }));
    await new Promise(setImmediate);

    expect(useWriteStatus.getState().hasFailed).toBe(true);
  });

  test('editing the current job writes only its own key', async () => {
    saveJob(createGridJob());
    const { job } = await saveJobWithFile();
    storage.setItem.mockClear();

    updateJob(job.id, () => ({ name: 'edited' }));
    await flushWrites();

    expect(storage.setItem.mock.calls.map(([key]) => key)).toEqual([`job:${job.id}`]);
  });
});

describe('loading', () => {
  test.each([
    ['truncated JSON', '{"schemaVersion":1,', 'corrupt'],
    ['a missing field', '{"schemaVersion":1}', 'corrupt'],
    ['a newer schemaVersion', '{"schemaVersion":3}', 'newer_version'],
  ])('a record with %s is reported, kept, and blocks no other job', async (_name, text, reason) => {
    const { job } = await saveJobWithFile();
    await AsyncStorage.setItem('job:other', text);

    await reloadStore();

    expect(useJobStore.getState().unreadableJobs).toEqual([{ id: 'other', reason }]);
    expect(await AsyncStorage.getItem('job:other')).toBe(text);
    expect(getJob(job.id)).toEqual(job);
  });

  test('the most recently saved jobs are published before the others', async () => {
    const jobs = Array.from({ length: 40 }, () => createGridJob());
    jobs.forEach(saveJob);
    await flushWrites();
    const publishedIds: string[][] = [];
    const unsubscribe = useJobStore.subscribe((state) =>
      publishedIds.push([...state.jobsById.keys()]),
    );

    await reloadStore();
    unsubscribe();

    const firstIds = publishedIds.find((ids) => ids.length > 0);
    expect(new Set(firstIds)).toEqual(new Set(jobs.slice(-RECENT_JOB_COUNT).map(({ id }) => id)));
  });
});

describe('files', () => {
  test('the files of an interrupted deletion are removed at the next start', async () => {
    const { job, files, path } = await saveJobWithFile();
    const failingFiles = {
      ...files,
      deleteDirectory: () => Promise.reject(new Error('Interrupted')),
    };
    await expect(deleteJob(job.id, failingFiles)).rejects.toThrow();

    await deleteOrphanedFiles(files);

    expect(files.hasFile(path)).toBe(false);
  });

  test('a job whose record cannot be removed keeps its files', async () => {
    const { job, files, path } = await saveJobWithFile();
    storage.removeItem.mockRejectedValueOnce(new Error('disk I/O error'));

    await deleteJob(job.id, files);

    expect(files.hasFile(path)).toBe(true);
  });

  test('a job that exists only in memory keeps its files', async () => {
    const { job, files, path } = await saveJobWithFile();
    await AsyncStorage.removeItem(`job:${job.id}`);

    await deleteOrphanedFiles(files);

    expect(files.hasFile(path)).toBe(true);
  });

  test('an unreadable job keeps its files', async () => {
    const { job, files, path } = await saveJobWithFile();
    await AsyncStorage.setItem(`job:${job.id}`, '{');
    await reloadStore();

    await deleteOrphanedFiles(files);

    expect(files.hasFile(path)).toBe(true);
  });

  test('a duplicate keeps its files when the original is deleted', async () => {
    const { job, files } = await saveJobWithFile();
    await duplicateJob(job, files);

    await deleteJob(job.id, files);

    const [duplicateId] = useJobStore.getState().jobsById.keys();
    expect(files.hasFile(getJobFilePath(duplicateId, 'photo.jpg'))).toBe(true);
  });
});
