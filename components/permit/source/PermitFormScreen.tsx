import { router } from 'expo-router';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { getJobHref } from '@/components/navigation/routes';
import { PlanView } from '@/components/plan/PlanView';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { updateJobPart } from '@/lib/jobs/store';
import type { Job } from '@/lib/model/job';
import { getContractor, getOwner, getTenant } from '@/lib/permit/contacts';
import { getSelectedCityForm } from '@/lib/permit/formSelection';

import { CityFormCard } from './CityFormCard';
import { FormIllustration } from './FormIllustration';
import { SourceCard } from './SourceCard';

function summarizeContacts(job: Job): string {
  const names = [getOwner(job), getTenant(job), getContractor(job)].map(({ name }) => name);
  return names.filter(Boolean).join(' · ') || 'Add names, phone numbers and a few answers';
}

export function PermitFormScreen({ job }: { job: Job }): ReactElement {
  const { city } = job.property;
  const header = <ScreenHeader title="Permit form" />;
  if (!city?.formTemplate) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={ClipboardPen}
          title="No form on file here"
          message="Ask your permit office for its application. The rest of your packet goes with it."
        >
          <Button
            label="Back to the packet"
            onPress={() => router.dismissTo(getJobHref(job.id, 'packet'))}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      aside={<PlanView job={job} />}
      footer={<Button label="Done" onPress={navigateBack} />}
    >
      <ListCard>
        <ListRow
          title="Owner and contractor"
          detail={summarizeContacts(job)}
          icon={UserRound}
          onPress={() => router.navigate(getJobHref(job.id, 'applicant'))}
        />
      </ListCard>
      <Section title={`The form for ${city.name}`}>
        <Column role="radiogroup" aria-label="The form in your packet" gap="md">
          <SourceCard
            title="Use our application page"
            description="Made by Cornerpost from your plan. It isn’t the city’s form, so the office may ask for its own as well."
            illustration={<FormIllustration kind="application" />}
            isSelected={getSelectedCityForm(job) === null}
            onSelect={() =>
              updateJobPart(job.id, 'documents', () => ({ isCityFormSelected: false }))
            }
          />
          <CityFormCard job={job} city={city} />
        </Column>
      </Section>
    </Screen>
  );
}
