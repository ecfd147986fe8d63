import { type Bounds, doBoundsOverlap, expandBounds, getBoundsCenter } from '@/lib/geometry/bounds';
import type { Blank, EntryContent, Form, FormEntry, FormPage } from '@/lib/model/form';
import { getContentGroup } from '@/lib/permit/values';
import { createId } from '@/lib/utils/createId';

import { constrainBounds, findNearest, getHeight, hasCenterIn, isSameRow } from './pageBounds';

/** The width of a value that the user places outside the form's blanks. */
export const FREE_WIDTH = 180;
/** Printed text may touch a value's padding. */
const TEXT_CLEARANCE = 2.5;

export function getSuggestion({ suggestedValueKey }: Blank): EntryContent | undefined {
  return suggestedValueKey ? { kind: 'value', valueKey: suggestedValueKey } : undefined;
}

/** The blank that `entry` occupies. */
export function findEntryBlank({ blanks }: FormPage, { bounds }: FormEntry): Blank | undefined {
  return findNearest(blanks, getBoundsCenter(bounds), 0);
}

export function findPrintedTextX({ textBounds }: FormPage, bounds: Bounds): number | undefined {
  const inner = expandBounds(bounds, -TEXT_CLEARANCE);
  const edges = textBounds.filter((text) => doBoundsOverlap(text, inner)).map(({ minX }) => minX);
  return edges.length > 0 ? Math.min(...edges) : undefined;
}

export function setEntryBounds(entry: FormEntry, page: FormPage, requested: Bounds): FormEntry {
  const bounds = constrainBounds(requested, page);
  return { ...entry, bounds, printedTextX: findPrintedTextX(page, bounds) };
}

/** On a line, a check mark takes only the left end. A value leaves out the unit that the blank prints. */
export function createEntry(
  pages: FormPage[],
  pageIndex: number,
  blank: Blank,
  content: EntryContent,
): FormEntry {
  const { bounds, isCheckbox, printedUnit } = blank;
  const isMarkOnLine = !isCheckbox && getContentGroup(content) === 'check';
  return setEntryBounds(
    {
      id: createId(),
      pageIndex,
      bounds,
      content: content.kind === 'value' ? { ...content, printedUnit } : content,
    },
    pages[pageIndex],
    isMarkOnLine
      ? { ...bounds, maxX: Math.min(bounds.maxX, bounds.minX + getHeight(bounds)) }
      : bounds,
  );
}

/** `entry` with the unit and the printed text that `page` has at its position. */
export function fitEntryToPage(entry: FormEntry, page: FormPage): FormEntry {
  const { content, bounds } = entry;
  const printedUnit = findEntryBlank(page, entry)?.printedUnit;
  return {
    ...entry,
    content: content.kind === 'value' && printedUnit ? { ...content, printedUnit } : content,
    printedTextX: findPrintedTextX(page, bounds),
  };
}

/** Adds `entry`, or replaces the entry with its id. */
export function putEntry(form: Form, entry: FormEntry): Form {
  return { ...form, entries: [...removeEntry(form, entry.id).entries, entry] };
}

export function removeEntry(form: Form, entryId: string): Form {
  return { ...form, entries: form.entries.filter(({ id }) => id !== entryId) };
}

/** Adds `entry`, and narrows the entries outside any blank that would reach into it from the left. */
export function addEntry(form: Form, page: FormPage, entry: FormEntry): Form {
  const { minX } = entry.bounds;
  const entries = form.entries.map((other) => {
    const { bounds, pageIndex } = other;
    const reachesIn =
      pageIndex === entry.pageIndex &&
      isSameRow(bounds, entry.bounds) &&
      bounds.minX < minX &&
      bounds.maxX > minX;
    return reachesIn && !findEntryBlank(page, other)
      ? setEntryBounds(other, page, { ...bounds, maxX: minX })
      : other;
  });
  return { ...form, entries: [...entries, entry] };
}

/** An entry for each empty blank that has a suggestion, on every page. */
export function listSuggestedEntries(
  { entries }: Pick<Form, 'entries'>,
  pages: FormPage[],
): FormEntry[] {
  return pages.flatMap(({ blanks }, pageIndex) =>
    blanks.flatMap((blank) => {
      const content = getSuggestion(blank);
      const isTaken = (entry: FormEntry): boolean =>
        entry.pageIndex === pageIndex && hasCenterIn(entry.bounds, blank.bounds);
      return content && !entries.some(isTaken) ? createEntry(pages, pageIndex, blank, content) : [];
    }),
  );
}

export function applySuggestions(form: Form, pages: FormPage[]): Form {
  return { ...form, entries: [...form.entries, ...listSuggestedEntries(form, pages)] };
}

/** Drops every entry and the picked file's markup, and fills in the job's values. */
export function resetToJobAnswers(form: Form, pages: FormPage[]): Form {
  return applySuggestions({ ...form, entries: [], fileAnswers: 'none' }, pages);
}

/**
 * The entries that another job can use: the linked values. A typed text or a plain check mark gives
 * way to its blank's suggestion, and a text outside any blank leaves only its position.
 */
export function listLayoutEntries({ entries }: Form, pages: FormPage[]): FormEntry[] {
  return entries.flatMap((entry) => {
    if (entry.content.kind === 'value') return entry;
    const blank = findEntryBlank(pages[entry.pageIndex], entry);
    const suggestion = blank && getSuggestion(blank);
    if (blank && suggestion) return createEntry(pages, entry.pageIndex, blank, suggestion);
    return !blank && entry.content.kind === 'text'
      ? { ...entry, content: { kind: 'text', text: '' } }
      : [];
  });
}
