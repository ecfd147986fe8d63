import type { Rule } from '@/lib/model/city';
import type { Clause, Outcome } from '@/lib/model/clause';
import type { Job } from '@/lib/model/job';

/** A rule on file, or a placeholder for a missing one, with what the user entered for it. */
export type Limit = {
  id: string;
  category: Rule['category'];
  zone: Rule['zone'];
  rule: Rule | null;
  /** Where no clause holds. */
  value: number | null;
  /** Where no clause holds. */
  outcome: Outcome | null;
  clauses: readonly Clause[];
  /** The key in `property.limits`. Null when the user has nothing to enter. */
  limitKey: string | null;
  isEntered: boolean;
};

export type LimitTopic = Rule['category'] | 'allows_solid' | 'post_depth';

const NO_CLAUSES: readonly Clause[] = [];

/** Caches `compute`, which reads only `job.property`. Limits then keep their identity in a drag. */
export function memoizeByProperty<Output>(compute: (job: Job) => Output): (job: Job) => Output {
  const cache = new WeakMap<Job['property'], Output>();
  return (job) => {
    const output = cache.get(job.property) ?? compute(job);
    cache.set(job.property, output);
    return output;
  };
}

export function getLimitKey({ property }: Job, topic: LimitTopic, zone: Rule['zone']): string {
  return `${property.city?.id}:${topic}:${zone}`;
}

function getEnteredNumber({ property }: Job, limitKey: string): number | null {
  const value = property.limits[limitKey];
  return typeof value === 'number' ? value : null;
}

export function getEnteredBoolean({ property }: Job, limitKey: string): boolean | null {
  const value = property.limits[limitKey];
  return typeof value === 'boolean' ? value : null;
}

export function createRuleLimit(rule: Rule): Limit {
  const { id, category, zone, limitValue, outcome, clauses } = rule;
  return {
    id,
    category,
    zone,
    rule,
    outcome,
    clauses,
    value: limitValue,
    limitKey: null,
    isEntered: false,
  };
}

/** The limit of a rule that is not on file. */
export function createMissingLimit(
  limitKey: string,
  category: Rule['category'],
  zone: Rule['zone'],
): Limit {
  return {
    id: limitKey,
    category,
    zone,
    limitKey,
    rule: null,
    value: null,
    outcome: null,
    clauses: NO_CLAUSES,
    isEntered: false,
  };
}

/** One limit for each height, setback or fee rule in `category` and `zone`, or one missing limit. */
export function listLimits(job: Job, category: Rule['category'], zone: Rule['zone']): Limit[] {
  const rules = (job.property.city?.rules ?? []).filter(
    (rule) => rule.category === category && rule.zone === zone,
  );
  if (rules.some(({ limitValue }) => limitValue !== null)) return rules.map(createRuleLimit);
  const limitKey = getLimitKey(job, category, zone);
  const value = getEnteredNumber(job, limitKey);
  const limits =
    rules.length > 0 ? rules.map(createRuleLimit) : [createMissingLimit(limitKey, category, zone)];
  return limits.map((limit) => ({ ...limit, limitKey, value, isEntered: value !== null }));
}

/** What `clause` sets, or what the rule does where `clause` is null. */
export function getTerms(limit: Limit, clause: Clause | null): Pick<Limit, 'value' | 'outcome'> {
  return clause ? { value: clause.limitValue, outcome: clause.outcome } : limit;
}

/** The city's least post depth: the one on file, or else the one that the user entered. */
export function getRequiredPostDepthIn(job: Job): number | null {
  const onFile = job.property.city?.postDepthIn;
  return onFile ?? getEnteredNumber(job, getLimitKey(job, 'post_depth', 'any'));
}
