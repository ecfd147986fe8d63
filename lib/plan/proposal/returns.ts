import { getBounds } from '@/lib/geometry/bounds';
import { type Frame, fromFrame, toFrame } from '@/lib/geometry/frame';
import { getPathLength } from '@/lib/geometry/path';
import { isSamePoint, type Point, TOLERANCE_FT, translatePoint } from '@/lib/geometry/point';
import { listRingEdges } from '@/lib/geometry/polygon';
import { getDistanceToSegment, getPointAtFraction } from '@/lib/geometry/segment';
import type { Structure } from '@/lib/model/site';
import { findMinimum } from '@/lib/utils/findMinimum';

import type { Ground } from './ground';
import { traceYards, type Yard, type YardEdge } from './yards';

/** `frame` is squared to the walls, with y pointing away from the street. */
export type House = Pick<Structure, 'ring'> & { frame: Frame };

/** Where the two returns, the fences from the house to the side lot lines, meet the house. */
export type ReturnPoints = [left: Point, right: Point];

const SIDES = [-1, 1] as const;
/**
 * How many feet of depth a corner gives up for one foot of width, best first. The first takes the
 * main body's corner over that of a narrow wing.
 */
const WIDTH_WEIGHTS = [2.5, 1, 8];
const POOL_DECK_FT = 4;

/** The outer corners toward the rear (`direction` 1) or the front (-1). */
function findCorners({ ring, frame }: House, direction: number, widthWeight: number): ReturnPoints {
  const [left, right] = SIDES.map((side) =>
    findMinimum(ring, (corner) => {
      const { x, y } = toFrame(frame, corner);
      return -(direction * y + widthWeight * side * x);
    }),
  );
  return [left ?? ring[0], right ?? ring[0]];
}

/** The outermost points of the walls at the depth `y`; null if the house does not reach it. */
function findWallPoints({ ring, frame }: House, y: number): ReturnPoints | null {
  const crossings = listRingEdges(ring.map((corner) => toFrame(frame, corner)))
    .filter(({ start, end }) => start.y > y !== end.y > y)
    .map((wall) => getPointAtFraction(wall, (y - wall.start.y) / (wall.end.y - wall.start.y)).x);
  if (crossings.length === 0) return null;
  return [
    fromFrame(frame, { x: Math.min(...crossings), y }),
    fromFrame(frame, { x: Math.max(...crossings), y }),
  ];
}

/** Moves a return forward of any pool beside the house, so that the yard holds the pool. */
function enclosePools({ site }: Ground, house: House, points: ReturnPoints): ReturnPoints {
  const pools = site.structures
    .filter(({ kind }) => kind === 'pool')
    .map(({ ring }) => getBounds(ring.map((corner) => toFrame(house.frame, corner))));
  const [left, right] = points.map((point, index) => {
    const { x, y } = toFrame(house.frame, point);
    const sidePools = pools.filter(({ minX, maxX }) => (index === 0 ? minX < x : maxX > x));
    const poolY = Math.min(...sidePools.map(({ minY }) => minY));
    return (poolY < y + 1 && findWallPoints(house, poolY - POOL_DECK_FT)?.[index]) || point;
  });
  return [left, right];
}

function removeDuplicates(options: ReturnPoints[]): ReturnPoints[] {
  const isSameOption = (a: ReturnPoints, b: ReturnPoints): boolean =>
    isSamePoint(a[0], b[0]) && isSamePoint(a[1], b[1]);
  return options.filter(
    (option, index) => options.findIndex((other) => isSameOption(option, other)) === index,
  );
}

/** Best first. The last is halfway along the house, for a lot with little room behind it. */
export function listRearReturns(ground: Ground, house: House): ReturnPoints[] {
  const { minY, maxY } = getBounds(house.ring.map((corner) => toFrame(house.frame, corner)));
  const middle = findWallPoints(house, (minY + maxY) / 2);
  const corners = WIDTH_WEIGHTS.map((weight) => findCorners(house, 1, weight));
  const options = middle ? [...corners, middle] : corners;
  return removeDuplicates(options.map((points) => enclosePools(ground, house, points)));
}

export function listFrontReturns(house: House): ReturnPoints[] {
  return removeDuplicates(WIDTH_WEIGHTS.map((weight) => findCorners(house, -1, weight)));
}

/** The yards that touch the house behind the returns. */
export function traceYardsBehind(
  ground: Ground,
  edges: YardEdge[],
  house: House,
  [left, right]: ReturnPoints,
): Yard[] {
  const reachFt = getPathLength(ground.lot.ring);
  const returns: YardEdge[] = [
    { start: translatePoint(left, house.frame.xAxis, -reachFt), end: left, kind: 'return' },
    { start: right, end: translatePoint(right, house.frame.xAxis, reachFt), kind: 'return' },
  ];
  // Counterclockwise from the right return to the left one, the walls face the rear.
  const { ring } = house;
  const walls = listRingEdges(ring);
  const findWallIndex = (point: Point): number =>
    walls.findIndex(
      (wall) => !isSamePoint(wall.end, point) && getDistanceToSegment(wall, point) < TOLERANCE_FT,
    );
  const firstIndex =
    findWallIndex(right) + (isSamePoint(walls[findWallIndex(right)].start, right) ? 0 : 1);
  const wallCount = (findWallIndex(left) - firstIndex + ring.length) % ring.length;
  const rearWallStarts = new Set([...ring, ...ring].slice(firstIndex, firstIndex + wallCount));
  const seedEdges = edges.filter(({ kind, end }) => kind === 'wall' && rearWallStarts.has(end));
  return traceYards(ground, [...edges, ...returns], seedEdges);
}
