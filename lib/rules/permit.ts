import type { City } from '@/lib/model/city';
import type { Clause, Outcome } from '@/lib/model/clause';
import type { Job } from '@/lib/model/job';
import { memoizeByReference } from '@/lib/utils/memoize';

import { getPartJudge } from './checks/judgeParts';
import { resolveAnswers } from './clauses/resolveAnswers';
import { createRuleContext, type RuleContext } from './context';
import { createMissingLimit, type Limit } from './ruleLimits';
import type { Verdict } from './types';

export type PermitStatus = 'required' | 'not_required' | 'unknown';

export type PermitRequirement = {
  status: PermitStatus;
  /** The deciding clause's label, such as "over 4 ft". Empty when no clause decides. */
  label: string;
  /** The ids of the unanswered questions whose answers can change `status`. */
  questionIds: string[];
};

/** A permit is needed if any part needs one, as a row fails if any part does. */
const STATUSES: Record<Verdict, PermitStatus> = {
  fail: 'required',
  check: 'unknown',
  pass: 'not_required',
};

function getOutcome(isRequired: boolean | null): Outcome {
  if (isRequired === null) return 'requires_review';
  return isRequired ? 'prohibited' : 'allowed';
}

const createPermitLimit = memoizeByReference((city: City): Limit => ({
  ...createMissingLimit('permit', 'other', 'any'),
  outcome: getOutcome(city.permitRequired),
  clauses: city.permitClauses.map(({ when, label, isRequired }): Clause => ({
    when,
    label,
    limitValue: null,
    outcome: getOutcome(isRequired),
  })),
}));

export function evaluatePermit(context: RuleContext): PermitRequirement {
  const { city, parts } = context;
  const limit = createPermitLimit(city);
  if (limit.clauses.length === 0 || parts.length === 0) {
    const isKnown = limit.clauses.length === 0 && city.permitRequired !== null;
    const status = city.permitRequired ? 'required' : 'not_required';
    return { status: isKnown ? status : 'unknown', label: '', questionIds: [] };
  }
  const { verdict, causes, questionIds } = resolveAnswers(context, parts, (answers) =>
    getPartJudge(context, limit, answers),
  );
  const label = causes.flatMap(({ candidates }) => candidates[0]?.label ?? [])[0] ?? '';
  return { status: STATUSES[verdict], label, questionIds };
}

/** Whether this fence needs a permit. Null without a city. */
export const getPermitRequirement = memoizeByReference((job: Job): PermitRequirement | null => {
  const { city } = job.property;
  return city && evaluatePermit(createRuleContext(job, city));
});
