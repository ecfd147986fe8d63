import Check from 'lucide-react-native/icons/check';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack } from '@/components/ui/navigateBack';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { FailureNotice, useAction } from '@/components/ui/useAction';
import { ARCHIVE_FILE_TYPE, ArchiveLimitError } from '@/lib/jobs/archive/format';
import {
  type ArchiveContents,
  writeArchive,
  type WrittenArchive,
} from '@/lib/jobs/archive/writeArchive';
import { useServices } from '@/lib/services/context';
import { formatFileSize } from '@/lib/text/fileSize';
import { formatCount } from '@/lib/text/format';

import { ArchiveCard } from './ArchiveCard';
import { ProgressScreen } from './ProgressScreen';
import { useArchiveTask } from './useArchiveTask';

const SHARE_FAILURES = { share: { title: 'Couldn’t open sharing', message: 'Try again.' } };

type Props = {
  title: string;
  texts: { progressTitle: string; readyTitle: string; readyMessage: string };
  getContents: () => ArchiveContents | Promise<ArchiveContents>;
  renderFooter: (startExport: () => void) => ReactNode;
  /** What the archive will hold. */
  children: ReactNode;
};

function describeFailure(error: unknown): { title: string; message: string } {
  return error instanceof ArchiveLimitError
    ? {
        title: 'Too much for one file',
        message: `${error.message} Send older jobs one by one, then delete them here.`,
      }
    : {
        title: 'Couldn’t make the file',
        message: 'Free some space on this device, then try again.',
      };
}

/** Writes an archive with progress, then hands it to the share sheet. */
export function ExportScreen({
  title,
  texts,
  getContents,
  renderFooter,
  children,
}: Props): ReactElement {
  const services = useServices();
  const { percent, runTask, cancelTask } = useArchiveTask();
  const { failure: shareFailure, runAction } = useAction(SHARE_FAILURES);
  const [archive, setArchive] = useState<WrittenArchive | null>(null);
  const [failure, setFailure] = useState<ReturnType<typeof describeFailure>>();

  const shareArchive = ({ path }: WrittenArchive): Promise<void> =>
    runAction('share', () => services.sharing.shareFile(path, ARCHIVE_FILE_TYPE));

  const startExport = async (): Promise<void> => {
    setFailure(undefined);
    const outcome = await runTask(async (options) =>
      writeArchive(await getContents(), services, options),
    );
    if (outcome.status === 'failed') setFailure(describeFailure(outcome.error));
    if (outcome.status !== 'done') return;
    setArchive(outcome.result);
    // The share sheet would cover the warning.
    if (outcome.result.missingFileCount === 0) await shareArchive(outcome.result);
  };

  if (percent !== null) {
    return (
      <ProgressScreen
        screenTitle={title}
        title={texts.progressTitle}
        icon={FileArchive}
        percent={percent}
        onCancel={cancelTask}
      />
    );
  }
  if (!archive) {
    return (
      <Screen header={<ScreenHeader title={title} />} footer={renderFooter(startExport)}>
        <FailureNotice failure={failure} />
        {children}
      </Screen>
    );
  }

  const { path, sizeBytes, missingFileCount } = archive;
  const footer = (
    <>
      <Button label="Share file" icon={Share} onPress={() => shareArchive(archive)} />
      <Button label="Done" variant="plain" isCompact onPress={navigateBack} />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={title} />} footer={footer}>
      <FailureNotice failure={shareFailure} />
      {missingFileCount > 0 && (
        <Notice
          tone="check"
          icon={TriangleAlert}
          title={`${formatCount(missingFileCount, 'photo or PDF', 'photos or PDFs')} left out`}
          message="No longer on this device."
          isAnnounced
        />
      )}
      <EmptyState icon={Check} title={texts.readyTitle} message={texts.readyMessage}>
        <ArchiveCard
          fileName={path.slice(path.lastIndexOf('/') + 1)}
          detail={`Zip file · ${formatFileSize(sizeBytes)}`}
        />
      </EmptyState>
    </Screen>
  );
}
