import { useMemo } from 'react';
import { type ComposedGesture, Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createPanZoomGestures } from '@/components/ui/panZoomGestures';
import { getEdgeDisplacement, type Viewport } from '@/lib/drawing/viewport';
import type { Size } from '@/lib/geometry/bounds';
import type { ViewPoint } from '@/lib/geometry/point';

/** The drawing extends this many points past each edge of the view. */
export const OVERSCAN = 96;
/** A touch that moves farther than this is not a tap. */
const TOUCH_SLOP = 8;
const LONG_PRESS_MS = 550;

/** All of these run on the JavaScript thread. */
export type CanvasHandlers = {
  /** Returns true if a drag from `point` edits the plan, in which case it does not pan. */
  onTouchStart: (point: ViewPoint) => boolean;
  onDrag: (point: ViewPoint) => void;
  onDragEnd: (isCompleted: boolean) => void;
  onTap: (point: ViewPoint) => void;
  onLongPress: (point: ViewPoint) => void;
  /** `isSettled` is false while the gesture continues. */
  onViewportChange: (viewport: Viewport, isSettled: boolean) => void;
};

type SharedState = {
  liveViewport: SharedValue<Viewport>;
  /** The viewport last drawn during this gesture; null until the gesture moves the view. */
  reportedViewport: SharedValue<Viewport | null>;
  isEditing: SharedValue<boolean>;
};

/** The drag reads and edits the plan, so it runs on the JavaScript thread. */
function createDragGesture(
  { onTouchStart, onDrag, onDragEnd }: CanvasHandlers,
  { isEditing }: SharedState,
): PanGesture {
  return Gesture.Pan()
    .withTestId('canvas-drag')
    .runOnJS(true)
    .minDistance(TOUCH_SLOP)
    .maxPointers(1)
    .onBegin((event) => isEditing.set(onTouchStart(event)))
    .onStart((event) => onDrag(event))
    .onUpdate((event) => onDrag(event))
    .onFinalize((_, isCompleted) => {
      isEditing.set(false);
      onDragEnd(isCompleted);
    });
}

function createPressGesture({ onTap, onLongPress }: CanvasHandlers): ComposedGesture {
  const longPress = Gesture.LongPress()
    .withTestId('canvas-long-press')
    .runOnJS(true)
    .minDuration(LONG_PRESS_MS)
    .maxDistance(TOUCH_SLOP)
    .onStart((event) => onLongPress(event));
  const tap = Gesture.Tap()
    .withTestId('canvas-tap')
    .runOnJS(true)
    .maxDuration(LONG_PRESS_MS)
    .maxDistance(TOUCH_SLOP)
    .onEnd((event, isCompleted) => {
      if (isCompleted) onTap(event);
    });
  return Gesture.Race(longPress, tap);
}

/** Pan and pinch. Their callbacks are worklets, so they call only worklets and `scheduleOnRN`. */
function createViewportGesture(
  { onViewportChange, onDragEnd }: CanvasHandlers,
  { liveViewport, reportedViewport, isEditing }: SharedState,
  size: Size,
): ComposedGesture {
  const moveView = (viewport: Viewport): void => {
    'worklet';
    if (isEditing.get()) return;
    const reported = reportedViewport.get() ?? liveViewport.get();
    const needsRedraw = getEdgeDisplacement(reported, viewport, size) > OVERSCAN * 0.75;
    liveViewport.set(viewport);
    reportedViewport.set(needsRedraw ? viewport : reported);
    if (needsRedraw) scheduleOnRN(onViewportChange, viewport, false);
  };
  const settleView = (): void => {
    'worklet';
    if (reportedViewport.get() === null) return;
    reportedViewport.set(null);
    scheduleOnRN(onViewportChange, liveViewport.get(), true);
  };
  const getViewport = (): Viewport => {
    'worklet';
    return liveViewport.get();
  };
  const { pan, pinch } = createPanZoomGestures({ size, getViewport, setViewport: moveView });
  pan.withTestId('canvas-pan').minDistance(TOUCH_SLOP).onFinalize(settleView);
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
  liveViewport: SharedValue<Viewport>,
  size: Size,
): ComposedGesture {
  const reportedViewport = useSharedValue<Viewport | null>(null);
  const isEditing = useSharedValue(false);
  return useMemo(() => {
    const sharedState = { liveViewport, reportedViewport, isEditing };
    const movement = Gesture.Simultaneous(
      createDragGesture(handlers, sharedState),
      createViewportGesture(handlers, sharedState, size),
    );
    return Gesture.Race(movement, createPressGesture(handlers));
  }, [handlers, liveViewport, reportedViewport, isEditing, size]);
}
