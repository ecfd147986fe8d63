import './asciiDecoderPolyfill';

import { create, type Font } from '@cantoo/fontkit';
import type { PDFDocument, PDFFont } from '@cantoo/pdf-lib';

import type { FontService } from '@/lib/services/types';
import { sumNumbers } from '@/lib/utils/numbers';

export type FormFont = {
  /** The width of `text` at a font size of 1. */
  measureText(text: string): number;
  findMissingCharacter(text: string): string | undefined;
  embedInto(document: PDFDocument): Promise<PDFFont>;
};

export async function loadFormFont(fonts: FontService): Promise<FormFont> {
  const bytes = await fonts.readBytes('regular');
  const font = create(bytes) as Font;
  return {
    measureText: (text) =>
      sumNumbers(font.glyphsForString(text).map((glyph) => glyph.advanceWidth)) / font.unitsPerEm,

    findMissingCharacter: (text) =>
      [...text].find((character) => !font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)),

    embedInto(document) {
      document.registerFontkit({ create });
      return document.embedFont(bytes, {
        subset: true,
        // The font's own name is UTF-16, which a phone's TextDecoder cannot read.
        customName: 'Inter',
        // Substituted glyphs would differ from the measured ones, and be copied as other characters.
        features: { calt: false, ccmp: false, liga: false },
      });
    },
  };
}
