import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { changeJobWithUndo } from '@/components/ui/undoToast';
import { removePacketFile } from '@/lib/jobs/documentEdits';

type Props = { jobId: string; fileName: string; displayName: string };

/** Removes a photo or an attachment, and offers to undo that. */
export function RemoveFileButton({ jobId, fileName, displayName }: Props): ReactElement {
  const removeFile = (): void =>
    changeJobWithUndo(jobId, `Removed ${displayName}`, () => removePacketFile(jobId, fileName));
  return (
    <IconButton
      icon={Trash}
      color="textMuted"
      accessibilityLabel={`Remove ${displayName}`}
      onPress={removeFile}
    />
  );
}
