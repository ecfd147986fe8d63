import {
  type PDFDocument,
  PDFName,
  type PDFPage,
  popGraphicsState,
  pushGraphicsState,
} from '@cantoo/pdf-lib';

import { drawAppearance } from './annotations';

import { type Annotation, isBlended, listVisibleAnnotations } from './annotations';
import { lookUp, readText } from './pdfObjects';

/** Form fields, typed text, drawn signatures and stamps. */
const ENTRY_SUBTYPES = ['Widget', 'FreeText', 'Ink', 'Stamp'];

/** A blended annotation, such as a highlighter stroke, would turn opaque as page content. */
function isEntry(annotation: Annotation): boolean {
  const subtype = readText(lookUp(annotation.dictionary, 'Subtype'));
  return ENTRY_SUBTYPES.includes(subtype) && !isBlended(annotation);
}

function flattenPage(page: PDFPage): void {
  const flattenedDictionaries = new Set<unknown>();
  for (const annotation of listVisibleAnnotations(page).filter(isEntry)) {
    const operators = drawAppearance(page, annotation);
    if (operators.length === 0) continue;
    page.pushOperators(pushGraphicsState(), ...operators, popGraphicsState());
    flattenedDictionaries.add(annotation.dictionary);
  }
  const { context } = page.doc;
  const otherAnnotations = (page.node.Annots()?.asArray() ?? []).filter(
    (reference) => !flattenedDictionaries.has(context.lookup(reference)),
  );
  page.node.set(PDFName.Annots, context.obj(otherAnnotations));
}

/**
 * Draws what people entered in `document` into its pages. A copied page loses the form that its
 * fields belong to, and some viewers and print services draw no annotations.
 */
export function flattenEntries(document: PDFDocument): void {
  const lacksAppearance = document
    .getPages()
    .flatMap(listVisibleAnnotations)
    .some(({ presetValue, dictionary }) => presetValue !== '' && !lookUp(dictionary, 'AP', 'N'));
  if (lacksAppearance) document.getForm().updateFieldAppearances();
  document.getPages().forEach(flattenPage);
}
