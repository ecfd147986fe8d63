import { PDFBool } from '@cantoo/pdf-lib';

import { constrainBox } from '@/lib/geometry/box';
import type { EntryContent, FormEntry } from '@/lib/model/cityForm';
import { DocumentError } from '@/lib/pdf/documentError';
import { loadPdf } from '@/lib/pdf/loadPdf';
import { lookUp } from '@/lib/pdf/pdfObjects';
import { cleanText } from '@/lib/text/cleanText';
import { createId } from '@/lib/utils/createId';

import type { FormFiles } from '../cityFormFiles';
import { createBlankForm } from './blankForm';
import { analyzePage, type DetectedBlank } from './detectedBlanks';
import { recognizeInputs } from './recognition';
import { normalizeLabel } from './vocabulary';

type ImportedForm = FormFiles & { entries: FormEntry[] };

const MAX_LABEL_LENGTH = 60;

function getDisplayLabel({ name, tooltip, printedLabel }: DetectedBlank): string {
  const texts = [printedLabel?.text ?? '', name, tooltip];
  const label = texts.find((text) => normalizeLabel(text) !== '' && !text.includes('\ufffd')) ?? '';
  const trimmed = cleanText(label)
    .replace(/^[\s[\]),]+|[\s:$[(]+$/g, '')
    .replace(/\x92/g, '’');
  return trimmed.length > MAX_LABEL_LENGTH ? `${trimmed.slice(0, MAX_LABEL_LENGTH)}…` : trimmed;
}

/** What the field already held stays, as the user's own. A printed blank only gets a suggestion. */
function getInitialContent(blank: DetectedBlank, valueKey?: string): EntryContent | null {
  const { isCheckbox, isField, presetValue } = blank;
  if (presetValue) return isCheckbox ? { kind: 'check' } : { kind: 'text', text: presetValue };
  return isField && valueKey ? { kind: 'value', valueKey } : null;
}

/** Separates a city's PDF into its blank pages, the spaces on them, and their first entries. */
export async function importForm(bytes: Uint8Array): Promise<ImportedForm> {
  const source = await loadPdf(bytes);
  // The pages of a dynamic XFA form hold only a placeholder message.
  if (lookUp(source.catalog, 'NeedsRendering') === PDFBool.True) {
    throw new DocumentError(
      'This form opens only in Adobe Reader. Print it to a PDF from there, or scan it, and choose that copy.',
    );
  }
  const analyzedPages = source.getPages().map(analyzePage);
  const valueKeys = recognizeInputs(analyzedPages);

  const pages = analyzedPages.map(({ width, height, blanks }) => ({
    width,
    height,
    targets: blanks.map((blank) => ({
      box: constrainBox(blank.box, { width, height }),
      isCheckbox: blank.isCheckbox,
      label: getDisplayLabel(blank),
      suggestedValueKey: valueKeys.get(blank) ?? null,
    })),
  }));
  const entries = analyzedPages.flatMap((page, pageIndex) =>
    page.blanks.flatMap((blank) => {
      const content = getInitialContent(blank, valueKeys.get(blank));
      const box = constrainBox(blank.box, page);
      return content ? [{ id: createId(), pageIndex, box, content }] : [];
    }),
  );
  return { blankPdf: await createBlankForm(source), pages, entries };
}
