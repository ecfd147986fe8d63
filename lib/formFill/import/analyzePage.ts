import type { PDFPage } from '@cantoo/pdf-lib';

import { type Bounds, expandBounds, type Size } from '@/lib/geometry/bounds';
import type { Blank } from '@/lib/model/form';
import { type Annotation, listVisibleAnnotations } from '@/lib/pdf/annotations';
import { type Phrase, readPageMarks } from '@/lib/pdf/contentStream';
import { transformBounds } from '@/lib/pdf/matrix';

import { getFormGeometry } from '../formGeometry';
import {
  BLANK_HEIGHT,
  getHeight,
  getPageBounds,
  getWidth,
  hasCenterIn,
  hasHorizontalOverlap,
  isSameRow,
} from '../pageBounds';
import { labelBlanks } from './labels';
import { type LabeledBlank, type PrintedBlank, readPrintedLayout } from './printedLayout';

/** `blanks` are in reading order. `headings` are the phrases that label no blank. */
export type AnalyzedPage = Size & {
  blanks: LabeledBlank[];
  phrases: Phrase[];
  headings: Phrase[];
  verticalRules: Bounds[];
};

/** Later pages keep their fields, but their printed content is not read. */
const MAX_ANALYZED_PAGE_COUNT = 8;
/** Labeling takes quadratic time, so a page with more blanks or phrases is not labeled. */
const MAX_ITEM_COUNT = 600;

/**
 * A field that fills a table cell has the cell's caption. One that was drawn over its own caption
 * starts under or after that caption.
 */
function createFieldBlank(
  field: Annotation,
  bounds: Bounds,
  phrases: Phrase[],
  printedBlanks: PrintedBlank[],
): LabeledBlank {
  const cell = printedBlanks.find(
    (other) => hasCenterIn(bounds, other.bounds) && hasCenterIn(other.bounds, bounds),
  );
  const blank = { field, bounds, isCheckbox: field.kind === 'checkbox', caption: cell?.caption };
  const caption = phrases.find((phrase) => hasCenterIn(phrase.bounds, bounds));
  if (blank.isCheckbox || !caption) return blank;
  const below = { ...bounds, minY: caption.bounds.maxY + 1 };
  if (getHeight(below) >= BLANK_HEIGHT - 3) {
    const isOwnCaption = caption.bounds.minX - bounds.minX < BLANK_HEIGHT;
    return { ...blank, bounds: below, caption: isOwnCaption ? caption : undefined };
  }
  const before = { ...bounds, maxX: caption.bounds.minX };
  const after = { ...bounds, minX: caption.bounds.maxX };
  return { ...blank, bounds: getWidth(before) > getWidth(after) ? before : after };
}

/** `knownBlanks` stand in for the fields of a page that no longer has them. */
export function analyzePage(
  page: PDFPage,
  pageIndex: number,
  knownBlanks: Blank[] = [],
): AnalyzedPage {
  const { matrix, ...size } = getFormGeometry(page);
  const layout = readPrintedLayout(
    pageIndex < MAX_ANALYZED_PAGE_COUNT
      ? readPageMarks(page, matrix)
      : { glyphs: [], lines: [], squares: [] },
  );
  // Character recognition reads a table's borders as I or l.
  const phrases = layout.phrases.filter(
    ({ text }) => /[a-z$\ufffd]|\d['’]/i.test(text) && !/^[Il]$/.test(text),
  );
  const fields = listVisibleAnnotations(page)
    .filter(({ kind }) => kind !== 'markup' && kind !== 'button')
    .map((field) =>
      createFieldBlank(field, transformBounds(matrix, field.bounds), phrases, layout.blanks),
    )
    .concat(knownBlanks.map(({ bounds, isCheckbox }) => ({ bounds, isCheckbox, isTyped: true })));
  const printedBlanks = layout.blanks.filter(
    ({ bounds }) =>
      !fields.some(
        (field) =>
          isSameRow(field.bounds, bounds) &&
          hasHorizontalOverlap(expandBounds(field.bounds, -2), bounds),
      ),
  );
  const candidates = [...fields, ...printedBlanks].filter(({ bounds }) =>
    hasCenterIn(bounds, getPageBounds(size)),
  );
  const isTooDense = Math.max(candidates.length, phrases.length) > MAX_ITEM_COUNT;
  const labeled = isTooDense
    ? { blanks: fields, headings: phrases }
    : labelBlanks(candidates, phrases);
  return { ...size, ...labeled, phrases, verticalRules: layout.verticalRules };
}
