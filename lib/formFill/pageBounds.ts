// Bounds on a form's page, where y grows downward.
import { type Bounds, getBoundsCenter, getBoundsSize, type Size } from '@/lib/geometry/bounds';
import type { PagePoint } from '@/lib/geometry/point';
import { clampNumber, roundNumber } from '@/lib/utils/numbers';

/** The height of the space for a value above a printed line. */
export const BLANK_HEIGHT = 13;

const ROW_TOLERANCE = 5;
const MIN_SIZE = 6;

export function getWidth({ minX, maxX }: Bounds): number {
  return maxX - minX;
}

export function getHeight({ minY, maxY }: Bounds): number {
  return maxY - minY;
}

/** Zero for a point inside `bounds`. */
function getDistanceToBounds({ minX, minY, maxX, maxY }: Bounds, { x, y }: PagePoint): number {
  return Math.hypot(x - clampNumber(x, minX, maxX), y - clampNumber(y, minY, maxY));
}

export function hasCenterIn(inner: Bounds, outer: Bounds): boolean {
  const x = (inner.minX + inner.maxX) / 2;
  const y = (inner.minY + inner.maxY) / 2;
  return x >= outer.minX && x <= outer.maxX && y >= outer.minY && y <= outer.maxY;
}

export function getPageBounds({ width, height }: Size): Bounds {
  return { minX: 0, minY: 0, maxX: width, maxY: height };
}

export function hasHorizontalOverlap(a: Bounds, b: Bounds): boolean {
  return a.minX < b.maxX && b.minX < a.maxX;
}

/** Whether the vertical center of the shorter bounds lies within the taller ones. */
export function isSameRow(a: Bounds, b: Bounds): boolean {
  return Math.abs(a.minY + a.maxY - b.minY - b.maxY) < Math.max(a.maxY - a.minY, b.maxY - b.minY);
}

/** The two may overlap by a few points. */
export function isDirectlyAbove(upper: Bounds, lower: Bounds, maxGap: number): boolean {
  const gap = lower.minY - upper.maxY;
  return gap >= -4 && gap <= maxGap && hasHorizontalOverlap(upper, lower);
}

/** Groups `items` into rows from top to bottom, each ordered from left to right. */
export function groupIntoRows<Item extends { bounds: Bounds }>(
  items: readonly Item[],
  tolerance = ROW_TOLERANCE,
): Item[][] {
  const rows: Item[][] = [];
  for (const item of [...items].sort((a, b) => a.bounds.maxY - b.bounds.maxY)) {
    const row = rows.at(-1);
    if (row && item.bounds.maxY - row[0].bounds.maxY <= tolerance) row.push(item);
    else rows.push([item]);
  }
  return rows.map((row) => row.sort((a, b) => a.bounds.minX - b.bounds.minX));
}

export function sortInReadingOrder<Item extends { bounds: Bounds }>(
  items: readonly Item[],
): Item[] {
  return groupIntoRows(items).flat();
}

/** Bounds may overlap, in which case the item whose middle line is closest wins. */
export function findNearest<Item extends { bounds: Bounds }>(
  items: readonly Item[],
  point: PagePoint,
  tolerance: number,
): Item | undefined {
  const getOffset = ({ bounds }: Item): number => Math.abs(getBoundsCenter(bounds).y - point.y);
  const getDistance = ({ bounds }: Item): number => getDistanceToBounds(bounds, point);
  return items
    .filter((item) => getDistance(item) <= tolerance)
    .sort((a, b) => getDistance(a) - getDistance(b) || getOffset(a) - getOffset(b))[0];
}

export function roundBounds({ minX, minY, maxX, maxY }: Bounds): Bounds {
  return {
    minX: roundNumber(minX, 1),
    minY: roundNumber(minY, 1),
    maxX: roundNumber(maxX, 1),
    maxY: roundNumber(maxY, 1),
  };
}

/** Moves `bounds` onto the page, gives them a usable size, and rounds them for storage. */
export function constrainBounds(bounds: Bounds, page: Size): Bounds {
  const size = getBoundsSize(bounds);
  const width = clampNumber(size.width, MIN_SIZE, page.width);
  const height = clampNumber(size.height, MIN_SIZE, page.height);
  const minX = clampNumber(bounds.minX, 0, page.width - width);
  const minY = clampNumber(bounds.minY, 0, page.height - height);
  return roundBounds({ minX, minY, maxX: minX + width, maxY: minY + height });
}

/** Moves the bottom right corner of `bounds` by `offset`. */
export function resizeBounds(bounds: Bounds, offset: PagePoint): Bounds {
  return { ...bounds, maxX: bounds.maxX + offset.x, maxY: bounds.maxY + offset.y };
}

export function moveBounds(bounds: Bounds, offset: PagePoint): Bounds {
  return {
    ...resizeBounds(bounds, offset),
    minX: bounds.minX + offset.x,
    minY: bounds.minY + offset.y,
  };
}
