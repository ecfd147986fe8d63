import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Section } from '@/components/ui/Section';
import { isSelfBuilt } from '@/lib/permit/contacts';
import { getPreference } from '@/lib/storage/preferences';

import { AddressField, ContactFields, VERBATIM_INPUT } from './ContactFields';
import { SwitchField } from './SwitchField';
import { type ApplicantForm, LAST_CONTRACTOR, type SectionProps } from './useApplicantForm';

function LicenseFields({ form }: { form: ApplicantForm }): ReactElement {
  const sharedProps = { ...VERBATIM_INPUT, control: form.control };
  return (
    <>
      <AddressField form={form} role="contractor" />
      <FormField
        {...sharedProps}
        name="contractor.licenseNumber"
        label="License number"
        autoCapitalize="characters"
      />
      <FormField
        {...sharedProps}
        name="contractor.licenseExpiry"
        label="License expires"
        placeholder="MM/DD/YYYY"
        keyboardType="numbers-and-punctuation"
      />
      <FormField
        {...sharedProps}
        name="contractor.insurer"
        label="Workers’ compensation carrier"
        autoCapitalize="words"
        hint="Employer ID numbers are written in by hand."
      />
    </>
  );
}

export function ContractorSection({ job, form, hasPermitForm }: SectionProps): ReactElement {
  const [lastContractor] = useState(() => getPreference(LAST_CONTRACTOR));
  const { applicantRole, contractor } = job.people;
  const isEmpty = Object.values(contractor).every((text) => text.trim() === '');
  return (
    <Section title="Contractor">
      <Card>
        {applicantRole !== 'contractor' && (
          <SwitchField form={form} name="isSelfBuilt" label="I’m building it myself" />
        )}
        {!isSelfBuilt(job) && (
          <>
            {isEmpty && lastContractor && (
              <Button
                label={`Use ${lastContractor.name.trim()} again`}
                variant="secondary"
                icon={RotateCcw}
                onPress={() =>
                  form.setValue('contractor', lastContractor, { shouldValidate: true })
                }
              />
            )}
            <ContactFields form={form} role="contractor" isLast={!hasPermitForm} />
            {hasPermitForm && <LicenseFields form={form} />}
          </>
        )}
      </Card>
    </Section>
  );
}
