import type { Segment } from '@/lib/geometry/segment';
import type { Gate, Plan } from '@/lib/model/plan';

import { type FencePart, nameSegments } from '../fenceParts';
import { listNewSegments } from '../segments';

/** Something on the site that needs attention. It is the app's advice, and never a city's rule. */
export type SiteCheck = {
  /** Distinct from every `RuleCheck.id`. */
  id: string;
  /** What is wrong, in one line with no period. */
  message: string;
  advice: string;
  segmentIds: string[];
  highlights: Segment[];
  /** The gate to change. */
  gate?: Gate;
  /** Nothing in the plan is wrong, so only the checklist shows it. */
  isReminder?: boolean;
};

type Description = Omit<SiteCheck, 'id' | 'segmentIds' | 'highlights'>;

export function createSiteCheck(
  name: string,
  parts: readonly FencePart[],
  description: Description,
): SiteCheck {
  return {
    ...description,
    id: `site:${name}`,
    segmentIds: [...new Set(parts.map(({ segmentId }) => segmentId))],
    highlights: parts.map(({ start, end }) => ({ start, end })),
  };
}

/** "Segment A runs" or "Segments A and C run". Fence that is not new has no label. */
export function formatSubject(
  plan: Plan,
  parts: readonly FencePart[],
  [singularVerb, pluralVerb]: [string, string],
): string {
  const segments = listNewSegments(plan);
  const newIds = new Set(segments.map(({ id }) => id));
  const ids = new Set(parts.map(({ segmentId }) => segmentId));
  const newParts = parts.filter(({ segmentId }) => newIds.has(segmentId));
  if (newParts.length === 0) return `Existing fence ${singularVerb}`;
  const suffix = newParts.length < parts.length ? ' and existing fence' : '';
  return `${nameSegments(segments, newParts)}${suffix} ${ids.size === 1 ? singularVerb : pluralVerb}`;
}

export function describeSiteCheck({ message, advice }: SiteCheck): string {
  return `${message}. ${advice}`;
}
