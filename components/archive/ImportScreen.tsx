import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { getJobHref } from '@/components/navigation/routes';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { showToast } from '@/components/ui/Toast';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useBackHandler } from '@/components/ui/useBackHandler';
import { groupJobs, importArchive, type JobGroups } from '@/lib/jobs/archive/importArchive';
import { type Archive, readArchive } from '@/lib/jobs/archive/readArchive';
import type { Job } from '@/lib/model/job';
import { useServices } from '@/lib/services/context';
import { formatCount } from '@/lib/text/format';

import { ArchiveCard } from './ArchiveCard';
import { describeImportFailure, type ImportFailure } from './importFailures';
import { ImportReview } from './ImportReview';
import { ProgressScreen } from './ProgressScreen';
import { useArchiveTask } from './useArchiveTask';

/** `path` is the app's own copy, in the cache. */
export type PickedFile = { name: string; path: string };

type Props = { file: PickedFile; onChooseAnother: () => void; onClose: () => void };

/** The list is sorted by last edit, so a single job, which may be far down, is opened. */
function showImportedJobs(jobs: Job[]): void {
  if (jobs.length === 1) router.replace(getJobHref(jobs[0].id, 'plot'));
  else router.dismissTo('/');
  showToast(`Imported ${jobs.length > 0 ? formatCount(jobs.length, 'job') : 'settings'}`);
}

export function ImportScreen({ file, onChooseAnother, onClose }: Props): ReactElement {
  const services = useServices();
  const { percent, runTask, cancelTask } = useArchiveTask();
  const [review, setReview] = useState<{ archive: Archive; groups: JobGroups } | null>(null);
  const [failure, setFailure] = useState<(ImportFailure & { retry: () => void }) | null>(null);
  useAnnouncement(failure?.title);
  useBackHandler(percent === null, onClose);

  const readFile = async (): Promise<void> => {
    const outcome = await runTask(async (options) => {
      const archive = await readArchive(file.path, services.cache, options);
      return { archive, groups: await groupJobs(archive) };
    });
    if (outcome.status === 'done') setReview(outcome.result);
    else if (outcome.status === 'canceled') onClose();
    else setFailure({ ...describeImportFailure(outcome.error), retry: readFile });
  };

  const importJobs = async (archive: Archive, jobs: Job[]): Promise<void> => {
    const outcome = await runTask((options) => importArchive(archive, jobs, services, options));
    if (outcome.status === 'done') return showImportedJobs(outcome.result);
    if (outcome.status === 'failed') {
      return setFailure({
        ...describeImportFailure(outcome.error),
        retry: () => importJobs(archive, jobs),
      });
    }
    showToast('Import canceled. Nothing was added.');
    onClose();
  };

  const startReading = useEffectEvent(readFile);
  useEffect(() => {
    void startReading();
    // A failed cleanup is repeated at the next start.
    return () => void services.cache.deleteFile(file.path).catch(() => undefined);
  }, [file.path, services]);

  if (failure) {
    const retryTask = (): void => {
      setFailure(null);
      failure.retry();
    };
    const footer = failure.canRetry ? (
      <Button label="Try again" onPress={retryTask} />
    ) : (
      <Button label="Choose another file" onPress={onChooseAnother} />
    );
    return (
      <Screen header={<ScreenHeader title="Import" onBack={onClose} />} footer={footer}>
        <EmptyState icon={FileX} title={failure.title} message={failure.message}>
          <ArchiveCard fileName={file.name} detail="Nothing was added" />
        </EmptyState>
      </Screen>
    );
  }
  if (percent !== null || !review) {
    return (
      <ProgressScreen
        screenTitle="Import"
        title={review ? 'Importing' : 'Checking the file'}
        icon={Download}
        percent={percent ?? 0}
        onCancel={cancelTask}
      />
    );
  }
  return (
    <ImportReview
      {...review}
      fileName={file.name}
      onImport={(jobs) => importJobs(review.archive, jobs)}
      onClose={onClose}
    />
  );
}
