import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

export function BulletList({ items }: { items: readonly string[] }): ReactElement {
  return (
    <Column role="list" gap="xs">
      {items.map((item) => (
        <Row key={item} role="listitem" gap="sm" style={styles.item}>
          <Text variant="caption" color="textMuted" aria-hidden style={styles.bullet}>
            •
          </Text>
          <Text variant="caption">{item}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ item: { alignItems: 'flex-start' }, bullet: { flexShrink: 0 } });
