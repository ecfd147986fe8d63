import { type CityForm, cityFormSchema, type FormEntry } from '@/lib/model/cityForm';
import { DocumentError } from '@/lib/pdf/documentError';
import type { FileService } from '@/lib/services/types';
import {
  getPreference,
  isPreferenceStored,
  listPreferenceNames,
  type Preference,
  setPreference,
} from '@/lib/storage/preferences';

import { type FormFiles, readBlankPdf, readFormPages } from './cityFormFiles';

// The remembered form of a city has its own files, and each job has a copy. Deleting one job, or
// replacing the form in it, therefore never affects another.

export const REMEMBERED_FORMS_DIRECTORY = 'city-forms';
/** The picked file's own name may be a client's. */
const REMEMBERED_DISPLAY_NAME = 'Your saved form';
const PREFERENCE_PREFIX = 'cityForm:';

export function getRememberedFormPreference(cityId: string): Preference<CityForm | null> {
  return {
    name: PREFERENCE_PREFIX + cityId,
    schema: cityFormSchema.nullable(),
    defaultValue: null,
  };
}

export function getRememberedForm(cityId: string): CityForm | null {
  return getPreference(getRememberedFormPreference(cityId));
}

export function getRememberedDirectory({ directoryName }: CityForm): string {
  return `${REMEMBERED_FORMS_DIRECTORY}/${directoryName}`;
}

/** The directory name of each remembered form, or null while any of them is not known. */
export function listRememberedFormNames(): string[] | null {
  const preferences = listPreferenceNames(PREFERENCE_PREFIX).map((name) =>
    getRememberedFormPreference(name.slice(PREFERENCE_PREFIX.length)),
  );
  if (!preferences.every(isPreferenceStored)) return null;
  return preferences.flatMap((preference) => getPreference(preference)?.directoryName ?? []);
}

export function isRemembered({ cityId, directoryName }: CityForm): boolean {
  return getRememberedForm(cityId)?.directoryName === directoryName;
}

/** Own text and plain check marks belong to one job. Own text leaves its position behind. */
export function rememberForm(form: CityForm): void {
  const entries = form.entries
    .filter(({ content }) => content.kind !== 'check')
    .map((entry): FormEntry =>
      entry.content.kind === 'text' ? { ...entry, content: { kind: 'text', text: '' } } : entry,
    );
  setPreference(getRememberedFormPreference(form.cityId), {
    ...form,
    displayName: REMEMBERED_DISPLAY_NAME,
    entries,
  });
}

export function forgetForm(form: CityForm): void {
  if (isRemembered(form)) setPreference(getRememberedFormPreference(form.cityId), null);
}

export async function readRememberedFiles(form: CityForm, files: FileService): Promise<FormFiles> {
  const directory = getRememberedDirectory(form);
  try {
    return {
      blankPdf: await readBlankPdf(files, directory),
      pages: await readFormPages(files, directory),
    };
  } catch {
    throw new DocumentError('The saved form is no longer on this device. Choose its PDF again.');
  }
}
