import { type Page, test } from '@playwright/test';

import type { Job } from '@/lib/model/job';
import { openApp, tapButton } from '@/test/e2e/support/app';
import { getCity } from '@/test/fixtures/cities';
import { EXAMPLE_SITES } from '@/test/fixtures/exampleSites';
import { createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { createBackYardPlan, createGate, createPlan } from '@/test/fixtures/plans';
import { parseCoordinates } from '@/test/lib/rules/ruleJobs';

import { captureScreen } from './captureScreen';

function openRules(page: Page, job: Job) {
  return openApp(page, `/jobs/${job.id}/rules`, [job]);
}

function createCornerJob(cityId: string, postsText: string) {
  const overrides = { site: EXAMPLE_SITES.corner, gates: [createGate()] };
  const plan = createPlan(parseCoordinates(postsText), overrides);
  return createCoveredJob({ city: getCity(cityId), plan });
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

test('a question, a fail and its fixes', async ({ page }) => {
  await openRules(page, createCornerJob('cleveland-oh', '16,54 1,54 1,119 59,119 59,54 44,54'));
  await page.getByRole('button', { name: /^Move/ }).waitFor();
  await captureScreen(page, 'rules-failing', 'To fix');
  await tapButton(page, /^Side and rear height/);
  await captureFromText(page, 'rules-expanded', 'To check');
  await tapButton(page, /^Move/);
  await captureScreen(page, 'rules-fixed', 'Undo');
});

test('answers', async ({ page }) => {
  await openRules(page, createCoveredJob({ city: getCity('big-lake-mn') }));
  await captureScreen(page, 'rules-question', 'Not sure');
  await tapButton(page, 'Yes');
  await captureFromText(page, 'rules-answers', 'Your answers');
  await tapButton(page, /^Yes, /);
  await captureScreen(page, 'rules-question-sheet', 'About your lot');
});

test('an assumed front setback', async ({ page }) => {
  await openRules(page, createCornerJob('saint-paul-mn', '2,54 2,2 58,2 58,54'));
  await captureFromText(page, 'rules-assumed', 'To fix');
  await tapButton(page, /^Enter the front setback/);
  await captureScreen(page, 'rules-distance-sheet', 'About your lot');
});

test('a yard that cannot be fenced', async ({ page }) => {
  await openRules(page, createCornerJob('milford-mi', '2,118 2,2 58,2 58,118'));
  await captureScreen(page, 'rules-side-effects', 'Changing its height');
});

test('a city with no limits on file', async ({ page }) => {
  const jobs = [1, 2].map(() => createCoveredJob({ city: getCity('gp-park-mi') }));
  await openApp(page, `/jobs/${jobs[0].id}/rules`, jobs);
  await captureScreen(page, 'rules-call-card', 'Ask the city');
  await tapButton(page, 'Enter answers');
  await captureScreen(page, 'rules-call-sheet', 'Enter 0 for');
  const heightField = page.getByRole('textbox', { name: /^How tall/ });
  await heightField.fill('48');
  await page.getByRole('textbox', { name: /^How deep/ }).fill('42');
  await tapButton(page, 'Save');
  await captureScreen(page, 'rules-call-error', 'Check “');
  await heightField.fill('4');
  await page.getByRole('textbox', { name: /permit cost/ }).fill('45');
  await tapButton(page, 'Save');
  await captureScreen(page, 'rules-user-limit', 'Entered by you');
  await page.goto(`/jobs/${jobs[1].id}/rules`);
  await captureScreen(page, 'rules-remembered-limits', 'Use them here');
});

test('a city that asks for a survey, with no lot', async ({ page }) => {
  await openRules(page, createGridJob({ city: getCity('plymouth-mi') }));
  await tapButton(page, /^What the office asks for/);
  await captureFromText(page, 'rules-permit', 'Permit');
});

test('the consent row', async ({ page }) => {
  await openRules(page, createCoveredJob({ city: getCity('gp-woods-mi') }));
  await tapButton(page, /^Neighbor consent/);
  await captureFromText(page, 'rules-consent', 'Neighbor consent');
});

test('the rules that have no row', async ({ page }) => {
  await openRules(page, createCoveredJob({ city: getCity('cleveland-oh') }));
  await tapButton(page, /for places you aren’t fencing$/);
  await tapButton(page, 'What Cornerpost doesn’t check');
  await captureFromText(page, 'rules-other', /for places you aren’t fencing$/);
});

test('a job with no city', async ({ page }) => {
  await openRules(page, createGridJob());
  await captureScreen(page, 'rules-no-city', 'No city rules for this job');
});

test('a site check on the plan', async ({ page }) => {
  const job = createGridJob({ plan: createBackYardPlan({ site: EXAMPLE_SITES.pool }) });
  await openApp(page, `/jobs/${job.id}/plot`, [job]);
  await captureScreen(page, 'plot-site-check', 'The pool gate');
  await tapButton(page, 'Show');
  await captureScreen(page, 'plot-site-check-shown', 'A model code');
});
