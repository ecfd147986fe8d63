import type { PDFDocument } from '@cantoo/pdf-lib';

import { getJobFormDirectory, writeFormFiles } from '@/lib/formFill/formFiles';
import { importForm } from '@/lib/formFill/import/importForm';
import type { Attachment } from '@/lib/model/documents';
import type { Job } from '@/lib/model/job';
import { getJobFilePath } from '@/lib/model/jobFiles';
import { DocumentError } from '@/lib/pdf/documentError';
import { loadPdf } from '@/lib/pdf/loadPdf';
import { describePdfError, readPickedPdf } from '@/lib/pdf/pickedPdf';
import type { FileService, PickedDocument } from '@/lib/services/types';

import { importFiles } from './files';
import { saveForm, setCityFormSelected, storeCityForm } from './forms';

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
