import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MaterialSwatch } from '@/components/materials/MaterialSwatch';
import { OVERLAY_FONT_SCALE } from '@/components/ui/FloatingSurface';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { describeStyle } from '@/lib/model/catalog';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import type { Plan } from '@/lib/model/plan';
import { listFenceHeights } from '@/lib/plan/fenceSummary';
import { sumDisplayedLengths } from '@/lib/plan/layout';
import { listNewSegments, listNewStyles } from '@/lib/plan/segments';
import { formatLength } from '@/lib/text/format';
import { formatHeights } from '@/lib/text/sizes';
import { SPACING } from '@/lib/theme/tokens';

import { TOOL_BAR_HEIGHT } from './ToolBar';

function StyleEntry({ plan, style }: { plan: Plan; style: FenceStyle }): ReactElement {
  const segments = listNewSegments(plan).filter((segment) => segment.style === style);
  const heights = formatHeights(listFenceHeights(plan, style));
  return (
    <Row accessible gap="sm" style={styles.entry}>
      <MaterialSwatch materialId={style.materialId} size={40} />
      <Column style={styles.entryText}>
        <Text variant="captionStrong" maxFontSizeMultiplier={OVERLAY_FONT_SCALE}>
          {describeStyle(style)}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={OVERLAY_FONT_SCALE}>
          {heights} high · {formatLength(sumDisplayedLengths(segments))}
        </Text>
      </Column>
    </Row>
  );
}

/** Each style of the new fence, with its heights and length. It takes the tool bar's place. */
export function StyleLegend({ plan }: { plan: Plan }): ReactElement {
  const fenceStyles = listNewStyles(plan);
  return (
    <ScrollView
      style={styles.legend}
      alwaysBounceVertical={false}
      contentContainerStyle={styles.row}
    >
      {fenceStyles.length === 0 && (
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={OVERLAY_FONT_SCALE}>
          No new fence yet
        </Text>
      )}
      {fenceStyles.map((style) => (
        <StyleEntry key={style.id} plan={plan} style={style} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Half of a third row shows, as a cue to scroll.
  legend: { flexGrow: 0, maxHeight: 2.5 * TOOL_BAR_HEIGHT },
  entry: { maxWidth: '100%' },
  entryText: { flexShrink: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    minHeight: TOOL_BAR_HEIGHT,
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
});
