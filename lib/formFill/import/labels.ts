import { type Bounds, getBoundsCenter } from '@/lib/geometry/bounds';
import type { PrintedUnit } from '@/lib/model/form';
import type { Annotation } from '@/lib/pdf/annotations';
import { findMinimum } from '@/lib/utils/findMinimum';

import {
  BLANK_HEIGHT,
  getHeight,
  getWidth,
  groupIntoRows,
  hasHorizontalOverlap,
  isSameRow,
  sortInReadingOrder,
} from '../pageBounds';
import type { Phrase } from './contentStream';
import type { PrintedBlank } from './printedLayout';
import { parseLabel } from './vocabulary';

/** A blank with the evidence for what it asks. */
export type LabeledBlank = PrintedBlank & {
  field?: Annotation;
  label?: Phrase;
  printedUnit?: PrintedUnit;
};

const MAX_LINE_HEIGHT = 3 * BLANK_HEIGHT;
const MAX_LABEL_GAP = 110;
const MAX_CHECKBOX_LABEL_GAP = 22;
const MAX_UNIT_GAP = 12;
const MAX_GAP_ABOVE = 26;
const MAX_CAPTION_GAP = 9;
/** Up to this gap, a text under a line is that line's caption even if another line follows. */
const CLOSE_CAPTION_GAP = 6;
const MAX_CAPTION_LENGTH = 60;
const MAX_INDENT = 30;
/** The room that a captioned part of a line gets at least, where its neighbor can spare it. */
const MIN_PART_WIDTH = 72;
const PART_WIDTHS: Partial<Record<string, number>> = { state: 30, zip: 45, email: 130 };
const MIN_CONTINUATION_WIDTH = 100;

const UNIT_PATTERNS: [unit: PrintedUnit, suffix: RegExp, label: RegExp][] = [
  ['$', /^dollars/i, /\$\W*$/],
  ['ft', /^\(?(lin(ear|eal|\.)? )?(ft\b|feet|foot|['’](?!\w))/i, /\b(ft|feet)\W*$/i],
  ['in', /^\(?(in\.|in$|inch|["”](?!\w))/i, /(\(in|inches)\W*$/i],
];

/** A label is beside the first line of a tall blank, and the baseline of a field that is a little too tall. */
function getLabelLine(bounds: Bounds): Bounds {
  if (getHeight(bounds) > MAX_LINE_HEIGHT) return { ...bounds, maxY: bounds.minY + BLANK_HEIGHT };
  const isSingleLine = getHeight(bounds) < 1.5 * BLANK_HEIGHT;
  return isSingleLine
    ? { ...bounds, minY: Math.max(bounds.minY, bounds.maxY - BLANK_HEIGHT) }
    : bounds;
}

/** The phrase next to `blank` in its row, unless another blank is closer. */
function findBeside(
  blank: LabeledBlank,
  side: 'left' | 'right',
  maxGap: number,
  neighbors: (LabeledBlank | Phrase)[],
): Phrase | undefined {
  const bounds = getLabelLine(blank.bounds);
  const getGap = ({ bounds: other }: { bounds: Bounds }): number =>
    side === 'right' ? other.minX - bounds.maxX : bounds.minX - other.maxX;
  const isOnSide = (other: Bounds): boolean =>
    side === 'right'
      ? other.minX > getBoundsCenter(bounds).x
      : other.minX + other.maxX < 2 * bounds.minX;
  const nearest = findMinimum(
    neighbors.filter(
      (other) => isOnSide(other.bounds) && isSameRow(getLabelLine(other.bounds), bounds),
    ),
    getGap,
  );
  return nearest && 'text' in nearest && getGap(nearest) <= maxGap ? nearest : undefined;
}

/** Labels follow the boxes of a row, unless its last box has nothing after it. */
function labelRow(row: LabeledBlank[], neighbors: (LabeledBlank | Phrase)[]): LabeledBlank[] {
  const lastBox = row.filter(({ isCheckbox }) => isCheckbox).at(-1);
  const boxSide =
    lastBox && findBeside(lastBox, 'right', MAX_CHECKBOX_LABEL_GAP, neighbors) ? 'right' : 'left';
  return row.map((blank) => {
    if (blank.isCheckbox)
      return { ...blank, label: findBeside(blank, boxSide, MAX_CHECKBOX_LABEL_GAP, neighbors) };
    // A tall blank, like one with a caption, is usually labeled at its top.
    const isLabeledAtTop = blank.caption !== undefined || getHeight(blank.bounds) > MAX_LINE_HEIGHT;
    const left = findBeside(
      blank,
      'left',
      isLabeledAtTop ? MAX_UNIT_GAP : MAX_LABEL_GAP,
      neighbors,
    );
    // An X only marks where to sign.
    const label = left && left.text !== 'X' ? left : blank.caption;
    const suffix = findBeside(blank, 'right', MAX_UNIT_GAP, neighbors);
    const [printedUnit] =
      UNIT_PATTERNS.find(
        ([, suffixPattern, labelPattern]) =>
          suffixPattern.test(suffix?.text ?? '') || labelPattern.test(label?.text ?? ''),
      ) ?? [];
    return { ...blank, label, printedUnit };
  });
}

function isDirectlyAbove(upper: Bounds, lower: Bounds, maxGap: number): boolean {
  const gap = lower.minY - upper.maxY;
  return gap >= -4 && gap <= maxGap && hasHorizontalOverlap(upper, lower);
}

function findAbove(
  { bounds }: LabeledBlank,
  neighbors: (LabeledBlank | Phrase)[],
): Phrase | undefined {
  const nearest = findMinimum(
    neighbors.filter((other) => isDirectlyAbove(other.bounds, bounds, MAX_GAP_ABOVE)),
    (other) => Math.round(bounds.minY - other.bounds.maxY) * 1000 + other.bounds.minX,
  );
  return nearest && 'text' in nearest && nearest.bounds.minX > bounds.minX - MAX_INDENT
    ? nearest
    : undefined;
}

function listCaptionsBelow(
  { bounds }: LabeledBlank,
  phrases: Phrase[],
  blanks: LabeledBlank[],
): Phrase[] {
  const precedesBlank = (phrase: Phrase): boolean =>
    blanks.some(
      (other) => !other.label && isDirectlyAbove(phrase.bounds, other.bounds, MAX_CAPTION_GAP),
    );
  return phrases
    .filter(({ text }) => text.length <= MAX_CAPTION_LENGTH && !text.endsWith(':'))
    .filter((phrase) => isDirectlyAbove(bounds, phrase.bounds, MAX_CAPTION_GAP))
    .filter((phrase) => phrase.bounds.minX > bounds.minX - MAX_INDENT)
    .filter(
      (phrase) => phrase.bounds.minY - bounds.maxY <= CLOSE_CAPTION_GAP || !precedesBlank(phrase),
    );
}

/** One blank for each of `labels`, which are ordered from left to right. */
function splitAtLabels(blank: LabeledBlank, labels: Phrase[]): LabeledBlank[] {
  const { minX, maxX } = blank.bounds;
  const edges = [maxX];
  for (let index = labels.length - 1; index > 0; index--) {
    const preferredX = Math.min(
      labels[index].bounds.minX - 4,
      edges[0] - (PART_WIDTHS[parseLabel(labels[index].text)?.attribute ?? ''] ?? MIN_PART_WIDTH),
    );
    const previousEnd = Math.min(labels[index - 1].bounds.maxX + 4, labels[index].bounds.minX);
    edges.unshift(
      Math.max(preferredX, previousEnd, labels[index].bounds.minX - 2 * MAX_INDENT, minX),
    );
  }
  return labels.map((label, index) => ({
    ...blank,
    label,
    bounds: { ...blank.bounds, minX: index === 0 ? minX : edges[index - 1], maxX: edges[index] },
  }));
}

function asksForValue(phrase: Phrase | undefined): boolean {
  const meaning = phrase && parseLabel(phrase.text);
  return Boolean(meaning?.attribute ?? meaning?.valueKey);
}

/** Labels `blank` from above or below with `freePhrases`. A line with several captions is divided. */
function labelVertically(
  blank: LabeledBlank,
  freePhrases: Phrase[],
  blanks: LabeledBlank[],
): LabeledBlank[] {
  if (blank.isCheckbox || blank.caption) return [blank];
  const captions = listCaptionsBelow(blank, freePhrases, blanks);
  if (blank.label) {
    const laterCaptions = captions.filter(
      (caption) =>
        caption.bounds.minX > blank.bounds.minX + MIN_PART_WIDTH &&
        parseLabel(caption.text)?.attribute,
    );
    return blank.field ? [blank] : splitAtLabels(blank, [blank.label, ...laterCaptions]);
  }
  const above = findAbove(blank, [...freePhrases, ...blanks]);
  // The text above a typed or drawn line is not its label when it is the heading of a section.
  const isAboveLabel =
    asksForValue(above) ||
    (captions.length === 0 && (blank.field || /[:?]$/.test(above?.text ?? '')));
  if (above && isAboveLabel) return [{ ...blank, label: above }];
  if (captions.length === 0) return [blank];
  return splitAtLabels(blank, blank.field ? captions.slice(0, 1) : captions);
}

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

/** Gives each blank the phrase that labels it. Returns the blanks in reading order. */
export function labelBlanks(blanks: LabeledBlank[], phrases: Phrase[]): LabeledBlank[] {
  const neighbors = [...phrases, ...blanks];
  const rowBlanks = groupIntoRows(blanks).flatMap((row) => labelRow(row, neighbors));
  const freePhrases = new Set(phrases);
  for (const { label } of rowBlanks) if (label) freePhrases.delete(label);

  const labeledBlanks: LabeledBlank[] = [];
  for (const rowBlank of rowBlanks) {
    for (const blank of labelVertically(rowBlank, [...freePhrases], rowBlanks)) {
      if (blank.label) freePhrases.delete(blank.label);
      if (isBlank(blank, labeledBlanks)) labeledBlanks.push(blank);
    }
  }
  const unruledBlanks = listUnruledBlanks([...freePhrases], [...phrases, ...labeledBlanks]);
  return sortInReadingOrder([...labeledBlanks, ...unruledBlanks]);
}
