import path from 'node:path';

import type { Browser } from '@playwright/test';

import { printHtml } from '@/dev/chromium';
import { createMemoryFiles } from '@/dev/memoryFiles';
import type { Job } from '@/lib/jobs/schema';
import { buildPacket } from '@/lib/packet/buildPacket';
import { addPageRule } from '@/lib/services/pageRule';
import type { PrinterService } from '@/lib/services/types';
import { diskFonts } from '@/test/fakes/fonts';

export const BUILD_OPTIONS = { prices: {}, date: new Date(2027, 0, 9) };

export function createChromiumPrinter(browser: Browser): PrinterService {
  return {
    renderPdf: (html, margins) => printHtml(browser, addPageRule(html, margins)),
    printFile: async () => {},
  };
}

/** Builds the packet of `job` in Node, with Chromium as the printer. */
export async function buildPacketPdf(browser: Browser, job: Job, files = createMemoryFiles()) {
  const services = { files, fonts: diskFonts, printer: createChromiumPrinter(browser) };
  return files.readBytes((await buildPacket(job, services, BUILD_OPTIONS)).path);
}

export async function readPages(bytes: Uint8Array) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const standardFontDataUrl = `${path.resolve('node_modules/pdfjs-dist/standard_fonts')}/`;
  const pdf = await getDocument({ data: new Uint8Array(bytes), standardFontDataUrl, verbosity: 0 })
    .promise;
  return Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
}

/** The text of each page, with every run of white space as one space. */
export async function readPageTexts(bytes: Uint8Array) {
  const contents = await Promise.all((await readPages(bytes)).map((page) => page.getTextContent()));
  return contents.map(({ items }) =>
    items
      .map((item) => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : ''))
      .join('')
      .replace(/\s+/g, ' ')
      .normalize('NFC'),
  );
}
