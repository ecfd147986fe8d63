import type { PDFDocument } from '@cantoo/pdf-lib';

import { fillFormPdf } from '@/lib/formFill/fill/fillFormPdf';
import type { Attachment } from '@/lib/model/documents';
import { getJobFilePath } from '@/lib/model/jobFiles';
import { DocumentError } from '@/lib/pdf/documentError';
import { loadPrintablePdf } from '@/lib/pdf/printablePdf';

import { findStoredFiles } from '../storedFiles';
import type { InsertedPart, SectionContext } from './section';

/** An attachment that cannot be filled in prints as it was picked, with a warning. */
async function loadAttachment(
  { id, fileName, name, form }: Attachment,
  context: SectionContext,
): Promise<PDFDocument> {
  const { job, addWarning } = context;
  try {
    if (form) return await fillFormPdf(job, form, context);
  } catch (error) {
    if (!(error instanceof DocumentError)) throw error;
    const message = `${error.message} “${name}” is included without what you filled in.`;
    addWarning({ message, screenName: 'form', params: { attachmentId: id } });
  }
  return loadPrintablePdf(context, getJobFilePath(job.id, fileName), name);
}

export function renderAttachments(context: SectionContext): InsertedPart[] {
  const { job, files, request, addWarning } = context;
  const { items, warnings } = findStoredFiles(job, 'attachments', files);
  warnings.forEach(addWarning);
  return items
    .filter(({ id }) => !request.attachmentId || id === request.attachmentId)
    .map((attachment) => ({
      pageCount: attachment.pageCount,
      loadDocument: () => loadAttachment(attachment, context),
    }));
}
