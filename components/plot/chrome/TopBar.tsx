import { openSheet } from '@/components/plan/editor';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { HistoryButtons } from '@/components/plan/HistoryButtons';
import { OVERLAY_FONT_SCALE } from '@/components/ui/FloatingSurface';
import { IconButton } from '@/components/ui/IconButton';
import { navigateBack } from '@/components/ui/navigateBack';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { measureText } from '@/lib/drawing/measureText';
import { getPlan } from '@/lib/model/job';
import { computeTotals } from '@/lib/plan/layout';
import { formatCount, formatNumber } from '@/lib/text/format';
import { createStylesHook, useIsWide } from '@/lib/theme/hooks';
import { MIN_TOUCH_SIZE, TEXT_STYLES } from '@/lib/theme/tokens';

import { setSelection } from '../editor/commands';
import type { EditorProps } from '../editor/store';

export const TOP_BAR_HEIGHT = 60;
const BUTTON_COUNT = 4;
const DISCLAIMER = 'Approximate, not a survey';
/** A typical first line. The actual text would switch the layout in the middle of a drag. */
const SINGLE_LINE_WIDTH =
  measureText('000.0 ', TEXT_STYLES.title.fontSize, true) +
  measureText('ft · 5 segments · 1 gate', 12, true);

function Totals({ editor }: EditorProps): ReactElement {
  const styles = useStyles();
  const plan = useStore(editor.store, (state) => state.dragFrame?.plan) ?? getPlan(editor.job);
  const { lengthFt, segmentCount, gateCount } = computeTotals(plan);
  const { width, fontScale } = useWindowDimensions();
  const isWide = useIsWide();
  const isSingleLine =
    isWide ||
    (SINGLE_LINE_WIDTH * Math.min(fontScale, OVERLAY_FONT_SCALE) <=
      width - BUTTON_COUNT * MIN_TOUCH_SIZE &&
      segmentCount < 10);
  const length = formatNumber(lengthFt, 1);
  const counts = [formatCount(segmentCount, 'segment'), formatCount(gateCount, 'gate')];
  const lineProps = {
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: OVERLAY_FONT_SCALE,
  };
  const detailProps = { ...lineProps, variant: 'footnote', color: 'textMuted' } as const;
  return (
    <Column isFlexible style={styles.totals}>
      <Column accessible aria-label={`Total ${length} ft, ${counts.join(', ')}`}>
        <Text variant="title" isTabular {...lineProps} style={styles.total}>
          {length}
          <Text {...detailProps} variant="captionStrong" style={styles.counts}>
            {[' ft', ...(isSingleLine ? counts : [])].join(' · ')}
          </Text>
        </Text>
        {!isSingleLine && <Text {...detailProps}>{counts.join(' · ')}</Text>}
      </Column>
      <Text {...detailProps} style={isSingleLine && styles.disclaimer}>
        {DISCLAIMER}
      </Text>
    </Column>
  );
}

export const TopBar = memo(function TopBar({ editor }: EditorProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const safeArea = {
    minHeight: top + TOP_BAR_HEIGHT,
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <Row style={[styles.bar, safeArea]}>
      <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={navigateBack} />
      <Totals editor={editor} />
      <HistoryButtons jobId={editor.job.id} onStep={() => setSelection(editor, null)} />
      <IconButton
        icon={Ellipsis}
        accessibilityLabel="More"
        onPress={() => openSheet(editor, { kind: 'menu' })}
      />
    </Row>
  );
});

const useStyles = createStylesHook((colors) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  totals: { paddingVertical: 3 },
  total: { lineHeight: 24 },
  counts: { fontSize: 12, letterSpacing: 0 },
  disclaimer: { fontSize: 12, lineHeight: 16 },
}));
