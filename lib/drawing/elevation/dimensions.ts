import type { Shape, TextShape } from '../shapes';
import type { ElevationPalette } from './palette';
import { drawLines, formatPolyline, type Vertex } from './primitives';

const FONT_SIZE = 11;
const TICK_LENGTH = 3.5;
const LINE_WIDTH = 0.75;

export function drawLabel(
  palette: ElevationPalette,
  text: string,
  [x, y]: Vertex,
  overrides: Partial<TextShape> = {},
): TextShape {
  return {
    kind: 'text',
    text,
    x,
    y,
    fill: palette.text,
    fontSize: FONT_SIZE,
    isBold: true,
    textAnchor: 'middle',
    ...overrides,
  };
}

/** A dimension line with `text` above its middle. */
export function drawHorizontalDimension(
  palette: ElevationPalette,
  text: string,
  { left, right, y }: { left: number; right: number; y: number },
): Shape[] {
  const ticks = [left, right].map((x) =>
    formatPolyline([x, y - TICK_LENGTH], [x, y + TICK_LENGTH]),
  );
  return [
    drawLines(palette.line, LINE_WIDTH, formatPolyline([left, y], [right, y]), ...ticks),
    drawLabel(palette, text, [(left + right) / 2, y - TICK_LENGTH - 3]),
  ];
}

/** A dimension line with `text` to the right of its middle. */
export function drawVerticalDimension(
  palette: ElevationPalette,
  text: string,
  { top, bottom, x }: { top: number; bottom: number; x: number },
): Shape[] {
  const ticks = [top, bottom].map((y) =>
    formatPolyline([x - TICK_LENGTH, y], [x + TICK_LENGTH, y]),
  );
  const baseline = (top + bottom) / 2 + FONT_SIZE * 0.35;
  return [
    drawLines(palette.line, LINE_WIDTH, formatPolyline([x, top], [x, bottom]), ...ticks),
    drawLabel(palette, text, [x + TICK_LENGTH + 2, baseline], { textAnchor: 'start' }),
  ];
}
