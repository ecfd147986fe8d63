import { getDistance } from '@/lib/geometry/point';
import type { Plan, Post, Run } from '@/lib/model/plan';
import { memoizeByReference, memoizeLatestCall } from '@/lib/utils/memoize';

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

/** An unchanged segment keeps its identity across edits. `labelIndex` is null for existing fence. */
const createSegment = memoizeLatestCall(
  (
    start: Post,
    end: Post,
    runId: string,
    heightFt: number,
    labelIndex: number | null,
  ): PlanSegment => ({
    id: start.id,
    runId,
    label: labelIndex === null ? '' : formatSegmentLabel(labelIndex),
    start,
    end,
    lengthFt: getDistance(start, end),
    heightFt,
    isExisting: labelIndex === null,
  }),
);

/** Every segment of every run, existing fence included. */
export const listSegments = memoizeByReference((plan: Plan): PlanSegment[] => {
  const segments: PlanSegment[] = [];
  let labelIndex = 0;
  for (const { id: runId, posts, isClosed, isExisting } of plan.runs) {
    const segmentCount = isClosed ? posts.length : posts.length - 1;
    for (let index = 0; index < segmentCount; index++) {
      const start = posts[index];
      const end = posts[(index + 1) % posts.length];
      const heightFt = start.segmentHeightFt ?? plan.heightFt;
      segments.push(createSegment(start, end, runId, heightFt, isExisting ? null : labelIndex++));
    }
  }
  return segments;
});

/** The segments to be built. */
export const listNewSegments = memoizeByReference((plan: Plan): PlanSegment[] =>
  listSegments(plan).filter((segment) => !segment.isExisting),
);

export function findSegment(plan: Plan, segmentId: string): PlanSegment | undefined {
  return listSegments(plan).find((segment) => segment.id === segmentId);
}

export type PostLocation = { run: Run; index: number; post: Post };

export function findPost(plan: Plan, postId: string): PostLocation | undefined {
  for (const run of plan.runs) {
    const index = run.posts.findIndex((post) => post.id === postId);
    if (index >= 0) return { run, index, post: run.posts[index] };
  }
  return undefined;
}

export const listPosts = memoizeByReference((plan: Plan): Post[] =>
  plan.runs.flatMap((run) => run.posts),
);
