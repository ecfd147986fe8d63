import { isSamePoint } from '@/lib/geometry/point';
import type { Gate, Plan, Post, Run } from '@/lib/model/plan';

import { findGateSegment } from './gates';
import { replaceRun } from './runUpdates';
import { findPost, isNewPost, type PostLocation } from './segments';
import { replaceSettings, reverseSettings } from './segmentSettings';
import { getOppositeSide } from './yardSide';

export const MIN_LOOP_POST_COUNT = 3;

export function isEndLocation({ run, index }: PostLocation): boolean {
  return !run.isClosed && (index === 0 || index === run.posts.length - 1);
}

/** The first and last posts of each open run that has a segment. */
export function listRunEnds(plan: Plan): PostLocation[] {
  return plan.runs
    .filter(({ posts, isClosed }) => !isClosed && posts.length > 1)
    .flatMap((run) =>
      [0, run.posts.length - 1].map((index) => ({ run, index, post: run.posts[index] })),
    );
}

function reverseGate(gate: Gate, segmentLengthFt: number): Gate {
  return {
    ...gate,
    startPostId: gate.endPostId,
    endPostId: gate.startPostId,
    offsetFt: segmentLengthFt - gate.offsetFt - gate.widthFt,
    swingSide: getOppositeSide(gate.swingSide),
    hingeEdge: gate.hingeEdge === 'start' ? 'end' : 'start',
  };
}

/** An open run's posts in reverse order, and the plan's gates adjusted to stay as they are built. */
function reverseRun(plan: Plan, run: Run): { posts: Post[]; gates: Gate[] } {
  const posts = run.posts
    .map((post, index) =>
      replaceSettings(post, reverseSettings(run.posts[index - 1]?.segmentSettings)),
    )
    .reverse();
  const gates = plan.gates.map((gate) => {
    const segment = findGateSegment(plan, gate);
    return segment?.runId === run.id ? reverseGate(gate, segment.lengthFt) : gate;
  });
  return { posts, gates };
}

function reassignGates(gates: Gate[], removedPostId: string, keptPostId: string): Gate[] {
  return gates.map((gate) => {
    if (gate.startPostId === removedPostId) return { ...gate, startPostId: keptPostId };
    return gate.endPostId === removedPostId ? { ...gate, endPostId: keptPostId } : gate;
  });
}

function mergeIntoLoop(plan: Plan, { run, post }: PostLocation, removed: Post): Plan {
  const joint = replaceSettings(post, run.posts[0].segmentSettings);
  const loop = { ...run, isClosed: true, posts: [joint, ...run.posts.slice(1, -1)] };
  return {
    ...replaceRun(plan, run.id, loop),
    gates: reassignGates(plan.gates, removed.id, post.id),
  };
}

function joinRunsAtPosts(
  plan: Plan,
  { run, index, post }: PostLocation,
  removed: PostLocation,
): Plan {
  const isPrepending = index === 0;
  const other =
    isPrepending === (removed.index === 0)
      ? reverseRun(plan, removed.run)
      : { posts: removed.run.posts, gates: plan.gates };
  const [head, tail] = isPrepending ? [other.posts, run.posts] : [run.posts, other.posts];
  const posts = [
    ...head.slice(0, -1),
    replaceSettings(post, tail[0].segmentSettings),
    ...tail.slice(1),
  ];
  return {
    ...replaceRun(replaceRun(plan, removed.run.id), run.id, { ...run, posts }),
    gates: reassignGates(other.gates, removed.post.id, post.id),
  };
}

/**
 * Merges the end post `postId` with another end at the same position, which closes a loop or joins
 * two runs. `postId` and its run keep their ids. New and existing fence are never joined.
 */
export function joinRunsAt(plan: Plan, postId: string): Plan {
  const kept = findPost(plan, postId);
  if (!kept || !isEndLocation(kept)) return plan;
  const removed = listRunEnds(plan).find(
    (end) =>
      end.post.id !== postId &&
      isNewPost(end) === isNewPost(kept) &&
      isSamePoint(end.post, kept.post),
  );
  if (!removed) return plan;
  if (removed.run !== kept.run) return joinRunsAtPosts(plan, kept, removed);
  return kept.run.posts.length > MIN_LOOP_POST_COUNT
    ? mergeIntoLoop(plan, kept, removed.post)
    : plan;
}
