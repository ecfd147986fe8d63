import { act, screen } from 'expo-router/testing-library';

import { COMPANY_LOGO, QUOTE_DEFAULTS, SAVED_CONTRACTOR } from '@/lib/jobs/company';
import { editPlan } from '@/lib/jobs/history';
import { PRICES } from '@/lib/jobs/prices';
import { getJob } from '@/lib/jobs/store';
import { getPreference } from '@/lib/storage/preferences';
import { createGridJob } from '@/test/fixtures/jobs';
import { addQuote } from '@/test/fixtures/quotes';

import { enterText, pressControl, renderApp } from './renderApp';

/** 70 ft at $31.75. */
const quotedJob = addQuote(createGridJob());

function openQuote(job) {
  return renderApp({ url: `/jobs/${job.id}/quote`, jobs: [job] });
}

test('looking at Quote and canceling each sheet stores nothing', async () => {
  const job = createGridJob();
  await openQuote(job);
  const readState = () => [
    getJob(job.id),
    ...[PRICES, QUOTE_DEFAULTS, SAVED_CONTRACTOR, COMPANY_LOGO].map(getPreference),
  ];
  const initialState = readState();

  for (const [buttonName, label] of [
    ['Enter prices', '6 ft wood privacy, per foot'],
    ['Add an option', 'Height in feet'],
    ['Add a line', 'Description'],
    [/^Permit fee/, 'Fee'],
    [/^Discount/, 'Amount'],
    [/^Tax and terms/, 'Tax'],
    [/^Client/, 'Client’s name'],
    [/^Your company/, 'Company name'],
  ]) {
    await pressControl(buttonName);
    await enterText(label, '5');
    await pressControl('Close');
  }
  await pressControl(/^Status/);
  await pressControl('Declined');
  await pressControl('Close');

  expect(getJob(job.id).documents.quote).toBeNull();
  expect(readState()).toEqual(initialState);
});

test('a changed plan leaves the total until the quote is updated', async () => {
  await openQuote(quotedJob);
  await act(async () =>
    editPlan(quotedJob.id, (plan) => ({
      ...plan,
      runs: plan.runs.map((run) => ({ ...run, posts: run.posts.slice(0, 2) })),
    })),
  );
  expect(screen.getAllByText('$2,222.50')).not.toEqual([]);

  await pressControl('Update the quote');

  expect(screen.queryByText('The plan has changed')).toBeNull();
  expect(screen.getAllByText('$952.50')).not.toEqual([]);
});

test('a shared quote is marked as sent, which can be undone', async () => {
  await openQuote(quotedJob);
  await pressControl('Build PDF');
  await pressControl('Share');
  expect(getJob(quotedJob.id).documents.quote.status).toBe('sent');

  await pressControl(/^Undo: /);

  expect(getJob(quotedJob.id).documents.quote.status).toBe('draft');
});

test('the order is shared as a CSV file', async () => {
  const { sharing, cache } = await renderApp({
    url: `/jobs/${quotedJob.id}/materials`,
    jobs: [quotedJob],
  });

  await pressControl('Order');
  await pressControl(/^CSV/);

  const [path, { mimeType }] = sharing.shareFile.mock.calls[0];
  expect([path.slice(-4), mimeType]).toEqual(['.csv', 'text/csv']);
  expect(Buffer.from(await cache.readBytes(path)).toString()).toContain('"6 ft wood privacy"');
});
