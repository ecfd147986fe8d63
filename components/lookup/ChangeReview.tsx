import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import {
  applyLookup,
  applyLookupAtAnotherProperty,
  isSameProperty,
  type LookupChange,
} from '@/lib/jobs/applyLookup';
import { clearClient } from '@/lib/jobs/copies';
import { listClientData, listPropertyLosses } from '@/lib/jobs/lookupNotices';
import type { LookupOutcome } from '@/lib/jobs/lookupOutcome';
import type { Job } from '@/lib/model/job';
import { getStreetLine, listAddressLines } from '@/lib/text/address';
import { formatList } from '@/lib/text/format';

const PROPERTY_OPTIONS = [
  { label: 'Same property', value: true },
  { label: 'Another property', value: false },
];
const CLIENT_OPTIONS = [
  { label: 'Same client', value: true },
  { label: 'New client', value: false },
];

type Props = {
  job: Job;
  outcome: LookupOutcome;
  onAccept: (change: LookupChange) => void;
  onCancel: () => void;
};

function getWording(job: Job, outcome: LookupOutcome): { title: string; confirmLabel: string } {
  if (!isSameProperty(job, outcome)) {
    return {
      title: `Change to ${getStreetLine(outcome.addressText)}?`,
      confirmLabel: 'Change the address',
    };
  }
  if (outcome.city && outcome.city.id !== job.property.city?.id) {
    return { title: `This address is in ${outcome.city.name}`, confirmLabel: 'Use its rules' };
  }
  if (outcome.status === 'found')
    return { title: 'Replace the saved lot?', confirmLabel: 'Use the new lot' };
  return {
    title:
      outcome.status === 'uncovered' ? 'This address is outside coverage' : 'Use the grid instead?',
    confirmLabel: 'Use the grid',
  };
}

function formatItems(items: string[]): string {
  return formatList(items).replace(/^./, (letter) => letter.toUpperCase());
}

/** Asks what only the user knows about a lookup's outcome, and says what would go and stay. */
export function ChangeReview({ job, outcome, onAccept, onCancel }: Props): ReactElement {
  const knownAnswer = isSameProperty(job, outcome);
  const [isSame, setIsSame] = useState(knownAnswer);
  const [isSameClient, setIsSameClient] = useState<boolean | null>(null);
  const { title, confirmLabel } = getWording(job, outcome);
  useAnnouncement(title);

  const locality = knownAnswer
    ? outcome.addressText
    : listAddressLines(outcome.addressText).slice(1).join(', ');
  const clientData = listClientData(job);
  const asksClient = isSame === false && clientData.length > 0;
  const clearsClient = asksClient && isSameClient === false;
  const change =
    isSame === false
      ? applyLookupAtAnotherProperty(clearsClient ? clearClient(job) : job, outcome)
      : applyLookup(job, outcome);
  const isAnswered = isSame !== null && (!asksClient || isSameClient !== null);
  const lostItems = [
    ...listPropertyLosses(job.property, change.job.property),
    ...(clearsClient ? clientData : []),
  ];
  const keptItems = ['your fence', ...(clearsClient ? [] : clientData)];

  return (
    <Screen
      header={<ScreenHeader title="Address and lot" onBack={onCancel} />}
      footer={
        <>
          <Button label={confirmLabel} isDisabled={!isAnswered} onPress={() => onAccept(change)} />
          <Button label="Cancel" variant="plain" onPress={onCancel} />
        </>
      }
    >
      <Column gap="xs">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {locality !== '' && <Text color="textMuted">{locality}</Text>}
      </Column>
      {(knownAnswer === null || asksClient) && (
        <Card>
          <Column gap="lg">
            {knownAnswer === null && (
              <ChoiceGroup
                label={`Is it the same place as ${getStreetLine(job.property.addressText)}?`}
                options={PROPERTY_OPTIONS}
                value={isSame}
                onChange={setIsSame}
              />
            )}
            {asksClient && (
              <ChoiceGroup
                label="Is it for the same client?"
                options={CLIENT_OPTIONS}
                value={isSameClient}
                onChange={setIsSameClient}
              />
            )}
          </Column>
        </Card>
      )}
      {isAnswered && (
        <ListCard>
          <ListRow icon={Check} title="Stays" detail={formatItems(keptItems)} />
          {lostItems.length > 0 && (
            <ListRow icon={Trash} title="Goes" detail={formatItems(lostItems)} isDestructive />
          )}
        </ListCard>
      )}
    </Screen>
  );
}
