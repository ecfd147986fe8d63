import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { TextLink } from '@/components/ui/TextLink';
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
      <TextLink label="I’ve checked it" onPress={confirmFigures} />
    </Notice>
  );
}
