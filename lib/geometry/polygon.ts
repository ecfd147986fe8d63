import { memoizeByReference } from '@/lib/utils/memoize';

import { getBounds, getBoundsCenter } from './bounds';
import { getCrossProduct, type Point, type Space } from './point';
import { getPointAtFraction, type Segment } from './segment';

/** The edges of an open polyline. */
export function listPathEdges<S extends Space = 'plane'>(path: readonly Point<S>[]): Segment<S>[] {
  return path.slice(1).map((end, index) => ({ start: path[index], end }));
}

/** The edges of a ring, whose first point is not repeated at its end. */
export function listRingEdges<S extends Space = 'plane'>(ring: readonly Point<S>[]): Segment<S>[] {
  return ring.map((start, index) => ({ start, end: ring[(index + 1) % ring.length] }));
}

/** Positive for a counterclockwise ring. */
export function getSignedArea<S extends Space = 'plane'>(ring: readonly Point<S>[]): number {
  let doubleArea = 0;
  for (let index = 0; index < ring.length; index++) {
    doubleArea += getCrossProduct(ring[index], ring[(index + 1) % ring.length]);
  }
  return doubleArea / 2;
}

/** Consecutive edges of a ring: those that end at the indexes from `startIndex` up to `endIndex`. */
type RingSection = { minY: number; maxY: number; startIndex: number; endIndex: number };

const SECTION_EDGE_COUNT = 16;

const splitRing = memoizeByReference((ring: readonly Point<Space>[]): RingSection[] =>
  Array.from({ length: Math.ceil(ring.length / SECTION_EDGE_COUNT) }, (_, sectionIndex) => {
    const startIndex = sectionIndex * SECTION_EDGE_COUNT;
    const endIndex = Math.min(ring.length, startIndex + SECTION_EDGE_COUNT);
    const previous = ring[(startIndex || ring.length) - 1];
    const { minY, maxY } = getBounds([previous, ...ring.slice(startIndex, endIndex)]);
    return { minY, maxY, startIndex, endIndex };
  }),
);

/** The sections of `ring` that may have an edge from `minY` to `maxY`. A short ring is one section. */
export function listRingSections(
  ring: readonly Point<Space>[],
  minY: number,
  maxY: number,
): Pick<RingSection, 'startIndex' | 'endIndex'>[] {
  if (ring.length === 0) return [];
  if (ring.length <= SECTION_EDGE_COUNT) return [{ startIndex: 0, endIndex: ring.length }];
  return splitRing(ring).filter((section) => section.minY <= maxY && section.maxY >= minY);
}

/** Even-odd test. The result for a point on the boundary is unspecified. */
export function isPointInRing<S extends Space = 'plane'>(
  ring: readonly Point<S>[],
  { x, y }: Point<S>,
): boolean {
  let isInside = false;
  for (const { startIndex, endIndex } of listRingSections(ring, y, y)) {
    let start = ring[(startIndex || ring.length) - 1];
    let isAbove = start.y > y;
    for (let index = startIndex; index < endIndex; index++) {
      const end = ring[index];
      if (end.y > y !== isAbove) {
        isAbove = !isAbove;
        const crossingX = start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y);
        if (x < crossingX) isInside = !isInside;
      }
      start = end;
    }
  }
  return isInside;
}

/** The middle of the widest interior interval at half the ring's height. It suits a label. */
export function getInteriorPoint<S extends Space = 'plane'>(ring: readonly Point<S>[]): Point<S> {
  const center = getBoundsCenter(getBounds(ring));
  const { y } = center;
  const crossings = listRingEdges(ring)
    .filter(({ start, end }) => start.y > y !== end.y > y)
    .map((edge) => getPointAtFraction(edge, (y - edge.start.y) / (edge.end.y - edge.start.y)).x)
    .sort((a, b) => a - b);
  let widest = { x: center.x, width: 0 };
  for (let index = 0; index < crossings.length; index += 2) {
    const width = crossings[index + 1] - crossings[index];
    if (width > widest.width) widest = { x: crossings[index] + width / 2, width };
  }
  return { x: widest.x, y };
}
