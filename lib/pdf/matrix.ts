import { type Bounds, getBounds, listBoundsCorners } from '@/lib/geometry/bounds';
import type { PagePoint } from '@/lib/geometry/point';

/** A PDF transformation matrix. */
export type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];

export const IDENTITY_MATRIX: Matrix = [1, 0, 0, 1, 0, 0];

/** The identity unless `numbers` has six elements. */
export function toMatrix(numbers: number[]): Matrix {
  return numbers.length === 6 ? (numbers as Matrix) : IDENTITY_MATRIX;
}

export function transformPoint([a, b, c, d, e, f]: Matrix, x: number, y: number): PagePoint {
  return { x: a * x + c * y + e, y: b * x + d * y + f };
}

/** The transformation that applies `first`, then `second`. */
export function multiplyMatrices(first: Matrix, second: Matrix): Matrix {
  const [a, b, c, d, e, f] = first;
  const { x, y } = transformPoint(second, e, f);
  return [
    a * second[0] + b * second[2],
    a * second[1] + b * second[3],
    c * second[0] + d * second[2],
    c * second[1] + d * second[3],
    x,
    y,
  ];
}

/** The bounding box of `bounds` after the transformation. */
export function transformBounds(matrix: Matrix, bounds: Bounds): Bounds {
  return getBounds(listBoundsCorners(bounds).map(({ x, y }) => transformPoint(matrix, x, y)));
}

export function invertMatrix([a, b, c, d, e, f]: Matrix): Matrix {
  const determinant = a * d - b * c;
  const adjugate = [d, -b, -c, a, c * f - d * e, b * e - a * f];
  return toMatrix(adjugate.map((element) => element / determinant));
}
