import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';

import { getJobHref } from '@/components/navigation/routes';
import { List } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import { createNewClientCopy, createOptionCopy } from '@/lib/jobs/copies';
import { deleteJob, renameJob, saveCopy } from '@/lib/jobs/lifecycle';
import { useJob } from '@/lib/jobs/store';
import { getJobTitle, type Job, MAX_JOB_NAME_LENGTH } from '@/lib/model/job';
import { useServices } from '@/lib/services/context';
import { cleanText } from '@/lib/text/cleanText';

export type JobAction = { jobId: string; kind: 'menu' | 'rename' | 'duplicate' | 'delete' };

type SheetProps = { job: Job; onClose: () => void };

function RenameSheet({ job, onClose }: SheetProps): ReactElement {
  const [text, setText] = useState(job.name);
  const name = cleanText(text);
  const isTooLong = name.length > MAX_JOB_NAME_LENGTH;
  const saveName = (): void => {
    if (isTooLong) return;
    renameJob(job.id, name);
    onClose();
  };
  return (
    <Sheet title="Rename job" onClose={onClose} onSave={saveName}>
      <Field
        label="Job name"
        value={text}
        placeholder={getJobTitle({ ...job, name: '' })}
        error={isTooLong ? `A name can have up to ${MAX_JOB_NAME_LENGTH} characters.` : undefined}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={saveName}
      />
    </Sheet>
  );
}

function DuplicateSheet({ job, onClose }: SheetProps): ReactElement {
  const { files } = useServices();
  const openCopy = async (copy: Job): Promise<void> => {
    onClose();
    try {
      await saveCopy(job.id, copy, files);
    } catch {
      return showToast('Couldn’t copy the job’s files. Storage may be full.');
    }
    router.navigate(getJobHref(copy.id, 'plot'));
    if (copy.property === job.property) showToast('This is the copy. The original is unchanged.');
    else router.push(getJobHref(copy.id, 'lookup'));
  };
  return (
    <Sheet title="Duplicate" onClose={onClose}>
      <List>
        <ListRow
          icon={Copy}
          title="Another option for this address"
          detail="Same lot, client and files"
          onPress={() => openCopy(createOptionCopy(job))}
        />
        <ListRow
          icon={UserPlus}
          title="Same fence, new client"
          detail="Keeps the design and the contractor"
          onPress={() => openCopy(createNewClientCopy(job))}
        />
      </List>
    </Sheet>
  );
}

type Props = { action: JobAction; onChange: (action: JobAction | null) => void };

/** A job's menu, and the sheet or dialog that each item leads to. */
export function JobActions({ action: { jobId, kind }, onChange }: Props): ReactElement {
  const services = useServices();
  const job = useJob(jobId);
  const closeActions = (): void => onChange(null);

  // A job that cannot be read has no menu.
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
        message="Its plan, photos and files go too. This can’t be undone."
        confirmLabel="Delete job"
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={closeActions}
      />
    );
  }
  if (kind === 'rename') return <RenameSheet job={job} onClose={closeActions} />;
  if (kind === 'duplicate') return <DuplicateSheet job={job} onClose={closeActions} />;

  return (
    <Sheet title={getJobTitle(job)} onClose={closeActions}>
      <List>
        <ListRow
          icon={Pencil}
          title="Rename"
          trailing={null}
          onPress={() => onChange({ jobId, kind: 'rename' })}
        />
        <ListRow
          icon={Copy}
          title="Duplicate"
          trailing={null}
          onPress={() => onChange({ jobId, kind: 'duplicate' })}
        />
        <ListRow
          icon={Share}
          title="Send job"
          trailing={null}
          onPress={() => {
            closeActions();
            router.navigate(getJobHref(jobId, 'send'));
          }}
        />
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
