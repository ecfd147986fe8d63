import { expect, type Page, test } from '@playwright/test';

import { createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { createSite, EMPTY_PLAN } from '@/test/fixtures/plans';

import { openApp, readStoredJobs, tapButton } from './support/app';
import { tapPlan } from './support/canvas';

const TAP_INTERVAL_MS = 120;
const SLOW_TAP_INTERVAL_MS = 300;
const FRAME_MS = 20;

/** Returns a function that taps where the button's center is now, whatever is there by then. */
async function locateButton(page: Page, name: string) {
  const button = page.getByRole('button', { name, exact: true });
  await button.tap({ trial: true });
  const { x, y, width, height } = (await button.boundingBox())!;
  return () => page.touchscreen.tap(x + width / 2, y + height / 2);
}

async function doubleTapButton(page: Page, name: string) {
  const tapCenter = await locateButton(page, name);
  await Promise.all([tapCenter(), page.waitForTimeout(TAP_INTERVAL_MS).then(tapCenter)]);
  await expect(page.getByTestId('tap-shield')).toHaveCount(0);
}

test('a double tap on "Find my lot" does not cancel the lookup', async ({ page }) => {
  let releaseResponse = () => {};
  const responseGate = new Promise<void>((resolve) => (releaseResponse = resolve));
  await page.route(/lookup/, (route) => responseGate.then(() => route.continue()));
  await openApp(page, '/new-job');
  await page.getByRole('textbox', { name: 'Address' }).fill('100 Sample St, Duluth, MN');

  await doubleTapButton(page, 'Find my lot');
  releaseResponse();

  await expect(page.getByTestId('lot-outline')).toBeVisible();
});

test('a double tap on "Fence the back yard" does not choose a picture', async ({ page }) => {
  const job = createCoveredJob({ plan: { ...EMPTY_PLAN, site: createSite() } });
  await page.clock.install();
  await openApp(page, `/jobs/${job.id}/plot`, [job]);
  const tapCenter = await locateButton(page, 'Fence the back yard');
  const lastPicture = page.getByRole('button', { name: /^The whole lot/ });

  // With the clock paused, the sheet is under the finger by the second tap on any machine.
  await page.clock.pauseAt(Date.now() + 60_000);
  await tapCenter();
  for (let elapsedMs = 0; elapsedMs < SLOW_TAP_INTERVAL_MS; elapsedMs += FRAME_MS) {
    await page.clock.runFor(FRAME_MS);
    await page.waitForTimeout(FRAME_MS);
  }
  await expect(lastPicture).toBeInViewport({ ratio: 0.5 });
  await tapCenter();
  await page.clock.resume();

  await expect(page.getByTestId('tap-shield')).toHaveCount(0);
  await expect(page.getByLabel(/^Total 0\.0 ft/)).toBeVisible();
  await expect(lastPicture).toBeInViewport();
});

test('a double tap on "Delete job" does not open the job beneath', async ({ page }) => {
  const jobs = Array.from({ length: 8 }, (_, index) => createGridJob({ name: `Job ${index}` }));
  await openApp(page, '/', jobs);
  await page
    .getByRole('button', { name: /^Options for/ })
    .first()
    .tap();
  await tapButton(page, 'Delete');

  await doubleTapButton(page, 'Delete job');

  await expect(page).toHaveURL('/');
  await expect.poll(() => readStoredJobs(page)).toHaveLength(7);
});

test('a double tap on Undo undoes two edits', async ({ page }) => {
  const job = createGridJob({ plan: EMPTY_PLAN });
  await openApp(page, `/jobs/${job.id}/plot`, [job]);
  await tapPlan(page, [0, 0], [30, 0], [30, 40]);

  await doubleTapButton(page, 'Undo');

  await expect(page.getByLabel(/^Total 0\.0 ft/)).toBeVisible();
});
