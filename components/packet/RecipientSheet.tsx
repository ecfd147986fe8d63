import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { removeRecipient, saveRecipient } from '@/lib/jobs/documentEdits';
import type { Recipient } from '@/lib/packet/letter/recipients';

type Props = { jobId: string; recipient: Recipient; onClose: () => void };

/** Saves each keystroke, so dismissing the sheet loses nothing. A blank neighbor is not kept. */
export function RecipientSheet({ jobId, recipient, onClose }: Props): ReactElement {
  const [draft, setDraft] = useState(recipient);
  const isNew = recipient.name + recipient.address === '';
  const updateDraft = (changes: Partial<Recipient>): void => {
    const nextDraft = { ...draft, ...changes };
    setDraft(nextDraft);
    const name = nextDraft.name.trim();
    const address = nextDraft.address.trim();
    if (name || address) saveRecipient(jobId, { ...nextDraft, name, address });
    else removeRecipient(jobId, recipient.id);
  };
  const removeAndClose = (): void => {
    removeRecipient(jobId, recipient.id);
    onClose();
  };
  return (
    <Sheet title={isNew ? 'Add a neighbor' : 'Edit neighbor'} onClose={onClose}>
      <Field
        label="Name"
        hint="Leave it empty for “Dear neighbor”."
        value={draft.name}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        onChangeText={(name) => updateDraft({ name })}
      />
      <Field
        label="Address"
        value={draft.address}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={(address) => updateDraft({ address })}
      />
      <Column gap="sm">
        <Button label="Done" onPress={onClose} />
        {!isNew && recipient.segments.length === 0 && (
          <Button label="Remove neighbor" variant="destructive" onPress={removeAndClose} />
        )}
      </Column>
    </Sheet>
  );
}
