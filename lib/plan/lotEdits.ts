import { getChordLength, getSweepThrough } from '@/lib/geometry/arc';
import { getClosestPathPoint, getPathLength, getPathMidpoint } from '@/lib/geometry/path';
import {
  addPoints,
  getDistance,
  isSamePoint,
  type Point,
  subtractPoints,
  TOLERANCE_FT,
  translatePoint,
} from '@/lib/geometry/point';
import { getSignedArea, listPathEdges, listRingEdges } from '@/lib/geometry/polygon';
import { getDirection, getSegmentLength } from '@/lib/geometry/segment';
import type { Plan } from '@/lib/model/plan';
import type { Lot } from '@/lib/model/site';
import { getCountyOutline } from '@/lib/site/lotSource';
import {
  bendSide,
  joinSides,
  listCorners,
  listSides,
  MAX_SIDE_COUNT,
  type Side,
  SIDE_LENGTH_RANGE,
  stretchSide,
  validateSides,
} from '@/lib/site/outline';
import { getLotLineName } from '@/lib/site/sideNames';
import { getChord } from '@/lib/site/yards/frontages';
import { formatLength } from '@/lib/text/format';
import { findMinimum } from '@/lib/utils/findMinimum';
import { sumNumbers } from '@/lib/utils/numbers';

import { type EditResult, isRefusal, type Refusal } from './editResult';
import { validateSize } from './limits';
import { updateSite } from './siteEdits';

/** Applies `edit` to the lot's sides. Corrections to a lot traced over its survey keep that source. */
function editSides(plan: Plan, edit: (sides: Side[], lot: Lot) => Side[] | Refusal): EditResult {
  const { lot: oldLot, easements: oldEasements, survey } = plan.site;
  if (!oldLot) return plan;
  const oldSides = listSides(oldLot, oldEasements);
  const sides = edit(oldSides, oldLot);
  if (sides === oldSides) return plan;
  if ('message' in sides) return sides;
  const { easements, ...outline } = joinSides(sides);
  const countyOutline = getCountyOutline(oldLot) ?? undefined;
  const source = survey && oldLot.source === 'survey' ? 'survey' : 'applicant';
  const lot: Lot = { ...oldLot, ...outline, source, countyOutline };
  const namedLot = sides.length === oldSides.length ? oldLot : lot;
  const message =
    validateSides(sides, (index) => `the ${getLotLineName(namedLot, index).toLowerCase()} line`) ??
    (getSignedArea(lot.ring) < 0 ? 'That would turn the lot inside out.' : null);
  return message ? { message } : updateSite(plan, { lot, easements });
}

function moveCorners(sides: Side[], corners: Point[]): Side[] {
  const chords = listRingEdges(corners);
  return sides.map((side, index) => stretchSide(side, chords[index]));
}

export function moveLotCorner(plan: Plan, cornerIndex: number, point: Point): EditResult {
  return editSides(plan, (sides, lot) => {
    const corners = listCorners(lot);
    if (isSamePoint(corners[cornerIndex], point)) return sides;
    corners[cornerIndex] = point;
    return moveCorners(sides, corners);
  });
}

const BEND_SNAP_FT = 4;

/** Splits a lot line near `point`, or in the middle: at a bend in it, if there is one nearby. */
export function addLotCorner(plan: Plan, lotLineIndex: number, point?: Point): EditResult {
  return editSides(plan, (sides) => {
    if (sides.length >= MAX_SIDE_COUNT) {
      return { message: `A lot can have up to ${MAX_SIDE_COUNT} corners.` };
    }
    const side = sides[lotLineIndex];
    const edges = listPathEdges(side.path);
    const target = point ?? getPathMidpoint(side.path).point;
    const bends = side.radiusFt ? [] : side.path.slice(1, -1);
    const bend = findMinimum(bends, (vertex) => getDistance(vertex, target), BEND_SNAP_FT);
    const closest = getClosestPathPoint(edges, bend ?? target);
    if (!closest) return sides;
    const splitIndex = edges.indexOf(closest.edge) + 1;
    const dropCorner = (path: Point[]): Point[] =>
      path.filter((vertex) => !isSamePoint(vertex, closest.point));
    const paths = [
      [...dropCorner(side.path.slice(0, splitIndex)), closest.point],
      [closest.point, ...dropCorner(side.path.slice(splitIndex))],
    ];
    if (paths.some(({ length }) => length < 2))
      return { message: 'There’s already a corner here.' };
    return sides.flatMap((other) =>
      other === side ? paths.map((path) => ({ ...side, path })) : [other],
    );
  });
}

/** One straight side, or one arc where the two are parts of it, with the longer one's role. */
function mergeSides(first: Side, second: Side): Side {
  const [longer, shorter] = [first, second].sort(
    (a, b) => getPathLength(b.path) - getPathLength(a.path),
  );
  const chord = getChord([...first.path, ...second.path]);
  const isOneArc = first.radiusFt !== undefined && first.radiusFt === second.radiusFt;
  const addresses = [...longer.adjoiningAddresses, ...shorter.adjoiningAddresses];
  const attributes = {
    ...longer,
    adjoiningAddresses: [...new Set(addresses)],
    easementWidthFt: longer.easementWidthFt ?? shorter.easementWidthFt,
  };
  return bendSide(attributes, chord, isOneArc ? getSweepThrough(chord, second.path[0]) : 0);
}

export function removeLotCorner(plan: Plan, cornerIndex: number): EditResult {
  return editSides(plan, (sides) => {
    if (sides.length <= 3) return { message: 'A lot needs at least three corners.' };
    const previous = sides[(cornerIndex + sides.length - 1) % sides.length];
    const next = sides[cornerIndex];
    return sides
      .filter((side) => side !== next)
      .map((side) => (side === previous ? mergeSides(previous, next) : side));
  });
}

/** Makes a lot line an arc, which bows into the lot for a positive sweep, or straight for 0. */
export function bendLotLine(plan: Plan, lotLineIndex: number, sweepRad: number): EditResult {
  return editSides(plan, (sides) =>
    sweepRad === 0 && sides[lotLineIndex].path.length === 2
      ? sides
      : sides.map((side, index) =>
          index === lotLineIndex ? bendSide(side, getChord(side.path), sweepRad) : side,
        ),
  );
}

const RELAXATION_COUNT = 2000;

/** Moves the corners that are not fixed as little as gives each chord its length; null if none do. */
function relaxCorners(corners: Point[], lengthsFt: number[], isFixed: boolean[]): Point[] | null {
  let points = corners;
  for (let iteration = 0; iteration < RELAXATION_COUNT; iteration++) {
    const chords = listRingEdges(points);
    const errorsFt = chords.map((chord, index) => lengthsFt[index] - getSegmentLength(chord));
    if (errorsFt.every((errorFt) => Math.abs(errorFt) < TOLERANCE_FT / 100)) return points;
    // All corners move at once, so a symmetric lot stays symmetric.
    points = points.map((point, index) => {
      if (isFixed[index]) return point;
      const previous = (index + points.length - 1) % points.length;
      const pushed = translatePoint(
        point,
        getDirection(chords[previous]),
        errorsFt[previous] / 2.5,
      );
      return translatePoint(pushed, getDirection(chords[index]), -errorsFt[index] / 2.5);
    });
  }
  return null;
}

/** Whether the lot has four straight sides, with opposite ones equal. */
export function isParallelogram({ ring, lotLines }: Lot): boolean {
  if (ring.length !== 4 || lotLines.length !== 4) return false;
  return getDistance(addPoints(ring[0], ring[2]), addPoints(ring[1], ring[3])) < 0.05;
}

/** The front stays where it is, unless it is the side that changes. */
function listFixedCorners(sides: Side[], changedIndex: number): boolean[] {
  const frontIndex = sides.findIndex(({ role }) => role === 'front');
  const fixedIndexes =
    frontIndex < 0 || frontIndex === changedIndex ? [] : [frontIndex, frontIndex + 1];
  return sides.map((_, index) => fixedIndexes.some((fixed) => fixed % sides.length === index));
}

/** Gives a parallelogram's side and its opposite the length, by moving one of the other two. */
function resizeParallelogram(sides: Side[], index: number, lengthFt: number): Point[] {
  const chord = getChord(sides[index].path);
  const isEndMoved = sides[(index + 1) % 4].role !== 'front' && index !== 2;
  const delta = subtractPoints(
    translatePoint(chord.start, getDirection(chord), lengthFt),
    chord.end,
  );
  return sides.map(({ path: [corner] }, cornerIndex) => {
    const isAtEnd = [1, 2].includes((cornerIndex - index + 4) % 4);
    return isAtEnd === isEndMoved ? translatePoint(corner, delta, isEndMoved ? 1 : -1) : corner;
  });
}

/** Every other side keeps its length, except the opposite one when `keepsParallelogram`. */
export function setLotLineLength(
  plan: Plan,
  lotLineIndex: number,
  lengthFt: number,
  keepsParallelogram = false,
): EditResult {
  const message = validateSize('a length', lengthFt, SIDE_LENGTH_RANGE);
  if (message) return { message };
  return editSides(plan, (sides, lot) => {
    if (keepsParallelogram && isParallelogram(lot)) {
      return moveCorners(sides, resizeParallelogram(sides, lotLineIndex, lengthFt));
    }
    const chordsFt = sides.map(({ path }) => getSegmentLength(getChord(path)));
    const otherChordsFt = sumNumbers(chordsFt) - chordsFt[lotLineIndex];
    chordsFt[lotLineIndex] *= lengthFt / getPathLength(sides[lotLineIndex].path);
    const isFixed = listFixedCorners(sides, lotLineIndex);
    const corners = sides.length > 2 && relaxCorners(listCorners(lot), chordsFt, isFixed);
    if (corners) return moveCorners(sides, corners);
    const name = getLotLineName(lot, lotLineIndex).toLowerCase();
    return {
      message: `The other sides, ${formatLength(otherChordsFt)} in all, can’t meet a ${name} line of ${formatLength(lengthFt)}. Change them first, or drag a corner.`,
    };
  });
}

/**
 * Makes a lot line an arc of `radiusFt`, or straight for null. Its corners stay, unless `lengthFt`
 * gives its length along the curve.
 */
export function setLotLineRadius(
  plan: Plan,
  lotLineIndex: number,
  radiusFt: number | null,
  bow: 'in' | 'out',
  lengthFt?: number,
): EditResult {
  const { lot } = plan.site;
  if (!lot || radiusFt === null) return bendLotLine(plan, lotLineIndex, 0);
  const sign = bow === 'in' ? 1 : -1;
  if (lengthFt === undefined) {
    const chordFt = getSegmentLength(getChord(listSides(lot)[lotLineIndex].path));
    return chordFt > 2 * radiusFt + TOLERANCE_FT
      ? {
          message: `Its corners are ${formatLength(chordFt)} apart, so the radius must be at least half that.`,
        }
      : bendLotLine(plan, lotLineIndex, sign * 2 * Math.asin(Math.min(1, chordFt / 2 / radiusFt)));
  }
  const sweepRad = lengthFt / radiusFt;
  if (sweepRad >= 2 * Math.PI) return { message: 'That length is more than a full circle.' };
  const straightPlan = bendLotLine(plan, lotLineIndex, 0);
  if (isRefusal(straightPlan)) return straightPlan;
  const result = setLotLineLength(straightPlan, lotLineIndex, getChordLength(lengthFt, sweepRad));
  return isRefusal(result) ? result : bendLotLine(result, lotLineIndex, sign * sweepRad);
}
