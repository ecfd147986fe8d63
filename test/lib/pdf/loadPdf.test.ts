import { readPickedPdf } from '@/lib/pdf/loadPdf';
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
