import type { ReactElement } from 'react';

import type { SegmentGeometry } from '@/lib/drawing/fenceGeometry';
import {
  formatCircle,
  formatPath,
  formatPoint,
  formatSegmentsPath,
  type ToCanvas,
} from '@/lib/drawing/paths';
import { createToCanvas } from '@/lib/drawing/viewport';
import type { CanvasPoint } from '@/lib/geometry/point';
import { clampNumber, roundNumber } from '@/lib/utils/numbers';

import type { LayerProps } from './palette';
import { Stroke } from './primitives';

export const POST_RADIUS = 7;
const MIN_POST_RADIUS = 3.5;
/** The fence's stroke width adds to this. */
const LINE_POST_SIZE = 3;
const LINE_POST_OUTLINE = `h${LINE_POST_SIZE}v${LINE_POST_SIZE}h${-LINE_POST_SIZE}Z`;
/** Below this scale, in points per foot, line posts would merge. */
const MIN_LINE_POST_SCALE = 1.5;
const EXISTING_DASHES = [7, 4];

function formatLinePost({ x, y }: CanvasPoint): string {
  const corner = { x: x - LINE_POST_SIZE / 2, y: y - LINE_POST_SIZE / 2 };
  return `M${formatPoint(corner)}${LINE_POST_OUTLINE}`;
}

function formatLinePosts(segments: SegmentGeometry[], toCanvas: ToCanvas): string {
  const gatePosts = segments
    .flatMap(({ gates }) => gates)
    .flatMap(({ start, end }) => [start, end]);
  return [...segments.flatMap(({ linePosts }) => linePosts), ...gatePosts]
    .map((post) => formatLinePost(toCanvas(post)))
    .join('');
}

function formatGateSwings(segments: SegmentGeometry[], toCanvas: ToCanvas): string {
  return segments
    .flatMap(({ gates }) => gates)
    .flatMap(({ arcs, leaves }) =>
      arcs.map((arc, index) => formatPath([...arc, leaves[index].start], toCanvas)),
    )
    .join('');
}

function formatEndPosts(segments: SegmentGeometry[], toCanvas: ToCanvas, radius: number): string {
  const posts = new Set(segments.flatMap(({ segment }) => [segment.start, segment.end]));
  return Array.from(posts, (post) => formatCircle(toCanvas(post), radius)).join('');
}

type Props = LayerProps & { segments: SegmentGeometry[]; isEditable?: boolean };

function FencePaths({
  segments,
  isEditable,
  isExisting,
  scale,
  palette,
}: Props & { isExisting: boolean }): ReactElement {
  const toCanvas = createToCanvas(scale);
  const color = isExisting ? palette.textMuted : palette.fence;
  const hasLinePosts = !isExisting && scale >= MIN_LINE_POST_SCALE;
  const radiusFt = isEditable ? 5 : 1.2;
  const radius = clampNumber(roundNumber(radiusFt * scale, 1), MIN_POST_RADIUS, POST_RADIUS);
  const spansPath = formatSegmentsPath(
    segments.flatMap(({ spans }) => spans),
    toCanvas,
  );
  return (
    <>
      <Stroke
        d={formatGateSwings(segments, toCanvas)}
        color={isExisting ? color : palette.gate}
        width={2}
        palette={palette}
      />
      <Stroke
        d={spansPath + (hasLinePosts ? formatLinePosts(segments, toCanvas) : '')}
        color={color}
        width={isExisting ? 2.5 : 3.5}
        dashes={isExisting ? EXISTING_DASHES : undefined}
        palette={palette}
      />
      <Stroke
        testID="posts"
        d={formatEndPosts(segments, toCanvas, radius)}
        color={color}
        fill={palette.postFill}
        width={radius < POST_RADIUS ? 2.25 : 3}
        palette={palette}
      />
    </>
  );
}

/** Segments of one style share a path, because every path is a native view. */
export function FenceLayer({ segments, ...pathProps }: Props): ReactElement[] {
  return [true, false].map((isExisting) => (
    <FencePaths
      key={String(isExisting)}
      segments={segments.filter(({ segment }) => segment.isNew !== isExisting)}
      isExisting={isExisting}
      {...pathProps}
    />
  ));
}
