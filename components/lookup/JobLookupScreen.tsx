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
import { updateJob } from '@/lib/jobs/store';
import type { City } from '@/lib/model/city';
import type { Job } from '@/lib/model/job';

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

/** True when `outcome` would silently drop saved data, or undo the user's choice of lot. */
function needsConfirmation(job: Job, updatedJob: Job, outcome: LookupOutcome): boolean {
  if (job.city && !updatedJob.city) return true;
  if (!job.parcel) return false;
  if (!updatedJob.parcel) return true;
  const isSameAddress = updatedJob.addressText === job.addressText;
  return isSameAddress && updatedJob.origin !== job.origin && !outcome.isLotChosen;
}

/** Adds or changes a saved job's address, repeats its lookup, or picks another lot. */
export function JobLookupScreen({ job }: { job: Job }): ReactElement {
  const { action } = useLocalSearchParams<{ action?: string }>();
  const [unconfirmedJob, setUnconfirmedJob] = useState<Job | null>(null);

  const returnToPlot = (): void => {
    setUnconfirmedJob(null);
    router.dismissTo(getJobHref(job.id, 'plot'));
  };
  const commitJob = (updatedJob: Job): void => {
    if (updatedJob.plan !== job.plan) clearPlanHistory(job.id);
    updateJob(job.id, () => updatedJob);
    returnToPlot();
  };
  const applyOutcome = (outcome: LookupOutcome): void => {
    const updatedJob = applyLookup(job, outcome);
    if (needsConfirmation(job, updatedJob, outcome)) setUnconfirmedJob(updatedJob);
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
      {unconfirmedJob?.parcel && (
        <Dialog
          title="Replace the saved lot?"
          message="This address leads to different lot lines from the ones in your plan. Your fence would move to the new lot."
          confirmLabel="Use the new lot"
          onConfirm={() => commitJob(unconfirmedJob)}
          onCancel={returnToPlot}
        />
      )}
      {unconfirmedJob && !unconfirmedJob.parcel && (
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
