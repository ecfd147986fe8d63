import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';

import type { PickedDocument } from '@/lib/services/types';
import { formatNumber } from '@/lib/text/format';

import { repairDecryptedStrings } from './decryptedStrings';

const BYTES_PER_KILOBYTE = 1000;
export const BYTES_PER_MEGABYTE = 1_000_000;

export const MAX_PDF_MEGABYTES = 20;
export const MAX_PDF_PAGE_COUNT = 50;

type PickedPdfResult =
  { status: 'read'; bytes: Uint8Array; pageCount: number } | { status: 'refused'; message: string };

/** "240 KB" or "1.2 MB", rounded up so that a size over a limit never reads as the limit. */
export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? `${Math.ceil(sizeBytes / BYTES_PER_KILOBYTE)} KB`
    : `${formatNumber(Math.ceil((sizeBytes * 10) / BYTES_PER_MEGABYTE) / 10, 1)} MB`;
}

/** The empty password opens a PDF that is encrypted only against editing. */
export async function loadPdf(bytes: Uint8Array): Promise<PDFDocument> {
  const document = await PDFDocument.load(bytes, {
    password: '',
    parseSpeed: ParseSpeeds.Fastest,
    updateMetadata: false,
  });
  repairDecryptedStrings(document);
  return document;
}

/** Reads `document`, or refuses it with a message for the user that names the cause. */
export async function readPickedPdf(document: PickedDocument): Promise<PickedPdfResult> {
  const createRefusal = (cause: string): PickedPdfResult => ({
    status: 'refused',
    message: `“${document.name}” ${cause}`,
  });
  if (document.sizeBytes > MAX_PDF_MEGABYTES * BYTES_PER_MEGABYTE) {
    const size = formatFileSize(document.sizeBytes);
    return createRefusal(`is ${size}. The limit is ${MAX_PDF_MEGABYTES} MB.`);
  }
  try {
    const bytes = await document.readBytes();
    // getMediaBox throws for a page whose dictionary is damaged.
    const pageCount = (await loadPdf(bytes)).getPages().map((page) => page.getMediaBox()).length;
    if (pageCount === 0) return createRefusal('has no pages.');
    if (pageCount > MAX_PDF_PAGE_COUNT) {
      return createRefusal(`has ${pageCount} pages. The limit is ${MAX_PDF_PAGE_COUNT} pages.`);
    }
    return { status: 'read', bytes, pageCount };
  } catch (error) {
    // pdf-lib reports a missing or incorrect password only in the message of a plain Error.
    return createRefusal(
      /password/i.test(String(error))
        ? 'is protected by a password. Save a copy without one, then choose that copy.'
        : 'is damaged or isn’t a PDF. Download or scan it again.',
    );
  }
}
