import type { Job } from '@/lib/jobs/schema';
import { getJob, updateJob } from '@/lib/jobs/store';
import type { FileService, PickedDocument } from '@/lib/services/types';
import { getPreference, type Preference, setPreference } from '@/lib/storage/preferences';
import { flushWrites } from '@/lib/storage/writeQueue';
import { createId } from '@/lib/utils/createId';

import { PacketError } from '../packetError';
import { readPickedPdf } from '../pdfFile';
import {
  type FormFiles,
  getJobFormDirectory,
  readBlankPdf,
  readFormPages,
  writeFormFiles,
} from './cityFormFiles';
import { importForm } from './import/importForm';
import { type CityForm, cityFormSchema, type FormEntry, type PermitInputs } from './schema';

// The remembered form of a city has its own files, and each job has a copy. Deleting one job, or
// replacing the form in it, therefore never affects another.

export function getRememberedFormPreference(cityId: string): Preference<CityForm | null> {
  return { name: `cityForm:${cityId}`, schema: cityFormSchema.nullable(), defaultValue: null };
}

function getRememberedDirectory({ directoryName }: CityForm): string {
  return `city-forms/${directoryName}`;
}

/** Keeps the positions of linked values. Own text and plain check marks belong to one job. */
function rememberForm(form: CityForm): void {
  const entries = form.entries.filter(({ content }) => content.kind === 'value');
  setPreference(getRememberedFormPreference(form.cityId), { ...form, entries });
}

function isRemembered({ cityId, directoryName }: CityForm): boolean {
  return getPreference(getRememberedFormPreference(cityId))?.directoryName === directoryName;
}

export function updatePermit(jobId: string, changes: Partial<PermitInputs>): void {
  updateJob(jobId, ({ permit }) => ({ permit: { ...permit, ...changes } }));
}

/** Saves the record before deleting the previous files, so the record never names missing ones. */
async function replaceJobForm(job: Job, form: CityForm | null, files: FileService): Promise<void> {
  const previous = job.permit.cityForm;
  updatePermit(job.id, { cityForm: form, isCityFormSelected: form !== null });
  await flushWrites();
  if (previous) await files.deleteDirectory(getJobFormDirectory(job.id, previous));
}

/** Imports `document` for the job and remembers it. Throws `PacketError` for an unusable file. */
export async function addCityForm(
  job: Job,
  { cityId, document }: { cityId: string; document: PickedDocument },
  files: FileService,
): Promise<void> {
  const picked = await readPickedPdf(document);
  if (picked.status === 'refused') throw new PacketError(picked.message);
  const imported = await importForm(picked.bytes).catch((error: unknown) => {
    if (error instanceof PacketError) throw error;
    throw new PacketError(`“${document.name}” has a page that can’t be read. Download it again.`);
  });
  const form = {
    cityId,
    directoryName: `form-${createId()}`,
    displayName: document.name,
    entries: imported.entries,
  };
  await writeFormFiles(files, getJobFormDirectory(job.id, form), imported);
  await writeFormFiles(files, getRememberedDirectory(form), imported);
  const previous = getPreference(getRememberedFormPreference(cityId));
  rememberForm(form);
  await replaceJobForm(job, form, files);
  if (previous) await files.deleteDirectory(getRememberedDirectory(previous));
}

async function readRememberedFiles(form: CityForm, files: FileService): Promise<FormFiles> {
  const directory = getRememberedDirectory(form);
  try {
    return {
      blankPdf: await readBlankPdf(files, directory),
      pages: await readFormPages(files, directory),
    };
  } catch {
    throw new PacketError('The saved form is no longer on this device. Choose its PDF again.');
  }
}

export async function copyRememberedForm(
  job: Job,
  form: CityForm,
  files: FileService,
): Promise<void> {
  const formFiles = await readRememberedFiles(form, files);
  await writeFormFiles(files, getJobFormDirectory(job.id, form), formFiles);
  await replaceJobForm(job, form, files);
}

/** Removes `form` from the job and stops offering it for new jobs. */
export async function removeCityForm(job: Job, form: CityForm, files: FileService): Promise<void> {
  if (isRemembered(form)) setPreference(getRememberedFormPreference(form.cityId), null);
  await replaceJobForm(job, null, files);
  await files.deleteDirectory(getRememberedDirectory(form));
}

function editEntries(jobId: string, edit: (entries: FormEntry[]) => FormEntry[]): void {
  const current = getJob(jobId)?.permit.cityForm;
  if (!current) return;
  const cityForm = { ...current, entries: edit(current.entries) };
  updatePermit(jobId, { cityForm });
  if (isRemembered(cityForm)) rememberForm(cityForm);
}

/** Adds `entry`, or replaces the entry with its id. */
export function saveEntry(jobId: string, entry: FormEntry): void {
  editEntries(jobId, (entries) => [...entries.filter(({ id }) => id !== entry.id), entry]);
}

export function removeEntry(jobId: string, entryId: string): void {
  editEntries(jobId, (entries) => entries.filter(({ id }) => id !== entryId));
}
