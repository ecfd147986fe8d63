import Check from 'lucide-react-native/icons/check';
import Files from 'lucide-react-native/icons/files';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';

import { FormReviewGate } from '@/components/permit/source/FormReviewGate';
import { PlanView } from '@/components/plan/PlanView';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { showToast } from '@/components/ui/Toast';
import { FailureNotice, useAction } from '@/components/ui/useAction';
import type { Job } from '@/lib/model/job';
import { buildDocument } from '@/lib/packet/buildDocument';
import { listIncludedCitySections } from '@/lib/packet/citySections';
import { listNextSteps } from '@/lib/packet/nextSteps';
import { exportAttachment, listSeparateFiles, type SeparateFile } from '@/lib/packet/separateFiles';
import { useServices } from '@/lib/services/context';

import { Checklist } from './Checklist';
import { NextStepsSheet } from './NextStepsSheet';
import { useOpenItems } from './useOpenItems';

const FAILURE_MESSAGE = 'The file couldn’t be made or shared. Check the free space and try again.';

function SeparateFileList({ job }: { job: Job }): ReactElement {
  const services = useServices();
  const separateFiles = listSeparateFiles(job);
  const openItems = useOpenItems(job, 'city');
  const [sharedIds, setSharedIds] = useState<string[]>([]);
  const [showsNextSteps, setShowsNextSteps] = useState(false);
  const { pendingName, failure, runAction } = useAction(
    Object.fromEntries(
      separateFiles.map(({ id, title }) => [
        id,
        { title: `Couldn’t share “${title}”`, message: FAILURE_MESSAGE },
      ]),
    ),
  );

  const exportFile = async (file: SeparateFile): Promise<string> => {
    if ('attachment' in file) return exportAttachment(job, file.attachment, services);
    const options = { request: file.request, prices: {}, date: new Date() };
    const { path, warnings } = await buildDocument(job, services, options);
    if (warnings.length > 0) showToast(warnings.map(({ message }) => message).join('\n'));
    return path;
  };
  const shareFile = async (file: SeparateFile): Promise<void> => {
    await services.sharing.sharePdf(await exportFile(file));
    const nextIds = [...sharedIds, file.id];
    setSharedIds(nextIds);
    setShowsNextSteps(separateFiles.every(({ id }) => nextIds.includes(id)));
  };

  const header = <ScreenHeader title="Separate files" />;
  if (separateFiles.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState icon={Files} title="No files yet" message="Turn on a section for the city.">
          <Button label="Back to the packet" onPress={navigateBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      aside={<PlanView job={job} />}
      footer={failure && <FailureNotice failure={failure} />}
    >
      {openItems.items.length > 0 && <Checklist jobId={job.id} {...openItems} />}
      <ListCard>
        {separateFiles.map((file) => {
          const isShared = sharedIds.includes(file.id);
          return (
            <ListRow
              key={file.id}
              title={file.title}
              detail={file.detail}
              trailing={
                <Button
                  label="Share"
                  accessibilityLabel={[`Share ${file.title}`, file.detail, isShared && 'again']
                    .filter(Boolean)
                    .join(', ')}
                  icon={isShared ? Check : Share}
                  variant="secondary"
                  isCompact
                  maxFontScale={1.3}
                  isBusy={pendingName === file.id}
                  isDisabled={(pendingName ?? file.id) !== file.id}
                  onPress={() => runAction(file.id, () => shareFile(file))}
                />
              }
            />
          );
        })}
      </ListCard>
      {showsNextSteps && (
        <NextStepsSheet
          steps={listNextSteps(job, 'city')}
          city={job.property.city}
          onClose={() => setShowsNextSteps(false)}
        />
      )}
    </Screen>
  );
}

export function SeparateFilesScreen({ job }: { job: Job }): ReactElement {
  return (
    <FormReviewGate job={job} sectionIds={listIncludedCitySections(job)}>
      <SeparateFileList job={job} />
    </FormReviewGate>
  );
}
