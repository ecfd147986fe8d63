import { getBounds } from '@/lib/geometry/bounds';
import { fromFrame, toFrame } from '@/lib/geometry/frame';
import type { Point } from '@/lib/geometry/point';
import { listRingEdges } from '@/lib/geometry/polygon';
import { getPointAtFraction, type Segment } from '@/lib/geometry/segment';

import type { YardLine } from './yardLine';

/** A fence that crosses a boundary by less than this, which displays as 0.0 ft, is on it. */
export const BOUNDARY_TOLERANCE_FT = 0.05;

/** Exceeds floating-point noise, so a fence on the yard line is never counted in the yard. */
const EPSILON_FT = 1e-6;

type YardPart = Segment & { isInYard: boolean };

/** The profile continues level beyond both of its ends. */
function getProfileY(profile: readonly Point[], x: number): number {
  const index = profile.findIndex((point) => point.x > x);
  if (index <= 0) return profile[index === 0 ? 0 : profile.length - 1].y;
  const start = profile[index - 1];
  const end = profile[index];
  return start.y + ((end.y - start.y) * (x - start.x)) / (end.x - start.x);
}

/** The profile's vertices strictly between `startX` and `endX`, in that order. */
function sliceProfile(profile: readonly Point[], startX: number, endX: number): Point[] {
  const vertices = profile.filter(({ x }) => (x - startX) * (x - endX) < 0);
  return startX < endX ? vertices : vertices.reverse();
}

/** How far `segment` is inside the yard at each fraction where that depth changes slope. */
function samplePenetration(
  { frame, profile }: YardLine,
  segment: Segment,
): { fraction: number; depthFt: number }[] {
  const start = toFrame(frame, segment.start);
  const end = toFrame(frame, segment.end);
  const vertexFractions = sliceProfile(profile, start.x, end.x).map(
    ({ x }) => (x - start.x) / (end.x - start.x),
  );
  return [0, ...vertexFractions, 1].map((fraction) => {
    const { x, y } = getPointAtFraction({ start, end }, fraction);
    return { fraction, depthFt: getProfileY(profile, x) - y - EPSILON_FT };
  });
}

/** Splits `segment`, in order, where it crosses the yard line. */
export function splitAtYardLine(yardLine: YardLine, segment: Segment): YardPart[] {
  const samples = samplePenetration(yardLine, segment);
  if (samples.every(({ depthFt }) => depthFt < BOUNDARY_TOLERANCE_FT)) {
    return [{ start: segment.start, end: segment.end, isInYard: false }];
  }
  if (samples.every(({ depthFt }) => depthFt > -BOUNDARY_TOLERANCE_FT)) {
    return [{ start: segment.start, end: segment.end, isInYard: true }];
  }

  const parts: YardPart[] = [];
  let start = segment.start;
  let previous = samples[0];
  for (const sample of samples) {
    if (previous.depthFt > 0 !== sample.depthFt > 0) {
      const share = previous.depthFt / (previous.depthFt - sample.depthFt);
      const fraction = previous.fraction + share * (sample.fraction - previous.fraction);
      const end = getPointAtFraction(segment, fraction);
      parts.push({ start, end, isInYard: previous.depthFt > 0 });
      start = end;
    }
    previous = sample;
  }
  return [...parts, { start, end: segment.end, isInYard: previous.depthFt > 0 }];
}

/** The part of `ring` in the yard, or the part outside it. Empty if there is none. */
export function clipRingAtYardLine(ring: Point[], yardLine: YardLine, isInYard: boolean): Point[] {
  const { frame, profile } = yardLine;
  const parts = listRingEdges(ring)
    .flatMap((edge) => splitAtYardLine(yardLine, edge))
    .filter((part) => part.isInYard === isInYard);
  return parts.flatMap(({ start, end }, index) => {
    const nextStart = parts[(index + 1) % parts.length].start;
    if (nextStart === end) return [start];
    const exitX = toFrame(frame, end).x;
    const entryX = toFrame(frame, nextStart).x;
    const boundary = sliceProfile(profile, exitX, entryX);
    return [start, end, ...boundary.map((point) => fromFrame(frame, point))];
  });
}

/** The yard line in the plan's plane, limited to where it bounds `area` if it does. */
export function getYardLinePath({ frame, profile }: YardLine, area: Point[]): Point[] {
  const contacts = area
    .map((point) => toFrame(frame, point))
    .filter(({ x, y }) => getProfileY(profile, x) - y < BOUNDARY_TOLERANCE_FT);
  const { minX, maxX } = getBounds(contacts.length > 1 ? contacts : profile);
  return [
    { x: minX, y: getProfileY(profile, minX) },
    ...sliceProfile(profile, minX + EPSILON_FT, maxX - EPSILON_FT),
    { x: maxX, y: getProfileY(profile, maxX) },
  ].map((point) => fromFrame(frame, point));
}
