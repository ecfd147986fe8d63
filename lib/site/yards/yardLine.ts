import { getBounds } from '@/lib/geometry/bounds';
import { type Frame, getSegmentFrame, toFrame } from '@/lib/geometry/frame';
import { getPathMidpoint, simplifyPath } from '@/lib/geometry/path';
import { type Point, subtractPoints, TOLERANCE_FT, translatePoint } from '@/lib/geometry/point';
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
export type YardLine = { frame: Frame; profile: Point[]; maxY: number; depthFt: number };

const CURVE_STEP_COUNT = 48;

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

/** Raises each of `samples` to the greatest y at its x that is within `depthFt` of `path`. */
function raiseToBuffer(samples: readonly Point[], path: readonly Point[], depthFt: number): void {
  for (const { x, y } of path) {
    for (const sample of samples) {
      const squaredRise = depthFt * depthFt - (sample.x - x) * (sample.x - x);
      if (squaredRise >= 0) sample.y = Math.max(sample.y, y + Math.sqrt(squaredRise));
    }
  }
  for (const edge of listPathEdges(path)) {
    const { x, y } = translatePoint(edge.start, getLeftNormal(edge), depthFt);
    const vector = subtractPoints(edge.end, edge.start);
    for (const sample of samples) {
      const fraction = (sample.x - x) / vector.x;
      if (fraction >= 0 && fraction <= 1) sample.y = Math.max(sample.y, y + fraction * vector.y);
    }
  }
}

/** The range of x that `points` cover in `frame`. It allocates nothing, since a lot may be large. */
function getExtentAlong({ origin, xAxis }: Frame, points: Point[]): { minX: number; maxX: number } {
  let minX = Infinity;
  let maxX = -Infinity;
  for (let index = 0; index < points.length; index++) {
    const x = (points[index].x - origin.x) * xAxis.x + (points[index].y - origin.y) * xAxis.y;
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
  }
  return { minX, maxX };
}

/**
 * Codes define a yard either as all land ahead of the house's wall, or as all land within a
 * distance of the street. The two differ on a curved street, and where the house is behind the
 * street's extended line, so the yard is their union.
 */
export function buildYardLine(street: StreetLine, depthFt: number, lotRing: Point[]): YardLine {
  const { frame, path, baselineY } = street;
  const { minX, maxX } = getExtentAlong(frame, lotRing);
  const isCurved = path.length > 2 || baselineY < -TOLERANCE_FT;
  const stepCount = isCurved ? CURVE_STEP_COUNT : 1;
  const samples = Array.from({ length: stepCount + 1 }, (_, index) => ({
    x: minX + ((maxX - minX) * index) / stepCount,
    y: baselineY + depthFt,
  }));
  raiseToBuffer(samples, path, depthFt);
  const profile = simplifyPath(samples, TOLERANCE_FT);
  return { frame, profile, maxY: getBounds(profile).maxY, depthFt };
}
