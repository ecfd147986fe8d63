import { TOLERANCE_FT } from '@/lib/geometry/point';
import {
  type ConstructionStatus,
  getDefaultStyle,
  type Plan,
  type Post,
  type Run,
  type SegmentSettings,
} from '@/lib/model/plan';
import { createId } from '@/lib/utils/createId';

import type { EditResult } from './editResult';
import { findGateSegment } from './gates';
import { validateElevationChange, validateHeight, validateSegmentLength } from './limits';
import { finishEdit, replaceRun } from './runUpdates';
import { resizeSegment } from './segmentResizing';
import { findPost, findSegment, listRunSegments, listSegments } from './segments';
import { replaceSettings, updateSegmentSettings } from './segmentSettings';

/** Fixes the length. Other typed lengths are kept where possible; see `describeChangedLengths`. */
export function setSegmentLength(plan: Plan, segmentId: string, lengthFt: number): EditResult {
  const message = validateSegmentLength(lengthFt);
  if (message) return { message };
  const segment = findSegment(plan, segmentId);
  const run = findPost(plan, segmentId)?.run;
  if (!segment || !run) return plan;
  const fixLength = (resizedPlan: Plan): Plan =>
    updateSegmentSettings(resizedPlan, [segmentId], { fixedLengthFt: lengthFt });
  if (Math.abs(segment.lengthFt - lengthFt) < TOLERANCE_FT) return fixLength(plan);
  const posts = resizeSegment(plan, run, segment, lengthFt);
  return finishEdit(fixLength(replaceRun(plan, run.id, { ...run, posts })), plan);
}

/** What the user sets on a segment, apart from its length. */
export type SegmentChanges = Omit<SegmentSettings, 'fixedLengthFt'>;

/** `changes` with each value that equals the plan's default as undefined, so that it follows it. */
function omitDefaults(plan: Plan, changes: SegmentChanges): SegmentSettings {
  const defaults: Required<SegmentChanges> = {
    styleId: getDefaultStyle(plan).id,
    heightFt: plan.heightFt,
    constructionStatus: 'new',
    elevationChangeFt: 0,
    slopeMethod: 'follow_ground',
  };
  const keys = Object.keys(changes) as (keyof SegmentChanges)[];
  return Object.fromEntries(
    keys.map((key) => [key, changes[key] === defaults[key] ? undefined : changes[key]]),
  );
}

/** A gate is marked as existing together with its segment. */
function updateGateStatuses(oldPlan: Plan, plan: Plan): Plan {
  const gates = plan.gates.map((gate) => {
    const isNew = findGateSegment(plan, gate)?.isNew;
    return isNew === findGateSegment(oldPlan, gate)?.isNew ? gate : { ...gate, isExisting: !isNew };
  });
  return gates.every((gate, index) => gate === plan.gates[index]) ? plan : { ...plan, gates };
}

/** Sets the fields of `changes` on each segment. An undefined field returns to its default. */
export function changeSegments(
  plan: Plan,
  segmentIds: readonly string[],
  changes: SegmentChanges,
): EditResult {
  const message =
    validateHeight(changes.heightFt ?? plan.heightFt) ??
    validateElevationChange(changes.elevationChangeFt ?? 0);
  if (message) return { message };
  const requestedIds = new Set(segmentIds);
  const ids = listSegments(plan).flatMap(({ id }) => (requestedIds.has(id) ? id : []));
  const nextPlan = updateSegmentSettings(plan, ids, omitDefaults(plan, changes));
  return nextPlan === plan ? plan : finishEdit(updateGateStatuses(plan, nextPlan), plan);
}

export function setRunStatus(
  plan: Plan,
  runId: string,
  constructionStatus: ConstructionStatus,
): EditResult {
  const segmentIds = listRunSegments(plan, runId).map(({ id }) => id);
  return changeSegments(plan, segmentIds, { constructionStatus });
}

/** Segments with their own height keep it. */
export function setPlanHeight(plan: Plan, heightFt: number): EditResult {
  const message = validateHeight(heightFt);
  if (message) return { message };
  return heightFt === plan.heightFt ? plan : { ...plan, heightFt };
}

/** The pieces of `run` between the segments that start at the posts `segmentIds`. */
function splitRun(run: Run, segmentIds: ReadonlySet<string>): Run[] {
  const firstIndex = run.posts.findIndex(({ id }) => segmentIds.has(id));
  if (firstIndex < 0) return [run];
  const startIndex = run.isClosed ? firstIndex + 1 : 0;
  const pieces: Post[][] = [[]];
  for (const post of [...run.posts.slice(startIndex), ...run.posts.slice(0, startIndex)]) {
    const isLast = segmentIds.has(post.id);
    pieces[pieces.length - 1].push(isLast ? replaceSettings(post, undefined) : post);
    if (isLast) pieces.push([]);
  }
  return pieces
    .filter((posts) => posts.length > 1)
    .map((posts, index) => ({ id: index === 0 ? run.id : createId(), posts, isClosed: false }));
}

/** Opens loops and splits runs, dropping any post left alone, and the gates of the segments. */
export function deleteSegments(plan: Plan, segmentIds: readonly string[]): Plan {
  if (segmentIds.length === 0) return plan;
  const ids = new Set(segmentIds);
  return {
    ...plan,
    runs: plan.runs.flatMap((run) => splitRun(run, ids)),
    gates: plan.gates.filter(({ startPostId }) => !ids.has(startPostId)),
  };
}

/** Like `deleteSegments`, but the segment's gates are kept, and become invalid. */
export function deleteSegment(plan: Plan, segmentId: string): Plan {
  if (!findSegment(plan, segmentId)) return plan;
  return { ...deleteSegments(plan, [segmentId]), gates: plan.gates };
}
