import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/hooks';
import { MIN_TOUCH_SIZE } from '@/lib/theme/tokens';

import { Touchable } from './Touchable';

type Props = {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon: Icon,
  accessibilityLabel,
  onPress,
  color = 'text',
  isDisabled,
  isRepeatable,
  style,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon size={23} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
