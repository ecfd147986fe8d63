import { act, screen } from 'expo-router/testing-library';

import { editPlan } from '@/lib/jobs/history';
import { getJob } from '@/lib/jobs/store';
import { createCornerYardPlan } from '@/test/fixtures/cornerYard';
import { changeJob, createGridJob } from '@/test/fixtures/jobs';
import { addQuote } from '@/test/fixtures/quotes';

import {
  enterText,
  expectCloseToDiscard,
  pressControl,
  readStoredJob,
  renderApp,
} from './renderApp';

/** 70 ft at $31.75. */
const quotedJob = addQuote(createGridJob());

function openQuote(job) {
  return renderApp({ url: `/jobs/${job.id}/quote`, jobs: [job] });
}

test('looking at Quote stores no quote', async () => {
  const job = createGridJob();
  await openQuote(job);

  expect((await readStoredJob(job.id)).documents.quote).toBeNull();
});

test.each([
  ['prices', /^Prices/, () => enterText('6 ft wood privacy, per foot', '5')],
  ['option', 'Add an option', () => enterText('Height in feet', '5')],
  ['added line', 'Add a line', () => enterText('Description', 'Stump')],
  ['permit fee', /^Permit fee/, () => enterText('Fee', '5')],
  ['discount', /^Discount/, () => enterText('Amount', '5')],
  ['terms', /^Tax and terms/, () => enterText('Tax', '5')],
  ['client', /^Client/, () => enterText('Client’s name', 'Other Client')],
  ['company', /^Your company/, () => enterText('Company name', 'Other Fence Co.')],
  ['status', /^Status/, () => pressControl('Declined')],
])('closing the %s sheet changes nothing', async (_, buttonName, editDraft) => {
  await openQuote(quotedJob);
  await pressControl(buttonName);
  await expectCloseToDiscard(editDraft);
});

test('closing the sheet that asks which fence changes adds no option', async () => {
  await openQuote(createGridJob({ plan: createCornerYardPlan() }));
  await pressControl('Add an option');
  await screen.findByText('Which fence changes?');
  await expectCloseToDiscard();
});

test('a quote made for another address shows no total until it is updated', async () => {
  await openQuote(changeJob(quotedJob, { addressText: '5 Other Rd, Sampleton, MI' }));
  expect(screen.queryByText('$2,222.50')).toBeNull();

  await pressControl('Update the quote');

  expect(screen.getAllByText('$2,222.50')).not.toEqual([]);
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
