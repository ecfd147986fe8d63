import { PageSizes, PDFDocument } from '@cantoo/pdf-lib';

import type { Size } from '@/lib/geometry/bounds';
import type { Box } from '@/lib/geometry/box';

import { saveDocument } from './saveDocument';

/** Clears the footer, and the edge that printers leave blank. */
const MARGIN = 20;

/** The part of `page` that `photo` fills. It is centered, so y may run either way. */
export function getPhotoBox(photo: Size, page: Size): Box {
  const scale = Math.min(
    (page.width - 2 * MARGIN) / photo.width,
    (page.height - 2 * MARGIN) / photo.height,
  );
  const [width, height] = [photo.width * scale, photo.height * scale];
  return { x: (page.width - width) / 2, y: (page.height - height) / 2, width, height };
}

/** A Letter page, turned like the photo, that `jpeg` fills. */
export async function createPhotoPdf(jpeg: Uint8Array): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const image = await document.embedJpg(jpeg);
  const [shortSide, longSide] = PageSizes.Letter;
  const [width, height] =
    image.width > image.height ? [longSide, shortSide] : [shortSide, longSide];
  document.addPage([width, height]).drawImage(image, getPhotoBox(image, { width, height }));
  return saveDocument(document);
}
