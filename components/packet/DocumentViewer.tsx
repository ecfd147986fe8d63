import FileX from 'lucide-react-native/icons/file-x';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { changeJobWithUndo } from '@/components/ui/undoToast';
import { FailureNotice, useAction } from '@/components/ui/useAction';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { saveQuote } from '@/lib/jobs/quoteEdits';
import { setStatus } from '@/lib/materials/quote/status';
import type { Job } from '@/lib/model/job';
import type { BuiltDocument } from '@/lib/packet/buildDocument';
import type { DocumentKind } from '@/lib/packet/documentKinds';
import { listNextSteps } from '@/lib/packet/nextSteps';
import { useServices } from '@/lib/services/context';
import { formatFileSize } from '@/lib/text/fileSize';
import { formatCount } from '@/lib/text/format';
import { MAX_CONTENT_WIDTH, SPACING } from '@/lib/theme/tokens';

import { Checklist } from './Checklist';
import { NextStepsSheet } from './NextStepsSheet';
import { useOpenItems } from './useOpenItems';

/** Larger captions would leave little room for the pages. */
const MAX_FONT_SCALE = 1.4;

const FAILURES = {
  print: {
    title: 'Couldn’t print',
    message:
      'The print service didn’t accept the PDF. Try again, or share it and print from there.',
  },
  share: {
    title: 'Couldn’t share',
    message: 'The share sheet didn’t open. Try again, or print the PDF.',
  },
};

/** A share sheet does not say whether it was canceled, so this can be undone. */
function markQuoteSent({ id, documents: { quote } }: Job): void {
  if (quote?.status !== 'draft') return;
  // The preview would be built again for the changed job.
  navigateBack();
  changeJobWithUndo(id, 'Marked as sent', () =>
    saveQuote(id, setStatus(quote, 'sent', new Date())),
  );
}

type Props = { job: Job; kind: DocumentKind; document: BuiltDocument };

export function DocumentViewer({ job, kind, document }: Props): ReactElement {
  const { PdfViewer, cache, printer, sharing } = useServices();
  const [hasViewerFailed, setHasViewerFailed] = useState(false);
  const { pendingName, failure, runAction } = useAction(FAILURES);
  const [showsNextSteps, setShowsNextSteps] = useState(false);
  const nextSteps = listNextSteps(job, kind);
  const { path, warnings } = document;
  const openItems = useOpenItems(job, kind, warnings);
  const sendDocument = (name: keyof typeof FAILURES): Promise<void> =>
    runAction(name, async () => {
      await (name === 'print' ? printer.printFile(path) : sharing.sharePdf(path));
      setShowsNextSteps(nextSteps.length > 0);
      if (kind === 'quote') markQuoteSent(job);
    });
  const summary = `${formatCount(document.pageCount, 'page')} · ${formatFileSize(document.sizeBytes)}`;
  useAnnouncement(`Your PDF is ready. ${summary}`);

  const footer = (
    <>
      <FailureNotice failure={failure} />
      <Row gap="sm" isWrapping>
        <Button
          label="Print"
          icon={Printer}
          isBusy={pendingName === 'print'}
          variant="secondary"
          onPress={() => sendDocument('print')}
          style={styles.action}
        />
        <Button
          label="Share"
          icon={Share}
          isBusy={pendingName === 'share'}
          onPress={() => sendDocument('share')}
          style={styles.action}
        />
      </Row>
      {(kind === 'everything' || kind === 'city' || kind === 'neighbor') && (
        <Text variant="caption" color="textMuted" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Print single-sided, at 100% scale.
        </Text>
      )}
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Preview" />} footer={footer} isScrollable={false}>
      <Row isJustified isWrapping style={styles.inset}>
        <Text
          variant="captionStrong"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {document.fileName}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {summary}
        </Text>
      </Row>
      {(warnings.length > 0 || openItems.items.length > 0) && (
        <ScrollView style={styles.checklists} contentContainerStyle={styles.inset}>
          <Column gap="sm">
            {warnings.length > 0 && (
              <Checklist
                jobId={job.id}
                title="Left out of this PDF"
                items={warnings}
                isInPreview
                isInitiallyExpanded
              />
            )}
            {openItems.items.length > 0 && <Checklist jobId={job.id} {...openItems} isInPreview />}
          </Column>
        </ScrollView>
      )}
      {hasViewerFailed ? (
        <ScrollView contentContainerStyle={styles.action}>
          <EmptyState
            icon={FileX}
            title="Couldn’t show the pages"
            message="You can still share or print the PDF."
          />
        </ScrollView>
      ) : (
        <Column isFlexible>
          <PdfViewer uri={cache.getUri(path)} onError={() => setHasViewerFailed(true)} />
        </Column>
      )}
      {showsNextSteps && (
        <NextStepsSheet
          steps={nextSteps}
          city={kind === 'neighbor' ? null : job.property.city}
          onClose={() => setShowsNextSteps(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  checklists: { flexGrow: 0, maxHeight: '45%' },
  action: { flexGrow: 1 },
});
