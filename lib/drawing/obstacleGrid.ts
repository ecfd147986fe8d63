import { type Bounds, doBoundsOverlap } from '@/lib/geometry/bounds';
import type { Segment } from '@/lib/geometry/segment';

type Obstacle = { box: Bounds; line: Segment<'canvas'> | null };

const CELLS_PER_SIDE = 24;

/** The separating axis test along the line's normal. The caller has tested the other two axes. */
function doesLineCrossBox(
  { start, end }: Segment<'canvas'>,
  { minX, minY, maxX, maxY }: Bounds,
): boolean {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const separation = dx * (minY + maxY - 2 * start.y) - dy * (minX + maxX - 2 * start.x);
  return Math.abs(separation) < Math.abs(dy) * (maxX - minX) + Math.abs(dx) * (maxY - minY);
}

/** A uniform spatial index of the boxes and lines that labels avoid. */
export class ObstacleGrid {
  private readonly bounds: Bounds;
  private readonly cellSize: number;
  private readonly cells = new Array<Obstacle[] | undefined>((CELLS_PER_SIDE + 1) ** 2);

  constructor(bounds: Bounds) {
    this.bounds = bounds;
    this.cellSize = Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY) / CELLS_PER_SIDE;
  }

  addBox(box: Bounds): void {
    this.addObstacle({ box, line: null });
  }

  addLine(line: Segment<'canvas'>): void {
    const { start, end } = line;
    const box = {
      minX: Math.min(start.x, end.x),
      minY: Math.min(start.y, end.y),
      maxX: Math.max(start.x, end.x),
      maxY: Math.max(start.y, end.y),
    };
    this.addObstacle({ box, line });
  }

  isObstructed(box: Bounds): boolean {
    return this.visitCells(box, (cell) => {
      for (let index = 0; index < cell.length; index++) {
        const { box: obstacleBox, line } = cell[index];
        if (doBoundsOverlap(obstacleBox, box) && (!line || doesLineCrossBox(line, box)))
          return true;
      }
      return false;
    });
  }

  private addObstacle(obstacle: Obstacle): void {
    if (!doBoundsOverlap(obstacle.box, this.bounds)) return;
    this.visitCells(obstacle.box, (cell) => void cell.push(obstacle));
  }

  /** Calls `visit` with each cell that `box` touches, until it returns true. Returns whether it did. */
  private visitCells(box: Bounds, visit: (cell: Obstacle[]) => boolean | undefined): boolean {
    const { bounds, cellSize } = this;
    const firstColumn = Math.max(0, Math.floor((box.minX - bounds.minX) / cellSize));
    const firstRow = Math.max(0, Math.floor((box.minY - bounds.minY) / cellSize));
    const lastColumn = Math.min(CELLS_PER_SIDE, (box.maxX - bounds.minX) / cellSize);
    const lastRow = Math.min(CELLS_PER_SIDE, (box.maxY - bounds.minY) / cellSize);
    for (let row = firstRow; row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        if (visit((this.cells[row * (CELLS_PER_SIDE + 1) + column] ??= []))) return true;
      }
    }
    return false;
  }
}
