import { createBox, listBoundsCorners } from '@/lib/geometry/bounds';
import type { Plan } from '@/lib/plan/schema';

import { buildFenceGeometry, type SegmentGeometry } from '../fenceGeometry';
import { type CanvasPoint, formatPath, formatSegmentsPath } from '../paths';
import { PRINT_COLORS } from '../printColors';
import type { Paint, Shape } from '../shapes';
import type { Annotator } from './annotator';
import { PAINTS } from './paints';
import type { View } from './view';

const POST_SIZE = 4.6;
/** Posts closer together than this many points would merge into the fence line. */
const MIN_POST_PITCH = 10;

export function drawPosts(centers: CanvasPoint[]): Shape {
  const squares = centers.map((center) =>
    listBoundsCorners(createBox(center, POST_SIZE, POST_SIZE)),
  );
  const d = squares.map((square) => formatPath(square, (point) => point, true)).join('');
  return { kind: 'path', d, fill: PRINT_COLORS.fence };
}

/** Draws the new and existing fence with posts and gates, and makes them obstacles for labels. */
export function drawFence(
  plan: Plan,
  { toCanvas, pointsPerFoot }: View,
  annotator: Annotator,
): Shape[] {
  const geometries = buildFenceGeometry(plan);
  const newGeometries = geometries.filter(({ segment }) => !segment.isExisting);
  const hasRoomForPosts = plan.postSpacingFt * pointsPerFoot >= MIN_POST_PITCH;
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

  const drawSpans = (selection: SegmentGeometry[], paint: Paint): Shape => ({
    kind: 'path',
    d: formatSegmentsPath(
      selection.flatMap(({ spans }) => spans),
      toCanvas,
    ),
    strokeLinecap: 'round',
    ...paint,
  });
  return [
    drawSpans(
      geometries.filter(({ segment }) => segment.isExisting),
      PAINTS.existingFence,
    ),
    drawSpans(newGeometries, PAINTS.fence),
    {
      kind: 'path',
      d: gatePaths.map((path) => formatPath(path, toCanvas)).join(''),
      ...PAINTS.gate,
    },
    drawPosts(posts),
  ];
}
