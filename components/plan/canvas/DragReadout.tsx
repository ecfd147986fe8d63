import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { OVERLAY_FONT_SCALE } from '@/components/ui/FloatingSurface';
import { Text } from '@/components/ui/Text';
import { createToCanvas, getCanvasBounds } from '@/lib/drawing/viewport';
import type { Size } from '@/lib/geometry/bounds';
import type { Point, ViewPoint } from '@/lib/geometry/point';
import { createStylesHook } from '@/lib/theme/hooks';
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/lib/theme/tokens';
import { clampNumber } from '@/lib/utils/numbers';

import type { CanvasLayout } from './useCanvasLayout';

const FRAME = { width: 240, height: 88 };
/** The distance from the dragged point to the bottom of the readout. */
const FINGER_CLEARANCE = 64;
const SIDE_CLEARANCE = 36;

export type Readout = {
  /** The position that the text refers to. */
  anchor: Point;
  readout: string;
  readoutDetail?: string;
};

/** Above `finger`. Near the top of the view there is no room, so it goes to the wider side. */
function getFrameStyle(finger: ViewPoint, size: Size): ViewStyle {
  const top = finger.y - FINGER_CLEARANCE - FRAME.height;
  if (top > -FRAME.height / 4) {
    return { top, left: clampNumber(finger.x - FRAME.width / 2, 0, size.width - FRAME.width) };
  }
  const isOnLeft = finger.x > size.width / 2;
  return {
    top: SPACING.sm,
    left: isOnLeft ? SPACING.sm : finger.x + SIDE_CLEARANCE,
    width: (isOnLeft ? finger.x : size.width - finger.x) - SIDE_CLEARANCE - SPACING.sm,
    alignItems: isOnLeft ? 'flex-end' : 'flex-start',
  };
}

/** The measurements of a drag, clear of the finger. */
export function DragReadout({
  layout: { viewport, size },
  ...frame
}: Readout & { layout: CanvasLayout }): ReactElement {
  const styles = useStyles();
  const { minX, minY } = getCanvasBounds(viewport, size);
  const anchor = createToCanvas(viewport.scale)(frame.anchor);
  const position = getFrameStyle({ x: anchor.x - minX, y: anchor.y - minY }, size);
  const textProps = {
    color: 'background',
    isCentered: true,
    isTabular: true,
    maxFontSizeMultiplier: OVERLAY_FONT_SCALE,
  } as const;
  return (
    <View testID="drag-readout" style={[styles.frame, position]}>
      <View style={styles.bubble}>
        <Text variant="heading" {...textProps}>
          {frame.readout}
        </Text>
        {frame.readoutDetail !== undefined && (
          <Text variant="caption" {...textProps}>
            {frame.readoutDetail}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    ...FRAME,
    position: 'absolute',
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  bubble: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
  },
}));
