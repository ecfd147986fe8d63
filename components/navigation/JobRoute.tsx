import { router, useLocalSearchParams } from 'expo-router';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import type { ComponentType, ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useJob, useJobStore } from '@/lib/jobs/store';
import { getPlan, type Job } from '@/lib/model/job';
import { listNewSegments } from '@/lib/plan/segments';

import { NotFoundScreen } from './NotFoundScreen';
import { getJobHref } from './routes';
import { useCityRefresh } from './useCityRefresh';

type Props = { screen: ComponentType<{ job: Job }>; requiresFence?: boolean };

/** Resolves the route's `jobId` and renders `screen` with that job. */
export function JobRoute({ screen: JobScreen, requiresFence }: Props): ReactElement {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const job = useJob(jobId);
  const isLoaded = useJobStore((state) => state.isLoaded);
  useCityRefresh(job);

  if (!job && isLoaded) {
    return (
      <NotFoundScreen
        title="This job isn’t here"
        message="It may have been deleted, or saved on another device."
      />
    );
  }
  if (!job) {
    return (
      <Screen header={<ScreenHeader />}>
        <LoadingState message="Opening your plan…" />
      </Screen>
    );
  }
  if (requiresFence && listNewSegments(getPlan(job)).length === 0) {
    return (
      <Screen header={<ScreenHeader />}>
        <EmptyState
          icon={PencilRuler}
          title="Draw your fence first"
          message="Rules, materials and the packet follow from your plan."
        >
          <Button
            label="Open the plan"
            onPress={() => router.dismissTo(getJobHref(jobId, 'plot'))}
          />
        </EmptyState>
      </Screen>
    );
  }
  return <JobScreen key={job.id} job={job} />;
}
