import { createBox } from '@/lib/geometry/bounds';
import type { Segment } from '@/lib/geometry/segment';
import type { Plan } from '@/lib/model/plan';
import { listGateSummaries } from '@/lib/plan/gateSummaries';
import { listNewStyles, type PlanSegment } from '@/lib/plan/segments';

import { buildFenceGeometry } from '../fenceGeometry';
import { formatPath } from '../paths';
import type { Paint, Shape } from '../shapes';
import type { Annotator } from './annotator';
import { drawNewFence, drawOldFence, drawPosts, POST_SIZE } from './fenceSymbols';
import { listOldFenceStatuses } from './fenceText';
import { PAINTS } from './paints';
import type { View } from './view';

/** Posts closer together than this many points would merge into the fence line. */
const MIN_POST_PITCH = 10;

/** Draws the new and the old fence with posts and gates, and makes them obstacles for labels. */
export function drawFence(
  plan: Plan,
  { toCanvas, pointsPerFoot }: View,
  annotator: Annotator,
): Shape[] {
  const geometries = buildFenceGeometry(plan);
  const posts = geometries
    .filter(({ segment }) => segment.isNew)
    .filter(({ segment }) => segment.style.postSpacingFt * pointsPerFoot >= MIN_POST_PITCH)
    .flatMap(({ segment, linePosts, gates }) => [
      ...linePosts,
      ...[segment, ...gates].flatMap(({ start, end }) => [start, end]),
    ])
    .map(toCanvas);
  for (const { segment } of geometries)
    annotator.avoidPath([segment.start, segment.end].map(toCanvas));
  for (const post of posts) annotator.avoidBox(createBox(post, POST_SIZE, POST_SIZE));

  const listSpans = (isIncluded: (segment: PlanSegment) => boolean): Segment<'canvas'>[] =>
    geometries
      .filter(({ segment }) => isIncluded(segment))
      .flatMap(({ spans }) => spans)
      .map(({ start, end }) => ({ start: toCanvas(start), end: toCanvas(end) }));
  const newGates = new Set(listGateSummaries(plan).map(({ gate }) => gate));
  const drawGates = (areNew: boolean, paint: Paint): Shape => {
    const paths = geometries
      .flatMap(({ gates }) => gates)
      .filter(({ gate }) => newGates.has(gate) === areNew)
      .flatMap(({ arcs, leaves }) => arcs.map((arc, index) => [...arc, leaves[index].start]));
    for (const path of paths) annotator.avoidPath(path.map(toCanvas));
    return { kind: 'path', d: paths.map((path) => formatPath(path, toCanvas)).join(''), ...paint };
  };
  return [
    ...listOldFenceStatuses(plan).flatMap((status) =>
      drawOldFence(
        listSpans(({ constructionStatus }) => constructionStatus === status),
        status,
      ),
    ),
    drawGates(false, PAINTS.oldGate),
    ...listNewStyles(plan).flatMap((style, index) =>
      drawNewFence(
        listSpans((segment) => segment.isNew && segment.style === style),
        index,
      ),
    ),
    drawGates(true, PAINTS.gate),
    drawPosts(posts),
  ];
}
