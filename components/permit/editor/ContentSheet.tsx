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
import { describeMissingCharacter } from '@/lib/formFill/fill/entryProblems';
import type { Slot } from '@/lib/formFill/slots';
import type { EntryContent } from '@/lib/model/cityForm';
import { textSchema } from '@/lib/permit/validation';
import {
  describeContent,
  FORM_VALUES,
  getContentGroup,
  getContentLabel,
} from '@/lib/permit/values';
import type { ValueGroup } from '@/lib/permit/values/formValue';
import { cleanText } from '@/lib/text/cleanText';
import { useColors } from '@/lib/theme/hooks';

import type { FormEditor } from './useFormEditor';

type Props = { editor: FormEditor; slot: Slot };

const GROUPS = [
  { label: 'Site', value: 'site' },
  { label: 'Fence', value: 'fence' },
  { label: 'Owner', value: 'owner' },
  { label: 'Contractor', value: 'contractor' },
  { label: 'Tenant', value: 'tenant' },
  { label: 'Applicant', value: 'applicant' },
  { label: 'Check', value: 'check' },
  { label: 'Text', value: 'text' },
] as const;

function listContents(group: ValueGroup): EntryContent[] {
  const contents = FORM_VALUES.filter((value) => value.group === group).map(
    ({ key }): EntryContent => ({ kind: 'value', valueKey: key }),
  );
  return group === 'check' ? [{ kind: 'check' }, ...contents] : contents;
}

type RowProps = { editor: FormEditor; content: EntryContent; isSuggested?: boolean };

function ContentRow({ editor, content, isSuggested }: RowProps): ReactElement {
  const colors = useColors();
  const label = getContentLabel(content);
  const isCurrent = editor.selectedEntry && getContentLabel(editor.selectedEntry.content) === label;
  const currentMark = isCurrent ? <Check size={20} color={colors.primary} /> : null;
  return (
    <ListRow
      title={label}
      detail={describeContent(content, editor.job)}
      isSelected={isCurrent}
      trailing={isSuggested ? <Chip label="Suggested" tone="primary" /> : currentMark}
      onPress={() => {
        editor.setSlotContent(content);
        editor.closeSlot();
      }}
    />
  );
}

/** Saves as the user types, so that closing the sheet loses nothing. */
function OwnTextField({ editor }: { editor: FormEditor }): ReactElement {
  const content = editor.selectedEntry?.content;
  const [text, setText] = useState(content?.kind === 'text' ? content.text : '');
  const changeText = (nextText: string): void => {
    setText(nextText);
    if (!textSchema.safeParse(nextText).success) return;
    editor.setSlotContent(cleanText(nextText) ? { kind: 'text', text: nextText } : null);
  };
  const error =
    textSchema.safeParse(text).error?.issues[0].message ??
    describeMissingCharacter(cleanText(text), editor.font);
  return (
    <Column gap="lg">
      <Field
        label="Your text"
        hint="For this job only."
        value={text}
        error={error}
        autoFocus
        returnKeyType="done"
        onChangeText={changeText}
        onSubmitEditing={error ? undefined : editor.closeSlot}
      />
      <Button
        label="Put it on the form"
        isDisabled={error !== undefined}
        onPress={editor.closeSlot}
      />
    </Column>
  );
}

export function ContentSheet({ editor, slot }: Props): ReactElement {
  const { entry, label, isCheckbox, suggestedValueKey } = slot;
  const suggestion: EntryContent | undefined =
    suggestedValueKey && !entry ? { kind: 'value', valueKey: suggestedValueKey } : undefined;
  const initialContent = entry?.content ?? suggestion;
  const [group, setGroup] = useState(
    (initialContent && getContentGroup(initialContent)) ?? (isCheckbox ? 'check' : 'site'),
  );
  return (
    <Sheet title={label || 'What goes here?'} onClose={editor.closeSlot}>
      {suggestion && (
        <ListCard>
          <ContentRow editor={editor} content={suggestion} isSuggested />
        </ListCard>
      )}
      <ChoiceGroup
        label="A value, a check mark or your own text"
        options={GROUPS}
        value={group}
        onChange={setGroup}
      />
      {group === 'text' ? (
        <OwnTextField editor={editor} />
      ) : (
        <Column style={styles.contents}>
          <List>
            {listContents(group).map((content) => (
              <ContentRow key={getContentLabel(content)} editor={editor} content={content} />
            ))}
          </List>
        </Column>
      )}
    </Sheet>
  );
}

// Keeps the sheet at one height, so that the groups do not move under the user's finger.
const styles = StyleSheet.create({ contents: { minHeight: 720 } });
