import { PDFDocument, type PDFPage, StandardFonts } from '@cantoo/pdf-lib';

import { loadPdf } from '../pdfFile';
import { flattenEntries } from './flattenEntries';
import { stampFooter } from './footer';

type PacketParts = {
  title: string;
  /** The pages printed from HTML; null when no included section has any. */
  printedPdf: Uint8Array | null;
  cityForm: { bytes: Uint8Array; pageIndex: number } | null;
  attachments: Uint8Array[];
};

async function insertPdf(
  document: PDFDocument,
  bytes: Uint8Array,
  pageIndex: number,
): Promise<PDFPage[]> {
  const source = await loadPdf(bytes);
  flattenEntries(source);
  const pages = await document.copyPages(source, source.getPageIndices());
  return pages.map((page, index) => document.insertPage(pageIndex + index, page));
}

/** Merges the parts, and stamps the footer and the page number on every page. */
export async function assemblePdf(
  parts: PacketParts,
): Promise<{ bytes: Uint8Array; pageCount: number }> {
  const { title, printedPdf, cityForm, attachments } = parts;
  const document = await (printedPdf ? loadPdf(printedPdf) : PDFDocument.create());
  const insertedPages = cityForm
    ? await insertPdf(document, cityForm.bytes, cityForm.pageIndex)
    : [];
  for (const bytes of attachments)
    insertedPages.push(...(await insertPdf(document, bytes, document.getPageCount())));

  const font = document.embedStandardFont(StandardFonts.Helvetica);
  const pages = document.getPages();
  pages.forEach((page, index) => {
    const pageText = `Page ${index + 1} of ${pages.length}`;
    stampFooter(page, { font, pageText, needsStrip: insertedPages.includes(page) });
  });
  document.setTitle(title);
  document.setCreator('Cornerpost');
  const bytes = await document.save({ useObjectStreams: false, objectsPerTick: Infinity });
  return { bytes, pageCount: pages.length };
}
