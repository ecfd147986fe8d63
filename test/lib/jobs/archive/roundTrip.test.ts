import * as fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';

import { listSettings } from '@/lib/jobs/archive/settings';
import { getBackupContents, getJobContents, writeArchive } from '@/lib/jobs/archive/writeArchive';
import { QUOTE_DEFAULTS } from '@/lib/jobs/company';
import { deleteUnusedFiles } from '@/lib/jobs/files';
import { savePrices } from '@/lib/jobs/prices';
import { updatePreference } from '@/lib/storage/preferences';
import {
  addQuote,
  createPhotoJob,
  createSeededBytes,
  editArchive,
  listJobPaths,
  SAMPLE_PRICES,
  TASK_OPTIONS,
} from '@/test/fixtures/archives';
import { CITIES } from '@/test/fixtures/cities';
import deviceVersion1 from '@/test/fixtures/deviceVersion1.json';
import jobVersion1 from '@/test/fixtures/jobVersion1.json';

import { reloadStore, storage } from '../support';
import { createDevice, createDeviceWithJobs, exportBytes, importBytes, listJobs } from './support';

const CHUNK_BYTES = 256 * 1024;
const ZIP_SIGNATURES = [80, 75, 7, 8, 80, 75, 3, 4, 80, 75, 1, 2, 80, 75, 5, 6];

/** Jest compares typed arrays slowly. */
function encodeFiles({ bytesByPath }) {
  return Object.fromEntries(
    [...bytesByPath].map(([path, bytes]) => [path, Buffer.from(bytes).toString('base64')]),
  );
}

/** Backs `source` up, imports the backup on an empty device, and restarts it. */
async function restoreBackup(source) {
  const bytes = await exportBytes(source);
  const destination = await createDevice();
  await importBytes(destination, bytes);
  await reloadStore();
  await deleteUnusedFiles(destination.files);
  return destination;
}

test('seeded jobs and files come back exactly', async () => {
  const jobArbitrary = fc.record({
    name: fc.string({ unit: 'grapheme' }),
    city: fc.constantFrom(null, ...CITIES),
    hasQuote: fc.boolean(),
    fileSizes: fc.array(fc.oneof(fc.nat(3000), fc.constantFrom(0, CHUNK_BYTES, CHUNK_BYTES + 1)), {
      maxLength: 3,
    }),
  });
  const property = fc.asyncProperty(fc.array(jobArbitrary, { maxLength: 4 }), async (samples) => {
    const jobs = samples.map(({ name, city, hasQuote, fileSizes }) => {
      const job = createPhotoJob(fileSizes.length, { name, city });
      return hasQuote ? addQuote(job) : job;
    });
    const source = await createDeviceWithJobs(jobs);
    const sizes = samples.flatMap(({ fileSizes }) => fileSizes);
    jobs
      .flatMap(listJobPaths)
      .forEach((path, index) =>
        source.bytesByPath.set(path, createSeededBytes(index, sizes[index])),
      );
    const expectedJobs = listJobs();

    const destination = await restoreBackup(source);

    expect(expectedJobs).toHaveLength(samples.length);
    expect(listJobs()).toEqual(expectedJobs);
    expect(encodeFiles(destination)).toEqual(encodeFiles(source));
  });
  await fc.assert(property, { seed: 21, numRuns: 10 });
});

test('a file that holds zip signatures comes back whole', async () => {
  const job = createPhotoJob(1);
  const source = await createDeviceWithJobs([job]);
  source.bytesByPath.set(
    listJobPaths(job)[0],
    Uint8Array.from([1, ...ZIP_SIGNATURES, ...new Array(18).fill(0)]),
  );

  expect(encodeFiles(await restoreBackup(source))).toEqual(encodeFiles(source));
});

test('a device upgraded from version 1 comes back with its forms and settings', async () => {
  const source = await createDevice();
  for (const [path, text] of Object.entries(deviceVersion1.files)) {
    source.bytesByPath.set(path, Uint8Array.from(Buffer.from(text, 'base64')));
  }
  await storage.multiSet(
    Object.entries(deviceVersion1.storage).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  await reloadStore();
  await deleteUnusedFiles(source.files);
  const getValues = () =>
    Object.fromEntries(listSettings().map(({ preference, value }) => [preference.name, value]));
  const [expectedJobs, expectedValues] = [listJobs(), getValues()];

  const destination = await restoreBackup(source);

  expect(Object.keys(expectedValues).sort()).toEqual([
    'cityForm:gp-park-mi',
    'lastContractor',
    'prices',
    'ruleLimits',
  ]);
  expect(getValues()).toEqual(expectedValues);
  expect(listJobs()).toEqual(expectedJobs);
  expect(encodeFiles(destination)).toEqual(encodeFiles(source));
});

test('a record of an earlier format is migrated', async () => {
  const bytes = editArchive(await exportBytes(await createDevice()), (entries) => {
    entries['cornerpost.json'].jobIds = [jobVersion1.id];
    entries[`records/${jobVersion1.id}.json`] = jobVersion1;
  });

  const jobs = await importBytes(await createDevice(), bytes);

  expect(jobs).toMatchObject([{ id: jobVersion1.id, schemaVersion: 2 }]);
});

describe('writing', () => {
  test('a missing file is counted, and the rest is written', async () => {
    const job = createPhotoJob(2);
    const device = await createDeviceWithJobs([job]);
    device.bytesByPath.delete(listJobPaths(job)[0]);

    const { path, missingFileCount } = await writeArchive(
      await getBackupContents(device.files),
      device,
      TASK_OPTIONS,
    );

    expect(missingFileCount).toBe(1);
    expect(Object.keys(unzipSync(await device.cache.readBytes(path)))).toEqual([
      'cornerpost.json',
      `records/${job.id}.json`,
      `files/jobs/${job.id}/photo-1.jpg`,
    ]);
  });

  test('progress rises to 100', async () => {
    const device = await createDeviceWithJobs([createPhotoJob(4)], 20_000);
    const percents = [];

    await writeArchive(await getBackupContents(device.files), device, {
      ...TASK_OPTIONS,
      onProgress: (percent) => percents.push(percent),
    });

    expect(percents.length).toBeGreaterThan(4);
    expect(percents).toEqual([...new Set(percents)].sort((a, b) => a - b));
    expect(percents.at(-1)).toBe(100);
  });

  test('canceling leaves no file', async () => {
    const device = await createDeviceWithJobs([createPhotoJob(4)], 20_000);
    const controller = new AbortController();
    const options = {
      signal: controller.signal,
      onProgress: (percent) => percent > 40 && controller.abort(),
    };

    await expect(
      writeArchive(await getBackupContents(device.files), device, options),
    ).rejects.toThrow('aborted');
    expect(await device.cache.listNames('archives')).toEqual([]);
  });

  test('a backup that could not be imported is refused', async () => {
    const device = await createDeviceWithJobs([createPhotoJob(1)]);
    device.files.getSize = () => 101e6;

    await expect(exportBytes(device)).rejects.toThrow('The limit is 100 MB for one photo or PDF.');
  });
});

describe('a sent job', () => {
  const job = addQuote(createPhotoJob(1, { id: 'sent' }));
  const SECRET_PATTERN = /:(1873|2241|9907|37\.25|41\.5)[,}]|markup/gi;

  async function sendJob(includesCosts: boolean) {
    const device = await createDeviceWithJobs([job, createPhotoJob(1, { id: 'other' })]);
    savePrices({ ...SAMPLE_PRICES, rail: 9907 });
    updatePreference(QUOTE_DEFAULTS, (defaults) => ({ ...defaults, markupPercent: 41.5 }));
    await device.files.writeBytes('jobs/sent/photo-removed.jpg', Uint8Array.of(1));
    return exportBytes(device, getJobContents(job, { includesCosts }));
  }

  test('holds no cost, labor rate or markup', async () => {
    expect(strFromU8(await sendJob(false), true).match(SECRET_PATTERN)).toBeNull();
  });

  test('keeps what the client pays', async () => {
    const bytes = await sendJob(false);

    const [imported] = await importBytes(await createDevice(), bytes);

    expect(imported.documents.quote).toEqual({ ...job.documents.quote, costs: null });
  });

  test('holds its own costs when asked, and not the price list', async () => {
    expect(strFromU8(await sendJob(true), true).match(SECRET_PATTERN)).toEqual([
      ':1873,',
      ':2241}',
      'markup',
      ':37.25}',
    ]);
  });

  test('holds no other job and no removed photo', async () => {
    expect(Object.keys(unzipSync(await sendJob(false)))).toEqual([
      'cornerpost.json',
      'records/sent.json',
      'files/jobs/sent/photo-0.jpg',
    ]);
  });
});
