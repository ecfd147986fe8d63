import { getClosestPathPoint } from '@/lib/geometry/path';
import { addPoints, getDotProduct, type Point, subtractPoints } from '@/lib/geometry/point';
import { getDirection, getPointAtOffset, type Segment } from '@/lib/geometry/segment';
import type { Plan, Post, Run } from '@/lib/model/plan';
import { isPointInLot, listLotEdges } from '@/lib/site/lotLines';
import { listWalls } from '@/lib/site/structures';

import { MIN_SEGMENT_LENGTH_FT } from './limits';
import { listSegments, type PlanSegment } from './segments';

/** One way to resize a segment: `posts` all move by `delta`. */
type PostShift = { posts: Post[]; delta: Point; canSlideEnd?: boolean };

const CONTACT_DISTANCE_FT = 0.1;
/** The cosine of 15 degrees. */
const MIN_PARALLEL_COSINE = 0.966;

/** Whether `point` touches a wall or a run other than `run`. */
function isAnchored(plan: Plan, run: Run, point: Point): boolean {
  const edges = [
    ...listWalls(plan.site),
    ...listSegments(plan).filter(({ runId }) => runId !== run.id),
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

function isLeavingLot({ site: { lot } }: Plan, { posts, delta }: PostShift): boolean {
  if (!lot) return false;
  const isOnLot = (point: Point): boolean =>
    isPointInLot(lot, point) ||
    getClosestPathPoint(listLotEdges(lot), point, CONTACT_DISTANCE_FT) !== null;
  return posts.some((post) => isOnLot(post) && !isOnLot(addPoints(post, delta)));
}

/** Ends `shift` at the first parallel segment that is long enough to absorb it. */
function truncateAtParallel({ posts, delta }: PostShift, segment: Segment): PostShift[] {
  const index = posts.slice(1).findIndex((end, startIndex) => {
    const start = posts[startIndex];
    const direction = getDirection({ start, end });
    const newLengthFt = getDotProduct(direction, subtractPoints(end, addPoints(start, delta)));
    return isParallel({ start, end }, segment) && newLengthFt >= MIN_SEGMENT_LENGTH_FT;
  });
  return index < 0 ? [] : [{ posts: posts.slice(0, index + 1), delta }];
}

/** Best first: the rest of the run, up to a parallel segment, with a sliding end, then one post. */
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
  ];
}

/**
 * The run's posts after `segment` takes `lengthFt`. The following posts move with its end, so that
 * their corners and lengths are kept. Where that would detach an anchored end or leave the lot,
 * the preceding posts move instead, a parallel segment absorbs the change, or an end slides.
 */
export function resizeSegment(
  plan: Plan,
  run: Run,
  segment: PlanSegment,
  lengthFt: number,
): Post[] {
  const shifts = listShifts(run, segment, lengthFt);
  const attachedShifts = shifts.filter((shift) => !isDetachingEnd(plan, run, shift));
  const { posts, delta } =
    attachedShifts.find((shift) => !isLeavingLot(plan, shift)) ?? attachedShifts[0] ?? shifts[0];
  const movedPosts = new Set(posts);
  return run.posts.map((post) =>
    movedPosts.has(post) ? { ...post, ...addPoints(post, delta) } : post,
  );
}
