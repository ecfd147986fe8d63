import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook } from '@/lib/theme/hooks';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/tokens';

type Props = {
  label: string;
  tabs: { id: string; label: string }[];
  selectedId: string;
  isCentered?: boolean;
  onSelect: (id: string) => void;
};

/** A row of tabs that wraps, so that every tab is visible. */
export function PillTabs({ label, tabs, selectedId, isCentered, onSelect }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={[styles.tabs, isCentered && styles.centered]}>
      {tabs.map((tab) => (
        <Touchable
          key={tab.id}
          role="tab"
          aria-label={tab.label}
          aria-selected={tab.id === selectedId}
          onPress={() => onSelect(tab.id)}
          style={styles.tab}
        >
          <View style={[styles.pill, tab.id === selectedId && styles.selected]}>
            <Text variant="captionStrong" color={tab.id === selectedId ? 'primary' : 'textMuted'}>
              {tab.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -SPACING.xs,
    marginVertical: -SPACING.sm,
  },
  centered: { justifyContent: 'center' },
  tab: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  pill: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
  selected: { backgroundColor: colors.primaryContainer },
}));
