import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, TONES } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/hooks';
import { BUTTON_HEIGHT, MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'destructive' | 'plain';

const VARIANTS: Record<Variant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: TONES.primary,
  destructive: TONES.fail,
  plain: { foreground: 'primary' },
};

type Props = {
  label: string;
  onPress: () => void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  variant?: Variant;
  icon?: LucideIcon;
  /** Shown after the label, such as a count. */
  badge?: ReactNode;
  isCompact?: boolean;
  /** Limits the label's growth with the system's text size. */
  maxFontScale?: number;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** For a button that is meant to be tapped quickly several times. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  icon: Icon,
  badge,
  isCompact,
  maxFontScale = MAX_FONT_SCALE,
  isDisabled,
  isBusy,
  isRepeatable,
  style,
}: Props): ReactElement {
  const colors = useColors();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      isRepeatable={isRepeatable}
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {Icon && !isBusy && <Icon size={isCompact ? 18 : 20} color={colors[foreground]} />}
      <Text
        variant="label"
        color={foreground}
        isCentered
        maxFontSizeMultiplier={maxFontScale}
        style={isCompact && styles.compactLabel}
      >
        {label}
      </Text>
      {badge}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
  compactLabel: { fontSize: 14, lineHeight: 19 },
});
