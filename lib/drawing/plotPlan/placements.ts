import { listBoundsCorners } from '@/lib/geometry/bounds';
import { splitSegmentByRing } from '@/lib/geometry/clip';
import { addPoints, type CanvasPoint, rotatePoint, translatePoint } from '@/lib/geometry/point';
import { listPathEdges } from '@/lib/geometry/polygon';
import { RADIANS_PER_DEGREE } from '@/lib/geometry/projection';
import {
  getDirection,
  getLeftNormal,
  getPointAtOffset,
  getSegmentLength,
  type Segment,
} from '@/lib/geometry/segment';
import { sumNumbers } from '@/lib/utils/numbers';

import { measureText } from '../measureText';
import type { Label, Placement } from './annotator';
import { VIEWPORT } from './sheetLayout';
import { drawText, type TextStyle } from './text';

/** A point on a line, and the unit vector toward the side on which a label goes. */
export type Anchor = { point: CanvasPoint; normal: CanvasPoint };
export type TextLine = [text: string, style: TextStyle];

const CENTERED_FRACTIONS = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8, 0.1, 0.9];
const LABEL_PADDING = 1.5;
const LABEL_LINE_SPACING = 1.18;
/** The baseline's distance above the bottom of its line, in ems. */
const DESCENT = 0.23;
/** Text this close to the vertical reads from the bottom, whichever way it leans. */
const MAX_TILT_DEG = 12;
export const SHORT_LEADER_LENGTHS = [18, 11, 28];
const LEADER_LENGTHS = [...SHORT_LEADER_LENGTHS, 42, 60, 85];
const LEADER_ANGLES_DEG = [30, -30, 0, 55, -55, 68, -68];
const TICK_RADIUS = 3.4;
const ARROW = { length: 3.6, angleRad: 0.3 };

export function createTextLabel(lines: TextLine[], rotationDeg = 0): Label {
  const widths = lines.map(
    ([text, { fontSize, isBold, letterSpacing = 0 }]) =>
      measureText(text, fontSize, isBold) + letterSpacing * text.length,
  );
  const heights = lines.map(([, { fontSize }]) => fontSize * LABEL_LINE_SPACING);
  const width = Math.max(...widths) + 2 * LABEL_PADDING;
  const height = sumNumbers(heights);
  const rotationRad = rotationDeg * RADIANS_PER_DEGREE;
  return {
    width,
    height,
    rotationRad,
    drawAt: (center) =>
      lines.map(([text, style], index) => {
        const y = sumNumbers(heights.slice(0, index + 1)) - height / 2 - DESCENT * style.fontSize;
        const position = addPoints(center, rotatePoint({ x: 0, y }, rotationRad));
        return drawText(text, position, { ...style, textAnchor: 'middle', rotationDeg });
      }),
  };
}

/** Anchors on the visible part of `path`. On a lot line, their normals point out of the lot. */
export function listAnchors(path: CanvasPoint[], fractions = CENTERED_FRACTIONS): Anchor[] {
  const viewportRing = listBoundsCorners<'canvas'>(VIEWPORT);
  const edges = listPathEdges(path).flatMap(
    (edge) => splitSegmentByRing(edge, viewportRing).inside,
  );
  if (edges.length === 0) return [];
  const lengths = edges.map(getSegmentLength);
  return fractions.map((fraction) => {
    let offset = fraction * sumNumbers(lengths);
    let index = 0;
    while (index < edges.length - 1 && offset > lengths[index]) offset -= lengths[index++];
    return { point: getPointAtOffset(edges[index], offset), normal: getLeftNormal(edges[index]) };
  });
}

export function flipAnchor({ point, normal }: Anchor): Anchor {
  return { point, normal: { x: -normal.x, y: -normal.y } };
}

export function addFlippedAnchors(anchors: Anchor[]): Anchor[] {
  return [...anchors, ...anchors.map(flipAnchor)];
}

/** The rotation of text along the anchor's line, reading from the left or from the bottom. */
export function getTextRotation({ normal }: Anchor): number {
  const angleDeg = Math.atan2(normal.y, normal.x) / RADIANS_PER_DEGREE + 90;
  const minAngleDeg = -90 - MAX_TILT_DEG;
  return ((angleDeg - minAngleDeg) % 180) + minAngleDeg;
}

export function getPlacementBeside(
  label: Label,
  { point, normal }: Anchor,
  gap: number,
): Placement {
  const { x, y } = rotatePoint(normal, -(label.rotationRad ?? 0));
  const extent = (Math.abs(x) * label.width + Math.abs(y) * label.height) / 2;
  return { label, center: translatePoint(point, normal, gap + extent) };
}

/** Text that is parallel to the anchor's line. */
export function createAlignedLabel(lines: TextLine[], anchor: Anchor): Label {
  return createTextLabel(lines, getTextRotation(anchor));
}

export function listPlacementsAlong(
  lines: TextLine[],
  anchors: Anchor[],
  gaps: number[],
): Placement[] {
  return gaps.flatMap((gap) =>
    anchors.map((anchor) => getPlacementBeside(createAlignedLabel(lines, anchor), anchor, gap)),
  );
}

/** A short stroke through `center` at 45° to `line`. `slant` is 1 or -1. */
export function createTick(
  line: Segment<'canvas'>,
  center: CanvasPoint,
  slant: number,
): Segment<'canvas'> {
  const direction = rotatePoint(getDirection(line), (slant * Math.PI) / 4);
  return {
    start: translatePoint(center, direction, -TICK_RADIUS),
    end: translatePoint(center, direction, TICK_RADIUS),
  };
}

function createLeader(
  tip: CanvasPoint,
  direction: CanvasPoint,
  length: number,
): Segment<'canvas'>[] {
  const barbEnds = [ARROW.angleRad, -ARROW.angleRad].map((angleRad) =>
    translatePoint(tip, rotatePoint(direction, angleRad), ARROW.length),
  );
  return [translatePoint(tip, direction, length), ...barbEnds].map((end) => ({ start: tip, end }));
}

/** Positions away from the anchors, each with an arrow back to its anchor, shortest first. */
export function listLeaderPlacements(
  label: Label,
  anchors: Anchor[],
  lengths = LEADER_LENGTHS,
): Placement[] {
  return lengths.flatMap((length) =>
    anchors.flatMap(({ point, normal }) =>
      LEADER_ANGLES_DEG.map((angleDeg) => {
        // Mirrored on the left and right, so that leaders on both sides of a lot rise alike.
        const direction = rotatePoint(
          normal,
          (normal.x > 0 ? -angleDeg : angleDeg) * RADIANS_PER_DEGREE,
        );
        const { x, y } = rotatePoint(direction, -(label.rotationRad ?? 0));
        const extent = Math.min(label.width / Math.abs(x), label.height / Math.abs(y)) / 2;
        const center = translatePoint(point, direction, length + extent);
        return { label, center, lines: createLeader(point, direction, length) };
      }),
    ),
  );
}
