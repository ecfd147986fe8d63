import { splitSegmentByRing } from '@/lib/geometry/clip';
import {
  type EdgeTree,
  getDistanceToEdges,
  listNearbyEdges,
  mayBeWithin,
} from '@/lib/geometry/edgeTree';
import { fromFrame, getSegmentFrame } from '@/lib/geometry/frame';
import { getClosestPathPoint } from '@/lib/geometry/path';
import { getDotProduct, type Point, TOLERANCE_FT, translatePoint } from '@/lib/geometry/point';
import { getDistanceBetweenSegments, splitByProximity } from '@/lib/geometry/proximity';
import {
  getDirection,
  getPointAtFraction,
  getSegmentLength,
  type Segment,
} from '@/lib/geometry/segment';
import type { Site } from '@/lib/model/site';
import { findHouseOnLot, listWalls } from '@/lib/site/structures';
import { MAX_OPPOSITE_COSINE } from '@/lib/site/yards/frontages';
import { listRearWallLines } from '@/lib/site/yards/rearWall';
import { listStreetYards } from '@/lib/site/yards/streetYards';
import { BOUNDARY_TOLERANCE_FT, splitAtYardLine } from '@/lib/site/yards/yardClipping';
import type { YardLine } from '@/lib/site/yards/yardLine';
import { memoizeByReference, memoizeLatestCall } from '@/lib/utils/memoize';

import { LOT_LINE_MARGIN_FT } from '../lotBoundary';
import { andCoverages, type Coverage, createCoverage, orCoverages, type Truth } from './coverage';
import { type Corner, type FeatureShape, listLineShapes } from './features';

/** Two lines within 30 degrees are parallel, and two more than 60 degrees apart cross. */
const MIN_PARALLEL_COSINE = 0.866;
const MAX_CROSSING_COSINE = 0.5;
/** A fence that only ends at a wall, or passes its corner, does not run along it. */
const MIN_WALL_OVERLAP_FT = 1;

/** The bound on the distances that display as less than `distanceFt`. */
function getDisplayedBound(distanceFt: number): number {
  return distanceFt - BOUNDARY_TOLERANCE_FT;
}

function measureProximity(
  part: Segment,
  tree: EdgeTree,
  nearestFt: number,
  innerFt: number,
): Coverage {
  const outerFt = innerFt + LOT_LINE_MARGIN_FT;
  // Most parts are wholly near or wholly far, which one distance shows without clipping.
  if (nearestFt >= outerFt) return false;
  if (nearestFt + getSegmentLength(part) < innerFt) return true;
  const edges = listNearbyEdges(tree, part, outerFt);
  const certain = nearestFt < innerFt ? splitByProximity(part, edges, innerFt) : null;
  if (certain?.far.length === 0) return true;
  return createCoverage(part, certain?.near ?? [], splitByProximity(part, edges, outerFt).near);
}

/** Clauses and trial answers test a part against one shape many times, often at one distance. */
const getProximityCache = memoizeByReference((tree: EdgeTree) =>
  memoizeByReference((part: Segment) => ({
    nearestFt: getDistanceToEdges(tree, part),
    coveragesByDistance: new Map<number, Coverage>(),
  })),
);

function getProximity(part: Segment, tree: EdgeTree, distanceFt: number): Coverage {
  const innerFt = getDisplayedBound(distanceFt);
  if (!mayBeWithin(tree, part, innerFt + LOT_LINE_MARGIN_FT)) return false;
  const { nearestFt, coveragesByDistance } = getProximityCache(tree)(part);
  if (!coveragesByDistance.has(distanceFt)) {
    coveragesByDistance.set(distanceFt, measureProximity(part, tree, nearestFt, innerFt));
  }
  return coveragesByDistance.get(distanceFt) ?? null;
}

/** True nearer than `distanceFt` to one of `shapes`, and unknown within the margin beyond that. */
export function findProximity(
  part: Segment,
  shapes: readonly FeatureShape[] | null,
  distanceFt: number,
): Coverage {
  if (!shapes) return null;
  if (distanceFt + LOT_LINE_MARGIN_FT <= BOUNDARY_TOLERANCE_FT) return false;
  let coverage: Coverage = false;
  for (const { tree, isCertain } of shapes) {
    const proximity = getProximity(part, tree, distanceFt);
    coverage = orCoverages(coverage, andCoverages(proximity, isCertain || null));
  }
  return coverage;
}

export function getSightTriangle({ point, incoming, outgoing }: Corner, legFt: number): Point[] {
  return [translatePoint(point, incoming, -legFt), point, translatePoint(point, outgoing, legFt)];
}

/** Codes describe a triangle or the circle around it, so the rest of the circle is unknown. */
export function findSightTriangle(
  part: Segment,
  shapes: readonly FeatureShape[] | null,
  legFt: number,
): Coverage {
  if (!shapes) return null;
  const circles = shapes.map((shape) => ({ ...shape, isCertain: false }));
  const circleCoverage = findProximity(part, circles, legFt);
  if (circleCoverage === false) return false;
  const insideParts = shapes.flatMap(({ corner, isCertain }) => {
    if (!corner || !isCertain) return [];
    // The triangle is moved outward, so that a fence on the lot line is inside it.
    const point = translatePoint(
      translatePoint(corner.point, corner.incoming, BOUNDARY_TOLERANCE_FT),
      corner.outgoing,
      -BOUNDARY_TOLERANCE_FT,
    );
    const triangle = getSightTriangle({ ...corner, point }, legFt + BOUNDARY_TOLERANCE_FT);
    return splitSegmentByRing(part, triangle).inside;
  });
  return orCoverages(createCoverage(part, insideParts), circleCoverage);
}

function listPartsAhead(part: Segment, lines: readonly YardLine[]): Segment[] {
  return lines.flatMap((line) => splitAtYardLine(line, part).filter(({ isInYard }) => isInYard));
}

/** Ahead of a line across the lot, `depthFraction` of the way through the house plus `offsetFt`. */
export function findAheadOfHouse(
  part: Segment,
  site: Site,
  depthFraction: number,
  offsetFt = 0,
): Coverage {
  const lines = listRearWallLines(site).map(({ frame, depthFt }) => {
    const y = depthFt * depthFraction + offsetFt;
    return { frame, profile: [{ x: 0, y }], maxY: y, depthFt: y };
  });
  return lines.length > 0 ? createCoverage(part, listPartsAhead(part, lines)) : null;
}

/** In the yard between the house and a street behind it. */
export function findRearStreetYard(part: Segment, site: Site): Coverage {
  const yards = listStreetYards(site);
  const front = yards.find(({ role }) => role === 'front');
  if (!front) return null;
  const rearYards = yards.filter(
    ({ role, street }) =>
      role !== 'front' &&
      getDotProduct(street.frame.xAxis, front.street.frame.xAxis) < MAX_OPPOSITE_COSINE,
  );
  const lines = rearYards.flatMap(({ yardLine }) => yardLine ?? []);
  return lines.length < rearYards.length ? null : createCoverage(part, listPartsAhead(part, lines));
}

export function testParallel(a: Segment, b: Segment): Truth {
  const cosine = Math.abs(getDotProduct(getDirection(a), getDirection(b)));
  if (cosine < MAX_CROSSING_COSINE) return false;
  return cosine > MIN_PARALLEL_COSINE ? true : null;
}

/** Whether `part` runs the same way as the nearest side lot line. */
export const testAlongSideLine = memoizeLatestCall((part: Segment, { lot }: Site): Truth => {
  if (!lot) return null;
  const middle = getPointAtFraction(part, 0.5);
  const probe = { start: middle, end: middle };
  const trees = listLineShapes(lot, ['left', 'right']).map(({ tree }) => tree);
  const distanceFt = Math.min(...trees.map((tree) => getDistanceToEdges(tree, probe)));
  const edges = trees.flatMap((tree) => listNearbyEdges(tree, probe, distanceFt + TOLERANCE_FT));
  const closest = getClosestPathPoint(edges, middle);
  return closest ? testParallel(part, closest.edge) : false;
});

function listPartsBesideWall(part: Segment, wall: Segment, distanceFt: number): Segment[] {
  const frame = getSegmentFrame(wall);
  const lengthFt = getSegmentLength(wall);
  const strip = [
    { x: 0, y: -distanceFt },
    { x: lengthFt, y: -distanceFt },
    { x: lengthFt, y: distanceFt },
    { x: 0, y: distanceFt },
  ].map((point) => fromFrame(frame, point));
  return splitSegmentByRing(part, strip).inside.filter(
    (inside) => getSegmentLength(inside) > MIN_WALL_OVERLAP_FT + BOUNDARY_TOLERANCE_FT,
  );
}

/** Parallel to one of the lot's walls and nearer to it than `distanceFt`. */
export function findAlongBuilding(part: Segment, site: Site, distanceFt: number): Coverage {
  const innerFt = getDisplayedBound(distanceFt);
  const outerFt = innerFt + LOT_LINE_MARGIN_FT;
  const certainParts: Segment[] = [];
  const possibleParts: Segment[] = findHouseOnLot(site) ? [] : [part];
  for (const wall of listWalls(site)) {
    if (getDistanceBetweenSegments(part, wall) >= outerFt) continue;
    const isParallel = testParallel(part, wall);
    if (isParallel !== false) possibleParts.push(...listPartsBesideWall(part, wall, outerFt));
    if (isParallel) certainParts.push(...listPartsBesideWall(part, wall, innerFt));
  }
  return createCoverage(part, certainParts, possibleParts);
}
