import { z } from 'zod';

import type { CityForm, EntryContent, FormPage } from '../form';
import { format1JobSchema } from './format1Schema';

const cityFormSchema = format1JobSchema.shape.permit.shape.cityForm;

const boundsSchema = z
  .object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() })
  .transform(({ x, y, width, height }) => ({
    minX: x,
    minY: y,
    maxX: x + width,
    maxY: y + height,
  }));

const pagesSchema = z.array(
  z.object({
    width: z.number(),
    height: z.number(),
    targets: z.array(
      z.object({
        box: boundsSchema,
        isCheckbox: z.boolean(),
        label: z.string(),
        suggestedValueKey: z.string().nullable(),
      }),
    ),
  }),
);

/** Format 1 had a key of its own for the value of the work after a printed dollar sign. */
const AMOUNT_KEY = 'work_amount';
const AMOUNT_CONTENT: EntryContent = { kind: 'value', valueKey: 'work_value', printedUnit: '$' };

/** Throws unless `value` is a format 1 form or null. */
export function migrateCityForm(value: unknown): CityForm | null {
  const form = cityFormSchema.parse(value);
  if (!form) return null;
  const entries = form.entries.map(({ box, content, ...entry }) => ({
    ...entry,
    bounds: boundsSchema.parse(box),
    content: content.kind === 'value' && content.valueKey === AMOUNT_KEY ? AMOUNT_CONTENT : content,
  }));
  return {
    ...form,
    entries,
    fileAnswers: 'none',
    expectedBlanks: [],
    signatureLabels: [],
    needsAnalysis: true,
  };
}

/** Throws unless `value` is the content of a format 1 pages.json. */
export function migrateFormPages(value: unknown): FormPage[] {
  return pagesSchema.parse(value).map(({ targets, ...size }) => ({
    ...size,
    textBounds: [],
    blanks: targets.map(({ box, ...blank }) => ({
      ...blank,
      ...(blank.suggestedValueKey === AMOUNT_KEY && {
        suggestedValueKey: 'work_value',
        printedUnit: '$' as const,
      }),
      bounds: box,
      isReserved: false,
    })),
  }));
}
