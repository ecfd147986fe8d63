import {
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNumber,
  type PDFObject,
  PDFRawStream,
  PDFStream,
  PDFString,
} from '@cantoo/pdf-lib';

import type { Box } from '@/lib/geometry/box';

import { IDENTITY_MATRIX, transformBox } from './matrix';

// Real forms omit required entries or give them the wrong type. pdf-lib's typed lookups throw for
// those, so these readers return an empty value instead.

/** Follows `keys` through nested dictionaries, resolving references. */
export function lookUp(object: PDFObject | undefined, ...keys: string[]): PDFObject | undefined {
  return keys.reduce((parent, key) => {
    const dictionary = parent instanceof PDFStream ? parent.dict : parent;
    return dictionary instanceof PDFDict ? dictionary.lookup(PDFName.of(key)) : undefined;
  }, object);
}

export function readArray(object: PDFObject | undefined): (PDFObject | undefined)[] {
  return object instanceof PDFArray ? object.asArray().map((_, index) => object.lookup(index)) : [];
}

export function readNumber(object: PDFObject | undefined): number {
  return object instanceof PDFNumber ? object.asNumber() : 0;
}

export function readNumbers(object: PDFObject | undefined): number[] {
  return readArray(object).map(readNumber);
}

/** The text of a string or a name. */
export function readText(object: PDFObject | undefined): string {
  const isText =
    object instanceof PDFString || object instanceof PDFHexString || object instanceof PDFName;
  return isText ? object.decodeText() : '';
}

/** A PDF rectangle may name any two opposite corners. */
export function readRectangle(object: PDFObject | undefined): Box {
  const [x = 0, y = 0, oppositeX = 0, oppositeY = 0] = readNumbers(object);
  return transformBox(IDENTITY_MATRIX, { x, y, width: oppositeX - x, height: oppositeY - y });
}

export function readStream(object: PDFObject | undefined): Uint8Array {
  return object instanceof PDFRawStream ? decodePDFRawStream(object).decode() : new Uint8Array();
}
