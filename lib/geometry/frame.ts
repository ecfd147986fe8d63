import type { Point, Space } from './point';
import { getDirection, type Segment } from './segment';

/** A local coordinate system. `xAxis` is a unit vector, and y increases to its left. */
export type Frame<S extends Space = 'plane'> = { origin: Point<S>; xAxis: Point<S> };

export const PLANE_FRAME: Frame = { origin: { x: 0, y: 0 }, xAxis: { x: 1, y: 0 } };

export function getSegmentFrame<S extends Space = 'plane'>(segment: Segment<S>): Frame<S> {
  return { origin: segment.start, xAxis: getDirection(segment) };
}

export function toFrame<S extends Space = 'plane'>(
  { origin, xAxis }: Frame<S>,
  point: Point<S>,
): Point<S> {
  const dx = point.x - origin.x;
  const dy = point.y - origin.y;
  return { x: dx * xAxis.x + dy * xAxis.y, y: dy * xAxis.x - dx * xAxis.y };
}

export function fromFrame<S extends Space = 'plane'>(
  { origin, xAxis }: Frame<S>,
  { x, y }: Point<S>,
): Point<S> {
  return { x: origin.x + x * xAxis.x - y * xAxis.y, y: origin.y + x * xAxis.y + y * xAxis.x };
}
