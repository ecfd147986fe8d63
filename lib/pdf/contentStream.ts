import { mergeIntoTypedArray, type PDFObject, type PDFPage, PDFRawStream } from '@cantoo/pdf-lib';

import { type Bounds, getBounds, getBoundsSize, listBoundsCorners } from '@/lib/geometry/bounds';
import type { PagePoint } from '@/lib/geometry/point';
import { decodeStream } from './decodeStream';
import { listHiddenLayers } from './insertPages';
import { IDENTITY_MATRIX, type Matrix, multiplyMatrices, toMatrix, transformPoint } from './matrix';
import { lookUp, readArray, readNumbers, readText } from './pdfObjects';

import { getFontDecoder } from './fontDecoder';
import { forEachOperation, type Operand } from './contentOperations';

/** The bottom of `bounds` is the baseline and their height is that of a capital letter. */
export type Phrase = { text: string; bounds: Bounds };

/** Tightly set words are no farther apart than their letters, so the space is recorded. */
export type Glyph = Phrase & { isAfterSpace?: boolean };

/** `lines` are horizontal or vertical, and `squares` have the size of a checkbox. */
export type PageMarks = { glyphs: Glyph[]; lines: Bounds[]; squares: Bounds[] };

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
const STROKE_OPERATORS = new Set(['S', 's', 'B', 'B*', 'b', 'b*']);
const FILL_OPERATORS = new Set(['f', 'F', 'f*']);
const CLOSE_OPERATORS = new Set(['h', 's', 'b', 'b*']);
const CURVE_OPERATORS = new Set(['c', 'v', 'y']);
const SHOW_OPERATORS = new Set(['Tj', 'TJ', "'", '"']);
const MAX_LINE_THICKNESS = 2.5;
const SQUARE_SIZES = { min: 6, max: 20 };
const MAX_NESTING_DEPTH = 4;
/** These bound the time and memory spent on one page. The rest of it is not read. */
const MAX_CONTENT_BYTES = 3_000_000;
const MAX_OPERATION_COUNT = 40_000;
const MAX_GLYPH_COUNT = 20_000;

function isThin(bounds: Bounds): boolean {
  const { width, height } = getBoundsSize(bounds);
  return Math.min(width, height) <= MAX_LINE_THICKNESS;
}

function isSquare(bounds: Bounds): boolean {
  const { width, height } = getBoundsSize(bounds);
  return width >= SQUARE_SIZES.min && width <= SQUARE_SIZES.max && Math.abs(width - height) < 3;
}

/** pdf-lib's `extractContents` merges text runs and omits their widths, which labels require. */
class ContentInterpreter {
  readonly marks: PageMarks = { glyphs: [], lines: [], squares: [] };
  private state: GraphicsState;
  private readonly savedStates: GraphicsState[] = [];
  private readonly hiddenLayers: Set<PDFObject | undefined>;
  /** For each open marked-content sequence, whether it is on a hidden layer. */
  private readonly hiddenFlags: boolean[] = [];
  private lineMatrix = IDENTITY_MATRIX;
  private textOffset = 0;
  private isAfterSpace = false;
  private subpaths: PagePoint[][] = [];
  private remainingBytes = MAX_CONTENT_BYTES;
  private operationCount = 0;

  constructor(matrix: Matrix, hiddenLayers: (PDFObject | undefined)[]) {
    this.state = { ...INITIAL_STATE, matrix };
    this.hiddenLayers = new Set(hiddenLayers.filter(Boolean));
  }

  runStreams(
    streams: (PDFObject | undefined)[],
    resources: PDFObject | undefined,
    depth: number,
  ): void {
    if (depth > MAX_NESTING_DEPTH || this.operationCount >= MAX_OPERATION_COUNT) return;
    const parts = streams.flatMap((stream) => {
      if (!(stream instanceof PDFRawStream) || this.remainingBytes <= 0) return [];
      const bytes = decodeStream(stream, this.remainingBytes);
      this.remainingBytes -= bytes?.length ?? Infinity;
      return bytes ? [bytes, '\n'] : [];
    });
    forEachOperation(mergeIntoTypedArray(...parts), (name, operands) => {
      this.runOperation(name, operands, resources, depth);
      return ++this.operationCount < MAX_OPERATION_COUNT;
    });
  }

  private runOperation(
    name: string,
    operands: Operand[],
    resources: PDFObject | undefined,
    depth: number,
  ): void {
    const numbers = operands.filter((operand) => typeof operand === 'number');
    if (name === 'Do') {
      this.runXObject(lookUp(resources, 'XObject', String(operands[0])), resources, depth);
    } else if (name === 'Tf') {
      this.state.font = lookUp(resources, 'Font', String(operands[0]));
      this.state.fontSize = numbers[0];
    } else if (name === 'BDC' || name === 'BMC') {
      const layer =
        operands[0] === 'OC' ? lookUp(resources, 'Properties', String(operands[1])) : undefined;
      this.hiddenFlags.push(this.hiddenLayers.has(layer));
    } else if (name === 'EMC') {
      this.hiddenFlags.pop();
    } else {
      this.updateState(name, numbers);
      if (this.hiddenFlags.includes(true)) return;
      this.updatePath(name, numbers);
      this.updateText(name, operands, numbers);
    }
  }

  private runXObject(
    xObject: PDFObject | undefined,
    parentResources: PDFObject | undefined,
    depth: number,
  ): void {
    if (
      readText(lookUp(xObject, 'Subtype')) !== 'Form' ||
      this.hiddenLayers.has(lookUp(xObject, 'OC'))
    )
      return;
    this.updateState('q', []);
    this.updateState('cm', readNumbers(lookUp(xObject, 'Matrix')));
    this.runStreams([xObject], lookUp(xObject, 'Resources') ?? parentResources, depth + 1);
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
    const { matrix } = this.state;
    const start = this.subpaths.at(-1)?.[0];
    if (start && CLOSE_OPERATORS.has(name)) this.subpaths.at(-1)?.push(start);
    if (name === 'm') this.subpaths.push([transformPoint(matrix, x, y)]);
    else if (name === 'l') this.subpaths.at(-1)?.push(transformPoint(matrix, x, y));
    // A curved outline is a logo or a letter, so its subpath is dropped.
    else if (CURVE_OPERATORS.has(name)) this.subpaths.splice(-1, 1, []);
    else if (name === 're') {
      const corners = listBoundsCorners({ minX: x, minY: y, maxX: x + width, maxY: y + height });
      this.subpaths.push(
        [...corners, corners[0]].map((corner) => transformPoint(matrix, corner.x, corner.y)),
      );
    } else if (STROKE_OPERATORS.has(name) || FILL_OPERATORS.has(name)) {
      for (const points of this.subpaths.splice(0))
        this.paintSubpath(points, STROKE_OPERATORS.has(name));
    } else if (name === 'n') this.subpaths = [];
  }

  private paintSubpath(points: PagePoint[], isStroked: boolean): void {
    if (points.length < 2) return;
    const bounds = getBounds(points);
    const edges = points.slice(1).map((point, index) => getBounds([points[index], point]));
    if (isThin(bounds)) this.marks.lines.push(bounds);
    else if (!edges.every(isThin)) return;
    else if (isSquare(bounds)) this.marks.squares.push(bounds);
    else if (isStroked) for (const edge of edges) this.marks.lines.push(edge);
  }

  private updateText(name: string, operands: Operand[], numbers: number[]): void {
    if (name === 'BT' || name === 'Tm') this.startLine(toMatrix(numbers));
    else if (name === 'Td' || name === 'TD') this.moveLine(numbers[0], numbers[1]);
    else if (['T*', "'", '"'].includes(name)) this.moveLine(0, -this.state.leading);
    if (!SHOW_OPERATORS.has(name)) return;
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
    if (!font || this.marks.glyphs.length > MAX_GLYPH_COUNT) return;
    const [scaleX, skewY, , scaleY, originX, baseline] = multiplyMatrices(this.lineMatrix, matrix);
    const isHorizontal = Math.abs(skewY) < scaleX / 100;
    const height = Math.abs(scaleY * fontSize) * CAP_HEIGHT;
    for (const { text, width: relativeWidth } of getFontDecoder(font)(bytes)) {
      const advance = relativeWidth * fontSize * horizontalScale;
      if (isHorizontal && text.trim() !== '') {
        const x = originX + this.textOffset * scaleX;
        const bounds = {
          minX: x,
          minY: baseline - height,
          maxX: x + advance * scaleX,
          maxY: baseline,
        };
        this.marks.glyphs.push({ text, bounds, isAfterSpace: this.isAfterSpace });
      }
      this.isAfterSpace = text.trim() === '';
      const spacing = characterSpacing + (text === ' ' ? wordSpacing : 0);
      this.textOffset += advance + spacing * horizontalScale;
    }
  }
}

/** The horizontal text and the lines printed on `page`, transformed by `matrix`. */
export function readPageMarks(page: PDFPage, matrix: Matrix): PageMarks {
  const contents = lookUp(page.node, 'Contents');
  const hiddenLayers = listHiddenLayers(page.doc).map((layer) => page.doc.context.lookup(layer));
  const interpreter = new ContentInterpreter(matrix, hiddenLayers);
  interpreter.runStreams([contents, ...readArray(contents)], page.node.Resources(), 0);
  return interpreter.marks;
}
