import type { Bounds } from '@/lib/geometry/bounds';

/** Covers the widest stroke or marker around a point, in points. */
const MARGIN = 16;
/** A crop's edges are multiples of this, so that a small movement changes no layout. */
const STEP = 32;

/**
 * The part of the canvas-space `viewBounds` that shows `contentBounds`, which is in feet.
 * Returns null if the content is out of view or empty.
 */
export function getCropBounds(
  contentBounds: Bounds,
  scale: number,
  viewBounds: Bounds,
): Bounds | null {
  const alignEdge = (position: number, origin: number, round: (value: number) => number): number =>
    origin + round((position - origin) / STEP) * STEP;
  const { minX, minY, maxX, maxY } = viewBounds;
  const crop = {
    minX: Math.max(minX, alignEdge(contentBounds.minX * scale - MARGIN, minX, Math.floor)),
    maxX: Math.min(maxX, alignEdge(contentBounds.maxX * scale + MARGIN, minX, Math.ceil)),
    minY: Math.max(minY, alignEdge(-contentBounds.maxY * scale - MARGIN, minY, Math.floor)),
    maxY: Math.min(maxY, alignEdge(-contentBounds.minY * scale + MARGIN, minY, Math.ceil)),
  };
  return crop.minX < crop.maxX && crop.minY < crop.maxY ? crop : null;
}
