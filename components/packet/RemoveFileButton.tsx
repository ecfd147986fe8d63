import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { changeJobWithUndo } from '@/components/ui/undoToast';
import { removePacketFile } from '@/lib/jobs/documentEdits';

type Props = { jobId: string; fileName: string; displayName: string; message: string };

/** Removes a photo or an attachment after a confirmation that shows `message`. */
export function RemoveFileButton({ jobId, fileName, displayName, message }: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const removeFile = (): void => {
    setIsConfirming(false);
    changeJobWithUndo(jobId, `Removed ${displayName}`, () => removePacketFile(jobId, fileName));
  };
  return (
    <>
      <IconButton
        icon={Trash}
        color="textMuted"
        accessibilityLabel={`Remove ${displayName}`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={`Remove ${displayName}?`}
          message={message}
          confirmLabel="Remove"
          isDestructive
          onConfirm={removeFile}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
