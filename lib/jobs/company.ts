import { z } from 'zod';

import type { Job } from '@/lib/model/job';
import { migrateContractor } from '@/lib/model/migrations/format1People';
import { type Contractor, contractorSchema } from '@/lib/model/people';
import { INITIAL_QUOTE_DEFAULTS, type QuoteDefaults, quoteDefaultsSchema } from '@/lib/model/quote';
import { getPreference, isPreferenceStored, type Preference } from '@/lib/storage/preferences';
import { cleanText } from '@/lib/text/cleanText';

/** The contractor offered to later jobs. It changes only when the user saves one. */
export const SAVED_CONTRACTOR: Preference<Contractor | null> = {
  name: 'lastContractor',
  schema: contractorSchema.nullable(),
  defaultValue: null,
  migrations: [(value: unknown): unknown => value && migrateContractor(value)],
};

export const COMPANY_DIRECTORY = 'company';

/** `fileName` is relative to `COMPANY_DIRECTORY`. */
export const COMPANY_LOGO: Preference<{ fileName: string } | null> = {
  name: 'companyLogo',
  schema: z.object({ fileName: z.string() }).nullable(),
  defaultValue: null,
};

export const QUOTE_DEFAULTS: Preference<QuoteDefaults> = {
  name: 'quoteDefaults',
  schema: quoteDefaultsSchema,
  defaultValue: INITIAL_QUOTE_DEFAULTS,
};

/** The entries of `COMPANY_DIRECTORY` that are in use, or null while that is not known. */
export function listCompanyFileNames(): string[] | null {
  if (!isPreferenceStored(COMPANY_LOGO)) return null;
  const logo = getPreference(COMPANY_LOGO);
  return logo ? [logo.fileName] : [];
}

/** The company on the job's quote: its own contractor, else the saved one. */
export function getCompany({ people }: Job, savedContractor: Contractor | null): Contractor {
  return cleanText(people.contractor.name) === '' && savedContractor
    ? savedContractor
    : people.contractor;
}

export function isSavedCompany({ name }: Contractor): boolean {
  const savedName = getPreference(SAVED_CONTRACTOR)?.name ?? '';
  return cleanText(name).toLowerCase() === cleanText(savedName).toLowerCase();
}

export function getCompanyFilePath(fileName: string): string {
  return `${COMPANY_DIRECTORY}/${fileName}`;
}

/** The saved logo, unless `company` is another one, as in a job that someone else sent. */
export function getLogoPath(company: Contractor): string | undefined {
  const logo = getPreference(COMPANY_LOGO);
  return logo && isSavedCompany(company) ? getCompanyFilePath(logo.fileName) : undefined;
}
