import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { describeBearing } from '@/lib/plan/directions';
import { createStylesHook, useColors } from '@/lib/theme/hooks';
import { MIN_TOUCH_SIZE, RADIUS } from '@/lib/theme/tokens';

const LABEL = 'Direction on the plan';
/** The center cell, null, names the chosen direction. */
const BEARING_ROWS_DEG = [
  [315, 0, 45],
  [270, null, 90],
  [225, 180, 135],
];

type Props = { value: number; onChange: (bearingDeg: number) => void };

function DirectionButton({
  bearingDeg,
  value,
  onChange,
}: Props & { bearingDeg: number }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isSelected = bearingDeg === value;
  return (
    <Touchable
      role="radio"
      aria-label={describeBearing(bearingDeg)}
      aria-checked={isSelected}
      onPress={() => onChange(bearingDeg)}
      style={[styles.button, isSelected && styles.selected]}
    >
      <View style={{ transform: [{ rotate: `${bearingDeg}deg` }] }}>
        <ArrowUp size={22} color={isSelected ? colors.primary : colors.text} />
      </View>
    </Touchable>
  );
}

/** A pad of eight arrows. */
export function DirectionChoice(props: Props): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="captionStrong" color="textMuted">
        {LABEL}
      </Text>
      <Column role="radiogroup" aria-label={LABEL} gap="sm">
        {BEARING_ROWS_DEG.map((bearingsDeg, rowIndex) => (
          <Row key={rowIndex} gap="sm">
            {bearingsDeg.map((bearingDeg, columnIndex) => (
              <Column key={columnIndex} isFlexible>
                {bearingDeg === null ? (
                  <Text
                    variant="captionStrong"
                    color="primary"
                    isCentered
                    maxFontSizeMultiplier={1.2}
                  >
                    {describeBearing(props.value)}
                  </Text>
                ) : (
                  <DirectionButton bearingDeg={bearingDeg} {...props} />
                )}
              </Column>
            ))}
          </Row>
        ))}
      </Column>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
  selected: {
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}));
