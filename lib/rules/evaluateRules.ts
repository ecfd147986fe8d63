import type { Rule } from '@/lib/model/city';
import type { Job } from '@/lib/model/job';
import { memoizeByReference } from '@/lib/utils/memoize';

import { checkConsent, checkFees } from './checks/consentAndFees';
import { checkHeights } from './checks/height';
import { isAboutStyle } from './checks/judgeParts';
import { checkOutcomeRules } from './checks/outcomeRules';
import { checkSetbacks } from './checks/setback';
import { createRuleContext } from './context';
import type { RuleCheck, Verdict } from './types';

const VERDICT_ORDER: Verdict[] = ['fail', 'check', 'pass'];

/** Checks the new fence against the city's rules. Fails come first, and passes last. */
export const evaluateRules = memoizeByReference((job: Job): RuleCheck[] => {
  const { city } = job.property;
  if (!city) return [];
  const context = createRuleContext(job, city);
  const checks = [
    ...checkHeights(context),
    ...checkSetbacks(context),
    ...checkConsent(context),
    ...checkFees(context),
    ...checkOutcomeRules(context),
  ];
  return VERDICT_ORDER.flatMap((verdict) => checks.filter((check) => check.verdict === verdict));
});

/** The rows that an edit can change without moving a post. It costs far less than all of them. */
export function evaluateStyleRules(job: Job): RuleCheck[] {
  const { city } = job.property;
  if (!city) return [];
  const context = createRuleContext(job, city);
  const hasStyledSetback = city.rules.some(
    ({ category, clauses }) => category === 'setback' && clauses.some(isAboutStyle),
  );
  return [
    ...checkHeights(context),
    ...(hasStyledSetback ? checkSetbacks(context) : []),
    ...checkConsent(context),
    ...checkOutcomeRules(context),
  ];
}

/** The rules on file that have no row, because they do not apply to this lot or this fence. */
export function listInapplicableRules(job: Job): Rule[] {
  const checkIds = new Set(evaluateRules(job).map((check) => check.id));
  return job.property.city?.rules.filter((rule) => !checkIds.has(rule.id)) ?? [];
}
