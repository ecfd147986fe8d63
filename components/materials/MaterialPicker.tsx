import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MATERIALS } from '@/lib/model/catalog';
import type { MaterialId } from '@/lib/model/takeoffInputs';
import { createStylesHook } from '@/lib/theme/hooks';
import { RADIUS, SPACING } from '@/lib/theme/tokens';

import { MaterialSwatch } from './MaterialSwatch';

type Props = { value: MaterialId; onChange: (materialId: MaterialId) => void };

/** Above this font scale, "Aluminum" does not fit a quarter of a phone's width. */
const MAX_FOUR_COLUMN_FONT_SCALE = 1.15;

export function MaterialPicker({ value, onChange }: Props): ReactElement {
  const styles = useStyles();
  const width = useWindowDimensions().fontScale > MAX_FOUR_COLUMN_FONT_SCALE ? '50%' : '25%';
  return (
    <View role="radiogroup" aria-label="Material" style={styles.grid}>
      {MATERIALS.map(({ id, name }) => (
        <Touchable
          key={id}
          role="radio"
          aria-label={name}
          aria-checked={id === value}
          onPress={() => onChange(id)}
          style={[styles.option, { width }, id === value && styles.selected]}
        >
          <MaterialSwatch materialId={id} size={58} />
          <Text
            variant="captionStrong"
            color={id === value ? 'primary' : 'text'}
            isCentered
            style={styles.name}
          >
            {name}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  name: { paddingHorizontal: SPACING.xs, fontSize: 12, lineHeight: 15 },
}));
