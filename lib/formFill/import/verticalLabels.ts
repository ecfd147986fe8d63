// The labels over a blank, and the captions under it.
import type { Phrase } from '@/lib/pdf/contentStream';
import { findMinimum } from '@/lib/utils/findMinimum';

import { getHeight, isDirectlyAbove, isSameRow } from '../pageBounds';
import { joinPhrases, type LabeledBlank } from './printedLayout';
import { hasCommonWord } from './terms';
import { parseLabel } from './vocabulary';

export const MAX_GAP_ABOVE = 26;
const MAX_CAPTION_GAP = 9;
const MAX_LABEL_LINE_COUNT = 4;
/** Up to this gap, a text under a line is that line's caption even if another line follows. */
const CLOSE_CAPTION_GAP = 6;
const MAX_CAPTION_LENGTH = 60;
export const MAX_INDENT = 30;
/** The room that a captioned part of a line gets at least, where its neighbor can spare it. */
export const MIN_PART_WIDTH = 72;
const PART_WIDTHS: Partial<Record<string, number>> = { state: 30, zip: 45, email: 130 };

export function asksForValue(phrase: Phrase | undefined): boolean {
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
export function labelVertically(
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
