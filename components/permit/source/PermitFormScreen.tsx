import { router } from 'expo-router';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import type { ReactElement } from 'react';

import { getJobHref } from '@/components/navigation/routes';
import { PlanView } from '@/components/plan/PlanView';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { FailureNotice } from '@/components/ui/useAction';
import { setCityFormSelected } from '@/lib/jobs/forms';
import type { Job } from '@/lib/model/job';
import { getSelectedCityForm } from '@/lib/permit/formSelection';

import { ApplicantRow } from '../applicant/ApplicantRow';
import { CityFormCard } from './CityFormCard';
import { FormIllustration } from './FormIllustration';
import { SourceCard } from './SourceCard';
import { useCityFormActions } from './useCityFormActions';

export function PermitFormScreen({ job }: { job: Job }): ReactElement {
  const { city } = job.property;
  const actions = useCityFormActions(job, city?.id ?? '');
  const header = <ScreenHeader title="Permit form" />;
  if (!city?.formTemplate) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={ClipboardPen}
          title="No form on file here"
          message="Attach your city’s PDF to fill it in."
        >
          <Button
            label="Attach a form"
            onPress={() => router.replace(getJobHref(job.id, 'attachments'))}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      aside={<PlanView job={job} />}
      footer={
        <>
          <FailureNotice failure={actions.failure} />
          <Button label="Done" onPress={navigateBack} />
        </>
      }
    >
      <ListCard>
        <ApplicantRow job={job} />
      </ListCard>
      <Section title={`The form for ${city.name}`}>
        <Column role="radiogroup" aria-label="The form in your packet" gap="md">
          <SourceCard
            title="Our application page"
            description="Filled in from your plan. The office may ask for its own form too."
            illustration={<FormIllustration kind="application" />}
            isSelected={getSelectedCityForm(job) === null}
            onSelect={() => setCityFormSelected(job.id, false)}
          />
          <CityFormCard job={job} city={city} actions={actions} />
        </Column>
      </Section>
    </Screen>
  );
}
