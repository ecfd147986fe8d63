import { encodeToBase64, PDFDict, type PDFDocument, type PDFObject } from '@cantoo/pdf-lib';

import { lookUp, readNumber, readText } from '@/lib/pdf/pdfObjects';
import { html, type Html } from '@/lib/text/html';
import { createWhiteBitmap } from '@/lib/utils/bitmap';

// A web view reports no page breaks, and may add blank pages. So each printed part starts with a
// white image whose width in pixels encodes the part's index. A PDF lists a page's images with
// their pixel sizes, so finding one needs no text extraction and no link annotation.

/** WebKit paints an image of 1 × 1 pixels as a plain fill, so every marker is larger. */
export const MARKER_PIXELS = { height: 3, firstWidth: 2 };

/** `body` on a new page that carries the marker of `markerIndex`. */
export function renderMarkedPage(markerIndex: number, body: Html | null): Html {
  const { bytes } = createWhiteBitmap(MARKER_PIXELS.firstWidth + markerIndex, MARKER_PIXELS.height);
  return html`<div class="marked-page">
    <img class="marker" alt="" src="data:image/bmp;base64,${encodeToBase64(bytes)}" />${body}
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

/**
 * The index of the page that carries each of the first `markerCount` markers. Null if the printer
 * dropped or resampled one, so that they are not all found in order.
 */
export function findMarkedPages(document: PDFDocument, markerCount: number): number[] | null {
  const indicesByPage = document.getPages().map(({ node }) => listMarkerIndices(node));
  const pageIndices = Array.from({ length: markerCount }, (_, markerIndex) =>
    indicesByPage.findIndex((indices) => indices.includes(markerIndex)),
  );
  const isAscending = pageIndices.every(
    (pageIndex, index) => pageIndex > (pageIndices[index - 1] ?? -1),
  );
  return isAscending ? pageIndices : null;
}
