import { getDistance } from '@/lib/geometry/point';
import type { Segment } from '@/lib/geometry/segment';
import type { Interval } from '@/lib/plan/overlaps';

/** Null is unknown. */
export type Truth = boolean | null;

/** A stretch along a part, in feet from its start, over which a condition has one truth. */
export type Stretch = Interval & { truth: Truth };

/** Where a condition holds along a part: one truth for all of it, or stretches that tile it. */
export type Coverage = Truth | Stretch[];

/** Shorter stretches are floating-point noise. */
const MIN_STRETCH_FT = 1e-4;

export function andTruths(a: Truth, b: Truth): Truth {
  if (a === false || b === false) return false;
  return a === null || b === null ? null : true;
}

export function orTruths(a: Truth, b: Truth): Truth {
  if (a === true || b === true) return true;
  return a === null || b === null ? null : false;
}

/** True if all of `possibleValues` are in `values`, false if none is, and otherwise unknown. */
export function testMembership<T>(possibleValues: readonly T[], values: readonly T[]): Truth {
  const count = possibleValues.filter((value) => values.includes(value)).length;
  if (count === 0) return false;
  return count === possibleValues.length ? true : null;
}

export function getTruthAt(coverage: Coverage, offsetFt: number): Truth {
  if (!coverage || coverage === true) return coverage;
  return (coverage.find(({ endFt }) => offsetFt < endFt) ?? coverage[coverage.length - 1]).truth;
}

/** Cuts the length from 0 to `lengthFt` at both ends of each of `intervals`. */
export function cutAtIntervals(lengthFt: number, intervals: readonly Interval[]): Interval[] {
  const offsetsFt: number[] = [];
  for (const { startFt, endFt } of intervals) offsetsFt.push(startFt, endFt);
  const pieces: Interval[] = [];
  let startFt = 0;
  for (const endFt of offsetsFt.sort((a, b) => a - b)) {
    if (endFt - startFt < MIN_STRETCH_FT || lengthFt - endFt < MIN_STRETCH_FT) continue;
    pieces.push({ startFt, endFt });
    startFt = endFt;
  }
  pieces.push({ startFt, endFt: lengthFt });
  return pieces;
}

export function getMiddle({ startFt, endFt }: Interval): number {
  return (startFt + endFt) / 2;
}

function buildCoverage(pieces: Interval[], getTruth: (offsetFt: number) => Truth): Coverage {
  const stretches: Stretch[] = [];
  for (const piece of pieces) {
    const truth = getTruth(getMiddle(piece));
    const previous = stretches[stretches.length - 1];
    if (previous?.truth === truth) previous.endFt = piece.endFt;
    else stretches.push({ startFt: piece.startFt, endFt: piece.endFt, truth });
  }
  return stretches.length === 1 ? stretches[0].truth : stretches;
}

/** True on `certainParts` of `part`, unknown on the rest of `possibleParts`, and otherwise false. */
export function createCoverage(
  part: Segment,
  certainParts: readonly Segment[],
  possibleParts: readonly Segment[] = [],
): Coverage {
  if (certainParts.length + possibleParts.length === 0) return false;
  const toInterval = ({ start, end }: Segment): Interval => ({
    startFt: getDistance(part.start, start),
    endFt: getDistance(part.start, end),
  });
  const certain = certainParts.map(toInterval);
  const possible = possibleParts.map(toInterval);
  const pieces = cutAtIntervals(getDistance(part.start, part.end), [...certain, ...possible]);
  return buildCoverage(pieces, (offsetFt) => {
    const containsOffset = ({ startFt, endFt }: Interval): boolean =>
      startFt <= offsetFt && offsetFt <= endFt;
    if (certain.some(containsOffset)) return true;
    return possible.some(containsOffset) ? null : false;
  });
}

function combineCoverages(a: Coverage, b: Coverage, combine: typeof andTruths): Coverage {
  if (!Array.isArray(a) && !Array.isArray(b)) return combine(a, b);
  const stretches = [...(Array.isArray(a) ? a : []), ...(Array.isArray(b) ? b : [])];
  const pieces = cutAtIntervals(stretches[stretches.length - 1].endFt, stretches);
  return buildCoverage(pieces, (offsetFt) =>
    combine(getTruthAt(a, offsetFt), getTruthAt(b, offsetFt)),
  );
}

export function andCoverages(a: Coverage, b: Coverage): Coverage {
  if (a === false || b === false) return false;
  if (a === true) return b;
  return b === true ? a : combineCoverages(a, b, andTruths);
}

export function orCoverages(a: Coverage, b: Coverage): Coverage {
  if (a === true || b === true) return true;
  if (a === false) return b;
  return b === false ? a : combineCoverages(a, b, orTruths);
}

function negateTruth(truth: Truth): Truth {
  return truth === null ? null : !truth;
}

export function negateCoverage(coverage: Coverage): Coverage {
  if (!Array.isArray(coverage)) return negateTruth(coverage);
  return coverage.map((stretch) => ({ ...stretch, truth: negateTruth(stretch.truth) }));
}
