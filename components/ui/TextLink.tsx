import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/lib/theme/hooks';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING, TEXT_STYLES } from '@/lib/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  /** The link leaves the app. */
  isExternal?: boolean;
  isDestructive?: boolean;
  /** Limits the label's growth with the system's text size. */
  maxFontScale?: number;
};

/** A caption-sized action. It takes one line in the layout and has a full-size touch target. */
export function TextLink({
  label,
  onPress,
  accessibilityLabel = label,
  isExternal,
  isDestructive,
  maxFontScale = MAX_FONT_SCALE,
}: Props): ReactElement {
  const colors = useColors();
  const color = isDestructive ? 'fail' : 'primary';
  return (
    <Touchable
      role={isExternal ? 'link' : 'button'}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.link}
    >
      <Text variant="captionStrong" color={color} maxFontSizeMultiplier={maxFontScale}>
        {label}
      </Text>
      {isExternal && <ArrowUpRight size={15} color={colors[color]} />}
    </Touchable>
  );
}

const VERTICAL_PADDING = (MIN_TOUCH_SIZE - TEXT_STYLES.captionStrong.lineHeight) / 2;

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xs,
    paddingVertical: VERTICAL_PADDING,
    marginVertical: -VERTICAL_PADDING,
    paddingHorizontal: SPACING.md,
    marginHorizontal: -SPACING.md,
  },
});
