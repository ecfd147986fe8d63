import { useMemo } from 'react';
import type { PanGesture, PinchGesture } from 'react-native-gesture-handler';
import { clamp, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { createPanZoomGestures } from '@/components/ui/panZoomGestures';
import type { Viewport } from '@/lib/drawing/viewport';
import type { Bounds, Size } from '@/lib/geometry/bounds';
import type { PagePoint, ViewPoint } from '@/lib/geometry/point';
import { SPACING } from '@/lib/theme/tokens';

/** A page point appears in the viewport at `point * scale + (x, y)`. */
export type Camera = ViewPoint & { scale: number };

type Frame = { page: Size; viewport: Size };

type PageCamera = {
  camera: SharedValue<Camera>;
  pan: PanGesture;
  pinch: PinchGesture;
  /** Brings the page point `focus` toward the center; without it, the center stays. */
  zoomBy: (factor: number, focus?: PagePoint) => void;
  /** Pans to `bounds` unless their start is in view and their handle clears the zoom buttons. */
  revealBounds: (bounds: Bounds) => void;
};

const MAX_SCALE = 3;
/** Shows a form's 10 pt text at the size of the app's smallest. */
const READABLE_SCALE = 1.2;
/** From this scale on, as on a tablet, the page's whole width is readable. */
const MIN_FITTED_SCALE = 0.85;
/** In page points: room for a label before its blank, and the part of a blank that must show. */
const LABEL_WIDTH = 110;
const MIN_VISIBLE_WIDTH = 120;
const PAGE_MARGIN = SPACING.sm;
/** Lets the bottom of the page scroll clear of the zoom buttons. */
const BOTTOM_MARGIN = 64;
/** The part of the resize handle's touch target that hangs under a selected blank. */
const HANDLE_OVERHANG = 30;

function constrainCamera({ x, y, scale }: Camera, { page, viewport }: Frame): Camera {
  'worklet';
  const minX = viewport.width - PAGE_MARGIN - page.width * scale;
  const minY = Math.min(PAGE_MARGIN, viewport.height - BOTTOM_MARGIN - page.height * scale);
  return { x: clamp(x, minX, PAGE_MARGIN), y: clamp(y, minY, PAGE_MARGIN), scale };
}

export function toPagePoint(camera: Camera, { x, y }: ViewPoint): PagePoint {
  'worklet';
  return { x: (x - camera.x) / camera.scale, y: (y - camera.y) / camera.scale };
}

/** The page as a plane whose y is the negated page y. */
function convertToViewport(camera: Camera, { width, height }: Size): Viewport {
  'worklet';
  const center = toPagePoint(camera, { x: width / 2, y: height / 2 });
  return { centerX: center.x, centerY: -center.y, scale: camera.scale };
}

function convertToCamera({ centerX, centerY, scale }: Viewport, frame: Frame): Camera {
  'worklet';
  const { width, height } = frame.viewport;
  return constrainCamera(
    { x: width / 2 - centerX * scale, y: height / 2 + centerY * scale, scale },
    frame,
  );
}

/** Starts at a readable size, with the page point `start` at the top left. Pan and pinch run on the UI thread. */
export function usePageCamera(
  { width, height }: Size,
  viewport: Size,
  start: PagePoint,
): PageCamera {
  const frame = useMemo(() => ({ page: { width, height }, viewport }), [width, height, viewport]);
  const minScale = (viewport.width - 2 * PAGE_MARGIN) / width;
  const startScale = minScale >= MIN_FITTED_SCALE ? minScale : READABLE_SCALE;
  const camera = useSharedValue(
    constrainCamera(
      {
        x: PAGE_MARGIN - start.x * startScale,
        y: PAGE_MARGIN - start.y * startScale,
        scale: startScale,
      },
      frame,
    ),
  );

  return useMemo(() => {
    const size = frame.viewport;
    const maxScale = Math.max(minScale, MAX_SCALE);
    const getViewport = (): Viewport => {
      'worklet';
      return convertToViewport(camera.get(), size);
    };
    const setViewport = (next: Viewport): void => {
      'worklet';
      camera.set(convertToCamera(next, frame));
    };
    const zoomBy = (factor: number, focus?: PagePoint): void => {
      const current = getViewport();
      const scale = clamp(current.scale * factor, minScale, maxScale);
      const next = focus ? { centerX: focus.x, centerY: -focus.y, scale } : { ...current, scale };
      camera.set(withTiming(convertToCamera(next, frame), { duration: 160 }));
    };
    const revealBounds = ({ minX, minY, maxX, maxY }: Bounds): void => {
      const { x, y, scale } = camera.get();
      const isInColumn =
        x + minX * scale >= 0 && x + Math.min(maxX, minX + MIN_VISIBLE_WIDTH) * scale <= size.width;
      const top = y + minY * scale;
      const handleBottom = y + maxY * scale + HANDLE_OVERHANG;
      const isInRows =
        top >= 0 && (top <= size.height / 3 || handleBottom <= size.height - BOTTOM_MARGIN);
      if (isInColumn && isInRows) return;
      const labelWidth = Math.min(LABEL_WIDTH * scale, size.width * 0.4);
      const next = {
        x: labelWidth - minX * scale,
        y: isInRows ? y : size.height / 3 - minY * scale,
        scale,
      };
      camera.set(withTiming(constrainCamera(next, frame), { duration: 220 }));
    };
    const scaleRange = { minScale, maxScale };
    return {
      camera,
      zoomBy,
      revealBounds,
      ...createPanZoomGestures({ size, scaleRange, getViewport, setViewport }),
    };
  }, [camera, frame, minScale]);
}
