import { expect, type Page, test } from '@playwright/test';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { formatIsoDate } from '@/lib/text/dates';
import { openApp, readStoredJobs, tapButton } from '@/test/e2e/support/app';
import {
  addQuote,
  createBackupBytes,
  createPhotoJob,
  damageEntry,
  declareSize,
  editArchive,
} from '@/test/fixtures/archives';
import { changeJob } from '@/test/fixtures/jobs';

import { captureScreen } from './captureScreen';

const FILE_NAME = `Backup-${formatIsoDate(new Date())}.cornerpost.zip`;
const PAUSED_PERCENT_PATTERN = /^[4-9]\d%$/;

const createJobs = (count: number) =>
  Array.from({ length: count }, (_, index) =>
    createPhotoJob(2, {
      id: `job${index}`,
      addressText: `${100 + 2 * index} Sample St, Sampleton, MI 48230`,
    }),
  );

async function chooseFile(page: Page, buttonName: string, bytes: Uint8Array, name = FILE_NAME) {
  const chooser = page.waitForEvent('filechooser');
  await tapButton(page, buttonName);
  await (await chooser).setFiles({ name, mimeType: 'application/zip', buffer: Buffer.from(bytes) });
}

/**
 * Pauses the next task once it is 40% done, and returns a function that resumes it. A task yields to
 * a timer of 0 ms when its time slice ends. This ends every slice, and withholds that timer.
 */
async function pauseNextTask(page: Page) {
  await page.evaluate(`{
    const { now } = Date;
    const { setTimeout } = window;
    const withheldCallbacks = [];
    let callCount = 0;
    Date.now = () => now() + 50 * callCount++;
    window.setTimeout = (callback, delayMs) => {
      if (delayMs !== 0) return setTimeout(callback, delayMs);
      const isPaused = () => document.querySelector('[aria-valuenow]')?.ariaValueNow >= 40;
      return setTimeout(() => (isPaused() ? withheldCallbacks.push(callback) : callback()), 50);
    };
    window.resumeTask = () => {
      Object.assign(window, { setTimeout });
      Object.assign(Date, { now });
      withheldCallbacks.forEach((callback) => callback());
    };
  }`);
  return () => page.evaluate('resumeTask()');
}

test('restore, then back up', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Import a job or backup');
  await captureScreen(page, 'backup-empty', 'Bring your jobs here');
  const resumeImport = await pauseNextTask(page);
  await chooseFile(page, 'Import', await createBackupBytes(createJobs(6)));
  await captureScreen(page, 'import-progress', PAUSED_PERCENT_PATTERN);
  await resumeImport();
  await captureScreen(page, 'import-review', 'And 3 more');
  await tapButton(page, 'Import 6 jobs');
  await captureScreen(page, 'import-done', 'Imported 6 jobs');
  await page.reload();
  await tapButton(page, 'Back up and import');
  await captureScreen(page, 'backup', 'All your work in one file');
  const resumeBackup = await pauseNextTask(page);
  const download = page.waitForEvent('download');
  await tapButton(page, 'Back up everything');
  await captureScreen(page, 'backup-progress', PAUSED_PERCENT_PATTERN);
  await resumeBackup();
  await (await download).saveAs('.artifacts/archives/backup.cornerpost.zip');
  await captureScreen(page, 'backup-ready', 'Now save it');
});

test('jobs that are already here', async ({ page }) => {
  const [first, second] = createJobs(2);
  await openApp(page, '/backup', [first, second]);
  await page.evaluate(() => {
    localStorage.setItem('preference:prices', '{"post":20}');
    localStorage.setItem('job:unreadable', '{');
  });
  await page.reload();
  await captureScreen(page, 'backup-unreadable', 'can’t be opened');
  await chooseFile(
    page,
    'Import',
    await createBackupBytes([changeJob(first, { workValue: '1' }), second]),
  );
  await captureScreen(page, 'import-keep-both', 'Keep both versions');
  await page.getByText('Nothing on this device').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-settings', 'Settings');
  await page.evaluate(() => localStorage.removeItem('job:unreadable'));
  await tapButton(page, 'Import 1 job');
  await expect.poll(() => readStoredJobs(page)).toHaveLength(3);
  await captureScreen(page, 'import-opened', 'Imported 1 job');
});

test('a file with nothing new', async ({ page }) => {
  const jobs = createJobs(1);
  const backup = editArchive(await createBackupBytes(jobs), (entries) => {
    entries['cornerpost.json'].preferences = {};
  });
  await openApp(page, '/backup', jobs);
  await chooseFile(page, 'Import', backup);
  await captureScreen(page, 'import-nothing-new', 'Keep both copies');
});

test('a backup that cannot be written', async ({ page }) => {
  await openApp(page, '/backup', createJobs(1));
  await page.getByText('All your work in one file').waitFor();
  await page.evaluate(() => {
    TextEncoder.prototype.encode = () => {
      throw new RangeError('Array buffer allocation failed');
    };
  });
  await tapButton(page, 'Back up everything');
  await captureScreen(page, 'backup-failed', 'Couldn’t make the file');
});

test('refusals', async ({ page }) => {
  const backup = await createBackupBytes(createJobs(1));
  await openApp(page, '/backup');
  await chooseFile(page, 'Import', strToU8('%PDF-1.7'), 'Survey.pdf');
  await captureScreen(page, 'import-foreign', 'isn’t a job');
  for (const [name, text, bytes] of [
    ['truncated', 'incomplete', backup.slice(0, 900)],
    ['damaged', 'damaged', damageEntry(backup, 'records/job0.json')],
    ['repacked', 'zipped again', zipSync(unzipSync(backup))],
    ['newer', 'newer', editArchive(backup, (entries) => entries['cornerpost.json'].version++)],
    ['unsafe', 'isn’t safe', editArchive(backup, (entries) => (entries['../a.json'] = 1))],
    ['too-large', 'too large', declareSize(backup, /photo/, 3e9)],
  ] as const) {
    await chooseFile(page, 'Choose another file', bytes);
    await captureScreen(page, `import-${name}`, text);
  }
  await chooseFile(page, 'Choose another file', backup);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('QuotaExceededError');
    };
  });
  await tapButton(page, 'Import 1 job');
  await captureScreen(page, 'import-full', 'Free some space');
});

test('send job', async ({ page }) => {
  await openApp(page, '/', [addQuote(createJobs(1)[0])]);
  await tapButton(page, 'Options for 100 Sample St');
  await tapButton(page, 'Send job');
  await captureScreen(page, 'send', 'Costs and markup');
  await tapButton(page, 'Send');
  await captureScreen(page, 'send-missing-files', 'left out');
});
