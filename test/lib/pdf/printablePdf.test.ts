import { createMemoryFiles } from '@/dev/memoryFiles';
import { loadPrintablePdf } from '@/lib/pdf/printablePdf';
import { diskFonts } from '@/test/fakes/fonts';
import { createEncryptedSurvey } from '@/test/fixtures/packetFiles';
import { savePdf } from '@/test/fixtures/permitForms';

async function storeFile(bytes) {
  const services = { files: createMemoryFiles(), cache: createMemoryFiles(), fonts: diskFonts };
  await services.files.writeBytes('survey.pdf', bytes);
  return services;
}

test('an edit-locked file is decrypted only once', async () => {
  const services = await storeFile(await savePdf(await createEncryptedSurvey('')));
  await loadPrintablePdf(services, 'survey.pdf', 'Survey.pdf');
  await services.files.deleteFile('survey.pdf');

  const document = await loadPrintablePdf(services, 'survey.pdf', 'Survey.pdf');

  expect([document.getPageCount(), document.context.isDecrypted]).toEqual([1, false]);
});

test('a stored file that cannot be read is named in the error', async () => {
  const services = await storeFile(Uint8Array.of(1, 2, 3));

  await expect(loadPrintablePdf(services, 'survey.pdf', 'Survey.pdf')).rejects.toThrow(
    '“Survey.pdf” is damaged',
  );
});
