import {
  concatTransformationMatrix,
  type PDFFont,
  type PDFPage,
  popGraphicsState,
  pushGraphicsState,
} from '@cantoo/pdf-lib';

import { readPageMarks } from '@/lib/pdf/contentStream';
import { doBoundsOverlap } from '@/lib/geometry/bounds';
import { invertMatrix, multiplyMatrices } from '@/lib/pdf/matrix';
import { getPageGeometry } from '@/lib/pdf/pageGeometry';
import { lookUp, readNumber } from '@/lib/pdf/pdfObjects';

import { PAGE_MARGINS } from '../styles/page';

const FOOTER_TEXT = 'Approximate, not a survey. Not a government document.';
const LETTER_WIDTH = 612;

/** In points. `baseline` is measured from the bottom of the page. */
export type Footer = { text: string; fontSize: number; baseline: number };

const OWN_FOOTER: Footer = { text: FOOTER_TEXT, fontSize: 8, baseline: 32 };
/** As high in the bottom 18 points as it fits, since printers clip the edge. */
const ATTACHED_FOOTER: Footer = {
  text: `Cornerpost packet: ${FOOTER_TEXT}`,
  fontSize: 6.5,
  baseline: 11.5,
};
const LOWERED_FOOTER: Footer = { ...ATTACHED_FOOTER, baseline: 2.5 };

/** The heights, in points, at which a page's text or lines would touch `ATTACHED_FOOTER`. */
const FOOTER_BAND = { min: 8, max: 19 };
/** A document repeats its footer, and reading a page takes up to 0.3 s without a JIT. */
const MAX_READ_PAGE_COUNT = 4;

/** Page units per point of the footer, which shrinks on a page narrower than Letter. */
function getFooterScale(page: PDFPage): number {
  const pointsPerUnit = readNumber(lookUp(page.node, 'UserUnit')) || 1;
  return Math.min(1 / pointsPerUnit, getPageGeometry(page).width / LETTER_WIDTH);
}

function isFooterBandOccupied(page: PDFPage): boolean {
  const { width, matrix } = getPageGeometry(page);
  const scale = getFooterScale(page);
  // `readPageMarks` expects y to grow downward, so heights are negated.
  const band = {
    minX: PAGE_MARGINS.left * scale,
    maxX: width - PAGE_MARGINS.right * scale,
    minY: -FOOTER_BAND.max * scale,
    maxY: -FOOTER_BAND.min * scale,
  };
  try {
    const flippedMatrix = multiplyMatrices(invertMatrix(matrix), [1, 0, 0, -1, 0, 0]);
    const { glyphs, lines } = readPageMarks(page, flippedMatrix);
    return [...glyphs.map(({ bounds }) => bounds), ...lines].some((bounds) =>
      doBoundsOverlap(bounds, band),
    );
  } catch {
    // A viewer may still show content that cannot be interpreted here.
    return true;
  }
}

/** The footer for the `pages` of one attached document: below its own footer, if that is in the way. */
export function chooseAttachedFooter(pages: PDFPage[]): Footer {
  return pages.slice(0, MAX_READ_PAGE_COUNT).some(isFooterBandOccupied)
    ? LOWERED_FOOTER
    : ATTACHED_FOOTER;
}

type FooterOptions = { font: PDFFont; pageText: string; footer?: Footer };

/** Draws the footer upright, with no fill behind it. The page keeps its size. */
export function stampFooter(
  page: PDFPage,
  { font, pageText, footer: { text, fontSize, baseline } = OWN_FOOTER }: FooterOptions,
): void {
  const { width, matrix } = getPageGeometry(page);
  const scale = getFooterScale(page);
  const style = { font, size: fontSize * scale, y: baseline * scale };
  page.pushOperators(pushGraphicsState(), concatTransformationMatrix(...matrix));
  page.drawText(text, { ...style, x: PAGE_MARGINS.left * scale });
  page.drawText(pageText, {
    ...style,
    x: width - PAGE_MARGINS.right * scale - font.widthOfTextAtSize(pageText, style.size),
  });
  page.pushOperators(popGraphicsState());
}
