import type { Bounds } from '@/lib/geometry/bounds';
import type { Phrase } from '@/lib/pdf/contentStream';

import { getWidth, hasCenterIn, isSameRow } from '../pageBounds';
import { joinPhrases, type LabeledBlank } from './printedLayout';

const MAX_CELL_GAP = 9;
const ALIGNMENT_TOLERANCE = 5;
const HEADER_HEIGHT = 32;

function isBefore(left: Bounds, right: Bounds): boolean {
  return Math.abs(right.minX - left.maxX) <= MAX_CELL_GAP && isSameRow(left, right);
}

function isOver(upper: Bounds, lower: Bounds): boolean {
  return (
    upper.minY < lower.minY &&
    Math.abs(lower.minY - upper.maxY) <= MAX_CELL_GAP &&
    Math.abs(upper.minX - lower.minX) + Math.abs(upper.maxX - lower.maxX) <= 2 * ALIGNMENT_TOLERANCE
  );
}

/** The first cell of the row or column of `cell`. Undefined if `cell` is alone in it. */
function findFirstCell(
  cell: LabeledBlank,
  cells: LabeledBlank[],
  precedes: (first: Bounds, second: Bounds) => boolean,
): LabeledBlank | undefined {
  const previous = cells.find((other) => other !== cell && precedes(other.bounds, cell.bounds));
  if (previous) return findFirstCell(previous, cells, precedes) ?? previous;
  return cells.some((other) => other !== cell && precedes(cell.bounds, other.bounds))
    ? cell
    : undefined;
}

/** In a grid of blanks, a cell's label is its row's followed by its column's: "Owner" and "Phone". */
export function labelTableCells(blanks: LabeledBlank[], phrases: Phrase[]): LabeledBlank[] {
  const cells = blanks.filter(
    ({ isCheckbox, bounds }) => !isCheckbox && getWidth(bounds) > 2 * MAX_CELL_GAP,
  );
  return blanks.map((blank) => {
    const rowLabel = cells.includes(blank) && findFirstCell(blank, cells, isBefore)?.label;
    const top = rowLabel && findFirstCell(blank, cells, isOver)?.bounds;
    if (!rowLabel || !top) return blank;
    const headerBounds = { ...top, minY: top.minY - HEADER_HEIGHT, maxY: top.minY };
    const header = phrases.filter(({ bounds }) => hasCenterIn(bounds, headerBounds));
    if (header.length === 0) return blank;
    const { text } = joinPhrases([rowLabel, ...header]);
    return { ...blank, label: { ...rowLabel, text }, isCheckbox: /\? (yes|no)$/i.test(text) };
  });
}
