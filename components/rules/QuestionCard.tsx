import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { describeQuestionScope, listPendingQuestions } from '@/lib/rules/questions';
import { joinUnits } from '@/lib/text/joinUnits';
import { createStylesHook } from '@/lib/theme/hooks';
import { RADIUS, SPACING } from '@/lib/theme/tokens';

import { saveAnswer } from './ruleActions';
import type { RulesProps } from './sheetRequest';

/** One question at a time, since an answer often closes the others. */
export function QuestionCard({ job, onOpenSheet }: RulesProps): ReactElement | null {
  const styles = useStyles();
  const questions = listPendingQuestions(job);
  const question = questions.at(0);
  useAnnouncement(question?.text);
  if (!question) return null;

  const createChoice = (label: string, answer: boolean | null) => ({
    label,
    onPress: (): void => saveAnswer(job, question, answer),
  });
  const choices = [
    ...(question.kind === 'yes_no'
      ? [createChoice('No', false), createChoice('Yes', true)]
      : [{ label: 'Enter distance', onPress: () => onOpenSheet({ kind: 'question', question }) }]),
    createChoice('Not sure', null),
  ];
  return (
    <Column gap="md" style={styles.card}>
      <Column gap="xs">
        <Text variant="captionStrong" color="primary">
          {describeQuestionScope(question, questions.length)}
        </Text>
        <Text role="heading" variant="heading">
          {joinUnits(question.text)}
        </Text>
      </Column>
      <Row gap="sm" isWrapping>
        {choices.map((choice) => (
          <Button key={choice.label} {...choice} variant="plain" isCompact style={styles.choice} />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primaryContainer,
  },
  choice: { flexGrow: 1, minWidth: '30%', maxWidth: '100%', backgroundColor: colors.surface },
}));
