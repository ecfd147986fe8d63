import AsyncStorage from '@react-native-async-storage/async-storage';

import { editPlan } from '@/lib/jobs/history';
import { loadJobs, reloadJob } from '@/lib/jobs/lifecycle';
import { RECENT_JOB_COUNT } from '@/lib/jobs/storage';
import { getJob, saveJob, updateJob, useJobStore } from '@/lib/jobs/store';
import { getPlan } from '@/lib/model/job';
import { flushWrites, useWriteStatus } from '@/lib/storage/writeQueue';
import { createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { resetJobStore } from '@/test/fixtures/resetJobStore';

import { clearStorage, reloadStore, storage } from './support';

async function storeJob() {
  const job = createGridJob();
  saveJob(job);
  await flushWrites();
  return job;
}

beforeEach(clearStorage);

describe('saving', () => {
  test('an edit is stored before the next turn of the event loop, so a kill loses nothing', async () => {
    const job = createCoveredJob();
    saveJob(job);

    editPlan(job.id, (plan) => ({ ...plan, runs: [] }));
    await new Promise(setImmediate);
    await reloadStore();

    expect(getPlan(getJob(job.id))).toEqual({ ...getPlan(job), runs: [] });
  });

  test('a slow write does not overwrite a later one', async () => {
    const job = await storeJob();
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
    const job = await storeJob();
    storage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

    updateJob(job.id, () => ({ name: 'edited' }));
    await new Promise(setImmediate);

    expect(useWriteStatus.getState().hasFailed).toBe(true);
  });

  test('editing the current job writes only its own key', async () => {
    saveJob(createGridJob());
    const job = await storeJob();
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
    const job = await storeJob();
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

describe('failed reads', () => {
  async function loadUnreadableJob() {
    const job = await storeJob();
    resetJobStore();
    storage.getItem.mockRejectedValueOnce(new Error('database is locked'));
    await loadJobs();
    return job;
  }

  test('a failed read is not reported as damage', async () => {
    const job = await loadUnreadableJob();

    expect(useJobStore.getState().unreadableJobs).toEqual([{ id: job.id, reason: 'read_failed' }]);
  });

  test('a retry opens a job whose read failed', async () => {
    const job = await loadUnreadableJob();

    await reloadJob(job.id);

    expect(getJob(job.id)).toEqual(job);
    expect(useJobStore.getState().unreadableJobs).toEqual([]);
  });
});

describe('validation', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.error).mockRestore());

  test('an invalid change leaves the job and its record as they were', async () => {
    const job = await storeJob();

    editPlan(job.id, (plan) => ({
      ...plan,
      runs: plan.runs.map((run) => ({ ...run, posts: [{ ...run.posts[0], x: NaN }] })),
    }));

    expect(getJob(job.id)).toBe(job);
    expect(console.error).toHaveBeenCalledWith(expect.stringContaining('runs.0.posts.0.x'));
    await flushWrites();
    await reloadStore();
    expect(getJob(job.id)).toEqual(job);
  });

  test('an invalid new job is not added', () => {
    expect(saveJob({ ...createGridJob(), createdAt: 'yesterday' })).toBe(false);
  });
});
