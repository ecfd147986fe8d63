import type { Rule } from '@/lib/model/city';
import type { FencePart } from '@/lib/plan/fenceParts';

import type { Limit } from '../ruleLimits';
import type { RuleCheck, RuleLink } from '../types';

type FindingDetail =
  | 'limitText'
  | 'alternativeText'
  | 'planText'
  | 'segmentText'
  | 'clause'
  | 'questionIds'
  | 'isSetbackAssumed'
  | 'reason'
  | 'missingSiteInput'
  | 'fix';

/** The outcome of comparing the plan with one rule. `parts` are the parts that cause it. */
export type Finding = Pick<RuleCheck, 'verdict'> &
  Partial<Pick<RuleCheck, FindingDetail>> & { parts?: readonly FencePart[] };

/** What a row is about. A `Limit` is one. */
type Subject = Pick<RuleCheck, 'id' | 'category'> &
  Partial<Pick<Limit, 'rule' | 'limitKey' | 'isEntered'>>;

const INCOMPLETE_RULE_REASON =
  'This copy of the rule may lack some of its conditions. Read it, and open the job online in the latest Cornerpost.';

// Intl date formatting is too slow to run for every rule on every drag frame.
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** `sourceDate` is YYYY, YYYY-MM or YYYY-MM-DD. */
function formatSourceDate(sourceDate: string): string {
  const [year, month] = sourceDate.split('-');
  return month ? `${MONTH_NAMES[Number(month) - 1]} ${year}` : year;
}

/** A city page that gives no number for a limit is not the city's statement of its code. */
export function getRuleLink(rule: Rule, isLimitMissing = false): RuleLink {
  const labels = {
    code: 'View code',
    city_page: isLimitMissing ? 'City page' : 'View code',
    secondary: 'News report',
  };
  return { label: labels[rule.sourceKind], url: rule.codeSectionUrl };
}

export function createCheck(subject: Subject, title: string, finding: Finding): RuleCheck {
  const { id, category, rule, limitKey = null, isEntered = false } = subject;
  const { parts = [] } = finding;
  const isCapped = finding.verdict === 'pass' && rule?.isIncomplete;
  return {
    id,
    category,
    title,
    verdict: isCapped ? 'check' : finding.verdict,
    limitText: finding.limitText ?? '',
    alternativeText: finding.alternativeText ?? '',
    planText: finding.planText ?? '',
    segmentText: finding.segmentText ?? '',
    clause: finding.clause ?? null,
    questionIds: finding.questionIds ?? [],
    isSetbackAssumed: finding.isSetbackAssumed ?? false,
    reason: isCapped ? INCOMPLETE_RULE_REASON : (finding.reason ?? ''),
    ruleText: rule?.text ?? null,
    section: rule?.section ?? null,
    sourceDate: rule?.sourceDate ? formatSourceDate(rule.sourceDate) : null,
    link: rule ? getRuleLink(rule, limitKey !== null) : null,
    isUserLimit: isEntered,
    limitKey,
    missingSiteInput: finding.missingSiteInput ?? null,
    segmentIds: [...new Set(parts.map((part) => part.segmentId))],
    highlights: parts.map(({ start, end, segmentId }) => ({ start, end, segmentId })),
    fix: finding.fix ?? null,
  };
}
