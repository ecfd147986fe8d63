// Every response is parsed on receipt. A value that a newer server adds falls to the safe case.
import { z } from 'zod';

import { citySchema } from '@/lib/model/city';

const latLonSchema = z.tuple([z.number(), z.number()]);
const polygonSchema = z.array(latLonSchema).min(3);

const lotLineSchema = z.object({
  startIndex: z.int().nonnegative(),
  endIndex: z.int().nonnegative(),
  role: z.enum(['front', 'street_side', 'side_rear', 'alley', 'unknown']).catch('unknown'),
  streetName: z.string().nullable(),
  adjoiningAddresses: z.array(z.string()),
});

const buildingSchema = z.object({
  // A shed is an obstacle like any building, and sets no yard line as a house does.
  kind: z.enum(['house', 'garage', 'shed']).catch('shed'),
  polygon: polygonSchema,
});

const parcelSchema = z
  .object({
    polygon: polygonSchema,
    holes: z.array(polygonSchema),
    otherParts: z.array(polygonSchema),
    parcelId: z.string().nullable(),
    siteAddress: z.string().nullable(),
    sourceOfficeId: z.string(),
    sourceOfficeName: z.string(),
    credit: z.string().nullable(),
    lotLines: z.array(lotLineSchema).min(1),
    buildings: z.array(buildingSchema),
    buildingCredit: z.string().nullable(),
    neighbors: z.array(z.object({ siteAddress: z.string().nullable(), polygon: polygonSchema })),
    /** What did not load. Repeating the request can fetch it. */
    missingData: z.array(z.string()).default([]),
  })
  .refine(({ polygon, lotLines }) =>
    lotLines.every(({ startIndex, endIndex }) => Math.max(startIndex, endIndex) < polygon.length),
  );

const parcelCandidateSchema = z.object({
  candidateId: z.string(),
  parcelId: z.string().nullable().default(null),
  areaSquareFeet: z.number().nullable().default(null),
  siteAddress: z.string().nullable(),
  polygon: polygonSchema,
});

const streetSchema = z.object({ name: z.string().nullable(), path: z.array(latLonSchema).min(2) });

const localityDifferenceSchema = z.object({
  // Asking is the safe case.
  kind: z.enum(['other_state', 'other_city', 'postal_city']).catch('other_city'),
  typedLocality: z.string(),
  municipality: z.string().nullable(),
});

export const lookupResponseSchema = z.object({
  status: z
    .enum([
      'matched',
      'choose_address',
      'choose_parcel',
      'parcel_unavailable',
      'no_parcel',
      'uncovered',
      'unknown',
    ])
    .catch('unknown'),
  matchedAddress: z.string().nullable(),
  addressChanged: z.boolean(),
  localityDifference: localityDifferenceSchema.nullable().default(null),
  streets: z.array(streetSchema).default([]),
  streetCredit: z.string().nullable().default(null),
  city: citySchema.nullable(),
  parcel: parcelSchema.nullable(),
  parcelCandidates: z.array(parcelCandidateSchema),
  addressCandidates: z.array(
    z.object({ matchedAddress: z.string(), cityName: z.string().nullable() }),
  ),
});

const citySummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  state: z.string(),
  onFile: z.object({
    heightLimits: z.boolean(),
    setback: z.boolean(),
    fee: z.boolean(),
    neighborConsent: z.boolean(),
    /** The app's own application page. */
    permitForm: z.boolean(),
    cityForm: z.boolean().default(false),
  }),
  parcelOfficeIds: z.array(z.string()).default([]),
});

const sourceOfficeSchema = z.object({
  id: z.string(),
  state: z.string().nullable(),
  area: z.string(),
  officeName: z.string(),
  url: z.string(),
  dataKind: z.enum(['parcels', 'buildings', 'streets', 'other']).catch('other'),
  credit: z.string().nullable(),
  termsUrl: z.string().nullable(),
});

export const coverageSchema = z.object({
  cities: z.array(citySummarySchema),
  sourceOffices: z.array(sourceOfficeSchema),
});
