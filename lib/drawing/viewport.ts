import { type Bounds, getBoundsCenter, type Size } from '@/lib/geometry/bounds';
import type { Point, ViewPoint } from '@/lib/geometry/point';
import { clampNumber } from '@/lib/utils/numbers';

import { getFitScale } from './fit';
import type { ToCanvas } from './paths';

/** The plan position at the center of a view, in feet, and the view's scale in points per foot. */
export type Viewport = { centerX: number; centerY: number; scale: number };
export type Insets = { top: number; right: number; bottom: number; left: number };
type ViewTransform = [{ translateX: number }, { translateY: number }, { scale: number }];

export type ScaleRange = { minScale: number; maxScale: number };

const MIN_SCALE = 0.02;
const MAX_SCALE = 48;
const MAX_FIT_SCALE = 10;

/** An arbitrary fixed viewport, through which transforms between two others are composed. */
export const REFERENCE_VIEWPORT: Viewport = { centerX: 0, centerY: 0, scale: 4 };

/** Canvas space is the plane scaled to points, with y downward. Panning does not change it. */
export function createToCanvas(scale: number): ToCanvas {
  return ({ x, y }) => ({ x: x * scale, y: -y * scale });
}

/** The part of canvas space that a view of `size` shows inside `insets`. */
export function getCanvasBounds(viewport: Viewport, size: Size, insets?: Insets): Bounds {
  const centerX = viewport.centerX * viewport.scale;
  const centerY = -viewport.centerY * viewport.scale;
  return {
    minX: centerX - size.width / 2 + (insets?.left ?? 0),
    maxX: centerX + size.width / 2 - (insets?.right ?? 0),
    minY: centerY - size.height / 2 + (insets?.top ?? 0),
    maxY: centerY + size.height / 2 - (insets?.bottom ?? 0),
  };
}

export function convertViewToPlan(viewport: Viewport, size: Size, { x, y }: ViewPoint): Point {
  'worklet';
  return {
    x: viewport.centerX + (x - size.width / 2) / viewport.scale,
    y: viewport.centerY - (y - size.height / 2) / viewport.scale,
  };
}

export function panViewport(viewport: Viewport, deltaX: number, deltaY: number): Viewport {
  'worklet';
  const { centerX, centerY, scale } = viewport;
  return { centerX: centerX - deltaX / scale, centerY: centerY + deltaY / scale, scale };
}

/** Multiplies the scale by `factor`, keeping the plan position under `focus` in place. */
export function zoomViewport(
  viewport: Viewport,
  size: Size,
  focus: ViewPoint,
  factor: number,
  range?: ScaleRange,
): Viewport {
  'worklet';
  // clampNumber is not a worklet.
  const scale = Math.min(
    Math.max(viewport.scale * factor, range?.minScale ?? MIN_SCALE),
    range?.maxScale ?? MAX_SCALE,
  );
  const anchor = convertViewToPlan(viewport, size, focus);
  const centered = { centerX: anchor.x, centerY: anchor.y, scale };
  return panViewport(centered, focus.x - size.width / 2, focus.y - size.height / 2);
}

export function getInsetCenter(size: Size, { top, right, bottom, left }: Insets): ViewPoint {
  return { x: (size.width + left - right) / 2, y: (size.height + top - bottom) / 2 };
}

/** The viewport that shows `center` in the middle of the part of the view inside `insets`. */
export function centerViewport(center: Point, scale: number, insets: Insets): Viewport {
  return panViewport(
    { centerX: center.x, centerY: center.y, scale: clampNumber(scale, MIN_SCALE, MAX_SCALE) },
    (insets.left - insets.right) / 2,
    (insets.top - insets.bottom) / 2,
  );
}

/** The viewport that centers `bounds` in the part of the view inside `insets`. */
export function fitViewport(
  bounds: Bounds,
  size: Size,
  insets: Insets,
  maxScale = Infinity,
): Viewport {
  const width = Math.max(size.width - insets.left - insets.right, size.width / 4);
  const height = Math.max(size.height - insets.top - insets.bottom, size.height / 4);
  const scale = Math.min(getFitScale(bounds, { width, height }), MAX_FIT_SCALE, maxScale);
  return centerViewport(getBoundsCenter(bounds), scale, insets);
}

/** The transform, about the view's center, that shows content drawn for `source` as `target`. */
export function getViewTransform(source: Viewport, target: Viewport): ViewTransform {
  'worklet';
  return [
    { translateX: (source.centerX - target.centerX) * target.scale },
    { translateY: (target.centerY - source.centerY) * target.scale },
    { scale: target.scale / source.scale },
  ];
}

/** The farthest that an edge of the view moves between two viewports, in points. */
export function getEdgeDisplacement(source: Viewport, target: Viewport, size: Size): number {
  'worklet';
  const [{ translateX }, { translateY }, { scale }] = getViewTransform(source, target);
  const growth = Math.abs(scale - 1) / 2;
  return Math.max(
    Math.abs(translateX) + growth * size.width,
    Math.abs(translateY) + growth * size.height,
  );
}
