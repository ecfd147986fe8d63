import type { Size } from '@/lib/geometry/bounds';
import type { CanvasPoint } from '@/lib/geometry/point';
import { wrapText } from '@/lib/text/wrapText';

import { measureText } from '../measureText';
import { PRINT_COLORS } from '../printColors';
import type { TextShape } from '../shapes';

export type TextStyle = Omit<TextShape, 'kind' | 'text' | 'x' | 'y'>;

const { ink, muted } = PRINT_COLORS;

export const TEXT = {
  body: { fontSize: 8, fill: ink },
  strong: { fontSize: 8, fill: ink, isBold: true },
  note: { fontSize: 6.8, fill: muted },
  street: { fontSize: 9.5, fill: ink, isBold: true, letterSpacing: 1.5 },
} satisfies Record<string, TextStyle>;

export const LINE_SPACING = 1.28;
const SHRINK_FACTOR = 0.94;

export function drawText(text: string, { x, y }: CanvasPoint, style: TextStyle): TextShape {
  return { kind: 'text', text, x, y, ...style };
}

export function wrapStyledText(
  text: string,
  maxWidth: number,
  { fontSize, isBold }: TextStyle,
): string[] {
  return wrapText(text, maxWidth, (piece) => measureText(piece, fontSize, isBold));
}

export function drawLines(lines: string[], topLeft: CanvasPoint, style: TextStyle): TextShape[] {
  return lines.map((line, index) =>
    drawText(
      line,
      { x: topLeft.x, y: topLeft.y + style.fontSize * (1 + index * LINE_SPACING) },
      style,
    ),
  );
}

/** Wraps `text` into `box`, at a smaller size than that of `style` if it would overflow. */
export function drawFittedText(
  text: string,
  box: CanvasPoint & Size,
  style: TextStyle,
): TextShape[] {
  const lines = text
    .split('\n')
    .flatMap((paragraph) => wrapStyledText(paragraph, box.width, style));
  return lines.length * style.fontSize * LINE_SPACING > box.height
    ? drawFittedText(text, box, { ...style, fontSize: style.fontSize * SHRINK_FACTOR })
    : drawLines(lines, box, style);
}
