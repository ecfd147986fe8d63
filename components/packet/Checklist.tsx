import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getJobHref } from '@/components/navigation/routes';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ChecklistItem } from '@/lib/packet/checklist';
import { createStylesHook, useColors } from '@/lib/theme/hooks';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/tokens';

type Props = { jobId: string; title: string; items: ChecklistItem[] };

function openItem(jobId: string, { screenName, params }: ChecklistItem): void {
  const href = getJobHref(jobId, screenName, params);
  // The plot screen is already on the stack, below the packet.
  if (screenName === 'plot') router.dismissTo(href);
  else router.navigate(href);
}

export function Checklist({ jobId, title, items }: Props): ReactElement {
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
          onPress={() => openItem(jobId, item)}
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
    paddingVertical: SPACING.xs,
  },
  arrow: { flexShrink: 0 },
}));
