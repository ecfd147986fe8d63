import { getBounds } from '@/lib/geometry/bounds';
import { addPoints, type Point, rotatePoint, subtractPoints } from '@/lib/geometry/point';
import { getInteriorPoint } from '@/lib/geometry/polygon';
import { RADIANS_PER_DEGREE } from '@/lib/geometry/projection';
import type { Segment } from '@/lib/geometry/segment';
import type { Plan } from '@/lib/model/plan';
import { findHouse } from '@/lib/site/structures';
import { findMinimum } from '@/lib/utils/findMinimum';
import { roundNumber } from '@/lib/utils/numbers';

import { type EditResult, isRefusal } from './editResult';
import { validateSegmentLength } from './limits';
import { createPost, extendRun } from './postEdits';
import { appendRun } from './runEdits';
import { finishEdit, replaceRun } from './runUpdates';
import { findPost, findSegment, findSegmentBetween, listPosts } from './segments';
import { updateSegmentSettings } from './segmentSettings';

const DIRECTION_STEP_DEG = 45;
const NEW_RUN_GAP_FT = 10;
const VECTOR_DECIMAL_COUNT = 9;

/** Bearings are clockwise from the top of the plan, not from north. */
const DIRECTION_NAMES = [
  'Up',
  'Up and right',
  'Right',
  'Down and right',
  'Down',
  'Down and left',
  'Left',
  'Up and left',
];

/** In whole degrees, from 0 to 359. */
export function getSegmentBearing({ start, end }: Segment): number {
  return Math.round(Math.atan2(end.x - start.x, end.y - start.y) / RADIANS_PER_DEGREE + 360) % 360;
}

/** The name of the nearest of the eight directions. */
export function describeBearing(bearingDeg: number): string {
  return DIRECTION_NAMES[Math.round(bearingDeg / DIRECTION_STEP_DEG) % DIRECTION_NAMES.length];
}

/** The vector of `lengthFt` toward `bearingDeg`. */
export function getDisplacement(lengthFt: number, bearingDeg: number): Point {
  const { x, y } = rotatePoint({ x: 0, y: lengthFt }, -bearingDeg * RADIANS_PER_DEGREE);
  return { x: roundNumber(x, VECTOR_DECIMAL_COUNT), y: roundNumber(y, VECTOR_DECIMAL_COUNT) };
}

/** Beside the fence so far, else the house's upper left corner, else the middle of the lot. */
export function getNewRunStart(plan: Plan): Point {
  if (plan.runs.length > 0) {
    const { minX, minY } = getBounds(listPosts(plan));
    return { x: minX, y: minY - NEW_RUN_GAP_FT };
  }
  const { lot } = plan.site;
  const houseCorner = findMinimum(findHouse(plan.site)?.ring ?? [], ({ x, y }) => x - y);
  return houseCorner ?? (lot ? getInteriorPoint(lot.ring) : { x: 0, y: 0 });
}

/** Continues the run that ends at `fromPostId`, or with null starts a run at `newRunStart`. */
export function addSegment(
  plan: Plan,
  fromPostId: string | null,
  { lengthFt, bearingDeg }: { lengthFt: number; bearingDeg: number },
  newRunStart = getNewRunStart(plan),
): EditResult {
  const message = validateSegmentLength(lengthFt);
  if (message) return { message };
  const fromPost = fromPostId === null ? undefined : findPost(plan, fromPostId)?.post;
  const start = fromPost ?? createPost(newRunStart);
  const end = createPost(addPoints(start, getDisplacement(lengthFt, bearingDeg)));
  const result = fromPost
    ? extendRun(plan, fromPost.id, end)
    : finishEdit(appendRun(plan, [start, end]), plan);
  if (isRefusal(result)) return result;
  const added = findSegmentBetween(result, start, end);
  return added ? updateSegmentSettings(result, [added.id], { fixedLengthFt: lengthFt }) : result;
}

/** Turns a segment about its start. In an open run, the following posts move with its end. */
export function setSegmentBearing(plan: Plan, segmentId: string, bearingDeg: number): EditResult {
  const segment = findSegment(plan, segmentId);
  const location = findPost(plan, segmentId);
  if (!segment || !location || getSegmentBearing(segment) === bearingDeg) return plan;
  const { run, index: startIndex } = location;
  const delta = subtractPoints(
    addPoints(segment.start, getDisplacement(segment.lengthFt, bearingDeg)),
    segment.end,
  );
  const posts = run.posts.map((post, index) => {
    const isMoved = run.isClosed ? post === segment.end : index > startIndex;
    return isMoved ? { ...post, ...addPoints(post, delta) } : post;
  });
  return finishEdit(replaceRun(plan, run.id, { ...run, posts }), plan);
}
