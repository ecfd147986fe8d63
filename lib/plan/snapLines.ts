import { type Frame, getSegmentFrame, PLANE_FRAME, toFrame } from '@/lib/geometry/frame';
import { getClosestPathPoint } from '@/lib/geometry/path';
import { type Point, TOLERANCE_FT } from '@/lib/geometry/point';
import { getDirection, type Segment } from '@/lib/geometry/segment';
import type { Plan, Post, Run } from '@/lib/model/plan';
import type { Site } from '@/lib/model/site';
import { listLotEdges } from '@/lib/site/lotLines';
import { listWalls } from '@/lib/site/structures';

import { isEndLocation } from './runJoining';
import { findPost, listSegments } from './segments';

export type SnapSubject = {
  /** The post being dragged. */
  movingPostId?: string | null;
  /** The end post that a new post continues from. */
  fromPostId?: string | null;
};

/** A post that the snapped point will connect to, and the post beyond it in its run. */
type SnapAnchor = { post: Post; beyond: Post | undefined };

type SnapNeighbors = {
  anchors: SnapAnchor[];
  /** The run's other end, when the snapped point is an end that could close a loop. */
  oppositeEnd?: SnapAnchor;
};

/** The x axis of `frame`. A line with an `edge` is limited to that edge. */
export type SnapLine = {
  kind: 'lot_line' | 'wall' | 'fence' | 'right_angle';
  frame: Frame;
  distanceFt: number;
  edge?: Segment;
};

/** The anchor at `index`, whose `beyond` is one `step` further along the run. */
function getAnchor({ posts, isClosed }: Run, index: number, step: number): SnapAnchor | undefined {
  const getPost = (at: number): Post | undefined =>
    posts[isClosed ? (at + posts.length) % posts.length : at];
  const post = getPost(index);
  return post && { post, beyond: getPost(index + step) };
}

export function findSnapNeighbors(
  plan: Plan,
  { movingPostId, fromPostId }: SnapSubject,
): SnapNeighbors {
  const location = findPost(plan, movingPostId ?? fromPostId ?? '');
  if (!location) return { anchors: [] };
  const { run, index } = location;
  const inwardStep = index === 0 ? 1 : -1;
  const anchors = (
    movingPostId
      ? [getAnchor(run, index - 1, -1), getAnchor(run, index + 1, 1)]
      : [getAnchor(run, index, inwardStep)]
  ).filter((anchor) => anchor !== undefined);
  const oppositeEnd = getAnchor(run, run.posts.length - 1 - index, -inwardStep);
  const canClose = isEndLocation(location) && run.posts.length > (movingPostId ? 3 : 2);
  return canClose ? { anchors, oppositeEnd } : { anchors };
}

/** The frame of the nearest lot edge, so that whole feet are measured from the lot line. */
export function getGridFrame({ lot }: Site, point: Point): Frame {
  const edge = lot && getClosestPathPoint(listLotEdges(lot), point)?.edge;
  return edge ? getSegmentFrame(edge) : PLANE_FRAME;
}

/** The sine of 10 degrees. */
const MIN_DISTINCT_SINE = 0.174;

/** The directions to be square with: the adjacent segment or wall, and the grid if it differs. */
function listReferenceAxes(site: Site, { post, beyond }: SnapAnchor): Point[] {
  const gridAxis = getGridFrame(site, post).xAxis;
  const edge = beyond
    ? { start: beyond, end: post }
    : getClosestPathPoint(listWalls(site), post, TOLERANCE_FT)?.edge;
  if (!edge) return [gridAxis];
  const axis = getDirection(edge);
  const { x, y } = toFrame({ ...PLANE_FRAME, xAxis: gridAxis }, axis);
  return Math.min(Math.abs(x), Math.abs(y)) < MIN_DISTINCT_SINE ? [axis] : [axis, gridAxis];
}

function listRightAngleLines(site: Site, anchor: SnapAnchor, point: Point): SnapLine[] {
  return listReferenceAxes(site, anchor)
    .flatMap(({ x, y }) => [
      { x, y },
      { x: -y, y: x },
    ])
    .map((xAxis) => {
      const frame = { origin: anchor.post, xAxis };
      return { kind: 'right_angle', frame, distanceFt: Math.abs(toFrame(frame, point).y) };
    });
}

/** Lets a drawn edge win over a right angle that nearly coincides with it. */
const RIGHT_ANGLE_PENALTY_FT = 0.5;

/** The lines within `thresholdFt` of `point`, nearest first. The opposite end's lines come last. */
export function listSnapLines(
  plan: Plan,
  point: Point,
  {
    anchors,
    oppositeEnd,
    movingPostId,
    thresholdFt,
  }: SnapNeighbors & SnapSubject & { thresholdFt: number },
): SnapLine[] {
  const { site } = plan;
  const findEdgeLine = (kind: SnapLine['kind'], edges: Segment[]): SnapLine[] => {
    const closest = getClosestPathPoint(edges, point, thresholdFt);
    if (!closest) return [];
    return [
      {
        kind,
        edge: closest.edge,
        frame: getSegmentFrame(closest.edge),
        distanceFt: closest.distanceFt,
      },
    ];
  };
  const penaltyFt = Math.min(RIGHT_ANGLE_PENALTY_FT, thresholdFt / 2);
  const getScore = ({ edge, distanceFt }: SnapLine): number => distanceFt + (edge ? 0 : penaltyFt);
  const sortByDistance = (lines: SnapLine[]): SnapLine[] =>
    lines.filter((line) => line.distanceFt < thresholdFt).sort((a, b) => getScore(a) - getScore(b));

  const connectedIds = new Set([movingPostId, ...anchors.map(({ post }) => post.id)]);
  const otherSegments = listSegments(plan).filter(
    ({ start, end }) => !connectedIds.has(start.id) && !connectedIds.has(end.id),
  );
  return [
    ...sortByDistance([
      ...findEdgeLine('fence', otherSegments),
      ...findEdgeLine('wall', listWalls(site)),
      ...findEdgeLine('lot_line', site.lot ? listLotEdges(site.lot) : []),
      ...anchors.flatMap((anchor) => listRightAngleLines(site, anchor, point)),
    ]),
    ...sortByDistance(oppositeEnd ? listRightAngleLines(site, oppositeEnd, point) : []),
  ];
}
