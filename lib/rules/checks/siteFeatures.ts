import { listEasementParts } from '@/lib/site/easements';

import type { RuleContext } from '../context';
import type { RuleCheck } from '../types';
import { formatSegmentsSubject } from '../wording';
import { createCheck } from './createCheck';

/** Null when no easement is marked. */
export function checkEasements(context: RuleContext): RuleCheck | null {
  const { lot, easements } = context.site;
  if (!lot || easements.length === 0) return null;
  const subject = { id: 'easement', category: 'easement' } as const;
  const limitText = 'Keep clear';
  const parts = context.segments.flatMap((segment) =>
    listEasementParts(context.site, segment).map((part) => ({ ...part, segmentId: segment.id })),
  );
  if (parts.length === 0) {
    const reason = 'Your fence stays out of the easements that you marked.';
    return createCheck(subject, 'Easement', {
      verdict: 'pass',
      limitText,
      planText: 'Clear',
      reason,
    });
  }
  return createCheck(subject, 'Easement', {
    verdict: 'check',
    limitText,
    planText: 'In an easement',
    reason: `${formatSegmentsSubject(context, parts)} in an easement that you marked. Its holder can have a fence there removed, so get written permission first.`,
    parts,
  });
}

/** Null when the site has no pool. */
export function checkPool({ site }: RuleContext): RuleCheck | null {
  if (!site.structures.some(({ kind }) => kind === 'pool')) return null;
  return createCheck({ id: 'pool', category: 'pool' }, 'Pool barrier', {
    verdict: 'check',
    reason:
      'A fence around a pool has its own rules for minimum height, gaps and self-closing gates. Cornerpost doesn’t check them, so ask the city.',
  });
}
