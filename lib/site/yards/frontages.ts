import { getPathLength, simplifyPath } from '@/lib/geometry/path';
import { getDistance, getDotProduct, type Point } from '@/lib/geometry/point';
import { listPathEdges } from '@/lib/geometry/polygon';
import { getDirection, type Segment } from '@/lib/geometry/segment';
import type { Lot, LotLineRole } from '@/lib/model/site';
import { memoizeByReference } from '@/lib/utils/memoize';

import { getLotLinePath } from '../lotLines';

/** Consecutive lot lines with one role and one general direction. The lot is on the left. */
export type Frontage = { role: LotLineRole; path: Point[] };

const STRAIGHTNESS_TOLERANCE_FT = 0.5;
/** A shorter lot line is a jog or a corner cut, which belongs to the line beside it. */
const MIN_FRONTAGE_LENGTH_FT = 20;
/** The cosine of the largest turn, 50 degrees, within one frontage. */
const MIN_CONTINUATION_COSINE = 0.64;
const MAX_CORNER_CUT_LENGTH_FT = 40;
/** The cosine of the smallest turn, 10 degrees, that is a corner cut and not a bend. */
const MAX_CORNER_CUT_COSINE = 0.985;
const DOMINANT_EDGE_RATIO = 2;
/** Frontages whose directions differ by more than 135 degrees are on opposite sides of the lot. */
export const MAX_OPPOSITE_COSINE = -0.7;

export function isStreetRole(role: LotLineRole): boolean {
  return role === 'front' || role === 'street_side';
}

export function getChord(path: readonly Point[]): Segment {
  return { start: path[0], end: path[path.length - 1] };
}

function getTurnCosine(a: readonly Point[], b: readonly Point[]): number {
  return getDotProduct(getDirection(getChord(a)), getDirection(getChord(b)));
}

function canJoin(previous: Frontage, next: Frontage): boolean {
  if (previous.role !== next.role) return false;
  const isShort = ({ path }: Frontage): boolean =>
    Math.round(getPathLength(path)) < MIN_FRONTAGE_LENGTH_FT;
  return (
    getTurnCosine(previous.path, next.path) > MIN_CONTINUATION_COSINE ||
    isShort(next) ||
    isShort(previous)
  );
}

function joinFrontages(previous: Frontage, next: Frontage): Frontage {
  return { role: previous.role, path: [...previous.path, ...next.path.slice(1)] };
}

function groupLotLines(lot: Lot): Frontage[] {
  const frontages: Frontage[] = [];
  for (const lotLine of lot.lotLines) {
    const next = { role: lotLine.role, path: getLotLinePath(lot, lotLine) };
    const lastIndex = frontages.length - 1;
    if (lastIndex >= 0 && canJoin(frontages[lastIndex], next)) {
      frontages[lastIndex] = joinFrontages(frontages[lastIndex], next);
    } else {
      frontages.push(next);
    }
  }
  const last = frontages[frontages.length - 1];
  return frontages.length > 1 && canJoin(last, frontages[0])
    ? [joinFrontages(last, frontages[0]), ...frontages.slice(1, -1)]
    : frontages;
}

/** The index of the edge that is much longer than every other; -1 for a curve. */
function findDominantEdgeIndex(path: readonly Point[]): number {
  const lengthsFt = listPathEdges(path).map(({ start, end }) => getDistance(start, end));
  const [longestFt, secondLongestFt = 0] = [...lengthsFt].sort((a, b) => b - a);
  return longestFt > secondLongestFt * DOMINANT_EDGE_RATIO ? lengthsFt.indexOf(longestFt) : -1;
}

/**
 * Separates the ends of a frontage from its dominant edge. An end that spans a narrow lot becomes
 * a frontage. A rounded or cut corner is removed, since a yard is measured from the straight part.
 */
function separateEnds(path: Point[], previous: Frontage, next: Frontage): Point[][] {
  const edgeIndex = findDominantEdgeIndex(path);
  if (edgeIndex < 0) return [path];
  const edge = path.slice(edgeIndex, edgeIndex + 2);
  const classifyEnd = (end: Point[], neighbor: Frontage): 'side' | 'cornerCut' | 'bend' => {
    if (end.length < 2) return 'bend';
    const cosine = getTurnCosine(end, edge);
    const isNeighborOpposite = getTurnCosine(neighbor.path, edge) < MAX_OPPOSITE_COSINE;
    if (isNeighborOpposite && cosine < MIN_CONTINUATION_COSINE) return 'side';
    const isCornerCut =
      neighbor.role !== 'side_rear' &&
      getPathLength(end) < MAX_CORNER_CUT_LENGTH_FT &&
      cosine < MAX_CORNER_CUT_COSINE;
    return isCornerCut ? 'cornerCut' : 'bend';
  };
  const head = path.slice(0, edgeIndex + 1);
  const tail = path.slice(edgeIndex + 1);
  const headKind = classifyEnd(head, previous);
  const tailKind = classifyEnd(tail, next);
  return [
    ...(headKind === 'side' ? [head] : []),
    [...(headKind === 'bend' ? head : [edge[0]]), ...(tailKind === 'bend' ? tail : [edge[1]])],
    ...(tailKind === 'side' ? [tail] : []),
  ];
}

/** The lot's sides in ring order. */
export const listFrontages = memoizeByReference((lot: Lot): Frontage[] =>
  groupLotLines(lot).flatMap(({ role, path }, index, frontages): Frontage[] => {
    if (role === 'side_rear') return [{ role, path }];
    const previous = frontages[(index + frontages.length - 1) % frontages.length];
    const next = frontages[(index + 1) % frontages.length];
    const simplifiedPath = simplifyPath(path, STRAIGHTNESS_TOLERANCE_FT);
    return separateEnds(simplifiedPath, previous, next).map((part) => ({ role, path: part }));
  }),
);
