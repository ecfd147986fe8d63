import {
  PDFArray,
  PDFDict,
  type PDFDocument,
  PDFHexString,
  type PDFObject,
  PDFStream,
  PDFString,
  toHexString,
} from '@cantoo/pdf-lib';

function encodeStringsAsHex(object: PDFObject): PDFObject {
  if (object instanceof PDFString) {
    return PDFHexString.of(Array.from(object.asBytes(), toHexString).join(''));
  }
  if (object instanceof PDFStream) {
    encodeStringsAsHex(object.dict);
  } else if (object instanceof PDFDict) {
    object.entries().forEach(([key, value]) => object.set(key, encodeStringsAsHex(value)));
  } else if (object instanceof PDFArray) {
    object.asArray().forEach((value, index) => object.set(index, encodeStringsAsHex(value)));
  }
  return object;
}

/**
 * pdf-lib saves a decrypted string without escaping it, so one unmatched parenthesis corrupts the
 * objects after it, such as the page's fonts. A hexadecimal string needs no escapes.
 */
export function repairDecryptedStrings({ context }: PDFDocument): void {
  if (!context.isDecrypted) return;
  for (const [reference, object] of context.enumerateIndirectObjects()) {
    context.assign(reference, encodeStringsAsHex(object));
  }
}
