import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';

import { useColors } from '@/lib/theme/hooks';
import { SPACING } from '@/lib/theme/tokens';

import { Illustration } from './Illustration';
import { Column } from './Stack';
import { Text } from './Text';

/** In text-scaled points. A shorter window needs its room for the message. */
const MIN_ILLUSTRATED_HEIGHT = 600;

type Props = { icon: LucideIcon; title: string; message: string; children?: ReactNode };

/** An empty or error state. `children` are its actions. */
export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  return (
    <Column gap="lg" style={styles.container}>
      {height / fontScale >= MIN_ILLUSTRATED_HEIGHT && <Illustration icon={icon} />}
      <Column gap="sm" style={styles.content}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      </Column>
      <Column gap="sm" style={styles.content}>
        {children}
      </Column>
    </Column>
  );
}

export function LoadingState({ message }: { message: string }): ReactElement {
  const colors = useColors();
  return (
    <Column role="progressbar" accessible aria-label={message} gap="md" style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} />
      <Text color="textMuted" isCentered>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  content: { width: '100%', maxWidth: 340 },
});
