import { getDistance } from '@/lib/geometry/point';
import { getPointAtOffset } from '@/lib/geometry/segment';
import { INCHES_PER_FOOT } from '@/lib/geometry/units';
import type { Gate, Plan, Post } from '@/lib/model/plan';
import { type EditResult, isRefusal } from '@/lib/plan/editResult';
import type { FencePart } from '@/lib/plan/fenceParts';
import { computeLayout, type SegmentLayout } from '@/lib/plan/layout';
import type { Interval } from '@/lib/plan/overlaps';
import { createPost } from '@/lib/plan/postEdits';
import { finishSplit } from '@/lib/plan/runUpdates';
import { changeSegments, type SegmentChanges, setPlanHeight } from '@/lib/plan/segmentEdits';
import { listNewSegments, listSegments, type PlanSegment } from '@/lib/plan/segments';
import { replaceSettings, scaleSettings } from '@/lib/plan/segmentSettings';
import { groupValues } from '@/lib/utils/groupValues';
import { roundNumber } from '@/lib/utils/numbers';

export type Edit = (plan: Plan) => EditResult;

/** A plan in which each of the requested parts is covered by the whole segments `segmentIds`. */
type Isolation = { plan: Plan; segmentIds: string[] };

/** A remainder shorter than this is not worth a post, so it changes too. */
const MIN_REMAINDER_FT = 1;

export function applyEdits(plan: EditResult, edits: readonly Edit[]): EditResult {
  return edits.reduce<EditResult>(
    (result, edit) => (isRefusal(result) ? result : edit(result)),
    plan,
  );
}

/** Widens `interval` so that neither of its ends falls inside a gate or just short of a post. */
function widenInterval(
  { startFt, endFt }: Interval,
  { segment, openings }: SegmentLayout,
): Interval {
  const gates = openings
    .map(({ gate }) => gate)
    .filter(({ offsetFt, widthFt }) => offsetFt < endFt && offsetFt + widthFt > startFt);
  const firstFt = Math.min(startFt, ...gates.map((gate) => gate.offsetFt));
  const lastFt = Math.max(endFt, ...gates.map((gate) => gate.offsetFt + gate.widthFt));
  return {
    startFt: firstFt < MIN_REMAINDER_FT ? 0 : firstFt,
    endFt: segment.lengthFt - lastFt < MIN_REMAINDER_FT ? segment.lengthFt : lastFt,
  };
}

function listIntervals(layout: SegmentLayout, parts: readonly FencePart[]): Interval[] {
  const { start, lengthFt } = layout.segment;
  const widenedIntervals = parts
    .map((part) => {
      const startFt = Math.min(getDistance(start, part.start), lengthFt - MIN_REMAINDER_FT);
      const endFt = Math.max(getDistance(start, part.end), startFt + MIN_REMAINDER_FT);
      return widenInterval({ startFt, endFt }, layout);
    })
    .sort((a, b) => a.startFt - b.startFt);
  const intervals: Interval[] = [];
  for (const interval of widenedIntervals) {
    const previous = intervals.at(-1);
    if (previous && interval.startFt - previous.endFt < MIN_REMAINDER_FT) {
      previous.endFt = Math.max(previous.endFt, interval.endFt);
    } else {
      intervals.push(interval);
    }
  }
  return intervals;
}

/** The posts that replace the segment's start post, and its gates on the resulting segments. */
function splitSegment(
  { segment, openings }: SegmentLayout,
  intervals: Interval[],
): { posts: Post[]; gates: Gate[]; selectedIds: string[] } {
  const { start, end, lengthFt } = segment;
  const cutsFt = intervals
    .flatMap(({ startFt, endFt }) => [startFt, endFt])
    .filter((offsetFt) => offsetFt > 0 && offsetFt < lengthFt);
  if (cutsFt.length === 0) return { posts: [start], gates: [], selectedIds: [start.id] };
  const offsetsFt = [0, ...cutsFt];
  const posts = offsetsFt.map((offsetFt, index) =>
    replaceSettings(
      index === 0 ? start : createPost(getPointAtOffset(segment, offsetFt)),
      scaleSettings(start.segmentSettings, ((cutsFt[index] ?? lengthFt) - offsetFt) / lengthFt),
    ),
  );
  const gates = openings.map(({ gate }) => {
    const index = cutsFt.filter((cutFt) => cutFt < gate.offsetFt + gate.widthFt / 2).length;
    return {
      ...gate,
      startPostId: posts[index].id,
      endPostId: (posts[index + 1] ?? end).id,
      offsetFt: gate.offsetFt - offsetsFt[index],
    };
  });
  const selectedIds = intervals.map(({ startFt }) => posts[offsetsFt.indexOf(startFt)].id);
  return { posts, gates, selectedIds };
}

/** Adds a post at each end of `parts` that has none, in one pass. It checks no limit. */
export function isolateParts(plan: Plan, parts: readonly FencePart[]): Isolation {
  const partsById = new Map(
    groupValues([...parts], ({ segmentId }) => segmentId).map((group) => [
      group[0].segmentId,
      group,
    ]),
  );
  const splits = computeLayout(plan).segmentLayouts.flatMap((layout) => {
    const segmentParts = partsById.get(layout.segment.id);
    return segmentParts ? [splitSegment(layout, listIntervals(layout, segmentParts))] : [];
  });
  const segmentIds = splits.flatMap(({ selectedIds }) => selectedIds);
  if (splits.every(({ posts }) => posts.length === 1)) return { plan, segmentIds };
  const postsById = new Map(splits.map(({ posts }) => [posts[0].id, posts]));
  const gatesById = new Map(splits.flatMap(({ gates }) => gates).map((gate) => [gate.id, gate]));
  const runs = plan.runs.map((run) => ({
    ...run,
    posts: run.posts.flatMap((post) => postsById.get(post.id) ?? post),
  }));
  const gates = plan.gates.map((gate) => gatesById.get(gate.id) ?? gate);
  return { plan: { ...plan, runs, gates }, segmentIds };
}

/**
 * Applies `getChanges` to `parts`, adding a post wherever a part ends within a segment.
 * `firstEdits` run after the posts are added, so that the split reuses the layout of `oldPlan`.
 */
export function changeParts(
  oldPlan: Plan,
  parts: readonly FencePart[],
  getChanges: (segment: PlanSegment) => SegmentChanges,
  firstEdits: readonly Edit[] = [],
): EditResult {
  const { plan, segmentIds } = isolateParts(oldPlan, parts);
  const ids = new Set(segmentIds);
  const segments = listNewSegments(plan).filter(({ id }) => ids.has(id));
  const edits = groupValues(segments, (segment) => JSON.stringify(getChanges(segment))).map(
    (group): Edit =>
      (current) =>
        changeSegments(
          current,
          group.map(({ id }) => id),
          getChanges(group[0]),
        ),
  );
  if (plan === oldPlan) return applyEdits(plan, [...firstEdits, ...edits]);
  return applyEdits(plan, [...firstEdits, ...edits, (current) => finishSplit(current, oldPlan)]);
}

/** A fence that is all one height needs no overrides, which would defeat the height control. */
export function mergeHeights(plan: Plan): EditResult {
  const segments = listNewSegments(plan);
  const [{ heightFt }] = segments;
  if (segments.some((segment) => segment.heightFt !== heightFt)) return plan;
  const ids = segments.map(({ id }) => id);
  // Old fence that follows the plan's height must keep the height that it has.
  const hasOldFence = listSegments(plan).length > segments.length;
  if (hasOldFence) return plan;
  return applyEdits(setPlanHeight(plan, heightFt), [
    (current) => changeSegments(current, ids, { heightFt }),
  ]);
}

/** The height at which the top of `segment` is within `limitFt`, in whole inches if it is raised. */
export function getLoweredHeight(
  { heightFt, testedHeightFt }: PlanSegment,
  limitFt: number,
): number {
  if (testedHeightFt === heightFt) return Math.min(heightFt, limitFt);
  const inches = roundNumber((limitFt - testedHeightFt + heightFt) * INCHES_PER_FOOT, 3);
  return Math.min(heightFt, Math.floor(inches) / INCHES_PER_FOOT);
}

/** Lowers `parts` until their highest point is at most `limitFt` above the ground. */
export function lowerParts(plan: Plan, parts: readonly FencePart[], limitFt: number): EditResult {
  const result = changeParts(plan, parts, (segment) => ({
    heightFt: getLoweredHeight(segment, limitFt),
  }));
  return applyEdits(result, [mergeHeights]);
}
