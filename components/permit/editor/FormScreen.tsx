import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { Stack, useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { waitForPaint } from '@/components/ui/waitForPaint';
import { getJobFormDirectory, readFormPages } from '@/lib/formFill/formFiles';
import { addAttachmentForm } from '@/lib/jobs/formImports';
import { findForm } from '@/lib/jobs/forms';
import type { Attachment } from '@/lib/model/documents';
import type { Job } from '@/lib/model/job';
import { DocumentError } from '@/lib/pdf/documentError';
import { loadFormFont } from '@/lib/pdf/formFont';
import { useServices } from '@/lib/services/context';

import { EDITOR_TITLE, FormEditorView } from './FormEditorView';

/** The iOS back swipe would compete with panning the page. */
const SCREEN_OPTIONS = { gestureEnabled: false };

/** Imports the attachment, if it had no form when the screen opened. Returns a failure. */
function useAttachmentImport(job: Job, attachmentId?: string): Error | null {
  const { files } = useServices();
  const [attachment] = useState(
    job.documents.attachments.find(({ id, form }) => id === attachmentId && !form),
  );
  const { mutate, error } = useMutation({
    mutationFn: async (source: Attachment) => {
      await waitForPaint();
      await addAttachmentForm(job.id, source, files);
    },
    networkMode: 'always',
    gcTime: 0,
  });
  useEffect(() => {
    if (attachment) mutate(attachment);
  }, [attachment, mutate]);
  return error;
}

/** Edits the form of the attachment in the route's `attachmentId`, or else the city's form. */
export function FormScreen({ job }: { job: Job }): ReactElement {
  const { files, fonts } = useServices();
  const { attachmentId } = useLocalSearchParams<{ attachmentId?: string }>();
  const importError = useAttachmentImport(job, attachmentId);
  const found = findForm(job, attachmentId);
  const directory = found && getJobFormDirectory(job.id, found.form);
  const { data, error: readError } = useQuery({
    queryKey: ['form', directory],
    queryFn: directory
      ? async () => ({
          pages: await readFormPages(files, directory),
          font: await loadFormFont(fonts),
        })
      : skipToken,
    staleTime: Infinity,
  });

  if (found && data) {
    return (
      <>
        <Stack.Screen options={SCREEN_OPTIONS} />
        <FormEditorView job={job} attachmentId={attachmentId} {...found} {...data} />
      </>
    );
  }
  const error = importError ?? readError;
  const hasSource = found ?? job.documents.attachments.some(({ id }) => id === attachmentId);
  return (
    <Screen header={<ScreenHeader title={EDITOR_TITLE} />}>
      {hasSource && !error ? (
        <LoadingState message="Reading the form…" />
      ) : (
        <EmptyState
          icon={FileX}
          title="This form can’t be opened"
          message={
            error instanceof DocumentError
              ? error.message
              : 'Its file is missing or damaged. Add the PDF again.'
          }
        >
          <Button label="Go back" onPress={navigateBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
