import { getDistance } from '@/lib/geometry/point';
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
/** Span ends this close are one point, apart from rounding. */
const MAX_SPAN_GAP_FT = 0.01;

function areAdjacent(a: HeightSpan, b: HeightSpan): boolean {
  return Math.min(getDistance(a.end, b.start), getDistance(b.end, a.start)) < MAX_SPAN_GAP_FT;
}

function getLowerHeight(span: HeightSpan): number {
  const canBuildLower = span.zones.length === 1 && span.safeHeightFt >= MIN_HEIGHT_FT;
  return canBuildLower ? span.safeHeightFt : span.maxHeightFt;
}

/**
 * An open question lowers nothing behind the house, since most lots are no exception. In the front
 * yard, the lower limit is the likely one.
 */
function getLikelyHeight(span: HeightSpan): number {
  return span.zones.join() === 'front' ? getLowerHeight(span) : span.maxHeightFt;
}

/** A margin is lowered only to continue a lowered span of `spans`. Alone, it would be a notch. */
function getProposedHeight(span: HeightSpan, spans: HeightSpan[]): number {
  const continuesLoweredSpan =
    getSegmentLength(span) <= MAX_MARGIN_SPAN_FT &&
    spans.some((other) => areAdjacent(span, other) && getLikelyHeight(other) <= span.safeHeightFt);
  return continuesLoweredSpan ? getLowerHeight(span) : getLikelyHeight(span);
}

/** The offsets and heights with which a proposal in the default style meets the city's clauses. */
export function getProposalLimits(job: Job): ProposalLimits {
  const style = getDefaultStyle(job.fence.design);
  return {
    getOffset: (_role, lotLineIndex) => getLotLineOffset(job, lotLineIndex, style),
    listHeightLimits: (line) =>
      listHeightSpans(job, line, style).map((span, _index, spans) => ({
        start: span.start,
        end: span.end,
        heightFt: getProposedHeight(span, spans) - getRaisedHeight(style),
      })),
  };
}
