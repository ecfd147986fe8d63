import { router } from 'expo-router';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getJobHref } from '@/components/navigation/routes';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useBackHandler } from '@/components/ui/useBackHandler';
import { useIsWide } from '@/lib/theme/hooks';
import { SPACING } from '@/lib/theme/tokens';

import { ContentSheet } from './ContentSheet';
import { EditorFooter } from './EditorFooter';
import { PagePane, PageStepper } from './PagePane';
import { SlotList } from './SlotList';
import { type EditorSource, useFormEditor } from './useFormEditor';

const VIEWS = [
  { label: 'Page', value: 'page' },
  { label: 'List', value: 'list' },
];

export function EditorHeader({ jobId }: { jobId: string }): ReactElement {
  return (
    <ScreenHeader
      title="The city’s own form"
      actions={
        <IconButton
          icon={UserRoundPen}
          accessibilityLabel="Edit owner and contractor"
          onPress={() => router.navigate(getJobHref(jobId, 'applicant'))}
        />
      }
    />
  );
}

export function CityFormEditor(source: EditorSource): ReactElement {
  const editor = useFormEditor(source);
  const isWide = useIsWide();
  const [view, setView] = useState('page');
  useBackHandler(editor.selectedEntry !== undefined && !editor.openedSlot, editor.selectEntry);
  const pagePane = <PagePane editor={editor} />;
  return (
    <Screen
      header={<EditorHeader jobId={source.job.id} />}
      footer={<EditorFooter editor={editor} />}
      aside={pagePane}
      isScrollable={false}
    >
      <Row gap="sm" style={styles.toolbar}>
        <Column isFlexible>
          {isWide ? (
            <Text variant="heading" numberOfLines={1}>
              {source.form.displayName}
            </Text>
          ) : (
            <SegmentedControl label="View" options={VIEWS} value={view} onChange={setView} />
          )}
        </Column>
        <PageStepper editor={editor} />
      </Row>
      {isWide || view === 'list' ? <SlotList key={editor.pageIndex} editor={editor} /> : pagePane}
      {editor.openedSlot && <ContentSheet editor={editor} slot={editor.openedSlot} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
