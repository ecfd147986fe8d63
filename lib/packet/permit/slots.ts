import type { Point } from '@/lib/geometry/point';

import { constrainBox, getCenter, getDistanceToBox, isOnPage, sortInReadingOrder } from './boxes';
import { BLANK_HEIGHT } from './import/printedLayout';
import type { Box, EntryContent, FormEntry, FormPage, FormTarget } from './schema';
import { getContentGroup } from './values';

/** A position on a page of the city's form, with the entry that occupies it. */
export type Slot = FormTarget & { entry?: FormEntry };

const FREE_SLOT_WIDTH = 180;
const UNLABELED = { label: '', isCheckbox: false, suggestedValueKey: null };

/** Boxes may overlap, in which case the one whose middle line is closest wins. */
export function findNearest<Item extends { box: Box }>(
  items: readonly Item[],
  point: Point,
  tolerance: number,
): Item | undefined {
  const getOffset = ({ box }: Item): number => Math.abs(getCenter(box).y - point.y);
  const getDistance = ({ box }: Item): number => getDistanceToBox(box, point);
  return items
    .filter((item) => getDistance(item) <= tolerance)
    .sort((a, b) => getDistance(a) - getDistance(b) || getOffset(a) - getOffset(b))[0];
}

/** The entries of one page and its unoccupied targets, in reading order. */
export function listSlots(page: FormPage, entries: readonly FormEntry[]): Slot[] {
  const emptyTargets = new Set(page.targets);
  const filledSlots = entries.map((entry) => {
    const target = findNearest(page.targets, getCenter(entry.box), 0);
    if (target) emptyTargets.delete(target);
    return { ...(target ?? UNLABELED), box: entry.box, entry };
  });
  return sortInReadingOrder([...filledSlots, ...emptyTargets]);
}

/** A slot whose first character, or check mark, is centered on `point`. Undefined off the page. */
export function createFreeSlot(page: FormPage, point: Point): Slot | undefined {
  if (!isOnPage(page, point)) return undefined;
  const x = point.x - BLANK_HEIGHT / 2;
  const y = point.y - BLANK_HEIGHT / 2;
  const width = Math.min(FREE_SLOT_WIDTH, page.width - x);
  return { ...UNLABELED, box: constrainBox({ x, y, width, height: BLANK_HEIGHT }, page) };
}

/** On a line, a check mark takes only the left end, and text that replaces it gets room again. */
export function getEntryBox({ box, isCheckbox, entry }: Slot, content: EntryContent): Box {
  if (isCheckbox) return box;
  if (getContentGroup(content) === 'check')
    return { ...box, width: Math.min(box.width, box.height) };
  const wasCheckMark = entry && getContentGroup(entry.content) === 'check';
  return wasCheckMark ? { ...box, width: FREE_SLOT_WIDTH } : box;
}
