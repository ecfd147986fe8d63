import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useViewSize } from '@/components/ui/useViewSize';
import { useColors, useIsWide } from '@/lib/theme/hooks';
import { RADIUS, SPACING } from '@/lib/theme/tokens';

import { DragReadout } from './canvas/DragReadout';
import { PlotCanvas } from './canvas/PlotCanvas';
import { useBasemap } from './canvas/useBasemap';
import { useCanvasLayout } from './canvas/useCanvasLayout';
import { BasemapNote } from './chrome/BasemapNote';
import { ContextBar } from './chrome/ContextBar';
import { Credits } from './chrome/Credits';
import { SIDE_PANEL_WIDTH, useHasDockedControls } from './chrome/panels';
import { PlotHeader } from './chrome/PlotHeader';
import { ToolBar } from './chrome/ToolBar';
import { ViewControls } from './chrome/ViewControls';
import type { EditorProps } from './editor/store';

/** Heights at the default text size. They position the first frame, which precedes measurement. */
const ESTIMATED_HEIGHTS = { topControls: 113, bottomControls: 126, bottomPanel: 112 };

/** The canvas and the controls that float over it. */
export function Workspace({ editor }: EditorProps): ReactElement {
  const colors = useColors();
  const window = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const isWide = useIsWide();
  const hasDockedControls = useHasDockedControls();
  const safeBottom = Math.max(safeArea.bottom, SPACING.md);
  const margins = {
    top: Math.max(safeArea.top + SPACING.xs, SPACING.md),
    right: SPACING.md + (isWide ? 0 : safeArea.right),
    // The bottom panel's rounded corners overlap the canvas.
    bottom: isWide ? safeArea.bottom : RADIUS.sheet,
    left: SPACING.md + safeArea.left,
  };

  const [size, handleLayout] = useViewSize({
    width: window.width - (isWide ? SIDE_PANEL_WIDTH + safeArea.right : 0),
    height: window.height - (isWide ? 0 : ESTIMATED_HEIGHTS.bottomPanel + safeBottom),
  });
  const [topSize, handleTopLayout] = useViewSize({
    width: 0,
    height: ESTIMATED_HEIGHTS.topControls,
  });
  const [bottomSize, handleBottomLayout] = useViewSize({
    width: 0,
    height: ESTIMATED_HEIGHTS.bottomControls,
  });
  const layout = useCanvasLayout(editor, size, {
    top: margins.top + topSize.height,
    right: margins.right - SPACING.sm,
    bottom: margins.bottom + bottomSize.height,
    left: margins.left - SPACING.sm,
  });
  const basemap = useBasemap(editor.job.property.origin, layout.settledViewport);

  return (
    <View testID="workspace" onLayout={handleLayout} style={styles.workspace}>
      <PlotCanvas editor={editor} layout={layout} basemap={basemap} />
      {basemap.isImageryVisible && (
        <View
          style={[styles.statusBar, { height: safeArea.top, backgroundColor: colors.background }]}
        />
      )}
      {basemap.fallbackNote !== undefined && (
        <BasemapNote text={basemap.fallbackNote} insets={layout.insets} />
      )}
      <View style={[styles.overlay, margins]}>
        <View onLayout={handleTopLayout} style={styles.topControls}>
          {!hasDockedControls && <PlotHeader editor={editor} />}
          <ViewControls editor={editor} layout={layout} basemap={basemap} />
        </View>
        <View onLayout={handleBottomLayout} style={styles.bottomControls}>
          <ContextBar editor={editor} />
          {!hasDockedControls && <ToolBar editor={editor} />}
          <Credits job={editor.job} isOverImagery={basemap.isImageryVisible} />
        </View>
      </View>
      <DragReadout editor={editor} layout={layout} />
    </View>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1, overflow: 'hidden' },
  statusBar: { opacity: 0.8, pointerEvents: 'none' },
  overlay: { position: 'absolute', pointerEvents: 'box-none' },
  topControls: { gap: SPACING.sm, pointerEvents: 'box-none' },
  bottomControls: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
