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
import { listQuestionIds } from './conditions';
import type { Decision } from './decideClauses';

export type Judgment = Decision & {
  /** One for each candidate. */
  verdicts: Verdict[];
  /** The one of `verdicts` if they agree, and otherwise check. */
  verdict: Verdict;
  /** `verdicts` disagree. */
  isUndecided: boolean;
  /** False if no answer can make the part fail. */
  canFail: boolean;
};

/** Judges one item with a fixed set of answers. */
export type Judge<Item, J extends Judgment> = (item: Item) => J[];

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

export function createJudgment({ part, candidates }: Decision, verdicts: Verdict[]): Judgment {
  let isUndecided = false;
  let canFail = false;
  for (let index = 0; index < verdicts.length; index++) {
    if (verdicts[index] !== verdicts[0]) isUndecided = true;
    if (verdicts[index] === 'fail') canFail = true;
  }
  const verdict = isUndecided ? 'check' : verdicts[0];
  return { part, candidates, verdicts, verdict, isUndecided, canFail };
}

export function isUndecided(judgment: Judgment): boolean {
  return judgment.isUndecided;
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

/** The unanswered questions that the candidates of undecided `judgments` read. */
function listUnansweredQuestions(context: RuleContext, judgments: readonly Judgment[]): Question[] {
  const clauses = new Set(
    concatArrays(judgments.filter(isUndecided).map(({ candidates }) => candidates)),
  );
  const ids = [...clauses].flatMap((clause) => (clause ? listQuestionIds(clause.when) : []));
  return context.city.questions.filter(({ id }) => ids.includes(id) && !(id in context.answers));
}

function getRowVerdict(judgments: readonly Judgment[]): Verdict {
  let rowVerdict: Verdict = 'pass';
  for (let index = 0; index < judgments.length && rowVerdict !== 'fail'; index++) {
    if (judgments[index].verdict !== 'pass') rowVerdict = judgments[index].verdict;
  }
  return rowVerdict;
}

/** The worst of `initialVerdict` and the items' verdicts. It skips those that cannot worsen it. */
function findTrialVerdict<Item>(
  items: readonly { item: Item; canFail: boolean }[],
  judge: Judge<Item, Judgment>,
  initialVerdict: Verdict,
): Verdict {
  let trialVerdict = initialVerdict;
  for (let index = 0; index < items.length && trialVerdict !== 'fail'; index++) {
    const { item, canFail } = items[index];
    if (trialVerdict === 'check' && !canFail) continue;
    const verdict = getRowVerdict(judge(item));
    if (verdict !== 'pass') trialVerdict = verdict;
  }
  return trialVerdict;
}

/**
 * Judges `items` with the user's answers. While a question is unanswered, the row has the verdict
 * on which all of its answers agree, and is otherwise check.
 */
export function resolveAnswers<Item, J extends Judgment>(
  context: RuleContext,
  items: readonly Item[],
  createJudge: (answers: Answers) => Judge<Item, J>,
): Resolution<J> {
  const judgmentsByItem = items.map(createJudge(context.answers));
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

  const undecidedItems: { item: Item; canFail: boolean }[] = [];
  let decidedVerdict: Verdict = 'pass';
  judgmentsByItem.forEach((itemJudgments, index) => {
    if (itemJudgments.some(isUndecided)) {
      const canFail = itemJudgments.some((judgment) => judgment.canFail);
      undecidedItems.push({ item: items[index], canFail });
    } else if (getRowVerdict(itemJudgments) === 'check') {
      decidedVerdict = 'check';
    }
  });
  const trials = listCompletions(context.answers, questions).map((answers) => {
    const judge = createJudge(answers);
    return { answers, judge, verdict: findTrialVerdict(undecidedItems, judge, decidedVerdict) };
  });
  const listTrialJudgments = (judge: Judge<Item, J>): J[] =>
    concatArrays(
      judgmentsByItem.map((itemJudgments, index) =>
        itemJudgments.some(isUndecided) ? judge(items[index]) : itemJudgments,
      ),
    );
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
    return createResolution('pass', listTrialJudgments(trials[0].judge));
  }
  const isSetbackOpen = questionIds.includes(FRONT_SETBACK_QUESTION_ID);
  const assumedTrials = trials.filter(
    ({ answers }) => !isSetbackOpen || answers[FRONT_SETBACK_QUESTION_ID] !== 0,
  );
  if (assumedTrials.some((trial) => trial.verdict !== 'fail')) {
    return { ...createResolution('check'), questionIds };
  }
  return {
    ...createResolution('fail', listTrialJudgments(assumedTrials[0].judge)),
    questionIds: isSetbackOpen ? [FRONT_SETBACK_QUESTION_ID] : [],
    isSetbackAssumed: isSetbackOpen,
  };
}
