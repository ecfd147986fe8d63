import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import { TextLink } from '@/components/ui/TextLink';
import { showToast } from '@/components/ui/Toast';
import { reloadJob } from '@/lib/jobs/lifecycle';
import type { UnreadableJob } from '@/lib/jobs/storage';

const MESSAGES: Record<UnreadableJob['reason'], { title: string; message: string }> = {
  read_failed: {
    title: 'A saved job didn’t load',
    message: 'It’s still on this device.',
  },
  corrupt: {
    title: 'A saved job can’t be opened',
    message: 'It’s damaged. Your other jobs are fine.',
  },
  newer_version: {
    title: 'A saved job needs a newer Cornerpost',
    message: 'Update the app to open it.',
  },
};

export function UnreadableJobNotice({
  job,
  onDelete,
}: {
  job: UnreadableJob;
  onDelete: () => void;
}): ReactElement {
  const retryRead = async (): Promise<void> => {
    if (!(await reloadJob(job.id))) showToast('It still can’t be opened.');
  };
  return (
    <Notice tone="check" icon={TriangleAlert} {...MESSAGES[job.reason]}>
      <Row gap="xl" isWrapping>
        {job.reason !== 'newer_version' && <TextLink label="Retry" onPress={retryRead} />}
        <TextLink label="Delete it" isDestructive onPress={onDelete} />
      </Row>
    </Notice>
  );
}
