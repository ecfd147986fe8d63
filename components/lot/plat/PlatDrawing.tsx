import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OVERLAY_FONT_SCALE } from '@/components/ui/FloatingSurface';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { formatArea, getRing } from '@/lib/site/outline';
import type { PlatSolution } from '@/lib/site/plat/solvePlat';
import { formatNumber } from '@/lib/text/format';
import { createStylesHook, useColors } from '@/lib/theme/hooks';
import { RADIUS, SPACING } from '@/lib/theme/tokens';

import { OutlineDrawing, type OutlinePath } from '../OutlineDrawing';

type Props = { solution: PlatSolution; focusedIndex: number | null; faultyIndexes: number[] };

function describeClosure({ sides, closureErrorFt, paths }: PlatSolution): string {
  if (closureErrorFt === null) return paths.length > 0 ? 'Not closed yet' : 'Your lot appears here';
  const error = `Closure error ${formatNumber(closureErrorFt, 2)} ft`;
  return sides ? `${error} · ${formatArea(getRing(sides))}` : error;
}

/** The sides typed so far, with north up as on the plat, and the closure error. */
export function PlatDrawing({ solution, focusedIndex, faultyIndexes }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const closure = describeClosure(solution);
  useAnnouncement(solution.sides ? closure : undefined);
  const paths = solution.paths.map(({ rowIndex, path }, index): OutlinePath => {
    const focusColor = rowIndex === focusedIndex ? 'primary' : undefined;
    const color = faultyIndexes.includes(rowIndex) ? 'fail' : focusColor;
    return { path, badge: String(rowIndex + 1), color, isStreet: index === 0 };
  });
  const openColor = solution.closureErrorFt === null ? 'textMuted' : 'check';
  return (
    <View style={styles.card}>
      {paths.length > 0 && (
        <OutlineDrawing paths={paths} accessibilityLabel="The lot so far, with north up" />
      )}
      <Column aria-hidden style={styles.north}>
        <ArrowUp size={16} color={colors.textMuted} />
        <Text variant="captionStrong" color="textMuted" maxFontSizeMultiplier={1}>
          N
        </Text>
      </Column>
      <Text
        variant="captionStrong"
        color={solution.sides ? 'pass' : openColor}
        isCentered
        isTabular
        maxFontSizeMultiplier={OVERLAY_FONT_SCALE}
        style={styles.closure}
      >
        {closure}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  north: { position: 'absolute', top: SPACING.sm, right: SPACING.md, alignItems: 'center' },
  closure: { flexShrink: 0, paddingBottom: SPACING.sm },
}));
