import { JpegEmbedder } from '@cantoo/pdf-lib';

import { getPlan, replacePlan } from '@/lib/model/job';
import { getJobFilePath } from '@/lib/model/jobFiles';
import type { Survey } from '@/lib/model/site';
import { DocumentError } from '@/lib/pdf/documentError';
import { createSinglePagePdf } from '@/lib/pdf/extractPage';
import { loadPdf } from '@/lib/pdf/loadPdf';
import { getPageGeometry } from '@/lib/pdf/pageGeometry';
import { describePdfError, readPickedPdf } from '@/lib/pdf/pickedPdf';
import { createPrintablePdf, type PdfServices } from '@/lib/pdf/printablePdf';
import { updateSite } from '@/lib/plan/siteEdits';
import type { PickedDocument } from '@/lib/services/types';
import type { SurveyPage } from '@/lib/site/survey';
import { createId } from '@/lib/utils/createId';

import { setSectionEnabled } from './documentEdits';
import { importFiles } from './files';
import { updateJob } from './store';

/** A page in the cache, where it waits until its corners are matched. */
export type StagedSurvey = {
  page: SurveyPage;
  uri: string;
  /** The whole document, from which another page can be staged. */
  pdf?: { bytes: Uint8Array; pageIndex: number; pageCount: number };
};

async function stageFile(
  jobId: string,
  { kind, width, height }: Omit<SurveyPage, 'fileName'>,
  bytes: Uint8Array,
  { cache }: PdfServices,
): Promise<StagedSurvey> {
  const fileName = `survey-${createId()}.${kind === 'pdf' ? 'pdf' : 'jpg'}`;
  const path = getJobFilePath(jobId, fileName);
  await cache.writeBytes(path, bytes);
  return { page: { kind, fileName, width, height }, uri: cache.getUri(path) };
}

export async function stagePhoto(
  jobId: string,
  jpeg: Uint8Array,
  services: PdfServices,
): Promise<StagedSurvey> {
  const { width, height } = await JpegEmbedder.for(jpeg);
  return stageFile(jobId, { kind: 'photo', width, height }, jpeg, services);
}

/** Stages the page at `pageIndex` of the printable PDF in `bytes`. */
export async function stagePdfPage(
  jobId: string,
  bytes: Uint8Array,
  pageIndex: number,
  services: PdfServices,
): Promise<StagedSurvey> {
  const source = await loadPdf(bytes);
  const { width, height } = getPageGeometry(source.getPage(pageIndex));
  const pageBytes = await createSinglePagePdf(source, pageIndex);
  const staged = await stageFile(jobId, { kind: 'pdf', width, height }, pageBytes, services);
  return { ...staged, pdf: { bytes, pageIndex, pageCount: source.getPageCount() } };
}

/** Stages the first page. Throws a `DocumentError` for a PDF that is unreadable or over a limit. */
export async function stageSurveyPdf(
  jobId: string,
  picked: PickedDocument,
  services: PdfServices,
): Promise<StagedSurvey> {
  const result = await readPickedPdf(picked);
  if (result.status === 'refused') throw new DocumentError(result.message);
  const bytes = await createPrintablePdf(result.document, services.fonts).catch(
    (error: unknown) => {
      throw new DocumentError(describePdfError(picked.name, error));
    },
  );
  return stagePdfPage(jobId, bytes, 0, services);
}

export async function reopenSurvey(
  jobId: string,
  survey: Survey,
  services: PdfServices,
): Promise<StagedSurvey> {
  const bytes = await services.files.readBytes(getJobFilePath(jobId, survey.fileName));
  return stageFile(jobId, survey, bytes, services);
}

/** Makes a staged page the job's survey. `recordStep` runs the change as one undo step. */
export async function importSurvey(
  jobId: string,
  survey: Survey,
  { files, cache }: PdfServices,
  recordStep: (mutate: () => void) => void,
): Promise<void> {
  const path = getJobFilePath(jobId, survey.fileName);
  await importFiles(jobId, files, async () => {
    await files.writeBytes(path, await cache.readBytes(path));
    recordStep(() =>
      updateJob(jobId, (job) => replacePlan(job, updateSite(getPlan(job), { survey }))),
    );
    setSectionEnabled(jobId, 'markedSurvey', true);
  });
}
