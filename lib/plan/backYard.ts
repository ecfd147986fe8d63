import { getClosestPathPoint, sumLengths } from '@/lib/geometry/path';
import { listPathEdges, listRingEdges } from '@/lib/geometry/polygon';
import { getSegmentLength, type Segment } from '@/lib/geometry/segment';
import type { Plan } from '@/lib/model/plan';
import type { GetLotLineOffset } from '@/lib/site/lotInset';
import { getFrontFrame } from '@/lib/site/lotLines';
import { findHouse, getStructureBox } from '@/lib/site/structures';
import { findMinimum } from '@/lib/utils/findMinimum';

import { isRefusal, type Refusal } from './editResult';
import { addFencePaths } from './fencePaths';
import { sumDisplayedLengths } from './layout';
import { findOverlap, listUnfencedParts, SAME_LINE_DISTANCE_FT } from './overlaps';
import { addYardGates, MIN_WALK_GATE_WIDTH_FT } from './proposal/gates';
import { createGround, type Ground, memoizeBySegment } from './proposal/ground';
import { applyHeightLimits, type ListHeightLimits } from './proposal/heights';
import { buildYardPaths, MIN_PROPOSED_LENGTH_FT } from './proposal/paths';
import {
  type House,
  listFrontReturns,
  listRearReturns,
  type ReturnPoints,
  traceYardsBehind,
} from './proposal/returns';
import { listYardEdges, traceYards, type Yard, type YardEdge } from './proposal/yards';
import { deleteSegments } from './segmentEdits';
import {
  findSegmentBetween,
  listNewSegments,
  listStandingSegments,
  type PlanSegment,
} from './segments';
import { isBlockingDriveway } from './siteChecks/obstacles';

export type ProposalLimits = { getOffset: GetLotLineOffset; listHeightLimits: ListHeightLimits };

export type YardProposal = {
  kind: 'rear_corners' | 'front_corners' | 'whole_lot';
  /** The whole plan with the proposed fence and its gates. */
  plan: Plan;
  /** The new fence of the given plan that this one does without. */
  replacedLengthFt: number;
};

const MESSAGES = {
  no_lot: 'Add your lot first, so the fence can follow its lines.',
  no_house: 'Place your house first, so the fence can start from it.',
  no_front: 'Mark which side of the lot is the front first, so we know where the back yard is.',
  no_room:
    'There isn’t room for a fence behind the house. Check where the house sits, or tap to place posts yourself.',
  pool_in_way: 'The pool is in the way of the fence. Check that it’s inside the lot lines.',
  already_fenced: 'The back yard is already fenced.',
};

type ProposalRefusal = Refusal & { reason: keyof typeof MESSAGES | 'limit' };
type Outline = { kind: YardProposal['kind']; yards: Yard[] };

/** A yard this wide needs no search for a better one. */
const GOOD_YARD_WIDTH_FT = 10;
/** A second, separate yard is fenced too if it has this share of the first one's area. */
const MIN_SECOND_YARD_SHARE = 0.4;
/** New fence along this share of a proposal is an earlier version of it, which it replaces. */
const MIN_REPLACED_SHARE = 1 / 3;
const MAX_REPLACED_DISTANCE_FT = 12;

function createRefusal(reason: keyof typeof MESSAGES): ProposalRefusal {
  return { reason, message: MESSAGES[reason] };
}

/** The yards behind the best of `options`: wide, with no short segment and with room for a gate. */
function selectYards(
  ground: Ground,
  edges: YardEdge[],
  house: House,
  options: ReturnPoints[],
): Yard[] {
  const results: { yards: Yard[]; score: number }[] = [];
  for (const returnPoints of options) {
    const tracedYards = traceYardsBehind(ground, edges, house, returnPoints);
    if (tracedYards.length === 0) continue;
    const [{ areaSqFt, widthFt, returnLengthFt }] = tracedYards;
    const yards = tracedYards.filter((yard) => yard.areaSqFt >= MIN_SECOND_YARD_SHARE * areaSqFt);
    const hasShortSegment = yards
      .flatMap(({ fence }) =>
        buildYardPaths(ground, fence, []).flatMap((path) => listPathEdges(path)),
      )
      .some((segment) => getSegmentLength(segment) < MIN_PROPOSED_LENGTH_FT);
    const score =
      Math.min(1, widthFt / GOOD_YARD_WIDTH_FT) *
      (hasShortSegment ? 0.5 : 1) *
      (returnLengthFt < MIN_WALK_GATE_WIDTH_FT ? 0.8 : 1);
    if (score === 1) return yards;
    results.push({ yards, score });
  }
  return findMinimum(results, ({ score }) => -score)?.yards ?? [];
}

function listOutlines(ground: Ground, house: House): Outline[] {
  const edges = listYardEdges(ground, { x: -house.frame.xAxis.y, y: house.frame.xAxis.x });
  const lotLineEdges = edges.filter(({ kind }) => kind === 'lot_line');
  const wholeLot: Outline = { kind: 'whole_lot', yards: traceYards(ground, edges, lotLineEdges) };
  const outlines: Outline[] = !getFrontFrame(ground.lot)
    ? [wholeLot]
    : [
        {
          kind: 'rear_corners',
          yards: selectYards(ground, edges, house, listRearReturns(ground, house)),
        },
        {
          kind: 'front_corners',
          yards: selectYards(ground, edges, house, listFrontReturns(house)),
        },
        wholeLot,
      ];
  return outlines.filter(({ yards }) => yards.length > 0);
}

/**
 * The new segments of the runs along `boundary`, if they are an earlier version of it: they cover
 * much of it, or start at the house. Otherwise they are single sides, which the proposal completes.
 */
function listReplacedSegments(plan: Plan, house: House, boundary: Segment[]): PlanSegment[] {
  const runIds = new Set(
    listNewSegments(plan)
      .filter((segment) =>
        boundary.some((edge) => findOverlap(edge, segment, MAX_REPLACED_DISTANCE_FT)),
      )
      .map(({ runId }) => runId),
  );
  const segments = listNewSegments(plan).filter(({ runId }) => runIds.has(runId));
  const openParts = boundary.flatMap((edge) =>
    listUnfencedParts(edge, segments, () => MAX_REPLACED_DISTANCE_FT),
  );
  const walls = listRingEdges(house.ring);
  const isEarlierVersion =
    sumLengths(openParts) <= (1 - MIN_REPLACED_SHARE) * sumLengths(boundary) ||
    segments.some(({ start, end }) =>
      [start, end].some((post) => getClosestPathPoint(walls, post, SAME_LINE_DISTANCE_FT)),
    );
  return isEarlierVersion ? segments : [];
}

/** True if `other` has fence along all the new fence of `plan`. */
function isFenceWithin(plan: Plan, other: Plan): boolean {
  const fences = listStandingSegments(other);
  const openParts = listNewSegments(plan).flatMap((segment) =>
    listUnfencedParts(segment, fences, () => SAME_LINE_DISTANCE_FT),
  );
  return sumLengths(openParts) < MIN_PROPOSED_LENGTH_FT;
}

/** Null where the city allows no fence, except for the back yard itself, which the rules explain. */
function buildProposal(
  oldPlan: Plan,
  ground: Ground,
  house: House,
  { kind, yards }: Outline,
  listHeightLimits: ListHeightLimits,
): YardProposal | Refusal | null {
  const replacedSegments = listReplacedSegments(
    oldPlan,
    house,
    yards.flatMap(({ fence }) => fence),
  );
  let plan = deleteSegments(
    oldPlan,
    replacedSegments.map(({ id }) => id),
  );
  for (const { fence } of yards) {
    const limitedPaths = buildYardPaths(ground, fence, listStandingSegments(plan)).map((path) =>
      applyHeightLimits(plan, path, listHeightLimits),
    );
    if (kind !== 'rear_corners' && limitedPaths.some(({ isAllowed }) => !isAllowed)) return null;
    const paths = limitedPaths.map(({ path }) => path);
    const result = addFencePaths(plan, paths);
    if (isRefusal(result)) return result;
    const segments = paths
      .flatMap((path) => listPathEdges(path))
      .flatMap(({ start, end }) => findSegmentBetween(result, start, end) ?? []);
    plan = addYardGates(ground, house, result, segments);
  }
  return { kind, plan, replacedLengthFt: sumDisplayedLengths(replacedSegments) };
}

/** Leaves out those that close a driveway where no drive gate fits, except for the first. */
function omitBlockingProposals(oldPlan: Plan, proposals: YardProposal[]): YardProposal[] {
  if (isBlockingDriveway(oldPlan)) return proposals;
  return proposals.filter(({ plan }, index) => index === 0 || !isBlockingDriveway(plan));
}

/**
 * The ways to fence the yard: from the house's rear corners, from its front corners, and around the
 * whole lot. Each keeps its offsets, ties into buildings and fence that stays, and has its gates.
 * One that is already built, or that repeats an earlier one, is left out. A lot with no front has
 * only the last.
 */
export function listYardProposals(
  plan: Plan,
  { getOffset, listHeightLimits }: ProposalLimits,
): YardProposal[] | ProposalRefusal {
  const { site } = plan;
  const { lot } = site;
  if (!lot) return createRefusal('no_lot');
  const structure = findHouse(site);
  if (!structure) return createRefusal('no_house');
  const frontFrame = getFrontFrame(lot);

  const house = {
    ring: structure.ring,
    frame: getStructureBox(structure, frontFrame?.xAxis).frame,
  };
  const ground = createGround(site, lot, getOffset);
  const outlines = listOutlines(ground, house);
  const listCachedLimits = memoizeBySegment(listHeightLimits);
  const results = outlines.flatMap(
    (outline) => buildProposal(plan, ground, house, outline, listCachedLimits) ?? [],
  );
  const proposals: YardProposal[] = [];
  for (const result of results) {
    if ('message' in result) continue;
    const isRepeat = (other: Plan): boolean =>
      isFenceWithin(result.plan, other) && isFenceWithin(other, result.plan);
    if (![plan, ...proposals.map((proposal) => proposal.plan)].some(isRepeat))
      proposals.push(result);
  }
  if (proposals.length > 0) return omitBlockingProposals(plan, proposals);
  if (!frontFrame) return createRefusal('no_front');

  const [firstResult] = results;
  if (firstResult)
    return 'message' in firstResult
      ? { ...firstResult, reason: 'limit' }
      : createRefusal('already_fenced');
  const structures = site.structures.filter(({ kind }) => kind !== 'pool');
  const isPoolInWay =
    structures.length < site.structures.length &&
    listOutlines(createGround({ ...site, structures }, lot, getOffset), house).length >
      outlines.length;
  return createRefusal(isPoolInWay ? 'pool_in_way' : 'no_room');
}
