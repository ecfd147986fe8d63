import { z } from 'zod';

/** A position or a vector in the plan's plane, in feet. x increases rightward and y upward. */
export const pointSchema = z.object({ x: z.number(), y: z.number() });
export type Point = z.infer<typeof pointSchema>;

/** Positions closer than this are the same position. */
export const TOLERANCE_FT = 0.01;

export function addPoints(a: Point, b: Point): Point {
  return { x: a.x + b.x, y: a.y + b.y };
}

export function subtractPoints(a: Point, b: Point): Point {
  return { x: a.x - b.x, y: a.y - b.y };
}

/** Returns `point` moved by `factor` times `vector`. */
export function translatePoint(point: Point, vector: Point, factor: number): Point {
  return { x: point.x + vector.x * factor, y: point.y + vector.y * factor };
}

/** Rotates counterclockwise about the origin. */
export function rotatePoint(point: Point, angleRad: number): Point {
  const cos = Math.cos(angleRad);
  const sin = Math.sin(angleRad);
  return { x: point.x * cos - point.y * sin, y: point.x * sin + point.y * cos };
}

export function getDistance(a: Point, b: Point): number {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  return Math.sqrt(dx * dx + dy * dy);
}

export function getDotProduct(a: Point, b: Point): number {
  return a.x * b.x + a.y * b.y;
}

export function getCrossProduct(a: Point, b: Point): number {
  return a.x * b.y - a.y * b.x;
}

export function isSamePoint(a: Point, b: Point): boolean {
  return getDistance(a, b) < TOLERANCE_FT;
}
