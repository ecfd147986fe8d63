import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/lib/theme/hooks';
import { MIN_TOUCH_SIZE, SPACING, TEXT_STYLES } from '@/lib/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  /** The link leaves the app. */
  isExternal?: boolean;
};

/** A caption-sized action. It takes one line in the layout and has a full-size touch target. */
export function TextLink({
  label,
  onPress,
  accessibilityLabel = label,
  isExternal,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role={isExternal ? 'link' : 'button'}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.link}
    >
      <Text variant="captionStrong" color="primary">
        {label}
      </Text>
      {isExternal && <ArrowUpRight size={15} color={colors.primary} />}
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
