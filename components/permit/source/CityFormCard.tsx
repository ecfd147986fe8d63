import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import FileUp from 'lucide-react-native/icons/file-up';
import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { FailureNotice } from '@/components/ui/useAction';
import { useOpenUrl } from '@/components/ui/useOpenUrl';
import type { City } from '@/lib/model/city';
import type { CityForm } from '@/lib/model/cityForm';
import type { Job } from '@/lib/model/job';
import { getCityForm, getSelectedCityForm } from '@/lib/permit/formSelection';
import { formatCount } from '@/lib/text/format';

import { FormIllustration } from './FormIllustration';
import { SourceCard } from './SourceCard';
import { type CityFormActions, useCityFormActions } from './useCityFormActions';

type BodyProps = { city: City; actions: CityFormActions; onOpenCityPage: () => void };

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

function SavedFormActions({ actions, onOpenCityPage }: BodyProps): ReactElement {
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const confirmRemoval = (): void => {
    setIsConfirmingRemoval(false);
    actions.removeForm();
  };
  return (
    <>
      <Button
        label="Review and fill in"
        variant="secondary"
        icon={PenLine}
        isBusy={actions.isBusy}
        onPress={actions.openEditor}
      />
      <List>
        <ListRow title="Open the city’s page" isExternal onPress={onOpenCityPage} />
        <ListRow
          title="Remove or replace this form"
          isDestructive
          trailing={null}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      </List>
      {isConfirmingRemoval && (
        <Dialog
          title="Remove this form?"
          message="This job and new ones lose the form and what you placed on it. Other jobs keep their copies."
          confirmLabel="Remove form"
          isDestructive
          onConfirm={confirmRemoval}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}

function describeForm(form: CityForm | null, job: Job): string {
  if (!form) return 'Add the city’s PDF and we fill it in. It replaces our page in your packet.';
  const origin = getCityForm(job) ? '' : ', saved from an earlier job';
  return `${formatCount(form.entries.length, 'value')} placed${origin}`;
}

export function CityFormCard({ job, city }: { job: Job; city: City }): ReactElement {
  const actions = useCityFormActions(job, city.id);
  const openUrl = useOpenUrl();
  const pageUrl = city.cityForm?.pageUrl ?? city.permitOffice.url ?? city.codeUrl;
  const Body = actions.form ? SavedFormActions : DownloadSteps;
  return (
    <SourceCard
      title="Use the city’s own form"
      fileName={actions.form?.displayName}
      description={describeForm(actions.form, job)}
      illustration={<FormIllustration kind="city" />}
      isSelected={getSelectedCityForm(job) !== null}
      onSelect={actions.selectForm}
    >
      <FailureNotice failure={actions.failure} />
      <Body city={city} actions={actions} onOpenCityPage={() => openUrl(pageUrl)} />
    </SourceCard>
  );
}
