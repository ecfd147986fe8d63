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
import { isNewPost, listSegments } from '@/lib/plan/segments';
import { isPointInLot } from '@/lib/site/lotLines';
import { findMinimum } from '@/lib/utils/findMinimum';
import { clampNumber, sumNumbers } from '@/lib/utils/numbers';

import { type Boundary, listBoundaries } from '../lotBoundary';

/** The distance that a post must keep from `boundary`, given its present distance. */
type GetClearance = (boundary: Boundary, distanceFt: number) => number;

type BoundaryContact = { boundary: Boundary; edge: Segment; point: Point; distanceFt: number };

/** In an acute corner a post converges on its position by alternating between the two lot lines. */
const MAX_STEP_COUNT = 60;

/** The closest point on each of `listBoundaries(lot)`. */
function listContacts(lot: Lot, point: Point): BoundaryContact[] {
  return listBoundaries(lot).flatMap((boundary) => {
    const closest = getClosestPathPoint(boundary.edges, point);
    return closest ? [{ ...closest, boundary }] : [];
  });
}

/** Resolves the worst violation of `offsetsFt`, one for each boundary. Null if there is none. */
function stepInward(lot: Lot, position: Point, offsetsFt: readonly number[]): Point | null {
  const contacts = listContacts(lot, position).map((contact, index) => ({
    ...contact,
    offsetFt: offsetsFt[index],
  }));
  const nearest = findMinimum(contacts, ({ distanceFt }) => distanceFt);
  if (nearest && nearest.distanceFt > TOLERANCE_FT && !isPointInLot(lot, position)) {
    return translatePoint(nearest.point, getLeftNormal(nearest.edge), nearest.offsetFt);
  }
  const worst = findMinimum(contacts, ({ distanceFt, offsetFt }) => distanceFt - offsetFt);
  if (!worst || worst.distanceFt > worst.offsetFt - TOLERANCE_FT) return null;
  const direction =
    worst.distanceFt > TOLERANCE_FT
      ? getDirection({ start: worst.point, end: position })
      : getLeftNormal(worst.edge);
  return translatePoint(worst.point, direction, worst.offsetFt);
}

function getInwardDistance(edge: Segment, point: Point): number {
  return toFrame(getSegmentFrame(edge), point).y;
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
function clearEdgeExtensions(lot: Lot, start: Point, offsetsFt: readonly number[]): Point {
  const constraints = listBoundaries(lot).flatMap(({ edges }, index) =>
    edges
      .filter(
        (edge) =>
          getDistanceToSegment(edge, start) < offsetsFt[index] - TOLERANCE_FT &&
          getInwardDistance(edge, start) > -TOLERANCE_FT,
      )
      .map((edge) => ({ edge, offsetFt: offsetsFt[index] })),
  );
  return iteratePosition(start, (position) => {
    const getSlack = ({ edge, offsetFt }: (typeof constraints)[number]): number =>
      getInwardDistance(edge, position) - offsetFt;
    const worst = findMinimum(constraints, getSlack, -TOLERANCE_FT);
    return worst ? translatePoint(position, getLeftNormal(worst.edge), -getSlack(worst)) : null;
  });
}

function movePostInside(lot: Lot, post: Post, getOffset: GetClearance): Post {
  const offsetsFt = listContacts(lot, post).map(({ boundary, distanceFt }) =>
    getOffset(boundary, distanceFt),
  );
  const start = clearEdgeExtensions(lot, post, offsetsFt);
  return { ...post, ...iteratePosition(start, (position) => stepInward(lot, position, offsetsFt)) };
}

/** Keeps each gate as near to its former position as its moved segment has room for. */
function refitGates(plan: Plan, movedPlan: Plan): Gate[] {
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

/** Moves the new fence's posts into `lot`. A segment may still cut a corner that juts into it. */
export function moveInside(plan: Plan, lot: Lot, getOffset: GetClearance): EditResult {
  const runs = plan.runs.map((run) => ({
    ...run,
    posts: run.posts.map((post, index) =>
      isNewPost({ run, index, post }) ? movePostInside(lot, post, getOffset) : post,
    ),
  }));
  return finishEdit({ ...plan, runs, gates: refitGates(plan, { ...plan, runs }) });
}
