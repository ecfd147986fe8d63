import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { getJobHref } from '@/components/navigation/routes';
import { Notice } from '@/components/ui/Notice';
import { TextLink } from '@/components/ui/TextLink';
import { changeJobWithUndo } from '@/components/ui/undoToast';
import { applyOption } from '@/lib/jobs/quoteEdits';
import { updateTakeoffInputs } from '@/lib/jobs/takeoffEdits';
import { describeOmittedGates } from '@/lib/materials/listText';
import { describeDepthShortfall, getPostDepth } from '@/lib/materials/postDepth';
import { findUnappliedOption } from '@/lib/materials/quote/snapshot';
import { listTakeoffHeights, type Takeoff } from '@/lib/materials/takeoff';
import { getPlan, type Job } from '@/lib/model/job';
import { joinUnits } from '@/lib/text/joinUnits';
import { formatInches } from '@/lib/text/sizes';

export function OmittedGatesNotice({ job }: { job: Job }): ReactElement | null {
  const title = describeOmittedGates(getPlan(job));
  if (title === null) return null;
  return (
    <Notice
      tone="check"
      icon={TriangleAlert}
      title={title}
      message="Move or delete what no longer fits the fence."
    >
      <TextLink
        label="Open the plan"
        onPress={() => router.dismissTo(getJobHref(job.id, 'plot'))}
      />
    </Notice>
  );
}

/** Shown while the order and the layout sheet would be for another fence than the accepted one. */
export function UnappliedOptionNotice({ job }: { job: Job }): ReactElement | null {
  const option = findUnappliedOption(job);
  if (!option) return null;
  return (
    <Notice
      tone="check"
      icon={TriangleAlert}
      title="The plan isn’t the accepted option"
      message={joinUnits(`Your client accepted ${option.title}.`)}
    >
      <TextLink
        label="Use it in the plan"
        onPress={() =>
          changeJobWithUndo(job.id, `The plan is now ${option.title}`, () =>
            applyOption(job.id, option),
          )
        }
      />
    </Notice>
  );
}

type DepthProps = { jobId: string; takeoff: Takeoff };

/** Shown when a typed or saved depth is less than the place calls for. */
export function ShallowPostsNotice({ jobId, takeoff }: DepthProps): ReactElement | null {
  const heightFt = Math.min(...listTakeoffHeights(takeoff));
  const message = describeDepthShortfall(takeoff.settings, heightFt);
  if (message === null) return null;
  const depthText = formatInches(getPostDepth(takeoff.settings, heightFt));
  const applyLocalDepth = (): void =>
    changeJobWithUndo(jobId, `The ${depthText} depth was replaced`, () =>
      updateTakeoffInputs(jobId, () => ({ postDepthIn: null, usesLocalPostDepth: true })),
    );
  return (
    <Notice
      tone="check"
      icon={TriangleAlert}
      title={`Posts are ${depthText} deep`}
      message={joinUnits(`${message}.`)}
    >
      <TextLink label="Use that depth" onPress={applyLocalDepth} />
    </Notice>
  );
}
