import type { City } from '@/lib/model/city';
import type { Zone } from '@/lib/site/yardZones';
import { formatDollars, formatFeet } from '@/lib/text/format';
import { formatInches } from '@/lib/text/sizes';

import type { RuleCheck } from './types';
import type { LimitEntry } from './userLimits';
import { YARD_NAMES, ZONE_TITLES } from './wording';

const LINE_NAMES: Record<Zone, string> = {
  front: 'the front lot line',
  street_side: 'the side street’s lot line',
  side_rear: 'the side and rear lot lines',
};

export function hasLimitsOnFile({ rules }: City): boolean {
  return rules.some(({ unit, limitValue }) => unit === 'ft' && limitValue !== null);
}

/** True for a row that would say only that its limit is missing. */
export function isOnCallSheet({ limitKey, isUserLimit, ruleText, verdict }: RuleCheck): boolean {
  return limitKey !== null && !isUserLimit && ruleText === null && verdict === 'check';
}

/** `question` is what to say on the phone, and `title` names its answer. */
export function describeEntry({ kind, zone }: LimitEntry): { title: string; question: string } {
  if (kind === 'fee') return { title: 'Permit fee', question: 'What does the permit cost?' };
  if (kind === 'post_depth') return { title: 'Post depth', question: 'How deep must posts go?' };
  if (kind === 'neighbor_consent') {
    return { title: 'Neighbor consent', question: 'Do my neighbors have to agree?' };
  }
  if (zone === 'any') return { title: 'Setback', question: 'How far from any other lot line?' };
  const [zoneTitle, yardName] = [ZONE_TITLES[zone], YARD_NAMES[zone]];
  switch (kind) {
    case 'height':
      return { title: `${zoneTitle} height`, question: `How tall in the ${yardName}?` };
    case 'allows_solid':
      return { title: `${zoneTitle} solid fence`, question: `Can it be solid in the ${yardName}?` };
    case 'setback':
      return { title: `${zoneTitle} setback`, question: `How far from ${LINE_NAMES[zone]}?` };
  }
}

export function formatEntryValue({ kind, value }: LimitEntry): string {
  if (typeof value === 'number') {
    if (kind === 'post_depth') return formatInches(value);
    return kind === 'fee' ? formatDollars(value) : formatFeet(value);
  }
  if (kind === 'allows_solid') return value ? 'allowed' : 'not allowed';
  return value ? 'needed' : 'not needed';
}
