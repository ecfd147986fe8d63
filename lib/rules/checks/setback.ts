import { listNearbyEdges } from '@/lib/geometry/edgeTree';
import type { Point } from '@/lib/geometry/point';
import { splitByProximity } from '@/lib/geometry/proximity';
import type { Rule } from '@/lib/model/city';
import type { Clause } from '@/lib/model/clause';
import type { Lot } from '@/lib/model/site';
import type { FencePart } from '@/lib/plan/fenceParts';
import type { PlanSegment } from '@/lib/plan/segments';
import { BOUNDARY_TOLERANCE_FT } from '@/lib/site/yards/yardClipping';
import { ZONES } from '@/lib/site/yardZones';
import { formatFeet, formatLength } from '@/lib/text/format';
import { findMinimum } from '@/lib/utils/findMinimum';
import { memoizeByReference, memoizeLatestCall } from '@/lib/utils/memoize';
import { roundNumber } from '@/lib/utils/numbers';

import { testMembership } from '../clauses/coverage';
import { decideClauses } from '../clauses/decideClauses';
import {
  createJudgment,
  isUndecided,
  type Judgment,
  type Resolution,
  resolveAnswers,
} from '../clauses/resolveAnswers';
import { type Answers, hasLotLine, type RuleContext, type TestedPart } from '../context';
import {
  type Boundary,
  listBoundaries,
  LOT_LINE_MARGIN_FT,
  measureBoundaryDistance,
  measureClearance,
  measurePartDistance,
  type OutsidePart,
  ZONE_LINE_KINDS,
} from '../lotBoundary';
import { getTerms, type Limit, listLimits, memoizeByProperty } from '../ruleLimits';
import type { RuleCheck, Verdict } from '../types';
import {
  describeReview,
  describeUndecided,
  formatSegments,
  formatSegmentsSubject,
  formatStatedSize,
  NOT_KNOWN,
  NOT_ON_FILE,
  SITE_INPUT_REASONS,
  ZONE_TITLES,
} from '../wording';
import { createCheck, type Finding } from './createCheck';

/** A segment and a lot line near it. `isInZone` is false when the line only may be the rule's. */
type Pair = { part: TestedPart; boundary: Boundary; distanceFt: number; isInZone: boolean };
type SetbackJudgment = Judgment & Omit<Pair, 'part'>;

const LOT_LINE_NAMES: Record<Rule['zone'], string> = {
  any: 'the lot line',
  front: 'the front lot line',
  street_side: 'the street-side lot line',
  side_rear: 'a side or rear lot line',
};

/** Distances that differ by less may be displayed as equal. */
const TIE_RANGE_FT = 0.1;

/** A setback ignores the yards, so its part is the whole segment. */
const getWholePart = memoizeByReference((segment: PlanSegment): TestedPart => ({
  start: segment.start,
  end: segment.end,
  zones: ZONES,
  segmentId: segment.id,
  segment,
}));

/** One for each of `segments`. Every setback row reads them. */
const listClearances = memoizeLatestCall((segments: PlanSegment[], lot: Lot) =>
  segments.map((segment) => measureClearance(segment, lot)),
);

/** The distance from a lot line at which no limit and no clause of the rule can matter. */
function getReach({ value, outcome, clauses }: Limit): number {
  if (outcome) return Infinity;
  const distancesFt = clauses.map(({ limitValue, when }) =>
    Math.max(limitValue ?? Infinity, when.within?.distanceFt ?? 0),
  );
  return Math.max(value ?? 0, ...distancesFt) + LOT_LINE_MARGIN_FT;
}

/** The pairs within the rule's reach, and the nearest ones that are certainly in its zone. */
function listPairs(context: RuleContext, lot: Lot, limit: Limit): Pair[] {
  const reachFt = getReach(limit);
  const pairs: Pair[] = [];
  const { segments } = context;
  const clearances = listClearances(segments, lot);
  let zoneBoundFt = Infinity;
  for (const [index, boundary] of listBoundaries(lot).entries()) {
    const truth = testMembership(boundary.kinds, ZONE_LINE_KINDS[limit.zone]);
    if (truth === false) continue;
    const isInZone = truth === true;
    for (let segmentIndex = 0; segmentIndex < segments.length; segmentIndex++) {
      const boundFt = isInZone ? zoneBoundFt : reachFt;
      const distanceFt = measureBoundaryDistance(clearances[segmentIndex], index, boundFt);
      if (distanceFt >= boundFt) continue;
      pairs.push({ part: getWholePart(segments[segmentIndex]), boundary, distanceFt, isInZone });
      if (isInZone)
        zoneBoundFt = Math.max(reachFt, Math.min(zoneBoundFt, distanceFt + TIE_RANGE_FT));
    }
  }
  return pairs.filter(({ distanceFt }) => distanceFt < zoneBoundFt);
}

function judgeDistance(limit: Limit, clause: Clause | null, distanceFt: number): Verdict {
  const { value, outcome } = getTerms(limit, clause);
  if (outcome === 'prohibited' || (value !== null && distanceFt < value)) return 'fail';
  if (outcome === 'allowed') return 'pass';
  if (outcome === 'requires_review' || value === null) return 'check';
  return distanceFt < roundNumber(value + LOT_LINE_MARGIN_FT, 2) ? 'check' : 'pass';
}

function judgePair(
  context: RuleContext,
  limit: Limit,
  { part, boundary, distanceFt: pairDistanceFt, isInZone }: Pair,
  answers: Answers,
): SetbackJudgment[] {
  const subject = { context, part, answers, lineKinds: boundary.kinds };
  const reachFt = getReach(limit);
  return decideClauses(limit.clauses, subject).map((decision) => {
    const distanceFt = roundNumber(
      decision.part === part ? pairDistanceFt : measurePartDistance(boundary, decision.part),
      1,
    );
    const verdicts = decision.candidates.map((clause) => {
      const verdict = distanceFt < reachFt ? judgeDistance(limit, clause, distanceFt) : 'pass';
      return verdict === 'fail' && !isInZone ? 'check' : verdict;
    });
    return { ...createJudgment(decision, verdicts), boundary, distanceFt, isInZone };
  });
}

/** Cached by the ends' references, so an edit clips only the segments that moved. */
const clipToBoundary = memoizeLatestCall(
  (
    start: Point,
    end: Point,
    segmentId: string,
    { tree }: Boundary,
    reachFt: number,
  ): FencePart[] => {
    const part = { start, end };
    const { near } = splitByProximity(part, listNearbyEdges(tree, part, reachFt), reachFt);
    return near.map((nearPart) => ({ start: nearPart.start, end: nearPart.end, segmentId }));
  },
);

/** The stretch of the judged part that is nearer to its lot line than the verdict allows. */
function listCloseParts(limit: Limit, judgment: SetbackJudgment): FencePart[] {
  const { part, boundary, candidates, verdict } = judgment;
  const valueFt = Math.max(...candidates.map((clause) => getTerms(limit, clause).value ?? 0));
  const marginFt = verdict === 'fail' ? 0 : LOT_LINE_MARGIN_FT;
  const reachFt = Math.max(valueFt + marginFt, judgment.distanceFt) + BOUNDARY_TOLERANCE_FT;
  return clipToBoundary(part.start, part.end, part.segmentId, boundary, reachFt);
}

/** A part beyond a lot line of unknown role belongs to the side and rear row. */
function listOutsideParts(context: RuleContext, zone: Rule['zone']): (OutsidePart & FencePart)[] {
  const { lot } = context.site;
  if (!lot) return [];
  const parts: (OutsidePart & FencePart)[] = [];
  listClearances(context.segments, lot).forEach(({ outsideParts }, index) => {
    if (outsideParts.length === 0) return;
    const segmentId = context.segments[index].id;
    for (const part of outsideParts) {
      const rowZone = part.role === 'unknown' || part.role === 'alley' ? 'side_rear' : part.role;
      if (zone === 'any' || zone === rowZone) parts.push({ ...part, segmentId });
    }
  });
  return parts;
}

function formatSetbackLimit(limit: Limit, clause: Clause | null): string {
  const { value } = getTerms(limit, clause);
  if (value === null) return clause ? 'Ask the city' : NOT_ON_FILE;
  return value === 0 ? 'Up to the line' : `At least ${formatStatedSize(value, limit.rule)}`;
}

function findEncroachment(context: RuleContext, limit: Limit): Finding | null {
  const parts = listOutsideParts(context, limit.zone);
  if (parts.length === 0) return null;
  return {
    verdict: 'fail',
    planText: `${formatLength(Math.max(...parts.map((part) => part.depthFt)))} outside`,
    segmentText: formatSegments(context, parts),
    reason: `${formatSegmentsSubject(context, parts)} over the lot line. A fence has to stay on your own land.`,
    parts,
    fix: { kind: 'move', zone: limit.zone },
  };
}

/** `parts` are those of the causes that the lead's clause decides. */
function explainVerdict(
  context: RuleContext,
  limit: Limit,
  lead: SetbackJudgment,
  { parts, questionIds }: { parts: FencePart[]; questionIds: string[] },
): Partial<Finding> {
  const subject = formatSegmentsSubject(context, parts);
  if (!lead.isInZone) {
    const isRoleMissing = context.missingSiteInput === 'lotLineRoles';
    const cause = isRoleMissing ? SITE_INPUT_REASONS.lotLineRoles : 'Ask the city.';
    return {
      planText: NOT_KNOWN,
      reason: `${subject} near a lot line that this rule may apply to. ${cause}`,
      missingSiteInput: isRoleMissing ? 'lotLineRoles' : null,
      fix: null,
    };
  }
  const [first] = lead.candidates;
  if (first && isUndecided(lead)) {
    const alternativeText = `${formatSetbackLimit(limit, first).toLowerCase()} ${first.label}`;
    const explanation = describeUndecided(context, parts, { label: first.label, questionIds });
    return { ...explanation, alternativeText, clause: null };
  }
  const clause = lead.candidates[lead.candidates.length - 1];
  const { value, outcome } = getTerms(limit, clause);
  const lineName = LOT_LINE_NAMES[limit.zone];
  if (lead.verdict === 'fail') {
    const scope = clause ? `, the limit ${clause.label}` : '';
    return {
      reason: `${subject} closer than ${formatStatedSize(value ?? 0, limit.rule)} to ${lineName}${scope}.`,
    };
  }
  if (outcome) {
    return { reason: clause ? describeReview(context, parts, clause.label) : '', fix: null };
  }
  return {
    reason: `${subject} within ${formatFeet(LOT_LINE_MARGIN_FT)} of ${value ? 'the limit' : lineName}. Mapped lot lines can be off, so measure from your property pins.`,
  };
}

function describeResolution(
  context: RuleContext,
  limit: Limit,
  { verdict, causes, questionIds }: Resolution<SetbackJudgment>,
): Finding {
  const getClause = ({ candidates }: Judgment): Clause | null => candidates[candidates.length - 1];
  const leads = [
    questionIds.length > 0 ? causes.filter(isUndecided) : [],
    causes.filter(({ isInZone }) => isInZone),
    verdict === 'pass' ? [] : causes,
  ].find(({ length }) => length > 0);
  const lead = findMinimum(leads ?? [], ({ distanceFt }) => distanceFt);
  if (!lead) return { verdict, planText: limit.value === null ? NOT_KNOWN : 'Clear' };
  const clause = getClause(lead);
  const tiedParts = (leads ?? [])
    .filter((cause) => cause.distanceFt === lead.distanceFt && getClause(cause) === clause)
    .map(({ part }) => part);
  const finding = {
    verdict,
    clause,
    questionIds,
    limitText: formatSetbackLimit(limit, clause),
    planText: formatLength(lead.distanceFt),
    segmentText: formatSegments(context, tiedParts),
  };
  if (verdict === 'pass' || (lead.candidates[0] === null && limit.value === null)) return finding;
  const leadParts = causes.filter((cause) => getClause(cause) === clause).map(({ part }) => part);
  return {
    ...finding,
    parts: causes.flatMap((cause) => listCloseParts(limit, cause)),
    fix: { kind: 'move', zone: limit.zone },
    ...explainVerdict(context, limit, lead, { parts: leadParts, questionIds }),
  };
}

function evaluateSetback(context: RuleContext, limit: Limit): Finding {
  const { lot } = context.site;
  if (!lot) {
    const reason = SITE_INPUT_REASONS.lot;
    return { verdict: 'check', planText: NOT_KNOWN, reason, missingSiteInput: 'lot' };
  }
  const encroachment = findEncroachment(context, limit);
  if (encroachment) return encroachment;
  const resolution = resolveAnswers(
    context,
    listPairs(context, lot, limit),
    (answers) => (pair) => judgePair(context, limit, pair, answers),
  );
  const finding = describeResolution(context, limit, resolution);
  // A rule with no value of its own still sets a limit on the lot lines that a clause names.
  const isLimitKnown = getTerms(limit, finding.clause ?? null).value !== null;
  if (isLimitKnown || limit.value !== null || finding.verdict === 'fail') return finding;
  const question = `Ask the city how far from ${LOT_LINE_NAMES[limit.zone]} to build.`;
  return { ...finding, verdict: 'check', reason: limit.rule ? finding.reason : question };
}

function isApplicable(context: RuleContext, { zone, rule, isEntered }: Limit): boolean {
  const { site, partsByZone } = context;
  if (zone === 'any' || zone === 'side_rear') return true;
  const mayHaveLine = zone === 'front' || hasLotLine(site, zone) || hasLotLine(site, 'unknown');
  if ((rule || isEntered) && mayHaveLine) return true;
  if (!rule && !site.lot) return false;
  return partsByZone[zone].length > 0 || listOutsideParts(context, zone).length > 0;
}

/**
 * A general rule, with any zone's own beside it. With no general rule on file, one zone's rule or
 * entry gives each zone a limit of its own, which defaults to the general entry.
 */
export const listSetbackLimits = memoizeByProperty((job): Limit[] => {
  const generalLimits = listLimits(job, 'setback', 'any');
  const zoneLimits = ZONES.flatMap((zone) => listLimits(job, 'setback', zone));
  const knownZoneLimits = zoneLimits.filter(({ rule, isEntered }) => rule || isEntered);
  const [{ rule, value, isEntered }] = generalLimits;
  if (rule || knownZoneLimits.length === 0) return [...generalLimits, ...knownZoneLimits];
  return zoneLimits.map((limit) => (limit.value === null ? { ...limit, value, isEntered } : limit));
});

export function checkSetbacks(
  context: RuleContext,
  isIncluded: (limit: Limit) => boolean = () => true,
): RuleCheck[] {
  return listSetbackLimits(context.job)
    .filter((limit) => isIncluded(limit) && isApplicable(context, limit))
    .map((limit) =>
      createCheck(limit, limit.zone === 'any' ? 'Setback' : `${ZONE_TITLES[limit.zone]} setback`, {
        limitText: formatSetbackLimit(limit, null),
        ...evaluateSetback(context, limit),
      }),
    );
}
