import { z } from 'zod';

import { originSchema } from '@/lib/geometry/projection';

import { citySchema } from './city';
import { packetInputsSchema } from './documents';
import { permitInputsSchema } from './permit';
import { planSchema } from './plan';
import { ruleInputsSchema } from './ruleInputs';
import { takeoffInputsSchema } from './takeoffInputs';

export const SCHEMA_VERSION = 1;

/** The provenance of the recorded lot in `plan.site.lot`. */
const parcelRecordSchema = z.object({
  parcelId: z.string().nullable(),
  siteAddress: z.string().nullable(),
  sourceOfficeId: z.string(),
  sourceOfficeName: z.string(),
  credit: z.string().nullable(),
  buildingCredit: z.string().nullable(),
  fetchedAt: z.iso.datetime(),
});

export const jobSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  id: z.string(),
  /** May be empty; `getJobTitle` gives the name to display. */
  name: z.string(),
  /** Empty for a job started without an address. */
  addressText: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  /** Null outside coverage. */
  city: citySchema.nullable(),
  /** Null without a recorded lot, in which case there is no imagery and no known north. */
  origin: originSchema.nullable(),
  parcel: parcelRecordSchema.nullable(),
  plan: planSchema,
  ruleInputs: ruleInputsSchema,
  takeoffInputs: takeoffInputsSchema,
  packet: packetInputsSchema,
  permit: permitInputsSchema,
});

export type Job = z.infer<typeof jobSchema>;
