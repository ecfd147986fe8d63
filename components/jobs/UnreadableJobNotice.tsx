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
    message: 'Storage didn’t answer. The job is still on this device.',
  },
  corrupt: {
    title: 'A saved job can’t be opened',
    message: 'Its data is damaged. Your other jobs aren’t affected.',
  },
  newer_version: {
    title: 'A saved job needs a newer Cornerpost',
    message: 'Update the app to open it. It stays on this device until then.',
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
        <TextLink label="Delete it" onPress={onDelete} />
      </Row>
    </Notice>
  );
}
