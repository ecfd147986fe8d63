import { type CanvasPoint, rotatePoint, translatePoint } from '@/lib/geometry/point';
import {
  getDirection,
  getPointAtFraction,
  getSegmentLength,
  type Segment,
} from '@/lib/geometry/segment';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import type { ConstructionStatus } from '@/lib/model/plan';
import type { PlanSegment } from '@/lib/plan/segments';

import { formatSegmentsPath } from './paths';
import type { PathShape } from './shapes';

/** `ink` is the new fence's color, `muted` the other fence's, and `paper` cuts a pattern into it. */
export type FenceColors = { ink: string; muted: string; paper: string };

type Pattern = {
  /** Painted in order. `width` and `dashes` are in points at weight 1. */
  strokes: { color: keyof FenceColors; width: number; dashes?: number[] }[];
  hasCrosses?: boolean;
};

const WIDE_LINE = { color: 'ink', width: 5.5 } as const;

/** One for each of a plan's styles. They differ in shape, so they also differ in black and white. */
const STYLE_PATTERNS: Pattern[] = [
  { strokes: [{ color: 'ink', width: 4 }] },
  { strokes: [WIDE_LINE, { color: 'paper', width: 2.5 }] },
  { strokes: [WIDE_LINE, { color: 'paper', width: 2.75, dashes: [2.75, 2.75] }] },
  { strokes: [WIDE_LINE, { color: 'paper', width: 2.75, dashes: [10, 8] }] },
  {
    strokes: [
      { color: 'ink', width: 2 },
      { color: 'ink', width: 8, dashes: [1.75, 4.5] },
    ],
  },
  {
    strokes: [
      { color: 'ink', width: 2 },
      { color: 'ink', width: 7, dashes: [7, 7] },
    ],
  },
];

const STATUS_PATTERNS: Record<Exclude<ConstructionStatus, 'new'>, Pattern> = {
  existing: { strokes: [{ color: 'muted', width: 3, dashes: [9, 4] }] },
  neighbor: { strokes: [{ color: 'muted', width: 3.5, dashes: [2.5, 3] }] },
  to_remove: { strokes: [{ color: 'muted', width: 1.5 }], hasCrosses: true },
};

/** The crosses reach past the widest line, so they show under new fence that replaces the old. */
const CROSS_RADIUS = 7;
const CROSS_PITCH = 22;
const MAX_CROSS_COUNT = 200;

function getPattern({ constructionStatus, style }: Appearance, styles: FenceStyle[]): Pattern {
  if (constructionStatus !== 'new') return STATUS_PATTERNS[constructionStatus];
  const styleIndex = styles.findIndex(({ id }) => id === style.id);
  return STYLE_PATTERNS[Math.max(0, styleIndex) % STYLE_PATTERNS.length];
}

function listCrossArms(line: Segment<'canvas'>, weight: number): Segment<'canvas'>[] {
  const count = Math.min(Math.ceil(getSegmentLength(line) / CROSS_PITCH / weight), MAX_CROSS_COUNT);
  const axes = [1, -1].map((sign) => rotatePoint(getDirection(line), (sign * Math.PI) / 4));
  return Array.from({ length: count }, (_, index) => {
    const center = getPointAtFraction(line, (index + 0.5) / count);
    return axes.map((axis) => ({
      start: translatePoint(center, axis, -CROSS_RADIUS * weight),
      end: translatePoint(center, axis, CROSS_RADIUS * weight),
    }));
  }).flat();
}

type Appearance = Pick<PlanSegment, 'constructionStatus' | 'style'>;

type Options = {
  /** The plan's styles, whose order assigns the patterns. */
  styles: FenceStyle[];
  colors: FenceColors;
  /** Scales every width and dash, for a small drawing. */
  weight?: number;
};

/** The lines of a fence, with one pattern for each style and status. New fence is painted last. */
export function drawFenceLines(
  parts: readonly { segment: Appearance; lines: Segment<'canvas'>[] }[],
  { styles, colors, weight = 1 }: Options,
): PathShape[] {
  const linesByPattern = new Map<Pattern, Segment<'canvas'>[]>(
    [...Object.values(STATUS_PATTERNS), ...STYLE_PATTERNS].map((pattern) => [pattern, []]),
  );
  for (const { segment, lines } of parts) {
    linesByPattern.get(getPattern(segment, styles))?.push(...lines);
  }
  return [...linesByPattern].flatMap(([{ strokes, hasCrosses }, lines]) => {
    if (lines.length === 0) return [];
    const crossArms = hasCrosses ? lines.flatMap((line) => listCrossArms(line, weight)) : [];
    const d = formatSegmentsPath([...lines, ...crossArms], (point: CanvasPoint) => point);
    return strokes.map(({ color, width, dashes }): PathShape => ({
      kind: 'path',
      d,
      stroke: colors[color],
      strokeWidth: width * weight,
      strokeDasharray: dashes?.map((length) => length * weight),
    }));
  });
}
