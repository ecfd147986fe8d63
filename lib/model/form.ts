import { z } from 'zod';

/** In PDF points from the top left corner of the upright page. */
const boundsSchema = z.object({
  minX: z.number(),
  minY: z.number(),
  maxX: z.number(),
  maxY: z.number(),
});

/** A unit that the form prints beside a blank, and that the value therefore leaves out. */
const printedUnitSchema = z.enum(['ft', 'in', '$']);

/** A space that the form leaves for an answer: a field, a line, a cell or a box. */
const blankSchema = z.object({
  bounds: boundsSchema,
  isCheckbox: z.boolean(),
  /** Empty when the form gives none. */
  label: z.string(),
  suggestedValueKey: z.string().nullable(),
  printedUnit: printedUnitSchema.optional(),
  /** For a signature, the office or a third party, so the applicant leaves it empty. */
  isReserved: z.boolean(),
});

export const formPagesSchema = z.array(
  z.object({
    width: z.number(),
    height: z.number(),
    blanks: z.array(blankSchema),
    textBounds: z.array(boundsSchema),
  }),
);

const entryContentSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('value'),
    valueKey: z.string(),
    printedUnit: printedUnitSchema.optional(),
  }),
  z.object({ kind: z.literal('text'), text: z.string() }),
  z.object({ kind: z.literal('check') }),
]);

/** One value, text or check mark on a form. */
const formEntrySchema = z.object({
  id: z.string(),
  pageIndex: z.int(),
  bounds: boundsSchema,
  content: entryContentSchema,
  /** The left edge of the first printed text inside `bounds`. */
  printedTextX: z.number().optional(),
});

/** A PDF that the user fills in. Its pages and blanks are files, being too large for the job. */
export const formSchema = z.object({
  /** Holds the form's files inside the job's directory. Unique to one import of the form. */
  directoryName: z.string(),
  entries: z.array(formEntrySchema),
  /** Unless `none`, the answers and markup that came in the picked file print. */
  fileAnswers: z.enum(['none', 'undecided', 'kept']),
  /** The labeled blanks that the applicant is expected to fill, for the checklist. */
  expectedBlanks: z.array(
    z.object({ pageIndex: z.int(), bounds: boundsSchema, label: z.string() }),
  ),
  signatureLabels: z.array(z.string()),
  /** Imported in format 1, which did not record units, printed text or expected blanks. */
  needsAnalysis: z.boolean().optional(),
});

export const cityFormSchema = formSchema.extend({
  cityId: z.string(),
  /** The name of the file that the user picked. */
  displayName: z.string(),
  /**
   * Format 1 copied a form from job to job with its signatures drawn into the pages. Such a form
   * does not print until the user has confirmed that it shows no other client's writing.
   */
  needsReview: z.boolean().optional(),
});

export type PrintedUnit = z.infer<typeof printedUnitSchema>;
export type Blank = z.infer<typeof blankSchema>;
export type FormPage = z.infer<typeof formPagesSchema>[number];
export type EntryContent = z.infer<typeof entryContentSchema>;
export type FormEntry = z.infer<typeof formEntrySchema>;
export type Form = z.infer<typeof formSchema>;
export type CityForm = z.infer<typeof cityFormSchema>;
