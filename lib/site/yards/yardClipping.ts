import { getBounds } from '@/lib/geometry/bounds';
import { fromFrame, toFrame } from '@/lib/geometry/frame';
import type { Point } from '@/lib/geometry/point';
import { listRingEdges } from '@/lib/geometry/polygon';
import { getPointAtFraction, getSegmentLength, type Segment } from '@/lib/geometry/segment';

import type { YardLine } from './yardLine';

/** A fence that crosses a boundary by less than this, which displays as 0.0 ft, is on it. */
export const BOUNDARY_TOLERANCE_FT = 0.05;

/** Exceeds floating-point noise, so a fence on the yard line is never counted in the yard. */
const EPSILON_FT = 1e-6;

type YardPart = Segment & { isInYard: boolean };
type Sample = { fraction: number; depthFt: number };
type Incursion = { startFraction: number; endFraction: number };

/** Binary search for the first vertex past `x`; `profile.length` if there is none. */
function findNextVertexIndex(profile: readonly Point[], x: number): number {
  let lowIndex = 0;
  let highIndex = profile.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (profile[middleIndex].x > x) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}

/** The profile continues level beyond both of its ends. */
function getProfileY(
  profile: readonly Point[],
  x: number,
  index = findNextVertexIndex(profile, x),
): number {
  if (index === 0) return profile[0].y;
  if (index === profile.length) return profile[index - 1].y;
  const start = profile[index - 1];
  const end = profile[index];
  return start.y + ((end.y - start.y) * (x - start.x)) / (end.x - start.x);
}

/** The profile's vertices between `startX` and `endX`, in that order. */
function sliceProfile(profile: readonly Point[], startX: number, endX: number): Point[] {
  const vertices = profile.slice(
    findNextVertexIndex(profile, Math.min(startX, endX)),
    findNextVertexIndex(profile, Math.max(startX, endX)),
  );
  return startX < endX ? vertices : vertices.reverse();
}

function createSample(start: Point, end: Point, fraction: number, profileY: number): Sample {
  return { fraction, depthFt: profileY - (start.y + fraction * (end.y - start.y)) - EPSILON_FT };
}

/** The depth inside the yard at each fraction where its slope changes, in the street's frame. */
function sampleDepths(profile: readonly Point[], start: Point, end: Point): Sample[] {
  const startIndex = findNextVertexIndex(profile, start.x);
  const endIndex = findNextVertexIndex(profile, end.x);
  const samples = [createSample(start, end, 0, getProfileY(profile, start.x, startIndex))];
  for (let step = 0; step < Math.abs(endIndex - startIndex); step++) {
    const { x, y } = profile[startIndex < endIndex ? startIndex + step : startIndex - 1 - step];
    samples.push(createSample(start, end, (x - start.x) / (end.x - start.x), y));
  }
  samples.push(createSample(start, end, 1, getProfileY(profile, end.x, endIndex)));
  return samples;
}

/** The stretches that are in the yard and, somewhere, deeper than the boundary tolerance. */
function listIncursions({ frame, profile, maxY }: YardLine, segment: Segment): Incursion[] {
  const start = toFrame(frame, segment.start);
  const end = toFrame(frame, segment.end);
  if (start.y > maxY && end.y > maxY) return [];

  const samples = sampleDepths(profile, start, end);
  const incursions: Incursion[] = [];
  let startFraction = 0;
  let maxDepthFt = 0;
  let previous = samples[0];
  for (const sample of samples) {
    if (previous.depthFt > 0 !== sample.depthFt > 0) {
      const share = previous.depthFt / (previous.depthFt - sample.depthFt);
      const endFraction = previous.fraction + share * (sample.fraction - previous.fraction);
      if (maxDepthFt >= BOUNDARY_TOLERANCE_FT) incursions.push({ startFraction, endFraction });
      startFraction = endFraction;
      maxDepthFt = 0;
    }
    maxDepthFt = Math.max(maxDepthFt, sample.depthFt);
    previous = sample;
  }
  if (maxDepthFt >= BOUNDARY_TOLERANCE_FT) incursions.push({ startFraction, endFraction: 1 });
  return incursions;
}

/** Splits `segment`, in order, where it crosses the yard line. */
export function splitAtYardLine(yardLine: YardLine, segment: Segment): YardPart[] {
  const incursions = listIncursions(yardLine, segment);
  if (incursions.length === 0) return [{ start: segment.start, end: segment.end, isInYard: false }];
  const parts: YardPart[] = [];
  let start = segment.start;
  let cursorFraction = 0;
  const addPart = (endFraction: number, isInYard: boolean): void => {
    if (endFraction === cursorFraction) return;
    const end = endFraction === 1 ? segment.end : getPointAtFraction(segment, endFraction);
    parts.push({ start, end, isInYard });
    start = end;
    cursorFraction = endFraction;
  };
  // A post on the yard line must not leave a sliver of its segment in the next zone.
  const sliverFraction = BOUNDARY_TOLERANCE_FT / getSegmentLength(segment);
  for (const { startFraction, endFraction } of incursions) {
    addPart(startFraction < sliverFraction ? cursorFraction : startFraction, false);
    addPart(endFraction > 1 - sliverFraction ? 1 : endFraction, true);
  }
  addPart(1, false);
  return parts;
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
