import { type Form, type FormPage, formPagesSchema } from '@/lib/model/form';
import { getJobFilePath } from '@/lib/model/jobFiles';
import { migrateFormPages } from '@/lib/model/migrations/format1Form';
import type { FileService } from '@/lib/services/types';

/** The parts of an imported form that never change. `markedPdf` has the picked file's markup. */
export type FormFiles = { barePdf: Uint8Array; markedPdf?: Uint8Array; pages: FormPage[] };

export function getJobFormDirectory(jobId: string, { directoryName }: Form): string {
  return getJobFilePath(jobId, directoryName);
}

export function getBarePdfPath(directory: string): string {
  return `${directory}/blank.pdf`;
}

/** The PDF on which the entries of `form` are drawn. */
export function getBackgroundPath(jobId: string, form: Form, files: FileService): string {
  const directory = getJobFormDirectory(jobId, form);
  const markedPath = `${directory}/marked.pdf`;
  return form.fileAnswers !== 'none' && files.hasFile(markedPath)
    ? markedPath
    : getBarePdfPath(directory);
}

export async function readFormPages(files: FileService, directory: string): Promise<FormPage[]> {
  const json: unknown = JSON.parse(
    new TextDecoder().decode(await files.readBytes(`${directory}/pages.json`)),
  );
  return formPagesSchema.safeParse(json).data ?? migrateFormPages(json);
}

/** The form without the markup, which belongs to one job. */
export async function readBareFiles(files: FileService, directory: string): Promise<FormFiles> {
  return {
    barePdf: await files.readBytes(getBarePdfPath(directory)),
    pages: await readFormPages(files, directory),
  };
}

export async function writeFormFiles(
  files: FileService,
  directory: string,
  { barePdf, markedPdf, pages }: FormFiles,
): Promise<void> {
  await files.writeBytes(getBarePdfPath(directory), barePdf);
  if (markedPdf) await files.writeBytes(`${directory}/marked.pdf`, markedPdf);
  await writeFormPages(files, directory, pages);
}

export async function writeFormPages(
  files: FileService,
  directory: string,
  pages: FormPage[],
): Promise<void> {
  await files.writeBytes(
    `${directory}/pages.json`,
    new TextEncoder().encode(JSON.stringify(pages)),
  );
}
