import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { moveBounds, resizeBounds } from '@/lib/formFill/pageBounds';
import { type Bounds, getBoundsSize } from '@/lib/geometry/bounds';
import type { PagePoint } from '@/lib/geometry/point';
import { LIGHT_COLORS } from '@/lib/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '@/lib/theme/tokens';

import type { Camera } from './usePageCamera';

type Props = {
  /** The saved bounds, from which a drag is measured. */
  savedBounds: Bounds;
  displayedBounds: Bounds;
  camera: SharedValue<Camera>;
  viewportWidth: number;
  pagePan: PanGesture;
  onDrag: (bounds: Bounds) => void;
  onDrop: (bounds: Bounds) => void;
};

/** Makes even a one-line box at the smallest zoom a full touch target. */
const TOUCH_MARGIN = 20;
const HANDLE_SIZE = 16;
const HANDLE_GAP = 2;

/** Dragging the frame moves the selected entry, and dragging its corner handle resizes it. */
export function SelectionFrame({
  savedBounds,
  displayedBounds,
  camera,
  viewportWidth,
  pagePan,
  onDrag,
  onDrop,
}: Props): ReactElement {
  const { minX: x, minY: y } = displayedBounds;
  const { width, height } = getBoundsSize(displayedBounds);
  const touchStart = useSharedValue({ x: 0, y: 0 });

  const createDrag = (
    testId: string,
    editBounds: (bounds: Bounds, offset: PagePoint) => Bounds,
  ): PanGesture => {
    // The view follows the finger, so only window coordinates give the distance dragged.
    const getBounds = (event: { absoluteX: number; absoluteY: number }): Bounds =>
      editBounds(savedBounds, {
        x: (event.absoluteX - touchStart.get().x) / camera.get().scale,
        y: (event.absoluteY - touchStart.get().y) / camera.get().scale,
      });
    return Gesture.Pan()
      .runOnJS(true)
      .withTestId(testId)
      .maxPointers(1)
      .minDistance(4)
      .blocksExternalGesture(pagePan)
      .onBegin((event) => touchStart.set({ x: event.absoluteX, y: event.absoluteY }))
      .onUpdate((event) => onDrag(getBounds(event)))
      .onEnd((event, isCompleted) => onDrop(isCompleted ? getBounds(event) : savedBounds));
  };

  const framePosition = useAnimatedStyle(() => {
    const view = camera.get();
    return {
      left: view.x + x * view.scale - TOUCH_MARGIN,
      top: view.y + y * view.scale - TOUCH_MARGIN,
      width: width * view.scale + 2 * TOUCH_MARGIN,
      height: height * view.scale + 2 * TOUCH_MARGIN,
    };
  });
  const handlePosition = useAnimatedStyle(() => {
    const view = camera.get();
    const left = view.x + x * view.scale;
    // The viewport clips touches, and Android's back gesture takes those at the screen's edge.
    const maxLeft = Math.max(left + TOUCH_MARGIN, viewportWidth - MIN_TOUCH_SIZE);
    const cornerLeft = left + width * view.scale + HANDLE_GAP;
    // Short of the corner, the handle hangs under the frame, clear of the text.
    const offsetY = cornerLeft > maxLeft ? HANDLE_SIZE / 2 : 0;
    return {
      left: Math.min(cornerLeft, maxLeft),
      top: view.y + (y + height) * view.scale + offsetY - MIN_TOUCH_SIZE / 2,
    };
  });

  return (
    <>
      <GestureDetector gesture={createDrag('move-entry', moveBounds)}>
        <Animated.View style={[styles.frameTarget, framePosition]}>
          <View style={styles.frame} />
        </Animated.View>
      </GestureDetector>
      <GestureDetector gesture={createDrag('resize-entry', resizeBounds)}>
        <Animated.View style={[styles.handleTarget, handlePosition]}>
          <View style={styles.handle} />
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  frameTarget: { position: 'absolute', padding: TOUCH_MARGIN - 3 },
  frame: { flex: 1, borderWidth: 2, borderRadius: 4, borderColor: LIGHT_COLORS.primary },
  handleTarget: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: LIGHT_COLORS.surface,
    backgroundColor: LIGHT_COLORS.primary,
  },
});
