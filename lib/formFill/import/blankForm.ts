import { drawAppearance } from '@/lib/pdf/annotations';
import {
  rectangle as addRectangle,
  BlendMode,
  PDFDocument,
  type PDFOperator,
  type PDFPage,
  popGraphicsState,
  pushGraphicsState,
  setGraphicsState,
  setLineWidth,
  stroke,
} from '@cantoo/pdf-lib';

import { type Annotation, isBlended, listVisibleAnnotations } from '@/lib/pdf/annotations';
import { multiplyMatrices } from '@/lib/pdf/matrix';
import { getPageGeometry } from '@/lib/pdf/pageGeometry';
import { lookUp, readNumbers, readText } from '@/lib/pdf/pdfObjects';

import { getFormGeometry } from './formGeometry';

const BORDER_WIDTH = 0.5;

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
