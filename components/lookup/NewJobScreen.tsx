import { router } from 'expo-router';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Landmark from 'lucide-react-native/icons/landmark';
import { type ReactElement, useState } from 'react';

import { getJobHref } from '@/components/navigation/routes';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { showToast } from '@/components/ui/Toast';
import { applyLookup } from '@/lib/jobs/applyLookup';
import { saveNewJob } from '@/lib/jobs/lookupEdits';
import { createJob, type Job } from '@/lib/model/job';
import { useServices } from '@/lib/services/context';

import { LookupFlow } from './LookupFlow';
import type { CompletionOptions } from './LookupStep';

export function NewJobScreen(): ReactElement {
  const { files } = useServices();
  // One id for the life of the screen, so a double tap creates one job.
  const [job] = useState(createJob);
  const openJob = (newJob: Job, { note, entersLot }: CompletionOptions = {}): void => {
    if (!saveNewJob(newJob, files)) return;
    router.replace(getJobHref(newJob.id, 'plot'));
    if (entersLot) router.push(getJobHref(newJob.id, 'lot', { action: 'enterLot' }));
    if (note) showToast(note);
  };
  return (
    <LookupFlow
      screenTitle="New job"
      onComplete={(outcome, options) => openJob(applyLookup(job, outcome).job, options)}
    >
      <ListCard>
        <ListRow icon={Grid3x3} title="Start without an address" onPress={() => openJob(job)} />
        <ListRow
          icon={Landmark}
          title="See the covered cities"
          onPress={() => router.navigate({ pathname: '/sources', params: { view: 'cities' } })}
        />
      </ListCard>
    </LookupFlow>
  );
}
