import { z } from 'zod';

/** Text is stored as typed, valid or not. `contacts.ts` gives the values to print. */
const personSchema = z.object({ name: z.string(), phone: z.string(), email: z.string() });

export const contractorSchema = personSchema.extend({
  address: z.string(),
  licenseNumber: z.string(),
  licenseExpiry: z.string(),
  insurer: z.string(),
});

/** Null until the user answers. */
const answerSchema = z.boolean().nullable();

export const applicantInputsSchema = z.object({
  applicantRole: z.enum(['owner', 'tenant', 'contractor']).nullable(),
  owner: personSchema.extend({ address: z.string(), isAtSite: z.boolean() }),
  tenant: personSchema,
  contractor: contractorSchema,
  isSelfBuilt: z.boolean(),
  /** Used when the lookup gave no parcel number. */
  parcelNumber: z.string(),
  workValue: z.string(),
  isReplacement: answerSchema,
  isRemovingFence: answerSchema,
  isFenceOwnershipKnown: answerSchema,
  isNextToWater: answerSchema,
});

const sizeSchema = z.object({ width: z.number(), height: z.number() });

/** In PDF points from the top left corner of the upright page. */
const boxSchema = sizeSchema.extend({ x: z.number(), y: z.number() });

/** A fillable field, or a blank line or box printed on the city's form. */
const formBlankSchema = z.object({
  box: boxSchema,
  isCheckbox: z.boolean(),
  /** Empty when the form gives none. */
  label: z.string(),
  suggestedValueKey: z.string().nullable(),
});

export const formPagesSchema = z.array(sizeSchema.extend({ targets: z.array(formBlankSchema) }));

const entryContentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('value'), valueKey: z.string() }),
  z.object({ kind: z.literal('text'), text: z.string() }),
  z.object({ kind: z.literal('check') }),
]);

/** One value, text or check mark on the city's form. */
const formEntrySchema = z.object({
  id: z.string(),
  pageIndex: z.int(),
  box: boxSchema,
  content: entryContentSchema,
});

export const cityFormSchema = z.object({
  cityId: z.string(),
  /** Holds the form's files inside the job's directory. Unique to one import of the form. */
  directoryName: z.string(),
  /** The name of the file that the user picked. */
  displayName: z.string(),
  entries: z.array(formEntrySchema),
});

/** The people and facts that a permit application asks for and the plan does not hold. */
export const permitInputsSchema = applicantInputsSchema.extend({
  /** Kept when the user switches back to the application page. */
  cityForm: cityFormSchema.nullable(),
  isCityFormSelected: z.boolean(),
});

export type Contractor = z.infer<typeof contractorSchema>;
export type ApplicantInputs = z.infer<typeof applicantInputsSchema>;
export type FormBlank = z.infer<typeof formBlankSchema>;
export type FormPage = z.infer<typeof formPagesSchema>[number];
export type EntryContent = z.infer<typeof entryContentSchema>;
export type FormEntry = z.infer<typeof formEntrySchema>;
export type CityForm = z.infer<typeof cityFormSchema>;
export type PermitInputs = z.infer<typeof permitInputsSchema>;

const EMPTY_PERSON = { name: '', phone: '', email: '' };

export const DEFAULT_PERMIT_INPUTS: PermitInputs = {
  applicantRole: null,
  owner: { ...EMPTY_PERSON, address: '', isAtSite: false },
  tenant: EMPTY_PERSON,
  contractor: { ...EMPTY_PERSON, address: '', licenseNumber: '', licenseExpiry: '', insurer: '' },
  isSelfBuilt: false,
  parcelNumber: '',
  workValue: '',
  isReplacement: null,
  isRemovingFence: null,
  isFenceOwnershipKnown: null,
  isNextToWater: null,
  cityForm: null,
  isCityFormSelected: false,
};
