import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import type { EditableBlank } from '@/lib/formFill/editableBlanks';
import { getSuggestion } from '@/lib/formFill/entryEdits';
import { describeMissingCharacter } from '@/lib/formFill/fill/entryProblems';
import type { EntryContent } from '@/lib/model/form';
import type { Job } from '@/lib/model/job';
import { textSchema } from '@/lib/permit/validation';
import {
  describeContent,
  FORM_VALUES,
  getContentGroup,
  getContentLabel,
  resolveContent,
} from '@/lib/permit/values';
import type { ValueGroup } from '@/lib/permit/values/formValue';
import { useColors } from '@/lib/theme/hooks';

import type { FormEditor } from './useFormEditor';

const GROUPS = [
  { label: 'Site', value: 'site' },
  { label: 'Fence', value: 'fence' },
  { label: 'Owner', value: 'owner' },
  { label: 'Contractor', value: 'contractor' },
  { label: 'Tenant', value: 'tenant' },
  { label: 'Applicant', value: 'applicant' },
  { label: 'Check', value: 'check' },
] as const;

/** The entry's content, or else the best guess for an empty `blank`. */
function getInitialContent(blank: EditableBlank): EntryContent {
  if (blank.entry) return blank.entry.content;
  if (blank.isCheckbox) return { kind: 'check' };
  const suggestion = getSuggestion(blank);
  return suggestion?.kind === 'value'
    ? { ...suggestion, printedUnit: blank.printedUnit }
    : { kind: 'text', text: '' };
}

function listContents(group: ValueGroup): EntryContent[] {
  const contents = FORM_VALUES.filter((value) => value.group === group).map(
    ({ key }): EntryContent => ({ kind: 'value', valueKey: key }),
  );
  return group === 'check' ? [{ kind: 'check' }, ...contents] : contents;
}

type ListProps = {
  job: Job;
  group: ValueGroup;
  selectedContent: EntryContent;
  onSelect: (content: EntryContent) => void;
};

function ContentList({ job, group, selectedContent, onSelect }: ListProps): ReactElement {
  const colors = useColors();
  return (
    <Column style={styles.contents}>
      <List>
        {listContents(group).map((content) => {
          const label = getContentLabel(content);
          const isSelected = label === getContentLabel(selectedContent);
          return (
            <ListRow
              key={label}
              title={label}
              detail={describeContent(content, job)}
              isSelected={isSelected}
              trailing={isSelected ? <Check size={20} color={colors.primary} /> : null}
              onPress={() => onSelect(content)}
            />
          );
        })}
      </List>
    </Column>
  );
}

type Props = { editor: FormEditor; blank: EditableBlank };

/** Takes typed text, or lists the job's values by group. Typing over a value unlinks it. */
export function ContentSheet({ editor, blank }: Props): ReactElement {
  const { job, font, openBlank } = editor;
  const [draft, setDraft] = useState(() => getInitialContent(blank));
  const value = resolveContent(draft, job);
  const [group, setGroup] = useState<ValueGroup | undefined>(
    typeof value === 'boolean' ? 'check' : undefined,
  );
  const valueText = typeof value === 'string' ? value : '';
  const isTyped = draft.kind === 'text';
  const error = isTyped
    ? (textSchema.safeParse(draft.text).error?.issues[0].message ??
      describeMissingCharacter(value, font))
    : undefined;

  const saveDraft = (): void => {
    if (error) return setGroup(undefined);
    if (draft === blank.entry?.content) return openBlank();
    if (!isTyped || value !== '') return editor.setContent(blank, draft);
    if (blank.entry) editor.deleteEntry(blank.entry);
    openBlank();
  };
  const showValues = (): void => {
    const draftGroup = getContentGroup(isTyped ? (getSuggestion(blank) ?? draft) : draft);
    setGroup(draftGroup === 'text' || !draftGroup ? 'site' : draftGroup);
  };

  return (
    <Sheet title={blank.label || 'What goes here?'} onClose={() => openBlank()} onSave={saveDraft}>
      {!group && (
        <Field
          label="Answer"
          value={isTyped ? draft.text : valueText}
          hint={draft.kind === 'value' ? `From this job: ${getContentLabel(draft)}` : undefined}
          error={error}
          autoFocus={isTyped && !blank.isFree}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          onChangeText={(text) => setDraft({ kind: 'text', text })}
          onSubmitEditing={saveDraft}
        />
      )}
      <Button
        label={group ? 'Type it instead' : 'Choose from this job'}
        variant="secondary"
        isCompact
        onPress={group ? () => setGroup(undefined) : showValues}
      />
      {group && (
        <>
          <ChoiceGroup label="From this job" options={GROUPS} value={group} onChange={setGroup} />
          <ContentList job={job} group={group} selectedContent={draft} onSelect={setDraft} />
        </>
      )}
    </Sheet>
  );
}

// Keeps the sheet at one height, so that the groups do not move under the user's finger.
const styles = StyleSheet.create({ contents: { minHeight: 720 } });
