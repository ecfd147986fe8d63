import type { City } from '@/lib/model/city';
import type { Job } from '@/lib/model/job';
import { formatDollars } from '@/lib/text/format';

import { getPermitFee } from './checks/consentAndFees';
import { getPermitRequirement, type PermitStatus } from './permit';
import type { RuleCheck, RuleLink, Verdict } from './types';
import { NOT_ON_FILE, USER_LIMIT_LABEL } from './wording';

export const UNCHECKED_ITEMS = [
  'HOA rules and deed restrictions',
  'Easements that aren’t marked on your plan, recorded or not',
  'Retaining walls, and slopes that you haven’t entered',
  'A required front yard that reaches past the front of your house',
  'The city’s own rules for a fence around a pool',
  'Historic districts, floodplains, waterfronts and special zoning',
  'Where your lot lines really are: only a survey shows that',
  'Buried utility lines: call 811 before you dig',
];

const SURVEY_PATTERN = /survey/i;
const NO_SURVEY_PATTERN = /\b(no|without a) survey|survey is not/i;

const PERMIT_TEXTS: Record<PermitStatus, { sentence: string; phrase: string }> = {
  required: { sentence: 'This fence needs a permit', phrase: 'Permit needed' },
  not_required: { sentence: 'This fence needs no permit', phrase: 'No permit needed' },
  unknown: { sentence: 'Ask whether this fence needs a permit', phrase: 'Ask about a permit' },
};

/** "This fence needs a permit (over 4 ft)." */
export function describePermitRequirement(job: Job): string {
  const { status = 'unknown', label = '' } = getPermitRequirement(job) ?? {};
  return `${PERMIT_TEXTS[status].sentence}${label ? ` (${label})` : ''}.`;
}

/** "Permit needed · about $45". */
export function summarizePermit(job: Job): string {
  const status = getPermitRequirement(job)?.status ?? 'unknown';
  const fee = status === 'required' ? getPermitFee(job) : null;
  const feeText = fee === 0 ? 'no fee' : fee && `about ${formatDollars(fee)}`;
  return [PERMIT_TEXTS[status].phrase, feeText].filter(Boolean).join(' · ');
}

/** Names where the limit comes from: "Limit, on a lakeshore lot". */
export function describeLimitScope({ isUserLimit, clause, category }: RuleCheck): string {
  if (isUserLimit) return USER_LIMIT_LABEL;
  if (clause?.outcome === 'prohibited' && clause.label) {
    return clause.label[0].toUpperCase() + clause.label.slice(1);
  }
  const noun = category === 'fee' ? 'Fee' : category === 'neighbor_consent' ? 'Consent' : 'Limit';
  return clause?.label ? `${noun}, ${clause.label}` : noun;
}

/** A row in one line: "Up to 6 ft, or 4 ft on a lakeshore lot · yours 6 ft". */
export function summarizeCheck(check: RuleCheck): string {
  const { limitText, alternativeText, planText, reason, ruleText, isUserLimit } = check;
  if (limitText === '')
    return reason || (ruleText ?? (isUserLimit ? 'Allowed, as you entered' : ''));
  // A street side with no limit of its own is compared with the side limit, which is not its rule.
  const isMissing =
    check.limitKey !== null && !isUserLimit && !check.clause && check.verdict === 'check';
  const limit = isMissing
    ? NOT_ON_FILE
    : [limitText, alternativeText].filter(Boolean).join(', or ');
  const plan = /^\d/.test(planText) ? `yours ${planText}` : planText.toLowerCase();
  return [isUserLimit ? `${limit}, as you entered` : limit, plan].filter(Boolean).join(' · ');
}

export function isSurveySubmittal(submittal: string): boolean {
  return SURVEY_PATTERN.test(submittal) && !NO_SURVEY_PATTERN.test(submittal);
}

/** True when the office lists a survey, even as one of several options. */
export function isSurveyRequested(city: City): boolean {
  return city.submittals.some(isSurveySubmittal);
}

export function getCityCodeLink({ codeUrl, codeUrlKind }: City): RuleLink {
  return { label: codeUrlKind === 'home_page' ? 'Open city site' : 'Open city code', url: codeUrl };
}

/** "1 to fix · 3 to check · 1 passes". */
export function summarizeVerdicts(checks: readonly RuleCheck[]): string {
  const countChecks = (verdict: Verdict): number =>
    checks.filter((check) => check.verdict === verdict).length;
  const passCount = countChecks('pass');
  const counts: [number, string][] = [
    [countChecks('fail'), 'to fix'],
    [countChecks('check'), 'to check'],
    [passCount, passCount === 1 ? 'passes' : 'pass'],
  ];
  return counts
    .filter(([count]) => count > 0)
    .map(([count, label]) => `${count} ${label}`)
    .join(' · ');
}

/** Null when the office's phone number is not on file. An extension is not dialed. */
export function getOfficePhoneUrl({ permitOffice }: City): string | null {
  const digits = permitOffice.phone?.replace(/[a-z].*|\D/gi, '');
  return digits ? `tel:${digits}` : null;
}
