import type { Clause } from '@/lib/model/clause';
import { getPlan, type Job } from '@/lib/model/job';
import { listNewSegments } from '@/lib/plan/segments';

import { checkConsent } from './checks/consentAndFees';
import { checkHeights } from './checks/height';
import { checkOutcomeRules, listOutcomeLimits } from './checks/outcomeRules';
import { checkSetbacks } from './checks/setback';
import { readsStyle } from './clauses/conditions';
import { createRuleContext } from './context';
import { evaluateRules } from './evaluateRules';
import type { RuleCheck } from './types';

function hasStyleClause({ clauses }: { clauses: readonly Clause[] }): boolean {
  return clauses.some(({ when }) => readsStyle(when));
}

function hasSameHeights(job: Job, otherJob: Job): boolean {
  const otherSegments = listNewSegments(getPlan(otherJob));
  return listNewSegments(getPlan(job)).every(
    ({ testedHeightFt }, index) => testedHeightFt === otherSegments[index].testedHeightFt,
  );
}

/** The rows of the rules that have a clause on style. */
function checkStyleClauses(job: Job): RuleCheck[] {
  const { city } = job.property;
  if (!city) return [];
  const categories = city.rules.filter(hasStyleClause).map(({ category }) => category);
  const outcomeLimits = listOutcomeLimits(job).filter(hasStyleClause);
  if (categories.length === 0 && outcomeLimits.length === 0) return [];
  const context = createRuleContext(job, city);
  // A part in an unknown zone is judged by the limits of every zone that it may be in.
  const hasSharedHeightLimits =
    categories.some((category) => category.startsWith('height_')) &&
    context.parts.some(({ zones }) => zones.length > 1);
  return [
    ...checkHeights(context, (limit) => hasSharedHeightLimits || hasStyleClause(limit)),
    ...(categories.includes('setback') ? checkSetbacks(context) : []),
    ...(categories.includes('neighbor_consent') ? checkConsent(context) : []),
    ...checkOutcomeRules(context, outcomeLimits),
  ];
}

/**
 * The rows of `evaluateRules(job)` without the fees, in no particular order. `job` must differ from
 * `baseJob` only in its styles' settings. Rows that no style affects are those of `baseJob`.
 */
export function evaluateRestyledRules(job: Job, baseJob: Job): RuleCheck[] {
  const isBase = getPlan(job).styles === getPlan(baseJob).styles;
  const canReuse = isBase || hasSameHeights(job, baseJob);
  const changedChecks = canReuse && !isBase ? checkStyleClauses(job) : [];
  return evaluateRules(canReuse ? baseJob : job)
    .filter(({ category }) => category !== 'fee')
    .map((check) => changedChecks.find(({ id }) => id === check.id) ?? check);
}
