import { getChordLength } from '@/lib/geometry/arc';
import { findCrossingPaths } from '@/lib/geometry/crossings';
import { addPoints, type Point, rotatePoint, translatePoint } from '@/lib/geometry/point';
import { getSignedArea } from '@/lib/geometry/polygon';
import { RADIANS_PER_DEGREE } from '@/lib/geometry/projection';
import { sumNumbers } from '@/lib/utils/numbers';

import { createSides, getRing, type Side } from '../outline';
import type { Call } from './parseCall';

export type Course = Call & { isBowedIn: boolean };

/** One reading of the courses, with north up. */
export type Traverse = {
  /** From the start of each course to its end. */
  chords: Point[];
  sweepsRad: number[];
  /** From the start of the first course to the end of the last. */
  misclosure: Point;
  errorFt: number;
  isClockwise: boolean;
  reversalCount: number;
  /** The curves without a bearing that were turned to fill the gap between the other courses. */
  closingIndexes: number[];
};

export const MAX_CLOSURE_ERROR_FT = 1;
/** Past this many bearings, which only a deed has, each is taken in its printed direction. */
const MAX_REVERSIBLE_COUNT = { withFreeCurve: 8, otherwise: 12 };
/** Closure errors that differ by less say nothing about which reading is right. */
const ERROR_TOLERANCE_FT = 0.1;
const MAX_EXAMINED_COUNT = 32;

const ORIGIN: Point = { x: 0, y: 0 };

function sumVectors(vectors: Point[]): Point {
  return vectors.reduce(addPoints, ORIGIN);
}

/** The indexes of each stretch of consecutive courses without a bearing, wrapping at the end. */
function listFreeStretches(courses: Course[]): number[][] {
  const firstIndex = courses.findIndex(({ azimuthDeg }) => azimuthDeg !== null);
  const stretches: number[][] = [[]];
  courses.forEach((_, offset) => {
    const index = (Math.max(firstIndex, 0) + offset) % courses.length;
    if (courses[index].azimuthDeg === null) stretches[stretches.length - 1].push(index);
    else stretches.push([]);
  });
  return stretches.filter((stretch) => stretch.length > 0);
}

/** A curve without a bearing is tangent to the course before it. */
function listChords(courses: Course[], sweepsRad: number[], reversalMask: number): Point[] {
  const firstIndex = courses.findIndex(({ azimuthDeg }) => azimuthDeg !== null);
  const chords: Point[] = [];
  let [tangentRad, bearingCount] = [Math.PI / 2, 0];
  for (let offset = 0; offset < courses.length; offset++) {
    const index = (Math.max(firstIndex, 0) + offset) % courses.length;
    const { azimuthDeg, lengthFt } = courses[index];
    const isReversed = azimuthDeg !== null && Math.floor(reversalMask / 2 ** bearingCount++) % 2;
    const azimuthRad =
      azimuthDeg === null
        ? tangentRad + sweepsRad[index] / 2
        : azimuthDeg * RADIANS_PER_DEGREE + (isReversed ? Math.PI : 0);
    const chordFt = getChordLength(lengthFt, sweepsRad[index]);
    chords[index] = { x: chordFt * Math.sin(azimuthRad), y: chordFt * Math.cos(azimuthRad) };
    tangentRad = azimuthRad + sweepsRad[index] / 2;
  }
  return chords;
}

/** Turns the chords at `indexes` together, until they point across the gap that the others leave. */
function turnToClose(chords: Point[], indexes: number[]): Point[] {
  if (indexes.length === 0) return chords;
  const span = sumVectors(indexes.map((index) => chords[index]));
  const gap = translatePoint(span, sumVectors(chords), -1);
  const angleRad = Math.atan2(gap.y, gap.x) - Math.atan2(span.y, span.x);
  return chords.map((chord, index) =>
    indexes.includes(index) ? rotatePoint(chord, angleRad) : chord,
  );
}

function countBearings(courses: Course[]): number {
  return courses.filter(({ azimuthDeg }) => azimuthDeg !== null).length;
}

export function canReverseBearings(courses: Course[]): boolean {
  const bearingCount = countBearings(courses);
  const { withFreeCurve, otherwise } = MAX_REVERSIBLE_COUNT;
  return bearingCount <= (bearingCount < courses.length ? withFreeCurve : otherwise);
}

/** The reversal masks to try: with every bearing known, only those that come nearest to closing. */
function listReversalMasks(courses: Course[]): number[] {
  if (!canReverseBearings(courses)) return [0];
  const bearingCount = countBearings(courses);
  const masks = Array.from({ length: 2 ** bearingCount }, (_, mask) => mask);
  if (bearingCount < courses.length) return masks;

  const sweepsRad = courses.map(({ lengthFt, radiusFt }) => (radiusFt ? lengthFt / radiusFt : 0));
  const chords = listChords(courses, sweepsRad, 0);
  // Reversing one more chord subtracts it twice, so each sum takes one step.
  const sums = [sumVectors(chords)];
  for (const chord of chords) sums.push(...sums.map((sum) => translatePoint(sum, chord, -2)));
  const errors = sums.map(({ x, y }) => x * x + y * y);
  const nearestMasks = masks.slice(1).sort((a, b) => errors[a] - errors[b]);
  return [0, ...nearestMasks.slice(0, MAX_EXAMINED_COUNT)];
}

function countSetBits(mask: number): number {
  return mask.toString(2).replace(/0/g, '').length;
}

/** A plat prints a bearing in either direction and may go either way around, so all are tried. */
export function listTraverses(courses: Course[]): Traverse[] {
  const masks = listReversalMasks(courses);
  const freeStretches = courses.length > 2 ? listFreeStretches(courses) : [];
  return [true, false].flatMap((isClockwise) => {
    const sweepsRad = courses.map(({ lengthFt, radiusFt, isBowedIn }) =>
      radiusFt === null ? 0 : (lengthFt / radiusFt) * (isBowedIn === isClockwise ? -1 : 1),
    );
    return masks.flatMap((mask) => {
      const tangentChords = listChords(courses, sweepsRad, mask);
      const reversalCount = countSetBits(mask);
      return (freeStretches.length > 0 ? freeStretches : [[]]).map((closingIndexes) => {
        const chords = turnToClose(tangentChords, closingIndexes);
        const misclosure = sumVectors(chords);
        const errorFt = Math.hypot(misclosure.x, misclosure.y);
        return {
          chords,
          sweepsRad,
          misclosure,
          errorFt,
          isClockwise,
          reversalCount,
          closingIndexes,
        };
      });
    });
  });
}

/** The start of each course, and then the end of the last. */
export function listStations({ chords }: Pick<Traverse, 'chords'>): Point[] {
  const stations = [ORIGIN];
  for (const chord of chords) stations.push(addPoints(stations[stations.length - 1], chord));
  return stations;
}

/** The sides in the order of the courses, closed by the compass rule. */
export function closeTraverse({ chords, sweepsRad, misclosure }: Traverse): Side[] {
  const lengthsFt = chords.map(({ x, y }) => Math.hypot(x, y));
  const perimeterFt = sumNumbers(lengthsFt);
  const adjustedChords = chords.map((chord, index) =>
    translatePoint(chord, misclosure, -lengthsFt[index] / perimeterFt),
  );
  return createSides(listStations({ chords: adjustedChords }).slice(0, -1), sweepsRad);
}

/** Whether the traverse is a simple outline that runs in the direction assumed for its curves. */
function isSimpleTraverse(traverse: Traverse): boolean {
  const stations = listStations(traverse);
  const sides =
    traverse.errorFt <= MAX_CLOSURE_ERROR_FT
      ? closeTraverse(traverse)
      : createSides(stations, traverse.sweepsRad);
  const area = getSignedArea(getRing(sides));
  return (
    (traverse.isClockwise ? area < -1 : area > 1) &&
    !findCrossingPaths(sides.map(({ path }) => path))
  );
}

/** As printed first, then clockwise, then by the number of reversed bearings. */
function comparePlausibility(a: Traverse, b: Traverse): number {
  return (
    Number(a.reversalCount > 0) - Number(b.reversalCount > 0) ||
    Number(b.isClockwise) - Number(a.isClockwise) ||
    a.reversalCount - b.reversalCount
  );
}

/** The simple traverses that close best, most plausible first; else the one that closes best. */
export function selectTraverses(traverses: Traverse[]): Traverse[] {
  const sorted = [...traverses].sort(comparePlausibility).sort((a, b) => a.errorFt - b.errorFt);
  const simple = sorted.slice(0, MAX_EXAMINED_COUNT).filter(isSimpleTraverse);
  const hasMinimalClosureError = (traverse: Traverse, best: Traverse): boolean =>
    traverse.errorFt <= best.errorFt + ERROR_TOLERANCE_FT;
  const isOnlyCrossingClosed =
    sorted[0].errorFt <= MAX_CLOSURE_ERROR_FT && !(simple[0]?.errorFt <= MAX_CLOSURE_ERROR_FT);
  const candidates = simple.length === 0 || isOnlyCrossingClosed ? sorted : simple;
  return candidates
    .filter((traverse) => hasMinimalClosureError(traverse, candidates[0]))
    .sort(comparePlausibility);
}
