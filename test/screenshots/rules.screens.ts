import { type Page, test } from '@playwright/test';

import type { Job } from '@/lib/model/job';
import { openApp, tapButton } from '@/test/e2e/support/app';
import { CITIES, getCity } from '@/test/fixtures/cities';
import { createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { createGate, createPlan } from '@/test/fixtures/plans';
import { CORNER_SITE, parseCoordinates } from '@/test/lib/rules/ruleJobs';

import { captureScreen } from './captureScreen';

function openRules(page: Page, job: Job) {
  return openApp(page, `/jobs/${job.id}/rules`, [job]);
}

async function captureFromText(page: Page, name: string, text: string | RegExp) {
  await page
    .getByText(text, { exact: true })
    .first()
    .evaluate((element) => {
      element.style.scrollMarginTop = '24px';
      element.scrollIntoView();
    });
  await captureScreen(page, name, text);
}

test('the city with the most rules', async ({ page }) => {
  const [city] = [...CITIES].sort((a, b) => b.rules.length - a.rules.length);
  const posts = parseCoordinates('16,54 2,54 2,116 58,116 58,12 44,12 44,25');
  const plan = createPlan(posts, { site: CORNER_SITE, heightFt: 7, gates: [createGate()] });
  await openRules(page, createCoveredJob({ city, plan }));
  await captureScreen(page, 'rules-failing', 'to fix');
  await page
    .getByRole('button', { name: /^Lower to/ })
    .first()
    .tap();
  await captureScreen(page, 'rules-fixed', 'Undo');
  await tapButton(page, /^Undo/);
  await captureFromText(page, 'rules-setbacks', /^[\w -]*setback$/i);
  await captureFromText(page, 'rules-checks', 'Neighbor consent');
  await captureFromText(page, 'rules-unchecked', 'What Cornerpost doesn’t check');
});

test('a city with no rules on file', async ({ page }) => {
  const jobs = [1, 2].map(() => createCoveredJob({ city: getCity('gp-city-mi') }));
  await openApp(page, `/jobs/${jobs[0].id}/rules`, jobs);
  await captureScreen(page, 'rules-not-on-file', 'Not on file');
  await tapButton(page, 'Enter the limit the city gave you: Side and rear height');
  await captureScreen(page, 'rules-limit-sheet', 'Enter what the city told you');
  await page.getByLabel('Tallest fence allowed').fill('48');
  await tapButton(page, 'Save');
  await captureScreen(page, 'rules-limit-error', 'Enter at most');
  await page.getByLabel('Tallest fence allowed').fill('4');
  await tapButton(page, 'Save');
  await captureScreen(page, 'rules-user-limit', 'Entered by you');
  await tapButton(page, 'Enter the fee the city gave you: Permit fee');
  await page.getByRole('textbox', { name: 'Fee' }).fill('45');
  await tapButton(page, 'Save');
  await page.getByText('$45').waitFor();
  await page.goto(`/jobs/${jobs[1].id}/rules`);
  await captureScreen(page, 'rules-remembered-limits', 'Use them here');
  await captureFromText(page, 'rules-remembered-limit', 'Side and rear height');
});

test('a city that asks for a survey, with no lot', async ({ page }) => {
  await openRules(page, createGridJob({ city: getCity('plymouth-mi') }));
  await tapButton(page, /^What the office asks for/);
  await captureScreen(page, 'rules-no-lot', 'Add your lot');
});

test('rules that do not apply', async ({ page }) => {
  await openRules(page, createCoveredJob({ city: getCity('raleigh-nc') }));
  await tapButton(page, /you aren’t fencing/);
  await captureFromText(page, 'rules-inapplicable', /you aren’t fencing/);
});

test('a job with no city', async ({ page }) => {
  await openRules(page, createGridJob());
  await captureScreen(page, 'rules-no-city', 'No city rules for this job');
});
