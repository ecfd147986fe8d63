import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { FieldProps } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';

import type { ApplicantForm } from './useApplicantForm';

type Role = 'owner' | 'tenant' | 'contractor';

/** With `isLast`, no text field follows, so the last return key closes the keyboard. */
type Props = { form: ApplicantForm; role: Role; isLast?: boolean };

const POSSESSIVES = { owner: 'Owner’s', tenant: 'Tenant’s', contractor: 'Contractor’s' };

export const VERBATIM_INPUT = {
  autoCorrect: false,
  returnKeyType: 'next',
} satisfies Partial<FieldProps>;

/** Android fills every matching field at once, which would give all parties the user's details. */
function useAutofillImportance(form: ApplicantForm, role: Role): 'auto' | 'no' {
  const applicantRole = useWatch({ control: form.control, name: 'applicantRole' });
  return role === (applicantRole ?? 'owner') ? 'auto' : 'no';
}

export function ContactFields({ form, role, isLast }: Props): ReactElement {
  const importantForAutofill = useAutofillImportance(form, role);
  const sharedProps = { ...VERBATIM_INPUT, control: form.control, importantForAutofill };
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
        returnKeyType={isLast ? 'done' : 'next'}
      />
    </>
  );
}

type AddressProps = { form: ApplicantForm; role: Exclude<Role, 'tenant'> };

export function AddressField({ form, role }: AddressProps): ReactElement {
  const importantForAutofill = useAutofillImportance(form, role);
  return (
    <FormField
      {...VERBATIM_INPUT}
      control={form.control}
      name={`${role}.address`}
      label={`${POSSESSIVES[role]} address`}
      placeholder="Street, city, state and ZIP"
      autoCapitalize="words"
      autoComplete="street-address"
      importantForAutofill={importantForAutofill}
    />
  );
}
