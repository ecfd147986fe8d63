import { memo, type ReactElement } from 'react';
import { useColorScheme, useWindowDimensions, View } from 'react-native';

import { DrawingView } from '@/components/ui/DrawingView';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useViewSize } from '@/components/ui/useViewSize';
import { VerdictChip } from '@/components/ui/VerdictChip';
import { drawYardView } from '@/lib/drawing/yardView';
import { getOptionJob, listFailedRules } from '@/lib/materials/quote/snapshot';
import { calculateTotals, getOptionName } from '@/lib/materials/quote/totals';
import type { Job } from '@/lib/model/job';
import { formatCents } from '@/lib/text/format';
import { joinUnits } from '@/lib/text/joinUnits';
import { createStylesHook, useIsWide } from '@/lib/theme/hooks';
import { RADIUS, SPACING } from '@/lib/theme/tokens';

import type { QuoteEditor } from './useQuoteEditor';

/** At the default text size. It fits "$123,456.78". With less room, the tiles are stacked. */
const MIN_COLUMN_WIDTH = 108;
const PICTURE_SIZES = {
  single: { width: 360, height: 180 },
  column: { width: 200, height: 150 },
  stacked: { width: 150, height: 150 },
};

/** By the number of options. */
const TOTAL_VARIANTS = ['display', 'title', 'label'] as const;

/** Above it, a five-digit total would break across lines on a phone. */
const MAX_TOTAL_FONT_SCALE = 1.6;

type Layout = keyof typeof PICTURE_SIZES;

const Picture = memo(function Picture({ job, layout }: { job: Job; layout: Layout }): ReactElement {
  const styles = useStyles();
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const size = PICTURE_SIZES[layout];
  return (
    <View
      style={[
        { aspectRatio: size.width / size.height },
        layout === 'stacked' && styles.stackedPicture,
      ]}
    >
      <DrawingView drawing={drawYardView(job, { ...size, scheme })} style={styles.drawing} />
    </View>
  );
});

type Props = { editor: QuoteEditor; selectedId: string; onSelect: (optionId: string) => void };

export function OptionTiles({ editor: { job, quote }, selectedId, onSelect }: Props): ReactElement {
  const styles = useStyles();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const isWide = useIsWide();
  const [{ width }, handleLayout] = useViewSize({ width: windowWidth - 2 * SPACING.lg, height: 0 });
  const { options } = quote;
  const isSingle = options.length === 1;
  const isStacked = width / options.length < MIN_COLUMN_WIDTH * fontScale + SPACING.sm;
  const layout = isSingle ? 'single' : isStacked ? 'stacked' : 'column';

  const tiles = options.map((option, index) => {
    const { totalCents } = calculateTotals(quote, option);
    const totalText = totalCents === null ? 'No total yet' : formatCents(totalCents);
    const isFailing = listFailedRules(job, quote, option).length > 0;
    const content = (
      <>
        {/* A wide window shows the only option's picture in its second pane. */}
        {!(isSingle && isWide) && (
          <Picture job={getOptionJob(job, quote, option.substitution)} layout={layout} />
        )}
        <Column gap="xs" style={[styles.text, isSingle && styles.singleText]}>
          <Column>
            {!isSingle && (
              <Text variant="captionStrong" color="primary">
                {getOptionName(index)}
              </Text>
            )}
            <Text variant={isSingle ? 'body' : 'caption'} color="textMuted">
              {joinUnits(option.title)}
            </Text>
          </Column>
          <Column gap="xs" style={styles.figures}>
            {isFailing && !isSingle && <VerdictChip verdict="fail" />}
            <Text
              variant={totalCents === null ? 'label' : TOTAL_VARIANTS[options.length - 1]}
              color={totalCents === null ? 'textMuted' : 'text'}
              maxFontSizeMultiplier={MAX_TOTAL_FONT_SCALE}
              isTabular
            >
              {totalText}
            </Text>
          </Column>
        </Column>
      </>
    );
    if (isSingle) {
      return (
        <View key={option.id} accessible style={styles.tile}>
          {content}
        </View>
      );
    }
    return (
      <Touchable
        key={option.id}
        role="tab"
        aria-label={[
          getOptionName(index),
          option.title,
          totalText,
          isFailing && 'Fails a city rule',
        ]
          .filter(Boolean)
          .join(', ')}
        aria-selected={option.id === selectedId}
        onPress={() => onSelect(option.id)}
        style={[
          styles.tile,
          isStacked ? styles.stackedTile : styles.columnTile,
          option.id === selectedId && styles.selected,
        ]}
      >
        {content}
      </Touchable>
    );
  });
  return (
    <View
      role={isSingle ? undefined : 'tablist'}
      onLayout={handleLayout}
      style={[styles.tiles, layout === 'column' && styles.columns]}
    >
      {tiles}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tiles: { gap: SPACING.sm },
  columns: { flexDirection: 'row' },
  tile: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  columnTile: { flex: 1 },
  stackedTile: { flexDirection: 'row', alignItems: 'center' },
  selected: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  stackedPicture: {
    width: 80,
    margin: SPACING.sm,
    marginRight: SPACING.xs,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
  },
  drawing: { width: '100%', height: '100%' },
  text: { flexGrow: 1, flexShrink: 1, justifyContent: 'space-between', padding: SPACING.sm },
  singleText: { gap: 0, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  figures: { alignItems: 'flex-start' },
}));
