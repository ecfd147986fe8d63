import type { PDFDocument } from '@cantoo/pdf-lib';

import type { PickedDocument } from '@/lib/services/types';
import { BYTES_PER_MEGABYTE, formatFileSize } from '@/lib/text/fileSize';

import { DAMAGED_CAUSE, DocumentError, PdfRefusal } from './documentError';
import { MAX_PDF_MEGABYTES } from './limits';
import { loadPdf } from './loadPdf';
import { validateFileEnd, validatePages } from './validatePdf';

type PickedPdfResult =
  | { status: 'read'; bytes: Uint8Array; pageCount: number; document: PDFDocument }
  | { status: 'refused'; message: string };

/** The message for the user about `error`, which reading the PDF named `fileName` threw. */
export function describePdfError(fileName: string, error: unknown): string {
  if (error instanceof DocumentError) return error.message;
  if (error instanceof PdfRefusal) return `“${fileName}” ${error.message}`;
  // pdf-lib reports a missing or incorrect password only in the message of a plain Error.
  return /password/i.test(String(error))
    ? `“${fileName}” is protected by a password. Save a copy without one, then choose that copy.`
    : `“${fileName}” ${DAMAGED_CAUSE}`;
}

/** Reads `picked`, or refuses it with a message for the user that names the cause. */
export async function readPickedPdf(picked: PickedDocument): Promise<PickedPdfResult> {
  try {
    if (picked.sizeBytes > MAX_PDF_MEGABYTES * BYTES_PER_MEGABYTE) {
      throw new PdfRefusal(
        `is ${formatFileSize(picked.sizeBytes)}. The limit is ${MAX_PDF_MEGABYTES} MB.`,
      );
    }
    const bytes = await picked.readBytes();
    validateFileEnd(bytes);
    const document = await loadPdf(bytes);
    validatePages(document);
    return { status: 'read', bytes, pageCount: document.getPageCount(), document };
  } catch (error) {
    return { status: 'refused', message: describePdfError(picked.name, error) };
  }
}
