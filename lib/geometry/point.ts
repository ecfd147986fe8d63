import { z } from 'zod';

export type Space = 'plane' | 'canvas' | 'view' | 'page';

/**
 * A position or a vector; by default in the plan's plane, in feet, with y increasing upward.
 * `space` exists only in the type, where it makes mixing two coordinate spaces an error.
 */
export type Point<S extends Space = 'plane'> = { x: number; y: number; readonly space?: S };
/** In a drawing's own units. y increases downward. */
export type CanvasPoint = Point<'canvas'>;
/** In points from the top left corner of a view. */
export type ViewPoint = Point<'view'>;
/** In PDF points from the top left corner of the upright page. */
export type PagePoint = Point<'page'>;

export const pointSchema: z.ZodType<Point> = z.object({ x: z.number(), y: z.number() });

/** Positions closer than this are the same position. */
export const TOLERANCE_FT = 0.01;

export function addPoints<S extends Space = 'plane'>(a: Point<S>, b: Point<S>): Point<S> {
  return { x: a.x + b.x, y: a.y + b.y };
}

export function subtractPoints<S extends Space = 'plane'>(a: Point<S>, b: Point<S>): Point<S> {
  return { x: a.x - b.x, y: a.y - b.y };
}

/** Returns `point` moved by `factor` times `vector`. */
export function translatePoint<S extends Space = 'plane'>(
  point: Point<S>,
  vector: Point<S>,
  factor: number,
): Point<S> {
  return { x: point.x + vector.x * factor, y: point.y + vector.y * factor };
}

/** Rotates counterclockwise about the origin. */
export function rotatePoint<S extends Space = 'plane'>(
  point: Point<S>,
  angleRad: number,
): Point<S> {
  const cos = Math.cos(angleRad);
  const sin = Math.sin(angleRad);
  return { x: point.x * cos - point.y * sin, y: point.x * sin + point.y * cos };
}

export function getDistance<S extends Space = 'plane'>(a: Point<S>, b: Point<S>): number {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  return Math.sqrt(dx * dx + dy * dy);
}

export function getDotProduct<S extends Space = 'plane'>(a: Point<S>, b: Point<S>): number {
  return a.x * b.x + a.y * b.y;
}

export function getCrossProduct<S extends Space = 'plane'>(a: Point<S>, b: Point<S>): number {
  return a.x * b.y - a.y * b.x;
}

export function isSamePoint<S extends Space = 'plane'>(a: Point<S>, b: Point<S>): boolean {
  return getDistance(a, b) < TOLERANCE_FT;
}
