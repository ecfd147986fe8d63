// Parts and combinations of the contact values. The recognizer suggests them; they are too many to list.
import type { Job } from '@/lib/model/job';
import { formatList } from '@/lib/text/format';

import { getContractor } from '../contacts';
import { CONTACT_VALUES } from './contactValues';
import type { FormValue, ValueGroup } from './formValue';

const GROUPS: ValueGroup[] = ['site', 'owner', 'applicant', 'tenant', 'contractor'];

/** The attributes that one blank can ask for together. */
const COMBINATIONS = [
  ['name', 'address'],
  ['name', 'phone'],
  ['name', 'address', 'phone'],
  ['phone', 'email'],
  ['city', 'state'],
  ['state', 'zip'],
];

const PERSON_NAME_PATTERN = /^(\p{L}[\p{L}'’-]+) (?:\p{L}\.? )?(\p{L}[\p{L}'’-]+)$/u;
const ORGANIZATION_PATTERN =
  /\b(llc|inc|co|corp|company|trust|estate|family|properties|holdings|homes|association|church|the|mrs?|ms|dr)\b/i;

function findContactValue(group: ValueGroup, attribute: string): FormValue | undefined {
  return CONTACT_VALUES.find(({ key }) => key === `${group}_${attribute}`);
}

/** Empty unless `name` is a first and a last name, with at most an initial between them. */
function splitName(name: string, job: Job): string[] {
  const isOrganization = name === getContractor(job).name || ORGANIZATION_PATTERN.test(name);
  return isOrganization ? [] : (PERSON_NAME_PATTERN.exec(name)?.slice(1) ?? []);
}

function listNameParts(group: ValueGroup): FormValue[] {
  const name = findContactValue(group, 'name');
  if (!name) return [];
  return ['first', 'last'].map((part, index) => ({
    key: `${group}_${part}_name`,
    label: name.label.replace('name', `${part} name`),
    group,
    getValue: (job) => splitName(String(name.getValue(job)), job)[index] ?? '',
  }));
}

function listCombinations(group: ValueGroup): FormValue[] {
  return COMBINATIONS.flatMap((attributes) => {
    const parts = attributes.flatMap((attribute) => findContactValue(group, attribute) ?? []);
    if (parts.length < attributes.length) return [];
    const separator = attributes.includes('zip') ? ' ' : ', ';
    return {
      key: [group, ...attributes].join('_'),
      label: formatList(
        parts.map(({ label }, index) => (index === 0 ? label : label.replace(/^\S+ /, ''))),
      ),
      group,
      getValue: (job) =>
        parts
          .map((part) => part.getValue(job))
          .filter(Boolean)
          .join(separator),
    };
  });
}

export const DERIVED_VALUES = GROUPS.flatMap((group) => [
  ...listNameParts(group),
  ...listCombinations(group),
]);
