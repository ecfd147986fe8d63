import { test } from '@playwright/test';

import { EMPTY_PEOPLE } from '@/lib/model/people';
import { openApp, tapButton } from '@/test/e2e/support/app';
import { beginTouch } from '@/test/e2e/support/canvas';
import { createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { createBackYardPlan, createPlan, createSite } from '@/test/fixtures/plans';

import { captureScreen } from './captureScreen';

const OWNER = { ...EMPTY_PEOPLE.owner, name: 'Sample Owner' };

const getPastDate = (dayCount: number) =>
  new Date(Date.now() - dayCount * 86_400_000).toISOString();

const createSampleJobs = () => [
  createCoveredJob({ name: 'Back yard', plan: createBackYardPlan({ heightFt: 8 }) }),
  createCoveredJob({
    name: 'Side yard, vinyl',
    addressText: '12 Example Ave, Sampleton',
    updatedAt: getPastDate(3),
    plan: createPlan(
      [
        [2, 30],
        [2, 118],
        [58, 118],
        [58, 97.5],
      ],
      { site: createSite() },
    ),
  }),
  createCoveredJob({ owner: OWNER, updatedAt: getPastDate(4) }),
  createGridJob({ name: 'Dog run', updatedAt: getPastDate(7) }),
];

test('empty list and About', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'jobs-empty', 'No fence plans yet');
  await tapButton(page, 'About Cornerpost');
  await captureScreen(page, 'about', 'Version');
  await page.getByText('Fence rules', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'about-credits', 'Data credits');
});

test('list and menu', async ({ page }) => {
  await openApp(page, '/', createSampleJobs());
  await captureScreen(page, 'jobs', 'Back yard');
  await tapButton(page, 'Options for Back yard');
  await captureScreen(page, 'jobs-menu', 'Duplicate');
  await tapButton(page, 'Duplicate');
  await captureScreen(page, 'jobs-duplicate', 'Same fence, new client');
  await tapButton(page, 'Close');
  await tapButton(page, 'Options for Back yard');
  await tapButton(page, 'Delete');
  await captureScreen(page, 'jobs-delete', 'Delete job');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Options for Back yard');
  await tapButton(page, 'Rename');
  await captureScreen(page, 'jobs-rename', 'Rename job');
  await page.getByRole('textbox', { name: 'Job name' }).fill('A very long name. '.repeat(10));
  await captureScreen(page, 'jobs-rename-too-long', 'A name can have');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Storage is full.');
    };
  });
  await page.getByRole('textbox', { name: 'Job name' }).fill('Garden');
  await tapButton(page, 'Save');
  await captureScreen(page, 'jobs-save-failed', 'not saved yet');
});

test('swiping a card', async ({ page }) => {
  await openApp(page, '/', createSampleJobs());
  const { x, y } = (await page.getByText('Today').boundingBox())!;
  const touch = await beginTouch(page, { x, y });
  await touch.moveTo({ x: x - 180, y });
  await captureScreen(page, 'jobs-swipe', 'Delete');
});

test('slow storage', async ({ page }) => {
  // AsyncStorage resolves to the result of getItem, so a pending promise stalls the read.
  await page.addInitScript(`{
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      return key.startsWith('job:') ? new Promise(() => {}) : getItem.call(this, key);
    };
  }`);
  const job = createGridJob();
  await openApp(page, '/', [job]);
  await captureScreen(page, 'jobs-loading', 'Opening your plans');
  await page.goto(`/jobs/${job.id}/plot`);
  await captureScreen(page, 'job-loading', 'Opening your plan…');
});

test('storage that fails at startup', async ({ page }) => {
  await page.addInitScript(() => {
    Storage.prototype.key = () => {
      throw new Error('Storage is locked.');
    };
  });
  await openApp(page, '/', [createGridJob()]);
  await captureScreen(page, 'app-error', 'Something went wrong');
});

test('a newer job, and one whose read fails', async ({ page }) => {
  await page.addInitScript(`{
    localStorage.setItem('job:newer', '{"schemaVersion":99}');
    localStorage.setItem('job:locked', '{}');
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      return key === 'job:locked' ? null : getItem.call(this, key);
    };
  }`);
  await openApp(page);
  await captureScreen(page, 'jobs-unreadable', 'needs a newer');
});

test('long list with an unreadable job', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('job:corrupt', '{'));
  const longNameJob = createGridJob({
    name: 'The long side of the vegetable garden, behind the compost bins',
  });
  await openApp(page, '/', [...createSampleJobs(), ...createSampleJobs(), longNameJob]);
  await captureScreen(page, 'jobs-long-list', 'can’t be opened');
  await page.getByLabel('Search jobs').fill('pool');
  await captureScreen(page, 'jobs-no-match', 'No jobs match');
});

test('unknown route and job, and a job without a fence', async ({ page }) => {
  const job = createGridJob({ plan: createPlan([[0, 0]]) });
  await openApp(page, '/no-such-route', [job]);
  await captureScreen(page, 'unknown-route', 'This page isn’t here');
  await page.goto('/jobs/missing/plot');
  await captureScreen(page, 'unknown-job', 'This job isn’t here');
  await page.goto(`/jobs/${job.id}/materials`);
  await captureScreen(page, 'fence-required', 'Draw your fence first');
});
