import type { Plan, Post } from '@/lib/model/plan';
import type { Structure } from '@/lib/model/site';
import { findPost, isNewPost, listSegments, type PlanSegment } from '@/lib/plan/segments';

import type { Selection, Tool } from './store';

/** The selected post or, with no selection, the end that the next tap continues from. */
export function getActivePost(
  plan: Plan,
  tool: Tool,
  selection: Selection | null,
): Post | undefined {
  if (tool !== 'post' || (selection && selection.kind !== 'post')) return undefined;
  const selectedPost = selection && findPost(plan, selection.id)?.post;
  if (selectedPost) return selectedPost;
  const lastRun = plan.runs.at(-1);
  if (!lastRun || lastRun.isClosed) return undefined;
  const index = lastRun.posts.length - 1;
  const post = lastRun.posts[index];
  return isNewPost({ run: lastRun, index, post }) ? post : undefined;
}

export function listSelectedSegments(plan: Plan, selection: Selection | null): PlanSegment[] {
  if (selection?.kind !== 'segment' && selection?.kind !== 'run') return [];
  const key = selection.kind === 'run' ? 'runId' : 'id';
  return listSegments(plan).filter((segment) => segment[key] === selection.id);
}

export function listSegmentsAtPost(plan: Plan, postId: string): PlanSegment[] {
  return listSegments(plan).filter(({ start, end }) => start.id === postId || end.id === postId);
}

export function getSelectedStructure(
  plan: Plan,
  selection: Selection | null,
): Structure | undefined {
  if (selection?.kind !== 'structure') return undefined;
  return plan.site.structures.find((structure) => structure.id === selection.id);
}
