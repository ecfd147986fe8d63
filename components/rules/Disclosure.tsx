import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useColors } from '@/lib/theme/hooks';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/tokens';

/** A row of a `ListCard` that expands to show `children`. */
export function Disclosure({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const Icon = isExpanded ? ChevronUp : ChevronDown;
  return (
    <View>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Text variant="captionStrong">{title}</Text>
        <Icon size={18} color={colors.textMuted} />
      </Touchable>
      {isExpanded && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  content: { gap: SPACING.lg, paddingBottom: SPACING.lg },
});
