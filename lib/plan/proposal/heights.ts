import { getDistance, type Point } from '@/lib/geometry/point';
import { listPathEdges } from '@/lib/geometry/polygon';
import { getPointAtOffset, getSegmentLength, type Segment } from '@/lib/geometry/segment';
import type { Plan } from '@/lib/model/plan';

import type { PathPoint } from '../fencePaths';
import { MIN_HEIGHT_FT } from '../limits';
import { MIN_PROPOSED_LENGTH_FT } from './paths';

/** The tallest that this fence may be along parts of `line`, or 0. Parts may overlap. */
export type ListHeightLimits = (line: Segment) => (Segment & { heightFt: number })[];

type HeightPart = { lengthFt: number; heightFt: number };

/** Just over the minimum, so that rounding cannot take a part below it. */
const MIN_PART_FT = MIN_PROPOSED_LENGTH_FT + 0.1;
/** Offsets that differ by less are one offset, apart from rounding. */
const MIN_OFFSET_STEP_FT = 1e-6;

/** A short part is widened if it is the lower one, and otherwise lowered, so no limit is broken. */
function removeShortParts(parts: HeightPart[]): HeightPart[] {
  const result: HeightPart[] = [];
  for (const part of parts) {
    const previous = result.at(-1);
    const [low, high] =
      previous && previous.heightFt < part.heightFt ? [previous, part] : [part, previous];
    if (!previous || !high) {
      result.push(part);
      continue;
    }
    const transferFt = Math.max(0, MIN_PART_FT - low.lengthFt);
    if (low.heightFt === high.heightFt || high.lengthFt - transferFt < MIN_PART_FT) {
      result[result.length - 1] = {
        lengthFt: low.lengthFt + high.lengthFt,
        heightFt: low.heightFt,
      };
    } else {
      low.lengthFt += transferFt;
      high.lengthFt -= transferFt;
      result.push(part);
    }
  }
  return result;
}

function listHeightParts(
  plan: Plan,
  segment: Segment,
  listHeightLimits: ListHeightLimits,
): HeightPart[] {
  const limits = listHeightLimits(segment)
    .filter(({ heightFt }) => heightFt < plan.heightFt)
    .map(({ start, end, heightFt }) => ({
      startFt: getDistance(segment.start, start),
      endFt: getDistance(segment.start, end),
      heightFt,
    }));
  const offsetsFt = [0, getSegmentLength(segment)]
    .concat(limits.flatMap(({ startFt, endFt }) => [startFt, endFt]))
    .sort((a, b) => a - b);
  return offsetsFt.slice(1).flatMap((endFt, index) => {
    const lengthFt = endFt - offsetsFt[index];
    const middleFt = endFt - lengthFt / 2;
    const heightsFt = limits
      .filter((limit) => limit.startFt < middleFt && middleFt < limit.endFt)
      .map(({ heightFt }) => heightFt);
    const heightFt = Math.min(plan.heightFt, ...heightsFt);
    return lengthFt > MIN_OFFSET_STEP_FT ? [{ lengthFt, heightFt }] : [];
  });
}

/** `path` with a post wherever the allowed height changes. `isAllowed` is false if a limit is 0. */
export function applyHeightLimits(
  plan: Plan,
  path: Point[],
  listHeightLimits: ListHeightLimits,
): { path: PathPoint[]; isAllowed: boolean } {
  const points: PathPoint[] = [];
  let isAllowed = true;
  for (const segment of listPathEdges(path)) {
    let offsetFt = 0;
    for (const { lengthFt, heightFt } of removeShortParts(
      listHeightParts(plan, segment, listHeightLimits),
    )) {
      const isLowered = heightFt >= MIN_HEIGHT_FT && heightFt < plan.heightFt;
      isAllowed &&= heightFt >= MIN_HEIGHT_FT;
      points.push({
        ...getPointAtOffset(segment, offsetFt),
        segmentSettings: isLowered ? { heightFt } : undefined,
      });
      offsetFt += lengthFt;
    }
  }
  return { path: [...points, path[path.length - 1]], isAllowed };
}
