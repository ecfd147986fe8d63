import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { POST_RADIUS } from '@/components/plan/FenceLayer';
import type { Palette } from '@/components/plan/palette';
import type { CanvasPoint } from '@/lib/geometry/point';
import { MIN_TOUCH_SIZE, RADIUS } from '@/lib/theme/tokens';

const ACTIVE_POST_SIZE = 2 * POST_RADIUS + 5;

const Marker = memo(function Marker({ palette }: { palette: Palette }): ReactElement {
  return (
    <Animated.View entering={ZoomIn.duration(160)} style={styles.marker}>
      <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: palette.fence }]} />
      <View
        style={[styles.post, { borderColor: palette.fence, backgroundColor: palette.postFill }]}
      />
    </Animated.View>
  );
});

type Props = { center: CanvasPoint; palette: Palette };

/** The selected or newest post, which scales in. `center` is relative to the parent view. */
export function ActivePostMarker({ center, palette }: Props): ReactElement {
  const position = { left: center.x - MIN_TOUCH_SIZE / 2, top: center.y - MIN_TOUCH_SIZE / 2 };
  return (
    <View style={[styles.anchor, position]}>
      <Marker palette={palette} />
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute' },
  marker: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { borderRadius: RADIUS.pill, opacity: 0.22 },
  post: {
    width: ACTIVE_POST_SIZE,
    height: ACTIVE_POST_SIZE,
    borderWidth: 3.5,
    borderRadius: RADIUS.pill,
  },
});
