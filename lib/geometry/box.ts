import type { Size } from './bounds';
import { clampNumber, roundNumber } from '@/lib/utils/numbers';

import { addPoints, type PagePoint } from './point';

/** In PDF points from the top left corner of the upright page. */
export type Box = PagePoint & Size;

export function getRight(box: Box): number {
  return box.x + box.width;
}

export function getBottom(box: Box): number {
  return box.y + box.height;
}

export function getCenter(box: Box): PagePoint {
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Zero for a point inside `box`. */
export function getDistanceToBox(box: Box, { x, y }: PagePoint): number {
  return Math.hypot(
    x - clampNumber(x, box.x, getRight(box)),
    y - clampNumber(y, box.y, getBottom(box)),
  );
}

export function isOnPage({ width, height }: Size, point: PagePoint): boolean {
  return getDistanceToBox({ x: 0, y: 0, width, height }, point) === 0;
}

export function hasHorizontalOverlap(a: Box, b: Box): boolean {
  return a.x < getRight(b) && b.x < getRight(a);
}

/** Whether the vertical center of the shorter box lies within the taller one. */
export function isSameRow(a: Box, b: Box): boolean {
  return Math.abs(getCenter(a).y - getCenter(b).y) < Math.max(a.height, b.height) / 2;
}

/** Groups `items` into rows from top to bottom, each ordered from left to right. */
export function groupIntoRows<Item extends { box: Box }>(
  items: readonly Item[],
  tolerance: number,
): Item[][] {
  const rows: Item[][] = [];
  for (const item of [...items].sort((a, b) => getBottom(a.box) - getBottom(b.box))) {
    const row = rows.at(-1);
    if (row && getBottom(item.box) - getBottom(row[0].box) <= tolerance) row.push(item);
    else rows.push([item]);
  }
  return rows.map((row) => row.sort((a, b) => a.box.x - b.box.x));
}

const ROW_TOLERANCE = 5;

export function sortInReadingOrder<Item extends { box: Box }>(items: readonly Item[]): Item[] {
  return groupIntoRows(items, ROW_TOLERANCE).flat();
}

const MIN_BOX_SIZE = 6;

/** Moves `box` onto the page, gives it a usable size, and rounds it for storage. */
export function constrainBox(box: Box, page: Size): Box {
  const width = clampNumber(box.width, MIN_BOX_SIZE, page.width);
  const height = clampNumber(box.height, MIN_BOX_SIZE, page.height);
  return {
    x: roundNumber(clampNumber(box.x, 0, page.width - width), 1),
    y: roundNumber(clampNumber(box.y, 0, page.height - height), 1),
    width: roundNumber(width, 1),
    height: roundNumber(height, 1),
  };
}

export function moveBox(box: Box, offset: PagePoint): Box {
  return { ...box, ...addPoints(box, offset) };
}

/** Moves the bottom right corner of `box` by `offset`. */
export function resizeBox(box: Box, offset: PagePoint): Box {
  return { ...box, width: box.width + offset.x, height: box.height + offset.y };
}
