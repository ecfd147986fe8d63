import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { describeQuestionScope, listPendingQuestions } from '@/lib/rules/questions';
import { joinUnits } from '@/lib/text/joinUnits';

import { PromptCard } from './PromptCard';
import { saveAnswer } from './ruleActions';
import type { RulesProps } from './sheetRequest';

/** One question at a time, since an answer often closes the others. */
export function QuestionCard({ job, onOpenSheet }: RulesProps): ReactElement | null {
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
    <PromptCard choices={choices}>
      <Text variant="captionStrong" color="primary">
        {describeQuestionScope(question, questions.length)}
      </Text>
      <Text role="heading" variant="heading">
        {joinUnits(question.text)}
      </Text>
    </PromptCard>
  );
}
