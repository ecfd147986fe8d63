import NorthArrow from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getScaleBarLengthFt } from '@/lib/drawing/viewportGrid';
import type { Point } from '@/lib/geometry/point';
import { RADIANS_PER_DEGREE } from '@/lib/geometry/projection';
import { formatFeet } from '@/lib/text/format';
import { SPACING } from '@/lib/theme/tokens';

type Props = {
  /** In points per foot. */
  scale: number;
  /** The unit vector toward north; null omits the arrow. */
  north: Point | null;
  color: string;
};

export function ScaleBar({ scale, north, color }: Props): ReactElement {
  const lengthFt = getScaleBarLengthFt(scale);
  const textProps = {
    variant: 'footnote',
    maxFontSizeMultiplier: 1.15,
  } as const;
  const textStyle = [styles.text, { color }];
  const northDeg = north && Math.round(Math.atan2(north.x, north.y) / RADIANS_PER_DEGREE);
  return (
    <Row gap="xs" style={styles.row}>
      <View
        testID="scale-bar"
        style={[styles.bar, { width: lengthFt * scale, borderColor: color }]}
      />
      <Text testID="scale-length" {...textProps} style={textStyle}>
        {formatFeet(lengthFt)}
      </Text>
      {northDeg !== null && (
        <Row style={styles.compass}>
          <View testID="north-arrow" style={{ transform: [{ rotate: `${northDeg}deg` }] }}>
            <NorthArrow size={13} color={color} strokeWidth={2.5} />
          </View>
          <Text {...textProps} style={textStyle}>
            N
          </Text>
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { pointerEvents: 'none' },
  bar: { height: 6, borderWidth: 1.25, borderTopWidth: 0 },
  text: { flexShrink: 0 },
  compass: { gap: 2, marginLeft: SPACING.xs },
});
