import { splitSegmentByRing } from '@/lib/geometry/clip';
import { getPathLength } from '@/lib/geometry/path';
import { getSignedArea } from '@/lib/geometry/polygon';
import { getSegmentLength } from '@/lib/geometry/segment';
import { getOpenPercent, hasFinishedSide } from '@/lib/model/catalog';
import type { Conditions, LotLineKind } from '@/lib/model/clause';
import { getPlan } from '@/lib/model/job';
import type { Lot } from '@/lib/model/site';
import { computeTotals, type GateOpening } from '@/lib/plan/layout';
import { listEasementParts } from '@/lib/site/easements';
import { getLotLinePath } from '@/lib/site/lotLines';
import type { Zone } from '@/lib/site/yardZones';
import { memoizeByReference } from '@/lib/utils/memoize';
import { roundNumber, sumNumbers } from '@/lib/utils/numbers';

import { type Answers, listGateOpenings, type RuleContext, type TestedPart } from '../context';
import { LOT_LINE_MARGIN_FT, measureClearance, ZONE_LINE_KINDS } from '../lotBoundary';
import {
  andCoverages,
  type Coverage,
  createCoverage,
  negateCoverage,
  orCoverages,
  testMembership,
  type Truth,
} from './coverage';
import { listFeatureShapes, listLineShapes } from './features';
import {
  findAheadOfHouse,
  findAlongBuilding,
  findProximity,
  findRearStreetYard,
  findSightTriangle,
  testAlongSideLine,
} from './regions';
import { measureStraightStretches } from './straightStretches';

/** What a condition is tested on. `lineKinds` is the lot line that a setback is measured to. */
export type Subject = {
  context: RuleContext;
  part: TestedPart;
  answers: Answers;
  lineKinds?: readonly LotLineKind[];
};

type Key = keyof Conditions;
type Value<K extends Key> = NonNullable<Conditions[K]>;
type Evaluators = { [K in Key]-?: (value: Value<K>, subject: Subject) => Coverage };

const SQUARE_FEET_PER_ACRE = 43_560;
/** A narrower gate admits no car. */
const MIN_DRIVEWAY_GATE_WIDTH_FT = 8;
export const NEIGHBOR_SIDES = ['left', 'right'] as const;

export const SETBACK_LINE_KINDS: Record<Value<'clearOfSetbacks'>[number], readonly LotLineKind[]> =
  {
    front: ZONE_LINE_KINDS.front,
    street_side: ZONE_LINE_KINDS.street_side,
    side: NEIGHBOR_SIDES,
    rear: ['rear', 'alley'],
  };

/** Compares at the precision that heights are displayed with. */
export function isHeightAbove(heightFt: number, limitFt: number): boolean {
  return heightFt > limitFt && roundNumber(heightFt, 2) > roundNumber(limitFt, 2);
}

/** The coverage of the listed ones among two yards that share a zone. */
function selectYard(hasFirst: boolean, hasSecond: boolean, findFirst: () => Coverage): Coverage {
  if (hasFirst === hasSecond) return hasFirst;
  return hasFirst ? findFirst() : negateCoverage(findFirst());
}

function findYards(yards: Value<'yards'>, { part, context: { site } }: Subject): Coverage {
  const findInZone = (zone: Zone): Coverage => {
    if (zone === 'front') return yards.includes('front');
    return zone === 'street_side'
      ? selectYard(yards.includes('rear_street'), yards.includes('street_side'), () =>
          findRearStreetYard(part, site),
        )
      : selectYard(yards.includes('side'), yards.includes('rear'), () =>
          findAheadOfHouse(part, site, 1),
        );
  };
  const [first, ...others] = part.zones.map(findInZone);
  return others.every((coverage) => coverage === first) ? first : null;
}

function findNearLines(
  { part, context: { site } }: Subject,
  kinds: readonly LotLineKind[],
  distanceFt: number,
): Coverage {
  return findProximity(part, site.lot && listLineShapes(site.lot, kinds), distanceFt);
}

function findClearOfSetbacks(names: Value<'clearOfSetbacks'>, subject: Subject): Coverage {
  const coverages = names.map((name) => {
    const setbackFt = subject.answers[`${name}_setback`];
    if (typeof setbackFt !== 'number') return null;
    return negateCoverage(findNearLines(subject, SETBACK_LINE_KINDS[name], setbackFt));
  });
  return coverages.reduce(andCoverages, true);
}

/** The distance to a neighbor's house is the fence's to the lot line plus the house's. */
function findTallerThanNeighborDistance(subject: Subject): Coverage {
  const heightFt = subject.part.segment.testedHeightFt;
  const coverages = NEIGHBOR_SIDES.map((side) => {
    const houseDistanceFt = subject.answers[`${side}_house_distance`];
    return typeof houseDistanceFt === 'number'
      ? findNearLines(subject, [side], heightFt - houseDistanceFt)
      : andCoverages(findNearLines(subject, [side], heightFt), null);
  });
  return coverages.reduce(orCoverages, false);
}

function findGates({ part, context }: Subject, testGate: (gate: GateOpening) => Truth): Coverage {
  const openings = listGateOpenings(context, part);
  return createCoverage(
    part,
    openings.filter((opening) => testGate(opening) === true),
    openings.filter((opening) => testGate(opening) === null),
  );
}

/** A gate that is wide enough for a car may be on a driveway that is not drawn. */
function testDrivewayGate(opening: GateOpening, { site }: RuleContext): Truth {
  const isOnDriveway = site.structures.some(
    ({ kind, ring }) => kind === 'driveway' && splitSegmentByRing(opening, ring).inside.length > 0,
  );
  return isOnDriveway || (opening.gate.widthFt >= MIN_DRIVEWAY_GATE_WIDTH_FT ? null : false);
}

const measureLot = memoizeByReference((lot: Lot) => {
  const sumAreas = (rings: Lot['holes']): number =>
    sumNumbers(rings.map((ring) => Math.abs(getSignedArea(ring))));
  const frontLines = lot.lotLines.filter(({ role }) => role === 'front');
  return {
    acres: (sumAreas([lot.ring, ...lot.otherParts]) - sumAreas(lot.holes)) / SQUARE_FEET_PER_ACRE,
    widthFt: sumNumbers(frontLines.map((line) => getPathLength(getLotLinePath(lot, line)))),
  };
});

const measureFrontFence = memoizeByReference(({ partsByZone }: RuleContext): number =>
  sumNumbers(partsByZone.front.filter(({ isGate }) => !isGate).map(getSegmentLength)),
);

function testFrontLength(percent: number, { context }: Subject): Truth {
  const { lot } = context.site;
  if (!lot || context.partsByZone.front.some(({ zones }) => zones.length > 1)) return null;
  const limitFt = (measureLot(lot).widthFt * percent) / 100;
  return roundNumber(measureFrontFence(context), 1) <= roundNumber(limitFt, 1);
}

const isFenceMixed = memoizeByReference(({ parts }: RuleContext): boolean => {
  const looks = parts.map(
    ({ segment: { style, heightFt } }) => `${style.materialId} ${style.colorId} ${heightFt}`,
  );
  return new Set(looks).size > 1;
});

function getPartOpenPercent({ part, context }: Subject): number {
  return getOpenPercent(part.segment.style, context.job.fence.takeoffInputs);
}

function testAnswer(answers: Answers, questionId: string, expected: boolean): Truth {
  const answer = answers[questionId];
  return typeof answer === 'boolean' ? answer === expected : null;
}

/** In order of cost, since the first false condition ends a clause's evaluation. */
const EVALUATORS: Evaluators = {
  answeredYes: (questionId, { answers }) => testAnswer(answers, questionId, true),
  answeredNo: (questionId, { answers }) => testAnswer(answers, questionId, false),
  heightAboveFt: (limitFt, { part }) => isHeightAbove(part.segment.testedHeightFt, limitFt),
  maxPanelHeightFt: (limitFt, { part }) => !isHeightAbove(part.segment.heightFt, limitFt),
  groundGapBelowIn: (gapIn, { part }) => part.segment.style.groundGapIn < gapIn,
  materials: (ids, { part }) => ids.includes(part.segment.style.materialId),
  variants: (ids, { part }) => ids.includes(part.segment.style.variantId),
  openPercentBelow: (percent, subject) => getPartOpenPercent(subject) < percent,
  minOpenPercent: (percent, subject) => getPartOpenPercent(subject) >= percent,
  // A shadowbox fence looks the same from both sides.
  isFinishedSideIn: (_, { part: { segment }, context }) =>
    !context.job.fence.isFinishedSideOut &&
    hasFinishedSide(segment.style) &&
    segment.style.variantId !== 'shadowbox',
  lotLines: (kinds, { lineKinds }) => (lineKinds ? testMembership(lineKinds, kinds) : null),
  lotHas: (features, { context }) => {
    const shapes = listFeatureShapes(context.site, features);
    if (shapes?.length === 0) return false;
    return shapes?.some(({ isCertain }) => isCertain) ? true : null;
  },
  minLotAreaAcres: (acres, { context: { site } }) =>
    site.lot && roundNumber(measureLot(site.lot).acres, 2) >= acres,
  lengthAboveFt: (lengthFt, { context }) =>
    roundNumber(computeTotals(getPlan(context.job)).lengthFt, 1) > lengthFt,
  straightLengthAboveFt: (lengthFt, { part, context }) =>
    roundNumber(measureStraightStretches(context).get(part.segmentId) ?? 0, 1) > lengthFt,
  maxFrontLengthPercent: testFrontLength,
  isMixed: (_, { context }) => isFenceMixed(context),
  maxGateWidthFt: (widthFt, subject) => findGates(subject, ({ gate }) => gate.widthFt <= widthFt),
  isDrivewayGate: (_, subject) =>
    findGates(subject, (opening) => testDrivewayGate(opening, subject.context)),
  yards: findYards,
  housePosition: (position, { part, context }) => {
    const ahead = findAheadOfHouse(part, context.site, position === 'ahead_of_midpoint' ? 0.5 : 1);
    return position === 'behind_rear' ? negateCoverage(ahead) : ahead;
  },
  minBehindHouseFrontFt: (distanceFt, { part, context: { site } }) => {
    const inMargin = findAheadOfHouse(part, site, 0, distanceFt + LOT_LINE_MARGIN_FT);
    const ahead = findAheadOfHouse(part, site, 0, distanceFt);
    return negateCoverage(orCoverages(ahead, andCoverages(inMargin, null)));
  },
  inEasement: (_, { part, context: { site } }) =>
    site.lot && createCoverage(part, listEasementParts(site, part)),
  isOutsideLot: (_, subject) => {
    const { lot } = subject.context.site;
    if (!lot) return null;
    const outside = createCoverage(subject.part, measureClearance(subject.part, lot).outsideParts);
    return orCoverages(outside, findNearLines(subject, ZONE_LINE_KINDS.any, 0));
  },
  within: ({ features, distanceFt }, { part, context }) =>
    findProximity(part, listFeatureShapes(context.site, features), distanceFt),
  beyond: ({ features, distanceFt }, { part, context }) =>
    negateCoverage(findProximity(part, listFeatureShapes(context.site, features), distanceFt)),
  inSightTriangle: ({ features, distanceFt }, { part, context }) =>
    findSightTriangle(part, listFeatureShapes(context.site, features), distanceFt),
  clearOfSetbacks: findClearOfSetbacks,
  isTallerThanNeighborDistance: (_, subject) => findTallerThanNeighborDistance(subject),
  alongBuildingWithinFt: (distanceFt, { part, context }) =>
    findAlongBuilding(part, context.site, distanceFt),
  isAlongSideLine: (_, { part, context }) => testAlongSideLine(part, context.site),
};

/** These read more of the fence than the tested part, so their results cannot be cached with it. */
const PLAN_WIDE_KEYS: Key[] = [
  'lengthAboveFt',
  'straightLengthAboveFt',
  'maxFrontLengthPercent',
  'isMixed',
  'maxGateWidthFt',
  'isDrivewayGate',
];

/** These read a style. The conditions on height do too, through a raised panel or a step. */
const STYLE_KEYS: Key[] = [
  'groundGapBelowIn',
  'materials',
  'variants',
  'openPercentBelow',
  'minOpenPercent',
  'isFinishedSideIn',
  'isMixed',
];

const listKeys = memoizeByReference((conditions: Conditions): Key[] =>
  (Object.keys(EVALUATORS) as Key[]).filter((key) => conditions[key] !== undefined),
);

export function isPlanWide(conditions: Conditions): boolean {
  return listKeys(conditions).some((key) => PLAN_WIDE_KEYS.includes(key));
}

export function readsStyle(conditions: Conditions): boolean {
  return listKeys(conditions).some((key) => STYLE_KEYS.includes(key));
}

/** The questions whose answers `conditions` read. */
export const listQuestionIds = memoizeByReference((conditions: Conditions): string[] => [
  ...[conditions.answeredYes, conditions.answeredNo].filter((id) => id !== undefined),
  ...(conditions.clearOfSetbacks ?? []).map((name) => `${name}_setback`),
  ...(conditions.isTallerThanNeighborDistance
    ? NEIGHBOR_SIDES.map((side) => `${side}_house_distance`)
    : []),
]);

type Test = (subject: Subject) => Coverage;

/** Binds the values of `conditions`. The result finds where along a subject's part all of them hold. */
export function compileConditions(conditions: Conditions): Test {
  const keys = listKeys(conditions);
  // Each evaluator takes the value of its own key, which the compiler cannot pair up.
  const evaluators = keys.map(
    (key) => EVALUATORS[key] as (value: unknown, subject: Subject) => Coverage,
  );
  const values = keys.map((key) => conditions[key]);
  return (subject) => {
    let coverage: Coverage = true;
    for (let index = 0; index < values.length && coverage !== false; index++) {
      coverage = andCoverages(coverage, evaluators[index](values[index], subject));
    }
    return coverage;
  };
}
