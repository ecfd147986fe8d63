import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useBackHandler } from '@/components/ui/useBackHandler';
import { createStylesHook } from '@/lib/theme/hooks';
import { RADIUS, SPACING } from '@/lib/theme/tokens';

type Props = {
  screenTitle: string;
  title: string;
  icon: LucideIcon;
  percent: number;
  onCancel: () => void;
};

export function ProgressScreen({
  screenTitle,
  title,
  icon,
  percent,
  onCancel,
}: Props): ReactElement {
  const styles = useStyles();
  useAnnouncement(title);
  useBackHandler(true, onCancel);
  return (
    <Screen
      header={<ScreenHeader title={screenTitle} onBack={onCancel} />}
      footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
    >
      <EmptyState icon={icon} title={title} message="Keep Cornerpost open.">
        <Column
          gap="sm"
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
        >
          <View style={styles.track}>
            <View style={[styles.fill, { width: `${percent}%` }]} />
          </View>
          <Text variant="label" isCentered isTabular>
            {percent}%
          </Text>
        </Column>
      </EmptyState>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    height: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
