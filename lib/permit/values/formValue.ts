import type { Job } from '@/lib/model/job';

export type ValueGroup =
  'site' | 'owner' | 'applicant' | 'tenant' | 'contractor' | 'fence' | 'check';

/** Something that a form can show. It is read from the job each time, so it follows the plan. */
export type FormValue = {
  key: string;
  label: string;
  group: ValueGroup;
  /** Text, empty when unknown, or whether a box is checked. */
  getValue: (job: Job) => string | boolean;
};

export type ValueDefinitions = Record<string, [label: string, getValue: FormValue['getValue']]>;

export function defineValues(group: ValueGroup, definitions: ValueDefinitions): FormValue[] {
  return Object.entries(definitions).map(([key, [label, getValue]]) => ({
    key,
    label,
    group,
    getValue,
  }));
}
