import type { ReactElement } from 'react';

import { PlanView } from '@/components/plan/PlanView';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import type { Job } from '@/lib/model/job';

import { ChoiceField } from './ChoiceField';
import { ContactFields } from './ContactFields';
import { ContractorSection } from './ContractorSection';
import { OwnerSection } from './OwnerSection';
import { useApplicantForm } from './useApplicantForm';
import { ConditionsSection, WorkSection } from './WorkSections';

const ROLES = [
  { label: 'Owner', value: 'owner' },
  { label: 'Tenant', value: 'tenant' },
  { label: 'Contractor', value: 'contractor' },
] as const;

export function ApplicantScreen({ job }: { job: Job }): ReactElement {
  const form = useApplicantForm(job);
  const hasPermitForm =
    Boolean(job.property.city?.formTemplate) || job.documents.attachments.some(({ form }) => form);
  const sectionProps = { job, form, hasPermitForm };
  return (
    <Screen
      header={<ScreenHeader title="Owner and contractor" />}
      aside={<PlanView job={job} />}
      footer={<Button label="Done" onPress={navigateBack} />}
    >
      <Card>
        <ChoiceField form={form} name="applicantRole" label="Who is applying?" options={ROLES} />
      </Card>
      {job.people.applicantRole === 'tenant' && (
        <Section title="Tenant">
          <Card>
            <ContactFields form={form} role="tenant" />
          </Card>
        </Section>
      )}
      <OwnerSection {...sectionProps} />
      <ContractorSection {...sectionProps} />
      <WorkSection {...sectionProps} />
      {hasPermitForm && <ConditionsSection {...sectionProps} />}
    </Screen>
  );
}
