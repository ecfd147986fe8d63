import { useMemo } from 'react';
import {
  type ComposedGesture,
  Gesture,
  type LongPressGesture,
  type PanGesture,
  type TapGesture,
} from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createPanZoomGestures } from '@/components/ui/panZoomGestures';
import { showTapShield } from '@/components/ui/TapShield';
import { type DragTarget, isOnDragTarget } from '@/lib/drawing/dragTargets';
import { convertViewToPlan, getEdgeDisplacement, type Viewport } from '@/lib/drawing/viewport';
import type { Point, ViewPoint } from '@/lib/geometry/point';

import { type CanvasLayout, type CanvasView, OVERSCAN } from './useCanvasLayout';

/** A touch that moves farther than this is not a tap. */
const TOUCH_SLOP = 8;
const LONG_PRESS_MS = 550;

/** A touch in plan coordinates. `scale` is in points per foot. */
export type CanvasTouch = { point: Point; scale: number };

/** The functions run on the JavaScript thread. */
export type CanvasHandlers = {
  onViewChange: (view: CanvasView) => void;
  /** Returns true if the tap opened a sheet or a screen, which a second tap must not reach. */
  onTap: (touch: CanvasTouch) => boolean;
  /** A drag that starts on one of these calls the drag handlers. Any other drag pans. */
  dragTargets: readonly DragTarget[];
  /** A finger is down on a drag target. It may lift without moving. */
  onDragBegin: (touch: CanvasTouch) => void;
  onDrag: (point: Point) => void;
  /** Follows every touch, and may be called more than once. */
  onDragEnd: (isCompleted: boolean) => void;
  /** A finger has rested. It can still start a drag. */
  onHold?: (touch: CanvasTouch) => void;
  onHoldEnd?: (isCompleted: boolean) => void;
};

type SharedState = {
  liveViewport: SharedValue<Viewport>;
  /** The viewport last drawn during this gesture; null until the gesture moves the view. */
  reportedViewport: SharedValue<Viewport | null>;
  /** Written only by the UI thread, so it is set before the touch's first movement. */
  isEditing: SharedValue<boolean>;
};

function getTouch({ viewport, size }: CanvasLayout, viewPoint: ViewPoint): CanvasTouch {
  return { point: convertViewToPlan(viewport, size, viewPoint), scale: viewport.scale };
}

/** The drag reads and edits the plan, so it runs on the JavaScript thread. */
function createDragGesture(handlers: CanvasHandlers, layout: CanvasLayout): PanGesture {
  const { dragTargets, onViewChange, onDragBegin, onDrag, onDragEnd } = handlers;
  return Gesture.Pan()
    .withTestId('canvas-drag')
    .runOnJS(true)
    .minDistance(TOUCH_SLOP)
    .maxPointers(1)
    .onBegin((event) => {
      if (layout.isAnimated) onViewChange({ kind: 'manual', viewport: layout.viewport });
      const touch = getTouch(layout, event);
      if (isOnDragTarget(dragTargets, touch.point)) onDragBegin(touch);
    })
    .onStart((event) => onDrag(getTouch(layout, event).point))
    .onUpdate((event) => onDrag(getTouch(layout, event).point))
    .onFinalize((_, isCompleted) => onDragEnd(isCompleted));
}

function createHoldGesture(
  { onHold, onHoldEnd }: CanvasHandlers,
  layout: CanvasLayout,
): LongPressGesture {
  return Gesture.LongPress()
    .withTestId('canvas-long-press')
    .runOnJS(true)
    .minDuration(LONG_PRESS_MS)
    .maxDistance(TOUCH_SLOP)
    .onStart((event) => onHold?.(getTouch(layout, event)))
    .onEnd((_, isCompleted) => onHoldEnd?.(isCompleted));
}

function createTapGesture({ onTap }: CanvasHandlers, layout: CanvasLayout): TapGesture {
  return Gesture.Tap()
    .withTestId('canvas-tap')
    .runOnJS(true)
    .maxDuration(LONG_PRESS_MS)
    .maxDistance(TOUCH_SLOP)
    .onEnd((event, isCompleted) => {
      if (isCompleted && onTap(getTouch(layout, event))) {
        showTapShield({ x: event.absoluteX, y: event.absoluteY });
      }
    });
}

/** Pan and pinch. Their callbacks are worklets, so they call only worklets and `scheduleOnRN`. */
function createViewportGesture(
  { dragTargets, onViewChange, onDragEnd }: CanvasHandlers,
  { size, viewport: drawnViewport }: CanvasLayout,
  { liveViewport, reportedViewport, isEditing }: SharedState,
): ComposedGesture {
  const moveView = (viewport: Viewport): void => {
    'worklet';
    if (isEditing.get()) return;
    const reported = reportedViewport.get() ?? liveViewport.get();
    const needsRedraw = getEdgeDisplacement(reported, viewport, size) > OVERSCAN * 0.75;
    liveViewport.set(viewport);
    reportedViewport.set(needsRedraw ? viewport : reported);
    if (needsRedraw) scheduleOnRN(onViewChange, { kind: 'manual', viewport });
  };
  const settleView = (): void => {
    'worklet';
    if (reportedViewport.get() === null) return;
    reportedViewport.set(null);
    scheduleOnRN(onViewChange, { kind: 'manual', viewport: liveViewport.get() });
  };
  const getViewport = (): Viewport => {
    'worklet';
    return liveViewport.get();
  };
  const { pan, pinch } = createPanZoomGestures({ size, getViewport, setViewport: moveView });
  pan
    .withTestId('canvas-pan')
    .minDistance(TOUCH_SLOP)
    .onBegin(({ x, y }) => {
      'worklet';
      isEditing.set(isOnDragTarget(dragTargets, convertViewToPlan(drawnViewport, size, { x, y })));
    })
    .onUpdate(({ numberOfPointers }) => {
      'worklet';
      if (numberOfPointers > 1) isEditing.set(false);
    })
    .onFinalize(settleView);
  pinch
    .withTestId('canvas-pinch')
    .onStart(() => {
      'worklet';
      isEditing.set(false);
      scheduleOnRN(onDragEnd, false);
    })
    .onFinalize(settleView);
  return Gesture.Simultaneous(pan, pinch);
}

export function useCanvasGesture(
  handlers: CanvasHandlers,
  layout: CanvasLayout,
  liveViewport: SharedValue<Viewport>,
): ComposedGesture {
  const reportedViewport = useSharedValue<Viewport | null>(null);
  const isEditing = useSharedValue(false);
  return useMemo(() => {
    const continuousGestures = Gesture.Simultaneous(
      createDragGesture(handlers, layout),
      createViewportGesture(handlers, layout, { liveViewport, reportedViewport, isEditing }),
      createHoldGesture(handlers, layout),
    );
    return Gesture.Race(continuousGestures, createTapGesture(handlers, layout));
  }, [handlers, layout, liveViewport, reportedViewport, isEditing]);
}
