import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { createFreeSlot, type Slot } from '@/lib/formFill/slots';
import { describeContent, getContentLabel } from '@/lib/permit/values';
import { SPACING } from '@/lib/theme/tokens';

import type { FormEditor } from './useFormEditor';

function getSlotTitle({ label, entry, isCheckbox }: Slot, index: number): string {
  if (label) return label;
  return entry ? 'Placed by you' : `${isCheckbox ? 'Box' : 'Blank'} ${index + 1}`;
}

type SectionProps = { title: string; slots: Slot[]; editor: FormEditor };

function SlotSection({ title, slots, editor }: SectionProps): ReactElement | null {
  if (slots.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {slots.map((slot, index) => {
          const content = slot.entry?.content;
          return (
            <ListRow
              key={index}
              title={getSlotTitle(slot, editor.slots.indexOf(slot))}
              detail={
                content && `${getContentLabel(content)} · ${describeContent(content, editor.job)}`
              }
              onPress={() => editor.openSlot(slot)}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}

/** The current page as rows, for checking it quickly and for screen readers. */
export function SlotList({ editor }: { editor: FormEditor }): ReactElement {
  const { page, slots, entries } = editor;
  const center = { x: page.width / 2, y: page.height / 2 };
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {page.targets.length === 0 && (
        <Text color="textMuted">
          No fields or blanks were found on this page. Tap the page wherever a value should go.
        </Text>
      )}
      <SlotSection title="Filled in" slots={slots.filter((slot) => slot.entry)} editor={editor} />
      <SlotSection title="Empty" slots={slots.filter((slot) => !slot.entry)} editor={editor} />
      <Button
        label="Add a value to the page"
        variant="secondary"
        onPress={() => editor.openSlot(createFreeSlot(page, center, entries))}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
