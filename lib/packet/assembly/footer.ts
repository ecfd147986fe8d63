import {
  concatTransformationMatrix,
  type PDFFont,
  type PDFPage,
  popGraphicsState,
  pushGraphicsState,
} from '@cantoo/pdf-lib';

import { getPageGeometry } from '@/lib/pdf/pageGeometry';
import { lookUp, readNumber } from '@/lib/pdf/pdfObjects';

import { PAGE_MARGINS } from '../styles/page';

const FOOTER_TEXT = 'Approximate, not a survey. Not a government document.';
const LETTER_WIDTH = 612;

/** In points. An attached page has no free margin, so its footer stays within the bottom 18. */
const FOOTERS = {
  own: { text: FOOTER_TEXT, fontSize: 8, baseline: 32 },
  attached: { text: `Cornerpost packet: ${FOOTER_TEXT}`, fontSize: 6.5, baseline: 11.5 },
};

type FooterOptions = {
  font: PDFFont;
  pageText: string;
  /** The page is the user's or the city's, so the footer says whose statement it is. */
  isAttached: boolean;
};

/** Draws the footer upright, with no fill behind it. The page keeps its size. */
export function stampFooter(page: PDFPage, { font, pageText, isAttached }: FooterOptions): void {
  const { text, fontSize, baseline } = FOOTERS[isAttached ? 'attached' : 'own'];
  const { width, matrix } = getPageGeometry(page);
  const pointsPerUnit = readNumber(lookUp(page.node, 'UserUnit')) || 1;
  const scale = Math.min(1 / pointsPerUnit, width / LETTER_WIDTH);
  const style = { font, size: fontSize * scale, y: baseline * scale };
  page.pushOperators(pushGraphicsState(), concatTransformationMatrix(...matrix));
  page.drawText(text, { ...style, x: PAGE_MARGINS.left * scale });
  page.drawText(pageText, {
    ...style,
    x: width - PAGE_MARGINS.right * scale - font.widthOfTextAtSize(pageText, style.size),
  });
  page.pushOperators(popGraphicsState());
}
