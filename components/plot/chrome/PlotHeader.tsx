import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Maximize from 'lucide-react-native/icons/maximize';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import {
  FloatingSurface,
  NARROW_TEXT_STYLE,
  NARROW_WIDTH,
  OVERLAY_FONT_SCALE,
} from '@/components/ui/FloatingSurface';
import { IconButton } from '@/components/ui/IconButton';
import { navigateBack } from '@/components/ui/navigateBack';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { redoPlanEdit, undoPlanEdit, usePlanHistory } from '@/lib/jobs/history';
import { getPlan } from '@/lib/model/job';
import { computeTotals } from '@/lib/plan/layout';
import { formatCount, formatNumber } from '@/lib/text/format';
import { SPACING } from '@/lib/theme/tokens';

import { fitToPlan, setSelection } from '../editor/commands';
import type { EditorProps } from '../editor/store';

function Totals({ editor }: EditorProps): ReactElement {
  const plan = useStore(editor.store, (state) => state.dragFrame?.plan) ?? getPlan(editor.job);
  const { lengthFt, segmentCount, gateCount } = computeTotals(plan);
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  const length = formatNumber(lengthFt, 1);
  const counts = [formatCount(segmentCount, 'segment'), formatCount(gateCount, 'gate')];
  return (
    <Column isFlexible accessible aria-label={`Total ${length} ft, ${counts.join(', ')}`}>
      <Text
        variant="figure"
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={OVERLAY_FONT_SCALE}
      >
        {length}
        <Text variant="label" color="textMuted" maxFontSizeMultiplier={OVERLAY_FONT_SCALE}>
          {' ft'}
        </Text>
      </Text>
      <Text
        variant="caption"
        color="textMuted"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={OVERLAY_FONT_SCALE}
        style={isNarrow && NARROW_TEXT_STYLE}
      >
        {counts.join(' · ')}
      </Text>
    </Column>
  );
}

export const PlotHeader = memo(function PlotHeader({ editor }: EditorProps): ReactElement {
  const { canUndo, canRedo } = usePlanHistory(editor.job.id);
  const stepHistory = (step: (jobId: string) => void): void => {
    setSelection(editor, null);
    step(editor.job.id);
  };
  return (
    <FloatingSurface style={styles.header}>
      <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={navigateBack} />
      <Totals editor={editor} />
      <IconButton
        icon={Undo}
        accessibilityLabel="Undo"
        isRepeatable
        isDisabled={!canUndo}
        onPress={() => stepHistory(undoPlanEdit)}
      />
      <IconButton
        icon={Redo}
        accessibilityLabel="Redo"
        isRepeatable
        isDisabled={!canRedo}
        onPress={() => stepHistory(redoPlanEdit)}
      />
      <IconButton
        icon={Maximize}
        accessibilityLabel="Fit to plan"
        onPress={() => fitToPlan(editor)}
      />
    </FloatingSurface>
  );
});

const styles = StyleSheet.create({ header: { paddingVertical: SPACING.sm - 1 } });
