import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Layers from 'lucide-react-native/icons/layers';
import Ruler from 'lucide-react-native/icons/ruler';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { centerViewport, convertViewToPlan, getInsetCenter } from '@/lib/drawing/viewport';
import { findPost } from '@/lib/plan/segments';
import { useColors } from '@/lib/theme/hooks';
import { SPACING } from '@/lib/theme/tokens';

import { usePalette } from '../canvas/palette';
import type { Basemap } from '../canvas/useBasemap';
import type { CanvasLayout } from '../canvas/useCanvasLayout';
import { openSheet } from '../editor/commands';
import type { Editor, EditorProps } from '../editor/store';
import { FloatingSurface, NARROW_TEXT_STYLE, NARROW_WIDTH } from './FloatingSurface';
import { Legend } from './Legend';

const ZOOM_FACTOR = 2;

/** The one-finger alternative to a pinch. It centers the selected post or spot, if there is one. */
function zoomIn({ job, store }: Editor, { viewport, size, insets }: CanvasLayout): void {
  const { selection } = store.getState();
  const selectedPoint = selection && (selection.point ?? findPost(job.plan, selection.id)?.post);
  const center = selectedPoint ?? convertViewToPlan(viewport, size, getInsetCenter(size, insets));
  const zoomed = centerViewport(center, viewport.scale * ZOOM_FACTOR, insets);
  store.setState({ view: { kind: 'zoomed', viewport: zoomed } });
}

type Props = EditorProps & { layout: CanvasLayout; basemap: Basemap };

/** The row under the header: the disclaimer, the legend, and the view's buttons. */
export function ViewControls({ editor, layout, basemap }: Props): ReactElement {
  const colors = useColors();
  const { isImageryVisible, toggleImagery, fallbackNote } = basemap;
  const isNarrow = layout.size.width < NARROW_WIDTH;
  const palette = usePalette(isImageryVisible);
  return (
    <Row gap="sm" style={styles.row}>
      <Column isFlexible style={styles.notes}>
        <FloatingSurface gap="xs" style={styles.disclaimer}>
          {!isNarrow && <Ruler size={14} color={colors.textMuted} />}
          <Text
            variant="captionStrong"
            color="textMuted"
            maxFontSizeMultiplier={1.15}
            style={[styles.disclaimerText, isNarrow && NARROW_TEXT_STYLE]}
          >
            Approximate, not a survey
          </Text>
        </FloatingSurface>
        <Legend scale={layout.viewport.scale} palette={palette} note={fallbackNote} />
      </Column>
      <FloatingSurface>
        <IconButton
          icon={ZoomIn}
          accessibilityLabel="Zoom in"
          onPress={() => zoomIn(editor, layout)}
        />
        {toggleImagery && (
          <IconButton
            icon={Layers}
            accessibilityLabel={isImageryVisible ? 'Show the grid' : 'Show satellite imagery'}
            onPress={toggleImagery}
          />
        )}
        <IconButton
          icon={Ellipsis}
          accessibilityLabel="More"
          onPress={() => openSheet(editor, { kind: 'menu' })}
        />
      </FloatingSurface>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', pointerEvents: 'box-none' },
  notes: { alignItems: 'flex-start', gap: 3, pointerEvents: 'none' },
  disclaimer: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs + 1 },
  disclaimerText: { fontSize: 12, lineHeight: 16 },
});
