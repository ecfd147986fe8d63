import { memo, type ReactElement } from 'react';

import { buildFenceGeometry, type SegmentGeometry } from '@/lib/drawing/fenceGeometry';
import { type CanvasPoint, formatPath, formatSegmentsPath } from '@/lib/drawing/paths';
import { createToCanvas } from '@/lib/drawing/viewport';
import { computeLayout } from '@/lib/plan/layout';
import type { Gate, Plan, Post } from '@/lib/plan/schema';
import { clampNumber } from '@/lib/utils/numbers';

import type { LayerProps } from './palette';
import { Stroke } from './primitives';

export const POST_RADIUS = 7;
const MIN_POST_RADIUS = 3.5;
/** The fence's stroke width adds to this. */
const LINE_POST_SIZE = 3;
/** Below this scale, in points per foot, line posts would merge. */
const MIN_LINE_POST_SCALE = 1.5;
const EXISTING_DASHES = [7, 4];

export function formatCircle({ x, y }: CanvasPoint, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${(x - radius).toFixed(2)} ${y.toFixed(2)}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

function formatLinePost({ x, y }: CanvasPoint): string {
  const corner = `${(x - LINE_POST_SIZE / 2).toFixed(2)} ${(y - LINE_POST_SIZE / 2).toFixed(2)}`;
  return `M${corner}h${LINE_POST_SIZE}v${LINE_POST_SIZE}h${-LINE_POST_SIZE}Z`;
}

const SegmentShape = memo(function SegmentShape({
  geometry: { segment, spans, linePosts, gates },
  scale,
  palette,
}: LayerProps & { geometry: SegmentGeometry }): ReactElement {
  const toCanvas = createToCanvas(scale);
  const { isExisting } = segment;
  const color = isExisting ? palette.textMuted : palette.fence;
  const gatePosts = gates.flatMap(({ start, end }) => [start, end]);
  const posts = isExisting || scale < MIN_LINE_POST_SCALE ? [] : [...linePosts, ...gatePosts];
  const swings = gates.flatMap(({ arcs, leaves }) =>
    arcs.map((arc, index) => formatPath([...arc, leaves[index].start], toCanvas)),
  );
  return (
    <>
      <Stroke
        d={swings.join('')}
        color={isExisting ? color : palette.primary}
        width={2}
        palette={palette}
      />
      <Stroke
        d={formatSegmentsPath(spans, toCanvas) + posts.map(toCanvas).map(formatLinePost).join('')}
        color={color}
        width={isExisting ? 2.5 : 3.5}
        dashes={isExisting ? EXISTING_DASHES : undefined}
        palette={palette}
      />
    </>
  );
});

type PostProps = LayerProps & { post: Post; radius: number; isExisting: boolean };

const PostShape = memo(function PostShape({
  post,
  radius,
  isExisting,
  scale,
  palette,
}: PostProps): ReactElement {
  return (
    <Stroke
      testID="post"
      d={formatCircle(createToCanvas(scale)(post), radius)}
      color={isExisting ? palette.textMuted : palette.fence}
      fill={palette.postFill}
      width={radius < POST_RADIUS ? 2.25 : 3}
      palette={palette}
    />
  );
});

/** A circled exclamation mark. */
function InvalidGateMarker({ gate, scale, palette }: LayerProps & { gate: Gate }): ReactElement {
  const center = createToCanvas(scale)(gate.lastCenter);
  const mark = `M${center.x.toFixed(2)} ${(center.y - 6).toFixed(2)}v7.5m0 2v2.5`;
  return (
    <Stroke
      testID="invalid-gate"
      d={formatCircle(center, 11) + mark}
      color={palette.fail}
      fill={palette.failContainer}
      width={2.25}
      palette={palette}
    />
  );
}

type Props = LayerProps & { plan: Plan; isEditable?: boolean };

/** Each segment and post is memoized, so a drag renders only those that it moves. */
export function FenceLayer({ plan, isEditable, ...layerProps }: Props): ReactElement {
  const radius = clampNumber(
    layerProps.scale * (isEditable ? 5 : 1.2),
    MIN_POST_RADIUS,
    POST_RADIUS,
  );
  return (
    <>
      {buildFenceGeometry(plan).map((geometry) => (
        <SegmentShape key={geometry.segment.id} geometry={geometry} {...layerProps} />
      ))}
      {plan.runs.flatMap(({ posts, isExisting }) =>
        posts.map((post) => (
          <PostShape
            key={post.id}
            post={post}
            radius={radius}
            isExisting={isExisting}
            {...layerProps}
          />
        )),
      )}
      {computeLayout(plan).invalidGates.map((gate) => (
        <InvalidGateMarker key={gate.id} gate={gate} {...layerProps} />
      ))}
    </>
  );
}
