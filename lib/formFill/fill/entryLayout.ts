import { measureText } from '@/lib/drawing/measureText';
import { INK_COLOR } from '@/lib/drawing/printColors';
import type { PathShape, TextShape } from '@/lib/drawing/shapes';
import { type Bounds, createBox, getBoundsCenter } from '@/lib/geometry/bounds';
import type { FormEntry } from '@/lib/model/form';
import type { Job } from '@/lib/model/job';
import { getContentLabel, resolveContent } from '@/lib/permit/values';
import { wrapText } from '@/lib/text/wrapText';

import { getHeight, getWidth } from '../pageBounds';

type EntryShape = TextShape | PathShape;

const MAX_FONT_SIZE = 10;
const SHRINK_FACTOR = 0.96;
const HORIZONTAL_PADDING = 2;
const CHECK_SIZES = { min: 9, max: 12 };
/** A single line sits at the bottom of bounds up to this height, and at the top of taller ones. */
const MAX_SINGLE_LINE_HEIGHT = 30;
/** As fractions of the font size. */
const LINE_HEIGHT = 1.15;
const DESCENT = 0.26;

function measureInEms(text: string): number {
  return measureText(text, 1);
}

function fitText(text: string, bounds: Bounds): { lines: string[]; fontSize: number } {
  const width = Math.max(1, getWidth(bounds) - 2 * HORIZONTAL_PADDING);
  const maxWordWidth = text
    .split(' ')
    .reduce((maximum, word) => Math.max(maximum, measureInEms(word)), 0);
  for (let fontSize = Math.min(MAX_FONT_SIZE, width / maxWordWidth); ; fontSize *= SHRINK_FACTOR) {
    const lines = wrapText(text, width / fontSize, measureInEms);
    if (lines.length * fontSize * LINE_HEIGHT <= getHeight(bounds)) return { lines, fontSize };
  }
}

/** Wraps and shrinks `text` until all of it is inside `bounds`. */
export function layOutText(text: string, bounds: Bounds): TextShape[] {
  const { lines, fontSize } = fitText(text, bounds);
  const lineHeight = fontSize * LINE_HEIGHT;
  const textHeight = lines.length * lineHeight;
  const inset = Math.min(1.5, (getHeight(bounds) - textHeight) / 2);
  const top =
    getHeight(bounds) > MAX_SINGLE_LINE_HEIGHT
      ? bounds.minY + inset
      : bounds.maxY - inset - textHeight;
  return lines.map((line, index) => ({
    kind: 'text',
    text: line,
    x: bounds.minX + HORIZONTAL_PADDING,
    y: top + (index + 1) * lineHeight - fontSize * DESCENT,
    fontSize,
    fill: INK_COLOR,
  }));
}

function getCheckMarkSize(bounds: Bounds): number {
  return Math.max(CHECK_SIZES.min, Math.min(getWidth(bounds), getHeight(bounds), CHECK_SIZES.max));
}

function layOutCheckMark(bounds: Bounds): PathShape {
  const size = getCheckMarkSize(bounds);
  const { x, y } = getBoundsCenter(bounds);
  const formatPoint = (dx: number, dy: number): string => `${x + dx * size} ${y + dy * size}`;
  return {
    kind: 'path',
    d: `M ${formatPoint(-0.36, 0.02)} L ${formatPoint(-0.1, 0.3)} L ${formatPoint(0.38, -0.34)}`,
    stroke: INK_COLOR,
    strokeWidth: size / 7,
  };
}

/** The shapes of a text or a check mark in page coordinates, for both the editor and the PDF. */
export function layOutValue(value: string | boolean, bounds: Bounds): EntryShape[] {
  if (!value) return [];
  return value === true ? [layOutCheckMark(bounds)] : layOutText(value, bounds);
}

/** The part of `bounds` that `shapes` occupy. */
export function getInkBounds(shapes: EntryShape[], bounds: Bounds): Bounds {
  const lines = shapes.filter((shape) => shape.kind === 'text');
  if (lines.length === 0)
    return createBox(getBoundsCenter(bounds), getCheckMarkSize(bounds), getCheckMarkSize(bounds));
  const width = Math.max(...lines.map(({ text, fontSize }) => measureText(text, fontSize)));
  const { y, fontSize } = lines[lines.length - 1];
  return {
    ...bounds,
    maxX: bounds.minX + width + 2 * HORIZONTAL_PADDING,
    maxY: y + fontSize * DESCENT,
  };
}

/** `entry` as the editor shows it. Without a text it shows its label, which does not print. */
export function layOutPreview(
  { bounds, content }: FormEntry,
  job: Job,
): { shapes: EntryShape[]; inkBounds: Bounds; isPlaceholder: boolean } {
  const value = resolveContent(content, job);
  const shapes = layOutValue(value === '' ? getContentLabel(content) : value, bounds);
  return { shapes, inkBounds: getInkBounds(shapes, bounds), isPlaceholder: value === '' };
}
