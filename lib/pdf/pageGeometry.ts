import { type PDFPage, reduceRotation } from '@cantoo/pdf-lib';

import type { Bounds, Size } from '@/lib/geometry/bounds';

import type { Matrix } from './matrix';
import { readRectangle } from './pdfObjects';

type PageGeometry = Size & {
  /** The part of the page that a viewer shows, in the page's user space. */
  visibleBounds: Bounds;
  /** From displayed coordinates, with the origin at the bottom left, to user space. */
  matrix: Matrix;
};

function getVisibleBounds({ node }: PDFPage): Bounds {
  const mediaBox = readRectangle(node.MediaBox());
  const cropBox = readRectangle(node.CropBox());
  const cropped = {
    minX: Math.max(mediaBox.minX, cropBox.minX),
    minY: Math.max(mediaBox.minY, cropBox.minY),
    maxX: Math.min(mediaBox.maxX, cropBox.maxX),
    maxY: Math.min(mediaBox.maxY, cropBox.maxY),
  };
  return cropped.maxX > cropped.minX && cropped.maxY > cropped.minY ? cropped : mediaBox;
}

/** The page as a viewer shows it: cropped, then rotated. */
export function getPageGeometry(page: PDFPage): PageGeometry {
  const visibleBounds = getVisibleBounds(page);
  const { minX, minY, maxX, maxY } = visibleBounds;
  const upright = { visibleBounds, width: maxX - minX, height: maxY - minY };
  const sideways = { visibleBounds, width: upright.height, height: upright.width };
  switch (reduceRotation((page.getRotation().angle % 360) + 360)) {
    case 90:
      return { ...sideways, matrix: [0, 1, -1, 0, maxX, minY] };
    case 180:
      return { ...upright, matrix: [-1, 0, 0, -1, maxX, maxY] };
    case 270:
      return { ...sideways, matrix: [0, -1, 1, 0, minX, maxY] };
    default:
      return { ...upright, matrix: [1, 0, 0, 1, minX, minY] };
  }
}
