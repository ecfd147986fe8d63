import { PDFDocument } from '@cantoo/pdf-lib';

import { type CityForm, type FormPage, formPagesSchema } from '@/lib/model/cityForm';
import { getJobFilePath } from '@/lib/model/jobFiles';
import { loadPdf } from '@/lib/pdf/loadPdf';
import type { FileService } from '@/lib/services/types';

/** The parts of an imported form that never change. They are too large for the job's record. */
export type FormFiles = { blankPdf: Uint8Array; pages: FormPage[] };

export function getJobFormDirectory(jobId: string, { directoryName }: CityForm): string {
  return getJobFilePath(jobId, directoryName);
}

export function readBlankPdf(files: FileService, directory: string): Promise<Uint8Array> {
  return files.readBytes(`${directory}/blank.pdf`);
}

export async function readFormPages(files: FileService, directory: string): Promise<FormPage[]> {
  const bytes = await files.readBytes(`${directory}/pages.json`);
  return formPagesSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
}

export async function writeFormFiles(
  files: FileService,
  directory: string,
  { blankPdf, pages }: FormFiles,
): Promise<void> {
  await files.writeBytes(`${directory}/blank.pdf`, blankPdf);
  await files.writeBytes(
    `${directory}/pages.json`,
    new TextEncoder().encode(JSON.stringify(pages)),
  );
}

/** Returns the path of a PDF with only that page, since the viewer can fix on no page but the first. */
export async function extractFormPage(
  files: FileService,
  directory: string,
  pageIndex: number,
): Promise<string> {
  const path = `${directory}/page-${pageIndex + 1}.pdf`;
  if (files.hasFile(path)) return path;
  const document = await PDFDocument.create();
  const source = await loadPdf(await readBlankPdf(files, directory));
  const [page] = await document.copyPages(source, [pageIndex]);
  document.addPage(page);
  await files.writeBytes(path, await document.save({ objectsPerTick: Infinity }));
  return path;
}
