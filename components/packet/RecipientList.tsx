import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { saveRecipient } from '@/lib/jobs/documentEdits';
import type { Job } from '@/lib/model/job';
import { BLANK_RECIPIENT, listRecipients, type Recipient } from '@/lib/packet/letter/recipients';
import { formatCount, formatList } from '@/lib/text/format';
import { createId } from '@/lib/utils/createId';

import { RecipientSheet } from './RecipientSheet';

const MAX_LISTED_SEGMENT_COUNT = 3;

function describeRecipient({ name, address, segments }: Recipient): string {
  if (name && address) return address;
  if (segments.length === 0) return 'Added by you';
  if (segments.length > MAX_LISTED_SEGMENT_COUNT)
    return `Along ${formatCount(segments.length, 'segment')}`;
  const labels = formatList(segments.map((segment) => segment.label));
  return `Along ${segments.length === 1 ? 'segment' : 'segments'} ${labels}`;
}

export function RecipientList({ job }: { job: Job }): ReactElement {
  const [editedRecipient, setEditedRecipient] = useState<Recipient>();
  const recipients = listRecipients(job);
  const hasRecipient = recipients.some((recipient) => recipient.isIncluded);
  return (
    <Section title="One copy for each neighbor">
      <ListCard>
        {recipients.map((recipient) => (
          <SwitchRow
            key={recipient.id}
            title={recipient.name || recipient.address}
            icon={House}
            detail={describeRecipient(recipient)}
            action={{ label: 'Edit', onPress: () => setEditedRecipient(recipient) }}
            value={recipient.isIncluded}
            onChange={(isIncluded) => saveRecipient(job.id, { ...recipient, isIncluded })}
          />
        ))}
        <ListRow
          title="Add a neighbor"
          icon={Plus}
          detail={hasRecipient ? undefined : 'With none, you get one copy to address by hand.'}
          trailing={null}
          onPress={() => setEditedRecipient({ ...BLANK_RECIPIENT, id: createId() })}
        />
      </ListCard>
      {editedRecipient && (
        <RecipientSheet
          jobId={job.id}
          recipient={editedRecipient}
          onClose={() => setEditedRecipient(undefined)}
        />
      )}
    </Section>
  );
}
