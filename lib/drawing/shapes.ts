/** Presentation attributes, named as in react-native-svg. An absent fill or stroke is not painted. */
export type Paint = {
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: number[];
  strokeLinecap?: 'butt' | 'round' | 'square';
  strokeLinejoin?: 'miter' | 'round';
  opacity?: number;
};

export type PathShape = Paint & { kind: 'path'; d: string };
export type CircleShape = Paint & { kind: 'circle'; cx: number; cy: number; r: number };
export type RectShape = Paint & {
  kind: 'rect';
  x: number;
  y: number;
  width: number;
  height: number;
  rx?: number;
};

/** One line of text with its baseline at `y`, rotated clockwise about (`x`, `y`). */
export type TextShape = {
  kind: 'text';
  text: string;
  x: number;
  y: number;
  fill: string;
  fontSize: number;
  isBold?: boolean;
  textAnchor?: 'start' | 'middle' | 'end';
  letterSpacing?: number;
  rotationDeg?: number;
};

export type Shape = PathShape | CircleShape | RectShape | TextShape;

/** A vector drawing in SVG coordinates (y downward). Screens and PDF pages render the same data. */
export type Drawing = { width: number; height: number; shapes: Shape[] };
