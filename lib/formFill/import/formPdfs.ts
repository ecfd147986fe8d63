import {
  rectangle as addRectangle,
  AnnotationFlags,
  PDFDocument,
  PDFName,
  type PDFOperator,
  type PDFPage,
  popGraphicsState,
  pushGraphicsState,
  setLineWidth,
  stroke,
} from '@cantoo/pdf-lib';

import { getBoundsSize } from '@/lib/geometry/bounds';
import { type Annotation, drawAppearance, listVisibleAnnotations } from '@/lib/pdf/annotations';
import { flattenEntries } from '@/lib/pdf/flattenAnnotations';
import { insertPages } from '@/lib/pdf/insertPages';
import { lookUp, readNumber, readNumbers, readText } from '@/lib/pdf/pdfObjects';
import { isolatePages } from '@/lib/pdf/printablePdf';
import { saveDocument } from '@/lib/pdf/saveDocument';

import type { FormFiles } from '../formFiles';

const BORDER_WIDTH = 0.5;
/** The limit of ISO 32000-1, in points. */
const MAX_PAGE_WIDTH = 14_400;

/** Whether someone may have added `annotation` to the issued form: a signature, a stamp or a note. */
function isMarkup({ kind, dictionary, bounds, isSigned }: Annotation): boolean {
  // Some editors leave an empty annotation whose rectangle is unbounded.
  if (getBoundsSize(bounds).width > MAX_PAGE_WIDTH) return false;
  if (kind === 'signature') return isSigned;
  // A picture, which may be of a signature, is placed as a button with an icon.
  const isPrinted = (readNumber(lookUp(dictionary, 'F')) & AnnotationFlags.Print) !== 0;
  if (kind === 'button') return isPrinted && lookUp(dictionary, 'MK', 'I') !== undefined;
  return kind === 'markup' && !['Link', 'Popup'].includes(readText(lookUp(dictionary, 'Subtype')));
}

function drawBorder({ dictionary, bounds }: Annotation): PDFOperator[] {
  const color = readNumbers(lookUp(dictionary, 'MK', 'BC'));
  const isInvisible = color.every((component) => component === 1);
  if (isInvisible) return [];
  const isUnderline = readText(lookUp(dictionary, 'BS', 'S')) === 'U';
  const { width, height } = getBoundsSize(bounds);
  return [
    setLineWidth(BORDER_WIDTH),
    addRectangle(bounds.minX, bounds.minY, width, isUnderline ? 0 : height),
    stroke(),
  ];
}

/** A field's appearance contains its value, so only its border or its unchecked box is drawn. */
function drawEmptyField(page: PDFPage, annotation: Annotation): PDFOperator[] {
  const { kind, dictionary } = annotation;
  if (kind === 'markup' || kind === 'button') return [];
  const hasEmptyBox = kind === 'checkbox' && lookUp(dictionary, 'AP', 'N', 'Off');
  const emptyBox = hasEmptyBox ? drawAppearance(page, annotation, 'Off') : [];
  return [
    pushGraphicsState(),
    ...(emptyBox.length > 0 ? emptyBox : drawBorder(annotation)),
    popGraphicsState(),
  ];
}

async function savePages(source: PDFDocument): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  await insertPages(document, source);
  return saveDocument(document);
}

/**
 * The pages of `source`, which it modifies, without any field value, script or annotation; and
 * again with their markup, if they have any. Pages keep their size, rotation and layers.
 */
export async function createFormPdfs(source: PDFDocument): Promise<Omit<FormFiles, 'pages'>> {
  isolatePages(source);
  const pages = source.getPages();
  const markupByPage = pages.map((page) => {
    const annotations = listVisibleAnnotations(page);
    page.pushOperators(...annotations.flatMap((annotation) => drawEmptyField(page, annotation)));
    page.node.delete(PDFName.Annots);
    return annotations.filter(isMarkup).map(({ dictionary }) => dictionary);
  });
  const barePdf = await savePages(source);
  if (markupByPage.flat().length === 0) return { barePdf };
  pages.forEach((page, index) => {
    page.node.set(PDFName.Annots, source.context.obj(markupByPage[index]));
    flattenEntries(page);
  });
  return { barePdf, markedPdf: await savePages(source) };
}
