import { type PDFFont, type PDFPage, StandardFonts } from '@cantoo/pdf-lib';

import { insertPages } from '@/lib/pdf/insertPages';
import { saveDocument } from '@/lib/pdf/saveDocument';

import type { RenderedSection } from '../sections/section';
import { PAGE_MARGINS } from '../styles/page';
import { chooseAttachedFooter, type Footer, stampFooter } from './footer';
import type { Printout } from './printSections';

/** In points. The heading sits in the top margin. */
const CONTINUED_HEADING = { fontSize: 9, baselineFromTop: 26 };

function stampContinuedHeading(page: PDFPage, title: string, font: PDFFont): void {
  page.drawText(`${title}, continued`, {
    font,
    size: CONTINUED_HEADING.fontSize,
    x: PAGE_MARGINS.left,
    y: page.getHeight() - CONTINUED_HEADING.baselineFromTop,
  });
}

/** Puts the inserted parts among the printed ones, and stamps the footer on every page. */
export async function assemblePdf(
  documentTitle: string,
  sections: RenderedSection[],
  { document, pageCounts }: Printout,
): Promise<{ bytes: Uint8Array; pageCount: number }> {
  const font = document.embedStandardFont(StandardFonts.Helvetica);
  const attachedFooters = new Map<PDFPage, Footer>();
  let pageIndex = 0;
  for (const { title, parts } of sections) {
    for (const part of parts) {
      if ('loadDocument' in part) {
        const pages = await insertPages(document, await part.loadDocument(), pageIndex);
        const footer = chooseAttachedFooter(pages);
        pages.forEach((page) => attachedFooters.set(page, footer));
        pageIndex += pages.length;
      } else {
        const endIndex = pageIndex + (pageCounts.get(part) ?? 0);
        const [firstPage, ...continuedPages] = document.getPages().slice(pageIndex, endIndex);
        await part.decoratePage?.(firstPage);
        continuedPages.forEach((page) => stampContinuedHeading(page, title, font));
        pageIndex = endIndex;
      }
    }
  }

  const pages = document.getPages();
  pages.forEach((page, index) => {
    const pageText = `Page ${index + 1} of ${pages.length}`;
    stampFooter(page, { font, pageText, footer: attachedFooters.get(page) });
  });
  document.setTitle(documentTitle);
  document.setCreator('Cornerpost');
  return { bytes: await saveDocument(document), pageCount: pages.length };
}
