import { fromFrame, getSegmentFrame, toFrame } from '@/lib/geometry/frame';
import { getClosestPathPoint } from '@/lib/geometry/path';
import {
  addPoints,
  getDistance,
  getDotProduct,
  type Point,
  subtractPoints,
  TOLERANCE_FT,
} from '@/lib/geometry/point';
import { listPathEdges } from '@/lib/geometry/polygon';
import {
  getDirection,
  getPointAtOffset,
  getSegmentLength,
  type Segment,
} from '@/lib/geometry/segment';
import type { Plan, Post, Run } from '@/lib/model/plan';
import { isPointInLot, listLotEdges } from '@/lib/site/lotLines';
import { listWalls } from '@/lib/site/structures';

import { MIN_SEGMENT_LENGTH_FT } from './limits';
import { listRunSegments, listStandingSegments, type PlanSegment } from './segments';

/** One way to resize a segment: `posts` all move by `delta`, and the post of `pivot` to its point. */
type PostShift = {
  posts: Post[];
  delta: Point;
  canSlideEnd?: boolean;
  pivot?: { post: Post; point: Point };
};

const CONTACT_DISTANCE_FT = 0.1;
const MAX_ALTERNATIVE_COUNT = 4;
/** The cosine of 15 degrees. */
const MIN_PARALLEL_COSINE = 0.966;

/** Whether `point` touches a wall or a run other than `run`. */
function isAnchored(plan: Plan, run: Run, point: Point): boolean {
  const edges = [
    ...listWalls(plan.site),
    ...listStandingSegments(plan).filter(({ runId }) => runId !== run.id),
  ];
  return getClosestPathPoint(edges, point, CONTACT_DISTANCE_FT) !== null;
}

function isParallel(a: Segment, b: Segment): boolean {
  return Math.abs(getDotProduct(getDirection(a), getDirection(b))) >= MIN_PARALLEL_COSINE;
}

/** With `canSlideEnd`, an anchored end stays attached if it moves sideways along its anchor. */
function isDetachingEnd(plan: Plan, run: Run, { posts, delta, canSlideEnd }: PostShift): boolean {
  const endIndexes = run.isClosed ? [] : [0, run.posts.length - 1];
  return endIndexes.some((index) => {
    const post = run.posts[index];
    if (!posts.includes(post) || !isAnchored(plan, run, post)) return false;
    const move = { start: post, end: addPoints(post, delta) };
    const endSegment = { start: post, end: run.posts[index === 0 ? 1 : index - 1] };
    return !canSlideEnd || isParallel(move, endSegment) || !isAnchored(plan, run, move.end);
  });
}

function isLeavingLot({ site: { lot } }: Plan, { posts, delta, pivot }: PostShift): boolean {
  if (!lot) return false;
  const isOnLot = (point: Point): boolean =>
    isPointInLot(lot, point) ||
    getClosestPathPoint(listLotEdges(lot), point, CONTACT_DISTANCE_FT) !== null;
  if (pivot && isOnLot(pivot.post) && !isOnLot(pivot.point)) return true;
  return posts.some((post) => isOnLot(post) && !isOnLot(addPoints(post, delta)));
}

/** Ends `shift` at each of the nearest parallel segments that are long enough to absorb it. */
function truncateAtParallel({ posts, delta }: PostShift, segment: Segment): PostShift[] {
  return listPathEdges(posts)
    .flatMap((edge, index) => {
      const newStart = addPoints(edge.start, delta);
      const newLengthFt = getDotProduct(getDirection(edge), subtractPoints(edge.end, newStart));
      return isParallel(edge, segment) && newLengthFt >= MIN_SEGMENT_LENGTH_FT ? index : [];
    })
    .slice(0, MAX_ALTERNATIVE_COUNT)
    .map((index) => ({ posts: posts.slice(0, index + 1), delta }));
}

/** Where the corner between `start` and `end` keeps both of its lengths once `start` has moved. */
function findPivotPoint([start, corner, end]: Point[], newStart: Point): Point | null {
  const [firstFt, secondFt] = [getDistance(start, corner), getDistance(corner, end)];
  const chord = { start: newStart, end };
  const chordFt = getSegmentLength(chord);
  const x = (firstFt ** 2 - secondFt ** 2 + chordFt ** 2) / (2 * chordFt);
  const frame = getSegmentFrame(chord);
  const side = toFrame(frame, corner).y < 0 ? -1 : 1;
  const point = fromFrame(frame, { x, y: side * Math.sqrt(firstFt ** 2 - x ** 2) });
  const isSlightTurn =
    isParallel({ start, end: corner }, { start: newStart, end: point }) &&
    isParallel({ start: corner, end }, { start: point, end });
  return Number.isFinite(point.x) && isSlightTurn ? point : null;
}

/** Shifts that keep every length by turning one corner slightly: few yards are square. */
function listPivotingShifts({ posts, delta }: PostShift): PostShift[] {
  return posts
    .slice(1, -1)
    .slice(0, MAX_ALTERNATIVE_COUNT)
    .flatMap((post, index) => {
      const point = findPivotPoint(posts.slice(index, index + 3), addPoints(posts[index], delta));
      return point ? [{ posts: posts.slice(0, index + 1), delta, pivot: { post, point } }] : [];
    });
}

function applyShift(run: Run, { posts, delta, pivot }: PostShift): Post[] {
  const movedPosts = new Set(posts);
  return run.posts.map((post) => {
    if (post === pivot?.post) return { ...post, ...pivot.point };
    return movedPosts.has(post) ? { ...post, ...addPoints(post, delta) } : post;
  });
}

/** Whether `shift` keeps the typed lengths of the run's segments other than `resized`. */
function isKeepingFixedLengths(
  plan: Plan,
  run: Run,
  resized: PlanSegment,
  shift: PostShift,
): boolean {
  const posts = applyShift(run, shift);
  return listRunSegments(plan, run.id).every(({ id, isLengthFixed, start }, index) => {
    const newLengthFt = getDistance(posts[index], posts[(index + 1) % posts.length]);
    return (
      !isLengthFixed ||
      id === resized.id ||
      Math.abs(newLengthFt - (start.segmentSettings?.fixedLengthFt ?? 0)) < TOLERANCE_FT
    );
  });
}

/**
 * Best first: the rest of the run, up to a parallel segment, with a sliding end, one post,
 * then out of square.
 */
function listShifts(run: Run, segment: PlanSegment, lengthFt: number): PostShift[] {
  const splitIndex = run.posts.indexOf(segment.start) + 1;
  const [before, after] = [run.posts.slice(0, splitIndex), run.posts.slice(splitIndex)];
  const newEnd = getPointAtOffset(segment, lengthFt);
  const wholeShifts = [
    {
      posts: run.isClosed ? [...after, ...before] : after,
      delta: subtractPoints(newEnd, segment.end),
    },
    {
      posts: [...(run.isClosed ? after : []), ...before].reverse(),
      delta: subtractPoints(segment.end, newEnd),
    },
  ];
  const openRunShifts = run.isClosed ? [] : wholeShifts;
  return [
    ...openRunShifts,
    ...wholeShifts.flatMap((shift) => truncateAtParallel(shift, segment)),
    ...openRunShifts.map((shift) => ({ ...shift, canSlideEnd: true })),
    ...wholeShifts.map(({ posts, delta }) => ({ posts: posts.slice(0, 1), delta })),
    ...wholeShifts.flatMap(listPivotingShifts),
  ];
}

/**
 * The run's posts after `segment` takes `lengthFt`. The following posts move with its end, so that
 * their corners and lengths are kept. Where that would detach an anchored end or leave the lot,
 * the preceding posts move instead, a parallel segment absorbs the change, or an end slides.
 * Any way that keeps the other typed lengths comes before one that changes them.
 */
export function resizeSegment(
  plan: Plan,
  run: Run,
  segment: PlanSegment,
  lengthFt: number,
): Post[] {
  const shifts = listShifts(run, segment, lengthFt);
  const attachedShifts = shifts.filter((shift) => !isDetachingEnd(plan, run, shift));
  const keepingShifts = attachedShifts.filter((shift) =>
    isKeepingFixedLengths(plan, run, segment, shift),
  );
  const bestShifts = [keepingShifts, attachedShifts].find(({ length }) => length > 0) ?? shifts;
  return applyShift(run, bestShifts.find((shift) => !isLeavingLot(plan, shift)) ?? bestShifts[0]);
}
