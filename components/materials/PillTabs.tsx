import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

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

/** A row of tabs that scrolls sideways, out to the edges of its parent's padding. */
export function PillTabs({ label, tabs, selectedId, isCentered, onSelect }: Props): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.tabs}
      contentContainerStyle={[styles.content, isCentered && styles.centered]}
    >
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
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  tabs: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm },
  content: { paddingHorizontal: SPACING.md },
  centered: { flexGrow: 1, justifyContent: 'center' },
  tab: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: SPACING.sm },
  pill: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
  selected: { backgroundColor: colors.primaryContainer },
}));
