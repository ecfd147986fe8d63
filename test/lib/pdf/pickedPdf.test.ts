import { deflateSync } from 'node:zlib';

import { PDFName, PDFPageTree, PDFWriter } from '@cantoo/pdf-lib';

import { readPickedPdf } from '@/lib/pdf/pickedPdf';
import { createEncryptedSurvey, createSurvey } from '@/test/fixtures/packetFiles';
import { createPickedForm, savePdf } from '@/test/fixtures/permitForms';

const readDocument = async (document) =>
  readPickedPdf(createPickedForm(await savePdf(await document)));
const matchRefusal = (cause: string) => ({
  status: 'refused',
  message: expect.stringContaining(cause),
});

test('accepts 50 pages', async () => {
  expect(await readDocument(createSurvey(50))).toMatchObject({ status: 'read', pageCount: 50 });
});

test('refuses 51 pages', async () => {
  expect(await readDocument(createSurvey(51))).toEqual(matchRefusal('The limit is 50 pages'));
});

test('accepts 20 MB', async () => {
  const document = {
    ...createPickedForm(await savePdf(await createSurvey())),
    sizeBytes: 20_000_000,
  };
  expect(await readPickedPdf(document)).toMatchObject({ status: 'read' });
});

test('refuses more than 20 MB without reading it', async () => {
  const readBytes = jest.fn();
  expect(await readPickedPdf({ name: 'Scan.pdf', sizeBytes: 20_000_001, readBytes })).toEqual(
    matchRefusal('“Scan.pdf” is 20.1 MB. The limit is 20 MB.'),
  );
  expect(readBytes).not.toHaveBeenCalled();
});

test('accepts a PDF that is encrypted only against editing', async () => {
  expect(await readDocument(createEncryptedSurvey(''))).toMatchObject({ status: 'read' });
});

test('refuses a PDF that needs a password', async () => {
  expect(await readDocument(createEncryptedSurvey('secret'))).toEqual(
    matchRefusal('protected by a password'),
  );
});

test.each(['', '<html>Not found</html>', '%PDF-1.7\n1 0 obj\n<< /Type'])(
  'refuses the content %j as damaged',
  async (content) => {
    expect(await readPickedPdf(createPickedForm(Uint8Array.from(Buffer.from(content))))).toEqual(
      matchRefusal('is damaged'),
    );
  },
);

test('refuses a truncated file', async () => {
  const bytes = await (await createSurvey(5)).save({ useObjectStreams: false });
  expect(await readPickedPdf(createPickedForm(bytes.slice(0, bytes.length * 0.6)))).toEqual(
    matchRefusal('is damaged'),
  );
});

test('refuses a page tree that repeats its nodes', async () => {
  const document = await createSurvey();
  const { context, catalog } = document;
  let node = catalog.get(PDFName.of('Pages'));
  for (let depth = 0; depth < 40; depth++) {
    const tree = PDFPageTree.withContext(context);
    tree.set(PDFName.of('Kids'), context.obj([node, node]));
    node = context.register(tree);
  }
  catalog.set(PDFName.of('Pages'), node);
  const bytes = await PDFWriter.forContext(context, Infinity).serializeToBuffer();
  expect(await readPickedPdf(createPickedForm(bytes))).toEqual(matchRefusal('is damaged'));
});

test('refuses an object stream that expands past the limit', async () => {
  const contents = deflateSync(new Uint8Array(10_000_001));
  const bytes = Buffer.concat([
    await savePdf(await createSurvey()),
    Buffer.from(
      `\n99 0 obj <</Type/ObjStm/N 1/First 4/Filter/FlateDecode/Length ${contents.length}>>stream\n`,
    ),
    contents,
    Buffer.from('\nendstream endobj\n%%EOF'),
  ]);
  expect(await readPickedPdf(createPickedForm(Uint8Array.from(bytes)))).toEqual(
    matchRefusal('too complex'),
  );
});

test('refuses a chain of references that is too long to copy', async () => {
  const document = await createSurvey();
  const { context } = document;
  let reference = context.register(context.obj({}));
  for (let depth = 0; depth < 300; depth++) reference = context.register(context.obj([reference]));
  document.getPage(0).node.set(PDFName.of('PieceInfo'), reference);
  expect(await readDocument(document)).toEqual(matchRefusal('too complex'));
});
