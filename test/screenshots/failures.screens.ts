import { expect, type Page, test } from '@playwright/test';

import { createUnmatchedSurvey } from '@/lib/site/survey';
import { openApp, tapButton } from '@/test/e2e/support/app';
import { chooseCityForm } from '@/test/e2e/support/cityForm';
import { submitAddress } from '@/test/e2e/support/lookup';
import { createPhoto } from '@/test/e2e/support/photos';
import { createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { createFormPdf, createSampleForm } from '@/test/fixtures/permitForms';
import { createPermitJob } from '@/test/fixtures/permitJobs';
import { createBackYardPlan, createRectangle, createSite, EMPTY_PLAN } from '@/test/fixtures/plans';
import { addQuote } from '@/test/fixtures/quotes';

import { captureScreen } from './captureScreen';
import { scrollSheetToEnd } from './sheets';

const SAMPLE_ADDRESS = '100 Sample St, Grosse Pointe Park, MI';

/** Makes a browser method that a preview service calls, such as `Cache.prototype.put`, throw. */
function injectFailure(page: Page, methodPath: string) {
  return page.evaluate(
    `void (${methodPath} = () => { throw new Error('${methodPath} failed.'); })`,
  );
}

/** Leaves every request that matches `url` pending. */
function holdRequests(page: Page, url: string) {
  return page.route(url, () => {});
}

test('an unavailable location', async ({ page }) => {
  await page.addInitScript(`navigator.geolocation.getCurrentPosition = (_, onError) =>
    onError({ code: GeolocationPositionError.POSITION_UNAVAILABLE })`);
  await openApp(page, '/new-job');
  await tapButton(page, 'Use my location');
  await captureScreen(page, 'lookup-location-unavailable', 'Couldn’t find your address');
});

test('a rate-limited lookup', async ({ page }) => {
  const message = 'The limit is 60 lookups a minute. Wait a moment and try again.';
  await page.route('**/lookup', (route) =>
    route.fulfill({ status: 429, json: { code: 'rate_limited', message } }),
  );
  await openApp(page, '/new-job');
  await submitAddress(page, SAMPLE_ADDRESS);
  await captureScreen(page, 'lookup-rate-limited', 'lookups a minute');
});

test('an unreadable lookup reply', async ({ page }) => {
  await page.route('**/lookup', (route) => route.fulfill({ json: { status: 'unknown' } }));
  await openApp(page, '/new-job');
  await submitAddress(page, SAMPLE_ADDRESS);
  await captureScreen(page, 'lookup-unreadable', 'The lookup didn’t work');
});

test('a city list that is loading', async ({ page }) => {
  await holdRequests(page, '**/coverage');
  await openApp(page, '/new-job');
  await submitAddress(page, '1 Missing Rd');
  await tapButton(page, 'Choose my city');
  await captureScreen(page, 'lookup-cities-loading', 'Loading cities');
});

test('a city whose rules are loading', async ({ page }) => {
  await holdRequests(page, '**/cities/*');
  await openApp(page, '/new-job');
  await submitAddress(page, '1 Missing Rd');
  await tapButton(page, 'Choose my city');
  await tapButton(page, /^Goodyear/);
  await captureScreen(page, 'lookup-city-loading', 'Loading the city’s rules');
});

test('a denied camera', async ({ page, context }) => {
  const job = createCoveredJob();
  await context.grantPermissions([]);
  await openApp(page, `/jobs/${job.id}/photos`, [job]);
  await tapButton(page, 'Camera');
  await captureScreen(page, 'photos-camera-denied', 'Camera access is off');
});

test('a photo picker that fails', async ({ page }) => {
  const job = createCoveredJob();
  await openApp(page, `/jobs/${job.id}/photos`, [job]);
  await injectFailure(page, 'HTMLInputElement.prototype.click');
  await tapButton(page, 'Library');
  await captureScreen(page, 'photos-picker-failed', 'Couldn’t add');
});

test('a file picker that fails', async ({ page }) => {
  await openApp(page, '/backup');
  await injectFailure(page, 'HTMLInputElement.prototype.click');
  await tapButton(page, 'Import');
  await captureScreen(page, 'import-picker-failed', 'Couldn’t open that file');
});

test('a survey of several pages', async ({ page }) => {
  const job = createCoveredJob();
  const pages = ['Cover letter', 'Sample survey', 'Legal description'].map((label) => [{ label }]);
  await openApp(page, `/jobs/${job.id}/survey`, [job]);
  await chooseCityForm(page, await createFormPdf(...pages), 'Choose a PDF');
  await tapButton(page, /this is 1 of 3/);
  await page.getByText('this is 2 of 3').waitFor();
  await page.getByTestId('survey').locator('img[src]').waitFor();
  await captureScreen(page, 'survey-pages', 'this is 2 of 3');
});

test('a saved survey', async ({ page }) => {
  const surveyPage = { kind: 'photo', fileName: 'survey.jpg', width: 600, height: 800 } as const;
  const survey = { ...createUnmatchedSurvey(surveyPage), checkErrorFt: null };
  const job = createGridJob({ plan: { ...EMPTY_PLAN, site: createSite({ survey }) } });
  await openApp(page, `/jobs/${job.id}/survey`, [job]);
  await page.getByText('Match my survey again').scrollIntoViewIfNeeded();
  await captureScreen(page, 'survey-match-again', 'Match my survey again');
  await tapButton(page, 'Match my survey again');
  await captureScreen(page, 'survey-missing', 'Your survey is missing');
});

test('imagery that does not load', async ({ page }) => {
  const job = createCoveredJob();
  await page.addInitScript(() => sessionStorage.setItem('withholdsMapTiles', 'true'));
  await openApp(page, `/jobs/${job.id}/plot`, [job]);
  await captureScreen(page, 'plot-imagery-loading', 'Loading imagery');
  await captureScreen(page, 'plot-imagery-timeout', 'Imagery didn’t load');
});

test('a house at the rear lot line', async ({ page }) => {
  const [house] = createSite().structures;
  const site = createSite({ structures: [{ ...house, ring: createRectangle(1, 80, 59, 119) }] });
  const job = createCoveredJob({ plan: { ...EMPTY_PLAN, site } });
  await openApp(page, `/jobs/${job.id}/plot`, [job]);
  await tapButton(page, 'Fence the back yard');
  await captureScreen(page, 'plot-no-back-yard', 'isn’t room');
});

test('a job that cannot be shared', async ({ page }) => {
  const job = createCoveredJob();
  await openApp(page, `/jobs/${job.id}/send`, [job]);
  await injectFailure(page, 'HTMLAnchorElement.prototype.click');
  await tapButton(page, 'Send');
  await captureScreen(page, 'send-share-failed', 'Couldn’t open sharing');
});

test('an order that cannot be shared', async ({ page }) => {
  const job = createCoveredJob();
  await openApp(page, `/jobs/${job.id}/materials`, [job]);
  await injectFailure(page, 'HTMLAnchorElement.prototype.click');
  await tapButton(page, 'Order');
  await tapButton(page, /^CSV/);
  await captureScreen(page, 'order-share-failed', 'Couldn’t share the order');
});

test('a backup above the job limit', async ({ page }) => {
  const jobs = Array.from({ length: 2001 }, (_, index) =>
    createGridJob({ id: `job${index}`, plan: EMPTY_PLAN }),
  );
  await openApp(page, '/backup', jobs);
  await tapButton(page, 'Back up everything');
  await captureScreen(page, 'backup-too-large', 'Too much for one file');
});

test('a logo that cannot be saved', async ({ page }) => {
  const job = addQuote(createCoveredJob());
  await openApp(page, `/jobs/${job.id}/quote`, [job]);
  await tapButton(page, /^Your company/);
  const buffer = await createPhoto(page, 0);
  const chooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Add a logo');
  await (await chooser).setFiles({ name: 'logo.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: 'Remove logo' }).waitFor();
  await injectFailure(page, 'Cache.prototype.put');
  await scrollSheetToEnd(page);
  await tapButton(page, 'Save');
  await expect(page.getByText('Couldn’t save the logo', { exact: true })).toBeInViewport();
  await captureScreen(page, 'quote-logo-failed', 'Couldn’t save the logo');
});

test('a form that is being read', async ({ page }) => {
  const job = createPermitJob();
  await openApp(page, `/jobs/${job.id}/permit-form`, [job]);
  await page.getByText('Our application page').first().waitFor();
  // The editor waits for the font that it measures answers with.
  await holdRequests(page, '**/*.ttf');
  await chooseCityForm(page, await createSampleForm());
  await captureScreen(page, 'form-reading', 'Reading the form');
});

test('fixes that are being computed', async ({ page }) => {
  const job = createCoveredJob({ plan: createBackYardPlan({ heightFt: 8 }) });
  // React schedules its deferred render with a message. This drops it while the spinner shows.
  await page.addInitScript(`{
    const { postMessage } = MessagePort.prototype;
    MessagePort.prototype.postMessage = function (...args) {
      if (!document.querySelector('[aria-label="Finding fixes"]')) postMessage.apply(this, args);
    };
  }`);
  await openApp(page, `/jobs/${job.id}/rules`, [job]);
  await page.getByLabel('Finding fixes').first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'rules-finding-fixes', 'To fix');
});
