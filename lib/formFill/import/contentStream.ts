import { mergeUint8Arrays, type PDFObject, type PDFPage } from '@cantoo/pdf-lib';

import type { Box } from '@/lib/geometry/box';
import {
  IDENTITY_MATRIX,
  type Matrix,
  multiplyMatrices,
  toMatrix,
  transformBox,
} from '@/lib/pdf/matrix';
import { lookUp, readArray, readNumbers, readStream, readText } from '@/lib/pdf/pdfObjects';

import { getFontDecoder } from './fontDecoder';
import { type Operation, parseOperations } from './operations';

/** The bottom of `box` is the baseline and its height is that of a capital letter. */
export type PositionedText = { text: string; box: Box };

/** `shapes` holds the bounding box of each painted line and rectangle. */
export type PageMarks = { glyphs: PositionedText[]; shapes: Box[] };

type GraphicsState = {
  matrix: Matrix;
  font?: PDFObject;
  fontSize: number;
  characterSpacing: number;
  wordSpacing: number;
  horizontalScale: number;
  leading: number;
};

const INITIAL_STATE = {
  fontSize: 0,
  characterSpacing: 0,
  wordSpacing: 0,
  horizontalScale: 1,
  leading: 0,
};
const CAP_HEIGHT = 0.7;
const PAINT_OPERATORS = new Set(['S', 's', 'f', 'F', 'f*', 'B', 'B*', 'b', 'b*']);
const MAX_NESTING_DEPTH = 4;
/** Bounds the time spent on a page that is a detailed vector drawing. */
const MAX_CONTENT_BYTES = 1_000_000;

/** pdf-lib's `extractContents` merges text runs and omits their widths, which labels require. */
class ContentInterpreter {
  readonly marks: PageMarks = { glyphs: [], shapes: [] };
  private state: GraphicsState;
  private readonly savedStates: GraphicsState[] = [];
  private lineMatrix = IDENTITY_MATRIX;
  private textOffset = 0;
  private path: Box[] = [];
  private currentPoint = { x: 0, y: 0 };
  private byteCount = 0;

  constructor(matrix: Matrix) {
    this.state = { ...INITIAL_STATE, matrix };
  }

  runStream(bytes: Uint8Array, resources: PDFObject | undefined, depth: number): void {
    this.byteCount += bytes.length;
    if (depth > MAX_NESTING_DEPTH || this.byteCount > MAX_CONTENT_BYTES) return;
    for (const { name, operands } of parseOperations(bytes)) {
      const numbers = operands.filter((operand) => typeof operand === 'number');
      if (name === 'Do') {
        this.runXObject(lookUp(resources, 'XObject', String(operands[0])), resources, depth);
      } else if (name === 'Tf') {
        this.state.font = lookUp(resources, 'Font', String(operands[0]));
        this.state.fontSize = numbers[0];
      } else {
        this.updateState(name, numbers);
        this.updatePath(name, numbers);
        this.updateText({ name, operands }, numbers);
      }
    }
  }

  private runXObject(
    xObject: PDFObject | undefined,
    parentResources: PDFObject | undefined,
    depth: number,
  ): void {
    if (readText(lookUp(xObject, 'Subtype')) !== 'Form') return;
    this.updateState('q', []);
    this.updateState('cm', readNumbers(lookUp(xObject, 'Matrix')));
    this.runStream(readStream(xObject), lookUp(xObject, 'Resources') ?? parentResources, depth + 1);
    this.updateState('Q', []);
  }

  private updateState(name: string, numbers: number[]): void {
    const { state } = this;
    if (name === 'q') this.savedStates.push({ ...state });
    else if (name === 'Q') this.state = this.savedStates.pop() ?? state;
    else if (name === 'cm') state.matrix = multiplyMatrices(toMatrix(numbers), state.matrix);
    else if (name === 'Tc') state.characterSpacing = numbers[0];
    else if (name === 'Tw') state.wordSpacing = numbers[0];
    else if (name === 'Tz') state.horizontalScale = numbers[0] / 100;
    else if (name === 'TL') state.leading = numbers[0];
    else if (name === 'TD') state.leading = -numbers[1];
  }

  private updatePath(name: string, [x, y, width, height]: number[]): void {
    if (name === 're') this.path.push({ x, y, width, height });
    if (name === 'l') {
      this.path.push({ x, y, width: this.currentPoint.x - x, height: this.currentPoint.y - y });
    }
    if (name === 'm' || name === 'l') this.currentPoint = { x, y };
    if (PAINT_OPERATORS.has(name)) {
      for (const box of this.path) this.marks.shapes.push(transformBox(this.state.matrix, box));
    }
    if (name === 'n' || PAINT_OPERATORS.has(name)) this.path = [];
  }

  private updateText({ name, operands }: Operation, numbers: number[]): void {
    if (name === 'BT' || name === 'Tm') this.startLine(toMatrix(numbers));
    else if (name === 'Td' || name === 'TD') this.moveLine(numbers[0], numbers[1]);
    else if (['T*', "'", '"'].includes(name)) this.moveLine(0, -this.state.leading);
    if (!['Tj', 'TJ', "'", '"'].includes(name)) return;
    for (const operand of name === 'TJ' ? operands : operands.slice(-1)) {
      if (typeof operand === 'number') {
        this.textOffset -= (operand / 1000) * this.state.fontSize * this.state.horizontalScale;
      } else if (typeof operand !== 'string') {
        this.showText(operand);
      }
    }
  }

  private startLine(matrix: Matrix): void {
    this.lineMatrix = matrix;
    this.textOffset = 0;
  }

  private moveLine(x: number, y: number): void {
    this.startLine(multiplyMatrices([1, 0, 0, 1, x, y], this.lineMatrix));
  }

  private showText(bytes: Uint8Array): void {
    const { font, fontSize, characterSpacing, wordSpacing, horizontalScale, matrix } = this.state;
    if (!font) return;
    const [scaleX, skewY, , scaleY, originX, baseline] = multiplyMatrices(this.lineMatrix, matrix);
    const isHorizontal = Math.abs(skewY) < scaleX / 100;
    const height = Math.abs(scaleY * fontSize) * CAP_HEIGHT;
    for (const { text, width: relativeWidth } of getFontDecoder(font)(bytes)) {
      const advance = relativeWidth * fontSize * horizontalScale;
      if (isHorizontal && text.trim() !== '') {
        const x = originX + this.textOffset * scaleX;
        const box = { x, y: baseline - height, width: advance * scaleX, height };
        this.marks.glyphs.push({ text, box });
      }
      const spacing = characterSpacing + (text === ' ' ? wordSpacing : 0);
      this.textOffset += advance + spacing * horizontalScale;
    }
  }
}

/** The horizontal text and the lines printed on `page`, transformed by `matrix`. */
export function readPageMarks(page: PDFPage, matrix: Matrix): PageMarks {
  const contents = lookUp(page.node, 'Contents');
  const separator = Uint8Array.of('\n'.charCodeAt(0));
  const streams = [contents, ...readArray(contents)].flatMap((stream) => [
    readStream(stream),
    separator,
  ]);
  const interpreter = new ContentInterpreter(matrix);
  interpreter.runStream(mergeUint8Arrays(streams), page.node.Resources(), 0);
  return interpreter.marks;
}
