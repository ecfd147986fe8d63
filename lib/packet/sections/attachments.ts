import { getJobFilePath } from '@/lib/model/jobFiles';
import { loadPrintablePdf } from '@/lib/pdf/printablePdf';

import { findStoredFiles } from '../storedFiles';
import type { InsertedPart, SectionContext } from './section';

export function renderAttachments(context: SectionContext): InsertedPart[] {
  const { job, files, addWarning } = context;
  const { items, warnings } = findStoredFiles(job, 'attachments', files);
  warnings.forEach(addWarning);
  return items.map(({ fileName, name, pageCount }) => ({
    pageCount,
    loadDocument: () => loadPrintablePdf(context, getJobFilePath(job.id, fileName), name),
  }));
}
