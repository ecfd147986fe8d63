import { getBounds, type Size } from '@/lib/geometry/bounds';
import { type Frame, toFrame } from '@/lib/geometry/frame';
import { type CanvasPoint, getDotProduct, type Point, rotatePoint } from '@/lib/geometry/point';
import { RADIANS_PER_DEGREE } from '@/lib/geometry/projection';
import { findMinimum } from '@/lib/utils/findMinimum';

import { createCenteredToCanvas, getFitScale } from '../fit';

/** A point of the plane with its height above the ground, in feet. */
export type RaisedPoint = Point & { z: number };

/** An orthographic view from above. */
export type Camera = {
  /** In this frame, x runs to the viewer's right and y away from the viewer. */
  frame: Frame;
  /** Drawing units per foot across the view. */
  scale: number;
  /** The drawing units that one foot of height spans. */
  verticalScale: number;
  /** `point` is in `frame`. */
  projectPoint: (point: Point, z: number) => CanvasPoint;
};

/** How far the line of sight is below the horizontal. No roof is this steep, so none hides itself. */
const TILT_RAD = 36 * RADIANS_PER_DEGREE;
const DEPTH_FACTOR = Math.sin(TILT_RAD);
const HEIGHT_FACTOR = Math.cos(TILT_RAD);
const MAX_SCALE = 16;
const MARGIN_FRACTION = 0.06;

/** Counterclockwise from a view off the street. None looks straight along a side of a square lot. */
const DIRECTIONS_DEG = [28, 62, 118, 152, 208, 242, 298, 332];
export const DIRECTION_COUNT = DIRECTIONS_DEG.length;

function getViewFrame(directionIndex: number): Frame {
  const angleRad = DIRECTIONS_DEG[directionIndex] * RADIANS_PER_DEGREE;
  return { origin: { x: 0, y: 0 }, xAxis: rotatePoint({ x: 1, y: 0 }, angleRad) };
}

/** The index of the direction whose viewer stands most nearly along `vector` from the yard. */
export function findDirectionIndex(vector: Point): number {
  const getAlignment = (index: number): number =>
    getDotProduct(toFrame(getViewFrame(index), vector), { x: 0, y: 1 });
  return findMinimum([...DIRECTIONS_DEG.keys()], getAlignment) ?? 0;
}

function flattenPoint({ x, y }: Point, z: number): Point {
  return { x, y: y * DEPTH_FACTOR + z * HEIGHT_FACTOR };
}

/** The camera that centers `points`, which must not be empty, in a drawing of `size`. */
export function fitCamera(points: RaisedPoint[], directionIndex: number, size: Size): Camera {
  const frame = getViewFrame(directionIndex);
  const bounds = getBounds(points.map((point) => flattenPoint(toFrame(frame, point), point.z)));
  const margin = 2 * MARGIN_FRACTION * Math.min(size.width, size.height);
  const innerSize = { width: size.width - margin, height: size.height - margin };
  const scale = Math.min(getFitScale(bounds, innerSize), MAX_SCALE);
  const toCanvas = createCenteredToCanvas(bounds, scale, { x: size.width / 2, y: size.height / 2 });
  const { x: originX, y: originY } = toCanvas({ x: 0, y: 0 });
  const depthScale = scale * DEPTH_FACTOR;
  const verticalScale = scale * HEIGHT_FACTOR;
  return {
    frame,
    scale,
    verticalScale,
    projectPoint: ({ x, y }, z) => ({
      x: originX + x * scale,
      y: originY - y * depthScale - z * verticalScale,
    }),
  };
}
