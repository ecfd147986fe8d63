import type { CanvasPoint, Point, Space } from '@/lib/geometry/point';
import type { Segment } from '@/lib/geometry/segment';

export type ToCanvas<S extends Space = 'plane'> = (point: Point<S>) => CanvasPoint;

export function formatPoint({ x, y }: CanvasPoint): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

/** SVG path data for a polyline or a ring. */
export function formatPath<S extends Space = 'plane'>(
  points: readonly Point<S>[],
  toCanvas: ToCanvas<S>,
  isClosed = false,
): string {
  if (points.length === 0) return '';
  return `M${points.map((point) => formatPoint(toCanvas(point))).join('L')}${isClosed ? 'Z' : ''}`;
}

/** Like `formatPath`, for points that are already in the drawing's units. */
export function formatCanvasPath(points: readonly CanvasPoint[], isClosed = false): string {
  return formatPath(points, (point) => point, isClosed);
}

export function formatCircle({ x, y }: CanvasPoint, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${formatPoint({ x: x - radius, y })}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** SVG path data with one subpath for each segment. */
export function formatSegmentsPath<S extends Space = 'plane'>(
  segments: readonly Segment<S>[],
  toCanvas: ToCanvas<S>,
): string {
  return segments
    .map(({ start, end }) => `M${formatPoint(toCanvas(start))}L${formatPoint(toCanvas(end))}`)
    .join('');
}
