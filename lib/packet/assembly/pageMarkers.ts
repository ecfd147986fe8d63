import { encodeToBase64, PDFDict, type PDFDocument, type PDFObject } from '@cantoo/pdf-lib';

import { lookUp, readNumber, readText } from '@/lib/pdf/pdfObjects';
import { html, type Html } from '@/lib/text/html';

// A web view reports no page breaks, and may add blank pages. So each printed part starts with a
// white image whose width in pixels encodes the part's index. A PDF lists a page's images with
// their pixel sizes, so finding one needs no text extraction and no link annotation.

export const MARKER_PIXELS = { height: 3, firstWidth: 2 };

const BITMAP = { headerSize: 54, infoSize: 40, bitsPerPixel: 24, rowAlignment: 4 };

function createWhiteBitmap(width: number, height: number): Uint8Array {
  const { headerSize, infoSize, bitsPerPixel, rowAlignment } = BITMAP;
  const rowSize = Math.ceil((width * bitsPerPixel) / 8 / rowAlignment) * rowAlignment;
  const bytes = new Uint8Array(headerSize + rowSize * height).fill(0xff, headerSize);
  const header = new DataView(bytes.buffer);
  bytes.set(['B'.charCodeAt(0), 'M'.charCodeAt(0)]);
  header.setUint32(2, bytes.length, true);
  header.setUint32(10, headerSize, true);
  header.setUint32(14, infoSize, true);
  header.setInt32(18, width, true);
  header.setInt32(22, height, true);
  header.setUint16(26, 1, true);
  header.setUint16(28, bitsPerPixel, true);
  return bytes;
}

/** `body` on a new page that carries the marker of `markerIndex`. */
export function renderMarkedPage(markerIndex: number, body: Html | null): Html {
  const bitmap = createWhiteBitmap(MARKER_PIXELS.firstWidth + markerIndex, MARKER_PIXELS.height);
  return html`<div class="marked-page">
    <img class="marker" alt="" src="data:image/bmp;base64,${encodeToBase64(bitmap)}" />${body}
  </div>`;
}

/** A printer may wrap a page's content in form XObjects, which have their own resources. */
function listMarkerIndices(owner: PDFObject | undefined): number[] {
  const objects = lookUp(owner, 'Resources', 'XObject');
  if (!(objects instanceof PDFDict)) return [];
  return objects.keys().flatMap((key) => {
    const object = objects.lookup(key);
    if (readText(lookUp(object, 'Subtype')) === 'Form') return listMarkerIndices(object);
    if (readNumber(lookUp(object, 'Height')) !== MARKER_PIXELS.height) return [];
    return readNumber(lookUp(object, 'Width')) - MARKER_PIXELS.firstWidth;
  });
}

/** The index of the page that carries each of the first `markerCount` markers. */
export function findMarkedPages(document: PDFDocument, markerCount: number): number[] {
  const indicesByPage = document.getPages().map(({ node }) => listMarkerIndices(node));
  return Array.from({ length: markerCount }, (_, markerIndex) => {
    const pageIndex = indicesByPage.findIndex((indices) => indices.includes(markerIndex));
    if (pageIndex < 0) throw new Error(`No printed page carries markerIndex ${markerIndex}.`);
    return pageIndex;
  });
}
