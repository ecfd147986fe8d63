import { splitSegmentByRing } from '@/lib/geometry/clip';
import { getClosestPathPoint } from '@/lib/geometry/path';
import { getDistance, isSamePoint, TOLERANCE_FT } from '@/lib/geometry/point';
import { getPointAtFraction, type Segment } from '@/lib/geometry/segment';
import type { Plan } from '@/lib/model/plan';
import { isBuilding, listWalls } from '@/lib/site/structures';

import { isRefusal } from './editResult';
import { createPost, insertPost } from './postEdits';
import { deleteSegment } from './segmentEdits';
import { findSegment, listNewSegments, type PlanSegment } from './segments';

/** A shorter piece between a post and a wall is not built. */
const MIN_REMAINDER_FT = 0.25;

/** The parts of `segment` inside a building, last first. A part along a wall is not inside. */
function listInnerParts({ site }: Plan, segment: Segment): Segment[] {
  return site.structures
    .filter(isBuilding)
    .flatMap(({ ring }) => splitSegmentByRing(segment, ring).inside)
    .filter(
      (part) => !getClosestPathPoint(listWalls(site), getPointAtFraction(part, 0.5), TOLERANCE_FT),
    )
    .sort((a, b) => getDistance(segment.start, b.start) - getDistance(segment.start, a.start));
}

function removePart(firstPlan: Plan, segment: PlanSegment, part: Segment): Plan {
  const endPost = createPost(part.end);
  const startPost = createPost(part.start);
  const hasStartRemainder = getDistance(segment.start, part.start) >= MIN_REMAINDER_FT;
  const hasEndRemainder = getDistance(segment.end, part.end) >= MIN_REMAINDER_FT;
  let plan = firstPlan;
  for (const post of [hasEndRemainder && endPost, hasStartRemainder && startPost]) {
    const result = post ? insertPost(plan, segment.id, post) : plan;
    if (isRefusal(result)) return firstPlan;
    plan = result;
  }
  return deleteSegment(plan, hasStartRemainder ? startPost.id : segment.id);
}

/** Removes what is inside a building from each new segment of `plan` that differs in `oldPlan`. */
export function cutAtBuildings(oldPlan: Plan, plan: Plan): Plan {
  let nextPlan = plan;
  for (const segment of listNewSegments(plan)) {
    const old = findSegment(oldPlan, segment.id);
    if (old && isSamePoint(old.start, segment.start) && isSamePoint(old.end, segment.end)) continue;
    for (const part of listInnerParts(plan, segment)) {
      const remainder = findSegment(nextPlan, segment.id);
      if (remainder) nextPlan = removePart(nextPlan, remainder, part);
    }
  }
  return nextPlan;
}
