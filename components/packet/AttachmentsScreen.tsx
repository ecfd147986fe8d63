import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { FailureNotice, useAction } from '@/components/ui/useAction';
import { addAttachment, MAX_ATTACHMENT_COUNT, MAX_TOTAL_MEGABYTES } from '@/lib/jobs/attachments';
import type { Attachment } from '@/lib/model/documents';
import type { Job } from '@/lib/model/job';
import { getJobFilePath } from '@/lib/model/jobFiles';
import { MAX_PDF_MEGABYTES, MAX_PDF_PAGE_COUNT } from '@/lib/pdf/limits';
import { useServices } from '@/lib/services/context';
import { formatFileSize } from '@/lib/text/fileSize';
import { formatCount } from '@/lib/text/format';

import { RemoveFileButton } from './RemoveFileButton';

const FAILURES = {
  attach: {
    title: 'Couldn’t attach the PDF',
    message: 'The file couldn’t be opened, or this device is out of space.',
  },
};

function AttachmentRow({
  jobId,
  attachment,
}: {
  jobId: string;
  attachment: Attachment;
}): ReactElement {
  const { fileName, name, pageCount, sizeBytes } = attachment;
  const isMissing = !useServices().files.hasFile(getJobFilePath(jobId, fileName));
  return (
    <ListRow
      title={name}
      icon={isMissing ? FileX : FileText}
      isDestructive={isMissing}
      detail={
        isMissing
          ? 'Missing from this device. Remove it and attach it again.'
          : `${formatCount(pageCount, 'page')} · ${formatFileSize(sizeBytes)}`
      }
      trailing={
        <RemoveFileButton
          jobId={jobId}
          fileName={fileName}
          displayName={`“${name}”`}
          message="It leaves this job. Your original file isn’t changed."
        />
      }
    />
  );
}

export function AttachmentsScreen({ job }: { job: Job }): ReactElement {
  const services = useServices();
  const { pendingName, failure, runAction } = useAction(FAILURES);
  const { attachments } = job.documents;

  const attachPdf = async (): Promise<void> => {
    const document = await services.pickers.pickPdf();
    if (document) await addAttachment(job, document, services);
  };

  const footer = (
    <>
      <FailureNotice failure={failure} />
      <Button
        label="Attach a PDF"
        icon={Paperclip}
        isBusy={pendingName === 'attach'}
        onPress={() => runAction('attach', attachPdf)}
      />
      <Text variant="caption" color="textMuted" isCentered>
        Up to {MAX_PDF_MEGABYTES} MB and {MAX_PDF_PAGE_COUNT} pages each
      </Text>
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Attachments" />} footer={footer}>
      {attachments.length === 0 ? (
        <EmptyState
          icon={Paperclip}
          title="No attachments yet"
          message="Add your survey, a product sheet or a letter from your homeowners’ association."
        />
      ) : (
        <Section title="At the end of the packet">
          <ListCard>
            {attachments.map((attachment) => (
              <AttachmentRow key={attachment.id} jobId={job.id} attachment={attachment} />
            ))}
          </ListCard>
          <Text variant="caption" color="textMuted">
            Each page keeps its scale. A packet holds {MAX_ATTACHMENT_COUNT} PDFs, up to{' '}
            {MAX_TOTAL_MEGABYTES} MB in all.
          </Text>
        </Section>
      )}
    </Screen>
  );
}
