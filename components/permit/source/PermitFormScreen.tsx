import { router } from 'expo-router';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { getJobHref, navigateBack } from '@/components/navigation/routes';
import { PlanView } from '@/components/plot/PlanView';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import type { Job } from '@/lib/jobs/schema';
import { getSelectedCityForm } from '@/lib/packet/permit/formSelection';
import { updatePermit } from '@/lib/packet/permit/updatePermit';
import { getContractor, getOwner, getTenant } from '@/lib/packet/permit/contacts';

import { CityFormCard } from './CityFormCard';
import { FormIllustration } from './FormIllustration';
import { SourceCard } from './SourceCard';

function summarizeContacts(job: Job): string {
  const names = [getOwner(job), getTenant(job), getContractor(job)].map(({ name }) => name);
  return names.filter(Boolean).join(' · ') || 'Add names, phone numbers and a few answers';
}

export function PermitFormScreen({ job }: { job: Job }): ReactElement {
  const { city } = job;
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
            onSelect={() => updatePermit(job.id, { isCityFormSelected: false })}
          />
          <CityFormCard job={job} city={city} />
        </Column>
      </Section>
    </Screen>
  );
}
