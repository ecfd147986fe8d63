import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Insets } from '@/lib/drawing/viewport';
import { createStylesHook } from '@/lib/theme/hooks';
import { RADIUS, SPACING } from '@/lib/theme/tokens';

/** Why the grid replaces the imagery, in the corner that the map's attribution would take. */
export function BasemapNote({ text, insets }: { text: string; insets: Insets }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.note, { left: insets.left, bottom: insets.bottom }]}>
      <Text
        variant="captionStrong"
        color="textMuted"
        maxFontSizeMultiplier={1.1}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  note: {
    position: 'absolute',
    marginLeft: SPACING.sm,
    marginBottom: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
    pointerEvents: 'none',
  },
  text: { fontSize: 11, lineHeight: 20 },
}));
