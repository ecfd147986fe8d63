import { getBounds } from '@/lib/geometry/bounds';
import { splitSegmentByRing } from '@/lib/geometry/clip';
import { traceFace } from '@/lib/geometry/faceTracing';
import { type Frame, toFrame } from '@/lib/geometry/frame';
import { getPathLength } from '@/lib/geometry/path';
import { getDotProduct, type Point, TOLERANCE_FT, translatePoint } from '@/lib/geometry/point';
import { getSignedArea, isPointInRing } from '@/lib/geometry/polygon';
import {
  getDirection,
  getLeftNormal,
  getPointAtFraction,
  type Segment,
} from '@/lib/geometry/segment';
import type { Plan } from '@/lib/model/plan';
import type { Lot, Site, Structure } from '@/lib/model/site';
import { type GetLotLineOffset, isClearOfLotLines, listInsetEdges } from '@/lib/site/lotInset';
import { getFrontFrame } from '@/lib/site/lotLines';
import { findHouse, getStructureBox, isBuilding, listWalls } from '@/lib/site/structures';

import { isRefusal, type Refusal } from './editResult';
import { addFencePaths, buildFencePaths, listSamplePoints, listUnfencedParts } from './fencePaths';

const MESSAGES = {
  no_lot: 'Add your lot first, so the fence can follow its lines.',
  no_house: 'Place your house first, so the fence can start from it.',
  no_front: 'Mark which side of the lot is the front first, so we know where the back yard is.',
  no_room:
    'There isn’t room for a fence behind the house. Check where the house sits, or tap to place posts yourself.',
  already_fenced: 'The back yard is already fenced.',
};

type BackYardRefusal = Refusal & { reason: keyof typeof MESSAGES | 'limit' };

/** Directed with the yard on its left. */
type YardEdge = Segment & { isWall?: boolean };
type Yard = { fence: Segment[]; areaSqFt: number };
type YardInput = {
  site: Site;
  lot: Lot;
  house: Structure;
  frame: Frame;
  getOffset: GetLotLineOffset;
};

const MIN_YARD_AREA_SQ_FT = 50;

function createRefusal(reason: keyof typeof MESSAGES): BackYardRefusal {
  return { reason, message: MESSAGES[reason] };
}

/** The two lines that run sideways from the house's rear corners, past the lot lines. */
function listReturnEdges({ lot, house, frame }: YardInput): YardEdge[] {
  const findRearCorner = (side: number): Point => {
    const scores = house.ring.map((point) => toFrame(frame, point)).map(({ x, y }) => y + side * x);
    return house.ring[scores.indexOf(Math.max(...scores))];
  };
  const [left, right] = [findRearCorner(-1), findRearCorner(1)];
  const lengthFt = getPathLength(lot.ring);
  return [
    { start: translatePoint(left, frame.xAxis, -lengthFt), end: left },
    { start: right, end: translatePoint(right, frame.xAxis, lengthFt) },
  ];
}

/** Whether a fence can stand on `segment`: clear of the lot lines, and through no hole or pool. */
function isBuildable({ site, lot, getOffset }: YardInput, segment: Segment): boolean {
  const pools = site.structures.filter(({ kind }) => kind === 'pool').map(({ ring }) => ring);
  const points = [
    segment.start,
    segment.end,
    ...listSamplePoints(segment),
    ...splitSegmentByRing(segment, lot.ring).outside.map((part) => getPointAtFraction(part, 0.5)),
  ];
  return (
    points.every((point) => isClearOfLotLines(lot, point, getOffset)) &&
    [...lot.holes, ...pools].every((ring) => splitSegmentByRing(segment, ring).inside.length === 0)
  );
}

/** A point of `wall` that faces open, usable ground behind the returns. */
function findYardPoint(
  { site, lot, frame, getOffset }: YardInput,
  returns: Segment[],
  wall: Segment,
): Point | undefined {
  const buildings = site.structures.filter(isBuilding);
  const corners = getBounds(
    [returns[0].end, returns[1].start].map((corner) => toFrame(frame, corner)),
  );
  const isRearWall = getDotProduct(getDirection(wall), frame.xAxis) > Math.SQRT1_2;
  return listSamplePoints(wall).find((point) => {
    const ground = translatePoint(point, getLeftNormal(wall), TOLERANCE_FT);
    const { x, y } = toFrame(frame, ground);
    const isBetweenCorners = isRearWall && x > corners.minX && x < corners.maxX;
    return (
      y > (isBetweenCorners ? corners.minY : corners.maxY) &&
      isClearOfLotLines(lot, point, getOffset) &&
      !buildings.some(({ ring }) => isPointInRing(ring, ground))
    );
  });
}

/** The largest area behind the house that the returns, the walls and the inset lot lines enclose. */
function findYard(input: YardInput): Yard | null {
  const { site, lot, getOffset } = input;
  // Walls come first, so that a wall replaces a fence that would run along it.
  const walls = listWalls(site).map(({ start, end }) => ({ start: end, end: start, isWall: true }));
  const returns = listReturnEdges(input);
  const edges: YardEdge[] = [...walls, ...returns, ...listInsetEdges(lot, getOffset)];
  let largestYard: Yard | null = null;
  for (const wall of walls) {
    const firstPoint = findYardPoint(input, returns, wall);
    const boundary = firstPoint && traceFace(edges, wall, firstPoint);
    if (!boundary) continue;
    const areaSqFt = getSignedArea(boundary.map(({ start }) => start));
    const fence = boundary.filter(({ edge }) => !edge.isWall);
    const isLargest = areaSqFt > (largestYard?.areaSqFt ?? MIN_YARD_AREA_SQ_FT) + 1;
    if (isLargest && fence.every((segment) => isBuildable(input, segment)))
      largestYard = { fence, areaSqFt };
  }
  return largestYard;
}

/**
 * Adds a fence from the house's rear corners around the side and rear lot lines, `getOffset` inside
 * each. It stops at any building in its way, and skips sides that already have a fence.
 */
export function proposeBackYardFence(
  plan: Plan,
  getOffset: GetLotLineOffset,
): Plan | BackYardRefusal {
  const { site } = plan;
  const { lot } = site;
  if (!lot) return createRefusal('no_lot');
  const house = findHouse(site);
  if (!house) return createRefusal('no_house');
  const frontFrame = getFrontFrame(lot);
  if (!frontFrame) return createRefusal('no_front');

  const { frame } = getStructureBox(house, frontFrame.xAxis);
  const yard = findYard({ site, lot, house, frame, getOffset });
  if (!yard) return createRefusal('no_room');
  const paths = buildFencePaths(yard.fence.flatMap((segment) => listUnfencedParts(plan, segment)));
  if (paths.length === 0) return createRefusal('already_fenced');
  // Clockwise, so that the segment letters run from left to right as seen from the street.
  const result = addFencePaths(plan, paths.map((path) => path.reverse()).reverse());
  return isRefusal(result) ? { ...result, reason: 'limit' } : result;
}
