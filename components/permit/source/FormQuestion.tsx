import FileX from 'lucide-react-native/icons/file-x';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { FailureNotice, useAction } from '@/components/ui/useAction';
import { useServices } from '@/lib/services/context';

import { STORAGE_FAILURE } from './useCityFormActions';

const MAX_FONT_SCALE = 1.4;

type Props = {
  title: string;
  message: string;
  pdfPath?: string;
  rejectLabel: string;
  confirmLabel: string;
  onReject: () => void;
  onConfirm: () => Promise<void>;
};

/** Shows the pages at `pdfPath` with a question, which can be answered only while they show. */
export function FormQuestion(props: Props): ReactElement {
  const { title, message, pdfPath, rejectLabel, confirmLabel, onReject, onConfirm } = props;
  const { files, PdfViewer } = useServices();
  const [hasViewerFailed, setHasViewerFailed] = useState(false);
  const { pendingName, failure, runAction } = useAction({ confirm: STORAGE_FAILURE });
  const header = <ScreenHeader title={title} />;

  if (!pdfPath || !files.hasFile(pdfPath) || hasViewerFailed) {
    return (
      <Screen header={header}>
        <EmptyState icon={FileX} title="The form can’t be shown" message="Choose its PDF again.">
          <Button label="Go back" onPress={navigateBack} />
        </EmptyState>
      </Screen>
    );
  }

  const buttonProps = { maxFontScale: MAX_FONT_SCALE, style: styles.action };
  const footer = (
    <>
      <FailureNotice failure={failure} />
      <Text variant="caption" color="textMuted" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {message}
      </Text>
      <Row gap="sm" isWrapping>
        <Button {...buttonProps} label={rejectLabel} variant="secondary" onPress={onReject} />
        <Button
          {...buttonProps}
          label={confirmLabel}
          isBusy={pendingName !== undefined}
          onPress={() => runAction('confirm', onConfirm)}
        />
      </Row>
    </>
  );
  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <Column isFlexible>
        <PdfViewer uri={files.getUri(pdfPath)} onError={() => setHasViewerFailed(true)} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
