import { getBounds } from '@/lib/geometry/bounds';
import { type Frame, getSegmentFrame, toFrame } from '@/lib/geometry/frame';
import { getPathMidpoint, simplifyPath } from '@/lib/geometry/path';
import { type Point, TOLERANCE_FT, translatePoint } from '@/lib/geometry/point';
import { listPathEdges, listRingEdges } from '@/lib/geometry/polygon';
import { getDistanceBetweenSegments } from '@/lib/geometry/proximity';
import { getLeftNormal, type Segment } from '@/lib/geometry/segment';

import { type Frontage, getChord } from './frontages';

/** A frontage in its own axes: x runs along the street and y into the lot. */
export type StreetLine = {
  frame: Frame;
  path: Point[];
  /** The distance from the lot line to the house; null without a house. */
  houseDepthFt: number | null;
  /** The y from which depth is measured, chosen so that `houseDepthFt` reaches the house's wall. */
  baselineY: number;
};

/** The inner boundary of a yard. `profile` is in the street's frame, in order of x. */
export type YardLine = { frame: Frame; profile: Point[]; depthFt: number };

const PROFILE_STEP_COUNT = 96;

function getDistanceToPath(path: readonly Point[], segments: readonly Segment[]): number {
  return Math.min(
    ...listPathEdges(path).map((edge) =>
      Math.min(...segments.map((segment) => getDistanceBetweenSegments(edge, segment))),
    ),
  );
}

export function createStreetLine(frontage: Frontage, houseRing: Point[] | null): StreetLine {
  const frame = getSegmentFrame(getChord(frontage.path));
  const path = frontage.path.map((point) => toFrame(frame, point));
  if (!houseRing) {
    return { frame, path, houseDepthFt: null, baselineY: getPathMidpoint(path).point.y };
  }

  const ring = houseRing.map((point) => toFrame(frame, point));
  const wallY = getBounds(ring).minY;
  const distanceFt = getDistanceToPath(path, listRingEdges(ring));
  // The perpendicular is shorter for a house that is not opposite the frontage, as on a flag lot.
  const perpendicularFt = wallY - getBounds(path).minY;
  const houseDepthFt = perpendicularFt > 0 ? Math.min(distanceFt, perpendicularFt) : distanceFt;
  return { frame, path, houseDepthFt, baselineY: wallY - houseDepthFt };
}

/** The depth whose yard line passes through `point`, which is in the plan's plane. */
export function measureYardDepth(street: StreetLine, point: Point): number {
  const position = toFrame(street.frame, point);
  const distanceFt = getDistanceToPath(street.path, [{ start: position, end: position }]);
  return Math.max(0, Math.min(distanceFt, position.y - street.baselineY));
}

/** The greatest y at `x` that is within `depthFt` of `path`; -Infinity if there is none. */
function getBufferTop(path: readonly Point[], depthFt: number, x: number): number {
  let topY = -Infinity;
  for (const vertex of path) {
    const squaredRise = depthFt ** 2 - (x - vertex.x) ** 2;
    if (squaredRise >= 0) topY = Math.max(topY, vertex.y + Math.sqrt(squaredRise));
  }
  for (const edge of listPathEdges(path)) {
    const start = translatePoint(edge.start, getLeftNormal(edge), depthFt);
    const fraction = (x - start.x) / (edge.end.x - edge.start.x);
    if (fraction >= 0 && fraction <= 1) {
      topY = Math.max(topY, start.y + fraction * (edge.end.y - edge.start.y));
    }
  }
  return topY;
}

/**
 * Codes define a yard either as all land ahead of the house's wall, or as all land within a
 * distance of the street. The two differ on a curved street, so the yard is their union.
 */
export function buildYardLine(street: StreetLine, depthFt: number, lotRing: Point[]): YardLine {
  const { frame, path, baselineY } = street;
  const { minX, maxX } = getBounds(lotRing.map((point) => toFrame(frame, point)));
  const samples = Array.from({ length: PROFILE_STEP_COUNT + 1 }, (_, index) => {
    const x = minX + ((maxX - minX) * index) / PROFILE_STEP_COUNT;
    return { x, y: Math.max(baselineY + depthFt, getBufferTop(path, depthFt, x)) };
  });
  return { frame, profile: simplifyPath(samples, TOLERANCE_FT), depthFt };
}
