import { getClosestPathPoint } from '@/lib/geometry/path';
import { addPoints, getDotProduct, type Point, subtractPoints } from '@/lib/geometry/point';
import { isPointInRing } from '@/lib/geometry/polygon';
import { getDirection, getPointAtOffset } from '@/lib/geometry/segment';
import { listLotEdges } from '@/lib/site/lotLines';
import { listWalls } from '@/lib/site/structures';

import { MIN_SEGMENT_LENGTH_FT } from './limits';
import type { Plan, Post, Run } from './schema';
import { listSegments, type PlanSegment } from './segments';

/** One way to resize a segment: `posts` all move by `delta`. */
type PostShift = { posts: Post[]; delta: Point };

const CONTACT_DISTANCE_FT = 0.1;
/** The cosine of 15 degrees. */
const MIN_PARALLEL_COSINE = 0.966;

/** Whether `post` touches a wall or another run. */
function isAnchored(plan: Plan, run: Run, post: Post): boolean {
  const edges = [
    ...listWalls(plan.site),
    ...listSegments(plan).filter(({ runId }) => runId !== run.id),
  ];
  return getClosestPathPoint(edges, post, CONTACT_DISTANCE_FT) !== null;
}

function isLeavingLot({ site: { lot } }: Plan, { posts, delta }: PostShift): boolean {
  if (!lot) return false;
  const isOnLot = (point: Point): boolean =>
    isPointInRing(lot.ring, point) ||
    getClosestPathPoint(listLotEdges(lot), point, CONTACT_DISTANCE_FT) !== null;
  return posts.some((post) => isOnLot(post) && !isOnLot(addPoints(post, delta)));
}

/** Ends `shift` at the first parallel segment that is long enough to absorb it. */
function truncateAtParallel({ posts, delta }: PostShift, axis: Point): PostShift[] {
  const index = posts.slice(1).findIndex((end, startIndex) => {
    const start = posts[startIndex];
    const direction = getDirection({ start, end });
    const newLengthFt = getDotProduct(direction, subtractPoints(end, addPoints(start, delta)));
    return (
      Math.abs(getDotProduct(direction, axis)) >= MIN_PARALLEL_COSINE &&
      newLengthFt >= MIN_SEGMENT_LENGTH_FT
    );
  });
  return index < 0 ? [] : [{ posts: posts.slice(0, index + 1), delta }];
}

/** In order of preference: the rest of the run, up to a parallel segment, then a single post. */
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
  return [
    ...(run.isClosed ? [] : wholeShifts),
    ...wholeShifts.flatMap((shift) => truncateAtParallel(shift, getDirection(segment))),
    ...wholeShifts.map(({ posts, delta }) => ({ posts: posts.slice(0, 1), delta })),
  ];
}

/**
 * The run's posts after `segment` takes `lengthFt`. The following posts move with its end, so that
 * their corners and lengths are kept. Where that would detach an anchored end or leave the lot,
 * the preceding posts move instead, or a parallel segment absorbs the change.
 */
export function resizeSegment(
  plan: Plan,
  run: Run,
  segment: PlanSegment,
  lengthFt: number,
): Post[] {
  const ends = run.isClosed ? [] : [run.posts[0], run.posts[run.posts.length - 1]];
  const anchoredEnds = ends.filter((post) => isAnchored(plan, run, post));
  const shifts = listShifts(run, segment, lengthFt);
  const attachedShifts = shifts.filter(
    ({ posts }) => !anchoredEnds.some((end) => posts.includes(end)),
  );
  const { posts, delta } =
    attachedShifts.find((shift) => !isLeavingLot(plan, shift)) ?? attachedShifts[0] ?? shifts[0];
  const movedPosts = new Set(posts);
  return run.posts.map((post) =>
    movedPosts.has(post) ? { ...post, ...addPoints(post, delta) } : post,
  );
}
