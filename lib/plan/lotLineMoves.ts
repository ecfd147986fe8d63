import { splitSegmentByRing } from '@/lib/geometry/clip';
import { getClosestPathPoint } from '@/lib/geometry/path';
import { addPoints, getDistance, isSamePoint, type Point } from '@/lib/geometry/point';
import { isPointInRing, listRingEdges } from '@/lib/geometry/polygon';
import {
  getDistanceToSegment,
  getLeftNormal,
  getPointAtFraction,
  intersectLines,
  type Segment,
} from '@/lib/geometry/segment';
import type { Plan, Post } from '@/lib/model/plan';
import { findHouse, isBuilding, listWalls } from '@/lib/site/structures';
import { findMinimum } from '@/lib/utils/findMinimum';
import { clampNumber } from '@/lib/utils/numbers';

import { cutAtBuildings } from './buildingCuts';
import { type EditResult, isRefusal } from './editResult';
import { addFencePaths, type PathPoint } from './fencePaths';
import { areParallel, findOverlap } from './overlaps';
import { createPost, deletePost, isRunEnd, movePosts } from './postEdits';
import { listNewSegments, listRunSegments, type PlanSegment } from './segments';
import { inheritSettings } from './segmentSettings';

/** A fence that is farther than this from where it is asked for fences something else. */
const MAX_MOVE_FT = 25;
const MAX_RETURN_MOVE_FT = 3;
const CONTACT_DISTANCE_FT = 0.1;
/** A post's own width fills a narrower gap. */
const MIN_TIE_FT = 0.5;

/** The new segments that fence the side that `line` follows: of parallel ones, the nearest. */
function listSideSegments(plan: Plan, line: Segment[], otherSides: Segment[]): PlanSegment[] {
  const houseWalls = listRingEdges(findHouse(plan.site)?.ring ?? []);
  const getMaxMove = (segment: PlanSegment): number => {
    const endsAt = (walls: Segment[]): boolean =>
      [segment.start, segment.end].some((post) =>
        getClosestPathPoint(walls, post, CONTACT_DISTANCE_FT),
      );
    if (endsAt(houseWalls)) return MAX_RETURN_MOVE_FT;
    // At a garage, a segment that is shorter than its distance from `line` ties in another side.
    return endsAt(listWalls(plan.site))
      ? clampNumber(segment.lengthFt, MAX_RETURN_MOVE_FT, MAX_MOVE_FT)
      : MAX_MOVE_FT;
  };
  const getGap = (segment: Segment, edges = line): number =>
    getClosestPathPoint(edges, getPointAtFraction(segment, 0.5))?.distanceFt ?? Infinity;
  const candidates = listNewSegments(plan).filter((segment) => {
    const maxMoveFt = getMaxMove(segment);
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

/** The end of `segment`, or the point where it enters the building that holds that end. */
function stopAtBuilding({ site }: Plan, segment: Segment): Point {
  const building = site.structures.find(
    (structure) => isBuilding(structure) && isPointInRing(structure.ring, segment.end),
  );
  return (
    (building && splitSegmentByRing(segment, building.ring).outside.at(-1)?.end) ?? segment.end
  );
}

/**
 * Deletes one end of each segment that the move leaves shorter than a post's width, such as a jog
 * between two parts of the side. A moved post outlasts an unmoved one.
 */
function removeCoincidentPosts(plan: Plan, pointsByPostId: ReadonlyMap<string, Point>): Plan {
  const isMoved = ({ id }: Post): boolean => pointsByPostId.has(id);
  const getPoint = (post: Post): Point => pointsByPostId.get(post.id) ?? post;
  const collapsed = listNewSegments(plan).find(
    ({ start, end }) =>
      (isMoved(start) || isMoved(end)) && getDistance(getPoint(start), getPoint(end)) < MIN_TIE_FT,
  );
  if (!collapsed) return plan;
  const post = isMoved(collapsed.end) ? collapsed.start : collapsed.end;
  return removeCoincidentPosts(deletePost(plan, post.id), pointsByPostId);
}

/**
 * Moves the new fence that already stands along `line` onto it. The segments at its ends stretch,
 * an end at a building stays tied to it, and fence that meets a building stops at its wall.
 * A fence that is nearer to one of the lot's `otherSides` belongs to that side and stays.
 */
export function moveSideFence(plan: Plan, line: Segment[], otherSides: Segment[]): EditResult {
  const walls = listWalls(plan.site);
  const pointsByPostId = new Map<string, Point>();
  const ties: PathPoint[][] = [];
  for (const segment of listSideSegments(plan, line, otherSides)) {
    const posts = [segment.start, segment.end];
    const points = posts.map((post) => findMovedPoint(plan, segment, post, line));
    posts.forEach((post, index) => {
      if (isSamePoint(points[index], post)) return;
      const isAtWall =
        isRunEnd(plan, post.id) && getClosestPathPoint(walls, post, CONTACT_DISTANCE_FT);
      const point = isAtWall
        ? stopAtBuilding(plan, { start: points[1 - index], end: points[index] })
        : points[index];
      pointsByPostId.set(post.id, point);
      const gap = isAtWall ? getClosestPathPoint(walls, point) : null;
      if (gap && gap.distanceFt >= MIN_TIE_FT) {
        ties.push([inheritSettings(createPost(point), segment.start), gap.point]);
      }
    });
  }
  if (pointsByPostId.size === 0) return plan;
  const movedPlan = movePosts(removeCoincidentPosts(plan, pointsByPostId), pointsByPostId);
  const result =
    isRefusal(movedPlan) || ties.length === 0 ? movedPlan : addFencePaths(movedPlan, ties);
  return isRefusal(result) ? result : cutAtBuildings(plan, result);
}
