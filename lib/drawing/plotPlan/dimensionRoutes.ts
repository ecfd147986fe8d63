import { splitSegmentByRing } from '@/lib/geometry/clip';
import { getClosestPathPoint } from '@/lib/geometry/path';
import { getDotProduct, type Point, translatePoint } from '@/lib/geometry/point';
import { listPathEdges } from '@/lib/geometry/polygon';
import {
  getDirection,
  getLeftNormal,
  getPointAtFraction,
  type Segment,
} from '@/lib/geometry/segment';
import type { Plan } from '@/lib/model/plan';
import type { Site } from '@/lib/model/site';
import { listSegments } from '@/lib/plan/segments';
import { isPointInLot } from '@/lib/site/lotLines';
import { isBuilding } from '@/lib/site/structures';
import { sumNumbers } from '@/lib/utils/numbers';

import type { LotLineGeometry } from '../siteGeometry';
import type { Clearance } from './clearances';

/** A dimension line. When it is moved sideways, an extension line joins it to `measuredPoint`. */
export type DimensionRoute = Clearance & { measuredPoint: Point };

/** In points. */
const SHIFTS = [0, ...[10, 20, 32, 46, 62, 80, 100].flatMap((shift) => [-shift, shift])];
const SIDE_CLEARANCE = 4;
const MAX_END_ERROR = 1;

const COSTS = { flatStructure: 1, shift: 3, outsideLot: 10 };
/** Through a building, or beside a fence, a line would seem to measure that instead. */
const MISLEADING_COST = Infinity;
const MIN_FENCE_GAP = 7;

function shiftSegment(segment: Segment, distanceFt: number): Segment {
  const normal = getLeftNormal(segment);
  return {
    start: translatePoint(segment.start, normal, distanceFt),
    end: translatePoint(segment.end, normal, distanceFt),
  };
}

function getObstructionCost(line: Segment, { lot, structures }: Site): number {
  // The ends are left out, since they touch the wall and the lot line that the line measures.
  const middle = { start: getPointAtFraction(line, 0.05), end: getPointAtFraction(line, 0.95) };
  const structureCosts = structures
    .filter(({ ring }) => splitSegmentByRing(middle, ring).inside.length > 0)
    .map((structure) => (isBuilding(structure) ? MISLEADING_COST : COSTS.flatStructure));
  const isInLot = lot !== null && isPointInLot(lot, getPointAtFraction(line, 0.5));
  return sumNumbers(structureCosts) + (isInLot ? 0 : COSTS.outsideLot);
}

function listParallelSegments(plan: Plan, line: Segment): Segment[] {
  const direction = getDirection(line);
  return listSegments(plan).filter(
    (segment) => Math.abs(getDotProduct(getDirection(segment), direction)) > Math.SQRT1_2,
  );
}

/** The ways to draw `clearances`, starting with those that keep clear of structures and lot lines. */
export function listDimensionRoutes(
  clearances: Clearance[],
  plan: Plan,
  { path }: LotLineGeometry,
  pointsPerFoot: number,
): DimensionRoute[] {
  const lineEdges = listPathEdges(path);
  const parallelSegments = listParallelSegments(plan, clearances[0]);
  return SHIFTS.flatMap((shift) =>
    clearances.flatMap((clearance) => {
      const line = shiftSegment(clearance, shift / pointsPerFoot);
      if (!getClosestPathPoint(lineEdges, line.end, MAX_END_ERROR / pointsPerFoot)) return [];
      const middle = getPointAtFraction(line, 0.5);
      if (getClosestPathPoint(parallelSegments, middle, MIN_FENCE_GAP / pointsPerFoot)) return [];
      const sideCosts = [-SIDE_CLEARANCE, SIDE_CLEARANCE].map((offset) =>
        getObstructionCost(shiftSegment(line, offset / pointsPerFoot), plan.site),
      );
      const cost = sumNumbers(sideCosts) + (shift === 0 ? 0 : COSTS.shift);
      if (cost === MISLEADING_COST) return [];
      return [{ ...clearance, ...line, measuredPoint: clearance.start, cost }];
    }),
  ).sort((a, b) => a.cost - b.cost);
}
