import { getDistanceToEdges, listNearbyEdges } from '@/lib/geometry/edgeTree';
import { getSegmentFrame, toFrame } from '@/lib/geometry/frame';
import { getClosestPathPoint } from '@/lib/geometry/path';
import { getDistance, type Point, TOLERANCE_FT, translatePoint } from '@/lib/geometry/point';
import {
  getClosestPoint,
  getDirection,
  getDistanceToSegment,
  getLeftNormal,
  getPointAtFraction,
  type Segment,
} from '@/lib/geometry/segment';
import type { Gate, Plan, Post } from '@/lib/model/plan';
import type { Lot } from '@/lib/model/site';
import type { EditResult } from '@/lib/plan/editResult';
import { computeLayout } from '@/lib/plan/layout';
import { finishEdit } from '@/lib/plan/runUpdates';
import { findSegment, listSegments, type PlanSegment } from '@/lib/plan/segments';
import { isPointInLot } from '@/lib/site/lotLines';
import { findMinimum } from '@/lib/utils/findMinimum';
import { memoizeByReference } from '@/lib/utils/memoize';
import { clampNumber, sumNumbers } from '@/lib/utils/numbers';

import { type Boundary, listBoundaries, measureClearance } from '../lotBoundary';

/** The distance that a post must keep from `boundary`. Undefined if it may stay as near as it is. */
type GetOffset = (boundary: Boundary) => number | undefined;

type BoundaryContact = { edge: Segment; point: Point; distanceFt: number; offsetFt: number };

/** In an acute corner a post converges on its position by alternating between the two lot lines. */
const MAX_STEP_COUNT = 60;
/** A moving post keeps its distance from the other lot lines, up to this. */
const MAX_KEPT_DISTANCE_FT = 5;
const MIN_MOVED_LENGTH_FT = 0.5;

type Constraint = { boundary: Boundary; offsetFt: number };

/** The closest point of the boundary, if it is nearer than `rangeFt`. */
function findContact(constraint: Constraint, point: Point, rangeFt: number): BoundaryContact[] {
  const edges = listNearbyEdges(constraint.boundary.tree, { start: point, end: point }, rangeFt);
  const closest = getClosestPathPoint(edges, point, rangeFt);
  return closest ? [{ ...closest, offsetFt: constraint.offsetFt }] : [];
}

/** Takes a point outside the lot across the nearest lot line, to that line's offset. */
function enterLot(constraints: readonly Constraint[], point: Point): Point {
  const contacts = constraints.flatMap((constraint) => findContact(constraint, point, Infinity));
  const nearest = findMinimum(contacts, ({ distanceFt }) => distanceFt);
  if (!nearest || nearest.distanceFt <= TOLERANCE_FT) return point;
  return translatePoint(nearest.point, getLeftNormal(nearest.edge), nearest.offsetFt);
}

/** Resolves the worst violation of `constraints`. Null if there is none. */
function stepInward(constraints: readonly Constraint[], position: Point): Point | null {
  const contacts = constraints.flatMap((constraint) =>
    findContact(constraint, position, constraint.offsetFt - TOLERANCE_FT),
  );
  const worst = findMinimum(contacts, ({ distanceFt, offsetFt }) => distanceFt - offsetFt);
  if (!worst) return null;
  const direction =
    worst.distanceFt > TOLERANCE_FT
      ? getDirection({ start: worst.point, end: position })
      : getLeftNormal(worst.edge);
  return translatePoint(worst.point, direction, worst.offsetFt);
}

const getEdgeFrame = memoizeByReference((edge: Segment) => getSegmentFrame(edge));

function getInwardDistance(edge: Segment, point: Point): number {
  return toFrame(getEdgeFrame(edge), point).y;
}

/** Applies `getNextPosition` until it returns null. */
function iteratePosition(start: Point, getNextPosition: (position: Point) => Point | null): Point {
  let position = start;
  for (let stepIndex = 0; stepIndex < MAX_STEP_COUNT; stepIndex++) {
    const nextPosition = getNextPosition(position);
    if (!nextPosition) break;
    position = nextPosition;
  }
  return position;
}

/**
 * Clears the extensions of the edges beside `start`. At a corner that juts into the lot, this
 * also moves both of the post's segments clear, which keeping away from the vertex would not.
 */
function clearEdgeExtensions(constraints: readonly Constraint[], start: Point): Point {
  const limits = constraints.flatMap(({ boundary, offsetFt }) =>
    listNearbyEdges(boundary.tree, { start, end: start }, offsetFt + TOLERANCE_FT)
      .filter(
        (edge) =>
          getDistanceToSegment(edge, start) < offsetFt + TOLERANCE_FT &&
          getInwardDistance(edge, start) > -TOLERANCE_FT,
      )
      .map((edge) => ({ edge, offsetFt })),
  );
  return iteratePosition(start, (position) => {
    const getSlack = ({ edge, offsetFt }: (typeof limits)[number]): number =>
      getInwardDistance(edge, position) - offsetFt;
    const worst = findMinimum(limits, getSlack, -TOLERANCE_FT);
    return worst ? translatePoint(position, getLeftNormal(worst.edge), -getSlack(worst)) : null;
  });
}

function movePostInside(lot: Lot, post: Post, getOffset: GetOffset, isOutside: boolean): Post {
  const probe = { start: post, end: post };
  const isTooNear = (boundary: Boundary): boolean => {
    const offsetFt = getOffset(boundary) ?? 0;
    return (
      offsetFt > 0 && getDistanceToEdges(boundary.tree, probe, offsetFt) < offsetFt - TOLERANCE_FT
    );
  };
  if (!isOutside && !listBoundaries(lot).some(isTooNear)) return post;
  const constraints = listBoundaries(lot).map((boundary) => ({
    boundary,
    offsetFt: getOffset(boundary) ?? getDistanceToEdges(boundary.tree, probe, MAX_KEPT_DISTANCE_FT),
  }));
  const start = clearEdgeExtensions(constraints, isOutside ? enterLot(constraints, post) : post);
  const { x, y } = iteratePosition(start, (position) => stepInward(constraints, position));
  return { ...post, x, y };
}

/** Keeps each gate as near to its former position as its moved segment has room for. */
function projectGates(plan: Plan, movedPlan: Plan): Gate[] {
  const offsetsFt = new Map<Gate, number>();
  computeLayout(plan).segmentLayouts.forEach(({ openings }, index) => {
    const segment = listSegments(movedPlan)[index];
    let minOffsetFt = 0;
    let maxOffsetFt = segment.lengthFt - sumNumbers(openings.map(({ gate }) => gate.widthFt));
    for (const opening of openings) {
      const { widthFt } = opening.gate;
      const center = getClosestPoint(segment, getPointAtFraction(opening, 0.5));
      const offsetFt = clampNumber(
        getDistance(segment.start, center) - widthFt / 2,
        minOffsetFt,
        maxOffsetFt,
      );
      offsetsFt.set(opening.gate, offsetFt);
      minOffsetFt = offsetFt + widthFt;
      maxOffsetFt += widthFt;
    }
  });
  return plan.gates.map((gate) => ({ ...gate, offsetFt: offsetsFt.get(gate) ?? gate.offsetFt }));
}

/** Posts that converge in a corner leave segments with no length, which are merged away. */
function mergeConvergedPosts(oldPlan: Plan, movedPlan: Plan): Plan {
  const oldSegments = listSegments(oldPlan);
  const ids = new Set(
    listSegments(movedPlan)
      .filter(
        ({ lengthFt }, index) =>
          lengthFt < Math.min(MIN_MOVED_LENGTH_FT, oldSegments[index].lengthFt / 2),
      )
      .map(({ id }) => id),
  );
  if (ids.size === 0) return movedPlan;
  const getSurvivorId = (postId: string): string => {
    let survivorId = postId;
    for (let count = 0; count < ids.size && ids.has(survivorId); count++) {
      survivorId = findSegment(movedPlan, survivorId)?.end.id ?? survivorId;
    }
    return survivorId;
  };
  return {
    ...movedPlan,
    runs: movedPlan.runs
      .map((run) => ({ ...run, posts: run.posts.filter(({ id }) => !ids.has(id)) }))
      .filter(({ posts }) => posts.length > 1),
    gates: movedPlan.gates.map((gate) => ({ ...gate, endPostId: getSurvivorId(gate.endPostId) })),
  };
}

/**
 * Moves the posts of `segments` into `lot`, each by the least distance that `getOffset` allows.
 * A segment may still cut a corner that juts into the lot.
 */
export function moveInside(
  plan: Plan,
  lot: Lot,
  segments: readonly PlanSegment[],
  getOffset: GetOffset,
): EditResult {
  const posts = new Set(segments.flatMap(({ start, end }) => [start, end]));
  const outsidePosts = new Set(
    segments
      .filter((segment) => measureClearance(segment, lot).outsideParts.length > 0)
      .flatMap(({ start, end }) => [start, end])
      .filter((post) => !isPointInLot(lot, post)),
  );
  const runs = plan.runs.map((run) => ({
    ...run,
    posts: run.posts.map((post) =>
      posts.has(post) ? movePostInside(lot, post, getOffset, outsidePosts.has(post)) : post,
    ),
  }));
  const gates = projectGates(plan, { ...plan, runs });
  return finishEdit(mergeConvergedPosts(plan, { ...plan, runs, gates }), plan);
}
