import { getBounds } from '@/lib/geometry/bounds';
import { getDistance, type Point, TOLERANCE_FT } from '@/lib/geometry/point';
import {
  getDistanceToSegment,
  getPointAtFraction,
  intersectSegments,
} from '@/lib/geometry/segment';
import type { Plan } from '@/lib/model/plan';
import { memoizeByReference } from '@/lib/utils/memoize';

import { listNewSegments, type PlanSegment } from './segments';

type SegmentPair = [PlanSegment, PlanSegment];

const getSweepEntry = memoizeByReference((segment: PlanSegment) => ({
  segment,
  box: getBounds([segment.start, segment.end]),
}));

/** Sweeps along x for the pairs whose bounding boxes touch. Consecutive segments are left out. */
function listNearbyPairs(segments: readonly PlanSegment[]): SegmentPair[] {
  const entries = segments.map(getSweepEntry).sort((a, b) => a.box.minX - b.box.minX);
  const pairs: SegmentPair[] = [];
  entries.forEach(({ segment, box }, index) => {
    for (let otherIndex = index + 1; otherIndex < entries.length; otherIndex++) {
      const { segment: other, box: otherBox } = entries[otherIndex];
      if (otherBox.minX > box.maxX + TOLERANCE_FT) break;
      const isNear =
        otherBox.minY <= box.maxY + TOLERANCE_FT && otherBox.maxY >= box.minY - TOLERANCE_FT;
      if (isNear && segment.end !== other.start && other.end !== segment.start) {
        pairs.push([segment, other]);
      }
    }
  });
  return pairs;
}

/** The posts of either segment that stand on the other, or else the point where the two cross. */
function listContacts([a, b]: SegmentPair): Point[] {
  const listPostsOn = (segment: PlanSegment, { start, end }: PlanSegment): Point[] =>
    [start, end].filter((post) => getDistanceToSegment(segment, post) < TOLERANCE_FT);
  const posts = [...listPostsOn(a, b), ...listPostsOn(b, a)];
  if (posts.length > 0) return posts;
  const crossing = intersectSegments(a, b);
  return crossing ? [getPointAtFraction(a, crossing.fractionA)] : [];
}

/** By segment id, the ascending offsets at which other new fence touches or crosses the segment. */
export const findJunctions = memoizeByReference((plan: Plan): Map<string, number[]> => {
  const offsetsBySegmentId = new Map<string, number[]>();
  for (const pair of listNearbyPairs(listNewSegments(plan))) {
    for (const contact of listContacts(pair)) {
      for (const { id, start } of pair) {
        const offsetsFt = offsetsBySegmentId.get(id) ?? [];
        offsetsFt.push(getDistance(start, contact));
        offsetsBySegmentId.set(id, offsetsFt);
      }
    }
  }
  offsetsBySegmentId.forEach((offsetsFt) => offsetsFt.sort((a, b) => a - b));
  return offsetsBySegmentId;
});

/** Offsets along a segment, from its start. */
export type Interval = { startFt: number; endFt: number };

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
  return [...intervals, { startFt: cursorFt, endFt }];
}
