import type { Size } from '@/lib/geometry/bounds';
import { addPoints, type CanvasPoint, type Point, translatePoint } from '@/lib/geometry/point';
import { getLeftNormal, getPointAtFraction, type Segment } from '@/lib/geometry/segment';

import { measureText } from '../measureText';

const PILL = { fontSize: 12, height: 22, paddingX: 8, letterSpacing: 0 };
const CAPTION = { fontSize: 11.5, height: 18, paddingX: 5, letterSpacing: 0 };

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
  street: { ...CAPTION, fontSize: 11, letterSpacing: 1.2 },
};

export type LabelKind = keyof typeof LABEL_METRICS;

/** `segmentId` or `lotLineIndex` names what a tap on the label edits. */
export type LabelContent = Size & {
  id: string;
  kind: LabelKind;
  text: string;
  /** The text reads upward; `width` and `height` are those of the rotated box. */
  isVertical?: boolean;
  segmentId?: string;
  lotLineIndex?: number;
};

/** `candidates` are centers of the label's box, best first. */
export type CanvasLabelRequest = LabelContent & { candidates: readonly CanvasPoint[] };

/** A label whose center is (`x`, `y`) in canvas space. */
export type CanvasLabel = LabelContent & CanvasPoint;

export function measureLabel(
  id: string,
  kind: LabelKind,
  text: string,
  fontScale: number,
): LabelContent {
  const { fontSize, height, paddingX, letterSpacing } = LABEL_METRICS[kind];
  const width = measureText(text, fontSize, true) + text.length * letterSpacing + 2 * paddingX;
  return { id, kind, text, width: Math.ceil(width * fontScale), height: height * fontScale };
}

/** A line whose normal is within 30 degrees of horizontal gets a vertical label. */
const MIN_VERTICAL_NORMAL_X = 0.87;

export function alignLabel(content: LabelContent, lineNormal: Point): LabelContent {
  if (Math.abs(lineNormal.x) < MIN_VERTICAL_NORMAL_X) return content;
  return { ...content, width: content.height, height: content.width, isVertical: true };
}

/** The center of a box of `size` whose nearest corner is `gap` from `anchor` along `normal`. */
export function offsetBox(
  anchor: CanvasPoint,
  normal: CanvasPoint,
  size: Size,
  gap: number,
): CanvasPoint {
  const extent = (Math.abs(normal.x) * size.width + Math.abs(normal.y) * size.height) / 2;
  return translatePoint(anchor, normal, Math.sign(gap) * extent + gap);
}

const CANDIDATE_FRACTIONS = [0.5, 0.35, 0.65, 0.2, 0.8];

/** Positions beside the canvas-space `line`, from its middle outward. A gap's sign picks the side. */
export function listCandidatesAlong(
  line: Segment<'canvas'>,
  size: Size,
  gaps: number[],
): CanvasPoint[] {
  const normal = getLeftNormal(line);
  const offsets = gaps.map((gap) => offsetBox({ x: 0, y: 0 }, normal, size, gap));
  const candidates: CanvasPoint[] = [];
  for (const fraction of CANDIDATE_FRACTIONS) {
    const anchor = getPointAtFraction(line, fraction);
    for (const offset of offsets) candidates.push(addPoints(anchor, offset));
  }
  return candidates;
}
