import { type Page, test } from '@playwright/test';

import type { Job } from '@/lib/model/job';
import { EMPTY_PLAN } from '@/lib/model/plan';
import { evaluateRules } from '@/lib/rules/evaluateRules';
import { openApp, tapButton } from '@/test/e2e/support/app';
import { holdDrag, tapLabel, tapPlan } from '@/test/e2e/support/canvas';
import { CITIES } from '@/test/fixtures/cities';
import { changeJob, createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import {
  createBackYardPlan,
  createGate,
  createLot,
  createPlan,
  createSite,
} from '@/test/fixtures/plans';

import { captureScreen } from './captureScreen';

function openPlot(page: Page, job: Job, query = '') {
  return openApp(page, `/jobs/${job.id}/plot${query}`, [job]);
}

/** Taps a button that closes the open sheet, and waits for its backdrop to go. */
async function leaveSheet(page: Page, buttonName = 'Close') {
  await tapButton(page, buttonName);
  await page.getByRole('button', { name: 'Close', exact: true }).waitFor({ state: 'detached' });
}

test('drawing on a recorded lot', async ({ page }) => {
  const job = createCoveredJob({ name: 'Back yard', plan: { ...EMPTY_PLAN, site: createSite() } });
  await openPlot(
    page,
    changeJob(job, { parcel: { ...job.property.parcel!, credit: 'Sample County GIS' } }),
  );
  await captureScreen(page, 'plot-empty', 'Fence the back yard');
  await tapButton(page, 'Fence the back yard');
  await captureScreen(page, 'plot-imagery', 'Drag a post');
  await tapButton(page, 'Gate');
  await tapPlan(page, [9, 54]);
  await captureScreen(page, 'plot-gate', 'New gate');
  await page.getByLabel('Width in feet').fill('18');
  await tapButton(page, 'Add gate');
  await captureScreen(page, 'plot-gate-error', 'A gate must be');
  await page.getByLabel('Width in feet').fill('4');
  await leaveSheet(page, 'Add gate');
  await tapButton(page, 'Dismiss');
  await tapButton(page, 'Show the grid');
  await captureScreen(page, 'plot-grid', '1 gate');
  await tapPlan(page, [58, 100]);
  await captureScreen(page, 'plot-selection', 'Add post');
  await tapButton(page, 'Edit');
  await captureScreen(page, 'plot-length', 'Type what your tape says');
  await leaveSheet(page);
  const touch = await holdDrag(page, [58, 54], [58, 14]);
  await captureScreen(page, 'plot-drag', 'inside the lot line');
  await touch.release();
});

test('settings and lists', async ({ page }) => {
  await openPlot(page, createCoveredJob());
  await tapButton(page, 'More');
  await captureScreen(page, 'plot-menu', 'Not my lot');
  await tapButton(page, /^Segments and gates/);
  await captureScreen(page, 'plot-segments', 'Segment A');
  await tapButton(page, 'Add a segment');
  await captureScreen(page, 'plot-new-segment', 'New segment');
  await tapButton(page, 'Close');
  await page.getByText('New segment').waitFor({ state: 'detached' });
  await leaveSheet(page);
  if (!test.info().project.name.startsWith('tablet')) await tapButton(page, /^Fence settings/);
  await captureScreen(page, 'plot-settings', 'Post spacing');
});

test('the site and the lot line tool', async ({ page }) => {
  const lot = createLot(['front', 'street_side', 'unknown', 'side_rear']);
  const site = createSite({ lot, easements: [{ lotLineIndex: 2, widthFt: 10 }] });
  await openPlot(page, createCoveredJob({ plan: { ...EMPTY_PLAN, site } }));
  await captureScreen(page, 'plot-unknown-side', 'Answer');
  await tapButton(page, 'Answer');
  await captureScreen(page, 'plot-lot-line', 'What is on the other side?');
  await page.getByRole('radio', { name: 'An alley' }).tap();
  await leaveSheet(page, 'Done');
  await tapButton(page, 'Show the grid');
  await tapButton(page, 'Lot line');
  await tapPlan(page, [0, 90]);
  await tapLabel(page, 'Alley');
  await captureScreen(page, 'plot-lot-line-tool', '2 segments');
  await tapButton(page, 'Site');
  await tapButton(page, 'Add');
  await captureScreen(page, 'plot-add-structure', 'Driveway');
  await leaveSheet(page, 'Pool');
  await captureScreen(page, 'plot-site', 'Type size');
  await tapButton(page, 'Site');
  await tapButton(page, 'Lot and buildings');
  await captureScreen(page, 'plot-site-list', 'Front yard depth');
});

test('a job with no lot', async ({ page }) => {
  await openPlot(page, createGridJob({ plan: EMPTY_PLAN }));
  await captureScreen(page, 'plot-no-lot', 'Tap the plan');
  await tapPlan(page, [0, 0], [30, 0], [30, 40]);
  await captureScreen(page, 'plot-drawing', 'Close loop');
  for (let step = 0; step < 3; step++) await tapButton(page, 'Undo');
  await tapButton(page, 'Fence the back yard');
  await captureScreen(page, 'plot-lot-size', 'How big is your lot?');
  await page.getByLabel('Width along the street').fill('70');
  await page.getByLabel('Depth, front to back').fill('110');
  await tapButton(page, 'Save');
  await captureScreen(page, 'plot-no-house', 'Where is your house?');
  await tapButton(page, 'Add the house');
  await captureScreen(page, 'plot-typed-lot', 'Lot size entered by you');
});

test('a corner lot with a long credit', async ({ page }) => {
  const site = createSite({ lot: createLot(['front', 'street_side', 'side_rear', 'side_rear']) });
  const city = CITIES.find(({ name }) => name === 'Raleigh');
  const job = createCoveredJob({ city, plan: createBackYardPlan({ site }) });
  const credit =
    'Copyright Sample County. All rights reserved. Use without permission is prohibited.';
  const parcel = {
    ...job.property.parcel!,
    credit,
    buildingCredit: 'Sample Laboratory, CC BY 4.0',
  };
  const check = evaluateRules(job).find(({ title }) => title === 'Street-side height')!;
  await openPlot(page, changeJob(job, { parcel }), `?checkId=${check.id}`);
  await captureScreen(page, 'plot-corner-check', 'Street-side height');
  await tapButton(page, 'Dismiss');
  await tapButton(page, 'Fit to plan');
  await captureScreen(page, 'plot-corner', 'SAMPLE ST');
});

test('a long fence beside the house', async ({ page }) => {
  const zigzag = Array.from({ length: 40 }, (_, index) => [50 + 4 * (index % 2), 56 + 1.5 * index]);
  const plan = createPlan([[10, 56], ...zigzag], { site: createSite() });
  await openPlot(page, createCoveredJob({ plan }));
  await tapButton(page, 'More');
  await tapButton(page, /^Segments and gates/);
  await captureScreen(page, 'plot-segment-pages', '1 to 26 of 40');
  await tapButton(page, 'Add a gate to Segment A');
  await captureScreen(page, 'plot-gate-from-list', 'New gate');
  await page.getByRole('radio', { name: 'Outward' }).tap();
  await captureScreen(page, 'plot-gate-obstacle', 'would hit the house');
});

test('problems', async ({ page }) => {
  const gates = [createGate({ endPostId: 'deleted', lastCenter: { x: 30, y: 118 } })];
  const job = createCoveredJob({ plan: createBackYardPlan({ heightFt: 8, gates }) });
  await openPlot(page, job, `?checkId=${evaluateRules(job)[0].id}`);
  await captureScreen(page, 'plot-check', 'Fail');
  await tapButton(page, 'Dismiss');
  await page.evaluate(() => window.dispatchEvent(new Event('offline')));
  await captureScreen(page, 'plot-offline', 'Offline');
  await tapButton(page, 'Fix');
  await captureScreen(page, 'plot-invalid-gate', 'No room for this gate');
});
