import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OVERLAY_FONT_SCALE } from '@/components/ui/FloatingSurface';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/lib/theme/hooks';
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/lib/theme/tokens';

import { FRAME, getFrameStyle, type Readout } from './readoutLayout';
import type { CanvasLayout } from './useCanvasLayout';

/** The measurements of a drag, clear of the finger. */
export function DragReadout({
  layout,
  ...frame
}: Readout & { layout: CanvasLayout }): ReactElement {
  const styles = useStyles();
  const position = getFrameStyle(frame.anchor, layout);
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
    height: FRAME.height,
    position: 'absolute',
    zIndex: 1,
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
