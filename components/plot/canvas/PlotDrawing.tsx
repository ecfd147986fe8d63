import { memo, type ReactElement, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { FenceLayer } from '@/components/plan/FenceLayer';
import { GridLayer } from '@/components/plan/GridLayer';
import { LabelLayer, useLabelFontScale } from '@/components/plan/LabelLayer';
import { DetachedParts, SiteHandles, SnapGuides } from '@/components/plan/markers';
import type { Palette, SvgLayerProps } from '@/components/plan/palette';
import { CanvasSvg, CroppedSvg } from '@/components/plan/primitives';
import { SiteLayer } from '@/components/plan/SiteLayer';
import { buildFenceGeometry, type SegmentGeometry } from '@/lib/drawing/fenceGeometry';
import { createToCanvas, getCanvasBounds } from '@/lib/drawing/viewport';
import { expandBounds } from '@/lib/geometry/bounds';
import { subtractPoints } from '@/lib/geometry/point';
import { getPlan, type Job, replacePlan } from '@/lib/model/job';
import type { Site } from '@/lib/model/site';
import { computeSightTriangles } from '@/lib/rules/sightTriangles';

import { getSelectedStructure } from '../editor/selection';
import type { EditorProps } from '../editor/store';
import { ActivePostMarker } from './ActivePostMarker';
import { Highlights } from './Highlights';
import { buildScene } from './scene';
import { OVERSCAN } from './useCanvasGesture';
import type { CanvasLayout } from './useCanvasLayout';

type SiteSvgProps = SvgLayerProps & { job: Job; site: Site };

/** `job` is the saved job, and `site` differs from its site only during a drag with the Site tool. */
const SiteSvg = memo(function SiteSvg({
  job,
  site,
  bounds,
  ...layerProps
}: SiteSvgProps): ReactElement {
  const sightTriangles = computeSightTriangles(replacePlan(job, { ...getPlan(job), site }));
  return (
    <CanvasSvg testID="site-drawing" bounds={bounds}>
      {!layerProps.palette.isOverImagery && <GridLayer bounds={bounds} {...layerProps} />}
      <SiteLayer site={site} sightTriangles={sightTriangles} {...layerProps} />
    </CanvasSvg>
  );
});

type FenceSvgProps = SvgLayerProps & { segments: SegmentGeometry[]; isEditable: boolean };

/** Compares `segments` by its elements. A change of `scale` also changes `bounds`. */
function areFencePropsEqual(previous: FenceSvgProps, next: FenceSvgProps): boolean {
  return (
    previous.bounds === next.bounds &&
    previous.palette === next.palette &&
    previous.isEditable === next.isEditable &&
    previous.segments.length === next.segments.length &&
    previous.segments.every((geometry, index) => geometry === next.segments[index])
  );
}

const FenceSvg = memo(function FenceSvg({ bounds, ...layerProps }: FenceSvgProps): ReactElement {
  const points = layerProps.segments.flatMap(({ segment, gates }) => [
    segment.start,
    segment.end,
    ...gates.flatMap(({ arcs }) => arcs.flat()),
  ]);
  return (
    <CroppedSvg points={points} scale={layerProps.scale} bounds={bounds}>
      <FenceLayer {...layerProps} />
    </CroppedSvg>
  );
}, areFencePropsEqual);

type Props = EditorProps & { layout: CanvasLayout; palette: Palette };

/** A change repaints the whole of its SVG, so the segments that a drag moves get their own. */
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
  const { viewport, size } = layout;
  const bounds = useMemo(
    () => expandBounds(getCanvasBounds(viewport, size), OVERSCAN),
    [viewport, size],
  );
  const toCanvas = createToCanvas(viewport.scale);
  const layerProps = { bounds, scale: viewport.scale, palette };
  const isEditable = state.tool !== 'site';
  // A drag keeps the number and the order of the segments.
  const savedSegments = buildFenceGeometry(getPlan(job));
  const segments = buildFenceGeometry(plan);
  const unmovedSegments = segments.filter((geometry, index) => geometry === savedSegments[index]);
  const movedSegments = segments.filter((geometry, index) => geometry !== savedSegments[index]);

  return (
    <>
      <SiteSvg job={job} site={plan.site} {...layerProps} />
      <Highlights scene={scene} {...layerProps} />
      <SnapGuides guides={state.dragFrame?.guides ?? []} {...layerProps} />
      <FenceSvg segments={unmovedSegments} isEditable={isEditable} {...layerProps} />
      <FenceSvg segments={movedSegments} isEditable={isEditable} {...layerProps} />
      <DetachedParts plan={plan} {...layerProps} />
      {state.tool === 'site' && (
        <SiteHandles
          site={plan.site}
          structure={getSelectedStructure(plan, state.selection)}
          {...layerProps}
        />
      )}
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
