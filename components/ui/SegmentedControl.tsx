import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/lib/theme/hooks';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/tokens';

import type { ChoiceProps } from './ChoiceGroup';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Switches between the views of one screen. `label` is spoken, not shown. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'text' : 'textMuted'}
                isCentered
                maxFontSizeMultiplier={1.35}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.button,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.button - 3,
  },
  selected: { backgroundColor: colors.surfaceRaised },
  label: { fontSize: 14 },
}));
