import type { Job } from '@/lib/model/job';
import { getJobFilePath } from '@/lib/model/jobFiles';
import { DocumentError } from '@/lib/pdf/documentError';
import { BYTES_PER_MEGABYTE, formatFileSize, readPickedPdf } from '@/lib/pdf/loadPdf';
import type { FileService, PickedDocument } from '@/lib/services/types';
import { createId } from '@/lib/utils/createId';
import { sumNumbers } from '@/lib/utils/numbers';

import { importFiles } from './files';
import { updateJobPart } from './store';

// A build holds every attached page in memory twice: parsed, and in the saved PDF.
export const MAX_ATTACHMENT_COUNT = 10;
export const MAX_TOTAL_MEGABYTES = 40;

/** Throws a `DocumentError` for a PDF that cannot be read or that exceeds a limit. */
export async function addAttachment(
  job: Job,
  document: PickedDocument,
  files: FileService,
): Promise<void> {
  const { name } = document;
  if (job.documents.attachments.length >= MAX_ATTACHMENT_COUNT) {
    throw new DocumentError(
      `The limit is ${MAX_ATTACHMENT_COUNT} PDFs. Remove one to attach another.`,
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

  const id = createId();
  const fileName = `attachment-${id}.pdf`;
  await importFiles(job.id, files, async () => {
    await files.writeBytes(getJobFilePath(job.id, fileName), bytes);
    updateJobPart(job.id, 'documents', ({ attachments }) => ({
      attachments: [...attachments, { id, fileName, name, pageCount, sizeBytes: bytes.length }],
    }));
  });
}
