import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { createFreeBlank, type EditableBlank } from '@/lib/formFill/editableBlanks';
import { describeEntryProblem } from '@/lib/formFill/fill/entryProblems';
import { describeContent, getContentLabel, resolveContent } from '@/lib/permit/values';
import { SPACING } from '@/lib/theme/tokens';

import type { FormEditor } from './useFormEditor';

export function getBlankTitle({ label, entry, isCheckbox }: EditableBlank): string {
  if (label) return label;
  if (entry) return getContentLabel(entry.content);
  return isCheckbox ? 'Unlabeled box' : 'Unlabeled blank';
}

function BlankRow({ blank, editor }: { blank: EditableBlank; editor: FormEditor }): ReactElement {
  const { entry } = blank;
  const problem = entry && describeEntryProblem(entry, editor.job, editor.font);
  return (
    <ListRow
      title={getBlankTitle(blank)}
      detail={problem ?? (entry && describeContent(entry.content, editor.job))}
      isDestructive={problem !== undefined}
      onPress={() => {
        editor.selectBlank(blank);
        editor.openBlank(blank);
      }}
    />
  );
}

type SectionProps = { title: string; blanks: EditableBlank[]; editor: FormEditor };

function BlankSection({ title, blanks, editor }: SectionProps): ReactElement | null {
  if (blanks.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {blanks.map((blank) => (
          <BlankRow key={blank.id} blank={blank} editor={editor} />
        ))}
      </ListCard>
    </Section>
  );
}

/** The current page as rows, for checking it quickly and for screen readers. */
export function BlankList({ editor }: { editor: FormEditor }): ReactElement {
  const { job, form, page, pageIndex, pageBlanks } = editor;
  const filledBlanks = pageBlanks.filter(
    ({ entry }) => entry && resolveContent(entry.content, job),
  );
  const emptyBlanks = pageBlanks.filter((blank) => !filledBlanks.includes(blank));
  const center = { x: page.width / 2, y: page.height / 2 };
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {page.blanks.length === 0 && <Text color="textMuted">No blanks found on this page.</Text>}
      <BlankSection title="Filled in" blanks={filledBlanks} editor={editor} />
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
