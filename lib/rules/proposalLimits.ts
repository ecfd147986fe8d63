import { getSegmentLength } from '@/lib/geometry/segment';
import type { Job } from '@/lib/model/job';
import { getDefaultStyle } from '@/lib/model/plan';
import type { ProposalLimits } from '@/lib/plan/backYard';
import { MIN_HEIGHT_FT } from '@/lib/plan/limits';
import { getRaisedHeight } from '@/lib/plan/segments';

import { getLotLineOffset, type HeightSpan, listHeightSpans } from './limits';
import { LOT_LINE_MARGIN_FT } from './lotBoundary';

/** A span this short is the margin beside a threshold. */
const MAX_MARGIN_SPAN_FT = 2 * LOT_LINE_MARGIN_FT;

/**
 * An open question lowers nothing behind the house, since most lots are no exception. In the front
 * yard and beside a threshold, the lower limit is the likely one.
 */
function getProposedHeight(span: HeightSpan): number {
  const isLowerLikely =
    span.zones.join() === 'front' || getSegmentLength(span) <= MAX_MARGIN_SPAN_FT;
  const canBuildLower = span.zones.length === 1 && span.safeHeightFt >= MIN_HEIGHT_FT;
  return isLowerLikely && canBuildLower ? span.safeHeightFt : span.maxHeightFt;
}

/** The offsets and heights with which a proposal in the default style meets the city's clauses. */
export function getProposalLimits(job: Job): ProposalLimits {
  const style = getDefaultStyle(job.fence.design);
  return {
    getOffset: (_role, lotLineIndex) => getLotLineOffset(job, lotLineIndex, style),
    listHeightLimits: (line) =>
      listHeightSpans(job, line, style).map((span) => ({
        start: span.start,
        end: span.end,
        heightFt: getProposedHeight(span) - getRaisedHeight(style),
      })),
  };
}
