import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ListRow } from '@/components/ui/ListRow';
import { Switch } from '@/components/ui/Switch';

import type { ApplicantForm } from './useApplicantForm';

type Props = {
  form: ApplicantForm;
  name: 'isSelfBuilt' | 'owner.isAtSite';
  label: string;
  detail?: string;
};

export function SwitchField({ form, name, label, detail }: Props): ReactElement {
  const { value, onChange } = useController({ control: form.control, name }).field;
  return (
    <ListRow
      title={label}
      detail={detail}
      trailing={<Switch accessibilityLabel={label} value={value} onChange={onChange} />}
    />
  );
}
