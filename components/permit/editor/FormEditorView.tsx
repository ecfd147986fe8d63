import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useBackHandler } from '@/components/ui/useBackHandler';
import { useIsWide } from '@/lib/theme/hooks';
import { SPACING } from '@/lib/theme/tokens';

import { BlankList } from './BlankList';
import { ContentSheet } from './ContentSheet';
import { EditorFooter } from './EditorFooter';
import { FormMenuSheet } from './FormMenuSheet';
import { PagePane, PageStepper } from './PagePane';
import { type EditorSource, useFormEditor } from './useFormEditor';

export const EDITOR_TITLE = 'Fill in';

const VIEWS = [
  { label: 'Page', value: 'page' },
  { label: 'List', value: 'list' },
];

export function FormEditorView(source: EditorSource): ReactElement {
  const editor = useFormEditor(source);
  const isWide = useIsWide();
  const [view, setView] = useState('page');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  useBackHandler(editor.selectedBlank !== undefined && !editor.openedBlank, editor.selectBlank);
  const pagePane = <PagePane editor={editor} />;
  const actions = (
    <>
      <IconButton
        icon={Undo2}
        accessibilityLabel="Undo"
        isDisabled={!editor.canUndo}
        isRepeatable
        onPress={editor.undoEdit}
      />
      <IconButton icon={Ellipsis} accessibilityLabel="More" onPress={() => setIsMenuOpen(true)} />
    </>
  );
  return (
    <>
      <Screen
        header={<ScreenHeader title={EDITOR_TITLE} actions={actions} />}
        footer={<EditorFooter editor={editor} />}
        aside={pagePane}
        isScrollable={false}
      >
        <Row gap="sm" style={styles.toolbar}>
          <Column isFlexible>
            {isWide ? (
              <Text variant="heading" numberOfLines={1} style={styles.name}>
                {source.name}
              </Text>
            ) : (
              <SegmentedControl label="View" options={VIEWS} value={view} onChange={setView} />
            )}
          </Column>
          <PageStepper editor={editor} />
        </Row>
        {isWide || view === 'list' ? (
          <BlankList key={editor.pageIndex} editor={editor} />
        ) : (
          pagePane
        )}
      </Screen>
      {editor.openedBlank && <ContentSheet editor={editor} blank={editor.openedBlank} />}
      {isMenuOpen && <FormMenuSheet editor={editor} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  name: { paddingVertical: SPACING.sm },
  toolbar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
