import type { Segment } from '@/lib/geometry/segment';
import type { Clause } from '@/lib/model/clause';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import type { Job } from '@/lib/model/job';
import { getDefaultStyle } from '@/lib/model/plan';
import type { LotLineRole } from '@/lib/model/site';
import { getLotLinePath } from '@/lib/site/lotLines';
import { getChord } from '@/lib/site/yards/frontages';
import { splitByZone, type Zone, ZONES } from '@/lib/site/yardZones';
import { findMinimum } from '@/lib/utils/findMinimum';
import { memoizeLatestCall } from '@/lib/utils/memoize';
import { roundUpCount } from '@/lib/utils/numbers';

import { listHeightLimits } from './checks/height';
import { getPassingHeight, judgePart } from './checks/judgeParts';
import { listOutcomeLimits, testInZone } from './checks/outcomeRules';
import { listSetbackLimits } from './checks/setback';
import { testMembership } from './clauses/coverage';
import { decideClauses } from './clauses/decideClauses';
import type { Judgment } from './clauses/resolveAnswers';
import {
  ASSUMED_FRONT_SETBACK_FT,
  createRuleContext,
  FRONT_SETBACK_QUESTION_ID,
  type RuleContext,
  type TestedPart,
} from './context';
import { listLotLineKinds, LOT_LINE_MARGIN_FT, ZONE_LINE_KINDS } from './lotBoundary';
import { getTerms, type Limit, listLimits } from './ruleLimits';
import { formatHeightLimit, formatStatedSize } from './wording';

/** A stretch of a line, and the heights that one rule allows there. 0 rules out the style. */
export type HeightSpan = Segment & {
  zones: TestedPart['zones'];
  /** A taller fence fails, or needs the city's agreement, whatever the unknown facts are. */
  maxHeightFt: number;
  /** A fence up to this height meets the limit whatever the unknown facts are. */
  safeHeightFt: number;
};

/** A proposal asks about every lot line and every segment of one job. */
const getRuleContext = memoizeLatestCall(createRuleContext);

/** A fence in `style` along `line`, so tall that every condition on height holds. */
function createProbe(line: Segment, zones: TestedPart['zones'], style: FenceStyle): TestedPart {
  const segment = { style, heightFt: Infinity, testedHeightFt: Infinity };
  return { start: line.start, end: line.end, zones, segmentId: '', segment };
}

/** A clause that holds only near the line is avoided by building beyond it. */
function getPassingSetback(limit: Limit, clause: Clause | null): number {
  return Math.max(getTerms(limit, clause).value ?? 0, clause?.when.within?.distanceFt ?? 0);
}

/** The least setback that may apply along a lot line. An open question does not widen it. */
export function getLotLineSetback(
  job: Job,
  lotLineIndex: number,
  style = getDefaultStyle(job.fence.design),
): number {
  const { city, site } = job.property;
  if (!city || !site.lot) return 0;
  const context = getRuleContext(job, city);
  const lineKinds = listLotLineKinds(site.lot, lotLineIndex);
  const line = getChord(getLotLinePath(site.lot, site.lot.lotLines[lotLineIndex]));
  const subject = {
    context,
    answers: context.answers,
    part: createProbe(line, ZONES, style),
    lineKinds,
  };
  const setbacksFt = listSetbackLimits(job)
    .filter(({ zone }) => testMembership(lineKinds, ZONE_LINE_KINDS[zone]) !== false)
    .flatMap((limit) =>
      decideClauses(limit.clauses, subject).map(({ candidates }) =>
        Math.min(...candidates.map((clause) => getPassingSetback(limit, clause))),
      ),
    );
  return Math.max(0, ...setbacksFt);
}

/** The offset from a lot line at which its setback passes, rounded up to 0.1 ft. */
export function getLotLineOffset(job: Job, lotLineIndex: number, style?: FenceStyle): number {
  return roundUpCount((getLotLineSetback(job, lotLineIndex, style) + LOT_LINE_MARGIN_FT) * 10) / 10;
}

/** The offset that clears the setback of every lot line with `role`. */
export function getClearOffset(job: Job, role: LotLineRole): number {
  const offsetsFt = (job.property.site.lot?.lotLines ?? []).flatMap((lotLine, index) =>
    lotLine.role === role ? getLotLineOffset(job, index) : [],
  );
  return Math.max(LOT_LINE_MARGIN_FT, ...offsetsFt);
}

function createHeightSpan(limit: Limit, { part, candidates }: Judgment): HeightSpan {
  const heightsFt = candidates.map(
    (clause) =>
      getPassingHeight(limit, clause) ??
      (getTerms(limit, clause).outcome === 'prohibited' ? 0 : Infinity),
  );
  const [maxHeightFt, safeHeightFt] = [Math.max(...heightsFt), Math.min(...heightsFt)];
  return { start: part.start, end: part.end, zones: part.zones, maxHeightFt, safeHeightFt };
}

function listPartSpans(context: RuleContext, limit: Limit, part: TestedPart): HeightSpan[] {
  // The second pass gives the lower maximum that holds inside the assumed front setback.
  const assumedAnswers = {
    [FRONT_SETBACK_QUESTION_ID]: ASSUMED_FRONT_SETBACK_FT,
    ...context.answers,
  };
  const hasSetbackQuestion = context.city.questions.some(
    ({ id }) => id === FRONT_SETBACK_QUESTION_ID,
  );
  return (hasSetbackQuestion ? [context.answers, assumedAnswers] : [context.answers])
    .flatMap((answers) => judgePart(context, limit, part, answers))
    .map((judgment) => createHeightSpan(limit, judgment))
    .map((span) => (part.zones.length > 1 ? { ...span, maxHeightFt: Infinity } : span))
    .filter(({ safeHeightFt }) => safeHeightFt < Infinity);
}

/** The limits on a fence in `style` along `line`. Spans overlap, and the least of them holds. */
export function listHeightSpans(job: Job, line: Segment, style: FenceStyle): HeightSpan[] {
  const { city } = job.property;
  if (!city) return [];
  const context = getRuleContext(job, city);
  return splitByZone(context.site, line).flatMap((zonePart) => {
    const part = createProbe(zonePart, zonePart.zones, style);
    const limits = [
      ...listHeightLimits(job).filter(({ zone }) => part.zones.includes(zone)),
      ...listOutcomeLimits(job).filter((limit) => testInZone(limit, part) !== false),
    ];
    return limits.flatMap((limit) => listPartSpans(context, limit, part));
  });
}

function findYardLimit(job: Job, zone: Zone): Limit | undefined {
  return findMinimum(listLimits(job, `height_${zone}`, zone), ({ value }) => value ?? Infinity);
}

/** The yard's height limit: "Up to 42 in", or "Up to 4 ft, 6 ft farther in". Null when it is not known. */
export function describeYardLimit(job: Job, zone: Zone): string | null {
  const limit = findYardLimit(job, zone);
  if (!limit || limit.value === null) return null;
  const { value, rule, clauses } = limit;
  const text = formatHeightLimit(value, rule);
  const isByDistanceAlone = ({ when: { beyond, ...others }, outcome }: Clause): boolean =>
    beyond !== undefined && !outcome && Object.values(others).every((other) => other === undefined);
  const innerFt = clauses.find(isByDistanceAlone)?.limitValue ?? 0;
  return innerFt > value ? `${text}, ${formatStatedSize(innerFt, rule)} farther in` : text;
}
