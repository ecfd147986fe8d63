import type { Question } from '@/lib/model/clause';
import type { Job } from '@/lib/model/job';
import { formatFeet } from '@/lib/text/format';

import { getAnswerKey } from './context';
import { evaluateRules } from './evaluateRules';
import { getPermitRequirement } from './permit';
import type { RuleCheck } from './types';
import { VERDICT_LABELS } from './verdicts';

export type RuleQuestion = Question & {
  /** The key in `property.answers`. */
  key: string;
  /** Null for "Not sure", and undefined before the user has responded. */
  answer: boolean | number | null | undefined;
  /** The rows whose verdict an answer can change. */
  checks: RuleCheck[];
  /** An answer can change whether a permit is needed. */
  decidesPermit: boolean;
};

function listQuestions(job: Job): RuleQuestion[] {
  const { city, answers } = job.property;
  if (!city) return [];
  return city.questions.map((question) => ({
    ...question,
    key: getAnswerKey(city, question.id),
    answer: answers[getAnswerKey(city, question.id)],
    checks: evaluateRules(job).filter(({ questionIds }) => questionIds.includes(question.id)),
    decidesPermit: getPermitRequirement(job)?.questionIds.includes(question.id) ?? false,
  }));
}

/** The questions whose answers can change a verdict of this plan. "Not sure" leaves one open. */
export function listOpenQuestions(job: Job): RuleQuestion[] {
  return listQuestions(job).filter(
    ({ checks, decidesPermit }) => checks.length > 0 || decidesPermit,
  );
}

/** The open questions to which the user has not responded. A yes or no often closes a distance. */
export function listPendingQuestions(job: Job): RuleQuestion[] {
  return listOpenQuestions(job)
    .filter(({ answer }) => answer === undefined)
    .sort((a, b) => Number(a.kind === 'distance') - Number(b.kind === 'distance'));
}

/** "Not sure" included. */
export function listAnsweredQuestions(job: Job): RuleQuestion[] {
  return listQuestions(job).filter(({ answer }) => answer !== undefined);
}

export function formatAnswer(answer: boolean | number | null): string {
  if (answer === null) return 'Not sure';
  if (typeof answer === 'number') return formatFeet(answer);
  return answer ? 'Yes' : 'No';
}

/** "1 question decides your side and rear height". */
export function describeQuestionScope({ checks }: RuleQuestion, questionCount: number): string {
  const subject = questionCount === 1 ? '1 question decides' : `1 of ${questionCount} questions ·`;
  const [first] = checks;
  const topic = checks.length > 1 ? `${checks.length} rules` : (first?.title ?? 'The permit');
  return `${subject} ${questionCount === 1 ? topic.toLowerCase() : topic}`;
}

export function setAnswer(job: Job, { key }: RuleQuestion, answer: boolean | number | null): Job {
  const { property } = job;
  return { ...job, property: { ...property, answers: { ...property.answers, [key]: answer } } };
}

/** Names each row whose verdict differs in `answeredJob`: "Side and rear height: Pass". */
export function describeAnswerEffect(job: Job, answeredJob: Job): string {
  const texts = evaluateRules(answeredJob)
    .filter(({ id, verdict }) =>
      evaluateRules(job).some((check) => check.id === id && check.verdict !== verdict),
    )
    .map(({ title, verdict }) => `${title}: ${VERDICT_LABELS[verdict]}`);
  return texts.join('. ') || 'Answer saved';
}
