import { describeStyle } from '@/lib/model/catalog';
import type { Clause } from '@/lib/model/clause';
import type { Zone } from '@/lib/site/yardZones';
import { formatFeet } from '@/lib/text/format';
import { findMinimum } from '@/lib/utils/findMinimum';
import { memoizeByReference, memoizeLatestCall } from '@/lib/utils/memoize';

import { isHeightAbove, isPlanWide, listQuestionIds } from '../clauses/conditions';
import { decideClauses } from '../clauses/decideClauses';
import {
  createJudgment,
  type Judge,
  type Judgment,
  type Resolution,
} from '../clauses/resolveAnswers';
import {
  type Answers,
  ASSUMED_FRONT_SETBACK_FT,
  type RuleContext,
  type TestedPart,
} from '../context';
import { getTerms, type Limit } from '../ruleLimits';
import type { FixRequest, Verdict } from '../types';
import {
  describeReview,
  describeUndecided,
  describeUnknownZone,
  formatHeightLimit,
  formatSegments,
  formatSegmentsSubject,
  formatStatedSize,
  NOT_ON_FILE,
  YARD_NAMES,
} from '../wording';
import type { Finding } from './createCheck';

/** `unknownZone` or `caveat` is set where it, and not a clause, makes the verdict check. */
export type PartJudgment = Judgment & { unknownZone?: Zone; caveat?: string };

const ASSUMED_SETBACK_NOTE = `This takes the first ${formatFeet(ASSUMED_FRONT_SETBACK_FT)} to be inside the required front setback.`;

function judgeCandidate(limit: Limit, clause: Clause | null, part: TestedPart): Verdict {
  const { value, outcome } = getTerms(limit, clause);
  if (outcome === 'prohibited') return 'fail';
  if (value !== null && isHeightAbove(part.segment.testedHeightFt, value)) return 'fail';
  if (outcome === null) return value === null ? 'check' : 'pass';
  return outcome === 'allowed' ? 'pass' : 'check';
}

export type PartJudge = Judge<TestedPart, PartJudgment>;

/** Judges `part` by the first of the limit's clauses that holds. Every value is a height. */
export function judgePart(
  context: RuleContext,
  limit: Limit,
  part: TestedPart,
  answers: Answers,
): PartJudgment[] {
  return decideClauses(limit.clauses, { context, part, answers }).map((decision) =>
    createJudgment(
      decision,
      decision.candidates.map((clause) => judgeCandidate(limit, clause, part)),
    ),
  );
}

const getJudgeCache = memoizeLatestCall(
  (_limit: Limit, _facts: RuleContext['facts']) => new WeakMap<Answers, PartJudge>(),
);

/** `judgePart` for many parts. Later contexts share its results for the parts that did not move. */
export function getPartJudge(context: RuleContext, limit: Limit, answers: Answers): PartJudge {
  const judge: PartJudge = (part) => judgePart(context, limit, part, answers);
  if (limit.clauses.some(({ when }) => isPlanWide(when))) return judge;
  const cache = getJudgeCache(limit, context.facts);
  const cachedJudge = cache.get(answers) ?? memoizeByReference(judge);
  cache.set(answers, cachedJudge);
  return cachedJudge;
}

/** Turns each `verdict` of `judgment` into check, and records `cause` if that changes anything. */
export function holdAtCheck(
  judgment: PartJudgment,
  verdict: Verdict,
  cause: Pick<PartJudgment, 'unknownZone' | 'caveat'>,
): PartJudgment {
  if (!judgment.verdicts.includes(verdict)) return judgment;
  const verdicts = judgment.verdicts.map((other) => (other === verdict ? 'check' : other));
  // An answer can remove `cause`, and so restore a fail.
  return {
    ...judgment,
    ...createJudgment(judgment, verdicts),
    canFail: judgment.canFail,
    ...cause,
  };
}

/** The greatest height that `clause` lets pass. Null when height is not what it objects to. */
export function getPassingHeight(limit: Limit, clause: Clause | null): number | null {
  const { value, outcome } = getTerms(limit, clause);
  const isObjection = outcome === 'prohibited' || outcome === 'requires_review';
  return (isObjection ? clause?.when.heightAboveFt : undefined) ?? value;
}

/** A fail shows the limit that it exceeds, which may be above the height that passes. */
function describeLimit(limit: Limit, clause: Clause | null, verdict: Verdict): string {
  const exceededFt = verdict === 'fail' ? getTerms(limit, clause).value : null;
  const heightFt = exceededFt ?? getPassingHeight(limit, clause);
  if (heightFt !== null) return formatHeightLimit(heightFt, limit.rule);
  if (getTerms(limit, clause).outcome === 'prohibited') return 'Not allowed';
  return limit.limitKey !== null && !clause ? NOT_ON_FILE : '';
}

function describeAlternative(limit: Limit, { limitValue, outcome, label }: Clause): string {
  if (outcome === 'prohibited' || limitValue === 0) return `not allowed ${label}`;
  if (outcome === 'requires_review') return `the city’s call ${label}`;
  return `${limitValue === null ? 'allowed' : formatStatedSize(limitValue, limit.rule)} ${label}`;
}

export function isAboutStyle({ when }: Clause): boolean {
  const { materials, variants, openPercentBelow, minOpenPercent } = when;
  return (materials ?? variants ?? openPercentBelow ?? minOpenPercent) !== undefined;
}

function describePlan(limit: Limit, { part, candidates }: Judgment): string {
  const { testedHeightFt, style } = part.segment;
  const heightText = formatStatedSize(testedHeightFt, limit.rule);
  const hasStyle = candidates.some((clause) => clause && isAboutStyle(clause));
  return hasStyle ? `${heightText} ${describeStyle(style).toLowerCase()}` : heightText;
}

/** The candidate that stands unless an undecided clause holds. */
function getLastCandidate({ candidates }: Judgment): Clause | null {
  return candidates[candidates.length - 1];
}

function findAlternative({ candidates, verdicts }: Judgment): Clause | null {
  const lastVerdict = verdicts[verdicts.length - 1];
  return candidates.find((_, index) => verdicts[index] !== lastVerdict) ?? null;
}

function describeFail(context: RuleContext, limit: Limit, causes: PartJudgment[]): string {
  const parts = causes.map(({ part }) => part);
  const subject = formatSegmentsSubject(context, parts);
  const clause = getLastCandidate(causes[0]);
  if (getTerms(limit, clause).outcome === 'prohibited') {
    return `${subject} not allowed ${clause?.label ?? 'by this rule'}.`;
  }
  if (clause) return `${subject} over the limit that applies ${clause.label}.`;
  const { zones } = parts[0];
  return `${subject} over the limit in ${zones.length > 1 ? 'any yard' : `the ${YARD_NAMES[zones[0]]}`}.`;
}

function explainCheck(
  context: RuleContext,
  causes: PartJudgment[],
  questionIds: string[],
): Pick<Finding, 'reason' | 'missingSiteInput'> {
  const [lead] = causes;
  const parts = causes.map(({ part }) => part);
  const alternative = findAlternative(lead);
  if (lead.unknownZone && questionIds.length === 0) {
    const reason = describeUnknownZone(context, lead.unknownZone);
    return { reason, missingSiteInput: context.missingSiteInput };
  }
  if (alternative) {
    return describeUndecided(context, parts, { label: alternative.label, questionIds });
  }
  const label = getLastCandidate(lead)?.label;
  const review = label && describeReview(context, parts, label);
  return { reason: lead.caveat ?? review ?? '' };
}

/** Lowers every part that is, or may be, too tall. Null if a fail would remain at any height. */
function requestLowering(
  context: RuleContext,
  limit: Limit,
  judgments: readonly PartJudgment[],
): FixRequest | null {
  const parts: TestedPart[] = [];
  let heightFt = Infinity;
  for (const { part, candidates, verdict, unknownZone } of judgments) {
    if (verdict === 'pass' || unknownZone) continue;
    const limitFt = Math.min(
      ...candidates.map((clause) => getPassingHeight(limit, clause) ?? Infinity),
    );
    const isTooTall = isHeightAbove(part.segment.testedHeightFt, limitFt);
    if (verdict === 'fail' && !isTooTall) return null;
    if (!isTooTall) continue;
    parts.push(part);
    heightFt = Math.min(heightFt, limitFt);
  }
  if (parts.length === 0) return null;
  const mustBeUniform = context.city.rules.some(({ clauses }) =>
    clauses.some(({ when }) => when.isMixed),
  );
  return mustBeUniform
    ? { kind: 'lower', zone: 'any', heightFt, parts: context.parts }
    : { kind: 'lower', zone: limit.zone, heightFt, parts };
}

function awaitsAnswer({ answers }: RuleContext, judgment: Judgment): boolean {
  const alternative = judgment.isUndecided && findAlternative(judgment);
  return !!alternative && listQuestionIds(alternative.when).some((id) => !(id in answers));
}

/** The tallest part. It prefers those that a question decides only if the row asks one. */
function findLead(
  context: RuleContext,
  causes: PartJudgment[],
  hasQuestions: boolean,
): PartJudgment | undefined {
  const preferredCauses = causes.filter((cause) =>
    hasQuestions ? cause.isUndecided : !awaitsAnswer(context, cause),
  );
  return findMinimum(
    preferredCauses.length > 0 ? preferredCauses : causes,
    ({ part }) => -part.segment.testedHeightFt,
  );
}

/** Describes a row by its lead part, together with the other parts that the same clause decides. */
export function describeResolution(
  context: RuleContext,
  limit: Limit,
  { verdict, judgments, causes, questionIds, isSetbackAssumed }: Resolution<PartJudgment>,
): Finding {
  const lead = findLead(context, causes, questionIds.length > 0);
  if (!lead) return { verdict, limitText: describeLimit(limit, null, verdict) };
  const clause = getLastCandidate(lead);
  const alternative = findAlternative(lead);
  const others = causes.filter(
    (other) => other !== lead && getLastCandidate(other) === clause && other.caveat === lead.caveat,
  );
  const leadGroup = [lead, ...others];
  const limitText = describeLimit(limit, clause, verdict);
  const leadParts = leadGroup
    .map(({ part }) => part)
    .filter(
      ({ segment: { style, testedHeightFt } }) =>
        style === lead.part.segment.style && testedHeightFt === lead.part.segment.testedHeightFt,
    );
  const finding = {
    verdict,
    clause: alternative ? null : clause,
    limitText,
    alternativeText: alternative ? describeAlternative(limit, alternative) : '',
    planText: limitText === '' ? '' : describePlan(limit, lead),
    segmentText: limitText === '' ? '' : formatSegments(context, leadParts),
    questionIds,
    isSetbackAssumed,
  };
  if (verdict === 'pass') return finding;

  // A rule that is check wherever the fence stands singles out no part.
  const isGeneral = verdict === 'check' && !clause && !alternative;
  const isExplained = lead.caveat !== undefined || lead.unknownZone !== undefined;
  const parts = isGeneral && !isExplained ? [] : causes.map(({ part }) => part);
  const isOutside = (clause ?? alternative)?.when.isOutsideLot;
  const fix: FixRequest | null = isOutside
    ? { kind: 'move', zone: 'any' }
    : requestLowering(context, limit, judgments);
  if (verdict === 'check') {
    return { ...finding, ...explainCheck(context, leadGroup, questionIds), parts, fix };
  }
  const notes = [
    describeFail(context, limit, leadGroup),
    lead.caveat,
    isSetbackAssumed && ASSUMED_SETBACK_NOTE,
  ];
  return { ...finding, reason: notes.filter(Boolean).join(' '), parts, fix };
}
