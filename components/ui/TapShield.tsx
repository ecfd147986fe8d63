import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

type WindowPoint = { x: number; y: number };

/** Longer than the double-tap interval of iOS and Android. It starts when the shield has rendered. */
const DURATION_MS = 400;
const SIZE = 48;

const useShieldCenter = create<{ center?: WindowPoint }>(() => ({}));

/** Blocks touches around `center`, so that a double tap cannot act on what its first tap revealed. */
export function showTapShield(center: WindowPoint): void {
  useShieldCenter.setState({ center });
}

function hideTapShield(): void {
  useShieldCenter.setState({ center: undefined });
}

/** True for a touch that was dispatched before the shield's view was mounted over it. */
export function isUnderTapShield({ x, y }: WindowPoint): boolean {
  const { center } = useShieldCenter.getState();
  return (
    center !== undefined && Math.max(Math.abs(x - center.x), Math.abs(y - center.y)) <= SIZE / 2
  );
}

/**
 * An invisible view over the last tap. Being a view, it also covers text inputs, switches and
 * gesture handlers. Render it last in each native window: the root and every `Modal`.
 */
export function TapShield(): ReactElement | null {
  const center = useShieldCenter((state) => state.center);
  useEffect(() => {
    if (!center) return;
    const timer = setTimeout(hideTapShield, DURATION_MS);
    return () => clearTimeout(timer);
  }, [center]);
  if (!center) return null;
  return (
    <View
      testID="tap-shield"
      aria-hidden
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={[styles.shield, { left: center.x - SIZE / 2, top: center.y - SIZE / 2 }]}
    />
  );
}

const styles = StyleSheet.create({
  // On Android, gesture handlers receive touches through a view group that has no background.
  shield: { position: 'absolute', width: SIZE, height: SIZE, backgroundColor: '#00000001' },
});
