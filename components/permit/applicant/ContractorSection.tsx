import Bookmark from 'lucide-react-native/icons/bookmark';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Section } from '@/components/ui/Section';
import { showUndoToast } from '@/components/ui/undoToast';
import { SAVED_CONTRACTOR } from '@/lib/jobs/company';
import { type Contractor, EMPTY_PEOPLE } from '@/lib/model/people';
import { hasContractor } from '@/lib/permit/contacts';
import { setPreference, usePreference } from '@/lib/storage/preferences';

import { ChoiceField } from './ChoiceField';
import { AddressFields, ContactFields, VERBATIM_INPUT } from './ContactFields';
import type { ApplicantForm, SectionProps } from './useApplicantForm';

const BUILDERS = [
  { label: 'I am', value: true },
  { label: 'A contractor', value: false },
];

function isSameContractor(a: Contractor, b: Contractor | null): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

function LicenseFields({ form }: { form: ApplicantForm }): ReactElement {
  const sharedProps = { ...VERBATIM_INPUT, control: form.control };
  return (
    <>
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
        returnKeyType="done"
      />
    </>
  );
}

function ContractorFields({ job, form }: SectionProps): ReactElement {
  const savedContractor = usePreference(SAVED_CONTRACTOR);
  const { contractor } = job.people;
  const saveContractor = (): void => {
    setPreference(SAVED_CONTRACTOR, contractor);
    showUndoToast(
      savedContractor ? `Saved in place of ${savedContractor.name}` : 'Saved for your next jobs',
      () => setPreference(SAVED_CONTRACTOR, savedContractor),
    );
  };
  return (
    <>
      {savedContractor && isSameContractor(contractor, EMPTY_PEOPLE.contractor) && (
        <Button
          label={`Use ${savedContractor.name.trim()}`}
          variant="secondary"
          icon={RotateCcw}
          onPress={() => form.setValue('contractor', savedContractor, { shouldValidate: true })}
        />
      )}
      <ContactFields form={form} role="contractor" />
      <AddressFields form={form} role="contractor" />
      <LicenseFields form={form} />
      {contractor.name.trim() !== '' && !isSameContractor(contractor, savedContractor) && (
        <Button
          label="Save for my next jobs"
          variant="secondary"
          icon={Bookmark}
          onPress={saveContractor}
        />
      )}
    </>
  );
}

export function ContractorSection(props: SectionProps): ReactElement {
  const { job, form } = props;
  return (
    <Section title="Contractor">
      <Card>
        {job.people.applicantRole !== 'contractor' && (
          <ChoiceField
            form={form}
            name="isSelfBuilt"
            label="Who is building it?"
            options={BUILDERS}
          />
        )}
        {hasContractor(job) && <ContractorFields {...props} />}
      </Card>
    </Section>
  );
}
