import { router, useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';

import { getJobHref } from '@/components/navigation/routes';
import { SHOWS_SURVEY } from '@/components/plan/useSurveyBasemap';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { changeJobWithUndo } from '@/components/ui/undoToast';
import { FailureNotice, useAction } from '@/components/ui/useAction';
import { usePhotoPicker } from '@/components/ui/usePhotoPicker';
import { waitForPaint } from '@/components/ui/waitForPaint';
import { recordEdit } from '@/lib/jobs/history';
import {
  importSurvey,
  reopenSurvey,
  type StagedSurvey,
  stagePdfPage,
  stagePhoto,
  stageSurveyPdf,
} from '@/lib/jobs/survey';
import { getPlan, type Job } from '@/lib/model/job';
import type { Survey } from '@/lib/model/site';
import { useServices } from '@/lib/services/context';
import { setPreference } from '@/lib/storage/preferences';

import { MatchStep } from './MatchStep';

type StagedPdf = NonNullable<StagedSurvey['pdf']>;

const PHOTO_FAILURE = {
  title: 'Couldn’t add the photo',
  message: 'It couldn’t be read, or this device is out of space.',
};
const FAILURES = {
  camera: PHOTO_FAILURE,
  library: PHOTO_FAILURE,
  pdf: {
    title: 'Couldn’t open the PDF',
    message: 'It couldn’t be read, or this device is out of space.',
  },
  reopen: {
    title: 'Your survey is missing',
    message: 'Its file isn’t on this device. Add it again.',
  },
  save: { title: 'Couldn’t save the survey', message: 'This device may be out of space.' },
};

/** Chooses a photo or a PDF of the survey, and lays it under the plan. */
export function SurveyScreen({ job }: { job: Job }): ReactElement {
  const services = useServices();
  const { isForTracing } = useLocalSearchParams<{ isForTracing?: string }>();
  const { pendingName, failure, runAction } = useAction(FAILURES);
  const [staged, setStaged] = useState<StagedSurvey | null>(null);
  const { lot, survey: savedSurvey } = job.property.site;

  const { pickPhotos, denialNotice } = usePhotoPicker({
    purpose: 'document',
    maxCount: 1,
    addPhotos: async ([jpeg]) => setStaged(await stagePhoto(job.id, jpeg, services)),
    runAction,
  });
  const pickPdf = (): Promise<void> =>
    runAction('pdf', async () => {
      const picked = await services.pickers.pickPdf();
      await waitForPaint();
      if (picked) setStaged(await stageSurveyPdf(job.id, picked, services));
    });
  /** A failure returns to the first step, which shows it. */
  const runStagedAction = (name: 'pdf' | 'save', action: () => Promise<void>): Promise<void> =>
    runAction(name, () =>
      action().catch((error: unknown) => {
        setStaged(null);
        throw error;
      }),
    );
  const stageNextPage = ({ bytes, pageIndex, pageCount }: StagedPdf): Promise<void> =>
    runStagedAction('pdf', async () =>
      setStaged(await stagePdfPage(job.id, bytes, (pageIndex + 1) % pageCount, services)),
    );
  const handleMatch = (survey: Survey): Promise<void> =>
    runStagedAction('save', async () => {
      await importSurvey(job.id, survey, services, (mutate) =>
        savedSurvey
          ? changeJobWithUndo(job.id, 'Survey replaced', mutate)
          : recordEdit(job.id, mutate),
      );
      setPreference(SHOWS_SURVEY, true);
      if (isForTracing || !lot) router.replace(getJobHref(job.id, 'trace'));
      else navigateBack();
    });

  if (staged) {
    const { page, uri, pdf } = staged;
    const nextPage =
      pdf && pdf.pageCount > 1
        ? {
            label: `Next page (this is ${pdf.pageIndex + 1} of ${pdf.pageCount})`,
            onPress: () => stageNextPage(pdf),
          }
        : undefined;
    return (
      <MatchStep
        key={page.fileName}
        plan={getPlan(job)}
        page={page}
        uri={uri}
        nextPage={nextPage}
        onMatch={handleMatch}
        onBack={() => setStaged(null)}
      />
    );
  }

  const getButtonState = (
    name: keyof typeof FAILURES,
  ): { isBusy: boolean; isDisabled: boolean } => ({
    isBusy: pendingName === name,
    isDisabled: (pendingName ?? name) !== name,
  });
  return (
    <Screen header={<ScreenHeader title="Survey" />}>
      <FailureNotice failure={failure} />
      {denialNotice}
      <EmptyState
        icon={FileImage}
        title="Add your survey"
        message="It goes under the plan. For a photo, lay it flat and shoot from above."
      >
        <Button
          label="Take a photo"
          icon={Camera}
          {...getButtonState('camera')}
          onPress={() => pickPhotos('camera')}
        />
        <Button
          label="Choose a photo"
          icon={Images}
          variant="secondary"
          {...getButtonState('library')}
          onPress={() => pickPhotos('library')}
        />
        <Button
          label="Choose a PDF"
          icon={FileText}
          variant="secondary"
          {...getButtonState('pdf')}
          onPress={pickPdf}
        />
        {savedSurvey && (
          <Button
            label="Match my survey again"
            icon={RotateCcw}
            variant="plain"
            {...getButtonState('reopen')}
            onPress={() =>
              runAction('reopen', async () =>
                setStaged(await reopenSurvey(job.id, savedSurvey, services)),
              )
            }
          />
        )}
      </EmptyState>
    </Screen>
  );
}
