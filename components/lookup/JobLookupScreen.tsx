import { router, useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, useState } from 'react';

import { getJobHref } from '@/components/navigation/routes';
import { navigateBack } from '@/components/ui/navigateBack';
import { Notice } from '@/components/ui/Notice';
import { changeJobWithUndo } from '@/components/ui/undoToast';
import type { LookupRequest } from '@/lib/api/types';
import { applyLookup, isSameProperty, type LookupChange } from '@/lib/jobs/applyLookup';
import { saveLookupChange } from '@/lib/jobs/lookupEdits';
import {
  describeLookupChange,
  describeMissingData,
  getRepeatRequest,
} from '@/lib/jobs/lookupNotices';
import type { LookupOutcome } from '@/lib/jobs/lookupOutcome';
import type { Job } from '@/lib/model/job';
import { useServices } from '@/lib/services/context';

import { ChangeReview } from './ChangeReview';
import { LookupFlow } from './LookupFlow';
import type { CompletionOptions } from './LookupStep';
import { PlaceFenceScreen } from './PlaceFenceScreen';

type Step =
  | { kind: 'review'; outcome: LookupOutcome; options: CompletionOptions }
  | { kind: 'place'; changedJob: Job; options: CompletionOptions };

function getInitialRequest({ property }: Job, action?: string): LookupRequest | undefined {
  const request = getRepeatRequest(property);
  if (action === 'choose-lot') return { address: request.address, listCandidates: true };
  return action === 'repeat' ? request : undefined;
}

/** Whether the user must agree before `outcome`, which gives `changedJob`, is applied. */
function needsReview(job: Job, outcome: LookupOutcome, { property }: Job): boolean {
  if (!isSameProperty(job, outcome)) return true;
  if (job.property.city && job.property.city.id !== property.city?.id) return true;
  return job.property.parcel !== null && job.property.origin !== property.origin;
}

/**
 * Adds or changes a saved job's address. With the route's `action`, it repeats the lookup
 * (`repeat`) or lists the nearby lots (`choose-lot`). Nothing is saved before the last step.
 */
export function JobLookupScreen({ job }: { job: Job }): ReactElement {
  const { files } = useServices();
  const { action } = useLocalSearchParams<{ action?: string }>();
  const [step, setStep] = useState<Step | null>(null);

  const saveChange = (changedJob: Job, { note, entersLot }: CompletionOptions): void => {
    const message = [describeLookupChange(job, changedJob), note].filter(Boolean).join(' ');
    changeJobWithUndo(job.id, message, () => saveLookupChange(changedJob, files));
    router.dismissTo(getJobHref(job.id, 'plot'));
    if (entersLot) router.push(getJobHref(job.id, 'lot', { action: 'enterLot' }));
  };
  const acceptChange = (change: LookupChange, options: CompletionOptions): void =>
    change.needsPlacement
      ? setStep({ kind: 'place', changedJob: change.job, options })
      : saveChange(change.job, options);
  const completeLookup = (outcome: LookupOutcome, options: CompletionOptions = {}): void => {
    const change = applyLookup(job, outcome);
    if (needsReview(job, outcome, change.job)) setStep({ kind: 'review', outcome, options });
    else acceptChange(change, options);
  };

  if (step?.kind === 'review') {
    return (
      <ChangeReview
        job={job}
        outcome={step.outcome}
        onAccept={(change) => acceptChange(change, step.options)}
        onCancel={navigateBack}
      />
    );
  }
  if (step?.kind === 'place') {
    return (
      <PlaceFenceScreen
        job={step.changedJob}
        onSave={(placedJob) => saveChange(placedJob, step.options)}
        onCancel={navigateBack}
      />
    );
  }
  const { addressText, site, parcel } = job.property;
  const missingText = describeMissingData(job.property);
  return (
    <LookupFlow
      screenTitle="Address and lot"
      initialAddress={addressText}
      initialRequest={getInitialRequest(job, action)}
      repeatRequest={getRepeatRequest(job.property)}
      hasLot={site.lot !== null && parcel === null}
      onComplete={completeLookup}
    >
      {missingText !== null && (
        <Notice
          tone="check"
          icon={CloudOff}
          title={missingText}
          message="“Find my lot” tries again."
        />
      )}
    </LookupFlow>
  );
}
