import { splitSegmentByRing } from '@/lib/geometry/clip';
import { type Point, TOLERANCE_FT } from '@/lib/geometry/point';
import { listPathEdges } from '@/lib/geometry/polygon';
import { splitByProximity } from '@/lib/geometry/proximity';
import type { Segment } from '@/lib/geometry/segment';
import type { PlanSegment } from '@/lib/plan/segments';
import { getLotLinePath, getLotLineStrip } from '@/lib/site/lotLines';
import type { Easement, Lot, Site } from '@/lib/site/schema';
import { BOUNDARY_TOLERANCE_FT } from '@/lib/site/yards/yardClipping';
import { memoizeByReference } from '@/lib/utils/memoize';

import type { RuleContext } from '../context';
import type { FencePart, RuleCheck } from '../types';
import { formatSegmentsSubject } from '../wording';
import { createCheck } from './createCheck';

/** A fence on a lot line that bounds the strip is in it. A fence on its inner edge is not. */
function createStrip(
  lot: Lot,
  { lotLineIndex, widthFt }: Easement,
): { ring: Point[]; lotLineEdges: Segment[] } {
  const testedWidthFt = widthFt - BOUNDARY_TOLERANCE_FT - TOLERANCE_FT;
  const { ring, innerPath } = getLotLineStrip(lot, lotLineIndex, testedWidthFt);
  const outerPath = getLotLinePath(lot, lot.lotLines[lotLineIndex]);
  return {
    ring,
    lotLineEdges: listPathEdges([innerPath[0], ...outerPath, ...innerPath.slice(-1)]),
  };
}

const getEasementClipper = memoizeByReference(({ lot, easements }: Site) => {
  const strips = lot ? easements.map((easement) => createStrip(lot, easement)) : [];
  return memoizeByReference((segment: PlanSegment): FencePart[] =>
    strips
      .flatMap(({ ring, lotLineEdges }) => {
        const { near, far } = splitByProximity(segment, lotLineEdges, BOUNDARY_TOLERANCE_FT);
        return [...near, ...far.flatMap((part) => splitSegmentByRing(part, ring).inside)];
      })
      .map((part) => ({ ...part, segmentId: segment.id })),
  );
});

/** Null when no easement is marked. */
export function checkEasements(context: RuleContext): RuleCheck | null {
  const { site, segments } = context;
  if (!site.lot || site.easements.length === 0) return null;
  const subject = { id: 'easement', category: 'easement' } as const;
  const limitText = 'Keep clear';
  const parts = segments.flatMap(getEasementClipper(site));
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
