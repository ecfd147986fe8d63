import { router, useLocalSearchParams } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';

import { getJobHref } from '@/components/navigation/routes';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useCityRequest } from '@/lib/api/queries';
import { applyLookup, type LookupOutcome } from '@/lib/jobs/applyLookup';
import { clearPlanHistory } from '@/lib/jobs/history';
import type { Job } from '@/lib/jobs/schema';
import { updateJob } from '@/lib/jobs/store';
import type { City } from '@/lib/rules/citySchema';

import { LookupFlow } from './LookupFlow';

function RefreshRulesButton({ jobId, city }: { jobId: string; city: City }): ReactElement {
  const cityRequest = useCityRequest();
  const refreshRules = (): void =>
    cityRequest.mutate(city.id, {
      onSuccess: (currentCity) => {
        updateJob(jobId, () => ({ city: currentCity }));
        showToast(`Loaded the latest rules on file for ${city.name}`);
      },
      onError: () => showToast('Couldn’t refresh the rules. The saved ones are kept.'),
    });
  return (
    <Button
      label="Refresh the city’s rules"
      variant="secondary"
      icon={RefreshCw}
      isBusy={cityRequest.isPending}
      onPress={refreshRules}
    />
  );
}

/** Adds or changes a saved job's address, repeats its lookup, or picks another lot. */
export function JobLookupScreen({ job }: { job: Job }): ReactElement {
  const { action } = useLocalSearchParams<{ action?: string }>();
  const [unconfirmedJob, setUnconfirmedJob] = useState<Job | null>(null);

  const commitJob = (updatedJob: Job): void => {
    setUnconfirmedJob(null);
    clearPlanHistory(job.id);
    updateJob(job.id, () => updatedJob);
    router.dismissTo(getJobHref(job.id, 'plot'));
  };
  const applyOutcome = (outcome: LookupOutcome): void => {
    const updatedJob = applyLookup(job, outcome);
    const removesData = (job.parcel && !updatedJob.parcel) || (job.city && !updatedJob.city);
    if (removesData) setUnconfirmedJob(updatedJob);
    else commitJob(updatedJob);
  };

  return (
    <>
      <LookupFlow
        screenTitle="Address and lot"
        initialAddress={job.addressText}
        initialRequest={
          action === 'choose-lot' ? { address: job.addressText, listCandidates: true } : undefined
        }
        onComplete={applyOutcome}
      >
        {job.city && <RefreshRulesButton jobId={job.id} city={job.city} />}
        <Text variant="caption" color="textMuted" isCentered>
          The fence you drew is always kept.
        </Text>
      </LookupFlow>
      {unconfirmedJob && (
        <Dialog
          title={
            unconfirmedJob.city ? 'Remove the saved lot lines?' : 'Remove the saved lot and rules?'
          }
          message="Your fence stays on the grid. You can look the address up again later."
          confirmLabel="Remove and use the grid"
          isDestructive
          onConfirm={() => commitJob(unconfirmedJob)}
          onCancel={() => setUnconfirmedJob(null)}
        />
      )}
    </>
  );
}
