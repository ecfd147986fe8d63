import { createBox, listBoundsCorners } from '@/lib/geometry/bounds';
import type { CanvasPoint } from '@/lib/geometry/point';
import { getPointAtFraction, getSegmentLength, type Segment } from '@/lib/geometry/segment';
import { getDefaultStyle, type Plan } from '@/lib/model/plan';

import { buildFenceGeometry } from '../fenceGeometry';
import { formatPath, formatSegmentsPath } from '../paths';
import { PRINT_COLORS } from '../printColors';
import type { Shape } from '../shapes';
import type { Annotator } from './annotator';
import { PAINTS } from './paints';
import { createTick } from './placements';
import type { View } from './view';

const POST_SIZE = 4.6;
const CROSS_PITCH = 16;
/** Posts closer together than this many points would merge into the fence line. */
const MIN_POST_PITCH = 10;

export function drawPosts(centers: CanvasPoint[]): Shape {
  const squares = centers.map((center) =>
    listBoundsCorners<'canvas'>(createBox(center, POST_SIZE, POST_SIZE)),
  );
  const d = squares.map((square) => formatPath(square, (point) => point, true)).join('');
  return { kind: 'path', d, fill: PRINT_COLORS.fence };
}

/** The surveyor's symbol for an existing fence, which also shows where it lies on a lot line. */
export function drawExistingFence(spans: Segment<'canvas'>[]): Shape {
  const crosses = spans.flatMap((span) => {
    const crossCount = Math.ceil(getSegmentLength(span) / CROSS_PITCH);
    return Array.from({ length: crossCount }, (_, index) => {
      const center = getPointAtFraction(span, (index + 0.5) / crossCount);
      return [1, -1].map((slant) => createTick(span, center, slant));
    }).flat();
  });
  return {
    kind: 'path',
    d: formatSegmentsPath([...spans, ...crosses], (point) => point),
    ...PAINTS.existingFence,
  };
}

/** Draws the new and existing fence with posts and gates, and makes them obstacles for labels. */
export function drawFence(
  plan: Plan,
  { toCanvas, pointsPerFoot }: View,
  annotator: Annotator,
): Shape[] {
  const geometries = buildFenceGeometry(plan);
  const newGeometries = geometries.filter(({ segment }) => segment.isNew);
  const hasRoomForPosts = getDefaultStyle(plan).postSpacingFt * pointsPerFoot >= MIN_POST_PITCH;
  const posts = (hasRoomForPosts ? newGeometries : [])
    .flatMap(({ segment, linePosts, gates }) => [
      ...linePosts,
      ...[segment, ...gates].flatMap(({ start, end }) => [start, end]),
    ])
    .map(toCanvas);
  const gatePaths = geometries
    .flatMap(({ gates }) => gates)
    .flatMap(({ arcs, leaves }) => arcs.map((arc, index) => [...arc, leaves[index].start]));

  for (const { segment } of geometries)
    annotator.avoidPath([segment.start, segment.end].map(toCanvas));
  for (const path of gatePaths) annotator.avoidPath(path.map(toCanvas));
  for (const post of posts) annotator.avoidBox(createBox(post, POST_SIZE, POST_SIZE));

  const existingSpans = geometries
    .filter(({ segment }) => !segment.isNew)
    .flatMap(({ spans }) =>
      spans.map(({ start, end }) => ({ start: toCanvas(start), end: toCanvas(end) })),
    );
  const newSpans = newGeometries.flatMap(({ spans }) => spans);
  return [
    drawExistingFence(existingSpans),
    {
      kind: 'path',
      d: formatSegmentsPath(newSpans, toCanvas),
      ...PAINTS.fence,
      strokeLinecap: 'round',
    },
    {
      kind: 'path',
      d: gatePaths.map((path) => formatPath(path, toCanvas)).join(''),
      ...PAINTS.gate,
    },
    drawPosts(posts),
  ];
}
