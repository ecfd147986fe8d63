import { useMemo } from 'react';
import { Gesture, type PanGesture, type PinchGesture } from 'react-native-gesture-handler';
import { clamp, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Point } from '@/lib/geometry/point';
import type { Size } from '@/lib/packet/permit/schema';
import { SPACING } from '@/lib/theme/tokens';

/** A page point appears in the viewport at `point * scale + (x, y)`. */
export type Camera = Point & { scale: number };

type Frame = { page: Size; viewport: Size };

type PageCamera = {
  camera: SharedValue<Camera>;
  pan: PanGesture;
  pinch: PinchGesture;
  /** Brings the page point `focus` toward the center; without it, the center stays. */
  zoomBy: (factor: number, focus?: Point) => void;
};

const MAX_SCALE = 3;
const PAGE_MARGIN = SPACING.sm;
/** Lets the bottom of the page scroll clear of the zoom buttons. */
const BOTTOM_MARGIN = 64;

function constrainScale(scale: number, { page, viewport }: Frame): number {
  'worklet';
  return Math.max((viewport.width - 2 * PAGE_MARGIN) / page.width, Math.min(scale, MAX_SCALE));
}

function constrainCamera({ x, y, scale }: Camera, { page, viewport }: Frame): Camera {
  'worklet';
  const minX = viewport.width - PAGE_MARGIN - page.width * scale;
  const minY = Math.min(PAGE_MARGIN, viewport.height - BOTTOM_MARGIN - page.height * scale);
  return { x: clamp(x, minX, PAGE_MARGIN), y: clamp(y, minY, PAGE_MARGIN), scale };
}

export function toPagePoint(camera: Camera, { x, y }: Point): Point {
  'worklet';
  return { x: (x - camera.x) / camera.scale, y: (y - camera.y) / camera.scale };
}

/** The camera at `requestedScale` that shows `pagePoint` at `viewportPoint`. */
function computeCamera(
  requestedScale: number,
  pagePoint: Point,
  viewportPoint: Point,
  frame: Frame,
): Camera {
  'worklet';
  const scale = constrainScale(requestedScale, frame);
  const x = viewportPoint.x - pagePoint.x * scale;
  const y = viewportPoint.y - pagePoint.y * scale;
  return constrainCamera({ x, y, scale }, frame);
}

/** Starts with the page's width fitted to the viewport. Pan and pinch run on the UI thread. */
export function usePageCamera({ width, height }: Size, viewport: Size): PageCamera {
  const frame = useMemo(() => ({ page: { width, height }, viewport }), [width, height, viewport]);
  const camera = useSharedValue({
    x: PAGE_MARGIN,
    y: PAGE_MARGIN,
    scale: constrainScale(0, frame),
  });

  return useMemo(() => {
    const pan = Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { x, y, scale } = camera.get();
        camera.set(constrainCamera({ x: x + changeX, y: y + changeY, scale }, frame));
      });
    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      const focus = { x: focalX, y: focalY };
      const current = camera.get();
      camera.set(
        computeCamera(current.scale * scaleChange, toPagePoint(current, focus), focus, frame),
      );
    });
    const zoomBy = (factor: number, focus?: Point): void => {
      const center = { x: frame.viewport.width / 2, y: frame.viewport.height / 2 };
      const current = camera.get();
      const pagePoint = focus ?? toPagePoint(current, center);
      camera.set(
        withTiming(computeCamera(current.scale * factor, pagePoint, center, frame), {
          duration: 160,
        }),
      );
    };
    return { camera, pan, pinch, zoomBy };
  }, [camera, frame]);
}
