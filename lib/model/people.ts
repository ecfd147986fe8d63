import { z } from 'zod';

/** Text is stored as typed, valid or not. `contacts.ts` gives the values to print. */
const personSchema = z.object({ name: z.string(), phone: z.string(), email: z.string() });

export const contractorSchema = personSchema.extend({
  address: z.string(),
  licenseNumber: z.string(),
  licenseExpiry: z.string(),
  insurer: z.string(),
});

/** The part of a job that says who applies and who builds. */
export const peopleSchema = z.object({
  applicantRole: z.enum(['owner', 'tenant', 'contractor']).nullable(),
  owner: personSchema.extend({ address: z.string(), isAtSite: z.boolean() }),
  tenant: personSchema,
  contractor: contractorSchema,
  isSelfBuilt: z.boolean(),
});

export type Contractor = z.infer<typeof contractorSchema>;
export type People = z.infer<typeof peopleSchema>;

const EMPTY_PERSON = { name: '', phone: '', email: '' };

export const EMPTY_PEOPLE: People = {
  applicantRole: null,
  owner: { ...EMPTY_PERSON, address: '', isAtSite: false },
  tenant: EMPTY_PERSON,
  contractor: { ...EMPTY_PERSON, address: '', licenseNumber: '', licenseExpiry: '', insurer: '' },
  isSelfBuilt: false,
};
