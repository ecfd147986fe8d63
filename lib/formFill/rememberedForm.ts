// The remembered form of a city has its own files, and each job has a copy. Deleting one job, or
// editing the form in it, therefore never affects another.
import { z } from 'zod';

import { type CityForm, cityFormSchema, type Form, type FormPage } from '@/lib/model/form';
import { migrateCityForm } from '@/lib/model/migrations/format1Form';
import {
  getPreference,
  isPreferenceStored,
  listPreferenceNames,
  type Preference,
} from '@/lib/storage/preferences';

import { listLayoutEntries } from './entryEdits';

export const REMEMBERED_FORMS_DIRECTORY = 'city-forms';
/** The picked file's own name may be a client's. */
const REMEMBERED_DISPLAY_NAME = 'Your saved form';
const PREFERENCE_PREFIX = 'cityForm:';

const rememberedFormSchema = z.object({
  form: cityFormSchema,
  /** The user has seen its pages and said that nobody's writing is on them. */
  isConfirmedBlank: z.boolean(),
});

export type RememberedForm = z.infer<typeof rememberedFormSchema>;

/** Format 1 remembered a picked file without asking, along with its signatures and markup. */
function migrateRememberedForm(value: unknown): RememberedForm | null {
  const form = migrateCityForm(value);
  return (
    form && { form: { ...form, displayName: REMEMBERED_DISPLAY_NAME }, isConfirmedBlank: false }
  );
}

export function getRememberedFormPreference(cityId: string): Preference<RememberedForm | null> {
  return {
    name: PREFERENCE_PREFIX + cityId,
    schema: rememberedFormSchema.nullable(),
    defaultValue: null,
    migrations: [migrateRememberedForm],
  };
}

export function getRememberedForm(cityId: string): RememberedForm | null {
  return getPreference(getRememberedFormPreference(cityId));
}

export function getRememberedDirectory({ directoryName }: Form): string {
  return `${REMEMBERED_FORMS_DIRECTORY}/${directoryName}`;
}

/** The directory name of each remembered form, or null while any of them is not known. */
export function listRememberedFormNames(): string[] | null {
  const preferences = listPreferenceNames(PREFERENCE_PREFIX).map((name) =>
    getRememberedFormPreference(name.slice(PREFERENCE_PREFIX.length)),
  );
  if (!preferences.every(isPreferenceStored)) return null;
  return preferences.flatMap((preference) => getPreference(preference)?.form.directoryName ?? []);
}

/** `form`, confirmed to be blank, with nothing of its job or of the picked file's answers. */
export function createLayout({ needsReview, ...form }: CityForm, pages: FormPage[]): CityForm {
  return {
    ...form,
    displayName: REMEMBERED_DISPLAY_NAME,
    fileAnswers: 'none',
    entries: listLayoutEntries(form, pages),
  };
}
