import type { ReactElement } from 'react';

import { formatCircle, formatPath, formatPoint, formatSegmentsPath } from '@/lib/drawing/paths';
import type { CanvasPoint } from '@/lib/geometry/point';
import { createToCanvas } from '@/lib/drawing/viewport';
import type { Point } from '@/lib/geometry/point';
import type { Segment } from '@/lib/geometry/segment';
import type { Plan } from '@/lib/model/plan';
import type { Site, Structure } from '@/lib/model/site';
import { computeLayout } from '@/lib/plan/layout';
import { getStructureBox } from '@/lib/site/structures';
import { computeYardZones } from '@/lib/site/yardZones';

import { POST_RADIUS } from './FenceLayer';
import type { SvgLayerProps } from './palette';
import { CroppedSvg, Stroke } from './primitives';

const BADGE_RADIUS = 11;
const GUIDE_DASHES = [5, 4];

export function listEndpoints(edges: readonly Segment[]): Point[] {
  return edges.flatMap(({ start, end }) => [start, end]);
}

export function SnapGuides({
  guides,
  bounds,
  scale,
  palette,
}: SvgLayerProps & { guides: Segment[] }): ReactElement {
  return (
    <CroppedSvg points={listEndpoints(guides)} scale={scale} bounds={bounds}>
      <Stroke
        testID="snap-guide"
        d={formatSegmentsPath(guides, createToCanvas(scale))}
        color={palette.primary}
        width={1.5}
        dashes={GUIDE_DASHES}
        palette={palette}
      />
    </CroppedSvg>
  );
}

/** A circled exclamation mark. */
function formatInvalidGate(center: CanvasPoint): string {
  return `${formatCircle(center, BADGE_RADIUS)}M${formatPoint(center)}m0 -6v7.5m0 2v2.5`;
}

/** The parts of the fence that are on no segment: runs of one post, and invalid gates. */
export function DetachedParts({
  plan,
  bounds,
  scale,
  palette,
}: SvgLayerProps & { plan: Plan }): ReactElement {
  const toCanvas = createToCanvas(scale);
  const posts = plan.runs.flatMap((run) => (run.posts.length === 1 ? run.posts : []));
  const gateCenters = computeLayout(plan).invalidGates.map((gate) => gate.lastCenter);
  return (
    <CroppedSvg points={[...posts, ...gateCenters]} scale={scale} bounds={bounds}>
      <Stroke
        d={posts.map((post) => formatCircle(toCanvas(post), POST_RADIUS)).join('')}
        color={palette.fence}
        fill={palette.postFill}
        width={3}
        palette={palette}
      />
      <Stroke
        testID="invalid-gate"
        d={gateCenters.map((center) => formatInvalidGate(toCanvas(center))).join('')}
        color={palette.fail}
        fill={palette.failContainer}
        width={2.25}
        palette={palette}
      />
    </CroppedSvg>
  );
}

/** A circle with an up and a down chevron. */
function formatYardHandle(center: CanvasPoint): string {
  const chevrons = 'm-3.5 -2l3.5 -3.5l3.5 3.5m0 4l-3.5 3.5l-3.5 -3.5';
  return `${formatCircle(center, BADGE_RADIUS)}M${formatPoint(center)}${chevrons}`;
}

type SiteHandlesProps = SvgLayerProps & { site: Site; structure?: Structure };

/** The ends of the front yard line, and the corners of the selected `structure`. */
export function SiteHandles({
  site,
  structure,
  bounds,
  scale,
  palette,
}: SiteHandlesProps): ReactElement {
  const toCanvas = createToCanvas(scale);
  const line = computeYardZones(site).frontYards.at(0)?.line ?? [];
  const lineEnds = [...line.slice(0, 1), ...line.slice(-1)];
  const corners = structure ? getStructureBox(structure).corners : [];
  return (
    <CroppedSvg points={[...lineEnds, ...corners]} scale={scale} bounds={bounds}>
      <Stroke
        d={lineEnds.map((end) => formatYardHandle(toCanvas(end))).join('')}
        color={palette.check}
        fill={palette.checkContainer}
        width={1.5}
        palette={palette}
      />
      <Stroke
        d={formatPath(corners, toCanvas, true)}
        color={palette.primary}
        width={2}
        palette={palette}
      />
      <Stroke
        d={corners.map((corner) => formatCircle(toCanvas(corner), 6)).join('')}
        color={palette.primary}
        fill={palette.postFill}
        width={2.5}
        palette={palette}
      />
    </CroppedSvg>
  );
}
