import { createBox } from '@/lib/geometry/bounds';
import type { PagePoint } from '@/lib/geometry/point';
import type { Blank, EntryContent, Form, FormEntry, FormPage } from '@/lib/model/form';
import { getContentGroup } from '@/lib/permit/values';

import {
  addEntry,
  createEntry,
  findEntryBlank,
  findPrintedTextX,
  FREE_WIDTH,
  putEntry,
} from './entryEdits';
import {
  BLANK_HEIGHT,
  constrainBounds,
  getPageBounds,
  getWidth,
  hasCenterIn,
  isSameRow,
  sortInReadingOrder,
} from './pageBounds';

/** A blank as the editor shows it, with the entry that occupies it. */
export type EditableBlank = Blank & {
  /** The entry's id, or else a key for the empty position. */
  id: string;
  pageIndex: number;
  entry?: FormEntry;
  /** The position is the user's choice, and no blank of the form. */
  isFree?: boolean;
};

const MIN_REMAINDER_WIDTH = 30;
/** Printers leave about a quarter inch at each edge. */
const PRINT_MARGIN = 18;
const FREE_BLANK = {
  label: '',
  isCheckbox: false,
  suggestedValueKey: null,
  isReserved: false,
  isFree: true,
};

/** What is left of `blank` to the right of its narrowed text entries, for one more value. */
function findRemainder(blank: Blank, entries: FormEntry[]): Blank | undefined {
  if (entries.length === 0) return blank;
  if (entries.some(({ content }) => getContentGroup(content) === 'check')) return undefined;
  const bounds = { ...blank.bounds, minX: Math.max(...entries.map((entry) => entry.bounds.maxX)) };
  return getWidth(bounds) >= MIN_REMAINDER_WIDTH
    ? { ...blank, bounds, suggestedValueKey: null }
    : undefined;
}

/** The entries of every page and the unoccupied parts of its blanks, in reading order. */
export function listEditableBlanks(
  pages: FormPage[],
  allEntries: readonly FormEntry[],
): EditableBlank[] {
  return pages.flatMap((page, pageIndex) => {
    const entries = allEntries.filter((entry) => entry.pageIndex === pageIndex);
    const entryBlanks = entries.map((entry) => findEntryBlank(page, entry));
    const filledBlanks = entries.map((entry, index) => ({
      ...(entryBlanks[index] ?? FREE_BLANK),
      id: entry.id,
      pageIndex,
      bounds: entry.bounds,
      entry,
    }));
    const emptyBlanks = page.blanks.flatMap((blank, blankIndex) => {
      const remainder = findRemainder(
        blank,
        entries.filter((_, index) => entryBlanks[index] === blank),
      );
      return remainder ? { ...remainder, id: `${pageIndex}:${blankIndex}`, pageIndex } : [];
    });
    return sortInReadingOrder<EditableBlank>([...filledBlanks, ...emptyBlanks]);
  });
}

/** Whether Next stops at `blank`: it is filled, or it is the applicant's and says what it asks. */
export function isStep({ entry, label, isReserved }: EditableBlank): boolean {
  return entry !== undefined || (label !== '' && !isReserved);
}

/**
 * A blank whose first character, or check mark, is centered on `point`, and which ends before the
 * next printed text or entry in its row. Undefined off the page.
 */
export function createFreeBlank(
  page: FormPage,
  pageIndex: number,
  point: PagePoint,
  entries: readonly FormEntry[],
): EditableBlank | undefined {
  const start = createBox(point, BLANK_HEIGHT, BLANK_HEIGHT);
  if (!hasCenterIn(start, getPageBounds(page))) return undefined;
  const end = start.minX + FREE_WIDTH;
  const laterEdges = entries
    .filter((entry) => entry.pageIndex === pageIndex && isSameRow(entry.bounds, start))
    .map(({ bounds }) => bounds.minX)
    .concat(findPrintedTextX(page, { ...start, minX: start.maxX, maxX: end }) ?? [])
    .filter((x) => x > point.x);
  const maxX = Math.max(start.maxX, Math.min(end, page.width - PRINT_MARGIN, ...laterEdges));
  return {
    ...FREE_BLANK,
    id: 'free',
    pageIndex,
    bounds: constrainBounds({ ...start, maxX }, page),
  };
}

/** Puts `content` in `blank`. The new entry is the last of the returned form. */
export function fillBlank(
  form: Form,
  pages: FormPage[],
  blank: EditableBlank,
  content: EntryContent,
): Form {
  const { entry, pageIndex, isCheckbox, bounds } = blank;
  const page = pages[pageIndex];
  if (!entry) return addEntry(form, page, createEntry(pages, pageIndex, blank, content));
  // Text that replaces a check mark on a line gets room again.
  const wasMarkOnLine = !isCheckbox && getContentGroup(entry.content) === 'check';
  const fullBounds = findEntryBlank(page, entry)?.bounds ?? {
    ...bounds,
    maxX: bounds.minX + FREE_WIDTH,
  };
  const replacement = createEntry(
    pages,
    pageIndex,
    wasMarkOnLine ? { ...blank, bounds: fullBounds } : blank,
    content,
  );
  return putEntry(form, { ...replacement, id: entry.id });
}
