import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { OVERLAY_FONT_SCALE } from '@/components/ui/FloatingSurface';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/lib/theme/hooks';
import { RADIUS, SPACING } from '@/lib/theme/tokens';

import type { LotEditorProps } from './editor/store';

/** From the top of the canvas to below the readout, at the default text size. */
export const READOUT_INSET = 36;

/** A drag's measurements, along the top of the canvas. Beside the finger they would hide the lot. */
export function DockedReadout({ editor }: LotEditorProps): ReactElement | null {
  const styles = useStyles();
  const readout = useStore(editor.store, (state) => state.dragFrame?.readout);
  if (readout === undefined) return null;
  return (
    <View testID="drag-readout" style={styles.frame}>
      <View style={styles.bubble}>
        <Text
          variant="heading"
          color="background"
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={OVERLAY_FONT_SCALE}
        >
          {readout}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    position: 'absolute',
    top: SPACING.xs,
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
}));
