import { router } from 'expo-router';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Landmark from 'lucide-react-native/icons/landmark';
import { type ReactElement, useState } from 'react';

import { getJobHref } from '@/components/navigation/routes';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { applyLookup } from '@/lib/jobs/applyLookup';
import { applyRememberedForm } from '@/lib/jobs/cityForms';
import { getJob, saveJob } from '@/lib/jobs/store';
import { createJob, type Job } from '@/lib/model/job';
import { useServices } from '@/lib/services/context';

import { LookupFlow } from './LookupFlow';

export function NewJobScreen(): ReactElement {
  const { files } = useServices();
  // One id for the life of the screen, so a double tap creates one job.
  const [job] = useState(createJob);
  const openJob = (newJob: Job): void => {
    if (getJob(newJob.id)) return;
    saveJob(newJob);
    void applyRememberedForm(newJob, files);
    router.replace(getJobHref(newJob.id, 'plot'));
  };
  return (
    <LookupFlow screenTitle="New job" onComplete={(outcome) => openJob(applyLookup(job, outcome))}>
      <ListCard>
        <ListRow
          icon={Grid3x3}
          title="Start without an address"
          detail="Draw on a grid, and add it later"
          onPress={() => openJob(job)}
        />
        <ListRow
          icon={Landmark}
          title="See the covered cities"
          detail="Where we have lot lines and rules"
          onPress={() => router.navigate({ pathname: '/sources', params: { view: 'cities' } })}
        />
      </ListCard>
    </LookupFlow>
  );
}
