import type { Job } from '@/lib/model/job';
import { getJobFilePath } from '@/lib/model/jobFiles';
import { DocumentError } from '@/lib/pdf/documentError';
import { createPhotoPdf } from '@/lib/pdf/photoPage';
import { describePdfError, readPickedPdf } from '@/lib/pdf/pickedPdf';
import { createPrintablePdf, getPrintablePath, type PdfServices } from '@/lib/pdf/printablePdf';
import type { PickedDocument } from '@/lib/services/types';
import { BYTES_PER_MEGABYTE, formatFileSize } from '@/lib/text/fileSize';
import { createId } from '@/lib/utils/createId';
import { sumNumbers } from '@/lib/utils/numbers';

import { setSectionEnabled } from './documentEdits';
import { importFiles } from './files';
import { updateJobPart } from './store';

// A build holds every attached page in memory twice: parsed, and in the saved PDF.
export const MAX_ATTACHMENT_COUNT = 10;
export const MAX_TOTAL_MEGABYTES = 40;

/** Throws a `DocumentError` for a PDF that cannot be read or that exceeds a limit. */
export async function addAttachment(
  job: Job,
  document: PickedDocument,
  { files, cache, fonts }: PdfServices,
): Promise<void> {
  const { name } = document;
  if (job.documents.attachments.length >= MAX_ATTACHMENT_COUNT) {
    throw new DocumentError(
      `The limit is ${MAX_ATTACHMENT_COUNT} files. Remove one to attach another.`,
    );
  }
  const result = await readPickedPdf(document);
  if (result.status === 'refused') throw new DocumentError(result.message);
  const { bytes, pageCount } = result;
  const totalBytes =
    bytes.length + sumNumbers(job.documents.attachments.map(({ sizeBytes }) => sizeBytes));
  if (totalBytes > MAX_TOTAL_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new DocumentError(
      `“${name}” would bring your attachments to ${formatFileSize(totalBytes)}. The limit is ${MAX_TOTAL_MEGABYTES} MB in all.`,
    );
  }

  const printableBytes = await createPrintablePdf(result.document, fonts).catch(
    (error: unknown) => {
      throw new DocumentError(describePdfError(name, error));
    },
  );

  const id = createId();
  const fileName = `attachment-${id}.pdf`;
  const path = getJobFilePath(job.id, fileName);
  await importFiles(job.id, files, async () => {
    await files.writeBytes(path, bytes);
    await cache.writeBytes(getPrintablePath(path), printableBytes);
    updateJobPart(job.id, 'documents', ({ attachments }) => ({
      attachments: [...attachments, { id, fileName, name, pageCount, sizeBytes: bytes.length }],
    }));
    setSectionEnabled(job.id, 'attachments', true);
  });
}

/** Attaches the photo of a document as one full page. */
export async function addPhotoAttachment(
  job: Job,
  jpeg: Uint8Array,
  services: PdfServices,
): Promise<void> {
  const bytes = await createPhotoPdf(jpeg);
  const names = new Set(job.documents.attachments.map(({ name }) => name));
  let photoNumber = 1;
  while (names.has(`Document photo ${photoNumber}.pdf`)) photoNumber++;
  const name = `Document photo ${photoNumber}.pdf`;
  await addAttachment(
    job,
    { name, sizeBytes: bytes.length, readBytes: async () => bytes },
    services,
  );
}
