import { getSegmentFrame, toFrame } from '@/lib/geometry/frame';
import { getClosestPathPoint, simplifyPath } from '@/lib/geometry/path';
import { getDistance, type Point, TOLERANCE_FT } from '@/lib/geometry/point';
import { listPathEdges, listRingEdges } from '@/lib/geometry/polygon';
import { getPointAtOffset, getSegmentLength, type Segment } from '@/lib/geometry/segment';
import type { Plan } from '@/lib/model/plan';
import type { Lot } from '@/lib/model/site';
import { listUnfencedParts } from '@/lib/plan/overlaps';
import { listSegments, type PlanSegment } from '@/lib/plan/segments';
import { getLotLinePath } from '@/lib/site/lotLines';
import { groupValues } from '@/lib/utils/groupValues';
import { memoizeByReference } from '@/lib/utils/memoize';
import { sumNumbers } from '@/lib/utils/numbers';

import { getHouseKey } from './addressKeys';

/** The part of `segment` that runs along one neighbor's lot. */
export type Stretch = Segment & { segment: PlanSegment; lengthFt: number };

type SharedBoundary = {
  /** One for each parcel of the house. */
  addresses: string[];
  /** Empty when the parcel map gave no outline. */
  rings: Point[][];
  /** The parts of the lot lines that the two lots share, with the user's lot on the left. */
  sharedEdges: Segment[];
};

/** `stretches` are of the fence that is new or to be removed. */
export type AdjoiningLot = SharedBoundary & { stretches: Stretch[] };

/** A fence farther than this from a lot line does not run along it. */
const MAX_FENCE_DISTANCE_FT = 15;
/** Between a neighbor's outline and the lot line, which the user may have corrected. */
const MAX_PARCEL_GAP_FT = 10;
/** The cosine of the widest angle at which two lines still run along each other. */
const MIN_ALIGNMENT = 0.7;
/** Anything shorter is the end of a fence that belongs to the next neighbor. */
const MIN_STRETCH_FT = 2;
const STRAIGHTNESS_TOLERANCE_FT = 0.5;

type Interval = { minFt: number; maxFt: number };

/** Offsets along the base edge and along the line, of the part in which they face each other. */
type Overlap = { onBase: Interval; onLine: Interval; meanDistanceFt: number };

function findOverlap(base: Segment, line: Segment, maxDistanceFt: number): Overlap | null {
  const frame = getSegmentFrame(base);
  const [start, end] = [toFrame(frame, line.start), toFrame(frame, line.end)];
  const lengthFt = getSegmentLength(line);
  const minFt = Math.max(0, Math.min(start.x, end.x));
  const maxFt = Math.min(getSegmentLength(base), Math.max(start.x, end.x));
  if (maxFt <= minFt || Math.abs(end.x - start.x) < MIN_ALIGNMENT * lengthFt) return null;
  const fractions = [minFt, maxFt].map((x) => (x - start.x) / (end.x - start.x));
  const distancesFt = fractions.map((fraction) => Math.abs(start.y + fraction * (end.y - start.y)));
  if (Math.min(...distancesFt) > maxDistanceFt) return null;
  const offsetsFt = fractions.map((fraction) => fraction * lengthFt);
  const onLine = { minFt: Math.min(...offsetsFt), maxFt: Math.max(...offsetsFt) };
  return { onBase: { minFt, maxFt }, onLine, meanDistanceFt: sumNumbers(distancesFt) / 2 };
}

function mergeIntervals(intervals: Interval[]): Interval {
  return {
    minFt: Math.min(...intervals.map(({ minFt }) => minFt)),
    maxFt: Math.max(...intervals.map(({ maxFt }) => maxFt)),
  };
}

function getLinePart(line: Segment, { minFt, maxFt }: Interval): Segment {
  return { start: getPointAtOffset(line, minFt), end: getPointAtOffset(line, maxFt) };
}

/** Includes an end that is too short to be a stretch, so that the length matches the plot plan's. */
function extendToEnds({ minFt, maxFt }: Interval, lengthFt: number): Interval {
  return {
    minFt: minFt < MIN_STRETCH_FT ? 0 : minFt,
    maxFt: lengthFt - maxFt < MIN_STRETCH_FT ? lengthFt : maxFt,
  };
}

function clipToRings(edge: Segment, rings: Point[][]): Segment[] {
  if (rings.length === 0) return [edge];
  const intervals = rings
    .flatMap((ring) => listRingEdges(ring))
    .flatMap((ringEdge) => findOverlap(edge, ringEdge, MAX_PARCEL_GAP_FT)?.onBase ?? []);
  return intervals.length > 0 ? [getLinePart(edge, mergeIntervals(intervals))] : [];
}

const listSharedBoundaries = memoizeByReference((lot: Lot): SharedBoundary[] => {
  const allAddresses = new Set(lot.lotLines.flatMap((lotLine) => lotLine.adjoiningAddresses));
  return groupValues([...allAddresses], getHouseKey).map((addresses) => {
    const rings = lot.neighbors
      .filter(({ siteAddress }) => siteAddress && addresses.includes(siteAddress))
      .map(({ ring }) => ring);
    const sharedEdges = lot.lotLines
      .filter(({ adjoiningAddresses }) =>
        addresses.some((address) => adjoiningAddresses.includes(address)),
      )
      .map((lotLine) => simplifyPath(getLotLinePath(lot, lotLine), STRAIGHTNESS_TOLERANCE_FT))
      .flatMap((path) => listPathEdges(path))
      .flatMap((edge) => clipToRings(edge, rings));
    return { addresses, rings, sharedEdges };
  });
});

/** The overlaps of `segments` with `edge`, except where a nearer segment stands in front. */
function listFacingParts(
  edge: Segment,
  segments: PlanSegment[],
): (Overlap & { segment: PlanSegment })[] {
  const overlaps = segments.flatMap((segment) => {
    const overlap = findOverlap(edge, segment, MAX_FENCE_DISTANCE_FT);
    return overlap ? { ...overlap, segment } : [];
  });
  return overlaps.filter(({ onBase, meanDistanceFt }) => {
    const middleFt = (onBase.minFt + onBase.maxFt) / 2;
    return !overlaps.some(
      (other) =>
        other.meanDistanceFt < meanDistanceFt &&
        other.onBase.minFt < middleFt &&
        middleFt < other.onBase.maxFt,
    );
  });
}

function listStretches(sharedEdges: Segment[], segments: PlanSegment[]): Stretch[] {
  const parts = sharedEdges.flatMap((edge) => listFacingParts(edge, segments));
  return groupValues(parts, ({ segment }) => segment.id).flatMap((segmentParts) => {
    const [{ segment }] = segmentParts;
    const interval = mergeIntervals(segmentParts.map(({ onLine }) => onLine));
    if (interval.maxFt - interval.minFt < Math.min(MIN_STRETCH_FT, segment.lengthFt / 2)) return [];
    const part = getLinePart(segment, extendToEnds(interval, segment.lengthFt));
    return { ...part, segment, lengthFt: getSegmentLength(part) };
  });
}

function getStretchInterval({ segment, start, end }: Stretch): Interval {
  return { minFt: getDistance(segment.start, start), maxFt: getDistance(segment.start, end) };
}

/** By the outlines if both have them, since two lots can be matched to one lot line. */
function isNearer(lot: AdjoiningLot, otherLot: AdjoiningLot, point: Point): boolean {
  const hasOutlines = lot.rings.length > 0 && otherLot.rings.length > 0;
  const [gapFt, otherGapFt] = [lot, otherLot].map(({ rings, sharedEdges }) => {
    const edges = hasOutlines ? rings.flatMap((ring) => listRingEdges(ring)) : sharedEdges;
    return getClosestPathPoint(edges, point)?.distanceFt ?? Infinity;
  });
  return gapFt < otherGapFt - TOLERANCE_FT;
}

/** `stretch` of `lot`, without the parts that also run along a nearer one of `lots`. */
function removeFartherParts(stretch: Stretch, lot: AdjoiningLot, lots: AdjoiningLot[]): Stretch[] {
  const { segment } = stretch;
  const own = getStretchInterval(stretch);
  const lostIntervals = lots.flatMap((other) =>
    other.stretches
      .filter((otherStretch) => other !== lot && otherStretch.segment === segment)
      .map(getStretchInterval)
      .filter(({ minFt, maxFt }) => {
        const [startFt, endFt] = [Math.max(minFt, own.minFt), Math.min(maxFt, own.maxFt)];
        const middle = getPointAtOffset(segment, (startFt + endFt) / 2);
        return endFt - startFt > TOLERANCE_FT && isNearer(other, lot, middle);
      }),
  );
  if (lostIntervals.length === 0) return [stretch];
  const lostParts = lostIntervals.map((interval) => getLinePart(segment, interval));
  return listUnfencedParts(stretch, lostParts, () => TOLERANCE_FT)
    .map((part) => ({ ...part, segment, lengthFt: getSegmentLength(part) }))
    .filter(({ lengthFt }) => lengthFt >= MIN_STRETCH_FT);
}

/** One entry for each house that shares a lot line, whether or not any fence runs along it. */
export const listAdjoiningLots = memoizeByReference((plan: Plan): AdjoiningLot[] => {
  const { lot } = plan.site;
  if (!lot) return [];
  const segmentGroups = (['new', 'to_remove'] as const).map((status) =>
    listSegments(plan).filter(({ constructionStatus }) => constructionStatus === status),
  );
  const lots = listSharedBoundaries(lot).map((boundary) => ({
    ...boundary,
    stretches: segmentGroups.flatMap((segments) => listStretches(boundary.sharedEdges, segments)),
  }));
  return lots.map((adjoiningLot) => ({
    ...adjoiningLot,
    stretches: adjoiningLot.stretches.flatMap((stretch) =>
      removeFartherParts(stretch, adjoiningLot, lots),
    ),
  }));
});
