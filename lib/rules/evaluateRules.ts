import type { Rule } from '@/lib/model/city';
import type { Job } from '@/lib/model/job';
import { memoizeByReference } from '@/lib/utils/memoize';

import { checkConsent, checkFees } from './checks/consentAndFees';
import { checkHeights } from './checks/height';
import { isAboutStyle } from './checks/judgeParts';
import { checkOutcomeRules, listOutcomeLimits } from './checks/outcomeRules';
import { checkSetbacks } from './checks/setback';
import { createRuleContext, type RuleContext } from './context';
import type { Limit } from './ruleLimits';
import type { RuleCheck, Verdict } from './types';

type LimitFilter = (limit: Limit) => boolean;

const VERDICT_ORDER: Verdict[] = ['fail', 'check', 'pass'];

/** The rows in their categories' order. A height, setback or outcome row needs `isIncluded`. */
export function checkRules(
  context: RuleContext,
  isIncluded: LimitFilter = () => true,
): RuleCheck[] {
  return [
    ...checkHeights(context, isIncluded),
    ...checkSetbacks(context, isIncluded),
    ...checkConsent(context),
    ...checkFees(context),
    ...checkOutcomeRules(context, listOutcomeLimits(context.job).filter(isIncluded)),
  ];
}

/** Checks the new fence against the city's rules. Fails come first, and passes last. */
export const evaluateRules = memoizeByReference((job: Job): RuleCheck[] => {
  const { city } = job.property;
  if (!city) return [];
  const checks = checkRules(createRuleContext(job, city));
  return VERDICT_ORDER.flatMap((verdict) => checks.filter((check) => check.verdict === verdict));
});

/** The rows of `checkRules` that an edit can change without moving a post. They cost far less. */
export function checkStyleRules(context: RuleContext, isIncluded: LimitFilter): RuleCheck[] {
  const hasStyledSetback = context.city.rules.some(
    ({ category, clauses }) => category === 'setback' && clauses.some(isAboutStyle),
  );
  return [
    ...checkHeights(context, isIncluded),
    ...(hasStyledSetback ? checkSetbacks(context, isIncluded) : []),
    ...checkConsent(context),
    ...checkOutcomeRules(context, listOutcomeLimits(context.job).filter(isIncluded)),
  ];
}

/** The rules on file that have no row, because they do not apply to this lot or this fence. */
export function listInapplicableRules(job: Job): Rule[] {
  const checkIds = new Set(evaluateRules(job).map((check) => check.id));
  return job.property.city?.rules.filter((rule) => !checkIds.has(rule.id)) ?? [];
}
