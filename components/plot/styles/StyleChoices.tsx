import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MaterialPicker } from '@/components/materials/MaterialPicker';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { describeStyle, getMaterial, listColors } from '@/lib/model/catalog';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import { changeMaterial } from '@/lib/plan/styleEdits';
import { formatFeet } from '@/lib/text/format';
import { formatSpacing } from '@/lib/text/sizes';
import { createStylesHook } from '@/lib/theme/hooks';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/tokens';

type StyleProps = { style: FenceStyle; onChange: (style: FenceStyle) => void };

function ColorChoice({ style, onChange }: StyleProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Text variant="captionStrong" color="textMuted">
        Color
      </Text>
      <Row role="radiogroup" aria-label="Color" gap="sm" isWrapping>
        {listColors(style.materialId).map(({ id, name, hex }) => {
          const isSelected = id === style.colorId;
          return (
            <Touchable
              key={id}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => onChange({ ...style, colorId: isSelected ? null : id })}
              style={[styles.color, isSelected && styles.selected]}
            >
              <View style={[styles.dot, { backgroundColor: hex }]} />
              <Text variant="captionStrong" color={isSelected ? 'primary' : 'text'}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

/** A style's material, variant and color. */
export function StyleChoices({ style, onChange }: StyleProps): ReactElement {
  const { variants, colorIds } = getMaterial(style.materialId);
  return (
    <>
      <Column gap="xs">
        <Text variant="captionStrong" color="textMuted">
          Material
        </Text>
        <MaterialPicker
          value={style.materialId}
          onChange={(materialId) => onChange(changeMaterial(style, materialId))}
        />
      </Column>
      {variants.length > 1 && (
        <ChoiceGroup
          label="Look"
          options={variants.map(({ id, name }) => ({ label: name, value: id }))}
          value={style.variantId}
          onChange={(variantId) => onChange({ ...style, variantId })}
        />
      )}
      {colorIds.length > 1 && <ColorChoice style={style} onChange={onChange} />}
    </>
  );
}

export function hasUsualSpacing({ materialId, postSpacingFt }: FenceStyle): boolean {
  return getMaterial(materialId).spacingOptionsFt.includes(postSpacingFt);
}

/** The material's usual post spacings. The last option calls `onTypeSpacing`. */
export function SpacingChoice({
  style,
  onChange,
  onTypeSpacing,
}: StyleProps & { onTypeSpacing: () => void }): ReactElement {
  const { spacingOptionsFt } = getMaterial(style.materialId);
  const isUsual = hasUsualSpacing(style);
  return (
    <ChoiceGroup<number | 'other'>
      label="Post spacing"
      options={[
        ...spacingOptionsFt.map((value) => ({ label: `Every ${formatFeet(value)}`, value })),
        { label: isUsual ? 'Other spacing' : formatSpacing(style.postSpacingFt), value: 'other' },
      ]}
      value={isUsual ? style.postSpacingFt : 'other'}
      onChange={(value) =>
        value === 'other' ? onTypeSpacing() : onChange({ ...style, postSpacingFt: value })
      }
    />
  );
}

/** One option for each of a plan's styles. Two with one name are told apart by their numbers. */
export function listStyleOptions(
  styles: readonly FenceStyle[],
): { label: string; value: string }[] {
  const names = styles.map(describeStyle);
  return styles.map(({ id }, index) => ({
    label: names.indexOf(names[index]) === index ? names[index] : `${names[index]} (${index + 1})`,
    value: id,
  }));
}

const useStyles = createStylesHook((colors) => ({
  color: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  dot: {
    width: 20,
    height: 20,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.textMuted,
  },
}));
