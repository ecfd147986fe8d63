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
import type { RuleCheck } from './types';

/** `distance` is the answer to one of the city's distance questions. */
export type LimitKind = 'height' | 'setback' | 'fee' | 'distance';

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

const MAX_VALUES: Record<LimitKind, number> = {
  height: 20,
  setback: 100,
  fee: 10_000,
  distance: MAX_ANSWER_FT,
};

/** The entries that this plan raises, and those that the user has already made. */
export function listLimitEntries(job: Job): LimitEntry[] {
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
    return isRaised || key in limits ? [{ key, kind, zone, value: limits[key] }] : [];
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
      createEntries('setback', 'setback', zone, isFenced(zone)),
    ),
    ...(hasConsentRule ? [] : createEntries('neighbor_consent', 'neighbor_consent', 'any', true)),
    ...(isMissing('fee', 'any') ? createEntries('fee', 'fee', 'any', true) : []),
    ...(city.postDepthIn === null ? createEntries('post_depth', 'post_depth', 'any', true) : []),
  ];
}

export function getLimitKind({ category }: RuleCheck): LimitKind {
  return category === 'fee' || category === 'setback' ? category : 'height';
}

export function formatLimitValue(kind: LimitKind, value: number): string {
  return kind === 'fee' ? formatDollars(value) : formatFeet(value);
}

/** Parses a typed limit into feet, or a typed fee into dollars. */
export function createLimitSchema(kind: LimitKind): z.ZodType<number, string> {
  const isFee = kind === 'fee';
  const formatError = isFee
    ? 'Enter an amount, such as 45 or 62.50'
    : 'Enter feet, such as 4 or 3.5';
  const maximumText = formatLimitValue(kind, MAX_VALUES[kind]);
  const rangeError = `Enter at most ${maximumText}${kind === 'height' ? '. For 42 inches, enter 3.5' : ''}`;
  return z
    .string()
    .transform(isFee ? parsePrice : parseLength)
    .pipe(z.number(formatError).max(MAX_VALUES[kind], rangeError))
    .transform((value) => roundNumber(value, 2));
}

/** A null `value` removes the limit. */
export function setLimitValue(
  limits: EnteredLimits,
  limitKey: string,
  value: EnteredLimits[string] | null,
): EnteredLimits {
  const { [limitKey]: previousValue, ...otherLimits } = limits;
  return value === null ? otherLimits : { ...otherLimits, [limitKey]: value };
}
