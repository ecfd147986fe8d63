import {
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

import { type Bounds, getBounds } from '@/lib/geometry/bounds';

import { decodeStream } from './decodeStream';

/** These lead away from what a page draws: to its form, a script, its reading order or other pages. */
export const NAVIGATION_KEYS = ['Parent', 'P', 'B', 'A', 'AA', 'Dest', 'Popup', 'IRT', 'V'].map(
  PDFName.of,
);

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
export function readRectangle(object: PDFObject | undefined): Bounds {
  const [x = 0, y = 0, oppositeX = 0, oppositeY = 0] = readNumbers(object);
  return getBounds([
    { x, y },
    { x: oppositeX, y: oppositeY },
  ]);
}

/** The decoded contents of a stream. Empty for one that decodes to more than `maxBytes`. */
export function readStream(object: PDFObject | undefined, maxBytes: number): Uint8Array {
  return (object instanceof PDFRawStream && decodeStream(object, maxBytes)) || new Uint8Array();
}
