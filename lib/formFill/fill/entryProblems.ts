import type { FormEntry } from '@/lib/model/form';
import type { Job } from '@/lib/model/job';
import type { FormFont } from '@/lib/pdf/formFont';
import { resolveContent } from '@/lib/permit/values';

import { getInkBounds, layOutText } from './entryLayout';

const MIN_LEGIBLE_FONT_SIZE = 6;
/** The ink's bounds include this much padding. */
const OVERLAP_TOLERANCE = 2;

/** A message for the user when the font lacks a character of `value`. */
export function describeMissingCharacter(
  value: string | boolean,
  font: FormFont,
): string | undefined {
  const character = typeof value === 'string' ? font.findMissingCharacter(value) : undefined;
  return character && `“${character}” can’t be printed on the form.`;
}

/** A message for the user when the text of `entry` is too small to read or covers printed text. */
export function describeOverflow(
  { content, bounds, printedTextX = Infinity }: FormEntry,
  job: Job,
): string | undefined {
  const value = resolveContent(content, job);
  if (typeof value !== 'string' || value === '') return undefined;
  const lines = layOutText(value, bounds);
  if (lines[0].fontSize < MIN_LEGIBLE_FONT_SIZE)
    return 'Too small to read. Enlarge its box or shorten it.';
  const isCovering = getInkBounds(lines, bounds).maxX > printedTextX + OVERLAP_TOLERANCE;
  return isCovering ? 'Runs over the form’s text. Move it or narrow its box.' : undefined;
}

export function describeEntryProblem(
  entry: FormEntry,
  job: Job,
  font: FormFont,
): string | undefined {
  return (
    describeMissingCharacter(resolveContent(entry.content, job), font) ??
    describeOverflow(entry, job)
  );
}
