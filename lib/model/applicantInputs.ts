import type { z } from 'zod';

import { documentsSchema } from './documents';
import type { Job } from './job';
import { peopleSchema } from './people';
import { propertySchema } from './property';

const propertyAnswersSchema = propertySchema.pick({
  parcelNumber: true,
  isReplacement: true,
  isRemovingFence: true,
  isFenceOwnershipKnown: true,
  isNextToWater: true,
});

/** The people and facts that a permit application asks for and the plan does not hold. */
export const applicantInputsSchema = peopleSchema.extend({
  ...propertyAnswersSchema.shape,
  workValue: documentsSchema.shape.workValue,
});
export type ApplicantInputs = z.infer<typeof applicantInputsSchema>;

export function getApplicantInputs({ property, people, documents }: Job): ApplicantInputs {
  return applicantInputsSchema.parse({ ...property, ...people, workValue: documents.workValue });
}

/** Copies `inputs`, so the caller may go on mutating them. */
export function replaceApplicantInputs(job: Job, inputs: ApplicantInputs): Job {
  return {
    ...job,
    property: { ...job.property, ...propertyAnswersSchema.parse(inputs) },
    people: peopleSchema.parse(inputs),
    documents: { ...job.documents, workValue: inputs.workValue },
  };
}
