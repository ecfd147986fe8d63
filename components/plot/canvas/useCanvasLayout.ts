import { useMemo } from 'react';
import { useStore } from 'zustand';

import { fitViewport, type Insets, type Viewport } from '@/lib/drawing/viewport';
import type { Size } from '@/lib/geometry/bounds';

import type { Editor } from '../editor/store';

export type CanvasLayout = {
  size: Size;
  /** The parts of the view that controls cover. */
  insets: Insets;
  /** What the drawing is rendered for. It follows a pan or a pinch in steps. */
  viewport: Viewport;
  /** What the map's camera shows. It changes only when a gesture ends. */
  settledViewport: Viewport;
  /** `viewport` comes from a button or a fit, not from a gesture, so the view animates to it. */
  isAnimated: boolean;
};

/** Room around a fitted plan for its labels. */
const FIT_MARGIN = { top: 38, bottom: 32, horizontal: 34 };

export function useCanvasLayout({ store }: Editor, size: Size, insets: Insets): CanvasLayout {
  const view = useStore(store, (state) => state.view);
  const { top, right, bottom, left } = insets;
  return useMemo(() => {
    const frame = { size, insets: { top, right, bottom, left } };
    if (view.kind === 'manual') {
      const { viewport, settledViewport } = view;
      return { ...frame, viewport, settledViewport, isAnimated: false };
    }
    const viewport =
      view.kind === 'zoomed'
        ? view.viewport
        : fitViewport(view.bounds, size, {
            top: top + FIT_MARGIN.top,
            right: right + FIT_MARGIN.horizontal,
            bottom: bottom + FIT_MARGIN.bottom,
            left: left + FIT_MARGIN.horizontal,
          });
    return { ...frame, viewport, settledViewport: viewport, isAnimated: true };
  }, [view, size, top, right, bottom, left]);
}
