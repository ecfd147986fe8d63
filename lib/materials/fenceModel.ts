import type { FenceStyle } from '@/lib/model/fenceStyle';
import type { Gate, Plan } from '@/lib/model/plan';
import { getGateStyle } from '@/lib/plan/gates';
import { measureSpan, type SpanSize } from '@/lib/plan/layout';
import { indexSegments, type PlanSegment } from '@/lib/plan/segments';
import { listDistinctSizes } from '@/lib/text/sizes';
import { groupValues } from '@/lib/utils/groupValues';
import { sumNumbers } from '@/lib/utils/numbers';

import { type FenceMeasures, measureFence, type SpanLength } from './fenceMeasures';
import { createInteriorPosts, listJointPosts, mergePostSets, type PostSet } from './postSets';

/** `count` spans of one size. */
export type SpanSet = { size: SpanSize; count: number };

/** A segment without its gates, and the sums over its spans. */
export type Side = Omit<SpanSize, 'bayLengthsFt'> & {
  segment: PlanSegment;
  spanSets: SpanSet[];
  spanCount: number;
};

/** All spans of one style and height. */
export type HeightGroup = {
  heightFt: number;
  sides: Side[];
  /** Horizontal. */
  lengthFt: number;
  /** Along the rails, which are longer where they follow a slope. */
  groundLengthFt: number;
  bayCount: number;
};

export type SizedGate = { gate: Gate; style: FenceStyle; segment: PlanSegment };

/** The new fence of one style as countable parts, independent of any product. */
export type StyleModel = {
  style: FenceStyle;
  postSets: PostSet[];
  /** Tallest first. */
  heightGroups: HeightGroup[];
  gates: SizedGate[];
  /** The span ends of this style that are fixed to another style's post. */
  mountedEnds: { heightFt: number; count: number }[];
};

function measureSide(segment: PlanSegment, spanLengths: SpanLength[]): Side {
  const side: Side = {
    segment,
    spanSets: [],
    spanCount: 0,
    lengthFt: 0,
    groundLengthFt: 0,
    bayCount: 0,
  };
  for (const { exactFt, count } of spanLengths) {
    const size = measureSpan(segment, exactFt);
    side.spanSets.push({ size, count });
    side.spanCount += count;
    side.lengthFt += count * size.lengthFt;
    side.groundLengthFt += count * size.groundLengthFt;
    side.bayCount += count * size.bayCount;
  }
  return side;
}

function groupSidesByHeight(sides: Side[]): HeightGroup[] {
  return groupValues(sides, ({ segment }) => segment.heightFt)
    .map((group) => ({
      heightFt: group[0].segment.heightFt,
      sides: group,
      lengthFt: sumNumbers(group.map(({ lengthFt }) => lengthFt)),
      groundLengthFt: sumNumbers(group.map(({ groundLengthFt }) => groundLengthFt)),
      bayCount: sumNumbers(group.map(({ bayCount }) => bayCount)),
    }))
    .sort((a, b) => b.heightFt - a.heightFt);
}

/**
 * One model for each style that the new fence or its gates use, in the plan's order.
 * `measures` may come from a plan that differs from `plan` only in its styles' settings.
 */
export function buildStyleModels(
  plan: Plan,
  measures: FenceMeasures = measureFence(plan),
): StyleModel[] {
  const segmentsById = indexSegments(plan);
  const getSegment = (segmentId: string): PlanSegment => segmentsById.get(segmentId)!;
  const sides: Side[] = [];
  const gates: SizedGate[] = [];
  for (const { segmentId, spanLengths, gates: segmentGates } of measures.segments) {
    const segment = getSegment(segmentId);
    if (spanLengths.length > 0) sides.push(measureSide(segment, spanLengths));
    for (const gate of segmentGates) {
      gates.push({ gate, style: getGateStyle(plan, gate, segment), segment });
    }
  }
  const jointPosts = listJointPosts(plan, measures.joints, getSegment);
  const postSets = [
    ...sides.map((side) => createInteriorPosts(side.segment, side.bayCount - side.spanCount)),
    ...jointPosts,
  ].filter(({ count }) => count > 0);
  const mountedEnds = jointPosts.flatMap(({ mountedSpans, count }) =>
    mountedSpans.map(({ style, heightFt }) => ({ style, heightFt, count })),
  );

  return plan.styles
    .map((style) => ({
      style,
      postSets: mergePostSets(postSets.filter((set) => set.style === style)),
      heightGroups: groupSidesByHeight(sides.filter(({ segment }) => segment.style === style)),
      gates: gates.filter((gate) => gate.style === style),
      mountedEnds: mountedEnds.filter((end) => end.style === style),
    }))
    .filter((model) => model.heightGroups.length > 0 || model.gates.length > 0);
}

export function countBays({ heightGroups }: StyleModel): number {
  return sumNumbers(heightGroups.map(({ bayCount }) => bayCount));
}

/** The horizontal length without gates. */
export function getNetLength({ heightGroups }: StyleModel): number {
  return sumNumbers(heightGroups.map(({ lengthFt }) => lengthFt));
}

/** The heights of the style's spans and gates, ascending. */
export function listModelHeights({ heightGroups, gates }: StyleModel): number[] {
  return listDistinctSizes(
    [...heightGroups, ...gates.map(({ segment }) => segment)].map(({ heightFt }) => heightFt),
  );
}
