import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook, useColors, useIsWide } from '@/lib/theme/hooks';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/tokens';

const MIN_COLUMN_COUNT = 2;
/** In text-scaled points: each pane width from which the labels of one more column fit. */
const COLUMN_BREAKPOINTS = [290, 450, 560];
const PENCIL_SIZE = 12;
/** Larger labels would run into their neighbors'. */
const MAX_FONT_SCALE = 1.7;
const PAGE_ASPECT_RATIO = 0.8;
const BADGE_SIZE = 22;
const GUTTER = SPACING.md / 2;
/** The label's touch target reaches up into the tile, so that the rows can stay close together. */
const LABEL_OVERLAP = SPACING.sm;

export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const paneWidth = (useIsWide() ? width / 2 : width) / fontScale;
  const columnCount =
    MIN_COLUMN_COUNT + COLUMN_BREAKPOINTS.filter((minWidth) => paneWidth >= minWidth).length;
  return (
    <Row isWrapping style={styles.grid}>
      {Children.map(
        children,
        (tile) =>
          tile && <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>{tile}</View>,
      )}
    </Row>
  );
}

function TileLabel({ label, isMuted }: { label: string; isMuted?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.label}>
      <Text
        variant="captionStrong"
        color={isMuted ? 'textMuted' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

type TileProps = {
  role: 'switch' | 'radio';
  /** Spoken by screen readers. */
  title: string;
  label: string;
  isChecked: boolean;
  onPress: () => void;
  /** Makes the label a button. */
  onEdit?: () => void;
  /** The illustration. */
  children: ReactNode;
};

export function Tile(props: TileProps): ReactElement {
  const { role, title, label, isChecked, onPress, onEdit, children } = props;
  const pencilScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const isOff = role === 'switch' && !isChecked;
  const styles = useStyles();
  const colors = useColors();
  return (
    <>
      <Touchable
        role={role}
        aria-label={title}
        aria-checked={isChecked}
        onPress={onPress}
        style={[styles.page, isChecked && styles.checkedPage]}
      >
        <View style={[styles.illustration, isOff && styles.faded]}>{children}</View>
        <View style={[styles.badge, isChecked && styles.checkedBadge]}>
          {isChecked && <Check size={14} strokeWidth={3} color={colors.onPrimary} />}
        </View>
      </Touchable>
      {onEdit ? (
        <Touchable
          aria-label={`Edit ${title}, ${label}`}
          onPress={onEdit}
          style={[styles.label, styles.editLabel]}
        >
          <Text variant="captionStrong" color="primary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {label}
          </Text>
          <Pencil
            size={PENCIL_SIZE * pencilScale}
            color={colors.primary}
            style={[styles.pencil, { marginTop: 3 * pencilScale }]}
          />
        </Touchable>
      ) : (
        <TileLabel label={label} isMuted={isOff} />
      )}
    </>
  );
}

type AddTileProps = { label: string; icon: LucideIcon; onPress: () => void };

export function AddTile({ label, icon: Icon, onPress }: AddTileProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <>
      <Touchable aria-label={label} onPress={onPress} style={[styles.page, styles.emptyPage]}>
        <Icon size={26} color={colors.textMuted} />
      </Touchable>
      <TileLabel label={label} isMuted />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { alignItems: 'flex-start', marginHorizontal: -GUTTER, marginBottom: -SPACING.sm },
  cell: { paddingHorizontal: GUTTER },
  page: {
    aspectRatio: PAGE_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  checkedPage: { borderColor: colors.primary },
  emptyPage: { borderStyle: 'dashed', backgroundColor: 'transparent' },
  illustration: {
    width: '82%',
    height: '84%',
    justifyContent: 'space-evenly',
    gap: SPACING.xs + 2,
    overflow: 'hidden',
  },
  faded: { opacity: 0.45 },
  badge: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  checkedBadge: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.xs,
    marginTop: -LABEL_OVERLAP,
    paddingTop: LABEL_OVERLAP + SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  editLabel: { gap: 2 },
  pencil: { flexShrink: 0 },
}));
