import { Gesture, type PanGesture, type PinchGesture } from 'react-native-gesture-handler';

import { panViewport, type ScaleRange, type Viewport, zoomViewport } from '@/lib/drawing/viewport';
import type { Size } from '@/lib/geometry/bounds';

/** `getViewport` and `setViewport` must be worklets. */
type Options = {
  size: Size;
  scaleRange?: ScaleRange;
  getViewport: () => Viewport;
  setViewport: (viewport: Viewport) => void;
};

/** Pan and pinch gestures that move a viewport on the UI thread. */
export function createPanZoomGestures({ size, scaleRange, getViewport, setViewport }: Options): {
  pan: PanGesture;
  pinch: PinchGesture;
} {
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      setViewport(panViewport(getViewport(), changeX, changeY));
    });
  const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) => {
    'worklet';
    const focus = { x: focalX, y: focalY };
    setViewport(zoomViewport(getViewport(), size, focus, scaleChange, scaleRange));
  });
  return { pan, pinch };
}
