import { findLabelAt } from '@/lib/drawing/canvasLabels';
import { convertViewToPlan, createToCanvas } from '@/lib/drawing/viewport';
import type { ViewPoint } from '@/lib/geometry/point';
import { getPlan } from '@/lib/model/job';
import { hitTestFence } from '@/lib/plan/hitTesting';
import { MIN_TOUCH_SIZE } from '@/lib/theme/tokens';

import { cancelDrag, finishDrag, prepareDrag, updateDrag } from '../editor/drags';
import type { Editor } from '../editor/store';
import { handleLongPress, handleTap, type Touch } from '../editor/taps';
import { buildScene } from './scene';
import type { CanvasHandlers } from './useCanvasGesture';
import type { CanvasLayout } from './useCanvasLayout';

/** Converts the gestures' view positions to plan positions and passes them to the editor. */
export function createCanvasHandlers(
  editor: Editor,
  layout: CanvasLayout,
  fontScale: number,
  playSnapHaptic: () => void,
): CanvasHandlers {
  const { job, store } = editor;
  const { viewport, size } = layout;
  const getTouch = (viewPoint: ViewPoint): Touch => ({
    point: convertViewToPlan(viewport, size, viewPoint),
    scale: viewport.scale,
  });

  const onViewportChange: CanvasHandlers['onViewportChange'] = (nextViewport, isSettled) => {
    const settledViewport = isSettled ? nextViewport : layout.settledViewport;
    store.setState({ view: { kind: 'manual', viewport: nextViewport, settledViewport } });
  };

  return {
    onViewportChange,
    onTouchStart(viewPoint) {
      if (layout.isAnimated) onViewportChange(viewport, true);
      return prepareDrag(editor, getTouch(viewPoint));
    },
    onDrag: (viewPoint) => updateDrag(editor, getTouch(viewPoint).point, playSnapHaptic),
    onDragEnd: (isCompleted) => (isCompleted ? finishDrag(editor) : cancelDrag(editor)),
    onLongPress: (viewPoint) => handleLongPress(editor, getTouch(viewPoint)),
    onTap(viewPoint) {
      const { point, scale } = getTouch(viewPoint);
      const { labels } = buildScene(job, store.getState(), layout, fontScale);
      // A label's touch target extends past its box only where it takes nothing from the fence.
      const minSize = hitTestFence(getPlan(job), point, scale) ? 0 : MIN_TOUCH_SIZE;
      const label = findLabelAt(labels, createToCanvas(scale)(point), minSize);
      handleTap(editor, { point, scale, label });
    },
  };
}
