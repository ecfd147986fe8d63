import {
  AnnotationFlags,
  BlendMode,
  concatTransformationMatrix,
  drawObject,
  PDFDocument,
  type PDFOperator,
  type PDFPage,
  PDFStream,
  popGraphicsState,
  pushGraphicsState,
  rectangle as addRectangle,
  setGraphicsState,
  setLineWidth,
  stroke,
} from '@cantoo/pdf-lib';

import { getPageGeometry } from '../pageGeometry';
import { type Annotation, isBlended, listVisibleAnnotations } from './annotations';
import { getFormGeometry } from './formGeometry';
import { multiplyMatrices, toMatrix, transformBox } from './matrix';
import { lookUp, readNumber, readNumbers, readRectangle, readText } from './pdfObjects';

const BORDER_WIDTH = 0.5;

/** Fits the annotation's appearance to its rectangle, as in section 12.5.5 of ISO 32000-1. */
export function drawAppearance(
  page: PDFPage,
  { dictionary, rectangle }: Annotation,
  stateName = readText(lookUp(dictionary, 'AS')),
): PDFOperator[] {
  const normal = lookUp(dictionary, 'AP', 'N');
  const appearance = normal instanceof PDFStream ? normal : lookUp(normal, stateName);
  const isPrinted = readNumber(lookUp(dictionary, 'F')) & AnnotationFlags.Print;
  const source = transformBox(
    toMatrix(readNumbers(lookUp(appearance, 'Matrix'))),
    readRectangle(lookUp(appearance, 'BBox')),
  );
  if (!appearance || !isPrinted || source.width === 0 || source.height === 0) return [];
  const scaleX = rectangle.width / source.width;
  const scaleY = rectangle.height / source.height;
  const x = rectangle.x - source.x * scaleX;
  const y = rectangle.y - source.y * scaleY;
  return [
    concatTransformationMatrix(scaleX, 0, 0, scaleY, x, y),
    drawObject(page.node.newXObject('Annotation', page.doc.context.register(appearance))),
  ];
}

function drawBorder({ dictionary, rectangle: { x, y, width, height } }: Annotation): PDFOperator[] {
  const color = readNumbers(lookUp(dictionary, 'MK', 'BC'));
  const isInvisible = color.every((component) => component === 1);
  if (isInvisible) return [];
  const isUnderline = readText(lookUp(dictionary, 'BS', 'S')) === 'U';
  return [
    setLineWidth(BORDER_WIDTH),
    addRectangle(x, y, width, isUnderline ? 0 : height),
    stroke(),
  ];
}

/** Viewers multiply a highlight with the page. Drawn normally, it would cover the text under it. */
function setBlendMode(page: PDFPage, annotation: Annotation): PDFOperator[] {
  if (!isBlended(annotation)) return [];
  const state = page.doc.context.obj({ BM: BlendMode.Multiply });
  return [setGraphicsState(page.node.newExtGState('Blend', state))];
}

/** What `annotation` adds to the empty form. A field's appearance contains its value, so it is omitted. */
function drawWithoutValue(page: PDFPage, annotation: Annotation): PDFOperator[] {
  const { kind, dictionary } = annotation;
  if (kind === 'static') {
    return [...setBlendMode(page, annotation), ...drawAppearance(page, annotation)];
  }
  if (kind === 'button') {
    // Form editors place a seal or a logo as a button with an icon.
    return lookUp(dictionary, 'MK', 'I') ? drawAppearance(page, annotation) : [];
  }
  const emptyBox =
    kind === 'checkbox' && lookUp(dictionary, 'AP', 'N', 'Off')
      ? drawAppearance(page, annotation, 'Off')
      : [];
  return emptyBox.length > 0 ? emptyBox : drawBorder(annotation);
}

function flattenAnnotations(page: PDFPage): void {
  const operators = listVisibleAnnotations(page).flatMap((annotation) => [
    pushGraphicsState(),
    ...drawWithoutValue(page, annotation),
    popGraphicsState(),
  ]);
  page.pushOperators(...operators);
}

/**
 * Copies the printed content of `source`, which it modifies, onto upright, uncropped pages without
 * fields, field values or scripts. Viewing and filling the copy need no special cases.
 */
export async function createBlankForm(source: PDFDocument): Promise<Uint8Array> {
  const pages = source.getPages();
  pages.forEach(flattenAnnotations);
  const geometries = pages.map(getFormGeometry);
  const blankForm = await PDFDocument.create();
  const embeddedPages = await blankForm.embedPages(
    pages,
    pages.map((page) => {
      const { minX, minY, maxX, maxY } = getPageGeometry(page).visibleBounds;
      return { left: minX, bottom: minY, right: maxX, top: maxY };
    }),
    geometries.map(({ matrix, height }) => multiplyMatrices(matrix, [1, 0, 0, -1, 0, height])),
  );
  geometries.forEach(({ width, height }, index) => {
    blankForm.addPage([width, height]).drawPage(embeddedPages[index]);
  });
  return blankForm.save({ objectsPerTick: Infinity });
}
