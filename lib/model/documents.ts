import { z } from 'zod';

import { cityFormSchema, formSchema } from './form';
import { quoteSchema } from './quote';

/** In the order of the packet's pages. */
export const SECTION_IDS = [
  'cover',
  'permitForm',
  'plotPlan',
  'markedSurvey',
  'elevations',
  'ordinanceCheck',
  'materials',
  'neighborLetter',
  'photos',
  'attachments',
] as const;

/** `fileName` is relative to the job's directory. */
const jobFileSchema = z.object({ id: z.string(), fileName: z.string() });

const photoSchema = jobFileSchema.extend({ caption: z.string() });

const attachmentSchema = jobFileSchema.extend({
  /** The name of the file that the user picked. */
  name: z.string(),
  pageCount: z.int(),
  sizeBytes: z.int(),
  /** Present once the user fills it in. It then prints in place of the file, which stays as picked. */
  form: formSchema.optional(),
});

const editedLetterSchema = z.object({
  text: z.string(),
  /** The text dates from format 1, whose letters quoted the plan, and is not yet reviewed. */
  hasUncheckedFigures: z.boolean(),
});

/** The part of a job that holds its texts, its files and the choice of sections. */
export const documentsSchema = z.object({
  excludedSectionIds: z.array(z.enum(SECTION_IDS)),
  includesPrices: z.boolean(),
  /** The message to neighbors. Null while it is the standard one. */
  editedLetter: editedLetterSchema.nullable(),
  photos: z.array(photoSchema),
  attachments: z.array(attachmentSchema),
  /** Kept when the user switches back to the application page. */
  cityForm: cityFormSchema.nullable(),
  isCityFormSelected: z.boolean(),
  /** As typed. */
  workValue: z.string(),
  /** Null until the user starts one. */
  quote: quoteSchema.nullable(),
});

export type SectionId = (typeof SECTION_IDS)[number];
export type Photo = z.infer<typeof photoSchema>;
export type Attachment = z.infer<typeof attachmentSchema>;
export type EditedLetter = z.infer<typeof editedLetterSchema>;
export type Documents = z.infer<typeof documentsSchema>;

export const EMPTY_DOCUMENTS: Documents = {
  excludedSectionIds: [],
  includesPrices: false,
  editedLetter: null,
  photos: [],
  attachments: [],
  cityForm: null,
  isCityFormSelected: false,
  workValue: '',
  quote: null,
};
