import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { Section } from '@/components/ui/Section';
import { TextLink } from '@/components/ui/TextLink';
import { updateJobPart } from '@/lib/jobs/store';
import type { Job } from '@/lib/model/job';
import { editLetter, getLetterText, MAX_LETTER_LENGTH } from '@/lib/packet/letter/letterText';
import { formatCount, formatNumber } from '@/lib/text/format';

const LIMIT_TEXT = formatCount(MAX_LETTER_LENGTH, 'character');

type Props = {
  job: Job;
  /** Text over the limit stays in the field, unsaved, until the user shortens or discards it. */
  overlongText?: string;
  setOverlongText: (text?: string) => void;
};

export function LetterEditor({ job, overlongText, setOverlongText }: Props): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const text = overlongText ?? getLetterText(job);
  const isOverlong = overlongText !== undefined;
  usePreventRemove(isOverlong, ({ data }) => setBlockedAction(data.action));

  const changeText = (nextText: string): void => {
    const isWithinLimit = nextText.length <= MAX_LETTER_LENGTH;
    setOverlongText(isWithinLimit ? undefined : nextText);
    if (isWithinLimit)
      updateJobPart(job.id, 'documents', () => ({ editedLetter: editLetter(job, nextText) }));
  };
  const resetLetter = (): void => {
    setIsConfirmingReset(false);
    setOverlongText(undefined);
    updateJobPart(job.id, 'documents', () => ({ editedLetter: null }));
  };

  const excessCount = formatNumber(text.length - MAX_LETTER_LENGTH, 0);
  const isEdited = isOverlong || job.documents.editedLetter !== null;
  return (
    <Section
      title="Your letter"
      action={
        isEdited && <TextLink label="Start over" onPress={() => setIsConfirmingReset(true)} />
      }
    >
      <Field
        label="Letter text"
        isLabelHidden
        multiline
        scrollEnabled={false}
        value={text}
        onChangeText={changeText}
        hint="Each copy adds a greeting, your name, a small plan and a place to sign."
        error={
          isOverlong ? `The limit is ${LIMIT_TEXT}. Remove ${excessCount} to save.` : undefined
        }
        style={styles.input}
      />
      {isConfirmingReset && (
        <Dialog
          title="Start the letter over?"
          message="Your wording is replaced by a letter written from the plan."
          confirmLabel="Replace my wording"
          isDestructive
          onConfirm={resetLetter}
          onCancel={() => setIsConfirmingReset(false)}
        />
      )}
      {blockedAction && (
        <Dialog
          title="Leave without your last changes?"
          message={`The letter is over ${LIMIT_TEXT}. If you leave, it goes back to the last version that fit.`}
          confirmLabel="Leave"
          isDestructive
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(undefined)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 400, lineHeight: 23 } });
