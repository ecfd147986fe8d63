import { type Page, test } from '@playwright/test';

import type { Job } from '@/lib/model/job';
import { evaluateRules } from '@/lib/rules/evaluateRules';
import { openApp, tapButton, tapControl } from '@/test/e2e/support/app';
import { beginTouch, getPagePoint, holdDrag, tapLabel, tapPlan } from '@/test/e2e/support/canvas';
import { CITIES } from '@/test/fixtures/cities';
import { changeJob, createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { createMixedPlan } from '@/test/fixtures/mixedPlan';
import { createShorelineJob } from '@/test/fixtures/packetJobs';
import {
  createBackYardPlan,
  createGate,
  createLot,
  createPlan,
  createSite,
  EMPTY_PLAN,
} from '@/test/fixtures/plans';

import { captureScreen } from './captureScreen';
import { leaveSheet, scrollSheetToEnd } from './sheets';

function openPlot(page: Page, job: Job, query = '') {
  return openApp(page, `/jobs/${job.id}/plot${query}`, [job]);
}

test('an empty lot, and a fence along its lines', async ({ page }) => {
  const job = createCoveredJob({ plan: { ...EMPTY_PLAN, site: createSite() } });
  const parcel = { ...job.property.parcel!, credit: 'Sample County GIS' };
  await openPlot(page, changeJob(job, { parcel }));
  await captureScreen(page, 'plot-empty', 'Fence the back yard');
  await tapButton(page, 'Show the grid');
  await tapButton(page, 'New run');
  await captureScreen(page, 'plot-new-run', 'Along a lot line');
  await tapButton(page, 'Along a lot line');
  await tapPlan(page, [0, 90]);
  await tapLabel(page, 'Rear');
  await captureScreen(page, 'plot-lot-line-tool', '2 segments');
  await tapButton(page, /ft inside$/);
  await captureScreen(page, 'plot-offset', 'Inside the lot line');
});

test('editing a back yard fence', async ({ page }) => {
  await openPlot(page, createCoveredJob());
  await captureScreen(page, 'plot-hint', 'Drag a post');
  await tapButton(page, 'Dismiss');
  await tapButton(page, 'Show the grid');
  await captureScreen(page, 'plot-grid', '1 gate');
  await tapButton(page, 'Gate');
  await tapPlan(page, [30, 118]);
  await captureScreen(page, 'plot-gate', 'New gate');
  await page.getByLabel('Width in feet').fill('18');
  await tapButton(page, 'Add gate');
  await captureScreen(page, 'plot-gate-error', 'A gate must be');
  await leaveSheet(page);
  await tapButton(page, 'Post');
  await tapPlan(page, [58, 100]);
  await captureScreen(page, 'plot-selection', 'Add post');
  await tapButton(page, 'Edit');
  await captureScreen(page, 'plot-length', 'Segment D');
  await page.getByLabel('Drop from end to end').fill('3');
  await scrollSheetToEnd(page);
  await captureScreen(page, 'plot-slope', 'Rear end');
  await leaveSheet(page);
  await tapPlan(page, [58, 100]);
  await tapButton(page, 'Whole run');
  await captureScreen(page, 'plot-run', 'Mark as existing');
  await tapButton(page, 'Post');
  const drag = await holdDrag(page, [58, 54], [58, 14]);
  await captureScreen(page, 'plot-drag', 'inside the lot line');
  await drag.release();
  const hold = await beginTouch(page, await getPagePoint(page, [2, 118]));
  await captureScreen(page, 'plot-hold', 'Let go to delete');
  await hold.release();
  await captureScreen(page, 'plot-deleted', 'Post deleted');
});

test('several styles and statuses', async ({ page }) => {
  await openPlot(page, createCoveredJob({ plan: createMixedPlan() }));
  await tapButton(page, 'Dismiss');
  await captureScreen(page, 'plot-styles-imagery', 'segments');
  await tapButton(page, 'Show the grid');
  await captureScreen(page, 'plot-styles', 'segments');
  await tapButton(page, 'Yard view');
  await captureScreen(page, 'plot-yard', /ft high/);
});

test('settings and lists', async ({ page }) => {
  await openPlot(page, createCoveredJob());
  await tapButton(page, 'More');
  await captureScreen(page, 'plot-menu', 'Not my lot');
  await tapButton(page, /^Height and material/);
  await captureScreen(page, 'plot-settings', 'Job name');
  await scrollSheetToEnd(page);
  await captureScreen(page, 'plot-settings-end', 'Job name');
  await leaveSheet(page);
  await tapButton(page, 'More');
  await tapButton(page, /^Segments and gates/);
  await captureScreen(page, 'plot-segments', 'Segment A');
  await tapButton(page, /^Segment B/);
  await captureScreen(page, 'plot-segment-from-list', 'Direction on the plan');
});

test('moving a run and starting one without a gesture', async ({ page }) => {
  await openPlot(page, createCoveredJob());
  await tapButton(page, 'More');
  await tapButton(page, /^Segments and gates/);
  await page.getByText('Segment A', { exact: true }).waitFor();
  await scrollSheetToEnd(page);
  await captureScreen(page, 'plot-segments-end', 'Move the whole run');
  await tapButton(page, /^Move the whole run/);
  await captureScreen(page, 'plot-move-run', 'Move the run');
  await tapButton(page, 'Close');
  await tapButton(page, 'Add a segment');
  await page.getByText('New segment').waitFor();
  await scrollSheetToEnd(page);
  await captureScreen(page, 'plot-first-post', 'First post to the lot lines');
});

test('a job with no lot', async ({ page }) => {
  await openPlot(page, createGridJob({ plan: EMPTY_PLAN }));
  await captureScreen(page, 'plot-no-lot', 'Tap the plan');
  await tapButton(page, 'Yard view');
  await captureScreen(page, 'plot-yard-empty', 'Your yard in 3D');
  await tapButton(page, 'Plan view');
  await tapButton(page, 'Type a side');
  await captureScreen(page, 'plot-new-segment', 'New segment');
  await tapButton(page, 'Close');
  await captureScreen(page, 'plot-segments-empty', 'No fence yet');
  await leaveSheet(page);
  await tapPlan(page, [0, 0], [30, 0], [45, 40]);
  await captureScreen(page, 'plot-drawing', 'Close loop');
});

test('a lot with no known front', async ({ page }) => {
  const lot = { ...createLot(['unknown', 'side_rear', 'unknown', 'side_rear']), headingDeg: 20 };
  await openPlot(page, createCoveredJob({ plan: { ...EMPTY_PLAN, site: createSite({ lot }) } }));
  await captureScreen(page, 'plot-no-front', 'Is the south side');
  await tapButton(page, 'Fence the back yard');
  await captureScreen(page, 'plot-no-front-proposals', 'Mark the front');
});

test('a landlocked lot', async ({ page }) => {
  const lot = { ...createLot(Array(4).fill('side_rear')), headingDeg: 20 };
  await openPlot(page, createCoveredJob({ plan: { ...EMPTY_PLAN, site: createSite({ lot }) } }));
  await captureScreen(page, 'plot-landlocked', 'Which side is the front?');
});

test('a shoreline lot whose buildings did not load', async ({ page }) => {
  await openPlot(page, changeJob(createShorelineJob(), { missingData: ['buildings'] }));
  await tapButton(page, 'Show the grid');
  await captureScreen(page, 'plot-shoreline', 'didn’t load');
});

test('a corner lot with a copyright notice', async ({ page }) => {
  const site = createSite({ lot: createLot(['front', 'street_side', 'side_rear', 'side_rear']) });
  const city = CITIES.find(({ name }) => name === 'Raleigh');
  const job = createCoveredJob({ city, plan: createBackYardPlan({ site }) });
  const parcel = {
    ...job.property.parcel!,
    credit: 'Copyright Sample County. All rights reserved. Use without permission is prohibited.',
    buildingCredit: 'Sample Laboratory, CC BY 4.0',
  };
  const check = evaluateRules(job).find(({ title }) => title === 'Street-side height')!;
  await openPlot(page, changeJob(job, { parcel }), `?checkId=${check.id}`);
  await captureScreen(page, 'plot-corner-check', 'Street-side height');
  await tapButton(page, 'Dismiss');
  await tapButton(page, /^Raleigh/);
  await captureScreen(page, 'plot-credits', 'CC BY 4.0');
});

test('a long fence beside the house', async ({ page }) => {
  const zigzag = Array.from({ length: 40 }, (_, index) => [50 + 4 * (index % 2), 56 + 1.5 * index]);
  const plan = createPlan([[10, 56], ...zigzag], { site: createSite() });
  await openPlot(page, createCoveredJob({ plan }));
  await tapButton(page, 'More');
  await tapButton(page, /^Segments and gates/);
  await captureScreen(page, 'plot-segment-pages', 'Page 1 of 2');
  await tapButton(page, 'Add a gate to Segment A');
  await tapControl(page.getByRole('radio', { name: 'Outward' }));
  await captureScreen(page, 'plot-gate-obstacle', 'would hit the house');
});

test('problems', async ({ page }) => {
  const gates = [createGate({ endPostId: 'deleted', lastCenter: { x: 30, y: 118 } })];
  const site = createSite({ lot: createLot(['front', 'side_rear', 'unknown', 'side_rear']) });
  await openPlot(
    page,
    createCoveredJob({ plan: createBackYardPlan({ heightFt: 8, gates, site }) }),
  );
  await page.getByText('no longer fits').waitFor();
  await page.evaluate(() => window.dispatchEvent(new Event('offline')));
  await captureScreen(page, 'plot-offline', 'Offline');
  await tapButton(page, 'Fix');
  await captureScreen(page, 'plot-invalid-gate', 'No room for this gate');
  await leaveSheet(page, 'Move gate');
  await captureScreen(page, 'plot-gate-move', 'new spot');
});
