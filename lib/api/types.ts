import type { components } from './schema';

type Schemas = components['schemas'];

export type LookupRequest = Schemas['LookupRequest'];
export type LookupResponse = Schemas['LookupResponse'];
export type Parcel = Schemas['Parcel'];
export type ParcelCandidate = Schemas['ParcelCandidate'];
export type Coverage = Schemas['Coverage'];
export type CitySummary = Coverage['cities'][number];
export type SourceOffice = Coverage['sourceOffices'][number];
export type ErrorResponse = Schemas['ErrorResponse'];
