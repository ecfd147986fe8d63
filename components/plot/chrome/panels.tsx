import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MaterialSwatch } from '@/components/materials/MaterialSwatch';
import { OVERLAY_FONT_SCALE } from '@/components/ui/FloatingSurface';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getJobTitle, getPlan, type Job } from '@/lib/model/job';
import { getDefaultStyle } from '@/lib/model/plan';
import { describeFence } from '@/lib/plan/fenceSummary';
import { listNewSegments } from '@/lib/plan/segments';
import { formatFeet } from '@/lib/text/format';
import { createStylesHook, useColors, useIsWide } from '@/lib/theme/hooks';
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/lib/theme/tokens';

import { openSheet } from '../editor/commands';
import type { EditorProps } from '../editor/store';
import { FenceSettings } from '../sheets/FenceSettings';
import { NextSteps } from './NextSteps';
import { PlotHeader } from './PlotHeader';
import { ToolBar } from './ToolBar';

export const SIDE_PANEL_WIDTH = 360;
const MIN_FLOATING_CONTROLS_HEIGHT = 520;

/** True for a phone in landscape, where the header and the tool bar move to the side panel. */
export function useHasDockedControls(): boolean {
  const { height } = useWindowDimensions();
  return useIsWide() && height < MIN_FLOATING_CONTROLS_HEIGHT;
}

function FenceSummary({ job }: { job: Job }): ReactElement {
  const hasFence = listNewSegments(getPlan(job)).length > 0;
  const caption = hasFence
    ? `Posts every ${formatFeet(getDefaultStyle(getPlan(job)).postSpacingFt)} · ${getJobTitle(job)}`
    : `${job.property.city ? 'Rules, Materials' : 'Materials'} and Packet need 2 posts`;
  return (
    <Row gap="md" isFlexible>
      <MaterialSwatch materialId={getDefaultStyle(getPlan(job)).materialId} size={52} />
      <Column isFlexible>
        <Text variant="heading" numberOfLines={2} maxFontSizeMultiplier={OVERLAY_FONT_SCALE}>
          {describeFence(getPlan(job))}
        </Text>
        <Text
          variant="caption"
          color="textMuted"
          numberOfLines={hasFence ? 1 : 2}
          maxFontSizeMultiplier={OVERLAY_FONT_SCALE}
        >
          {caption}
        </Text>
      </Column>
    </Row>
  );
}

/** The collapsed settings sheet. A tap or an upward fling opens it. */
export function BottomPanel({ editor }: EditorProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const openSettings = (): void => openSheet(editor, { kind: 'settings' });
  const fling = Gesture.Fling().direction(Directions.UP).runOnJS(true).onStart(openSettings);
  return (
    <View style={[styles.bottomPanel, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
      <GestureDetector gesture={fling}>
        <View collapsable={false}>
          <Touchable
            aria-label={`Fence settings, ${describeFence(getPlan(editor.job))}`}
            onPress={openSettings}
          >
            <View style={styles.handle} />
            <Row gap="sm">
              <FenceSummary job={editor.job} />
              <ChevronUp size={22} color={colors.textMuted} />
            </Row>
          </Touchable>
        </View>
      </GestureDetector>
      <NextSteps editor={editor} />
    </View>
  );
}

export function SidePanel({ editor }: EditorProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasDockedControls = useHasDockedControls();
  const safeArea = {
    width: SIDE_PANEL_WIDTH + insets.right,
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: Math.max(insets.bottom, SPACING.md),
  };
  return (
    <View style={[styles.sidePanel, safeArea]}>
      {hasDockedControls && (
        <View style={styles.dockedControls}>
          <PlotHeader editor={editor} />
          <ToolBar editor={editor} />
        </View>
      )}
      <KeyboardAwareScrollView
        bottomOffset={SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.sideContent}
      >
        <Row>
          <FenceSummary job={editor.job} />
        </Row>
        <FenceSettings editor={editor} />
      </KeyboardAwareScrollView>
      <View style={styles.sideFooter}>
        <NextSteps editor={editor} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bottomPanel: {
    gap: SPACING.md,
    marginTop: -RADIUS.sheet,
    paddingHorizontal: SPACING.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  sidePanel: { borderLeftWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  dockedControls: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  sideContent: { gap: SPACING.lg, padding: SPACING.lg },
  sideFooter: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
}));
