import { type Job, replacePlan } from '@/lib/model/job';
import { type EditResult, isRefusal, type Refusal } from '@/lib/plan/editResult';
import type { Plan } from '@/lib/model/plan';
import { listNewSegments, type PlanSegment } from '@/lib/plan/segments';

import type { RuleCheck } from '../types';

/** An edit that may end a fail. `label` offers it, and `message` reports it. */
export type Candidate = { label: string; message: string; result: Job | Refusal; warning?: string };

export function createCandidate(
  job: Job,
  edit: EditResult,
  texts: Omit<Candidate, 'result'>,
): Candidate {
  return { ...texts, result: isRefusal(edit) ? edit : replacePlan(job, edit) };
}

export function listCheckedSegments(plan: Plan, { segmentIds }: RuleCheck): PlanSegment[] {
  const ids = new Set(segmentIds);
  return listNewSegments(plan).filter(({ id }) => ids.has(id));
}
