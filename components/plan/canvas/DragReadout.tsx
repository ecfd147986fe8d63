import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OVERLAY_FONT_SCALE } from '@/components/ui/FloatingSurface';
import { Text } from '@/components/ui/Text';
import { createToCanvas, getCanvasBounds } from '@/lib/drawing/viewport';
import type { Point } from '@/lib/geometry/point';
import { createStylesHook } from '@/lib/theme/hooks';
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/lib/theme/tokens';
import { clampNumber } from '@/lib/utils/numbers';

import type { CanvasLayout } from './useCanvasLayout';

const FRAME = { width: 240, height: 88 };
/** The distance from the dragged point to the bottom of the readout. */
const FINGER_CLEARANCE = 64;

export type Readout = {
  /** The position that the text refers to. */
  anchor: Point;
  readout: string;
  readoutDetail?: string;
};

/** The measurements of a drag, shown above the finger. */
export function DragReadout({
  layout: { viewport, size },
  ...frame
}: Readout & { layout: CanvasLayout }): ReactElement {
  const styles = useStyles();
  const { minX, minY } = getCanvasBounds(viewport, size);
  const anchor = createToCanvas(viewport.scale)(frame.anchor);
  const position = {
    left: clampNumber(anchor.x - minX - FRAME.width / 2, 0, size.width - FRAME.width),
    top: Math.max(0, anchor.y - minY - FINGER_CLEARANCE - FRAME.height),
  };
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
