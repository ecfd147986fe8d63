import { createEdgeBounds } from '@/lib/geometry/edgeTree';
import { getDistance, type Point, TOLERANCE_FT } from '@/lib/geometry/point';
import {
  getDistanceToSegment,
  getPointAtFraction,
  getSegmentLength,
  intersectLines,
  intersectSegments,
} from '@/lib/geometry/segment';
import type { Plan, Run } from '@/lib/model/plan';
import { sumNumbers } from '@/lib/utils/numbers';

import type { FencePart } from './fenceParts';
import { MIN_SEGMENT_LENGTH_FT } from './limits';
import {
  areParallel,
  findOverlap,
  getSegmentPart,
  type Interval,
  SAME_LINE_DISTANCE_FT,
} from './overlaps';
import { listNewSegments, type PlanSegment } from './segments';

type SegmentPair = [PlanSegment, PlanSegment];

/** Sweeps along x for the pairs whose bounding boxes are near. */
function listNearbyPairs(segments: readonly PlanSegment[]): SegmentPair[] {
  const entries = segments.map(createEdgeBounds).sort((a, b) => a.minX - b.minX);
  const pairs: SegmentPair[] = [];
  entries.forEach((entry, index) => {
    const maxX = entry.maxX + SAME_LINE_DISTANCE_FT;
    const minY = entry.minY - SAME_LINE_DISTANCE_FT;
    const maxY = entry.maxY + SAME_LINE_DISTANCE_FT;
    for (let otherIndex = index + 1; otherIndex < entries.length; otherIndex++) {
      const other = entries[otherIndex];
      if (other.minX > maxX) break;
      if (other.minY <= maxY && other.maxY >= minY) pairs.push([entry.edge, other.edge]);
    }
  });
  return pairs;
}

/** Whether all of `other` is too far past one end of the segment, along its direction, to touch it. */
function isPastEnd({ start, end, lengthFt }: PlanSegment, other: PlanSegment): boolean {
  const marginFt = 2 * TOLERANCE_FT;
  const directionX = (end.x - start.x) / lengthFt;
  const directionY = (end.y - start.y) / lengthFt;
  const startFt = (other.start.x - start.x) * directionX + (other.start.y - start.y) * directionY;
  const endFt = (other.end.x - start.x) * directionX + (other.end.y - start.y) * directionY;
  return (
    (startFt < -marginFt && endFt < -marginFt) ||
    (startFt > lengthFt + marginFt && endFt > lengthFt + marginFt)
  );
}

/**
 * The posts of either segment that stand on the other, or else the point where the two cross.
 */
function listContacts(a: PlanSegment, b: PlanSegment): Point[] {
  const listPostsOn = (segment: PlanSegment, { start, end }: PlanSegment): Point[] =>
    [start, end].filter((post) => getDistanceToSegment(segment, post) < TOLERANCE_FT);
  const posts = [...listPostsOn(a, b), ...listPostsOn(b, a)];
  if (posts.length > 0) return posts;
  const crossing = intersectSegments(a, b);
  return crossing ? [getPointAtFraction(a, crossing.fractionA)] : [];
}

type Contacts = {
  junctions: Map<string, number[]>;
  doubledParts: FencePart[];
  doubledLengthFt: number;
};

/** Beyond this distance from a crossing of more than 10°, a post cannot touch the other segment. */
const CLEAR_CROSSING_MARGIN_FT = 10 * TOLERANCE_FT;

function isClearOfPosts(fraction: number, { lengthFt }: PlanSegment): boolean {
  const offsetFt = fraction * lengthFt;
  return offsetFt > CLEAR_CROSSING_MARGIN_FT && offsetFt < lengthFt - CLEAR_CROSSING_MARGIN_FT;
}

/** Less than 90° apart. Consecutive segments can only overlap if the second turns back. */
function isSameDirection({ start, end }: PlanSegment, other: PlanSegment): boolean {
  return (
    (end.x - start.x) * (other.end.x - other.start.x) +
      (end.y - start.y) * (other.end.y - other.start.y) >
    0
  );
}

function computeContacts(segments: readonly PlanSegment[]): Contacts {
  const junctions = new Map<string, number[]>();
  const addJunction = (segmentId: string, offsetFt: number): void => {
    const offsetsFt = junctions.get(segmentId);
    if (offsetsFt) offsetsFt.push(offsetFt);
    else junctions.set(segmentId, [offsetFt]);
  };
  const doubledParts: FencePart[] = [];
  for (const pair of listNearbyPairs(segments)) {
    const a = pair[0];
    const b = pair[1];
    const isConsecutive = a.end === b.start || b.end === a.start;
    if (isConsecutive && isSameDirection(a, b)) continue;
    // Nearly all pairs of a tangled plan cross plainly, which needs no test for touching.
    const isParallel = areParallel(a, b);
    const crossing = isParallel || isConsecutive ? null : intersectLines(a, b);
    if (
      crossing &&
      isClearOfPosts(crossing.fractionA, a) &&
      isClearOfPosts(crossing.fractionB, b)
    ) {
      addJunction(a.id, crossing.fractionA * a.lengthFt);
      addJunction(b.id, crossing.fractionB * b.lengthFt);
      continue;
    }
    // Nearly all pairs of a curve follow each other without touching.
    if (isPastEnd(a, b)) continue;
    const overlap = isParallel ? findOverlap(a, b, SAME_LINE_DISTANCE_FT) : null;
    if (overlap) doubledParts.push({ ...getSegmentPart(a, overlap), segmentId: a.id });
    if (isConsecutive) continue;
    for (const contact of listContacts(a, b)) {
      for (const { id, start } of pair) addJunction(id, getDistance(start, contact));
    }
  }
  junctions.forEach((offsetsFt) => offsetsFt.sort((a, b) => a - b));
  const doubledLengthFt = sumNumbers(doubledParts.map(getSegmentLength));
  return { junctions, doubledParts, doubledLengthFt };
}

/** Keyed by the runs, so plans that differ only in styles or gates share the result. */
const contactsByRuns = new WeakMap<Run[], Contacts>();

function getContacts(plan: Plan): Contacts {
  const contacts = contactsByRuns.get(plan.runs) ?? computeContacts(listNewSegments(plan));
  contactsByRuns.set(plan.runs, contacts);
  return contacts;
}

/** By segment id, the ascending offsets at which other new fence touches or crosses the segment. */
export function findJunctions(plan: Plan): Map<string, number[]> {
  return getContacts(plan).junctions;
}

/** The parts of new fence that lie on other new fence. */
export function listDoubledParts(plan: Plan): FencePart[] {
  return getContacts(plan).doubledParts;
}

/** True if more new fence lies on other new fence in `plan` than in `oldPlan`. */
export function isDoublingFence(oldPlan: Plan, plan: Plan): boolean {
  const { doubledLengthFt } = getContacts(plan);
  return (
    doubledLengthFt > 0 &&
    doubledLengthFt > getContacts(oldPlan).doubledLengthFt + MIN_SEGMENT_LENGTH_FT
  );
}

/** Splits `interval` at each of the ascending `junctionOffsetsFt` that is strictly inside it. */
export function splitAtJunctions(
  { startFt, endFt }: Interval,
  junctionOffsetsFt: readonly number[] = [],
): Interval[] {
  const intervals: Interval[] = [];
  let cursorFt = startFt;
  for (const offsetFt of junctionOffsetsFt) {
    if (offsetFt <= cursorFt + TOLERANCE_FT || offsetFt >= endFt - TOLERANCE_FT) continue;
    intervals.push({ startFt: cursorFt, endFt: offsetFt });
    cursorFt = offsetFt;
  }
  intervals.push({ startFt: cursorFt, endFt });
  return intervals;
}
