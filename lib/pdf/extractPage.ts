// The viewer can show only the first page of a PDF on its own, so any other is copied out first.
import { PDFDocument } from '@cantoo/pdf-lib';

import type { Services } from '@/lib/services/types';

import { insertPages } from './insertPages';
import { loadPdf } from './loadPdf';
import { saveDocument } from './saveDocument';

export async function createSinglePagePdf(
  source: PDFDocument,
  pageIndex: number,
): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  await insertPages(document, source, 0, [pageIndex]);
  return saveDocument(document);
}

/** Returns the cache path of a PDF that has only the page at `pageIndex`. */
export async function extractPage(
  { files, cache }: Pick<Services, 'files' | 'cache'>,
  pdfPath: string,
  pageIndex: number,
): Promise<string> {
  const path = pdfPath.replace(/\.pdf$/, `-page-${pageIndex + 1}.pdf`);
  if (cache.hasFile(path)) return path;
  const source = await loadPdf(await files.readBytes(pdfPath));
  await cache.writeBytes(path, await createSinglePagePdf(source, pageIndex));
  return path;
}
