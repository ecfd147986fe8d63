import { type Bounds, createBox } from '@/lib/geometry/bounds';
import type { Segment } from '@/lib/geometry/segment';

import { BOLD_WIDTHS, REGULAR_WIDTHS } from './fontMetrics';
import { ObstacleGrid } from './obstacleGrid';
import type { CanvasPoint } from './paths';

const UNITS_PER_EM = 1000;

/** The width of `text` in Inter, without kerning. An unlisted character counts as one em. */
export function measureText(text: string, fontSize: number, isBold = false): number {
  const widths = isBold ? BOLD_WIDTHS : REGULAR_WIDTHS;
  let totalWidth = 0;
  for (const character of text) {
    // An accented letter is as wide as its base letter.
    totalWidth +=
      widths.get(character) ?? widths.get(character.normalize('NFD')[0]) ?? UNITS_PER_EM;
  }
  return (totalWidth * fontSize) / UNITS_PER_EM;
}

export type LabelRequest = {
  width: number;
  height: number;
  /** Centers of the label's box, best first. */
  candidates: readonly CanvasPoint[];
  /** With no free candidate, a required label takes the least obstructed one. */
  isRequired?: boolean;
};

export type LabelObstacles = { boxes: readonly Bounds[]; lines: readonly Segment[] };

/** A label across a line is still legible, unlike one on another label or out of bounds. */
const COSTS = { line: 1, box: 10, label: 100, outOfBounds: 10000 };

function containsBox(outer: Bounds, inner: Bounds): boolean {
  return (
    inner.minX >= outer.minX &&
    inner.maxX <= outer.maxX &&
    inner.minY >= outer.minY &&
    inner.maxY <= outer.maxY
  );
}

function chooseCenter(
  request: LabelRequest,
  grid: ObstacleGrid,
  bounds: Bounds,
): CanvasPoint | null {
  let bestCenter: CanvasPoint | null = null;
  let bestCost = request.isRequired ? Infinity : COSTS.line;
  for (const center of request.candidates) {
    const box = createBox(center, request.width, request.height);
    const cost = containsBox(bounds, box) ? grid.getCost(box, bestCost) : COSTS.outOfBounds;
    if (cost === 0) return center;
    if (cost < bestCost) {
      bestCenter = center;
      bestCost = cost;
    }
  }
  return bestCenter;
}

export type LabelPlacer = (
  requests: readonly LabelRequest[],
  obstacles: LabelObstacles,
) => (CanvasPoint | null)[];

/** Like `placeLabels`, but each call also avoids the obstacles and labels of earlier calls. */
export function createLabelPlacer(bounds: Bounds): LabelPlacer {
  const grid = new ObstacleGrid(bounds);
  return (requests, { boxes, lines }) => {
    for (const box of boxes) grid.addBox(box, COSTS.box);
    for (const line of lines) grid.addLine(line, COSTS.line);
    return requests.map((request) => {
      const center = chooseCenter(request, grid, bounds);
      if (center) grid.addBox(createBox(center, request.width, request.height), COSTS.label);
      return center;
    });
  };
}

/**
 * Gives each request, in order, its first candidate that is inside `bounds` and clear of the
 * obstacles and of earlier labels. The result is null for a request with no such candidate.
 */
export function placeLabels(
  requests: readonly LabelRequest[],
  obstacles: LabelObstacles,
  bounds: Bounds,
): (CanvasPoint | null)[] {
  return createLabelPlacer(bounds)(requests, obstacles);
}
