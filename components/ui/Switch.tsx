import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useColors } from '@/lib/theme/hooks';
import { MIN_TOUCH_SIZE, RADIUS } from '@/lib/theme/tokens';

import { Touchable } from './Touchable';

type Props = { accessibilityLabel: string; value: boolean; onChange: (value: boolean) => void };

const TRACK_WIDTH = 48;
const TRACK_HEIGHT = 28;
const THUMB_INSET = 2;
const THUMB_SIZE = TRACK_HEIGHT - 2 * THUMB_INSET;

export function Switch({ accessibilityLabel, value, onChange }: Props): ReactElement {
  const colors = useColors();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? TRACK_WIDTH - TRACK_HEIGHT : 0, { duration: 140 }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, { backgroundColor: value ? colors.primary : colors.outline }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: colors.surface }, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    height: MIN_TOUCH_SIZE,
    marginVertical: (TRACK_HEIGHT - MIN_TOUCH_SIZE) / 2,
    justifyContent: 'center',
  },
  track: { width: TRACK_WIDTH, padding: THUMB_INSET, borderRadius: RADIUS.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill },
});
