import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { Section } from '@/components/ui/Section';
import { TextLink } from '@/components/ui/TextLink';
import { changeJobWithUndo } from '@/components/ui/undoToast';
import { saveLetter } from '@/lib/jobs/documentEdits';
import type { Job } from '@/lib/model/job';
import {
  editLetterMessage,
  getLetterMessage,
  MAX_MESSAGE_LENGTH,
} from '@/lib/packet/letter/message';
import { formatCount, formatNumber } from '@/lib/text/format';

const LIMIT_TEXT = formatCount(MAX_MESSAGE_LENGTH, 'character');

type Props = {
  job: Job;
  /** Text over the limit stays in the field, unsaved, until the user shortens or discards it. */
  overlongText?: string;
  setOverlongText: (text?: string) => void;
};

export function LetterEditor({ job, overlongText, setOverlongText }: Props): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const text = overlongText ?? getLetterMessage(job);
  const isOverlong = overlongText !== undefined;
  usePreventRemove(isOverlong, ({ data }) => setBlockedAction(data.action));

  const changeText = (nextText: string): void => {
    const isWithinLimit = nextText.length <= MAX_MESSAGE_LENGTH;
    setOverlongText(isWithinLimit ? undefined : nextText);
    if (isWithinLimit) saveLetter(job.id, editLetterMessage(job, nextText));
  };
  const resetLetter = (): void => {
    setOverlongText(undefined);
    changeJobWithUndo(job.id, 'Your message was replaced', () => saveLetter(job.id, null));
  };

  const excessCount = formatNumber(text.length - MAX_MESSAGE_LENGTH, 0);
  const isEdited = isOverlong || job.documents.editedLetter !== null;
  return (
    <Section
      title="Your message"
      action={isEdited && <TextLink label="Start over" onPress={resetLetter} />}
    >
      <Field
        label="Message"
        isLabelHidden
        multiline
        scrollEnabled={false}
        value={text}
        onChangeText={changeText}
        hint="Leave out lengths and heights. Each letter adds them from your plan."
        error={
          isOverlong ? `The limit is ${LIMIT_TEXT}. Remove ${excessCount} to save.` : undefined
        }
        style={styles.input}
      />
      {blockedAction && (
        <Dialog
          title="Leave without your last changes?"
          message={`The message is over ${LIMIT_TEXT}. If you leave, it goes back to the last version that fit.`}
          confirmLabel="Leave"
          isDestructive
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(undefined)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 240, lineHeight: 23 } });
