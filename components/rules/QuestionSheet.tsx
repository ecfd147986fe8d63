import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Job } from '@/lib/model/job';
import { formatAnswer, type RuleQuestion } from '@/lib/rules/questions';
import { createLimitSchema } from '@/lib/rules/userLimits';
import { joinUnits } from '@/lib/text/joinUnits';

import { saveAnswer } from './ruleActions';

type Props = { job: Job; question: RuleQuestion; onClose: () => void };
type FormProps = Omit<Props, 'job'> & { onSave: (answer: boolean | number | null) => void };

const TITLE = 'About your lot';
const OPTIONS = [false, true, null].map((answer) => ({
  label: formatAnswer(answer),
  value: formatAnswer(answer),
  answer,
}));

function YesNoSheet({ question, onSave, onClose }: FormProps): ReactElement {
  const [label, setLabel] = useState(formatAnswer(question.answer ?? null));
  const answer = OPTIONS.find((option) => option.label === label)?.answer ?? null;
  return (
    <Sheet title={TITLE} onClose={onClose} onSave={() => onSave(answer)}>
      <Text>{joinUnits(question.text)}</Text>
      <ChoiceGroup label="Your answer" options={OPTIONS} value={label} onChange={setLabel} />
    </Sheet>
  );
}

function DistanceSheet({ question, onSave, onClose }: FormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ distanceFt: createLimitSchema('distance') })),
    defaultValues: { distanceFt: question.answer?.toString() ?? '' },
  });
  const submitForm = handleSubmit(({ distanceFt }) => onSave(distanceFt));
  return (
    <Sheet title={TITLE} onClose={onClose} onSave={submitForm}>
      <Text>{joinUnits(question.text)}</Text>
      <FormField
        control={control}
        name="distanceFt"
        label="Distance"
        hint="Leave it empty if you’re not sure."
        suffix="ft"
        keyboardType="decimal-pad"
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}

export function QuestionSheet({ job, question, onClose }: Props): ReactElement {
  const AnswerSheet = question.kind === 'yes_no' ? YesNoSheet : DistanceSheet;
  const saveAndClose: FormProps['onSave'] = (answer) => {
    onClose();
    saveAnswer(job, question, answer);
  };
  return <AnswerSheet question={question} onSave={saveAndClose} onClose={onClose} />;
}
