import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Job } from '@/lib/model/job';

import { BuildProgress } from './BuildProgress';
import { PacketViewer } from './PacketViewer';
import { usePacketBuild } from './usePacketBuild';

/** Builds on every visit, so the PDF that it shows is never older than the job. */
export function PreviewScreen({ job }: { job: Job }): ReactElement {
  const { build, retryBuild } = usePacketBuild(job);
  if (build.status === 'built') return <PacketViewer jobId={job.id} packet={build.packet} />;
  return (
    <Screen header={<ScreenHeader title="Preview" />}>
      {build.status === 'building' ? (
        <BuildProgress step={build.step} />
      ) : (
        <EmptyState icon={FileX} title="Couldn’t build the PDF" message={build.message}>
          {build.canRetry && <Button label="Try again" onPress={retryBuild} />}
          <Button
            label="Back to the packet"
            variant={build.canRetry ? 'plain' : 'primary'}
            onPress={navigateBack}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
