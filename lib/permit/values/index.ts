import type { EntryContent } from '@/lib/model/form';
import type { Job } from '@/lib/model/job';
import { cleanText } from '@/lib/text/cleanText';

import { CONTACT_VALUES } from './contactValues';
import { DERIVED_VALUES } from './derivedValues';
import { FENCE_VALUES } from './fenceValues';
import type { FormValue, ValueGroup } from './formValue';
import { hasAnswer, MATERIAL_HEIGHT_QUESTIONS, QUESTIONS } from './questions';

/** For a box such as "Fence". Unlike a plain check mark, it is remembered for the next job. */
export const ALWAYS_CHECKED_KEY = 'always_checked';

function listAnswerValues(questions: typeof QUESTIONS): FormValue[] {
  return [...questions].flatMap(([key, question]) =>
    Object.entries(question.labelsByAnswer).map(([answer, answerLabel]): FormValue => ({
      key: `${key}_${answer}`,
      label: `${question.label}: ${answerLabel}`,
      group: 'check',
      getValue: (job) => hasAnswer(question, job, answer),
    })),
  );
}

export const FORM_VALUES: readonly FormValue[] = [
  ...CONTACT_VALUES,
  ...FENCE_VALUES,
  {
    key: ALWAYS_CHECKED_KEY,
    label: 'Check mark on every job',
    group: 'check',
    getValue: () => true,
  },
  ...listAnswerValues(QUESTIONS),
];

/** The heights by material are only suggested, being too many to choose from. */
const KNOWN_VALUES = [
  ...FORM_VALUES,
  ...DERIVED_VALUES,
  ...listAnswerValues(MATERIAL_HEIGHT_QUESTIONS),
];

/** Undefined for a key that this version does not know, as from a newer template. */
export function findFormValue(valueKey: string | null): FormValue | undefined {
  return KNOWN_VALUES.find(({ key }) => key === valueKey);
}

const UNIT_PATTERNS = { ft: / ft\b/g, in: /(?<=[\d¼½¾]) in\b/g, $: /\$/ };

/** The text to print, or whether to print a check mark. */
export function resolveContent(content: EntryContent, job: Job): string | boolean {
  if (content.kind === 'check') return true;
  const value =
    content.kind === 'text' ? content.text : (findFormValue(content.valueKey)?.getValue(job) ?? '');
  if (typeof value !== 'string') return value;
  const unit = content.kind === 'value' && content.printedUnit;
  return cleanText(unit ? value.replace(UNIT_PATTERNS[unit], '') : value);
}

export function getContentLabel(content: EntryContent): string {
  if (content.kind === 'value') return findFormValue(content.valueKey)?.label ?? 'Value';
  return content.kind === 'check' ? 'Check mark' : 'Your own text';
}

/** The resolved content in words, for a list or a screen reader. */
export function describeContent(content: EntryContent, job: Job): string {
  const value = resolveContent(content, job);
  if (typeof value === 'string') return value || 'Not entered yet';
  return value ? 'Checked' : 'Not checked for this job';
}

export function getContentGroup(content: EntryContent): ValueGroup | 'text' | undefined {
  return content.kind === 'value' ? findFormValue(content.valueKey)?.group : content.kind;
}
