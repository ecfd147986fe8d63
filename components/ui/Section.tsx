import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/lib/theme/tokens';

import { Column, Row } from './Stack';
import { Text } from './Text';

type Props = { title: string; action?: ReactNode; children: ReactNode };

export function Section({ title, action, children }: Props): ReactElement {
  return (
    <Column gap="sm">
      <Row gap="md" isJustified style={styles.header}>
        <Text role="heading" variant="captionStrong" color="textMuted">
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: SPACING.xs, paddingHorizontal: 2 } });
