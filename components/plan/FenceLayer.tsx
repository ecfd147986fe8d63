import type { ReactElement } from 'react';

import { getHandleRadii, type SegmentGeometry } from '@/lib/drawing/fenceGeometry';
import { drawFenceLines } from '@/lib/drawing/fenceStrokes';
import { formatCircle, formatPath, type ToCanvas } from '@/lib/drawing/paths';
import { createToCanvas } from '@/lib/drawing/viewport';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import { clampNumber } from '@/lib/utils/numbers';

import type { LayerProps } from './palette';
import { Stroke } from './primitives';

export const POST_RADIUS = 6;
const MIN_POST_RADIUS = 3;
const LINE_POST_RADIUS = 3.75;
/** Below this scale, in points per foot, line posts would obscure the fence's pattern. */
const MIN_LINE_POST_SCALE = 8;

function formatLinePosts(segments: SegmentGeometry[], toCanvas: ToCanvas): string {
  return segments
    .filter(({ segment }) => segment.isNew)
    .flatMap(({ linePosts, gates }) => [
      ...linePosts,
      ...gates.flatMap(({ start, end }) => [start, end]),
    ])
    .map((post) => formatCircle(toCanvas(post), LINE_POST_RADIUS))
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

type Props = LayerProps & {
  segments: SegmentGeometry[];
  /** The plan's styles. */
  styles: FenceStyle[];
  isEditable?: boolean;
};

/** Segments that look alike share a path, because every path is a native view. */
export function FenceLayer({ segments, styles, isEditable, scale, palette }: Props): ReactElement {
  const toCanvas = createToCanvas(scale);
  const lineShapes = drawFenceLines(
    segments.map(({ segment, spans }) => ({
      segment,
      lines: spans.map(({ start, end }) => ({ start: toCanvas(start), end: toCanvas(end) })),
    })),
    { styles, colors: { ink: palette.fence, muted: palette.textMuted, paper: palette.postFill } },
  );
  const maxRadius = clampNumber((isEditable ? 5 : 1.2) * scale, MIN_POST_RADIUS, POST_RADIUS);
  const handles = [...getHandleRadii(segments)];
  const formatHandles = (isNew: boolean): string =>
    handles
      .filter(([, handle]) => handle.isNew === isNew)
      .map(([post, { radiusFt }]) =>
        formatCircle(toCanvas(post), clampNumber(radiusFt * scale, MIN_POST_RADIUS, maxRadius)),
      )
      .join('');
  return (
    <>
      {lineShapes.map(({ d, stroke = '', strokeWidth = 0, strokeDasharray }, index) => (
        <Stroke
          key={index}
          d={d}
          color={stroke}
          width={strokeWidth}
          dashes={strokeDasharray}
          hasOutline={index === 0 || d !== lineShapes[index - 1].d}
          palette={palette}
        />
      ))}
      {scale >= MIN_LINE_POST_SCALE && (
        <Stroke
          d={formatLinePosts(segments, toCanvas)}
          color={palette.fence}
          fill={palette.fence}
          width={1}
          palette={palette}
        />
      )}
      {[false, true].map((isNew) => (
        <Stroke
          key={String(isNew)}
          testID="posts"
          d={formatHandles(isNew)}
          color={isNew ? palette.fence : palette.textMuted}
          fill={palette.postFill}
          width={maxRadius < POST_RADIUS ? 2 : 2.5}
          palette={palette}
        />
      ))}
      <Stroke
        d={formatGateSwings(segments, toCanvas)}
        color={palette.gate}
        width={2}
        palette={palette}
      />
    </>
  );
}
