import { INCHES_PER_FOOT } from '@/lib/geometry/units';
import type { Rule } from '@/lib/model/city';
import { type FencePart, nameSegments } from '@/lib/plan/fenceParts';
import { findHouseOnLot } from '@/lib/site/structures';
import type { Zone } from '@/lib/site/yardZones';
import { formatFeet } from '@/lib/text/format';
import { roundNumber } from '@/lib/utils/numbers';

import type { RuleContext } from './context';
import type { SiteInput } from './types';

export const NOT_ON_FILE = 'Not on file';
export const NOT_KNOWN = 'Not known yet';
export const USER_LIMIT_LABEL = 'Entered by you';

export const ZONE_TITLES: Record<Zone, string> = {
  front: 'Front yard',
  street_side: 'Street-side',
  side_rear: 'Side and rear',
};

export const YARD_NAMES: Record<Zone, string> = {
  front: 'front yard',
  street_side: 'street-side yard',
  side_rear: 'side or back yard',
};

export const SITE_INPUT_REASONS: Record<SiteInput, string> = {
  lot: 'Your lot isn’t on the plan yet.',
  lotLineRoles: 'The plan doesn’t yet say what each side of your lot faces.',
  house: 'The plan needs your house to tell where each yard ends.',
};

export function formatSegments(context: RuleContext, parts: readonly FencePart[]): string {
  return nameSegments(context.segments, parts);
}

/** "Segment A is", "Segments A and C are" or "7 segments are". */
export function formatSegmentsSubject(context: RuleContext, parts: readonly FencePart[]): string {
  const isSingular = parts.every(({ segmentId }) => segmentId === parts[0].segmentId);
  return `${formatSegments(context, parts)} ${isSingular ? 'is' : 'are'}`;
}

/** Codes give a size under this in inches alone, and a greater one in feet and inches. */
const MIN_FEET_AND_INCHES_FT = 5;

/** A height or a setback as the city states it: "4.5 ft", "42 in" or "6 ft 4 in". */
export function formatStatedSize(sizeFt: number, rule: Rule | null): string {
  const inches = roundNumber(sizeFt * INCHES_PER_FOOT, 1);
  if (!rule?.isStatedInInches || inches === 0) return formatFeet(sizeFt);
  if (sizeFt < MIN_FEET_AND_INCHES_FT) return `${inches} in`;
  const feetText = formatFeet(Math.floor(inches / INCHES_PER_FOOT));
  const remainderIn = roundNumber(inches % INCHES_PER_FOOT, 1);
  return remainderIn === 0 ? feetText : `${feetText} ${remainderIn} in`;
}

/** "Up to 42 in", or "No fence" for a limit of 0. */
export function formatHeightLimit(limitFt: number, rule: Rule | null): string {
  return limitFt === 0 ? 'No fence' : `Up to ${formatStatedSize(limitFt, rule)}`;
}

/** For a clause whose outcome the plan cannot decide. */
export function describeReview(
  context: RuleContext,
  parts: readonly FencePart[],
  label: string,
): string {
  const segmentCount = new Set(parts.map((part) => part.segmentId)).size;
  return segmentCount > 1 && segmentCount === context.segments.length
    ? `Confirm the rule that applies ${label}.`
    : `${formatSegments(context, parts)}: confirm the rule that applies ${label}.`;
}

/** Why it is unknown whether the clause named by `label` holds for `parts`. */
export function describeUndecided(
  context: RuleContext,
  parts: readonly FencePart[],
  { label, questionIds }: { label: string; questionIds: readonly string[] },
): { reason: string; missingSiteInput: SiteInput | null } {
  const rule = `The rule changes ${label}.`;
  if (questionIds.length > 0) {
    return { reason: `${rule} Your answer decides it.`, missingSiteInput: null };
  }
  const missingSiteInput =
    context.missingSiteInput ?? (findHouseOnLot(context.site) ? null : 'house');
  const cause = missingSiteInput
    ? SITE_INPUT_REASONS[missingSiteInput]
    : `${formatSegmentsSubject(context, parts)} too close to call from the plan, so measure on site.`;
  return { reason: `${rule} ${cause}`, missingSiteInput };
}

export function describeUnknownZone({ missingSiteInput }: RuleContext, zone: Zone): string {
  const cause = missingSiteInput
    ? SITE_INPUT_REASONS[missingSiteInput]
    : 'It stands on a separate piece of your lot, so ask the city.';
  return `Some of this fence may count as ${YARD_NAMES[zone]}. ${cause}`;
}
