import {
  AcroButtonFlags,
  AnnotationFlags,
  concatTransformationMatrix,
  drawObject,
  PDFDict,
  type PDFObject,
  type PDFOperator,
  type PDFPage,
  PDFStream,
} from '@cantoo/pdf-lib';

import { type Bounds, getBoundsSize } from '@/lib/geometry/bounds';
import { cleanText } from '@/lib/text/cleanText';

import { toMatrix, transformBounds } from './matrix';
import { lookUp, readArray, readNumber, readNumbers, readRectangle, readText } from './pdfObjects';

/** `markup` is any annotation that is not a field. */
type AnnotationKind = 'text' | 'choice' | 'checkbox' | 'signature' | 'button' | 'markup';

export type Annotation = {
  dictionary: PDFDict;
  kind: AnnotationKind;
  /** In the page's own coordinates. */
  bounds: Bounds;
  name: string;
  tooltip: string;
  /** The text that the field holds, or the state name of a checked box. */
  value: string;
  isSigned: boolean;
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
  if (fieldType === '') return 'markup';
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
    bounds: readRectangle(lookUp(dictionary, 'Rect')),
    name: cleanText(listInherited('T').map(readText).reverse().join('.')),
    tooltip: readInherited('TU'),
    value: isUnset ? '' : value,
    isSigned: kind === 'signature' && listInherited('V').length > 0,
  };
}

/** Reads from the page rather than the field tree, which edited forms often leave incomplete. */
export function listVisibleAnnotations(page: PDFPage): Annotation[] {
  const hiddenFlags = AnnotationFlags.Hidden | AnnotationFlags.NoView;
  return readArray(lookUp(page.node, 'Annots'))
    .filter((object) => object instanceof PDFDict)
    .filter((dictionary) => !(readNumber(lookUp(dictionary, 'F')) & hiddenFlags))
    .map(readAnnotation)
    .filter(({ bounds }) => bounds.maxX > bounds.minX && bounds.maxY > bounds.minY);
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
  { dictionary, bounds }: Annotation,
  stateName = readText(lookUp(dictionary, 'AS')),
): PDFOperator[] {
  const normal = lookUp(dictionary, 'AP', 'N');
  const appearance = normal instanceof PDFStream ? normal : lookUp(normal, stateName);
  const isPrinted = readNumber(lookUp(dictionary, 'F')) & AnnotationFlags.Print;
  const source = transformBounds(
    toMatrix(readNumbers(lookUp(appearance, 'Matrix'))),
    readRectangle(lookUp(appearance, 'BBox')),
  );
  const sourceSize = getBoundsSize(source);
  if (!appearance || !isPrinted || sourceSize.width === 0 || sourceSize.height === 0) return [];
  const scaleX = getBoundsSize(bounds).width / sourceSize.width;
  const scaleY = getBoundsSize(bounds).height / sourceSize.height;
  const x = bounds.minX - source.minX * scaleX;
  const y = bounds.minY - source.minY * scaleY;
  return [
    concatTransformationMatrix(scaleX, 0, 0, scaleY, x, y),
    drawObject(page.node.newXObject('Annotation', page.doc.context.register(appearance))),
  ];
}
