import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ChecklistItem } from '@/lib/packet/checklist';
import { createStylesHook, useColors } from '@/lib/theme/hooks';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/tokens';

type Props = { title: string; items: ChecklistItem[]; onOpen: (item: ChecklistItem) => void };

export function Checklist({ title, items, onOpen }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.card}>
      <Text role="heading" variant="heading" color="check">
        {title}
      </Text>
      {items.map((item, index) => (
        <Touchable
          key={index}
          aria-label={item.message}
          onPress={() => onOpen(item)}
          style={styles.item}
        >
          <Text color="check">{item.message}</Text>
          <ChevronRight size={18} color={colors.check} style={styles.arrow} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    padding: SPACING.lg,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.checkContainer,
  },
  item: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  arrow: { flexShrink: 0 },
}));
