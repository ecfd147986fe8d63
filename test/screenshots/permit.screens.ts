import { test } from '@playwright/test';

import { openApp, readStoredJobs, tapButton } from '@/test/e2e/support/app';
import { chooseCityForm, locateFormPoint, tapFormPoint } from '@/test/e2e/support/cityForm';
import { createGridJob } from '@/test/fixtures/jobs';
import { createFormPdf, createSampleForm } from '@/test/fixtures/permitForms';
import { createPermitJob, DEFAULT_PERMIT_INPUTS } from '@/test/fixtures/permitJobs';

import { captureScreen } from './captureScreen';

test('owner and contractor', async ({ page }) => {
  const job = createPermitJob({ isRemovingFence: true });
  await openApp(page, `/jobs/${job.id}/applicant`, [job]);
  await captureScreen(page, 'applicant', 'Who is applying?');
  await page.getByLabel('License expires').fill('13/45/2028');
  await page.getByLabel('License number').focus();
  await page.getByText('Enter a date').evaluate((note) => note.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'applicant-error', 'Enter a date');
  await page.getByText('Is the lot next to water?').scrollIntoViewIfNeeded();
  await captureScreen(page, 'applicant-work', 'Existing conditions');
});

test('outside the cities with a form', async ({ page }) => {
  const job = createGridJob();
  await openApp(page, `/jobs/${job.id}/applicant`, [job]);
  await captureScreen(page, 'applicant-basic', 'Who is applying?');
  await page.goto(`/jobs/${job.id}/permit-form`);
  await captureScreen(page, 'permit-form-none', 'No form on file here');
  await page.goto(`/jobs/${job.id}/form`);
  await captureScreen(page, 'form-missing', 'This form can’t be opened');
  await page.goto(`/jobs/${job.id}/blank-check`);
  await captureScreen(page, 'form-blank-check-missing', 'The form can’t be shown');
});

test('the city’s own form', async ({ page }) => {
  const job = createPermitJob({ contractor: DEFAULT_PERMIT_INPUTS.contractor });
  await openApp(page, `/jobs/${job.id}/permit-form`, [job]);
  await captureScreen(page, 'permit-form', 'Our application page');
  await chooseCityForm(page, Uint8Array.of(1, 2, 3));
  await captureScreen(page, 'permit-form-refused', 'Couldn’t use that form');

  await chooseCityForm(page, await createSampleForm());
  await locateFormPoint(page, 0, 0);
  await captureScreen(page, 'form', /blank for me/);
  await tapFormPoint(page, 180, 245);
  await page.getByLabel('Answer').fill('R-1 区');
  await captureScreen(page, 'form-own-text', /can’t be printed/);
  await tapButton(page, 'Choose from this job');
  await tapButton(page, /^Site’s full address/);
  await page.getByTestId('sheet-content').evaluate((content) => content.scrollIntoView());
  await captureScreen(page, 'form-values', 'Type it instead');
  await tapButton(page, 'Type it instead');
  await page.getByLabel('Answer').fill('R-1');
  await tapButton(page, 'Save');
  await tapButton(page, /^Next$/);
  await captureScreen(page, 'form-selected', 'Change');
  await tapButton(page, 'Change');
  await captureScreen(page, 'form-linked-value', 'From this job:');
  await tapButton(page, 'Close');
  await tapButton(page, 'Next');
  await tapButton(page, 'Change');
  await page
    .getByLabel('Answer')
    .fill('Six feet, stepping down to four along the street. '.repeat(3));
  await tapButton(page, 'Save');
  await captureScreen(page, 'form-too-small', 'Too small to read');
  await tapButton(page, 'Deselect');
  for (const tab of await page.getByRole('tab', { name: 'List' }).all()) await tab.tap();
  await captureScreen(page, 'form-list', 'Filled in');
  await tapButton(page, 'More');
  await captureScreen(page, 'form-menu', /Start over/);
  await tapButton(page, 'Save for my next jobs');
  await page.locator('img[src]:visible').last().waitFor();
  await captureScreen(page, 'form-blank-check', 'It’s blank');
  await tapButton(page, 'It’s blank');
  await tapButton(page, 'Done');
  await page.getByRole('button', { name: /^Undo: / }).waitFor({ state: 'hidden' });
  await captureScreen(page, 'permit-form-city', 'Remove from this job');
  await tapButton(page, 'Remove from this job');
  await page.getByText('Removed the form').first().waitFor();
  await page.getByRole('button', { name: /^Undo: / }).waitFor({ state: 'hidden' });
  await captureScreen(page, 'permit-form-saved', 'Saved from an earlier job');
});

test('an attachment that has answers', async ({ page }) => {
  const job = createPermitJob({}, 'duluth-mn');
  await openApp(page, `/jobs/${job.id}/attachments`, [job]);
  const bytes = await createFormPdf([{ label: 'Owner', name: 'Owner', value: 'First Client' }]);
  await chooseCityForm(page, bytes, 'Attach a PDF');
  await captureScreen(page, 'attachment-fillable', 'Fill in');
  await tapButton(page, /^Fill in/);
  await locateFormPoint(page, 0, 0);
  await captureScreen(page, 'form-file-answers', 'This file already has answers');
  await tapButton(page, 'Keep them');
  await page.route('**/rasterize', (route) => route.abort());
  await page.reload();
  await captureScreen(page, 'form-page-failed', 'This page can’t be shown');
});

test('an attachment without blanks', async ({ page }) => {
  const job = createGridJob();
  await openApp(page, `/jobs/${job.id}/attachments`, [job]);
  await chooseCityForm(page, await createFormPdf([{ label: 'Sample survey' }]), 'Attach a PDF');
  await tapButton(page, /^Fill in/);
  await locateFormPoint(page, 0, 0);
  await captureScreen(page, 'form-no-blanks', 'Tap where a value should go');
});

test('a form from format 1', async ({ page }) => {
  const job = createPermitJob();
  await openApp(page, `/jobs/${job.id}/permit-form`, [job]);
  await chooseCityForm(page, await createSampleForm());
  await locateFormPoint(page, 0, 0);
  const [storedJob] = await readStoredJobs(page);
  storedJob.documents.cityForm.needsReview = true;
  await page.evaluate(
    (record) => localStorage.setItem(`job:${record.id}`, JSON.stringify(record)),
    storedJob,
  );
  await page.goto(`/jobs/${job.id}/preview`);
  await page.getByAltText('Page 1', { exact: true }).waitFor();
  await captureScreen(page, 'form-review', 'another client’s name');
});
