import { useEffect, useState } from 'react';

import { waitForPaint } from '@/components/ui/waitForPaint';
import { getLogoPath } from '@/lib/jobs/company';
import { PRICES } from '@/lib/jobs/prices';
import type { Job } from '@/lib/model/job';
import { buildDocument, type BuildStep, type BuiltDocument } from '@/lib/packet/buildDocument';
import type { DocumentRequest } from '@/lib/packet/documentKinds';
import { DocumentError } from '@/lib/pdf/documentError';
import { useServices } from '@/lib/services/context';
import { getPreference } from '@/lib/storage/preferences';

type BuildState =
  | { status: 'building'; step: BuildStep }
  | { status: 'built'; document: BuiltDocument }
  | { status: 'failed'; message: string; canRetry: boolean };

const INITIAL_STATE: BuildState = { status: 'building', step: 'drawing' };

const FAILURE_MESSAGES: Record<BuildStep, string> = {
  drawing: 'Part of the PDF couldn’t be drawn. Your plan is saved.',
  printing: 'This device couldn’t lay out the pages. Your plan is saved.',
  assembling:
    'The pages couldn’t be joined into one PDF. If you added a photo or a file, try without it.',
  saving: 'The PDF couldn’t be saved. Free some space on this device, then try again.',
};

/** Builds the requested PDF of `job`, and again whenever `job` changes. Unmounting cancels the build. */
export function useDocumentBuild(
  job: Job,
  { kind, recipientId }: DocumentRequest,
): { build: BuildState; retryBuild: () => void } {
  const services = useServices();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [latest, setLatest] = useState({ job, attemptIndex, state: INITIAL_STATE });

  useEffect(() => {
    let isCanceled = false;
    let currentStep: BuildStep = 'drawing';
    const publishState = (state: BuildState): void => {
      if (!isCanceled) setLatest({ job, attemptIndex, state });
    };
    const onStep = async (step: BuildStep): Promise<void> => {
      currentStep = step;
      publishState({ status: 'building', step });
      await waitForPaint();
      if (isCanceled) throw new Error(`The build was canceled before step "${step}".`);
    };
    buildDocument(job, services, {
      request: { kind, recipientId },
      prices: getPreference(PRICES),
      date: new Date(),
      logoPath: getLogoPath(job.people.contractor),
      onStep,
    }).then(
      (document) => publishState({ status: 'built', document }),
      (error: unknown) =>
        publishState(
          error instanceof DocumentError
            ? { status: 'failed', message: error.message, canRetry: false }
            : { status: 'failed', message: FAILURE_MESSAGES[currentStep], canRetry: true },
        ),
    );
    return () => {
      isCanceled = true;
    };
  }, [job, kind, recipientId, attemptIndex, services]);

  const isCurrent = latest.job === job && latest.attemptIndex === attemptIndex;
  return {
    build: isCurrent ? latest.state : INITIAL_STATE,
    retryBuild: () => setAttemptIndex(attemptIndex + 1),
  };
}
