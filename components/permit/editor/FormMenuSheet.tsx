import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Eraser from 'lucide-react-native/icons/eraser';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import type { ReactElement } from 'react';

import { getJobHref, type JobScreenName } from '@/components/navigation/routes';
import { List } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { navigateBack } from '@/components/ui/navigateBack';
import { Sheet } from '@/components/ui/Sheet';
import { changeJobWithUndo } from '@/components/ui/undoToast';
import { resetToJobAnswers } from '@/lib/formFill/entryEdits';
import { saveForm } from '@/lib/jobs/forms';

import type { FormEditor } from './useFormEditor';

export function FormMenuSheet({
  editor,
  onClose,
}: {
  editor: FormEditor;
  onClose: () => void;
}): ReactElement {
  const { job, attachmentId, name, form, pages } = editor;
  const openScreen = (screenName: JobScreenName): void => {
    onClose();
    router.navigate(getJobHref(job.id, screenName));
  };
  const resetForm = (): void => {
    onClose();
    editor.changeForm(resetToJobAnswers(form, pages), 'Replaced everything on the form');
  };
  const restoreOriginal = (): void => {
    onClose();
    navigateBack();
    changeJobWithUndo(job.id, 'Removed what you filled in', () =>
      saveForm(job.id, attachmentId, null),
    );
  };
  return (
    <Sheet title={name} onClose={onClose}>
      <List>
        <ListRow
          title="Owner and contractor"
          icon={UserRoundPen}
          onPress={() => openScreen('applicant')}
        />
        {!attachmentId && (
          <ListRow
            title="Save for my next jobs"
            icon={Bookmark}
            onPress={() => openScreen('blank-check')}
          />
        )}
        <ListRow
          title="Start over with this job’s answers"
          icon={RotateCcw}
          trailing={null}
          onPress={resetForm}
        />
        {attachmentId && (
          <ListRow
            title="Go back to the original file"
            icon={Eraser}
            isDestructive
            trailing={null}
            onPress={restoreOriginal}
          />
        )}
      </List>
    </Sheet>
  );
}
