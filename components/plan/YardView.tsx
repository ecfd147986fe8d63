import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';

import { DrawingView } from '@/components/ui/DrawingView';
import { FloatingSurface, OVERLAY_FONT_SCALE } from '@/components/ui/FloatingSurface';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useViewSize } from '@/components/ui/useViewSize';
import { drawYardView, getDefaultDirectionIndex } from '@/lib/drawing/yardView';
import { DIRECTION_COUNT } from '@/lib/drawing/yardView/camera';
import { describeYardView, getYardViewCaption } from '@/lib/drawing/yardView/description';
import { getPlan, type Job } from '@/lib/model/job';
import { RADIUS, SPACING } from '@/lib/theme/tokens';

/** Keeps the fence clear of the turn buttons and the caption. */
const CONTROLS_HEIGHT = 76;

type Props = {
  job: Job;
  /** The height of the view's bottom that something else covers. */
  coveredHeight?: number;
};

/** The finished yard in three dimensions. It fills its parent, and turns in steps. */
export function YardView({ job, coveredHeight = 0 }: Props): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [size, handleLayout] = useViewSize({ width: 0, height: 0 });
  const [directionIndex, setDirectionIndex] = useState(() => getDefaultDirectionIndex(job));
  const drawing = useMemo(
    () =>
      size.width > 0 &&
      drawYardView(job, {
        ...size,
        scheme,
        directionIndex,
        bottomInset: CONTROLS_HEIGHT + coveredHeight,
      }),
    [job, size, scheme, directionIndex, coveredHeight],
  );
  const turnView = (step: number): void =>
    setDirectionIndex((index) => (index + step + DIRECTION_COUNT) % DIRECTION_COUNT);
  const plan = getPlan(job);
  return (
    <View testID="yard-view" onLayout={handleLayout} style={styles.view}>
      {drawing && <DrawingView drawing={drawing} accessibilityLabel={describeYardView(plan)} />}
      <View pointerEvents="box-none" style={[styles.controls, { marginBottom: coveredHeight }]}>
        <FloatingSurface style={styles.buttons}>
          <IconButton
            icon={RotateCcw}
            accessibilityLabel="Turn left"
            isRepeatable
            onPress={() => turnView(-1)}
          />
          <IconButton
            icon={RotateCw}
            accessibilityLabel="Turn right"
            isRepeatable
            onPress={() => turnView(1)}
          />
        </FloatingSurface>
        <Text variant="caption" isCentered maxFontSizeMultiplier={OVERLAY_FONT_SCALE}>
          {getYardViewCaption(plan)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden' },
  controls: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    left: SPACING.sm,
    alignItems: 'center',
    gap: SPACING.xs,
  },
  buttons: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, borderRadius: RADIUS.pill },
});
