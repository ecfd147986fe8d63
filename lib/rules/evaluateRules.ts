import type { Rule } from '@/lib/model/city';
import type { Job } from '@/lib/model/job';
import { memoizeByReference } from '@/lib/utils/memoize';

import { checkConsent, checkFees } from './checks/consentAndFees';
import { checkCornerVisibility } from './checks/cornerVisibility';
import { checkHeights } from './checks/height';
import { checkSetbacks } from './checks/setback';
import { checkEasements, checkPool } from './checks/siteFeatures';
import { checkMaterial, checkTextRule } from './checks/textRules';
import { createRuleContext } from './context';
import type { RuleCheck, Verdict } from './types';

const VERDICT_ORDER: Verdict[] = ['fail', 'check', 'pass'];

/** Checks the new fence against the city's rules. Fails come first, and passes last. */
export const evaluateRules = memoizeByReference((job: Job): RuleCheck[] => {
  const { city } = job.property;
  if (!city) return [];
  const context = createRuleContext(job, city);
  const listRules = (category: Rule['category']): Rule[] =>
    city.rules.filter((rule) => rule.category === category);
  const checks = [
    ...checkHeights(context),
    ...checkSetbacks(context),
    ...checkConsent(context),
    ...checkFees(context),
    ...listRules('corner_visibility').map((rule) => checkCornerVisibility(context, rule)),
    checkEasements(context),
    checkPool(context),
    ...listRules('material').map((rule) => checkMaterial(context, rule)),
    ...listRules('finished_side').map((rule) => checkTextRule(context, rule)),
    ...listRules('other').map((rule) => checkTextRule(context, rule)),
  ].filter((check) => check !== null);
  return VERDICT_ORDER.flatMap((verdict) => checks.filter((check) => check.verdict === verdict));
});

/** The rules on file that have no row, because they do not apply to this lot or this fence. */
export function listInapplicableRules(job: Job): Rule[] {
  const checkIds = new Set(evaluateRules(job).map((check) => check.id));
  return job.property.city?.rules.filter((rule) => !checkIds.has(rule.id)) ?? [];
}
