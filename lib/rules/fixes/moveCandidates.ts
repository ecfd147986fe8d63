import { getDistanceToEdges } from '@/lib/geometry/edgeTree';
import { getDistance } from '@/lib/geometry/point';
import { getDistanceToSegment } from '@/lib/geometry/segment';
import type { Clause, LotLineKind } from '@/lib/model/clause';
import { getPlan, type Job } from '@/lib/model/job';
import type { Lot } from '@/lib/model/site';
import { listNewSegments } from '@/lib/plan/segments';
import { formatFeet } from '@/lib/text/format';
import { findMinimum } from '@/lib/utils/findMinimum';
import { roundUpCount } from '@/lib/utils/numbers';

import { NEIGHBOR_SIDES, SETBACK_LINE_KINDS } from '../clauses/conditions';
import { listFeatureShapes } from '../clauses/features';
import { createRuleContext, type RuleContext } from '../context';
import { getLotLineSetback } from '../limits';
import { type Boundary, listBoundaries, LOT_LINE_MARGIN_FT, ZONE_LINE_KINDS } from '../lotBoundary';
import type { RuleCheck } from '../types';
import { type Candidate, createCandidate, listCheckedSegments } from './candidate';
import { applyEdits, type Edit } from './changeParts';
import { cutCorner } from './cutParts';
import { listMoveAwayCandidates } from './moveAway';
import { moveInside } from './moveInside';

/** The distance from each lot line beyond which a fail ends. A line with no entry is not at fault. */
type Clearances = Map<Boundary, number>;

/** First with the margin that passes. Where that leaves no room, just far enough not to fail. */
const MARGINS_FT = [LOT_LINE_MARGIN_FT, 0.1];
/** Moving farther gives a different fence, not a corrected one. */
const MAX_CLEARANCE_FT = 30;
/** Clears the margin in which a distance is check, also at the chord's displayed precision. */
const CORNER_MARGIN_FT = LOT_LINE_MARGIN_FT + 0.1;

function selectBoundaries(lot: Lot, kinds: readonly LotLineKind[]): Boundary[] {
  return listBoundaries(lot).filter((boundary) =>
    boundary.kinds.every((kind) => kinds.includes(kind)),
  );
}

function listSetbackClearances(
  job: Job,
  lot: Lot,
  check: RuleCheck,
  zone: keyof typeof ZONE_LINE_KINDS,
): Clearances {
  const styles = [...new Set(listCheckedSegments(getPlan(job), check).map(({ style }) => style))];
  const { limitValue = null, when = {} } = check.clause ?? {};
  const clauseKinds = when.lotLines ?? ZONE_LINE_KINDS[zone];
  const isAtFault = ({ kinds }: Boundary): boolean =>
    kinds.some((kind) => ZONE_LINE_KINDS[zone].includes(kind));
  return new Map(
    listBoundaries(lot)
      .filter(isAtFault)
      .map((boundary) => {
        const setbacksFt = boundary.lotLineIndexes.flatMap((index) =>
          styles.map((style) => getLotLineSetback(job, index, style)),
        );
        const isInClause = boundary.kinds.every((kind) => clauseKinds.includes(kind));
        return [boundary, Math.max(0, ...setbacksFt, (isInClause && limitValue) || 0)];
      }),
  );
}

/** The distances that take fence out of `clause` if it decided the fail, and otherwise into it. */
function listClauseClearances(
  { site, answers, segments }: RuleContext,
  lot: Lot,
  clause: Clause,
  check: RuleCheck,
): Clearances {
  const { within, beyond, clearOfSetbacks = [], isTallerThanNeighborDistance } = clause.when;
  const isDeciding = clause === check.clause;
  const clearances: Clearances = new Map();
  const addLines = (kinds: readonly LotLineKind[], distanceFt: number): void =>
    selectBoundaries(lot, kinds).forEach((boundary) => clearances.set(boundary, distanceFt));
  const proximity = isDeciding ? within : beyond;
  if (proximity) {
    const trees = listFeatureShapes(site, proximity.features)?.map(({ tree }) => tree) ?? [];
    for (const boundary of listBoundaries(lot)) {
      if (trees.includes(boundary.tree)) clearances.set(boundary, proximity.distanceFt);
    }
  }
  for (const name of isDeciding ? [] : clearOfSetbacks) {
    const setbackFt = answers[`${name}_setback`];
    if (typeof setbackFt === 'number') addLines(SETBACK_LINE_KINDS[name], setbackFt);
  }
  for (const side of isDeciding && isTallerThanNeighborDistance ? NEIGHBOR_SIDES : []) {
    const distanceFt = answers[`${side}_house_distance`];
    const heightFt = Math.max(...segments.map(({ testedHeightFt }) => testedHeightFt));
    if (typeof distanceFt === 'number') addLines([side], Math.max(0, heightFt - distanceFt));
  }
  return clearances;
}

function createMoveCandidate(
  job: Job,
  lot: Lot,
  check: RuleCheck,
  { clearances, marginFt }: { clearances: Clearances; marginFt: number },
): Candidate {
  const plan = getPlan(job);
  const getOffset = (clearanceFt: number): number =>
    roundUpCount((clearanceFt + marginFt) * 10) / 10;
  // A setback is for the whole fence, and any other rule for the segments that break it.
  const movesAll = check.fix?.kind === 'move' && !check.clause?.when.isDrivewayGate;
  const segments = movesAll ? listNewSegments(plan) : listCheckedSegments(plan, check);
  const offsetsFt = new Map([...clearances].map(([boundary, ft]) => [boundary, getOffset(ft)]));
  const edit = moveInside(plan, lot, segments, (boundary) => offsetsFt.get(boundary));
  const nearest = findMinimum(
    [...clearances],
    ([{ tree }, clearanceFt]) => getDistanceToEdges(tree, check.highlights[0]) - clearanceFt,
  );
  const offsetText = formatFeet(getOffset(nearest?.[1] ?? 0));
  return createCandidate(job, edit, {
    label: `Move ${offsetText} in`,
    message: `Moved the fence to ${offsetText} inside the lot line`,
  });
}

function listCornerCandidates({ job, site }: RuleContext, check: RuleCheck): Candidate[] {
  const { within, inSightTriangle } = check.clause?.when ?? {};
  const proximity = within ?? inSightTriangle;
  if (!proximity) return [];
  const { features, distanceFt } = proximity;
  const corners = (listFeatureShapes(site, features) ?? [])
    .flatMap(({ corner }) => corner ?? [])
    .filter(({ point }) =>
      check.highlights.some((part) => getDistanceToSegment(part, point) <= distanceFt),
    );
  if (corners.length === 0) return [];
  const edits = corners.map((corner): Edit => {
    // The triangle's far side is this fraction of a leg from the corner.
    const fraction = within ? 1 : getDistance(corner.incoming, corner.outgoing) / 2;
    return (plan) => cutCorner(plan, corner, distanceFt * fraction + CORNER_MARGIN_FT);
  });
  const texts = { label: 'Cut the corner', message: 'Angled the fence across the corner' };
  return [createCandidate(job, applyEdits(getPlan(job), edits), texts)];
}

/** Moves that may end the fail. Of those from the lot lines, the shortest comes first. */
export function* listMoveCandidates(job: Job, check: RuleCheck): Generator<Candidate> {
  const { city, site } = job.property;
  const { lot } = site;
  if (!city || !lot || check.highlights.length === 0) return;
  if (check.fix?.kind === 'move') {
    const clearances = listSetbackClearances(job, lot, check, check.fix.zone);
    for (const marginFt of MARGINS_FT) {
      yield createMoveCandidate(job, lot, check, { clearances, marginFt });
    }
    return;
  }
  if (check.verdict !== 'fail') return;
  const context = createRuleContext(job, city);
  yield* listCornerCandidates(context, check);
  const options = (city.rules.find(({ id }) => id === check.id)?.clauses ?? [])
    .map((clause) => listClauseClearances(context, lot, clause, check))
    .map((clearances) => ({ clearances, distanceFt: Math.max(...clearances.values()) }))
    .filter(({ clearances, distanceFt }) => clearances.size > 0 && distanceFt <= MAX_CLEARANCE_FT)
    .sort((a, b) => a.distanceFt - b.distanceFt);
  for (const { clearances } of options) {
    yield createMoveCandidate(job, lot, check, { clearances, marginFt: LOT_LINE_MARGIN_FT });
  }
  yield* listMoveAwayCandidates(job, check);
}
