import { z } from 'zod';

import { INITIAL_QUOTE_DEFAULTS, type QuoteDefaults, quoteDefaultsSchema } from '@/lib/model/quote';
import { getPreference, isPreferenceStored, type Preference } from '@/lib/storage/preferences';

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
