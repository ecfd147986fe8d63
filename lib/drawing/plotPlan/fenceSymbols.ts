import { createBox, listBoundsCorners } from '@/lib/geometry/bounds';
import { type CanvasPoint, rotatePoint, translatePoint } from '@/lib/geometry/point';
import {
  getDirection,
  getPointAtFraction,
  getSegmentLength,
  type Segment,
} from '@/lib/geometry/segment';
import type { ConstructionStatus } from '@/lib/model/plan';

import { formatCircle, formatPath, formatSegmentsPath } from '../paths';
import { PRINT_COLORS } from '../printColors';
import type { Paint, Shape } from '../shapes';
import { PAINTS } from './paints';
import { createTick } from './placements';

// Every symbol differs from the others in shape, so the sheet can be copied in black and white.

type Line = Segment<'canvas'>;
export type OldFenceStatus = Exclude<ConstructionStatus, 'new'>;

export const POST_SIZE = 4.6;
const MARK_PITCH = 15;
const RING_RADIUS = 2.1;
/** Long enough to show on both sides of a new fence that takes the old one's place. */
const SLASH = { radius: 5.5, angleRad: Math.PI / 3, offsets: [-1.4, 1.4] };

const OUTLINE = { ...PAINTS.fence, strokeWidth: 3.4 };
const CORE = { stroke: PRINT_COLORS.paper, strokeWidth: 1.7 };
/** The layered strokes of each style of new fence: solid, hollow, then hollow in dashes or dots. */
const STYLE_STROKES: Paint[][] = [
  [{ ...PAINTS.fence, strokeLinecap: 'round' }],
  [OUTLINE, CORE],
  [OUTLINE, { ...CORE, strokeDasharray: [4, 4] }],
  [OUTLINE, { ...CORE, strokeDasharray: [0.1, 3.4], strokeLinecap: 'round' }],
  [OUTLINE, { ...CORE, strokeDasharray: [8, 2, 1.5, 2] }],
  [OUTLINE, { ...CORE, strokeDasharray: [1.5, 7] }],
];

function drawLines(lines: Line[], paint: Paint): Shape {
  return { kind: 'path', d: formatSegmentsPath(lines, (point) => point), ...paint };
}

/** `styleIndex` is the style's index in `listNewStyles`. */
export function drawNewFence(spans: Line[], styleIndex: number): Shape[] {
  return STYLE_STROKES[styleIndex % STYLE_STROKES.length].map((paint) => drawLines(spans, paint));
}

export function drawPosts(centers: CanvasPoint[]): Shape {
  const squares = centers.map((center) =>
    listBoundsCorners<'canvas'>(createBox(center, POST_SIZE, POST_SIZE)),
  );
  const d = squares.map((square) => formatPath(square, (point) => point, true)).join('');
  return { kind: 'path', d, fill: PRINT_COLORS.fence };
}

function listMarkCenters(span: Line): CanvasPoint[] {
  const markCount = Math.ceil(getSegmentLength(span) / MARK_PITCH);
  return Array.from({ length: markCount }, (_, index) =>
    getPointAtFraction(span, (index + 0.5) / markCount),
  );
}

function listSlashes(span: Line, center: CanvasPoint): Line[] {
  const direction = getDirection(span);
  const slant = rotatePoint(direction, SLASH.angleRad);
  return SLASH.offsets.map((offset) => {
    const middle = translatePoint(center, direction, offset);
    return {
      start: translatePoint(middle, slant, -SLASH.radius),
      end: translatePoint(middle, slant, SLASH.radius),
    };
  });
}

/** Crosses for the owner's fence, rings for a neighbor's, and slashes for one that comes out. */
export function drawOldFence(spans: Line[], status: OldFenceStatus): Shape[] {
  const drawMarks = (listLines: (span: Line, center: CanvasPoint) => Line[]): Shape =>
    drawLines(
      spans.flatMap((span) => listMarkCenters(span).flatMap((center) => listLines(span, center))),
      PAINTS.oldFence,
    );
  if (status === 'to_remove') {
    const paint = { ...PAINTS.oldFence, strokeDasharray: [2, 2] };
    return [drawLines(spans, paint), drawMarks(listSlashes)];
  }
  const line = drawLines(spans, PAINTS.oldFence);
  if (status === 'existing') {
    const listCross = (span: Line, center: CanvasPoint): Line[] =>
      [1, -1].map((slant) => createTick(span, center, slant));
    return [line, drawMarks(listCross)];
  }
  const rings = spans.flatMap(listMarkCenters).map((center) => formatCircle(center, RING_RADIUS));
  return [line, { kind: 'path', d: rings.join(''), ...PAINTS.oldFence, fill: PRINT_COLORS.paper }];
}
