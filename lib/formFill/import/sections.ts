import { type Bounds, getBoundsCenter } from '@/lib/geometry/bounds';
import type { Phrase } from '@/lib/pdf/contentStream';
import { findMinimum } from '@/lib/utils/findMinimum';

import { getWidth, hasCenterIn, isSameRow } from '../pageBounds';
import type { AnalyzedPage } from './analyzePage';
import type { LabeledBlank } from './printedLayout';
import { normalizeLabel } from './terms';
import {
  findMatchingKey,
  getLabelStem,
  mentionsFence,
  mentionsOtherWork,
  findMentionedParty,
  parseLabel,
  removeAsides,
  type Party,
} from './vocabulary';

/** Whom or what the blanks under a heading are about. `otherFence` is old, or one of several kinds. */
export type Topic = Party | 'office' | 'neighbor' | 'otherFence' | 'fence' | 'otherWork' | 'work';

/** `bounds` runs from the heading to the lowest point at which it can still apply. */
export type Section = { topic: Topic; heading: Phrase; bounds: Bounds };

/** These restrict what is filled in, so even a sentence counts. */
const RESTRICTING_PATTERNS = {
  office:
    /\buse only\b|\b(office|official|department|dept|city|staff|internal|committee|board|association) (use|action|decision)$|do not (write|complete)|^disposition$|to be (completed|filled in|filled out) by (?!.*(applicant|owner|contractor))/,
  neighbor:
    /\b(adjoining|adjacent|abutting|affected|neighbo(u?rs?|ring)|next door|(common|shared) (lot|property|boundary))\b/,
  otherFence:
    /^(?!.*\b(proposed|new)\b).*\b(existing|current|old|removed)\b|^(wood(en)?|vinyl|pvc|aluminum|(wrought )?iron|chain ?link) fenc(e|es|ing)$/,
};

const MAX_TITLE_LENGTH = 50;
const MAX_PARTY_TITLE_WORD_COUNT = 4;
const MAX_HEADING_LENGTH = 75;
/** The reach of a sentence, and of an office's corner in the upper half of a page. */
const SHORT_RANGE = 80;
/** A heading in a column that ends here applies to the rows beside it. */
const MAX_MARGIN_COLUMN_X = 150;
const INDENT_TOLERANCE = 40;

/** A short line that is not part of a sentence. */
export function isTitle({ text }: Phrase): boolean {
  return text.length <= MAX_TITLE_LENGTH && /^[A-Z\d]/.test(text) && !/[a-z][.,]$/.test(text);
}

function readTopic(heading: Phrase): Topic | undefined {
  const words = normalizeLabel(heading.text.replace(/\((if|to be) .*\)$|^(section|part) \w+/i, ''));
  const restriction = findMatchingKey(RESTRICTING_PATTERNS, words);
  if (restriction || !isTitle(heading)) return restriction;
  const stem = normalizeLabel(removeAsides(heading.text));
  const party =
    ((stem.split(' ').length <= MAX_PARTY_TITLE_WORD_COUNT || /information/i.test(heading.text)) &&
    !/associ|^owner (or )?builder/.test(words)
      ? findMentionedParty(stem)
      : undefined) ?? parseLabel(words.replace(/ (details?|data|identification)$/, ''))?.party;
  if (party) return party;
  if (mentionsFence(words)) return 'fence';
  if (mentionsOtherWork(words)) return 'otherWork';
  return /\b(proposed|project|work|improvements?|description)\b/.test(words) ? 'work' : undefined;
}

/** A heading reaches to the nearest vertical rules, and to the bottom of the frame that they form. */
function getSectionBounds(
  heading: Phrase,
  topic: Topic,
  { width, height, verticalRules }: AnalyzedPage,
): Bounds {
  const { x, y } = getBoundsCenter(heading.bounds);
  const rules = verticalRules.filter(({ minY, maxY }) => minY < y && maxY > y);
  const left = findMinimum(
    rules.filter(({ minX }) => minX < x),
    ({ minX }) => -minX,
  );
  const right = findMinimum(
    rules.filter(({ minX }) => minX > x),
    ({ minX }) => minX,
  );
  const frameBottom = left && right ? Math.min(left.maxY, right.maxY) : 0;
  // A frame as low as its heading is a title bar.
  const isFramed = frameBottom > y + SHORT_RANGE / 3;
  const isCorner =
    topic === 'office' && !isFramed && y < height / 2 && getWidth(heading.bounds) < width / 2;
  const isSentence = heading.text.length > MAX_HEADING_LENGTH && /[a-z]/.test(heading.text);
  const bottom = isFramed && topic === 'office' ? frameBottom : height;
  // The office's part at the foot of a page includes the cells beside its heading.
  if (topic === 'office' && y > height * 0.8 && x < width / 2)
    return { minX: 0, minY: heading.bounds.minY, maxX: width, maxY: bottom };
  const isInRightColumn = heading.bounds.minX > width * 0.48;
  return {
    minX: left?.minX ?? (isInRightColumn ? heading.bounds.minX - INDENT_TOLERANCE : 0),
    minY: heading.bounds.minY,
    maxX: right && right.minX > MAX_MARGIN_COLUMN_X ? right.minX : width,
    maxY: isCorner || isSentence ? y + SHORT_RANGE : bottom,
  };
}

export function listSections(page: AnalyzedPage): Section[] {
  return page.headings.flatMap((heading) => {
    const topic = readTopic(heading);
    if (!topic) return [];
    const bounds = getSectionBounds(heading, topic, page);
    const start = { ...bounds, maxY: bounds.minY + SHORT_RANGE };
    // A letterhead may name an engineer or an owner too.
    const isHeading =
      topic in RESTRICTING_PATTERNS ||
      page.blanks.some((blank) => hasCenterIn(blank.bounds, start));
    // Three or more in a row are options to circle.
    const isOption =
      page.headings.filter(
        (other) => isSameRow(other.bounds, heading.bounds) && findMentionedParty(other.text),
      ).length > 2;
    return isHeading && !isOption ? { topic, heading, bounds } : [];
  });
}

/** The section of the nearest heading. The office's section includes its subheadings. */
export function findSection(bounds: Bounds, sections: Section[]): Section | undefined {
  const { x, y } = getBoundsCenter(bounds);
  const enclosing = sections.filter(
    ({ bounds: area }) => x >= area.minX && x <= area.maxX && y >= area.minY && y <= area.maxY,
  );
  const nearest = enclosing.at(-1);
  const startsParty = nearest && ['owner', 'applicant', 'contractor'].includes(nearest.topic);
  return (startsParty ? undefined : enclosing.find(({ topic }) => topic === 'office')) ?? nearest;
}

/**
 * The kind of work that a blank describes: that of the label which it follows or the box
 * which it is indented under, as in "☐ Fence  Height ____", or else that of its section.
 */
export function findWorkTopic(
  { bounds, label }: LabeledBlank,
  section: Section | undefined,
  { blanks }: AnalyzedPage,
): Topic | undefined {
  const { minX } = label?.bounds ?? bounds;
  const subject = blanks
    .filter((other) => other.bounds !== bounds && other.bounds.maxX < minX)
    .filter(
      (other) =>
        isSameRow(other.bounds, bounds) ||
        (other.isCheckbox &&
          other.bounds.maxY < bounds.maxY &&
          bounds.maxY - other.bounds.maxY < INDENT_TOLERANCE &&
          minX - other.bounds.minX < INDENT_TOLERANCE),
    )
    .map((other) => getLabelStem(other.label?.text ?? ''))
    .filter((text) => mentionsFence(text) || mentionsOtherWork(text))
    .at(-1);
  if (subject === undefined || section?.topic === 'otherFence') return section?.topic;
  return mentionsFence(subject) && !/existing|old|remov/i.test(subject) ? 'fence' : 'otherWork';
}
