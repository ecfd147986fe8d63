import type { Rule } from '@/lib/model/city';
import { getPlan, type Job } from '@/lib/model/job';
import { isSectionEnabled } from '@/lib/model/sections';
import { computeTotals } from '@/lib/plan/layout';
import { formatDollars, formatLength } from '@/lib/text/format';
import { roundNumber, roundUpCount } from '@/lib/utils/numbers';

import type { RuleContext } from '../context';
import { evaluatePermit } from '../permit';
import {
  createMissingLimit,
  getEnteredBoolean,
  getLimitKey,
  type Limit,
  listLimits,
} from '../ruleLimits';
import type { RuleCheck } from '../types';
import { NOT_ON_FILE } from '../wording';
import { createCheck, type Finding } from './createCheck';
import { createOutcomeLimit, evaluateOutcomeRule } from './outcomeRules';

const CONSENT_REQUIRED_TEXT = 'In writing';

const NOT_NEEDED: Finding = {
  verdict: 'pass',
  limitText: 'Not needed',
  planText: 'No letter needed',
};

/** The confirmation counts only while the packet still has the letter. */
export function isLetterIncluded(job: Job): boolean {
  return job.property.isLetterConfirmed && isSectionEnabled(job, 'neighborLetter');
}

function compareLetter(job: Job, finding: Partial<Finding>): Finding {
  if (!isLetterIncluded(job)) return { ...finding, verdict: 'check', planText: 'Not confirmed' };
  const reason = 'Your neighbors still need to sign it.';
  return { verdict: 'pass', limitText: finding.limitText, planText: 'Letter included', reason };
}

function evaluateConsentRule(context: RuleContext, limit: Limit): Finding {
  const finding = evaluateOutcomeRule(context, limit);
  if (!finding || finding.verdict === 'pass') return NOT_NEEDED;
  const { clause, questionIds, parts } = finding;
  const reason = clause ? `Consent is needed ${clause.label}.` : finding.reason;
  return compareLetter(context.job, {
    limitText: CONSENT_REQUIRED_TEXT,
    reason,
    clause,
    questionIds,
    parts,
  });
}

export function checkConsent(context: RuleContext): RuleCheck[] {
  const { job, city } = context;
  const title = 'Neighbor consent';
  const limits = city.rules
    .filter(({ category }) => category === 'neighbor_consent')
    .map(createOutcomeLimit);
  if (limits.length > 0) {
    return limits.map((limit) => createCheck(limit, title, evaluateConsentRule(context, limit)));
  }
  const limitKey = getLimitKey(job, 'neighbor_consent', 'any');
  const isRequired = getEnteredBoolean(job, limitKey);
  const limit = {
    ...createMissingLimit(limitKey, 'neighbor_consent', 'any'),
    limitKey: null,
    isEntered: isRequired !== null,
  };
  const finding = isRequired
    ? { limitText: CONSENT_REQUIRED_TEXT }
    : { limitText: NOT_ON_FILE, reason: 'Ask the city whether your neighbors have to agree.' };
  return [
    createCheck(limit, title, isRequired === false ? NOT_NEEDED : compareLetter(job, finding)),
  ];
}

/** True for the row of a consent rule that applies to this fence, or may apply. */
export function isConsentRequired({ category, limitText }: RuleCheck): boolean {
  return category === 'neighbor_consent' && limitText === CONSENT_REQUIRED_TEXT;
}

function getFenceLength(job: Job): number {
  return roundNumber(computeTotals(getPlan(job)).lengthFt, 1);
}

function computeFee(job: Job, { value, rule }: Limit): number | null {
  if (value === null || !rule?.feeSteps) return value;
  const { includedLengthFt, stepLengthFt, amount } = rule.feeSteps;
  return value + amount * roundUpCount((getFenceLength(job) - includedLengthFt) / stepLengthFt);
}

function listFeeLimits(job: Job): Limit[] {
  const zones = (job.property.city?.rules ?? [])
    .filter(({ category }) => category === 'fee')
    .map(({ zone }) => zone);
  return [...new Set<Rule['zone']>(zones.length > 0 ? zones : ['any'])].flatMap((zone) =>
    listLimits(job, 'fee', zone),
  );
}

/** The fee for this fence in dollars, by the city's formula. Null when it is not known. */
export function getPermitFee(job: Job): number | null {
  const fees = listFeeLimits(job).map((limit) => computeFee(job, limit));
  return fees.reduce((total, fee) => (total === null || fee === null ? null : total + fee), 0);
}

export function checkFees(context: RuleContext): RuleCheck[] {
  const { job } = context;
  const isPermitRequired = evaluatePermit(context).status === 'required';
  const question = isPermitRequired
    ? 'Ask the city what the permit costs.'
    : 'If you need a permit, ask the city what it costs.';
  return listFeeLimits(job).map((limit) => {
    const fee = computeFee(job, limit);
    const basis = limit.rule?.feeSteps ? `For ${formatLength(getFenceLength(job))} of fence.` : '';
    return createCheck(limit, 'Permit fee', {
      verdict: 'check',
      limitText: fee === null ? NOT_ON_FILE : formatDollars(fee),
      planText: isPermitRequired ? 'Pay at filing' : 'Pay if you file',
      reason: limit.rule || fee !== null ? basis : question,
    });
  });
}
