import type { Plan } from '@/lib/model/plan';
import type { Note, Tree } from '@/lib/model/site';
import { cleanText } from '@/lib/text/cleanText';

import type { EditResult } from './editResult';
import { validateSize } from './limits';
import { updateSite } from './siteEdits';

const MAX_TREE_COUNT = 50;
const MAX_NOTE_COUNT = 20;
const MAX_NOTE_LENGTH = 60;
export const CANOPY_WIDTH_RANGE = { minFt: 2, maxFt: 150 };

/** Replaces the item with the same id, or appends it. */
function upsertItem<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((other) => (other.id === item.id ? item : other))
    : [...items, item];
}

/** Adds or replaces a tree. */
export function saveTree(plan: Plan, tree: Tree): EditResult {
  const trees = upsertItem(plan.site.trees, tree);
  const message =
    trees.length > MAX_TREE_COUNT
      ? `A plan can have up to ${MAX_TREE_COUNT} trees.`
      : validateSize('a width', tree.canopyWidthFt, CANOPY_WIDTH_RANGE);
  return message ? { message } : updateSite(plan, { trees });
}

/** Adds or replaces a note. */
export function saveNote(plan: Plan, note: Note): EditResult {
  const text = cleanText(note.text);
  if (text === '') return { message: 'Type the note.' };
  if (text.length > MAX_NOTE_LENGTH) {
    return {
      message: `A note can have up to ${MAX_NOTE_LENGTH} characters. This has ${text.length}.`,
    };
  }
  const notes = upsertItem(plan.site.notes, { ...note, text });
  return notes.length > MAX_NOTE_COUNT
    ? { message: `A plan can have up to ${MAX_NOTE_COUNT} notes.` }
    : updateSite(plan, { notes });
}

/** Removes the structure, tree or note with `itemId`. */
export function removeSiteItem(plan: Plan, itemId: string): Plan {
  const { structures, trees, notes } = plan.site;
  const isKept = ({ id }: { id: string }): boolean => id !== itemId;
  if ([...structures, ...trees, ...notes].every(isKept)) return plan;
  return updateSite(plan, {
    structures: structures.filter(isKept),
    trees: trees.filter(isKept),
    notes: notes.filter(isKept),
  });
}
