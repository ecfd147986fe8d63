import { type Bounds, doBoundsOverlap, expandBounds, getBoundsCenter } from '@/lib/geometry/bounds';
import type { PrintedUnit } from '@/lib/model/form';
import type { Annotation } from '@/lib/pdf/annotations';
import { findMinimum } from '@/lib/utils/findMinimum';

import {
  BLANK_HEIGHT,
  getHeight,
  getWidth,
  groupIntoRows,
  hasCenterIn,
  isDirectlyAbove,
  isSameRow,
  sortInReadingOrder,
} from '../pageBounds';
import type { Phrase } from '@/lib/pdf/contentStream';
import { joinPhrases, type PrintedBlank } from './printedLayout';
import { labelTableCells } from './tables';
import { hasCommonWord } from './terms';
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
const MAX_AREA_CODE_WIDTH = 50;
const MAX_GAP_ABOVE = 26;
const MAX_CAPTION_GAP = 9;
/** A label may sit this much higher than the room on its line. */
const MAX_LABEL_RISE = 5;
const MAX_LABEL_LINE_COUNT = 4;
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

/** The phrase next to `bounds` in their row, unless another blank is closer. */
function findBeside(
  bounds: Bounds,
  side: 'left' | 'right',
  maxGap: number,
  neighbors: (LabeledBlank | Phrase)[],
): Phrase | undefined {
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

/** Labels follow the boxes of a row, unless "Yes" precedes its first box or nothing follows its last. */
function getBoxLabelSide(
  row: LabeledBlank[],
  neighbors: (LabeledBlank | Phrase)[],
): 'left' | 'right' {
  const boxes = row.filter(({ isCheckbox }) => isCheckbox);
  if (boxes.length === 0) return 'right';
  const first = findBeside(boxes[0].bounds, 'left', MAX_CHECKBOX_LABEL_GAP, neighbors);
  const last = findBeside(
    boxes[boxes.length - 1].bounds,
    'right',
    MAX_CHECKBOX_LABEL_GAP,
    neighbors,
  );
  return last && !/\byes$/i.test(first?.text ?? '') ? 'right' : 'left';
}

function labelRow(row: LabeledBlank[], neighbors: (LabeledBlank | Phrase)[]): LabeledBlank[] {
  const boxSide = getBoxLabelSide(row, neighbors);
  const labeled = row.map((blank): LabeledBlank => {
    if (blank.isCheckbox)
      return {
        ...blank,
        label: findBeside(blank.bounds, boxSide, MAX_CHECKBOX_LABEL_GAP, neighbors),
      };
    // A tall blank, like one with a caption, is usually labeled at its top.
    const isLabeledAtTop = blank.caption !== undefined || getHeight(blank.bounds) > MAX_LINE_HEIGHT;
    const line = getLabelLine(blank.bounds);
    const raisedLine = { ...line, minY: blank.bounds.minY - MAX_LABEL_RISE };
    const left =
      findBeside(line, 'left', isLabeledAtTop ? MAX_UNIT_GAP : MAX_LABEL_GAP, neighbors) ??
      findBeside(raisedLine, 'left', MAX_UNIT_GAP, neighbors);
    // An X only marks where to sign, and a dollar sign is a unit.
    const isCaptionLine = left && blank.caption && hasCenterIn(left.bounds, blank.caption.bounds);
    const label = left && !/^[Xx$]$/.test(left.text) && !isCaptionLine ? left : blank.caption;
    const suffix = findBeside(line, 'right', MAX_UNIT_GAP, neighbors);
    const [printedUnit] =
      UNIT_PATTERNS.find(
        ([, suffixPattern, labelPattern]) =>
          suffixPattern.test(suffix?.text ?? '') || labelPattern.test((left ?? label)?.text ?? ''),
      ) ?? [];
    return { ...blank, label, printedUnit };
  });
  // In "Phone (___) ______", the label also belongs to the blank after the area code.
  return labeled.map((blank, index) => {
    const previous = labeled[index - 1] as LabeledBlank | undefined;
    const followsAreaCode =
      previous?.label &&
      getWidth(previous.bounds) < MAX_AREA_CODE_WIDTH &&
      parseLabel(previous.label.text)?.attribute === 'phone';
    return followsAreaCode && !blank.label ? { ...blank, label: previous.label } : blank;
  });
}

function asksForValue(phrase: Phrase | undefined): boolean {
  const meaning = phrase && parseLabel(phrase.text);
  return Boolean(meaning?.attribute ?? meaning?.valueKey);
}

/** `lastLine` with as many of the lines that wrap into it as still ask for a value. */
function extendUpward(lastLine: Phrase, phrases: Phrase[]): Phrase {
  const lines = [lastLine];
  let label = lastLine;
  while (lines.length < MAX_LABEL_LINE_COUNT) {
    const [{ bounds }] = lines;
    const previous = phrases.find(
      (phrase) =>
        phrase.bounds.maxY < bounds.minY &&
        isDirectlyAbove(phrase.bounds, bounds, 1.5 * getHeight(bounds)),
    );
    if (!previous) break;
    lines.unshift(previous);
    if (asksForValue(joinPhrases(lines))) label = joinPhrases(lines);
  }
  return label;
}

/** The phrases after `label` in its row that ask for more values in the same blank. */
function listLaterLabels(label: Phrase, { bounds }: LabeledBlank, phrases: Phrase[]): Phrase[] {
  return phrases.filter(
    (phrase) =>
      phrase.bounds.minX > Math.max(label.bounds.maxX, bounds.minX + MIN_PART_WIDTH) &&
      phrase.bounds.maxX < bounds.maxX + MAX_INDENT &&
      isSameRow(phrase.bounds, label.bounds) &&
      asksForValue(phrase),
  );
}

/** The row of phrases directly over the blank, from left to right, unless another blank is closer. */
function listLabelsAbove(blank: LabeledBlank, phrases: Phrase[], blanks: LabeledBlank[]): Phrase[] {
  const { bounds } = blank;
  const candidates = [...phrases, ...blanks].filter((other) =>
    isDirectlyAbove(other.bounds, bounds, MAX_GAP_ABOVE),
  );
  // An option or a hint may lie between a blank and its label.
  const isHint = (other: Phrase | LabeledBlank): boolean =>
    'text' in other && other.bounds.minX > bounds.minX + 3 * MAX_INDENT && !asksForValue(other);
  const nearest = findMinimum(
    candidates.filter((other) => !isHint(other)),
    (other) => Math.round((bounds.minY - other.bounds.maxY) / 3) * 1000 + other.bounds.minX,
  );
  if (!nearest || !('text' in nearest)) return [];
  const label = extendUpward(nearest, phrases);
  if (nearest.bounds.minX < bounds.minX - MAX_INDENT && !asksForValue(label)) return [];
  return [label, ...listLaterLabels(nearest, blank, phrases)];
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
  // A field's answer covers all of its labels.
  if (blank.field?.value) return [{ ...blank, label: labels[0] }];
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
    field: index === 0 ? blank.field : undefined,
    label,
    bounds: { ...blank.bounds, minX: index === 0 ? minX : edges[index - 1], maxX: edges[index] },
  }));
}

/** Labels `blank` from above or below with `freePhrases`. A line with several captions is divided. */
function labelVertically(
  blank: LabeledBlank,
  freePhrases: Phrase[],
  blanks: LabeledBlank[],
): LabeledBlank[] {
  if (blank.isCheckbox) return [blank];
  if (blank.caption && blank.label)
    return splitAtLabels(blank, [blank.label, ...listLaterLabels(blank.label, blank, freePhrases)]);
  const captions = listCaptionsBelow(blank, freePhrases, blanks);
  if (blank.label) {
    const laterCaptions = captions.filter(
      (caption) =>
        caption.bounds.minX > blank.bounds.minX + MIN_PART_WIDTH &&
        parseLabel(caption.text)?.attribute,
    );
    return blank.field ? [blank] : splitAtLabels(blank, [blank.label, ...laterCaptions]);
  }
  const above = listLabelsAbove(blank, freePhrases, blanks);
  // The text above a typed or drawn line is not its label when it is a section's heading or ends a sentence.
  const isLabeledAbove =
    (asksForValue(above[0]) && !(/^[a-z]/.test(above[0].text) && asksForValue(captions[0]))) ||
    hasCommonWord(blank.field?.name ?? '', above[0]?.text ?? '') ||
    (captions.length === 0 && (blank.field || /[:?]$/.test(above[0]?.text ?? '')));
  const labels = isLabeledAbove ? above : captions;
  if (labels.length === 0) return [blank];
  return splitAtLabels(blank, blank.field && !isLabeledAbove ? labels.slice(0, 1) : labels);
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
