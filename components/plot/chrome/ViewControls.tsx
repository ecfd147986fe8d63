import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Layers from 'lucide-react-native/icons/layers';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { centerViewport, convertViewToPlan, getInsetCenter } from '@/lib/drawing/viewport';
import { getPlan } from '@/lib/model/job';
import { findPost } from '@/lib/plan/segments';

import type { Basemap } from '../canvas/useBasemap';
import type { CanvasLayout } from '../canvas/useCanvasLayout';
import { openSheet } from '../editor/commands';
import type { Editor, EditorProps } from '../editor/store';
import { Legend } from './Legend';

const ZOOM_FACTOR = 2;

/** The one-finger alternative to a pinch. It centers the selected post or spot, if there is one. */
function zoomIn({ job, store }: Editor, { viewport, size, insets }: CanvasLayout): void {
  const { selection } = store.getState();
  const selectedPoint =
    selection && (selection.point ?? findPost(getPlan(job), selection.id)?.post);
  const center = selectedPoint ?? convertViewToPlan(viewport, size, getInsetCenter(size, insets));
  const zoomed = centerViewport(center, viewport.scale * ZOOM_FACTOR, insets);
  store.setState({ view: { kind: 'zoomed', viewport: zoomed } });
}

type Props = EditorProps & { layout: CanvasLayout; basemap: Basemap };

/** The row under the header: the legend and the view's buttons. */
export function ViewControls({ editor, layout, basemap }: Props): ReactElement {
  const { isImageryVisible, toggleImagery } = basemap;
  return (
    <Row gap="xs" isJustified style={styles.row}>
      <Legend scale={layout.viewport.scale} headingDeg={editor.job.property.origin?.headingDeg} />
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

const styles = StyleSheet.create({ row: { alignItems: 'flex-start', pointerEvents: 'box-none' } });
