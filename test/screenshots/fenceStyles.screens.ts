import { type Page, test } from '@playwright/test';

import { openApp, tapButton, tapControl } from '@/test/e2e/support/app';
import { tapPlan } from '@/test/e2e/support/canvas';
import { createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { createLot, createPlan, createRun, createSite, EMPTY_PLAN } from '@/test/fixtures/plans';

import { captureScreen } from './captureScreen';
import { leaveSheet, scrollSheetToEnd } from './sheets';

const tapOption = (page: Page, name: string) =>
  tapControl(page.getByRole('radio', { name, exact: true }).last());

test('vinyl, aluminum, old chain link and a neighbor’s fence on a corner lot', async ({ page }) => {
  const site = createSite({ lot: createLot(['front', 'street_side', 'side_rear', 'side_rear']) });
  const job = createCoveredJob({ plan: { ...EMPTY_PLAN, site } });
  await openApp(page, `/jobs/${job.id}/plot`, [job]);
  await tapButton(page, 'Show the grid');
  await tapButton(page, 'Fence the back yard');
  await captureScreen(page, 'fence-proposals', 'Where does it go?');
  await leaveSheet(page, /^From the back/);

  await tapButton(page, 'Style');
  await tapButton(page, '6 ft wood privacy');
  await page.waitForTimeout(600);
  await tapButton(page, 'Edit 6 ft wood privacy');
  await tapOption(page, 'Vinyl');
  await tapOption(page, 'White');
  await captureScreen(page, 'fence-style', 'Edit style');
  await leaveSheet(page, 'Save');

  await tapButton(page, 'Add a style');
  await captureScreen(page, 'fence-style-new', 'New style');
  await page.getByLabel('Height in feet').fill('4');
  await tapOption(page, 'Aluminum');
  await tapOption(page, 'Black');
  await tapOption(page, 'Other spacing');
  await page.getByRole('textbox', { name: 'Post spacing' }).fill('72¾');
  await page.getByLabel('Gap under the fence').fill('2');
  await scrollSheetToEnd(page);
  await captureScreen(page, 'fence-style-spacing', 'above the ground');
  await leaveSheet(page, 'Save');
  await tapPlan(page, [58, 100], [51, 54]);
  await tapButton(page, 'Neighbor’s');
  await tapPlan(page, [2, 100]);
  await captureScreen(page, 'fence-palette', 'Tap each side');

  await tapButton(page, 'Neighbor’s');
  await tapPlan(page, [15, 118]);
  await page.getByLabel('Drop from end to end').fill('3');
  await tapOption(page, 'Stepped');
  await page.getByRole('switch', { name: 'An old fence comes out here' }).tap();
  await scrollSheetToEnd(page);
  await captureScreen(page, 'fence-segment', 'Each step stands');
  await leaveSheet(page, 'Save');
  await tapButton(page, 'Post');
  await captureScreen(page, 'fence-mixed', 'segments');
  await tapPlan(page, [9, 54]);
  await scrollSheetToEnd(page);
  await captureScreen(page, 'fence-gate', 'Closes and latches itself');
  await leaveSheet(page, 'Close');
  await tapButton(page, 'More');
  await tapButton(page, /^Fence the back yard/);
  await captureScreen(page, 'fence-proposals-replacing', /Replaces the/);
});

test('typed lengths that do not all fit', async ({ page }) => {
  const run = createRun(
    [
      [0, 0],
      [30, 0],
      [30, 40],
    ],
    { isClosed: true },
  );
  [30, 40, 50].forEach(
    (fixedLengthFt, index) => (run.posts[index].segmentSettings = { fixedLengthFt }),
  );
  const job = createGridJob({ plan: createPlan([], { runs: [run] }) });
  await openApp(page, `/jobs/${job.id}/plot`, [job]);
  await tapPlan(page, [8, 0]);
  await tapButton(page, 'Edit');
  await page.getByLabel('Length', { exact: true }).fill('120');
  await tapButton(page, 'Save');
  await captureScreen(page, 'fence-length-conflict', 'Save anyway');
});
