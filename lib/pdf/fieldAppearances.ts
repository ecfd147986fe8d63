import {
  PDFBool,
  type PDFDocument,
  PDFDropdown,
  type PDFField,
  type PDFFont,
  PDFHexString,
  PDFOptionList,
  PDFTextField,
  StandardFonts,
} from '@cantoo/pdf-lib';

import type { FontService } from '@/lib/services/types';

import { PdfRefusal } from './documentError';
import { loadFormFont } from './formFont';
import { lookUp } from './pdfObjects';

function getFieldText(field: PDFField): string {
  if (field instanceof PDFTextField) return field.acroField.getValue()?.decodeText() ?? '';
  const isList = field instanceof PDFDropdown || field instanceof PDFOptionList;
  return isList ? field.getSelected().join(' ') : '';
}

/** pdf-lib would draw a password field's value in clear, and a typographic space as "?". */
function normalizeValue(field: PDFField): void {
  if (!(field instanceof PDFTextField)) return;
  const text = getFieldText(field);
  const printedText = field.isPassword()
    ? '*'.repeat(text.length)
    : text.replace(/[^\S\r\n]/g, ' ');
  if (printedText !== text) field.acroField.setValue(PDFHexString.fromText(printedText));
}

/**
 * Draws the fields that a viewer would draw from their values: those with no appearance, and every
 * filled one when the form declares its appearances stale.
 */
export async function updateFieldAppearances(
  document: PDFDocument,
  fonts: FontService,
): Promise<void> {
  if (!lookUp(document.catalog, 'AcroForm', 'Fields')) return;
  const isStale = lookUp(document.catalog, 'AcroForm', 'NeedAppearances') === PDFBool.True;
  const standardFont = document.embedStandardFont(StandardFonts.Helvetica);
  const standardCodePoints = new Set(standardFont.getCharacterSet());
  let embeddedFont: PDFFont | undefined;

  for (const field of document.getForm().getFields()) {
    normalizeValue(field);
    const text = getFieldText(field).replace(/\s/g, '');
    const lacksAppearance = field.needsAppearancesUpdate();
    if (!lacksAppearance && !(isStale && text !== '')) continue;
    if ([...text].every((character) => standardCodePoints.has(character.codePointAt(0) ?? 0))) {
      field.defaultUpdateAppearances(standardFont);
      continue;
    }
    const formFont = await loadFormFont(fonts);
    const missingCharacter = formFont.findMissingCharacter(text);
    if (!missingCharacter) {
      field.defaultUpdateAppearances((embeddedFont ??= await formFont.embedInto(document)));
    } else if (lacksAppearance) {
      throw new PdfRefusal(
        `has an answer with “${missingCharacter}”, which can’t be printed. Print it to a new PDF, then choose that copy.`,
      );
    }
  }
}
