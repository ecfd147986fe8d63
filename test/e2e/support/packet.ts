import path from 'node:path';

import type { Browser } from '@playwright/test';

import { printHtml } from '@/dev/chromium';
import { createMemoryFiles } from '@/dev/memoryFiles';
import { PRINT_COLORS } from '@/lib/drawing/printColors';
import type { Job } from '@/lib/model/job';
import { MARKER_PIXELS } from '@/lib/packet/assembly/pageMarkers';
import { buildDocument } from '@/lib/packet/buildDocument';
import type { DocumentRequest } from '@/lib/packet/documentKinds';
import { addPageRule } from '@/lib/services/pageRule';
import type { PrinterService } from '@/lib/services/types';
import { diskFonts } from '@/test/fakes/fonts';

export const BUILD_OPTIONS = {
  request: { kind: 'everything' } as const,
  prices: {},
  date: new Date(2027, 0, 9),
};

export function createChromiumPrinter(browser: Browser): PrinterService {
  return {
    renderPdf: (html, margins) => printHtml(browser, addPageRule(html, margins)),
    printFile: async () => {},
  };
}

/** Builds the packet of `job` in Node, with Chromium as the printer. */
export async function buildPacketPdf(
  browser: Browser,
  job: Job,
  files = createMemoryFiles(),
  request: DocumentRequest = BUILD_OPTIONS.request,
  prices = BUILD_OPTIONS.prices,
) {
  const services = {
    files,
    cache: files,
    fonts: diskFonts,
    printer: createChromiumPrinter(browser),
  };
  return files.readBytes(
    (await buildDocument(job, services, { ...BUILD_OPTIONS, request, prices })).path,
  );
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
      // Inter draws U+2019 and U+02BC with one glyph, which a PDF maps back to the latter.
      .replace(/\u02bc/g, '’')
      .normalize('NFC'),
  );
}

export async function countPagePhotos(bytes: Uint8Array) {
  const { OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const lists = await Promise.all((await readPages(bytes)).map((page) => page.getOperatorList()));
  return lists.map(
    ({ fnArray, argsArray }) =>
      fnArray.filter(
        (operator, index) =>
          operator === OPS.paintImageXObject && argsArray[index][2] !== MARKER_PIXELS.height,
      ).length,
  );
}

/** The printed length, in points, of the first line that the first page strokes in the fence color. */
export async function measureFenceLine(bytes: Uint8Array) {
  const { OPS, Util } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const [page] = await readPages(bytes);
  const { fnArray, argsArray } = await page.getOperatorList();
  const states = [{ matrix: [1, 0, 0, 1, 0, 0], color: '' }];
  for (const [index, operator] of fnArray.entries()) {
    const [state, args] = [states[0], argsArray[index]];
    if (operator === OPS.save) states.unshift({ ...state });
    if (operator === OPS.restore) states.shift();
    if (operator === OPS.transform) state.matrix = Util.transform(state.matrix, args);
    if (operator === OPS.setStrokeRGBColor)
      state.color = Util.makeHexColor(args[0], args[1], args[2]);
    if (operator === OPS.constructPath && state.color.toUpperCase() === PRINT_COLORS.fence) {
      const [startX, startY, endX, endY] = args[1];
      return Math.hypot((endX - startX) * state.matrix[0], (endY - startY) * state.matrix[3]);
    }
  }
  throw new Error(`The first page strokes no path in ${PRINT_COLORS.fence}.`);
}
