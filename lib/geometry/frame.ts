import type { Point } from './point';
import { getDirection, type Segment } from './segment';

/** A local coordinate system. `xAxis` is a unit vector, and y increases to its left. */
export type Frame = { origin: Point; xAxis: Point };

export const PLANE_FRAME: Frame = { origin: { x: 0, y: 0 }, xAxis: { x: 1, y: 0 } };

export function getSegmentFrame(segment: Segment): Frame {
  return { origin: segment.start, xAxis: getDirection(segment) };
}

export function toFrame({ origin, xAxis }: Frame, point: Point): Point {
  const dx = point.x - origin.x;
  const dy = point.y - origin.y;
  return { x: dx * xAxis.x + dy * xAxis.y, y: dy * xAxis.x - dx * xAxis.y };
}

export function fromFrame({ origin, xAxis }: Frame, { x, y }: Point): Point {
  return { x: origin.x + x * xAxis.x - y * xAxis.y, y: origin.y + x * xAxis.y + y * xAxis.x };
}
