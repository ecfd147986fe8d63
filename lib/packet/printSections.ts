import type { PDFDocument } from '@cantoo/pdf-lib';

import type { SectionId } from '@/lib/model/documents';
import { sumNumbers } from '@/lib/utils/numbers';

import type { PacketSection } from './sections/content';

/** The sections whose text can flow onto further pages, the likeliest first. */
const FLOWING_SECTION_IDS: SectionId[] = [
  'neighborLetter',
  'ordinanceCheck',
  'materials',
  'plotPlan',
  'permitForm',
];

function hasHtml({ id, pages }: PacketSection): boolean {
  return id === 'cover' || pages.length > 0;
}

function countHtmlPages(sections: readonly PacketSection[]): number {
  return sumNumbers(sections.filter(hasHtml).map(({ pageCount }) => pageCount));
}

/**
 * Prints `sections` with correct page numbers on the cover. A web view reports no page breaks, so
 * if the result has extra pages, the sections are printed singly until those are accounted for,
 * and then together again.
 */
export async function printSections(
  sections: readonly PacketSection[],
  printPdf: (sections: readonly PacketSection[]) => Promise<PDFDocument>,
): Promise<PDFDocument | null> {
  if (!sections.some(hasHtml)) return null;
  const document = await printPdf(sections);
  const printedPageCount = document.getPageCount();
  if (sections[0].id !== 'cover' || printedPageCount <= countHtmlPages(sections)) return document;

  const measuredSections = sections.map((section) => ({ ...section }));
  for (const flowingId of FLOWING_SECTION_IDS) {
    const section = measuredSections.filter(hasHtml).find(({ id }) => id === flowingId);
    if (section && printedPageCount > countHtmlPages(measuredSections)) {
      section.pageCount = (await printPdf([section])).getPageCount();
    }
  }
  return printPdf(measuredSections);
}
