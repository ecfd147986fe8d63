import type { FormEntry } from '@/lib/model/cityForm';
import type { Job } from '@/lib/model/job';
import type { FormFont } from '@/lib/pdf/formFont';
import { resolveContent } from '@/lib/permit/values';

import { layOutText } from './entryLayout';

const MIN_LEGIBLE_FONT_SIZE = 5;

/** A message for the user when the font lacks a character of `value`. */
export function describeMissingCharacter(
  value: string | boolean,
  font: FormFont,
): string | undefined {
  const character = typeof value === 'string' ? font.findMissingCharacter(value) : undefined;
  return character && `“${character}” can’t be printed on the city’s form.`;
}

/** A message for the user when `entry` would not print, or not legibly. */
export function describeEntryProblem(
  { content, box }: FormEntry,
  job: Job,
  font: FormFont,
): string | undefined {
  const value = resolveContent(content, job);
  if (typeof value !== 'string' || value === '') return undefined;
  const message = describeMissingCharacter(value, font);
  if (message) return `${message} Change it, or remove this and write it in by hand.`;
  return layOutText(value, box, font)[0].fontSize < MIN_LEGIBLE_FONT_SIZE
    ? 'Too small to read. Make its box larger or the text shorter.'
    : undefined;
}
