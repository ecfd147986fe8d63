import { getJobFilePath, getJobTitle } from '@/lib/jobs/job';
import type { Job } from '@/lib/jobs/schema';
import type { Prices } from '@/lib/materials/pricing';
import type { Services } from '@/lib/services/types';

import type { ChecklistItem } from './checklist';
import { getPacketFileName } from './fileName';
import { omitMissingFiles } from './missingFiles';
import { PacketError } from './packetError';
import { assemblePdf } from './pdf/assemblePdf';
import { buildCityFormPdf } from './permit/cityForm';
import { type HtmlSectionId, renderPacketHtml } from './renderPacketHtml';
import { listIncludedSections } from './sectionList';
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
): Promise<{ bytes: Uint8Array | null; warnings: ChecklistItem[] }> {
  try {
    const isIncluded = listIncludedSections(job).includes('permitForm');
    return { bytes: isIncluded ? await buildCityFormPdf(job, services) : null, warnings: [] };
  } catch (error) {
    if (!(error instanceof PacketError)) throw error;
    return { bytes: null, warnings: [{ message: error.message, screenName: 'permit-form' }] };
  }
}

async function prepareHtml(
  job: Job,
  sectionIds: HtmlSectionId[],
  { files, fonts }: BuildServices,
  { prices, date }: BuildOptions,
): Promise<string> {
  const [regularBase64, boldBase64, ...photos] = await Promise.all([
    fonts.readBase64('regular'),
    fonts.readBase64('bold'),
    ...job.packet.photos.map(async ({ fileName, caption }) => ({
      base64: await files.readBase64(getJobFilePath(job.id, fileName)),
      caption,
    })),
  ]);
  return renderPacketHtml({ job, date, prices, photos }, sectionIds, { regularBase64, boldBase64 });
}

/** Builds the PDF of `storedJob` into the job's directory, replacing the previous build. */
export async function buildPacket(
  storedJob: Job,
  services: BuildServices,
  options: BuildOptions,
): Promise<BuiltPacket> {
  const { files, printer } = services;
  await options.onStep?.('drawing');
  const { printableJob: job, warnings } = omitMissingFiles(storedJob, files);
  const sectionIds = listIncludedSections(job);
  if (sectionIds.length === 0) {
    throw new PacketError(
      'There are no pages to print. Turn on a section that has something in it.',
    );
  }
  const cityForm = await fillCityForm(job, services);
  const htmlSectionIds = sectionIds
    .filter((id) => id !== 'attachments')
    .filter((id) => id !== 'permitForm' || !cityForm.bytes);
  const markup =
    htmlSectionIds.length > 0 && (await prepareHtml(job, htmlSectionIds, services, options));

  await options.onStep?.('printing');
  const printedPdf = markup ? await printer.renderPdf(markup, PAGE_MARGINS) : null;

  await options.onStep?.('assembling');
  const { bytes, pageCount } = await assemblePdf({
    title: `Fence packet: ${getJobTitle(job)}`,
    printedPdf,
    // The cover has a fixed size, so it is always exactly one page.
    cityForm: cityForm.bytes && {
      bytes: cityForm.bytes,
      pageIndex: sectionIds.includes('cover') ? 1 : 0,
    },
    attachments: await Promise.all(
      job.packet.attachments.map(({ fileName }) =>
        files.readBytes(getJobFilePath(job.id, fileName)),
      ),
    ),
  });

  await options.onStep?.('saving');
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
