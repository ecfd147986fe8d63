import { PLANE_FRAME } from '@/lib/geometry/frame';
import { type Point, rotatePoint } from '@/lib/geometry/point';
import { RADIANS_PER_DEGREE } from '@/lib/geometry/projection';
import type { Lot } from '@/lib/model/site';

import { getFrontFrame } from './lotLines';

/** Clockwise. */
export const COMPASS_NAMES = [
  'North',
  'Northeast',
  'East',
  'Southeast',
  'South',
  'Southwest',
  'West',
  'Northwest',
];
const STEP_RAD = (2 * Math.PI) / COMPASS_NAMES.length;

/** The nearest compass point to `direction`, in a plane with north up. */
export function getCompassName({ x, y }: Point): string {
  const index = Math.round(Math.atan2(x, y) / STEP_RAD);
  return COMPASS_NAMES[(index + COMPASS_NAMES.length) % COMPASS_NAMES.length];
}

/** North on the plan, if the front of the lot faces `COMPASS_NAMES[compassIndex]`. */
export function getNorthFromStreet(lot: Lot, compassIndex: number): Point {
  const { xAxis } = getFrontFrame(lot) ?? PLANE_FRAME;
  return rotatePoint(xAxis, compassIndex * STEP_RAD - Math.PI / 2);
}

/** The compass bearing of the plan's +y axis. */
export function getHeading(north: Point): number {
  return (Math.atan2(-north.x, north.y) / RADIANS_PER_DEGREE + 360) % 360;
}
