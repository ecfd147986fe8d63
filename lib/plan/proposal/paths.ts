import { splitSegmentByRing } from '@/lib/geometry/clip';
import { getClosestPathPoint, getPathLength, simplifyPath } from '@/lib/geometry/path';
import { getDistance, isSamePoint, type Point, TOLERANCE_FT } from '@/lib/geometry/point';
import { getSignedArea, listPathEdges } from '@/lib/geometry/polygon';
import {
  getPointAtFraction,
  getPointAtOffset,
  getSegmentLength,
  intersectLines,
  intersectSegments,
  type Segment,
} from '@/lib/geometry/segment';
import { listWalls } from '@/lib/site/structures';
import { findMinimum } from '@/lib/utils/findMinimum';

import { chainSegments } from '../fencePaths';
import { listUnfencedParts } from '../overlaps';
import type { Ground } from './ground';

/** A shorter segment is two posts with next to nothing between them. */
export const MIN_PROPOSED_LENGTH_FT = 2;
/** A fence that stands this near to a side of the yard is that side. */
const FENCED_DISTANCE_FT = 5;
const MAX_TIE_FT = 7;
/** A post's own width fills a shorter gap. */
const MIN_PATH_LENGTH_FT = 0.75;

/** Starts a loop at its vertex farthest from the first, which is a true corner. */
function rotateLoop(path: Point[]): Point[] {
  if (path.length < 4 || !isSamePoint(path[0], path[path.length - 1])) return path;
  const index = path.indexOf(findMinimum(path, (point) => -getDistance(path[0], point)) ?? path[0]);
  return [...path.slice(index, -1), ...path.slice(0, index + 1)];
}

/** Brings a free last point of `path` to the nearest of `fences`, or to the lot line before it. */
function tieEnd(ground: Ground, fences: readonly Segment[], path: Point[]): Point[] {
  const [inner, end] = path.slice(-2);
  const isAttached = getClosestPathPoint([...listWalls(ground.site), ...fences], end, TOLERANCE_FT);
  const nearest = getClosestPathPoint(fences, end, MAX_TIE_FT);
  if (isAttached || !nearest || isSamePoint(path[0], end)) return path;

  const edge = { start: inner, end };
  const lengthFt = getSegmentLength(edge);
  const reach = {
    start: getPointAtOffset(edge, Math.max(lengthFt - MAX_TIE_FT, MIN_PATH_LENGTH_FT)),
    end: getPointAtOffset(edge, lengthFt + MAX_TIE_FT),
  };
  const crossings = fences
    .flatMap((fence) => intersectSegments(reach, fence)?.fractionA ?? [])
    .map((fraction) => getPointAtFraction(reach, fraction));
  const crossing = findMinimum(crossings, (point) => getDistance(point, end));
  const tie = crossing ? { start: inner, end: crossing } : { start: end, end: nearest.point };
  const tiedEnd = ground.isUnobstructed(tie)
    ? tie.end
    : splitSegmentByRing(tie, ground.lot.ring).inside[0]?.end;
  if (!tiedEnd || !ground.isUnobstructed({ start: tie.start, end: tiedEnd })) return path;
  return [...(crossing ? path.slice(0, -1) : path), tiedEnd];
}

/** The ways to do without the segment from `path[index]`. The ends of `path` stay. */
function listShortcuts(path: Point[], index: number): Point[][] {
  const [before, start, end, after] = [-1, 0, 1, 2].map(
    (step): Point | undefined => path[index + step],
  );
  const replaceSegment = (...points: Point[]): Point[] => [
    ...path.slice(0, index),
    ...points,
    ...path.slice(index + 2),
  ];
  if (!start || !end) return [];
  const shortcuts = [
    ...(before ? [replaceSegment(end)] : []),
    ...(after ? [replaceSegment(start)] : []),
  ];
  if (!before || !after) return shortcuts;
  const incoming = { start: before, end: start };
  const crossing = intersectLines(incoming, { start: end, end: after });
  const corner = crossing && getPointAtFraction(incoming, crossing.fractionA);
  return corner && getDistance(corner, start) < MAX_TIE_FT
    ? [...shortcuts, replaceSegment(corner)]
    : shortcuts;
}

/**
 * Replaces each segment that is short, or too near a ragged lot line, by the buildable shortcut
 * that changes the yard's area least.
 */
function removeFaultySegments(ground: Ground, firstPath: Point[]): Point[] {
  let path = firstPath;
  for (let index = 0; index < path.length - 1; index++) {
    const segment = { start: path[index], end: path[index + 1] };
    const isShort = getSegmentLength(segment) < MIN_PROPOSED_LENGTH_FT;
    if (!isShort && ground.isClear(segment)) continue;
    const listEdges = (points: Point[], lastIndex: number): Segment[] =>
      listPathEdges(points.slice(Math.max(0, index - 1), lastIndex + 1));
    // A tie to a fence on the lot line is already within the offset.
    const mustBeClear = !isShort || listEdges(path, index + 2).every(ground.isClear);
    const isBuildable = (edge: Segment): boolean =>
      (!mustBeClear || ground.isClear(edge)) && ground.isUnobstructed(edge);
    const getArea = (points: Point[], lastIndex: number): number =>
      getSignedArea(points.slice(Math.max(0, index - 1), lastIndex + 1));
    const areaSqFt = getArea(path, index + 2);
    const getAreaChange = (points: Point[]): number =>
      Math.abs(getArea(points, index + 1) - areaSqFt);
    const shortcut = listShortcuts(path, index)
      .sort((a, b) => getAreaChange(a) - getAreaChange(b))
      .find((points) => listEdges(points, index + 1).every(isBuildable));
    if (!shortcut) continue;
    path = shortcut;
    index = Math.max(-1, index - 2);
  }
  return path;
}

/** The runs that complete a yard's `boundary`, given the `fences` that stay. They run clockwise. */
export function buildYardPaths(
  ground: Ground,
  boundary: Segment[],
  fences: readonly Segment[],
): Point[][] {
  const parts = boundary.flatMap((segment) =>
    listUnfencedParts(segment, fences, () => FENCED_DISTANCE_FT),
  );
  return chainSegments(parts)
    .map((path) => simplifyPath(rotateLoop(path), TOLERANCE_FT))
    .filter((path) => getPathLength(path) >= MIN_PATH_LENGTH_FT)
    .map((path) => tieEnd(ground, fences, [...tieEnd(ground, fences, path)].reverse()))
    .map((path) => removeFaultySegments(ground, path))
    .filter((path) => getPathLength(path) >= MIN_PATH_LENGTH_FT)
    .reverse();
}
