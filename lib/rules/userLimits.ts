import { z } from 'zod';

import type { Rule } from '@/lib/model/city';
import type { Job } from '@/lib/model/job';
import type { EnteredLimits } from '@/lib/model/property';
import { type Zone, ZONES } from '@/lib/site/yardZones';
import { formatDollars, formatFeet } from '@/lib/text/format';
import { parseLength } from '@/lib/text/parseLength';
import { parsePrice } from '@/lib/text/parsePrice';
import { roundNumber } from '@/lib/utils/numbers';

import { MAX_ANSWER_FT } from './clauses/resolveAnswers';
import { createRuleContext, hasLotLine } from './context';
import { getLimitKey, type LimitTopic, listLimits } from './ruleLimits';

/** `distance` is the answer to one of the city's distance questions. */
type LimitKind = 'height' | 'setback' | 'fee' | 'distance';

/** Something that is not on file, and that the user can ask the city for and enter. */
export type LimitEntry = {
  /** The key in `property.limits`. */
  key: string;
  /** Heights and setbacks are in feet, a fee in dollars and a post depth in inches. */
  kind: 'height' | 'setback' | 'fee' | 'post_depth' | 'allows_solid' | 'neighbor_consent';
  zone: Rule['zone'];
  /** Boolean for `allows_solid` and `neighbor_consent`. Undefined until it is entered. */
  value: EnteredLimits[string] | undefined;
};

/** New values by `LimitEntry.key`. Null removes an entry. */
export type LimitChanges = Record<string, EnteredLimits[string] | null>;

const MAX_VALUES: Record<LimitKind, number> = {
  height: 20,
  setback: 100,
  fee: 10_000,
  distance: MAX_ANSWER_FT,
};

/** The entries that this plan raises, those already made, and those among `requestedKeys`. */
export function listLimitEntries(job: Job, requestedKeys: readonly string[] = []): LimitEntry[] {
  const { city, site, limits } = job.property;
  if (!city) return [];
  const { partsByZone } = createRuleContext(job, city);
  const isMissing = (category: Rule['category'], zone: Rule['zone']): boolean =>
    listLimits(job, category, zone)[0].limitKey !== null;
  const isFenced = (zone: Zone): boolean =>
    partsByZone[zone].length > 0 && (zone !== 'street_side' || hasLotLine(site, zone));
  const createEntries = (
    kind: LimitEntry['kind'],
    topic: LimitTopic,
    zone: Rule['zone'],
    isRaised: boolean,
  ): LimitEntry[] => {
    const key = getLimitKey(job, topic, zone);
    // A general setback is kept from format 1, and never asked for.
    const isRequested = requestedKeys.includes(key) && (kind !== 'setback' || zone !== 'any');
    return isRaised || isRequested || key in limits
      ? [{ key, kind, zone, value: limits[key] }]
      : [];
  };
  const heightZones = ZONES.filter((zone) => isMissing(`height_${zone}`, zone));
  const hasGeneralSetback = city.rules.some(
    ({ category, zone }) => category === 'setback' && zone === 'any',
  );
  const hasConsentRule = city.rules.some(({ category }) => category === 'neighbor_consent');
  return [
    ...heightZones.flatMap((zone) => [
      ...createEntries('height', `height_${zone}`, zone, isFenced(zone)),
      ...createEntries('allows_solid', 'allows_solid', zone, isFenced(zone)),
    ]),
    ...(isMissing('setback', 'any')
      ? createEntries('setback', 'setback', 'any', hasGeneralSetback)
      : []),
    ...ZONES.filter((zone) => !hasGeneralSetback && isMissing('setback', zone)).flatMap((zone) =>
      createEntries('setback', 'setback', zone, zone === 'side_rear' || isFenced(zone)),
    ),
    ...(hasConsentRule ? [] : createEntries('neighbor_consent', 'neighbor_consent', 'any', true)),
    ...(isMissing('fee', 'any') ? createEntries('fee', 'fee', 'any', true) : []),
    ...(city.postDepthIn === null ? createEntries('post_depth', 'post_depth', 'any', true) : []),
  ];
}

/** Parses a typed limit into feet, or a typed fee into dollars. Blank text gives null. */
export function createLimitSchema(kind: LimitKind): z.ZodType<number | null, string> {
  const isFee = kind === 'fee';
  const formatError = isFee
    ? 'Enter an amount, such as 45 or 62.50'
    : 'Enter feet, such as 4 or 3.5';
  const maximumText = (isFee ? formatDollars : formatFeet)(MAX_VALUES[kind]);
  const rangeError = `Enter at most ${maximumText}${kind === 'height' ? '. For 42 inches, enter 3.5' : ''}`;
  return z
    .string()
    .transform((text) => (text.trim() ? ((isFee ? parsePrice : parseLength)(text) ?? NaN) : null))
    .pipe(z.number(formatError).max(MAX_VALUES[kind], rangeError).nullable())
    .transform((value) => (value === null ? null : roundNumber(value, 2)));
}

export function applyLimitChanges(limits: EnteredLimits, changes: LimitChanges): EnteredLimits {
  return Object.fromEntries(
    Object.entries({ ...limits, ...changes }).flatMap(([key, value]) =>
      value === null ? [] : [[key, value]],
    ),
  );
}
