import { type Bounds, getBoundsCenter } from '@/lib/geometry/bounds';
import { findMinimum } from '@/lib/utils/findMinimum';

import type { AnalyzedPage } from './analyzePage';
import type { Phrase } from './contentStream';
import {
  findMatchingKey,
  mentionsThirdParty,
  normalizeLabel,
  parseLabel,
  type Party,
} from './vocabulary';

/** Whom or what the blanks under a heading are about. `otherFence` is old, or one of several kinds. */
export type Topic = Party | 'office' | 'neighbor' | 'otherFence' | 'fence' | 'work';

/** `bounds` runs from the heading to the lowest point at which it can still apply. */
export type Section = { topic: Topic; heading: Phrase; bounds: Bounds };

/** These restrict what is filled in, so even a sentence counts. */
const RESTRICTING_PATTERNS = {
  office:
    /\buse only\b|\b(office|official|department|dept|city|staff|internal|committee|board|association) (use|action|decision)$|do not (write|complete)|^disposition$|^to be completed by (?!.*(applicant|owner|contractor))/,
  neighbor:
    /\b(adjoining|adjacent|abutting|affected|neighbo(u?rs?|ring)|next door|(common|shared) (lot|property|boundary))\b/,
  otherFence:
    /^(?!.*\b(proposed|new)\b).*\b(existing|current|old|removed)\b|^(wood(en)?|vinyl|pvc|aluminum|(wrought )?iron|chain ?link) fenc(e|es|ing)$/,
};

const WORK_PATTERNS = {
  fence: /\bfenc(e|es|ing)\b/,
  work: /\b(proposed|project|work|improvements?|description)\b/,
};

const MAX_TITLE_LENGTH = 50;
const MAX_HEADING_LENGTH = 75;
/** The reach of a sentence, and of an office's corner in the upper half of a page. */
const SHORT_RANGE = 80;
const INDENT_TOLERANCE = 40;

/** A short line that is not part of a sentence. */
export function isTitle({ text }: Phrase): boolean {
  return text.length <= MAX_TITLE_LENGTH && /^[A-Z\d]/.test(text) && !/[a-z][.,]$/.test(text);
}

function readTopic(heading: Phrase): Topic | undefined {
  const words = normalizeLabel(heading.text.replace(/\(if .*\)|^(section|part) \w+/i, ''));
  const restriction = findMatchingKey(RESTRICTING_PATTERNS, words);
  if (restriction || !isTitle(heading)) return restriction;
  if (mentionsThirdParty(words)) return 'other';
  return (
    parseLabel(words.replace(/ (details?|contact)$/, ''))?.party ??
    findMatchingKey(WORK_PATTERNS, words)
  );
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
  const isShort =
    heading.text.length > MAX_HEADING_LENGTH || (topic === 'office' && !isFramed && y < height / 2);
  const bottom = isFramed && topic === 'office' ? frameBottom : height;
  const isInRightColumn = heading.bounds.minX > width * 0.48;
  return {
    minX: left?.minX ?? (isInRightColumn ? heading.bounds.minX - INDENT_TOLERANCE : 0),
    minY: heading.bounds.minY,
    maxX: right?.minX ?? width,
    maxY: isShort ? y + SHORT_RANGE : bottom,
  };
}

export function listSections(page: AnalyzedPage): Section[] {
  return page.headings.flatMap((heading) => {
    const topic = readTopic(heading);
    return topic ? { topic, heading, bounds: getSectionBounds(heading, topic, page) } : [];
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
