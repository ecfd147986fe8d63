import type { Point } from '@/lib/geometry/point';
import type { Segment } from '@/lib/geometry/segment';

/** A position in a drawing's own units. y increases downward. */
export type CanvasPoint = { x: number; y: number };
export type ToCanvas = (point: Point) => CanvasPoint;

export function formatPoint({ x, y }: CanvasPoint): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

/** SVG path data for a polyline or a ring. */
export function formatPath(points: readonly Point[], toCanvas: ToCanvas, isClosed = false): string {
  if (points.length === 0) return '';
  return `M${points.map((point) => formatPoint(toCanvas(point))).join('L')}${isClosed ? 'Z' : ''}`;
}

export function formatCircle({ x, y }: CanvasPoint, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${formatPoint({ x: x - radius, y })}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** SVG path data with one subpath for each segment. */
export function formatSegmentsPath(segments: readonly Segment[], toCanvas: ToCanvas): string {
  return segments
    .map(({ start, end }) => `M${formatPoint(toCanvas(start))}L${formatPoint(toCanvas(end))}`)
    .join('');
}
