import { measureText } from '@/lib/drawing/measureText';
import { createToCanvas, getCanvasBounds } from '@/lib/drawing/viewport';
import type { Bounds } from '@/lib/geometry/bounds';
import type { Point, ViewPoint } from '@/lib/geometry/point';
import { SPACING, TEXT_STYLES } from '@/lib/theme/tokens';
import { clampNumber } from '@/lib/utils/numbers';

import type { CanvasLayout } from './useCanvasLayout';

export const FRAME = { width: 240, height: 88 };
/** The distance from the dragged point to the bottom of the readout. */
const FINGER_CLEARANCE = 64;
const SIDE_CLEARANCE = 36;
/** Tabular digits are wider than the proportional ones that `measureText` measures. */
const TABULAR_WIDTH_FACTOR = 1.1;
/** The share of the frame's free width that lies left of the bubble. */
const LEFT_SHARE = { 'flex-start': 0, center: 0.5, 'flex-end': 1 };

export type Readout = {
  /** The position that the text refers to. */
  anchor: Point;
  readout: string;
  readoutDetail?: string;
};

type FrameStyle = { top: number; left: number; width: number; alignItems: keyof typeof LEFT_SHARE };

/** Above `anchor`. Near the top of the view there is no room, so it goes to the wider side. */
export function getFrameStyle(anchor: Point, { viewport, size }: CanvasLayout): FrameStyle {
  const { minX, minY } = getCanvasBounds(viewport, size);
  const { x, y } = createToCanvas(viewport.scale)(anchor);
  const finger: ViewPoint = { x: x - minX, y: y - minY };
  const top = finger.y - FINGER_CLEARANCE - FRAME.height;
  if (top > -FRAME.height / 4) {
    const left = clampNumber(finger.x - FRAME.width / 2, 0, size.width - FRAME.width);
    return { top, left, width: FRAME.width, alignItems: 'center' };
  }
  const isOnLeft = finger.x > size.width / 2;
  return {
    top: SPACING.sm,
    left: isOnLeft ? SPACING.sm : finger.x + SIDE_CLEARANCE,
    width: (isOnLeft ? finger.x : size.width - finger.x) - SIDE_CLEARANCE - SPACING.sm,
    alignItems: isOnLeft ? 'flex-end' : 'flex-start',
  };
}

/** An estimate of the part of canvas space that the readout covers. */
export function getReadoutBox(
  { anchor, readout, readoutDetail = '' }: Readout,
  layout: CanvasLayout,
  fontScale: number,
): Bounds {
  const { heading, caption } = TEXT_STYLES;
  const frame = getFrameStyle(anchor, layout);
  const textWidth = Math.max(
    measureText(readout, heading.fontSize, true),
    measureText(readoutDetail, caption.fontSize),
  );
  const unwrappedWidth = textWidth * TABULAR_WIDTH_FACTOR * fontScale + 2 * SPACING.md;
  const width = Math.min(unwrappedWidth, frame.width);
  const textHeight = (heading.lineHeight + (readoutDetail ? caption.lineHeight : 0)) * fontScale;
  const height = unwrappedWidth > width ? FRAME.height : textHeight + 2 * SPACING.sm;
  const view = getCanvasBounds(layout.viewport, layout.size);
  const minX = view.minX + frame.left + (frame.width - width) * LEFT_SHARE[frame.alignItems];
  const maxY = view.minY + frame.top + FRAME.height;
  return { minX, minY: maxY - height, maxX: minX + width, maxY };
}
