import { doBoundsOverlap, expandBounds } from '@/lib/geometry/bounds';
import type { Phrase } from '@/lib/pdf/contentStream';

import {
  BLANK_HEIGHT,
  getWidth,
  groupIntoRows,
  hasCenterIn,
  isDirectlyAbove,
  isSameRow,
  sortInReadingOrder,
} from '../pageBounds';
import type { LabeledBlank } from './printedLayout';
import { labelRow } from './sideLabels';
import { labelTableCells } from './tables';
import {
  asksForValue,
  labelVertically,
  MAX_GAP_ABOVE,
  MAX_INDENT,
  MIN_PART_WIDTH,
} from './verticalLabels';
import { parseLabel } from './vocabulary';

const MIN_CONTINUATION_WIDTH = 100;

/** A drawn line or square without a label is a border or part of a logo, unless it continues a blank. */
function isBlank(
  { bounds, field, isTyped, label }: LabeledBlank,
  earlierBlanks: LabeledBlank[],
): boolean {
  if (field || isTyped || label) return true;
  return (
    getWidth(bounds) >= MIN_CONTINUATION_WIDTH &&
    earlierBlanks.some(
      (other) =>
        isDirectlyAbove(other.bounds, bounds, MAX_GAP_ABOVE) &&
        Math.abs(other.bounds.maxX - bounds.maxX) < MAX_INDENT / 3,
    )
  );
}

/** The empty space after each of `phrases` that asks for a value, as in "Name:", and has no line. */
function listUnruledBlanks(
  phrases: Phrase[],
  neighbors: (LabeledBlank | Phrase)[],
): LabeledBlank[] {
  const textEnd = neighbors.reduce((maxX, { bounds }) => Math.max(maxX, bounds.maxX), 0);
  return phrases
    .filter((label) => label.text.endsWith(':') && asksForValue(label))
    .flatMap((label) => {
      const { maxX: labelEnd, maxY: baseline } = label.bounds;
      const edges = neighbors
        .filter(({ bounds }) => bounds.minX >= labelEnd && isSameRow(bounds, label.bounds))
        .map(({ bounds }) => bounds.minX);
      const bounds = {
        minX: labelEnd + 2,
        minY: baseline + 3 - BLANK_HEIGHT,
        maxX: Math.min(textEnd, ...edges) - 2,
        maxY: baseline + 3,
      };
      const headsBlank = neighbors.some(
        (other) => !('text' in other) && isDirectlyAbove(label.bounds, other.bounds, MAX_GAP_ABOVE),
      );
      return getWidth(bounds) >= MIN_PART_WIDTH && !headsBlank
        ? { bounds, isCheckbox: false, label }
        : [];
    });
}

/** A cell that says only "Owner", next to a blank for "Name", is the heading of that block. */
function isHeadingCell(blank: LabeledBlank, blanks: LabeledBlank[]): boolean {
  const { bounds, caption, field } = blank;
  const meaning = caption && !field ? parseLabel(caption.text) : null;
  if (!meaning?.party || meaning.attribute) return false;
  const surroundings = expandBounds(bounds, MAX_INDENT);
  return blanks.some(({ label }) => {
    const other =
      label && doBoundsOverlap(label.bounds, surroundings) ? parseLabel(label.text) : null;
    return !other?.party && /name|company/.test(other?.attribute ?? '');
  });
}

/** A label that wraps is made of several of `phrases`. */
function removeLines(phrases: Set<Phrase>, label: Phrase): void {
  if (phrases.delete(label)) return;
  for (const phrase of phrases)
    if (hasCenterIn(phrase.bounds, label.bounds)) phrases.delete(phrase);
}

/** Gives each blank the phrase that labels it. Returns the blanks in reading order, and as `headings` the phrases that label none. */
export function labelBlanks(
  blanks: LabeledBlank[],
  phrases: Phrase[],
): { blanks: LabeledBlank[]; headings: Phrase[] } {
  const neighbors = [...phrases, ...blanks];
  const candidates = groupIntoRows(blanks).flatMap((row) => labelRow(row, neighbors));
  const sideLabeledBlanks = candidates.filter((blank) => !isHeadingCell(blank, candidates));
  const freePhrases = new Set(phrases);
  const sideLabels = new Set(
    sideLabeledBlanks.map(({ label, bounds }) => label && isSameRow(label.bounds, bounds) && label),
  );
  const rowBlanks = labelTableCells(
    sideLabeledBlanks,
    phrases.filter((phrase) => !sideLabels.has(phrase)),
  );
  for (const { label } of sideLabeledBlanks) if (label) removeLines(freePhrases, label);

  const labeledBlanks: LabeledBlank[] = [];
  for (const rowBlank of rowBlanks) {
    for (const blank of labelVertically(rowBlank, [...freePhrases], rowBlanks)) {
      if (blank.label) removeLines(freePhrases, blank.label);
      if (isBlank(blank, labeledBlanks)) labeledBlanks.push(blank);
    }
  }
  const unruledBlanks = listUnruledBlanks([...freePhrases], [...phrases, ...labeledBlanks]);
  for (const { label } of unruledBlanks) if (label) freePhrases.delete(label);
  return {
    blanks: sortInReadingOrder([...labeledBlanks, ...unruledBlanks]),
    headings: [...freePhrases],
  };
}
