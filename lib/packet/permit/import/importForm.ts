import { PDFBool } from '@cantoo/pdf-lib';

import { createId } from '@/lib/utils/createId';

import { PacketError } from '../../packetError';
import { loadPdf } from '../../pdfFile';
import { constrainBox } from '../boxes';
import type { FormFiles } from '../cityFormFiles';
import { cleanText } from '../contacts';
import type { EntryContent, FormEntry } from '../schema';
import { createBlankForm } from './blankForm';
import { analyzePage, type Candidate } from './candidates';
import { lookUp } from './pdfObjects';
import { recognizeInputs } from './recognition';
import { normalizeLabel } from './vocabulary';

type ImportedForm = FormFiles & { entries: FormEntry[] };

const MAX_LABEL_LENGTH = 60;

function getDisplayLabel({ name, tooltip, printedLabel }: Candidate): string {
  const texts = [printedLabel?.text ?? '', name, tooltip];
  const label = texts.find((text) => normalizeLabel(text) !== '' && !text.includes('\ufffd')) ?? '';
  const trimmed = cleanText(label)
    .replace(/^[\s[\]),]+|[\s:$[(]+$/g, '')
    .replace(/\x92/g, '’');
  return trimmed.length > MAX_LABEL_LENGTH ? `${trimmed.slice(0, MAX_LABEL_LENGTH)}…` : trimmed;
}

/** What the field already held stays, as the user's own. A printed blank only gets a suggestion. */
function getInitialContent(candidate: Candidate, valueKey?: string): EntryContent | null {
  const { isCheckbox, isField, presetValue } = candidate;
  if (presetValue) return isCheckbox ? { kind: 'check' } : { kind: 'text', text: presetValue };
  return isField && valueKey ? { kind: 'value', valueKey } : null;
}

/** Separates a city's PDF into its blank pages, the spaces on them, and their first entries. */
export async function importForm(bytes: Uint8Array): Promise<ImportedForm> {
  const source = await loadPdf(bytes);
  // The pages of a dynamic XFA form hold only a placeholder message.
  if (lookUp(source.catalog, 'NeedsRendering') === PDFBool.True) {
    throw new PacketError(
      'This form opens only in Adobe Reader. Print it to a PDF from there, or scan it, and choose that copy.',
    );
  }
  const analyzedPages = source.getPages().map(analyzePage);
  const valueKeys = recognizeInputs(analyzedPages);

  const pages = analyzedPages.map(({ width, height, candidates }) => ({
    width,
    height,
    targets: candidates.map((candidate) => ({
      box: constrainBox(candidate.box, { width, height }),
      isCheckbox: candidate.isCheckbox,
      label: getDisplayLabel(candidate),
      suggestedValueKey: valueKeys.get(candidate) ?? null,
    })),
  }));
  const entries = analyzedPages.flatMap((page, pageIndex) =>
    page.candidates.flatMap((candidate) => {
      const content = getInitialContent(candidate, valueKeys.get(candidate));
      const box = constrainBox(candidate.box, page);
      return content ? [{ id: createId(), pageIndex, box, content }] : [];
    }),
  );
  return { blankPdf: await createBlankForm(source), pages, entries };
}
