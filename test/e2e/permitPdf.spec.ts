import { degrees, PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from '@playwright/test';

import { createMemoryFiles } from '@/dev/memoryFiles';
import { fillFormPdf } from '@/lib/formFill/fill/fillFormPdf';
import { getJobFormDirectory, writeFormFiles } from '@/lib/formFill/formFiles';
import { diskFonts } from '@/test/fakes/fonts';
import { getCity } from '@/test/fixtures/cities';
import { selectSections } from '@/test/fixtures/packetJobs';
import { importDocument } from '@/test/fixtures/permitForms';
import { COMPLETE_PERMIT_INPUTS, createPermitJob } from '@/test/fixtures/permitJobs';

import { buildPacketPdf, readPages, readPageTexts } from './support/packet';

const TITLE = 'Application for Fence Permit';

for (const cityId of ['gp-city-mi', 'gp-farms-mi', 'gp-park-mi', 'gp-shores-mi', 'gp-woods-mi']) {
  test(`the application for ${cityId} is one page with the owner, office and plan`, async ({
    browser,
  }) => {
    const job = selectSections(createPermitJob({}, cityId), ['permitForm']);
    const { name, permitOffice } = getCity(cityId);
    const texts = await readPageTexts(await buildPacketPdf(browser, job));

    expect(texts).toHaveLength(1);
    for (const expected of [
      TITLE,
      'Prepared by the applicant',
      'Sample Nguyễn',
      `${name} ${permitOffice.name}`,
      permitOffice.address,
      '212.0 ft',
      '6 ft',
      'Wood privacy',
      '1 gate: 4 ft single',
    ]) {
      expect(texts[0]).toContain(expected);
    }
  });
}

test('very long names print whole and keep the application on one page', async ({ browser }) => {
  const name = 'The Sample & Nguyễn <b>Family</b> Trust '.repeat(5).trim();
  const { owner, contractor } = COMPLETE_PERMIT_INPUTS;
  const job = createPermitJob({ owner: { ...owner, name }, contractor: { ...contractor, name } });
  expect(
    await readPageTexts(await buildPacketPdf(browser, selectSections(job, ['permitForm']))),
  ).toEqual([expect.stringContaining(name)]);
});

test('another covered city has no application page', async ({ browser }) => {
  const job = selectSections(createPermitJob({}, 'duluth-mn'), ['cover', 'permitForm']);
  expect(await readPageTexts(await buildPacketPdf(browser, job))).toEqual([
    expect.not.stringContaining(TITLE),
  ]);
});

for (const rotation of [0, 90, 180, 270, -90]) {
  test(`a value is upright inside its field on a cropped page rotated by ${rotation}°`, async () => {
    const document = await PDFDocument.create();
    const page = document.addPage([612, 792]);
    page.setCropBox(40, 70, 500, 650);
    page.setRotation(degrees(rotation));
    page.drawText('Printed', { x: 100, y: 600 });
    const [width, height] = rotation % 180 === 0 ? [150, 14] : [14, 150];
    const field = document.getForm().createTextField('Owner Name');
    field.addToPage(page, { x: 200, y: 300, width, height, borderWidth: 0 });
    const sourcePdf = await document.save();

    const form = await importDocument(document);
    const job = createPermitJob();
    const files = createMemoryFiles();
    await writeFormFiles(files, getJobFormDirectory(job.id, form), form);
    const source = await readDisplayedPage(sourcePdf);
    const filled = await readDisplayedPage(
      await (await fillFormPdf(job, form, { files, fonts: diskFonts })).save(),
    );

    const [x1, y1, x2, y2] = source.viewport.convertToViewportRectangle([
      200,
      300,
      200 + width,
      300 + height,
    ]);
    expect(filled.viewport).toMatchObject({
      width: source.viewport.width,
      height: source.viewport.height,
    });
    expect(filled.locateText('Printed')).toEqual(source.locateText('Printed'));
    expect(filled.locateText('Sample Nguyễn')).toEqual({
      x: Math.min(x1, x2) + 2,
      y: Math.max(y1, y2) - 4,
      isUpright: true,
    });
  });
}

/** The first page as PDF.js displays it, with positions rounded to a point. */
async function readDisplayedPage(bytes: Uint8Array) {
  const [page] = await readPages(bytes);
  const viewport = page.getViewport({ scale: 1 });
  const items = (await page.getTextContent()).items.filter((item) => 'str' in item);
  const locateText = (text: string) => {
    const [a, b, , , e, f] = items.find((item) => item.str === text)!.transform;
    const [x, y] = viewport.convertToViewportPoint(e, f);
    const [nextX] = viewport.convertToViewportPoint(e + a, f + b);
    return { x: Math.round(x), y: Math.round(y), isUpright: nextX > x + 1 };
  };
  return { viewport, locateText };
}
