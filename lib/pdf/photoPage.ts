import { PageSizes, PDFDocument } from '@cantoo/pdf-lib';

import { type Bounds, createBox, getBoundsSize, type Size } from '@/lib/geometry/bounds';

import { saveDocument } from './saveDocument';

/** Clears the footer, and the edge that printers leave blank. */
const MARGIN = 20;

/** The part of `page` that `photo` fills. It is centered, so y may run either way. */
export function getPhotoBounds(photo: Size, page: Size): Bounds {
  const scale = Math.min(
    (page.width - 2 * MARGIN) / photo.width,
    (page.height - 2 * MARGIN) / photo.height,
  );
  return createBox(
    { x: page.width / 2, y: page.height / 2 },
    photo.width * scale,
    photo.height * scale,
  );
}

/** A Letter page, turned like the photo, that `jpeg` fills. */
export async function createPhotoPdf(jpeg: Uint8Array): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const image = await document.embedJpg(jpeg);
  const [shortSide, longSide] = PageSizes.Letter;
  const [width, height] =
    image.width > image.height ? [longSide, shortSide] : [shortSide, longSide];
  const bounds = getPhotoBounds(image, { width, height });
  document
    .addPage([width, height])
    .drawImage(image, { x: bounds.minX, y: bounds.minY, ...getBoundsSize(bounds) });
  return saveDocument(document);
}
