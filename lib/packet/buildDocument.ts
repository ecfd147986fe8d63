import type { Prices } from '@/lib/materials/pricing';
import { getJobTitle, type Job } from '@/lib/model/job';
import { getJobFilePath } from '@/lib/model/jobFiles';
import { DocumentError } from '@/lib/pdf/documentError';
import { loadPdf } from '@/lib/pdf/loadPdf';
import type { Services } from '@/lib/services/types';

import { assemblePdf } from './assembly/assemblePdf';
import { printSections } from './assembly/printSections';
import type { ChecklistItem } from './checklist';
import { type DocumentRequest, getDocumentDefinition, getDocumentTitle } from './documentKinds';
import { getDocumentFileName } from './fileName';
import { type RenderedSection, renderSection, type SectionContext } from './sections/section';
import { PAGE_MARGINS, renderDocument } from './styles/page';

export const BUILD_STEPS = ['drawing', 'printing', 'assembling', 'saving'] as const;
export type BuildStep = (typeof BUILD_STEPS)[number];

export type BuiltDocument = {
  /** In `services.cache`. */
  path: string;
  fileName: string;
  pageCount: number;
  sizeBytes: number;
  /** What had to be left out. */
  warnings: ChecklistItem[];
};

type BuildServices = Pick<Services, 'files' | 'cache' | 'fonts' | 'printer'>;

type BuildOptions = {
  request: DocumentRequest;
  prices: Prices;
  date: Date;
  /** See `SectionContext`. */
  logoPath?: string;
  /** Awaited before each step. A rejection cancels the build. */
  onStep?: (step: BuildStep) => Promise<void>;
};

/** Builds the PDF that `request` names into the cache, replacing its previous build. */
export async function buildDocument(
  job: Job,
  { files, cache, fonts, printer }: BuildServices,
  { request, prices, date, logoPath, onStep }: BuildOptions,
): Promise<BuiltDocument> {
  await onStep?.('drawing');
  const title = getDocumentTitle(job, request);
  const warnings: ChecklistItem[] = [];
  const addWarning = (warning: ChecklistItem): void => void warnings.push(warning);
  const context: SectionContext = {
    job,
    date,
    prices,
    request,
    logoPath,
    files,
    cache,
    fonts,
    addWarning,
  };
  const sections: RenderedSection[] = [];
  for (const section of getDocumentDefinition(request).listSections(job)) {
    const renderedSection = await renderSection(section, context);
    if (renderedSection.parts.length > 0) sections.push(renderedSection);
  }
  if (sections.length === 0) {
    const cause = warnings[0]?.message ?? 'Turn on a section that has something in it';
    throw new DocumentError(`There are no pages to print. ${cause}.`);
  }

  await onStep?.('printing');
  const embeddedFonts = {
    regularBase64: await fonts.readBase64('regular'),
    boldBase64: await fonts.readBase64('bold'),
  };
  const printout = await printSections(sections, async (pages) =>
    loadPdf(await printer.renderPdf(renderDocument(pages, embeddedFonts), PAGE_MARGINS)),
  );

  await onStep?.('assembling');
  const { bytes, pageCount } = await assemblePdf(
    `${title}: ${getJobTitle(job)}`,
    sections,
    printout,
  );

  await onStep?.('saving');
  const fileName = getDocumentFileName(job, title);
  const path = getJobFilePath(job.id, fileName);
  await cache.writeBytes(path, bytes);
  return { path, fileName, pageCount, sizeBytes: bytes.length, warnings };
}
