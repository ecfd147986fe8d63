import { test } from '@playwright/test';

import { openApp, tapButton } from '@/test/e2e/support/app';
import { chooseCityForm, locateFormPoint, tapFormPoint } from '@/test/e2e/support/cityForm';
import { createGridJob } from '@/test/fixtures/jobs';
import { createSampleForm } from '@/test/fixtures/permitForms';
import { createPermitJob, DEFAULT_PERMIT_INPUTS } from '@/test/fixtures/permitJobs';

import { captureScreen } from './captureScreen';

test('owner and contractor', async ({ page }) => {
  const job = createPermitJob({ isRemovingFence: true });
  await openApp(page, `/jobs/${job.id}/applicant`, [job]);
  await captureScreen(page, 'applicant', 'Who is applying?');
  await page.getByLabel('Contractor’s phone').fill('555-0177');
  await page.getByLabel('License number').focus();
  await captureScreen(page, 'applicant-error', /Enter all 10 digits/);
  await page.getByText('Is the lot next to water?').scrollIntoViewIfNeeded();
  await captureScreen(page, 'applicant-work', 'Existing conditions');
});

test('outside the cities with a form', async ({ page }) => {
  const job = createGridJob();
  await openApp(page, `/jobs/${job.id}/applicant`, [job]);
  await captureScreen(page, 'applicant-basic', 'Who is applying?');
  await page.goto(`/jobs/${job.id}/permit-form`);
  await captureScreen(page, 'permit-form-none', 'No form on file here');
  await page.goto(`/jobs/${job.id}/city-form`);
  await captureScreen(page, 'city-form-missing', 'The city’s form isn’t here');
});

test('the city’s own form', async ({ page }) => {
  const job = createPermitJob({ contractor: DEFAULT_PERMIT_INPUTS.contractor });
  await openApp(page, `/jobs/${job.id}/permit-form`, [job]);
  await captureScreen(page, 'permit-form', 'Use our application page');
  await chooseCityForm(page, Uint8Array.of(1, 2, 3));
  await captureScreen(page, 'permit-form-refused', 'Couldn’t use that form');

  await chooseCityForm(page, await createSampleForm());
  await locateFormPoint(page, 0, 0);
  await captureScreen(page, 'city-form', /Tap any blank/);
  await tapButton(page, 'Next page');
  await locateFormPoint(page, 0, 0);
  await captureScreen(page, 'city-form-flat', /blank for me/);
  await tapButton(page, 'Previous page');
  await tapFormPoint(page, 180, 245);
  await captureScreen(page, 'city-form-values', /A value, a check mark/);
  await page.getByRole('radio', { name: 'Text' }).tap();
  await page.getByLabel('Your text').fill('R-1 区');
  await captureScreen(page, 'city-form-own-text', /can’t be printed/);
  await page.getByLabel('Your text').fill('R-1');
  await tapButton(page, 'Put it on the form');
  await tapButton(page, 'Zoom in');
  await captureScreen(page, 'city-form-selected', /Drag to move/);
  await tapButton(page, 'Deselect');
  for (const tab of await page.getByRole('tab', { name: 'List' }).all()) await tab.tap();
  await captureScreen(page, 'city-form-list', 'Filled in');

  await tapButton(page, 'Done');
  await captureScreen(page, 'permit-form-city', 'Review and fill in');
  await tapButton(page, 'Remove or replace this form');
  await captureScreen(page, 'permit-form-remove', 'Remove this form?');
});
