import type { PDFDocument } from '@cantoo/pdf-lib';

import { fitEntryToPage } from '@/lib/formFill/entryEdits';
import {
  getJobFormDirectory,
  readBareFiles,
  writeFormFiles,
  writeFormPages,
} from '@/lib/formFill/formFiles';
import { analyzeStoredForm, importForm } from '@/lib/formFill/import/importForm';
import type { Attachment } from '@/lib/model/documents';
import type { Job } from '@/lib/model/job';
import { getJobFilePath } from '@/lib/model/jobFiles';
import { DocumentError } from '@/lib/pdf/documentError';
import { loadPdf } from '@/lib/pdf/loadPdf';
import { describePdfError, readPickedPdf } from '@/lib/pdf/pickedPdf';
import type { FileService, PickedDocument } from '@/lib/services/types';

import { importFiles } from './files';
import { saveForm, setCityFormSelected, storeCityForm } from './forms';
import { getJob, saveJob } from './store';

async function importNamedForm(
  name: string,
  loadDocument: () => Promise<PDFDocument>,
): ReturnType<typeof importForm> {
  try {
    return await importForm(await loadDocument());
  } catch (error) {
    throw new DocumentError(describePdfError(name, error));
  }
}

/** Imports `document` as the form of this job alone. Throws `DocumentError` for an unusable file. */
export async function addCityForm(
  job: Job,
  { cityId, document }: { cityId: string; document: PickedDocument },
  files: FileService,
): Promise<void> {
  const picked = await readPickedPdf(document);
  if (picked.status === 'refused') throw new DocumentError(picked.message);
  const imported = await importNamedForm(document.name, async () => picked.document);
  await storeCityForm(
    job.id,
    { ...imported.form, cityId, displayName: document.name },
    imported.files,
    files,
  );
  setCityFormSelected(job.id, true);
}

/** Makes `attachment` fillable. Its own file stays as it was picked. Throws `DocumentError`. */
export async function addAttachmentForm(
  jobId: string,
  { id, name, fileName }: Attachment,
  files: FileService,
): Promise<void> {
  const imported = await importNamedForm(name, async () =>
    loadPdf(await files.readBytes(getJobFilePath(jobId, fileName))),
  );
  await importFiles(jobId, files, async () => {
    await writeFormFiles(files, getJobFormDirectory(jobId, imported.form), imported.files);
    saveForm(jobId, id, imported.form);
  });
}

/** Analyzes the job's city form if it `needsAnalysis`. Its entries and the job's `updatedAt` are kept. */
export async function analyzeCityForm(jobId: string, files: FileService): Promise<void> {
  const storedForm = getJob(jobId)?.documents.cityForm;
  if (!storedForm?.needsAnalysis) return;
  const directory = getJobFormDirectory(jobId, storedForm);
  const stored = await readBareFiles(files, directory);
  const { pages, ...analysis } = analyzeStoredForm(await loadPdf(stored.barePdf), stored.pages);
  await importFiles(jobId, files, async () => {
    await writeFormPages(files, directory, pages);
    // The form may have been edited, replaced or deleted meanwhile.
    const job = getJob(jobId);
    const form = job?.documents.cityForm;
    if (!job || form?.directoryName !== storedForm.directoryName) return;
    const entries = form.entries.map((entry) => fitEntryToPage(entry, pages[entry.pageIndex]));
    const cityForm = { ...form, ...analysis, entries, needsAnalysis: false };
    saveJob({ ...job, documents: { ...job.documents, cityForm } });
  });
}
