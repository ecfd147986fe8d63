import { expect, test } from '@playwright/test';

import { createMemoryFiles } from '@/dev/memoryFiles';
import { calculateTakeoff } from '@/lib/materials/takeoff';
import type { SectionId } from '@/lib/model/documents';
import { SECTION_TITLES } from '@/lib/model/sections';
import { buildDocument } from '@/lib/packet/buildDocument';
import { loadPdf } from '@/lib/pdf/loadPdf';
import { evaluateRules } from '@/lib/rules/evaluateRules';
import { diskFonts } from '@/test/fakes/fonts';
import { getCity } from '@/test/fixtures/cities';
import { changeJob, createCity, createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { attachPdf, createSurvey } from '@/test/fixtures/packetFiles';
import { createCornerLotJob, selectSections, setPacketInputs } from '@/test/fixtures/packetJobs';
import { COMPLETE_PERMIT_INPUTS, createPermitJob } from '@/test/fixtures/permitJobs';
import { createBackYardPlan, createPlan } from '@/test/fixtures/plans';

import {
  BUILD_OPTIONS,
  buildPacketPdf,
  countPagePhotos,
  createChromiumPrinter,
  measureFenceLine,
  readPageTexts,
} from './support/packet';
import { addPhotos } from './support/photos';

const FOOTER = 'Approximate, not a survey. Not a government document.';
/** A CSS pixel is 0.8 pt when iOS prints, and 0.75 pt in Chromium. */
const IOS_PIXEL_RATIO = 0.8 / 0.75;

const SECTION_MARKERS = {
  cover: 'Call 811 before you dig.',
  permitForm: 'Application for Fence Permit',
  plotPlan: 'FENCE SCHEDULE',
  elevations: 'FOOTING',
  ordinanceCheck: 'Not checked',
  materials: 'Measure on site',
  neighborLetter: 'Dear neighbor',
  photos: 'Back corner',
  attachments: 'Sample survey',
};

const SECTION_IDS = Object.keys(SECTION_MARKERS) as SectionId[];

async function createFullJob(page, files) {
  const job = await addPhotos(page, createPermitJob(), files, ['Back corner', 'Gate']);
  return attachPdf(job, files, await createSurvey());
}

async function buildWithPixelRatio(page, job, files, scale) {
  const renderPdf = async (html, margins) => {
    await page.setContent(html);
    const margin = Object.fromEntries(
      Object.entries<number>(margins).map(([side, points]) => [side, `${points / 72}in`]),
    );
    return page.pdf({ format: 'Letter', margin, scale });
  };
  const printer = { renderPdf, printFile: async () => {} };
  const { path } = await buildDocument(
    job,
    { files, cache: files, fonts: diskFonts, printer },
    BUILD_OPTIONS,
  );
  return files.readBytes(path);
}

const removeSpaces = (text: string) => text.replace(/\s/g, '');

test('a printer that drops the page markers gives the same pages', async ({ browser, page }) => {
  const files = createMemoryFiles();
  const job = await createFullJob(page, files);
  const expectedTexts = await readPageTexts(await buildPacketPdf(browser, job, files));
  const chromiumPrinter = createChromiumPrinter(browser);
  const renderPdf = (html, margins) =>
    chromiumPrinter.renderPdf(html.replaceAll(/<img class="marker"[^>]*>/g, ''), margins);
  const printer = { ...chromiumPrinter, renderPdf };

  const { path } = await buildDocument(
    job,
    { files, cache: files, fonts: diskFonts, printer },
    BUILD_OPTIONS,
  );

  expect(await readPageTexts(await files.readBytes(path))).toEqual(expectedTexts);
});

test('every page has the footer and its number', async ({ browser, page }) => {
  const files = createMemoryFiles();
  const texts = await readPageTexts(
    await buildPacketPdf(browser, await createFullJob(page, files), files),
  );
  expect(texts).toHaveLength(11);
  texts.forEach((text, index) => expect(text).toContain(`${FOOTER} Page ${index + 1} of 11`));
});

for (const sentenceCount of [1, 600]) {
  test(`the contents give each section’s first page, with a ${sentenceCount}-sentence letter`, async ({
    browser,
    page,
  }) => {
    const files = createMemoryFiles();
    const job = setPacketInputs(await createFullJob(page, files), {
      editedLetter: { text: 'A long letter. '.repeat(sentenceCount), hasUncheckedFigures: false },
    });
    const [coverText, ...texts] = await readPageTexts(await buildPacketPdf(browser, job, files));
    for (const id of SECTION_IDS.slice(1)) {
      const pageNumber = 2 + texts.findIndex((text) => text.includes(SECTION_MARKERS[id]));
      expect(coverText).toContain(`${SECTION_TITLES[id]} ${pageNumber} `);
    }
  });
}

test('each toggle selects exactly its own section', async ({ browser, page }) => {
  const files = createMemoryFiles();
  const job = await createFullJob(page, files);
  for (const sectionId of SECTION_IDS) {
    const text = (
      await readPageTexts(await buildPacketPdf(browser, selectSections(job, [sectionId]), files))
    ).join();
    expect(SECTION_IDS.filter((id) => text.includes(SECTION_MARKERS[id]))).toEqual([sectionId]);
  }
});

for (const pixelRatio of [1, IOS_PIXEL_RATIO]) {
  test(`a 100 ft line prints within 0.5% of the stated scale at pixel ratio ${pixelRatio.toFixed(2)}`, async ({
    page,
  }) => {
    const job = selectSections(
      createGridJob({
        plan: createPlan([
          [0, 0],
          [60, 80],
        ]),
      }),
      ['plotPlan'],
    );
    const bytes = await buildWithPixelRatio(page, job, createMemoryFiles(), pixelRatio);
    const [text] = await readPageTexts(bytes);
    const feetPerInch = Number(/1 in = (\d+) ft/.exec(text)![1]);
    const lengthFt = ((await measureFenceLine(bytes)) / 72) * feetPerInch;
    expect(Math.abs(lengthFt - 100)).toBeLessThan(0.5);
  });
}

test('the larger CSS pixel of iOS adds no page', async ({ page }) => {
  const files = createMemoryFiles();
  const bytes = await buildWithPixelRatio(
    page,
    await createFullJob(page, files),
    files,
    IOS_PIXEL_RATIO,
  );
  expect(await readPageTexts(bytes)).toHaveLength(11);
});

test('every page of a long ordinance check has its heading', async ({ page }) => {
  const job = selectSections(changeJob(createCornerLotJob(), { city: getCity('duluth-mn') }), [
    'ordinanceCheck',
  ]);
  const bytes = await buildWithPixelRatio(page, job, createMemoryFiles(), IOS_PIXEL_RATIO);
  expect(await readPageTexts(bytes)).toEqual(
    Array(2).fill(expect.stringMatching(/^Ordinance check/)),
  );
});

test('markup, quotes and accents print as typed', async ({ browser, page }) => {
  const text = `<b>Nguyễn</b> & "Sons" 'n' $& </head>`;
  const files = createMemoryFiles();
  const job = await addPhotos(
    page,
    createPermitJob({ owner: { ...COMPLETE_PERMIT_INPUTS.owner, name: text } }),
    files,
    [text],
  );
  const bytes = await buildPacketPdf(
    browser,
    selectSections(job, ['cover', 'plotPlan', 'neighborLetter', 'photos']),
    files,
  );
  expect(await readPageTexts(bytes)).toEqual(Array(6).fill(expect.stringContaining(text)));
});

test('very long names print whole on the fullest cover and in the title block', async ({
  page,
}) => {
  const name = 'Nguyễn-Sample Family Revocable Living Trust '.repeat(5).slice(0, 200);
  const { owner, contractor } = COMPLETE_PERMIT_INPUTS;
  const permitJob = createPermitJob({
    owner: { ...owner, name },
    contractor: { ...contractor, name },
    isReplacement: true,
  });
  const job = selectSections(
    changeJob(permitJob, { name: name.slice(0, 100), city: getCity('raleigh-nc') }),
    ['cover', 'plotPlan'],
  );
  const texts = await readPageTexts(
    await buildWithPixelRatio(page, job, createMemoryFiles(), IOS_PIXEL_RATIO),
  );
  expect(texts.map((text) => removeSpaces(text).split(removeSpaces(name)).length - 1)).toEqual([
    2, 2,
  ]);
  expect(texts[0]).toContain('represents no city, county or state.');
});

test('a 10,000-character letter flows over pages and keeps every word', async ({ browser }) => {
  const words = Array.from({ length: 1000 }, (_, index) => `word${10000 + index}`);
  const job = setPacketInputs(createGridJob(), {
    editedLetter: { text: `${words.join(' ')}.`, hasUncheckedFigures: false },
  });
  const texts = await readPageTexts(
    await buildPacketPdf(browser, selectSections(job, ['neighborLetter'])),
  );
  expect(texts.length).toBeGreaterThan(2);
  expect(texts.join(' ').match(/word\d{5}/g)).toEqual(words);
  expect(texts.at(-1)).toContain('Neighbor’s consent');
  expect(texts.at(-1)).toContain('Neighbor letter, continued');
});

test('a packet with 10 photos is under 5 MB', async ({ browser, page }) => {
  const files = createMemoryFiles();
  const job = await addPhotos(page, createPermitJob(), files, Array(10).fill('Yard'));
  const bytes = await buildPacketPdf(browser, job, files);
  expect(
    Buffer.from(bytes)
      .toString('latin1')
      .match(/\/DCTDecode/g),
  ).toHaveLength(10);
  expect(bytes.length).toBeLessThan(5_000_000);
});

test('each photo is on the page of its caption', async ({ browser, page }) => {
  const files = createMemoryFiles();
  const photoJob = await addPhotos(page, createGridJob(), files, Array(3).fill('Back corner'));
  const bytes = await buildPacketPdf(
    browser,
    await attachPdf(photoJob, files, await createSurvey()),
    files,
  );
  const captionCounts = (await readPageTexts(bytes)).map(
    (text) => text.split('Back corner').length - 1,
  );
  expect(await countPagePhotos(bytes)).toEqual(captionCounts);
  expect(captionCounts.slice(-3)).toEqual([2, 1, 0]);
});

test('the ordinance page says FAIL in words and marks a limit that the user entered', async ({
  browser,
}) => {
  const job = createCoveredJob({
    city: createCity({ rules: [] }),
    plan: createBackYardPlan({ heightFt: 8 }),
  });
  const { limitKey } = evaluateRules(job).find(({ category }) => category === 'height_side_rear')!;
  const limits = { [limitKey!]: 6 };
  const [text] = await readPageTexts(
    await buildPacketPdf(browser, selectSections(changeJob(job, { limits }), ['ordinanceCheck'])),
  );
  expect(text).toMatch(
    /FAIL Side and rear height Up to 6 ft 8 ft 5 segments The applicant entered this limit/,
  );
});

test('the plot plan credits the sources of the lot and the buildings', async ({ browser }) => {
  const job = selectSections(createCoveredJob(), ['plotPlan']);
  const parcel = {
    ...job.property.parcel!,
    credit: 'Sample GIS',
    buildingCredit: 'Sample Footprints',
  };
  const [text] = await readPageTexts(await buildPacketPdf(browser, changeJob(job, { parcel })));
  expect(text).toMatch(
    /Lot lines: county parcel map \(Sample County. Sample GIS.*Buildings: Sample Footprints/,
  );
});

test('a blank page that the printer adds moves no photo from its caption', async ({
  browser,
  page,
}) => {
  const files = createMemoryFiles();
  const job = await addPhotos(
    page,
    selectSections(createGridJob(), ['photos']),
    files,
    Array(3).fill('Yard'),
  );
  const printer = createChromiumPrinter(browser);
  const renderPdf = async (html, margins) => {
    const document = await loadPdf(await printer.renderPdf(html, margins));
    document.addPage();
    return document.save();
  };
  const services = { files, cache: files, fonts: diskFonts, printer: { ...printer, renderPdf } };
  const { path } = await buildDocument(job, services, BUILD_OPTIONS);
  expect(await countPagePhotos(await files.readBytes(path))).toEqual([2, 1]);
});

test('the city’s copy says neither “recorded” nor, unasked, “New”', async ({ browser }) => {
  const bytes = await buildPacketPdf(browser, createCoveredJob(), undefined, { kind: 'city' });
  expect((await readPageTexts(bytes)).join()).not.toMatch(/[Rr]ecorded|New \d/);
});

test('no page says approved or compliant', async ({ browser }) => {
  const texts = await readPageTexts(await buildPacketPdf(browser, createPermitJob()));
  expect(texts.join()).not.toMatch(/approved|compliant/i);
});

for (const includesPrices of [false, true]) {
  test(`the materials list ${includesPrices ? 'shows prices when they are on' : 'hides prices by default'}`, async ({
    browser,
  }) => {
    const job = selectSections(createGridJob(), ['materials']);
    const prices = {
      [calculateTakeoff(job).lines[0].productId]: 1250,
    };
    const services = {
      files: createMemoryFiles(),
      cache: createMemoryFiles(),
      fonts: diskFonts,
      printer: createChromiumPrinter(browser),
    };
    const { path } = await buildDocument(
      includesPrices ? setPacketInputs(job, { includesPrices }) : job,
      services,
      { ...BUILD_OPTIONS, prices },
    );
    const [text] = await readPageTexts(await services.cache.readBytes(path));
    expect(text.includes('$12.50')).toBe(includesPrices);
  });
}
