import { getDistance } from '@/lib/geometry/point';
import { memoizeByReference } from '@/lib/utils/memoize';

import type { Plan, Post } from './schema';

export type PlanSegment = {
  /** The id of the start post. */
  id: string;
  runId: string;
  /** "A", "B", … "AA". Empty for an existing fence. */
  label: string;
  start: Post;
  end: Post;
  lengthFt: number;
  heightFt: number;
  isExisting: boolean;
};

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

function formatSegmentLabel(index: number): string {
  const prefixIndex = Math.floor(index / LETTERS.length) - 1;
  return (prefixIndex < 0 ? '' : formatSegmentLabel(prefixIndex)) + LETTERS[index % LETTERS.length];
}

/** Every segment of every run, existing fence included. */
export const listSegments = memoizeByReference((plan: Plan): PlanSegment[] => {
  const segments: PlanSegment[] = [];
  let labelIndex = 0;
  for (const { id: runId, posts, isClosed, isExisting } of plan.runs) {
    const segmentCount = isClosed ? posts.length : posts.length - 1;
    for (let index = 0; index < segmentCount; index++) {
      const start = posts[index];
      const end = posts[(index + 1) % posts.length];
      segments.push({
        id: start.id,
        runId,
        label: isExisting ? '' : formatSegmentLabel(labelIndex++),
        start,
        end,
        lengthFt: getDistance(start, end),
        heightFt: start.segmentHeightFt ?? plan.heightFt,
        isExisting,
      });
    }
  }
  return segments;
});

/** The segments to be built. */
export const listNewSegments = memoizeByReference((plan: Plan): PlanSegment[] =>
  listSegments(plan).filter((segment) => !segment.isExisting),
);
