import { getDistance, isSamePoint, type Point } from '@/lib/geometry/point';
import { getClosestPoint } from '@/lib/geometry/segment';
import type { Gate, Plan, Post, Run } from '@/lib/model/plan';
import { createId } from '@/lib/utils/createId';
import { sumNumbers } from '@/lib/utils/numbers';

import type { EditResult } from './editResult';
import { projectGate, refitGates } from './gateRefitting';
import { findGateSegment, getGateCenter } from './gates';
import { isDoublingFence } from './junctions';
import { isGateOnSegment } from './layout';
import { MIN_SEGMENT_LENGTH_FT } from './limits';
import { appendRun, closeRun } from './runEdits';
import { isEndLocation, joinRunsAt, MIN_LOOP_POST_COUNT } from './runJoining';
import { finishEdit, finishSplit, replaceRun } from './runUpdates';
import { deleteSegment } from './segmentEdits';
import { findPost, findSegment, type PlanSegment, type PostLocation } from './segments';
import { inheritSettings, replaceSettings, scaleSettings } from './segmentSettings';

export function createPost({ x, y }: Point): Post {
  return { id: createId(), x, y };
}

export function startRun(plan: Plan, post: Post): EditResult {
  return finishEdit(appendRun(plan, [post]), plan);
}

/** Whether a run can be continued from the post. */
export function isRunEnd(plan: Plan, postId: string): boolean {
  const location = findPost(plan, postId);
  return location !== undefined && isEndLocation(location);
}

/**
 * Continues a run from either end. On the run's other end it closes the loop and adds no post,
 * and on another run's end it joins that run.
 */
export function extendRun(plan: Plan, endPostId: string, post: Post): EditResult {
  const location = findPost(plan, endPostId);
  if (!location || !isEndLocation(location))
    return { message: 'A run can only continue from one of its ends.' };
  const { run, index } = location;
  const lastIndex = run.posts.length - 1;
  if (lastIndex > 0 && isSamePoint(post, run.posts[lastIndex - index]))
    return closeRun(plan, run.id);
  const posts =
    index === lastIndex
      ? [...run.posts.slice(0, -1), inheritSettings(location.post, run.posts.at(-2)), post]
      : [inheritSettings(post, location.post), ...run.posts];
  return finishEdit(joinRunsAt(replaceRun(plan, run.id, { ...run, posts }), post.id), plan);
}

/** Assigns `gate` to the half that holds its center, at the same distance from that half's old post. */
function reassignSplitGate(gate: Gate, segment: PlanSegment, post: Post): Gate {
  const splitOffsetFt = getDistance(segment.start, getClosestPoint(segment, post));
  if (gate.offsetFt + gate.widthFt / 2 <= splitOffsetFt) return { ...gate, endPostId: post.id };
  const offsetFt = getDistance(post, segment.end) - (segment.lengthFt - gate.offsetFt);
  return { ...gate, startPostId: post.id, offsetFt };
}

/** Splits a segment at `post`, which is on it. Both halves keep its settings; the second is `post.id`. */
export function insertPost(plan: Plan, segmentId: string, post: Post): EditResult {
  const segment = findSegment(plan, segmentId);
  const location = findPost(plan, segmentId);
  if (!segment || !location) return plan;
  const { run, index } = location;
  const posts = [...run.posts];
  const firstFt = getDistance(segment.start, post);
  const fraction = firstFt / (firstFt + getDistance(post, segment.end));
  const { segmentSettings } = segment.start;
  posts.splice(
    index,
    1,
    replaceSettings(segment.start, scaleSettings(segmentSettings, fraction)),
    replaceSettings(post, scaleSettings(segmentSettings, 1 - fraction)),
  );
  const gates = plan.gates.map((gate) =>
    isGateOnSegment(gate, segment) ? reassignSplitGate(gate, segment, post) : gate,
  );
  return finishSplit({ ...replaceRun(plan, run.id, { ...run, posts }), gates }, plan);
}

/** An end post moved onto another end closes the loop or joins the two runs. */
export function movePost(plan: Plan, postId: string, { x, y }: Point): EditResult {
  const location = findPost(plan, postId);
  if (!location || (location.post.x === x && location.post.y === y)) return plan;
  const { run } = location;
  const posts = run.posts.map((post) => (post.id === postId ? { ...post, x, y } : post));
  return finishEdit(joinRunsAt(replaceRun(plan, run.id, { ...run, posts }), postId), plan);
}

/** The run's posts without the one at `index`. The joined segment continues the longer of the two. */
function removePost({ posts, isClosed }: Run, index: number): Post[] {
  const post = posts[index];
  const previous = isClosed ? posts.at(index - 1) : posts[index - 1];
  const next = posts[isClosed ? (index + 1) % posts.length : index + 1];
  const remainingPosts = posts.filter((other) => other !== post);
  if (!previous || !next) return remainingPosts;
  const longer = getDistance(previous, post) >= getDistance(post, next) ? previous : post;
  const elevationChangeFt = sumNumbers(
    [previous, post].map(({ segmentSettings }) => segmentSettings?.elevationChangeFt ?? 0),
  );
  const joinedStart = replaceSettings(previous, {
    ...longer.segmentSettings,
    elevationChangeFt: elevationChangeFt || undefined,
    fixedLengthFt: undefined,
  });
  return remainingPosts.map((other) => (other === previous ? joinedStart : other));
}

/** Connects the post's neighbors, merging them if they coincide. It checks nothing. */
function joinNeighbors(plan: Plan, { run, index }: PostLocation): Plan {
  const posts = removePost(run, index).filter((post, postIndex, remainingPosts) => {
    const next =
      remainingPosts[run.isClosed ? (postIndex + 1) % remainingPosts.length : postIndex + 1];
    return !next || getDistance(post, next) >= MIN_SEGMENT_LENGTH_FT;
  });
  if (posts.length === 0) return replaceRun(plan, run.id);
  const isClosed = run.isClosed && posts.length >= MIN_LOOP_POST_COUNT;
  if (!isClosed) posts[posts.length - 1] = replaceSettings(posts[posts.length - 1], undefined);
  return replaceRun(plan, run.id, { ...run, posts, isClosed });
}

/** Connects the post's neighbors, merging them if they coincide. Gates move to the joined segment. */
export function deletePost(plan: Plan, postId: string): Plan {
  const location = findPost(plan, postId);
  if (!location) return plan;
  const { run, index } = location;
  const nextPlan = joinNeighbors(plan, location);
  const [previous, next] = [-1, 1].map((step) => run.posts.at((index + step) % run.posts.length));
  const joined =
    previous && !isEndLocation(location) ? findSegment(nextPlan, previous.id) : undefined;
  if (!joined || joined.end.id !== next?.id) return refitGates(plan, nextPlan);
  if (isDoublingFence(plan, nextPlan)) return deleteSegment(nextPlan, joined.id);
  const gates = plan.gates.map((gate) =>
    [gate.startPostId, gate.endPostId].includes(postId) && findGateSegment(plan, gate)
      ? projectGate(gate, joined, getGateCenter(plan, gate))
      : gate,
  );
  return refitGates(plan, { ...nextPlan, gates });
}

/** `deletePost` for each of `postIds`. A segment that the next deletion replaces is not checked. */
export function deletePosts(oldPlan: Plan, postIds: ReadonlySet<string>): Plan {
  return [...postIds].reduce((plan, postId) => {
    const location = findPost(plan, postId);
    if (!location) return plan;
    const next: Post | undefined = location.run.posts[location.index + 1];
    const hasGate = plan.gates.some((gate) => [gate.startPostId, gate.endPostId].includes(postId));
    return next && postIds.has(next.id) && !hasGate
      ? joinNeighbors(plan, location)
      : deletePost(plan, postId);
  }, oldPlan);
}

/** Moves several posts as one edit. A gate keeps its position along its segment's line. */
export function movePosts(plan: Plan, pointsByPostId: ReadonlyMap<string, Point>): EditResult {
  const runs = plan.runs.map((run) => ({
    ...run,
    posts: run.posts.map((post) => {
      const point = pointsByPostId.get(post.id);
      return point ? { ...post, x: point.x, y: point.y } : post;
    }),
  }));
  const gates = plan.gates.map((gate) => {
    const segment =
      pointsByPostId.has(gate.startPostId) && findGateSegment({ ...plan, runs }, gate);
    return segment ? projectGate(gate, segment, getGateCenter(plan, gate)) : gate;
  });
  return finishEdit({ ...plan, runs, gates }, plan);
}
