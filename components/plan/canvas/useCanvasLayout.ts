import { useMemo } from 'react';

import {
  centerViewport,
  convertViewToPlan,
  fitViewport,
  getCanvasBounds,
  getEdgeDisplacement,
  getInsetCenter,
  type Insets,
  type Viewport,
} from '@/lib/drawing/viewport';
import { type Bounds, expandBounds, type Size } from '@/lib/geometry/bounds';
import type { Point } from '@/lib/geometry/point';

/** The drawing extends this many points past each edge of the view. */
export const OVERSCAN = 96;
const FIT_TOLERANCE = 64;
const ZOOM_FACTOR = 2;

/** A `fitted` or `zoomed` view follows layout changes, until a touch makes it `manual`. */
export type CanvasView =
  | { kind: 'fitted'; bounds: Bounds }
  | { kind: 'zoomed'; base: CanvasView; center?: Point }
  | { kind: 'manual'; viewport: Viewport }
  /** Set by a button, so the view animates to it. */
  | { kind: 'stepped'; viewport: Viewport };

export type CanvasFrame = {
  size: Size;
  /** The parts of the view that controls cover. */
  insets: Insets;
  /** The room that a fitted view leaves inside `insets`, for labels. */
  fitMargins: Insets;
  /** Limits a fitted view, in points per foot. */
  maxFitScale?: number;
};

export type CanvasLayout = CanvasFrame & {
  /** What the drawing is rendered for. It follows a pan or a pinch in steps. */
  viewport: Viewport;
  /** The part of canvas space that is rendered: the view and its overscan. */
  drawingBounds: Bounds;
  /** `viewport` comes from a button or a fit, not from a gesture, so the view animates to it. */
  isAnimated: boolean;
};

function resolveViewport(view: CanvasView, frame: CanvasFrame): Viewport {
  const { size, insets, fitMargins, maxFitScale } = frame;
  if (view.kind === 'manual' || view.kind === 'stepped') return view.viewport;
  if (view.kind === 'zoomed') {
    const base = resolveViewport(view.base, frame);
    const center = view.center ?? convertViewToPlan(base, size, getInsetCenter(size, insets));
    return centerViewport(center, base.scale * ZOOM_FACTOR, insets);
  }
  const fitInsets = {
    top: insets.top + fitMargins.top,
    right: insets.right + fitMargins.right,
    bottom: insets.bottom + fitMargins.bottom,
    left: insets.left + fitMargins.left,
  };
  return fitViewport(view.bounds, size, fitInsets, maxFitScale);
}

/** Whether the edges of the view are within a few points of those of a view fitted to `bounds`. */
export function isViewFitted(bounds: Bounds, layout: CanvasLayout): boolean {
  const fitted = resolveViewport({ kind: 'fitted', bounds }, layout);
  return getEdgeDisplacement(fitted, layout.viewport, layout.size) < FIT_TOLERANCE;
}

/** `size` and `fitMargins` are compared by identity, and `insets` by value. */
export function useCanvasLayout(view: CanvasView, frame: CanvasFrame): CanvasLayout {
  const { size, fitMargins, maxFitScale } = frame;
  const { top, right, bottom, left } = frame.insets;
  return useMemo(() => {
    const stableFrame = { size, fitMargins, maxFitScale, insets: { top, right, bottom, left } };
    const viewport = resolveViewport(view, stableFrame);
    const drawingBounds = expandBounds(getCanvasBounds(viewport, size), OVERSCAN);
    return { ...stableFrame, viewport, drawingBounds, isAnimated: view.kind !== 'manual' };
  }, [view, size, fitMargins, maxFitScale, top, right, bottom, left]);
}
