import type { City } from '@/lib/model/city';
import type { Job } from '@/lib/model/job';
import { getSelectedCityForm } from '@/lib/permit/formSelection';
import { getPermitRequirement } from '@/lib/rules/permit';
import { isSurveySubmittal } from '@/lib/rules/summary';

export type SubmittalKind = 'form' | 'survey' | 'drawing' | 'fee' | 'other';

export type Submittal = { text: string; kind: SubmittalKind };

/** The first match decides. A conditional item is `other`, since only the applicant can settle it. */
const KIND_PATTERNS: [RegExp, SubmittalKind][] = [
  [/\bif\b|checklist|online|color/i, 'other'],
  [/application|\bform\b/i, 'form'],
  [/\b(site|plot) plan\b|drawing|diagram|sketch|fence's size/i, 'drawing'],
  [/\bfee\b/i, 'fee'],
];

function classifySubmittal(text: string): SubmittalKind {
  if (isSurveySubmittal(text)) return 'survey';
  return KIND_PATTERNS.find(([pattern]) => pattern.test(text))?.[1] ?? 'other';
}

/** What the permit office lists, and its own form when it is known to have one. */
export function listSubmittals(city: City): Submittal[] {
  const submittals = city.submittals.map((text) => ({ text, kind: classifySubmittal(text) }));
  const isFormUnlisted = city.cityForm && !submittals.some(({ kind }) => kind === 'form');
  return isFormUnlisted
    ? [{ text: 'The city’s own permit form', kind: 'form' }, ...submittals]
    : submittals;
}

/** The papers that the office lists and that the packet is not known to hold. */
export function listOpenSubmittals(job: Job): Submittal[] {
  const { city } = job.property;
  if (!city || getPermitRequirement(job)?.status === 'not_required') return [];
  const isSupplied: Record<SubmittalKind, boolean> = {
    form: getSelectedCityForm(job) !== null,
    survey: job.property.site.survey !== null,
    drawing: true,
    fee: true,
    other: false,
  };
  return listSubmittals(city).filter(({ kind }) => !isSupplied[kind]);
}
