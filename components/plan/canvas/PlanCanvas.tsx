import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { Action } from '@/components/ui/ActionBar';
import { getViewTransform, REFERENCE_VIEWPORT, type Viewport } from '@/lib/drawing/viewport';

import type { Palette } from '../palette';
import { type CanvasHandlers, useCanvasGesture } from './useCanvasGesture';
import { type CanvasLayout, OVERSCAN } from './useCanvasLayout';

const FIT_DURATION_MS = 260;

type Props = {
  layout: CanvasLayout;
  /** Memoized, since a change rebuilds the gestures. */
  handlers: CanvasHandlers;
  palette: Palette;
  /** A screen reader cannot draw, so activating the canvas opens its content as a list. */
  accessibility: {
    label: string;
    hint: string;
    onActivate: () => void;
    /** Alternatives to tapping parts of the drawing. */
    actions?: Action[];
  };
  /** A layer under the drawing. It is not transformed, so it follows `liveViewport` itself. */
  renderBasemap?: (liveViewport: SharedValue<Viewport>) => ReactNode;
  /** The height of a strip at the bottom of the view in which only the basemap shows. */
  clippedHeight?: number;
  /** Layers that show `layout.drawingBounds` at the scale of `layout.viewport`. */
  children: ReactNode;
};

/**
 * A drawing that pans and zooms, and fills its parent. The drawing is transformed from the viewport
 * that it was rendered for to a fixed reference, and its container from that reference to the live
 * viewport. Its content and its transform change in one React commit, so a redraw never races with
 * the UI thread's animation.
 */
export function PlanCanvas({
  layout,
  handlers,
  palette,
  accessibility,
  renderBasemap,
  clippedHeight = 0,
  children,
}: Props): ReactElement {
  const { viewport, size, isAnimated } = layout;
  const liveViewport = useSharedValue(viewport);
  useEffect(() => {
    if (isAnimated) liveViewport.set(withTiming(viewport, { duration: FIT_DURATION_MS }));
  }, [isAnimated, viewport, liveViewport]);
  const liveStyle = useAnimatedStyle(() => ({
    transform: getViewTransform(REFERENCE_VIEWPORT, liveViewport.get()),
  }));
  const gesture = useCanvasGesture(handlers, layout, liveViewport);
  const drawingStyle = { transform: getViewTransform(viewport, REFERENCE_VIEWPORT) };
  const { actions = [], onActivate } = accessibility;

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        accessible
        role="img"
        aria-label={accessibility.label}
        accessibilityHint={accessibility.hint}
        accessibilityActions={[
          { name: 'activate' },
          ...actions.map(({ label }) => ({ name: label, label })),
        ]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          (actions.find(({ label }) => label === actionName)?.onPress ?? onActivate)()
        }
        onAccessibilityTap={onActivate}
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.background }]}
      >
        {renderBasemap?.(liveViewport)}
        <View
          testID="drawing-clip"
          style={[
            StyleSheet.absoluteFill,
            styles.clip,
            { bottom: clippedHeight },
            !palette.isOverImagery && { backgroundColor: palette.background },
          ]}
        >
          <Animated.View style={[size, liveStyle]}>
            <View style={[styles.drawing, drawingStyle]}>{children}</View>
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
  drawing: {
    position: 'absolute',
    top: -OVERSCAN,
    right: -OVERSCAN,
    bottom: -OVERSCAN,
    left: -OVERSCAN,
  },
});
