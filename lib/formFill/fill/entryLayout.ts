import { INK_COLOR } from '@/lib/drawing/printColors';
import type { PathShape, TextShape } from '@/lib/drawing/shapes';
import { type Box, getBottom, getCenter } from '@/lib/geometry/box';
import type { FormFont } from '@/lib/pdf/formFont';
import { wrapText } from '@/lib/text/wrapText';

const MAX_FONT_SIZE = 10;
const SHRINK_FACTOR = 0.96;
const HORIZONTAL_PADDING = 2;
const MAX_CHECK_SIZE = 12;
/** A single line sits at the bottom of a box up to this height, and at the top of a taller one. */
const MAX_SINGLE_LINE_HEIGHT = 30;
/** As fractions of the font size. */
const LINE_HEIGHT = 1.15;
const DESCENT = 0.26;

function fitText(text: string, box: Box, font: FormFont): { lines: string[]; fontSize: number } {
  const width = Math.max(1, box.width - 2 * HORIZONTAL_PADDING);
  const maxWordWidth = text
    .split(' ')
    .reduce((maximum, word) => Math.max(maximum, font.measureText(word)), 0);
  for (let fontSize = Math.min(MAX_FONT_SIZE, width / maxWordWidth); ; fontSize *= SHRINK_FACTOR) {
    const lines = wrapText(text, width / fontSize, font.measureText);
    if (lines.length * fontSize * LINE_HEIGHT <= box.height) return { lines, fontSize };
  }
}

/** Wraps and shrinks `text` until all of it is inside `box`. */
export function layOutText(text: string, box: Box, font: FormFont): TextShape[] {
  const { lines, fontSize } = fitText(text, box, font);
  const lineHeight = fontSize * LINE_HEIGHT;
  const textHeight = lines.length * lineHeight;
  const inset = Math.min(1.5, (box.height - textHeight) / 2);
  const top =
    box.height > MAX_SINGLE_LINE_HEIGHT ? box.y + inset : getBottom(box) - inset - textHeight;
  return lines.map((line, index) => ({
    kind: 'text',
    text: line,
    x: box.x + HORIZONTAL_PADDING,
    y: top + (index + 1) * lineHeight - fontSize * DESCENT,
    fontSize,
    fill: INK_COLOR,
  }));
}

function getCheckMarkBox(box: Box): Box {
  const size = Math.min(box.width, box.height, MAX_CHECK_SIZE);
  const { x, y } = getCenter(box);
  return { x: x - size / 2, y: y - size / 2, width: size, height: size };
}

function layOutCheckMark(box: Box): PathShape {
  const size = getCheckMarkBox(box).width;
  const { x, y } = getCenter(box);
  const formatPoint = (dx: number, dy: number): string => `${x + dx * size} ${y + dy * size}`;
  return {
    kind: 'path',
    d: `M ${formatPoint(-0.36, 0.02)} L ${formatPoint(-0.1, 0.3)} L ${formatPoint(0.38, -0.34)}`,
    stroke: INK_COLOR,
    strokeWidth: size / 7,
  };
}

/** The shapes of a text or a check mark in page coordinates, for both the editor and the PDF. */
export function layOutValue(
  value: string | boolean,
  box: Box,
  font: FormFont,
): (TextShape | PathShape)[] {
  if (!value) return [];
  return value === true ? [layOutCheckMark(box)] : layOutText(value, box, font);
}

/** The part of `box` that `shapes` occupy. */
export function getInkBox(shapes: (TextShape | PathShape)[], box: Box, font: FormFont): Box {
  const lines = shapes.filter((shape) => shape.kind === 'text');
  if (lines.length === 0) return getCheckMarkBox(box);
  const widths = lines.map(({ text, fontSize }) => font.measureText(text) * fontSize);
  const { y, fontSize } = lines[lines.length - 1];
  return {
    ...box,
    width: Math.max(...widths) + 2 * HORIZONTAL_PADDING,
    height: y + fontSize * DESCENT - box.y,
  };
}
