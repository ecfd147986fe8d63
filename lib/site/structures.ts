import {
  type Bounds,
  createBox,
  doBoundsOverlap,
  expandBounds,
  getBounds,
  listBoundsCorners,
} from '@/lib/geometry/bounds';
import { type Frame, fromFrame, PLANE_FRAME, toFrame } from '@/lib/geometry/frame';
import { getDistance, type Point, rotatePoint } from '@/lib/geometry/point';
import {
  getInteriorPoint,
  getSignedArea,
  isPointInRing,
  listRingEdges,
} from '@/lib/geometry/polygon';
import { RADIANS_PER_DEGREE } from '@/lib/geometry/projection';
import {
  getDirection,
  getPointAtFraction,
  getSegmentLength,
  type Segment,
} from '@/lib/geometry/segment';
import type { Site, Structure } from '@/lib/model/site';
import { createId } from '@/lib/utils/createId';
import { findMinimum } from '@/lib/utils/findMinimum';
import { memoizeByReference } from '@/lib/utils/memoize';

import { getFrontFrame, isPointInLot } from './lotLines';

type StructureKind = Structure['kind'];

export const STRUCTURE_NAMES: Record<StructureKind, string> = {
  house: 'House',
  garage: 'Garage',
  shed: 'Shed',
  driveway: 'Driveway',
  pool: 'Pool',
};

export const STRUCTURE_KINDS = Object.keys(STRUCTURE_NAMES) as StructureKind[];

export const MIN_STRUCTURE_SIZE_FT = 2;

/** A building has walls, so a fence can end at it and cannot cross it. */
export function isBuilding({ kind }: Structure): boolean {
  return kind === 'house' || kind === 'garage' || kind === 'shed';
}

export const listWalls = memoizeByReference((site: Site): Segment[] =>
  site.structures.filter(isBuilding).flatMap(({ ring }) => listRingEdges(ring)),
);

/** The largest house. */
export function findHouse(site: Site): Structure | undefined {
  const houses = site.structures.filter(({ kind }) => kind === 'house');
  return findMinimum(houses, ({ ring }) => -getSignedArea(ring));
}

/** The house that defines the yards. One that stands off the lot defines none. */
export const findHouseOnLot = memoizeByReference((site: Site): Structure | undefined => {
  const house = findHouse(site);
  const isOnLot = house && site.lot && isPointInLot(site.lot, getInteriorPoint(house.ring));
  return isOnLot ? house : undefined;
});

/** `corners` run counterclockwise from the bottom left, which is the origin of `frame`. */
type StructureBox = { frame: Frame; corners: Point[]; widthFt: number; depthFt: number };

const QUARTER_TURN_RAD = Math.PI / 2;

/** The bounding box aligned with the longest wall. Its width is the side nearer to `widthAxis`. */
export function getStructureBox({ ring }: Structure, widthAxis = PLANE_FRAME.xAxis): StructureBox {
  const [longestWall] = listRingEdges(ring).sort(
    (a, b) => getSegmentLength(b) - getSegmentLength(a),
  );
  const wallAxis = toFrame({ ...PLANE_FRAME, xAxis: widthAxis }, getDirection(longestWall));
  const turnCount = Math.atan2(wallAxis.y, wallAxis.x) / QUARTER_TURN_RAD;
  const xAxis = rotatePoint(widthAxis, (turnCount - Math.round(turnCount)) * QUARTER_TURN_RAD);
  const wallFrame = { origin: ring[0], xAxis };
  const bounds = getBounds(ring.map((point) => toFrame(wallFrame, point)));
  const corners = listBoundsCorners(bounds).map((corner) => fromFrame(wallFrame, corner));
  return {
    frame: { origin: corners[0], xAxis },
    corners,
    widthFt: bounds.maxX - bounds.minX,
    depthFt: bounds.maxY - bounds.minY,
  };
}

/** How far the walls are turned clockwise from the plan's axes, from -45 to 45 degrees. */
export function getStructureAngle(structure: Structure): number {
  const { x, y } = getStructureBox(structure).frame.xAxis;
  return -Math.atan2(y, x) / RADIANS_PER_DEGREE;
}

export function getStructureCenter(structure: Structure): Point {
  const { corners } = getStructureBox(structure);
  return getPointAtFraction({ start: corners[0], end: corners[2] }, 0.5);
}

/** `position` is the fraction of the lot's free width and depth, seen from the street. */
const DEFAULTS: Record<StructureKind, { widthFt: number; depthFt: number; position: Point }> = {
  house: { widthFt: 32, depthFt: 30, position: { x: 0.5, y: 0.28 } },
  garage: { widthFt: 20, depthFt: 22, position: { x: 0.88, y: 0.92 } },
  shed: { widthFt: 10, depthFt: 8, position: { x: 0.12, y: 0.94 } },
  driveway: { widthFt: 10, depthFt: 45, position: { x: 0.94, y: 0 } },
  pool: { widthFt: 24, depthFt: 12, position: { x: 0.5, y: 0.65 } },
};

const ASSUMED_LOT_SIZE_FT = 120;
const CENTER_POSITION = { x: 0.5, y: 0.5 };
const MAX_LOT_FRACTION = { width: 0.6, depth: 0.4 };
const SEARCH_SCALES = [1, 0.7, 0.5, 0.3];
const SEARCH_FRACTIONS = Array.from({ length: 19 }, (_, index) => (index + 1) / 20);
const SEARCH_POSITIONS = SEARCH_FRACTIONS.flatMap((x) => SEARCH_FRACTIONS.map((y) => ({ x, y })));

/** Boxes on whole feet within `area`, from the usual size and position to the least usual. */
function listCandidateBoxes(area: Bounds, usual: (typeof DEFAULTS)[StructureKind]): Bounds[] {
  const [areaWidthFt, areaDepthFt] = [area.maxX - area.minX, area.maxY - area.minY];
  const usualSizes = [
    Math.min(usual.widthFt, areaWidthFt * MAX_LOT_FRACTION.width),
    Math.min(usual.depthFt, areaDepthFt * MAX_LOT_FRACTION.depth),
  ];
  const positions = [usual.position, ...SEARCH_POSITIONS].sort(
    (a, b) => getDistance(a, usual.position) - getDistance(b, usual.position),
  );
  return SEARCH_SCALES.flatMap((scale) => {
    const [widthFt, depthFt] = usualSizes.map((sizeFt) =>
      Math.max(MIN_STRUCTURE_SIZE_FT, Math.floor(sizeFt * scale)),
    );
    return positions.map(({ x, y }) => {
      const minX = Math.round(area.minX + (areaWidthFt - widthFt) * x);
      const minY = Math.round(area.minY + (areaDepthFt - depthFt) * y);
      return { minX, minY, maxX: minX + widthFt, maxY: minY + depthFt };
    });
  });
}

/**
 * A typical structure facing the street, at the free position nearest to its usual one.
 * With no lot, the usual position is `center`.
 */
export function createStructure(
  site: Site,
  kind: StructureKind,
  center = PLANE_FRAME.origin,
): Structure {
  const { lot } = site;
  const frame = (lot && getFrontFrame(lot)) ?? PLANE_FRAME;
  const toLocalRing = (ring: Point[]): Point[] => ring.map((point) => toFrame(frame, point));
  const lotRing = toLocalRing(
    lot?.ring ?? listBoundsCorners(createBox(center, ASSUMED_LOT_SIZE_FT, ASSUMED_LOT_SIZE_FT)),
  );
  const occupiedBoxes = site.structures.map(({ ring }) => getBounds(toLocalRing(ring)));
  // A driveway reaches the street. Anything else keeps clear of the lot lines.
  const lotLineMarginFt = kind === 'driveway' ? -0.5 : 1;
  const isFree = (box: Bounds): boolean =>
    !occupiedBoxes.some((occupiedBox) => doBoundsOverlap(box, occupiedBox)) &&
    listBoundsCorners(expandBounds(box, lotLineMarginFt)).every((corner) =>
      isPointInRing(lotRing, corner),
    );

  const usual = lot ? DEFAULTS[kind] : { ...DEFAULTS[kind], position: CENTER_POSITION };
  const boxes = listCandidateBoxes(getBounds(lotRing), usual);
  const corners = listBoundsCorners(boxes.find(isFree) ?? boxes[0]);
  return {
    id: createId(),
    kind,
    source: 'user',
    ring: corners.map((corner) => fromFrame(frame, corner)),
  };
}
