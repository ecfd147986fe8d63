import { arrayAsString, type PDFContentStream, PDFDocument, PDFName } from '@cantoo/pdf-lib';

import { updateFieldAppearances } from '@/lib/pdf/fieldAppearances';
import { diskFonts } from '@/test/fakes/fonts';

test('a narrow no-break space in an answer prints as a space', async () => {
  const document = await PDFDocument.create();
  const field = document.getForm().createTextField('time');
  field.addToPage(document.addPage());
  field.setText('9\u202fAM');
  const [widget] = field.acroField.getWidgets();
  widget.dict.delete(PDFName.of('AP'));

  await updateFieldAppearances(document, diskFonts);

  const appearance = document.context.lookup(widget.getNormalAppearance()) as PDFContentStream;
  expect(arrayAsString(appearance.getUnencodedContents())).toContain(
    `<${Buffer.from('9 AM').toString('hex').toUpperCase()}>`,
  );
});
