import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { changeJobWithUndo } from '@/components/ui/undoToast';
import { removeRecipient, saveRecipient } from '@/lib/jobs/documentEdits';
import type { Job } from '@/lib/model/job';
import { createRecipientFormSchema } from '@/lib/packet/letter/recipientForm';
import { getRecipientTitle, type Recipient } from '@/lib/packet/letter/recipients';

type Props = { job: Job; recipient: Recipient; onClose: () => void };

export function RecipientSheet({ job, recipient, onClose }: Props): ReactElement {
  const { name, address, source } = recipient;
  const { control, handleSubmit } = useForm({
    defaultValues: { name, address },
    resolver: zodResolver(createRecipientFormSchema(job, recipient.id)),
  });
  const isNew = name + address === '';
  const saveAndClose = handleSubmit((values) => {
    saveRecipient(job.id, { ...recipient, ...values });
    onClose();
  });
  const removeAndClose = (): void => {
    changeJobWithUndo(job.id, `Removed ${getRecipientTitle(recipient)}`, () =>
      removeRecipient(job.id, recipient.id),
    );
    onClose();
  };
  return (
    <Sheet
      title={isNew ? 'Add a neighbor' : 'Edit neighbor'}
      onClose={onClose}
      onSave={saveAndClose}
      footer={
        !isNew &&
        source !== 'proposed' && (
          <Button label="Remove neighbor" variant="destructive" onPress={removeAndClose} />
        )
      }
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        hint="Leave it empty for “Dear neighbor”."
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="address"
        label="Address"
        autoCapitalize="words"
        autoCorrect={false}
      />
    </Sheet>
  );
}
