import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { isStep } from '@/lib/formFill/editableBlanks';
import { constrainBounds } from '@/lib/formFill/pageBounds';
import { getBoundsCenter, type Size } from '@/lib/geometry/bounds';
import type { PagePoint } from '@/lib/geometry/point';
import type { FormEntry } from '@/lib/model/form';
import { LIGHT_COLORS } from '@/lib/theme/colors';
import { createStylesHook } from '@/lib/theme/hooks';
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/lib/theme/tokens';

import { EmptyBlankViews, EntryView, LAYOUT_SCALE } from './PageOverlay';
import { SelectionFrame } from './SelectionFrame';
import type { FormEditor } from './useFormEditor';
import { toPagePoint, usePageCamera } from './usePageCamera';

type Props = { editor: FormEditor; viewport: Size; pageImage: ReactNode };

const ZOOM_STEP = 1.8;
const START_MARGIN = { x: 4, y: 90 };
/** In screen points. */
const TAP_TOLERANCE = 8;

/** The left edge of the page's text, a little above its first blank. */
function getStartPoint({ page, pageBlanks }: FormEditor): PagePoint {
  const firstY = pageBlanks.find(isStep)?.bounds.minY ?? 0;
  const leftEdges = page.textBounds.filter(({ maxY }) => maxY > firstY).map(({ minX }) => minX);
  return {
    x: leftEdges.length > 0 ? Math.min(...leftEdges) - START_MARGIN.x : 0,
    y: firstY - START_MARGIN.y,
  };
}

export function PageCanvas({ editor, viewport, pageImage }: Props): ReactElement {
  const styles = useStyles();
  const { job, font, page, pageBlanks, selectedBlank } = editor;
  const { width, height } = page;
  const { camera, pan, pinch, zoomBy, revealBounds } = usePageCamera(
    page,
    viewport,
    getStartPoint(editor),
  );
  const [draggedEntry, setDraggedEntry] = useState<FormEntry | null>(null);
  const selectedEntry = selectedBlank?.entry;
  const selectedBounds = selectedBlank?.bounds;
  const focus = selectedBounds && getBoundsCenter<'page'>(selectedBounds);
  useEffect(() => {
    if (selectedBounds) revealBounds(selectedBounds);
  }, [selectedBounds, revealBounds]);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId('tap-form')
    .onStart((event) => {
      const view = camera.get();
      editor.handleTap(toPagePoint(view, event), TAP_TOLERANCE / view.scale);
    });

  // A transform scales about the view's center.
  const pageTransform = useAnimatedStyle(() => {
    const { x, y, scale } = camera.get();
    return {
      transform: [
        { translateX: x + (width * (scale - LAYOUT_SCALE)) / 2 },
        { translateY: y + (height * (scale - LAYOUT_SCALE)) / 2 },
        { scale: scale / LAYOUT_SCALE },
      ],
    };
  });
  const pageSize = { width: width * LAYOUT_SCALE, height: height * LAYOUT_SCALE };

  return (
    <>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
        <View
          accessible
          role="img"
          aria-label="The form’s page"
          accessibilityHint="Use the list to read and change its values."
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <Animated.View pointerEvents="none" style={[styles.page, pageSize, pageTransform]}>
            {pageImage}
            <EmptyBlankViews blanks={pageBlanks} selectedId={selectedBlank?.id} />
            {pageBlanks
              .flatMap(({ entry }) => entry ?? [])
              .map((entry) => (
                <EntryView
                  key={entry.id}
                  entry={entry.id === draggedEntry?.id ? draggedEntry : entry}
                  job={job}
                  font={font}
                />
              ))}
          </Animated.View>
          {selectedEntry && (
            <SelectionFrame
              savedBounds={selectedEntry.bounds}
              displayedBounds={(draggedEntry ?? selectedEntry).bounds}
              camera={camera}
              viewportWidth={viewport.width}
              pagePan={pan}
              onDrag={(bounds) =>
                setDraggedEntry({ ...selectedEntry, bounds: constrainBounds(bounds, page) })
              }
              onDrop={(bounds) => {
                editor.moveEntry(selectedEntry, bounds);
                setDraggedEntry(null);
              }}
            />
          )}
        </View>
      </GestureDetector>
      <Row style={styles.zoomButtons}>
        <IconButton
          icon={ZoomOut}
          accessibilityLabel="Zoom out"
          isRepeatable
          onPress={() => zoomBy(1 / ZOOM_STEP, focus)}
        />
        <IconButton
          icon={ZoomIn}
          accessibilityLabel="Zoom in"
          isRepeatable
          onPress={() => zoomBy(ZOOM_STEP, focus)}
        />
      </Row>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { position: 'absolute', backgroundColor: LIGHT_COLORS.surface },
  zoomButtons: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
