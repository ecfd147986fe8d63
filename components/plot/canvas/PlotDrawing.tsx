import { memo, type ReactElement, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { formatSegmentsPath } from '@/lib/drawing/paths';
import { createToCanvas, getCanvasBounds } from '@/lib/drawing/viewport';
import { type Bounds, expandBounds } from '@/lib/geometry/bounds';
import { subtractPoints } from '@/lib/geometry/point';
import type { Job } from '@/lib/jobs/schema';
import { computeSightTriangles } from '@/lib/rules/sightTriangles';
import type { Site } from '@/lib/site/schema';

import { getSelectedStructure } from '../editor/selection';
import type { EditorProps } from '../editor/store';
import { FenceLayer } from './FenceLayer';
import { GridLayer } from './GridLayer';
import { LabelLayer, useLabelFontScale } from './LabelLayer';
import { ActivePostMarker, SiteHandles } from './markers';
import type { LayerProps, Palette } from './palette';
import { CanvasSvg, Highlight, Stroke } from './primitives';
import { buildScene } from './scene';
import { SiteLayer } from './SiteLayer';
import { OVERSCAN } from './useCanvasGesture';
import type { CanvasLayout } from './useCanvasLayout';

const GUIDE_DASHES = [5, 4];

type SiteSvgProps = LayerProps & { job: Job; site: Site; bounds: Bounds };

/** `job` is the saved job, and `site` differs from its site only during a drag with the Site tool. */
const SiteSvg = memo(function SiteSvg({
  job,
  site,
  bounds,
  ...layerProps
}: SiteSvgProps): ReactElement {
  const sightTriangles = computeSightTriangles({ ...job, plan: { ...job.plan, site } });
  return (
    <CanvasSvg bounds={bounds}>
      {!layerProps.palette.isOverImagery && <GridLayer bounds={bounds} {...layerProps} />}
      <SiteLayer site={site} sightTriangles={sightTriangles} {...layerProps} />
    </CanvasSvg>
  );
});

type Props = EditorProps & { layout: CanvasLayout; palette: Palette };

/** The site and the fence are separate SVGs, because a change repaints the whole of its SVG. */
export function PlotDrawing({ editor: { job, store }, layout, palette }: Props): ReactElement {
  const state = useStore(
    store,
    useShallow(({ tool, selection, checkId, dragFrame }) => ({
      tool,
      selection,
      checkId,
      dragFrame,
    })),
  );
  const scene = buildScene(job, state, layout, useLabelFontScale());
  const { plan, activePost } = scene;
  const { site } = plan;
  const { viewport, size } = layout;
  const { scale } = viewport;
  const toCanvas = createToCanvas(scale);
  const bounds = useMemo(
    () => expandBounds(getCanvasBounds(viewport, size), OVERSCAN),
    [viewport, size],
  );

  return (
    <>
      <SiteSvg job={job} site={site} bounds={bounds} scale={scale} palette={palette} />
      <CanvasSvg testID="fence-drawing" bounds={bounds}>
        <Highlight edges={scene.selectedEdges} scale={scale} color={palette.fence} />
        <Highlight edges={scene.checkedEdges} scale={scale} color={palette.check} />
        <Highlight
          testID="failing-fence"
          edges={scene.failingEdges}
          scale={scale}
          color={palette.fail}
        />
        <Stroke
          testID="snap-guide"
          d={formatSegmentsPath(state.dragFrame?.guides ?? [], toCanvas)}
          color={palette.primary}
          width={1.5}
          dashes={GUIDE_DASHES}
          palette={palette}
        />
        <FenceLayer
          plan={plan}
          isEditable={state.tool !== 'site'}
          scale={scale}
          palette={palette}
        />
        {state.tool === 'site' && (
          <SiteHandles
            site={site}
            structure={getSelectedStructure(plan, state.selection)}
            scale={scale}
            palette={palette}
          />
        )}
      </CanvasSvg>
      {activePost && (
        <ActivePostMarker
          key={activePost.id}
          center={subtractPoints(toCanvas(activePost), { x: bounds.minX, y: bounds.minY })}
          palette={palette}
        />
      )}
      <LabelLayer labels={scene.labels} bounds={bounds} palette={palette} />
    </>
  );
}
