import { createBox, getBounds } from '@/lib/geometry/bounds';
import { splitSegmentByRing } from '@/lib/geometry/clip';
import type { CanvasPoint } from '@/lib/geometry/point';
import type { Segment } from '@/lib/geometry/segment';

import { type LabelPlacement, LabelPlacer } from '../labelPlacer';
import { formatSegmentsPath } from '../paths';
import type { Shape } from '../shapes';
import { PAINTS } from './paints';
import { VIEWPORT } from './sheetLayout';

/** `width` and `height` are measured before the rotation. */
export type Label = {
  width: number;
  height: number;
  rotationRad?: number;
  drawAt: (center: CanvasPoint) => Shape[];
};

export type Placement = LabelPlacement & { label: Label };

const AREA_LINE_PITCH = 7;
/** Later labels keep out of a square of this size, in points, at the tip of each tick and leader. */
const LINE_END_BOX_SIZE = 6;

export function isInViewport({ x, y }: CanvasPoint): boolean {
  return x >= VIEWPORT.minX && x <= VIEWPORT.maxX && y >= VIEWPORT.minY && y <= VIEWPORT.maxY;
}

/** Places and draws the labels of one plot plan sheet. */
export class Annotator extends LabelPlacer {
  readonly shapes: Shape[] = [];

  constructor() {
    super(VIEWPORT);
  }

  /** Keeps labels out of `ring` with lines too close together for one to fit between them. */
  avoidArea(ring: CanvasPoint[]): void {
    const { minX, minY, maxX, maxY } = getBounds(ring);
    const lastY = Math.min(maxY, VIEWPORT.maxY);
    for (let y = Math.max(minY, VIEWPORT.minY); y < lastY; y += AREA_LINE_PITCH) {
      const scanline: Segment<'canvas'> = { start: { x: minX, y }, end: { x: maxX, y } };
      for (const line of splitSegmentByRing(scanline, ring).inside) this.avoidLine(line);
    }
  }

  /** Draws the first free placement. Returns false, and draws nothing, if there is none. */
  placeLabel(placements: readonly Placement[]): boolean {
    const placement = this.reservePlacement(placements);
    if (!placement) return false;
    const { label, center, lines = [] } = placement;
    for (const tip of lines.flatMap(({ start, end }) => [start, end])) {
      this.avoidBox(createBox(tip, LINE_END_BOX_SIZE, LINE_END_BOX_SIZE));
    }
    const d = formatSegmentsPath(lines, (point) => point);
    this.shapes.push({ kind: 'path', d, ...PAINTS.dimension }, ...label.drawAt(center));
    return true;
  }
}
