import {
  arrayAsString,
  PDFArray,
  PDFBool,
  PDFDict,
  type PDFDocument,
  PDFInvalidObject,
  PDFName,
  type PDFObject,
  PDFPageLeaf,
  PDFPageTree,
  PDFStream,
} from '@cantoo/pdf-lib';

import { DAMAGED_CAUSE, PdfRefusal, TOO_COMPLEX_CAUSE } from './documentError';
import { MAX_OBJECT_DEPTH, MAX_PDF_PAGE_COUNT } from './limits';
import { lookUp, NAVIGATION_KEYS, readArray } from './pdfObjects';

/** Some programs pad a file after its trailer. */
const TAIL_BYTES = 8192;

/** Throws for a file that ends early, of which pdf-lib would read the remaining pages as blank. */
export function validateFileEnd(bytes: Uint8Array): void {
  const tail = arrayAsString(bytes.subarray(-TAIL_BYTES));
  const trailerIndex = Math.max(tail.lastIndexOf('startxref'), tail.lastIndexOf('%%EOF'));
  if (trailerIndex < 0 || /\d obj/.test(tail.slice(trailerIndex)))
    throw new PdfRefusal(DAMAGED_CAUSE);
}

/** pdf-lib's own traversal follows a repeated node each time, which can take exponential time. */
function listPageNodes({ catalog }: PDFDocument): PDFPageLeaf[] {
  const nodes = new Set([lookUp(catalog, 'Pages')]);
  for (const node of nodes) {
    if (node instanceof PDFPageLeaf) continue;
    if (!(node instanceof PDFPageTree)) throw new PdfRefusal(DAMAGED_CAUSE);
    for (const child of readArray(lookUp(node, 'Kids'))) {
      if (nodes.has(child)) throw new PdfRefusal(DAMAGED_CAUSE);
      nodes.add(child);
    }
  }
  return [...nodes].filter((node) => node instanceof PDFPageLeaf);
}

function listChildren(object: PDFObject): (PDFObject | undefined)[] {
  if (object instanceof PDFArray) return readArray(object);
  if (object instanceof PDFStream) return [object.dict];
  if (!(object instanceof PDFDict)) return [];
  return object
    .keys()
    .filter((key) => !NAVIGATION_KEYS.includes(key))
    .map((key) => object.lookup(key));
}

function validateObject(
  object: PDFObject | undefined,
  depth: number,
  visited: Set<PDFObject>,
): void {
  if (!object || visited.has(object)) return;
  if (object instanceof PDFInvalidObject) throw new PdfRefusal(DAMAGED_CAUSE);
  if (depth > MAX_OBJECT_DEPTH) throw new PdfRefusal(TOO_COMPLEX_CAUSE);
  visited.add(object);
  for (const child of listChildren(object)) validateObject(child, depth + 1, visited);
}

/** Throws a `PdfRefusal` unless every page of `document` can be read and copied within the limits. */
export function validatePages(document: PDFDocument): void {
  const pages = listPageNodes(document);
  if (pages.length === 0) throw new PdfRefusal('has no pages.');
  if (pages.length > MAX_PDF_PAGE_COUNT) {
    throw new PdfRefusal(`has ${pages.length} pages. The limit is ${MAX_PDF_PAGE_COUNT} pages.`);
  }
  if (lookUp(document.catalog, 'NeedsRendering') === PDFBool.True) {
    throw new PdfRefusal(
      'opens only in Adobe Reader. Print it to a new PDF there, then choose that copy.',
    );
  }
  const visited = new Set<PDFObject>();
  for (const page of pages) {
    if (page.has(PDFName.Contents) && !page.Contents()) throw new PdfRefusal(DAMAGED_CAUSE);
    validateObject(page, 0, visited);
    validateObject(page.Resources(), 0, visited);
  }
  // getMediaBox throws for a page whose size is missing or damaged.
  for (const page of document.getPages()) page.getMediaBox();
}
