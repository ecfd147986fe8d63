import { getClosestPoint, getSegmentLength } from '@/lib/geometry/segment';
import type { City } from '@/lib/model/city';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import { getPlan, type Job } from '@/lib/model/job';
import type { Post } from '@/lib/model/plan';
import type { Property } from '@/lib/model/property';
import type { LotLineRole, Site } from '@/lib/model/site';
import type { FencePart } from '@/lib/plan/fenceParts';
import { getGateStyle } from '@/lib/plan/gates';
import { computeLayout, type GateOpening } from '@/lib/plan/layout';
import { listNewSegments, type PlanSegment } from '@/lib/plan/segments';
import { listStreetYards } from '@/lib/site/yards/streetYards';
import { splitByZone, type Zone, type ZonePart } from '@/lib/site/yardZones';
import { concatArrays } from '@/lib/utils/concatArrays';
import { memoizeByReference, memoizeLatestCall } from '@/lib/utils/memoize';

import type { SiteInput } from './types';

export const FRONT_SETBACK_QUESTION_ID = 'front_setback';
/** With the required front setback unknown, this much of the front yard is taken to be inside it. */
export const ASSUMED_FRONT_SETBACK_FT = 10;

/** By question id. An unanswered question has no entry. Distances are in feet. */
export type Answers = Readonly<Record<string, boolean | number>>;

/** A part of the new fence. For a gate in a style of its own, `segment` has the gate's style. */
export type TestedPart = FencePart &
  ZonePart & {
    segment: Pick<PlanSegment, 'style' | 'heightFt' | 'testedHeightFt'>;
    isGate?: boolean;
  };

/** What every check reads. It covers the new fence only. */
export type RuleContext = {
  job: Job;
  city: City;
  /** The job's site, with the front yard that the city's rules mean. */
  site: Site;
  answers: Answers;
  /** Keeps its identity while nothing but the fence's posts, gates and styles changes. */
  facts: object;
  segments: PlanSegment[];
  /** The segments split at every yard line, in order. */
  parts: TestedPart[];
  /** The parts of the fence that are, or may be, in each zone. */
  partsByZone: Record<Zone, TestedPart[]>;
  missingSiteInput: SiteInput | null;
};

export function hasLotLine({ lot }: Site, role: LotLineRole): boolean {
  return lot !== null && lot.lotLines.some((lotLine) => lotLine.role === role);
}

/** The key in `property.answers`. It includes the city, whose wording defines the question. */
export function getAnswerKey(city: City, questionId: string): string {
  return `${city.id}:${questionId}`;
}

/** A front yard line that the user has set is the required front setback, unless one is entered. */
const readAnswers = memoizeLatestCall(
  (stored: Property['answers'], city: City, frontYardDepthFt: number | null): Answers => {
    const entries = city.questions.flatMap(({ id, kind }) => {
      const fallback = id === FRONT_SETBACK_QUESTION_ID ? frontYardDepthFt : null;
      const answer = stored[getAnswerKey(city, id)] ?? fallback;
      return typeof answer === (kind === 'yes_no' ? 'boolean' : 'number') ? [[id, answer]] : [];
    });
    return Object.fromEntries(entries);
  },
);

/** The front yard reaches the house, or the user's line or the required setback if farther. */
const extendFrontYard = memoizeLatestCall((site: Site, setbackFt: number): Site => {
  const houseDepthFt = listStreetYards(site).find(({ role }) => role === 'front')?.street
    .houseDepthFt;
  const currentDepthFt = site.frontYardDepthFt ?? houseDepthFt ?? null;
  if (currentDepthFt === null) return site;
  const depthFt = Math.max(currentDepthFt, houseDepthFt ?? 0, setbackFt);
  return depthFt === currentDepthFt ? site : { ...site, frontYardDepthFt: depthFt };
});

/** 0 in a city whose rules do not mention the required front setback. */
function getFrontSetback({ questions }: City, answers: Answers): number {
  if (!questions.some(({ id }) => id === FRONT_SETBACK_QUESTION_ID)) return 0;
  return Number(answers[FRONT_SETBACK_QUESTION_ID] ?? ASSUMED_FRONT_SETBACK_FT);
}

function findMissingSiteInput(site: Site): SiteInput | null {
  if (!site.lot) return 'lot';
  if (hasLotLine(site, 'unknown') || !hasLotLine(site, 'front')) return 'lotLineRoles';
  return listStreetYards(site).some(({ yardLine }) => !yardLine) ? 'house' : null;
}

const getFacts = memoizeLatestCall((_site: Site, ..._otherFacts: unknown[]): object => ({}));

/** Cached apart from the tested parts, so that it outlasts a change of style or height. */
const listZoneParts = memoizeLatestCall((start: Post, end: Post, site: Site): ZonePart[] =>
  splitByZone(site, { start, end }),
);

/** Keyed by the posts, because inserting a post relabels, and so replaces, every later segment. */
const splitPostsByZone = memoizeLatestCall(
  (
    start: Post,
    end: Post,
    site: Site,
    style: FenceStyle,
    heightFt: number,
    testedHeightFt: number,
  ): TestedPart[] => {
    const segment = { style, heightFt, testedHeightFt };
    return listZoneParts(start, end, site).map((part) => ({
      start: part.start,
      end: part.end,
      zones: part.zones,
      segmentId: start.id,
      segment,
    }));
  },
);

function splitSegmentByZone(segment: PlanSegment, site: Site): TestedPart[] {
  const { start, end, style, heightFt, testedHeightFt } = segment;
  return splitPostsByZone(start, end, site, style, heightFt, testedHeightFt);
}

function createGateParts(
  site: Site,
  opening: GateOpening,
  segment: PlanSegment,
  style: FenceStyle,
): TestedPart[] {
  return splitByZone(site, opening).map((part) => ({
    ...part,
    segmentId: segment.id,
    segment: { ...segment, style },
    isGate: true,
  }));
}

/** The gates whose style differs from their segment's, which rules on style test separately. */
function listStyledGateParts(job: Job, site: Site): TestedPart[] {
  const plan = getPlan(job);
  if (plan.gates.every(({ styleId }) => styleId === null)) return [];
  return computeLayout(plan).segmentLayouts.flatMap(({ segment, openings }) =>
    openings.flatMap((opening) => {
      const style = getGateStyle(plan, opening.gate, segment);
      if (!segment.isNew || style === segment.style) return [];
      return createGateParts(site, opening, segment, style);
    }),
  );
}

export function createRuleContext(job: Job, city: City): RuleContext {
  const { property, fence } = job;
  const answers = readAnswers(property.answers, city, property.site.frontYardDepthFt);
  const site = city.frontYardReachesHouse
    ? extendFrontYard(property.site, getFrontSetback(city, answers))
    : property.site;
  const segments = listNewSegments(getPlan(job));
  const partsByZone: RuleContext['partsByZone'] = { front: [], street_side: [], side_rear: [] };
  const parts = concatArrays(segments.map((segment) => splitSegmentByZone(segment, site))).concat(
    listStyledGateParts(job, site),
  );
  parts.forEach((part) => {
    const { zones } = part;
    for (let index = 0; index < zones.length; index++) partsByZone[zones[index]].push(part);
  });
  return {
    job,
    city,
    site,
    answers,
    facts: getFacts(site, city, answers, fence.isFinishedSideOut, fence.takeoffInputs),
    segments,
    parts,
    partsByZone,
    missingSiteInput: findMissingSiteInput(site),
  };
}

const groupOpenings = memoizeByReference(
  ({ job }: RuleContext): Map<string, GateOpening[]> =>
    new Map(
      computeLayout(getPlan(job)).segmentLayouts.map(({ segment, openings }) => [
        segment.id,
        openings,
      ]),
    ),
);

/** The gate openings of `part`'s segment, cut to `part`. */
export function listGateOpenings(context: RuleContext, part: TestedPart): GateOpening[] {
  return (groupOpenings(context).get(part.segmentId) ?? [])
    .map(({ gate, start, end }) => ({
      gate,
      start: getClosestPoint(part, start),
      end: getClosestPoint(part, end),
    }))
    .filter((opening) => getSegmentLength(opening) > 0);
}
