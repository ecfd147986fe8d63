import type { PDFDocument } from '@cantoo/pdf-lib';

import type { Blank, EntryContent, Form, FormPage } from '@/lib/model/form';
import { cleanText } from '@/lib/text/cleanText';
import { createId } from '@/lib/utils/createId';

import { createEntry, getSuggestion } from '../entryEdits';
import type { FormFiles } from '../formFiles';
import { constrainBounds, hasCenterIn, roundBounds } from '../pageBounds';
import { type AnalyzedPage, analyzePage } from './analyzePage';
import { createFormPdfs } from './formPdfs';
import { listEvidence } from './meanings';
import type { LabeledBlank } from './printedLayout';
import { type Recognition, recognizeBlanks } from './recognition';
import { normalizeLabel } from './terms';
import { mentionsSignature, parseLabel } from './vocabulary';

const MAX_LABEL_LENGTH = 60;
/** Bounds the size of the job's record. */
const MAX_EXPECTED_BLANK_COUNT = 120;
const MAX_SIGNATURE_COUNT = 6;

function getDisplayLabel(blank: LabeledBlank): string {
  const label = listEvidence(blank).find(
    (text) => normalizeLabel(text) !== '' && !text.includes('\ufffd'),
  );
  const trimmed = cleanText(label ?? '').replace(/^[\s[\]),]+|^(ft|in)\. |[\s:$[(]+$/g, '');
  return trimmed.length > MAX_LABEL_LENGTH ? `${trimmed.slice(0, MAX_LABEL_LENGTH)}…` : trimmed;
}

function createPage(page: AnalyzedPage, recognitions: Map<LabeledBlank, Recognition>): FormPage {
  const blanks = page.blanks.map((blank): Blank => ({
    bounds: constrainBounds(blank.bounds, page),
    isCheckbox: blank.isCheckbox,
    label: getDisplayLabel(blank),
    suggestedValueKey: recognitions.get(blank)?.valueKey ?? null,
    printedUnit: blank.printedUnit,
    isReserved: recognitions.get(blank)?.reservation !== undefined,
  }));
  const textBounds = page.phrases.map(({ bounds }) => roundBounds(bounds));
  return { width: page.width, height: page.height, blanks, textBounds };
}

function getFileAnswer({ field, isCheckbox }: LabeledBlank): EntryContent | undefined {
  if (!field?.value) return undefined;
  return isCheckbox ? { kind: 'check' } : { kind: 'text', text: field.value };
}

function listSignatureLabels(recognitions: Map<LabeledBlank, Recognition>): string[] {
  const labels = [...recognitions]
    .filter(([{ isCheckbox }, { reservation }]) => reservation === 'signature' && !isCheckbox)
    .map(([blank]) => getDisplayLabel(blank))
    // A field's name may mention a signature that its own label, such as "Print name", is not.
    .filter((label) =>
      mentionsSignature(label) ? !/^print|:/i.test(label) : parseLabel(label)?.party,
    )
    .map((label) => (/\binitials?$/i.test(label) ? 'Initials' : label));
  return [...new Set(labels)].slice(0, MAX_SIGNATURE_COUNT);
}

function listExpectedBlanks(pages: FormPage[]): Form['expectedBlanks'] {
  return pages
    .flatMap(({ blanks }, pageIndex) =>
      blanks
        .filter(({ label, isCheckbox, isReserved }) => label && !isCheckbox && !isReserved)
        // "Other ____" is the exception among the options.
        .filter(({ label }) => !/^other\b/i.test(label))
        .map(({ bounds, label }) => ({ pageIndex, bounds, label })),
    )
    .slice(0, MAX_EXPECTED_BLANK_COUNT);
}

/** Analyzes a form's stored PDF, which has no fields. `storedPages` has their positions and names. */
export function analyzeStoredForm(
  barePdf: PDFDocument,
  storedPages: FormPage[],
): Pick<Form, 'expectedBlanks' | 'signatureLabels'> & { pages: FormPage[] } {
  const analyzedPages = barePdf
    .getPages()
    .map((page, index) => analyzePage(page, index, storedPages[index].blanks));
  const recognitions = recognizeBlanks(analyzedPages);
  const pages = analyzedPages.map((analyzedPage, index) => {
    const page = createPage(analyzedPage, recognitions);
    const blanks = page.blanks.map((blank) => {
      const stored = storedPages[index].blanks.find(({ bounds }) =>
        hasCenterIn(blank.bounds, bounds),
      );
      return { ...blank, label: blank.label || (stored?.label ?? '') };
    });
    return { ...page, blanks };
  });
  return {
    pages,
    expectedBlanks: listExpectedBlanks(pages),
    signatureLabels: listSignatureLabels(recognitions),
  };
}

/**
 * Separates `source`, which it modifies, into its pages, their blanks and the first entries: the
 * file's own answers if it has any, else the value of each recognized field. The two are never mixed.
 */
export async function importForm(source: PDFDocument): Promise<{ form: Form; files: FormFiles }> {
  const analyzedPages = source.getPages().map((page, index) => analyzePage(page, index));
  const recognitions = recognizeBlanks(analyzedPages);
  const pages = analyzedPages.map((page) => createPage(page, recognitions));
  const pdfs = await createFormPdfs(source);

  const items = analyzedPages.flatMap((page, pageIndex) =>
    page.blanks.map((labeled, index) => ({
      labeled,
      blank: pages[pageIndex].blanks[index],
      pageIndex,
    })),
  );
  const hasAnswers =
    pdfs.markedPdf !== undefined || items.some(({ labeled }) => getFileAnswer(labeled));
  const entries = items.flatMap(({ labeled, blank, pageIndex }) => {
    const content = hasAnswers ? getFileAnswer(labeled) : labeled.field && getSuggestion(blank);
    return content ? createEntry(pages, pageIndex, blank, content) : [];
  });
  return {
    files: { ...pdfs, pages },
    form: {
      directoryName: `form-${createId()}`,
      entries,
      fileAnswers: hasAnswers ? 'undecided' : 'none',
      expectedBlanks: listExpectedBlanks(pages),
      signatureLabels: listSignatureLabels(recognitions),
    },
  };
}
