import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { TextLink } from '@/components/ui/TextLink';
import type { UnreadableJob } from '@/lib/jobs/storage';

const MESSAGES: Record<UnreadableJob['reason'], { title: string; message: string }> = {
  corrupt: {
    title: 'A saved job can’t be opened',
    message:
      'Its data is damaged. It stays on this device until you delete it, and your other jobs aren’t affected.',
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
  return (
    <Notice tone="check" icon={TriangleAlert} {...MESSAGES[job.reason]}>
      <TextLink label="Delete it" onPress={onDelete} />
    </Notice>
  );
}
