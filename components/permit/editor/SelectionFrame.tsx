import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { type Box, moveBox, resizeBox } from '@/lib/geometry/box';
import type { PagePoint } from '@/lib/geometry/point';
import { LIGHT_COLORS } from '@/lib/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '@/lib/theme/tokens';

import type { Camera } from './usePageCamera';

type Props = {
  /** The saved box, from which a drag is measured. */
  savedBox: Box;
  displayedBox: Box;
  camera: SharedValue<Camera>;
  viewportWidth: number;
  pagePan: PanGesture;
  onDrag: (box: Box) => void;
  onDrop: (box: Box) => void;
};

/** Makes even a one-line box at the smallest zoom a full touch target. */
const TOUCH_MARGIN = 20;
const HANDLE_SIZE = 16;
const HANDLE_GAP = 2;

/** Dragging the frame moves the selected entry, and dragging its corner handle resizes it. */
export function SelectionFrame({
  savedBox,
  displayedBox,
  camera,
  viewportWidth,
  pagePan,
  onDrag,
  onDrop,
}: Props): ReactElement {
  const { x, y, width, height } = displayedBox;
  const touchStart = useSharedValue({ x: 0, y: 0 });

  const createDrag = (
    testId: string,
    editBox: (box: Box, offset: PagePoint) => Box,
  ): PanGesture => {
    // The view follows the finger, so only window coordinates give the distance dragged.
    const getBox = (event: { absoluteX: number; absoluteY: number }): Box =>
      editBox(savedBox, {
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
      .onUpdate((event) => onDrag(getBox(event)))
      .onEnd((event, isCompleted) => onDrop(isCompleted ? getBox(event) : savedBox));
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
    return {
      left: Math.min(left + width * view.scale + HANDLE_GAP, maxLeft),
      top: view.y + (y + height) * view.scale - MIN_TOUCH_SIZE / 2,
    };
  });

  return (
    <>
      <GestureDetector gesture={createDrag('move-entry', moveBox)}>
        <Animated.View style={[styles.frameTarget, framePosition]}>
          <View style={styles.frame} />
        </Animated.View>
      </GestureDetector>
      <GestureDetector gesture={createDrag('resize-entry', resizeBox)}>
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
