import type { ReactElement } from 'react';
import { type FieldPath, type FieldPathValue, useController } from 'react-hook-form';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import type { ApplicantInputs } from '@/lib/model/applicantInputs';

import type { ApplicantForm } from './useApplicantForm';

type Props<Name extends FieldPath<ApplicantInputs>> = {
  form: ApplicantForm;
  name: Name;
  label: string;
  options: readonly { label: string; value: FieldPathValue<ApplicantInputs, Name> }[];
};

/** Tapping the selected option again withdraws the answer. */
export function ChoiceField<Name extends FieldPath<ApplicantInputs>>({
  form,
  name,
  ...groupProps
}: Props<Name>): ReactElement {
  const { value, onChange } = useController({ control: form.control, name }).field;
  return (
    <ChoiceGroup
      {...groupProps}
      value={value}
      onChange={(chosen) => onChange(chosen === value ? null : chosen)}
    />
  );
}
