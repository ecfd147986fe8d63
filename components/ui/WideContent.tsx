import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/lib/theme/tokens';

/** Scrolls `children` at the window's full width, where `Screen` would limit it. */
export function WideContent({ children }: { children: ReactNode }): ReactElement {
  return <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
