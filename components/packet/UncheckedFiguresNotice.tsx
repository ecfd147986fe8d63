import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { saveLetter } from '@/lib/jobs/documentEdits';
import type { Job } from '@/lib/model/job';

export function UncheckedFiguresNotice({ job }: { job: Job }): ReactElement | null {
  const { editedLetter } = job.documents;
  if (!editedLetter?.hasUncheckedFigures) return null;
  const confirmFigures = (): void =>
    saveLetter(job.id, { ...editedLetter, hasUncheckedFigures: false });
  return (
    <Notice
      tone="check"
      icon={TriangleAlert}
      title="Check the figures in your message"
      message="Each letter now adds them from your plan. Take them out of your own text."
    >
      <Button label="I’ve checked it" variant="secondary" isCompact onPress={confirmFigures} />
    </Notice>
  );
}
