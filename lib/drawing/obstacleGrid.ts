import { type Bounds, doBoundsOverlap } from '@/lib/geometry/bounds';
import type { Segment } from '@/lib/geometry/segment';

type Obstacle = Bounds & { line: Segment<'canvas'> | null };
/** Inclusive. `lastColumn` and `lastRow` may be fractional. */
type CellRange = { firstColumn: number; lastColumn: number; firstRow: number; lastRow: number };

const CELLS_PER_SIDE = 24;
const ROW_LENGTH = CELLS_PER_SIDE + 1;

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
  private readonly cells = new Array<Obstacle[] | undefined>(ROW_LENGTH ** 2);

  constructor(bounds: Bounds) {
    this.bounds = bounds;
    this.cellSize = Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY) / CELLS_PER_SIDE;
  }

  addBox({ minX, minY, maxX, maxY }: Bounds): void {
    this.addObstacle({ minX, minY, maxX, maxY, line: null });
  }

  addLine(line: Segment<'canvas'>): void {
    const { start, end } = line;
    const isRightward = start.x < end.x;
    const isDownward = start.y < end.y;
    this.addObstacle({
      minX: isRightward ? start.x : end.x,
      minY: isDownward ? start.y : end.y,
      maxX: isRightward ? end.x : start.x,
      maxY: isDownward ? end.y : start.y,
      line,
    });
  }

  isObstructed(box: Bounds): boolean {
    const { minX, minY, maxX, maxY } = box;
    const { firstColumn, lastColumn, firstRow, lastRow } = this.getCellRange(box);
    for (let row = firstRow; row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        const cell = this.cells[row * ROW_LENGTH + column];
        if (!cell) continue;
        for (let index = 0; index < cell.length; index++) {
          const other = cell[index];
          const isOverlapping =
            other.minX < maxX && minX < other.maxX && other.minY < maxY && minY < other.maxY;
          if (isOverlapping && (!other.line || doesLineCrossBox(other.line, box))) return true;
        }
      }
    }
    return false;
  }

  private addObstacle(obstacle: Obstacle): void {
    if (!doBoundsOverlap(obstacle, this.bounds)) return;
    const { firstColumn, lastColumn, firstRow, lastRow } = this.getCellRange(obstacle);
    for (let row = firstRow; row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        (this.cells[row * ROW_LENGTH + column] ??= []).push(obstacle);
      }
    }
  }

  /** The cells that `box` touches. It runs for every box of every label, so it calls nothing. */
  private getCellRange({ minX, minY, maxX, maxY }: Bounds): CellRange {
    const { bounds, cellSize } = this;
    const lastColumn = (maxX - bounds.minX) / cellSize;
    const lastRow = (maxY - bounds.minY) / cellSize;
    return {
      firstColumn: minX > bounds.minX ? ((minX - bounds.minX) / cellSize) | 0 : 0,
      firstRow: minY > bounds.minY ? ((minY - bounds.minY) / cellSize) | 0 : 0,
      lastColumn: lastColumn > CELLS_PER_SIDE ? CELLS_PER_SIDE : lastColumn,
      lastRow: lastRow > CELLS_PER_SIDE ? CELLS_PER_SIDE : lastRow,
    };
  }
}
