import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/lib/theme/tokens';

type ColumnProps = ViewProps & {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
};

type RowProps = ColumnProps & {
  /** Moves children to another line when they do not fit, as with large text. */
  isWrapping?: boolean;
  /** Pushes the first and last child to the edges. */
  isJustified?: boolean;
};

export function Column({ gap, isFlexible, style, ...viewProps }: ColumnProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[gap && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]}
    />
  );
}

export function Row({ isWrapping, isJustified, style, ...columnProps }: RowProps): ReactElement {
  return (
    <Column
      {...columnProps}
      style={[styles.row, isWrapping && styles.wrapping, isJustified && styles.justified, style]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  justified: { justifyContent: 'space-between' },
});
