import type { ReactElement } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { isUnderTapShield, showTapShield } from './TapShield';

type Props = Omit<PressableProps, 'style'> & {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
  /** For a control that stays in place and is tapped in quick succession, such as Undo. */
  isRepeatable?: boolean;
};

/** Wraps `onPress` so that the second tap of a double tap does nothing. */
export function guardPress(
  onPress: PressableProps['onPress'],
): (event?: GestureResponderEvent) => void {
  return (event) => {
    // A press from a keyboard or a screen reader has no position.
    if (event?.nativeEvent?.pageX !== undefined) {
      const point = { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY };
      if (isUnderTapShield(point)) return;
      showTapShield(point);
    }
    onPress?.(event as GestureResponderEvent);
  };
}

/** The base of every control: a label, a role, pressed and disabled feedback, a double-tap guard. */
export function Touchable({
  style,
  isRepeatable,
  onPress,
  ...pressableProps
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={isRepeatable ? onPress : guardPress(onPress)}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.4 } });
