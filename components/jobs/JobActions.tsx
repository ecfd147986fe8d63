import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import { deleteJob, duplicateJob } from '@/lib/jobs/lifecycle';
import { updateJob, useJob } from '@/lib/jobs/store';
import { getJobTitle } from '@/lib/model/job';
import { useServices } from '@/lib/services/context';

export type JobAction = { jobId: string; kind: 'menu' | 'rename' | 'delete' };

type Props = { action: JobAction; onChange: (action: JobAction | null) => void };

/** A job's menu, and the sheet or dialog that each item leads to. */
export function JobActions({ action: { jobId, kind }, onChange }: Props): ReactElement {
  const services = useServices();
  const job = useJob(jobId);
  const closeActions = (): void => onChange(null);

  // A job that cannot be read can only be deleted.
  if (!job || kind === 'delete') {
    const confirmDeletion = (): void => {
      closeActions();
      deleteJob(jobId, services).catch(() =>
        showToast('The job’s files will be removed the next time Cornerpost opens.'),
      );
    };
    return (
      <Dialog
        title={job ? `Delete “${getJobTitle(job)}”?` : 'Delete this job?'}
        message="Its plan, photos and packet will be removed from this device. This can’t be undone."
        confirmLabel="Delete job"
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={closeActions}
      />
    );
  }

  if (kind === 'rename') {
    return (
      <Sheet key="rename" title="Rename job" onClose={closeActions}>
        <Field
          label="Job name"
          defaultValue={job.name}
          placeholder={getJobTitle({ ...job, name: '' })}
          autoFocus
          selectTextOnFocus
          returnKeyType="done"
          onChangeText={(name) => updateJob(jobId, () => ({ name }))}
          onSubmitEditing={closeActions}
        />
        <Button label="Done" onPress={closeActions} />
      </Sheet>
    );
  }

  const copyJob = (): void => {
    closeActions();
    duplicateJob(job, services.files).catch(() =>
      showToast('Couldn’t copy the job’s files. Storage may be full.'),
    );
  };
  return (
    <Sheet key="menu" title={getJobTitle(job)} onClose={closeActions}>
      <List>
        <ListRow
          icon={Pencil}
          title="Rename"
          trailing={null}
          onPress={() => onChange({ jobId, kind: 'rename' })}
        />
        <ListRow icon={Copy} title="Duplicate" trailing={null} onPress={copyJob} />
        <ListRow
          icon={Trash}
          title="Delete"
          isDestructive
          trailing={null}
          onPress={() => onChange({ jobId, kind: 'delete' })}
        />
      </List>
    </Sheet>
  );
}
