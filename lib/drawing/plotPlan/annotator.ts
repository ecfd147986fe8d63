import {
  type Bounds,
  createBox,
  doBoundsOverlap,
  getBounds,
  listBoundsCorners,
} from '@/lib/geometry/bounds';
import { splitSegmentByRing } from '@/lib/geometry/clip';
import { translatePoint } from '@/lib/geometry/point';
import { listPathEdges } from '@/lib/geometry/polygon';
import type { Segment } from '@/lib/geometry/segment';

import { ObstacleGrid } from '../obstacleGrid';
import { type CanvasPoint, formatSegmentsPath } from '../paths';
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

/** One way to show a label. `lines` are its leader or its dimension line, in sheet units. */
export type Placement = { label: Label; center: CanvasPoint; lines?: Segment[] };

/** How far a box may reach beyond the tilted text that it covers, in points. */
const MAX_BOX_EXCESS = 1.5;

export function isInViewport({ x, y }: CanvasPoint): boolean {
  return x >= VIEWPORT.minX && x <= VIEWPORT.maxX && y >= VIEWPORT.minY && y <= VIEWPORT.maxY;
}

/** Upright boxes that cover the label: one, or a staircase along a diagonal label. */
function listCoveringBoxes({ label, center }: Placement): Bounds[] {
  const { width, height, rotationRad = 0 } = label;
  if (rotationRad === 0) return [createBox(center, width, height)];
  const direction = { x: Math.cos(rotationRad), y: Math.sin(rotationRad) };
  const [cos, sin] = [Math.abs(direction.x), Math.abs(direction.y)];
  const boxCount = Math.max(1, Math.ceil((width * cos * sin) / MAX_BOX_EXCESS));
  const step = width / boxCount;
  // A side that runs across the text is only as long as the text is thick.
  const boxWidth = step * cos + height * sin ** 2;
  const boxHeight = step * sin + height * cos ** 2;
  return Array.from({ length: boxCount }, (_, index) =>
    createBox(
      translatePoint(center, direction, (index + 0.5) * step - width / 2),
      boxWidth,
      boxHeight,
    ),
  );
}

/** Places labels one at a time, so that no label touches a line, a leader or another label. */
export class Annotator {
  readonly shapes: Shape[] = [];
  private readonly grid = new ObstacleGrid(VIEWPORT);
  private readonly labelBoxes: Bounds[] = [];

  avoidPath(path: readonly CanvasPoint[]): void {
    for (const edge of listPathEdges(path)) this.grid.addLine(edge, 1);
  }

  avoidRing(ring: readonly CanvasPoint[]): void {
    this.avoidPath([...ring, ring[0]]);
  }

  avoidBox(box: Bounds): void {
    this.grid.addBox(box, 1);
  }

  /** Draws the first free placement. Returns false, and draws nothing, if there is none. */
  placeLabel(placements: readonly Placement[]): boolean {
    const placement = placements.find((candidate) => this.isFree(candidate));
    if (!placement) return false;
    const { label, center, lines = [] } = placement;
    for (const box of listCoveringBoxes(placement)) {
      this.avoidBox(box);
      this.labelBoxes.push(box);
    }
    for (const line of lines) this.grid.addLine(line, 1);
    const d = formatSegmentsPath(lines, (point) => point);
    this.shapes.push({ kind: 'path', d, ...PAINTS.dimension }, ...label.drawAt(center));
    return true;
  }

  crossesLabel(line: Segment): boolean {
    const lineBox = getBounds([line.start, line.end]);
    return this.labelBoxes.some(
      (box) =>
        doBoundsOverlap(box, lineBox) &&
        splitSegmentByRing(line, listBoundsCorners(box)).inside.length > 0,
    );
  }

  private isBoxFree(box: Bounds): boolean {
    return (
      isInViewport({ x: box.minX, y: box.minY }) &&
      isInViewport({ x: box.maxX, y: box.maxY }) &&
      this.grid.getCost(box, 1) === 0
    );
  }

  private isFree(placement: Placement): boolean {
    return (
      listCoveringBoxes(placement).every((box) => this.isBoxFree(box)) &&
      !placement.lines?.some((line) => this.crossesLabel(line))
    );
  }
}
