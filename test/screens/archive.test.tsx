import { screen } from 'expo-router/testing-library';
import { strFromU8 } from 'fflate';

import { useJobStore } from '@/lib/jobs/store';
import { addQuote, createBackupBytes, createPhotoJob } from '@/test/fixtures/archives';
import { changeJob } from '@/test/fixtures/jobs';

import { advanceTime, pressControl, renderApp, toggleSwitch } from './renderApp';

const job = addQuote(createPhotoJob(0, { name: 'Mine' }));

const listJobNames = () => [...useJobStore.getState().jobsById.values()].map(({ name }) => name);

async function pressAndWait(name: string) {
  await pressControl(name);
  await advanceTime(100);
}

async function readSharedText({ sharing, cache }) {
  return strFromU8(await cache.readBytes(sharing.shareFile.mock.lastCall[0]), true);
}

async function pickBytes(bytes: Uint8Array) {
  const services = await renderApp({ url: '/backup', jobs: [job] });
  jest.mocked(services.pickers.pickFile).mockImplementation(async (path) => {
    await services.cache.writeBytes(path, bytes);
    return { name: 'Job.cornerpost.zip' };
  });
  await pressAndWait('Import');
  return services;
}

test.each([false, true])('a sent job has its markup only when asked: %s', async (isAsked) => {
  const services = await renderApp({ url: `/jobs/${job.id}/send`, jobs: [job] });
  if (isAsked) await toggleSwitch('Costs and markup');

  await pressAndWait('Send');

  expect((await readSharedText(services)).includes('markupPercent')).toBe(isAsked);
});

test('a canceled backup shares nothing and leaves no file', async () => {
  const { sharing, cache } = await renderApp({ url: '/backup', jobs: [job] });
  await pressControl('Back up everything');

  await pressAndWait('Cancel');

  expect(screen.getByText('All your work in one file')).toBeOnTheScreen();
  expect(sharing.shareFile).not.toHaveBeenCalled();
  expect(await cache.listNames('archives')).toEqual([]);
});

test('importing a job that is already here keeps both, and opens the copy', async () => {
  await pickBytes(await createBackupBytes([changeJob(job, { name: 'Theirs' })]));

  await pressAndWait('Import 1 job');

  expect(listJobNames()).toEqual(['Mine', 'Theirs']);
  expect(screen).toHavePathname(`/jobs/${[...useJobStore.getState().jobsById.keys()][1]}/plot`);
});

test('leaving the review changes nothing and deletes the picked copy', async () => {
  const { cache } = await pickBytes(await createBackupBytes([createPhotoJob(1)]));
  expect(screen.getByText('Import 1 job')).toBeOnTheScreen();

  await pressAndWait('Back');

  expect(listJobNames()).toEqual(['Mine']);
  expect(await cache.listNames('archives')).toEqual([]);
});

test('a refusal names its cause', async () => {
  await pickBytes((await createBackupBytes([job])).slice(0, 500));

  expect(screen.getByText('This file is incomplete')).toBeOnTheScreen();
});
