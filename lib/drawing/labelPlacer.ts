import {
  type Bounds,
  doBoundsOverlap,
  getBounds,
  listBoundsCorners,
  type Size,
} from '@/lib/geometry/bounds';
import { splitSegmentByRing } from '@/lib/geometry/clip';
import type { CanvasPoint } from '@/lib/geometry/point';
import type { Segment } from '@/lib/geometry/segment';

import { ObstacleGrid } from './obstacleGrid';

/** One way to show a label. Its size is measured before the rotation. */
export type LabelPlacement = {
  label: Size & { rotationRad?: number };
  center: CanvasPoint;
  /** The label's leader or dimension line. */
  lines?: Segment<'canvas'>[];
};

const DEFAULT_MAX_BOX_EXCESS = 1.5;

/**
 * Calls `visit` with the upright boxes that cover the label: one, or a staircase along a diagonal
 * label. Stops at the first call that returns false, and returns whether none did.
 */
function visitCoveringBoxes(
  { label, center }: LabelPlacement,
  maxBoxExcess: number,
  visit: (box: Bounds) => boolean,
): boolean {
  const { width, height, rotationRad = 0 } = label;
  const directionX = Math.cos(rotationRad);
  const directionY = Math.sin(rotationRad);
  const cos = Math.abs(directionX);
  const sin = Math.abs(directionY);
  const boxCount = Math.max(1, Math.ceil((width * cos * sin) / maxBoxExcess));
  const step = width / boxCount;
  // A side that runs across the text is only as long as the text is thick.
  const halfWidth = (step * cos + height * sin * sin) / 2;
  const halfHeight = (step * sin + height * cos * cos) / 2;
  for (let index = 0; index < boxCount; index++) {
    const offset = (index + 0.5) * step - width / 2;
    const x = center.x + offset * directionX;
    const y = center.y + offset * directionY;
    const box = {
      minX: x - halfWidth,
      minY: y - halfHeight,
      maxX: x + halfWidth,
      maxY: y + halfHeight,
    };
    if (!visit(box)) return false;
  }
  return true;
}

function containsBox(outer: Bounds, inner: Bounds): boolean {
  return (
    inner.minX >= outer.minX &&
    inner.maxX <= outer.maxX &&
    inner.minY >= outer.minY &&
    inner.maxY <= outer.maxY
  );
}

/** Places labels one at a time inside `bounds`, clear of the obstacles and of each other. */
export class LabelPlacer {
  private readonly bounds: Bounds;
  private readonly maxBoxExcess: number;
  private readonly grid: ObstacleGrid;
  private readonly labelBoxes: Bounds[] = [];

  /** `maxBoxExcess` is how far a box may reach beyond the tilted text that it covers, in points. */
  constructor(bounds: Bounds, maxBoxExcess = DEFAULT_MAX_BOX_EXCESS) {
    this.maxBoxExcess = maxBoxExcess;
    this.bounds = bounds;
    this.grid = new ObstacleGrid(bounds);
  }

  avoidLine(line: Segment<'canvas'>): void {
    this.grid.addLine(line);
  }

  avoidPath(path: readonly CanvasPoint[]): void {
    for (let index = 1; index < path.length; index++) {
      this.grid.addLine({ start: path[index - 1], end: path[index] });
    }
  }

  avoidRing(ring: readonly CanvasPoint[]): void {
    this.avoidPath([...ring, ring[0]]);
  }

  avoidBox(box: Bounds): void {
    this.grid.addBox(box);
  }

  /** Reserves and returns the first free placement, if there is one. */
  reservePlacement<Placement extends LabelPlacement>(
    placements: readonly Placement[],
  ): Placement | undefined {
    const placement = placements.find((candidate) => this.isFree(candidate));
    if (!placement) return undefined;
    visitCoveringBoxes(placement, this.maxBoxExcess, (box) => {
      this.avoidBox(box);
      this.labelBoxes.push(box);
      return true;
    });
    for (const line of placement.lines ?? []) this.avoidLine(line);
    return placement;
  }

  crossesLabel(line: Segment<'canvas'>): boolean {
    const lineBox = getBounds([line.start, line.end]);
    return this.labelBoxes.some(
      (box) =>
        doBoundsOverlap(box, lineBox) &&
        splitSegmentByRing(line, listBoundsCorners(box)).inside.length > 0,
    );
  }

  private isFree(placement: LabelPlacement): boolean {
    return (
      visitCoveringBoxes(
        placement,
        this.maxBoxExcess,
        (box) => containsBox(this.bounds, box) && !this.grid.isObstructed(box),
      ) && !placement.lines?.some((line) => this.crossesLabel(line))
    );
  }
}
