import type { ReactElement } from 'react';

import type { FieldProps } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';

import type { ApplicantForm } from './useApplicantForm';

type Role = 'owner' | 'tenant' | 'contractor';

const POSSESSIVES = { owner: 'Owner’s', tenant: 'Tenant’s', contractor: 'Contractor’s' };

export const VERBATIM_INPUT = {
  autoCorrect: false,
  returnKeyType: 'done',
} satisfies Partial<FieldProps>;

export function ContactFields({ form, role }: { form: ApplicantForm; role: Role }): ReactElement {
  const sharedProps = { ...VERBATIM_INPUT, control: form.control };
  return (
    <>
      <FormField
        {...sharedProps}
        name={`${role}.name`}
        label={`${POSSESSIVES[role]} name`}
        autoCapitalize="words"
        autoComplete="name"
        textContentType={role === 'contractor' ? 'organizationName' : 'name'}
      />
      <FormField
        {...sharedProps}
        name={`${role}.phone`}
        label={`${POSSESSIVES[role]} phone`}
        keyboardType="phone-pad"
        autoComplete="tel"
      />
      <FormField
        {...sharedProps}
        name={`${role}.email`}
        label={`${POSSESSIVES[role]} e-mail`}
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="email"
      />
    </>
  );
}

type AddressProps = { form: ApplicantForm; role: Exclude<Role, 'tenant'> };

export function AddressField({ form, role }: AddressProps): ReactElement {
  return (
    <FormField
      {...VERBATIM_INPUT}
      control={form.control}
      name={`${role}.address`}
      label={`${POSSESSIVES[role]} address`}
      placeholder="Street, city, state and ZIP"
      autoCapitalize="words"
      autoComplete="street-address"
    />
  );
}
