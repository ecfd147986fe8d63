import { getChordLength } from '@/lib/geometry/arc';
import { listBoundsCorners } from '@/lib/geometry/bounds';
import { getDistance, type Point } from '@/lib/geometry/point';

import { createSides, type Side } from './outline';

// Each shape has its front first and at the bottom.

export function createRectangularLot(widthFt: number, depthFt: number): Side[] {
  return createSides(listBoundsCorners({ minX: 0, minY: 0, maxX: widthFt, maxY: depthFt }));
}

/** A rectangle on two streets. `radiusFt`, less than both sizes, rounds the corner between them. */
export function createCornerLot(
  { widthFt, depthFt, radiusFt }: { widthFt: number; depthFt: number; radiusFt: number },
  streetSide: 'left' | 'right',
): Side[] {
  const corners = [
    { x: 0, y: 0 },
    ...(radiusFt > 0 ? [{ x: widthFt - radiusFt, y: 0 }] : []),
    { x: widthFt, y: radiusFt },
    { x: widthFt, y: depthFt },
    { x: 0, y: depthFt },
  ];
  const isMirrored = streetSide === 'left';
  const sweepsRad = radiusFt > 0 ? [0, isMirrored ? Math.PI / 2 : -Math.PI / 2] : [];
  const streetSideCount = radiusFt > 0 ? 2 : 1;
  return createSides(
    isMirrored ? corners.map(({ x, y }) => ({ x: widthFt - x, y })) : corners,
    sweepsRad,
  ).map((side, index) =>
    index > 0 && index <= streetSideCount ? { ...side, role: 'street_side' } : side,
  );
}

export type PieLengths = { frontFt: number; rearFt: number; leftFt: number; rightFt: number };

const MAX_SPLAY_RAD = 1.4;
const BISECTION_COUNT = 50;
/** Below this splay, a curved front is straight. */
const MIN_CURVED_SPLAY_RAD = 1e-4;

/**
 * Four lengths leave one angle free, so both sides meet the front at the same angle, as the radial
 * lines of a curved street do. Null when no such lot has these lengths.
 */
export function createPieLot(lengths: PieLengths, isFrontCurved: boolean): Side[] | null {
  const { frontFt, rearFt, leftFt, rightFt } = lengths;
  const getSweep = (splayRad: number): number =>
    isFrontCurved && Math.abs(splayRad) > MIN_CURVED_SPLAY_RAD ? 2 * splayRad : 0;
  const listPieCorners = (splayRad: number): Point[] => {
    const x = getChordLength(frontFt, getSweep(splayRad)) / 2;
    const [sine, cosine] = [Math.sin(splayRad), Math.cos(splayRad)];
    return [
      { x: -x, y: 0 },
      { x, y: 0 },
      { x: x + rightFt * sine, y: rightFt * cosine },
      { x: -x - leftFt * sine, y: leftFt * cosine },
    ];
  };
  /** Negative once the sides have crossed. */
  const getRearLength = (splayRad: number): number => {
    const [, , right, left] = listPieCorners(splayRad);
    return getDistance(right, left) * Math.sign(right.x - left.x);
  };

  let [lowRad, highRad] = [-MAX_SPLAY_RAD, MAX_SPLAY_RAD];
  for (let step = 0; step < BISECTION_COUNT; step++) {
    const middleRad = (lowRad + highRad) / 2;
    if (getRearLength(middleRad) < rearFt) lowRad = middleRad;
    else highRad = middleRad;
  }
  if (Math.abs(getRearLength(highRad) - rearFt) > 0.01) return null;
  return createSides(listPieCorners(highRad), [getSweep(highRad)]);
}
