import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { showToast } from '@/components/ui/Toast';
import { setRecipientIncluded } from '@/lib/jobs/documentEdits';
import type { Job } from '@/lib/model/job';
import {
  BLANK_RECIPIENT,
  getRecipientTitle,
  listRecipients,
  MAX_RECIPIENT_COUNT,
  type Recipient,
} from '@/lib/packet/letter/recipients';
import { sumDisplayedLengths } from '@/lib/plan/layout';
import { formatLength } from '@/lib/text/format';
import { createId } from '@/lib/utils/createId';

import { RecipientSheet } from './RecipientSheet';

function describeBorder({ source, lot }: Recipient): string {
  if (source === 'added' && !lot) return 'Added by you';
  if (!lot?.stretches.length) return 'No fence along this lot';
  const lengthFt = sumDisplayedLengths(lot.stretches.filter(({ segment }) => segment.isNew));
  return lengthFt > 0 ? `${formatLength(lengthFt)} of fence` : 'Old fence comes out';
}

function describeRecipient(recipient: Recipient): string {
  const { name, address } = recipient;
  return [name && address, describeBorder(recipient)].filter(Boolean).join(' · ');
}

export function RecipientList({ job }: { job: Job }): ReactElement {
  const [editedRecipient, setEditedRecipient] = useState<Recipient>();
  const recipients = listRecipients(job);
  const hasRecipient = recipients.some((recipient) => recipient.isIncluded);
  const addRecipient = (): void =>
    recipients.length < MAX_RECIPIENT_COUNT
      ? setEditedRecipient({ ...BLANK_RECIPIENT, id: createId() })
      : showToast(`A job holds ${MAX_RECIPIENT_COUNT} neighbors.`);
  return (
    <Section title="Who gets one">
      <ListCard>
        {recipients.map((recipient) => (
          <SwitchRow
            key={recipient.id}
            title={getRecipientTitle(recipient)}
            icon={House}
            detail={describeRecipient(recipient)}
            action={{ label: 'Edit', onPress: () => setEditedRecipient(recipient) }}
            value={recipient.isIncluded}
            onChange={(isIncluded) => setRecipientIncluded(job.id, recipient, isIncluded)}
          />
        ))}
        <ListRow
          title="Add a neighbor"
          icon={Plus}
          detail={hasRecipient ? undefined : 'With none, you get one copy to address by hand.'}
          trailing={null}
          onPress={addRecipient}
        />
      </ListCard>
      {editedRecipient && (
        <RecipientSheet
          job={job}
          recipient={editedRecipient}
          onClose={() => setEditedRecipient(undefined)}
        />
      )}
    </Section>
  );
}
