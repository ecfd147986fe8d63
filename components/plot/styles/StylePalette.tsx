import { openSheet } from '@/components/plan/editor';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { MaterialSwatch } from '@/components/materials/MaterialSwatch';
import { FloatingSurface, OVERLAY_FONT_SCALE } from '@/components/ui/FloatingSurface';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { getPlan } from '@/lib/model/job';
import { createStylesHook, useColors } from '@/lib/theme/hooks';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/tokens';

import type { EditorProps } from '../editor/store';
import { type Brush, describeStyleBrush, listStyleBrushes, STATUS_NAMES } from './brushes';

const OLD_FENCE_STATUSES = ['existing', 'neighbor', 'to_remove'] as const;

type OptionProps = {
  label: string;
  accessibilityLabel?: string;
  isSelected?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress: () => void;
};

function PaletteOption({
  label,
  accessibilityLabel = label,
  isSelected,
  leading,
  trailing,
  onPress,
}: OptionProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.option, isSelected && styles.selected]}
    >
      {leading}
      <Text
        variant="captionStrong"
        color={isSelected ? 'primary' : 'text'}
        maxFontSizeMultiplier={OVERLAY_FONT_SCALE}
      >
        {label}
      </Text>
      {trailing}
    </Touchable>
  );
}

/** The Style tool's choices. With one selected, each tap on the plan paints a side. */
export function StylePalette({ editor }: EditorProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const activeBrush = useStore(editor.store, (state) => state.brush);
  const selectBrush = (brush: Brush | null): void => editor.store.setState({ brush });
  const message = activeBrush ? 'Tap each side to paint it' : 'Choose one, then tap the sides';
  useAnnouncement(message);
  return (
    <FloatingSurface style={styles.surface}>
      <Column gap="xs" isFlexible>
        <Text
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={OVERLAY_FONT_SCALE}
          style={styles.message}
        >
          {message}
        </Text>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.row}
        >
          <PaletteOption
            label="Add"
            accessibilityLabel="Add a style"
            leading={<Plus size={18} color={colors.primary} />}
            onPress={() => openSheet(editor, { kind: 'style' })}
          />
          {listStyleBrushes(getPlan(editor.job), activeBrush).map(({ style, brush }) => {
            const label = describeStyleBrush(style, brush);
            const isSelected = shallow<Brush | null>(brush, activeBrush);
            return (
              <PaletteOption
                key={`${style.id}:${brush.heightFt}`}
                label={label}
                accessibilityLabel={isSelected ? `Edit ${label}` : label}
                isSelected={isSelected}
                leading={<MaterialSwatch {...style} size={28} />}
                trailing={isSelected && <Pencil size={15} color={colors.primary} />}
                onPress={() =>
                  isSelected ? openSheet(editor, { kind: 'style', brush }) : selectBrush(brush)
                }
              />
            );
          })}
        </ScrollView>
        <Row gap="xs" isWrapping style={styles.row}>
          {OLD_FENCE_STATUSES.map((constructionStatus) => {
            const isSelected = activeBrush?.constructionStatus === constructionStatus;
            return (
              <PaletteOption
                key={constructionStatus}
                label={STATUS_NAMES[constructionStatus]}
                isSelected={isSelected}
                onPress={() => selectBrush(isSelected ? null : { constructionStatus })}
              />
            );
          })}
        </Row>
      </Column>
    </FloatingSurface>
  );
}

const useStyles = createStylesHook((colors) => ({
  surface: { alignSelf: 'stretch', paddingVertical: SPACING.sm, overflow: 'hidden' },
  message: { paddingHorizontal: SPACING.md },
  row: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: SPACING.sm },
  option: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 6,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
