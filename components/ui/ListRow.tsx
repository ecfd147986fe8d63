import type { LucideIcon } from 'lucide-react-native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/lib/theme/hooks';
import { BUTTON_HEIGHT, SPACING } from '@/lib/theme/tokens';

import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  /** A string is shown as a caption. */
  detail?: ReactNode;
  icon?: LucideIcon;
  /** Replaces the arrow of a pressable row; null hides it. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** `onPress` leaves the app. */
  isExternal?: boolean;
  isDestructive?: boolean;
  /** Spoken by screen readers; `icon` or `trailing` shows it. */
  isSelected?: boolean;
};

export function ListRow({
  title,
  detail,
  icon: Icon,
  trailing,
  onPress,
  isExternal,
  isDestructive,
  isSelected,
}: Props): ReactElement {
  const colors = useColors();
  const Arrow = isExternal ? ArrowUpRight : ChevronRight;
  const content = (
    <>
      {Icon && <Icon size={22} color={isDestructive ? colors.fail : colors.primary} />}
      <Column isFlexible>
        <Text variant="item" color={isDestructive ? 'fail' : 'text'}>
          {title}
        </Text>
        {typeof detail === 'string' ? (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : (
          detail
        )}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isExternal ? 'link' : 'button'}
      aria-label={typeof detail === 'string' ? `${title}, ${detail}` : title}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {trailing === undefined && <Arrow size={18} color={colors.textMuted} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
});
