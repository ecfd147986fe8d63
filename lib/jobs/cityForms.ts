import { getJobFormDirectory, writeFormFiles } from '@/lib/formFill/cityFormFiles';
import { importForm } from '@/lib/formFill/import/importForm';
import {
  forgetForm,
  getRememberedDirectory,
  getRememberedForm,
  isRemembered,
  readRememberedFiles,
  rememberForm,
} from '@/lib/formFill/rememberedForm';
import type { CityForm, FormEntry } from '@/lib/model/cityForm';
import type { Job } from '@/lib/model/job';
import { DocumentError } from '@/lib/pdf/documentError';
import { readPickedPdf } from '@/lib/pdf/pickedPdf';
import type { FileService, PickedDocument } from '@/lib/services/types';
import { createId } from '@/lib/utils/createId';

import { importFiles } from './files';
import { getJob, updateJobPart } from './store';

function replaceJobForm(job: Job, form: CityForm | null): void {
  updateJobPart(job.id, 'documents', () => ({ cityForm: form, isCityFormSelected: form !== null }));
}

/** Imports `document` for the job and remembers it. Throws `DocumentError` for an unusable file. */
export async function addCityForm(
  job: Job,
  { cityId, document }: { cityId: string; document: PickedDocument },
  files: FileService,
): Promise<void> {
  const picked = await readPickedPdf(document);
  if (picked.status === 'refused') throw new DocumentError(picked.message);
  const imported = await importForm(picked.bytes).catch((error: unknown) => {
    if (error instanceof DocumentError) throw error;
    throw new DocumentError(`“${document.name}” has a page that can’t be read. Download it again.`);
  });
  const form = {
    cityId,
    directoryName: `form-${createId()}`,
    displayName: document.name,
    entries: imported.entries,
  };
  await importFiles(job.id, files, async () => {
    await writeFormFiles(files, getJobFormDirectory(job.id, form), imported);
    await writeFormFiles(files, getRememberedDirectory(form), imported);
    rememberForm(form);
    replaceJobForm(job, form);
  });
}

export async function copyRememberedForm(
  job: Job,
  form: CityForm,
  files: FileService,
): Promise<void> {
  const formFiles = await readRememberedFiles(form, files);
  await importFiles(job.id, files, async () => {
    await writeFormFiles(files, getJobFormDirectory(job.id, form), formFiles);
    replaceJobForm(job, form);
  });
}

/**
 * Starts a saved job that has no form with the one remembered for its city. If the copy fails, the
 * job keeps the application page, and the Permit form screen offers the copy again.
 */
export async function applyRememberedForm(job: Job, files: FileService): Promise<void> {
  const form =
    job.property.city && !job.documents.cityForm && getRememberedForm(job.property.city.id);
  if (form) await copyRememberedForm(job, form, files).catch(() => undefined);
}

/** Removes `form` from the job and stops offering it for new jobs. */
export function removeCityForm(job: Job, form: CityForm): void {
  forgetForm(form);
  replaceJobForm(job, null);
}

function editEntries(jobId: string, edit: (entries: FormEntry[]) => FormEntry[]): void {
  const current = getJob(jobId)?.documents.cityForm;
  if (!current) return;
  const cityForm = { ...current, entries: edit(current.entries) };
  updateJobPart(jobId, 'documents', () => ({ cityForm }));
  if (isRemembered(cityForm)) rememberForm(cityForm);
}

/** Adds `entry`, or replaces the entry with its id. */
export function saveEntry(jobId: string, entry: FormEntry): void {
  editEntries(jobId, (entries) => [...entries.filter(({ id }) => id !== entry.id), entry]);
}

export function removeEntry(jobId: string, entryId: string): void {
  editEntries(jobId, (entries) => entries.filter(({ id }) => id !== entryId));
}
