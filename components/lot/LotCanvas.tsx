import { memo, type ReactElement, useMemo } from 'react';
import { G } from 'react-native-svg';
import { useStore } from 'zustand';

import { EditorCanvas } from '@/components/plan/canvas/EditorCanvas';
import { openSheet } from '@/components/plan/editor';
import type { CanvasLayout } from '@/components/plan/canvas/useCanvasLayout';
import { FenceLayer } from '@/components/plan/FenceLayer';
import { GridLayer } from '@/components/plan/GridLayer';
import { LabelLayer, useLabelFontScale } from '@/components/plan/LabelLayer';
import {
  hasBasemap,
  type Palette,
  type SvgLayerProps,
  usePalette,
} from '@/components/plan/palette';
import { CanvasSvg, Highlight, Stroke } from '@/components/plan/primitives';
import { SiteLayer } from '@/components/plan/SiteLayer';
import { buildFenceGeometry } from '@/lib/drawing/fenceGeometry';
import { formatPath } from '@/lib/drawing/paths';
import { createToCanvas } from '@/lib/drawing/viewport';
import { getPlan, replacePlan } from '@/lib/model/job';
import type { Plan } from '@/lib/model/plan';
import { isRefusal } from '@/lib/plan/editResult';
import { listOutsideParts } from '@/lib/rules/outsideLot';

import { READOUT_INSET } from './DockedReadout';
import { createCanvasHandlers } from './editor/canvasHandlers';
import { buildScene } from './editor/scene';
import type { LotEditorProps } from './editor/store';
import { HandleLayer } from './HandleLayer';

const NO_TRIANGLES: never[] = [];

const GridSvg = memo(function GridSvg(props: SvgLayerProps): ReactElement {
  return (
    <CanvasSvg bounds={props.bounds}>
      <GridLayer {...props} />
    </CanvasSvg>
  );
});

/** The site, with the county's outline once it has been corrected, and the fence subdued. */
function SiteSvg({ plan, bounds, ...layerProps }: SvgLayerProps & { plan: Plan }): ReactElement {
  const { scale, palette } = layerProps;
  const countyRing = plan.site.lot?.countyOutline?.ring ?? [];
  return (
    <CanvasSvg testID="site-drawing" bounds={bounds}>
      <SiteLayer site={plan.site} sightTriangles={NO_TRIANGLES} {...layerProps} />
      <Stroke
        d={formatPath(countyRing, createToCanvas(scale), true)}
        color={palette.outline}
        width={1}
        dashes={[2, 4]}
        palette={palette}
      />
      <Highlight edges={listOutsideParts(plan)} color={palette.fail} {...layerProps} />
      <G opacity={0.55}>
        <FenceLayer segments={buildFenceGeometry(plan)} styles={plan.styles} {...layerProps} />
      </G>
    </CanvasSvg>
  );
}

type DrawingProps = LotEditorProps & { layout: CanvasLayout; palette: Palette };

function LotDrawing({ editor, layout, palette }: DrawingProps): ReactElement {
  const selection = useStore(editor.store, (state) => state.selection);
  const draft = useStore(editor.store, (state) => state.dragFrame?.result);
  const job = draft && !isRefusal(draft) ? replacePlan(editor.job, draft) : editor.job;
  const plan = getPlan(job);
  const fontScale = useLabelFontScale();
  const insets = draft ? { ...layout.insets, top: READOUT_INSET * fontScale } : layout.insets;
  const { handles, labels } = buildScene(
    job,
    selection,
    { ...layout, insets },
    { fontScale, palette },
  );
  const layerProps = { bounds: layout.drawingBounds, scale: layout.viewport.scale, palette };
  return (
    <>
      {!hasBasemap(palette) && <GridSvg {...layerProps} />}
      <SiteSvg plan={plan} {...layerProps} />
      <HandleLayer plan={plan} selection={selection} handles={handles} {...layerProps} />
      <LabelLayer labels={labels} bounds={layerProps.bounds} palette={palette} />
    </>
  );
}

type Props = LotEditorProps & { layout: CanvasLayout; surveyUri: string | null };

/** Its basemap is the grid or the user's survey. Google's terms forbid tracing from imagery. */
export function LotCanvas({ editor, layout, surveyUri }: Props): ReactElement {
  const palette = usePalette(false, surveyUri !== null);
  const fontScale = useLabelFontScale();
  const selection = useStore(editor.store, (state) => state.selection);
  const handlers = useMemo(
    () =>
      createCanvasHandlers(
        editor,
        buildScene(editor.job, selection, layout, { fontScale, palette }),
      ),
    [editor, selection, layout, fontScale, palette],
  );
  return (
    <EditorCanvas
      editor={editor}
      surveyUri={surveyUri}
      layout={layout}
      handlers={handlers}
      palette={palette}
      accessibility={{
        label: 'Lot drawing',
        hint: 'Opens the list of lot lines and structures',
        onActivate: () => openSheet(editor, { kind: 'list' }),
      }}
    >
      <LotDrawing editor={editor} layout={layout} palette={palette} />
    </EditorCanvas>
  );
}
