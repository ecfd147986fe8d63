import { getPointAtOffset, getSegmentLength } from '@/lib/geometry/segment';
import type { Clause } from '@/lib/model/clause';
import { memoizeByReference, memoizeLatestCall } from '@/lib/utils/memoize';

import type { RuleContext, TestedPart } from '../context';
import { compileConditions, isPlanWide, listQuestionIds, type Subject } from './conditions';
import { type Coverage, cutAtIntervals, getMiddle, getTruthAt, type Stretch } from './coverage';

/**
 * The clauses that may be the first to hold for `part`, in order. All but the last are undecided.
 * Null stands for the rule itself, where no clause holds.
 */
export type Decision = { part: TestedPart; candidates: (Clause | null)[] };

function listCandidates(
  clauses: readonly Clause[],
  coverages: readonly Coverage[],
  offsetFt: number,
): Decision['candidates'] {
  const candidates: Decision['candidates'] = [];
  for (let index = 0; index < coverages.length; index++) {
    const truth = getTruthAt(coverages[index], offsetFt);
    if (truth !== false) candidates.push(clauses[index]);
    if (truth) return candidates;
  }
  candidates.push(null);
  return candidates;
}

const compileClauses = memoizeByReference((clauses: readonly Clause[]) => ({
  tests: clauses.map(({ when }) => ({
    findCoverage: compileConditions(when),
    readsAnswers: listQuestionIds(when).length > 0,
  })),
  isCacheable: !clauses.some(({ when }) => isPlanWide(when)),
}));

/** `fixedCoverages` caches, by clause index, the coverages that no answer changes. */
function computeDecisions(
  clauses: readonly Clause[],
  subject: Subject,
  fixedCoverages: (Coverage | undefined)[] = [],
): Decision[] {
  const { part } = subject;
  const { tests } = compileClauses(clauses);
  const coverages: Coverage[] = [];
  const stretches: Stretch[] = [];
  for (let index = 0; index < tests.length; index++) {
    let coverage = fixedCoverages[index];
    if (coverage === undefined) coverage = tests[index].findCoverage(subject);
    if (!tests[index].readsAnswers) fixedCoverages[index] = coverage;
    coverages.push(coverage);
    if (coverage === true) break;
    if (Array.isArray(coverage)) stretches.push(...coverage);
  }
  if (stretches.length === 0) return [{ part, candidates: listCandidates(clauses, coverages, 0) }];
  return cutAtIntervals(getSegmentLength(part), stretches).map((piece) => ({
    part: {
      ...part,
      start: getPointAtOffset(part, piece.startFt),
      end: getPointAtOffset(part, piece.endFt),
    },
    candidates: listCandidates(clauses, coverages, getMiddle(piece)),
  }));
}

type ClauseCache = {
  fixedCoverages: (Coverage | undefined)[];
  decisionsByAnswers: Map<Subject['answers'], Decision[]>;
};

/** A part's results by clause list. A drag keeps them for each part that did not move. */
const getPartCache = memoizeLatestCall(
  (_part: TestedPart, _facts: RuleContext['facts']) => new Map<readonly Clause[], ClauseCache>(),
);

/** Splits `subject.part`, in order, wherever the truth of one of `clauses` changes. */
export function decideClauses(clauses: readonly Clause[], subject: Subject): Decision[] {
  const { part, context, answers, lineKinds } = subject;
  if (clauses.length === 0) return [{ part, candidates: [null] }];
  if (lineKinds) return computeDecisions(clauses, subject);
  const partCache = getPartCache(part, context.facts);
  let cache = partCache.get(clauses);
  if (!cache) {
    if (!compileClauses(clauses).isCacheable) return computeDecisions(clauses, subject);
    cache = { fixedCoverages: [], decisionsByAnswers: new Map() };
    partCache.set(clauses, cache);
  }
  let decisions = cache.decisionsByAnswers.get(answers);
  if (!decisions) {
    decisions = computeDecisions(clauses, subject, cache.fixedCoverages);
    cache.decisionsByAnswers.set(answers, decisions);
  }
  return decisions;
}
