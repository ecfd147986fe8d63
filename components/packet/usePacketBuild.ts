import { useEffect, useState } from 'react';

import { PRICES } from '@/lib/jobs/prices';
import type { Job } from '@/lib/model/job';
import { buildDocument, type BuildStep, type BuiltDocument } from '@/lib/packet/buildDocument';
import { DocumentError } from '@/lib/pdf/documentError';
import { useServices } from '@/lib/services/context';
import { getPreference } from '@/lib/storage/preferences';

type BuildState =
  | { status: 'building'; step: BuildStep }
  | { status: 'built'; packet: BuiltDocument }
  | { status: 'failed'; message: string; canRetry: boolean };

const FRAME_DURATION_MS = 16;
const INITIAL_STATE: BuildState = { status: 'building', step: 'drawing' };

const FAILURE_MESSAGES: Record<BuildStep, string> = {
  drawing: 'Part of the packet couldn’t be drawn. Your plan is saved.',
  printing: 'This device couldn’t lay out the pages. Your plan is saved.',
  assembling:
    'The pages couldn’t be joined into one PDF. If you added a photo or a file, try without it.',
  saving: 'The PDF couldn’t be saved. Free some space on this device, then try again.',
};

/** Builds the PDF of `job`, and again whenever `job` changes. Unmounting cancels the build. */
export function usePacketBuild(job: Job): { build: BuildState; retryBuild: () => void } {
  const services = useServices();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [latest, setLatest] = useState({ job, attemptIndex, state: INITIAL_STATE });

  useEffect(() => {
    let isCancelled = false;
    let currentStep: BuildStep = 'drawing';
    const publishState = (state: BuildState): void => {
      if (!isCancelled) setLatest({ job, attemptIndex, state });
    };
    const onStep = async (step: BuildStep): Promise<void> => {
      currentStep = step;
      publishState({ status: 'building', step });
      // A timer of 0 ms can fire before React renders, and the step would then block its own display.
      await new Promise((resolve) => setTimeout(resolve, FRAME_DURATION_MS));
      if (isCancelled) throw new Error(`The build was cancelled before step "${step}".`);
    };
    buildDocument(job, services, {
      request: { kind: 'everything' },
      prices: getPreference(PRICES),
      date: new Date(),
      onStep,
    }).then(
      (packet) => publishState({ status: 'built', packet }),
      (error: unknown) =>
        publishState(
          error instanceof DocumentError
            ? { status: 'failed', message: error.message, canRetry: false }
            : { status: 'failed', message: FAILURE_MESSAGES[currentStep], canRetry: true },
        ),
    );
    return () => {
      isCancelled = true;
    };
  }, [job, attemptIndex, services]);

  const isCurrent = latest.job === job && latest.attemptIndex === attemptIndex;
  return {
    build: isCurrent ? latest.state : INITIAL_STATE,
    retryBuild: () => setAttemptIndex(attemptIndex + 1),
  };
}
