import type { Point, Space } from './point';
import type { Segment } from './segment';

export type Size = { width: number; height: number };
export type Bounds = { minX: number; minY: number; maxX: number; maxY: number };

/** The axis-aligned bounding box of `points`, which must not be empty. */
export function getBounds<S extends Space = 'plane'>(points: readonly Point<S>[]): Bounds {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (let index = 0; index < points.length; index++) {
    const { x, y } = points[index];
    if (x < bounds.minX) bounds.minX = x;
    if (x > bounds.maxX) bounds.maxX = x;
    if (y < bounds.minY) bounds.minY = y;
    if (y > bounds.maxY) bounds.maxY = y;
  }
  return bounds;
}

export function getBoundsCenter<S extends Space = 'plane'>({
  minX,
  minY,
  maxX,
  maxY,
}: Bounds): Point<S> {
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

export function getBoundsSize({ minX, minY, maxX, maxY }: Bounds): Size {
  return { width: maxX - minX, height: maxY - minY };
}

export function createBox<S extends Space = 'plane'>(
  { x, y }: Point<S>,
  width: number,
  height: number,
): Bounds {
  return { minX: x - width / 2, minY: y - height / 2, maxX: x + width / 2, maxY: y + height / 2 };
}

export function expandBounds({ minX, minY, maxX, maxY }: Bounds, margin: number): Bounds {
  return { minX: minX - margin, minY: minY - margin, maxX: maxX + margin, maxY: maxY + margin };
}

/** Boxes that only touch do not overlap. */
export function doBoundsOverlap(a: Bounds, b: Bounds): boolean {
  return a.minX < b.maxX && b.minX < a.maxX && a.minY < b.maxY && b.minY < a.maxY;
}

/** A counterclockwise ring that starts at (`minX`, `minY`). */
export function listBoundsCorners<S extends Space = 'plane'>({
  minX,
  minY,
  maxX,
  maxY,
}: Bounds): Point<S>[] {
  return [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ];
}

/** Whether the bounding box of the segment overlaps or touches `bounds`. */
export function isSegmentNearBounds({ start, end }: Segment, bounds: Bounds): boolean {
  return (
    (start.x >= bounds.minX || end.x >= bounds.minX) &&
    (start.x <= bounds.maxX || end.x <= bounds.maxX) &&
    (start.y >= bounds.minY || end.y >= bounds.minY) &&
    (start.y <= bounds.maxY || end.y <= bounds.maxY)
  );
}
