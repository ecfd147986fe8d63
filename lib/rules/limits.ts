import type { Rule } from '@/lib/model/city';
import type { Job } from '@/lib/model/job';
import type { LotLineRole } from '@/lib/model/site';
import { ZONES } from '@/lib/site/yardZones';
import { roundUpCount } from '@/lib/utils/numbers';

import { getBoundaryZone } from './lotBoundary';

/** Recorded lot lines are inexact, so a fence passes only when it clears a limit by this much. */
export const LOT_LINE_MARGIN_FT = 1;

/** A limit from a rule on file, or else from the user. */
export type Limit = {
  id: string;
  category: Rule['category'];
  zone: Rule['zone'];
  rule: Rule | null;
  value: number | null;
  /** The key in `ruleInputs.limits`. Null when a number is on file. */
  limitKey: string | null;
};

/** One limit for each rule on file in `category` and `zone`, or a single one without a rule. */
export function listLimits(job: Job, category: Rule['category'], zone: Rule['zone']): Limit[] {
  const key = `${job.property.city?.id}:${category}:${zone}`;
  const rules = job.property.city?.rules.filter(
    (rule) => rule.category === category && rule.zone === zone,
  );
  const limitKey = rules?.some((rule) => rule.limitValue !== null) ? null : key;
  const userValue = limitKey === null ? null : (job.property.limits[limitKey] ?? null);
  return (rules?.length ? rules : [null]).map((rule) => ({
    id: rule?.id ?? key,
    category,
    zone,
    rule,
    value: rule?.limitValue ?? userValue,
    limitKey,
  }));
}

export function isUserLimit({ limitKey, value }: Pick<Limit, 'limitKey' | 'value'>): boolean {
  return limitKey !== null && value !== null;
}

function listValues(limits: readonly Limit[]): number[] {
  return limits.flatMap(({ value }) => value ?? []);
}

/** 0 means that the front yard cannot be fenced. */
export function getFrontHeightLimit(job: Job): number | null {
  const values = listValues(listLimits(job, 'height_front', 'front'));
  return values.length > 0 ? Math.min(...values) : null;
}

/** The offset from a lot line with `role` at which its setback passes, rounded up to 0.1 ft. */
export function getClearOffset(job: Job, role: LotLineRole): number {
  const boundaryZone = getBoundaryZone(role);
  const zones: Rule['zone'][] = ['any', ...(boundaryZone === 'unknown' ? ZONES : [boundaryZone])];
  const values = listValues(zones.flatMap((zone) => listLimits(job, 'setback', zone)));
  return roundUpCount((Math.max(0, ...values) + LOT_LINE_MARGIN_FT) * 10) / 10;
}
