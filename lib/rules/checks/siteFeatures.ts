import { buildEdgeTree, type EdgeTree, listNearbyEdges } from '@/lib/geometry/edgeTree';
import { getDistance, type Point } from '@/lib/geometry/point';
import { isPointInRing, listRingEdges } from '@/lib/geometry/polygon';
import { splitByProximity } from '@/lib/geometry/proximity';
import { getPointAtFraction, type Segment } from '@/lib/geometry/segment';
import type { Easement, Lot } from '@/lib/model/site';
import type { PlanSegment } from '@/lib/plan/segments';
import { getLotLineStrip } from '@/lib/site/lotLines';
import { BOUNDARY_TOLERANCE_FT } from '@/lib/site/yards/yardClipping';
import { memoizeLatestCall } from '@/lib/utils/memoize';

import type { RuleContext } from '../context';
import type { FencePart, RuleCheck } from '../types';
import { formatSegmentsSubject } from '../wording';
import { createCheck } from './createCheck';

type Strip = { ring: Point[]; tree: EdgeTree };

/** Touching the strip counts, so it is narrowed to leave out a fence on the easement's inner edge. */
function createStrip(lot: Lot, { lotLineIndex, widthFt }: Easement): Strip {
  const { ring } = getLotLineStrip(lot, lotLineIndex, widthFt - 2 * BOUNDARY_TOLERANCE_FT);
  return { ring, tree: buildEdgeTree(listRingEdges(ring)) };
}

function clipToStrip(segment: Segment, { ring, tree }: Strip): Segment[] {
  const edges = listNearbyEdges(tree, segment, BOUNDARY_TOLERANCE_FT);
  const { near, far } = splitByProximity(segment, edges, BOUNDARY_TOLERANCE_FT);
  const inside = far.filter((part) => {
    const midpoint = getPointAtFraction(part, 0.5);
    return getDistance(midpoint, tree.center) < tree.radiusFt && isPointInRing(ring, midpoint);
  });
  return [...near, ...inside];
}

/** Keyed by lot and easement, so dragging the house or the front yard line recomputes nothing. */
const listStrips = memoizeLatestCall((lot: Lot, easements: Easement[]): Strip[] =>
  easements.map((easement) => createStrip(lot, easement)),
);

const clipToStrips = memoizeLatestCall((segment: PlanSegment, strips: Strip[]): FencePart[] =>
  strips
    .flatMap((strip) => clipToStrip(segment, strip))
    .map((part) => ({ ...part, segmentId: segment.id })),
);

/** Null when no easement is marked. */
export function checkEasements(context: RuleContext): RuleCheck | null {
  const { lot, easements } = context.site;
  if (!lot || easements.length === 0) return null;
  const subject = { id: 'easement', category: 'easement' } as const;
  const limitText = 'Keep clear';
  const strips = listStrips(lot, easements);
  const parts = context.segments.flatMap((segment) => clipToStrips(segment, strips));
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
