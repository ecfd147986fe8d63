import type { z } from 'zod';

import type { coverageSchema, lookupResponseSchema } from './responses';
import type { components } from './schema';

type Schemas = components['schemas'];

export type LookupRequest = Schemas['LookupRequest'];
export type ErrorResponse = Schemas['ErrorResponse'];

export type LookupResponse = z.infer<typeof lookupResponseSchema>;
export type Parcel = NonNullable<LookupResponse['parcel']>;
export type ParcelCandidate = LookupResponse['parcelCandidates'][number];
export type Coverage = z.infer<typeof coverageSchema>;
export type CitySummary = Coverage['cities'][number];
export type SourceOffice = Coverage['sourceOffices'][number];
