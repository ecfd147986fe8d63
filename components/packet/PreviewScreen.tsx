import { useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Job } from '@/lib/model/job';
import { isDocumentKind } from '@/lib/packet/documentKinds';

import { BuildProgress } from './BuildProgress';
import { DocumentViewer } from './DocumentViewer';
import { useDocumentBuild } from './useDocumentBuild';

/** Builds on every visit, so the PDF that it shows is never older than the job. */
export function PreviewScreen({ job }: { job: Job }): ReactElement {
  const { kind: kindParam, recipientId } = useLocalSearchParams<{
    kind?: string;
    recipientId?: string;
  }>();
  const kind = isDocumentKind(kindParam) ? kindParam : 'everything';
  const { build, retryBuild } = useDocumentBuild(job, { kind, recipientId });
  if (build.status === 'built')
    return <DocumentViewer job={job} kind={kind} document={build.document} />;
  return (
    <Screen header={<ScreenHeader title="Preview" />}>
      {build.status === 'building' ? (
        <BuildProgress step={build.step} />
      ) : (
        <EmptyState icon={FileX} title="Couldn’t build the PDF" message={build.message}>
          {build.canRetry && <Button label="Try again" onPress={retryBuild} />}
          <Button
            label="Go back"
            variant={build.canRetry ? 'plain' : 'primary'}
            onPress={navigateBack}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
