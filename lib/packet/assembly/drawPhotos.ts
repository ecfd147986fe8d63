import { grayscale, type PDFDocument } from '@cantoo/pdf-lib';

import { DocumentError } from '@/lib/pdf/documentError';

import { PHOTO_FRAMES } from '../sections/photos';
import { PAGE_MARGINS } from '../styles/page';

const FRAME_COLOR = grayscale(0.95);

/**
 * Draws `jpegs` unchanged on the last pages of `document`, which `renderPhotos` left free for them.
 * WebKit can store a printed photo losslessly, at ten times its size.
 */
export async function drawPhotos(document: PDFDocument, jpegs: Uint8Array[]): Promise<void> {
  const { width, height, tops } = PHOTO_FRAMES;
  const pages = document.getPages().slice(-Math.ceil(jpegs.length / tops.length));
  for (const [index, jpeg] of jpegs.entries()) {
    const image = await document.embedJpg(jpeg).catch(() => {
      throw new DocumentError(`Photo ${index + 1} is damaged. Remove it and add it again.`);
    });
    const page = pages[Math.floor(index / tops.length)];
    const x = PAGE_MARGINS.left;
    const y = page.getHeight() - PAGE_MARGINS.top - tops[index % tops.length] - height;
    const size = image.scaleToFit(width, height);
    page.drawRectangle({ x, y, width, height, color: FRAME_COLOR });
    page.drawImage(image, {
      ...size,
      x: x + (width - size.width) / 2,
      y: y + (height - size.height) / 2,
    });
  }
}
