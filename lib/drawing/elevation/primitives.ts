import type { Bounds } from '@/lib/geometry/bounds';
import { INCHES_PER_FOOT } from '@/lib/geometry/units';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import type { TakeoffInputs } from '@/lib/model/takeoffInputs';
import { roundNumber } from '@/lib/utils/numbers';

import type { PathShape, Shape } from '../shapes';
import type { MaterialColors } from './palette';

export type Vertex = [x: number, y: number];

/** A fence style at one height and scale, with its colors. */
export type ElevationStyle = FenceStyle & {
  inputs: TakeoffInputs;
  heightFt: number;
  /** Drawing units per foot. */
  scale: number;
  colors: MaterialColors;
};

const EDGE_WIDTH = 0.5;

/** Converts `sizeIn` to drawing units, keeping thin parts at least `minSize` wide. */
export function scaleInches({ scale }: ElevationStyle, sizeIn: number, minSize = 0): number {
  return Math.max(minSize, (sizeIn * scale) / INCHES_PER_FOOT);
}

export function getCenterX({ minX, maxX }: Bounds): number {
  return (minX + maxX) / 2;
}

export function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** `count` values from `first` to `last`, evenly spaced. `count` must be at least 2. */
export function distributeEvenly(first: number, last: number, count: number): number[] {
  return listIndexes(count).map((index) => first + ((last - first) * index) / (count - 1));
}

export function formatPolyline(...vertices: Vertex[]): string {
  return `M${vertices.map(([x, y]) => `${roundNumber(x, 2)} ${roundNumber(y, 2)}`).join('L')}`;
}

export function formatPolygon(...vertices: Vertex[]): string {
  return `${formatPolyline(...vertices)}Z`;
}

export function formatBox({ minX, maxX, minY, maxY }: Bounds): string {
  return formatPolygon([minX, minY], [maxX, minY], [maxX, maxY], [minX, maxY]);
}

/** `box` with each top corner cut off by `cutWidth` and `cutHeight`. */
export function formatChamferedBox(box: Bounds, cutWidth: number, cutHeight: number): string {
  const { minX, maxX, minY, maxY } = box;
  return formatPolygon(
    [minX, maxY],
    [minX, minY + cutHeight],
    [minX + cutWidth, minY],
    [maxX - cutWidth, minY],
    [maxX, minY + cutHeight],
    [maxX, maxY],
  );
}

/** Slides the vertices of a path down by `grade` for each unit right of `originX`. */
export function shearShape(shape: Shape, originX: number, grade: number): Shape {
  if (shape.kind !== 'path' || grade === 0) return shape;
  const d = shape.d.replace(
    /([-\d.]+) ([-\d.]+)/g,
    (_, x: string, y: string) =>
      `${x} ${roundNumber(Number(y) + (Number(x) - originX) * grade, 2)}`,
  );
  return { ...shape, d };
}

/** A horizontal member across `box`, centered on `centerY`. */
export function formatRail(box: Bounds, centerY: number, thickness: number): string {
  return formatBox({ ...box, minY: centerY - thickness / 2, maxY: centerY + thickness / 2 });
}

/** All `paths` as one outlined shape, which keeps the number of native views small. */
export function drawSolid({ colors }: ElevationStyle, fill: string, ...paths: string[]): PathShape {
  return {
    kind: 'path',
    d: paths.join(''),
    fill,
    stroke: colors.edge,
    strokeWidth: EDGE_WIDTH,
    strokeLinejoin: 'round',
  };
}

export function drawLines(stroke: string, strokeWidth: number, ...paths: string[]): PathShape {
  return { kind: 'path', d: paths.join(''), stroke, strokeWidth, strokeLinecap: 'round' };
}

/** Spreads `paths` over the material's board tones in an irregular, repeatable order. */
export function drawBoards(style: ElevationStyle, paths: string[]): PathShape[] {
  const tones = style.colors.boards;
  const getToneIndex = (index: number): number => (index + Math.floor(index / 4)) % tones.length;
  return tones
    .map((tone, toneIndex) =>
      drawSolid(style, tone, ...paths.filter((_, index) => getToneIndex(index) === toneIndex)),
    )
    .filter(({ d }) => d !== '');
}
