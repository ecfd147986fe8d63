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
import { editJob } from '@/lib/jobs/history';
import { updateJobPart } from '@/lib/jobs/store';
import type { City } from '@/lib/model/city';
import type { Job } from '@/lib/model/job';

import { LookupFlow } from './LookupFlow';

function RefreshRulesButton({ jobId, city }: { jobId: string; city: City }): ReactElement {
  const cityRequest = useCityRequest();
  const refreshRules = (): void =>
    cityRequest.mutate(city.id, {
      onSuccess: (currentCity) => {
        updateJobPart(jobId, 'property', () => ({ city: currentCity }));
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
  if (job.property.city && !updatedJob.property.city) return true;
  if (!job.property.parcel) return false;
  if (!updatedJob.property.parcel) return true;
  const isSameAddress = updatedJob.property.addressText === job.property.addressText;
  return (
    isSameAddress && updatedJob.property.origin !== job.property.origin && !outcome.isLotChosen
  );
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
    editJob(job.id, () => updatedJob);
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
        initialAddress={job.property.addressText}
        initialRequest={
          action === 'choose-lot'
            ? { address: job.property.addressText, listCandidates: true }
            : undefined
        }
        onComplete={applyOutcome}
      >
        {job.property.city && <RefreshRulesButton jobId={job.id} city={job.property.city} />}
        <Text variant="caption" color="textMuted" isCentered>
          The fence you drew is always kept.
        </Text>
      </LookupFlow>
      {unconfirmedJob?.property.parcel && (
        <Dialog
          title="Replace the saved lot?"
          message="This address leads to different lot lines from the ones in your plan. Your fence would move to the new lot."
          confirmLabel="Use the new lot"
          onConfirm={() => commitJob(unconfirmedJob)}
          onCancel={returnToPlot}
        />
      )}
      {unconfirmedJob && !unconfirmedJob.property.parcel && (
        <Dialog
          title={
            unconfirmedJob.property.city
              ? 'Remove the saved lot lines?'
              : 'Remove the saved lot and rules?'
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
