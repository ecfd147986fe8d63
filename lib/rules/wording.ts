import { formatFeet, formatList } from '@/lib/text/format';
import type { Zone } from '@/lib/site/yardZones';

import type { RuleContext, ZonedFencePart } from './context';
import type { FencePart, SiteInput } from './types';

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

const MAX_NAMED_SEGMENT_COUNT = 4;

/** "Segment A is", "Segments A and C are" or "7 segments are". */
export function formatSegmentsSubject(context: RuleContext, parts: readonly FencePart[]): string {
  const segmentIds = new Set(parts.map((part) => part.segmentId));
  if (segmentIds.size > MAX_NAMED_SEGMENT_COUNT) return `${segmentIds.size} segments are`;
  const labels = context.segments.filter(({ id }) => segmentIds.has(id)).map(({ label }) => label);
  return labels.length === 1 ? `Segment ${labels[0]} is` : `Segments ${formatList(labels)} are`;
}

export function formatTallestHeight(parts: readonly ZonedFencePart[]): string {
  if (parts.length === 0) return 'No fence here';
  return formatFeet(Math.max(...parts.map((part) => part.heightFt)));
}

export function describeUnknownZone({ missingSiteInput }: RuleContext, zone: Zone): string {
  const cause = missingSiteInput
    ? SITE_INPUT_REASONS[missingSiteInput]
    : 'It stands on a separate piece of your lot, so ask the city.';
  return `Some of this fence may count as ${YARD_NAMES[zone]}. ${cause}`;
}
