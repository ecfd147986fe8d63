import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { List, ListCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import type { EditableBlank } from '@/lib/formFill/editableBlanks';
import { getSuggestion } from '@/lib/formFill/entryEdits';
import { describeMissingCharacter } from '@/lib/formFill/fill/entryProblems';
import type { EntryContent } from '@/lib/model/form';
import { textSchema } from '@/lib/permit/validation';
import {
  describeContent,
  FORM_VALUES,
  getContentGroup,
  getContentLabel,
  resolveContent,
} from '@/lib/permit/values';
import type { ValueGroup } from '@/lib/permit/values/formValue';
import { cleanText } from '@/lib/text/cleanText';
import { useColors } from '@/lib/theme/hooks';

import type { FormEditor } from './useFormEditor';

type Props = { editor: FormEditor; blank: EditableBlank };

const GROUPS = [
  { label: 'Site', value: 'site' },
  { label: 'Fence', value: 'fence' },
  { label: 'Owner', value: 'owner' },
  { label: 'Contractor', value: 'contractor' },
  { label: 'Tenant', value: 'tenant' },
  { label: 'Applicant', value: 'applicant' },
  { label: 'Check', value: 'check' },
] as const;

function listContents(group: ValueGroup): EntryContent[] {
  const contents = FORM_VALUES.filter((value) => value.group === group).map(
    ({ key }): EntryContent => ({ kind: 'value', valueKey: key }),
  );
  return group === 'check' ? [{ kind: 'check' }, ...contents] : contents;
}

function ContentRow({
  editor,
  blank,
  content,
  isSuggested,
}: Props & { content: EntryContent; isSuggested?: boolean }): ReactElement {
  const colors = useColors();
  const label = getContentLabel(content);
  const isCurrent = blank.entry && getContentLabel(blank.entry.content) === label;
  const currentMark = isCurrent ? <Check size={20} color={colors.primary} /> : null;
  return (
    <ListRow
      title={label}
      detail={describeContent(content, editor.job)}
      isSelected={isCurrent}
      trailing={isSuggested ? <Chip label="Suggested" tone="primary" /> : currentMark}
      onPress={() => editor.setContent(blank, content)}
    />
  );
}

/** Takes typed text, or lists the job's values by group. */
export function ContentSheet({ editor, blank }: Props): ReactElement {
  const { job, font, openBlank } = editor;
  const current = blank.entry?.content;
  const currentValue = current && resolveContent(current, job);
  const initialText = typeof currentValue === 'string' ? currentValue : '';
  const [text, setText] = useState(initialText);
  const [group, setGroup] = useState<ValueGroup | undefined>(
    blank.isCheckbox || typeof currentValue === 'boolean' ? 'check' : undefined,
  );
  const suggestion = current?.kind === 'value' ? undefined : getSuggestion(blank);
  const error =
    textSchema.safeParse(text).error?.issues[0].message ??
    describeMissingCharacter(cleanText(text), font);

  const saveText = (): void => {
    // Unchanged text stays linked to the job.
    if (text === initialText) return openBlank();
    if (error) return;
    if (cleanText(text) !== '') return editor.setContent(blank, { kind: 'text', text });
    if (blank.entry) editor.deleteEntry(blank.entry);
    openBlank();
  };
  const showValues = (): void => {
    const currentGroup = getContentGroup(current ?? suggestion ?? { kind: 'text', text });
    setGroup(currentGroup === 'text' || !currentGroup ? 'site' : currentGroup);
  };

  return (
    <Sheet
      title={blank.label || 'What goes here?'}
      onClose={() => openBlank()}
      onSave={group ? undefined : saveText}
      footer={
        !group && <Button label="Choose from this job" variant="plain" onPress={showValues} />
      }
    >
      {suggestion && (
        <ListCard>
          <ContentRow editor={editor} blank={blank} content={suggestion} isSuggested />
        </ListCard>
      )}
      {group ? (
        <>
          <Button
            label="Type it instead"
            variant="secondary"
            isCompact
            onPress={() => setGroup(undefined)}
          />
          <ChoiceGroup label="From this job" options={GROUPS} value={group} onChange={setGroup} />
          <Column style={styles.contents}>
            <List>
              {listContents(group).map((content) => (
                <ContentRow
                  key={getContentLabel(content)}
                  editor={editor}
                  blank={blank}
                  content={content}
                />
              ))}
            </List>
          </Column>
        </>
      ) : (
        <Field
          label="Your text"
          value={text}
          error={error}
          autoFocus={!suggestion && !blank.isFree}
          returnKeyType="done"
          onChangeText={setText}
          onSubmitEditing={saveText}
        />
      )}
    </Sheet>
  );
}

// Keeps the sheet at one height, so that the groups do not move under the user's finger.
const styles = StyleSheet.create({ contents: { minHeight: 720 } });
