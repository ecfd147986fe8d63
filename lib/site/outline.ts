import { buildArc, getArcRadius, getSweepThrough } from '@/lib/geometry/arc';
import { findCrossingPaths } from '@/lib/geometry/crossings';
import { getPathLength } from '@/lib/geometry/path';
import { isSamePoint, type Point, TOLERANCE_FT } from '@/lib/geometry/point';
import { getSignedArea, listRingEdges } from '@/lib/geometry/polygon';
import { getDistanceToSegment, getSegmentLength, type Segment } from '@/lib/geometry/segment';
import { createSimilarity, type Transform } from '@/lib/geometry/transform';
import type { Easement, LotLine, LotOutline } from '@/lib/model/site';
import { formatNumber } from '@/lib/text/format';
import { concatArrays } from '@/lib/utils/concatArrays';

import { getLotLinePath } from './lotLines';
import { getChord } from './yards/frontages';

/** A lot line with its own vertices and easement, which is the form in which a lot is edited. */
export type Side = Omit<LotLine, 'startIndex' | 'endIndex'> & {
  path: Point[];
  easementWidthFt?: number;
};

export const MAX_SIDE_COUNT = 60;
export const SIDE_LENGTH_RANGE = { minFt: 1, maxFt: 5000 };
export const RADIUS_RANGE = { minFt: 1, maxFt: 50_000 };
const MIN_SIDE_LENGTH_FT = 0.1;
const MIN_LOT_AREA_SQ_FT = 100;

export function listSides(outline: LotOutline, easements: Easement[] = []): Side[] {
  return outline.lotLines.map((lotLine, index) => {
    const { startIndex, endIndex, ...attributes } = lotLine;
    const easementWidthFt = easements.find(({ lotLineIndex }) => lotLineIndex === index)?.widthFt;
    return { ...attributes, path: getLotLinePath(outline, lotLine), easementWidthFt };
  });
}

export function getRing(sides: readonly Pick<Side, 'path'>[]): Point[] {
  return concatArrays(sides.map(({ path }) => path.slice(0, -1)));
}

/** "7,200 sq ft". */
export function formatArea(ring: readonly Point[]): string {
  return `${formatNumber(Math.abs(getSignedArea(ring)), 0)} sq ft`;
}

/** Corner `index` is where lot line `index` starts. */
export function listCorners({ ring, lotLines }: LotOutline): Point[] {
  return lotLines.map(({ startIndex }) => ring[startIndex]);
}

/** The inverse of `listSides`. */
export function joinSides(
  sides: readonly Side[],
): Pick<LotOutline, 'ring' | 'lotLines'> & { easements: Easement[] } {
  const ring = getRing(sides);
  let endIndex = 0;
  const lotLines = sides.map(({ path, easementWidthFt, ...attributes }): LotLine => {
    const startIndex = endIndex;
    endIndex = (startIndex + path.length - 1) % ring.length;
    return { ...attributes, startIndex, endIndex };
  });
  const easements = sides.flatMap(({ easementWidthFt: widthFt }, lotLineIndex) =>
    widthFt === undefined ? [] : [{ lotLineIndex, widthFt }],
  );
  return { ring, lotLines, easements };
}

/** The side as a straight line or an arc between the ends of `chord`. */
export function bendSide<Attributes extends Omit<Side, 'path'>>(
  { radiusFt, ...side }: Attributes,
  chord: Segment,
  sweepRad: number,
): Side {
  const path = buildArc(chord, sweepRad);
  return { ...side, path, ...(sweepRad !== 0 && { radiusFt: getArcRadius(chord, sweepRad) }) };
}

/** Moves the ends of a side to those of `chord`, keeping its shape. */
export function stretchSide(side: Side, chord: Segment): Side {
  const oldChord = getChord(side.path);
  if (oldChord.start === chord.start && oldChord.end === chord.end) return side;
  const innerPoints = side.path.slice(1, -1);
  // A side that is the whole ring has no chord to scale by.
  if (isSamePoint(oldChord.start, oldChord.end)) {
    return { ...side, path: [chord.start, ...innerPoints, chord.end] };
  }
  const path = [chord.start, ...innerPoints.map(createSimilarity(oldChord, chord)), chord.end];
  const scale = getSegmentLength(chord) / getSegmentLength(oldChord);
  return { ...side, path, ...(side.radiusFt && { radiusFt: side.radiusFt * scale }) };
}

/** `transform` must be rigid. */
export function transformSides(sides: readonly Side[], transform: Transform): Side[] {
  return sides.map((side) => ({ ...side, path: side.path.map(transform) }));
}

/** Sides through `corners` in their order, the first being the front. */
export function createSides(corners: readonly Point[], sweepsRad: readonly number[] = []): Side[] {
  return listRingEdges(corners).map((chord, index) => {
    const role = index === 0 ? 'front' : 'side_rear';
    const attributes = { role, streetName: null, adjoiningAddresses: [] as string[] } as const;
    return bendSide(attributes, chord, sweepsRad[index] ?? 0);
  });
}

/** `curvePoint` is on the side that starts at `point`, if that side is an arc. */
export type TracedCorner = { point: Point; curvePoint?: Point };

export function createTracedSides(corners: readonly TracedCorner[]): Side[] {
  const points = corners.map(({ point }) => point);
  const sweepsRad = listRingEdges(points).map((chord, index) => {
    const { curvePoint } = corners[index];
    const isCurved =
      curvePoint && points.length > 1 && getDistanceToSegment(chord, curvePoint) > TOLERANCE_FT;
    return isCurved ? getSweepThrough(chord, curvePoint) : 0;
  });
  return createSides(points, sweepsRad);
}

/** The same sides counterclockwise, the first still first. */
export function orientSides(sides: readonly Side[]): Side[] {
  if (getSignedArea(getRing(sides)) > 0) return [...sides];
  const [first, ...others] = sides.map((side) => ({ ...side, path: [...side.path].reverse() }));
  return [first, ...others.reverse()];
}

/** Why `sides`, in either direction, are no lot; or null. `getName` gives "side 2" or the like. */
export function validateSides(
  sides: readonly Side[],
  getName: (index: number) => string,
): string | null {
  const shortIndex = sides.findIndex(({ path }) => getPathLength(path) < MIN_SIDE_LENGTH_FT);
  if (shortIndex >= 0) return `That leaves ${getName(shortIndex)} with no length.`;
  const crossing = findCrossingPaths(sides.map(({ path }) => path));
  if (crossing) {
    return `The lot would cross itself, where ${getName(crossing[0])} meets ${getName(crossing[1])}.`;
  }
  return Math.abs(getSignedArea(getRing(sides))) < MIN_LOT_AREA_SQ_FT
    ? `A lot must cover at least ${MIN_LOT_AREA_SQ_FT} sq ft.`
    : null;
}
