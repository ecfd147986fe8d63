import {
  type FormFiles,
  getJobFormDirectory,
  readBareFiles,
  writeFormFiles,
} from '@/lib/formFill/formFiles';
import {
  createLayout,
  getRememberedDirectory,
  getRememberedForm,
  getRememberedFormPreference,
} from '@/lib/formFill/rememberedForm';
import type { CityForm, Form } from '@/lib/model/form';
import type { Job } from '@/lib/model/job';
import { DocumentError } from '@/lib/pdf/documentError';
import { getCityForm } from '@/lib/permit/formSelection';
import type { FileService } from '@/lib/services/types';
import { setPreference } from '@/lib/storage/preferences';

import { importFiles } from './files';
import { updateJobPart } from './store';

/** Saves the attachment's form, or without `attachmentId` the city's. Null removes it. */
export function saveForm(jobId: string, attachmentId: string | undefined, form: Form | null): void {
  updateJobPart(jobId, 'documents', ({ attachments, cityForm, isCityFormSelected }) => {
    if (attachmentId) {
      return {
        attachments: attachments.map((item) =>
          item.id === attachmentId ? { ...item, form: form ?? undefined } : item,
        ),
      };
    }
    return {
      cityForm: cityForm && form && { ...cityForm, ...form },
      isCityFormSelected: isCityFormSelected && form !== null,
    };
  });
}

export function setCityFormSelected(jobId: string, isCityFormSelected: boolean): void {
  updateJobPart(jobId, 'documents', () => ({ isCityFormSelected }));
}

/** Records that the pages of the job's city form show no other client's writing. */
export function confirmCityFormPages(jobId: string): void {
  updateJobPart(jobId, 'documents', ({ cityForm }) => ({
    cityForm: cityForm && { ...cityForm, needsReview: false },
  }));
}

/** Gives the job `cityForm` and its files, without selecting it. */
export function storeCityForm(
  jobId: string,
  cityForm: CityForm,
  formFiles: FormFiles,
  files: FileService,
): Promise<void> {
  return importFiles(jobId, files, async () => {
    await writeFormFiles(files, getJobFormDirectory(jobId, cityForm), formFiles);
    updateJobPart(jobId, 'documents', () => ({ cityForm, isCityFormSelected: false }));
  });
}

/** Remembers the bare pages and the layout of the job's `form`, which the user has confirmed to be blank. */
export async function rememberForm(
  jobId: string,
  form: CityForm,
  files: FileService,
): Promise<void> {
  const formFiles = await readBareFiles(files, getJobFormDirectory(jobId, form));
  // No cleanup follows, so the replaced form's files last until the next import, for an undo.
  await writeFormFiles(files, getRememberedDirectory(form), formFiles);
  setPreference(getRememberedFormPreference(form.cityId), {
    form: createLayout(form, formFiles.pages),
    isConfirmedBlank: true,
  });
}

/** Gives the job a copy of its city's remembered form, without selecting it. Throws `DocumentError`. */
export async function copyRememberedForm(
  jobId: string,
  cityId: string,
  files: FileService,
): Promise<void> {
  const remembered = getRememberedForm(cityId);
  if (!remembered?.isConfirmedBlank)
    throw new DocumentError('Check that your saved form is blank before you use it.');
  const formFiles = await readBareFiles(files, getRememberedDirectory(remembered.form)).catch(
    () => {
      throw new DocumentError('The saved form is no longer on this device. Choose its PDF again.');
    },
  );
  await storeCityForm(jobId, remembered.form, formFiles, files);
}

/**
 * Starts a saved job that has no form with the one remembered for its city. If that cannot be done,
 * the job keeps the application page, and its checklist offers the remembered form.
 */
export async function applyRememberedForm(job: Job, files: FileService): Promise<void> {
  const { city } = job.property;
  if (!city || job.documents.cityForm) return;
  await copyRememberedForm(job.id, city.id, files).then(
    () => setCityFormSelected(job.id, true),
    () => undefined,
  );
}

/** The form of the attachment with `attachmentId`, or without one the city's, and its file's name. */
export function findForm(
  job: Job,
  attachmentId?: string,
): { form: Form; name: string } | undefined {
  if (attachmentId) {
    const attachment = job.documents.attachments.find(({ id }) => id === attachmentId);
    return attachment?.form && { form: attachment.form, name: attachment.name };
  }
  const form = getCityForm(job);
  return form ? { form, name: form.displayName } : undefined;
}
