import { splitSegmentByRing } from '@/lib/geometry/clip';
import { traceFace } from '@/lib/geometry/faceTracing';
import { getClosestPathPoint, getPathLength } from '@/lib/geometry/path';
import { getDistance, isSamePoint, type Point, TOLERANCE_FT } from '@/lib/geometry/point';
import { getDistanceBetweenSegments } from '@/lib/geometry/proximity';
import {
  getPointAtFraction,
  getSegmentLength,
  intersectLines,
  type Segment,
} from '@/lib/geometry/segment';
import type { Plan, Post } from '@/lib/model/plan';
import type { Lot } from '@/lib/model/site';
import { isClearOfLotLines, listInsetEdges } from '@/lib/site/lotInset';
import { listLotEdges } from '@/lib/site/lotLines';
import { isBuilding, listWalls } from '@/lib/site/structures';
import { findMinimum } from '@/lib/utils/findMinimum';

import { type EditResult, isRefusal } from './editResult';
import { addFencePaths, buildFencePaths, listSamplePoints } from './fencePaths';
import { validateLotLineOffset } from './limits';
import { moveSideFence } from './lotLineMoves';
import { areParallel, listUnfencedParts, SAME_LINE_DISTANCE_FT } from './overlaps';
import { isRunEnd, movePosts } from './postEdits';
import { listRunEnds } from './runJoining';
import { isNewPost, listPosts, listStandingSegments, type PlanSegment } from './segments';

/** Chords of a curved side can be this far from the same side's earlier chords. */
const MAX_CHORD_GAP_FT = 3;
const MAX_STUB_FT = 12;
const MAX_JOINT_SHIFT_FT = 35;
/** A straight run's distance from a slightly bent lot line varies by about this much. */
const OFFSET_VARIATION_FT = 1;

type Side = { lot: Lot; lotLineIndex: number; offsetFt: number };

/** Where the run that ends at `post` meets the new fence. */
type Joint = { post: Post; point: Point };

/** One side of the lot's inset, which ends `offsetFt` from the adjoining sides too. */
function traceSide({ lot, lotLineIndex, offsetFt }: Side): Segment[] {
  const getOffset = (): number => offsetFt;
  const isClear = (point: Point): boolean => isClearOfLotLines(lot, point, getOffset);
  const edges = listInsetEdges(lot, getOffset);
  const sideEdges = edges
    .filter((edge) => edge.lotLineIndex === lotLineIndex)
    .sort((a, b) => getSegmentLength(b) - getSegmentLength(a));
  for (const sideEdge of sideEdges) {
    const firstPoint = listSamplePoints(sideEdge).find(isClear);
    const boundary = firstPoint && traceFace(edges, sideEdge, firstPoint);
    if (!boundary) continue;
    return boundary.filter(
      ({ edge, start, end }) =>
        edge.lotLineIndex === lotLineIndex && isClear(start) && isClear(end),
    );
  }
  return [];
}

function isTouchingWall({ site }: Plan, segment: Segment): boolean {
  return listWalls(site).some((wall) => getDistanceBetweenSegments(wall, segment) < TOLERANCE_FT);
}

/** The corner of `endEdge` with a run along an adjoining side, whose offset may differ. */
function findJoint(
  plan: Plan,
  { lot, lotLineIndex, offsetFt }: Side,
  endEdge: Segment,
): Joint | undefined {
  const otherEdges = listLotEdges(lot).filter((edge) => edge.lotLineIndex !== lotLineIndex);
  const joints = listRunEnds(plan).flatMap(({ run, index, post }): Joint[] => {
    const segment = { start: run.posts[index === 0 ? 1 : index - 1], end: post };
    const crossing = intersectLines(endEdge, segment);
    if (
      !isNewPost({ run, index, post }) ||
      !crossing ||
      Math.min(crossing.fractionA, crossing.fractionB) < 0.5
    )
      return [];
    const parallelEdges = otherEdges.filter((edge) => areParallel(edge, segment));
    const runOffsetFt = getClosestPathPoint(parallelEdges, post)?.distanceFt;
    if (runOffsetFt === undefined) return [];
    const point = getPointAtFraction(endEdge, crossing.fractionA);
    const maxShiftFt = Math.min(
      2 * Math.abs(runOffsetFt - offsetFt) + OFFSET_VARIATION_FT,
      MAX_JOINT_SHIFT_FT,
    );
    const isCorner =
      Math.max(getDistance(post, point), getDistance(endEdge.end, point)) <= maxShiftFt;
    const isClear =
      isClearOfLotLines(lot, point, () => Math.min(offsetFt, runOffsetFt - OFFSET_VARIATION_FT)) &&
      !isTouchingWall(plan, { start: post, end: point });
    return isCorner && isClear ? [{ post, point }] : [];
  });
  return findMinimum(joints, ({ point }) => getDistance(point, endEdge.end));
}

/** True for a short `path` from a corner post of new fence toward the adjoining lot line. */
function isStubBeyondCorner(plan: Plan, path: Point[]): boolean {
  return (
    getPathLength(path) <= MAX_STUB_FT &&
    listPosts(plan).some(
      (post) =>
        !isRunEnd(plan, post.id) &&
        [path[0], path[path.length - 1]].some((end) => isSamePoint(end, post)),
    )
  );
}

/** Moves a run's end post to the joint. Gates measured from that post keep their positions. */
function moveEndToJoint(plan: Plan, { post, point }: Joint): Plan {
  const result = movePosts(plan, new Map([[post.id, point]]));
  return isRefusal(result) ? plan : result;
}

/**
 * Fences one side, `offsetFt` inside it. New fence that is already along the side moves there, and
 * the rest is added: joined to fences on adjoining sides, and skipping buildings.
 */
export function addLotLineFence(oldPlan: Plan, lotLineIndex: number, offsetFt: number): EditResult {
  const { lot, structures } = oldPlan.site;
  if (!lot) return { message: 'Add your lot first, so the fence can follow its lines.' };
  const message = validateLotLineOffset(offsetFt);
  if (message) return { message };

  const side = { lot, lotLineIndex, offsetFt };
  let segments = traceSide(side);
  const otherSides = listLotEdges(lot).filter((edge) => edge.lotLineIndex !== lotLineIndex);
  const plan = moveSideFence(oldPlan, segments, otherSides);
  if (isRefusal(plan)) return plan;
  for (const { ring } of structures.filter(isBuilding)) {
    segments = segments.flatMap((segment) => splitSegmentByRing(segment, ring).outside);
  }
  const fences = listStandingSegments(plan);
  const getMaxDistance = ({ isNew }: PlanSegment): number =>
    isNew ? MAX_CHORD_GAP_FT : SAME_LINE_DISTANCE_FT;
  const paths = buildFencePaths(
    segments.flatMap((segment) => listUnfencedParts(segment, fences, getMaxDistance)),
  ).filter((path) => !isStubBeyondCorner(plan, path));
  if (paths.length === 0) {
    if (plan !== oldPlan) return plan;
    return buildFencePaths(segments).length > 0
      ? { message: 'There’s already a fence along this side.' }
      : { message: 'There isn’t room for a fence that far inside this lot line.' };
  }

  let nextPlan = plan;
  const lastPath = paths[paths.length - 1];
  const ends = [
    { path: paths[0], endIndex: 0, innerIndex: 1 },
    { path: lastPath, endIndex: lastPath.length - 1, innerIndex: lastPath.length - 2 },
  ];
  for (const { path, endIndex, innerIndex } of ends) {
    const joint = findJoint(nextPlan, side, { start: path[innerIndex], end: path[endIndex] });
    if (!joint) continue;
    nextPlan = moveEndToJoint(nextPlan, joint);
    path[endIndex] = joint.point;
  }
  return addFencePaths(nextPlan, paths);
}
