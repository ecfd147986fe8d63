import { TOLERANCE_FT } from '@/lib/geometry/point';
import type { Plan } from '@/lib/model/plan';
import { createId } from '@/lib/utils/createId';

import type { EditResult } from './editResult';
import { validateHeight, validateSegmentLength } from './limits';
import { finishEdit, replaceRun, setHeightOverride } from './runUpdates';
import { resizeSegment } from './segmentResizing';
import { findPost, findSegment } from './segments';

export function setSegmentLength(plan: Plan, segmentId: string, lengthFt: number): EditResult {
  const message = validateSegmentLength(lengthFt);
  if (message) return { message };
  const segment = findSegment(plan, segmentId);
  const run = findPost(plan, segmentId)?.run;
  if (!segment || !run || Math.abs(segment.lengthFt - lengthFt) < TOLERANCE_FT) return plan;
  const posts = resizeSegment(plan, run, segment, lengthFt);
  return finishEdit(replaceRun(plan, run.id, { ...run, posts }));
}

/** With null, the segment follows the plan's height. */
export function setSegmentHeight(
  plan: Plan,
  segmentId: string,
  heightFt: number | null,
): EditResult {
  const message = heightFt === null ? null : validateHeight(heightFt);
  if (message) return { message };
  const location = findPost(plan, segmentId);
  const overrideFt = heightFt ?? undefined;
  if (!location || location.post.segmentHeightFt === overrideFt) return plan;
  const { run } = location;
  const posts = run.posts.map((post) =>
    post.id === segmentId ? setHeightOverride(post, overrideFt) : post,
  );
  return replaceRun(plan, run.id, { ...run, posts });
}

/** Segments with their own height keep it. */
export function setPlanHeight(plan: Plan, heightFt: number): EditResult {
  const message = validateHeight(heightFt);
  if (message) return { message };
  return heightFt === plan.heightFt ? plan : { ...plan, heightFt };
}

/** Opens a loop or splits a run, dropping any post left alone. The segment's gates become invalid. */
export function deleteSegment(plan: Plan, segmentId: string): Plan {
  const location = findPost(plan, segmentId);
  if (!location || !findSegment(plan, segmentId)) return plan;
  const { run, index, post } = location;
  const before = [...run.posts.slice(0, index), setHeightOverride(post, undefined)];
  const after = run.posts.slice(index + 1);
  const runs = (run.isClosed ? [[...after, ...before]] : [before, after])
    .filter((posts) => posts.length > 1)
    .map((posts, partIndex) => ({
      ...run,
      id: partIndex === 0 ? run.id : createId(),
      posts,
      isClosed: false,
    }));
  return replaceRun(plan, run.id, ...runs);
}
