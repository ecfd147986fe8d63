import { getClosestPathPoint } from '@/lib/geometry/path';
import { listRingEdges } from '@/lib/geometry/polygon';
import type { Plan, Post } from '@/lib/model/plan';
import { findPost, isNewPost, listSegments, type PlanSegment } from '@/lib/plan/segments';

import type { Selection, Tool } from './store';

const TIE_IN_DISTANCE_FT = 0.5;

/** Whether the end `post` meets a structure or other fence, which finishes its run. */
function isTiedIn(plan: Plan, post: Post): boolean {
  const edges = [
    ...plan.site.structures.flatMap(({ ring }) => listRingEdges(ring)),
    ...listSegments(plan).filter(({ start, end }) => start !== post && end !== post),
  ];
  return Boolean(getClosestPathPoint(edges, post, TIE_IN_DISTANCE_FT));
}

/** The selected post or, with no selection, the loose end that the next tap continues from. */
export function getActivePost(
  plan: Plan,
  tool: Tool,
  selection: Selection | null,
): Post | undefined {
  if (tool !== 'post' || (selection && selection.kind !== 'post')) return undefined;
  const selectedPost = selection && findPost(plan, selection.id)?.post;
  if (selectedPost) return selectedPost;
  const lastRun = plan.runs.at(-1);
  if (!lastRun?.posts.length || lastRun.isClosed) return undefined;
  const index = lastRun.posts.length - 1;
  const post = lastRun.posts[index];
  const isLoose = index === 0 || !isTiedIn(plan, post);
  return isLoose && isNewPost({ run: lastRun, index, post }) ? post : undefined;
}

export function listSelectedSegments(plan: Plan, selection: Selection | null): PlanSegment[] {
  if (selection?.kind !== 'segment' && selection?.kind !== 'run') return [];
  const key = selection.kind === 'run' ? 'runId' : 'id';
  return listSegments(plan).filter((segment) => segment[key] === selection.id);
}

export function listSegmentsAtPost(plan: Plan, postId: string): PlanSegment[] {
  return listSegments(plan).filter(({ start, end }) => start.id === postId || end.id === postId);
}
