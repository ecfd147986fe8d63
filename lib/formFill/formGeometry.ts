import { PageSizes, type PDFPage } from '@cantoo/pdf-lib';

import type { Size } from '@/lib/geometry/bounds';
import { invertMatrix, type Matrix, multiplyMatrices } from '@/lib/pdf/matrix';
import { getPageGeometry } from '@/lib/pdf/pageGeometry';

/** Scanner apps write one point per pixel. A page wider than tabloid is edited at Letter width. */
const MAX_SHORT_SIDE = 850;

function getFormScale({ width, height }: Size): number {
  const shortSide = Math.min(width, height);
  return shortSide > MAX_SHORT_SIDE ? PageSizes.Letter[0] / shortSide : 1;
}

/** The size of the page in the editor, and the matrix from the user space of `page` to its bounds. */
export function getFormGeometry(page: PDFPage): Size & { matrix: Matrix } {
  const { width, height, matrix } = getPageGeometry(page);
  const scale = getFormScale({ width, height });
  return {
    width: width * scale,
    height: height * scale,
    matrix: multiplyMatrices(invertMatrix(matrix), [scale, 0, 0, -scale, 0, height * scale]),
  };
}

/** Gives `page` the size that it has in the editor. */
export function reduceOversizedPage(page: PDFPage): void {
  const scale = getFormScale(getPageGeometry(page));
  if (scale < 1) page.scale(scale, scale);
}
