import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/tokens';

import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';
import { Row } from './Stack';
import { Text } from './Text';

type Props = { title?: string; actions?: ReactNode; onBack?: () => void };

export function ScreenHeader({ title, actions, onBack = navigateBack }: Props): ReactElement {
  return (
    <Row style={styles.header}>
      <Row style={styles.side}>
        <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={onBack} />
      </Row>
      {title ? (
        <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
      ) : null}
      <Row style={[styles.side, styles.actions]}>{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.xs },
  side: { flexGrow: 1, flexBasis: 0, minWidth: MIN_TOUCH_SIZE },
  actions: { justifyContent: 'flex-end' },
});
