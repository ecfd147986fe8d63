import type { Rule } from '@/lib/model/city';
import type { Clause } from '@/lib/model/clause';
import { type Zone, ZONES } from '@/lib/site/yardZones';
import { memoizeByReference } from '@/lib/utils/memoize';

import { testMembership, type Truth } from '../clauses/coverage';
import { resolveAnswers } from '../clauses/resolveAnswers';
import type { RuleContext, TestedPart } from '../context';
import {
  createMissingLimit,
  createRuleLimit,
  getEnteredBoolean,
  getLimitKey,
  type Limit,
  memoizeByProperty,
} from '../ruleLimits';
import type { RuleCheck } from '../types';
import { ZONE_TITLES } from '../wording';
import { createCheck, type Finding } from './createCheck';
import { describeResolution, getPartJudge, holdAtCheck } from './judgeParts';

/** The categories whose rules have an outcome in place of a limit, in the order of their rows. */
const CATEGORIES = ['corner_visibility', 'material', 'finished_side', 'other'] as const;

/** Stands for the answer that a solid fence is not allowed, which says nothing of a nearly solid one. */
const NO_SOLID_CLAUSES: Clause[] = [
  { when: { openPercentBelow: 1 }, label: 'when solid', limitValue: null, outcome: 'prohibited' },
  {
    when: { openPercentBelow: 50 },
    label: 'when less than half open',
    limitValue: null,
    outcome: 'requires_review',
  },
];

/** A street-side yard is also a side or back yard, so side and rear rules reach into it. */
const RULE_ZONES: Record<Rule['zone'], readonly Zone[]> = {
  any: ZONES,
  front: ['front'],
  street_side: ['street_side'],
  side_rear: ['street_side', 'side_rear'],
};

export function testInZone({ zone }: Limit, part: TestedPart): Truth {
  return testMembership(part.zones, RULE_ZONES[zone]);
}

/** A corner rule's own value is the size of its triangle, and no height. */
export const createOutcomeLimit = memoizeByReference((rule: Rule): Limit => ({
  ...createRuleLimit(rule),
  value: null,
}));

/** The corner, material, finished side and other rules, with the user's answers on solid fence. */
export const listOutcomeLimits = memoizeByProperty((job): Limit[] => {
  const rules = job.property.city?.rules ?? [];
  const solidLimits = ZONES.flatMap((zone): Limit[] => {
    const limitKey = getLimitKey(job, 'allows_solid', zone);
    const isAllowed = getEnteredBoolean(job, limitKey);
    if (isAllowed === null) return [];
    const limit = createMissingLimit(limitKey, 'material', zone);
    const clauses = isAllowed ? limit.clauses : NO_SOLID_CLAUSES;
    return [{ ...limit, limitKey: null, clauses, outcome: 'allowed', isEntered: true }];
  });
  const limitsOnFile = CATEGORIES.flatMap((category) =>
    rules.filter((rule) => rule.category === category).map(createOutcomeLimit),
  );
  return [...solidLimits, ...limitsOnFile];
});

/** The reason for a pass of a rule that only objects to certain yards. Empty for any other rule. */
function describeAvoidedYards({ clauses }: Limit): string {
  const [{ when, label, outcome }] = clauses;
  const isYardsOnly = clauses.length === 1 && Object.keys(when).join() === 'yards';
  const isObjection = outcome === 'prohibited' || outcome === 'requires_review';
  return isYardsOnly && isObjection ? `Your fence isn’t ${label}.` : '';
}

/** Null when no fence is in the rule's zone. */
export function evaluateOutcomeRule(context: RuleContext, limit: Limit): Finding | null {
  const { zone } = limit;
  const parts =
    zone === 'any'
      ? context.parts
      : context.parts.filter((part) => testInZone(limit, part) !== false);
  if (parts.length === 0 && zone !== 'any') return null;
  if (limit.clauses.length === 0 || parts.length === 0) {
    return { verdict: limit.outcome === 'allowed' ? 'pass' : 'check' };
  }
  const resolution = resolveAnswers(context, parts, (answers) => {
    const judge = getPartJudge(context, limit, answers);
    if (zone === 'any') return judge;
    return (part) =>
      testInZone(limit, part)
        ? judge(part)
        : judge(part).map((judgment) => holdAtCheck(judgment, 'fail', { unknownZone: zone }));
  });
  const finding = describeResolution(context, limit, resolution);
  return finding.verdict === 'pass' ? { ...finding, reason: describeAvoidedYards(limit) } : finding;
}

function getTitle({ category, zone, rule }: Limit): string {
  if (rule?.title) return rule.title;
  if (category === 'corner_visibility') return 'Corner visibility';
  if (category === 'finished_side') return 'Finished side';
  if (zone === 'any') return category === 'material' ? 'Materials' : 'Other rule';
  if (!rule) return `${ZONE_TITLES[zone]} solid fence`;
  return `${ZONE_TITLES[zone]} ${category === 'material' ? 'materials' : 'rule'}`;
}

export function checkOutcomeRules(
  context: RuleContext,
  limits = listOutcomeLimits(context.job),
): RuleCheck[] {
  return limits.flatMap((limit) => {
    const finding = evaluateOutcomeRule(context, limit);
    return finding ? [createCheck(limit, getTitle(limit), finding)] : [];
  });
}
