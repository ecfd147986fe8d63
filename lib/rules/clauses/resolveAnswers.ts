import type { Question } from '@/lib/model/clause';
import { concatArrays } from '@/lib/utils/concatArrays';
import { memoizeByReference } from '@/lib/utils/memoize';

import {
  type Answers,
  ASSUMED_FRONT_SETBACK_FT,
  FRONT_SETBACK_QUESTION_ID,
  type RuleContext,
} from '../context';
import type { Verdict } from '../types';
import { getWorstVerdict } from '../verdicts';
import { listQuestionIds } from './conditions';
import type { Decision } from './decideClauses';

/** `verdicts` has one entry for each candidate. `verdict` is theirs if they agree, or check. */
export type Judgment = Decision & { verdicts: Verdict[]; verdict: Verdict };

export type Resolution<J extends Judgment> = {
  verdict: Verdict;
  /** With the answers that the user gave. */
  judgments: J[];
  /** Those that have the row's verdict. For a fail, with the most lenient answers. */
  causes: J[];
  questionIds: string[];
  isSetbackAssumed: boolean;
};

/** The greatest answer to a distance question. */
export const MAX_ANSWER_FT = 200;

function isUnanimous(verdicts: readonly Verdict[]): boolean {
  for (let index = 1; index < verdicts.length; index++) {
    if (verdicts[index] !== verdicts[0]) return false;
  }
  return true;
}

export function createJudgment(decision: Decision, verdicts: Verdict[]): Judgment {
  const verdict = isUnanimous(verdicts) ? verdicts[0] : 'check';
  return { part: decision.part, candidates: decision.candidates, verdicts, verdict };
}

export function isUndecided({ verdicts }: Judgment): boolean {
  return !isUnanimous(verdicts);
}

/** A distance moves a threshold one way, so its extremes give the best and the worst verdict. */
function listSampleAnswers({ id, kind }: Question): (boolean | number)[] {
  if (kind === 'yes_no') return [false, true];
  return id === FRONT_SETBACK_QUESTION_ID
    ? [0, ASSUMED_FRONT_SETBACK_FT, MAX_ANSWER_FT]
    : [0, MAX_ANSWER_FT];
}

const getCompletionCache = memoizeByReference((_answers: Answers) => new Map<string, Answers[]>());

/** `answers` with every combination of answers to `questions`. Each keeps its identity. */
function listCompletions(answers: Answers, questions: readonly Question[]): Answers[] {
  const cache = getCompletionCache(answers);
  const key = questions.map(({ id }) => id).join();
  const completions =
    cache.get(key) ??
    questions.reduce(
      (partials, question) =>
        partials.flatMap((partial) =>
          listSampleAnswers(question).map((answer) => ({ ...partial, [question.id]: answer })),
        ),
      [answers],
    );
  cache.set(key, completions);
  return completions;
}

function listUnansweredQuestions(context: RuleContext, judgments: readonly Judgment[]): Question[] {
  const ids = new Set<string>();
  for (const { candidates } of judgments.filter(isUndecided)) {
    for (const clause of candidates) {
      if (clause) listQuestionIds(clause.when).forEach((id) => ids.add(id));
    }
  }
  return context.city.questions.filter(({ id }) => ids.has(id) && !(id in context.answers));
}

function getRowVerdict(judgments: readonly Judgment[]): Verdict {
  return getWorstVerdict(judgments.map(({ verdict }) => verdict));
}

type Trial<J> = { answers: Answers; judgments: J[] };

/** Judges `item` once for each combination of answers to its own questions, which are few. */
function createItemLookup<Item, J extends Judgment>(
  context: RuleContext,
  { item, judgments }: { item: Item; judgments: J[] },
  judgeItem: (item: Item, answers: Answers) => J[],
): (answers: Answers) => J[] {
  const questions = judgments.some(isUndecided) ? listUnansweredQuestions(context, judgments) : [];
  if (questions.length === 0) return () => judgments;
  const trials = listCompletions(context.answers, questions).map((answers): Trial<J> => ({
    answers,
    judgments: judgeItem(item, answers),
  }));
  return (answers) =>
    trials.find((trial) => questions.every(({ id }) => trial.answers[id] === answers[id]))
      ?.judgments ?? judgments;
}

/**
 * Judges `items` with the user's answers. While a question is unanswered, the row has the verdict
 * on which all of its answers agree, and is otherwise check.
 */
export function resolveAnswers<Item, J extends Judgment>(
  context: RuleContext,
  items: readonly Item[],
  judgeItem: (item: Item, answers: Answers) => J[],
): Resolution<J> {
  const judgmentsByItem = items.map((item) => judgeItem(item, context.answers));
  const judgments = concatArrays(judgmentsByItem);
  const createResolution = (verdict: Verdict, sources = judgments): Resolution<J> => ({
    verdict,
    judgments,
    causes: sources.filter((judgment) => judgment.verdict === verdict),
    questionIds: [],
    isSetbackAssumed: false,
  });
  const verdict = getRowVerdict(judgments);
  const questions = verdict === 'check' ? listUnansweredQuestions(context, judgments) : [];
  if (questions.length === 0) return createResolution(verdict);

  const lookups = items.map((item, index) =>
    createItemLookup(context, { item, judgments: judgmentsByItem[index] }, judgeItem),
  );
  const trials = listCompletions(context.answers, questions).map((answers) => {
    const trialJudgments = concatArrays(lookups.map((findJudgments) => findJudgments(answers)));
    return { answers, judgments: trialJudgments, verdict: getRowVerdict(trialJudgments) };
  });
  const isDecisive = ({ id }: Question): boolean =>
    trials.some((a) =>
      trials.some(
        (b) =>
          a.verdict !== b.verdict &&
          questions.every(
            (other) => other.id === id || a.answers[other.id] === b.answers[other.id],
          ),
      ),
    );
  const questionIds = questions.filter(isDecisive).map(({ id }) => id);
  if (trials.every((trial) => trial.verdict === 'pass')) {
    return createResolution('pass', trials[0].judgments);
  }
  const isSetbackOpen = questionIds.includes(FRONT_SETBACK_QUESTION_ID);
  const assumedTrials = trials.filter(
    ({ answers }) => !isSetbackOpen || answers[FRONT_SETBACK_QUESTION_ID] !== 0,
  );
  if (assumedTrials.some((trial) => trial.verdict !== 'fail')) {
    return { ...createResolution('check'), questionIds };
  }
  return {
    ...createResolution('fail', assumedTrials[0].judgments),
    questionIds: isSetbackOpen ? [FRONT_SETBACK_QUESTION_ID] : [],
    isSetbackAssumed: isSetbackOpen,
  };
}
