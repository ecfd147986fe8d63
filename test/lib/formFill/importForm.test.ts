import { PDFDocument, PDFName, PDFString } from '@cantoo/pdf-lib';
import * as fc from 'fast-check';

import { formPagesSchema } from '@/lib/model/form';
import { lookUp, readArray, readText } from '@/lib/pdf/pdfObjects';
import { addMarkup, createFormDocument, importDocument } from '@/test/fixtures/permitForms';

async function readPrintedText(bytes: Uint8Array) {
  const contents = (await PDFDocument.load(bytes)).getPage(0).extractContents();
  return contents.map((item) => (item.kind === 'text' ? item.getText().trim() : '')).join('');
}

const importLines = async (...lines) => importDocument(await createFormDocument(lines));

async function importContent(content: string) {
  const document = await PDFDocument.create();
  const stream = document.context.register(document.context.stream(content));
  const { node } = document.addPage();
  node.set(PDFName.Contents, stream);
  node.setFontDictionary(PDFName.of('F'), document.getForm().getDefaultFont().ref);
  return importDocument(document);
}

test('a file’s answers are not mixed with the job’s, and leave the bare form', async () => {
  const form = await importLines(
    { label: 'Owner', name: 'Owner', value: 'Typed Earlier' },
    { name: 'Owner Phone' },
  );
  expect(form).toMatchObject({
    fileAnswers: 'undecided',
    entries: [{ content: { kind: 'text', text: 'Typed Earlier' } }],
  });
  expect(await readPrintedText(form.barePdf)).toBe('Owner');
});

test.each([
  ['an empty field under two labels is divided', undefined, 2],
  ['an answered field under two labels stays whole', 'Typed Earlier, 555-0100', 1],
])('%s', async (_, value, blankCount) => {
  const form = await importLines(
    { label: 'Owner name', y: 100 },
    { label: 'Phone', x: 300, y: 100 },
    { name: 'Text1', y: 116, width: 400, value },
  );
  expect(form.pages[0].blanks).toHaveLength(blankCount);
});

test('a box that is already checked stays checked', async () => {
  const document = await createFormDocument([{ name: 'Residential', isCheckbox: true }]);
  document.getForm().getCheckBox('Residential').check();
  expect((await importDocument(document)).entries).toMatchObject([{ content: { kind: 'check' } }]);
});

test('a read-only value is an answer like any other', async () => {
  const document = await createFormDocument([{ name: 'Owner', value: 'Typed Earlier' }]);
  document.getForm().getField('Owner').enableReadOnly();
  const form = await importDocument(document);
  expect(form.entries).toMatchObject([{ content: { text: 'Typed Earlier' } }]);
  expect(await readPrintedText(form.barePdf)).toBe('');
});

test('a form that is locked against editing is imported', async () => {
  const document = await createFormDocument([{ label: 'Owner', name: 'Owner Name' }]);
  document.encrypt({ ownerPassword: 'secret' });
  const form = await importDocument(document);
  expect(form.entries).toMatchObject([{ content: { valueKey: 'owner_name' } }]);
  expect(await readPrintedText(form.barePdf)).toBe('Owner');
});

test.each(['Ink', 'FreeText', 'Stamp'])('%s markup is only on the marked copy', async (subtype) => {
  const document = await createFormDocument([{ label: 'Form' }]);
  addMarkup(document, subtype, 'Signed');
  const { barePdf, markedPdf, fileAnswers } = await importDocument(document);
  expect([await readPrintedText(barePdf), await readPrintedText(markedPdf), fileAnswers]).toEqual([
    'Form',
    'FormSigned',
    'undecided',
  ]);
});

test('a hidden layer stays hidden, and has no blanks', async () => {
  const document = await PDFDocument.create();
  const { context } = document;
  const layer = context.register(context.obj({ Type: 'OCG', Name: PDFString.of('Draft') }));
  document.catalog.set(
    PDFName.of('OCProperties'),
    context.obj({ OCGs: [layer], D: { OFF: [layer] } }),
  );
  const { node } = document.addPage();
  const font = document.getForm().getDefaultFont().ref;
  node.set(PDFName.Resources, context.obj({ Properties: { L: layer }, Font: { F: font } }));
  node.set(
    PDFName.Contents,
    context.register(
      context.stream('/OC /L BDC BT /F 10 Tf 50 500 Td (Zone __________) Tj ET EMC'),
    ),
  );
  const { pages, barePdf } = await importDocument(document);

  const { catalog } = await PDFDocument.load(barePdf);
  const [hiddenLayer] = readArray(lookUp(catalog, 'OCProperties', 'D', 'OFF'));
  expect(readText(lookUp(hiddenLayer, 'Name'))).toBe('Draft');
  expect(pages[0].blanks).toEqual([]);
});

test('underscores are blanks with suggestions and units, and start empty', async () => {
  const form = await importLines({
    label: 'Owner: ______________ Job cost $__________ Fence height ______ ft.',
  });
  expect(form.pages[0].blanks).toMatchObject([
    { label: 'Owner', suggestedValueKey: 'owner_name', bounds: { minX: 85, minY: 68 } },
    { label: 'Job cost', suggestedValueKey: 'work_value', printedUnit: '$' },
    { suggestedValueKey: 'fence_height', printedUnit: 'ft' },
  ]);
  expect(form.entries).toEqual([]);
});

test('signatures and the office’s blanks are not expected of the editor', async () => {
  const labels = ['Zone', 'Owner’s signature', 'Approved by'];
  expect(
    await importLines(...labels.map((label) => ({ label: `${label} __________` }))),
  ).toMatchObject({
    expectedBlanks: [{ label: 'Zone' }],
    signatureLabels: ['Owner’s signature'],
  });
});

test('a line for another option is not expected of the editor', async () => {
  const form = await importLines(
    { label: `Other ${'_'.repeat(20)}` },
    { label: `Remarks ${'_'.repeat(20)}` },
  );
  expect(form.expectedBlanks.map(({ label }) => label)).toEqual(['Remarks']);
});

test('a drawn line is a blank only where no text stands on it', async () => {
  const document = await createFormDocument([{ label: 'Zone', x: 50, y: 100 }]);
  document.getPage(0).drawLine({ start: { x: 50, y: 690 }, end: { x: 300, y: 690 } });
  expect((await importDocument(document)).pages[0].blanks).toMatchObject([
    { bounds: { minX: 72.8, maxX: 300 } },
  ]);
});

test('the lines and squares of a logo are not blanks', async () => {
  expect((await importContent('50 700 10 10 re f 70 700 60 1 re f')).pages[0].blanks).toEqual([]);
});

test('the cells of graph paper are not blanks', async () => {
  const document = await createFormDocument([{ label: 'Zone __________' }]);
  for (let offset = 100; offset <= 500; offset += 20) {
    document.getPage(0).drawLine({ start: { x: offset, y: 100 }, end: { x: offset, y: 500 } });
    document.getPage(0).drawLine({ start: { x: 100, y: offset }, end: { x: 500, y: offset } });
  }
  expect((await importDocument(document)).pages[0].blanks).toMatchObject([{ label: 'Zone' }]);
});

test.each([
  ['an inline image', 'BI /IM true /W 8 /H 2 /D [1 0] ID (% EI'],
  ['a detailed drawing', '10 20 m 300 410 l S\n'.repeat(10_000)],
])('a blank after %s is found', async (_, content) => {
  const { pages } = await importContent(`${content} BT /F 10 Tf 50 500 Td (Zone __________) Tj ET`);
  expect(pages[0].blanks).toMatchObject([{ label: 'Zone' }]);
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

test('a scan at one point per pixel is edited at Letter size', async () => {
  const document = await PDFDocument.create();
  document.addPage([2550, 3300]);
  expect((await importDocument(document)).pages).toEqual([
    { width: 612, height: 792, blanks: [], textBounds: [] },
  ]);
});
