import type { Question } from '@/lib/model/clause';
import type { Job } from '@/lib/model/job';

import { getAnswerKey } from './context';
import { evaluateRules } from './evaluateRules';
import { getPermitRequirement } from './permit';
import type { RuleCheck } from './types';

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
  return listQuestions(job).filter(({ checks, decidesPermit }) => checks.length > 0 || decidesPermit);
}

export function listAnsweredQuestions(job: Job): RuleQuestion[] {
  return listQuestions(job).filter(({ answer }) => answer !== null && answer !== undefined);
}
