import {
  type Bounds,
  createBox,
  doBoundsOverlap,
  getBounds,
  listBoundsCorners,
} from '@/lib/geometry/bounds';
import { listPathEdges } from '@/lib/geometry/polygon';
import { splitSegmentByRing } from '@/lib/geometry/clip';
import type { Segment } from '@/lib/geometry/segment';

import { ObstacleGrid } from '../obstacleGrid';
import { type CanvasPoint, formatSegmentsPath } from '../paths';
import type { Shape } from '../shapes';
import { PAINTS } from './paints';
import { VIEWPORT } from './sheetLayout';

export type Label = { width: number; height: number; drawAt: (center: CanvasPoint) => Shape[] };

/** One way to show a label. `lines` are its leader or its dimension line, in sheet units. */
export type Placement = { label: Label; center: CanvasPoint; lines?: Segment[] };

export function isInViewport({ x, y }: CanvasPoint): boolean {
  return x >= VIEWPORT.minX && x <= VIEWPORT.maxX && y >= VIEWPORT.minY && y <= VIEWPORT.maxY;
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
    const box = createBox(center, label.width, label.height);
    this.avoidBox(box);
    this.labelBoxes.push(box);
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

  private isFree({ label, center, lines = [] }: Placement): boolean {
    const box = createBox(center, label.width, label.height);
    return (
      listBoundsCorners(box).every(isInViewport) &&
      this.grid.getCost(box, 1) === 0 &&
      !lines.some((line) => this.crossesLabel(line))
    );
  }
}
