import { getPointAtOffset, getSegmentLength } from '@/lib/geometry/segment';
import type { Clause } from '@/lib/model/clause';
import { memoizeByReference } from '@/lib/utils/memoize';

import type { TestedPart } from '../context';
import { compileConditions, type Subject } from './conditions';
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

const compileClauses = memoizeByReference((clauses: readonly Clause[]) =>
  clauses.map(({ when }) => compileConditions(when)),
);

/** Splits `subject.part`, in order, wherever the truth of one of `clauses` changes. */
export function decideClauses(clauses: readonly Clause[], subject: Subject): Decision[] {
  const { part } = subject;
  const tests = compileClauses(clauses);
  const coverages: Coverage[] = [];
  const stretches: Stretch[] = [];
  for (let index = 0; index < tests.length; index++) {
    const coverage = tests[index](subject);
    coverages.push(coverage);
    if (coverage === true) break;
    if (coverage) stretches.push(...coverage);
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
