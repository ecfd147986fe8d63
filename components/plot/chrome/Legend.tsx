import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getScaleBarLengthFt } from '@/lib/drawing/viewportGrid';
import { formatFeet } from '@/lib/text/format';
import { SPACING } from '@/lib/theme/tokens';

import type { LayerProps } from '../canvas/palette';
import { OVERLAY_FONT_SCALE } from './FloatingSurface';

type Props = LayerProps & { note?: string };

/** The scale bar, and under it a `note` about the basemap. */
export function Legend({ scale, palette, note }: Props): ReactElement {
  const lengthFt = getScaleBarLengthFt(scale);
  const backgroundColor = palette.noteFill;
  const textProps = {
    maxFontSizeMultiplier: OVERLAY_FONT_SCALE,
    style: [styles.text, { color: palette.textMuted }],
  };
  return (
    <View style={styles.legend}>
      <View style={[styles.item, styles.scale, { backgroundColor }]}>
        <Text testID="scale-length" variant="captionStrong" {...textProps}>
          {formatFeet(lengthFt)}
        </Text>
        <View
          testID="scale-bar"
          style={[styles.bar, { width: lengthFt * scale, borderColor: palette.textMuted }]}
        />
      </View>
      {note !== undefined && (
        <View style={[styles.item, { backgroundColor }]}>
          <Text variant="caption" {...textProps}>
            {note}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { maxWidth: 92, alignItems: 'flex-start', gap: SPACING.xs, pointerEvents: 'none' },
  item: { maxWidth: '100%', paddingHorizontal: 5, paddingVertical: 2, borderRadius: 6 },
  scale: { paddingBottom: 5 },
  text: { fontSize: 11, lineHeight: 14 },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});
