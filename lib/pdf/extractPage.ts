import { PDFDocument } from '@cantoo/pdf-lib';
import { insertPages } from './insertPages';
import { loadPdf } from './loadPdf';
import { saveDocument } from './saveDocument';
import type { Services } from '@/lib/services/types';

/** Returns the cache path of a PDF with only that page, since the viewer can fix on no page but the first. */
export async function extractPage(
  { files, cache }: Pick<Services, 'files' | 'cache'>,
  pdfPath: string,
  pageIndex: number,
): Promise<string> {
  const path = pdfPath.replace(/\.pdf$/, `-page-${pageIndex + 1}.pdf`);
  if (cache.hasFile(path)) return path;
  const document = await PDFDocument.create();
  await insertPages(document, await loadPdf(await files.readBytes(pdfPath)), 0, [pageIndex]);
  await cache.writeBytes(path, await saveDocument(document));
  return path;
}
