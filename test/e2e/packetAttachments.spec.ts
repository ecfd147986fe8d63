import { degrees, PDFBool, PDFDocument, PDFHexString, PDFName } from '@cantoo/pdf-lib';
import { expect, test } from '@playwright/test';

import { assemblePdf } from '@/lib/packet/assembly/assemblePdf';
import { loadPdf } from '@/lib/pdf/loadPdf';
import { createPrintablePdf } from '@/lib/pdf/printablePdf';
import { html } from '@/lib/text/html';
import { diskFonts } from '@/test/fakes/fonts';
import { createEncryptedSurvey, createSurvey } from '@/test/fixtures/packetFiles';
import { createFormDocument, savePdf } from '@/test/fixtures/permitForms';

import { readPages, readPageTexts } from './support/packet';

const FOOTER_PREFIX = 'Cornerpost packet: Approximate';

async function assembleAttachment(bytes: Uint8Array) {
  const printable = await createPrintablePdf(await loadPdf(bytes), diskFonts);
  const sections = [
    { title: '', parts: [{ pageCount: 1, loadDocument: () => loadPdf(printable) }] },
  ];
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
      const expected = await locateText(original, 'Sample survey');
      expect(await locateText(await assembleAttachment(original), 'Sample survey')).toEqual(
        expected,
      );
    });

    test('gets an upright footer within its bottom 18 points', async () => {
      const { height, matrix } = await locateText(
        await assembleAttachment(original),
        FOOTER_PREFIX,
      );
      const [fontSize, skew, , , , baseline] = matrix;
      expect([Math.sign(fontSize), skew]).toEqual([1, 0]);
      expect(baseline - fontSize).toBeGreaterThanOrEqual(height - 18);
      expect(baseline).toBeLessThan(height);
    });
  });
}

for (const [ownHeight, expectedHeight] of [
  [30, 11.5],
  [12, 2.5],
]) {
  test(`a page with its own footer ${ownHeight} points up gets ours at ${expectedHeight}`, async () => {
    const document = await createFormDocument([{ label: 'Revised 2020', y: 792 - ownHeight }]);
    const bytes = await assembleAttachment(await savePdf(document));
    expect((await locateText(bytes, FOOTER_PREFIX)).matrix[5]).toBe(792 - expectedHeight);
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

test('an unbalanced graphics state does not move the footer', async () => {
  const survey = await createSurvey();
  const expected = await locateText(await assembleAttachment(await savePdf(survey)), FOOTER_PREFIX);
  const stream = survey.context.stream('Q 0.5 0 0 0.5 90 90 cm q q');
  survey.getPage(0).node.addContentStream(survey.context.register(stream));
  expect(await locateText(await assembleAttachment(await savePdf(survey)), FOOTER_PREFIX)).toEqual(
    expected,
  );
});

test('a form that declares its appearances stale prints its values, accents included', async () => {
  const document = await createFormDocument([{ label: 'Owner', name: 'owner', value: 'Stale' }]);
  const form = document.getForm();
  form.updateFieldAppearances();
  form.getTextField('owner').acroField.setValue(PDFHexString.fromText('Nguyễn Łukasz'));
  form.acroForm.dict.set(PDFName.of('NeedAppearances'), PDFBool.True);
  const [text] = await readPageTexts(
    await assembleAttachment(await document.save({ updateFieldAppearances: false })),
  );
  expect(text).toContain('Nguyễn Łukasz');
});

test('a password field prints masked', async () => {
  const document = await createFormDocument([{ label: 'Code', name: 'code', value: 'secret' }]);
  const field = document.getForm().getTextField('code');
  field.enablePassword();
  field.acroField.getWidgets()[0].dict.delete(PDFName.of('AP'));
  const [text] = await readPageTexts(
    await assembleAttachment(await document.save({ updateFieldAppearances: false })),
  );
  expect(text).toContain('******');
});

test('a layer that is off stays off', async () => {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const survey = await createSurvey();
  const { context, catalog } = survey;
  const layer = context.register(
    context.obj({ Type: 'OCG', Name: PDFHexString.fromText('Draft') }),
  );
  catalog.set(PDFName.of('OCProperties'), context.obj({ OCGs: [layer], D: { OFF: [layer] } }));
  const packet = await getDocument({ data: await assembleAttachment(await savePdf(survey)) })
    .promise;
  const layers = (await packet.getOptionalContentConfig()).getGroups();
  expect(Object.values(layers)).toMatchObject([{ name: 'Draft', visible: false }]);
});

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
