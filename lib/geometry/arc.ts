import { fromFrame, getSegmentFrame, toFrame } from './frame';
import type { Point } from './point';
import { getSegmentLength, type Segment } from './segment';

// An arc is a chord and a sweep: its central angle, positive when it bulges to the chord's left.

/** The largest gap between an arc and the edges that represent it. */
const MAX_SAGITTA_FT = 0.02;
const MAX_EDGE_COUNT = 96;

export function getArcRadius(chord: Segment, sweepRad: number): number {
  return getSegmentLength(chord) / (2 * Math.abs(Math.sin(sweepRad / 2)));
}

export function getChordLength(arcLengthFt: number, sweepRad: number): number {
  return sweepRad === 0 ? arcLengthFt : (2 * arcLengthFt * Math.sin(sweepRad / 2)) / sweepRad;
}

/** The sweep of the arc that joins the ends of `chord` through `point`. */
export function getSweepThrough(chord: Segment, point: Point): number {
  const { x, y } = toFrame(getSegmentFrame(chord), point);
  return 2 * (Math.atan2(y, x) + Math.atan2(y, getSegmentLength(chord) - x));
}

/** The arc's vertices, including both ends of `chord`. A sweep of 0 gives the chord. */
export function buildArc(chord: Segment, sweepRad: number): Point[] {
  if (sweepRad === 0) return [chord.start, chord.end];
  const radiusFt = getArcRadius(chord, sweepRad);
  const halfSweepRad = Math.abs(sweepRad) / 2;
  const halfStepRad = Math.acos(Math.max(0, 1 - MAX_SAGITTA_FT / radiusFt));
  // An even count puts a vertex at the middle of the arc.
  const edgeCount = Math.min(MAX_EDGE_COUNT, 2 * Math.ceil(halfSweepRad / halfStepRad / 2));
  const frame = getSegmentFrame(chord);
  const innerPoints = Array.from({ length: edgeCount - 1 }, (_, index) => {
    const angleRad = halfSweepRad * ((2 * (index + 1)) / edgeCount - 1);
    return fromFrame(frame, {
      x: getSegmentLength(chord) / 2 + radiusFt * Math.sin(angleRad),
      y: Math.sign(sweepRad) * radiusFt * (Math.cos(angleRad) - Math.cos(halfSweepRad)),
    });
  });
  return [chord.start, ...innerPoints, chord.end];
}
