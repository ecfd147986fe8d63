import { fitToPlan, getFitBounds } from '@/components/plan/editor';
import Maximize from 'lucide-react-native/icons/maximize';
import { type ReactElement, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { isViewFitted, useCanvasLayout } from '@/components/plan/canvas/useCanvasLayout';
import { useSurveyBasemap } from '@/components/plan/useSurveyBasemap';
import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useViewSize } from '@/components/ui/useViewSize';
import type { Size } from '@/lib/geometry/bounds';
import { getPlan } from '@/lib/model/job';
import { createStylesHook, useIsWide } from '@/lib/theme/hooks';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/tokens';

import { ATTRIBUTION_HEIGHT } from './canvas/MapLayer';
import { PlotCanvas } from './canvas/PlotCanvas';
import { useImagery } from './canvas/useImagery';
import { CanvasFooter, FOOTER_HEIGHT } from './chrome/CanvasFooter';
import { BOTTOM_DOCK_HEIGHT, DOCK_OVERLAP, SIDE_DOCK_WIDTH, useDockPadding } from './chrome/Dock';
import { TOP_BAR_HEIGHT } from './chrome/TopBar';
import { usePrompt } from './chrome/usePrompt';
import { VIEW_SWITCH_WIDTH, ViewSwitch } from './chrome/ViewSwitch';
import type { EditorProps } from './editor/store';

const EDGE_MARGIN = SPACING.sm;
const PROMPT_HEIGHT = 48;
/** Room around a fitted plan for its labels, and on the right for the view switch. */
const FIT_MARGINS = { top: 44, right: 64, bottom: 30, left: 44 };

/** The size of the first frame, which precedes measurement. */
function useEstimatedSize(): Size {
  const { width, height } = useWindowDimensions();
  const { top, right } = useSafeAreaInsets();
  const dockHeight = BOTTOM_DOCK_HEIGHT + useDockPadding() - DOCK_OVERLAP;
  const availableHeight = height - top - TOP_BAR_HEIGHT;
  return useIsWide()
    ? { width: width - SIDE_DOCK_WIDTH - right, height: availableHeight }
    : { width, height: availableHeight - dockHeight };
}

/** The canvas, its view switch, its one prompt and its footer. */
export function PlanWorkspace({ editor }: EditorProps): ReactElement {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const isWide = useIsWide();
  const view = useStore(editor.store, (state) => state.view);
  const surveyBasemap = useSurveyBasemap(editor.job);
  const imagery = useImagery(surveyBasemap.surveyUri ? null : editor.job.property.origin);
  const prompt = usePrompt(editor);
  const [size, handleLayout] = useViewSize(useEstimatedSize());
  const [promptSize, handlePromptLayout] = useViewSize({ width: 0, height: PROMPT_HEIGHT });
  const [footerSize, handleFooterLayout] = useViewSize({ width: 0, height: FOOTER_HEIGHT });
  const [switchSize, handleSwitchLayout] = useViewSize({ width: 0, height: 3 * MIN_TOUCH_SIZE });

  const coveredHeight = isWide ? safeArea.bottom : DOCK_OVERLAP;
  const footerBottom =
    coveredHeight + (imagery.hasAttributionStrip ? ATTRIBUTION_HEIGHT : SPACING.xs);
  const canvasLayout = useCanvasLayout(view, {
    size,
    insets: {
      top: 0,
      right: isWide ? 0 : safeArea.right,
      bottom: footerBottom + footerSize.height + (prompt ? promptSize.height + SPACING.xs : 0),
      left: safeArea.left,
    },
    fitMargins: FIT_MARGINS,
    maxFitScale: imagery.maxScale,
  });
  const layout = useMemo(() => {
    const cornerSize = {
      width: VIEW_SWITCH_WIDTH + EDGE_MARGIN,
      height: switchSize.height + EDGE_MARGIN,
    };
    return { ...canvasLayout, cornerSize };
  }, [canvasLayout, switchSize.height]);
  const basemap = { ...imagery.getBasemap(layout.viewport.scale), ...surveyBasemap };
  const left = layout.insets.left + EDGE_MARGIN;
  const right = layout.insets.right + EDGE_MARGIN;

  return (
    <View testID="workspace" onLayout={handleLayout} style={styles.workspace}>
      <PlotCanvas
        editor={editor}
        layout={layout}
        basemap={basemap}
        mapPadding={{ horizontal: left, vertical: coveredHeight }}
      />
      <View onLayout={handleSwitchLayout} style={[styles.overlay, { top: EDGE_MARGIN, right }]}>
        <ViewSwitch editor={editor} basemap={basemap} />
        {!isViewFitted(getFitBounds(getPlan(editor.job)), layout) && (
          <FloatingSurface style={styles.fitButton}>
            <IconButton
              icon={Maximize}
              accessibilityLabel="Fit to plan"
              onPress={() => fitToPlan(editor)}
            />
          </FloatingSurface>
        )}
      </View>
      <View style={[styles.overlay, styles.bottomControls, { left, right, bottom: footerBottom }]}>
        {prompt && (
          <View onLayout={handlePromptLayout} style={styles.prompt}>
            {prompt}
          </View>
        )}
        <View onLayout={handleFooterLayout} style={styles.footer}>
          <CanvasFooter job={editor.job} scale={layout.viewport.scale} basemap={basemap} />
        </View>
      </View>
      {basemap.fallbackNote !== undefined && (
        <View style={[styles.note, { left, bottom: coveredHeight + SPACING.xs }]}>
          <Text variant="footnote" color="textMuted" maxFontSizeMultiplier={1.15}>
            {basemap.fallbackNote}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  workspace: { flex: 1, overflow: 'hidden' },
  overlay: { position: 'absolute', pointerEvents: 'box-none' },
  bottomControls: { alignItems: 'center', gap: SPACING.xs },
  prompt: { maxWidth: '100%', minHeight: PROMPT_HEIGHT, justifyContent: 'flex-end' },
  fitButton: { justifyContent: 'center', marginTop: SPACING.sm },
  footer: { alignSelf: 'stretch', pointerEvents: 'box-none' },
  note: {
    position: 'absolute',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
    pointerEvents: 'none',
  },
}));
