import { saveDocument } from '@/lib/pdf/saveDocument';
import { createImageDocument } from '@/test/fixtures/packetFiles';

test('saveDocument writes the same bytes as pdf-lib', async () => {
  const document = await createImageDocument(2, 100);
  const expected = await document.save({ useObjectStreams: false });
  expect(await saveDocument(document)).toEqual(expected);
});
