import {
  type Bounds,
  createBox,
  doBoundsOverlap,
  expandBounds,
  getBounds,
  getBoundsCenter,
  listBoundsCorners,
} from '@/lib/geometry/bounds';
import { type Frame, fromFrame, PLANE_FRAME, toFrame } from '@/lib/geometry/frame';
import { getDistance, type Point, rotatePoint } from '@/lib/geometry/point';
import { getSignedArea, isPointInRing, listRingEdges } from '@/lib/geometry/polygon';
import { getDirection, getSegmentLength, type Segment } from '@/lib/geometry/segment';
import { createId } from '@/lib/utils/createId';
import { findMinimum } from '@/lib/utils/findMinimum';
import { memoizeByReference } from '@/lib/utils/memoize';
import { clampNumber } from '@/lib/utils/numbers';

import { getFrontFrame } from './lotLines';
import type { Site, Structure } from './schema';

type StructureKind = Structure['kind'];

export const STRUCTURE_NAMES: Record<StructureKind, string> = {
  house: 'House',
  garage: 'Garage',
  shed: 'Shed',
  driveway: 'Driveway',
  pool: 'Pool',
};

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

/** `corners` run counterclockwise from the bottom left, which is the origin of `frame`. */
export type StructureBox = { frame: Frame; corners: Point[]; widthFt: number; depthFt: number };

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

/** `position` is the fraction of the lot's free width and depth, seen from the street. */
const DEFAULTS: Record<StructureKind, { widthFt: number; depthFt: number; position: Point }> = {
  house: { widthFt: 32, depthFt: 30, position: { x: 0.5, y: 0.28 } },
  garage: { widthFt: 20, depthFt: 22, position: { x: 0.88, y: 0.92 } },
  shed: { widthFt: 10, depthFt: 8, position: { x: 0.12, y: 0.94 } },
  driveway: { widthFt: 10, depthFt: 45, position: { x: 0.94, y: 0 } },
  pool: { widthFt: 24, depthFt: 12, position: { x: 0.5, y: 0.65 } },
};

const ASSUMED_LOT_SIZE = { widthFt: 60, depthFt: 120 };
const MAX_LOT_FRACTION = { width: 0.6, depth: 0.4 };
const SEARCH_FRACTIONS = Array.from({ length: 19 }, (_, index) => (index + 1) / 20);
const SEARCH_POSITIONS = SEARCH_FRACTIONS.flatMap((x) => SEARCH_FRACTIONS.map((y) => ({ x, y })));
const CONTACT_TOLERANCE_FT = 0.5;

/** The lot's ring, or with no lot a typical one around `center`. */
function getSiteRing({ lot }: Site, center: Point): Point[] {
  const { widthFt, depthFt } = ASSUMED_LOT_SIZE;
  return lot?.ring ?? listBoundsCorners(createBox(center, widthFt, depthFt));
}

/** A typical structure facing the street, at the free position nearest to its usual one. */
export function createStructure(
  site: Site,
  kind: StructureKind,
  center = PLANE_FRAME.origin,
): Structure {
  const frame = (site.lot && getFrontFrame(site.lot)) ?? PLANE_FRAME;
  const toLocalRing = (ring: Point[]): Point[] => ring.map((point) => toFrame(frame, point));
  const lotRing = toLocalRing(getSiteRing(site, center));
  const { minX, minY, maxX, maxY } = getBounds(lotRing);
  const fitSize = (sizeFt: number, maxSizeFt: number): number =>
    clampNumber(Math.floor(maxSizeFt), MIN_STRUCTURE_SIZE_FT, sizeFt);
  const widthFt = fitSize(DEFAULTS[kind].widthFt, (maxX - minX) * MAX_LOT_FRACTION.width);
  const depthFt = fitSize(DEFAULTS[kind].depthFt, (maxY - minY) * MAX_LOT_FRACTION.depth);
  const getBoxAt = (position: Point): Bounds => {
    const x = Math.round(minX + (maxX - minX - widthFt) * position.x);
    const y = Math.round(minY + (maxY - minY - depthFt) * position.y);
    return { minX: x, minY: y, maxX: x + widthFt, maxY: y + depthFt };
  };

  const occupiedBoxes = site.structures.map(({ ring }) => getBounds(toLocalRing(ring)));
  const isFree = (box: Bounds): boolean => {
    const innerBox = expandBounds(box, -CONTACT_TOLERANCE_FT);
    return (
      !occupiedBoxes.some((occupiedBox) => doBoundsOverlap(innerBox, occupiedBox)) &&
      listBoundsCorners(innerBox).every((corner) => isPointInRing(lotRing, corner))
    );
  };
  const usualBox = getBoxAt(site.lot ? DEFAULTS[kind].position : { x: 0.5, y: 0.5 });
  const getShift = (box: Bounds): number =>
    getDistance(getBoundsCenter(box), getBoundsCenter(usualBox));
  const boxes = [
    usualBox,
    ...SEARCH_POSITIONS.map(getBoxAt).sort((a, b) => getShift(a) - getShift(b)),
  ];
  const ring = listBoundsCorners(boxes.find(isFree) ?? usualBox).map((corner) =>
    fromFrame(frame, corner),
  );
  return { id: createId(), kind, source: 'user', ring };
}
