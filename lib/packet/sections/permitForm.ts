import { fillFormPdf } from '@/lib/formFill/fill/fillFormPdf';
import { reduceOversizedPage } from '@/lib/formFill/formGeometry';
import { DocumentError } from '@/lib/pdf/documentError';
import { renderApplicationPage } from '@/lib/permit/applicationPage';
import { getSelectedCityForm } from '@/lib/permit/formSelection';
import { html, type Html } from '@/lib/text/html';

import type { InsertedPart, SectionContext } from './section';

/** A city form that cannot be filled gives way to the application page, with a warning. */
export async function renderPermitForm(context: SectionContext): Promise<Html | InsertedPart[]> {
  const { job, addWarning } = context;
  const form = getSelectedCityForm(job);
  try {
    if (form) {
      const document = await fillFormPdf(job, form, context);
      if (form.needsReview)
        throw new DocumentError('The city’s form may show another client’s signature.');
      document.getPages().forEach(reduceOversizedPage);
      return [{ pageCount: document.getPageCount(), loadDocument: async () => document }];
    }
  } catch (error) {
    if (!(error instanceof DocumentError)) throw error;
    addWarning({
      message: `${error.message} This packet has our application page instead.`,
      screenName: 'permit-form',
    });
  }
  return html`<section class="page">${renderApplicationPage(job)}</section>`;
}
