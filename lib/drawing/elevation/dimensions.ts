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
  { minX, maxX, y }: { minX: number; maxX: number; y: number },
): Shape[] {
  const ticks = [minX, maxX].map((x) => formatPolyline([x, y - TICK_LENGTH], [x, y + TICK_LENGTH]));
  return [
    drawLines(palette.line, LINE_WIDTH, formatPolyline([minX, y], [maxX, y]), ...ticks),
    drawLabel(palette, text, [(minX + maxX) / 2, y - TICK_LENGTH - 3]),
  ];
}

/** A dimension line with `text` to the right of its middle. */
export function drawVerticalDimension(
  palette: ElevationPalette,
  text: string,
  { minY, maxY, x }: { minY: number; maxY: number; x: number },
): Shape[] {
  const ticks = [minY, maxY].map((y) => formatPolyline([x - TICK_LENGTH, y], [x + TICK_LENGTH, y]));
  const baseline = (minY + maxY) / 2 + FONT_SIZE * 0.35;
  return [
    drawLines(palette.line, LINE_WIDTH, formatPolyline([x, minY], [x, maxY]), ...ticks),
    drawLabel(palette, text, [x + TICK_LENGTH + 2, baseline], { textAnchor: 'start' }),
  ];
}
