import {
  drawObject,
  mergeIntoTypedArray,
  PDFArray,
  PDFDocument,
  PDFName,
  type PDFPage,
  PDFRawStream,
} from '@cantoo/pdf-lib';

import type { Services } from '@/lib/services/types';
import { BYTES_PER_MEGABYTE } from '@/lib/text/fileSize';

import { decodeStream } from './decodeStream';
import { DAMAGED_CAUSE, DocumentError, PdfRefusal, TOO_COMPLEX_CAUSE } from './documentError';
import { updateFieldAppearances } from './fieldAppearances';
import { flattenEntries } from './flattenAnnotations';
import { insertPages } from './insertPages';
import { MAX_CONTENT_MEGABYTES } from './limits';
import { loadPdf } from './loadPdf';
import { getPageGeometry } from './pageGeometry';
import { readArray } from './pdfObjects';
import { describePdfError } from './pickedPdf';
import { saveDocument } from './saveDocument';
import { validatePages } from './validatePdf';

/** The entries of a page that affect how it looks. */
const APPEARANCE_KEYS = [
  'Type',
  'Parent',
  'MediaBox',
  'CropBox',
  'Rotate',
  'UserUnit',
  'Group',
  'Annots',
].map(PDFName.of);

export type PdfServices = Pick<Services, 'files' | 'cache' | 'fonts'>;

type DecodeBudget = { remainingBytes: number };

/** A single stream is reused as it is. Several have to be decoded, since an operator may span two. */
function joinContentStreams({ node, doc }: PDFPage, budget: DecodeBudget): PDFRawStream {
  const contents = node.Contents();
  const streams = contents instanceof PDFArray ? readArray(contents) : contents ? [contents] : [];
  if (!streams.every((stream) => stream instanceof PDFRawStream))
    throw new PdfRefusal(DAMAGED_CAUSE);
  if (streams.length === 1) return PDFRawStream.of(streams[0].dict.clone(), streams[0].contents);
  const parts = streams.flatMap((stream) => {
    const bytes = decodeStream(stream, budget.remainingBytes);
    if (!bytes) throw new PdfRefusal(TOO_COMPLEX_CAUSE);
    budget.remainingBytes -= bytes.length;
    return [bytes, '\n'];
  });
  return doc.context.flateStream(mergeIntoTypedArray(...parts));
}

/** Moves the content of `page` into a form object, whose graphics state cannot outlast it. */
function isolateContent(page: PDFPage, budget: DecodeBudget): void {
  const {
    node,
    doc: { context },
  } = page;
  const { minX, minY, maxX, maxY } = getPageGeometry(page).visibleBounds;
  const content = joinContentStreams(page, budget);
  const entries = {
    Type: 'XObject',
    Subtype: 'Form',
    BBox: [minX, minY, maxX, maxY],
    Resources: node.Resources() ?? {},
  };
  for (const [key, value] of context.obj(entries).entries()) content.dict.set(key, value);

  for (const key of node.keys()) if (!APPEARANCE_KEYS.includes(key)) node.delete(key);
  node.set(PDFName.Resources, context.obj({ XObject: { Original: context.register(content) } }));
  node.set(PDFName.Contents, context.register(context.contentStream([drawObject('Original')])));
}

/** Leaves each page of `source` with only what affects its look, and safe to draw on. */
export function isolatePages(source: PDFDocument): void {
  const budget = { remainingBytes: MAX_CONTENT_MEGABYTES * BYTES_PER_MEGABYTE };
  for (const page of source.getPages()) isolateContent(page, budget);
}

/**
 * The pages of `source`, which it modifies, as a viewer shows them: decrypted, with no form, and
 * ready to be copied and stamped.
 */
export async function createPrintablePdf(
  source: PDFDocument,
  fonts: Services['fonts'],
): Promise<Uint8Array> {
  await updateFieldAppearances(source, fonts);
  isolatePages(source);
  source.getPages().forEach(flattenEntries);
  const document = await PDFDocument.create();
  await insertPages(document, source);
  return saveDocument(document);
}

/** Where the printable copy of the PDF at `originalPath` is kept in the cache. */
export function getPrintablePath(originalPath: string): string {
  return `${originalPath}.printable`;
}

/**
 * The printable copy of the PDF at `originalPath`, which is made again if the cache has lost it.
 * Throws a `DocumentError` that names `displayName`.
 */
export async function loadPrintablePdf(
  { files, cache, fonts }: PdfServices,
  originalPath: string,
  displayName: string,
): Promise<PDFDocument> {
  const path = getPrintablePath(originalPath);
  if (cache.hasFile(path)) return loadPdf(await cache.readBytes(path));
  let bytes: Uint8Array;
  try {
    const source = await loadPdf(await files.readBytes(originalPath));
    validatePages(source);
    bytes = await createPrintablePdf(source, fonts);
  } catch (error) {
    throw new DocumentError(describePdfError(displayName, error));
  }
  await cache.writeBytes(path, bytes);
  return loadPdf(bytes);
}
