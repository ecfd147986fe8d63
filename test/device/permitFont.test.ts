import { PDFDocument } from '@cantoo/pdf-lib';

import { loadFormFont } from '@/lib/pdf/formFont';
import { diskFonts } from '@/test/fakes/fonts';

test('Inter is embedded under Expo’s TextDecoder, which accepts only UTF-8', async () => {
  expect(() => new TextDecoder('utf-16be')).toThrow('Unknown encoding');
  const document = await PDFDocument.create();
  const font = await (await loadFormFont(diskFonts)).embedInto(document);
  document.addPage().drawText('Nguyễn', { font });

  const [item] = (await PDFDocument.load(await document.save())).getPage(0).extractContents();
  expect(item.kind === 'text' && item.getText().trim()).toBe('Nguyễn');
});
