import type { PDFDocument } from '@cantoo/pdf-lib';

import { buildCityFormPdf } from '@/lib/formFill/buildCityFormPdf';
import type { Prices } from '@/lib/materials/pricing';
import { getJobTitle, type Job } from '@/lib/model/job';
import { getJobFilePath } from '@/lib/model/jobFiles';
import { listIncludedSections } from '@/lib/model/sections';
import { DocumentError } from '@/lib/pdf/documentError';
import { loadPdf } from '@/lib/pdf/loadPdf';
import type { Services } from '@/lib/services/types';

import { assemblePdf } from './assembly/assemblePdf';
import type { ChecklistItem } from './checklist';
import { getPacketFileName } from './fileName';
import { omitMissingFiles } from './missingFiles';
import { printSections } from './printSections';
import { renderPacketHtml, renderSection } from './renderPacketHtml';
import { PAGE_MARGINS } from './styles/page';

export const BUILD_STEPS = ['drawing', 'printing', 'assembling', 'saving'] as const;
export type BuildStep = (typeof BUILD_STEPS)[number];

export type BuiltPacket = {
  path: string;
  fileName: string;
  pageCount: number;
  sizeBytes: number;
  /** What had to be left out. */
  warnings: ChecklistItem[];
};

type BuildServices = Pick<Services, 'files' | 'fonts' | 'printer'>;

type BuildOptions = {
  prices: Prices;
  date: Date;
  /** Awaited before each step. A rejection cancels the build. */
  onStep?: (step: BuildStep) => Promise<void>;
};

const OUTPUT_DIRECTORY = 'packet';

/** A city form that cannot be filled gives way to the application page, with a warning. */
async function fillCityForm(
  job: Job,
  services: BuildServices,
): Promise<{ document: PDFDocument | null; warnings: ChecklistItem[] }> {
  try {
    const isIncluded = listIncludedSections(job).includes('permitForm');
    const bytes = isIncluded ? await buildCityFormPdf(job, services) : null;
    return { document: bytes && (await loadPdf(bytes)), warnings: [] };
  } catch (error) {
    if (!(error instanceof DocumentError)) throw error;
    return { document: null, warnings: [{ message: error.message, screenName: 'permit-form' }] };
  }
}

/** Builds the PDF of `storedJob` into the job's directory, replacing the previous build. */
export async function buildPacket(
  storedJob: Job,
  services: BuildServices,
  { prices, date, onStep }: BuildOptions,
): Promise<BuiltPacket> {
  const { files, fonts, printer } = services;
  await onStep?.('drawing');
  const { printableJob: job, warnings } = omitMissingFiles(storedJob, files);
  const sectionIds = listIncludedSections(job);
  if (sectionIds.length === 0) {
    throw new DocumentError(
      'There are no pages to print. Turn on a section that has something in it.',
    );
  }
  const cityForm = await fillCityForm(job, services);
  const content = { job, date, prices };
  const sections = sectionIds.map((id) =>
    id === 'permitForm' && cityForm.document
      ? { id, pages: [], pageCount: cityForm.document.getPageCount() }
      : renderSection(id, content),
  );
  const embeddedFonts = {
    regularBase64: await fonts.readBase64('regular'),
    boldBase64: await fonts.readBase64('bold'),
  };

  await onStep?.('printing');
  const printedDocument = await printSections(sections, async (printedSections) => {
    const markup = renderPacketHtml(content, printedSections, embeddedFonts);
    return loadPdf(await printer.renderPdf(markup, PAGE_MARGINS));
  });

  await onStep?.('assembling');
  const readFile = ({ fileName }: { fileName: string }): Promise<Uint8Array> =>
    files.readBytes(getJobFilePath(job.id, fileName));
  const { bytes, pageCount } = await assemblePdf({
    title: `Fence packet: ${getJobTitle(job)}`,
    printedDocument,
    photos: await Promise.all(job.documents.photos.map(readFile)),
    // The cover has a fixed size, so it is always exactly one page.
    cityForm: cityForm.document && {
      document: cityForm.document,
      pageIndex: sectionIds.includes('cover') ? 1 : 0,
    },
    attachmentReaders: job.documents.attachments.map((attachment) => () => readFile(attachment)),
  });

  await onStep?.('saving');
  const outputDirectory = getJobFilePath(job.id, OUTPUT_DIRECTORY);
  const fileName = getPacketFileName(job);
  const path = `${outputDirectory}/${fileName}`;
  await files.deleteDirectory(outputDirectory);
  await files.writeBytes(path, bytes);
  return {
    path,
    fileName,
    pageCount,
    sizeBytes: bytes.length,
    warnings: [...cityForm.warnings, ...warnings],
  };
}
