import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { getJobHref } from '@/components/navigation/routes';
import { Notice } from '@/components/ui/Notice';
import { TextLink } from '@/components/ui/TextLink';
import { describeOmittedGates } from '@/lib/materials/listText';
import { getPlan, type Job } from '@/lib/model/job';

export function OmittedGatesNotice({ job }: { job: Job }): ReactElement | null {
  const title = describeOmittedGates(getPlan(job));
  if (title === null) return null;
  return (
    <Notice
      tone="check"
      icon={TriangleAlert}
      title={title}
      message="A gate that no longer fits the fence is left out until you move or delete it."
    >
      <TextLink
        label="Open the plan"
        onPress={() => router.dismissTo(getJobHref(job.id, 'plot'))}
      />
    </Notice>
  );
}
