import {
  concatTransformationMatrix,
  grayscale,
  type PDFFont,
  PDFName,
  type PDFPage,
  popGraphicsState,
  pushGraphicsState,
} from '@cantoo/pdf-lib';

import { getPageGeometry } from '@/lib/pdf/pageGeometry';

import { PAGE_MARGINS } from '../styles/page';

const FOOTER_TEXT = 'Approximate, not a survey. Not a government document.';

/** In points, on a page whose shorter side is that of US Letter. Other pages scale them. */
const FOOTER = { pageWidth: 612, fontSize: 8, baseline: 32, stripHeight: 30, stripBaseline: 13 };

/** Boxes that a printer could crop to, which would cut the strip off. */
const PRINT_BOX_NAMES = ['TrimBox', 'BleedBox', 'ArtBox'];

/** Adds `stripHeight` below the page as it is displayed. Its content keeps its coordinates. */
function extendPage(page: PDFPage, stripHeight: number): void {
  const { visibleBounds, matrix } = getPageGeometry(page);
  const { minX, minY, maxX, maxY } = visibleBounds;
  const [, , upX, upY] = matrix;
  const box = [
    minX - Math.max(0, upX) * stripHeight,
    minY - Math.max(0, upY) * stripHeight,
    maxX - minX + Math.abs(upX) * stripHeight,
    maxY - minY + Math.abs(upY) * stripHeight,
  ] as const;
  page.setMediaBox(...box);
  page.setCropBox(...box);
  for (const name of PRINT_BOX_NAMES) page.node.delete(PDFName.of(name));
}

type FooterOptions = {
  font: PDFFont;
  pageText: string;
  /** The page is not ours, so it has no free margin and gets a strip for the footer. */
  needsStrip: boolean;
};

export function stampFooter(page: PDFPage, { font, pageText, needsStrip }: FooterOptions): void {
  const { width, height } = getPageGeometry(page);
  const scale = Math.min(width, height) / FOOTER.pageWidth;
  const stripHeight = FOOTER.stripHeight * scale;
  if (needsStrip) extendPage(page, stripHeight);

  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(...getPageGeometry(page).matrix),
  );
  // The strip is opaque because it may uncover content that the page's crop box had hidden.
  if (needsStrip)
    page.drawRectangle({ x: 0, y: 0, width, height: stripHeight, color: grayscale(1) });
  const size = FOOTER.fontSize * scale;
  const style = { size, y: (needsStrip ? FOOTER.stripBaseline : FOOTER.baseline) * scale };
  page.setFont(font);
  page.drawText(FOOTER_TEXT, { ...style, x: PAGE_MARGINS.left * scale });
  page.drawText(pageText, {
    ...style,
    x: width - PAGE_MARGINS.right * scale - font.widthOfTextAtSize(pageText, size),
  });
  page.pushOperators(popGraphicsState());
}
