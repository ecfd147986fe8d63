import type { Segment } from '@/lib/geometry/segment';
import { formatList } from '@/lib/text/format';

import type { PlanSegment } from './segments';

/** A part of the plan's segment `segmentId`. */
export type FencePart = Segment & { segmentId: string };

const MAX_NAMED_SEGMENT_COUNT = 4;

/** "Segment A", "Segments A and C" or "7 segments". `parts` must belong to new `segments`. */
export function nameSegments(
  segments: readonly PlanSegment[],
  parts: readonly Pick<FencePart, 'segmentId'>[],
): string {
  const segmentIds = new Set(parts.map((part) => part.segmentId));
  if (segmentIds.size > MAX_NAMED_SEGMENT_COUNT) return `${segmentIds.size} segments`;
  const labels = segments.filter(({ id }) => segmentIds.has(id)).map(({ label }) => label);
  return `${labels.length === 1 ? 'Segment' : 'Segments'} ${formatList(labels)}`;
}

export function createFenceParts({ id }: PlanSegment, parts: readonly Segment[]): FencePart[] {
  return parts.map(({ start, end }) => ({ start, end, segmentId: id }));
}
