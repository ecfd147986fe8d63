import { degrees, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { expect, test } from '@playwright/test';

import { assemblePdf } from '@/lib/packet/assembly/assemblePdf';
import { loadPdf } from '@/lib/pdf/loadPdf';
import { html } from '@/lib/text/html';
import { createEncryptedSurvey, createSurvey } from '@/test/fixtures/packetFiles';
import { createFormDocument, savePdf } from '@/test/fixtures/permitForms';

import { readPages, readPageTexts } from './support/packet';

async function assembleAttachment(bytes: Uint8Array) {
  const sections = [{ title: '', parts: [{ pageCount: 1, loadDocument: () => loadPdf(bytes) }] }];
  const printout = { document: await PDFDocument.create(), pageCounts: new Map() };
  return (await assemblePdf('Packet', sections, printout)).bytes;
}

/** The displayed size of the first page, and the displayed matrix of its text that starts with `prefix`. */
async function locateText(bytes: Uint8Array, prefix: string) {
  const { Util } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const [page] = await readPages(bytes);
  const { width, height, transform } = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const item = items
    .filter((candidate) => 'str' in candidate)
    .find(({ str }) => str.startsWith(prefix))!;
  const matrix = Util.transform(transform, item.transform).map(
    (element) => Math.round(element * 100) / 100 + 0,
  );
  return { width, height, matrix };
}

for (const rotationDeg of [0, 90, 180, 270]) {
  test.describe(`a cropped page rotated by ${rotationDeg}°`, () => {
    let original: Uint8Array;
    test.beforeAll(async () => {
      const survey = await createSurvey();
      survey.getPage(0).setRotation(degrees(rotationDeg));
      survey.getPage(0).setCropBox(20, 100, 500, 650);
      original = await savePdf(survey);
    });

    test('keeps the size and position of its content', async () => {
      const { width, matrix } = await locateText(original, 'Sample survey');
      expect(await locateText(await assembleAttachment(original), 'Sample survey')).toMatchObject({
        width,
        matrix,
      });
    });

    test('gets an upright footer on a strip below its content', async () => {
      const { height: originalHeight } = await locateText(original, 'Sample survey');
      const { height, matrix } = await locateText(
        await assembleAttachment(original),
        'Approximate',
      );
      const [fontSize, skew, , , , baseline] = matrix;
      expect([Math.sign(fontSize), skew]).toEqual([1, 0]);
      expect(baseline - fontSize).toBeGreaterThan(originalHeight);
      expect(baseline).toBeLessThan(height);
    });
  });
}

for (const hasAppearance of [true, false]) {
  test(`a filled field ${hasAppearance ? 'with' : 'without'} an appearance becomes page content`, async () => {
    const document = await createFormDocument([
      { label: 'Owner', name: 'owner', value: 'Sample Owner' },
    ]);
    const [widget] = document.getForm().getField('owner').acroField.getWidgets();
    if (!hasAppearance) widget.dict.delete(PDFName.of('AP'));
    const [text] = await readPageTexts(
      await assembleAttachment(await document.save({ updateFieldAppearances: false })),
    );
    expect(text).toContain('Sample Owner');
  });
}

test('a highlight stays an annotation', async () => {
  const survey = await createSurvey();
  const highlight = survey.context.obj({
    Type: 'Annot',
    Subtype: 'Highlight',
    Rect: [50, 710, 120, 722],
    QuadPoints: [50, 722, 120, 722, 50, 710, 120, 710],
  });
  survey.getPage(0).node.addAnnot(survey.context.register(highlight));
  const [page] = await readPages(await assembleAttachment(await savePdf(survey)));
  expect(await page.getAnnotations()).toMatchObject([{ subtype: 'Highlight' }]);
});

test('a PDF that is encrypted only against editing is readable in the packet', async () => {
  const [text] = await readPageTexts(
    await assembleAttachment(await savePdf(await createEncryptedSurvey(''))),
  );
  expect(text).toContain('Sample survey');
});

test('an inserted PDF goes between the printed parts around it', async () => {
  const [cover, plan] = [0, 1].map(() => ({ renderHtml: () => html`` }));
  const loadDocument = () => createFormDocument([{ label: 'Front' }], [{ label: 'Back' }]);
  const { bytes } = await assemblePdf(
    'Packet',
    [{ title: '', parts: [cover, { pageCount: 2, loadDocument }, plan] }],
    {
      document: await createFormDocument([{ label: 'Cover' }], [{ label: 'Plan' }]),
      pageCounts: new Map([
        [cover, 1],
        [plan, 1],
      ]),
    },
  );
  expect(await readPageTexts(bytes)).toEqual(
    ['Cover', 'Front', 'Back', 'Plan'].map((label) => expect.stringContaining(label)),
  );
});
