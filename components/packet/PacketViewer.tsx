import { router } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { getJobHref } from '@/components/navigation/routes';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { FailureNotice, useAction } from '@/components/ui/useAction';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { BuiltDocument } from '@/lib/packet/buildDocument';
import { useServices } from '@/lib/services/context';
import { formatFileSize } from '@/lib/text/fileSize';
import { formatCount } from '@/lib/text/format';
import { SPACING } from '@/lib/theme/tokens';

import { Checklist } from './Checklist';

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

export function PacketViewer({
  jobId,
  packet,
}: {
  jobId: string;
  packet: BuiltDocument;
}): ReactElement {
  const { PdfViewer, cache, printer, sharing } = useServices();
  const [hasViewerFailed, setHasViewerFailed] = useState(false);
  const { pendingName, failure, runAction } = useAction(FAILURES);
  const summary = `${formatCount(packet.pageCount, 'page')} · ${formatFileSize(packet.sizeBytes)}`;
  useAnnouncement(`Your packet is ready. ${summary}`);

  const footer = (
    <>
      <FailureNotice failure={failure} />
      <Row gap="sm" isWrapping>
        <Button
          label="Print"
          icon={Printer}
          isBusy={pendingName === 'print'}
          variant="secondary"
          onPress={() => runAction('print', () => printer.printFile(packet.path))}
          style={styles.action}
        />
        <Button
          label="Share"
          icon={Share}
          isBusy={pendingName === 'share'}
          onPress={() => runAction('share', () => sharing.sharePdf(packet.path))}
          style={styles.action}
        />
      </Row>
      <Text variant="caption" color="textMuted" isCentered>
        Print at 100% to keep the plan to scale.
      </Text>
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Preview" />} footer={footer} isScrollable={false}>
      <Row isJustified isWrapping style={styles.inset}>
        <Text variant="captionStrong" numberOfLines={1} ellipsizeMode="middle">
          {packet.fileName}
        </Text>
        <Text variant="caption" color="textMuted">
          {summary}
        </Text>
      </Row>
      {packet.warnings.length > 0 && (
        <ScrollView style={styles.warnings} contentContainerStyle={styles.inset}>
          <Checklist
            title="Left out of this PDF"
            items={packet.warnings}
            onOpen={({ screenName }) => router.replace(getJobHref(jobId, screenName))}
          />
        </ScrollView>
      )}
      {hasViewerFailed ? (
        <ScrollView contentContainerStyle={styles.action}>
          <EmptyState
            icon={FileX}
            title="Couldn’t show the pages"
            message="The PDF is built. You can still share or print it."
          />
        </ScrollView>
      ) : (
        <Column isFlexible>
          <PdfViewer uri={cache.getUri(packet.path)} onError={() => setHasViewerFailed(true)} />
        </Column>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { columnGap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  warnings: { flexGrow: 0, maxHeight: '35%' },
  action: { flexGrow: 1 },
});
