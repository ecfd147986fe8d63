import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { createCoveredJob } from '@/test/fixtures/jobs';

import { fillField, openApp, tapButton } from './support/app';
import { countPagePhotos, readPageTexts } from './support/packet';
import { createPhoto } from './support/photos';

async function shareQuote(page) {
  await tapButton(page, 'Build PDF');
  await page.getByRole('button', { name: 'Share', exact: true }).waitFor();
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Share')]);
  await page.getByText('Marked as sent').waitFor();
  return readFile(await download.path());
}

async function openTwoOptionQuote(page) {
  for (const name of ['Materials', 'Quote', 'Add an option', 'Save']) await tapButton(page, name);
}

test('prices, terms and the company are entered once, and head the next job’s quote', async ({
  page,
}) => {
  const jobs = [createCoveredJob({ id: 'first' }), createCoveredJob({ id: 'second' })];
  await openApp(page, '/jobs/first/plot', jobs);
  await openTwoOptionQuote(page);
  await tapButton(page, 'Enter prices');
  await fillField(page, '6 ft wood privacy, per foot', '32.50');
  await fillField(page, '6 ft vinyl, per foot', '$44');
  for (const field of await page.getByPlaceholder('Each').all()) await field.fill('425');
  await tapButton(page, 'Save');
  await tapButton(page, /^Tax and terms/);
  await fillField(page, 'Tax', '6%');
  await tapButton(page, 'Save');
  await tapButton(page, 'Add your company');
  const buffer = await createPhoto(page, 0);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'Add a logo'),
  ]);
  await chooser.setFiles({ name: 'logo.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: 'Change logo' }).waitFor();
  await fillField(page, 'Company name', 'Example Fence Co.');
  await tapButton(page, 'Save');
  await shareQuote(page);

  await page.goto('/jobs/second/plot');
  const bytes = await test.step('from a drawn fence to a shared quote', async () => {
    await openTwoOptionQuote(page);
    return shareQuote(page);
  });

  const texts = await readPageTexts(bytes);
  expect(texts).toHaveLength(1);
  expect(texts[0]).toContain('Example Fence Co.');
  // (208 ft × $32.50 + $425) × 1.06 + $45, and (208 ft × $44 + $425) × 1.06 + $45.
  expect(texts[0]).toContain('Total $7,661.10 Option A $10,196.62 Option B');
  expect(await countPagePhotos(bytes)).toEqual([1]);
});
