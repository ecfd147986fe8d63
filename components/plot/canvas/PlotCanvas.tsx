import { openSheet } from '@/components/plan/editor';
import { type ReactElement, useMemo } from 'react';
import { useStore } from 'zustand';

import { DragReadout } from '@/components/plan/canvas/DragReadout';
import { EditorCanvas } from '@/components/plan/canvas/EditorCanvas';
import type { CanvasHandlers, CanvasTouch } from '@/components/plan/canvas/useCanvasGesture';
import { useLabelFontScale } from '@/components/plan/LabelLayer';
import { usePalette } from '@/components/plan/palette';
import type { Action } from '@/components/ui/ActionBar';
import { buildSiteGeometry } from '@/lib/drawing/siteGeometry';
import { getPlan } from '@/lib/model/job';
import { useServices } from '@/lib/services/context';

import { fenceLotLine } from '../editor/commands';
import { beginDrag, beginHold, endDrag, endHold, updateDrag } from '../editor/drags';
import { listFenceDragTargets } from '../editor/fenceDrags';
import type { Editor, EditorProps } from '../editor/store';
import { handleTap } from '../editor/taps';
import { ATTRIBUTION_HEIGHT, MapLayer } from './MapLayer';
import { PlotDrawing } from './PlotDrawing';
import { buildScene, type SceneLayout } from './scene';
import type { Basemap } from './useImagery';

function listLotLineActions(editor: Editor): Action[] {
  return buildSiteGeometry(editor.job.property.site).lotLines.map(({ name, index }) => ({
    label: `Fence the ${name.toLowerCase()} lot line`,
    onPress: () => fenceLotLine(editor, index),
  }));
}

/** Subscribes by itself, so that a drag frame does not render the canvas. */
function PlotReadout({
  editor,
  layout,
}: EditorProps & { layout: SceneLayout }): ReactElement | null {
  const readout = useStore(editor.store, (state) => state.dragFrame ?? state.heldItem);
  return readout ? <DragReadout {...readout} layout={layout} /> : null;
}

type Props = EditorProps & {
  layout: SceneLayout;
  basemap: Basemap;
  /** The part of the view's bottom and sides that the map keeps its attribution out of. */
  mapPadding: { horizontal: number; vertical: number };
};

/** The fence editor's canvas. */
export function PlotCanvas({ editor, layout, basemap, mapPadding }: Props): ReactElement {
  const { playSnapHaptic } = useServices();
  const { map, isImageryVisible, surveyUri } = basemap;
  const palette = usePalette(isImageryVisible, Boolean(surveyUri));
  const fontScale = useLabelFontScale();
  const selection = useStore(editor.store, (state) => state.selection);
  const isLotLineTool = useStore(editor.store, (state) => state.tool === 'lotLine');

  const handlers = useMemo((): CanvasHandlers => {
    const { job, store } = editor;
    const onTap = (touch: CanvasTouch): boolean => {
      handleTap(editor, touch, buildScene(job, store.getState(), layout, fontScale).labels);
      return store.getState().sheet !== null;
    };
    return {
      onViewChange: (view) => store.setState({ view }),
      onTap,
      dragTargets: listFenceDragTargets(getPlan(job), selection, layout.viewport.scale),
      onDragBegin: (touch) => beginDrag(editor, touch),
      onDrag: (point) => updateDrag(editor, point, playSnapHaptic),
      onDragEnd: (isCompleted) => endDrag(editor, isCompleted),
      onHold: (touch) => beginHold(editor, touch, playSnapHaptic),
      onHoldEnd: (isCompleted) => endHold(editor, isCompleted),
    };
  }, [editor, selection, layout, fontScale, playSnapHaptic]);

  return (
    <>
      <EditorCanvas
        editor={editor}
        surveyUri={surveyUri}
        layout={layout}
        handlers={handlers}
        palette={palette}
        accessibility={{
          label: 'Fence drawing',
          hint: 'Opens the list of segments and gates',
          onActivate: () => openSheet(editor, { kind: 'segments' }),
          actions: isLotLineTool ? listLotLineActions(editor) : undefined,
        }}
        renderBasemap={(liveViewport) =>
          map && (
            <MapLayer
              map={map}
              padding={mapPadding}
              initialViewport={layout.viewport}
              liveViewport={liveViewport}
            />
          )
        }
        clippedHeight={isImageryVisible ? mapPadding.vertical + ATTRIBUTION_HEIGHT : 0}
      >
        <PlotDrawing editor={editor} layout={layout} palette={palette} />
      </EditorCanvas>
      <PlotReadout editor={editor} layout={layout} />
    </>
  );
}
