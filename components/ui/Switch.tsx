import type { ReactElement } from 'react';
import { Switch as NativeSwitch } from 'react-native';

import { LIGHT_COLORS } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/hooks';

type Props = { accessibilityLabel: string; value: boolean; onChange: (value: boolean) => void };

/** The platform's switch in the theme's colors. Its thumb is light in both color schemes. */
export function Switch({ accessibilityLabel, value, onChange }: Props): ReactElement {
  const colors = useColors();
  return (
    <NativeSwitch
      // Unlike View, Switch does not translate aria-* props for its native view.
      accessible
      accessibilityLabel={accessibilityLabel}
      accessibilityState={{ checked: value }}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: colors.outline, true: colors.primary }}
      ios_backgroundColor={colors.outline}
      thumbColor={LIGHT_COLORS.surface}
    />
  );
}
