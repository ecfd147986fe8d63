import { type Point } from '@/lib/geometry/point';
import type { Plan, Post, Run } from '@/lib/model/plan';
import { createId } from '@/lib/utils/createId';

import type { EditResult } from './editResult';
import { MIN_LOOP_POST_COUNT } from './runJoining';
import { finishEdit, replaceRun } from './runUpdates';
import { inheritSettings } from './segmentSettings';

function findRun(plan: Plan, runId: string): Run | undefined {
  return plan.runs.find((run) => run.id === runId);
}

/** Appends an open run of new fence. It checks nothing; see `finishEdit`. */
export function appendRun(plan: Plan, posts: Post[]): Plan {
  const run = { id: createId(), posts, isClosed: false };
  return { ...plan, runs: [...plan.runs, run] };
}

export function canCloseRun({ posts, isClosed }: Run): boolean {
  return !isClosed && posts.length >= MIN_LOOP_POST_COUNT;
}

export function closeRun(plan: Plan, runId: string): EditResult {
  const run = findRun(plan, runId);
  if (!run || run.isClosed) return plan;
  if (!canCloseRun(run)) return { message: `A loop needs at least ${MIN_LOOP_POST_COUNT} posts.` };
  const [previous, last] = run.posts.slice(-2);
  const posts = [...run.posts.slice(0, -1), inheritSettings(last, previous)];
  return finishEdit(replaceRun(plan, runId, { ...run, posts, isClosed: true }), plan);
}

export function moveRun(plan: Plan, runId: string, delta: Point): EditResult {
  const run = findRun(plan, runId);
  if (!run || (delta.x === 0 && delta.y === 0)) return plan;
  const posts = run.posts.map((post) => ({ ...post, x: post.x + delta.x, y: post.y + delta.y }));
  return finishEdit(replaceRun(plan, runId, { ...run, posts }), plan);
}

/** Deletes the run together with the gates that refer to its posts. */
export function deleteRun(plan: Plan, runId: string): Plan {
  const run = findRun(plan, runId);
  if (!run) return plan;
  const postIds = new Set(run.posts.map((post) => post.id));
  const gates = plan.gates.filter(
    (gate) => !postIds.has(gate.startPostId) && !postIds.has(gate.endPostId),
  );
  return { ...replaceRun(plan, runId), gates };
}
