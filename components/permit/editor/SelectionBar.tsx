import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { describeEntryProblem } from '@/lib/formFill/fill/entryProblems';
import { type Box, moveBox, resizeBox } from '@/lib/geometry/box';
import type { FormEntry } from '@/lib/model/cityForm';
import { describeContent, getContentLabel, resolveContent } from '@/lib/permit/values';
import { SPACING } from '@/lib/theme/tokens';

import type { FormEditor } from './useFormEditor';

/** A screen reader's substitutes for dragging, by their spoken labels. */
const BOX_ACTIONS: Record<string, (box: Box) => Box> = {
  'Move left': (box) => moveBox(box, { x: -6, y: 0 }),
  'Move right': (box) => moveBox(box, { x: 6, y: 0 }),
  'Move up': (box) => moveBox(box, { x: 0, y: -6 }),
  'Move down': (box) => moveBox(box, { x: 0, y: 6 }),
  'Make wider': (box) => resizeBox(box, { x: 18, y: 0 }),
  'Make narrower': (box) => resizeBox(box, { x: -18, y: 0 }),
};
const ACCESSIBILITY_ACTIONS = Object.keys(BOX_ACTIONS).map((name) => ({ name, label: name }));

export function SelectionBar({
  editor,
  entry,
}: {
  editor: FormEditor;
  entry: FormEntry;
}): ReactElement {
  const { job, font, slots } = editor;
  const label = getContentLabel(entry.content);
  const valueText = describeContent(entry.content, job);
  const problem = describeEntryProblem(entry, job, font);
  const hint = resolveContent(entry.content, job)
    ? 'Drag to move it, or its dot to resize.'
    : `${valueText}, so this prints blank.`;
  useAnnouncement(problem ?? `${label}, ${valueText}`);
  return (
    <>
      <Row>
        <Column
          isFlexible
          accessible
          aria-label={`Selected: ${label}. ${problem ?? valueText}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            editor.setEntryBox(entry, BOX_ACTIONS[nativeEvent.actionName](entry.box))
          }
        >
          <Text variant="label" numberOfLines={1}>
            {label}
          </Text>
          <Text
            variant="caption"
            color={problem ? 'fail' : 'textMuted'}
            maxFontSizeMultiplier={1.4}
          >
            {problem ?? hint}
          </Text>
        </Column>
        <IconButton
          icon={X}
          color="textMuted"
          accessibilityLabel="Deselect"
          style={styles.deselect}
          onPress={() => editor.selectEntry()}
        />
      </Row>
      <Row gap="sm" isWrapping>
        <Button
          label="Change"
          variant="secondary"
          icon={Pencil}
          isCompact
          style={styles.action}
          onPress={() => editor.openSlot(slots.find((slot) => slot.entry === entry))}
        />
        <Button
          label="Remove"
          variant="destructive"
          icon={Trash}
          isCompact
          style={styles.action}
          onPress={() => editor.deleteEntry(entry)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  deselect: { marginRight: -SPACING.sm },
  action: { flexGrow: 1 },
});
