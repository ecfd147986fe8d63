import FileImage from 'lucide-react-native/icons/file-image';
import Grid from 'lucide-react-native/icons/grid-3x3';
import Maximize from 'lucide-react-native/icons/maximize';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ScaleBar } from '@/components/plan/canvas/ScaleBar';
import { isViewFitted, useCanvasLayout } from '@/components/plan/canvas/useCanvasLayout';
import { useSurveyBasemap } from '@/components/plan/useSurveyBasemap';
import { ActionBar } from '@/components/ui/ActionBar';
import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Stack';
import { useViewSize } from '@/components/ui/useViewSize';
import { getPlan } from '@/lib/model/job';
import { getNorthDirection } from '@/lib/site/lotSource';
import { createStylesHook, useColors, useIsWide } from '@/lib/theme/hooks';
import { RADIUS, SPACING } from '@/lib/theme/tokens';

import { fitToPlan, getFitBounds } from '@/components/plan/editor';
import { DockedReadout } from './DockedReadout';
import { getPrompt } from './editor/prompts';
import type { LotEditorProps } from './editor/store';
import { LotCanvas } from './LotCanvas';

/** The canvas keeps room for the prompt, so that the plan does not move when one appears. */
const PROMPT_HEIGHT = 56;
const SCALE_BAR_HEIGHT = 24;
const FIT_MARGINS = { top: 42, right: 46, bottom: 42, left: 46 };
/** Over a survey, a label lies beyond the length that the survey prints. */
const SURVEY_FIT_MARGINS = { top: 64, right: 56, bottom: 64, left: 56 };
const ESTIMATED_BARS_HEIGHT = 220;

/** The canvas, its view controls and its one prompt. */
export function LotWorkspace({ editor }: LotEditorProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const safeArea = useSafeAreaInsets();
  const isWide = useIsWide();
  const { width, height } = useWindowDimensions();
  const view = useStore(editor.store, (state) => state.view);
  const isDragging = useStore(editor.store, (state) => state.dragFrame !== null);
  const prompt = getPrompt(
    editor,
    useStore(editor.store, (state) => state.selection),
  );
  const { surveyUri, toggleSurvey } = useSurveyBasemap(editor.job);
  const [size, handleLayout] = useViewSize({ width, height: height - ESTIMATED_BARS_HEIGHT });
  const bottom = (isWide ? safeArea.bottom : RADIUS.sheet) + SPACING.sm;
  const insets = {
    top: SCALE_BAR_HEIGHT,
    right: isWide ? 0 : safeArea.right,
    bottom: bottom + PROMPT_HEIGHT,
    left: safeArea.left,
  };
  // Toggling the survey keeps the margins, so that the plan does not move.
  const fitMargins = toggleSurvey ? SURVEY_FIT_MARGINS : FIT_MARGINS;
  const layout = useCanvasLayout(view, { size, insets, fitMargins });
  const [left, right] = [insets.left + SPACING.sm, insets.right + SPACING.sm];
  return (
    <View testID="lot-workspace" onLayout={handleLayout} style={styles.workspace}>
      <LotCanvas editor={editor} layout={layout} surveyUri={surveyUri} />
      <View style={[styles.scale, { left }, isDragging && styles.hidden]}>
        <ScaleBar
          scale={layout.viewport.scale}
          north={getNorthDirection(editor.job.property)}
          color={colors.textMuted}
        />
      </View>
      <Column gap="sm" style={[styles.viewControls, { right }]}>
        {toggleSurvey && (
          <FloatingSurface>
            <IconButton
              icon={surveyUri ? Grid : FileImage}
              accessibilityLabel={surveyUri ? 'Show the grid' : 'Show the survey'}
              onPress={toggleSurvey}
            />
          </FloatingSurface>
        )}
        {!isViewFitted(getFitBounds(getPlan(editor.job)), layout) && (
          <FloatingSurface>
            <IconButton
              icon={Maximize}
              accessibilityLabel="Fit to plan"
              onPress={() => fitToPlan(editor)}
            />
          </FloatingSurface>
        )}
      </Column>
      <DockedReadout editor={editor} />
      <View style={[styles.prompt, { left, right, bottom }]}>
        {prompt && <ActionBar {...prompt} />}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  workspace: { flex: 1, overflow: 'hidden' },
  scale: {
    position: 'absolute',
    top: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  hidden: { opacity: 0 },
  viewControls: { position: 'absolute', top: SPACING.sm, pointerEvents: 'box-none' },
  prompt: { position: 'absolute', alignItems: 'center', pointerEvents: 'box-none' },
}));
