import { AnnotationFlags, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import * as fc from 'fast-check';

import { importForm } from '@/lib/formFill/import/importForm';
import { formPagesSchema } from '@/lib/model/cityForm';
import { createFormDocument, createFormPdf, savePdf } from '@/test/fixtures/permitForms';

async function readPrintedText(bytes: Uint8Array) {
  const contents = (await PDFDocument.load(bytes)).getPage(0).extractContents();
  return contents.map((item) => (item.kind === 'text' ? item.getText().trim() : '')).join('');
}

async function listObjectTexts(bytes: Uint8Array) {
  const { context } = await PDFDocument.load(bytes);
  return context.enumerateIndirectObjects().map(([, object]) => String(object));
}

const importDocument = async (document: PDFDocument) => importForm(await savePdf(document));

async function importContent(content: string) {
  const document = await PDFDocument.create();
  const stream = document.context.register(document.context.stream(content));
  document.addPage().node.set(PDFName.of('Contents'), stream);
  return importDocument(document);
}

test('text already in a field becomes the user’s own and leaves the blank form', async () => {
  const form = await importForm(
    await createFormPdf([{ label: 'Owner', name: 'Owner', value: 'Typed Earlier' }]),
  );
  expect(form.entries.map(({ content }) => content)).toEqual([
    { kind: 'text', text: 'Typed Earlier' },
  ]);
  expect(await readPrintedText(form.blankPdf)).toBe('Owner');
});

test('a box that is already checked stays checked', async () => {
  const document = await createFormDocument([{ name: 'Residential', isCheckbox: true }]);
  document.getForm().getCheckBox('Residential').check();
  expect((await importDocument(document)).entries).toMatchObject([{ content: { kind: 'check' } }]);
});

test('a read-only field is part of the printed form', async () => {
  const document = await createFormDocument([{ name: 'Owner', value: 'Rev. 2026' }]);
  document.getForm().getField('Owner').enableReadOnly();
  const form = await importDocument(document);
  expect(form.pages[0].targets).toEqual([]);
  expect(await readPrintedText(form.blankPdf)).toBe('Rev. 2026');
});

test('a form that is locked against editing is imported', async () => {
  const document = await createFormDocument([{ label: 'Owner', name: 'Owner Name' }]);
  document.encrypt({ ownerPassword: 'secret' });
  const form = await importDocument(document);
  expect(form.entries).toMatchObject([{ content: { valueKey: 'owner_name' } }]);
  expect(await readPrintedText(form.blankPdf)).toBe('Owner');
});

test('a highlight is blended, so the text under it stays visible', async () => {
  const document = await createFormDocument([{ label: 'Fee: $50' }]);
  const { context } = document;
  const appearance = context.stream('1 1 0 rg 0 0 1 1 re f', {
    Subtype: 'Form',
    BBox: [0, 0, 1, 1],
  });
  const highlight = context.obj({
    Subtype: 'Highlight',
    F: AnnotationFlags.Print,
    Rect: [50, 708, 100, 722],
    AP: { N: context.register(appearance) },
  });
  document.getPage(0).node.addAnnot(context.register(highlight));
  const { blankPdf } = await importDocument(document);
  expect(await listObjectTexts(blankPdf)).toContainEqual(expect.stringContaining('/BM /Multiply'));
});

test('underscores are blanks with suggestions, and start empty', async () => {
  const form = await importForm(
    await createFormPdf([{ label: 'Owner: ______________ Job cost $__________' }]),
  );
  expect(form.pages[0].targets).toMatchObject([
    { label: 'Owner', suggestedValueKey: 'owner_name', box: { x: 85, y: 68, width: 77.8 } },
    { label: 'Job cost', suggestedValueKey: 'work_amount' },
  ]);
  expect(form.entries).toEqual([]);
});

test('a drawn line is a blank only where no text stands on it', async () => {
  const document = await createFormDocument([{ label: 'Zone', x: 50, y: 100 }]);
  document.getPage(0).drawLine({ start: { x: 50, y: 690 }, end: { x: 300, y: 690 } });
  expect((await importDocument(document)).pages[0].targets).toMatchObject([
    { box: { x: 72.8, width: 227.2 } },
  ]);
});

test('the cells of graph paper are not blanks', async () => {
  const document = await createFormDocument([{ label: 'Zone __________' }]);
  for (let offset = 100; offset <= 500; offset += 20) {
    document.getPage(0).drawLine({ start: { x: offset, y: 100 }, end: { x: offset, y: 500 } });
    document.getPage(0).drawLine({ start: { x: 100, y: offset }, end: { x: 500, y: offset } });
  }
  expect((await importDocument(document)).pages[0].targets).toMatchObject([{ label: 'Zone' }]);
});

test('a line after an inline image is found', async () => {
  const { pages } = await importContent(
    'BI /IM true /W 8 /H 2 /D [1 0] ID (% EI 50 500 200 1 re f',
  );
  expect(pages[0].targets).toMatchObject([{ box: { x: 50, width: 200 } }]);
});

test('malformed page content still gives a valid page', async () => {
  const tokens = 'q Q cm BT Tf Tj TJ Td re l m S Do BI ID EI [ ] ( ) << > { /F1 0 -5 100 . %'.split(
    ' ',
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom(...tokens), { minLength: 30 }), async (content) => {
      const { pages } = await importContent(content.join(' '));
      expect(formPagesSchema.parse(pages)).toHaveLength(1);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('a scan at one point per pixel is reduced to Letter', async () => {
  const document = await PDFDocument.create();
  document.addPage([2550, 3300]);
  expect((await importDocument(document)).pages).toEqual([
    { width: 612, height: 792, targets: [] },
  ]);
});

test('a form that only Adobe Reader can draw is refused', async () => {
  const document = await createFormDocument([{ label: 'Please wait...' }]);
  document.catalog.set(PDFName.of('NeedsRendering'), document.context.obj(true));
  await expect(importDocument(document)).rejects.toThrow('opens only in Adobe Reader');
});
