import {
  colorString,
  concatTransformationMatrix,
  type PDFDocument,
  type PDFFont,
  type PDFPage,
  popGraphicsState,
  pushGraphicsState,
} from '@cantoo/pdf-lib';

import { INK_COLOR } from '@/lib/drawing/printColors';
import type { Form, FormEntry } from '@/lib/model/form';
import type { Job } from '@/lib/model/job';
import { DocumentError } from '@/lib/pdf/documentError';
import { loadFormFont } from '@/lib/pdf/formFont';
import { loadPdf } from '@/lib/pdf/loadPdf';
import { invertMatrix, multiplyMatrices } from '@/lib/pdf/matrix';
import { resolveContent } from '@/lib/permit/values';
import type { Services } from '@/lib/services/types';

import { getBackgroundPath } from '../formFiles';
import { getFormGeometry } from '../formGeometry';
import { layOutValue } from './entryLayout';
import { describeMissingCharacter } from './entryProblems';

function drawEntries(page: PDFPage, entries: FormEntry[], job: Job, font: PDFFont): void {
  const color = colorString(INK_COLOR).rgb;
  // pdf-lib draws with y upward, so the entries' y is negated here and again below.
  const matrix = multiplyMatrices([1, 0, 0, -1, 0, 0], invertMatrix(getFormGeometry(page).matrix));
  page.pushOperators(pushGraphicsState(), concatTransformationMatrix(...matrix));
  for (const { bounds, content } of entries) {
    for (const shape of layOutValue(resolveContent(content, job), bounds)) {
      if (shape.kind === 'text')
        page.drawText(shape.text, { x: shape.x, y: -shape.y, size: shape.fontSize, font, color });
      else page.drawSvgPath(shape.d, { borderColor: color, borderWidth: shape.strokeWidth });
    }
  }
  page.pushOperators(popGraphicsState());
}

/** The pages of `form` with the job's current values. Throws `DocumentError` if it cannot be filled. */
export async function fillFormPdf(
  job: Job,
  form: Form,
  { files, fonts }: Pick<Services, 'files' | 'fonts'>,
): Promise<PDFDocument> {
  const font = await loadFormFont(fonts);
  for (const { content } of form.entries) {
    const message = describeMissingCharacter(resolveContent(content, job), font);
    if (message) throw new DocumentError(message);
  }
  const document = await files
    .readBytes(getBackgroundPath(job.id, form, files))
    .then(loadPdf)
    .catch(() => {
      throw new DocumentError('The form’s file is missing or damaged.');
    });
  const embeddedFont = await font.embedInto(document);
  document.getPages().forEach((page, pageIndex) => {
    drawEntries(
      page,
      form.entries.filter((entry) => entry.pageIndex === pageIndex),
      job,
      embeddedFont,
    );
  });
  return document;
}
