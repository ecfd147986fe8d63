import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { describeEntry, formatEntryValue } from '@/lib/rules/callSheet';
import { formatAnswer, listAnsweredQuestions } from '@/lib/rules/questions';
import { listLimitEntries } from '@/lib/rules/userLimits';
import { joinUnits } from '@/lib/text/joinUnits';

import type { RulesProps } from './sheetRequest';

/** What the user has said about the lot and heard from the city, each of which can be changed. */
export function AnswerList({ job, onOpenSheet }: RulesProps): ReactElement | null {
  const questions = listAnsweredQuestions(job);
  const entryTexts = listLimitEntries(job)
    .filter(({ value }) => value !== undefined)
    .map((entry) => `${describeEntry(entry).title}: ${formatEntryValue(entry)}`);
  if (questions.length + entryTexts.length === 0) return null;
  return (
    <Section title="Your answers">
      <ListCard>
        {questions.map((question) => (
          <ListRow
            key={question.id}
            title={formatAnswer(question.answer ?? null)}
            detail={joinUnits(question.text)}
            onPress={() => onOpenSheet({ kind: 'question', question })}
          />
        ))}
        {entryTexts.length > 0 && (
          <ListRow
            title="From the city"
            detail={joinUnits(entryTexts.join('\n'))}
            onPress={() => onOpenSheet({ kind: 'call' })}
          />
        )}
      </ListCard>
    </Section>
  );
}
