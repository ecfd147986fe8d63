import { type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useLabelFontScale } from '@/components/plan/LabelLayer';
import { usePalette } from '@/components/plan/palette';
import { getViewTransform, REFERENCE_VIEWPORT } from '@/lib/drawing/viewport';
import { getMapPadding } from '@/lib/drawing/viewportCamera';
import { useServices } from '@/lib/services/context';

import { openSheet } from '../editor/commands';
import type { EditorProps } from '../editor/store';
import { createCanvasHandlers } from './createCanvasHandlers';
import { PlotDrawing } from './PlotDrawing';
import type { Basemap, MapState } from './useBasemap';
import { OVERSCAN, useCanvasGesture } from './useCanvasGesture';
import type { CanvasLayout } from './useCanvasLayout';

const FIT_DURATION_MS = 260;

function MapLayer({ map, layout }: { map: MapState; layout: CanvasLayout }): ReactElement {
  const { MapView } = useServices();
  const { magnification, retryCount, ...mapProps } = map;
  const { settledViewport, size, insets } = layout;
  const mapViewport = { ...settledViewport, scale: settledViewport.scale / magnification };
  const getPadding = (viewLength: number, inset: number): number =>
    getMapPadding(viewLength + 2 * OVERSCAN, inset + OVERSCAN, magnification);
  const padding = {
    horizontal: getPadding(size.width, insets.left),
    vertical: getPadding(size.height, insets.bottom),
  };
  return (
    <View style={[styles.layer, { transform: getViewTransform(mapViewport, REFERENCE_VIEWPORT) }]}>
      {MapView && <MapView key={retryCount} {...mapProps} padding={padding} />}
    </View>
  );
}

type Props = EditorProps & { layout: CanvasLayout; basemap: Basemap };

/**
 * Each layer is transformed from the viewport that it was rendered for to a fixed reference, and
 * their container from that reference to the live viewport. A layer's content and its transform
 * change in one React commit, so a redraw never races with the UI thread's animation.
 */
export function PlotCanvas({ editor, layout, basemap }: Props): ReactElement {
  const { playSnapHaptic } = useServices();
  const palette = usePalette(basemap.isImageryVisible);
  const fontScale = useLabelFontScale();
  const { viewport, isAnimated } = layout;

  const liveViewport = useSharedValue(viewport);
  useEffect(() => {
    if (isAnimated) liveViewport.set(withTiming(viewport, { duration: FIT_DURATION_MS }));
  }, [isAnimated, viewport, liveViewport]);
  const liveStyle = useAnimatedStyle(() => ({
    transform: getViewTransform(REFERENCE_VIEWPORT, liveViewport.get()),
  }));

  const handlers = useMemo(
    () => createCanvasHandlers(editor, layout, fontScale, playSnapHaptic),
    [editor, layout, fontScale, playSnapHaptic],
  );
  const gesture = useCanvasGesture(handlers, liveViewport, layout.size);
  const drawingStyle = {
    transform: getViewTransform(viewport, REFERENCE_VIEWPORT),
    backgroundColor: palette.isOverImagery ? undefined : palette.background,
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        accessible
        role="img"
        aria-label="Fence drawing"
        accessibilityHint="Opens the list of segments and gates"
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => openSheet(editor, { kind: 'segments' })}
        onAccessibilityTap={() => openSheet(editor, { kind: 'segments' })}
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.background }]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.passive, liveStyle]}>
          {basemap.map && <MapLayer map={basemap.map} layout={layout} />}
          <View style={[styles.layer, drawingStyle]}>
            <PlotDrawing editor={editor} layout={layout} palette={palette} />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  passive: { pointerEvents: 'none' },
  layer: {
    position: 'absolute',
    top: -OVERSCAN,
    right: -OVERSCAN,
    bottom: -OVERSCAN,
    left: -OVERSCAN,
  },
});
