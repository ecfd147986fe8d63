import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

import { createStylesHook } from '@/lib/theme/hooks';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/tokens';

import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ChoiceProps<Value> = {
  label: string;
  options: readonly { label: string; value: Value }[];
  /** Null selects no option. */
  value: Value | null;
  onChange: (value: Value) => void;
};

type Props<Value> = ChoiceProps<Value> & { maxColumnCount?: number };

/** A labeled radio group, drawn as buttons that wrap. */
export function ChoiceGroup<Value>({
  label,
  options,
  value,
  onChange,
  maxColumnCount,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  // With the gaps, one more option of this width does not fit in a row.
  const columnStyle: ViewStyle | undefined = maxColumnCount
    ? { minWidth: `${100 / (maxColumnCount + 1)}%` }
    : undefined;
  return (
    <Column gap="xs">
      <Text variant="captionStrong" color="textMuted">
        {label}
      </Text>
      <Row role="radiogroup" aria-label={label} gap="sm" isWrapping>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.option, columnStyle, isSelected && styles.selected]}
            >
              <Text
                variant="captionStrong"
                color={isSelected ? 'primary' : 'text'}
                isCentered
                style={styles.label}
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  label: { fontSize: 14 },
}));
