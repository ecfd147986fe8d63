import { getDistance } from '@/lib/geometry/point';
import { getPointAtOffset } from '@/lib/geometry/segment';
import type { Plan } from '@/lib/model/plan';
import { type EditResult, isRefusal } from '@/lib/plan/editResult';
import type { FencePart } from '@/lib/plan/fenceParts';
import { computeLayout, type SegmentLayout } from '@/lib/plan/layout';
import type { Interval } from '@/lib/plan/overlaps';
import { createPost, insertPost } from '@/lib/plan/postEdits';
import { setPlanHeight, setSegmentHeight } from '@/lib/plan/segmentEdits';
import { listNewSegments, type PlanSegment } from '@/lib/plan/segments';

type Edit = (plan: Plan) => EditResult;

/** A taller remainder shorter than this is not worth a post, so it is lowered too. */
const MIN_REMAINDER_FT = 1;

function applyEdits(plan: Plan, edits: readonly Edit[]): EditResult {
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

/** `parts` are in order along their segments. */
function listIntervals(layout: SegmentLayout, parts: readonly FencePart[]): Interval[] {
  const { id, start } = layout.segment;
  const intervals: Interval[] = [];
  for (const part of parts.filter(({ segmentId }) => segmentId === id)) {
    const interval = widenInterval(
      { startFt: getDistance(start, part.start), endFt: getDistance(start, part.end) },
      layout,
    );
    const previous = intervals[intervals.length - 1];
    if (previous && interval.startFt - previous.endFt < MIN_REMAINDER_FT)
      previous.endFt = interval.endFt;
    else intervals.push(interval);
  }
  return intervals;
}

function listIntervalEdits(
  segment: PlanSegment,
  { startFt, endFt }: Interval,
  heightFt: number,
): Edit[] {
  const startPost = startFt > 0 ? createPost(getPointAtOffset(segment, startFt)) : null;
  const endPost = endFt < segment.lengthFt ? createPost(getPointAtOffset(segment, endFt)) : null;
  return [
    (plan) => (endPost ? insertPost(plan, segment.id, endPost) : plan),
    (plan) => (startPost ? insertPost(plan, segment.id, startPost) : plan),
    (plan) => setSegmentHeight(plan, startPost?.id ?? segment.id, heightFt),
  ];
}

/** A fence that is all one height needs no overrides, which would defeat the height control. */
function mergeHeights(plan: Plan, heightFt: number): EditResult {
  const segments = listNewSegments(plan);
  if (segments.some((segment) => segment.heightFt !== heightFt)) return plan;
  const edits = segments.map<Edit>(
    ({ id }) =>
      (current) =>
        setSegmentHeight(current, id, null),
  );
  return applyEdits(plan, [...edits, (current) => setPlanHeight(current, heightFt)]);
}

/** Sets `parts` to `heightFt`, adding a post wherever the height changes within a segment. */
export function lowerParts(plan: Plan, parts: readonly FencePart[], heightFt: number): EditResult {
  // The first half of a split keeps the segment's id, so each segment is split from its far end.
  const edits = computeLayout(plan).segmentLayouts.flatMap((layout) =>
    listIntervals(layout, parts)
      .reverse()
      .flatMap((interval) => listIntervalEdits(layout.segment, interval, heightFt)),
  );
  return applyEdits(plan, [...edits, (current) => mergeHeights(current, heightFt)]);
}
