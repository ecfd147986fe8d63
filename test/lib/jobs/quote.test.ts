import { createMemoryFiles } from '@/dev/memoryFiles';
import { applyLookup, applyLookupAtAnotherProperty } from '@/lib/jobs/applyLookup';
import { COMPANY_DIRECTORY, getLogoPath, SAVED_CONTRACTOR } from '@/lib/jobs/company';
import { removeCosts } from '@/lib/jobs/copies';
import { saveLogo, saveQuote } from '@/lib/jobs/quoteEdits';
import { getJob, saveJob } from '@/lib/jobs/store';
import { formatListText } from '@/lib/materials/listText';
import { formatOrderCsv } from '@/lib/materials/order';
import { updateQuotePlan } from '@/lib/materials/quote/pricing';
import { setStatus } from '@/lib/materials/quote/status';
import { calculateTotals } from '@/lib/materials/quote/totals';
import { setPreference } from '@/lib/storage/preferences';
import { flushWrites } from '@/lib/storage/writeQueue';
import { formatCents } from '@/lib/text/format';
import { createCornerYardPlan } from '@/test/fixtures/cornerYard';
import { changeJob, createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { createFoundOutcome, createParcel } from '@/test/fixtures/lookups';
import { addQuote, COMPANY, TERMS } from '@/test/fixtures/quotes';

import { buildPacketText, clearStorage, reloadStore } from './support';

beforeEach(clearStorage);

describe('costs, labor rates and markup', () => {
  const MARKUP_PERCENT = 37.319;
  const job = addQuote(createCoveredJob({ plan: createCornerYardPlan(), includesPrices: true }), {
    materialIds: ['wood_privacy'],
    getPrice: (_, index) => 71_113 + 202 * index,
    defaults: { pricingMethod: 'materials', markupPercent: MARKUP_PERCENT, terms: TERMS },
  });
  const { quote } = job.documents;
  const { prices } = quote.costs;
  const secrets = [
    String(MARKUP_PERCENT),
    ...Object.values(prices).flatMap((cents) => [String(cents), formatCents(cents).slice(1)]),
  ];

  /** Drawings and the embedded fonts hold arbitrary digits, and no text of the quote. */
  async function buildText(kind, builtJob = job) {
    const { text } = await buildPacketText(builtJob, createMemoryFiles(), {
      request: { kind },
      prices,
    });
    return text.replace(/<style>.*?<\/style>|<(?:path|circle|rect|svg|text|img)\b[^>]*>/gs, '');
  }

  function listLeaks(text) {
    return secrets.filter((secret) =>
      new RegExp(`(?<![\\d,.])${secret.replace('.', '\\.')}(?!\\d)`).test(text),
    );
  }

  test('are found by this search in the user’s own priced packet and stored job', async () => {
    expect(listLeaks(await buildText('everything'))).not.toEqual([]);
    expect(listLeaks(JSON.stringify(job))).toContain(String(MARKUP_PERCENT));
  });

  test.each(['quote', 'order', 'city', 'layout'])('are not in the %s document', async (kind) => {
    const text = await buildText(kind);

    expect(listLeaks(text)).toEqual([]);
    expect(text).not.toMatch(/markup|labor/i);
  });

  test('are not in the order as text or CSV', () => {
    expect(formatListText(job) + formatOrderCsv(job)).not.toMatch(/\$|\d\.\d\d\b|markup|labor/i);
  });

  test('are not in a job without costs, whose quote prints the same', async () => {
    const sentJob = removeCosts(job);
    const text = await buildText('quote', sentJob);

    expect(listLeaks(JSON.stringify(sentJob))).toEqual([]);
    expect(text).toBe(await buildText('quote'));
    expect(text).toContain(formatCents(calculateTotals(quote, quote.options[1]).totalCents));
  });
});

test('a quote with an unpriced line is refused with that line’s name', async () => {
  const extraLines = [{ id: 'a', description: 'Stump', amountCents: null }];
  const job = addQuote(createGridJob(), { changes: { extraLines } });

  await expect(
    buildPacketText(job, createMemoryFiles(), { request: { kind: 'quote' } }),
  ).rejects.toThrow('No price for “Stump”');
});

describe('a quote that is kept across a lookup', () => {
  const OTHER_ADDRESS = '5 Other Rd, Sampleton, MI';
  const job = addQuote(applyLookup(createGridJob(), createFoundOutcome()).job);
  const movedJob = applyLookupAtAnotherProperty(
    job,
    createFoundOutcome({ typedAddress: OTHER_ADDRESS, addressText: OTHER_ADDRESS }),
  ).job;
  const updatedQuote = updateQuotePlan(movedJob, job.documents.quote, {
    prices: {},
    markupPercent: 0,
  });
  const buildQuoteText = (quotedJob) =>
    buildPacketText(quotedJob, createMemoryFiles(), { request: { kind: 'quote' } });

  test.each([
    ['another address', movedJob],
    ['another lot', applyLookup(job, createFoundOutcome({ parcel: createParcel(60) })).job],
  ])('of %s is refused', async (_, changedJob) => {
    await expect(buildQuoteText(changedJob)).rejects.toThrow('Update the quote first');
  });

  test('of the same lot still prints', async () => {
    const { text } = await buildQuoteText(applyLookup(job, createFoundOutcome()).job);

    expect(text).toContain('100 Sample St');
  });

  test('prints the new address once it is updated', async () => {
    const { text } = await buildQuoteText(changeJob(movedJob, { quote: updatedQuote }));

    expect(text).toContain('5 Other Rd');
  });

  test('is no longer accepted once it is updated for another address', () => {
    saveJob(changeJob(movedJob, { quote: setStatus(job.documents.quote, 'accepted', new Date()) }));

    saveQuote(job.id, setStatus(updatedQuote, 'accepted', new Date()));

    expect(getJob(job.id).documents.quote.status).toBe('draft');
  });
});

describe('the order as CSV', () => {
  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '00123', '1-2'])(
    'keeps the job name %j as text',
    (name) => {
      const [, row] = formatOrderCsv(createGridJob({ name })).split('\r\n');

      expect(row.startsWith(`"Job: ${name.trim()}`)).toBe(true);
    },
  );

  test('keeps quotes, separators and line breaks in one field', () => {
    const [, row] = formatOrderCsv(createGridJob({ name: 'a",\n=1;b', addressText: '' })).split(
      '\r\n',
    );

    expect(row).toMatch(/^"Job: a"", =1;b","6 ft wood privacy",/);
  });

  test('names each line’s style and color', () => {
    expect(formatOrderCsv(createGridJob({ plan: createCornerYardPlan() }))).toContain(
      '"4 ft black aluminum","Black","Double gate, 4 ft high × 10 ft",1\r\n',
    );
  });
});

describe('saving a quote', () => {
  const job = addQuote(createGridJob());
  const accepted = setStatus(job.documents.quote, 'accepted', new Date());

  test.each([
    ['draft', { discount: { kind: 'amount', amountCents: 100 } }],
    ['accepted', { terms: { ...accepted.terms, validDays: 60 } }],
  ])('that was accepted leaves it %s after %j', (status, changes) => {
    saveJob(changeJob(job, { quote: accepted }));

    saveQuote(job.id, { ...accepted, ...changes });

    expect(getJob(job.id).documents.quote.status).toBe(status);
  });

  test('gives a job without a contractor the saved company', () => {
    const newJob = createGridJob();
    saveJob(newJob);
    setPreference(SAVED_CONTRACTOR, COMPANY);

    saveQuote(newJob.id, accepted);

    expect(getJob(newJob.id).people.contractor).toEqual(COMPANY);
  });
});

describe('the logo', () => {
  async function saveLogos(...logos) {
    const files = createMemoryFiles();
    setPreference(SAVED_CONTRACTOR, COMPANY);
    await flushWrites();
    await reloadStore();
    for (const logo of logos) await saveLogo('job', logo, files);
    return files;
  }

  test('replaces the earlier one’s file', async () => {
    const files = await saveLogos(Uint8Array.of(1), Uint8Array.of(2));

    expect(await files.listNames(COMPANY_DIRECTORY)).toHaveLength(1);
    expect(await files.readBytes(getLogoPath(COMPANY))).toEqual(Uint8Array.of(2));
  });

  test('does not head another company’s quote', async () => {
    await saveLogos(Uint8Array.of(1));

    expect(getLogoPath({ ...COMPANY, name: 'Other Fence Co.' })).toBeUndefined();
  });
});
