// How to find each corner of the fence with a tape, from the house and from the lot lines.
import { splitSegmentByRing } from '@/lib/geometry/clip';
import { getClosestPathPoint } from '@/lib/geometry/path';
import { getCrossProduct, getDistance, type Point, TOLERANCE_FT } from '@/lib/geometry/point';
import { listRingEdges } from '@/lib/geometry/polygon';
import { getDirection, getPointAtFraction } from '@/lib/geometry/segment';
import type { Lot, Site } from '@/lib/model/site';
import type { PlanSegment } from '@/lib/plan/segments';
import { isPointInLot, listLotEdges } from '@/lib/site/lotLines';
import { getLotLineName, getLotSide } from '@/lib/site/sideNames';
import { findHouse, isBuilding } from '@/lib/site/structures';
import { findMinimum } from '@/lib/utils/findMinimum';

/** A corner of the house that a distance starts at: "H1". */
export type HouseCorner = { name: string; point: Point };

export type Measurement = { name: string; distanceFt: number };

export type FenceCorner = {
  number: number;
  point: Point;
  /** From up to two visible corners of the house. With no house or lot, from the previous two corners. */
  fromPoints: Measurement[];
  /** The nearest lot line, and the nearest on another side of the lot. */
  fromLotLines: Measurement[];
  isOutsideLot: boolean;
};

export type CornerLayout = {
  corners: FenceCorner[];
  houseCorners: HouseCorner[];
  getCornerNumber: (point: Point) => number;
};

/** A tape may run along a wall, or this far inside a building's outline. */
const WALL_TOLERANCE_FT = 0.1;
/** Keeps the score of two tapes in one line finite. */
const MIN_SINE = 0.05;

function isBlocked(ring: readonly Point[], start: Point, end: Point): boolean {
  const walls = listRingEdges(ring);
  return splitSegmentByRing({ start, end }, ring).inside.some(
    (part) => !getClosestPathPoint(walls, getPointAtFraction(part, 0.5), WALL_TOLERANCE_FT),
  );
}

/** The nearest visible vertex, and a second whose tape is short and crosses the first at a wide angle. */
function selectHouseVertices(site: Site, point: Point): Point[] {
  const buildings = site.structures.filter(isBuilding);
  const vertices = (findHouse(site)?.ring ?? []).filter(
    (vertex) => !buildings.some(({ ring }) => isBlocked(ring, point, vertex)),
  );
  const nearest = findMinimum(vertices, (vertex) => getDistance(vertex, point));
  if (!nearest) return [];
  if (getDistance(nearest, point) < WALL_TOLERANCE_FT) return [nearest];
  const direction = getDirection({ start: point, end: nearest });
  const second = findMinimum(
    vertices.filter((vertex) => vertex !== nearest),
    (end) => {
      const sine = Math.abs(getCrossProduct(direction, getDirection({ start: point, end })));
      return getDistance(point, end) / Math.max(sine, MIN_SINE);
    },
  );
  return second ? [nearest, second] : [nearest];
}

function measureFromLotLines(lot: Lot, point: Point): Measurement[] {
  const edges = listLotEdges(lot);
  const nearest = getClosestPathPoint(edges, point);
  if (!nearest) return [];
  const side = getLotSide(lot, nearest.edge.lotLineIndex);
  const isSideways = (name: string): boolean => name === 'Left' || name === 'Right';
  const otherEdges = edges.filter(({ lotLineIndex }) => getLotSide(lot, lotLineIndex) !== side);
  // Distances from two opposite sides would not fix a point.
  const crossingEdges = otherEdges.filter(
    ({ lotLineIndex }) => isSideways(getLotSide(lot, lotLineIndex)) !== isSideways(side),
  );
  const second = getClosestPathPoint(crossingEdges.length > 0 ? crossingEdges : otherEdges, point);
  return [nearest, ...(second ? [second] : [])].map(({ edge, distanceFt }) => ({
    name: getLotLineName(lot, edge.lotLineIndex),
    distanceFt,
  }));
}

function measureFromPreviousCorners(corners: FenceCorner[], point: Point): Measurement[] {
  return corners
    .slice(-2)
    .reverse()
    .map((corner) => ({
      name: `corner ${corner.number}`,
      distanceFt: getDistance(corner.point, point),
    }));
}

function getPointKey({ x, y }: Point): string {
  return `${Math.round(x / TOLERANCE_FT)}:${Math.round(y / TOLERANCE_FT)}`;
}

/** Numbers the ends of `segments` in order, and measures each. */
export function layOutCorners(site: Site, segments: PlanSegment[]): CornerLayout {
  const { lot } = site;
  const hasReferences = lot !== null || findHouse(site) !== undefined;
  const houseCorners = new Map<Point, HouseCorner>();
  const corners = new Map<string, FenceCorner>();
  for (const point of segments.flatMap(({ start, end }) => [start, end])) {
    if (corners.has(getPointKey(point))) continue;
    const fromHouse = selectHouseVertices(site, point).map((vertex) => {
      const name = houseCorners.get(vertex)?.name ?? `H${houseCorners.size + 1}`;
      houseCorners.set(vertex, { name, point: vertex });
      return { name, distanceFt: getDistance(vertex, point) };
    });
    const fromLotLines = lot ? measureFromLotLines(lot, point) : [];
    const isOutsideLot =
      lot !== null && !isPointInLot(lot, point) && fromLotLines[0].distanceFt > TOLERANCE_FT;
    const fromPoints = hasReferences
      ? fromHouse
      : measureFromPreviousCorners([...corners.values()], point);
    const number = corners.size + 1;
    corners.set(getPointKey(point), { number, point, fromPoints, fromLotLines, isOutsideLot });
  }
  return {
    corners: [...corners.values()],
    houseCorners: [...houseCorners.values()],
    getCornerNumber: (point) => corners.get(getPointKey(point))!.number,
  };
}
