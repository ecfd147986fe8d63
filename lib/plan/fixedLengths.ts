import { TOLERANCE_FT } from '@/lib/geometry/point';
import type { Plan } from '@/lib/model/plan';
import { formatLength, formatList } from '@/lib/text/format';

import { findSegmentBetween, listSegments, type PlanSegment } from './segments';

type LengthChange = { before: PlanSegment; after: PlanSegment };

const MAX_NAMED_CHANGE_COUNT = 3;

/** The typed lengths of `oldPlan` that `plan` changes, apart from those typed again or deleted. */
function listChangedLengths(oldPlan: Plan, plan: Plan): LengthChange[] {
  const segments = listSegments(plan);
  const segmentsByStartId = new Map(segments.map((segment) => [segment.id, segment]));
  const segmentsByEndId = new Map(segments.map((segment) => [segment.end.id, segment]));
  const findSuccessor = ({ start, end }: PlanSegment): PlanSegment | undefined => {
    const sameStart = segmentsByStartId.get(start.id);
    if (sameStart?.end.id === end.id) return sameStart;
    // Joining two runs can reverse a segment and replace one of its posts.
    return findSegmentBetween(plan, start, end) ?? sameStart ?? segmentsByEndId.get(end.id);
  };
  return listSegments(oldPlan).flatMap((before) => {
    const after = before.isLengthFixed ? findSuccessor(before) : undefined;
    const typedFt = before.start.segmentSettings?.fixedLengthFt ?? before.lengthFt;
    const isChanged =
      after && !after.isLengthFixed && Math.abs(after.lengthFt - typedFt) > TOLERANCE_FT;
    return isChanged ? [{ before, after }] : [];
  });
}

/** A sentence that names the typed lengths that an edit changes; null if it keeps them all. */
export function describeChangedLengths(oldPlan: Plan, plan: Plan): string | null {
  const changes = listChangedLengths(oldPlan, plan);
  if (changes.length === 0) return null;
  const texts = changes.slice(0, MAX_NAMED_CHANGE_COUNT).map(({ before, after }) => {
    const name = before.label || 'existing fence';
    return `${name} from ${formatLength(before.lengthFt)} to ${formatLength(after.lengthFt)}`;
  });
  if (changes.length > texts.length) texts.push(`${changes.length - texts.length} more`);
  const subject = changes.length === 1 ? 'a length' : 'lengths';
  return `This changes ${subject} that you typed: ${formatList(texts)}.`;
}
