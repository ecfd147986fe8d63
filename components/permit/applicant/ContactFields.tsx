import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { FieldProps } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { Column, Row } from '@/components/ui/Stack';

import type { ApplicantForm } from './useApplicantForm';

type Role = 'owner' | 'tenant' | 'contractor';

type Props = {
  form: ApplicantForm;
  role: Role;
  /** Starts each label, in place of the role's possessive. */
  subject?: string;
  /** No text field follows, so the last return key closes the keyboard. */
  isLast?: boolean;
};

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

export function ContactFields({
  form,
  role,
  subject = POSSESSIVES[role],
  isLast,
}: Props): ReactElement {
  const importantForAutofill = useAutofillImportance(form, role);
  const sharedProps = { ...VERBATIM_INPUT, control: form.control, importantForAutofill };
  return (
    <>
      <FormField
        {...sharedProps}
        name={`${role}.name`}
        label={`${subject} name`}
        autoCapitalize="words"
        autoComplete="name"
        textContentType={role === 'contractor' ? 'organizationName' : 'name'}
      />
      <FormField
        {...sharedProps}
        name={`${role}.phone`}
        label={`${subject} phone`}
        keyboardType="phone-pad"
        autoComplete="tel"
      />
      <FormField
        {...sharedProps}
        name={`${role}.email`}
        label={`${subject} e-mail`}
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="email"
        returnKeyType={isLast ? 'done' : 'next'}
      />
    </>
  );
}

type AddressProps = { form: ApplicantForm; role: Exclude<Role, 'tenant'>; subject?: string };

export function AddressFields({
  form,
  role,
  subject = POSSESSIVES[role],
}: AddressProps): ReactElement {
  const importantForAutofill = useAutofillImportance(form, role);
  const sharedProps = { ...VERBATIM_INPUT, control: form.control, importantForAutofill };
  return (
    <>
      <FormField
        {...sharedProps}
        name={`${role}.address.street`}
        label={`${subject} street address`}
        autoCapitalize="words"
        autoComplete="address-line1"
      />
      <FormField
        {...sharedProps}
        name={`${role}.address.city`}
        label="City"
        aria-label={`${subject} city`}
        autoCapitalize="words"
        autoComplete="postal-address-locality"
        textContentType="addressCity"
      />
      <Row gap="md" style={styles.lastLine}>
        <Column isFlexible>
          <FormField
            {...sharedProps}
            name={`${role}.address.state`}
            label="State"
            aria-label={`${subject} state`}
            autoCapitalize="characters"
            autoComplete="postal-address-region"
            textContentType="addressState"
          />
        </Column>
        <Column isFlexible>
          <FormField
            {...sharedProps}
            name={`${role}.address.zip`}
            label="ZIP"
            aria-label={`${subject} ZIP`}
            keyboardType="numbers-and-punctuation"
            autoComplete="postal-code"
          />
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ lastLine: { alignItems: 'flex-start' } });
