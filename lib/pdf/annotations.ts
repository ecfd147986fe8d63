import { readNumbers } from './pdfObjects';
import { toMatrix, transformBox } from './matrix';
import {
  AcroButtonFlags,
  AcroFieldFlags,
  AnnotationFlags,
  concatTransformationMatrix,
  drawObject,
  PDFDict,
  type PDFObject,
  type PDFOperator,
  type PDFPage,
  PDFStream,
} from '@cantoo/pdf-lib';

import type { Box } from '@/lib/geometry/box';
import { cleanText } from '@/lib/text/cleanText';

import { lookUp, readArray, readNumber, readRectangle, readText } from './pdfObjects';

/** `static` is a read-only field or a markup annotation. */
type AnnotationKind = 'text' | 'choice' | 'checkbox' | 'signature' | 'button' | 'static';

export type Annotation = {
  dictionary: PDFDict;
  kind: AnnotationKind;
  /** In the page's own coordinates. */
  rectangle: Box;
  name: string;
  tooltip: string;
  /** The text that the field holds, or the state name of a checked box. */
  presetValue: string;
};

const MAX_FIELD_DEPTH = 16;

/** The annotation and the fields that it inherits from, nearest first. */
function listAncestors(dictionary: PDFDict): PDFDict[] {
  const ancestors: PDFDict[] = [];
  let current: PDFObject | undefined = dictionary;
  while (current instanceof PDFDict && ancestors.length < MAX_FIELD_DEPTH) {
    ancestors.push(current);
    current = lookUp(current, 'Parent');
  }
  return ancestors;
}

function getKind(fieldType: string, fieldFlags: number): AnnotationKind {
  if (fieldType === 'Sig') return 'signature';
  if (fieldType === '' || fieldFlags & AcroFieldFlags.ReadOnly) return 'static';
  if (fieldType === 'Btn') return fieldFlags & AcroButtonFlags.PushButton ? 'button' : 'checkbox';
  return fieldType === 'Ch' ? 'choice' : 'text';
}

function readAnnotation(dictionary: PDFDict): Annotation {
  const ancestors = listAncestors(dictionary);
  const listInherited = (key: string): PDFObject[] =>
    ancestors.flatMap((ancestor) => lookUp(ancestor, key) ?? []);
  const readInherited = (key: string): string => cleanText(readText(listInherited(key)[0]));

  const kind = getKind(readInherited('FT'), readNumber(listInherited('Ff')[0]));
  const value = readInherited(kind === 'checkbox' ? 'AS' : 'V');
  // Nobody entered a list's default choice, or the zero of a calculated total.
  const isUnset =
    kind === 'checkbox'
      ? value === 'Off'
      : /^[$0._ -]*$/.test(value) || (kind === 'choice' && value === readInherited('DV'));
  return {
    dictionary,
    kind,
    rectangle: readRectangle(lookUp(dictionary, 'Rect')),
    name: cleanText(listInherited('T').map(readText).reverse().join('.')),
    tooltip: readInherited('TU'),
    presetValue: isUnset ? '' : value,
  };
}

/** Reads from the page rather than the field tree, which edited forms often leave incomplete. */
export function listVisibleAnnotations(page: PDFPage): Annotation[] {
  const hiddenFlags = AnnotationFlags.Hidden | AnnotationFlags.NoView;
  return readArray(lookUp(page.node, 'Annots'))
    .filter((object) => object instanceof PDFDict)
    .filter((dictionary) => !(readNumber(lookUp(dictionary, 'F')) & hiddenFlags))
    .map(readAnnotation)
    .filter(({ rectangle }) => rectangle.width > 0 && rectangle.height > 0);
}

/** Whether a viewer lets the page show through `annotation`. */
export function isBlended({ dictionary }: Annotation): boolean {
  return (
    readText(lookUp(dictionary, 'Subtype')) === 'Highlight' ||
    lookUp(dictionary, 'BM') !== undefined ||
    Number(lookUp(dictionary, 'CA') ?? 1) < 1
  );
}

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
