import { createMemoryFiles } from '@/dev/memoryFiles';
import type { Job } from '@/lib/model/job';
import { buildDocument } from '@/lib/packet/buildDocument';
import type { DocumentRequest } from '@/lib/packet/documentKinds';
import { exportAttachment, listSeparateFiles } from '@/lib/packet/separateFiles';
import { renderBlankPdf } from '@/test/fakes/printer';
import { getCity } from '@/test/fixtures/cities';
import { createCity, createCoveredJob, createRule } from '@/test/fixtures/jobs';
import { attachPdf, createEncryptedSurvey } from '@/test/fixtures/packetFiles';
import { selectSections } from '@/test/fixtures/packetJobs';
import { createPermitJob } from '@/test/fixtures/permitJobs';

async function buildMarkup(job: Job, request: DocumentRequest) {
  const renderPdf = jest.fn(renderBlankPdf);
  const services = {
    files: createMemoryFiles(),
    cache: createMemoryFiles(),
    fonts: { readBase64: async () => '', readBytes: async () => new Uint8Array() },
    printer: { renderPdf, printFile: async () => {} },
  };
  const document = await buildDocument(job, services, { request, prices: {}, date: new Date() });
  return { ...document, markup: renderPdf.mock.calls[0][0] };
}

test('the city’s copy has no advice, verdict or materials list', async () => {
  const { markup } = await buildMarkup(createPermitJob({ includesPrices: true }), { kind: 'city' });
  expect(
    markup.match(/Plot plan|Call 811|Before you file|Ordinance check|Materials list/g),
  ).toEqual(['Plot plan']);
});

test.each([
  [
    'consent is a rule',
    { city: createCity({ rules: [createRule({ category: 'neighbor_consent' })] }) },
    true,
  ],
  ['consent is a rule only on the lot line', { city: getCity('bowie-md') }, false],
  ['consent was confirmed', { city: createCity({ rules: [] }), isLetterConfirmed: true }, true],
  ['consent is neither', { city: createCity({ rules: [] }) }, false],
])('when %s, the city’s copy has the letters or not', async (_, changes, expected) => {
  const { markup } = await buildMarkup(createCoveredJob(changes), { kind: 'city' });
  expect(markup.includes('Neighbor letter')).toBe(expected);
});

test('the layout sheet puts a corner on the house at that corner, not at a distance', async () => {
  const { markup } = await buildMarkup(createCoveredJob(), { kind: 'layout' });
  expect(markup).toContain('At H1');
});

describe('one neighbor’s letter', () => {
  const request = { kind: 'neighbor', recipientId: 'lot:104 Sample St' } as const;

  test('names no other neighbor', async () => {
    const { markup } = await buildMarkup(createCoveredJob(), request);
    expect(new Set(markup.match(/10[246] Sample St/g))).toEqual(new Set(['104 Sample St']));
  });

  test('is built with its section off, under the neighbor’s address', async () => {
    expect(await buildMarkup(selectSections(createCoveredJob(), []), request)).toMatchObject({
      pageCount: 1,
      fileName: '100-Sample-St-neighbor-letter-to-104-Sample-St.pdf',
    });
  });
});

test('the separate files are the city’s sections, each letter and each attachment', async () => {
  const job = await attachPdf(
    createPermitJob({ isLetterConfirmed: true }),
    createMemoryFiles(),
    await createEncryptedSurvey(''),
  );
  expect(listSeparateFiles(job).map(({ title }) => title)).toEqual([
    'Permit form',
    'Plot plan',
    'Elevation summary',
    '102 Sample St',
    '104 Sample St',
    '106 Sample St',
    'Survey.pdf',
  ]);
});

test('an attachment is exported as its original bytes, under a safe form of its name', async () => {
  const [files, cache] = [createMemoryFiles(), createMemoryFiles()];
  const job = await attachPdf(createCoveredJob(), files, await createEncryptedSurvey(''));
  const attachment = { ...job.documents.attachments[0], name: '../Sealed plat #2.PDF' };
  const path = await exportAttachment(job, attachment, { files, cache });
  expect(path).toBe(`jobs/${job.id}/survey/Sealed-plat-2.pdf`);
  expect(await cache.readBytes(path)).toBe(await files.readBytes(`jobs/${job.id}/survey.pdf`));
});

test.each([
  ['unknown', createCoveredJob(), true],
  ['known', createPermitJob(), false],
])('a letter has a blank for its sender only if that is unknown: %s', async (_, job, expected) => {
  const { markup } = await buildMarkup(job, { kind: 'neighbor' });
  expect(markup.includes('Name and phone')).toBe(expected);
});
