import { PDFName, type PDFPage, popGraphicsState, pushGraphicsState } from '@cantoo/pdf-lib';

import { type Annotation, drawAppearance, isBlended, listVisibleAnnotations } from './annotations';
import { lookUp, NAVIGATION_KEYS, readText } from './pdfObjects';

/** Form fields, typed text, drawn signatures and stamps. */
const ENTRY_SUBTYPES = ['Widget', 'FreeText', 'Ink', 'Stamp'];

/** As page content, a highlighter stroke would turn opaque, and a hidden layer's entry visible. */
function isEntry(annotation: Annotation): boolean {
  const subtype = readText(lookUp(annotation.dictionary, 'Subtype'));
  return (
    ENTRY_SUBTYPES.includes(subtype) &&
    !isBlended(annotation) &&
    !lookUp(annotation.dictionary, 'OC')
  );
}

/**
 * Draws what people entered on `page` into its content. A copied page loses the form that its
 * fields belong to, and some viewers and print services draw no annotations. The other visible
 * annotations stay, without their links.
 */
export function flattenEntries(page: PDFPage): void {
  const { context } = page.doc;
  const keptReferences = listVisibleAnnotations(page).flatMap((annotation) => {
    const { dictionary } = annotation;
    const operators = isEntry(annotation) ? drawAppearance(page, annotation) : [];
    if (operators.length > 0)
      page.pushOperators(pushGraphicsState(), ...operators, popGraphicsState());
    if (operators.length > 0 || readText(lookUp(dictionary, 'Subtype')) === 'Popup') return [];
    for (const key of NAVIGATION_KEYS) dictionary.delete(key);
    return context.register(dictionary);
  });
  page.node.set(PDFName.Annots, context.obj(keptReferences));
}
