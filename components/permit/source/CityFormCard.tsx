import { router } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import FileUp from 'lucide-react-native/icons/file-up';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';

import { getJobHref } from '@/components/navigation/routes';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useOpenUrl } from '@/components/ui/useOpenUrl';
import type { City } from '@/lib/model/city';
import type { Job } from '@/lib/model/job';
import { getCityForm, getSelectedCityForm } from '@/lib/permit/formSelection';
import { resolveContent } from '@/lib/permit/values';
import { formatCount } from '@/lib/text/format';

import { FormIllustration } from './FormIllustration';
import { SourceCard } from './SourceCard';
import { type CityFormActions, forgetFormWithUndo, removeFormWithUndo } from './useCityFormActions';

type Props = { job: Job; city: City; actions: CityFormActions };
type BodyProps = Props & { onOpenCityPage: () => void };

function DownloadSteps({ city, actions, onOpenCityPage }: BodyProps): ReactElement {
  const title = city.cityForm?.title;
  return (
    <>
      <Column gap="sm">
        <Text variant="captionStrong">
          1. {title ? `Download “${title}”` : 'Look for a fence or building permit form'}
        </Text>
        <Button
          label="Open the city’s page"
          variant="secondary"
          icon={ArrowUpRight}
          onPress={onOpenCityPage}
        />
      </Column>
      <Column gap="sm">
        <Text variant="captionStrong">2. Add it here. A scan works too.</Text>
        <Button
          label="Choose the PDF"
          variant="secondary"
          icon={FileUp}
          isBusy={actions.isBusy}
          onPress={actions.pickForm}
        />
      </Column>
    </>
  );
}

function FormActions({ job, city, actions, onOpenCityPage }: BodyProps): ReactElement {
  const hasForm = getCityForm(job) !== null;
  return (
    <>
      <Button
        label="Fill in"
        variant="secondary"
        icon={PenLine}
        isBusy={actions.isBusy}
        onPress={actions.openEditor}
      />
      <List>
        {hasForm ? (
          <ListRow
            title="Save for my next jobs"
            onPress={() => router.navigate(getJobHref(job.id, 'blank-check'))}
          />
        ) : (
          <ListRow title="Choose another PDF" onPress={actions.pickForm} />
        )}
        <ListRow title="Open the city’s page" isExternal onPress={onOpenCityPage} />
        <ListRow
          title={hasForm ? 'Remove from this job' : 'Delete my saved form'}
          isDestructive
          trailing={null}
          onPress={() => (hasForm ? removeFormWithUndo(job.id) : forgetFormWithUndo(city.id))}
        />
      </List>
    </>
  );
}

function describeForm(job: Job, hasSavedForm: boolean): string {
  const form = getCityForm(job);
  if (!form) return hasSavedForm ? 'Saved from an earlier job' : 'Add its PDF, and we fill it in.';
  if (form.fileAnswers === 'undecided') return 'This file already has answers';
  const filledCount = form.entries.filter(({ content }) => resolveContent(content, job)).length;
  return `${formatCount(filledCount, 'blank')} filled in`;
}

export function CityFormCard({ job, city, actions }: Props): ReactElement {
  const openUrl = useOpenUrl();
  const form = getCityForm(job);
  const pageUrl = city.cityForm?.pageUrl ?? city.permitOffice.url ?? city.codeUrl;
  const Body = form || actions.hasSavedForm ? FormActions : DownloadSteps;
  return (
    <SourceCard
      title="The city’s own form"
      fileName={form?.displayName}
      description={describeForm(job, actions.hasSavedForm)}
      illustration={<FormIllustration kind="city" />}
      isSelected={getSelectedCityForm(job) !== null}
      onSelect={actions.selectForm}
    >
      <Body job={job} city={city} actions={actions} onOpenCityPage={() => openUrl(pageUrl)} />
    </SourceCard>
  );
}
