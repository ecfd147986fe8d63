import { z } from 'zod';

import { getStreetLine } from '@/lib/text/address';
import { createId } from '@/lib/utils/createId';

import { documentsSchema, EMPTY_DOCUMENTS } from './documents';
import { EMPTY_FENCE, fenceSchema } from './fence';
import { EMPTY_PEOPLE, peopleSchema } from './people';
import type { FenceDesign, Plan } from './plan';
import { EMPTY_PROPERTY, propertySchema } from './property';

export const SCHEMA_VERSION = 2;
/** For a name being typed. A longer one from format 1 stays valid. */
export const MAX_JOB_NAME_LENGTH = 100;

/** Each fact of a job belongs to exactly one of its four parts. */
export const jobSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  id: z.string(),
  /** Empty unless the user typed one; `getJobTitle` gives the name to display. */
  name: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  property: propertySchema,
  fence: fenceSchema,
  people: peopleSchema,
  documents: documentsSchema,
});

export type Job = z.infer<typeof jobSchema>;

export const JOB_PART_NAMES = ['property', 'fence', 'people', 'documents'] as const;
export type JobPartName = (typeof JOB_PART_NAMES)[number];

export function createJob(): Job {
  const now = new Date().toISOString();
  return {
    schemaVersion: SCHEMA_VERSION,
    id: createId(),
    name: '',
    createdAt: now,
    updatedAt: now,
    property: EMPTY_PROPERTY,
    fence: EMPTY_FENCE,
    people: EMPTY_PEOPLE,
    documents: EMPTY_DOCUMENTS,
  };
}

/** The job's name, else its street address, else a generic title. */
export function getJobTitle(job: Job): string {
  return job.name.trim() || getStreetLine(job.property.addressText) || 'Fence plan';
}

const plansByDesign = new WeakMap<FenceDesign, Plan>();

/** The job's fence on its site. The result keeps its identity until either changes. */
export function getPlan({ fence: { design }, property: { site } }: Job): Plan {
  const cachedPlan = plansByDesign.get(design);
  if (cachedPlan?.site === site) return cachedPlan;
  const plan = { ...design, site };
  plansByDesign.set(design, plan);
  return plan;
}

/** `getPlan` of the result is `plan` itself, so whatever is cached for `plan` is reused. */
export function replacePlan(job: Job, plan: Plan): Job {
  const { site, ...design } = plan;
  plansByDesign.set(design, plan);
  return {
    ...job,
    property: site === job.property.site ? job.property : { ...job.property, site },
    fence: { ...job.fence, design },
  };
}
