import DollarSign from 'lucide-react-native/icons/dollar-sign';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Section } from '@/components/ui/Section';
import { hasFenceToRemove, isRemovingFence } from '@/lib/permit/values/questions';

import { ChoiceField } from './ChoiceField';
import { VERBATIM_INPUT } from './ContactFields';
import type { SectionProps } from './useApplicantForm';

const WORK_TYPES = [
  { label: 'New fence', value: false },
  { label: 'Replacement', value: true },
];
const YES_OR_NO = [
  { label: 'Yes', value: true },
  { label: 'No', value: false },
];

export function WorkSection({ job, form, hasPermitForm }: SectionProps): ReactElement {
  const sharedProps = { ...VERBATIM_INPUT, control: form.control };
  const needsParcelNumber = hasPermitForm && !job.property.parcel?.parcelId;
  return (
    <Section title="The work">
      <Card>
        <ChoiceField form={form} name="isReplacement" label="Type of work" options={WORK_TYPES} />
        {hasPermitForm && (
          <FormField
            {...sharedProps}
            name="workValue"
            label="Value of the work"
            hint="Materials and labor."
            keyboardType="decimal-pad"
            icon={DollarSign}
            returnKeyType={needsParcelNumber ? 'next' : 'done'}
          />
        )}
        {needsParcelNumber && (
          <FormField
            {...sharedProps}
            name="parcelNumber"
            label="Parcel number"
            hint="It’s on the property tax bill."
            keyboardType="numbers-and-punctuation"
            returnKeyType="done"
          />
        )}
      </Card>
    </Section>
  );
}

export function ConditionsSection({ job, form }: SectionProps): ReactElement {
  const sharedProps = { form, options: YES_OR_NO };
  return (
    <Section title="Existing conditions">
      <Card>
        {!hasFenceToRemove(job) && (
          <ChoiceField {...sharedProps} name="isRemovingFence" label="Will a fence be removed?" />
        )}
        {isRemovingFence(job) && (
          <ChoiceField
            {...sharedProps}
            name="isFenceOwnershipKnown"
            label="Is it settled who owns the old fence?"
          />
        )}
        <ChoiceField {...sharedProps} name="isNextToWater" label="Is the lot next to water?" />
      </Card>
    </Section>
  );
}
