import { getPointAtOffset, getSegmentLength } from '@/lib/geometry/segment';
import type { Clause } from '@/lib/model/clause';
import { memoizeByReference, memoizeLatestCall } from '@/lib/utils/memoize';

import type { RuleContext, TestedPart } from '../context';
import { evaluateConditions, isPlanWide, type Subject } from './conditions';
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

function computeDecisions(clauses: readonly Clause[], subject: Subject): Decision[] {
  const { part } = subject;
  const coverages: Coverage[] = [];
  const stretches: Stretch[] = [];
  for (const { when } of clauses) {
    const coverage = evaluateConditions(when, subject);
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

const isCacheable = memoizeByReference(
  (clauses: readonly Clause[]): boolean => !clauses.some(({ when }) => isPlanWide(when)),
);

/** A part's decisions by clause list and answers. A drag keeps it for each part that did not move. */
const getPartCache = memoizeLatestCall(
  (_part: TestedPart, _facts: RuleContext['facts']) =>
    new Map<readonly Clause[], Map<Subject['answers'], Decision[]>>(),
);

/** Splits `subject.part`, in order, wherever the truth of one of `clauses` changes. */
export function decideClauses(clauses: readonly Clause[], subject: Subject): Decision[] {
  const { part, context, answers, lineKinds } = subject;
  if (clauses.length === 0) return [{ part, candidates: [null] }];
  if (lineKinds || !isCacheable(clauses)) return computeDecisions(clauses, subject);
  const partCache = getPartCache(part, context.facts);
  const cache = partCache.get(clauses) ?? new Map<Subject['answers'], Decision[]>();
  const decisions = cache.get(answers) ?? computeDecisions(clauses, subject);
  partCache.set(clauses, cache.set(answers, decisions));
  return decisions;
}
