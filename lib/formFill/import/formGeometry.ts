import { PageSizes, type PDFPage } from '@cantoo/pdf-lib';

import type { Size } from '@/lib/geometry/bounds';
import { invertMatrix, type Matrix, multiplyMatrices } from '@/lib/pdf/matrix';
import { getPageGeometry } from '@/lib/pdf/pageGeometry';

/** Scanner apps write one point per pixel. A page wider than tabloid is reduced to Letter width. */
const MAX_SHORT_SIDE = 850;

/** The size of the imported page, and the matrix from the user space of `page` to its boxes. */
export function getFormGeometry(page: PDFPage): Size & { matrix: Matrix } {
  const { width, height, matrix } = getPageGeometry(page);
  const shortSide = Math.min(width, height);
  const scale = shortSide > MAX_SHORT_SIDE ? PageSizes.Letter[0] / shortSide : 1;
  return {
    width: width * scale,
    height: height * scale,
    matrix: multiplyMatrices(invertMatrix(matrix), [scale, 0, 0, -scale, 0, height * scale]),
  };
}
