import { createMemoryFiles } from '@/dev/memoryFiles';
import { getRememberedFormPreference } from '@/lib/formFill/rememberedForm';
import { groupJobs, importArchive } from '@/lib/jobs/archive/importArchive';
import { listSettingChanges } from '@/lib/jobs/archive/settings';
import { COMPANY_LOGO, SAVED_CONTRACTOR } from '@/lib/jobs/company';
import { deleteUnusedFiles } from '@/lib/jobs/files';
import { editJob, listRestorableJobs } from '@/lib/jobs/history';
import { deleteJob } from '@/lib/jobs/lifecycle';
import { PRICES, savePrices } from '@/lib/jobs/prices';
import { getJob } from '@/lib/jobs/store';
import { getPreference, setPreference } from '@/lib/storage/preferences';
import { flushWrites } from '@/lib/storage/writeQueue';
import {
  createBackupBytes,
  createPhotoJob,
  createSeededBytes,
  listJobPaths,
  SAMPLE_COMPANY,
  SAMPLE_PRICES,
  TASK_OPTIONS,
} from '@/test/fixtures/archives';
import { changeJob, createCity } from '@/test/fixtures/jobs';
import { createMarkedValue } from '@/test/fixtures/markedValue';

import { clearStorage, reloadStore, storage } from '../support';
import {
  createDevice,
  createDeviceWithJobs,
  exportBytes,
  importBytes,
  listJobs,
  openBytes,
  readState,
} from './support';

const localJob = createPhotoJob(1, { id: 'shared', name: 'Mine' });
const editedJob = changeJob(localJob, { name: 'Theirs' });
const newJob = createPhotoJob(2, { id: 'new' });

describe('a job that is already here', () => {
  test('stays, and the imported version is added with its own files', async () => {
    const device = await createDeviceWithJobs([localJob]);
    const state = await readState(device);

    const [copy] = await importBytes(device, await createBackupBytes([editedJob]));

    expect(await readState(device)).toMatchObject(state);
    expect(
      listJobs()
        .map(({ name }) => name)
        .sort(),
    ).toEqual(['Mine', 'Theirs']);
    expect(device.bytesByPath.get(listJobPaths(copy)[0])).toEqual(createSeededBytes(0, 100));
  });

  test('is identical after only its cached rules have changed', async () => {
    const device = await createDeviceWithJobs([
      changeJob(localJob, { city: createCity({ rules: [] }) }),
    ]);

    const groups = await groupJobs(
      await openBytes(device, await createBackupBytes([localJob, newJob])),
    );

    expect(groups).toEqual({ new: [newJob], different: [], identical: [localJob] });
  });

  test('can be kept twice when it is identical', async () => {
    const device = await createDeviceWithJobs([localJob]);
    const archive = await openBytes(device, await createBackupBytes([localJob]));

    await importArchive(archive, archive.jobs, device, TASK_OPTIONS);

    expect(listJobs()).toHaveLength(2);
  });

  test('gets no third version from a repeated import', async () => {
    const device = await createDeviceWithJobs([localJob]);
    const bytes = await createBackupBytes([editedJob]);
    await importBytes(device, bytes);

    expect(await importBytes(device, bytes)).toEqual([]);
  });

  test('is not replaced even when its record is unreadable', async () => {
    const device = await createDevice();
    await storage.setItem('job:shared', '{"schemaVersion":99}');
    await reloadStore();

    const [copy] = await importBytes(device, await createBackupBytes([localJob]));

    expect(copy.id).not.toBe('shared');
    expect(await storage.getItem('job:shared')).toBe('{"schemaVersion":99}');
  });
});

test('a deleted job comes back without its undo steps', async () => {
  const device = await createDeviceWithJobs([localJob]);
  editJob(localJob.id, () => editedJob);
  await deleteJob(localJob.id, device);

  await importBytes(device, await createBackupBytes([localJob]));

  expect(listRestorableJobs(getJob(localJob.id))).toEqual([]);
});

describe('settings', () => {
  test('missing prices are added, and entered ones stay', async () => {
    const device = await createDevice();
    savePrices({ post: 1, rail: 2 });

    await importBytes(device, await createBackupBytes([]));

    expect(getPreference(PRICES)).toEqual({ post: 1, rail: 2, labor: SAMPLE_PRICES.labor });
  });

  test('another company stays, and gets no logo', async () => {
    const device = await createDeviceWithJobs([localJob]);
    setPreference(SAVED_CONTRACTOR, { ...SAMPLE_COMPANY, name: 'Mine' });

    await importBytes(device, await createBackupBytes([]));

    expect(getPreference(SAVED_CONTRACTOR).name).toBe('Mine');
    expect(getPreference(COMPANY_LOGO)).toBeNull();
    expect(await device.files.listNames('company')).toEqual([]);
  });

  test('a shared file with the same name stays', async () => {
    const device = await createDevice();
    setPreference(COMPANY_LOGO, { fileName: 'logo-a.jpg' });
    await device.files.writeBytes('company/logo-a.jpg', Uint8Array.of(7));

    await importBytes(device, await createBackupBytes([]));

    expect(await device.files.readBytes('company/logo-a.jpg')).toEqual(Uint8Array.of(7));
  });

  test('a remembered form stays, and the archived one leaves no files', async () => {
    const preference = getRememberedFormPreference('sampleton');
    const rememberForm = async ({ files }, directoryName: string) => {
      const { value } = createMarkedValue(preference.schema, 1);
      setPreference(preference, { ...value, form: { ...value.form, directoryName } });
      await files.writeBytes(`city-forms/${directoryName}/blank.pdf`, Uint8Array.of(1));
      await flushWrites();
    };
    const source = await createDevice();
    await rememberForm(source, 'form-theirs');
    const bytes = await exportBytes(source);
    const device = await createDeviceWithJobs([localJob]);
    await rememberForm(device, 'form-mine');

    await importBytes(device, bytes);

    expect(Buffer.from(bytes).includes('files/city-forms/form-theirs/blank.pdf')).toBe(true);
    expect(getPreference(preference).form.directoryName).toBe('form-mine');
    expect(await device.files.listNames('city-forms')).toEqual(['form-mine']);
  });

  test('an unreadable preference stays', async () => {
    const device = await createDevice();
    await storage.setItem('preference:prices', '{"schemaVersion":99,"value":{}}');
    await reloadStore();

    await importBytes(device, await createBackupBytes([]));

    expect(await storage.getItem('preference:prices')).toBe('{"schemaVersion":99,"value":{}}');
  });

  test('the review counts additions and conflicts', async () => {
    const device = await createDevice();
    savePrices({ post: 1 });
    setPreference(SAVED_CONTRACTOR, { ...SAMPLE_COMPANY, name: 'Mine' });
    await flushWrites();

    const { settings } = await openBytes(device, await createBackupBytes([]));

    expect(listSettingChanges(settings)).toEqual([
      { kind: 'prices', addedCount: 1, conflictCount: 1 },
      { kind: 'company', addedCount: 0, conflictCount: 1 },
    ]);
  });
});

describe('an interrupted import', () => {
  const writeRecords = storage.multiSet.getMockImplementation();
  const createBackup = () => createBackupBytes([editedJob, newJob]);
  afterEach(() => storage.multiSet.mockImplementation(writeRecords));

  /** Calls `onStep` before each write to a file or to storage. Records are written one by one. */
  function interceptWrites(device, onStep: (key: string) => void) {
    const { openWriter } = device.files;
    device.files.openWriter = (path) => {
      onStep(path);
      const writer = openWriter(path);
      return { ...writer, appendBytes: (bytes) => (onStep(path), writer.appendBytes(bytes)) };
    };
    storage.multiSet.mockImplementation(async (pairs) => {
      for (const pair of pairs) {
        onStep(pair[0]);
        await writeRecords([pair]);
      }
    });
  }

  /** The stored state before each write of a complete import. */
  async function recordSteps() {
    const device = await createDeviceWithJobs([localJob]);
    const steps = [];
    interceptWrites(device, (key) =>
      steps.push({
        key,
        records: { ...storage.__INTERNAL_MOCK_STORAGE__ },
        bytesByPath: new Map(device.bytesByPath),
      }),
    );
    await importBytes(device, await createBackup());
    storage.multiSet.mockImplementation(writeRecords);
    return steps;
  }

  async function restartFrom({ records, bytesByPath }) {
    await clearStorage();
    await storage.multiSet(Object.entries(records));
    await reloadStore();
    const device = {
      bytesByPath,
      files: createMemoryFiles({ bytesByPath }),
      cache: createMemoryFiles(),
    };
    await deleteUnusedFiles(device.files);
    return device;
  }

  test('killed at any step, leaves only whole jobs and no unused file', async () => {
    const steps = await recordSteps();
    expect(steps).toHaveLength(13);

    for (const step of steps) {
      const { bytesByPath } = await restartFrom(step);

      expect(getJob(localJob.id)).toEqual(localJob);
      expect(bytesByPath.get(listJobPaths(localJob)[0])).toEqual(createSeededBytes(1000, 50));
      expect([...bytesByPath.keys()].sort()).toEqual(listJobs().flatMap(listJobPaths).sort());
      expect([...bytesByPath.values()].filter(({ length }) => length === 0)).toEqual([]);
    }
  });

  test('killed at any step, is completed by importing again', async () => {
    for (const step of await recordSteps()) {
      const device = await restartFrom(step);

      await importBytes(device, await createBackup());

      expect(
        listJobs()
          .map(({ name }) => name)
          .sort(),
      ).toEqual(['', 'Mine', 'Theirs']);
      expect(device.bytesByPath.size).toBe(5);
      expect(getPreference(SAVED_CONTRACTOR)).toEqual(SAMPLE_COMPANY);
    }
  });

  /** Imports with a disk that is full from the write at `stepIndex` on. */
  async function importOnFullDisk(stepIndex: number) {
    const device = await createDeviceWithJobs([localJob]);
    const state = await readState(device);
    let writeCount = 0;
    interceptWrites(device, () => {
      if (writeCount++ >= stepIndex) throw new Error('No space left on device');
    });
    const error = await importBytes(device, await createBackup()).then(
      () => null,
      (reason) => reason,
    );
    storage.multiSet.mockImplementation(writeRecords);
    return { device, state, error };
  }

  test('with a full disk at any file or record, changes nothing', async () => {
    const stepCount = (await recordSteps()).findIndex(({ key }) => key.startsWith('preference:'));
    expect(stepCount).toBe(10);

    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
      const { device, state, error } = await importOnFullDisk(stepIndex);

      expect(error.message).toBe('No space left on device');
      expect(await readState(device)).toEqual(state);
      expect(listJobs()).toEqual([localJob]);
    }
  });

  test('with a full disk at the settings, stores them once there is space', async () => {
    const { device, state, error } = await importOnFullDisk(10);
    await flushWrites();
    await reloadStore();

    expect(error).toBeNull();
    expect(await readState(device)).toMatchObject(state);
    expect(getPreference(PRICES)).toEqual(SAMPLE_PRICES);
    expect(device.files.hasFile('company/logo-a.jpg')).toBe(true);
  });

  test.each([1, 50, 100])('canceled at %i%%, changes nothing', async (abortPercent) => {
    const device = await createDeviceWithJobs([localJob]);
    const state = await readState(device);
    const controller = new AbortController();
    const options = {
      signal: controller.signal,
      onProgress: (percent) => percent >= abortPercent && controller.abort(),
    };

    await expect(importBytes(device, await createBackup(), options)).rejects.toThrow('aborted');

    expect(await readState(device)).toEqual(state);
  });
});
