import { buildCityFormPdf } from '@/lib/formFill/buildCityFormPdf';
import { DocumentError } from '@/lib/pdf/documentError';
import { loadPdf } from '@/lib/pdf/loadPdf';
import { renderApplicationPage } from '@/lib/permit/applicationPage';
import { html, type Html } from '@/lib/text/html';

import type { InsertedPart, SectionContext } from './section';

/** A city form that cannot be filled gives way to the application page, with a warning. */
export async function renderPermitForm(context: SectionContext): Promise<Html | InsertedPart[]> {
  const { job, addWarning } = context;
  try {
    const bytes = await buildCityFormPdf(job, context);
    if (bytes) {
      const document = await loadPdf(bytes);
      return [{ pageCount: document.getPageCount(), loadDocument: async () => document }];
    }
  } catch (error) {
    if (!(error instanceof DocumentError)) throw error;
    addWarning({ message: error.message, screenName: 'permit-form' });
  }
  return html`<section class="page">${renderApplicationPage(job)}</section>`;
}
