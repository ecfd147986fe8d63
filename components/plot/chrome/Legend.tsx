import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getScaleBarLengthFt } from '@/lib/drawing/viewportGrid';
import { formatFeet } from '@/lib/text/format';

import type { LayerProps, Palette } from '../canvas/palette';

type SmallPrintProps = { text?: string; palette: Palette; testID?: string; children?: ReactNode };

export function SmallPrint({
  text,
  palette,
  testID,
  children,
}: SmallPrintProps): ReactElement | null {
  if (!text) return null;
  return (
    <Row gap="xs" style={[styles.item, { backgroundColor: palette.noteFill }]}>
      {children}
      <Text
        testID={testID}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={[styles.text, { color: palette.textMuted }]}
      >
        {text}
      </Text>
    </Row>
  );
}

/** The scale bar and a note. It never wraps, because its height affects the fitted scale. */
export function Legend({ scale, palette, note }: LayerProps & { note?: string }): ReactElement {
  const lengthFt = getScaleBarLengthFt(scale);
  return (
    <Row style={styles.legend}>
      <View>
        <SmallPrint testID="scale-length" text={formatFeet(lengthFt)} palette={palette}>
          <View
            testID="scale-bar"
            style={[styles.bar, { width: lengthFt * scale, borderColor: palette.textMuted }]}
          />
        </SmallPrint>
      </View>
      <SmallPrint text={note} palette={palette} />
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { alignSelf: 'stretch', gap: 3 },
  item: { flexShrink: 1, paddingHorizontal: 6, borderRadius: 6 },
  text: { fontSize: 10.5, lineHeight: 15 },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});
