import { type Bounds, doBoundsOverlap } from '@/lib/geometry/bounds';
import type { Point } from '@/lib/geometry/point';
import type { Segment } from '@/lib/geometry/segment';
import { clampNumber } from '@/lib/utils/numbers';

import type { Paint, PathShape } from '../shapes';

/** Path data with its paint. Within a solid, a mark of a later `stage` covers an earlier one. */
export type Mark = { stage: number; paint: Paint; d: string };

/** Something upright. The ground lines of two solids do not cross, so one is wholly in front. */
export type Solid = {
  /** The near edge of the solid's footprint, from left to right, in the camera's frame. */
  groundLine: Segment;
  /** The solid's extent in the drawing. */
  bounds: Bounds;
  marks: Mark[];
};

/** Solids that meet at a post or a seam have the same depth there, and need no order. */
const DEPTH_TOLERANCE_FT = 0.02;

export function orderLeftToRight(a: Point, b: Point): Segment {
  return a.x <= b.x ? { start: a, end: b } : { start: b, end: a };
}

/** The y of `line`, which runs left to right, at `x` or at its nearest end. */
export function getDepthAt({ start, end }: Segment, x: number): number {
  if (end.x === start.x) return (start.y + end.y) / 2;
  return start.y + (end.y - start.y) * clampNumber((x - start.x) / (end.x - start.x), 0, 1);
}

/** Positive when `a` is behind `b`. Solids that only adjoin count too, since strokes have width. */
function compareDepths({ groundLine: a }: Solid, { groundLine: b }: Solid): number {
  const x = (Math.max(a.start.x, b.start.x) + Math.min(a.end.x, b.end.x)) / 2;
  const differenceFt = getDepthAt(a, x) - getDepthAt(b, x);
  return Math.abs(differenceFt) < DEPTH_TOLERANCE_FT ? 0 : differenceFt;
}

/** For each solid, the indexes of those that it covers. `solids` are sorted by left edge. */
function listCoveredIndexes(solids: Solid[]): number[][] {
  const coveredIndexes = solids.map((): number[] => []);
  solids.forEach((solid, index) => {
    for (let otherIndex = index + 1; otherIndex < solids.length; otherIndex++) {
      const other = solids[otherIndex];
      if (other.bounds.minX >= solid.bounds.maxX) break;
      if (!doBoundsOverlap(solid.bounds, other.bounds)) continue;
      const difference = compareDepths(solid, other);
      if (difference > 0) coveredIndexes[otherIndex].push(index);
      else if (difference < 0) coveredIndexes[index].push(otherIndex);
    }
  });
  return coveredIndexes;
}

/** Groups `solids` from back to front. No two in a layer hide each other. */
function groupIntoLayers(unsortedSolids: Solid[]): Solid[][] {
  const solids = [...unsortedSolids].sort((a, b) => a.bounds.minX - b.bounds.minX);
  const coveredIndexes = listCoveredIndexes(solids);
  const layerIndexes = new Map<number, number>();
  const getLayerIndex = (index: number): number => {
    const knownLayerIndex = layerIndexes.get(index);
    if (knownLayerIndex !== undefined) return knownLayerIndex;
    // The provisional entry ends a cycle, which only intersecting solids can form.
    layerIndexes.set(index, 0);
    let layerIndex = 0;
    for (const coveredIndex of coveredIndexes[index]) {
      layerIndex = Math.max(layerIndex, getLayerIndex(coveredIndex) + 1);
    }
    layerIndexes.set(index, layerIndex);
    return layerIndex;
  };
  const layers: Solid[][] = [];
  solids.forEach((solid, index) => (layers[getLayerIndex(index)] ??= []).push(solid));
  return layers;
}

/** One path for each stage and paint. Paints are compared by reference. */
function mergeMarks(marks: Mark[]): PathShape[] {
  const pathsByStage: Map<Paint, string>[] = [];
  for (const { stage, paint, d } of marks) {
    if (d === '') continue;
    const paths = (pathsByStage[stage] ??= new Map());
    paths.set(paint, (paths.get(paint) ?? '') + d);
  }
  return pathsByStage.flatMap((paths) =>
    [...paths].map(([paint, d]): PathShape => ({ kind: 'path', d, ...paint })),
  );
}

/** Paints `solids` from back to front, in as few paths as their order allows. */
export function paintSolids(solids: Solid[]): PathShape[] {
  return groupIntoLayers(solids).flatMap((layer) =>
    mergeMarks(layer.flatMap(({ marks }) => marks)),
  );
}
