import { PageSizes, PDFDocument } from '@cantoo/pdf-lib';

import { saveDocument } from './saveDocument';

/** Clears the footer, and the edge that printers leave blank. */
const MARGIN = 20;

/** A Letter page, turned like the photo, that `jpeg` fills. */
export async function createPhotoPdf(jpeg: Uint8Array): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const image = await document.embedJpg(jpeg);
  const [shortSide, longSide] = PageSizes.Letter;
  const [width, height] =
    image.width > image.height ? [longSide, shortSide] : [shortSide, longSide];
  const size = image.scaleToFit(width - 2 * MARGIN, height - 2 * MARGIN);
  document
    .addPage([width, height])
    .drawImage(image, { ...size, x: (width - size.width) / 2, y: (height - size.height) / 2 });
  return saveDocument(document);
}
