import {
  getBottom,
  getCenter,
  getDistanceToBox,
  hasHorizontalOverlap,
  isSameRow,
} from '@/lib/geometry/box';
import type { Box } from '@/lib/geometry/box';

import type { AnalyzedPage, DetectedBlank } from './detectedBlanks';
import { hasForeignWord, type Meaning, normalizeLabel, parseLabel } from './vocabulary';

const RESERVED_HEADING =
  /\b(office|official|department|dept|city|staff|internal) use\b|do not (write|complete)|\b(adjoining|adjacent|abutting) (property )?owner|\bneighbor(s|ing)?\b/;
/** The assumed height of a reserved area that starts in the upper half of a page. */
const RESERVED_AREA_HEIGHT = 90;
const RESERVED_AREA_MARGIN = 40;
const MAX_CAPTION_GAP = 10;
/** A longer tooltip is an instruction, which may mention anyone. */
const MAX_TOOLTIP_LENGTH = 60;

/** The areas under headings such as "For office use only" and "Consent of adjoining owners". */
export function listReservedAreas({ phrases, width, height }: AnalyzedPage): Box[] {
  return phrases
    .filter(({ text }) => RESERVED_HEADING.test(normalizeLabel(text)))
    .map(({ box }) => ({
      x: box.x > width * 0.6 ? box.x - RESERVED_AREA_MARGIN : 0,
      y: box.y,
      width,
      height: box.y > height / 2 ? height : RESERVED_AREA_HEIGHT,
    }));
}

export function isInArea({ box }: DetectedBlank, area: Box): boolean {
  return getDistanceToBox(area, { x: getCenter(box).x, y: box.y }) === 0;
}

function hasForeignCaption({ box }: DetectedBlank, { phrases }: AnalyzedPage): boolean {
  return phrases.some(
    (phrase) =>
      hasHorizontalOverlap(phrase.box, box) &&
      getBottom(phrase.box) > box.y - MAX_CAPTION_GAP &&
      phrase.box.y < getBottom(box) + MAX_CAPTION_GAP &&
      hasForeignWord(phrase.text),
  );
}

/** "Owner ______ Date ______" asks for a signature, although it does not say so. */
function isSignatureLine(blank: DetectedBlank, page: AnalyzedPage): boolean {
  const isBesideDate = page.blanks.some(
    ({ box, name, printedLabel }) =>
      isSameRow(box, blank.box) &&
      [name, printedLabel?.text ?? ''].some((text) => /^dated?\b/.test(normalizeLabel(text))),
  );
  return isBesideDate || hasForeignCaption(blank, page);
}

/** Form editors copy a tooltip along with its field, so a repeated one proves nothing. */
function hasReliableTooltip(blank: DetectedBlank, page: AnalyzedPage): boolean {
  const isRepeated = page.blanks.some(
    (other) => other !== blank && other.tooltip === blank.tooltip,
  );
  return !isRepeated && !hasForeignCaption(blank, page);
}

/** Null when the two meanings disagree. */
function mergeMeanings(named: Meaning, printed: Meaning): Meaning | null {
  const party = named.party ?? printed.party;
  const attribute = named.attribute ?? printed.attribute;
  const isConsistent =
    named.valueKey === printed.valueKey &&
    party === (printed.party ?? party) &&
    (named.attribute ?? 'name') === (printed.attribute ?? 'name');
  return isConsistent ? { ...named, party, attribute } : null;
}

function hasCommonWord(first: string, second: string): boolean {
  const words = normalizeLabel(second).split(' ');
  return normalizeLabel(first)
    .split(' ')
    .some((word) => words.includes(word));
}

function chooseMeaning(blank: DetectedBlank, page: AnalyzedPage): Meaning | null {
  const { name, tooltip, printedLabel } = blank;
  const printed = printedLabel ? parseLabel(printedLabel.text) : null;
  if (normalizeLabel(name) !== '') {
    const named = parseLabel(name);
    if (named && printed) return mergeMeanings(named, printed);
    return !printedLabel || hasCommonWord(name, printedLabel.text) ? named : null;
  }
  if (printedLabel) return printed;
  return hasReliableTooltip(blank, page) ? parseLabel(tooltip) : null;
}

/**
 * Reads a text input by its name, else its printed label, else its tooltip.
 * Null when that is not understood, or when other evidence speaks against it.
 */
export function readMeaning(blank: DetectedBlank, page: AnalyzedPage): Meaning | null {
  const { tooltip, printedLabel } = blank;
  if (hasForeignWord(printedLabel?.text ?? '')) return null;
  if (tooltip.length <= MAX_TOOLTIP_LENGTH && hasForeignWord(tooltip)) return null;
  const meaning = chooseMeaning(blank, page);
  if (!meaning?.party || meaning.attribute) return meaning;
  return isSignatureLine(blank, page) ? null : { ...meaning, attribute: 'name' };
}
