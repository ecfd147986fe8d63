import NorthArrow from 'lucide-react-native/icons/navigation-2';
import Ruler from 'lucide-react-native/icons/ruler';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FloatingSurface, NARROW_TEXT_STYLE, NARROW_WIDTH } from '@/components/ui/FloatingSurface';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getScaleBarLengthFt } from '@/lib/drawing/viewportGrid';
import { formatFeet } from '@/lib/text/format';
import { createStylesHook, useColors } from '@/lib/theme/hooks';
import { MIN_TOUCH_SIZE } from '@/lib/theme/tokens';

const TEXT_PROPS = {
  variant: 'captionStrong',
  color: 'textMuted',
  maxFontSizeMultiplier: 1.15,
} as const;

function Compass({ headingDeg }: { headingDeg: number }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row gap="xs">
      <View testID="north-arrow" style={{ transform: [{ rotate: `${-headingDeg}deg` }] }}>
        <NorthArrow size={13} color={colors.primary} fill={colors.primary} />
      </View>
      <Text {...TEXT_PROPS} style={styles.detail}>
        N
      </Text>
    </Row>
  );
}

function ScaleBar({ scale }: { scale: number }): ReactElement {
  const styles = useStyles();
  const lengthFt = getScaleBarLengthFt(scale);
  return (
    <Row gap="xs">
      <View testID="scale-bar" style={[styles.bar, { width: lengthFt * scale }]} />
      <Text testID="scale-length" {...TEXT_PROPS} variant="caption" style={styles.detail}>
        {formatFeet(lengthFt)}
      </Text>
    </Row>
  );
}

type Props = {
  scale: number;
  /** The bearing of the view's up direction; undefined for a plan with no location. */
  headingDeg?: number;
};

/** The disclaimer, the scale bar and the north arrow. */
export const Legend = memo(function Legend({ scale, headingDeg }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  return (
    <FloatingSurface style={styles.legend}>
      <Column style={styles.content}>
        <Row gap="xs">
          {!isNarrow && <Ruler size={14} color={colors.textMuted} />}
          <Text {...TEXT_PROPS} style={[styles.disclaimer, isNarrow && NARROW_TEXT_STYLE]}>
            Approximate, not a survey
          </Text>
        </Row>
        <Row gap="xs" isJustified>
          <ScaleBar scale={scale} />
          {headingDeg !== undefined && <Compass headingDeg={headingDeg} />}
        </Row>
      </Column>
    </FloatingSurface>
  );
});

const useStyles = createStylesHook((colors) => ({
  legend: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 10, paddingVertical: 3 },
  content: { flexShrink: 1, gap: 1 },
  disclaimer: { fontSize: 12, lineHeight: 16 },
  // Never wraps, because the legend's height affects the fitted scale.
  detail: { flexShrink: 0, fontSize: 11, lineHeight: 15 },
  bar: {
    height: 5,
    marginLeft: 1,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.textMuted,
  },
}));
