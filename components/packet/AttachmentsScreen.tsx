import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import FileX from 'lucide-react-native/icons/file-x';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getJobHref } from '@/components/navigation/routes';
import { PlanView } from '@/components/plan/PlanView';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { FailureNotice, useAction } from '@/components/ui/useAction';
import { usePhotoPicker } from '@/components/ui/usePhotoPicker';
import { waitForPaint } from '@/components/ui/waitForPaint';
import {
  addAttachment,
  addPhotoAttachment,
  MAX_ATTACHMENT_COUNT,
  MAX_TOTAL_MEGABYTES,
} from '@/lib/jobs/attachments';
import type { Attachment } from '@/lib/model/documents';
import type { Job } from '@/lib/model/job';
import { getJobFilePath } from '@/lib/model/jobFiles';
import { useServices } from '@/lib/services/context';
import { formatFileSize } from '@/lib/text/fileSize';
import { formatCount } from '@/lib/text/format';
import { SPACING } from '@/lib/theme/tokens';

import { RemoveFileButton } from './RemoveFileButton';

const PHOTO_FAILURE = {
  title: 'Couldn’t attach the photo',
  message: 'The picture couldn’t be taken or read, or this device is out of space.',
};

const FAILURES = {
  pdf: {
    title: 'Couldn’t attach the PDF',
    message: 'The file couldn’t be opened, or this device is out of space.',
  },
  camera: PHOTO_FAILURE,
  library: PHOTO_FAILURE,
};

const PHOTO_BUTTONS = [
  { source: 'library', label: 'Library', icon: Images },
  { source: 'camera', label: 'Camera', icon: Camera },
] as const;

function AttachmentRow({
  jobId,
  attachment,
}: {
  jobId: string;
  attachment: Attachment;
}): ReactElement {
  const { id, fileName, name, pageCount, sizeBytes, form } = attachment;
  const isFilledIn = Boolean(form?.entries.length);
  const actionLabel = isFilledIn ? 'Edit' : 'Fill in';
  const isMissing = !useServices().files.hasFile(getJobFilePath(jobId, fileName));
  return (
    <ListRow
      title={name}
      icon={isMissing ? FileX : undefined}
      isDestructive={isMissing}
      detail={
        isMissing
          ? 'Missing from this device. Attach it again.'
          : `${formatCount(pageCount, 'page')} · ${isFilledIn ? 'Filled in' : formatFileSize(sizeBytes)}`
      }
      trailing={
        <Row style={styles.rowActions}>
          {!isMissing && (
            <Button
              label={actionLabel}
              accessibilityLabel={`${actionLabel} “${name}”`}
              variant="secondary"
              isCompact
              maxFontScale={1.3}
              onPress={() => router.navigate(getJobHref(jobId, 'form', { attachmentId: id }))}
            />
          )}
          <RemoveFileButton jobId={jobId} fileName={fileName} displayName={`“${name}”`} />
        </Row>
      }
    />
  );
}

export function AttachmentsScreen({ job }: { job: Job }): ReactElement {
  const services = useServices();
  const { pendingName, failure, runAction } = useAction(FAILURES);
  const { attachments } = job.documents;

  const [isReading, setIsReading] = useState(false);

  const readFile = async (attach: () => Promise<void>): Promise<void> => {
    setIsReading(true);
    await waitForPaint();
    await attach().finally(() => setIsReading(false));
  };
  const attachPdf = async (): Promise<void> => {
    const document = await services.pickers.pickPdf();
    if (document) await readFile(() => addAttachment(job, document, services));
  };
  const { pickPhotos, denialNotice } = usePhotoPicker({
    purpose: 'document',
    maxCount: 1,
    addPhotos: ([jpeg]) => readFile(() => addPhotoAttachment(job, jpeg, services)),
    runAction,
  });
  const getActionState = (
    name: keyof typeof FAILURES,
  ): { isBusy: boolean; isDisabled: boolean } => ({
    isBusy: pendingName === name,
    isDisabled: (pendingName ?? name) !== name,
  });

  const footer = (
    <>
      <FailureNotice failure={failure} />
      {denialNotice}
      {isReading && (
        <Notice
          tone="primary"
          title="Reading the file…"
          message="A large or locked PDF can take a minute."
          isAnnounced
        />
      )}
      <Row gap="sm" isWrapping>
        {PHOTO_BUTTONS.map(({ source, ...buttonProps }) => (
          <Button
            key={source}
            {...buttonProps}
            {...getActionState(source)}
            variant="secondary"
            isCompact
            onPress={() => pickPhotos(source)}
            style={styles.action}
          />
        ))}
      </Row>
      <Button
        label="Attach a PDF"
        icon={Paperclip}
        {...getActionState('pdf')}
        onPress={() => runAction('pdf', attachPdf)}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title="Attachments" />}
      aside={<PlanView job={job} />}
      footer={footer}
    >
      {attachments.length === 0 ? (
        <EmptyState
          icon={Paperclip}
          title="No attachments yet"
          message="Add your survey, a product sheet, or any city or HOA form to fill in."
        />
      ) : (
        <Section title="At the end of the packet">
          <ListCard>
            {attachments.map((attachment) => (
              <AttachmentRow key={attachment.id} jobId={job.id} attachment={attachment} />
            ))}
          </ListCard>
          <Text variant="caption" color="textMuted">
            Up to {MAX_ATTACHMENT_COUNT} files and {MAX_TOTAL_MEGABYTES} MB.
          </Text>
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  rowActions: { marginRight: -SPACING.sm },
});
