import type { Size } from '@/lib/geometry/bounds';
import { type CanvasPoint, translatePoint } from '@/lib/geometry/point';
import { getLeftNormal, getPointAtFraction, type Segment } from '@/lib/geometry/segment';

import { measureText } from '../measureText';

const PILL = { fontSize: 12, height: 22, paddingX: 8, letterSpacing: 0 };
const CAPTION = { fontSize: 11.5, height: 17, paddingX: 4, letterSpacing: 0 };

export const LABEL_METRICS = {
  length: PILL,
  selectedLength: PILL,
  failingLength: PILL,
  checkedLength: PILL,
  existingLength: PILL,
  lotLine: PILL,
  question: PILL,
  note: CAPTION,
  zone: CAPTION,
  street: { ...CAPTION, fontSize: 11, letterSpacing: 0.9 },
};

export type LabelKind = keyof typeof LABEL_METRICS;

/** The size is measured before the rotation. `segmentId` or `lotLineIndex` is what a tap edits. */
export type LabelContent = Size & {
  id: string;
  kind: LabelKind;
  text: string;
  /** Clockwise, from -π/2 (reading upward) to less than π/2. */
  rotationRad: number;
  segmentId?: string;
  lotLineIndex?: number;
  /** The point that a leader line joins the label to, in canvas space. */
  leaderEnd?: CanvasPoint;
};

/** One way to show a label: its content, and the centers to try for it, best first. */
export type LabelOption = { content: LabelContent; centers: readonly CanvasPoint[] };

/** The ways to show one label, best first. Lazy, since the first usually fits. */
export type LabelRequest = Iterable<LabelOption>;

/** A label whose center is (`x`, `y`) in canvas space. */
export type CanvasLabel = LabelContent & CanvasPoint;

export function measureLabel(
  identity: Pick<LabelContent, 'id' | 'kind' | 'segmentId' | 'lotLineIndex'>,
  text: string,
  fontScale: number,
  rotationRad = 0,
): LabelContent {
  const { fontSize, height, paddingX, letterSpacing } = LABEL_METRICS[identity.kind];
  const width = measureText(text, fontSize, true) + text.length * letterSpacing + 2 * paddingX;
  return {
    ...identity,
    text,
    rotationRad,
    width: Math.ceil(width * fontScale),
    height: height * fontScale,
  };
}

/** Text within this angle of an axis is set on the axis, where it is sharper. */
const AXIS_TOLERANCE_RAD = 0.035;
/** Text within this angle of vertical reads upward, whichever way its line leans. */
const UPWARD_TOLERANCE_RAD = 0.26;

/** The rotation that lays text along the canvas-space `direction`, and keeps it readable. */
export function getTextRotation(direction: CanvasPoint): number {
  const slopeRad = Math.atan(direction.y / direction.x) || 0;
  const angleRad = slopeRad > Math.PI / 2 - UPWARD_TOLERANCE_RAD ? slopeRad - Math.PI : slopeRad;
  const axisRad = [0, -Math.PI / 2].find((axis) => Math.abs(angleRad - axis) < AXIS_TOLERANCE_RAD);
  return axisRad ?? angleRad;
}

/** Centers for a label that lies along `line`, `gap` points from it. The gap's sign picks the side. */
export function listCentersAlong(
  line: Segment<'canvas'>,
  { height }: Size,
  gap: number,
  fractions: readonly number[],
): CanvasPoint[] {
  const normal = getLeftNormal(line);
  const offset = gap + (Math.sign(gap) * height) / 2;
  return fractions.map((fraction) =>
    translatePoint(getPointAtFraction(line, fraction), normal, offset),
  );
}
