import { useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';

import { FormReviewGate } from '@/components/permit/source/FormReviewGate';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Job } from '@/lib/model/job';
import { listIncludedSections } from '@/lib/model/sections';
import { type DocumentRequest, isDocumentKind } from '@/lib/packet/documentKinds';

import { BuildProgress } from './BuildProgress';
import { DocumentViewer } from './DocumentViewer';
import { useDocumentBuild } from './useDocumentBuild';

/** Builds on every visit, so the PDF that it shows is never older than the job. */
function DocumentPreview({ job, request }: { job: Job; request: DocumentRequest }): ReactElement {
  const { build, retryBuild } = useDocumentBuild(job, request);
  if (build.status === 'built')
    return <DocumentViewer job={job} kind={request.kind} document={build.document} />;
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

export function PreviewScreen({ job }: { job: Job }): ReactElement {
  const params = useLocalSearchParams<{ kind?: string; recipientId?: string }>();
  const kind = isDocumentKind(params.kind) ? params.kind : 'everything';
  const isPacket = kind === 'everything' || kind === 'city';
  return (
    <FormReviewGate job={job} sectionIds={isPacket ? listIncludedSections(job) : []}>
      <DocumentPreview job={job} request={{ kind, recipientId: params.recipientId }} />
    </FormReviewGate>
  );
}
