import type { ReactElement } from 'react';

import { formatCircle, formatPoint, formatSegmentsPath } from '@/lib/drawing/paths';
import { createToCanvas } from '@/lib/drawing/viewport';
import type { CanvasPoint, Point } from '@/lib/geometry/point';
import type { Segment } from '@/lib/geometry/segment';
import type { Plan } from '@/lib/model/plan';
import { computeLayout } from '@/lib/plan/layout';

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
