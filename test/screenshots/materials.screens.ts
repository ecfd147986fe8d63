import { type Page, test } from '@playwright/test';

import { MATERIALS } from '@/lib/model/catalog';
import { getPlan } from '@/lib/model/job';
import { createStyle } from '@/lib/plan/styleEdits';
import { openApp, tapButton } from '@/test/e2e/support/app';
import { createCornerYardPlan } from '@/test/fixtures/cornerYard';
import { createChainLinkBan, createCity, createCoveredJob } from '@/test/fixtures/jobs';
import { createBackYardPlan, createGate } from '@/test/fixtures/plans';

import { captureScreen } from './captureScreen';

function tapTab(page: Page, name: string | RegExp) {
  return page.getByRole('tab', { name }).tap();
}

function fillField(page: Page, name: string | RegExp, text: string) {
  return page.getByRole('textbox', { name }).fill(text);
}

async function captureSection(page: Page, name: string, heading: string | RegExp) {
  await page
    .getByText(heading, { exact: true })
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, name, heading);
}

test('list, sheets and comparison', async ({ page }) => {
  const materialRule = createChainLinkBan();
  const job = createCoveredJob({
    city: createCity({ rules: [...createCity().rules, materialRule] }),
  });
  await openApp(page, `/jobs/${job.id}/materials`, [job]);
  await captureScreen(page, 'materials-list', 'Add prices');
  await captureSection(page, 'materials-list-end', 'Estimated for frost in Michigan');
  await tapTab(page, 'Compare');
  await captureScreen(page, 'materials-compare', 'Wood picket');
  await captureSection(page, 'materials-compare-end', 'Split rail');
  await tapTab(page, 'List');

  await tapButton(page, /^Concrete/);
  await captureScreen(page, 'materials-line', 'The plan needs');
  await fillField(page, 'Quantity', '2.5');
  await tapButton(page, 'Save');
  await captureScreen(page, 'materials-line-error', 'whole units');
  await fillField(page, 'Quantity', '80');
  await tapButton(page, 'Save');
  await captureSection(page, 'materials-override', 'Changed from 131');

  await tapButton(page, /Change sizes$/);
  await captureScreen(page, 'materials-sizes', 'Board width');
  await tapButton(page, 'Close');
  await tapButton(page, /^Post holes/);
  await captureScreen(page, 'materials-post-holes', 'Bag size');
  await fillField(page, 'Depth', '36');
  await tapButton(page, 'Save');
  await captureSection(page, 'materials-shallow-posts', 'Use that depth');
  await tapButton(page, /^Concrete/);
  await captureScreen(page, 'materials-line-stale', 'The plan has changed');
  await tapButton(page, 'Close');

  await tapButton(page, 'Prices');
  await captureScreen(page, 'materials-prices', 'Biggest costs first');
  await fillField(page, /^Pickets/, 'cheap');
  await tapButton(page, 'Save');
  await captureScreen(page, 'materials-prices-error', 'Check “');
  for (const field of await page.getByPlaceholder('Each').all()) await field.fill('6.35');
  await fillField(page, /^Labor/, '14');
  await tapButton(page, 'Save');
  await page.getByText('Check “').waitFor({ state: 'hidden' });
  await captureSection(page, 'materials-total', /labor, before tax$/);
  await tapTab(page, 'Compare');
  await captureScreen(page, 'materials-compare-priced', 'Wood picket');
});

test('a corner yard with two styles and a slope', async ({ page }) => {
  const plan = createCornerYardPlan();
  plan.runs[0].posts[2].segmentSettings = { elevationChangeFt: -4, slopeMethod: 'stepped' };
  const job = createCoveredJob({ plan });
  await openApp(page, `/jobs/${job.id}/materials`, [job]);
  await tapTab(page, /stepped/);
  await captureScreen(page, 'materials-styles', 'Add prices');
  await tapButton(page, 'Posts: 14');
  await captureSection(page, 'materials-styles-posts', 'Corner posts, 2 in, 8 ft');
  await captureSection(page, 'materials-styles-end', 'Old fence to take out');
  await tapTab(page, 'Compare');
  await tapTab(page, /aluminum/);
  await captureScreen(page, 'materials-styles-compare', 'Wood picket');
});

test('every material', async ({ page }) => {
  const job = createCoveredJob({ plan: createBackYardPlan({ heightFt: 4 }) });
  await openApp(page, `/jobs/${job.id}/materials`, [job]);
  for (const { id, name } of MATERIALS.slice(1)) {
    await tapTab(page, 'Compare');
    await page.getByRole('radio', { name }).tap();
    await tapTab(page, 'List');
    await captureScreen(page, `materials-in-${id.replace('_', '-')}`, 'Add prices');
  }
  await tapButton(page, /^Post holes/);
  await captureScreen(page, 'materials-post-holes-split-rail', 'Tamped earth');
});

test('mixed heights, a double gate and an invalid gate', async ({ page }) => {
  const job = createCoveredJob();
  job.fence.design.styles = [createStyle('vinyl')];
  getPlan(job).runs[0].posts[4].segmentSettings = { heightFt: 4 };
  const position = { startPostId: 'a4', endPostId: 'a5', offsetFt: 2, widthFt: 10 };
  getPlan(job).gates.push(
    createGate({ id: 'gate2', kind: 'double', ...position }),
    createGate({ id: 'gate3', offsetFt: 12 }),
  );
  await openApp(page, `/jobs/${job.id}/materials`, [job]);
  await tapTab(page, /double gate/);
  await captureScreen(page, 'materials-mixed', '1 gate isn’t counted');
});
