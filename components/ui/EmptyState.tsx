import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';

import { useColors } from '@/lib/theme/hooks';
import { SPACING } from '@/lib/theme/tokens';

import { Illustration } from './Illustration';
import { Column } from './Stack';
import { Text } from './Text';

/** In text-scaled points. A shorter window needs its room for the message. */
const MIN_ILLUSTRATED_HEIGHT = 600;
const MAX_WIDTH = 420;

type Props = { icon: LucideIcon; title: string; message: string; children?: ReactNode };

/** An empty or error state. `children` are its actions. */
export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  // Within the screen's margins, whether or not the parent applies them.
  const contentStyle: ViewStyle = {
    width: '100%',
    maxWidth: Math.min(width - 2 * SPACING.lg, MAX_WIDTH),
  };
  return (
    <Column gap="lg" style={styles.container}>
      {height / fontScale >= MIN_ILLUSTRATED_HEIGHT && <Illustration icon={icon} />}
      <Column gap="sm" style={[contentStyle, styles.text]}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      </Column>
      <Column gap="sm" style={contentStyle}>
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
      <Text color="textMuted" isCentered style={styles.text}>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.lg,
  },
  text: { paddingHorizontal: SPACING.sm },
});
