import { type Page, test } from '@playwright/test';

import { removeCosts } from '@/lib/jobs/copies';
import { setStatus } from '@/lib/materials/quote/status';
import { getPlan, replacePlan } from '@/lib/model/job';
import { fillField, openApp, tapButton } from '@/test/e2e/support/app';
import { createPhoto } from '@/test/e2e/support/photos';
import { createCornerYardPlan } from '@/test/fixtures/cornerYard';
import { changeJob, createChainLinkBan, createCity, createCoveredJob } from '@/test/fixtures/jobs';
import { addQuote, COMPANY, TERMS } from '@/test/fixtures/quotes';

import { captureScreen } from './captureScreen';

async function captureSheet(page: Page, buttonName: RegExp | string, name: string, text: string) {
  await tapButton(page, buttonName);
  await captureScreen(page, name, text);
  await tapButton(page, 'Close');
}

test('a first quote', async ({ page }) => {
  const job = createCoveredJob();
  await openApp(page, `/jobs/${job.id}/materials`, [job]);
  await captureSheet(page, 'Order', 'quote-order', 'No prices');
  await tapButton(page, 'Quote');
  await captureScreen(page, 'quote-new', 'No total yet');
  await tapButton(page, 'Add an option');
  await captureScreen(page, 'quote-option', 'Option B');
  await tapButton(page, 'Save');
  await tapButton(page, 'Enter prices');
  await captureScreen(page, 'quote-prices', 'What your client pays');
  await fillField(page, '6 ft wood privacy, per foot', '32.50');
  await fillField(page, '6 ft vinyl, per foot', '44');
  for (const field of await page.getByPlaceholder('Each').all()) await field.fill('425');
  await tapButton(page, 'Save');
  await captureScreen(page, 'quote-two-options', '$9,622.00');
  await captureSheet(page, 'Add your company', 'quote-company', 'Add a logo');
});

test('three options and their sheets', async ({ page }) => {
  const city = createCity({ rules: [...createCity().rules, createChainLinkBan()] });
  const changes = { terms: TERMS, discount: { kind: 'percent', percent: 5 } };
  const job = addQuote(createCoveredJob({ city }), {
    materialIds: ['vinyl', 'chain_link'],
    changes,
  });
  await openApp(page, `/jobs/${job.id}/quote`, [job]);
  await page.getByRole('tab', { name: /^Option C/ }).tap();
  await captureScreen(page, 'quote-three-options', 'Fails a city rule');
  await captureSheet(page, 'Add a line', 'quote-line', 'Description');
  await captureSheet(page, 'Permit fee, On the quote', 'quote-permit-fee', 'Remove from the quote');
  await captureSheet(page, 'Discount, 5%', 'quote-discount', 'Or percent');
  await captureSheet(page, /^Tax and terms/, 'quote-terms', 'Valid for');
  await captureSheet(page, /^Client/, 'quote-client', 'Client’s name');
  await page.getByText('Delete quote').scrollIntoViewIfNeeded();
  await captureScreen(page, 'quote-settings', 'Your company');
  await page.getByRole('tab', { name: 'Cost plus markup' }).tap();
  await captureSheet(page, 'Enter prices', 'quote-costs', 'Your client never sees');
});

test('a sent quote whose plan has changed', async ({ page }) => {
  const quotedJob = addQuote(createCoveredJob({ plan: createCornerYardPlan() }));
  const quote = setStatus(quotedJob.documents.quote, 'sent', new Date());
  const job = replacePlan(changeJob(quotedJob, { quote }), { ...getPlan(quotedJob), gates: [] });
  const otherJob = addQuote(createCoveredJob({ id: 'other', name: 'Side yard' }), {
    materialIds: ['vinyl'],
  });
  await openApp(page, '/', [job, otherJob]);
  await captureScreen(page, 'quote-job-list', 'Sent');
  await tapButton(page, /^Quote for .*Sent$/);
  await captureScreen(page, 'quote-plan-changed', 'The plan has changed');
  await captureSheet(page, /^Status/, 'quote-status', 'Declined');
  await captureSheet(page, 'Add an option', 'quote-which-fence', 'Which fence changes?');
});

test('an accepted option, in a quote that came without its costs', async ({ page }) => {
  const extraLines = [{ id: 'brush', description: 'Clear brush', amountCents: 17_550 }];
  const quotedJob = addQuote(createCoveredJob(), {
    materialIds: ['vinyl'],
    changes: { extraLines },
  });
  const quote = setStatus(quotedJob.documents.quote, 'accepted', new Date(), 'vinyl');
  const job = removeCosts(changeJob(quotedJob, { quote }));
  await openApp(page, `/jobs/${job.id}/quote`, [job]);
  await captureScreen(page, 'quote-accepted', 'Your client accepted');
  await captureSheet(page, /^Clear brush/, 'quote-line-edit', 'Delete line');
});

test('an expired quote, after the prices and the company have changed', async ({ page }) => {
  const quotedJob = addQuote(createCoveredJob());
  const quote = setStatus(quotedJob.documents.quote, 'sent', new Date(2026, 0, 5));
  const preferences = {
    prices: { 'wood_privacy:installed:6': 3400 },
    lastContractor: { ...COMPANY, name: 'Other Fence Co.' },
  };
  await page.addInitScript((values) => {
    for (const [name, value] of Object.entries(values))
      localStorage.setItem(`preference:${name}`, JSON.stringify({ schemaVersion: 2, value }));
  }, preferences);
  await openApp(page, `/jobs/${quotedJob.id}/quote`, [changeJob(quotedJob, { quote })]);
  await captureScreen(page, 'quote-expired', 'Use my current prices');
  await tapButton(page, /^Your company/);
  await captureScreen(page, 'quote-company-other', 'In place of');
  await page.getByRole('switch', { name: /^Save for my next jobs/ }).tap();
  const buffer = await createPhoto(page, 0);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'Add a logo'),
  ]);
  await chooser.setFiles({ name: 'logo.jpg', mimeType: 'image/jpeg', buffer });
  await captureScreen(page, 'quote-company-logo', /^Remove$/);
});

test('a discount above the price', async ({ page }) => {
  const changes = { discount: { kind: 'amount', amountCents: 900_000 } };
  const job = addQuote(createCoveredJob(), { changes });
  await openApp(page, `/jobs/${job.id}/quote`, [job]);
  await page.getByText('The discount is more').scrollIntoViewIfNeeded();
  await captureScreen(page, 'quote-discount-too-large', 'Change the discount');
});

test('a quote made for another address', async ({ page }) => {
  const job = changeJob(addQuote(createCoveredJob()), { addressText: '5 Other Rd, Sampleton, MI' });
  await openApp(page, `/jobs/${job.id}/quote`, [job]);
  await captureScreen(page, 'quote-property-changed', 'The address or lot has changed');
});
