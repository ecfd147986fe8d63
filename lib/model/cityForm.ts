import { z } from 'zod';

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

export type FormBlank = z.infer<typeof formBlankSchema>;
export type FormPage = z.infer<typeof formPagesSchema>[number];
export type EntryContent = z.infer<typeof entryContentSchema>;
export type FormEntry = z.infer<typeof formEntrySchema>;
export type CityForm = z.infer<typeof cityFormSchema>;
