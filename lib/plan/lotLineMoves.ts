import { getClosestPathPoint } from '@/lib/geometry/path';
import { addPoints, getDistance, type Point, TOLERANCE_FT } from '@/lib/geometry/point';
import { listRingEdges } from '@/lib/geometry/polygon';
import {
  getDistanceToSegment,
  getLeftNormal,
  getPointAtFraction,
  intersectLines,
  type Segment,
} from '@/lib/geometry/segment';
import type { Plan, Post } from '@/lib/model/plan';
import { findHouse } from '@/lib/site/structures';
import { findMinimum } from '@/lib/utils/findMinimum';

import type { EditResult } from './editResult';
import { areParallel, findOverlap } from './overlaps';
import { movePosts } from './postEdits';
import { listNewSegments, listRunSegments, type PlanSegment } from './segments';

/** A fence that is farther than this from where it is asked for fences something else. */
const MAX_MOVE_FT = 25;
const MAX_RETURN_MOVE_FT = 3;

/** The new segments that fence the side that `line` follows: of parallel ones, the nearest. */
function listSideSegments(plan: Plan, line: Segment[], otherSides: Segment[]): PlanSegment[] {
  const houseWalls = listRingEdges(findHouse(plan.site)?.ring ?? []);
  const isReturn = ({ start, end }: Segment): boolean =>
    [start, end].some((post) => getClosestPathPoint(houseWalls, post, 10 * TOLERANCE_FT));
  const getGap = (segment: Segment, edges = line): number =>
    getClosestPathPoint(edges, getPointAtFraction(segment, 0.5))?.distanceFt ?? Infinity;
  const candidates = listNewSegments(plan).filter((segment) => {
    const maxMoveFt = isReturn(segment) ? MAX_RETURN_MOVE_FT : MAX_MOVE_FT;
    const parallelSides = otherSides.filter((edge) => findOverlap(edge, segment, MAX_MOVE_FT));
    return (
      line.some((edge) => findOverlap(edge, segment, maxMoveFt)) &&
      getGap(segment) < getGap(segment, parallelSides)
    );
  });
  return candidates.filter((segment) =>
    candidates.every((other) => {
      const overlap = findOverlap(segment, other, MAX_MOVE_FT);
      const isShadowed = overlap && overlap.endFt - overlap.startFt > segment.lengthFt / 2;
      return !isShadowed || getGap(other) >= getGap(segment);
    }),
  );
}

/** Where `post` meets `line`: along the segment that turns away from it, or else straight across. */
function findMovedPoint(plan: Plan, segment: PlanSegment, post: Post, line: Segment[]): Point {
  const edge = findMinimum(line, (part) => getDistanceToSegment(part, post)) ?? segment;
  const turn = listRunSegments(plan, segment.runId).find(
    (other) => (other.start === post || other.end === post) && !areParallel(other, edge),
  );
  const across = { start: post, end: addPoints(post, getLeftNormal(edge)) };
  const [alongTurn, straight] = [turn ?? across, across].map((path) =>
    getPointAtFraction(edge, intersectLines(edge, path)?.fractionA ?? 0),
  );
  // A shallow turn would carry the post far along the line.
  return getDistance(post, alongTurn) <= 2 * getDistance(post, straight) ? alongTurn : straight;
}

/**
 * Moves the new fence that already stands along `line` onto it. The segments at its ends stretch.
 * A fence that is nearer to one of the lot's `otherSides` belongs to that side and stays.
 */
export function moveSideFence(plan: Plan, line: Segment[], otherSides: Segment[]): EditResult {
  const pointsByPostId = new Map<string, Point>();
  for (const segment of listSideSegments(plan, line, otherSides)) {
    for (const post of [segment.start, segment.end]) {
      const point = findMovedPoint(plan, segment, post, line);
      if (getDistance(point, post) > TOLERANCE_FT) pointsByPostId.set(post.id, point);
    }
  }
  return pointsByPostId.size > 0 ? movePosts(plan, pointsByPostId) : plan;
}
