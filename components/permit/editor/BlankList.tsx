import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { createFreeBlank, type EditableBlank } from '@/lib/formFill/editableBlanks';
import { describeContent, getContentLabel } from '@/lib/permit/values';
import { SPACING } from '@/lib/theme/tokens';

import type { FormEditor } from './useFormEditor';

export function getBlankTitle({ label, entry, isCheckbox }: EditableBlank): string {
  if (label) return label;
  if (entry) return getContentLabel(entry.content);
  return isCheckbox ? 'Unlabeled box' : 'Unlabeled blank';
}

type SectionProps = { title: string; blanks: EditableBlank[]; editor: FormEditor };

function BlankSection({ title, blanks, editor }: SectionProps): ReactElement | null {
  if (blanks.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {blanks.map((blank) => (
          <ListRow
            key={blank.id}
            title={getBlankTitle(blank)}
            detail={blank.entry && describeContent(blank.entry.content, editor.job)}
            onPress={() => {
              editor.selectBlank(blank);
              editor.openBlank(blank);
            }}
          />
        ))}
      </ListCard>
    </Section>
  );
}

/** The current page as rows, for checking it quickly and for screen readers. */
export function BlankList({ editor }: { editor: FormEditor }): ReactElement {
  const { form, page, pageIndex, pageBlanks } = editor;
  const emptyBlanks = pageBlanks.filter(({ entry }) => !entry);
  const center = { x: page.width / 2, y: page.height / 2 };
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {page.blanks.length === 0 && (
        <Text color="textMuted">No blanks found. Tap the page where a value should go.</Text>
      )}
      <BlankSection
        title="Filled in"
        blanks={pageBlanks.filter(({ entry }) => entry)}
        editor={editor}
      />
      <BlankSection
        title="Empty"
        blanks={emptyBlanks.filter(({ isReserved }) => !isReserved)}
        editor={editor}
      />
      <BlankSection
        title="For signatures and others"
        blanks={emptyBlanks.filter(({ isReserved }) => isReserved)}
        editor={editor}
      />
      <Button
        label="Add a value to the page"
        variant="secondary"
        onPress={() => editor.openBlank(createFreeBlank(page, pageIndex, center, form.entries))}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
