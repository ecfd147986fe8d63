import type { City } from '@/lib/model/city';
import type { Job } from '@/lib/model/job';

import { getPermitRequirement, type PermitStatus } from './permit';
import type { RuleCheck, RuleLink, Verdict } from './types';

export const UNCHECKED_ITEMS = [
  'HOA rules and deed restrictions',
  'Easements that aren’t marked on your plan, recorded or not',
  'Retaining walls, and slopes that you haven’t entered',
  'A required front yard that reaches past the front of your house',
  'Historic districts, floodplains, waterfronts and special zoning',
  'Where your lot lines really are: only a survey shows that',
  'Buried utility lines: call 811 before you dig',
];

const SURVEY_PATTERN = /survey/i;
const NO_SURVEY_PATTERN = /\b(no|without a) survey|survey is not/i;

const PERMIT_TEXTS: Record<PermitStatus, string> = {
  required: 'This fence needs a permit.',
  not_required: 'This fence needs no permit.',
  unknown: 'Ask whether this fence needs a permit.',
};

export function describePermitRequirement(job: Job): string {
  return PERMIT_TEXTS[getPermitRequirement(job)?.status ?? 'unknown'];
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
