import {
  type Box,
  constrainBox,
  getCenter,
  getDistanceToBox,
  getRight,
  isOnPage,
  isSameRow,
  sortInReadingOrder,
} from '@/lib/geometry/box';
import type { PagePoint } from '@/lib/geometry/point';
import type { EntryContent, FormBlank, FormEntry, FormPage } from '@/lib/model/cityForm';
import { getContentGroup } from '@/lib/permit/values';

import { BLANK_HEIGHT } from './import/printedLayout';

/** A position on a page of the city's form, with the entry that occupies it. */
export type Slot = FormBlank & {
  entry?: FormEntry;
  /** The position is the user's choice, and no field or blank of the form. */
  isFree?: boolean;
};

const FREE_SLOT_WIDTH = 180;
const MIN_REMAINDER_WIDTH = 30;
/** Printers leave about a quarter inch at each edge. */
const PRINT_MARGIN = 18;
const FREE_SLOT = { label: '', isCheckbox: false, suggestedValueKey: null, isFree: true };

/** Boxes may overlap, in which case the one whose middle line is closest wins. */
export function findNearest<Item extends { box: Box }>(
  items: readonly Item[],
  point: PagePoint,
  tolerance: number,
): Item | undefined {
  const getOffset = ({ box }: Item): number => Math.abs(getCenter(box).y - point.y);
  const getDistance = ({ box }: Item): number => getDistanceToBox(box, point);
  return items
    .filter((item) => getDistance(item) <= tolerance)
    .sort((a, b) => getDistance(a) - getDistance(b) || getOffset(a) - getOffset(b))[0];
}

/** What is left of `blank` to the right of its narrowed text entries, for one more value. */
function findRemainder(blank: FormBlank, entries: FormEntry[]): Slot | undefined {
  if (entries.length === 0) return blank;
  if (entries.some(({ content }) => getContentGroup(content) === 'check')) return undefined;
  const x = Math.max(...entries.map(({ box }) => getRight(box)));
  const box = { ...blank.box, x, width: getRight(blank.box) - x };
  return box.width >= MIN_REMAINDER_WIDTH ? { ...blank, box, suggestedValueKey: null } : undefined;
}

/** The entries of one page and the unoccupied parts of its targets, in reading order. */
export function listSlots(page: FormPage, entries: readonly FormEntry[]): Slot[] {
  const entryBlanks = entries.map(({ box }) => findNearest(page.targets, getCenter(box), 0));
  const filledSlots = entries.map((entry, index) => ({
    ...(entryBlanks[index] ?? FREE_SLOT),
    box: entry.box,
    entry,
  }));
  const emptySlots = page.targets.flatMap((blank) => {
    const blankEntries = entries.filter((_, index) => entryBlanks[index] === blank);
    return findRemainder(blank, blankEntries) ?? [];
  });
  return sortInReadingOrder([...filledSlots, ...emptySlots]);
}

/**
 * A slot whose first character, or check mark, is centered on `point`, and which ends before the
 * next of `entries` in its row. Undefined off the page.
 */
export function createFreeSlot(
  page: FormPage,
  point: PagePoint,
  entries: readonly FormEntry[],
): Slot | undefined {
  if (!isOnPage(page, point)) return undefined;
  const box = {
    x: point.x - BLANK_HEIGHT / 2,
    y: point.y - BLANK_HEIGHT / 2,
    width: FREE_SLOT_WIDTH,
    height: BLANK_HEIGHT,
  };
  const laterEntries = entries.filter(
    (entry) => isSameRow(entry.box, box) && entry.box.x > point.x,
  );
  const right = Math.min(
    getRight(box),
    page.width - PRINT_MARGIN,
    ...laterEntries.map((entry) => entry.box.x),
  );
  const width = Math.max(right - box.x, BLANK_HEIGHT);
  return { ...FREE_SLOT, box: constrainBox({ ...box, width }, page) };
}

/** The free entries that reach into `box` from the left, narrowed so that longer values stay out of it. */
export function narrowOverlappingEntries(slots: readonly Slot[], box: Box): FormEntry[] {
  return slots
    .flatMap(({ entry, isFree }) => (isFree && entry ? entry : []))
    .filter(
      (entry) => isSameRow(entry.box, box) && entry.box.x < box.x && getRight(entry.box) > box.x,
    )
    .map((entry) => ({ ...entry, box: { ...entry.box, width: box.x - entry.box.x } }));
}

/** On a line, a check mark takes only the left end, and text that replaces it gets room again. */
export function getEntryBox({ box, isCheckbox, entry }: Slot, content: EntryContent): Box {
  if (isCheckbox) return box;
  if (getContentGroup(content) === 'check')
    return { ...box, width: Math.min(box.width, box.height) };
  const wasCheckMark = entry && getContentGroup(entry.content) === 'check';
  return wasCheckMark ? { ...box, width: FREE_SLOT_WIDTH } : box;
}
