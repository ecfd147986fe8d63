import {
  isStandardFont,
  parseToUnicode,
  type PDFObject,
  StandardFontEmbedder,
} from '@cantoo/pdf-lib';

import { lookUp, readArray, readNumber, readNumbers, readStream, readText } from './pdfObjects';
import { memoizeByReference } from '@/lib/utils/memoize';

/** `width` is a fraction of the font size. */
type FontDecoder = (bytes: Uint8Array) => { text: string; width: number }[];

const UNITS_PER_EM = 1000;
const MAX_CHARACTER_MAP_BYTES = 300_000;
/** Unicode maps a symbol font's codes into the private use area, from here. */
const SYMBOL_CODE_OFFSET = 0xf000;

/** Where the standard encodings differ from Latin-1, their punctuation by code. */
const MAC_PUNCTUATION = { 0xd0: '–', 0xd1: '—', 0xd2: '“', 0xd3: '”', 0xd4: '‘', 0xd5: '’' };
const WINDOWS_PUNCTUATION = { 0x91: '‘', 0x92: '’', 0x93: '“', 0x94: '”', 0x96: '–', 0x97: '—' };

/** The W array mixes `first [width …]` and `first last width` entries. */
function readCompositeWidths(font: PDFObject | undefined): (code: number) => number {
  const items = readArray(lookUp(font, 'W'));
  const ranges: { first: number; last: number; widths: number[] }[] = [];
  while (items.length > 1) {
    const first = readNumber(items.shift());
    const next = items.shift();
    const widths = readNumbers(next);
    ranges.push(
      widths.length > 0
        ? { first, last: first + widths.length - 1, widths }
        : { first, last: readNumber(next), widths: [readNumber(items.shift())] },
    );
  }
  const defaultWidth = readNumber(lookUp(font, 'DW')) || UNITS_PER_EM;
  return (code) => {
    const range = ranges.find(({ first, last }) => first <= code && code <= last);
    return range ? (range.widths[code - range.first] ?? range.widths[0]) : defaultWidth;
  };
}

function readSimpleWidths(font: PDFObject): (code: number) => number {
  const widths = readNumbers(lookUp(font, 'Widths'));
  const fontName = readText(lookUp(font, 'BaseFont'));
  if (widths.length === 0 && isStandardFont(fontName)) {
    const standardFont = StandardFontEmbedder.for(fontName);
    return (code) =>
      standardFont.encoding.canEncodeUnicodeCodePoint(code)
        ? standardFont.widthOfTextAtSize(String.fromCharCode(code), UNITS_PER_EM)
        : 0;
  }
  const firstCode = readNumber(lookUp(font, 'FirstChar'));
  return (code) => widths[code - firstCode] ?? 0;
}

function readTwoByteCodes(bytes: Uint8Array): number[] {
  return Array.from(
    { length: bytes.length >> 1 },
    (_, index) => (bytes[2 * index] << 8) | bytes[2 * index + 1],
  );
}

/** Without a ToUnicode map, a simple font is read as Latin-1 and a composite font as unknown. */
export const getFontDecoder = memoizeByReference((font: PDFObject): FontDecoder => {
  const [descendantFont] = readArray(lookUp(font, 'DescendantFonts'));
  const getWidth = descendantFont ? readCompositeWidths(descendantFont) : readSimpleWidths(font);
  const textByCode = parseToUnicode(readStream(lookUp(font, 'ToUnicode'), MAX_CHARACTER_MAP_BYTES));
  const codeOffset = /dings|dingbats/i.test(readText(lookUp(font, 'BaseFont')))
    ? SYMBOL_CODE_OFFSET
    : 0;
  const punctuation: Partial<Record<number, string>> =
    readText(lookUp(font, 'Encoding')) === 'MacRomanEncoding'
      ? MAC_PUNCTUATION
      : WINDOWS_PUNCTUATION;
  const decodeSimpleCode = (code: number): string =>
    (codeOffset === 0 && punctuation[code]) || String.fromCharCode(codeOffset + code);
  return (bytes) =>
    (descendantFont ? readTwoByteCodes(bytes) : Array.from(bytes)).map((code) => ({
      text: textByCode.get(code) ?? (descendantFont ? '\ufffd' : decodeSimpleCode(code)),
      width: getWidth(code) / UNITS_PER_EM,
    }));
});
