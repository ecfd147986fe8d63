import { PDFArray, PDFDocument, PDFHexString, PDFName, PDFString } from '@cantoo/pdf-lib';

import { repairDecryptedStrings } from '@/lib/pdf/decryptedStrings';
import { savePdf } from '@/test/fixtures/permitForms';

test('a decrypted string with an unmatched parenthesis survives saving', async () => {
  const key = PDFName.of('Sample');
  const document = await PDFDocument.create();
  // Decryption leaves a literal string unescaped, like this one.
  document.catalog.set(key, document.context.obj([PDFString.of('a (b')]));
  document.context.isDecrypted = true;

  repairDecryptedStrings(document);

  const { catalog } = await PDFDocument.load(await savePdf(document));
  expect(catalog.lookup(key, PDFArray).lookup(0, PDFHexString).decodeText()).toBe('a (b');
});
