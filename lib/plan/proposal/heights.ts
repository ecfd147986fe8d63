import type { Point } from '@/lib/geometry/point';
import { listPathEdges } from '@/lib/geometry/polygon';
import { getPointAtOffset, getSegmentLength, type Segment } from '@/lib/geometry/segment';
import type { Plan } from '@/lib/model/plan';
import { splitByZone, type Zone } from '@/lib/site/yardZones';

import type { PathPoint } from '../fencePaths';
import { MIN_HEIGHT_FT } from '../limits';
import { MIN_PROPOSED_LENGTH_FT } from './paths';

/** The tallest that this fence may be in a yard: 0 where it is not allowed, null when unknown. */
export type GetMaxHeight = (zone: Zone) => number | null;

type HeightPart = { lengthFt: number; heightFt: number };

/** Just over the minimum, so that rounding cannot take a part below it. */
const MIN_PART_FT = MIN_PROPOSED_LENGTH_FT + 0.1;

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
  { site, heightFt }: Plan,
  segment: Segment,
  getMaxHeight: GetMaxHeight,
): HeightPart[] {
  return splitByZone(site, segment).map((part) => ({
    lengthFt: getSegmentLength(part),
    // Where the yard is not known, nothing is lowered and the rules ask.
    heightFt: Math.min(
      heightFt,
      (part.zones.length === 1 ? getMaxHeight(part.zones[0]) : null) ?? heightFt,
    ),
  }));
}

/** `path` with a post wherever the allowed height changes. `isAllowed` is false if a limit is 0. */
export function applyHeightLimits(
  plan: Plan,
  path: Point[],
  getMaxHeight: GetMaxHeight,
): { path: PathPoint[]; isAllowed: boolean } {
  const points: PathPoint[] = [];
  let isAllowed = true;
  for (const segment of listPathEdges(path)) {
    let offsetFt = 0;
    for (const { lengthFt, heightFt } of removeShortParts(
      listHeightParts(plan, segment, getMaxHeight),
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
