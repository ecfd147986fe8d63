import { type Bounds, getBoundsCenter, type Size } from '@/lib/geometry/bounds';
import type { CanvasPoint } from '@/lib/geometry/point';

import type { ToCanvas } from './paths';

/** The largest scale at which `bounds` fits in `size`. Infinite for a single point. */
export function getFitScale(bounds: Bounds, { width, height }: Size): number {
  return Math.min(width / (bounds.maxX - bounds.minX), height / (bounds.maxY - bounds.minY));
}

/** Maps the plane at `scale` so that the center of `bounds` lands on `canvasCenter`. */
export function createCenteredToCanvas(
  bounds: Bounds,
  scale: number,
  canvasCenter: CanvasPoint,
): ToCanvas {
  const center = getBoundsCenter(bounds);
  return ({ x, y }) => ({
    x: canvasCenter.x + (x - center.x) * scale,
    y: canvasCenter.y - (y - center.y) * scale,
  });
}
