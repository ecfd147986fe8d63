import type { PDFPage } from '@cantoo/pdf-lib';

import { getCenter, getRight, isOnPage, isSameRow, sortInReadingOrder } from '@/lib/geometry/box';
import type { Box } from '@/lib/geometry/box';
import type { Size } from '@/lib/geometry/bounds';
import { listVisibleAnnotations } from '@/lib/pdf/annotations';
import { type Matrix, transformBox } from '@/lib/pdf/matrix';

import { type PageMarks, type PositionedText, readPageMarks } from './contentStream';
import { getFormGeometry } from './formGeometry';
import { listBlanks, listPhrases, listPrintedCheckboxes } from './printedLayout';

type Input = {
  box: Box;
  isCheckbox: boolean;
  /** False for a blank or box that is only printed. */
  isField: boolean;
  name: string;
  tooltip: string;
  presetValue: string;
};

/** A space that could take a value, with the evidence for what it asks. */
export type DetectedBlank = Input & { printedLabel?: PositionedText };

/** `blanks` are in reading order. */
export type AnalyzedPage = Size & { blanks: DetectedBlank[]; phrases: PositionedText[] };

/** Later pages keep their fields, but their printed content is not read. */
const MAX_ANALYZED_PAGE_COUNT = 8;
/** More blanks than this means graph paper for a sketch, so only the labeled ones are kept. */
const MAX_PRINTED_INPUT_COUNT = 200;
const MAX_LABEL_GAP = 90;
const MAX_CHECKBOX_LABEL_GAP = 20;

function listFields(page: PDFPage, matrix: Matrix): Input[] {
  return listVisibleAnnotations(page)
    .filter(({ kind }) => kind === 'text' || kind === 'choice' || kind === 'checkbox')
    .map(({ kind, rectangle, name, tooltip, presetValue }) => ({
      box: transformBox(matrix, rectangle),
      isCheckbox: kind === 'checkbox',
      isField: true,
      name,
      tooltip,
      presetValue,
    }));
}

function listPrintedInputs(marks: PageMarks, phrases: PositionedText[]): Input[] {
  const unnamed = { isField: false, name: '', tooltip: '', presetValue: '' };
  return [
    ...listBlanks(marks, phrases).map((box) => ({ ...unnamed, box, isCheckbox: false })),
    ...listPrintedCheckboxes(marks).map((box) => ({ ...unnamed, box, isCheckbox: true })),
  ];
}

/** The phrase next to `input` in its row: after a checkbox, before anything else. */
function findPrintedLabel(
  input: Input,
  neighbors: (Input | PositionedText)[],
): PositionedText | undefined {
  const { box, isCheckbox } = input;
  const getGap = (other: Box): number =>
    isCheckbox ? other.x - getRight(box) : box.x - getRight(other);
  const isOnLabelSide = (other: Box): boolean =>
    isCheckbox ? other.x > getCenter(box).x : getCenter(other).x < box.x;
  const nearest = neighbors
    .filter((other) => isOnLabelSide(other.box) && isSameRow(other.box, box))
    .sort((a, b) => getGap(a.box) - getGap(b.box))
    .at(0);
  const maxGap = isCheckbox ? MAX_CHECKBOX_LABEL_GAP : MAX_LABEL_GAP;
  return nearest && 'text' in nearest && getGap(nearest.box) <= maxGap ? nearest : undefined;
}

export function analyzePage(page: PDFPage, pageIndex: number): AnalyzedPage {
  const { width, height, matrix } = getFormGeometry(page);
  const marks =
    pageIndex < MAX_ANALYZED_PAGE_COUNT ? readPageMarks(page, matrix) : { glyphs: [], shapes: [] };
  const phrases = listPhrases(marks);
  const fields = listFields(page, matrix);
  const inputs = (fields.length > 0 ? fields : listPrintedInputs(marks, phrases)).filter(
    ({ box }) => isOnPage({ width, height }, getCenter(box)),
  );
  const wordPhrases = phrases.filter(({ text }) => /[a-z\ufffd]/i.test(text));
  const neighbors = [...wordPhrases, ...inputs];
  const blanks = sortInReadingOrder(inputs).map((input) => ({
    ...input,
    printedLabel: findPrintedLabel(input, neighbors),
  }));
  const hasGrid = fields.length === 0 && blanks.length > MAX_PRINTED_INPUT_COUNT;
  return {
    width,
    height,
    blanks: hasGrid ? blanks.filter(({ printedLabel }) => printedLabel) : blanks,
    phrases: wordPhrases,
  };
}
