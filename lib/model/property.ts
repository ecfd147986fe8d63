import { z } from 'zod';

import { originSchema } from '@/lib/geometry/projection';

import { citySchema } from './city';
import { EMPTY_SITE, siteSchema } from './site';

export const MISSING_DATA_KINDS = ['lot', 'buildings', 'neighbors', 'streets'] as const;

/** The provenance of the recorded lot in `site.lot`. */
const parcelRecordSchema = z.object({
  parcelId: z.string().nullable(),
  siteAddress: z.string().nullable(),
  sourceOfficeId: z.string(),
  sourceOfficeName: z.string(),
  credit: z.string().nullable(),
  buildingCredit: z.string().nullable(),
  streetCredit: z.string().nullable(),
  /** A lookup has given the lot's buildings, whatever the user has done with them since. */
  hasBuildings: z.boolean(),
  /** Gives this lot again, if the user picked it from the nearby ones. */
  chosenLotRequest: z.object({ address: z.string(), candidateId: z.string() }).nullable(),
  fetchedAt: z.iso.datetime(),
});

/** A neighbor that the user added, or a change to the proposed neighbor with the same id. */
const recipientEditSchema = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  isIncluded: z.boolean(),
});

/** Null until the user answers. */
const answerSchema = z.boolean().nullable();

const enteredValueSchema = z.union([z.number().nonnegative(), z.boolean()]);

/** What the city told the user, by `LimitEntry.key`, which includes the city's id. */
export const enteredLimitsSchema = z.record(z.string(), enteredValueSchema);

/** The part of a job that is true of one address only. */
export const propertySchema = z.object({
  /** Empty for a job started without an address. */
  addressText: z.string(),
  /** Null outside coverage. */
  city: citySchema.nullable(),
  /** Null without a county lot, in which case there is no imagery and no known north. */
  origin: originSchema.nullable(),
  parcel: parcelRecordSchema.nullable(),
  /** What the last lookup failed to load. Repeating it can fetch that. */
  missingData: z.array(z.enum(MISSING_DATA_KINDS)),
  /** Used when the lookup gave no parcel number. */
  parcelNumber: z.string(),
  site: siteSchema,
  limits: enteredLimitsSchema,
  /** To the city's questions about the lot, by `RuleQuestion.key`. Null is "Not sure". */
  answers: z.record(z.string(), enteredValueSchema.nullable()),
  recipientEdits: z.array(recipientEditSchema),
  isLetterConfirmed: z.boolean(),
  /** The “Before you file” items that the user checked off. One that is reworded shows again. */
  checkedItemMessages: z.array(z.string()),
  isReplacement: answerSchema,
  isRemovingFence: answerSchema,
  isFenceOwnershipKnown: answerSchema,
  isNextToWater: answerSchema,
});

export type EnteredLimits = z.infer<typeof enteredLimitsSchema>;
export type RecipientEdit = z.infer<typeof recipientEditSchema>;
export type Property = z.infer<typeof propertySchema>;

export const EMPTY_PROPERTY: Property = {
  addressText: '',
  city: null,
  origin: null,
  parcel: null,
  missingData: [],
  parcelNumber: '',
  site: EMPTY_SITE,
  limits: {},
  answers: {},
  recipientEdits: [],
  isLetterConfirmed: false,
  checkedItemMessages: [],
  isReplacement: null,
  isRemovingFence: null,
  isFenceOwnershipKnown: null,
  isNextToWater: null,
};
