import { simplifyPath } from '@/lib/geometry/path';
import { getDistance, isSamePoint, type Point, TOLERANCE_FT } from '@/lib/geometry/point';
import { getPointAtFraction, type Segment } from '@/lib/geometry/segment';
import type { Plan, Post } from '@/lib/model/plan';

import type { EditResult } from './editResult';
import { MIN_SEGMENT_LENGTH_FT } from './limits';
import { createPost } from './postEdits';
import { appendRun } from './runEdits';
import { joinRunsAt } from './runJoining';
import { finishEdit } from './runUpdates';
import { replaceSettings } from './segmentSettings';

/** `segmentSettings` are those of the segment that starts at the point. */
export type PathPoint = Point & Pick<Post, 'segmentSettings'>;

/** A post's own width fills a shorter gap at the end of a run. */
const MIN_END_SEGMENT_FT = 0.5;
const SAMPLE_FRACTIONS = [0.5, 0.3, 0.7, 0.1, 0.9];

/** Points spread along the interior of `segment`, from the middle outward. */
export function listSamplePoints(segment: Segment): Point[] {
  return SAMPLE_FRACTIONS.map((fraction) => getPointAtFraction(segment, fraction));
}

/** Connects consecutive `segments` that touch. They are cyclic: the last may lead into the first. */
export function chainSegments(segments: Segment[]): Point[][] {
  const paths: Point[][] = [];
  segments.forEach(({ start, end }, index) => {
    if (index > 0 && isSamePoint(segments[index - 1].end, start)) paths[paths.length - 1].push(end);
    else paths.push([start, end]);
  });
  if (paths.length < 2 || !isSamePoint(segments[segments.length - 1].end, segments[0].start))
    return paths;
  return [[...paths[paths.length - 1], ...paths[0].slice(1)], ...paths.slice(1, -1)];
}

function removeShortSegments(path: Point[]): Point[] {
  const points = path.filter(
    (point, index) =>
      index === 0 || getDistance(path[index - 1], point) >= 2 * MIN_SEGMENT_LENGTH_FT,
  );
  const isStub = (ends: Point[]): boolean =>
    ends.length === 2 && getDistance(ends[0], ends[1]) < MIN_END_SEGMENT_FT;
  if (isStub(points.slice(0, 2))) points.shift();
  if (isStub(points.slice(-2))) points.pop();
  return points;
}

/** Turns the ordered parts of a boundary into polylines with a vertex only where a post belongs. */
export function buildFencePaths(segments: Segment[]): Point[][] {
  return chainSegments(segments)
    .map((path) => removeShortSegments(simplifyPath(path, TOLERANCE_FT)))
    .filter((path) => path.length > 1);
}

/** Adds a run for each path, joined to the runs that end where it does. */
export function addFencePaths(plan: Plan, paths: PathPoint[][]): EditResult {
  let nextPlan = plan;
  for (const path of paths) {
    const posts = path.map((point) => replaceSettings(createPost(point), point.segmentSettings));
    nextPlan = joinRunsAt(appendRun(nextPlan, posts), posts[0].id);
    nextPlan = joinRunsAt(nextPlan, posts[posts.length - 1].id);
  }
  return finishEdit(nextPlan, plan);
}
