import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { EditableBlank } from '@/lib/formFill/editableBlanks';
import { describeEntryProblem } from '@/lib/formFill/fill/entryProblems';
import { moveBounds, resizeBounds } from '@/lib/formFill/pageBounds';
import type { Bounds } from '@/lib/geometry/bounds';
import { describeContent } from '@/lib/permit/values';
import { SPACING } from '@/lib/theme/tokens';

import { getBlankTitle } from './BlankList';
import type { FormEditor } from './useFormEditor';

/** Larger text in the footer would leave no room for the page. */
export const MAX_FONT_SCALE = 1.4;

/** A screen reader's substitutes for dragging, by their spoken labels. */
const BOUNDS_ACTIONS: Record<string, (bounds: Bounds) => Bounds> = {
  'Move left': (bounds) => moveBounds(bounds, { x: -6, y: 0 }),
  'Move right': (bounds) => moveBounds(bounds, { x: 6, y: 0 }),
  'Move up': (bounds) => moveBounds(bounds, { x: 0, y: -6 }),
  'Move down': (bounds) => moveBounds(bounds, { x: 0, y: 6 }),
  'Make wider': (bounds) => resizeBounds(bounds, { x: 18, y: 0 }),
  'Make narrower': (bounds) => resizeBounds(bounds, { x: -18, y: 0 }),
  'Make taller': (bounds) => resizeBounds(bounds, { x: 0, y: 12 }),
  'Make shorter': (bounds) => resizeBounds(bounds, { x: 0, y: -12 }),
};
const ACCESSIBILITY_ACTIONS = Object.keys(BOUNDS_ACTIONS).map((name) => ({ name, label: name }));

export function SelectionBar({
  editor,
  blank,
}: {
  editor: FormEditor;
  blank: EditableBlank;
}): ReactElement {
  const { job, font, nextBlank } = editor;
  const { entry, isCheckbox } = blank;
  const title = getBlankTitle(blank);
  const problem = entry && describeEntryProblem(entry, job, font);
  const status = problem ?? (entry ? describeContent(entry.content, job) : 'Empty');
  const isEmptyBox = isCheckbox && !entry;
  useAnnouncement(`${title}, ${status}`);
  return (
    <>
      <Row>
        <Column
          isFlexible
          accessible
          aria-label={`Selected: ${title}. ${status}`}
          accessibilityActions={entry && ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            entry && editor.moveEntry(entry, BOUNDS_ACTIONS[nativeEvent.actionName](entry.bounds))
          }
        >
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </Text>
          <Text
            variant="caption"
            color={problem ? 'fail' : 'textMuted'}
            numberOfLines={problem ? 3 : 1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {status}
          </Text>
        </Column>
        {entry && (
          <IconButton
            icon={Trash}
            color="textMuted"
            accessibilityLabel="Remove"
            onPress={() => editor.deleteEntry(entry)}
          />
        )}
        <IconButton
          icon={X}
          color="textMuted"
          accessibilityLabel="Deselect"
          style={styles.deselect}
          onPress={() => editor.selectBlank()}
        />
      </Row>
      <Row gap="sm">
        <Button
          label={entry ? 'Change' : isEmptyBox ? 'Check' : 'Fill in'}
          variant="secondary"
          maxFontScale={MAX_FONT_SCALE}
          style={styles.action}
          onPress={() =>
            isEmptyBox ? editor.setContent(blank, { kind: 'check' }) : editor.openBlank(blank)
          }
        />
        <Button
          label={nextBlank ? 'Next' : 'Finish'}
          maxFontScale={MAX_FONT_SCALE}
          isRepeatable={nextBlank !== undefined}
          style={styles.action}
          onPress={() => editor.selectBlank(nextBlank)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ deselect: { marginRight: -SPACING.sm }, action: { flex: 1 } });
