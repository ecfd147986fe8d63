import { z } from 'zod';

import { EMPTY_ADDRESS } from '@/lib/text/postalAddress';

/** Text is stored as typed, valid or not. `contacts.ts` gives the values to print. */
const personSchema = z.object({ name: z.string(), phone: z.string(), email: z.string() });

const addressSchema = z.object({
  street: z.string(),
  city: z.string(),
  state: z.string(),
  zip: z.string(),
});

export const contractorSchema = personSchema.extend({
  address: addressSchema,
  licenseNumber: z.string(),
  licenseExpiry: z.string(),
  insurer: z.string(),
});

/** The part of a job that says who applies and who builds. */
export const peopleSchema = z.object({
  applicantRole: z.enum(['owner', 'tenant', 'contractor']).nullable(),
  owner: personSchema.extend({ address: addressSchema, isAtSite: z.boolean() }),
  tenant: personSchema,
  contractor: contractorSchema,
  /** Null until the user says who builds the fence. */
  isSelfBuilt: z.boolean().nullable(),
});

export type Contractor = z.infer<typeof contractorSchema>;
export type People = z.infer<typeof peopleSchema>;

const EMPTY_PERSON = { name: '', phone: '', email: '' };

export const EMPTY_PEOPLE: People = {
  applicantRole: null,
  owner: { ...EMPTY_PERSON, address: EMPTY_ADDRESS, isAtSite: false },
  tenant: EMPTY_PERSON,
  contractor: {
    ...EMPTY_PERSON,
    address: EMPTY_ADDRESS,
    licenseNumber: '',
    licenseExpiry: '',
    insurer: '',
  },
  isSelfBuilt: null,
};
