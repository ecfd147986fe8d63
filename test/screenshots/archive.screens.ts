import { expect, type Page, test } from '@playwright/test';
import { strToU8, unzipSync, zipSync } from 'fflate';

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

const FILE_NAME = 'Backup-2027-01-09.cornerpost.zip';

const createJobs = (count: number) =>
  Array.from({ length: count }, (_, index) =>
    createPhotoJob(2, {
      id: `job${index}`,
      addressText: `${100 + 2 * index} Sample St, Sampleton, MI 48230`,
    }),
  );

async function chooseFile(page: Page, buttonName: string, bytes: Uint8Array) {
  const chooser = page.waitForEvent('filechooser');
  await tapButton(page, buttonName);
  await (
    await chooser
  ).setFiles({ name: FILE_NAME, mimeType: 'application/zip', buffer: Buffer.from(bytes) });
}

/** A task yields to a timer of 0 ms when its time slice ends. This ends every slice, and delays that timer. */
async function slowDownTasks(page: Page) {
  await page.evaluate(`{
    const { now } = Date;
    const { setTimeout } = window;
    let callCount = 0;
    Date.now = () => now() + 50 * callCount++;
    window.setTimeout = (callback, delayMs) => setTimeout(callback, delayMs === 0 ? 150 : delayMs);
  }`);
}

test('restore, then back up', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Import a job or backup');
  await captureScreen(page, 'backup-empty', 'Bring your jobs here');
  await chooseFile(page, 'Import', await createBackupBytes(createJobs(6)));
  await captureScreen(page, 'import-review', 'And 3 more');
  await tapButton(page, 'Import 6 jobs');
  await captureScreen(page, 'import-done', 'Imported 6 jobs');
  await page.reload();
  await tapButton(page, 'Back up and import');
  await captureScreen(page, 'backup', 'All your work in one file');
  await slowDownTasks(page);
  const download = page.waitForEvent('download');
  await tapButton(page, 'Back up everything');
  await captureScreen(page, 'backup-progress', /^[1-9]\d%$/);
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

test('refusals', async ({ page }) => {
  const backup = await createBackupBytes(createJobs(1));
  await openApp(page, '/backup');
  await chooseFile(page, 'Import', strToU8('%PDF-1.7'));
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
