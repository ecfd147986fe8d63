import { getBounds, getBoundsCenter } from './bounds';
import { type Frame, fromFrame, getSegmentFrame, toFrame } from './frame';
import { getClosestPathPoint } from './path';
import {
  addPoints,
  getCrossProduct,
  getDotProduct,
  type Point,
  rotatePoint,
  subtractPoints,
} from './point';
import { getDirection, getPointAtFraction, getSegmentLength, type Segment } from './segment';

export type Transform = (point: Point) => Point;

/** The rotation, uniform scale and translation that maps `source`, of nonzero length, onto `target`. */
export function createSimilarity(source: Segment, target: Segment): Transform {
  const [sourceFrame, targetFrame] = [getSegmentFrame(source), getSegmentFrame(target)];
  const scale = getSegmentLength(target) / getSegmentLength(source);
  return (point) => {
    const { x, y } = toFrame(sourceFrame, point);
    return fromFrame(targetFrame, { x: x * scale, y: y * scale });
  };
}

function getMidpointFrame(segment: Segment): Frame {
  return { origin: getPointAtFraction(segment, 0.5), xAxis: getDirection(segment) };
}

/** The rigid transform that gives `source` the midpoint and direction of `target`. */
export function createAlignment(source: Segment, target: Segment): Transform {
  const [sourceFrame, targetFrame] = [getMidpointFrame(source), getMidpointFrame(target)];
  return (point) => fromFrame(targetFrame, toFrame(sourceFrame, point));
}

export function createRotation(center: Point, angleRad: number): Transform {
  return (point) => addPoints(center, rotatePoint(subtractPoints(point, center), angleRad));
}

/** The translation that gives the bounds of `points` the center `target`. */
export function createCentering(points: readonly Point[], target: Point): Transform {
  const offset = subtractPoints(target, getBoundsCenter(getBounds(points)));
  return (point) => addPoints(point, offset);
}

function getCentroid(points: readonly Point[]): Point {
  const { x, y } = points.reduce(addPoints);
  return { x: x / points.length, y: y / points.length };
}

/** The rigid transform that minimizes the squared distances from `sources` to `targets`. */
function createLeastSquaresFit(sources: Point[], targets: Point[]): Transform {
  const [sourceCenter, targetCenter] = [getCentroid(sources), getCentroid(targets)];
  let [sine, cosine] = [0, 0];
  sources.forEach((source, index) => {
    const a = subtractPoints(source, sourceCenter);
    const b = subtractPoints(targets[index], targetCenter);
    sine += getCrossProduct(a, b);
    cosine += getDotProduct(a, b);
  });
  const angleRad = Math.atan2(sine, cosine);
  return (point) =>
    addPoints(targetCenter, rotatePoint(subtractPoints(point, sourceCenter), angleRad));
}

const FIT_ITERATION_COUNT = 30;

/** Iterative closest point: the rigid transform near `initial` that lays `points` on `edges`. */
export function fitToEdges(points: Point[], edges: Segment[], initial: Transform): Transform {
  let transform = initial;
  for (let iteration = 0; iteration < FIT_ITERATION_COUNT; iteration++) {
    const targets = points
      .map(transform)
      .map((point) => getClosestPathPoint(edges, point)?.point ?? point);
    transform = createLeastSquaresFit(points, targets);
  }
  return transform;
}
