import { getJobFilePath } from '@/lib/model/jobFiles';
import { loadPdf } from '@/lib/pdf/loadPdf';

import { findStoredFiles } from '../storedFiles';
import type { InsertedPart, SectionContext } from './section';

export function renderAttachments({ job, files, addWarning }: SectionContext): InsertedPart[] {
  const { items, warnings } = findStoredFiles(job, 'attachments', files);
  warnings.forEach(addWarning);
  return items.map(({ fileName, pageCount }) => ({
    pageCount,
    loadDocument: async () => loadPdf(await files.readBytes(getJobFilePath(job.id, fileName))),
  }));
}
