import { type PDFPage, reduceRotation } from '@cantoo/pdf-lib';

import type { Bounds } from '@/lib/geometry/bounds';
import type { Box } from '@/lib/geometry/box';
import type { Size } from '@/lib/geometry/bounds';

import type { Matrix } from './matrix';
import { readRectangle } from './pdfObjects';

type PageGeometry = Size & {
  /** The part of the page that a viewer shows, in the page's user space. */
  visibleBounds: Bounds;
  /** From displayed coordinates, with the origin at the bottom left, to user space. */
  matrix: Matrix;
};

function intersectBoxes(boxes: Box[]): Bounds {
  return {
    minX: Math.max(...boxes.map(({ x }) => x)),
    minY: Math.max(...boxes.map(({ y }) => y)),
    maxX: Math.min(...boxes.map(({ x, width }) => x + width)),
    maxY: Math.min(...boxes.map(({ y, height }) => y + height)),
  };
}

function getVisibleBounds({ node }: PDFPage): Bounds {
  const mediaBox = readRectangle(node.MediaBox());
  const cropped = intersectBoxes([mediaBox, readRectangle(node.CropBox())]);
  const hasArea = cropped.maxX > cropped.minX && cropped.maxY > cropped.minY;
  return hasArea ? cropped : intersectBoxes([mediaBox]);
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
