import { PDFDocument, type PDFPage, StandardFonts } from '@cantoo/pdf-lib';

import { flattenEntries } from '@/lib/pdf/flattenAnnotations';
import { loadPdf } from '@/lib/pdf/loadPdf';
import { saveDocument } from '@/lib/pdf/saveDocument';

import { drawPhotos } from './drawPhotos';
import { stampFooter } from './footer';

type PacketParts = {
  title: string;
  /** The pages printed from HTML; null when no included section has any. */
  printedDocument: PDFDocument | null;
  photos: Uint8Array[];
  cityForm: { document: PDFDocument; pageIndex: number } | null;
  /** Called in turn, so that only one source file is in memory at a time. */
  attachmentReaders: (() => Promise<Uint8Array>)[];
};

async function insertPdf(
  document: PDFDocument,
  source: PDFDocument,
  pageIndex: number,
): Promise<PDFPage[]> {
  flattenEntries(source);
  const pages = await document.copyPages(source, source.getPageIndices());
  return pages.map((page, index) => document.insertPage(pageIndex + index, page));
}

/** Merges the parts, and stamps the footer and the page number on every page. */
export async function assemblePdf(
  parts: PacketParts,
): Promise<{ bytes: Uint8Array; pageCount: number }> {
  const { title, printedDocument, photos, cityForm, attachmentReaders } = parts;
  const document = printedDocument ?? (await PDFDocument.create());
  await drawPhotos(document, photos);
  const insertedPages = cityForm
    ? await insertPdf(document, cityForm.document, cityForm.pageIndex)
    : [];
  for (const readAttachment of attachmentReaders) {
    const source = await loadPdf(await readAttachment());
    insertedPages.push(...(await insertPdf(document, source, document.getPageCount())));
  }

  const font = document.embedStandardFont(StandardFonts.Helvetica);
  const pages = document.getPages();
  pages.forEach((page, index) => {
    const pageText = `Page ${index + 1} of ${pages.length}`;
    stampFooter(page, { font, pageText, needsStrip: insertedPages.includes(page) });
  });
  document.setTitle(title);
  document.setCreator('Cornerpost');
  return { bytes: await saveDocument(document), pageCount: pages.length };
}
