import { describeStyle } from '@/lib/model/catalog';
import type { Plan } from '@/lib/model/plan';
import { getGateStyle } from '@/lib/plan/gates';
import { type GateSummary, getGatePosition } from '@/lib/plan/gateSummaries';
import { listSegments, type PlanSegment } from '@/lib/plan/segments';
import { getEndName } from '@/lib/site/sideNames';
import { formatFeet, formatLength } from '@/lib/text/format';
import { roundNumber } from '@/lib/utils/numbers';

import type { OldFenceStatus } from './fenceSymbols';

export const OLD_FENCE_NAMES: Record<OldFenceStatus, string> = {
  existing: 'Existing fence, stays',
  neighbor: 'Neighbor’s fence',
  to_remove: 'Fence to be removed',
};

/** The statuses that `plan` uses, other than new. */
export function listOldFenceStatuses(plan: Plan): OldFenceStatus[] {
  const statuses = new Set(listSegments(plan).map(({ constructionStatus }) => constructionStatus));
  return (['existing', 'neighbor', 'to_remove'] as const).filter((status) => statuses.has(status));
}

/**
 * "6 ft white vinyl". Old fence inherits the new fence's height and style until the user sets its
 * own, so an inherited value is left out, and the result may be empty.
 */
export function describeSegmentType({ isNew, start, heightFt, style }: PlanSegment): string {
  const { segmentSettings } = start;
  return [
    (isNew || segmentSettings?.heightFt !== undefined) && formatFeet(heightFt),
    (isNew || segmentSettings?.styleId !== undefined) && describeStyle(style).toLowerCase(),
  ]
    .filter(Boolean)
    .join(' ');
}

/** "6.5 ft at its highest" when steps or a gap below raise the fence; otherwise empty. */
export function describeHighestPoint({ heightFt, testedHeightFt }: PlanSegment): string {
  const highestFt = roundNumber(testedHeightFt, 1);
  return highestFt > roundNumber(heightFt, 1) ? `${formatFeet(highestFt)} at its highest` : '';
}

/** "4 ft single, swings in". */
function describeGate({ gate, swingText }: GateSummary): string {
  return `${formatFeet(gate.widthFt)} ${gate.kind}, ${swingText}`;
}

/** "3.0 ft from the left end of A": the distance from the nearer end. */
function describeGatePosition({ site }: Plan, summary: GateSummary): string {
  const { segment } = summary;
  const { nearEnd, farEnd, offsetFt } = getGatePosition(summary);
  const endName = getEndName(site.lot, { start: farEnd, end: nearEnd }).toLowerCase();
  const distanceText = offsetFt > 0 ? `${formatLength(offsetFt)} from` : 'at';
  return `${distanceText} the ${endName} end of ${segment.label || 'the existing fence'}`;
}

/** "G1: 4 ft single, swings in, self-closing, 3.0 ft from the left end of A". */
export function describeScheduledGate(plan: Plan, summary: GateSummary): string {
  const { gate, label, segment } = summary;
  const style = getGateStyle(plan, gate, segment);
  const details = [
    describeGate(summary),
    (style !== segment.style || !segment.isNew) && describeStyle(style).toLowerCase(),
    gate.isSelfClosing && 'self-closing',
    gate.isSelfLatching && 'self-latching',
    describeGatePosition(plan, summary),
  ];
  return `${label}: ${details.filter(Boolean).join(', ')}`;
}
