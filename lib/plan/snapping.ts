import { fromFrame, getSegmentFrame, toFrame } from '@/lib/geometry/frame';
import {
  getCrossProduct,
  getDistance,
  isSamePoint,
  type Point,
  subtractPoints,
  TOLERANCE_FT,
} from '@/lib/geometry/point';
import {
  getClosestPoint,
  getDistanceToSegment,
  getPointAtOffset,
  getSegmentLength,
  type Segment,
} from '@/lib/geometry/segment';
import type { Plan } from '@/lib/model/plan';
import type { Site } from '@/lib/model/site';
import { listWalls } from '@/lib/site/structures';
import { findMinimum } from '@/lib/utils/findMinimum';
import { memoizeByReference } from '@/lib/utils/memoize';
import { clampNumber, roundNumber } from '@/lib/utils/numbers';

import { listPosts } from './segments';
import {
  findSnapNeighbors,
  getGridFrame,
  listSnapLines,
  type SnapLine,
  type SnapSubject,
} from './snapLines';

type Snap = {
  point: Point;
  kind: 'post' | 'corner' | SnapLine['kind'] | 'whole_foot';
  guides: Segment[];
};

type SnapOptions = SnapSubject & { pointsPerFoot: number };

const THRESHOLD_POINTS = 12;
/** A length snaps to a multiple of this within half the threshold. */
const MAJOR_STEP_FT = 5;
/** Below 1, so that the whole feet next to a major step stay reachable at any zoom. */
const MAX_MAJOR_STEP_RANGE_FT = 0.8;
/** Lines that meet at under 20 degrees have no stable intersection. */
const MIN_CROSSING_SINE = 0.34;

const listSiteCorners = memoizeByReference((site: Site): Point[] => {
  const { lot } = site;
  const lotCorners = lot ? lot.lotLines.map(({ startIndex }) => lot.ring[startIndex]) : [];
  return [...lotCorners, ...listWalls(site).map((wall) => wall.start)];
});

function roundFeet(lengthFt: number, thresholdFt: number): number {
  const majorFt = roundNumber(lengthFt / MAJOR_STEP_FT, 0) * MAJOR_STEP_FT;
  const rangeFt = Math.min(thresholdFt / 2, MAX_MAJOR_STEP_RANGE_FT);
  return Math.abs(lengthFt - majorFt) <= rangeFt ? majorFt : roundNumber(lengthFt, 0);
}

function createLineSnap(point: Point, lines: SnapLine[]): Snap {
  const guides = lines.map(({ edge, frame }) => ({ start: frame.origin, end: edge?.end ?? point }));
  return { point, kind: lines[0].kind, guides };
}

function intersectSnapLines(a: SnapLine, b: SnapLine): Point | null {
  const sine = getCrossProduct(a.frame.xAxis, b.frame.xAxis);
  if (Math.abs(sine) < MIN_CROSSING_SINE) return null;
  const x = getCrossProduct(subtractPoints(b.frame.origin, a.frame.origin), b.frame.xAxis) / sine;
  const point = fromFrame(a.frame, { x, y: 0 });
  const isOnBoth = [a, b].every(({ edge, frame }) =>
    edge ? getDistanceToSegment(edge, point) < TOLERANCE_FT : !isSamePoint(frame.origin, point),
  );
  return isOnBoth ? point : null;
}

/** The first line's crossing with another, else the point on it at whole feet from `anchor`. */
function snapToLines(
  [line, ...otherLines]: SnapLine[],
  point: Point,
  anchor: Point | undefined,
  thresholdFt: number,
): Snap {
  for (const otherLine of otherLines) {
    const crossing = intersectSnapLines(line, otherLine);
    if (crossing && getDistance(crossing, point) <= Math.SQRT2 * thresholdFt) {
      return createLineSnap(crossing, [line, otherLine]);
    }
  }
  const { frame, edge } = line;
  const originFt = edge && anchor ? toFrame(frame, anchor).x : 0;
  const x = originFt + roundFeet(toFrame(frame, point).x - originFt, thresholdFt);
  const pointOnLine = fromFrame(frame, { x, y: 0 });
  return createLineSnap(edge ? getClosestPoint(edge, pointOnLine) : pointOnLine, [line]);
}

function snapToWholeFeet(
  site: Site,
  point: Point,
  anchor: Point | undefined,
  thresholdFt: number,
): Point {
  if (anchor)
    return getPointAtOffset(
      { start: anchor, end: point },
      roundFeet(getDistance(anchor, point), thresholdFt),
    );
  const frame = getGridFrame(site, point);
  const { x, y } = toFrame(frame, point);
  return fromFrame(frame, { x: roundFeet(x, thresholdFt), y: roundFeet(y, thresholdFt) });
}

/** Whether `point` follows a right angle beside `corner`, as a fence inside a lot line does. */
function isPassingCorner(line: SnapLine | undefined, point: Point, corner: Point): boolean {
  return (
    line?.kind === 'right_angle' &&
    Math.abs(toFrame(line.frame, corner).y) > TOLERANCE_FT &&
    line.distanceFt < getDistance(point, corner) / 2
  );
}

/** In order of priority: a post, a corner, the crossing of two lines, one line, and whole feet. */
export function snapPoint(plan: Plan, point: Point, options: SnapOptions): Snap {
  const { pointsPerFoot, movingPostId } = options;
  const thresholdFt = THRESHOLD_POINTS / pointsPerFoot;
  const neighbors = findSnapNeighbors(plan, options);
  const anchorPosts = neighbors.anchors.map(({ post }) => post);
  const findTarget = (targets: Point[]): Point | undefined => {
    const nearTargets = targets.filter(
      (target) =>
        getDistance(target, point) < thresholdFt &&
        !anchorPosts.some((post) => isSamePoint(post, target)),
    );
    return findMinimum(nearTargets, (target) => getDistance(target, point));
  };

  const post = findTarget(listPosts(plan).filter(({ id }) => id !== movingPostId));
  if (post) return { point: { x: post.x, y: post.y }, kind: 'post', guides: [] };
  const lines = listSnapLines(plan, point, { ...neighbors, movingPostId, thresholdFt });
  const corner = findTarget(listSiteCorners(plan.site));
  if (corner && !isPassingCorner(lines.at(0), point, corner)) {
    return { point: corner, kind: 'corner', guides: [] };
  }
  if (lines.length > 0) return snapToLines(lines, point, anchorPosts[0], thresholdFt);
  return {
    point: snapToWholeFeet(plan.site, point, anchorPosts[0], thresholdFt),
    kind: 'whole_foot',
    guides: [],
  };
}

/** Rounds the displacement of a dragged run or structure to whole feet. */
export function snapDelta({ x, y }: Point): Point {
  return { x: roundNumber(x, 0), y: roundNumber(y, 0) };
}

/** The interior point of `segment` nearest to `point`, at whole feet from its start. */
export function snapToSegment(segment: Segment, point: Point): Point {
  const lengthFt = getSegmentLength(segment);
  const marginFt = Math.min(1, lengthFt / 2);
  const offsetFt = Math.round(toFrame(getSegmentFrame(segment), point).x);
  return getPointAtOffset(segment, clampNumber(offsetFt, marginFt, lengthFt - marginFt));
}
