import { measureText } from '../labels';
import type { CanvasPoint } from '../paths';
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

/** Breaks at spaces, and inside a word that is wider than `maxWidth`. */
export function wrapText(
  text: string,
  maxWidth: number,
  { fontSize, isBold }: TextStyle,
): string[] {
  const isTooWide = (line: string): boolean => measureText(line, fontSize, isBold) > maxWidth;
  const lines: string[] = [];
  for (const word of text.match(/\S+/g) ?? []) {
    const pieces = isTooWide(word) ? Array.from(word) : [word];
    pieces.forEach((piece, index) => {
      const extendedLine = `${lines[lines.length - 1]}${index === 0 ? ' ' : ''}${piece}`;
      if (lines.length === 0 || isTooWide(extendedLine)) lines.push(piece);
      else lines[lines.length - 1] = extendedLine;
    });
  }
  return lines;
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

type TextBox = CanvasPoint & { width: number; height: number };

/** Wraps `text` into `box`, at a smaller size than that of `style` if it would overflow. */
export function drawFittedText(text: string, box: TextBox, style: TextStyle): TextShape[] {
  const lines = text.split('\n').flatMap((paragraph) => wrapText(paragraph, box.width, style));
  return lines.length * style.fontSize * LINE_SPACING > box.height
    ? drawFittedText(text, box, { ...style, fontSize: style.fontSize * SHRINK_FACTOR })
    : drawLines(lines, box, style);
}
