import { expandBounds, getBounds, isSegmentNearBounds } from '@/lib/geometry/bounds';
import { splitSegmentByRing } from '@/lib/geometry/clip';
import { sumLengths } from '@/lib/geometry/path';
import { listPathEdges, listRingEdges } from '@/lib/geometry/polygon';
import { splitByProximity } from '@/lib/geometry/proximity';
import type { Segment } from '@/lib/geometry/segment';
import type { Plan } from '@/lib/model/plan';
import type { Site, Structure } from '@/lib/model/site';
import { getLotLinePath } from '@/lib/site/lotLines';
import { isBuilding, STRUCTURE_NAMES } from '@/lib/site/structures';
import { memoizeByReference, memoizeLatestCall } from '@/lib/utils/memoize';

import { createFenceParts, type FencePart } from '../fenceParts';
import { buildGateGeometry, findSwingObstacle } from '../gateSwing';
import { computeLayout, type SegmentLayout } from '../layout';
import { MIN_DRIVE_GATE_WIDTH_FT } from '../limits';
import { findOverlap } from '../overlaps';
import { listNewSegments, type PlanSegment } from '../segments';
import { createSiteCheck, formatSubject, type SiteCheck } from './siteCheck';

/** A fence may end at a wall or run along it, and a mapped roof overhangs its walls. */
const WALL_TOLERANCE_FT = 0.5;
/** A fence this near to a driveway's edge runs beside it. */
const DRIVEWAY_EDGE_FT = 1;
const NEAR_LOT_LINE_FT = 2;
/** A fence that follows a lot line at a setback still counts as on it. */
const PARALLEL_LOT_LINE_FT = 4;
const MIN_BLOCKING_LENGTH_FT = 3;
/** Longer than a driveway is wide, so that a fence past its end does not run along it. */
const MIN_ALONG_LENGTH_FT = 15;

const getOutline = memoizeByReference(({ ring }: Structure) => ({
  edges: listRingEdges(ring),
  bounds: expandBounds(getBounds(ring), DRIVEWAY_EDGE_FT),
}));

function isNearStructure(segment: Segment, structure: Structure): boolean {
  return isSegmentNearBounds(segment, getOutline(structure).bounds);
}

/** The parts of `segment` that are more than `depthFt` inside `structure`. */
function listInnerParts(segment: Segment, structure: Structure, depthFt: number): Segment[] {
  if (!isNearStructure(segment, structure)) return [];
  return splitSegmentByRing(segment, structure.ring).inside.flatMap(
    (part) => splitByProximity(part, getOutline(structure).edges, depthFt).far,
  );
}

const listCrossings = memoizeLatestCall((segment: PlanSegment, structures: Structure[]) =>
  structures
    .filter((structure) => isBuilding(structure) || structure.kind === 'pool')
    .flatMap((structure) =>
      createFenceParts(segment, listInnerParts(segment, structure, WALL_TOLERANCE_FT)).map(
        (part) => ({ ...part, kind: structure.kind }),
      ),
    ),
);

/** One check for each kind of building or pool that new fence passes through. */
export const checkCrossedStructures = memoizeByReference((plan: Plan): SiteCheck[] => {
  const { structures } = plan.site;
  const crossings = listNewSegments(plan)
    .filter((segment) => structures.some((structure) => isNearStructure(segment, structure)))
    .flatMap((segment) => listCrossings(segment, structures));
  return [...new Set(crossings.map(({ kind }) => kind))].map((kind) => {
    const parts = crossings.filter((crossing) => crossing.kind === kind);
    const name = STRUCTURE_NAMES[kind].toLowerCase();
    return createSiteCheck(`through_${kind}`, parts, {
      message: `${formatSubject(plan, parts, ['runs', 'run'])} through the ${name}`,
      advice: `Move the fence, or correct the ${name} under Lot.`,
    });
  });
});

const listNeighborEdges = memoizeByReference(({ lot }: Site): Segment[] =>
  (lot?.lotLines ?? [])
    .filter(({ role }) => role === 'side_rear' || role === 'unknown')
    .flatMap((lotLine) => (lot ? listPathEdges(getLotLinePath(lot, lotLine)) : [])),
);

/** Splits `segment` into its parts on a neighbor's lot line, and the rest. */
function splitAtNeighborLines(site: Site, segment: Segment): Record<'near' | 'far', Segment[]> {
  const edges = listNeighborEdges(site);
  const followsLine = edges.some((edge) => findOverlap(segment, edge, PARALLEL_LOT_LINE_FT));
  return splitByProximity(segment, edges, followsLine ? PARALLEL_LOT_LINE_FT : NEAR_LOT_LINE_FT);
}

function hasDriveGate({ openings }: SegmentLayout, driveway: Structure): boolean {
  return openings.some(
    (opening) =>
      opening.gate.widthFt >= MIN_DRIVE_GATE_WIDTH_FT &&
      listInnerParts(opening, driveway, 0).length > 0,
  );
}

function classifyDrivewayParts(
  plan: Plan,
  driveway: Structure,
): Record<'across' | 'along', FencePart[]> {
  const across: FencePart[] = [];
  const along: FencePart[] = [];
  let ungatedLengthFt = 0;
  for (const layout of computeLayout(plan).segmentLayouts) {
    const { segment } = layout;
    if (!segment.isNew || !isNearStructure(segment, driveway)) continue;
    const { near, far } = splitAtNeighborLines(plan.site, segment);
    const besideParts = near.flatMap((part) => [
      ...splitByProximity(part, getOutline(driveway).edges, DRIVEWAY_EDGE_FT).near,
      ...listInnerParts(part, driveway, DRIVEWAY_EDGE_FT),
    ]);
    along.push(...createFenceParts(segment, besideParts));
    if (hasDriveGate(layout, driveway)) continue;
    const blockingParts = far.flatMap((part) => listInnerParts(part, driveway, DRIVEWAY_EDGE_FT));
    across.push(...createFenceParts(segment, blockingParts));
    ungatedLengthFt += sumLengths(listInnerParts(segment, driveway, DRIVEWAY_EDGE_FT));
  }
  const blocking = sumLengths(across) >= MIN_BLOCKING_LENGTH_FT ? across : [];
  // Whatever else stands in the driveway with no gate is on the lot line.
  const isAlong =
    sumLengths(along) >= MIN_ALONG_LENGTH_FT ||
    ungatedLengthFt - sumLengths(blocking) >= MIN_BLOCKING_LENGTH_FT;
  return { across: blocking, along: isAlong ? along : [] };
}

function listDrivewayParts(plan: Plan): Record<'across' | 'along', FencePart[]> {
  const results = plan.site.structures
    .filter(({ kind }) => kind === 'driveway')
    .map((driveway) => classifyDrivewayParts(plan, driveway));
  return {
    across: results.flatMap((result) => result.across),
    along: results.flatMap((result) => result.along),
  };
}

export function isBlockingDriveway(plan: Plan): boolean {
  return listDrivewayParts(plan).across.length > 0;
}

export function checkDriveways(plan: Plan): SiteCheck[] {
  const { across, along } = listDrivewayParts(plan);
  return [
    createSiteCheck('across_driveway', across, {
      message: `${formatSubject(plan, across, ['blocks', 'block'])} the driveway`,
      advice: 'Add a gate that is wide enough for a car.',
    }),
    createSiteCheck('along_driveway', along, {
      message: `${formatSubject(plan, along, ['runs', 'run'])} along a driveway on the lot line`,
      advice: 'Your neighbor may have a right to use it, so check your deed.',
    }),
  ].filter(({ highlights }) => highlights.length > 0);
}

export function checkGateSwings(plan: Plan): SiteCheck[] {
  return computeLayout(plan).segmentLayouts.flatMap(({ segment, newOpenings }) =>
    newOpenings.flatMap((opening) => {
      const obstacle = findSwingObstacle(plan.site, buildGateGeometry(opening).arcs);
      if (!obstacle) return [];
      const { gate } = opening;
      const name = segment.isNew ? `gate in ${segment.label}` : 'new gate';
      return createSiteCheck(`gate_swing:${gate.id}`, createFenceParts(segment, [opening]), {
        message: `The ${name} hits the ${STRUCTURE_NAMES[obstacle.kind].toLowerCase()}`,
        advice: 'Move it, or change its swing or its hinge.',
        gate,
      });
    }),
  );
}
