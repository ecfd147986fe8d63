import { z } from 'zod';

import type { Preference } from '@/lib/storage/preferences';

import type { Coverage } from './types';

const citySummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  state: z.string(),
  onFile: z.object({
    heightLimits: z.boolean(),
    setback: z.boolean(),
    fee: z.boolean(),
    neighborConsent: z.boolean(),
    permitForm: z.boolean(),
  }),
});

const sourceOfficeSchema = z.object({
  id: z.string(),
  state: z.string().nullable(),
  area: z.string(),
  officeName: z.string(),
  url: z.string(),
  dataKind: z.enum(['parcels', 'buildings']),
  credit: z.string().nullable(),
  termsUrl: z.string().nullable(),
});

export const CACHED_COVERAGE: Preference<Coverage | undefined> = {
  name: 'coverage',
  schema: z.object({
    cities: z.array(citySummarySchema),
    sourceOffices: z.array(sourceOfficeSchema),
  }),
  defaultValue: undefined,
};
