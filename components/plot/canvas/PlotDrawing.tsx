import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { FenceLayer } from '@/components/plan/FenceLayer';
import { GridLayer } from '@/components/plan/GridLayer';
import { LabelLayer, LeaderLayer, useLabelFontScale } from '@/components/plan/LabelLayer';
import { DetachedParts, SnapGuides } from '@/components/plan/markers';
import { hasBasemap, type Palette, type SvgLayerProps } from '@/components/plan/palette';
import { CanvasSvg, CroppedSvg } from '@/components/plan/primitives';
import { SiteLayer } from '@/components/plan/SiteLayer';
import { buildFenceGeometry, type SegmentGeometry } from '@/lib/drawing/fenceGeometry';
import { createToCanvas } from '@/lib/drawing/viewport';
import { subtractPoints } from '@/lib/geometry/point';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import { getPlan, type Job } from '@/lib/model/job';
import { computeSightTriangles } from '@/lib/rules/sightTriangles';

import type { EditorProps } from '../editor/store';
import { ActivePostMarker } from './ActivePostMarker';
import { Highlights } from './Highlights';
import { buildScene, type SceneLayout } from './scene';

const SiteSvg = memo(function SiteSvg({
  job,
  bounds,
  ...layerProps
}: SvgLayerProps & { job: Job }): ReactElement {
  return (
    <CanvasSvg testID="site-drawing" bounds={bounds}>
      {!hasBasemap(layerProps.palette) && <GridLayer bounds={bounds} {...layerProps} />}
      <SiteLayer
        site={job.property.site}
        sightTriangles={computeSightTriangles(job)}
        {...layerProps}
      />
    </CanvasSvg>
  );
});

type FenceSvgProps = SvgLayerProps & { segments: SegmentGeometry[]; styles: FenceStyle[] };

/** Compares `segments` by its elements. A change of `scale` also changes `bounds`. */
function areFencePropsEqual(previous: FenceSvgProps, next: FenceSvgProps): boolean {
  return (
    previous.bounds === next.bounds &&
    previous.palette === next.palette &&
    previous.styles === next.styles &&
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
      <FenceLayer isEditable {...layerProps} />
    </CroppedSvg>
  );
}, areFencePropsEqual);

type Props = EditorProps & { layout: SceneLayout; palette: Palette };

/** A change repaints the whole of its SVG, so the segments that a drag moves get their own. */
export function PlotDrawing({ editor: { job, store }, layout, palette }: Props): ReactElement {
  const state = useStore(
    store,
    useShallow(({ tool, selection, checkId, dragFrame, heldItem }) => ({
      tool,
      selection,
      checkId,
      dragFrame,
      heldItem,
    })),
  );
  const scene = buildScene(job, state, layout, useLabelFontScale());
  const { plan, activePost } = scene;
  const { viewport, drawingBounds: bounds } = layout;
  const toCanvas = createToCanvas(viewport.scale);
  const layerProps = { bounds, scale: viewport.scale, palette };
  // A drag keeps the number and the order of the segments.
  const savedSegments = buildFenceGeometry(getPlan(job));
  const segments = buildFenceGeometry(plan);
  const unmovedSegments = segments.filter((geometry, index) => geometry === savedSegments[index]);
  const movedSegments = segments.filter((geometry, index) => geometry !== savedSegments[index]);

  return (
    <>
      <SiteSvg job={job} {...layerProps} />
      <Highlights scene={scene} {...layerProps} />
      <SnapGuides guides={state.dragFrame?.guides ?? []} {...layerProps} />
      <LeaderLayer labels={scene.labels} bounds={bounds} palette={palette} />
      <FenceSvg segments={unmovedSegments} styles={plan.styles} {...layerProps} />
      <FenceSvg segments={movedSegments} styles={plan.styles} {...layerProps} />
      <DetachedParts plan={plan} {...layerProps} />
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
