import type { Point } from '@/lib/geometry/point';

/**
 * Where a drag edits the plan and does not pan the view: within `radiusFt` of `path`, which may be
 * one point, or inside it if `isArea`. It is plain data, so the UI thread can test it.
 */
export type DragTarget = { path: readonly Point[]; radiusFt: number; isArea?: boolean };

// A worklet can call only worklets, which the functions of lib/geometry are not.
function containsPoint({ path, radiusFt, isArea }: DragTarget, { x, y }: Point): boolean {
  'worklet';
  let isInside = false;
  for (let index = 0; index < path.length; index++) {
    const start = path[index];
    const end = path[index + 1] ?? (isArea ? path[0] : start);
    const [dx, dy] = [end.x - start.x, end.y - start.y];
    const projection = ((x - start.x) * dx + (y - start.y) * dy) / (dx * dx + dy * dy || 1);
    const fraction = Math.min(Math.max(projection, 0), 1);
    if (Math.hypot(start.x + fraction * dx - x, start.y + fraction * dy - y) < radiusFt)
      return true;
    if (start.y > y !== end.y > y && x < start.x + (dx * (y - start.y)) / dy) isInside = !isInside;
  }
  return isArea === true && isInside;
}

export function isOnDragTarget(targets: readonly DragTarget[], point: Point): boolean {
  'worklet';
  return targets.some((target) => containsPoint(target, point));
}
