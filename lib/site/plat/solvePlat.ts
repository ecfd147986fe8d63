import { buildArc } from '@/lib/geometry/arc';
import { getBounds, getBoundsCenter } from '@/lib/geometry/bounds';
import {
  getCrossProduct,
  getDistance,
  getDotProduct,
  type Point,
  subtractPoints,
} from '@/lib/geometry/point';
import { listPathEdges } from '@/lib/geometry/polygon';
import { getLeftNormal } from '@/lib/geometry/segment';
import { createCentering } from '@/lib/geometry/transform';
import type { Plat } from '@/lib/model/site';
import { formatNumber } from '@/lib/text/format';

import { getCompassName } from '../compass';
import { getRing, orientSides, type Side, validateSides } from '../outline';
import { getChord } from '../yards/frontages';
import { type Call, parseCall } from './parseCall';
import {
  canReverseBearings,
  closeTraverse,
  type Course,
  listStations,
  listTraverses,
  MAX_CLOSURE_ERROR_FT,
  selectTraverses,
  type Traverse,
} from './traverse';

type Problem = { message: string; rowIndexes: number[] };

export type PlatSolution = {
  /** One for each row; null for a blank one. */
  calls: (Call | { message: string } | null)[];
  /** What can be drawn so far, with north up. */
  paths: { rowIndex: number; path: Point[] }[];
  /** Null with fewer than three sides, or while a row cannot be read. */
  closureErrorFt: number | null;
  /** The street's compass direction for each lot that the calls describe equally well. */
  streetDirections: string[];
  /** The first of those lots follows every bearing in the direction in which it was typed. */
  isClosedAsTyped: boolean;
} & ({ sides: Side[]; problem: null } | { sides: null; problem: Problem });

/** The largest residual for which one wrong value explains a misclosure. */
const BLUNDER_TOLERANCE_FT = 0.1;
const MAX_SUSPECT_COUNT = 2;
const DIRECTION_ADVICE =
  ' With this many sides, type each bearing in the direction that you go around.';

function formatDistance(distanceFt: number): string {
  return `${formatNumber(distanceFt, 2)} ft`;
}

/**
 * One wrong length leaves a misclosure parallel to its course. One wrong bearing leaves a gap as
 * long as its course.
 */
function listSuspects({ chords, misclosure }: Traverse): { index: number; value: string }[] {
  return chords.flatMap((chord, index) => {
    const gap = subtractPoints(chord, misclosure);
    const chordFt = Math.hypot(chord.x, chord.y);
    const isParallel = Math.abs(getCrossProduct(chord, gap)) / chordFt < BLUNDER_TOLERANCE_FT;
    if (isParallel && getDotProduct(chord, gap) > 0) return [{ index, value: 'length' }];
    const isSameLength = Math.abs(Math.hypot(gap.x, gap.y) - chordFt) < BLUNDER_TOLERANCE_FT;
    return isSameLength ? [{ index, value: 'bearing' }] : [];
  });
}

function explainMisclosure(traverse: Traverse, traverses: Traverse[], rows: number[]): Problem {
  const summary = `The lot misses closing by ${formatDistance(traverse.errorFt)}.`;
  if (traverse.closingIndexes.length > 0) {
    const rowIndex = rows[traverse.closingIndexes[0]];
    return {
      message: `${summary} The curve on side ${rowIndex + 1} doesn’t fit between the other sides.`,
      rowIndexes: [rowIndex],
    };
  }
  // Three sides with a gap are more often an unfinished lot than a mistyped triangle.
  const readings = rows.length > 3 ? [traverse, ...traverses] : [];
  const suspects = readings.map(listSuspects).find(({ length }) => length > 0) ?? [];
  if (suspects.length === 0 || suspects.length > MAX_SUSPECT_COUNT) {
    const rowIndex = rows[rows.length - 1];
    return {
      message: `${summary} Side ${rowIndex + 1} doesn’t end where side ${rows[0] + 1} starts. Add the next side, or check each one.`,
      rowIndexes: [rowIndex],
    };
  }
  const values = suspects.map(({ index, value }) => `the ${value} of side ${rows[index] + 1}`);
  return {
    message: `${summary} Check ${values.join(' and ')}.`,
    rowIndexes: suspects.map(({ index }) => rows[index]),
  };
}

/** Drops the readings that draw the same lot, with the same front, as an earlier one. */
function listVariants(traverses: Traverse[]): Side[][] {
  const variants: { sides: Side[]; points: Point[] }[] = [];
  for (const sides of traverses.map(closeTraverse)) {
    const corners = sides.map(({ path }) => path[0]);
    const points = [getBoundsCenter(getBounds(sides[0].path)), ...corners].map(
      createCentering(getRing(sides), { x: 0, y: 0 }),
    );
    const isRepeated = variants.some((variant) =>
      points.every((point) =>
        variant.points.some((other) => getDistance(point, other) < MAX_CLOSURE_ERROR_FT),
      ),
    );
    if (!isRepeated) variants.push({ sides, points });
  }
  return variants.map(({ sides }) => sides);
}

/** The compass direction in which the first of `sides` faces. */
function getStreetDirection(sides: Side[]): string {
  const { x, y } = getLeftNormal(getChord(orientSides(sides)[0].path));
  return getCompassName({ x: -x, y: -y });
}

function findRowProblem(plat: Plat, calls: PlatSolution['calls']): Problem | null {
  for (const [index, call] of calls.entries()) {
    if (!call) continue;
    const isBowMissing =
      'radiusFt' in call && call.radiusFt !== null && plat.rows[index].bow === null;
    const message = 'message' in call ? call.message : isBowMissing && 'Choose which way it bows.';
    if (message) return { message: `Side ${index + 1}: ${message}`, rowIndexes: [index] };
  }
  return calls.filter(Boolean).length < 3
    ? { message: 'Enter at least three sides.', rowIndexes: [] }
    : null;
}

/** Draws the typed rows, and gives either the closed sides in their order or what prevents that. */
export function solvePlat(plat: Plat): PlatSolution {
  const calls = plat.rows.map(({ text }) => (text.trim() === '' ? null : parseCall(text)));
  const rows: number[] = [];
  const courses: Course[] = [];
  calls.forEach((call, index) => {
    if (!call || 'message' in call) return;
    rows.push(index);
    courses.push({ ...call, isBowedIn: plat.rows[index].bow !== 'out' });
  });
  const traverses = listTraverses(courses);
  const bestTraverses = selectTraverses(traverses);
  const [traverse] = bestTraverses;
  const rowProblem = findRowProblem(plat, calls);
  const closureErrorFt = rowProblem ? null : traverse.errorFt;

  if (rowProblem || traverse.errorFt > MAX_CLOSURE_ERROR_FT) {
    const paths = listPathEdges(listStations(traverse)).map((chord, index) => ({
      rowIndex: rows[index],
      path: buildArc(chord, traverse.sweepsRad[index]),
    }));
    const asPrinted = traverses.filter(({ reversalCount }) => reversalCount === 0);
    const misclosure = explainMisclosure(traverse, asPrinted, rows);
    const advice = canReverseBearings(courses) ? '' : DIRECTION_ADVICE;
    const problem = rowProblem ?? { ...misclosure, message: misclosure.message + advice };
    return {
      calls,
      paths,
      closureErrorFt,
      streetDirections: [],
      isClosedAsTyped: false,
      sides: null,
      problem,
    };
  }

  const variants = listVariants(bestTraverses);
  const sides = variants[plat.variantIndex % variants.length];
  const paths = sides.map(({ path }, index) => ({ rowIndex: rows[index], path }));
  const drawing = {
    calls,
    paths,
    closureErrorFt,
    streetDirections: variants.map(getStreetDirection),
    isClosedAsTyped: traverse.reversalCount === 0,
  };
  const rowIndexes: number[] = [];
  const message = validateSides(sides, (index) => {
    rowIndexes.push(rows[index]);
    return `side ${rows[index] + 1}`;
  });
  return message
    ? { ...drawing, sides: null, problem: { message, rowIndexes } }
    : { ...drawing, sides, problem: null };
}
