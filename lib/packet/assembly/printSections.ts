import { PDFDocument } from '@cantoo/pdf-lib';

import type { Html } from '@/lib/text/html';
import { sumNumbers } from '@/lib/utils/numbers';

import type { ContentsEntry, PrintedPart, RenderedSection, SectionPart } from '../sections/section';
import { findMarkedPages, renderMarkedPage } from './pageMarkers';

export type Printout = {
  /** The pages of the printed parts, in order, and no others. */
  document: PDFDocument;
  pageCounts: Map<SectionPart, number>;
};

type PrintPdf = (pages: Html[]) => Promise<PDFDocument>;

function listContents(
  sections: RenderedSection[],
  pageCounts: Printout['pageCounts'],
): ContentsEntry[] {
  const countPages = (part: SectionPart): number =>
    'pageCount' in part ? part.pageCount : (pageCounts.get(part) ?? 1);
  let nextPageNumber = 1;
  return sections.map(({ title, parts }) => {
    const pageNumber = nextPageNumber;
    nextPageNumber += sumNumbers(parts.map(countPages));
    return { title, pageNumber };
  });
}

/** Slower, and embeds the fonts once a part, but it assumes nothing about the printer's output. */
async function printPartsSeparately(
  parts: PrintedPart[],
  bodies: Html[],
  printPdf: PrintPdf,
): Promise<Printout> {
  const document = await PDFDocument.create();
  const pageCounts = new Map<SectionPart, number>();
  for (const [index, part] of parts.entries()) {
    const source = await printPdf([renderMarkedPage(index, bodies[index])]);
    const pages = await document.copyPages(source, source.getPageIndices());
    for (const page of pages) document.addPage(page);
    pageCounts.set(part, pages.length);
  }
  return { document, pageCounts };
}

/** A last page with only a marker shows where the last part ends. */
async function printParts(
  parts: PrintedPart[],
  bodies: Html[],
  printPdf: PrintPdf,
): Promise<Printout> {
  const pages = [...bodies, null].map((body, index) => renderMarkedPage(index, body));
  const document = await printPdf(pages);
  const pageIndices = findMarkedPages(document, pages.length);
  // Apple does not document whether its PDF writer keeps an image's pixel size.
  if (!pageIndices) return printPartsSeparately(parts, bodies, printPdf);
  for (let index = document.getPageCount() - 1; index >= 0; index--) {
    if (index < pageIndices[0] || index >= pageIndices[parts.length]) document.removePage(index);
  }
  const pageCounts = new Map<SectionPart, number>(
    parts.map((part, index) => [part, pageIndices[index + 1] - pageIndices[index]]),
  );
  return { document, pageCounts };
}

/**
 * Prints the HTML of `sections`. The contents first assume one page for each part. If text flows
 * further and that changes a page number that is shown, everything is printed once more.
 */
export async function printSections(
  sections: RenderedSection[],
  printPdf: PrintPdf,
): Promise<Printout> {
  const parts = sections.flatMap((section) => section.parts).filter((part) => 'renderHtml' in part);
  if (parts.length === 0) return { document: await PDFDocument.create(), pageCounts: new Map() };
  const renderBodies = (pageCounts: Printout['pageCounts']): Html[] => {
    const contents = listContents(sections, pageCounts);
    return parts.map((part) => part.renderHtml(contents));
  };

  const assumedBodies = renderBodies(new Map());
  const printout = await printParts(parts, assumedBodies, printPdf);
  const bodies = renderBodies(printout.pageCounts);
  const isCurrent = bodies.every(({ markup }, index) => markup === assumedBodies[index].markup);
  return isCurrent ? printout : printParts(parts, bodies, printPdf);
}
